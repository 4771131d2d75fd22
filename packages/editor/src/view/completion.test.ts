import { CompletionContext } from '@codemirror/autocomplete';
import { EditorState } from '@codemirror/state';
import { expect, test } from 'vitest';
import { completion, listCompletions } from './completion';

function createState(doc) {
  return EditorState.create({ doc, selection: { anchor: doc.length }, extensions: completion });
}

function completeAtEnd(doc) {
  return listCompletions(new CompletionContext(createState(doc), doc.length, false));
}

function acceptOption(doc, label) {
  const { from, to, options } = completeAtEnd(doc);
  const editor = {
    state: createState(doc),
    dispatch: (transaction) => (editor.state = transaction.state),
  };
  const option = options.find((other) => other.label === label);
  option.apply(editor, option, from, to);
  return editor.state.doc.toString();
}

test('a dot opens the commands of a peripheral, with their units', () => {
  const { options } = completeAtEnd('config\n  probe = ds18b20(pin: 4)\nend\nlet temp = probe.');

  expect(options).toContainEqual(
    expect.objectContaining({ displayLabel: 'read_temperature()', detail: '°C' }),
  );
});

test('nothing opens after a space', () => {
  expect(completeAtEnd('let temp = ')).toBeNull();
});

test('nothing opens on a finished word, so that Enter starts a new line', () => {
  expect(completeAtEnd('every 5s\nend')).toBeNull();
});

test('nothing opens on a finished config, so that Enter adds no second end', () => {
  expect(completeAtEnd('config')).toBeNull();
});

test('nothing opens on a finished word that the keyboard capitalised', () => {
  expect(completeAtEnd('every 5s\nEnd')).toBeNull();
});

test('an option replaces the typed word behind handlers that the excerpt leaves out', () => {
  const start = 'every 5s\n  print(1)\nend\nlet height = 1\nlet width = ';

  expect(acceptOption(`${start}hei`, 'height')).toBe(`${start}height`);
});

test.each([
  ['at', 'at 07:30\n  \nend'],
  ['for', 'for i in 1 to 10\n  \nend'],
])('the block of %s keeps the digits of its sample value', (keyword, expectedText) => {
  expect(acceptOption(keyword, keyword)).toBe(expectedText);
});
