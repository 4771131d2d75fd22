import { COMMANDS } from './commands';
import { PERIPHERALS } from './peripherals';
import type { CommandDefinition, MethodDefinition, PeripheralDefinition } from './types';

/** `name` comes from a script, so it must not find inherited properties such as `constructor`. */
export function findOwn<Entry>(
  table: Readonly<Record<string, Entry>>,
  name: string,
): Entry | undefined {
  return Object.hasOwn(table, name) ? table[name] : undefined;
}

export function findCommand(name: string): CommandDefinition | undefined {
  return findOwn<CommandDefinition>(COMMANDS, name);
}

export function findPeripheral(type: string): PeripheralDefinition | undefined {
  return findOwn<PeripheralDefinition>(PERIPHERALS, type);
}

export function findMethod(type: string, name: string): MethodDefinition | undefined {
  return findOwn(findPeripheral(type)?.methods ?? {}, name);
}
