import {
  LogController,
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import pg from 'pg';

export interface LogStream {
  write(line: string): void;
}

/** Logs the route's pattern instead of the URL, which a client could fill with any text. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}

/** PostgreSQL quotes row values in its messages, so its errors are logged by SQLSTATE and stack frames alone. */
function serializeError(error: FastifyError) {
  const { code, name, stack = '' } = error;
  const message = error instanceof pg.DatabaseError ? `PostgreSQL error ${code}` : error.message;
  return { type: name, code, message, stack: stack.replace(error.message, () => message) };
}

/** Builds logger options under which no token, password, address or member's text is logged. */
export function createLoggerOptions(level: string, stream?: LogStream): FastifyServerOptions['logger'] {
  return { level, stream, serializers: { req: serializeRequest, err: serializeError } };
}

/** Writes one line for each request, on completion, instead of Fastify's two. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: Math.round(reply.elapsedTime) };
    if (error) reply.log.error({ ...fields, err: error }, 'Response failed');
    else reply.log.info(fields, 'Request completed');
  }
}
