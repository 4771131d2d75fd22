import { startSimulation } from '@tinwire/simulator';
import { expect, test } from 'vitest';

/** Runs a handler once a second, which fails where `failures` holds true. */
function runWithFailures(failures) {
  const source = `every 1s
    if ${JSON.stringify(failures)}[get_uptime() / 1s]
      sleep(null)
    end
  end`;
  return startSimulation(source, { durationMs: (failures.length - 1) * 1000 });
}

test('three failed runs in a row raise one alert', async () => {
  const simulation = await runWithFailures(Array(200).fill(true));
  expect(simulation.getEvents('alert')).toMatchObject([
    { kind: 'script_failing', cause: { code: 'null-argument', line: 3 }, uptimeMs: 2_000 },
  ]);
});

test('a run that succeeds resets the count', async () => {
  const simulation = await runWithFailures([true, true, false, true, true]);
  expect(simulation.getEvents('alert')).toEqual([]);
});

test('the script is failing from the third failed run until one succeeds', async () => {
  const simulation = await runWithFailures([true, true, true, true, false]);
  expect(simulation.getEvents('failing')).toMatchObject([
    { cause: { code: 'null-argument' }, uptimeMs: 2_000 },
    { cause: null, uptimeMs: 4_000 },
  ]);
});

test.each([
  ['that is only published', 'publish_value("temp", probe.read_temperature())'],
  ['that also fails its handler', 'if probe.read_temperature() > 5\nend'],
])('a disconnected sensor %s raises one alert', async (_use, body) => {
  const source = `config\nprobe = ds18b20(pin: 4)\nend\nevery 5s\n${body}\nend`;
  const simulation = await startSimulation(source, { durationMs: 3_000 });
  simulation.io.setConnected('probe', false);
  await simulation.advanceBy(300_000);
  expect(simulation.getEvents('alert')).toMatchObject([{ kind: 'sensor_fault', key: 'probe' }]);
});

test('a sensor that answers again ends the failing state', async () => {
  const source =
    'config\nair = dht22(pin: 4)\nend\nevery 10s\nair.read_temperature()\nair.read_humidity()\nend';
  const simulation = await startSimulation(source);
  for (const isConnected of [false, true]) {
    simulation.io.setConnected('air', isConnected);
    await simulation.advanceBy(60_000);
  }
  expect(simulation.getEvents('failing')).toMatchObject([
    { cause: { code: 'part-missing' } },
    { cause: null },
  ]);
});

test('failed reads from the terminal raise no alert', async () => {
  const simulation = await startSimulation('config\nprobe = ds18b20(pin: 4)\nend');
  for (const probeId of ['a', 'b', 'c']) {
    void simulation.script.evaluateLine(`probe.read_temperature("${probeId}")`);
  }
  await simulation.advanceBy(10_000);
  expect(simulation.events.map(({ type }) => type)).toEqual(['warning', 'warning', 'warning']);
});
