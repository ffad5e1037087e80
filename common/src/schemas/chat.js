import { z } from 'zod';
import { isDirectId } from '../chat/directId.js';
import { lengthOf } from '../chat/rules.js';
import { chatLimits } from '../limits.js';
import { storable } from '../text.js';
import { changeNo, id, instant, line, listOf, pageQuery, paragraphs } from './fields.js';
import { message as mail } from './mail.js';

const text = z
  .string()
  .overwrite(storable)
  .refine(
    (typed) => lengthOf(typed) <= chatLimits.messageLength,
    'Mesaj en fazla 4.000 karakter olabilir',
  );

const chatFile = z.object({ id, fileName: z.string(), mimeType: z.string(), sizeBytes: z.int() });

const mailHeading = mail.pick({ subject: true, from: true }).extend({
  suspicious: z.boolean().describe('It bore a fraud warning when it was shared.'),
});

/** Its id is that of the chat message. */
export const sharedMail = mail
  .pick({
    id: true,
    to: true,
    cc: true,
    receivedAt: true,
    bodyHtml: true,
    bodyText: true,
    remoteImageCount: true,
    trackers: true,
    inlineImages: true,
  })
  .extend({ ...mailHeading.shape, sharedBy: id, attachments: z.array(chatFile) });

export const chatMessage = z.object({
  id,
  channelId: id,
  authorId: id,
  parentId: id.nullable(),
  position: changeNo.describe(
    "The channel's change number when it was stored: the one order that everyone sees.",
  ),
  changeNo,
  text: z.string(),
  attachments: z.array(chatFile),
  mail: mailHeading.extend({ fileCount: z.int() }).nullable().default(null),
  reactions: z.record(z.string(), z.array(id)),
  replyCount: z.int(),
  replierIds: z.array(id).describe('The first few who replied.'),
  lastReplyAt: instant.nullable(),
  createdAt: instant,
  editedAt: instant.nullable(),
  deleted: z.boolean(),
});

const unreadPlaces = z.array(chatMessage.pick({ id: true, parentId: true, position: true }));

export const channel = z.object({
  id,
  orgId: id,
  type: z.enum(['channel', 'direct']),
  name: z.string().describe("Of a direct conversation, the other person's."),
  description: z.string().nullable(),
  memberIds: z.array(id),
  createdBy: id,
  createdAt: instant,
  changeNo,
  lastMessage: chatMessage.nullable(),
  muted: z.boolean(),
  readPosition: changeNo,
  unreadCount: z.int(),
  unreadMentions: unreadPlaces,
  /** Replies that do not name the user, in their threads or a direct conversation. */
  unreadReplies: unreadPlaces,
});

const memberIds = z.array(id).max(chatLimits.members);

export const channelDetails = z.object({
  name: line(chatLimits.longestName).min(chatLimits.shortestName),
  description: paragraphs(chatLimits.descriptionLength).trim().nullish(),
});

export const newChannel = z.discriminatedUnion('type', [
  channelDetails.extend({
    type: z.literal('channel').optional(),
    id: id.refine((chosen) => !isDirectId(chosen), 'Geçersiz kimlik').optional(),
    memberIds: memberIds.default([]),
  }),
  z.object({ type: z.literal('direct'), memberIds }),
]);

export const channelChange = channelDetails.extend({ muted: z.boolean() }).partial();

export const newMembers = z.object({ memberIds: memberIds.min(1) });

export const byMember = z.object({ id, userId: id });

export const readMark = z.object({ position: changeNo, parentId: id.nullish() });

export const historyQuery = pageQuery.extend({
  parentId: id.optional().describe('The thread of this message, in place of the channel.'),
  before: changeNo.optional().describe('The page below this position.'),
  after: changeNo.optional().describe('The page above this position.'),
  around: z
    .union([id, changeNo])
    .optional()
    .describe("The page around a message's id, or a position."),
});

export const historyPage = listOf(chatMessage).extend({
  hasNewer: z.boolean(),
  parent: chatMessage.nullable(),
  changeNo,
});

export const chatChanges = z.object({ items: z.array(chatMessage), changeNo, reload: z.boolean() });

export const chatSearchQuery = pageQuery.extend({ q: line(chatLimits.searchLength).min(1) });

export const newChatMessage = z.object({
  id: id.optional(),
  channelId: id,
  parentId: id.nullish(),
  text,
  attachmentIds: z.array(id).max(chatLimits.files).default([]),
  mailId: id.optional().describe("A mail of the sender's, to share."),
});

export const chatMessageEdit = z.object({ text });

export const reactionToggle = z.object({
  messageId: id,
  emoji: z.string().max(32),
  on: z.boolean().optional(),
});

export const typingSign = z.object({ channelId: id, parentId: id.nullish() });
