import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { answerErrors } from './hooks/errors';
import { protectPrivacy } from './hooks/privacy';
import { cutOffStalledBodies } from './hooks/stalls';
import type { Services } from './services';
import { attorneyRoutes } from './services/attorneys/routes';
import { authRoutes } from './services/auth/routes';
import { billingRoutes } from './services/billing/routes';
import { chatRoutes } from './services/chat/routes';
import { contentRoutes } from './services/content/routes';
import { explainRoutes } from './services/explain/routes';
import { healthRoutes } from './services/health/routes';
import { mediaRoutes } from './services/media/routes';
import { syncRoutes } from './services/sync/routes';
import { serveWebApp } from './services/web/routes';

const ROUTES = [
  healthRoutes,
  explainRoutes,
  chatRoutes,
  authRoutes,
  billingRoutes,
  syncRoutes,
  mediaRoutes,
  attorneyRoutes,
  contentRoutes,
];

/** Long enough for ten photos over a slow connection. */
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export async function buildApp(services: Services) {
  const { logLevel, trustProxy, webDir } = services.settings;
  const app = Fastify({
    // Fastify's own lines would print a request's address and path, and an error's message.
    logger: { level: logLevel, base: undefined, redact: { paths: ['req', 'res', 'err'], remove: true } },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    requestTimeout: UPLOAD_TIMEOUT_MS,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  answerErrors(app);
  protectPrivacy(app);
  cutOffStalledBodies(app);

  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Notice Explainer', version: '1' } },
    transform: jsonSchemaTransform,
  });
  await app.register(multipart);
  for (const routes of ROUTES) await app.register(routes, services);
  await serveWebApp(app, webDir);
  return app;
}
