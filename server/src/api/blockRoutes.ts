import { blockListSchema, memberParamsSchema } from '@songbough/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { blockMember, listBlocks, unblockMember } from '../community/blocks';
import type { Services } from '../services';
import { NO_CONTENT_RESPONSE } from './openApi';

export const blockRoutes: FastifyPluginAsyncZod<Services> = async (app, { database }) => {
  app.get(
    '/blocks',
    { schema: { summary: 'List blocked members', response: { 200: blockListSchema } } },
    (request) => listBlocks(database, request.memberId),
  );

  app.put(
    '/blocks/:memberId',
    { schema: { summary: 'Block a member', params: memberParamsSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await blockMember(database, request.memberId, request.params.memberId);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/blocks/:memberId',
    { schema: { summary: 'Unblock a member', params: memberParamsSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await unblockMember(database, request.memberId, request.params.memberId);
      return reply.code(204).send();
    },
  );
};
