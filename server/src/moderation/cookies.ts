import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyRequest } from 'fastify';
import { MODERATION_PATH } from './paths';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Cookies require HTTPS everywhere but on the developer's own machine. */
export function getCookieOptions(request: FastifyRequest): CookieSerializeOptions {
  const isLocalHttp = request.protocol === 'http' && LOOPBACK_HOSTNAMES.includes(request.hostname);
  return { path: MODERATION_PATH, httpOnly: true, sameSite: 'lax', secure: !isLocalHttp };
}
