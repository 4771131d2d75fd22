import { getOutput, ScriptSimulation, startSimulation } from '@tinwire/simulator';
import { startTestBench } from '@tinwire/simulator/testing';
import { expect, test } from 'vitest';

const ENDLESS_HANDLER = 'every 1h\nwhile true\nend\nend';

test('sleep suspends only its own task', async () => {
  const source = `
    every 1h
      sleep(1500ms)
      print("slow")
    end
    every 1s
      print("fast")
    end`;
  expect(await getOutput(source, { durationMs: 2_000 })).toEqual(['fast', 'fast', 'slow', 'fast']);
});

test('sleep inside a function keeps the state of its callers', async () => {
  const source = 'function wait(n)\nsleep(100ms)\nreturn n\nend\nprint(1 + wait(2), get_uptime())';
  expect(await getOutput(source)).toEqual(['3 100']);
});

test('an endless loop does not starve another handler', async () => {
  const source = `${ENDLESS_HANDLER}\nevery 100ms\nprint(get_uptime())\nend`;
  expect(await getOutput(source, { durationMs: 200 })).toEqual(['0', '100', '200']);
});

test('an endless loop does not starve a timer outside the script', async () => {
  const simulation = await startSimulation(ENDLESS_HANDLER);
  let heartbeatMs;
  simulation.clock.setTimeout(() => (heartbeatMs = simulation.clock.getUptimeMs()), 50);
  await simulation.advanceBy(100);
  expect(heartbeatMs).toBe(50);
});

test.each([
  ['an endless loop', 'while true\nprint(1)\nend'],
  ['a sleeping task', 'sleep(1s)\nprint(1)'],
  ['a periodic handler', 'every 1s\nprint(1)\nend'],
])('Stop ends %s', async (_task, source) => {
  const simulation = await startSimulation(source);
  simulation.script.stop();
  const eventCount = simulation.events.length;
  await simulation.advanceBy(5_000);
  expect(simulation.events).toHaveLength(eventCount);
});

test('a sleep longer than a platform timer allows lasts its full time', async () => {
  const output = await getOutput('sleep(1000h)\nprint(get_uptime() / 1h)', { durationMs: 2 ** 32 });
  expect(output).toEqual(['1000']);
});

test('uptime beyond 2^32 ms changes neither ticks nor sleeps', async () => {
  const simulation = new ScriptSimulation();
  await simulation.advanceBy(2 ** 32 - 1_100);
  simulation.runScript(
    'let start = get_uptime()\nevery 1s\nsleep(200ms)\nprint(get_uptime() - start)\nend',
  );
  await simulation.advanceBy(2_500);
  expect(simulation.getPrintedTexts()).toEqual(['200', '1200', '2200']);
});

test('an endless loop does not starve the heartbeat', async () => {
  const bench = await startTestBench();
  await bench.deployScript('while true\nend');
  const heartbeatCount = bench.server.getFrames('heartbeat').length;
  await bench.advanceBy(30_000);
  expect(bench.server.getFrames('heartbeat')).toHaveLength(heartbeatCount + 2);
});

test('a deploy replaces an endless loop', async () => {
  const bench = await startTestBench();
  await bench.deployScript('while true\nend');
  await bench.deployScript('let version = 2');
  expect(await bench.evaluateLine('version')).toMatchObject({ text: '2' });
});
