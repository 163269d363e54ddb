import {
  createShareRequestSchema,
  ERROR_STATUSES,
  INSTALL_ID_HEADER,
  memberParamsSchema,
  RATE_LIMITS,
  reportRequestSchema,
  shareParamsSchema,
  signInRequestSchema,
  signUpHeadersSchema,
  signUpRequestSchema,
  type ErrorCode,
} from '@songbough/contract';
import { ZodError } from 'zod';
import { FakeApiError } from './FakeApiError';
import type { FakeStore } from './FakeStore';

export interface FakeRequest {
  /** The method and the path with its id replaced by `:id`, such as `PUT /shares/:id/like`. */
  readonly route: string;
  readonly path: string;
  readonly query: Readonly<Record<string, string>>;
  /** Header names are in lower case. */
  readonly headers: Readonly<Record<string, string>>;
  readonly body: unknown;
}

export interface FakeResponse {
  readonly status: number;
  readonly headers?: Readonly<Record<string, string>>;
  readonly body?: unknown;
}

export function getRoute(method: string, path: string): string {
  return `${method.toUpperCase()} ${path.replace(/^\/(shares|members|blocks)\/(?!me(?:\/|$))[^/]+/, '/$1/:id')}`;
}

export function createErrorResponse(code: ErrorCode): FakeResponse {
  const response = { status: ERROR_STATUSES[code], body: { code, message: code } };
  if (code !== 'rate_limited') return response;
  return { ...response, headers: { 'retry-after': String(RATE_LIMITS.signUpPerInstall.windowSeconds) } };
}

function getToken(request: FakeRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/)?.[1];
  if (token === undefined) throw new FakeApiError('unauthorized');
  return token;
}

function dispatchRequest(store: FakeStore, request: FakeRequest): FakeResponse {
  const pathId = request.path.split('/')[2];
  const getCallerId = () => store.authenticateMember(getToken(request)).id;
  const getShareId = () => shareParamsSchema.parse({ shareId: pathId }).shareId;
  const getMemberId = () => memberParamsSchema.parse({ memberId: pathId }).memberId;

  switch (request.route) {
    case 'GET /health':
      return { status: 200, body: { status: 'ok' } };
    case 'POST /members': {
      const signUpRequest = signUpRequestSchema.parse(request.body);
      store.countSignUpAttempt(signUpHeadersSchema.parse(request.headers)[INSTALL_ID_HEADER]);
      return { status: 201, body: store.signUp(signUpRequest) };
    }
    case 'POST /sessions':
      return { status: 201, body: store.signIn(signInRequestSchema.parse(request.body)) };
    case 'DELETE /sessions/current':
      store.revokeToken(getToken(request));
      return { status: 204 };
    case 'GET /members/me':
      return { status: 200, body: store.authenticateMember(getToken(request)) };
    case 'DELETE /members/me':
      store.deleteMember(getCallerId());
      return { status: 204 };
    case 'GET /members/me/shares':
      return { status: 200, body: store.listOwnShares(getCallerId(), request.query.cursor) };
    case 'GET /members/:id/garden':
      return { status: 200, body: store.getPublicGarden(getCallerId(), getMemberId()) };
    case 'GET /shares':
      return { status: 200, body: store.listFeed(getCallerId(), request.query.cursor) };
    case 'POST /shares': {
      const { share, isNew } = store.submitShare(getCallerId(), createShareRequestSchema.parse(request.body));
      return { status: isNew ? 201 : 200, body: share };
    }
    case 'DELETE /shares/:id':
      store.deleteShare(getCallerId(), getShareId());
      return { status: 204 };
    case 'PUT /shares/:id/like':
      return { status: 200, body: store.setLike(getCallerId(), getShareId(), true) };
    case 'DELETE /shares/:id/like':
      return { status: 200, body: store.setLike(getCallerId(), getShareId(), false) };
    case 'POST /shares/:id/reports':
      store.reportShare(getCallerId(), getShareId(), reportRequestSchema.parse(request.body).reason);
      return { status: 204 };
    case 'GET /blocks':
      return { status: 200, body: store.listBlocks(getCallerId()) };
    case 'PUT /blocks/:id':
      store.blockMember(getCallerId(), getMemberId());
      return { status: 204 };
    case 'DELETE /blocks/:id':
      store.unblockMember(getCallerId(), getMemberId());
      return { status: 204 };
    default:
      return createErrorResponse('not_found');
  }
}

export function routeRequest(store: FakeStore, request: FakeRequest): FakeResponse {
  try {
    return dispatchRequest(store, request);
  } catch (error) {
    if (error instanceof FakeApiError) return createErrorResponse(error.code);
    if (error instanceof ZodError) return createErrorResponse('invalid_request');
    throw error;
  }
}
