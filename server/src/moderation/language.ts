import type { FastifyReply, FastifyRequest } from 'fastify';
import { getCookieOptions } from './cookies';
import { isLanguage, type Language } from './locales/languages';

const LANGUAGE_COOKIE = 'songbough_language';
const LANGUAGE_COOKIE_LIFETIME_SECONDS = 365 * 24 * 3600;

function getRequestedLanguage(request: FastifyRequest): unknown {
  return (request.query as { language?: unknown }).language;
}

/** Returns the language of `?language=`, else the one chosen earlier, else the browser's, else Chinese. */
export function getLanguage(request: FastifyRequest): Language {
  const browserLanguage = request.headers['accept-language']?.slice(0, 2);
  return (
    [getRequestedLanguage(request), request.cookies[LANGUAGE_COOKIE], browserLanguage].find(isLanguage) ??
    'zh'
  );
}

export function rememberRequestedLanguage(request: FastifyRequest, reply: FastifyReply): void {
  const language = getRequestedLanguage(request);
  if (!isLanguage(language)) return;
  reply.setCookie(LANGUAGE_COOKIE, language, {
    ...getCookieOptions(request),
    maxAge: LANGUAGE_COOKIE_LIFETIME_SECONDS,
  });
}
