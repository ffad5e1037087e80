import { z } from 'zod';
import { changeNo, id, instant } from './fields.js';

export const notificationToggles = z.object({
  today: z.boolean(),
  mail: z.boolean(),
  chat: z.boolean(),
  calendar: z.boolean(),
});

const notification = z
  .object({
    id,
    changeNo,
    module: notificationToggles.keyof(),
    title: z.string(),
    body: z.string(),
    target: z
      .looseObject({ type: z.string() })
      .describe('What a tap opens: a type, such as "message", and that thing\'s ids.'),
    createdAt: instant,
  })
  .meta({ id: 'Notification' });

export const feedQuery = z.object({ since: changeNo.optional() });

export const feed = z.object({ items: z.array(notification), nextCursor: z.null(), changeNo });
