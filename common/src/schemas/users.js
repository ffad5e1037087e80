import { z } from 'zod';
import { mailLimits } from '../limits.js';
import { email, id, line, paragraphs, phone, timeZone } from './fields.js';
import { notificationToggles } from './notifications.js';

const displayName = line(120).min(1);

export const organisation = z.object({
  id,
  name: z.string(),
  mailDomain: z.string(),
  storageSpaceId: z.string(),
});

export const newOrganisation = z.object({
  name: line(120).min(1),
  domain: z.string().trim().toLowerCase().regex(z.regexes.domain, 'Geçerli bir alan adı girin'),
});

/** A colleague, as everyone in the organisation may see them. */
export const colleague = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  title: z.string().nullable(),
  phone: z.string().nullable(),
  disabled: z.boolean(),
});

/** The signed-in user's own record. */
export const user = colleague.extend({
  orgId: id,
  organisation,
  role: z.enum(['member', 'admin']),
  mfaEnabled: z.literal(true),
  locale: z.literal('tr'),
  timeZone: z.string(),
  signature: z.string(),
  notifications: notificationToggles,
});

export const profileChange = z
  .object({
    signature: paragraphs(mailLimits.signatureLength),
    timeZone,
    notifications: notificationToggles.partial(),
  })
  .partial();

export const newUser = z.object({
  id: id.optional(),
  // Mail for name+tag@ goes to name@, so a mailbox's own name holds no plus sign.
  email: email.regex(
    /^[a-z0-9]+([._-][a-z0-9]+)*@/,
    'Adreste yalnızca harf, rakam, nokta ve tire olabilir',
  ),
  displayName,
  recoveryEmail: email,
  title: line(120).nullish(),
  phone: phone.nullish(),
});

export const createdUser = colleague.extend({ activationUrl: z.string().nullable() });

export const userChange = z.object({ disabled: z.boolean() });
