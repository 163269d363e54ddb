import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { connectDatabase } from '../../server/src/database/connection';
import { migrateDatabase } from '../../server/src/database/migrate';
import { createClient, getOutcome, postSignIn } from './support/client';
import { createModerationClient } from './support/moderationClient';
import { createTemporaryDatabase, dropDatabase } from './support/temporaryDatabase';
import { startTestServer } from './support/testServer';

async function executeScript(databaseUrl, script) {
  const database = connectDatabase(databaseUrl);
  return sql
    .raw(script)
    .execute(database)
    .finally(() => database.destroy());
}

async function createEmptyDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

it('lets several servers migrate an empty database at once', async () => {
  const databaseUrl = await createEmptyDatabase();
  const results = await Promise.allSettled(Array.from({ length: 6 }, () => migrateDatabase(databaseUrl)));
  expect(results.filter((result) => result.status === 'rejected')).toEqual([]);
});

it('creates no default moderator', async () => {
  const databaseUrl = await createEmptyDatabase();
  await migrateDatabase(databaseUrl);
  expect((await executeScript(databaseUrl, 'select * from moderators')).rows).toEqual([]);
});

it('refuses a database that a newer release has migrated', async () => {
  const databaseUrl = await createEmptyDatabase();
  await migrateDatabase(databaseUrl);
  await executeScript(
    databaseUrl,
    `insert into kysely_migration values ('9999-future', '9999-01-01T00:00:00.000Z')`,
  );
  await expect(migrateDatabase(databaseUrl)).rejects.toThrow('9999-future');
});

describe('a version 1 database', () => {
  const XIAOLIN_ID = '10000000-0000-4000-8000-000000000001';
  const HARUKA_TOKEN = '10000000-0000-4000-8000-000000000002.version-1-secret';
  let server, haruka;

  beforeAll(async () => {
    const databaseUrl = await createTemporaryDatabase();
    await executeScript(
      databaseUrl,
      await readFile(new URL('fixtures/version-1.sql', import.meta.url), 'utf8'),
    );
    server = await startTestServer(databaseUrl);
    haruka = createClient({ baseURL: server.url }, HARUKA_TOKEN);
    return async () => {
      await server.close();
      await dropDatabase(databaseUrl);
    };
  });

  it('keeps sessions valid', async () => {
    expect((await haruka.get('/members/me')).data).toMatchObject({
      username: 'haruka',
      nickname: 'はるか🌿',
    });
  });

  it("keeps passwords and each share's status", async () => {
    const xiaolin = createClient(
      { baseURL: server.url },
      (await postSignIn(server.guest, 'xiaolin')).data.token,
    );
    expect((await xiaolin.get('/members/me/shares')).data.shares).toMatchObject([
      { status: 'rejected', publicText: '巢在东门' },
      { status: 'pending', publicText: '窗外' },
      { status: 'approved' },
    ]);
  });

  it('keeps the feed and its likes', async () => {
    expect((await haruka.get('/shares')).data.shares).toMatchObject([
      {
        member: { id: XIAOLIN_ID, nickname: '小林' },
        birds: [{ commonName: '普通翠鸟', scientificName: 'Alcedo atthis' }],
        publicText: '河边\n一道蓝光 🐦',
        approvedAt: '2027-01-02T03:04:05.678Z',
        likeCount: 1,
        liked: true,
      },
    ]);
  });

  it('keeps public gardens', async () => {
    expect((await haruka.get(`/members/${XIAOLIN_ID}/garden`)).data.birds).toMatchObject([
      { scientificName: 'Alcedo atthis' },
    ]);
  });

  it('keeps blocks', async () => {
    expect((await haruka.get('/blocks')).data.blocks).toMatchObject([{ member: { nickname: 'ケンジ' } }]);
  });

  it('keeps deleted accounts deleted', async () => {
    const client = createClient({ baseURL: server.url }, '10000000-0000-4000-8000-000000000004.secret');
    expect(getOutcome(await client.get('/members/me'))).toBe('account_deleted');
  });

  it('keeps moderators, open reports and the audit log', async () => {
    const browser = createModerationClient(server.url);
    await browser.signIn('yuki');
    expect((await browser.getPage('/reports')).data).toContain('一道蓝光');
    expect((await browser.getPage('/audit-log')).data).toContain('巢在东门');
  });
});
