import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { KINGFISHER } from './support/birds';
import { getOutcome, postSignIn, postSignUp } from './support/client';
import { createModerationClient } from './support/moderationClient';
import { setUpTestServer } from './support/testServer';

const ALLOWED_ORIGIN = 'http://localhost:8081';
const server = setUpTestServer({ allowedOrigins: [ALLOWED_ORIGIN] });

describe('cross-origin requests', () => {
  it('are allowed from a configured origin', async () => {
    const headers = { origin: ALLOWED_ORIGIN, 'access-control-request-method': 'DELETE' };
    expect((await server.guest.options('/members/me', { headers })).headers).toMatchObject({
      'access-control-allow-origin': ALLOWED_ORIGIN,
      'access-control-allow-methods': expect.stringContaining('DELETE'),
    });
  });

  it.each([
    ['from another origin', '/health', 'http://localhost:9'],
    ['to the moderation pages', '/moderation/sign-in', ALLOWED_ORIGIN],
  ])('are not allowed %s', async (_description, path, origin) => {
    const response = await server.guest.get(path, { headers: { origin } });
    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });
});

it("forbids caching of a member's responses", async () => {
  const { client } = await server.createMember();
  expect((await client.get('/shares')).headers['cache-control']).toBe('no-store');
});

it('answers an unknown path with not_found', async () => {
  expect(getOutcome(await server.guest.get('/comments'))).toBe('not_found');
});

it("generates the OpenAPI document from the contract's schemas", async () => {
  const operation = (await server.guest.get('/openapi.json')).data.paths['/shares'].post;
  expect(operation.requestBody.content['application/json'].schema.properties.birds).toMatchObject({
    minItems: 1,
    maxItems: 30,
  });
  expect(operation.responses.default.content['application/json'].schema.properties.code.enum).toContain(
    'unknown_bird',
  );
});

describe('the log', () => {
  it('holds no token, password, name, text or address', async () => {
    const fields = { username: 'marker_name', nickname: 'marker nickname', password: 'marker password' };
    const { client, token } = server.attachClient((await postSignUp(server.guest, fields)).data);
    await postSignIn(server.guest, 'marker_name', 'marker wrong');
    await client.post('/shares', { birds: [KINGFISHER], publicText: 'marker text' });
    await client.post('/shares', Buffer.from('{marker'));
    await client.get('/shares?cursor=marker');
    await client.get('/marker');
    await client.get('/marker%');
    await createModerationClient(server.url).signIn('marker_moderator', 'marker password');

    const log = server.logLines.join('');
    expect(log).toContain('"route":"/shares"');
    for (const secret of ['marker', token.split('.')[1], '127.0.0.1']) expect(log).not.toContain(secret);
  });

  it('omits the row values that a database error quotes', async () => {
    const { client } = await server.createMember();
    await sql`alter table shares add constraint fail_on_text check (public_text::integer > 0)`.execute(
      server.database,
    );
    onTestFinished(() => sql`alter table shares drop constraint fail_on_text`.execute(server.database));

    const response = await client.post('/shares', { birds: [KINGFISHER], publicText: 'marker\nmarker' });

    expect(response.data).toEqual({ code: 'internal_error', message: 'Internal server error' });
    expect(server.logLines.join('')).toContain('PostgreSQL error 22P02');
    expect(server.logLines.join('')).not.toContain('marker');
  });
});
