import Fastify from 'fastify';
import { LIMITS } from '../../domain/limits.js';
import accountRoutes from './accounts/routes.js';
import catalogRoutes from './catalog/routes.js';
import companyRoutes from './company/routes.js';
import customerRoutes from './customers/routes.js';
import { sendError } from './http/errors.js';
import { guard } from './http/guard.js';
import { addBodyParsers } from './http/input.js';
import { addRoute } from './http/routes.js';
import importRoutes from './import/routes.js';
import orderRoutes from './orders/routes.js';
import { Problem } from './problem.js';
import { openApiDocument } from './reference/openApi.js';
import reportRoutes from './reports/routes.js';
import syncRoutes from './sync/routes.js';
import timeSheetRoutes from './timeSheet/routes.js';
import userRoutes from './users/routes.js';

const healthRoute = {
  route: 'GET /health',
  access: 'public',
  summary: 'Answers 200 while the server and its database can serve',
  handle: async ({ db }) => {
    await db.selectFrom('companies').select('id').limit(1).execute();
    return { status: 'ok' };
  },
};

const referenceRoute = {
  route: 'GET /openapi.json',
  access: 'public',
  summary: 'This reference',
  handle: (context, input, { request }) => openApiDocument(API_ROUTES, request.server.publicUrl()),
};

export const API_ROUTES = [
  healthRoute,
  referenceRoute,
  ...accountRoutes,
  ...companyRoutes,
  ...userRoutes,
  ...customerRoutes,
  ...catalogRoutes,
  ...orderRoutes,
  ...syncRoutes,
  ...timeSheetRoutes,
  ...reportRoutes,
  ...importRoutes,
];

/** The API on a migrated database, not yet listening. `publicUrl()` gives the address for links. */
export const buildApp = ({ db, publicUrl, fastifyOptions }) => {
  const app = Fastify({
    bodyLimit: LIMITS.jsonBytes,
    frameworkErrors: sendError,
    ...fastifyOptions,
  });
  app.decorate('db', db);
  app.decorate('publicUrl', publicUrl);
  app.decorateRequest('caller');
  app.decorateRequest('token');
  app.addHook('onRequest', guard(db));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new Problem('not_found'), request, reply));
  addBodyParsers(app);
  for (const route of API_ROUTES) addRoute(app, route);
  return app;
};
