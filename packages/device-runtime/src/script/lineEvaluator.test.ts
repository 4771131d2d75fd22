import { startSimulation } from '@tinwire/simulator';
import { expect, test } from 'vitest';

const SOURCE = `config
  fan = relay(pin: 4)
end
let count = 3
function double(n)
  return n * 2
end`;

test.each([
  ['a global', 'count + 1', '4'],
  ['a function', 'double(count)', '6'],
  ['a peripheral', 'fan.get_state()', 'false'],
  ['a missing value', 'parse_number("x")', 'null'],
  ['a call without a result', 'fan.set_state(true)', null],
])('a line with %s: %s gives %s', async (_subject, line, text) => {
  const { script } = await startSimulation(SOURCE);
  expect(await script.evaluateLine(line)).toEqual({ text });
});

test('a line can change a global', async () => {
  const { script } = await startSimulation(SOURCE);
  await script.evaluateLine('count = 9');
  expect(await script.evaluateLine('count')).toEqual({ text: '9' });
});

test.each([
  ['coutn', 'count'],
  ['prnt(1)', 'print'],
  ['fan.set_stat(true)', 'set_state'],
])('the error for %s suggests %s', async (line, suggestion) => {
  const { script } = await startSimulation(SOURCE);
  expect(await script.evaluateLine(line)).toMatchObject({ error: { parameters: { suggestion } } });
});

test('a syntax error is a result, not a rejection', async () => {
  const { script } = await startSimulation(SOURCE);
  expect(await script.evaluateLine('1 +')).toMatchObject({ error: { code: 'syntax-error' } });
});

test('a syntax error names no line of the script', async () => {
  const { script } = await startSimulation(SOURCE);
  expect(await script.evaluateLine('reboot now')).toEqual({
    error: { code: 'syntax-error', parameters: expect.any(Object) },
  });
});

test('a word that resembles no variable is answered with the usage of the terminal', async () => {
  const { script } = await startSimulation(SOURCE);
  expect(await script.evaluateLine('help')).toMatchObject({
    error: { code: 'terminal-undefined-name', parameters: { name: 'help' } },
  });
});

test('a fifth line is refused while four are running', async () => {
  const { script } = await startSimulation(SOURCE);
  for (let count = 0; count < 4; count++) void script.evaluateLine('sleep(1h)');
  expect(await script.evaluateLine('1')).toMatchObject({ error: { code: 'terminal-busy' } });
});

test('Stop settles a running line', async () => {
  const { script } = await startSimulation(SOURCE);
  const result = script.evaluateLine('sleep(1h)');
  script.stop();
  expect(await result).toEqual({ text: null });
});
