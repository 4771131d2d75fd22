import { startTestBench } from '@tinwire/simulator/testing';
import { expect, test } from 'vitest';

const PRINT_LOOP = 'for i in 1 to 1000\n print(i)\nend';

async function startWithScript(source) {
  const bench = await startTestBench();
  await bench.deployScript(source);
  return bench;
}

function getPrintedTexts(bench) {
  return bench.getLines().flatMap(({ text }) => text ?? []);
}

test('reads a sensor of the running script', async () => {
  const bench = await startWithScript(
    'config\n bus = i2c(sda: 8, scl: 9)\n air = bme280(bus: bus)\nend',
  );
  bench.board.io.setReading('air', 'temperature', 21.5);
  await bench.evaluateLine('air.read_temperature()');
  await bench.advanceBy(1_000);
  expect(getPrintedTexts(bench)).toEqual(['21.5']);
});

test('sets a variable of the running script', async () => {
  const bench = await startWithScript('let speed = 1\nevery 1s\n print(speed)\nend');
  await bench.evaluateLine('speed = 5');
  await bench.advanceBy(1_000);
  expect(getPrintedTexts(bench)).toEqual(['1', '5']);
});

test('calls a function of the running script', async () => {
  const bench = await startWithScript('function double(x)\n return 2 * x\nend');
  expect(await bench.evaluateLine('double(21)')).toMatchObject({ direction: 'out', text: '42' });
});

test('evaluates a line on a board without a script', async () => {
  const bench = await startTestBench({ chip: 'C6' });
  expect((await bench.evaluateLine('get_status()')).text).toContain('C6');
});

test('reports a mistake in a line as an error code', async () => {
  const bench = await startTestBench();
  expect(await bench.evaluateLine('speeed')).toMatchObject({
    isError: true,
    message: { code: 'terminal-undefined-name' },
  });
});

test('discards a line that a stalled connection delivers late', async () => {
  const bench = await startTestBench();
  bench.board.network.stall();
  await bench.evaluateLine('print("late")');
  await bench.advanceBy(6_000);
  await bench.restoreNetwork();
  expect(getPrintedTexts(bench)).toEqual([]);
});

test('throttles a tight print loop', async () => {
  const bench = await startWithScript(PRINT_LOOP);
  await bench.advanceBy(2_000);
  expect(getPrintedTexts(bench).length).toBeLessThan(150);
});

test('reports how many lines it dropped', async () => {
  const bench = await startWithScript(PRINT_LOOP);
  await bench.advanceBy(2_000);
  const count = 1_000 - getPrintedTexts(bench).length;
  expect(bench.getMessages('lines-dropped')).toMatchObject([{ parameters: { count } }]);
});

test('shows an error that follows a flood of prints', async () => {
  const bench = await startWithScript(`every 1h\n${PRINT_LOOP}\n sleep(null)\nend`);
  await bench.advanceBy(2_000);
  expect(bench.getLines().filter(({ isError }) => isError)).toMatchObject([
    { message: { line: 5 } },
  ]);
});

test('delivers a line printed offline with its original time', async () => {
  const bench = await startWithScript('every 5min\n print("tick")\nend');
  bench.board.network.cut();
  await bench.advanceBy(400_000);
  await bench.restoreNetwork();
  const [first, second] = bench.getLines().filter(({ text }) => text === 'tick');
  expect(second.ts - first.ts).toBeCloseTo(300_000, -2);
});
