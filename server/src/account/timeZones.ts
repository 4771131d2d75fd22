import type { TimeZone } from '@tinwire/protocol';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/apiError';

export function assertTimeZone(timeZone: string | undefined): void {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    const message = `timeZone must be an IANA name such as Europe/Berlin, got "${timeZone}"`;
    throw new ApiError('invalid-request', message);
  }
}

/** PostgreSQL knows each zone by its current name, whereas `Intl` lists only Calcutta and Kiev. */
export function listTimeZones(database: Queryable): Promise<TimeZone[]> {
  return database.queryRows<TimeZone>(
    `SELECT name, extract(epoch FROM utc_offset)::integer / 60 AS offset_minutes
     FROM pg_timezone_names
     WHERE name ~ '^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)/.[a-z]'
        OR name = 'UTC'
     ORDER BY regexp_replace(name, '.*/', '')`,
  );
}
