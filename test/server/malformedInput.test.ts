import { randomUUID } from 'node:crypto';
import { errorResponseSchema, LIMITS } from '@songbough/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { KINGFISHER } from './support/birds';
import { createClient, getOutcome, postSignIn, postSignUp } from './support/client';
import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();
let author;

beforeEach(async () => {
  author = await server.createMember('mei');
});

function expectClientError(response) {
  const description = `${response.config.method} ${response.config.url} ${response.config.data}`;
  expect(Math.floor(response.status / 100), description).toBe(4);
  expect(errorResponseSchema.safeParse(response.data).success, description).toBe(true);
}

function postRawBody(body, contentType = 'application/json') {
  return author.client.post('/shares', Buffer.from(body), { headers: { 'content-type': contentType } });
}

it.each(['1', 'null', '%00', '%ED%A0%80', '%', "'%20or%201=1", 'a'.repeat(500), `${randomUUID()}%0A`])(
  'refuses malformed id %# on every route that takes one',
  async (id) => {
    for (const route of [
      `GET /members/${id}/garden`,
      `DELETE /shares/${id}`,
      `PUT /shares/${id}/like`,
      `DELETE /shares/${id}/like`,
      `POST /shares/${id}/reports`,
      `PUT /blocks/${id}`,
      `DELETE /blocks/${id}`,
    ]) {
      const [method, url] = route.split(' ');
      expectClientError(
        await author.client.request({
          method,
          url,
          data: method === 'POST' ? { reason: 'spam' } : undefined,
        }),
      );
    }
  },
);

it.each([
  '%00',
  '%ED%A0%80',
  'a&cursor=b',
  ...['1 x', `-1 ${randomUUID()}`, `1e30 ${randomUUID()}`, `NaN ${randomUUID()}`, `1.5 ${randomUUID()}`].map(
    (position) => Buffer.from(position).toString('base64url'),
  ),
])('refuses malformed cursor %#', async (cursor) => {
  expectClientError(await author.client.get(`/shares?cursor=${cursor}`));
  expectClientError(await author.client.get(`/members/me/shares?cursor=${cursor}`));
});

it.each([
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"birds":{},"publicText":1}',
  '{"birds":[null],"publicText":"a"}',
  '{"__proto__":{"isModerator":true}}',
  `${'['.repeat(8000)}${']'.repeat(8000)}`,
  Buffer.from([0x22, 0xff, 0xfe, 0x22]),
])('refuses malformed JSON body %#', async (body) => {
  expectClientError(await postRawBody(body));
});

it.each(['application/x-www-form-urlencoded', 'multipart/form-data', ';'])(
  'refuses a body of type %j',
  async (contentType) => {
    expectClientError(await postRawBody('publicText=a', contentType));
  },
);

it('refuses a body over the size limit', async () => {
  expect(getOutcome(await postRawBody(' '.repeat(LIMITS.requestBodyBytes + 1)))).toBe('payload_too_large');
});

it('accepts a bodiless request that declares a JSON content type', async () => {
  const headers = { authorization: `Bearer ${author.token}`, 'content-type': 'application/json' };
  const response = await fetch(`${server.url}/shares/${await server.createShare(author)}/like`, {
    method: 'PUT',
    headers,
  });
  expect(await response.json()).toEqual({ likeCount: 1, liked: true });
});

it.each(['x', '.', 'not-a-uuid.secret', 'é'.repeat(2000)])('refuses malformed token %#', async (token) => {
  expect(getOutcome(await createClient({ baseURL: server.url }, token).get('/shares'))).toBe('unauthorized');
});

describe.each([
  ['NUL', '\u0000'],
  ['a lone high surrogate', '\ud800'],
  ['a lone low surrogate', '\udc00'],
  ['a bidi override', '\u202e'],
])('%s', (_name, character) => {
  const text = `abcdefgh${character}i`;

  it('is refused in every field of a sign-up', async () => {
    for (const field of ['username', 'nickname', 'password']) {
      expectClientError(await postSignUp(server.guest, { [field]: text }));
    }
  });

  it('is refused in every field of a sign-in', async () => {
    expectClientError(await postSignIn(server.guest, text));
    expectClientError(await postSignIn(server.guest, 'mei', text));
  });

  it('is refused in every field of a share', async () => {
    expectClientError(await author.client.post('/shares', { birds: [KINGFISHER], publicText: text }));
    for (const field of ['commonName', 'scientificName']) {
      expectClientError(
        await author.client.post('/shares', { birds: [{ ...KINGFISHER, [field]: text }], publicText: 'a' }),
      );
    }
  });
});
