import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

/** Names the PostgreSQL server and role. Tests touch only the databases that they create. */
const POSTGRES_URL = process.env.DATABASE_URL ?? `postgres://${userInfo().username}@127.0.0.1:5432`;

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

function getDatabaseUrl(name: string): string {
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return url.href;
}

async function executeAsAdministrator(statement: string): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Creates an empty database with a unique name. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `tinwire_test_${randomBytes(6).toString('hex')}`;
  await executeAsAdministrator(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  return {
    url: getDatabaseUrl(name),
    drop: () => executeAsAdministrator(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
