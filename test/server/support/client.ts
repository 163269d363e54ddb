import { randomUUID } from 'node:crypto';
import { INSTALL_ID_HEADER } from '@songbough/contract';
import axios, { type AxiosInstance, type AxiosResponse, type CreateAxiosDefaults } from 'axios';
import { TEST_PASSWORD } from './seeder';

/** Creates an HTTP client that resolves with every status and follows no redirect. */
export function createClient(defaults: CreateAxiosDefaults, token?: string): AxiosInstance {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  return axios.create({ validateStatus: () => true, maxRedirects: 0, proxy: false, headers, ...defaults });
}

/** Returns the error code of a refusal, or else the status. */
export function getOutcome(response: AxiosResponse): string | number {
  return response.data?.code ?? response.status;
}

export function postSignUp(
  client: AxiosInstance,
  fields: object = {},
  headers: object = {},
): Promise<AxiosResponse> {
  const body = {
    username: `user_${randomUUID().slice(0, 8)}`,
    nickname: '鸟友',
    password: TEST_PASSWORD,
    ...fields,
  };
  return client.post('/members', body, { headers: { [INSTALL_ID_HEADER]: randomUUID(), ...headers } });
}

export function postSignIn(
  client: AxiosInstance,
  username: string,
  password = TEST_PASSWORD,
  headers = {},
): Promise<AxiosResponse> {
  return client.post('/sessions', { username, password }, { headers });
}
