import { PERIPHERALS } from './peripherals';

/** The names of the methods of all peripherals. */
export const METHOD_NAMES: ReadonlySet<string> = new Set(
  Object.values(PERIPHERALS).flatMap(({ methods }) => Object.keys(methods)),
);
