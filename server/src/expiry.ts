import { sql } from 'kysely';
import type { Database } from './database/schema';

/**
 * Deletes expired sessions and rate-limit counters. It leaves locked rows to its next run, so it cannot deadlock
 * with an account deletion or with another process, nor hold the rows that it has deleted while it waits.
 */
export async function deleteExpiredRows(database: Database): Promise<void> {
  for (const tableName of ['rate_limit_counters', 'sessions', 'moderator_sessions']) {
    const table = sql.table(tableName);
    await sql`
      delete from ${table}
      where ctid = any(array(select ctid from ${table} where expires_at <= now() for update skip locked))
    `.execute(database);
  }
}
