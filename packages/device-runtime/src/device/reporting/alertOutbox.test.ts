import { forEachPowerCut, startTestBench } from '@tinwire/simulator/testing';
import { expect, test } from 'vitest';

const ALERT_DELAY_MS = 60_000;
const FREEZER = `
every 1min
  let temp = get_uptime() / 1min
  if temp >= 1
    alert temp > 0.5, "Thawing"
  end
end`;

async function startFreezer() {
  const bench = await startTestBench();
  await bench.deployScript(FREEZER);
  return bench;
}

async function raiseAlertOffline() {
  const bench = await startFreezer();
  bench.board.network.cut();
  await bench.advanceBy(ALERT_DELAY_MS);
  return { bench, raisedTs: bench.server.getTime() };
}

async function overflowOutbox() {
  const bench = await startTestBench();
  await bench.deployScript(`
    let minute = 0
    every 1min
      let open = minute % 2 == 1 and minute < 206
      alert open, "minute {minute}"
      minute = minute + 1
    end`);
  bench.board.network.cut();
  await bench.advanceBy(207 * 60_000);
  await bench.restoreNetwork();
  await bench.advanceBy(1_000);
  return bench;
}

test('sends an acknowledged alert once, also across a power cut', async () => {
  const bench = await startFreezer();
  await bench.advanceBy(ALERT_DELAY_MS);
  await bench.cyclePower();
  expect(bench.server.getFrames('alert')).toMatchObject([{ key: 'temp', message: 'Thawing' }]);
});

test('delivers an alert raised offline with its original time', async () => {
  const { bench, raisedTs } = await raiseAlertOffline();
  await bench.advanceBy(600_000);
  await bench.restoreNetwork();
  expect(bench.server.getFrames('alert')[0].ts).toBeCloseTo(raisedTs, -3);
});

test('keeps an unsent alert and its time through a power cut', async () => {
  const { bench, raisedTs } = await raiseAlertOffline();
  await bench.advanceBy(600_000);
  await bench.cyclePower();
  await bench.restoreNetwork();
  expect(bench.server.getFrames('alert')[0].ts).toBeCloseTo(raisedTs, -3);
});

test('dates an alert that was raised before the clock was known', async () => {
  const bench = await startFreezer();
  bench.board.network.cut();
  await bench.cyclePower();
  const raisedTs = bench.server.getTime() + ALERT_DELAY_MS;
  await bench.advanceBy(600_000);
  await bench.restoreNetwork();
  expect(bench.server.getFrames('alert')[0].ts).toBeCloseTo(raisedTs, -3);
});

test('resends an unacknowledged alert with the same id after a power cut', async () => {
  const bench = await startFreezer();
  bench.server.isAcknowledging = false;
  await bench.advanceBy(ALERT_DELAY_MS);
  await bench.cyclePower();
  const [first, second] = bench.server.getFrames('alert');
  expect(second.id).toBe(first.id);
});

test('loses no alert to a power cut after any write to flash', () =>
  forEachPowerCut({
    prepare: async () => {
      const bench = await startFreezer();
      bench.board.network.cut();
      return bench;
    },
    act: (bench) => bench.advanceBy(ALERT_DELAY_MS),
    verify: async (bench) => {
      await bench.restoreNetwork();
      await bench.advanceBy(3 * ALERT_DELAY_MS);
      expect(bench.server.getFrames('alert')).not.toEqual([]);
    },
  }));

test('keeps the newest 100 alerts of an outage, in order', async () => {
  const { server } = await overflowOutbox();
  const expectedMessages = Array.from({ length: 100 }, (_item, index) => `minute ${7 + 2 * index}`);
  expect(server.getFrames('alert').map(({ message }) => message)).toEqual(expectedMessages);
});

test('says in the terminal how many alerts it dropped', async () => {
  const bench = await overflowOutbox();
  expect(bench.getMessages('alerts-dropped')).toMatchObject([{ parameters: { count: 3 } }]);
});
