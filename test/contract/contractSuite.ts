import { randomUUID } from 'node:crypto';
import {
  blockListSchema,
  errorResponseSchema,
  feedPageSchema,
  INSTALL_ID_HEADER,
  LIMITS,
  ownSharePageSchema,
  ownShareSchema,
  publicGardenSchema,
  sessionSchema,
} from '@songbough/contract';
import type { CreateAxiosDefaults } from 'axios';
import { beforeEach, describe, expect, it } from 'vitest';
import { BULBUL, KINGFISHER, NUMBERED_BIRDS } from '../server/support/birds';
import { createClient, getOutcome, postSignIn, postSignUp } from '../server/support/client';

interface Implementation {
  readonly clientDefaults: CreateAxiosDefaults;
  approveShare(shareId: string): unknown;
  rejectShare(shareId: string): unknown;
}

/** Defines the behaviour that the server and its fake must share. `getImplementation` returns one without data. */
export function defineContractSuite(getImplementation: () => Implementation) {
  let implementation: Implementation;
  let guest, author, reader;

  const attachClient = (session) => ({
    ...session,
    client: createClient(implementation.clientDefaults, session.token),
  });

  async function submitShare(publicText = '河边', birds = [KINGFISHER]) {
    return ownShareSchema.parse((await author.client.post('/shares', { birds, publicText })).data).id;
  }

  async function publishShare(publicText?, birds?) {
    const shareId = await submitShare(publicText, birds);
    await implementation.approveShare(shareId);
    return shareId;
  }

  const getFeed = async (viewer, cursor?) =>
    feedPageSchema.parse((await viewer.client.get('/shares', { params: { cursor } })).data);
  const getFeedIds = async (viewer) => (await getFeed(viewer)).shares.map((share) => share.id);
  const getOwnShares = async (cursor?) =>
    ownSharePageSchema.parse((await author.client.get('/members/me/shares', { params: { cursor } })).data);
  const requestGarden = () => reader.client.get(`/members/${author.member.id}/garden`);
  const getGardenSpecies = async () =>
    publicGardenSchema.parse((await requestGarden()).data).birds.map((bird) => bird.scientificName);
  const getBlocks = async () => blockListSchema.parse((await reader.client.get('/blocks')).data).blocks;

  beforeEach(async () => {
    implementation = getImplementation();
    guest = createClient(implementation.clientDefaults);
    author = attachClient((await postSignUp(guest, { username: 'author', nickname: '小林' })).data);
    reader = attachClient((await postSignUp(guest, { username: 'reader', nickname: 'はるか' })).data);
  });

  describe('accounts', () => {
    it('signs up with a normalised username and returns a working token', async () => {
      const response = await postSignUp(guest, { username: ' Ｍｅｉ_Lin ' });
      const session = attachClient(sessionSchema.parse(response.data));
      expect(response.status).toBe(201);
      expect((await session.client.get('/members/me')).data).toEqual({
        ...session.member,
        username: 'mei_lin',
      });
    });

    it('refuses a username that is taken after normalisation', async () => {
      expect(getOutcome(await postSignUp(guest, { username: 'AUTHOR' }))).toBe('username_taken');
    });

    it.each([
      { username: 'ab' },
      { nickname: ' ' },
      { nickname: 'a\u202eb' },
      { password: 'short' },
      { email: 'a@b.c' },
    ])('refuses a sign-up with %j', async (fields) => {
      expect(getOutcome(await postSignUp(guest, fields))).toBe('invalid_request');
    });

    it('refuses a sign-up without an install id', async () => {
      expect(getOutcome(await postSignUp(guest, {}, { [INSTALL_ID_HEADER]: undefined }))).toBe(
        'invalid_request',
      );
    });

    it('answers the sixth sign-up attempt of an install with 429 and Retry-After', async () => {
      const headers = { [INSTALL_ID_HEADER]: randomUUID() };
      const responses = [];
      for (const username of ['first', 'second', 'author', 'fourth', 'fifth', 'sixth']) {
        responses.push(await postSignUp(guest, { username }, headers));
      }
      expect(responses.map(getOutcome)).toEqual([201, 201, 'username_taken', 201, 201, 'rate_limited']);
      expect(Number(responses[5].headers['retry-after'])).toBeGreaterThan(3000);
    });

    it('signs in with a username as typed', async () => {
      expect(await postSignIn(guest, 'Ａuthor ')).toMatchObject({
        status: 201,
        data: { member: author.member },
      });
    });

    it('gives a wrong password, an unknown username and a malformed one the same answer', async () => {
      const { status, data } = await postSignIn(guest, 'author', 'wrong');
      expect([status, errorResponseSchema.parse(data).code]).toEqual([401, 'invalid_credentials']);
      expect(await postSignIn(guest, 'nobody')).toMatchObject({ status, data });
      expect(await postSignIn(guest, '小\u0000林')).toMatchObject({ status, data });
    });

    it('refuses the feed to a guest', async () => {
      expect(getOutcome(await guest.get('/shares'))).toBe('unauthorized');
    });
  });

  describe('sign-out', () => {
    it('revokes the token', async () => {
      await author.client.delete('/sessions/current');
      expect(getOutcome(await author.client.get('/members/me'))).toBe('unauthorized');
    });

    it('succeeds when repeated', async () => {
      await author.client.delete('/sessions/current');
      expect(getOutcome(await author.client.delete('/sessions/current'))).toBe(204);
    });

    it('leaves a second device signed in', async () => {
      const secondDevice = attachClient((await postSignIn(guest, 'author')).data);
      await author.client.delete('/sessions/current');
      expect(getOutcome(await secondDevice.client.get('/members/me'))).toBe(200);
    });
  });

  describe('submitting a share', () => {
    it('shows a pending share to its author alone', async () => {
      const shareId = await submitShare();
      expect((await getOwnShares()).shares).toMatchObject([
        { id: shareId, status: 'pending', reviewedAt: null },
      ]);
      expect(await getFeedIds(reader)).toEqual([]);
      expect(await getGardenSpecies()).toEqual([]);
    });

    it('publishes an approved share without the username', async () => {
      const shareId = await publishShare('<b>河边</b>\n👨‍👩‍👧');
      expect((await reader.client.get('/shares')).data.shares).toEqual([
        {
          id: shareId,
          member: { id: author.member.id, nickname: '小林' },
          birds: [KINGFISHER],
          publicText: '<b>河边</b>\n👨‍👩‍👧',
          likeCount: 0,
          liked: false,
          approvedAt: expect.any(String),
        },
      ]);
    });

    it('does not publish a rejected share on a later approval', async () => {
      const shareId = await submitShare();
      await implementation.rejectShare(shareId);
      await implementation.approveShare(shareId);
      expect(await getFeedIds(reader)).toEqual([]);
    });

    it('shows a rejected share to its author alone', async () => {
      await implementation.rejectShare(await submitShare());
      expect((await getOwnShares()).shares).toMatchObject([{ status: 'rejected' }]);
      expect(await getFeedIds(reader)).toEqual([]);
    });

    it.each([
      [
        '30 birds and 500 characters',
        { birds: NUMBERED_BIRDS.slice(0, 30), publicText: '𠮷'.repeat(500) },
        201,
      ],
      ['a Japanese name', { birds: [{ ...KINGFISHER, commonName: 'カワセミ' }] }, 201],
      [
        'a scientific name as the common name',
        { birds: [{ commonName: 'Avis n0', scientificName: 'Avis n0' }] },
        201,
      ],
      ['no birds', { birds: [] }, 'invalid_request'],
      ['31 birds', { birds: NUMBERED_BIRDS }, 'invalid_request'],
      ['a repeated bird', { birds: [KINGFISHER, KINGFISHER] }, 'invalid_request'],
      ['blank text', { publicText: ' \n' }, 'invalid_request'],
      ['501 characters', { publicText: '鸟'.repeat(501) }, 'invalid_request'],
      ['a note', { birds: [{ ...KINGFISHER, note: 'private' }] }, 'invalid_request'],
      [
        'an unknown species',
        { birds: [{ commonName: '凤凰', scientificName: 'Phoenix ficta' }] },
        'unknown_bird',
      ],
      [
        "another species' name",
        { birds: [{ ...KINGFISHER, commonName: BULBUL.commonName }] },
        'unknown_bird',
      ],
    ])('answers a share with %s', async (_description, fields, expected) => {
      const response = await author.client.post('/shares', {
        birds: [KINGFISHER],
        publicText: '河边',
        ...fields,
      });
      expect(getOutcome(response)).toBe(expected);
    });

    it('returns the same pending share to a retry', async () => {
      const shareId = await submitShare();
      const retry = await author.client.post('/shares', { birds: [KINGFISHER], publicText: '河边' });
      expect(retry).toMatchObject({ status: 200, data: { id: shareId } });
    });

    it('returns the same share to a retry after its approval', async () => {
      const shareId = await publishShare();
      expect(await submitShare()).toBe(shareId);
    });

    it('recognises a retry with the birds in another order and language', async () => {
      const shareId = await submitShare('河边', [KINGFISHER, BULBUL]);
      expect(await submitShare('河边', [BULBUL, { ...KINGFISHER, commonName: 'カワセミ' }])).toBe(shareId);
    });

    it('stores the same text with fewer birds as a new share', async () => {
      const shareId = await submitShare('河边', [KINGFISHER, BULBUL]);
      expect(await submitShare('河边', [KINGFISHER])).not.toBe(shareId);
    });

    it('stores the resubmission of a rejected share as a new share', async () => {
      const shareId = await submitShare();
      await implementation.rejectShare(shareId);
      expect(await submitShare()).not.toBe(shareId);
    });
  });

  describe('lists', () => {
    async function publishShares(shareCount) {
      const shareIds = [];
      for (let index = 0; index < shareCount; index++) shareIds.unshift(await publishShare(`第 ${index} 条`));
      return shareIds;
    }

    it('orders the feed by approval time', async () => {
      const lateApprovalId = await submitShare('先提交');
      const earlyApprovalId = await publishShare('后提交');
      await implementation.approveShare(lateApprovalId);
      expect(await getFeedIds(reader)).toEqual([lateApprovalId, earlyApprovalId]);
    });

    it('continues the feed after a new approval and the deletion of the share at the cursor', async () => {
      const shareIds = await publishShares(LIMITS.sharesPerPage + 2);
      const firstPage = await getFeed(reader);
      await publishShare('新的');
      await author.client.delete(`/shares/${firstPage.shares.at(-1).id}`);

      const secondPage = await getFeed(reader, firstPage.nextCursor);

      expect([...firstPage.shares, ...secondPage.shares].map((share) => share.id)).toEqual(shareIds);
    });

    it('gives no cursor when the last page is exactly full', async () => {
      await publishShares(LIMITS.sharesPerPage);
      expect((await getFeed(reader)).nextCursor).toBeNull();
    });

    it('treats an empty cursor as the first page', async () => {
      await publishShare();
      expect((await getFeed(reader, '')).shares).toHaveLength(1);
    });

    it('refuses a malformed cursor', async () => {
      expect(getOutcome(await reader.client.get('/shares?cursor=nonsense'))).toBe('invalid_request');
    });

    it("pages a member's own shares, newest first", async () => {
      const shareIds = await publishShares(LIMITS.sharesPerPage + 1);
      const firstPage = await getOwnShares();
      const secondPage = await getOwnShares(firstPage.nextCursor);
      expect([...firstPage.shares, ...secondPage.shares].map((share) => share.id)).toEqual(shareIds);
    });

    it('lists each species once in the public garden, in the order of first approval', async () => {
      await publishShare('一', [BULBUL]);
      await publishShare('二', [KINGFISHER, BULBUL]);
      expect(await getGardenSpecies()).toEqual([BULBUL.scientificName, KINGFISHER.scientificName]);
    });
  });

  describe('deleting a share', () => {
    it("removes it from the feed and the author's list", async () => {
      await author.client.delete(`/shares/${await publishShare()}`);
      expect(await getFeedIds(reader)).toEqual([]);
      expect((await getOwnShares()).shares).toEqual([]);
    });

    it('removes its birds from the public garden unless another approved share holds them', async () => {
      await publishShare('一', [BULBUL]);
      await author.client.delete(`/shares/${await publishShare('二', [KINGFISHER, BULBUL])}`);
      expect(await getGardenSpecies()).toEqual([BULBUL.scientificName]);
    });

    it('succeeds when repeated', async () => {
      const shareId = await submitShare();
      await author.client.delete(`/shares/${shareId}`);
      expect(getOutcome(await author.client.delete(`/shares/${shareId}`))).toBe(204);
    });

    it('is refused to another member', async () => {
      const shareId = await publishShare();
      expect(getOutcome(await reader.client.delete(`/shares/${shareId}`))).toBe('not_found');
      expect(await getFeedIds(reader)).toEqual([shareId]);
    });

    it('is not undone by a later approval', async () => {
      const shareId = await submitShare();
      await author.client.delete(`/shares/${shareId}`);
      await implementation.approveShare(shareId);
      expect(await getFeedIds(reader)).toEqual([]);
    });
  });

  describe('likes', () => {
    it('counts a repeated like once', async () => {
      const path = `/shares/${await publishShare()}/like`;
      await reader.client.put(path);
      expect((await reader.client.put(path)).data).toEqual({ likeCount: 1, liked: true });
    });

    it("removes only the caller's like, however often that is repeated", async () => {
      const path = `/shares/${await publishShare()}/like`;
      await author.client.put(path);
      await reader.client.put(path);
      await reader.client.delete(path);
      expect((await reader.client.delete(path)).data).toEqual({ likeCount: 1, liked: false });
    });

    it("marks a like in the liker's feed alone", async () => {
      await reader.client.put(`/shares/${await publishShare()}/like`);
      expect((await getFeed(reader)).shares).toMatchObject([{ likeCount: 1, liked: true }]);
      expect((await getFeed(author)).shares).toMatchObject([{ likeCount: 1, liked: false }]);
    });

    it('refuses a like of a pending share', async () => {
      expect(getOutcome(await reader.client.put(`/shares/${await submitShare()}/like`))).toBe('not_found');
    });
  });

  describe('reports', () => {
    it('accepts a report and its repetition', async () => {
      const path = `/shares/${await publishShare()}/reports`;
      expect(getOutcome(await reader.client.post(path, { reason: 'spam' }))).toBe(204);
      expect(getOutcome(await reader.client.post(path, { reason: 'spam' }))).toBe(204);
    });

    it("refuses a report of the caller's own share", async () => {
      const response = await author.client.post(`/shares/${await publishShare()}/reports`, {
        reason: 'spam',
      });
      expect(getOutcome(response)).toBe('cannot_report_own_share');
    });

    it('refuses an unknown reason', async () => {
      const response = await reader.client.post(`/shares/${await publishShare()}/reports`, {
        reason: 'dull',
      });
      expect(getOutcome(response)).toBe('invalid_request');
    });
  });

  describe('blocks', () => {
    let shareId, blockPath;

    beforeEach(async () => {
      shareId = await publishShare();
      blockPath = `/blocks/${author.member.id}`;
      await reader.client.put(blockPath);
    });

    it("hides the blocked member's shares from the blocker alone", async () => {
      expect(await getFeedIds(reader)).toEqual([]);
      expect(await getFeedIds(author)).toEqual([shareId]);
    });

    it("hides the blocked member's garden", async () => {
      expect(getOutcome(await requestGarden())).toBe('member_blocked');
    });

    it('lists a repeated block once', async () => {
      await reader.client.put(blockPath);
      expect(await getBlocks()).toMatchObject([{ member: { id: author.member.id, nickname: '小林' } }]);
    });

    it('restores the shares and the garden on unblocking', async () => {
      await reader.client.delete(blockPath);
      expect(await getBlocks()).toEqual([]);
      expect(await getFeedIds(reader)).toEqual([shareId]);
      expect(await getGardenSpecies()).toEqual([KINGFISHER.scientificName]);
    });

    it('accepts a repeated unblock', async () => {
      await reader.client.delete(blockPath);
      expect(getOutcome(await reader.client.delete(blockPath))).toBe(204);
    });

    it('cannot be lifted by the blocked member', async () => {
      await author.client.delete(blockPath);
      await author.client.delete(`/blocks/${reader.member.id}`);
      expect(await getBlocks()).toHaveLength(1);
    });

    it('refuses a block of oneself, whatever the case of the id', async () => {
      expect(getOutcome(await reader.client.put(`/blocks/${reader.member.id.toUpperCase()}`))).toBe(
        'cannot_block_self',
      );
    });

    it('refuses a block of an unknown member', async () => {
      expect(getOutcome(await reader.client.put(`/blocks/${randomUUID()}`))).toBe('not_found');
    });
  });

  describe('deleting an account', () => {
    it('refuses the old credentials', async () => {
      expect(getOutcome(await author.client.delete('/members/me'))).toBe(204);
      expect(getOutcome(await postSignIn(guest, 'author'))).toBe('invalid_credentials');
    });

    it('tells a retry that the account is deleted', async () => {
      await author.client.delete('/members/me');
      expect(getOutcome(await author.client.delete('/members/me'))).toBe('account_deleted');
    });

    it('tells a second device that the account is deleted', async () => {
      const secondDevice = attachClient((await postSignIn(guest, 'author')).data);
      await author.client.delete('/members/me');
      expect(getOutcome(await secondDevice.client.get('/shares'))).toBe('account_deleted');
    });

    it('is refused to a revoked token', async () => {
      await author.client.delete('/sessions/current');
      expect(getOutcome(await author.client.delete('/members/me'))).toBe('unauthorized');
      expect(getOutcome(await postSignIn(guest, 'author'))).toBe(201);
    });

    it("removes the member's shares and garden", async () => {
      await publishShare();
      await author.client.delete('/members/me');
      expect(await getFeedIds(reader)).toEqual([]);
      expect(getOutcome(await requestGarden())).toBe('not_found');
    });

    it("corrects the like counts of others' shares", async () => {
      const path = `/shares/${await publishShare()}/like`;
      await author.client.put(path);
      await reader.client.put(path);
      await reader.client.delete('/members/me');
      expect((await getFeed(author)).shares).toMatchObject([{ likeCount: 1, liked: true }]);
    });

    it("removes the member from others' block lists", async () => {
      await reader.client.put(`/blocks/${author.member.id}`);
      await author.client.delete('/members/me');
      expect(await getBlocks()).toEqual([]);
    });

    it('frees the username for an account that inherits nothing', async () => {
      await publishShare();
      await author.client.delete('/members/me');
      const successor = attachClient((await postSignUp(guest, { username: 'author' })).data);
      expect((await successor.client.get('/members/me/shares')).data.shares).toEqual([]);
      expect(getOutcome(await author.client.get('/members/me'))).toBe('account_deleted');
    });
  });
}
