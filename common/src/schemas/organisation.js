import { z } from 'zod';

export const storageUse = z.object({
  mailboxes: z.number(),
  fileBytes: z.number(),
  databaseBytes: z.number(),
});
