import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { KINGFISHER } from './support/birds';
import { getOutcome } from './support/client';
import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();
let author, reader;

beforeEach(async () => {
  [author, reader] = await Promise.all([server.createMember(), server.createMember()]);
});

describe('submission', () => {
  const submitShare = () => author.client.post('/shares', { birds: [KINGFISHER], publicText: '河边' });

  it('stores one share when a retry overlaps the first request', async () => {
    const responses = await server.interleaveWrites('shares', submitShare, submitShare);
    expect(responses.map(getOutcome)).toEqual([201, 200]);
    expect(await server.selectRows('shares')).toHaveLength(1);
  });

  it.each([
    [23, 200],
    [25, 201],
  ])('answers an identical share after %i hours with %i', async (hourCount, expected) => {
    await submitShare();
    await sql`update shares set created_at = now() - make_interval(hours => ${hourCount})`.execute(
      server.database,
    );
    expect(getOutcome(await submitShare())).toBe(expected);
  });

  it("does not mistake another member's identical share for a retry", async () => {
    await server.createShare(reader, { publicText: '河边' });
    expect(getOutcome(await submitShare())).toBe(201);
  });
});

it('pages through shares that were approved at the same instant', async () => {
  for (let index = 0; index < 25; index++) await server.createShare(author);
  await sql`update shares set reviewed_at = now()`.execute(server.database);

  const firstPage = (await reader.client.get('/shares')).data;
  const secondPage = (await reader.client.get(`/shares?cursor=${firstPage.nextCursor}`)).data;

  expect(secondPage.shares).toHaveLength(5);
  expect(new Set([...firstPage.shares, ...secondPage.shares].map((share) => share.id)).size).toBe(25);
});

it('counts both of two overlapping likes', async () => {
  const path = `/shares/${await server.createShare(author)}/like`;
  await server.interleaveWrites(
    'likes',
    () => author.client.put(path),
    () => reader.client.put(path),
  );
  expect(await server.selectRows('shares')).toMatchObject([{ likeCount: 2 }]);
});

it('stores one report for each member and share', async () => {
  const path = `/shares/${await server.createShare(author)}/reports`;
  await reader.client.post(path, { reason: 'spam' });
  await reader.client.post(path, { reason: 'abusive' });
  expect(await server.selectRows('reports')).toMatchObject([{ reason: 'spam' }]);
});

describe('deletion', () => {
  let shareId;

  const deleteShare = () => author.client.delete(`/shares/${shareId}`);
  const approveShare = () => server.reviewShare(shareId, 'approve');
  const likeShare = () => reader.client.put(`/shares/${shareId}/like`);
  const reportShare = () => reader.client.post(`/shares/${shareId}/reports`, { reason: 'spam' });

  async function expectShareErased() {
    expect(await server.selectRows('shares')).toMatchObject([{ status: 'deleted', likeCount: 0 }]);
    expect(await server.findTablesContaining('marker')).toEqual([]);
    expect(await server.findTablesContaining(KINGFISHER.scientificName)).toEqual([]);
    expect(await server.selectRows('likes')).toEqual([]);
    expect(await server.selectRows('reports')).toEqual([]);
  }

  beforeEach(async () => {
    shareId = await server.createShare(author, { publicText: 'marker', status: 'pending' });
  });

  it('erases a pending share', async () => {
    await deleteShare();
    await expectShareErased();
  });

  it('erases a rejected share', async () => {
    await server.reviewShare(shareId, 'reject');
    await deleteShare();
    await expectShareErased();
  });

  it('erases an approved share with its likes and reports', async () => {
    await approveShare();
    await likeShare();
    await reportShare();
    await deleteShare();
    await expectShareErased();
  });

  it('succeeds twice on a double tap', async () => {
    const responses = await server.interleaveWrites('likes', deleteShare, deleteShare);
    expect(responses.map(getOutcome)).toEqual([204, 204]);
  });

  it('wins over an approval that started first', async () => {
    await server.interleaveWrites('auditLog', approveShare, deleteShare);
    await expectShareErased();
  });

  it('wins over an approval that started second', async () => {
    const [, isApproved] = await server.interleaveWrites('likes', deleteShare, approveShare);
    expect(isApproved).toBe(false);
    await expectShareErased();
  });

  describe.each([
    ['likes', likeShare],
    ['reports', reportShare],
  ])('racing with a write to %s', (table, write) => {
    beforeEach(async () => {
      await approveShare();
    });

    it('erases the write that started first', async () => {
      await server.interleaveWrites(table, write, deleteShare);
      await expectShareErased();
    });

    it('refuses the write that started second', async () => {
      const responses = await server.interleaveWrites(table, deleteShare, write);
      expect(responses.map(getOutcome)).toEqual([204, 'not_found']);
      await expectShareErased();
    });
  });
});
