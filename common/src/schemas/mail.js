import { z } from 'zod';
import { meeting, warning } from './assistant.js';
import { changeNo, id, instant, line, listOf, pageQuery } from './fields.js';
import { trackers } from './privacy.js';

export const priority = z.enum(['important', 'other', 'canWait']);

const address = z.object({ name: z.string().nullable(), email: z.string() });

export const folder = z.object({
  id,
  userId: id,
  name: z.string(),
  kind: z.enum(['inbox', 'sent', 'drafts', 'archive', 'junk', 'trash', 'custom']),
  totalCount: z.int(),
  unreadCount: z.int(),
  unreadByPriority: z.record(priority, z.int()),
});

const attachment = z.object({
  id,
  messageId: id,
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  storageKey: z.string(),
});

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
  /** Sanitised; empty when the mail is plain text. */
  bodyHtml: z.string(),
  bodyText: z.string(),
  remoteImageCount: z.int(),
  trackers,
  /** The images that `bodyHtml` shows as `cid:<contentId>`. Fetched like attachments. */
  inlineImages: z.array(
    attachment.omit({ messageId: true, storageKey: true }).extend({ contentId: z.string() }),
  ),
});

export const messagesQuery = pageQuery.extend({ folderId: id, priority: priority.optional() });

export const messagePage = listOf(messageRow).extend({ changeNo });

export const changesQuery = z.object({ since: changeNo });

export const mailChanges = z.object({
  items: z.array(messageRow),
  /** Deleted for good. */
  removedIds: z.array(id),
  changeNo,
  /** Too much changed to list: load the folders afresh. */
  reload: z.boolean(),
});

export const messageChange = z.object({ read: z.boolean(), folderId: id }).partial();

export const priorityChange = z.object({ priority });

/** What becomes of new mail from an address: it goes to Gereksiz, or always gets one priority. */
export const senderRule = z.object({
  // Not checked as an address: junk often comes from malformed ones.
  email: line(320).toLowerCase().min(1),
  rule: z.enum(['blocked', ...priority.options]),
});

export const senderRuleChange = senderRule.extend({ rule: senderRule.shape.rule.nullable() });
