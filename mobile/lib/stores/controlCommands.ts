import type { AppSocket } from '@tinwire/client';
import {
  ECHO_TIMEOUT_MS,
  MAX_SETS_PER_SECOND,
  type ControlValue,
  type Variable,
} from '@tinwire/protocol';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { subscribeToSignOut } from '../auth/session';
import { throttleCalls } from '../throttle';
import { getVariableId, recordEchoedValue } from './readings';

const SEND_INTERVAL_MS = 1000 / MAX_SETS_PER_SECOND;
const FAILURE_DISPLAY_MS = 15_000;

/** `unsent` means that the phone had no connection. */
type CommandFailure = 'unconfirmed' | 'unsent';

export interface ControlCommand {
  commandId: string;
  variable: Variable;
  value: ControlValue;
  status: 'pending' | CommandFailure;
}

/** The newest command of each variable, until the board confirms it. */
const useCommandStore = create<Record<string, ControlCommand | undefined>>(() => ({}));

const throttlesByVariableId: Record<string, (send: () => void) => void> = {};

/** Finds nothing for a command that a newer one replaced, or that another phone sent. */
function findCommand(commandId: string | undefined): ControlCommand | undefined {
  return Object.values(useCommandStore.getState()).find(
    (command) => command?.commandId === commandId,
  );
}

function saveCommand(command: ControlCommand): void {
  useCommandStore.setState({ [getVariableId(command.variable)]: command });
}

function removeCommand(commandId: string): void {
  const command = findCommand(commandId);
  if (command) useCommandStore.setState({ [getVariableId(command.variable)]: undefined });
}

export function failCommand(commandId: string | undefined, status: CommandFailure): void {
  const command = findCommand(commandId);
  if (command?.status !== 'pending') return;
  saveCommand({ ...command, status });
  setTimeout(() => removeCommand(command.commandId), FAILURE_DISPLAY_MS);
}

/** The echoed value is the board's real one, which may differ from the one that was sent. */
export function confirmCommand(echo: Pick<ControlCommand, 'commandId' | 'value'>): void {
  const command = findCommand(echo.commandId);
  if (!command) return;
  recordEchoedValue(command.variable, echo.value);
  removeCommand(echo.commandId);
}

/** Sends at most MAX_SETS_PER_SECOND for a variable, and always the last value. Never queues. */
export function setControl(socket: AppSocket, variable: Variable, value: ControlValue): void {
  const { deviceId, key } = variable;
  const commandId = randomUUID();
  const expiresAt = Date.now() + ECHO_TIMEOUT_MS;
  saveCommand({ commandId, variable, value, status: 'pending' });

  const runThrottled = (throttlesByVariableId[getVariableId(variable)] ??= throttleCalls(
    (send) => send(),
    SEND_INTERVAL_MS,
  ));
  runThrottled(() => {
    // The throttle's timer stands still while the app is in the background.
    if (Date.now() < expiresAt && socket.send({ type: 'set', deviceId, key, value, commandId })) {
      setTimeout(() => failCommand(commandId, 'unconfirmed'), ECHO_TIMEOUT_MS);
    } else {
      failCommand(commandId, 'unsent');
    }
  });
}

export function useControlCommand(variable: Variable): ControlCommand | undefined {
  return useCommandStore((commands) => commands[getVariableId(variable)]);
}

subscribeToSignOut(() => useCommandStore.setState({}, true));
