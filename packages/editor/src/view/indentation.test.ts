import { insertNewlineAndIndent } from '@codemirror/commands';
import { EditorState } from '@codemirror/state';
import { expect, test } from 'vitest';
import { indentation } from './indentation';

function typeText(text) {
  let state = EditorState.create({ extensions: indentation });
  const dispatch = (transaction) => (state = transaction.state);
  for (const character of text) {
    if (character === '\n') insertNewlineAndIndent({ state, dispatch });
    else dispatch(state.update(state.replaceSelection(character), { userEvent: 'input.type' }));
  }
  return state.doc.toString();
}

test('indents the line after a block keyword', () => {
  expect(typeText('every 5s\nprint(1)')).toBe('every 5s\n  print(1)');
});

test('recognises a keyword that the keyboard capitalised', () => {
  expect(typeText('Config\nx')).toBe('Config\n  x');
});

test('aligns else and end with their block', () => {
  expect(typeText('if a\nb()\nelse\nc()\nend')).toBe('if a\n  b()\nelse\n  c()\nend');
});

test('aligns end with its block after a line that the user indented further', () => {
  expect(typeText('config\n  a = b\nend')).toBe('config\n    a = b\nend');
});

test('aligns end with the innermost block that is still open', () => {
  expect(typeText('every 5s\nif(a)\nb()\nend\nend')).toBe('every 5s\n  if(a)\n    b()\n  end\nend');
});

test('keeps the indent of a name that starts with end', () => {
  expect(typeText('if a\nendpoint = 1')).toBe('if a\n  endpoint = 1');
});

test('keeps the indent across a blank line', () => {
  expect(typeText('if a\n\nb()')).toBe('if a\n\n  b()');
});

test('indents inside an open bracket', () => {
  expect(typeText('let a = [\n1,\n]')).toBe('let a = [\n  1,\n]');
});
