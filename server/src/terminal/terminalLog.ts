import { TERMINAL_LINE_COUNT, type TerminalLine, type TerminalOutput } from '@tinwire/protocol';
import { formatMessage } from '@tinwire/reference';
import type { ServerContext } from '../context';
import type { DeviceIdentity } from '../gateway/deviceConnection';

type NewLine = Omit<TerminalOutput, 'direction'> & Pick<TerminalLine, 'direction'>;

/** The last `TERMINAL_LINE_COUNT` lines of each board. */
export class TerminalLog {
  private readonly untrimmedDeviceIds = new Set<string>();

  constructor(private readonly context: ServerContext) {}

  /** Stores the line and sends it to the owner's sockets. */
  async appendLine({ deviceId, ownerId }: DeviceIdentity, newLine: NewLine): Promise<void> {
    const { appSockets, clock, database } = this.context;
    const { direction, message, isError = false } = newLine;
    const ts = Math.min(newLine.ts ?? Infinity, clock.now());
    const text = message ? formatMessage(message, 'en') : (newLine.text ?? '');
    const line = await database.queryRow<TerminalLine>(
      {
        name: 'append-terminal-line',
        text: `INSERT INTO terminal_lines (device_id, ts, direction, text, message, is_error)
               VALUES ($1, $2, $3, $4, $5, $6) RETURNING *`,
      },
      [deviceId, ts, direction, text, message, isError],
    );
    this.untrimmedDeviceIds.add(deviceId);
    appSockets.publishEvents(ownerId, { type: 'terminal', deviceId, line });
  }

  async listLines(deviceId: string): Promise<TerminalLine[]> {
    const newestFirst = await this.context.database.queryRows<TerminalLine>(
      'SELECT * FROM terminal_lines WHERE device_id = $1 ORDER BY id DESC LIMIT $2',
      [deviceId, TERMINAL_LINE_COUNT],
    );
    return newestFirst.reverse();
  }

  async deleteOldLines(): Promise<void> {
    const deviceIds = [...this.untrimmedDeviceIds];
    this.untrimmedDeviceIds.clear();
    if (deviceIds.length === 0) return;
    await this.context.database.execute(
      `DELETE FROM terminal_lines
       USING unnest($1::uuid[]) AS device (id),
             LATERAL (SELECT id FROM terminal_lines WHERE device_id = device.id
                      ORDER BY id DESC OFFSET $2 LIMIT 1) AS newest_old_line
       WHERE device_id = device.id AND terminal_lines.id <= newest_old_line.id`,
      [deviceIds, TERMINAL_LINE_COUNT],
    );
  }
}
