import { computeNmeaChecksum, computeOneWireCrc } from '@tinwire/device-runtime';
import type { ReadQuantity } from '../readings';
import { type Part, toBigEndian } from './part';

export function createMax31855(pin: number, read: ReadQuantity): Part<'spi'> {
  const COLD_JUNCTION_WORD = 0x1900;
  return {
    kind: 'spi',
    pin,
    transfer: () =>
      toBigEndian((Math.round(read('temperature') * 4) << 18) | COLD_JUNCTION_WORD, 4),
  };
}

export function createDs18b20(pin: number, read: ReadQuantity): Part<'oneWire'> {
  const CONVERT_TEMPERATURE = 0x44;
  const appendCrc = (bytes: number[]) => [...bytes, computeOneWireCrc(bytes)];
  const createScratchpad = (count: number, byte6: number) =>
    appendCrc([...toBigEndian(count, 2).reverse(), 0x4b, 0x46, 0x7f, 0xff, byte6, 0x10]);
  let scratchpad = createScratchpad(85 * 16, 0x0c);
  return {
    kind: 'oneWire',
    pin,
    romCode: appendCrc([0x28, pin, 0x4e, 0x1a, 0x0b, 0x00, 0x00]),
    transfer: ([command]) => {
      if (command !== CONVERT_TEMPERATURE) return scratchpad;
      const count = Math.round(read('temperature') * 16);
      scratchpad = createScratchpad(count, 0x10 - (count & 0x0f));
      return [];
    },
  };
}

export function createDht22(pin: number, read: ReadQuantity): Part<'pulses'> {
  const WIDTH_US = { handshake: 80, zero: 26, one: 70 };
  const encodeByte = (byte: number) =>
    [7, 6, 5, 4, 3, 2, 1, 0].map((bit) => ((byte >> bit) & 1 ? WIDTH_US.one : WIDTH_US.zero));

  function emitPulses(): number[] {
    const tenths = Math.round(read('temperature') * 10);
    const temperatureWord = Math.abs(tenths) | (tenths < 0 ? 0x8000 : 0);
    const bytes = [...toBigEndian(read('humidity') * 10, 2), ...toBigEndian(temperatureWord, 2)];
    const checksum = bytes.reduce((sum, byte) => sum + byte) & 0xff;
    return [WIDTH_US.handshake, ...[...bytes, checksum].flatMap(encodeByte)];
  }

  return { kind: 'pulses', pin, emitPulses };
}

export function createHcsr04(pin: number, read: ReadQuantity): Part<'pulses'> {
  const MICROSECONDS_PER_CENTIMETER = 58;
  const NO_ECHO_US = 38_000;
  const getEchoUs = () => Math.round(read('distance') * MICROSECONDS_PER_CENTIMETER);
  return { kind: 'pulses', pin, emitPulses: () => [Math.min(NO_ECHO_US, getEchoUs())] };
}

function formatCoordinate(degrees: number, degreeDigits: number, hemispheres: string): string {
  const magnitude = Math.abs(degrees);
  const value = Math.floor(magnitude) * 100 + (magnitude % 1) * 60;
  const hemisphere = hemispheres.charAt(degrees < 0 ? 1 : 0);
  return `${value.toFixed(5).padStart(degreeDigits + 8, '0')},${hemisphere}`;
}

function formatSentence(body: string): string {
  return `$${body}*${computeNmeaChecksum(body).toString(16).toUpperCase().padStart(2, '0')}\r\n`;
}

/** It has a fix while it sees at least four satellites. */
export function createGps(pin: number, read: ReadQuantity): Part<'uart'> {
  function listSentences(): string[] {
    const satelliteCount = Math.round(read('satelliteCount'));
    if (satelliteCount < 4) return ['GNRMC,,V,,,,,,,,,,N', `GNGGA,,,,,,0,${satelliteCount},,,,,,,`];
    const latitude = formatCoordinate(read('latitude'), 2, 'NS');
    const longitude = formatCoordinate(read('longitude'), 3, 'EW');
    const motion = `${(read('speed') / 1.852).toFixed(3)},${read('course').toFixed(1)}`;
    const altitude = read('altitude').toFixed(1);
    return [
      `GNRMC,,A,${latitude},${longitude},${motion},,,,A`,
      `GNGGA,,${latitude},${longitude},1,${satelliteCount},1.0,${altitude},M,,M,,`,
    ];
  }

  return { kind: 'uart', pin, emitText: () => listSentences().map(formatSentence).join('') };
}
