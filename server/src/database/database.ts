import pg from 'pg';
import type { Logger } from 'pino';
import { MINUTE_MS, SECOND_MS } from '../runtime/clock';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
const QUERY_TIMEOUT_MS = 2 * MINUTE_MS;
const DATA_ERROR_CLASSES = ['22', '23'];

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(databaseUrl: string, size: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the locks of an instance that vanished in the middle of a transaction.
    idle_in_transaction_session_timeout: MINUTE_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    // Compiling a plan over many partitions takes longer than running it.
    options: '-c jit=off',
    types,
  });
  // A lost connection emits `error`, which would end the process if it had no listener.
  const logError = (error: Error) => logger.warn({ error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

/** Returns true if PostgreSQL rejected the values themselves, so that a retry cannot succeed. */
export function isDataError(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    DATA_ERROR_CLASSES.some((errorClass) => error.code?.startsWith(errorClass))
  );
}

function convertToCamelCase(columnName: string): string {
  return columnName.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase());
}

/** SQL text, or a statement that each connection prepares once under `name`. */
export type Statement = string | { name: string; text: string };

/**
 * Runs SQL on the pool or inside a transaction. Rows have camelCase keys (`owner_id` becomes
 * `ownerId`), and `bigint` columns are numbers.
 */
export class Queryable {
  constructor(private readonly client: pg.Pool | pg.PoolClient) {}

  async queryRows<Row>(statement: Statement, values: unknown[] = []): Promise<Row[]> {
    const { fields, rows } = await this.query(statement, values);
    const keys = fields.map((field) => convertToCamelCase(field.name));
    return rows.map(
      (row) => Object.fromEntries(keys.map((key, index) => [key, row[index]])) as Row,
    );
  }

  async queryOptionalRow<Row>(statement: Statement, values?: unknown[]): Promise<Row | undefined> {
    const [row] = await this.queryRows<Row>(statement, values);
    return row;
  }

  /** For statements that always return a row, such as `INSERT ... RETURNING`. */
  async queryRow<Row>(statement: Statement, values?: unknown[]): Promise<Row> {
    const row = await this.queryOptionalRow<Row>(statement, values);
    if (row === undefined) throw new Error(`No row returned by ${JSON.stringify(statement)}`);
    return row;
  }

  /** Returns the number of affected rows. */
  async execute(statement: Statement, values: unknown[] = []): Promise<number> {
    const { rowCount } = await this.query(statement, values);
    return rowCount ?? 0;
  }

  private query(statement: Statement, values: unknown[]) {
    const query = typeof statement === 'string' ? { text: statement } : statement;
    return this.client.query<unknown[]>({ ...query, values, rowMode: 'array' });
  }
}

export class Database extends Queryable {
  constructor(readonly pool: pg.Pool) {
    super(pool);
  }

  /** Commits when `callback` resolves and rolls back when it throws. */
  async runTransaction<Result>(
    callback: (transaction: Queryable) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect();
    let isConnectionBroken = false;
    try {
      await client.query('BEGIN');
      const result = await callback(new Queryable(client));
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (isConnectionBroken = true));
      throw error;
    } finally {
      client.release(isConnectionBroken);
    }
  }
}
