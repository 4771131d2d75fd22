import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { appendTerminalLine, createTerminalQuery } from './terminalLines';

const createLine = (id) => ({ id, deviceId: 'device' });

/** Delivers `socketIds` while the request that answers with `fetchedIds` is in flight. */
async function collectLineIds(fetchedIds, socketIds) {
  const queryClient = new QueryClient();
  const api = { request: async () => fetchedIds.map(createLine) };
  const request = queryClient.fetchQuery(createTerminalQuery(api, 'device'));
  socketIds.forEach((id) => appendTerminalLine(queryClient, createLine(id)));
  return (await request).map(({ id }) => id);
}

test('keeps a line that arrives while the log is being fetched', async () => {
  expect(await collectLineIds([1, 2], [3])).toEqual([1, 2, 3]);
});

test('shows a line once when both the socket and the response have it', async () => {
  expect(await collectLineIds([1, 2], [2])).toEqual([1, 2]);
});

test('keeps the last 500 lines', async () => {
  const ids = Array.from({ length: 500 }, (_, index) => index);

  expect(await collectLineIds(ids, [500])).toEqual([...ids.slice(1), 500]);
});
