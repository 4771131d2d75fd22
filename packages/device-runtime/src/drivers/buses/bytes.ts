import {
  type DriverErrorCode,
  formatValue,
  RuntimeError,
  type Value,
} from '@tinwire/language/board';

/** The byte order argument of a `DataView` getter. */
export const LITTLE_ENDIAN = true;

/** Converts a list of the script, and refuses an item that would be truncated. */
export function toBytes(list: Value[]): Uint8Array {
  return Uint8Array.from(list, (item) => {
    if (typeof item === 'number' && Number.isInteger(item) && item >= 0 && item <= 0xff) {
      return item;
    }
    throw new RuntimeError<DriverErrorCode>('invalid-byte', { value: formatValue(item) });
  });
}

export function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function formatHexByte(byte: number): string {
  return byte.toString(16).toUpperCase().padStart(2, '0');
}
