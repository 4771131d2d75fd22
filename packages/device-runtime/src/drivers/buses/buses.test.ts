import { startSimulation, wireI2cPeripherals, wirePeripherals } from '@tinwire/simulator';
import { describe, expect, test } from 'vitest';

describe('i2c', () => {
  test('scan_addresses lists the parts that answer', async () => {
    const bench = wireI2cPeripherals('air = bme280(bus: bus)', 'sky = bh1750(bus: bus)');
    expect(await bench.runLine('bus.scan_addresses()')).toBe(`[${0x23}, ${0x76}]`);
  });

  test('write_bytes sends one transfer', async () => {
    const bench = wireI2cPeripherals();
    const writes = bench.attachI2cPart('expander', 0x20);
    await bench.runLine('bus.write_bytes(0x20, [0x09, 255])');
    expect(writes).toEqual([[0x09, 0xff]]);
  });

  test('read_bytes gives what the part sends', async () => {
    const bench = wireI2cPeripherals();
    bench.attachI2cPart('expander', 0x20, () => [1, 2, 3]);
    expect(await bench.runLine('bus.read_bytes(0x20, 2)')).toBe('[1, 2]');
  });

  test('read_register selects the register in the same transfer', async () => {
    const bench = wireI2cPeripherals();
    bench.attachI2cPart('expander', 0x20, ([register]) => [register + 1]);
    expect(await bench.runLine('bus.read_register(0x20, 9)')).toBe('[10]');
  });

  test.each(['write_bytes(0x20, [1])', 'read_bytes(0x20, 1)'])(
    '%s reports a missing part',
    async (call) => {
      await expect(wireI2cPeripherals().runLine(`bus.${call}`)).rejects.toThrow('i2c-part-missing');
    },
  );

  test.each(['256', '-1', '1.5', '"a"', 'null'])('%s is refused as a byte', async (item) => {
    const bench = wireI2cPeripherals();
    await expect(bench.runLine(`bus.write_bytes(0x20, [${item}])`)).rejects.toThrow('invalid-byte');
  });
});

describe('spi', () => {
  const ADC = 'adc = spi(sck: 12, mosi: 11, miso: 13, cs: 10)';

  test.each([
    ['write_bytes([1, 128])', [1, 128]],
    ['transfer_bytes([1, 128])', [1, 128]],
    ['read_bytes(2)', [0, 0]],
  ])('%s clocks out %j', async (call, expected) => {
    const bench = wirePeripherals(ADC);
    const writes = bench.attachSpiPart('adc', 10);
    await bench.runLine(`adc.${call}`);
    expect(writes).toEqual([expected]);
  });

  test.each(['transfer_bytes([1, 128])', 'read_bytes(2)'])(
    '%s gives the bytes clocked in',
    async (call) => {
      const bench = wirePeripherals(ADC);
      bench.attachSpiPart('adc', 10, [3, 255]);
      expect(await bench.runLine(`adc.${call}`)).toBe('[3, 255]');
    },
  );
});

describe('uart', () => {
  const SERIAL = 'serial = uart(rx: 18, tx: 17)';
  const PRINT_LINES = `config\n${SERIAL}\nend\non serial.line\nprint(serial.read_line())\nend`;

  async function receiveTexts(simulation, texts) {
    const durationMs = texts.length * 1000 + 100;
    simulation.io.attachPart('modem', { kind: 'uart', pin: 18, emitText: () => texts.shift() });
    await simulation.advanceBy(durationMs);
    return simulation;
  }

  function recordSentBytes(simulation) {
    const sentBytes = [];
    const receiveBytes = (bytes) => sentBytes.push(...bytes);
    simulation.io.attachPart('modem', { kind: 'uart', pin: 18, emitText: () => '', receiveBytes });
    return sentBytes;
  }

  /** Each text has a handler of its own, and all are written after one second. */
  async function startWriting(texts) {
    const handlers = texts.map((text) => `every 1h\nsleep(1s)\nserial.write_text("${text}")\nend`);
    const simulation = await startSimulation(['config', SERIAL, 'end', ...handlers].join('\n'));
    return { simulation, sentBytes: recordSentBytes(simulation) };
  }

  test.each([
    ['write_text("°C")', [0xc2, 0xb0, 0x43]],
    ['write_bytes([0, 255])', [0, 255]],
  ])('%s sends %j', async (call, expected) => {
    const bench = wirePeripherals(SERIAL);
    const sentBytes = recordSentBytes(bench);
    await bench.runLine(`serial.${call}`);
    expect(sentBytes).toEqual(expected);
  });

  test('a long text is handed over just ahead of the 960 bytes a second of 9600 baud', async () => {
    const { simulation, sentBytes } = await startWriting(['a'.repeat(3000)]);
    await simulation.advanceBy(2000);
    expect(sentBytes.length).toBeGreaterThan(960);
    expect(sentBytes.length).toBeLessThan(960 + 512);
  });

  test('long texts of two handlers do not interleave', async () => {
    const texts = ['a'.repeat(1000), 'b'.repeat(1000)];
    const { simulation, sentBytes } = await startWriting(texts);
    await simulation.advanceBy(5000);
    expect(String.fromCharCode(...sentBytes)).toBe(texts.join(''));
  });

  test('on line runs once a line, however the bytes arrive', async () => {
    const simulation = await startSimulation(PRINT_LINES);
    await receiveTexts(simulation, ['O', 'K\r\n\nREADY\n']);
    expect(simulation.getPrintedTexts()).toEqual(['OK', '', 'READY']);
  });

  test('on line runs for each line of a burst that overflows the event queue', async () => {
    const lines = Array.from({ length: 40 }, (_item, index) => String(index));
    const simulation = await startSimulation(PRINT_LINES);
    await receiveTexts(simulation, [`${lines.join('\n')}\n`]);
    expect(simulation.getPrintedTexts()).toEqual(lines);
  });

  test('read_line is null until a line is complete', async () => {
    const bench = await receiveTexts(wirePeripherals(SERIAL), ['OK']);
    expect(await bench.runLine('serial.read_line()')).toBe('null');
  });

  test('read_bytes takes the oldest bytes', async () => {
    const bench = await receiveTexts(wirePeripherals(SERIAL), ['ABC']);
    expect(await bench.runLine('[serial.read_bytes(2), serial.read_bytes()]')).toBe(
      '[[65, 66], [67]]',
    );
  });

  test('a full buffer keeps the newest bytes', async () => {
    const bench = await receiveTexts(wirePeripherals(SERIAL), [`${'-'.repeat(5000)}end\n`]);
    expect(await bench.runLine('serial.read_line()')).toMatch(/^-{1,1020}end$/);
  });

  test('a full buffer discards whole lines, so that no reading loses its first digits', async () => {
    const bench = await receiveTexts(wirePeripherals(SERIAL), ['1013.2\n'.repeat(200)]);
    expect(await bench.runLine('serial.read_line()')).toBe('1013.2');
  });
});
