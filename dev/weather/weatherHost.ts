import type { FastifyPluginAsync } from 'fastify';
import { weatherReply } from './weatherReply';

/** Speaks Open-Meteo's forecast protocol, at the app's simulated time where that is sent along. */
export const weatherHost: FastifyPluginAsync = async (server) => {
  server.get('/v1/forecast', (request, reply) => {
    const now = Number(request.headers['x-simulated-now']) || Date.now();
    const { status, body } = weatherReply(request.query, now);
    return reply.code(status).header('cache-control', 'no-store').send(body);
  });
};
