import { MODERATION_PATH } from '../../../server/src/moderation/paths';
import { createClient } from './client';
import { MODERATOR_USERNAME, TEST_PASSWORD } from './seeder';

/** Acts as a browser on the moderation pages: it keeps cookies and the CSRF token of the last page. */
export function createModerationClient(serverUrl: string) {
  const client = createClient({ baseURL: serverUrl + MODERATION_PATH });
  const cookies = new Map<string, string>();
  let csrfToken = '';

  const getCookieHeader = () => [...cookies].map((cookie) => cookie.join('=')).join('; ');

  async function sendRequest(method: string, url: string, data?: URLSearchParams, headers = {}) {
    const response = await client.request({
      method,
      url,
      data,
      headers: { cookie: getCookieHeader(), ...headers },
    });
    for (const header of response.headers['set-cookie'] ?? []) {
      const [name, value] = header.split(';')[0].split('=');
      cookies.set(name, value);
    }
    csrfToken = response.data.match(/name="csrfToken" value="([^"]+)"/)?.[1] ?? csrfToken;
    return response;
  }

  const getPage = (path: string, headers = {}) => sendRequest('GET', path, undefined, headers);
  const postForm = (path: string, fields = {}) =>
    sendRequest('POST', path, new URLSearchParams({ csrfToken, ...fields }));

  async function signIn(username = MODERATOR_USERNAME, password = TEST_PASSWORD) {
    await getPage('/sign-in');
    const response = await postForm('/sign-in', { username, password });
    await getPage('/pending');
    return response;
  }

  return { getPage, postForm, signIn, getCookieHeader, getCsrfToken: () => csrfToken };
}
