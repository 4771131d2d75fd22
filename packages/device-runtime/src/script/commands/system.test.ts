import { evaluateExpression, getOutput } from '@tinwire/simulator';
import { expect, test } from 'vitest';

test('print joins its values with spaces', async () => {
  expect(await getOutput('print("temp", 21.5, true)')).toEqual(['temp 21.5 true']);
});

test('print without values gives an empty line', async () => {
  expect(await getOutput('print()')).toEqual(['']);
});

test('get_status describes the board', async () => {
  expect(await evaluateExpression('get_status()', { chip: 'C3' })).toBe(
    '{chip: "C3", firmware: "simulated", uptime_s: 0, free_memory_kb: 96, wifi_dbm: -55, time: "2027-01-01 00:00:00"}',
  );
});

test('nothing runs after reboot_device', async () => {
  const source =
    'every 1s\nprint("before")\nreboot_device()\nprint("after")\nend\nevery 1s\nsleep(10ms)\nprint("other")\nend';
  expect(await getOutput(source, { durationMs: 500 })).toEqual(['before']);
});

test('reboot_device starts the script again from uptime 0', async () => {
  const source = 'print(get_uptime())\nsleep(1min)\nreboot_device()';
  expect(await getOutput(source, { durationMs: 90_000 })).toEqual(['0', '0']);
});
