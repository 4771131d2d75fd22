import { findPeripheral } from '../catalog/lookup';
import type { Identifier, PeripheralDeclaration } from '../parser/ast';
import { abbreviateText } from '../parser/parseError';
import { findParameter } from './arguments';
import {
  allocatePin,
  CHIP_PROFILES,
  findPinError,
  findPinWarning,
  formatPinRanges,
  type PinRequirements,
} from './chips';
import type { CheckContext } from './context';
import { createReplacement, type DiagnosticParameters, type SourceRange } from './diagnostic';

/** A pin number in the config block. */
interface PinUse extends PinRequirements, SourceRange {
  readonly pin: number;
  readonly owner: Identifier;
}

export function listPinUses({ name: owner, call }: PeripheralDeclaration): PinUse[] {
  const parameters = findPeripheral(call.callee.name)?.parameters ?? [];
  const literals = call.arguments.flatMap(({ name, value }, index) => {
    const parameter = findParameter(parameters, name?.name, index);
    return parameter && value.kind === 'literal' ? [{ parameter, literal: value }] : [];
  });
  const hasPull = call.callee.name === 'button' || parameters.some(({ name }) => name === 'pull');
  const pull = literals.find(({ parameter }) => parameter.name === 'pull')?.literal.value;
  const needsPullResistor = hasPull && pull !== 'none';

  return literals.flatMap(({ parameter, literal: { type, value, start, end } }) => {
    if (parameter.type !== 'pin' || type !== 'number') return [];
    return [{ pin: Number(value), role: parameter.role, needsPullResistor, owner, start, end }];
  });
}

/** Reports the most severe finding of each pin. The fix of an error is a free, suitable pin. */
export function checkPins(context: CheckContext, declarations: readonly PeripheralDeclaration[]) {
  const { chip } = context;
  const uses = declarations.flatMap(listPinUses);
  const takenPins = new Set(uses.map(({ pin }) => pin));
  const firstOwners = new Map<number, Identifier>();
  for (const use of uses) {
    const { pin } = use;
    const firstOwner = firstOwners.get(pin);
    firstOwners.set(pin, firstOwner ?? use.owner);

    const error = findPinError(chip, pin, use) ?? (firstOwner && 'duplicate-pin');
    const warning = findPinWarning(chip, pin, use);
    if (error) {
      const parameters: DiagnosticParameters = { chip, pin };
      const { validPins, analogPins } = CHIP_PROFILES[chip];
      if (error === 'invalid-pin') parameters.pins = formatPinRanges(validPins);
      if (error === 'no-adc-pin') parameters.pins = formatPinRanges(analogPins);
      if (firstOwner) {
        parameters.firstName = abbreviateText(firstOwner.text);
        parameters.firstLine = firstOwner.line;
      }
      const freePin = allocatePin(chip, use, takenPins);
      const fix = freePin === undefined ? undefined : createReplacement(use, String(freePin));
      context.report(error, use, parameters, fix);
    } else if (warning) {
      context.report(warning, use, { chip, pin });
    }
  }
}
