import { CHAT_MESSAGE_COUNT, type ChatMessage, type CodedMessage } from '@tinwire/protocol';
import { lockUser } from '../account/queries';
import type { Database, Queryable } from '../database/database';

const RECENT_ERROR_COUNT = 5;

const MESSAGE_COLUMNS = `id, user_id, device_id, role, mode, chip, text, commands, source, filename,
  verified, unknown_commands, created_at`;

type NewMessage = Pick<
  ChatMessage,
  'userId' | 'deviceId' | 'role' | 'mode' | 'chip' | 'text' | 'createdAt'
> &
  Partial<ChatMessage>;

function insertMessage(database: Queryable, message: NewMessage): Promise<ChatMessage> {
  return database.queryRow<ChatMessage>(
    `INSERT INTO chat_messages (${MESSAGE_COLUMNS})
     VALUES (DEFAULT, $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     RETURNING ${MESSAGE_COLUMNS}`,
    [
      message.userId,
      message.deviceId,
      message.role,
      message.mode,
      message.chip,
      message.text,
      message.commands ?? [],
      message.source,
      message.filename,
      message.verified ?? false,
      message.unknownCommands ?? [],
      message.createdAt,
    ],
  );
}

/** Stores a question with its answer, and keeps the user's last `CHAT_MESSAGE_COUNT` messages. */
export function insertExchange(database: Database, newQuestion: NewMessage, newAnswer: NewMessage) {
  const { userId } = newQuestion;
  return database.runTransaction(async (transaction) => {
    // The lock keeps an answer next to its question when two requests finish together.
    await lockUser(transaction, userId);
    const question = await insertMessage(transaction, newQuestion);
    const answer = await insertMessage(transaction, newAnswer);
    await transaction.execute(
      `DELETE FROM chat_messages WHERE id IN (
         SELECT id FROM chat_messages WHERE user_id = $1 ORDER BY creation_order DESC OFFSET $2)`,
      [userId, CHAT_MESSAGE_COUNT],
    );
    return { ...answer, question };
  });
}

export function listMessages(database: Queryable, userId: string): Promise<ChatMessage[]> {
  return database.queryRows<ChatMessage>(
    `SELECT ${MESSAGE_COLUMNS} FROM chat_messages WHERE user_id = $1 ORDER BY creation_order`,
    [userId],
  );
}

export async function deleteMessages(database: Queryable, userId: string): Promise<void> {
  await database.execute('DELETE FROM chat_messages WHERE user_id = $1', [userId]);
}

/** The distinct errors in script lines since both `sinceTs` and the latest send, newest first. */
export async function listRecentErrors(database: Queryable, deviceId: string, sinceTs: number) {
  const rows = await database.queryRows<{ message: CodedMessage }>(
    `SELECT message FROM terminal_lines
     WHERE device_id = $1 AND is_error AND message ? 'line'
       AND ts >= greatest($2, (SELECT max(sent_at) FROM deploys WHERE device_id = $1))
     GROUP BY message ORDER BY max(id) DESC LIMIT $3`,
    [deviceId, sinceTs, RECENT_ERROR_COUNT],
  );
  return rows.map(({ message }) => message);
}
