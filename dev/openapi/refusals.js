import { instant } from '@turna/common/schemas/fields';
import { z } from 'zod';

export const refusal = z
  .object({
    error: z.object({
      code: z.string().describe('Stable, for programs.'),
      message: z.string().describe('In Turkish, for users.'),
      requestId: z.string().describe("Also in the server's log."),
      fields: z.record(z.string(), z.string()).optional().describe('A message by wrong field.'),
      retryAfter: z.int().optional().describe('Seconds to wait, as in the Retry-After header.'),
      attemptsLeft: z.int().optional().describe('With `wrongCode`.'),
      lockedUntil: instant.optional().describe('With `locked`.'),
    }),
  })
  .meta({ id: 'Refusal' });

const isSignedIn = ({ access }) => access !== 'public';

/** The refusals that follow from a route's shape. A route lists any others in `refuses`. */
export const usualRefusals = {
  Invalid: {
    status: 400,
    description: '`invalid`: the input is wrong',
    holdsFor: ({ params, query, body, upload }) => params || query || body || upload,
  },
  SessionEnded: {
    status: 401,
    description: '`expired`, `revoked` or `disabled`: sign in again',
    holdsFor: isSignedIn,
  },
  NotAdministrator: {
    status: 403,
    description: '`forbidden`: the caller is not an administrator',
    holdsFor: ({ access }) => access === 'admin',
  },
  NotFound: {
    status: 404,
    description: "`notFound`: it does not exist, or is not the caller's to see",
    holdsFor: ({ params }) => params,
  },
  TooLarge: {
    status: 413,
    description: '`tooLarge`: the body is over its limit',
    holdsFor: ({ body, upload }) => body || upload,
  },
  TooOften: {
    status: 429,
    description: '`tooOften`: too many writes',
    holdsFor: (route) => isSignedIn(route) && route.method !== 'get',
  },
  Internal: { status: 500, description: '`internal`: a fault in Turna', holdsFor: () => true },
  Unavailable: {
    status: 503,
    description: '`unavailable`: the database or the file store is down',
    holdsFor: () => true,
  },
};
