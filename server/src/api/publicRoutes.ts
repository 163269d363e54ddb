import {
  INSTALL_ID_HEADER,
  sessionSchema,
  signInRequestSchema,
  signUpHeadersSchema,
  signUpRequestSchema,
} from '@songbough/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';
import { signIn, signUp } from '../community/accounts';
import { revokeSession } from '../community/sessions';
import { countAttempt, getAddressSubject } from '../security/rateLimits';
import type { Services } from '../services';
import { getBearerToken } from './authentication';
import { NO_CONTENT_RESPONSE } from './openApi';

/** The routes that work without a valid session. */
export const publicRoutes: FastifyPluginAsyncZod<Services> = async (app, { database }) => {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Check that the server can reach its database',
        security: [],
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`select 1`.execute(database);
      return { status: 'ok' as const };
    },
  );

  app.post(
    '/members',
    {
      schema: {
        summary: 'Sign up',
        security: [],
        headers: signUpHeadersSchema,
        body: signUpRequestSchema,
        response: { 201: sessionSchema },
      },
    },
    async (request, reply) => {
      await countAttempt(database, 'signUpPerAddress', getAddressSubject(request.ip));
      await countAttempt(database, 'signUpPerInstall', `install:${request.headers[INSTALL_ID_HEADER]}`);
      const session = await signUp(database, request.body);
      return reply.code(201).send(session);
    },
  );

  app.post(
    '/sessions',
    {
      schema: {
        summary: 'Sign in',
        security: [],
        body: signInRequestSchema,
        response: { 201: sessionSchema },
      },
    },
    async (request, reply) => {
      const session = await signIn(database, request.body, request.ip);
      return reply.code(201).send(session);
    },
  );

  app.delete(
    '/sessions/current',
    {
      schema: {
        summary: 'Sign out. A token that is already invalid succeeds too',
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await revokeSession(database, getBearerToken(request));
      return reply.code(204).send();
    },
  );
};
