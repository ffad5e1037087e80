import { z } from 'zod';
import { day, id, instant, listOf } from './fields.js';

/** A sign of fraud. */
export const warning = z.object({
  kind: z.enum([
    'lookAlikeDomain',
    'knownName',
    'failedAuthentication',
    'ownDomain',
    'divertedReply',
    'changedIban',
  ]),
  known: z
    .string()
    .nullable()
    .describe('The familiar domain, address or IBAN; for `divertedReply`, where a reply goes.'),
});

/** When a mail proposes to meet, in its reader's zone. `time` is HH:mm. */
export const meeting = z.object({ day, time: z.string().nullable() });

export const replyDrafts = listOf(
  z.object({
    id,
    messageId: id,
    tone: z.enum(['short', 'detailed', 'decline']),
    body: z.string(),
    createdAt: instant,
  }),
);
