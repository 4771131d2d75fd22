import { expect, test } from 'vitest';
import { getArgumentHint } from './getArgumentHint';

function getHintAtEnd(source) {
  return getArgumentHint(source, source.length);
}

test('describes the call at the cursor', () => {
  expect(getHintAtEnd('round(1.5, ')).toEqual({
    name: 'round',
    referenceName: 'round',
    parameters: [
      { name: 'value', isOptional: false },
      { name: 'decimals', isOptional: true },
    ],
    activeIndex: 1,
    argumentName: 'decimals',
  });
});

test.each([
  ['publish_value(', 'publish_value', 'key'],
  ['publish_value("a, b', 'publish_value', 'key'],
  ['publish_value("a", 1, max: ', 'publish_value', 'max'],
  ['publish_value("a", 1, unit: "V", sta', 'publish_value', 'stale_after'],
  ['publish_value(\n  "a",\n  ', 'publish_value', 'value'],
  ['publish_value("a", round(', 'round', 'value'],
  ['publish_value("a", round(1, 2), ', 'publish_value', 'unit'],
  ['append_item([1, 2, ', 'append_item', 'list'],
  ['print(1, 2, ', 'print', 'values'],
  ['config\nfan = relay(', 'relay', 'pin'],
  ['config\nfan = relay(4)\nend\nFan.Set_State(', 'relay.set_state', 'state'],
  ['function blink(count)\nend\nblink(', null, 'count'],
])('%j is in %s, at %s', (source, referenceName, argumentName) => {
  expect(getHintAtEnd(source)).toMatchObject({ referenceName, argumentName });
});

test('a surplus argument marks no parameter', () => {
  expect(getHintAtEnd('sleep(1s, ').activeIndex).toBe(-1);
});

test.each(['print(1)', 'teleport(', 'function print(', 'print(1\nlet a = '])(
  '%j has no hint',
  (source) => {
    expect(getHintAtEnd(source)).toBeNull();
  },
);
