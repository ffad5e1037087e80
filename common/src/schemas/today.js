import { z } from 'zod';
import { assistantLimits } from '../limits.js';
import { event } from './calendar.js';
import { chatMessage } from './chat.js';
import { day, id, instant, line } from './fields.js';
import { messageRow } from './mail.js';

const mailHeading = messageRow.pick({ id: true, from: true, subject: true, receivedAt: true });
const followUp = mailHeading.extend({ to: messageRow.shape.to });

const dailySummary = z
  .object({
    id,
    userId: id,
    date: day,
    status: z.enum(['pending', 'ready', 'failed']),
    bullets: z.array(z.string()),
    bulletLeads: z
      .array(z.string())
      .describe('For each bullet, the opening words that name its topic.'),
    bulletSources: z
      .array(z.array(id))
      .describe('For each bullet, the ids of the mails that it speaks of.'),
    sources: z
      .array(mailHeading)
      .describe('The mails that the bullets speak of, as far as they still exist.'),
    sourceMessageIds: z.array(id),
    arrivedCount: z
      .int()
      .describe('How many mails its 24 hours held, and how many have come since.'),
    newCount: z.int(),
    regenCount: z.int(),
    builtAt: instant.nullable(),
  })
  .meta({ id: 'DailySummary' });

export const todo = z.object({
  id,
  userId: id,
  messageId: id.nullable(),
  chatMessage: chatMessage
    .pick({ id: true, channelId: true, parentId: true })
    .nullable()
    .default(null),
  text: z.string(),
  people: z.array(z.string()),
  addresses: messageRow.shape.to
    .default([])
    .describe('The addresses of those `people` whom its mail or chat message identifies.'),
  dueDate: day.nullable(),
  done: z.boolean(),
});

export const today = z.object({
  summary: dailySummary,
  todos: z.array(todo),
  alerts: z.array(mailHeading.extend({ warnings: messageRow.shape.warnings })),
  toAnswer: z.array(followUp).describe('Important mail that the user has not answered.'),
  awaited: z.array(followUp).describe("The user's own questions that nobody has answered."),
  events: z.array(event),
});

export const todoFields = z.object({
  text: line(assistantLimits.todoLength).min(1, 'Yapılacak işi yazın'),
  people: z
    .array(line(320).min(1))
    .max(assistantLimits.todoPeople, `En fazla ${assistantLimits.todoPeople} kişi eklenebilir`),
  dueDate: day.refine((date) => date >= '1900', 'Geçerli bir tarih girin').nullable(),
});

export const newTodo = todoFields.extend({
  id: id.optional(),
  chatMessageId: id.optional(),
  people: todoFields.shape.people.default([]),
  dueDate: todoFields.shape.dueDate.default(null),
});

export const dismissal = z.object({ dismissed: z.boolean() });

export const todoChange = todoFields.extend({ done: z.boolean(), ...dismissal.shape }).partial();
