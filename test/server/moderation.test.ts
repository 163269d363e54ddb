import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { ja } from '../../server/src/moderation/locales/ja';
import { zh } from '../../server/src/moderation/locales/zh';
import { getOutcome, postSignIn } from './support/client';
import { createModerationClient } from './support/moderationClient';
import { MODERATOR_USERNAME, TEST_PASSWORD } from './support/seeder';
import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();
let browser;

beforeEach(() => {
  browser = createModerationClient(server.url);
});

describe('sign-in', () => {
  it.each([
    [MODERATOR_USERNAME, 'wrong password'],
    ['member', TEST_PASSWORD],
    ['nul\u0000', TEST_PASSWORD],
    ['', ''],
  ])('refuses %j with password %j', async (username, password) => {
    await server.createMember('member');
    const response = await browser.signIn(username, password);
    expect(response).toMatchObject({
      status: 401,
      data: expect.stringContaining(zh.signIn.invalidCredentials),
    });
  });

  it("does not accept a moderator's credentials in the API", async () => {
    expect(getOutcome(await postSignIn(server.guest, MODERATOR_USERNAME))).toBe('invalid_credentials');
  });

  it('is rate-limited', async () => {
    await browser.signIn(MODERATOR_USERNAME, 'wrong password');
    await server.exhaustRateLimit('signInPerUsernameAndAddress');
    expect(await browser.signIn()).toMatchObject({
      status: 429,
      data: expect.stringContaining(zh.errors.rateLimited.title),
    });
  });

  it('does not promote the cookie that preceded it', async () => {
    await browser.getPage('/sign-in');
    const cookie = browser.getCookieHeader();
    await browser.signIn();
    expect((await browser.getPage('/pending', { cookie })).status).toBe(303);
  });

  it('restricts the cookie to HTTPS and hides it from scripts on a public host', async () => {
    const response = await browser.getPage('/sign-in', { host: 'api.example' });
    expect(response.headers['set-cookie'][0]).toMatch(/; Path=\/moderation; HttpOnly; Secure; SameSite=Lax$/);
  });

  it('expires after 12 hours', async () => {
    await browser.signIn();
    await sql`update moderator_sessions set expires_at = expires_at - interval '12 hours'`.execute(
      server.database,
    );
    expect((await browser.getPage('/pending')).status).toBe(303);
  });

  it('is revoked by signing out', async () => {
    await browser.signIn();
    const cookie = browser.getCookieHeader();
    await browser.postForm('/sign-out');
    expect((await browser.getPage('/pending', { cookie })).status).toBe(303);
  });
});

describe('pages', () => {
  it('allow no script, framing or foreign resource', async () => {
    expect((await browser.getPage('/sign-in')).headers['content-security-policy']).toBe(
      "default-src 'none';style-src 'self';img-src 'self';form-action 'self';base-uri 'none';frame-ancestors 'none'",
    );
  });

  it.each([
    ['ja-JP,ja;q=0.9', ja],
    ['en-GB', zh],
  ])('choose their language for Accept-Language %s', async (acceptLanguage, strings) => {
    expect((await browser.getPage('/sign-in', { 'accept-language': acceptLanguage })).data).toContain(
      strings.signIn.title,
    );
  });

  it('remember a chosen language', async () => {
    await browser.getPage('/sign-in?language=ja');
    expect((await browser.getPage('/sign-in')).data).toContain(ja.signIn.title);
  });

  it.each([
    ['/missing', 404],
    [`/members/${randomUUID()}/removal`, 404],
    ['/members/%00/removal', 400],
    ['/published?cursor=%00', 400],
    ['/audit-log?before=99999999999', 400],
  ])('answer malformed or unknown address %# with an error page', async (path, status) => {
    await browser.signIn();
    expect(await browser.getPage(path)).toMatchObject({
      status,
      data: expect.stringContaining(zh.errors.notFound.title),
    });
  });
});

describe('decisions', () => {
  let author, reporter, shareId;

  beforeEach(async () => {
    [author, reporter] = await Promise.all([
      server.createMember('marker_name', 'marker nickname'),
      server.createMember(),
    ]);
    shareId = await server.createShare(author, { publicText: 'marker text' });
    await reporter.client.post(`/shares/${shareId}/reports`, { reason: 'spam' });
    await browser.signIn();
  });

  const takeDownShare = (fields = {}) =>
    browser.postForm(`/shares/${shareId}/review`, { decision: 'take_down', ...fields });

  it('are refused without a CSRF token', async () => {
    expect((await takeDownShare({ csrfToken: '' })).status).toBe(403);
    expect(await server.selectRows('shares')).toMatchObject([{ status: 'approved' }]);
  });

  it("are refused with another visitor's CSRF token", async () => {
    const otherBrowser = createModerationClient(server.url);
    await otherBrowser.getPage('/sign-in');
    expect((await takeDownShare({ csrfToken: otherBrowser.getCsrfToken() })).status).toBe(403);
  });

  it('take a share out of the feed and the garden, and show its author that it is rejected', async () => {
    await takeDownShare();
    expect((await reporter.client.get('/shares')).data.shares).toEqual([]);
    expect((await reporter.client.get(`/members/${author.member.id}/garden`)).data.birds).toEqual([]);
    expect((await author.client.get('/members/me/shares')).data.shares).toMatchObject([
      { status: 'rejected' },
    ]);
  });

  it('cannot approve a share that another moderator has taken down', async () => {
    await server.reviewShare(shareId, 'take_down');
    await browser.postForm(`/shares/${shareId}/review`, { decision: 'approve' });
    expect((await browser.getPage('/pending')).data).toContain(zh.notices.outdated);
    expect(await server.selectRows('shares')).toMatchObject([{ status: 'rejected' }]);
  });

  it('show their notice once', async () => {
    await takeDownShare();
    expect((await browser.getPage('/pending')).data).toContain(zh.notices.take_down);
    expect((await browser.getPage('/pending')).data).not.toContain(zh.notices.take_down);
  });

  it('dismiss only the reports that the page showed', async () => {
    const lastReportedAt = (await browser.getPage('/reports')).data.match(
      /name="lastReportedAt" value="([^"]+)"/,
    )[1];
    await (await server.createMember()).client.post(`/shares/${shareId}/reports`, { reason: 'abusive' });

    await browser.postForm(`/shares/${shareId}/dismissal`, { lastReportedAt });

    const openReports = (await server.selectRows('reports')).filter((report) => !report.resolved);
    expect(openReports).toMatchObject([{ reason: 'abusive' }]);
  });

  it('remove a member as an account deletion does', async () => {
    await browser.postForm(`/members/${author.member.id}/removal`);
    expect(getOutcome(await author.client.get('/shares'))).toBe('account_deleted');
    expect(await server.findTablesContaining('marker')).toEqual([]);
  });

  it('are each logged once, with the moderator', async () => {
    for (let repetition = 0; repetition < 2; repetition++) {
      await browser.postForm(`/shares/${shareId}/dismissal`, { lastReportedAt: '9999-01-01T00:00:00Z' });
      await takeDownShare();
      await browser.postForm(`/members/${author.member.id}/removal`);
    }
    const entries = (await server.selectRows('auditLog')).sort((left, right) => left.id - right.id);
    expect(entries).toMatchObject(
      ['approve', 'dismiss_reports', 'take_down', 'remove_member'].map((action) => ({
        action,
        moderatorId: server.moderator.id,
      })),
    );
  });

  it("show a share's text in the audit log only until the share is deleted", async () => {
    expect((await browser.getPage('/audit-log')).data).toContain('marker text');
    await author.client.delete(`/shares/${shareId}`);
    expect((await browser.getPage('/audit-log')).data).not.toContain('marker text');
  });
});

describe('long lists', () => {
  beforeEach(async () => {
    const { member } = await server.createMember();
    await sql`
      insert into shares (member_id, birds, public_text, created_at)
      select ${member.id}, '[]', 'aged ' || age || ' minutes', now() - make_interval(mins => age)
      from generate_series(1, 53) as age
    `.execute(server.database);
    await browser.signIn();
  });

  const findAges = (html) => [...html.matchAll(/aged (\d+) minutes/g)].map((match) => Number(match[1]));

  it('show the 50 oldest pending shares and count the rest', async () => {
    const { data } = await browser.getPage('/pending');
    expect(findAges(data)).toEqual(Array.from({ length: 50 }, (_, index) => 53 - index));
    expect(data).toContain(zh.describeRemainder(3));
  });

  it.each(['/published', '/audit-log'])('link from %s to every older entry', async (firstPath) => {
    for (const share of await server.selectRows('shares')) await server.reviewShare(share.id, 'approve');
    const ages = [];
    let path = firstPath;
    while (path) {
      const { data } = await browser.getPage(path);
      ages.push(...findAges(data));
      path = data.match(new RegExp(`href="/moderation([^"]+)">${zh.olderEntries}`))?.[1];
    }
    expect(ages.sort((left, right) => left - right)).toEqual(
      Array.from({ length: 53 }, (_, index) => index + 1),
    );
  });
});
