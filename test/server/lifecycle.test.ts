import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createClient, getOutcome } from './support/client';
import { startServerProcess } from './support/serverProcess';
import { createTemporaryDatabaseUrl } from './support/temporaryDatabase';
import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();

describe('start-up', () => {
  it('names a missing DATABASE_URL', async () => {
    await expect(startServerProcess({ DATABASE_URL: '' })).rejects.toThrow(
      /code 1: .*DATABASE_URL: must be a PostgreSQL URL/s,
    );
  });

  it('names a missing database', async () => {
    await expect(startServerProcess({ DATABASE_URL: createTemporaryDatabaseUrl() })).rejects.toThrow(
      /code 1: .*songbough_test_/s,
    );
  });
});

/** Starts a server process and a like that waits on a table lock, runs `disrupt`, then releases the lock. */
async function disruptLike(disrupt) {
  const serverProcess = await startServerProcess({
    DATABASE_URL: server.databaseUrl,
    PGAPPNAME: 'disrupted',
  });
  onTestFinished(serverProcess.stop);
  const author = await server.createMember();
  const client = createClient({ baseURL: serverProcess.url }, author.token);
  const shareId = await server.createShare(author);
  const likeShare = () => client.put(`/shares/${shareId}/like`);

  let pendingResponse;
  await server.database.transaction().execute(async (transaction) => {
    await sql`lock table likes in exclusive mode`.execute(transaction);
    pendingResponse = likeShare();
    await server.waitForLockWaiters(1);
    await disrupt(serverProcess, client);
  });
  return { response: await pendingResponse, likeShare };
}

it('finishes a request in progress on SIGTERM, then exits with code 0', async () => {
  let exitCode;
  const { response } = await disruptLike(async (serverProcess, client) => {
    exitCode = serverProcess.stop();
    await expect
      .poll(() => client.get('/health').catch((error) => error.code), { timeout: 7000 })
      .toBe('ECONNREFUSED');
  });

  expect(response.data).toEqual({ likeCount: 1, liked: true });
  expect(await exitCode).toBe(0);
});

it('answers 503 when PostgreSQL ends its busy and idle connections, then recovers', async () => {
  const { response, likeShare } = await disruptLike(async (_serverProcess, client) => {
    await client.get('/health');
    await sql`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and application_name = 'disrupted'
    `.execute(server.database);
  });

  expect(getOutcome(response)).toBe('service_unavailable');
  expect((await likeShare()).data).toEqual({ likeCount: 1, liked: true });
});
