import { z } from 'zod';
import { mailLimits } from '../limits.js';
import { byId } from './fields.js';

/** Whose the trackers were: a mailing service's name, or a site. */
export const trackers = z.array(z.object({ name: z.string(), count: z.int() }));

export const remoteImageParams = byId.extend({
  number: z.coerce.number().int().min(0).max(mailLimits.remoteImages),
});

export const privacyReport = z.object({
  assistant: z.enum(['builtIn', 'languageModel']),
  trackerCount: z.int(),
  trackers: trackers.describe('The most frequent ones.'),
});
