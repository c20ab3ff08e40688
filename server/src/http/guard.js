import { ACCESS_LEVELS } from '../access/levels.js';
import { findSession } from '../accounts/sessions.js';
import { contextOf } from '../database/writes.js';
import { Problem } from '../problem.js';

const isPublic = ({ config, url }) => config.access === 'public' || /^\/app(\/|$)/.test(url);

/** The hook that every request passes before its body is read. It sets `request.caller`. */
export const guard = (db) => async (request) => {
  const route = request.routeOptions;
  if (request.is404 || isPublic(route)) return;
  request.token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const { company, user } = await findSession(db, request.token);
  request.caller = contextOf(db, company, user);
  const allowed = await ACCESS_LEVELS[route.config.access]?.(request.caller);
  if (!allowed) throw new Problem('forbidden');
};
