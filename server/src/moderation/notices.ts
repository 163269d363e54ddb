import type { FastifyReply } from 'fastify';
import { getCookieOptions } from './cookies';

const NOTICE_COOKIE = 'songbough_notice';
const NOTICES = ['approve', 'reject', 'take_down', 'dismiss_reports', 'remove_member', 'outdated'] as const;

/** The outcome of a decision. A cookie passes it to the next page, which shows it once. */
export type Notice = (typeof NOTICES)[number];

export function setNotice(reply: FastifyReply, notice: Notice): void {
  reply.setCookie(NOTICE_COOKIE, notice, getCookieOptions(reply.request));
}

export function takeNotice(reply: FastifyReply): Notice | undefined {
  const notice = NOTICES.find((candidate) => candidate === reply.request.cookies[NOTICE_COOKIE]);
  if (notice) reply.clearCookie(NOTICE_COOKIE, getCookieOptions(reply.request));
  return notice;
}
