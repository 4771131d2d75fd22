import { getFirstError, getOutput } from '@tinwire/simulator';
import { expect, test } from 'vitest';

test.each([
  ['list', '[]', 'append_item(data, 1)', 'too-many-items'],
  ['string', '"a"', 'data = data + data', 'string-too-long'],
  ['map', '{}', 'data["{get_length(data)}"] = 1', 'out-of-memory'],
  ['chain of lists', '[]', 'data = [data, data]', 'out-of-memory'],
])('a growing %s is an error with its line', async (_kind, initialValue, statement, code) => {
  const error = await getFirstError(`let data = ${initialValue}\nwhile true\n${statement}\nend`);
  expect(error).toMatchObject({ code, line: 3 });
});

test('values that are no longer used do not count against the limit', async () => {
  const source = 'for i in 1 to 20000\nlet row = [i, "reading {i}"]\nend\nprint("done")';
  expect(await getOutput(source)).toEqual(['done']);
});

test('endless recursion is an error with its line', async () => {
  expect(await getFirstError('function recurse()\nrecurse()\nend\nrecurse()')).toMatchObject({
    code: 'call-depth-exceeded',
    line: 2,
  });
});

test('calls can nest 64 deep', async () => {
  const source = `function count(n)
    if n == 1
      return 1
    end
    return 1 + count(n - 1)
  end
  print(count(64))`;
  expect(await getOutput(source)).toEqual(['64']);
});
