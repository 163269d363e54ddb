import { beforeEach, describe, expect, it } from 'vitest';
import { KINGFISHER } from './support/birds';
import { createClient, getOutcome, postSignIn, postSignUp } from './support/client';
import { createModerationClient } from './support/moderationClient';
import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();

const ROLES = ['guest', 'owner', 'other', 'deleted', 'moderator'];
const DENIED = 'unauthorized';
const DELETED = 'account_deleted';
const SIGN_IN = '/moderation/sign-in';

/** Expected outcomes in the order of `ROLES`. The ids in a path are the owner's and that of their approved share. */
const API_OUTCOMES = {
  'GET /health': [200, 200, 200, 200, 200],
  'POST /members': [201, 201, 201, 201, 201],
  'POST /sessions': [201, 201, 201, 201, 201],
  'DELETE /sessions/current': [DENIED, 204, 204, 204, 204],
  'GET /members/me': [DENIED, 200, 200, DELETED, DENIED],
  'DELETE /members/me': [DENIED, 204, 204, DELETED, DENIED],
  'GET /members/me/shares': [DENIED, 200, 200, DELETED, DENIED],
  'GET /members/{memberId}/garden': [DENIED, 200, 200, DELETED, DENIED],
  'GET /shares': [DENIED, 200, 200, DELETED, DENIED],
  'POST /shares': [DENIED, 201, 201, DELETED, DENIED],
  'DELETE /shares/{shareId}': [DENIED, 204, 'not_found', DELETED, DENIED],
  'PUT /shares/{shareId}/like': [DENIED, 200, 200, DELETED, DENIED],
  'DELETE /shares/{shareId}/like': [DENIED, 200, 200, DELETED, DENIED],
  'POST /shares/{shareId}/reports': [DENIED, 'cannot_report_own_share', 204, DELETED, DENIED],
  'GET /blocks': [DENIED, 200, 200, DELETED, DENIED],
  'PUT /blocks/{memberId}': [DENIED, 'cannot_block_self', 204, DELETED, DENIED],
  'DELETE /blocks/{memberId}': [DENIED, 204, 204, DELETED, DENIED],
};

/** The moderator's outcome. Every other role is redirected to the sign-in page. */
const MODERATOR_OUTCOMES = {
  'GET /moderation': '/moderation/pending',
  'GET /moderation/pending': 200,
  'GET /moderation/reports': 200,
  'GET /moderation/published': 200,
  'GET /moderation/audit-log': 200,
  'POST /moderation/shares/{shareId}/review': '/moderation/pending',
  'POST /moderation/shares/{shareId}/dismissal': '/moderation/reports',
  'GET /moderation/members/{memberId}/removal': 200,
  'POST /moderation/members/{memberId}/removal': '/moderation/pending',
};

let tokens, csrfToken, memberId, shareId;

beforeEach(async () => {
  const [owner, other, deleted] = await Promise.all([
    server.createMember('owner'),
    server.createMember(),
    server.createMember(),
  ]);
  await deleted.client.delete('/members/me');
  const moderator = createModerationClient(server.url);
  await moderator.signIn();

  tokens = {
    owner: owner.token,
    other: other.token,
    deleted: deleted.token,
    moderator: moderator.getCookieHeader().split('=')[1],
  };
  csrfToken = moderator.getCsrfToken();
  memberId = owner.member.id;
  shareId = await server.createShare(owner);
});

/** Presents the role's token both as a bearer token and as the moderation cookie. */
function sendRequest(route, role) {
  const client = createClient({ baseURL: server.url }, tokens[role]);
  if (route === 'POST /members') return postSignUp(client);
  if (route === 'POST /sessions') return postSignIn(client, 'owner');

  const bodies = {
    'POST /shares': { birds: [KINGFISHER], publicText: '河边' },
    'POST /shares/{shareId}/reports': { reason: 'spam' },
    'POST /moderation/shares/{shareId}/review': { csrfToken, decision: 'take_down' },
    'POST /moderation/shares/{shareId}/dismissal': { csrfToken, lastReportedAt: new Date().toISOString() },
    'POST /moderation/members/{memberId}/removal': { csrfToken },
  };
  const [method, url] = route.replace('{memberId}', memberId).replace('{shareId}', shareId).split(' ');
  return client.request({
    method,
    url,
    data: bodies[route],
    headers: { cookie: `songbough_moderation=${tokens[role] ?? ''}` },
  });
}

async function collectOutcomes(route) {
  const outcomes = [];
  for (const role of ROLES) {
    const response = await sendRequest(route, role);
    outcomes.push(response.headers.location ?? getOutcome(response));
  }
  return outcomes;
}

describe(`outcomes for ${ROLES.join(', ')}`, () => {
  it.each(Object.entries(API_OUTCOMES))('%s: %j', async (route, expected) => {
    expect(await collectOutcomes(route)).toEqual(expected);
  });

  it.each(Object.entries(MODERATOR_OUTCOMES))('%s: moderator only', async (route, expected) => {
    expect(await collectOutcomes(route)).toEqual([SIGN_IN, SIGN_IN, SIGN_IN, SIGN_IN, expected]);
  });
});

it('has a row for every route of the OpenAPI document', async () => {
  const { paths } = (await server.guest.get('/openapi.json')).data;
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(routes.sort()).toEqual(Object.keys(API_OUTCOMES).sort());
});
