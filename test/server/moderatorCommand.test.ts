import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import {
  createModerator,
  setModeratorPassword,
  signInModerator,
} from '../../server/src/moderation/moderators';
import { createModerationClient } from './support/moderationClient';
import { MODERATOR_USERNAME, TEST_PASSWORD } from './support/seeder';
import { spawnServerScript } from './support/serverProcess';
import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();

async function runCommand(args, input = '') {
  const child = spawnServerScript('moderatorCommand.ts', args, { DATABASE_URL: server.databaseUrl });
  child.stdin.end(input);
  const [output, errorOutput, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { output, errorOutput, exitCode };
}

async function createSignedInModerator(username) {
  await createModerator(server.database, username, TEST_PASSWORD);
  const browser = createModerationClient(server.url);
  await browser.signIn(username);
  return browser;
}

it('creates a moderator with the password on standard input', async () => {
  await runCommand(['add', 'Yuki'], 'a long password\r\n');
  expect((await createModerationClient(server.url).signIn('yuki', 'a long password')).status).toBe(303);
});

it('replaces a password and ends the sessions', async () => {
  const browser = await createSignedInModerator('rotated');
  await runCommand(['set-password', 'rotated'], 'a new password');
  expect((await browser.getPage('/pending')).status).toBe(303);
  expect((await browser.signIn('rotated', 'a new password')).status).toBe(303);
});

it('refuses the old password in a sign-in that races with its replacement', async () => {
  const credentials = { username: 'racing', password: TEST_PASSWORD };
  await createModerator(server.database, credentials.username, credentials.password);

  const [, token] = await server.interleaveWrites(
    'moderatorSessions',
    () => setModeratorPassword(server.database, credentials.username, 'a new password'),
    () => signInModerator(server.database, credentials, '127.0.0.1'),
  );

  expect(token).toBeNull();
});

it('disables a moderator and ends the sessions', async () => {
  const browser = await createSignedInModerator('retired');
  await runCommand(['disable', 'retired']);
  expect((await browser.getPage('/pending')).status).toBe(303);
  expect((await browser.signIn('retired')).status).toBe(401);
});

it('lists the moderators', async () => {
  expect(await runCommand(['list'])).toMatchObject({
    exitCode: 0,
    output: expect.stringContaining(MODERATOR_USERNAME),
  });
});

it.each([
  ['a password among the arguments', ['add', 'mei', 'a long password'], '', 'Usage:'],
  ['a short password', ['add', 'mei'], 'short', 'must have 8 to 128 characters'],
  ['an existing username', ['add', MODERATOR_USERNAME], 'a long password', 'already exists'],
])('refuses %s', async (_description, args, input, expected) => {
  expect(await runCommand(args, input)).toMatchObject({
    exitCode: 1,
    errorOutput: expect.stringContaining(expected),
  });
});
