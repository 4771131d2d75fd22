import { expect, test } from 'vitest';
import { highlightLine } from './highlightLine';

test.each([
  ['Every 5s # tick', ['keyword Every', 'literal 5s', 'comment # tick']],
  ['fan = relay(pin: 4)', ['command relay', 'argument pin', 'literal 4']],
  ['fan.set_state(true)', ['command set_state', 'literal true']],
  ['"It is {temp} °C"', ['string "It is {', 'string } °C"']],
  ['print("half typed', ['command print', 'string "half typed']],
  ['on change target', ['keyword on', 'keyword change']],
  ['at sunset', ['keyword at', 'keyword sunset']],
  ['change = period.end', []],
])('colours %s', (line, expectedSpans) => {
  const spans = highlightLine(line).map(({ kind, from, to }) => `${kind} ${line.slice(from, to)}`);

  expect(spans).toEqual(expectedSpans);
});
