// The floating-point compensation formulas of the BME280 datasheet, section 8.1.
// t1 to t3, p1 to p9 and h1 to h6 are its trimming parameters dig_T1 to dig_H6.

import { LITTLE_ENDIAN } from '../buses/bytes';

/** Returns the datasheet's t_fine. `trimming` holds the registers from 0x88 to 0xA1. */
export function computeFineTemperature(rawTemperature: number, trimming: DataView): number {
  const t1 = trimming.getUint16(0, LITTLE_ENDIAN);
  const t2 = trimming.getInt16(2, LITTLE_ENDIAN);
  const t3 = trimming.getInt16(4, LITTLE_ENDIAN);
  const offset = rawTemperature / 16384 - t1 / 1024;
  return offset * t2 + (offset / 8) ** 2 * t3;
}

export function computeCelsius(fineTemperature: number): number {
  return fineTemperature / 5120;
}

export function computePascals(
  rawPressure: number,
  fineTemperature: number,
  trimming: DataView,
): number {
  const p1 = trimming.getUint16(6, LITTLE_ENDIAN);
  const getP = (index: number) => trimming.getInt16(4 + 2 * index, LITTLE_ENDIAN);

  const delta = fineTemperature / 2 - 64000;
  const offset = ((delta ** 2 * getP(6)) / 32768 + delta * getP(5) * 2) / 4 + getP(4) * 65536;
  const drift = ((getP(3) * delta ** 2) / 524288 + getP(2) * delta) / 524288;
  const sensitivity = (1 + drift / 32768) * p1;
  const linear = ((1048576 - rawPressure - offset / 4096) * 6250) / sensitivity;
  return (
    linear + ((getP(9) * linear ** 2) / 2147483648 + (linear * getP(8)) / 32768 + getP(7)) / 16
  );
}

/** `humidityTrimming` holds the registers from 0xE1 to 0xE7. */
export function computeHumidity(
  rawHumidity: number,
  fineTemperature: number,
  trimming: DataView,
  humidityTrimming: DataView,
): number {
  const h1 = trimming.getUint8(25);
  const h2 = humidityTrimming.getInt16(0, LITTLE_ENDIAN);
  const h3 = humidityTrimming.getUint8(2);
  // h4 and h5 are 12 bits each and share register 0xE5.
  const h4 = (humidityTrimming.getInt8(3) << 4) | (humidityTrimming.getUint8(4) & 0x0f);
  const h5 = (humidityTrimming.getInt8(5) << 4) | (humidityTrimming.getUint8(4) >> 4);
  const h6 = humidityTrimming.getInt8(6);

  const delta = fineTemperature - 76800;
  const offset = h4 * 64 + (h5 / 16384) * delta;
  const gain = (h2 / 65536) * (1 + (h6 / 67108864) * delta * (1 + (h3 / 67108864) * delta));
  const linear = (rawHumidity - offset) * gain;
  return Math.min(100, Math.max(0, linear * (1 - (h1 * linear) / 524288)));
}
