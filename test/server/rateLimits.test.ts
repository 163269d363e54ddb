import { randomUUID } from 'node:crypto';
import { INSTALL_ID_HEADER, LIMITS } from '@songbough/contract';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { deleteExpiredRows } from '../../server/src/expiry';
import { KINGFISHER } from './support/birds';
import { getOutcome, postSignIn, postSignUp } from './support/client';
import { TEST_PASSWORD } from './support/seeder';
import { setUpTestServer, startTestServer } from './support/testServer';

const server = setUpTestServer({ trustedProxies: ['127.0.0.1'] });
const INSTALL_HEADERS = { [INSTALL_ID_HEADER]: randomUUID() };

const createProxyHeaders = (address) => ({ 'x-forwarded-for': address });

function advanceOneHour() {
  return sql`update rate_limit_counters set expires_at = expires_at - interval '1 hour'`.execute(
    server.database,
  );
}

/** Starts another server with the default configuration on the same database. */
async function startSecondServer() {
  const secondServer = await startTestServer(server.databaseUrl);
  onTestFinished(secondServer.close);
  return secondServer;
}

describe('sign-up', () => {
  it('admits five simultaneous attempts of one install across two servers', async () => {
    const guests = [server.guest, (await startSecondServer()).guest];
    const responses = await Promise.all(
      Array.from({ length: 8 }, (_, index) => postSignUp(guests[index % 2], {}, INSTALL_HEADERS)),
    );
    expect(responses.map((response) => response.status).sort()).toEqual([
      201, 201, 201, 201, 201, 429, 429, 429,
    ]);
  });

  it('admits an install again after an hour', async () => {
    await postSignUp(server.guest, {}, INSTALL_HEADERS);
    await server.exhaustRateLimit('signUpPerInstall');
    await advanceOneHour();
    expect(getOutcome(await postSignUp(server.guest, {}, INSTALL_HEADERS))).toBe(201);
  });

  it('stores neither the install id nor the address, and links no counter to the member', async () => {
    const { data } = await postSignUp(
      server.guest,
      {},
      { ...INSTALL_HEADERS, ...createProxyHeaders('192.0.2.1') },
    );
    expect(await server.findTablesContaining(INSTALL_HEADERS[INSTALL_ID_HEADER])).toEqual([]);
    expect(await server.findTablesContaining('192.0.2.1')).toEqual([]);
    expect(await server.findTablesContaining(data.member.id)).toEqual(['members', 'sessions']);
  });

  it('deletes the hashes after an hour', async () => {
    await postSignUp(server.guest);
    expect(await server.selectRows('rateLimitCounters')).toHaveLength(2);
    await advanceOneHour();
    await deleteExpiredRows(server.database);
    expect(await server.selectRows('rateLimitCounters')).toEqual([]);
  });

  it.each([
    ['192.0.2.1', '192.0.2.1', 'rate_limited'],
    ['192.0.2.1', '::ffff:192.0.2.1', 'rate_limited'],
    ['192.0.2.1', '192.0.2.9, 192.0.2.1', 'rate_limited'],
    ['192.0.2.1', '192.0.2.2', 201],
    ['2001:db8:0:1::1', '2001:db8:0:1::2', 'rate_limited'],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', 201],
  ])(
    'once %s has reached its limit, answers a new install at %s with %s',
    async (firstAddress, secondAddress, expected) => {
      await postSignUp(server.guest, {}, createProxyHeaders(firstAddress));
      await server.exhaustRateLimit('signUpPerAddress');
      expect(getOutcome(await postSignUp(server.guest, {}, createProxyHeaders(secondAddress)))).toBe(
        expected,
      );
    },
  );

  it('ignores X-Forwarded-For unless a proxy is configured', async () => {
    const { guest } = await startSecondServer();
    await postSignUp(guest, {}, createProxyHeaders('192.0.2.1'));
    await server.exhaustRateLimit('signUpPerAddress');
    expect(getOutcome(await postSignUp(guest, {}, createProxyHeaders('192.0.2.2')))).toBe('rate_limited');
  });
});

it('deletes expired counters without waiting for one that another transaction has locked', async () => {
  await postSignUp(server.guest);
  await advanceOneHour();

  await server.database.transaction().execute(async (transaction) => {
    await sql`select from rate_limit_counters where name = 'signUpPerInstall' for update`.execute(
      transaction,
    );
    await deleteExpiredRows(server.database);
  });

  expect(await server.selectRows('rateLimitCounters')).toMatchObject([{ name: 'signUpPerInstall' }]);
});

describe('sign-in', () => {
  it.each([
    ['signInPerUsernameAndAddress', 'ＭＥＩ', '192.0.2.1', 'rate_limited'],
    ['signInPerUsernameAndAddress', 'mei', '192.0.2.2', 201],
    ['signInPerUsername', 'mei', '192.0.2.2', 'rate_limited'],
    ['signInPerAddress', 'nobody', '192.0.2.1', 'rate_limited'],
  ])(
    'with %s exhausted for mei at 192.0.2.1, answers %s at %s with %s',
    async (name, username, address, expected) => {
      await server.createMember('mei');
      await postSignIn(server.guest, 'mei', 'wrong', createProxyHeaders('192.0.2.1'));
      await server.exhaustRateLimit(name);
      expect(
        getOutcome(await postSignIn(server.guest, username, TEST_PASSWORD, createProxyHeaders(address))),
      ).toBe(expected);
    },
  );

  it("resets a username's counters on success", async () => {
    await server.createMember('mei');
    await postSignIn(server.guest, 'mei', 'wrong');
    await postSignIn(server.guest, 'mei');
    expect(await server.selectRows('rateLimitCounters')).toMatchObject([{ name: 'signInPerAddress' }]);
  });
});

describe("a member's writes", () => {
  it.each([
    [
      'shares',
      'sharesPerMember',
      (client) => client.post('/shares', { birds: [KINGFISHER], publicText: randomUUID() }),
    ],
    [
      'reports',
      'reportsPerMember',
      (client, { shareId }) => client.post(`/shares/${shareId}/reports`, { reason: 'spam' }),
    ],
    ['likes', 'likesAndBlocksPerMember', (client, { shareId }) => client.put(`/shares/${shareId}/like`)],
    ['blocks', 'likesAndBlocksPerMember', (client, { memberId }) => client.put(`/blocks/${memberId}`)],
  ])('limits %s by %s', async (_description, name, write) => {
    const [author, { client }] = await Promise.all([server.createMember(), server.createMember()]);
    const target = { memberId: author.member.id, shareId: await server.createShare(author) };
    await write(client, target);
    await server.exhaustRateLimit(name);
    expect(getOutcome(await write(client, target))).toBe('rate_limited');
  });

  it('answers the retry of the last admitted share', async () => {
    const { client } = await server.createMember();
    await client.post('/shares', { birds: [KINGFISHER], publicText: '河边' });
    await server.exhaustRateLimit('sharesPerMember');
    expect(getOutcome(await client.post('/shares', { birds: [KINGFISHER], publicText: '河边' }))).toBe(200);
  });

  it('never limits unblocking or deletion', async () => {
    const [author, other] = await Promise.all([server.createMember(), server.createMember()]);
    const shareId = await server.createShare(author);
    await author.client.put(`/blocks/${other.member.id}`);
    await server.exhaustRateLimit('sharesPerMember');
    await server.exhaustRateLimit('likesAndBlocksPerMember');

    for (const path of [`/blocks/${other.member.id}`, `/shares/${shareId}`, '/members/me']) {
      expect(getOutcome(await author.client.delete(path))).toBe(204);
    }
  });

  it('refuses a block beyond the maximum', async () => {
    const [blocker, other] = await Promise.all([server.createMember(), server.createMember()]);
    await sql`
      with blocked as (
        insert into members (username, nickname, password_hash)
        select 'blocked_' || number, '鸟友', 'unused' from generate_series(1, ${LIMITS.blocksPerMember}) as number
        returning id
      )
      insert into blocks (blocker_id, blocked_member_id) select ${blocker.member.id}, id from blocked
    `.execute(server.database);

    expect(getOutcome(await blocker.client.put(`/blocks/${other.member.id}`))).toBe('too_many_blocks');
    expect(await server.selectRows('blocks')).toHaveLength(LIMITS.blocksPerMember);
  });
});
