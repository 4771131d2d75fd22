import type { Chip } from '@tinwire/protocol';
import type { ChipResource, PinRole } from '../catalog/types';

/** From ESP-IDF's GPIO summary (`docs/en/api-reference/peripherals/gpio`) and `soc_caps.h`. */
interface ChipProfile {
  readonly validPins: readonly number[];
  /** These also lack internal pull resistors. */
  readonly inputOnlyPins?: readonly number[];
  /** Wired to the flash chip or, on P4 boards, to the Wi-Fi companion chip. */
  readonly reservedPins: readonly number[];
  /** Wired to flash or PSRAM on some modules. */
  readonly psramPins?: readonly number[];
  readonly strappingPins: readonly number[];
  readonly usbPins?: readonly number[];
  /** UART0 of a chip that has no other way to be flashed and set up. */
  readonly serialPins?: readonly number[];
  /** The ADC pins that work while Wi-Fi is on. */
  readonly analogPins: readonly number[];
  /** The pins that the checker proposes, in order: no restriction applies but `inputOnlyPins`. */
  readonly preferredPins: readonly number[];
  /** Excludes the SPI controller of the flash chip and the UART of the console. */
  readonly resources: Readonly<Record<ChipResource, number>>;
  /** The chip select lines of each SPI controller, in the order in which buses take them. */
  readonly chipSelectCounts: readonly number[];
}

/** The same on every chip. Outputs of one frequency share a timer. */
export const PWM_TIMER_COUNT = 4;

function listRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

const S3: ChipProfile = {
  validPins: [...listRange(0, 21), ...listRange(26, 48)],
  reservedPins: listRange(26, 32),
  psramPins: listRange(33, 37),
  strappingPins: [0, 3, 45, 46],
  usbPins: [19, 20],
  analogPins: listRange(1, 10),
  preferredPins: [...listRange(4, 18), 21, 1, 2, ...listRange(38, 42), 47, 48],
  resources: { i2c: 2, spi: 2, uart: 2, i2s: 2, pwm: 8, rmt: 4, camera: 1 },
  chipSelectCounts: [6, 3],
};

export const CHIP_PROFILES: Readonly<Record<Chip, ChipProfile>> = {
  S3,
  S3_NOPSRAM: S3,
  CLASSIC: {
    validPins: [...listRange(0, 19), 21, 22, 23, 25, 26, 27, ...listRange(32, 39)],
    inputOnlyPins: listRange(34, 39),
    reservedPins: listRange(6, 11),
    psramPins: [16, 17],
    strappingPins: [0, 2, 5, 12, 15],
    serialPins: [1, 3],
    analogPins: listRange(32, 39),
    preferredPins: [21, 22, 18, 19, 23, 25, 26, 27, 4, 13, 14, 32, 33, 34, 35, 36, 39],
    resources: { i2c: 2, spi: 2, uart: 2, i2s: 2, pwm: 8, rmt: 8, camera: 1 },
    chipSelectCounts: [3, 3],
  },
  C3: {
    validPins: listRange(0, 21),
    reservedPins: listRange(14, 17),
    psramPins: [12, 13],
    strappingPins: [2, 8, 9],
    usbPins: [18, 19],
    analogPins: listRange(0, 4),
    preferredPins: [4, 5, 6, 7, 10, 3, 1, 0, 20, 21],
    resources: { i2c: 1, spi: 1, uart: 1, i2s: 1, pwm: 6, rmt: 2, camera: 0 },
    chipSelectCounts: [6],
  },
  C6: {
    validPins: listRange(0, 30),
    reservedPins: listRange(24, 30),
    strappingPins: [4, 5, 8, 9, 15],
    usbPins: [12, 13],
    analogPins: listRange(0, 6),
    // Each package of the C6 lacks either pins 10 and 11 or pin 14.
    preferredPins: [6, 7, ...listRange(18, 23), 2, 3, 1, 0],
    resources: { i2c: 1, spi: 1, uart: 1, i2s: 1, pwm: 6, rmt: 2, camera: 0 },
    chipSelectCounts: [6],
  },
  P4: {
    validPins: listRange(0, 54),
    reservedPins: [...listRange(14, 19), 54],
    strappingPins: listRange(34, 38),
    usbPins: [24, 25],
    analogPins: [...listRange(20, 23), ...listRange(49, 53)],
    preferredPins: [...listRange(2, 8), ...listRange(20, 23), 32, 33, ...listRange(45, 53)],
    resources: { i2c: 2, spi: 2, uart: 4, i2s: 3, pwm: 8, rmt: 4, camera: 0 },
    chipSelectCounts: [6, 3],
  },
};

/** What a peripheral needs of a pin. */
export interface PinRequirements {
  readonly role: PinRole;
  readonly needsPullResistor: boolean;
}

/** Why `pin` cannot work. */
export function findPinError(chip: Chip, pin: number, { role }: PinRequirements) {
  const { validPins, reservedPins, inputOnlyPins, analogPins } = CHIP_PROFILES[chip];
  if (!validPins.includes(pin)) return 'invalid-pin';
  if (reservedPins.includes(pin)) return 'reserved-pin';
  if (role === 'output' && inputOnlyPins?.includes(pin)) return 'input-only-pin';
  if (role === 'analog' && !analogPins.includes(pin)) return 'no-adc-pin';
  return null;
}

/** Why `pin` works only on some boards or with care. */
export function findPinWarning(chip: Chip, pin: number, { needsPullResistor }: PinRequirements) {
  const { psramPins, strappingPins, usbPins, serialPins, inputOnlyPins } = CHIP_PROFILES[chip];
  if (psramPins?.includes(pin)) return 'psram-pin';
  if (strappingPins.includes(pin)) return 'strapping-pin';
  if (usbPins?.includes(pin)) return 'usb-pin';
  if (serialPins?.includes(pin)) return 'serial-pin';
  if (needsPullResistor && inputOnlyPins?.includes(pin)) return 'no-pull-pin';
  return null;
}

export function isSuitablePin(chip: Chip, pin: number, requirements: PinRequirements): boolean {
  return !findPinError(chip, pin, requirements) && !findPinWarning(chip, pin, requirements);
}

/** Returns the first suitable pin outside `takenPins`, and adds it to them. */
export function allocatePin(chip: Chip, requirements: PinRequirements, takenPins: Set<number>) {
  const pin = CHIP_PROFILES[chip].preferredPins.find(
    (candidate) => !takenPins.has(candidate) && isSuitablePin(chip, candidate, requirements),
  );
  if (pin !== undefined) takenPins.add(pin);
  return pin;
}

/** Formats ascending pins as `0–21, 26–48`. */
export function formatPinRanges(pins: readonly number[]): string {
  const lastPins = pins.filter((pin) => !pins.includes(pin + 1));
  return pins
    .filter((pin) => !pins.includes(pin - 1))
    .map((firstPin, index) => `${firstPin}–${lastPins[index]}`)
    .join(', ');
}
