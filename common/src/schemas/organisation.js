import { z } from 'zod';
import { day, instant, pageQuery } from './fields.js';

export const storageUse = z.object({
  mailboxes: z.number(),
  fileBytes: z.number(),
  databaseBytes: z.number(),
});

export const mailVolumeDay = z.object({ day, received: z.number(), sent: z.number() });

export const serviceStatus = z.object({
  service: z.enum(['mailIn', 'mailOut', 'sms', 'jobs', 'assistant']),
  state: z.enum(['working', 'failing', 'unknown', 'off']),
  detail: z.string(),
  /** When what the detail tells of happened, unless it was just now. */
  at: instant.optional(),
});

export const auditQuery = pageQuery.extend({ kind: z.enum(['changes', 'signIns']).optional() });

export const auditEntry = z.object({
  id: z.number(),
  action: z.string(),
  /** Null for the operator's command line. */
  actorName: z.string().nullable(),
  subjectName: z.string().nullable(),
  detail: z.string().nullable(),
  createdAt: instant,
});
