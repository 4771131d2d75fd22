import { describe, expect, test } from 'vitest';
import { checkScript } from './checkScript';
import { applyEdits } from './diagnostic';

const PREAMBLE = 'config\n  key = button(pin: 4)\nend\nlet x = 1\n';

function expectOneFix(mistake, correction) {
  const diagnostics = checkScript(PREAMBLE + mistake, 'S3');

  expect(diagnostics).toMatchObject([{ code: 'syntax-error', severity: 'error' }]);
  expect(applyEdits(PREAMBLE + mistake, diagnostics[0].fix.edits)).toBe(PREAMBLE + correction);
  expect(checkScript(PREAMBLE + correction, 'S3')).toEqual([]);
}

describe('one syntax error, with a fix', () => {
  test.each([
    ['print(x);', 'print(x)'],
    ['print(x) // note', 'print(x) # note'],
    ['/* note */', '# note'],
    ['```tin', ''],
    ['print "hot"', 'print("hot")'],
    ['sleep 5s', 'sleep(5s)'],
    ['print("hot)', 'print("hot")'],
    ['print("hot"\nprint(x)', 'print("hot")\nprint(x)'],
    ['print("hot"\n', 'print("hot")\n'],
    ['print("hot" # note', 'print("hot") # note'],
    ['print("hot" x)', 'print("hot", x)'],
    ['print(f"{x}")', 'print("{x}")'],
    ['print(on)', 'print(true)'],
    ['print(x ** 2)', 'print(pow(x, 2))'],
    ['print(round(x, decimals = 1))', 'print(round(x, decimals: 1))'],
    ['control y = create_slider(1, max 9)', 'control y = create_slider(1, max: 9)'],
    ['x++', 'x = x + 1'],
    ['x += 2 * x', 'x = x + 2 * x'],
    ['x -= 2', 'x = x - 2'],
    ['let größe = 1\ngröße++', 'let größe = 1\ngröße = größe + 1'],
    ['let año = 1\naño += 2', 'let año = 1\naño = año + 2'],
    ['let durée = 1\ndurée -= durée', 'let durée = 1\ndurée = durée - durée'],
    ['let höhe = 1\nprint(höhe ** höhe)', 'let höhe = 1\nprint(pow(höhe, höhe))'],
    ['let y = [{n: 1}]\ny[0].n += 2', 'let y = [{n: 1}]\ny[0].n = y[0].n + 2'],
    ['x == 2', 'x = 2'],
    ['x = 0,125', 'x = 0.125'],
    ['x = 21,5', 'x = 21.5'],
    ['x = 21°C', 'x = 21'],
    ['var y = 2\nprint(y)', 'let y = 2\nprint(y)'],
    ['const unsigned long y = 2', 'let y = 2'],
    ['let y: int = 2', 'let y = 2'],
    ['float température = 2', 'let température = 2'],
    ['let y == 2', 'let y = 2'],
    ['let my temp = 2', 'let my_temp = 2'],
    ['alert x > 30 "Hot"', 'alert x > 30, "Hot"'],
    ['print(x)\nend\n', 'print(x)\n'],
    ['end print(x)', 'print(x)'],
    ['end # note', '# note'],
  ])('the line %j becomes %j', expectOneFix);

  test.each([
    ['if x = 1', 'if x == 1'],
    ['if x === 1', 'if x == 1'],
    ['if x is 1', 'if x == 1'],
    ['if x is not null', 'if x != null'],
    ['if x => 1', 'if x >= 1'],
    ['if x <> 1', 'if x != 1'],
    ['if x > 1 && x < 4', 'if x > 1 and x < 4'],
    ['if x < 1 || x > 4', 'if x < 1 or x > 4'],
    ['if !(x > 1)', 'if not (x > 1)'],
    ['if x > 1:', 'if x > 1'],
    ['if x > 1 then', 'if x > 1'],
    ['if (x > 1) {', 'if (x > 1)'],
    ['if (x > 1)\n{', 'if (x > 1)\n'],
    ['for i in 1..10', 'for i in 1 to 10'],
    ['evrey 5s', 'every 5s'],
    ['every 5 seconds', 'every 5s'],
    ['every 5 Minuten', 'every 5min'],
    ['every 5m', 'every 5min'],
    ['every5s', 'every 5s'],
    ['loop', 'every 1s'],
    ['def show()', 'function show()'],
    ['when key.press', 'on key.press'],
    ['on key.press()', 'on key.press'],
  ])('the block header %j becomes %j', (mistake, correction) => {
    expectOneFix(`${mistake}\n  print(x)\nend`, `${correction}\n  print(x)\nend`);
  });

  test.each([
    ['esle', 'else'],
    ['} else {', 'else'],
    ['elif x < 0', 'else if x < 0'],
    ['} else if (x < 0) {', 'else if (x < 0)'],
  ])('the branch %j becomes %j', (mistake, correction) => {
    const createIf = (branch) => `if x > 1\n  print(1)\n${branch}\n  print(2)\nend`;

    expectOneFix(createIf(mistake), createIf(correction));
  });

  test.each(['edn', 'endif', 'end if', '}'])('the closing line %j becomes end', (mistake) => {
    expectOneFix(`if x > 1\n  print(x)\n${mistake}`, 'if x > 1\n  print(x)\nend');
  });

  test('a missing end is added to the block that the indentation points to', () => {
    expectOneFix(
      'every 1s\n  if x > 1\n    print(1)\n  print(2)\nend',
      'every 1s\n  if x > 1\n    print(1)\n  end\n  print(2)\nend',
    );
  });

  test('a missing end is added before the next handler', () => {
    expectOneFix(
      'every 1s\n  print(1)\n\nevery 2s\nend',
      'every 1s\n  print(1)\nend\n\nevery 2s\nend',
    );
  });
});

test.each([
  ['x -= 1 + 2', 'that would change the result'],
  ['x = 1,000', 'that would turn a thousand into one'],
  ['print(2 ** x ** 2)', 'that would group the powers from the left'],
  ['print(get_status().uptime_s ** 2)', 'that would split its operand'],
  ['let y = x++', 'that would put an assignment in a value'],
  ['x = 1 +', 'when the intent is unknown'],
])('%j gets no fix %s', (mistake) => {
  const [diagnostic] = checkScript(PREAMBLE + mistake, 'S3');

  expect(diagnostic).not.toHaveProperty('fix');
});

test.each([
  ['break', 'outside-loop'],
  ['continue', 'outside-loop'],
  ['return', 'outside-function'],
  ['x + 1', 'unused-value'],
  ['let on = true\nprint(on)\nprint(not on)', 'keyword-as-name'],
  ['for i in range(3)\n  print(i)\nend', 'invalid-loop'],
  ['for i = 1 to 3\n  print(i)\n  break\nend', 'invalid-loop'],
  ['let y = 1 +\nprint(y)', 'expected-value'],
  ['every 1s\n  control y = create_switch()\n  print(y)\nend', 'top-level-only'],
])('%j is the one error %s', (mistake, reason) => {
  expect(checkScript(PREAMBLE + mistake, 'S3')).toMatchObject([{ parameters: { reason } }]);
});

describe('an error below a misspelled config', () => {
  const SOURCE = 'confg\n  led = output(pin: 4)\nend\nled.set_stat(true)';

  test('has its range in the original text', () => {
    const diagnostics = checkScript(SOURCE, 'S3');

    expect(diagnostics.map(({ from, to }) => SOURCE.slice(from, to))).toEqual([
      'confg',
      'set_stat',
    ]);
  });

  test('has a fix that applies to the original text', () => {
    const [, { fix }] = checkScript(SOURCE, 'S3');

    expect(applyEdits(SOURCE, fix.edits)).toContain('led.set_state(true)');
  });
});

test('a variable whose name resembles a keyword may stand alone in a list', () => {
  expect(checkScript('let send = 1\nprint([\n  send\n])', 'S3')).toEqual([]);
});

test('a fix keeps the line breaks of a Windows file', () => {
  const source = 'every 1s\r\n  print(1)\r\n';
  const [{ fix }] = checkScript(source, 'S3');

  expect(applyEdits(source, fix.edits)).toBe('every 1s\r\n  print(1)\r\nend\r\n');
});
