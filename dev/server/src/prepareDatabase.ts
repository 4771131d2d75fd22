import pg from 'pg';

const MISSING_DATABASE_CODE = '3D000';
const UNKNOWN_ROLE_CODE = '28000';
const WRONG_PASSWORD_CODE = '28P01';
const NO_PRIVILEGE_CODE = '42501';

async function executeStatement(url: URL, statement: string): Promise<void> {
  const client = new pg.Client(url.href);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function createDatabaseIfMissing(url: URL): Promise<void> {
  try {
    await executeStatement(url, 'SELECT');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== MISSING_DATABASE_CODE) throw error;
    const name = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
    const maintenanceUrl = new URL(`/postgres${url.search}`, url);
    await executeStatement(
      maintenanceUrl,
      `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

function describeRemedy({ code, message }: pg.DatabaseError, url: URL): string[] {
  const role = decodeURIComponent(url.username);
  if (code === 'ECONNREFUSED') {
    return [
      `PostgreSQL does not answer at ${url.host}. Start it:`,
      '  sudo systemctl start postgresql    (Linux)',
      '  brew services start postgresql     (macOS)',
      'If it runs elsewhere, put its address into .env as DATABASE_URL.',
    ];
  }
  if (code === NO_PRIVILEGE_CODE) {
    return [
      `The PostgreSQL role ${role} may not create databases. Allow it:`,
      `  sudo -u postgres psql -c 'ALTER ROLE "${role}" CREATEDB'`,
    ];
  }
  // pg fails with a SASL error, which has no code, when the server asks for a missing password.
  if (code === UNKNOWN_ROLE_CODE || code === WRONG_PASSWORD_CODE || message.startsWith('SASL')) {
    return [
      `PostgreSQL does not accept the role ${role}. Create it, and put its password into .env:`,
      `  sudo -u postgres createuser --createdb --pwprompt ${role}`,
      `  echo 'DATABASE_URL=postgres://${url.username}:PASSWORD@${url.host}${url.pathname}' >> .env`,
    ];
  }
  return [`PostgreSQL at ${url.host} cannot be used: ${message}`, 'Check DATABASE_URL.'];
}

/** Creates the database if it is missing. Returns what to do when PostgreSQL cannot be used. */
export async function prepareDatabase(databaseUrl: string): Promise<{ remedy?: string }> {
  const url = new URL(databaseUrl);
  try {
    await createDatabaseIfMissing(url);
    return {};
  } catch (error) {
    return { remedy: describeRemedy(error as pg.DatabaseError, url).join('\n') };
  }
}
