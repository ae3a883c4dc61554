import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

export interface LogDestination {
  write(line: string): void;
}

/** One line for each reply. It names the route and not the path, which a client can fill at will. */
class AnonymousLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply) {
    reply.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
  }
}

/** Fastify's options for a log that holds no address, header or receipt. */
export const anonymousLogging = (stream: LogDestination | undefined) => ({
  logController: new AnonymousLog(),
  logger: stream && { stream, serializers: { req: ({ method }: FastifyRequest) => ({ method }) } },
});
