import { z } from 'zod';
import { adminLimits } from '../limits.js';
import { id, line } from './fields.js';
import { ownAddress } from './users.js';

export const managedMailbox = z.object({
  id: id.describe("Its owner's id."),
  email: z.string(),
  displayName: z.string(),
  disabled: z.boolean(),
  usedBytes: z.int(),
  quotaBytes: z.int(),
  aliases: z.array(z.string()),
  leaverMail: z.enum(['kept', 'redirected', 'refused']),
  redirectTo: id.nullable(),
});

export const mailboxChange = z
  .object({
    quotaBytes: z
      .int()
      .min(adminLimits.smallestQuotaBytes, 'Kota en az 100 MB olmalı')
      .max(adminLimits.largestQuotaBytes, 'Kota en fazla 10.000 GB olabilir'),
    aliases: z.array(ownAddress).max(adminLimits.aliases),
    leaverMail: managedMailbox.shape.leaverMail,
    redirectTo: id.nullable(),
  })
  .partial()
  .refine(({ leaverMail, redirectTo }) => (leaverMail === 'redirected') === Boolean(redirectTo), {
    path: ['redirectTo'],
    error: 'İletilerin kime yönlendirileceğini seçin',
  });

export const groupAddressDetails = z.object({
  email: ownAddress,
  name: line(120).min(1),
  memberIds: z.array(id).min(1, 'En az bir kişi seçin').max(adminLimits.groupAddressMembers),
});

export const groupAddress = groupAddressDetails.extend({ id });
