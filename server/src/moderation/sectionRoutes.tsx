import { pageQuerySchema } from '@songbough/contract';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { ReactElement } from 'react';
import { z } from 'zod';
import type { Services } from '../services';
import { listAuditEntries } from './auditLog';
import { takeNotice } from './notices';
import { AuditLog } from './pages/AuditLog';
import { SectionPage } from './pages/SectionPage';
import { PendingShares, PublishedShares, ReportedShares } from './pages/ShareLists';
import { buildPath, type Section } from './paths';
import { getQueueLengths, listPendingShares, listPublishedShares, listReportedShares } from './queues';
import { sendPage } from './sendPage';

const auditLogQuerySchema = z.object({ before: z.coerce.number().pipe(z.int32()).optional() });

export const sectionRoutes: FastifyPluginAsyncZod<Services> = async (app, { database, birdNames }) => {
  async function sendSection(reply: FastifyReply, section: Section, content: ReactElement): Promise<void> {
    const queueLengths = await getQueueLengths(database);
    await sendPage(
      reply,
      <SectionPage
        section={section}
        moderator={reply.request.moderator}
        queueLengths={queueLengths}
        notice={takeNotice(reply)}
      >
        {content}
      </SectionPage>,
    );
  }

  app.get('/', (_request, reply) => reply.redirect(buildPath('pending'), 303));

  app.get('/pending', async (_request, reply) => {
    const shares = await listPendingShares(database);
    await sendSection(reply, 'pending', <PendingShares shares={shares} birdNames={birdNames} />);
  });

  app.get('/reports', async (_request, reply) => {
    const shares = await listReportedShares(database);
    await sendSection(reply, 'reports', <ReportedShares shares={shares} birdNames={birdNames} />);
  });

  app.get('/published', { schema: { querystring: pageQuerySchema } }, async (request, reply) => {
    const page = await listPublishedShares(database, request.query.cursor);
    await sendSection(reply, 'published', <PublishedShares {...page} birdNames={birdNames} />);
  });

  app.get('/audit-log', { schema: { querystring: auditLogQuerySchema } }, async (request, reply) => {
    const page = await listAuditEntries(database, request.query.before);
    await sendSection(reply, 'audit-log', <AuditLog {...page} />);
  });
};
