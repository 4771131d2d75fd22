import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { Api } from '@tinwire/client';
import { TERMINAL_LINE_COUNT, type TerminalLine } from '@tinwire/protocol';

function getTerminalKey(deviceId: string) {
  return ['terminal', deviceId];
}

function mergeLines(first: TerminalLine[], second: TerminalLine[] = []): TerminalLine[] {
  const linesById = new Map([...first, ...second].map((line) => [line.id, line]));
  return [...linesById.values()].sort((a, b) => a.id - b.id).slice(-TERMINAL_LINE_COUNT);
}

export function createTerminalQuery(api: Pick<Api, 'request'>, deviceId: string) {
  return queryOptions({
    queryKey: getTerminalKey(deviceId),
    queryFn: async ({ client, queryKey, signal }) => {
      const lines = await api.request('listTerminalLines', { params: { deviceId }, signal });
      // The socket may have delivered newer lines while the request was in flight.
      return mergeLines(lines, client.getQueryData(queryKey));
    },
    // Appended lines make the data count as fresh even when it has a gap.
    refetchOnMount: 'always',
    // Structural sharing compares by index, so it would copy every line once the log is full.
    structuralSharing: false,
  });
}

/** Lines of a board whose terminal was never opened are not kept. */
export function appendTerminalLine(queryClient: QueryClient, line: TerminalLine): void {
  const queryKey = getTerminalKey(line.deviceId);
  if (!queryClient.getQueryState(queryKey)) return;
  queryClient.setQueryData<TerminalLine[]>(queryKey, (lines = []) => mergeLines(lines, [line]));
}
