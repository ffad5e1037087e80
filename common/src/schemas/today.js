import { z } from 'zod';
import { day, id, instant } from './fields.js';

const dailySummary = z.object({
  id,
  userId: id,
  date: day,
  status: z.enum(['pending', 'ready', 'failed']),
  bullets: z.array(z.string()),
  /** For each bullet, the ids of the mails that it speaks of. */
  bulletSources: z.array(z.array(id)),
  sourceMessageIds: z.array(id),
  regenCount: z.int(),
  builtAt: instant.nullable(),
});

export const todo = z.object({
  id,
  userId: id,
  messageId: id.nullable(),
  text: z.string(),
  people: z.array(z.string()),
  dueDate: day.nullable(),
  done: z.boolean(),
});

export const today = z.object({
  summary: dailySummary,
  todos: z.array(todo),
  events: z.array(z.looseObject({ id })),
});

export const todoChange = z.object({ done: z.boolean() });
