import {
  blockListSchema,
  errorResponseSchema,
  feedPageSchema,
  INSTALL_ID_HEADER,
  likeStateSchema,
  memberSchema,
  ownSharePageSchema,
  ownShareSchema,
  publicGardenSchema,
  sessionSchema,
} from '@songbough/contract';
import {
  AxiosError,
  create as createAxios,
  isAxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type { ZodType } from 'zod';
import type { CommunityApi } from 'app/community/communityApi';
import { CommunityError, type CommunityErrorCode } from 'app/community/communityError';

const REQUEST_TIMEOUT_MS = 10_000;

type RequestConfig = AxiosRequestConfig & { readonly token?: string };

/** Returns the code in the response body, or one derived from the status when a proxy wrote the body. */
function getResponseErrorCode(response: AxiosResponse): CommunityErrorCode {
  const body = errorResponseSchema.safeParse(response.data);
  if (body.success) return body.data.code;
  if (response.status === 401) return 'unauthorized';
  if (response.status === 429) return 'rate_limited';
  return response.status >= 500 ? 'service_unavailable' : 'invalid_response';
}

/** The axios error is not kept as the cause, because its config holds the token or the password. */
function convertError(error: AxiosError): CommunityError {
  if (!error.response) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return new CommunityError(isTimeout ? 'timeout' : 'network');
  }
  const retryAfterSeconds = Number(error.response.headers['retry-after']);
  return new CommunityError(
    getResponseErrorCode(error.response),
    retryAfterSeconds > 0 ? retryAfterSeconds : null,
  );
}

export function createHttpCommunityApi(
  defaults: Pick<AxiosRequestConfig, 'baseURL' | 'adapter'>,
): CommunityApi {
  const http = createAxios({ ...defaults, timeout: REQUEST_TIMEOUT_MS });

  async function sendRequest({ token, ...config }: RequestConfig): Promise<AxiosResponse<unknown>> {
    const headers = token === undefined ? config.headers : { Authorization: `Bearer ${token}` };
    try {
      return await http.request({ ...config, headers });
    } catch (error) {
      throw isAxiosError(error) ? convertError(error) : error;
    }
  }

  async function requestJson<Body>(schema: ZodType<Body>, config: RequestConfig): Promise<Body> {
    const body = schema.safeParse((await sendRequest(config)).data);
    if (!body.success) throw new CommunityError('invalid_response');
    return body.data;
  }

  /** Accepts status 204 alone, so that a proxy's "200 OK" page never counts as a completed deletion. */
  async function requestNoContent(config: RequestConfig): Promise<void> {
    if ((await sendRequest(config)).status !== 204) throw new CommunityError('invalid_response');
  }

  return {
    signUp: (data, installId) =>
      requestJson(sessionSchema, {
        method: 'POST',
        url: '/members',
        data,
        headers: { [INSTALL_ID_HEADER]: installId },
      }),
    signIn: (data) => requestJson(sessionSchema, { method: 'POST', url: '/sessions', data }),
    revokeToken: (token) => requestNoContent({ token, method: 'DELETE', url: '/sessions/current' }),
    getMember: (token) => requestJson(memberSchema, { token, url: '/members/me' }),
    deleteAccount: (token) => requestNoContent({ token, method: 'DELETE', url: '/members/me' }),
    getFeedPage: (token, cursor) =>
      requestJson(feedPageSchema, { token, url: '/shares', params: { cursor } }),
    getOwnSharePage: (token, cursor) =>
      requestJson(ownSharePageSchema, { token, url: '/members/me/shares', params: { cursor } }),
    getPublicGarden: (token, memberId) =>
      requestJson(publicGardenSchema, { token, url: `/members/${memberId}/garden` }),
    createShare: (token, data) =>
      requestJson(ownShareSchema, { token, method: 'POST', url: '/shares', data }),
    deleteShare: (token, shareId) => requestNoContent({ token, method: 'DELETE', url: `/shares/${shareId}` }),
    setLiked: (token, shareId, liked) =>
      requestJson(likeStateSchema, {
        token,
        method: liked ? 'PUT' : 'DELETE',
        url: `/shares/${shareId}/like`,
      }),
    reportShare: (token, shareId, reason) =>
      requestNoContent({ token, method: 'POST', url: `/shares/${shareId}/reports`, data: { reason } }),
    getBlockList: (token) => requestJson(blockListSchema, { token, url: '/blocks' }),
    blockMember: (token, memberId) => requestNoContent({ token, method: 'PUT', url: `/blocks/${memberId}` }),
    unblockMember: (token, memberId) =>
      requestNoContent({ token, method: 'DELETE', url: `/blocks/${memberId}` }),
  };
}
