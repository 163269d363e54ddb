import { beforeEach, expect, it } from 'vitest';
import { BIRD_NAMES } from '../server/support/birds';
import { createClient, getOutcome } from '../server/support/client';
import { createFakeServer } from './createFakeServer';

let server, session, client;

beforeEach(() => {
  server = createFakeServer({ birdNames: BIRD_NAMES });
  session = server.createMember('mei');
  client = createClient({ adapter: server.adapter }, session.token);
});

it.each([
  [401, 'unauthorized'],
  [429, 'rate_limited'],
  [500, 'internal_error'],
  [502, 502],
  ['account_deleted', 'account_deleted'],
])('fails one request with %s, without applying it', async (failure, expected) => {
  server.injectFault('DELETE /members/me', { failure });
  expect(getOutcome(await client.delete('/members/me'))).toBe(expected);
  expect(getOutcome(await client.delete('/members/me'))).toBe(204);
});

it('times out a request that takes effect', async () => {
  server.injectFault('DELETE /members/me', { failure: 'timeout', isApplied: true });
  await expect(client.delete('/members/me')).rejects.toMatchObject({ code: 'ECONNABORTED' });
  expect(server.store.hasMember(session.member.id)).toBe(false);
});

it('holds a response back until its delay resolves', async () => {
  let release;
  server.injectFault('GET /shares', { delay: new Promise((resolve) => (release = resolve)) });
  const delayedRequest = client.get('/shares');

  const firstResponse = await Promise.race([delayedRequest, client.get('/blocks')]);
  release();

  expect(firstResponse.config.url).toBe('/blocks');
  expect(getOutcome(await delayedRequest)).toBe(200);
});
