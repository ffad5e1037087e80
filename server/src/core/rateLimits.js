import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { tooOften } from './errors.js';

/** Spends one point of any rate-limiter-flexible limiter, or refuses with 429. */
export async function spendOrRefuse(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (outcome) {
    throw outcome instanceof RateLimiterRes ? tooOften(outcome.msBeforeNext) : outcome;
  }
}

/** Counters that all server processes share. A rule is `{ name, points, seconds }`. */
export function createRateLimits({ pool, secrets }) {
  const limiters = new Map();
  const hidden = (key) => secrets.digest(key).toString('base64url');

  function limiterFor({ name, points, seconds }) {
    if (!limiters.has(name)) {
      const table = { schemaName: 'registry', tableName: 'rate_counters', tableCreated: true };
      const store = { storeClient: pool, storeType: 'pool' };
      limiters.set(
        name,
        new RateLimiterPostgres({ ...table, ...store, keyPrefix: name, points, duration: seconds }),
      );
    }
    return limiters.get(name);
  }

  return {
    spend: (rule, key) => spendOrRefuse(limiterFor(rule), hidden(key)),
    refund: (rule, key) => limiterFor(rule).reward(hidden(key)),
    forget: (rule, key) => limiterFor(rule).delete(hidden(key)),
  };
}
