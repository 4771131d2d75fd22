import { EditorState } from '@codemirror/state';
import { expect, test } from 'vitest';
import { insertText, moveCursor, replaceContent } from './transactions';

test('replacing the content keeps the cursor on its text', () => {
  const state = EditorState.create({ doc: 'one\ntwo', selection: { anchor: 6 } });

  expect(replaceContent(state, 'zero\none\ntwo').state.selection.main.head).toBe(11);
});

test('an inserted bracket is closed', () => {
  expect(insertText(EditorState.create(), '(').newDoc.toString()).toBe('()');
});

test('a position past the end moves the cursor to the end', () => {
  const state = EditorState.create({ doc: 'one\ntwo' });

  expect(moveCursor(state, 9, 9).state.selection.main.head).toBe(7);
});
