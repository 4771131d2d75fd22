import { getFirstError, getOutput } from '@tinwire/simulator';
import { describe, expect, test } from 'vitest';

describe('if', () => {
  test.each([
    [1, 'first'],
    [2, 'second'],
    [3, 'other'],
  ])('with n = %i runs only the %s branch', async (n, expected) => {
    const source = `let n = ${n}
      if n <= 1
        print("first")
      else if n <= 2
        print("second")
      else
        print("other")
      end`;
    expect(await getOutput(source)).toEqual([expected]);
  });

  test.each(['if', 'while'])('null as the condition of %s is an error', async (keyword) => {
    const error = await getFirstError(`let temp = null\n${keyword} temp > 30\nend`);
    expect(error).toMatchObject({ code: 'null-condition', line: 2 });
  });

  test('an error in an else if has the line of that condition', async () => {
    expect(await getFirstError('if false\nelse if null\nend')).toMatchObject({ line: 2 });
  });

  test('a number is not a condition', async () => {
    expect(await getFirstError('if 1\nend')).toMatchObject({ code: 'wrong-value-type' });
  });
});

describe('loops', () => {
  test('while repeats until its condition is false', async () => {
    expect(await getOutput('let n = 0\nwhile n < 2\nprint(n)\nn = n + 1\nend')).toEqual(['0', '1']);
  });

  test('a range includes both ends', async () => {
    expect(await getOutput('for i in 1 to 3\nprint(i)\nend')).toEqual(['1', '2', '3']);
  });

  test('a range that ends before it starts is empty', async () => {
    expect(await getOutput('for i in 0 to -1\nprint(i)\nend')).toEqual([]);
  });

  test('assigning the loop variable does not change the range', async () => {
    expect(await getOutput('for i in 1 to 2\nprint(i)\ni = 9\nend')).toEqual(['1', '2']);
  });

  test('for visits each item of a list', async () => {
    expect(await getOutput('for item in ["a", null]\nprint(item)\nend')).toEqual(['a', 'null']);
  });

  test('break leaves only the inner loop', async () => {
    const source = 'for i in 1 to 2\nfor j in 1 to 9\nprint(i, j)\nbreak\nend\nend';
    expect(await getOutput(source)).toEqual(['1 1', '2 1']);
  });

  test('continue goes on with the next item', async () => {
    const source = 'for i in 1 to 3\nif i == 2\ncontinue\nend\nprint(i)\nend';
    expect(await getOutput(source)).toEqual(['1', '3']);
  });
});

describe('functions', () => {
  const SUBTRACT = 'function subtract(a, b)\nreturn a - b\nend';

  test('a function can be called above its definition', async () => {
    expect(await getOutput(`print(subtract(5, 3))\n${SUBTRACT}`)).toEqual(['2']);
  });

  test('arguments can be named', async () => {
    expect(await getOutput(`${SUBTRACT}\nprint(subtract(b: 5, a: 3))`)).toEqual(['-2']);
  });

  test.each([
    ['1', 'argument-absent'],
    ['1, 2, 3', 'argument-count'],
    ['1, a: 2', 'argument-repeated'],
    ['1, c: 2', 'argument-unexpected'],
  ])('subtract(%s) fails with %s', async (values, code) => {
    expect(await getFirstError(`${SUBTRACT}\nsubtract(${values})`)).toMatchObject({
      code,
      line: 4,
    });
  });

  test('a function without return gives null', async () => {
    expect(await getOutput('function skip()\nend\nprint(skip())')).toEqual(['null']);
  });

  test('an error after a call has the line of the caller', async () => {
    const error = await getFirstError(`${SUBTRACT}\nprint(subtract(1, 2) * "a")`);
    expect(error).toMatchObject({ line: 4 });
  });
});

describe('variables', () => {
  test('a top-level let is global', async () => {
    const source = 'let n = 1\nfunction increment()\nn = n + 1\nend\nincrement()\nprint(n)';
    expect(await getOutput(source)).toEqual(['2']);
  });

  test('a let in a block ends with the block', async () => {
    expect(await getOutput('let n = 1\nif true\nlet n = 2\nend\nprint(n)')).toEqual(['1']);
  });

  test('assigning an undeclared name is an error', async () => {
    expect(await getFirstError('n = 1')).toMatchObject({ code: 'undefined-name' });
  });
});

test('text from a phone or Windows runs like clean text, with its strings unchanged', async () => {
  const source = '\uFEFFLet\u00A0Größe = \u22122\r\nPrint(“A\u00A0\u2212b”, größe)\r\n';
  expect(await getOutput(source)).toEqual(['A\u00A0\u2212b -2']);
});
