import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { startCommunity } from '../../dev/scripts/startCommunity';
import { createClient, getOutcome, postSignIn, postSignUp } from './support/client';
import { createModerationClient } from './support/moderationClient';
import {
  createTemporaryDatabase,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from './support/temporaryDatabase';
import { startTestServer } from './support/testServer';

afterEach(() => {
  vi.unstubAllEnvs();
});

function selectDatabase(databaseUrl) {
  vi.stubEnv('DATABASE_URL', databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
}

async function runWithCommunity(action) {
  const community = await startCommunity({ port: 0, allowedOrigins: [] });
  return action(community).finally(community.close);
}

async function signInFirstMember({ apiUrl, logins }) {
  const { data } = await postSignIn(
    createClient({ baseURL: apiUrl }),
    logins[0].username,
    logins[0].password,
  );
  return createClient({ baseURL: apiUrl }, data.token);
}

const findModeratorLogin = (logins) => logins.find((login) => login.role === 'moderator');
const requestFeed = async (community) => (await signInFirstMember(community)).get('/shares');

it('creates a missing database with work for the sample moderator', async () => {
  selectDatabase(createTemporaryDatabaseUrl());
  await runWithCommunity(async ({ apiUrl, logins }) => {
    const { username, password } = findModeratorLogin(logins);
    const browser = createModerationClient(apiUrl);
    await browser.signIn(username, password);
    expect((await browser.getPage('/pending')).data).toContain('<article');
    expect((await browser.getPage('/reports')).data).toContain('<article');
  });
});

it("replaces the sample moderator's password on each start", async () => {
  selectDatabase(createTemporaryDatabaseUrl());
  const earlierLogin = await runWithCommunity(async ({ logins }) => findModeratorLogin(logins));
  await runWithCommunity(async ({ apiUrl, logins }) => {
    const signIn = ({ username, password }) => createModerationClient(apiUrl).signIn(username, password);
    expect((await signIn(earlierLogin)).status).toBe(401);
    expect((await signIn(findModeratorLogin(logins))).status).toBe(303);
  });
});

it('adds nothing on a second start', async () => {
  selectDatabase(createTemporaryDatabaseUrl());
  const { data } = await runWithCommunity(requestFeed);
  expect(data.shares).not.toEqual([]);
  expect((await runWithCommunity(requestFeed)).data).toEqual(data);
});

it('restores a sample member whose account was deleted', async () => {
  selectDatabase(createTemporaryDatabaseUrl());
  await runWithCommunity(async (community) => (await signInFirstMember(community)).delete('/members/me'));
  expect(getOutcome(await runWithCommunity(requestFeed))).toBe(200);
});

it('puts no test login into a database that has its own members', async () => {
  const server = await startTestServer(await createTemporaryDatabase());
  selectDatabase(server.databaseUrl);
  onTestFinished(server.close);
  await postSignUp(server.guest);

  expect(await runWithCommunity(async ({ logins }) => logins)).toEqual([]);
  expect(await server.database.selectFrom('moderators').selectAll().execute()).toEqual([]);
});

it('says how to supply PostgreSQL when it is unreachable', async () => {
  const emptyDirectory = await mkdtemp(path.join(tmpdir(), 'songbough-'));
  onTestFinished(() => rm(emptyDirectory, { recursive: true }));
  vi.stubEnv('DATABASE_URL', `postgresql:///songbough?host=${emptyDirectory}`);

  const expected = /PostgreSQL cannot be reached.*createuser --createdb.*DATABASE_URL/s;
  await expect(startCommunity({ port: 0, allowedOrigins: [] })).rejects.toThrow(expected);
  await expect(createTemporaryDatabase()).rejects.toThrow(expected);
});
