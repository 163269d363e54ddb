import { hash, verify } from '@node-rs/argon2';
import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import { deleteExpiredRows } from '../../server/src/expiry';
import { createClient, getOutcome, postSignIn, postSignUp } from './support/client';
import { TEST_PASSWORD } from './support/seeder';
import { setUpTestServer } from './support/testServer';

vi.mock('@node-rs/argon2', { spy: true });

const server = setUpTestServer();

function advanceDays(dayCount) {
  return sql`update sessions set expires_at = expires_at - make_interval(days => ${dayCount})`.execute(
    server.database,
  );
}

describe('passwords', () => {
  it('are stored only as argon2id hashes', async () => {
    await postSignUp(server.guest);
    expect(await server.selectRows('members')).toMatchObject([
      { passwordHash: expect.stringMatching(/^\$argon2id\$/) },
    ]);
    expect(await server.findTablesContaining(TEST_PASSWORD)).toEqual([]);
  });

  it('are compared up to their last character', async () => {
    await postSignUp(server.guest, { username: 'mei', password: `${'鸟'.repeat(127)}a` });
    expect(getOutcome(await postSignIn(server.guest, 'mei', `${'鸟'.repeat(127)}a`))).toBe(201);
    expect(getOutcome(await postSignIn(server.guest, 'mei', `${'鸟'.repeat(127)}b`))).toBe(
      'invalid_credentials',
    );
  });

  it('match when typed in full-width characters', async () => {
    await postSignUp(server.guest, { username: 'mei', password: 'bird1234' });
    expect(getOutcome(await postSignIn(server.guest, 'mei', 'ｂｉｒｄ１２３４'))).toBe(201);
  });

  it.each(['mei', 'nobody'])('cost one argon2 computation when the sign-in of %s fails', async (username) => {
    await server.createMember('mei');
    vi.clearAllMocks();
    await postSignIn(server.guest, username, 'wrong password');
    expect(vi.mocked(hash).mock.calls.length + vi.mocked(verify).mock.calls.length).toBe(1);
  });
});

describe('tokens', () => {
  it('are stored only as hashes', async () => {
    const secret = (await server.createMember()).token.split('.')[1];
    expect(await server.findTablesContaining(secret)).toEqual([]);
    expect(await server.findTablesContaining(Buffer.from(secret).toString('hex'))).toEqual([]);
  });

  it('grant nothing through their member id', async () => {
    const { member } = await server.createMember();
    const client = createClient({ baseURL: server.url }, `${member.id}.${'A'.repeat(43)}`);
    expect(getOutcome(await client.get('/members/me'))).toBe('unauthorized');
  });

  it('expire after a year unused', async () => {
    const { client } = await server.createMember();
    await advanceDays(367);
    expect(getOutcome(await client.get('/members/me'))).toBe('unauthorized');
  });

  it('last another year after each use', async () => {
    const { client } = await server.createMember();
    await advanceDays(365);
    await client.get('/members/me');
    await advanceDays(365);
    expect(getOutcome(await client.get('/members/me'))).toBe(200);
  });

  it('are deleted once expired', async () => {
    await server.createMember();
    await advanceDays(367);
    const { member } = await server.createMember();
    await deleteExpiredRows(server.database);
    expect(await server.selectRows('sessions')).toMatchObject([{ memberId: member.id }]);
  });
});
