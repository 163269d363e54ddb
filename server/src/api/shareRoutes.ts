import {
  createShareRequestSchema,
  feedPageSchema,
  likeStateSchema,
  ownShareSchema,
  pageQuerySchema,
  reportRequestSchema,
  shareParamsSchema,
} from '@songbough/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { listFeed } from '../community/feed';
import { setLike } from '../community/likes';
import { reportShare } from '../community/reports';
import { deleteShare, submitShare } from '../community/shares';
import type { Services } from '../services';
import { NO_CONTENT_RESPONSE } from './openApi';

export const shareRoutes: FastifyPluginAsyncZod<Services> = async (app, { database, birdNames }) => {
  app.get(
    '/shares',
    {
      schema: {
        summary: 'List approved shares',
        querystring: pageQuerySchema,
        response: { 200: feedPageSchema },
      },
    },
    (request) => listFeed(database, request.memberId, request.query.cursor),
  );

  app.post(
    '/shares',
    {
      schema: {
        summary:
          'Submit a share for review. An identical one of the last 24 hours is returned with status 200',
        body: createShareRequestSchema,
        response: { 200: ownShareSchema, 201: ownShareSchema },
      },
    },
    async (request, reply) => {
      const { share, isNew } = await submitShare(database, birdNames, request.memberId, request.body);
      return reply.code(isNew ? 201 : 200).send(share);
    },
  );

  app.delete(
    '/shares/:shareId',
    {
      schema: {
        summary: "Delete one of the caller's shares",
        params: shareParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await deleteShare(database, request.memberId, request.params.shareId);
      return reply.code(204).send();
    },
  );

  app.put(
    '/shares/:shareId/like',
    { schema: { summary: 'Like a share', params: shareParamsSchema, response: { 200: likeStateSchema } } },
    (request) => setLike(database, request.memberId, request.params.shareId, true),
  );

  app.delete(
    '/shares/:shareId/like',
    { schema: { summary: 'Remove a like', params: shareParamsSchema, response: { 200: likeStateSchema } } },
    (request) => setLike(database, request.memberId, request.params.shareId, false),
  );

  app.post(
    '/shares/:shareId/reports',
    {
      schema: {
        summary: 'Report a share',
        params: shareParamsSchema,
        body: reportRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await reportShare(database, request.memberId, request.params.shareId, request.body.reason);
      return reply.code(204).send();
    },
  );
};
