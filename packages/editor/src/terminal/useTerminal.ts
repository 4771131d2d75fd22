import { useMutation, useQuery } from '@tanstack/react-query';
import type { Device } from '@tinwire/protocol';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../workspace/currentWorkspace';
import { createTerminalQuery } from './terminalLines';
import { useFollowedLines } from './useFollowedLines';

const HISTORY_LENGTH = 20;

export const SUGGESTED_COMMANDS = ['get_status()', 'get_uptime()', 'print("Hello")'];

/** The output, the command line and the script controls of one board. */
export function useTerminal(device: Device, isOnline: boolean) {
  const { api, commandHistories } = useWorkspace();
  const params = { deviceId: device.id };
  const linesQuery = useQuery(createTerminalQuery(api, device.id));
  const output = useFollowedLines(linesQuery.data ?? []);
  const history = useStore(commandHistories.store, ({ entries }) => entries[device.id]) ?? [];
  const [command, setCommand] = useState('');
  const request = useMutation({
    mutationFn: (sendRequest: () => Promise<void>) => sendRequest(),
    onMutate: output.resumeFollowing,
  });
  const isConnected = isOnline && device.status === 'online';

  function runCommand(text: string) {
    const olderCommands = history.filter((other) => other !== text);
    commandHistories.set(device.id, [text, ...olderCommands].slice(0, HISTORY_LENGTH));
    request.mutate(() => api.request('evaluateLine', { params, body: { text } }), {
      onError: () => setCommand((newerText) => newerText || text),
    });
  }

  return {
    linesQuery,
    output,
    isConnected,
    /** A script prints as soon as it starts, so output alone does not hide the suggestions. */
    showsSuggestions: isConnected && (output.lines.length === 0 || history.length === 0),
    canRestart: isConnected && device.scriptState !== 'none',
    canStop: isConnected && (device.scriptState === 'running' || device.scriptState === 'failing'),
    /** Why the last command, restart or stop did not reach the board. */
    error: request.error,
    /** Newest first. */
    history,
    command,
    setCommand,
    runCommand,
    submitCommand: () => {
      setCommand('');
      runCommand(command.trim());
    },
    restartScript: () => request.mutate(() => api.request('restartScript', { params })),
    stopScript: () => request.mutate(() => api.request('stopScript', { params })),
  };
}

export type Terminal = ReturnType<typeof useTerminal>;
