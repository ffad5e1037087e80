import { z } from 'zod';
import { mailboxLimits, searchLimits } from '../limits.js';
import { meeting, warning } from './assistant.js';
import { changeNo, day, flag, id, instant, line, listOf, pageQuery } from './fields.js';
import { trackers } from './privacy.js';

export const priority = z.enum(['important', 'other', 'canWait']);

export const address = z.object({ name: z.string().nullable(), email: z.string() });

export const folder = z.object({
  id,
  userId: id,
  name: z.string(),
  kind: z.enum(['inbox', 'sent', 'drafts', 'archive', 'junk', 'trash', 'custom']),
  totalCount: z.int(),
  unreadCount: z.int(),
  unreadByPriority: z.record(priority, z.int()),
});

const attachment = z
  .object({
    id,
    messageId: id,
    fileName: z.string(),
    mimeType: z.string(),
    sizeBytes: z.int(),
    storageKey: z.string(),
  })
  .meta({ id: 'Attachment' });

/** A message as lists carry it: everything but the body. */
export const messageRow = z.object({
  id,
  userId: id,
  folderId: id,
  changeNo,
  threadKey: z.string(),
  from: address,
  to: z.array(address),
  cc: z.array(address),
  bcc: z.array(address),
  subject: z.string(),
  receivedAt: instant,
  read: z.boolean(),
  flagged: z.boolean(),
  priority,
  priorityManual: z.boolean(),
  priorityReason: z.string().nullable().default(null),
  warnings: z.array(warning).default([]),
  meeting: meeting.nullable().default(null),
  aiSummary: z.string().nullable(),
  aiStatus: z.enum(['pending', 'done', 'failed']),
  attachments: z.array(attachment),
  state: z.enum(['draft', 'queued', 'sent', 'failed', 'received']),
});

export const message = messageRow.extend({
  replyTo: z.array(address),
  bodyHtml: z.string().describe('Sanitised; empty when the mail is plain text.'),
  bodyText: z.string(),
  remoteImageCount: z.int(),
  trackers,
  inlineImages: z
    .array(attachment.omit({ messageId: true, storageKey: true }).extend({ contentId: z.string() }))
    .describe('The images that `bodyHtml` shows as `cid:<contentId>`. Fetched like attachments.'),
});

export const messagesQuery = pageQuery.extend({ folderId: id, priority: priority.optional() });

export const messagePage = listOf(messageRow).extend({ changeNo });

export const changesQuery = z.object({ since: changeNo });

export const mailChanges = z.object({
  items: z.array(messageRow),
  removedIds: z.array(id).describe('Deleted for good.'),
  changeNo,
  reload: z.boolean().describe('Too much changed to list: load the folders afresh.'),
});

export const messageChange = z
  .object({ read: z.boolean(), flagged: z.boolean(), folderId: id })
  .partial();

export const messageIds = z.object({ ids: z.array(id).min(1).max(mailboxLimits.changedAtOnce) });

export const messagesChange = messageIds.extend(messageChange.shape);

/** The mailbox's counter after a write. A list that has reached it already shows that write. */
export const mailboxWritten = z.object({ changeNo });

export const bodiesQuery = z.object({
  ids: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(id).max(mailboxLimits.bodiesAtOnce)),
});

export const folderChange = z.object({ name: line(mailboxLimits.folderNameLength).min(1) });

export const newFolder = folderChange.extend({ id: id.optional() });

export const folderSweep = z
  .object({
    priority,
    upTo: changeNo.describe(
      'The counter of the list that the user saw. What changed later is spared.',
    ),
    alsoIds: z
      .array(id)
      .max(mailboxLimits.alsoSwept)
      .describe('Messages to take although they changed later.'),
  })
  .partial();

export const searchQuery = pageQuery.extend({
  q: line(searchLimits.queryLength).default(''),
  folderId: id.optional(),
  from: day.optional().describe("Days in the user's zone, both included."),
  to: day.optional(),
  hasAttachment: flag,
  flagged: flag,
  people: line(searchLimits.peopleLength)
    .toLowerCase()
    .min(1)
    .transform((text) => text.split(/ ?, ?/))
    .pipe(z.array(z.string()).max(searchLimits.people))
    .optional()
    .describe('Addresses, with commas between: only mail from one of them, or that I sent to one.'),
});

export const messageGlimpse = messageRow.extend({ snippet: z.string() });

export const priorityChange = z.object({ priority });

/** What becomes of new mail from an address: it goes to Gereksiz, or always gets one priority. */
export const senderRule = z.object({
  // Not checked as an address: junk often comes from malformed ones.
  email: line(320).toLowerCase().min(1),
  rule: z.enum(['blocked', ...priority.options]),
});

export const senderRuleChange = senderRule.extend({ rule: senderRule.shape.rule.nullable() });
