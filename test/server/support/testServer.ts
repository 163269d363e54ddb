import { RATE_LIMITS, type RateLimitName, type Session } from '@songbough/contract';
import { sql } from 'kysely';
import { beforeAll, beforeEach, expect } from 'vitest';
import { parseConfig, type ServerConfig } from '../../../server/src/config';
import type { Tables } from '../../../server/src/database/schema';
import { startServer } from '../../../server/src/startServer';
import { BIRD_NAMES } from './birds';
import { createClient } from './client';
import { createSeeder } from './seeder';
import { createTemporaryDatabase, dropDatabase } from './temporaryDatabase';

/** Starts the server in this process on a free loopback port, and collects its log. */
export async function startTestServer(databaseUrl: string, overrides: Partial<ServerConfig> = {}) {
  const logLines: string[] = [];
  const server = await startServer({
    config: { ...parseConfig({ DATABASE_URL: databaseUrl, PORT: '0' }), ...overrides },
    birdNames: BIRD_NAMES,
    logStream: { write: (line) => logLines.push(line) },
  });
  return { ...server, databaseUrl, logLines, guest: createClient({ baseURL: server.url }) };
}

async function createTestContext(databaseUrl: string, overrides: Partial<ServerConfig>) {
  const server = await startTestServer(databaseUrl, overrides);
  const { database } = server;
  const seeder = await createSeeder(database, BIRD_NAMES);
  const attachClient = (session: Session) => ({
    ...session,
    client: createClient({ baseURL: server.url }, session.token),
  });

  async function waitForLockWaiters(expectedCount: number) {
    const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect
      .poll(async () => (await query.execute(database)).rows.length, { timeout: 7000, interval: 10 })
      .toBe(expectedCount);
  }

  return {
    ...server,
    ...seeder,
    attachClient,
    waitForLockWaiters,
    createMember: async (username?: string, nickname?: string) =>
      attachClient(await seeder.createMember(username, nickname)),
    selectRows: (table: keyof Tables) => database.selectFrom(table).selectAll().execute(),

    /** Raises the existing counters of `name` to the limit, so that the next attempt exceeds it. */
    async exhaustRateLimit(name: RateLimitName) {
      await database
        .updateTable('rateLimitCounters')
        .set({ attemptCount: RATE_LIMITS[name].maxAttempts })
        .where('name', '=', name)
        .execute();
    },

    /** Pauses `startFirst` at its write to `table`, starts `startSecond`, and resumes both once that waits too. */
    async interleaveWrites<First, Second>(
      table: keyof Tables,
      startFirst: () => Promise<First>,
      startSecond: () => Promise<Second>,
    ) {
      const operations = await database.transaction().execute(async (transaction) => {
        await sql`lock table ${sql.table(table)} in exclusive mode`.execute(transaction);
        const first = startFirst();
        await waitForLockWaiters(1);
        const second = startSecond();
        await waitForLockWaiters(2);
        return [first, second] as const;
      });
      return Promise.all(operations);
    },
  };
}

/** Gives a test file one server on its own database, emptied before each test. The result is filled in `beforeAll`. */
export function setUpTestServer(overrides: Partial<ServerConfig> = {}) {
  const context = {} as Awaited<ReturnType<typeof createTestContext>>;

  beforeAll(async () => {
    const databaseUrl = await createTemporaryDatabase();
    Object.assign(context, await createTestContext(databaseUrl, overrides));
    return async () => {
      await context.close();
      await dropDatabase(databaseUrl);
    };
  });

  beforeEach(async () => {
    const tables = [
      'auditLog',
      'moderatorSessions',
      'rateLimitCounters',
      'blocks',
      'shares',
      'sessions',
      'members',
    ] as const;
    for (const table of tables) await context.database.deleteFrom(table).execute();
    context.logLines.length = 0;
  });

  return context;
}
