import helmet from '@fastify/helmet';
import { LIMITS } from '@songbough/contract';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { sendErrorResponse } from './api/errorResponses';
import { apiPlugin } from './api/plugin';
import type { ServerConfig } from './config';
import { createLoggerOptions, RequestLogController, type LogStream } from './logging';
import { MODERATION_PATH } from './moderation/paths';
import { moderationPlugin } from './moderation/plugin';
import type { Services } from './services';

const REQUEST_TIMEOUT_MS = 30_000;

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: ["'self'"],
    imgSrc: ["'self'"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

/** Without this, a keep-alive connection that was busy when shutdown began would hold the process open. */
function closeConnectionsOnShutdown(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}

export function createApp(services: Services, config: ServerConfig, logStream?: LogStream): FastifyInstance {
  const app = Fastify({
    logger: createLoggerOptions(config.logLevel, logStream),
    logController: new RequestLogController(),
    trustProxy: config.trustedProxies.length > 0 && [...config.trustedProxies],
    bodyLimit: LIMITS.requestBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: sendErrorResponse,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  closeConnectionsOnShutdown(app);

  // The HTTP caches of iOS and Android would otherwise keep pages that the app has purged.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  app.register(helmet, { contentSecurityPolicy: CONTENT_SECURITY_POLICY });
  app.register(apiPlugin, { ...services, allowedOrigins: config.allowedOrigins });
  app.register(moderationPlugin, { ...services, prefix: MODERATION_PATH });
  return app;
}
