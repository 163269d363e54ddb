import { NOW } from './database/expressions';
import type { Database } from './database/schema';

/** Deletes expired sessions and rate-limit counters. Several processes may run it at once. */
export async function deleteExpiredRows(database: Database): Promise<void> {
  for (const table of ['rateLimitCounters', 'sessions', 'moderatorSessions'] as const) {
    await database.deleteFrom(table).where('expiresAt', '<=', NOW).execute();
  }
}
