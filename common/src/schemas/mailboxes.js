import { z } from 'zod';
import { id } from './fields.js';

export const managedMailbox = z.object({
  /** Its owner's id. */
  id,
  email: z.string(),
  displayName: z.string(),
  disabled: z.boolean(),
  usedBytes: z.number(),
  quotaBytes: z.number(),
  aliases: z.array(z.string()),
  leaverMail: z.enum(['kept', 'redirected', 'refused']),
  redirectTo: id.nullable(),
});

export const mailboxChange = z.object({ quotaBytes: z.int().min(1) });
