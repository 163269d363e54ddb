import { sql } from 'kysely';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { KINGFISHER } from './support/birds';
import { getOutcome, postSignIn } from './support/client';
import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();
let owner, other, ownerShareId, otherShareId;

const deleteAccount = () => owner.client.delete('/members/me');

/** The emptied member row and the audit log's ids are all that may refer to a deleted member. */
async function expectMemberErased() {
  expect(await server.findTablesContaining('marker')).toEqual([]);
  expect(await server.findTablesContaining(owner.member.id)).toEqual(['audit_log', 'members']);
  expect(await server.selectRows('likes')).toEqual([]);
  expect(await server.selectRows('shares')).toMatchObject([{ id: otherShareId, likeCount: 0 }]);
}

async function interactInBothDirections() {
  for (const [actor, target, shareId] of [
    [owner, other, otherShareId],
    [other, owner, ownerShareId],
  ]) {
    await actor.client.put(`/shares/${shareId}/like`);
    await actor.client.post(`/shares/${shareId}/reports`, { reason: 'spam' });
    await actor.client.put(`/blocks/${target.member.id}`);
  }
}

beforeEach(async () => {
  [owner, other] = await Promise.all([
    server.createMember('marker_username', 'marker nickname'),
    server.createMember(),
  ]);
  ownerShareId = await server.createShare(owner, { publicText: 'marker approved' });
  otherShareId = await server.createShare(other);
});

it("leaves none of the member's names or text in any table", async () => {
  await server.createShare(owner, { publicText: 'marker pending', status: 'pending' });
  await server.createShare(owner, { publicText: 'marker rejected', status: 'rejected' });
  await interactInBothDirections();
  await postSignIn(server.guest, 'marker_username');
  expect(await server.findTablesContaining('marker')).toEqual(['members', 'shares']);

  await deleteAccount();

  await expectMemberErased();
});

it('erases the password hash', async () => {
  const { passwordHash } = (await server.selectRows('members')).find(
    (member) => member.id === owner.member.id,
  );
  await deleteAccount();
  expect(await server.findTablesContaining(passwordHash)).toEqual([]);
});

it("erases the rate-limit counters keyed by the member's id or username", async () => {
  await server.database.deleteFrom('rateLimitCounters').execute();
  await owner.client.put(`/shares/${otherShareId}/like`);
  await postSignIn(server.guest, 'marker_username', 'wrong');

  await deleteAccount();

  expect(await server.selectRows('rateLimitCounters')).toMatchObject([{ name: 'signInPerAddress' }]);
});

it('keeps the reports that the member filed, without the reporter', async () => {
  await interactInBothDirections();
  await deleteAccount();
  expect(await server.selectRows('reports')).toMatchObject([
    { shareId: otherShareId, reporterId: null, resolved: false },
  ]);
});

it('changes nothing when its last statement fails', async () => {
  await interactInBothDirections();
  await sql`alter table members add constraint refuse_deletion check (status = 'active')`.execute(
    server.database,
  );
  onTestFinished(() => sql`alter table members drop constraint refuse_deletion`.execute(server.database));
  const tablesBefore = await server.findTablesContaining(owner.member.id);

  expect(getOutcome(await deleteAccount())).toBe('internal_error');

  expect(await server.findTablesContaining(owner.member.id)).toEqual(tablesBefore);
});

describe.each([
  {
    name: "the member's submission",
    table: 'rateLimitCounters',
    write: () => owner.client.post('/shares', { birds: [KINGFISHER], publicText: 'marker racing' }),
    refusal: 'account_deleted',
  },
  {
    name: "the member's like",
    table: 'likes',
    write: () => owner.client.put(`/shares/${otherShareId}/like`),
    refusal: 'account_deleted',
  },
  {
    name: "the member's block",
    table: 'blocks',
    write: () => owner.client.put(`/blocks/${other.member.id}`),
    refusal: 'account_deleted',
  },
  {
    name: "the member's report",
    table: 'reports',
    write: () => owner.client.post(`/shares/${otherShareId}/reports`, { reason: 'spam' }),
    refusal: 'account_deleted',
  },
  {
    name: "a second device's sign-in",
    table: 'sessions',
    write: () => postSignIn(server.guest, 'marker_username'),
    refusal: 'account_deleted',
  },
  {
    name: "another member's like",
    table: 'likes',
    write: () => other.client.put(`/shares/${ownerShareId}/like`),
    refusal: 'not_found',
  },
  {
    name: "another member's block",
    table: 'blocks',
    write: () => other.client.put(`/blocks/${owner.member.id}`),
    refusal: 'not_found',
  },
])('racing with $name', ({ table, write, refusal }) => {
  it('erases the write that started first', async () => {
    const [writeResponse] = await server.interleaveWrites(table, write, deleteAccount);
    expect(writeResponse.status).toBeLessThan(300);
    await expectMemberErased();
  });

  it('refuses the write that started second', async () => {
    const responses = await server.interleaveWrites('blocks', deleteAccount, write);
    expect(responses.map(getOutcome)).toEqual([204, refusal]);
    await expectMemberErased();
  });
});

describe('racing with an approval', () => {
  let approveShare;

  beforeEach(async () => {
    const shareId = await server.createShare(owner, { publicText: 'marker pending', status: 'pending' });
    approveShare = () => server.reviewShare(shareId, 'approve');
  });

  it('erases the share whose approval started first', async () => {
    const [isApproved] = await server.interleaveWrites('auditLog', approveShare, deleteAccount);
    expect(isApproved).toBe(true);
    await expectMemberErased();
  });

  it('voids the approval that started second', async () => {
    const [, isApproved] = await server.interleaveWrites('blocks', deleteAccount, approveShare);
    expect(isApproved).toBe(false);
    await expectMemberErased();
  });
});

it('corrects like counts once on a double tap', async () => {
  await interactInBothDirections();
  const responses = await server.interleaveWrites('blocks', deleteAccount, deleteAccount);
  expect(responses.map(getOutcome)).toEqual([204, 204]);
  await expectMemberErased();
});

it('succeeds while a share that the member liked is being deleted', async () => {
  await interactInBothDirections();
  const responses = await server.interleaveWrites(
    'reports',
    () => other.client.delete(`/shares/${otherShareId}`),
    deleteAccount,
  );
  expect(responses.map(getOutcome)).toEqual([204, 204]);
  await expectMemberErased();
});

it('deletes two members who liked, reported and blocked each other at the same time', async () => {
  await interactInBothDirections();
  const responses = await server.interleaveWrites('likes', deleteAccount, () =>
    other.client.delete('/members/me'),
  );
  expect(responses.map(getOutcome)).toEqual([204, 204]);
  expect(await server.selectRows('shares')).toEqual([]);
});
