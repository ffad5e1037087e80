import { isUnreachable } from '../ApiError';

const TRIES = 3;
const WAIT_MS = 2000;
// A proxy's own rate limit names no wait.
const PROXY_WAIT_MS = 5000;

/** What a failed send means for a write that had failed `failures` times before. */
export function afterFailure(error, failures) {
  // Being offline, or being asked to slow down, is no failure of the write's.
  if (isUnreachable(error)) return { failures, waitMs: WAIT_MS / 4 };
  if (error.details?.retryAfter) return { failures, waitMs: error.details.retryAfter * 1000 };
  if (error.status === 429 && !error.code) return { failures, waitMs: PROXY_WAIT_MS };

  const refused = error.status >= 400 && error.status < 500 && error.status !== 408;
  const count = failures + 1;
  return { failures: count, waitMs: WAIT_MS * count ** 2, givenUp: refused || count >= TRIES };
}
