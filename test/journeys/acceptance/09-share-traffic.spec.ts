import { expect, type Request } from '@playwright/test';
import { getButton, openTab, zh } from '../support/app';
import { test } from '../support/communityServer';
import { openPlazaAs, submitShare } from '../support/plaza';

/** Headers that Chromium adds to every request. */
const BROWSER_HEADER = /^(accept.*|connection|content-length|host|origin|referer|sec-.*|user-agent)$/;

test('acceptance 9: a share sends only names, text and the auth header', async ({ page, community }) => {
  await community.createMember('sharer');
  await openPlazaAs(page, community, 'sharer', {
    cards: [{ speciesId: 'alcedo-atthis', note: '桥下第三根柳枝' }, { speciesId: 'upupa-epops' }],
  });
  await openTab(page, 'garden');
  await getButton(page, '普通翠鸟').click();

  const apiRequests: Request[] = [];
  page.on('request', (request) => {
    if (request.url().startsWith(community.apiUrl)) apiRequests.push(request);
  });
  await getButton(page, zh.card.shareToPlaza).click();
  await submitShare(page, '一道蓝光');

  expect(apiRequests.map((request) => `${request.method()} ${request.url()}`)).toEqual([
    `POST ${community.apiUrl}/shares`,
  ]);
  expect(apiRequests[0].postDataJSON()).toEqual({
    birds: [{ commonName: '普通翠鸟', scientificName: 'Alcedo atthis' }],
    publicText: '一道蓝光',
  });
  const appHeaders = Object.entries(await apiRequests[0].allHeaders()).filter(
    ([name]) => !BROWSER_HEADER.test(name),
  );
  expect(Object.fromEntries(appHeaders)).toEqual({
    authorization: expect.stringMatching(/^Bearer \S+$/),
    'content-type': 'application/json',
  });
});
