import type { FastifyInstance } from 'fastify';
import { STALLED_AFTER_MS } from '../utils/uploads';

/** A JSON body is held in memory as it arrives. Forms are read later, under the same limit, by `readForm`. */
export function cutOffStalledBodies(app: FastifyInstance) {
  app.addHook('preParsing', async ({ socket }) => void socket.setTimeout(STALLED_AFTER_MS));
  app.addHook('preValidation', async ({ socket }) => void socket.setTimeout(0));
}
