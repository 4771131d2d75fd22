import { expect, test } from 'vitest';
import { checkScript } from './checkScript';

test.each(['setup', 'loop'])('warns that nothing calls the function %s', (name) => {
  expect(checkScript(`function ${name}()\nend`, 'S3')).toMatchObject([
    { severity: 'warning', code: 'uncalled-function' },
  ]);
});

test('warns that an endless top-level loop keeps the handlers from starting', () => {
  expect(checkScript('every 1s\nend\nwhile true\n  sleep(1s)\nend', 'S3')).toMatchObject([
    { severity: 'warning', code: 'blocked-handlers', line: 3 },
  ]);
});

test.each([
  ['a function named loop that is called', 'function loop()\nend\nevery 1s\nloop()\nend'],
  ['an endless loop in a script without handlers', 'while true\nend'],
  ['a loop that can break', 'while true\nif random() > 0.5\nbreak\nend\nend\nevery 1s\nend'],
])('accepts %s', (_case, source) => {
  expect(checkScript(source, 'S3')).toEqual([]);
});
