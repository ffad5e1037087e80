import { RateLimiterMemory } from 'rate-limiter-flexible';
import { notFound, toRefusal, validated } from '../core/errors.js';
import { spendOrRefuse } from '../core/rateLimits.js';

/**
 * Gives the function that makes a socket answer an event table. An event is:
 *
 *   name, summary
 *   payload      the zod schema for what it takes
 *   gives        the schema of its acknowledgement; without one, that is `{}`
 *   perMinute    how many one user may send to one server process
 *   handle(context, { actor, payload })
 *
 * A refusal is acknowledged as `{ error: { status, code, message } }`.
 */
export function createEventRouter(context, events) {
  const byName = new Map(
    events.map((event) => [
      event.name,
      { ...event, limiter: new RateLimiterMemory({ points: event.perMinute, duration: 60 }) },
    ]),
  );

  return (socket) => {
    const { actor } = socket.data;
    let previous = Promise.resolve();

    async function perform(name, given) {
      const event = byName.get(name);
      if (!event) throw notFound('Böyle bir işlem yok');
      await spendOrRefuse(event.limiter, `${actor.orgId}:${actor.userId}`);
      const payload = validated(event.payload, given);
      // One at a time, so that what a client sends without waiting is stored in its order.
      const result = previous.then(() => event.handle(context, { actor, payload }));
      previous = result.catch(() => {});
      return (await result) ?? {};
    }

    socket.onAny(async (name, ...given) => {
      const acknowledge = typeof given.at(-1) === 'function' ? given.pop() : undefined;
      const answer = await perform(name, given[0]).catch((error) => ({
        error: refusalFor(error, context.log),
      }));
      acknowledge?.(answer);
    });
  };
}

/** A socket has no status line, so the status goes with the rest. */
export function refusalFor(error, log) {
  const refusal = toRefusal(error, log);
  return { status: refusal.status, ...refusal.toJSON() };
}
