import { forEachPowerCut, startTestBench } from '@tinwire/simulator/testing';
import { expect, test } from 'vitest';

const PUMP_PIN = 5;
const CONFIG = `config\n pump = relay(pin: ${PUMP_PIN})\nend\n`;
const WORKING_SCRIPT = `${CONFIG}pump.set_state(true)`;
const IDLE_SCRIPT = `${CONFIG}print("idle")`;
const FAILING_SCRIPT = `${CONFIG}pump.set_state(null)`;
const REWIRED_FAILING_SCRIPT = 'config\n pump = relay(pin: 6)\nend\npump.set_state(null)';

async function startPump() {
  const bench = await startTestBench();
  await bench.deployScript(WORKING_SCRIPT);
  return bench;
}

function isPumpOn(bench) {
  return bench.board.io.getPinLevel(PUMP_PIN) === 1;
}

async function crashRepeatedly(bench, count) {
  for (let index = 0; index < count; index++) await bench.crashBoard();
}

/** Its script needs a file, which disappears after the first 10 minutes. */
async function failEstablishedScript() {
  const bench = await startTestBench({ files: { 'flag.txt': '1' } });
  await bench.deployScript(`${CONFIG}pump.set_state(parse_number(read_file("flag.txt")) > 0)`);
  await bench.advanceBy(600_000);
  bench.board.files.remove('flag.txt');
  await bench.cyclePower();
  return bench;
}

test('starts its script after a power cut, without a network', async () => {
  const bench = await startPump();
  bench.board.network.cut();
  await bench.cyclePower();
  expect(isPumpOn(bench)).toBe(true);
});

test('Stop puts the outputs in their safe state', async () => {
  const bench = await startPump();
  await bench.sendCommand('stop_script');
  expect(bench.board.io.getPinLevel(PUMP_PIN)).toBe(0);
});

test('Stop survives a power cut', async () => {
  const bench = await startPump();
  await bench.sendCommand('stop_script');
  await bench.cyclePower();
  expect(bench.getScriptStatus()).toMatchObject({ state: 'stopped', path: 'main.tin' });
});

test('holds the outputs of a stopped script in their safe state after a power cut', async () => {
  const bench = await startTestBench();
  await bench.deployScript(
    'config\n fan = relay(pin: 4, safe_state: true)\nend\nfan.set_state(false)',
  );
  await bench.sendCommand('stop_script');
  await bench.cyclePower();
  expect(bench.board.io.getPinLevel(4)).toBe(1);
});

test('Stop ends an endless loop', async () => {
  const bench = await startTestBench();
  await bench.deployScript(`${CONFIG}while true\n pump.set_state(true)\nend`);
  await bench.sendCommand('stop_script');
  expect(isPumpOn(bench)).toBe(false);
});

test('reports the deploy of a script that is stopped during its top-level code', async () => {
  const bench = await startTestBench();
  await bench.deployScript('sleep(5s)');
  await bench.sendCommand('stop_script');
  expect(bench.server.getFrames('deploy')).toEqual([
    { type: 'deploy', deployId: expect.any(String) },
  ]);
});

test('Restart runs a stopped script again', async () => {
  const bench = await startPump();
  await bench.sendCommand('stop_script');
  await bench.sendCommand('restart_script');
  expect(isPumpOn(bench)).toBe(true);
});

test('Restart fails on a board without a script', async () => {
  const bench = await startTestBench();
  expect((await bench.sendCommand('restart_script')).error.code).toBe('no-script');
});

test('returns to the previous script when a new one with the same wiring fails at start', async () => {
  const bench = await startPump();
  await bench.deployScript(FAILING_SCRIPT);
  expect(isPumpOn(bench)).toBe(true);
});

test('reports a rollback with the line of the error', async () => {
  const bench = await startPump();
  const { failure } = await bench.deployScript(FAILING_SCRIPT);
  expect(failure).toMatchObject({ error: { line: 4 }, recovery: 'rolled_back' });
});

test('rolls back when slow top-level code fails late', async () => {
  const bench = await startPump();
  await bench.deployScript(`${CONFIG}sleep(5s)\npump.set_state(null)`);
  await bench.advanceBy(6_000);
  expect(isPumpOn(bench)).toBe(true);
});

test('does not roll back when the wiring differs', async () => {
  const bench = await startPump();
  await bench.deployScript(REWIRED_FAILING_SCRIPT);
  expect(isPumpOn(bench)).toBe(false);
});

test('reports a failed script with other wiring as stopped', async () => {
  const bench = await startPump();
  const { failure } = await bench.deployScript(REWIRED_FAILING_SCRIPT);
  expect(failure.recovery).toBe('stopped');
});

test('stops when its first script fails', async () => {
  const bench = await startTestBench();
  await bench.deployScript(FAILING_SCRIPT);
  expect(bench.getScriptStatus().state).toBe('stopped');
});

test('never rolls back to a script that the user stopped', async () => {
  const bench = await startPump();
  await bench.sendCommand('stop_script');
  await bench.deployScript(FAILING_SCRIPT);
  expect(isPumpOn(bench)).toBe(false);
});

test('rolls back past a script that never ran', async () => {
  const bench = await startPump();
  await bench.deployScript(REWIRED_FAILING_SCRIPT);
  await bench.deployScript(FAILING_SCRIPT);
  expect(bench.readFileText('main.tin')).toBe(WORKING_SCRIPT);
});

test('rolls back at the third crash of a new script', async () => {
  const bench = await startPump();
  await bench.deployScript(IDLE_SCRIPT);
  await crashRepeatedly(bench, 3);
  expect(bench.server.getFrames('deploy').at(-1).failure).toEqual({
    error: { code: 'script-crashed', parameters: { count: 3 } },
    recovery: 'rolled_back',
  });
});

test('keeps a new script after two crashes', async () => {
  const bench = await startPump();
  await bench.deployScript(IDLE_SCRIPT);
  await crashRepeatedly(bench, 2);
  expect(bench.readFileText('main.tin')).toBe(IDLE_SCRIPT);
});

test('does not count a power cut as a crash', async () => {
  const bench = await startPump();
  await bench.deployScript(IDLE_SCRIPT);
  await crashRepeatedly(bench, 2);
  await bench.cyclePower();
  expect(bench.readFileText('main.tin')).toBe(IDLE_SCRIPT);
});

test('keeps a script that crashes after its first 10 minutes', async () => {
  const bench = await startPump();
  await bench.deployScript(IDLE_SCRIPT);
  await bench.advanceBy(600_000);
  await crashRepeatedly(bench, 3);
  expect(bench.readFileText('main.tin')).toBe(IDLE_SCRIPT);
});

test('ends on the previous script after a power cut at any step of a rollback', () =>
  forEachPowerCut({
    prepare: startPump,
    act: (bench) => bench.deployScript(FAILING_SCRIPT),
    verify: (bench) => expect(isPumpOn(bench)).toBe(true),
  }));

test('retries an established script whose start fails', async () => {
  const bench = await failEstablishedScript();
  bench.board.files.write('flag.txt', Buffer.from('1'));
  await bench.advanceBy(30_000);
  expect(isPumpOn(bench)).toBe(true);
});

test('raises one alert for an established script that cannot start', async () => {
  const bench = await failEstablishedScript();
  await bench.advanceBy(120_000);
  expect(bench.server.getFrames('alert')).toMatchObject([{ kind: 'script_failing' }]);
});
