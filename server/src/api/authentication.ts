import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../ApiError';
import { authenticateToken } from '../community/sessions';
import type { Database } from '../database/schema';

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller's id, on the routes of a scope that `requireMember` guards. */
    memberId: string;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (token === undefined) throw new ApiError('unauthorized', 'The Authorization header has no bearer token');
  return token;
}

/** Makes every route of `scope` require a member's bearer token. The check precedes parsing and validation. */
export function requireMember(scope: FastifyInstance, database: Database): void {
  scope.decorateRequest('memberId', '');
  scope.addHook('onRequest', async (request) => {
    request.memberId = await authenticateToken(database, getBearerToken(request));
  });
}
