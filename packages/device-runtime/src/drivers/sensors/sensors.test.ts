import { wireI2cPeripherals } from '@tinwire/simulator';
import { describe, expect, test } from 'vitest';

describe.each([
  ['bme280(bus: bus)', 'pressure', 987.6, 'i2c-part-missing'],
  ['sht3x(bus: bus)', 'humidity', 43.2, 'i2c-part-missing'],
  ['aht20(bus: bus)', 'temperature', -7.5, 'i2c-part-missing'],
  ['bh1750(bus: bus)', 'illuminance', 500, 'i2c-part-missing'],
  ['scd4x(bus: bus)', 'co2', 1234, 'i2c-part-missing'],
  ['ina219(bus: bus)', 'current', -1.5, 'i2c-part-missing'],
  ['mpu6050(bus: bus)', 'tilt', 30, 'i2c-part-missing'],
  ['max31855(bus: spi_bus, cs: 10)', 'temperature', 250.25, 'part-missing'],
  ['ds18b20(pin: 4)', 'temperature', -18.5, 'part-missing'],
  ['dht22(pin: 4)', 'temperature', -3.4, 'part-missing'],
  ['hcsr04(trigger: 4, echo: 5)', 'distance', 120, 'part-missing'],
  ['gps(rx: 18)', 'speed', 50, 'part-missing'],
])('%s', (declaration, quantity, value, faultCode) => {
  const call = `part.read_${quantity}()`;

  function wireSensor() {
    const bench = wireI2cPeripherals('spi_bus = spi(sck: 12, miso: 13)', `part = ${declaration}`);
    bench.io.setReading('part', quantity, value);
    return bench;
  }

  test(`reads the ${quantity} of its simulated part`, async () => {
    expect(await wireSensor().readValue(call)).toBeCloseTo(value, 1);
  });

  test('reports a part that is missing from the start', async () => {
    const bench = wireSensor();
    bench.io.setConnected('part', false);
    await expect(bench.readValue(call)).rejects.toThrow(new Error(faultCode));
  });

  test('does not repeat the last value of an unplugged part', async () => {
    const bench = wireSensor();
    await bench.readValue(call);
    bench.io.setConnected('part', false);
    await bench.advanceBy(5000);
    await expect(bench.readValue(call)).rejects.toThrow(faultCode);
  });

  test('recovers when its part is plugged in again', async () => {
    const bench = wireSensor();
    bench.io.setConnected('part', false);
    await expect(bench.readValue(call)).rejects.toThrow(faultCode);
    bench.io.setConnected('part', true);
    expect(await bench.readValue(call)).toBeCloseTo(value, 1);
  });
});
