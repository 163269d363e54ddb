import {
  memberParamsSchema,
  memberSchema,
  ownSharePageSchema,
  pageQuerySchema,
  publicGardenSchema,
} from '@songbough/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { deleteAccount } from '../community/accountDeletion';
import { getMember } from '../community/accounts';
import { getPublicGarden } from '../community/gardens';
import { listOwnShares } from '../community/shares';
import type { Services } from '../services';
import { NO_CONTENT_RESPONSE } from './openApi';

export const memberRoutes: FastifyPluginAsyncZod<Services> = async (app, { database }) => {
  app.get(
    '/members/me',
    { schema: { summary: "Get the caller's account", response: { 200: memberSchema } } },
    (request) => getMember(database, request.memberId),
  );

  app.delete(
    '/members/me',
    { schema: { summary: "Delete the caller's account", response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await deleteAccount(database, request.memberId);
      return reply.code(204).send();
    },
  );

  app.get(
    '/members/me/shares',
    {
      schema: {
        summary: "List the caller's shares",
        querystring: pageQuerySchema,
        response: { 200: ownSharePageSchema },
      },
    },
    (request) => listOwnShares(database, request.memberId, request.query.cursor),
  );

  app.get(
    '/members/:memberId/garden',
    {
      schema: {
        summary: "Get a member's public garden",
        params: memberParamsSchema,
        response: { 200: publicGardenSchema },
      },
    },
    (request) => getPublicGarden(database, request.memberId, request.params.memberId),
  );
};
