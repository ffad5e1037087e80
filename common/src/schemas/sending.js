import { z } from 'zod';
import { mailLimits, sendingLimits } from '../limits.js';
import { day, email, id, instant, line, paragraphs } from './fields.js';
import { address, messageRow } from './mail.js';

const LONGEST_NAME = 1000;

export const FILES_TOO_LARGE = 'Eklerin toplamı 25 MB’ı aşamaz';

/** The message that a mail answers or forwards. If `quoted`, the server adds it below the new text. */
const original = z.object({
  mode: z.enum(['reply', 'replyAll', 'forward']),
  messageId: id,
  quoted: z.boolean().default(true),
});

function contentWith(addressField) {
  const name = line(LONGEST_NAME).nullable().default(null);
  const recipients = z
    .array(z.object({ name, email: addressField }))
    .max(sendingLimits.recipients)
    .default([]);
  return z.object({
    fromEmail: email
      .nullish()
      .describe("An alias or a group address of the user's, in place of their own."),
    to: recipients,
    cc: recipients,
    bcc: recipients,
    subject: line(sendingLimits.subjectLength).default(''),
    bodyText: paragraphs(sendingLimits.bodyLength).default(''),
    signature: paragraphs(mailLimits.signatureLength).default(''),
    attachmentIds: z
      .array(id)
      .max(sendingLimits.attachments)
      .default([])
      .describe("Uploads, or attachments of the user's own messages."),
    original: original.nullable().default(null),
  });
}

const countRecipients = ({ to, cc, bcc }) => to.length + cc.length + bcc.length;

/** A draft keeps half-typed and wrong addresses too. */
export const draftContent = contentWith(line(LONGEST_NAME));

export const outgoingMail = contentWith(email)
  .extend({ id: id.optional() })
  .refine((mail) => countRecipients(mail) > 0, { path: ['to'], error: 'En az bir alıcı ekleyin' })
  .refine((mail) => countRecipients(mail) <= sendingLimits.recipients, {
    path: ['to'],
    error: `Bir ileti en fazla ${sendingLimits.recipients} kişiye gönderilebilir`,
  });

export const draft = messageRow.extend({
  bodyText: z
    .string()
    .describe(
      "The writer's own words, without signature or quote. Empty once the mail has been sent.",
    ),
  signature: z.string(),
  original: original.extend({ from: address, receivedAt: instant, excerpt: z.string() }).nullable(),
  undelivered: z
    .array(z.object({ email: z.string(), reason: z.string() }))
    .describe('Whom a failed mail did not reach, and why.'),
});

export const sentMail = draft.extend({
  sentOtherwise: z
    .boolean()
    .describe('Another version went out under this id earlier, and this one was not sent.'),
});

export const outOfOffice = z
  .object({
    enabled: z.boolean(),
    text: paragraphs(sendingLimits.outOfOfficeLength).trim(),
    firstDay: day.nullable().default(null),
    lastDay: day.nullable().default(null),
  })
  .refine(({ enabled, text }) => !enabled || text, { path: ['text'], error: 'Yanıt metnini yazın' })
  .refine(({ firstDay, lastDay }) => !firstDay || !lastDay || firstDay <= lastDay, {
    path: ['lastDay'],
    error: 'Son gün, ilk günden önce olamaz',
  });

export const isAway = ({ enabled, firstDay, lastDay }, today) =>
  enabled && (firstDay ?? today) <= today && today <= (lastDay ?? today);
