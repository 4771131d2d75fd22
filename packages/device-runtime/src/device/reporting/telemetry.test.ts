import { startTestBench } from '@tinwire/simulator/testing';
import { expect, test } from 'vitest';

async function startCounter(period = '1s', chip = 'S3') {
  const bench = await startTestBench({ chip });
  await bench.deployScript(`
    let count = 0
    every ${period}
      publish_value("count", count)
      count = count + 1
    end`);
  return bench;
}

async function overflowBuffer() {
  const bench = await startCounter('100ms', 'C3');
  bench.board.network.cut();
  await bench.advanceBy(200_000);
  await bench.restoreNetwork();
  await bench.advanceBy(1_000);
  return { bench, counts: bench.getPoints('count').map(({ value }) => value) };
}

test('declares a variable before its first point', async () => {
  const { server } = await startCounter();
  const declarationIndex = server.frames.findIndex((frame) => frame.variables?.length > 0);
  expect(server.frames[declarationIndex + 1]).toMatchObject({ points: [{ key: 'count' }] });
});

test('drops the declarations of the previous script at a deploy', async () => {
  const bench = await startCounter();
  await bench.deployScript('publish_value("temp", 21.5)');
  const { variables } = bench.server.getFrames('declare_variables').at(-1);
  expect(variables.map(({ key }) => key)).toEqual(['temp']);
});

test('declares only the newest 100 variables when a restart brings other keys', async () => {
  const bench = await startTestBench();
  await bench.deployScript('for i in 1 to 60\n publish_value("{random() * 1e9}", i)\nend');
  await bench.sendCommand('restart_script');
  expect(bench.server.getFrames('declare_variables').at(-1).variables).toHaveLength(100);
});

test('delivers every point of an outage with its original time', async () => {
  const bench = await startCounter();
  bench.board.network.cut();
  await bench.advanceBy(69_000);
  await bench.restoreNetwork();
  const points = bench.getPoints('count');
  const seconds = points.map(({ ts }) => Math.round((ts - points[0].ts) / 1_000));
  expect(seconds).toEqual([...Array(101).keys()]);
});

test('resends an unacknowledged point unchanged after a reconnect', async () => {
  const bench = await startTestBench();
  bench.server.isAcknowledging = false;
  await bench.deployScript('publish_value("temp", 21.5)');
  bench.board.network.cut();
  bench.server.isAcknowledging = true;
  await bench.restoreNetwork();
  const [first, ...repeats] = bench.getPoints('temp');
  expect(repeats).toEqual([first]);
});

test('does not resend an acknowledged point', async () => {
  const bench = await startCounter('1h');
  bench.board.network.cut();
  await bench.restoreNetwork();
  expect(bench.getPoints('count')).toHaveLength(1);
});

test('dates a point that was taken before the clock was known', async () => {
  const bench = await startCounter('1h');
  bench.board.network.cut();
  const bootTs = bench.server.getTime();
  await bench.cyclePower();
  await bench.advanceBy(120_000);
  await bench.restoreNetwork();
  expect(bench.getPoints('count')[1].ts).toBeCloseTo(bootTs, -2);
});

test('drops the oldest points when its buffer is full', async () => {
  const { counts } = await overflowBuffer();
  const [, oldestKept, ...newer] = counts;
  expect(oldestKept).toBeGreaterThan(1);
  expect(newer).toEqual(newer.map((_count, index) => oldestKept + 1 + index));
});

test('says in the terminal how many points it dropped', async () => {
  const { bench, counts } = await overflowBuffer();
  const missingCount = counts.at(-1) + 1 - counts.length;
  expect(bench.getMessages('points-dropped')).toMatchObject([
    { parameters: { count: missingCount } },
  ]);
});

test('gives points of one key in the same millisecond distinct times', async () => {
  const bench = await startTestBench();
  await bench.deployScript('for i in 1 to 5\n publish_value("step", i)\nend');
  expect(new Set(bench.getPoints('step').map(({ ts }) => ts)).size).toBe(5);
});

test('has at most four unacknowledged frames in flight', async () => {
  const bench = await startCounter();
  bench.server.isAcknowledging = false;
  await bench.advanceBy(10_000);
  expect(bench.server.getFrames('telemetry').slice(1)).toHaveLength(4);
});
