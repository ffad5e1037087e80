import { z } from 'zod';
import { contactLimits, mailLimits } from '../limits.js';
import { email, flag, id, instant, line, paragraphs, phone, timeZone } from './fields.js';
import { notificationToggles } from './notifications.js';

const displayName = line(120).min(1);

const role = z.enum(['member', 'admin']);

// Mail for name+tag@ goes to name@, so an address of our own holds no plus sign.
export const ownAddress = email.regex(
  /^[a-z0-9]+([._-][a-z0-9]+)*@/,
  'Adreste yalnızca harf, rakam, nokta ve tire olabilir',
);

const organisation = z
  .object({
    id,
    name: z.string(),
    mailDomain: z.string(),
    storageSpaceId: z.string(),
  })
  .meta({ id: 'Organisation' });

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
  role,
  otherAddresses: z
    .array(z.object({ name: z.string(), email: z.string(), kind: z.enum(['alias', 'group']) }))
    .describe('The aliases and group addresses that they may also send from.'),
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
  email: ownAddress,
  displayName,
  recoveryEmail: email,
  title: line(120).nullish(),
  phone: phone.nullish(),
  groupIds: z.array(id).max(contactLimits.groups).optional(),
});

export const linkRequest = z.object({
  mailLink: z.boolean().default(false).describe('Also mail the link to the recovery address.'),
});

export const issuedLink = z.object({ activationUrl: z.string().nullable(), mailed: z.boolean() });

export const createdUser = colleague.extend(issuedLink.shape);

export const userChange = newUser
  .omit({ id: true, email: true })
  .extend({ role, disabled: z.boolean() })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'Değiştirilecek bir alan belirtin');

/** A user as administrators see them. */
export const managedUser = colleague.extend({
  recoveryEmail: z.string(),
  role,
  activated: z.boolean(),
  hasAuthenticator: z.boolean(),
  lockedUntil: instant.nullable(),
  lastSignInAt: instant.nullable(),
  deviceCount: z.int(),
  groupIds: z.array(id),
  usedBytes: z.int(),
});

export const userImportQuery = z.object({
  preview: flag,
  mailLinks: flag,
});

export const userImportRow = z.object({
  number: z.int(),
  status: z.enum(['new', 'exists', 'invalid']),
  displayName: z.string(),
  email: z.string(),
  recoveryEmail: z.string(),
  title: z.string().nullable(),
  phone: z.string().nullable(),
  groups: z.array(z.string()),
  problems: z.array(z.string()),
  activationUrl: z.string().optional(),
});

export const userExportQuery = z.object({ format: z.enum(['xlsx', 'csv']).default('csv') });
