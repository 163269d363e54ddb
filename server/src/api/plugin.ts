import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifyPluginAsync } from 'fastify';
import { ApiError } from '../ApiError';
import type { Services } from '../services';
import { requireMember } from './authentication';
import { blockRoutes } from './blockRoutes';
import { sendErrorResponse } from './errorResponses';
import { memberRoutes } from './memberRoutes';
import { OPEN_API_OPTIONS } from './openApi';
import { publicRoutes } from './publicRoutes';
import { shareRoutes } from './shareRoutes';

interface ApiOptions extends Services {
  readonly allowedOrigins: readonly string[];
}

/** Parses every body as JSON and accepts an empty one: HTTP clients give a bodiless PUT various content types. */
function registerJsonParser(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null);
    else void parseJson(request, body, done);
  });
}

/** The JSON API that the app calls. */
export const apiPlugin: FastifyPluginAsync<ApiOptions> = async (api, { allowedOrigins, ...services }) => {
  registerJsonParser(api);
  api.setErrorHandler(sendErrorResponse);
  await api.register(cors, {
    origin: [...allowedOrigins],
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });
  await api.register(swagger, OPEN_API_OPTIONS);
  api.setNotFoundHandler(async () => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });

  api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());
  api.register(publicRoutes, services);
  api.register(async (scope) => {
    requireMember(scope, services.database);
    scope.register(memberRoutes, services);
    scope.register(shareRoutes, services);
    scope.register(blockRoutes, services);
  });
};
