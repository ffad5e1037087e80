import express from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { validated } from '../core/errors.js';
import { createLanes } from '../core/lanes.js';
import { spendOrRefuse } from '../core/rateLimits.js';
import { authenticate, requireAdministrator } from '../services/accounts/sessions.js';
import { sendDownload } from './downloads.js';

const WRITES_PER_MINUTE = 3000;
const COSTLY_CALLS_AT_ONCE = 3;
const BODY_LIMITS = { public: '16kb', user: '4mb', admin: '4mb' };

const firstSegmentOf = (path) => path.split('/', 2)[1];

/**
 * Mounts a route table. A route is:
 *
 *   method, path, summary
 *   access                 'public', 'admin', or by default 'user'
 *   params, query, body    zod schemas for what it takes
 *   upload                 `formFile(…)` or `rawFile(…)`, if it takes a file
 *   costly                 true if it may hold a database connection for long: a user's then take turns
 *   gives                  the schema of its answer, or 'download'
 *   status                 by default 200, or 204 if it gives nothing
 *   refuses                for the API's description: its own refusals, by status
 *   handle(context, { actor, params, query, body, file, request })
 */
export function createRouter(context, routes) {
  const writes = new RateLimiterMemory({ points: WRITES_PER_MINUTE, duration: 60 });
  const inUserLane = createLanes(COSTLY_CALLS_AT_ONCE);

  const admit = (access) => async (request, response, next) => {
    response.set('Cache-Control', 'no-store');
    if (access === 'public') return next();
    const actor = await authenticate(
      context,
      request.get('Authorization')?.match(/^Bearer (.+)/i)?.[1],
    );
    if (access === 'admin') requireAdministrator(actor);
    if (request.method !== 'GET') await spendOrRefuse(writes, `${actor.orgId}:${actor.userId}`);
    request.actor = actor;
    return next();
  };

  const answer = (route) => async (request, response) => {
    const input = { actor: request.actor, request };
    for (const part of ['params', 'query', 'body']) {
      if (route[part]) input[part] = validated(route[part], request[part] ?? {});
    }
    if (route.upload) input.file = await route.upload.read(request);
    const handle = () => route.handle(context, input);
    const result = await (route.costly ? inUserLane(request.actor.userId, handle) : handle());
    if (route.gives === 'download') await sendDownload(response, result);
    else if (route.gives) response.status(route.status ?? 200).json(result);
    else response.status(204).end();
  };

  // Express tries routes one by one, so each first segment gets a router of its own.
  const routers = new Map(routes.map(({ path }) => [firstSegmentOf(path), express.Router()]));
  for (const { access = 'user', ...route } of routes) {
    const readBody = route.body ? express.json({ limit: BODY_LIMITS[access] }) : [];
    const router = routers.get(firstSegmentOf(route.path));
    router[route.method](route.path, admit(access), readBody, answer(route));
  }
  return (request, response, next) => {
    const router = routers.get(firstSegmentOf(request.path));
    return router ? router(request, response, next) : next();
  };
}
