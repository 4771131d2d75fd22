import type { ReadQuantity } from '../readings';
import { toBigEndian } from './bytes';
import type { Part } from './part';

const WIDTH_US = { handshake: 80, zero: 26, one: 70 };

export function createDht22(pin: number, readQuantity: ReadQuantity): Part<'pulses'> {
  const encodeByte = (byte: number) =>
    [7, 6, 5, 4, 3, 2, 1, 0].map((bit) => ((byte >> bit) & 1 ? WIDTH_US.one : WIDTH_US.zero));

  function emitPulses(): number[] {
    const tenths = Math.round(readQuantity('temperature') * 10);
    const temperatureWord = Math.abs(tenths) | (tenths < 0 ? 0x8000 : 0);
    const bytes = [
      ...toBigEndian(readQuantity('humidity') * 10, 2),
      ...toBigEndian(temperatureWord, 2),
    ];
    const checksum = bytes.reduce((sum, byte) => sum + byte) & 0xff;
    return [WIDTH_US.handshake, ...[...bytes, checksum].flatMap(encodeByte)];
  }

  return { kind: 'pulses', pin, emitPulses };
}
