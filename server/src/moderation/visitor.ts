import { createHmac, timingSafeEqual } from 'node:crypto';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Database } from '../database/schema';
import { computeSha256, createRandomToken } from '../security/tokens';
import { getCookieOptions } from './cookies';
import { findModeratorByToken, type Moderator } from './moderators';

const TOKEN_COOKIE = 'songbough_moderation';

export interface Visitor {
  /** The cookie's value. Before sign-in it is a random value that only keys the sign-in form's CSRF token. */
  readonly token: string;
  readonly moderator: Moderator | undefined;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the moderation pages. */
    visitor: Visitor;
  }
}

export function setTokenCookie(reply: FastifyReply, token: string): void {
  reply.setCookie(TOKEN_COOKIE, token, getCookieOptions(reply.request));
}

export async function identifyVisitor(
  database: Database,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<Visitor> {
  const token = request.cookies[TOKEN_COOKIE];
  if (token) return { token, moderator: await findModeratorByToken(database, token) };

  const anonymousToken = createRandomToken();
  // A cross-site POST arrives without the cookie, and must not be able to replace a moderator's.
  if (request.method === 'GET') setTokenCookie(reply, anonymousToken);
  return { token: anonymousToken, moderator: undefined };
}

/** Derives the value that forms must send back. Another site can neither read the cookie nor the form. */
export function getCsrfToken(visitor: Visitor): string {
  return createHmac('sha256', visitor.token).update('csrf').digest('base64url');
}

export function isCsrfTokenValid(visitor: Visitor, csrfToken: unknown): boolean {
  return (
    typeof csrfToken === 'string' &&
    timingSafeEqual(computeSha256(csrfToken), computeSha256(getCsrfToken(visitor)))
  );
}
