import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { errorResponseSchema } from '@songbough/contract';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

export const NO_CONTENT_RESPONSE = { 204: z.undefined().describe('No content') };

export const OPEN_API_OPTIONS: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Songbough community API', version: '1' },
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    security: [{ bearerToken: [] }],
  },
  // Every route can answer with the shared error body.
  transform: (route) => {
    const response = { ...(route.schema?.response as object), default: errorResponseSchema };
    return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
  },
};
