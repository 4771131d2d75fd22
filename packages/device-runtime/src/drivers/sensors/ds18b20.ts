import { formatHexByte, LITTLE_ENDIAN, toDataView } from '../buses/bytes';
import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import { computeOneWireCrc } from './crc';
import { shareMeasurement } from './shareMeasurement';

const MATCH_ROM = 0x55;
const SKIP_ROM = 0xcc;
const CONVERT_TEMPERATURE = 0x44;
const READ_SCRATCHPAD = 0xbe;

const FAMILY_CODE = 0x28;
/** The last byte is the CRC. */
const SCRATCHPAD_BYTES = 9;
const CONVERSION_MS = 760;
/** Lets one handler read several probes after a single conversion. */
const CONVERSION_MAX_AGE_MS = 200;
const COUNTS_PER_CELSIUS = 16;

// After a loss of power the scratchpad holds 85 °C. Byte 6 distinguishes that from a measured 85 °C.
const POWER_ON_COUNT = 0x0550;
const POWER_ON_BYTE_6 = 0x0c;

function formatProbeId(romCode: Uint8Array): string {
  return Array.from(romCode, formatHexByte).join('');
}

function decodeScratchpad(scratchpad: Uint8Array, context: DriverContext): number {
  // A line that is stuck low reads as zeros, whose CRC is also zero.
  const isStuckLow = scratchpad.every((byte) => byte === 0);
  if (isStuckLow || computeOneWireCrc(scratchpad.subarray(0, -1)) !== scratchpad.at(-1)) {
    throw context.createFault('part-checksum-mismatch');
  }
  const count = toDataView(scratchpad).getInt16(0, LITTLE_ENDIAN);
  if (count === POWER_ON_COUNT && scratchpad[6] === POWER_ON_BYTE_6) {
    throw context.createFault('invalid-reading');
  }
  return count / COUNTS_PER_CELSIUS;
}

export function createDs18b20(
  options: DriverOptions<'ds18b20'>,
  context: DriverContext,
): Driver<'ds18b20'> {
  const bus = context.addResource(context.io.openOneWireBus({ pin: options.pin }));
  const listRomCodes = () => bus.search().filter((romCode) => romCode[0] === FAMILY_CODE);

  function sendCommand(bytes: number[]): void {
    if (!bus.reset()) throw context.createFault('part-missing');
    bus.write(new Uint8Array(bytes));
  }

  function findRomCode(probeId: string | null): Uint8Array {
    const [romCode, otherRomCode] = listRomCodes().filter(
      (candidate) => probeId === null || formatProbeId(candidate) === probeId.trim().toUpperCase(),
    );
    if (!romCode) throw context.createFault('part-missing');
    if (otherRomCode) throw context.createFault('multiple-probes');
    return romCode;
  }

  async function runConversion(): Promise<void> {
    sendCommand([SKIP_ROM, CONVERT_TEMPERATURE]);
    await context.sleep(CONVERSION_MS);
  }

  const convertTemperatures = shareMeasurement(context, runConversion, CONVERSION_MAX_AGE_MS);

  async function readTemperature(probeId: string | null): Promise<number> {
    await convertTemperatures();
    sendCommand([MATCH_ROM, ...findRomCode(probeId), READ_SCRATCHPAD]);
    return decodeScratchpad(bus.read(SCRATCHPAD_BYTES), context);
  }

  return {
    methods: {
      read_temperature: readTemperature,
      scan_probes: () => listRomCodes().map(formatProbeId),
    },
  };
}
