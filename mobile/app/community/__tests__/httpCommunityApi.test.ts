import { inspect } from 'node:util';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { createHttpCommunityApi } from 'app/community/httpCommunityApi';

function createApi(status: number, data: unknown = '') {
  const adapter = jest.fn(async (config: InternalAxiosRequestConfig) => {
    const response = { status, statusText: '', data, headers: {}, config };
    if (status >= 400)
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, {}, response);
    return response;
  });
  return { api: createHttpCommunityApi({ adapter }), adapter };
}

test('sets a timeout of 10 seconds', async () => {
  const { api, adapter } = createApi(204);
  await api.deleteAccount('token');
  expect(adapter.mock.calls[0][0].timeout).toBe(10_000);
});

test('rejects a body that the contract does not accept', async () => {
  const { api } = createApi(200, { shares: [{ id: 1 }], nextCursor: null });
  await expect(api.getFeedPage('token', null)).rejects.toMatchObject({ code: 'invalid_response' });
});

test('accepts a body with a field added by a newer server', async () => {
  const { api } = createApi(200, { shares: [], nextCursor: null, total: 0 });
  await expect(api.getFeedPage('token', null)).resolves.toEqual({ shares: [], nextCursor: null });
});

test("does not take a proxy's page for a completed deletion", async () => {
  const { api } = createApi(200, '<html>Maintenance</html>');
  await expect(api.deleteAccount('token')).rejects.toMatchObject({ code: 'invalid_response' });
});

test.each([
  [401, 'unauthorized'],
  [404, 'invalid_response'],
  [429, 'rate_limited'],
  [502, 'service_unavailable'],
])('maps status %i without an error body to %s', async (status, code) => {
  await expect(createApi(status, '<html></html>').api.getMember('token')).rejects.toMatchObject({ code });
});

test('keeps the password out of its errors', async () => {
  const error = await createApi(500)
    .api.signIn({ username: 'viewer', password: 'secret password' })
    .catch((reason) => reason);
  expect(inspect(error, { depth: null, showHidden: true })).not.toContain('secret password');
});
