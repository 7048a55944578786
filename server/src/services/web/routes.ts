import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../../utils/errors';

/** The export puts a hash of its content in such a file's name. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the web app, whose one page stands for all of its addresses. */
export async function serveWebApp(app: FastifyInstance, webDir: string | undefined) {
  if (webDir) {
    await app.register(fastifyStatic, { root: webDir, preCompressed: true, cacheControl: false });
    app.addHook('onSend', async (request, reply) => {
      if (request.routeOptions.url !== '/*' || reply.statusCode >= 400) return;
      reply.header('cache-control', HASHED_NAME.test(request.url) ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const isNavigation = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (webDir && isNavigation) return reply.sendFile('index.html');
    throw new ApiError(404, 'not-found', 'There is nothing at this address.');
  });
}
