import { ECHO_TIMEOUT_MS, endpoints } from '@tinwire/protocol';
import type { ServerContext } from '../context';
import { startDeviceRateLimiter } from '../gateway/deviceRateLimiter';
import { TERMINAL_LINE_RATE_LIMIT } from '../limits';
import { SECOND_MS } from '../runtime/clock';
import { TerminalLog } from './terminalLog';

export const TRIM_INTERVAL_MS = 30 * SECOND_MS;

type Command = { type: 'evaluate'; text: string } | { type: 'restart_script' | 'stop_script' };

export function registerTerminal(context: ServerContext): void {
  const { api, clock, gateway, tasks } = context;
  const log = new TerminalLog(context);
  const admitLine = startDeviceRateLimiter(context, TERMINAL_LINE_RATE_LIMIT, 'line-rate-exceeded');

  /** The command expires before the request times out, so a timeout means that it cannot run later. */
  async function sendCommand(deviceId: string, command: Command): Promise<void> {
    await gateway.sendRequest(deviceId, { ...command, expiresAt: clock.now() + ECHO_TIMEOUT_MS });
  }

  api.register(endpoints.listTerminalLines, ({ params }) => log.listLines(params.deviceId));

  api.register(endpoints.evaluateLine, async ({ userId, params: { deviceId }, body: { text } }) => {
    await log.appendLine({ deviceId, ownerId: userId }, { direction: 'in', text });
    await sendCommand(deviceId, { type: 'evaluate', text });
  });

  api.register(endpoints.restartScript, ({ params }) =>
    sendCommand(params.deviceId, { type: 'restart_script' }),
  );

  api.register(endpoints.stopScript, ({ params }) =>
    sendCommand(params.deviceId, { type: 'stop_script' }),
  );

  gateway.onFrame('terminal', async ({ line }, connection) => {
    if (admitLine(connection)) await log.appendLine(connection, line);
  });

  gateway.onRefusal((message, connection) =>
    log.appendLine(connection, { direction: 'sys', message, isError: true }),
  );

  tasks.repeat('trim-terminal-lines', TRIM_INTERVAL_MS, () => log.deleteOldLines());
}
