import { memberParamsSchema, shareParamsSchema } from '@songbough/contract';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { getMember } from '../community/accounts';
import type { Services } from '../services';
import { dismissReports, removeMember, REVIEW_ACTIONS, reviewShare } from './decisions';
import { setNotice, type Notice } from './notices';
import { RemoveMemberPage } from './pages/RemoveMemberPage';
import { buildPath, SECTIONS, type Section } from './paths';
import { sendPage } from './sendPage';

/** `section` is the page to return to. */
const returnSchema = z.object({ section: z.enum(SECTIONS).default('pending') });
const reviewFormSchema = returnSchema.extend({ decision: z.enum(REVIEW_ACTIONS) });
const dismissalFormSchema = z.object({ lastReportedAt: z.iso.datetime() });

function redirectWithNotice(reply: FastifyReply, section: Section, notice: Notice): FastifyReply {
  setNotice(reply, notice);
  return reply.redirect(buildPath(section), 303);
}

export const decisionRoutes: FastifyPluginAsyncZod<Services> = async (app, { database }) => {
  app.post(
    '/shares/:shareId/review',
    { schema: { params: shareParamsSchema, body: reviewFormSchema } },
    async ({ moderator, params, body }, reply) => {
      const isApplied = await reviewShare(database, moderator.id, params.shareId, body.decision);
      return redirectWithNotice(reply, body.section, isApplied ? body.decision : 'outdated');
    },
  );

  app.post(
    '/shares/:shareId/dismissal',
    { schema: { params: shareParamsSchema, body: dismissalFormSchema } },
    async ({ moderator, params, body }, reply) => {
      const isApplied = await dismissReports(
        database,
        moderator.id,
        params.shareId,
        new Date(body.lastReportedAt),
      );
      return redirectWithNotice(reply, 'reports', isApplied ? 'dismiss_reports' : 'outdated');
    },
  );

  app.get(
    '/members/:memberId/removal',
    { schema: { params: memberParamsSchema, querystring: returnSchema } },
    async ({ moderator, params, query }, reply) => {
      const member = await getMember(database, params.memberId);
      return sendPage(
        reply,
        <RemoveMemberPage moderator={moderator} member={member} section={query.section} />,
      );
    },
  );

  app.post(
    '/members/:memberId/removal',
    { schema: { params: memberParamsSchema, body: returnSchema } },
    async ({ moderator, params, body }, reply) => {
      const isApplied = await removeMember(database, moderator.id, params.memberId);
      return redirectWithNotice(reply, body.section, isApplied ? 'remove_member' : 'outdated');
    },
  );
};
