import type { Locale } from '@tinwire/protocol';
import { describeReference } from '@tinwire/reference';
import type { Hint } from '../view/messages';

/** More would push the active parameter off a phone's screen. */
const MAX_LEADING_PARAMETER_COUNT = 1;

/** Splits a signature around the parameter at the cursor. */
function splitSignature({ name, parameterNames, argumentName = '' }: Hint) {
  if (!parameterNames) return { before: name, active: '', after: '' };
  const index = parameterNames.indexOf(argumentName);
  if (index < 0) return { before: `${name}(${parameterNames.join(', ')})`, active: '', after: '' };

  const leadingNames = index > MAX_LEADING_PARAMETER_COUNT ? ['…'] : parameterNames.slice(0, index);
  return {
    before: `${name}(${[...leadingNames, ''].join(', ')}`,
    active: argumentName,
    after: `${['', ...parameterNames.slice(index + 1)].join(', ')})`,
  };
}

export function describeHint(hint: Hint, locale: Locale) {
  return { ...splitSignature(hint), description: describeReference(hint, locale) };
}

export type HintDescription = ReturnType<typeof describeHint>;
