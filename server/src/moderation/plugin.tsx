import { readFile } from 'node:fs/promises';
import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import type { FastifyError, FastifyPluginAsync } from 'fastify';
import { prepareErrorResponse } from '../api/errorResponses';
import type { Services } from '../services';
import { decisionRoutes } from './decisionRoutes';
import { rememberRequestedLanguage } from './language';
import type { Moderator } from './moderators';
import { ErrorPage, type ErrorKind } from './pages/ErrorPage';
import { buildPath } from './paths';
import { sectionRoutes } from './sectionRoutes';
import { sendPage } from './sendPage';
import { sessionRoutes } from './sessionRoutes';
import { identifyVisitor, isCsrfTokenValid } from './visitor';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the moderation pages that require sign-in. */
    moderator: Moderator;
  }
}

const STATIC_FILE_TYPES = { 'styles.css': 'text/css; charset=utf-8', 'bough.svg': 'image/svg+xml' };

function getErrorKind(status: number): ErrorKind {
  if (status >= 500) return 'serverFault';
  return status === 429 ? 'rateLimited' : 'notFound';
}

const staticFileRoutes: FastifyPluginAsync = async (app) => {
  for (const [fileName, contentType] of Object.entries(STATIC_FILE_TYPES)) {
    const content = await readFile(new URL(`public/${fileName}`, import.meta.url));
    app.get(`/${fileName}`, (_request, reply) =>
      reply.type(contentType).header('cache-control', 'max-age=600').send(content),
    );
  }
};

const moderatorRoutes: FastifyPluginAsync<Services> = async (app, services) => {
  app.decorateRequest('moderator');
  app.addHook('onRequest', async (request, reply) => {
    if (!request.visitor.moderator) return reply.redirect(buildPath('sign-in'), 303);
    request.moderator = request.visitor.moderator;
  });
  app.register(sectionRoutes, services);
  app.register(decisionRoutes, services);
};

const pageRoutes: FastifyPluginAsync<Services> = async (app, services) => {
  app.addHook('onRequest', async (request, reply) => {
    rememberRequestedLanguage(request, reply);
    request.visitor = await identifyVisitor(services.database, request, reply);
  });
  app.addHook<{ Body?: { csrfToken?: unknown } }>('preValidation', async (request, reply) => {
    if (request.method === 'POST' && !isCsrfTokenValid(request.visitor, request.body?.csrfToken)) {
      return sendPage(reply.code(403), <ErrorPage kind="expiredForm" />);
    }
  });
  app.register(sessionRoutes, services);
  app.register(moderatorRoutes, services);
};

/** The moderators' pages: plain HTML forms, with no script. */
export const moderationPlugin: FastifyPluginAsync<Services> = async (app, { database, birdNames }) => {
  await app.register(cookie);
  await app.register(formBody);
  app.decorateRequest('visitor');
  app.setErrorHandler<FastifyError>((error, _request, reply) => {
    prepareErrorResponse(error, reply);
    return sendPage(reply, <ErrorPage kind={getErrorKind(reply.statusCode)} />);
  });
  app.setNotFoundHandler((_request, reply) => sendPage(reply.code(404), <ErrorPage kind="notFound" />));

  app.register(staticFileRoutes);
  app.register(pageRoutes, { database, birdNames });
};
