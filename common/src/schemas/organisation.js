import { z } from 'zod';
import { day, instant, pageQuery } from './fields.js';

export const storageUse = z.object({
  mailboxes: z.int(),
  fileBytes: z.int(),
  databaseBytes: z.int(),
});

export const mailVolumeDay = z.object({ day, received: z.int(), sent: z.int() });

export const serviceStatus = z.object({
  service: z.enum(['mailIn', 'mailOut', 'files', 'sms', 'jobs', 'assistant']),
  state: z.enum(['working', 'failing', 'unknown', 'off']),
  detail: z.string(),
  at: instant
    .optional()
    .describe('When what the detail tells of happened, unless it was just now.'),
});

export const auditQuery = pageQuery.extend({ kind: z.enum(['changes', 'signIns']).optional() });

export const auditEntry = z.object({
  id: z.int(),
  action: z.string(),
  actorName: z.string().nullable().describe("Null for the operator's command line."),
  subjectName: z.string().nullable(),
  detail: z.string().nullable(),
  createdAt: instant,
});
