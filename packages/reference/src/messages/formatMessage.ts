import { findOwn } from '@tinwire/language';
import { CHIP_NAMES, type CodedMessage, type Locale } from '@tinwire/protocol';
import { deviceMessages } from './deviceMessages';
import { diagnosticMessages } from './diagnostics';
import { driverFaults } from './driverFaults';
import { interpolateParameters, type MessageTable } from './messageTable';
import { phrases, typePhrases } from './phrases';
import { runtimeErrors } from './runtimeErrors';
import { serverRefusals } from './serverRefusals';

const TABLES: MessageTable<string> = {
  ...diagnosticMessages,
  ...runtimeErrors,
  ...driverFaults,
  ...deviceMessages,
  ...serverRefusals,
};

/** Puts a diagnostic, or a message from a board or the server, into words. */
export function formatMessage({ code, parameters }: CodedMessage, locale: Locale): string {
  const templates = findOwn(TABLES, `${code}/${parameters.reason}`) ?? findOwn(TABLES, code);
  // A board's firmware can be newer than the app.
  if (!templates) return interpolateParameters(phrases.unknownCode[locale], { code });

  const suffix = 'suggestion' in parameters ? phrases.suggestion[locale] : '';
  const values = Object.entries(parameters).map(
    ([name, value]) => [name, translateParameter(name, String(value), locale)] as const,
  );
  return interpolateParameters(templates[locale] + suffix, Object.fromEntries(values));
}

/** A parameter such as `expectedType` holds type names joined by `|`. */
function translateParameter(name: string, value: string, locale: Locale): string {
  if (name === 'chip') return findOwn(CHIP_NAMES, value) ?? value;
  if (!name.endsWith('Type')) return value;
  const types = value.split('|').map((type) => findOwn(typePhrases, type)?.[locale] ?? type);
  return types.join(phrases.or[locale]);
}
