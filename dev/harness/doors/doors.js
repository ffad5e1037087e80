import { routes } from '@turna/server/api/routes/index';
import { socketEvents } from '@turna/server/realtime/events';
import { accountCalls } from './calls/accounts.js';
import { adminCalls } from './calls/admin.js';
import { chatCalls } from './calls/chat.js';
import { mailCalls } from './calls/mail.js';
import { planningCalls } from './calls/planning.js';

/**
 * For each route and event, one or more functions that give a call which succeeds in a world:
 *
 *   params, query, body   an event's payload is its `body`
 *   by                    its caller, if not the owner or, on the panel's routes, the administrator
 *   others                the statuses that those without a right to it may get, by default 404,
 *                         or 'own' if it names nothing and so concerns each caller's own data
 *   rivals                the same for another organisation, where the id is free to be taken
 *   crossed               true if it joins things that do not belong together, and so fails for all
 */
export const callsByDoor = {
  ...accountCalls,
  ...adminCalls,
  ...mailCalls,
  ...planningCalls,
  ...chatCalls,
};

const routeDoor = ({ method, path, access = 'user', params, query, body }) => ({
  name: `${method.toUpperCase()} ${path}`,
  access,
  inputs: { params, query, body },
  knock(user, call) {
    const filled = path.replace(/:(\w+)/g, (_, key) =>
      encodeURIComponent(String(call.params[key]).toWellFormed()),
    );
    return user.call(
      method.toUpperCase(),
      `${filled}?${new URLSearchParams(call.query)}`,
      call.body,
    );
  },
});

const eventDoor = ({ name, payload }) => ({
  name,
  access: 'user',
  inputs: { body: payload },
  async knock(user, call) {
    const body = await user.connect().then(
      (socket) => socket.emitWithAck(name, call.body).finally(() => socket.close()),
      ({ data }) => ({ error: data }),
    );
    return { status: body.error?.status ?? 200, body };
  },
});

function withCalls(door) {
  const takesNothing = !Object.values(door.inputs).some(Boolean);
  const bare = takesNothing ? () => ({ others: 'own' }) : [];
  return { ...door, calls: [callsByDoor[door.name] ?? bare].flat() };
}

/** Every route and socket event. `knock(user, call)` gives `{ status, body }`. */
export const doors = [...routes.map(routeDoor), ...socketEvents.map(eventDoor)].map(withCalls);

export const callerOf = (door, call, { owner, company }) =>
  call.by ?? (door.access === 'admin' ? company.admin : owner);
