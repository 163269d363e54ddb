import {
  ERROR_CODES,
  ERROR_STATUSES,
  type Bird,
  type BirdName,
  type ErrorCode,
  type OwnShare,
  type Session,
} from '@songbough/contract';
import axios, {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { FakeStore } from './FakeStore';
import {
  createErrorResponse,
  getRoute,
  routeRequest,
  type FakeRequest,
  type FakeResponse,
} from './routeRequest';

export const FAKE_PASSWORD = 'correct horse battery';

export interface Fault {
  /** An error code, an HTTP status, an immediate client timeout, or a failed connection. */
  readonly failure?: ErrorCode | number | 'timeout' | 'network';
  /** With `failure`: the request takes effect although the client sees the failure. */
  readonly isApplied?: boolean;
  /** Holds the response back for this many milliseconds, or until the promise resolves. */
  readonly delay?: number | Promise<unknown>;
  /** Number of requests that the fault applies to. Defaults to 1; `Infinity` lasts until `clearFaults`. */
  readonly requestCount?: number;
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const url = new URL(axios.getUri(config), 'http://localhost');
  return {
    route: getRoute(config.method ?? 'get', url.pathname),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: Object.fromEntries(
      Object.entries(config.headers.toJSON(true)).map(([name, value]) => [name.toLowerCase(), String(value)]),
    ),
    body: config.data ? JSON.parse(config.data) : undefined,
  };
}

function createFailureResponse(failure: ErrorCode | number): FakeResponse {
  if (typeof failure === 'string') return createErrorResponse(failure);
  const code =
    failure === 401 ? 'unauthorized' : ERROR_CODES.find((candidate) => ERROR_STATUSES[candidate] === failure);
  // A status that the server never sends, such as 502, comes from a proxy and has no JSON body.
  return code ? createErrorResponse(code) : { status: failure };
}

function settleResponse(
  config: InternalAxiosRequestConfig,
  { status, headers = {}, body }: FakeResponse,
): AxiosResponse {
  const response = { status, statusText: '', headers, data: JSON.stringify(body) ?? '', config };
  if (!config.validateStatus || config.validateStatus(status)) return response;
  const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
  throw new AxiosError(`Request failed with status code ${status}`, code, config, {}, response);
}

/** Creates an in-memory community API. Pass its `adapter` to `axios.create`. */
export function createFakeServer({ birdNames }: { birdNames: readonly BirdName[] }) {
  const store = new FakeStore(birdNames);
  const requests: FakeRequest[] = [];
  let faults: { route: string; fault: Fault; remainingCount: number }[] = [];

  function takeFault(route: string): Fault {
    const entry = faults.find(
      (candidate) => [route, '*'].includes(candidate.route) && candidate.remainingCount > 0,
    );
    if (!entry) return {};
    entry.remainingCount -= 1;
    return entry.fault;
  }

  const adapter: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    requests.push(request);
    const { failure, isApplied, delay } = takeFault(request.route);
    const response = failure === undefined || isApplied ? routeRequest(store, request) : undefined;

    await (typeof delay === 'number' ? new Promise((resolve) => setTimeout(resolve, delay)) : delay);
    if (failure === 'timeout') {
      throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ECONNABORTED, config, {});
    }
    if (failure === 'network') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
    return settleResponse(config, failure === undefined ? response! : createFailureResponse(failure));
  };

  return {
    adapter,
    store,
    /** Every request that reached the adapter, oldest first. */
    requests,

    /** Applies `fault` to the next request of `route`, such as `DELETE /shares/:id`, or of any route with `*`. */
    injectFault(route: string, fault: Fault): void {
      faults.push({ route, fault, remainingCount: fault.requestCount ?? 1 });
    },

    clearFaults(): void {
      faults = [];
    },

    /** Creates a member whose password is `FAKE_PASSWORD`. */
    createMember(username: string, nickname = username): Session {
      return store.signUp({ username, nickname, password: FAKE_PASSWORD });
    },

    /** Creates a share of `author`. By default it is approved and holds the first bird of `birdNames`. */
    createShare(
      author: Session,
      options: { publicText: string; birds?: readonly BirdName[]; status?: OwnShare['status'] },
    ): string {
      const { publicText, status = 'approved' } = options;
      const birds = (options.birds ?? birdNames.slice(0, 1)).map(
        ({ scientificName, commonNameZh }): Bird => ({
          scientificName,
          commonName: commonNameZh ?? scientificName,
        }),
      );
      const { share } = store.submitShare(author.member.id, { birds, publicText });
      if (status === 'approved') store.approveShare(share.id);
      if (status === 'rejected') store.rejectShare(share.id);
      return share.id;
    },
  };
}
