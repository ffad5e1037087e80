import { z } from 'zod';
import { id } from './fields.js';

export const uploadQuery = z.object({
  fileName: z.string().max(1000),
  mimeType: z.string().max(255).default(''),
});

export const upload = z.object({
  id,
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
});
