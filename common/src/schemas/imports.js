import { z } from 'zod';
import { formatSize } from '../format.js';
import { importLimits } from '../limits.js';
import { id, instant, line, listOf } from './fields.js';

const BAD_HOST = 'Sunucunun adını imap.ornek.com biçiminde girin';
const BAD_PORT = '1 ile 65535 arasında olmalı';

export const imapAccount = z.object({
  host: z
    .string()
    .trim()
    .toLowerCase()
    .min(1)
    .pipe(z.union([z.hostname(BAD_HOST), z.ipv6(BAD_HOST)], BAD_HOST)),
  port: z.int(BAD_PORT).min(1, BAD_PORT).max(65535, BAD_PORT).default(993),
  security: z.enum(['tls', 'starttls', 'none']).default('tls'),
  username: line(320).min(1),
  password: z.string().min(1).max(1000),
});

export const mboxFile = z.object({
  fileName: line(255).min(1),
  sizeBytes: z
    .int()
    .min(1, 'Dosya boş')
    .max(importLimits.fileBytes, `Dosya en fazla ${formatSize(importLimits.fileBytes)} olabilir`),
});

export const byPart = z.object({ id, number: z.coerce.number().int().min(0) });

export const mailImport = z.object({
  id,
  userId: id,
  kind: z.enum(['imap', 'mbox']),
  state: z.enum(['uploading', 'running', 'done', 'failed', 'stopped']),
  source: z.union([imapAccount.omit({ password: true }), mboxFile]),
  total: z.int().nullable(),
  passed: z.int(),
  imported: z.int(),
  alreadyThere: z.int(),
  skipped: z.int(),
  skippedMails: z.array(
    z.object({
      folder: z.string(),
      receivedAt: instant.optional(),
      cause: z.enum(['tooLarge', 'unreadable']),
    }),
  ),
  failure: z.string().nullable(),
  createdAt: instant,
});

export const mailImports = listOf(mailImport);
