import { randomUUID } from 'node:crypto';
import { searchableText, withReaction } from '@turna/common/chat/rules';
import { chatLimits } from '@turna/common/limits';
import { lexemesOf } from '@turna/common/search/lexemes';
import { forbidden, idTaken, invalid, notFound } from '../../core/errors.js';
import { standardEmoji } from '../../formats/emoji.js';
import { deleteChatFiles, insertChatFiles } from '../../repositories/chat/files.js';
import {
  findChatMessage,
  insertChatMessage,
  listRepliers,
  setDeleted,
  setReactions,
  setRepliers,
  setText,
} from '../../repositories/chat/messages.js';
import {
  deleteSharedMail,
  insertSharedMail,
  lockMailToShare,
} from '../../repositories/chat/sharedMails.js';
import { deleteChatNotifications } from '../../repositories/notifications.js';
import { releaseFiles } from '../storedFiles.js';
import { claimUploads } from '../uploads.js';
import { lockChannel, lockMessage, noSuchMessage, requireMessageIn } from './access.js';
import { drawAttention, redrawAttention } from './attention.js';
import { announceChange } from './live.js';

function refuseIfEmpty(text, files, mail) {
  if (!text.trim() && files.length === 0 && !mail) throw invalid('text', 'Mesaj boş olamaz');
}

const lexemesFor = (text, attachments, mail) =>
  lexemesOf(searchableText({ text, attachments, mail }));

async function requireMailCard(space, actor, mailId) {
  const card = await lockMailToShare(space, actor.userId, mailId);
  if (!card) throw notFound('Paylaşılacak e-posta bulunamadı');
  return card;
}

async function requireParent(space, channelId, parentId) {
  const parent = await requireMessageIn(space, channelId, parentId);
  if (parent.parentId) throw invalid('parentId', 'Bir yanıta yanıt verilemez');
}

/** Brings a parent's reply count up to date. Gives the parent, and the ids of the thread's writers. */
async function recountThread(space, { parentId, channelId }) {
  const repliers = await listRepliers(space, parentId);
  const parent = await setRepliers(space, { id: parentId, channelId }, repliers);
  return { parent, writerIds: [parent.authorId, ...repliers.map(({ id }) => id)] };
}

async function repeatOf(space, actor, { id, channelId }) {
  const stored = await findChatMessage(space, id);
  if (stored && (stored.authorId !== actor.userId || stored.channelId !== channelId))
    throw idTaken();
  return stored;
}

async function lockOwnMessage(space, actor, messageId) {
  const locked = await lockMessage(space, actor, messageId);
  if (locked.message.authorId !== actor.userId)
    throw forbidden('Yalnızca kendi mesajlarınızı değiştirebilirsiniz');
  return locked;
}

/** A repeat of an id gives the stored message back to its author, and sends nothing. */
export const sendChatMessage = (
  { db },
  actor,
  { id = randomUUID(), attachmentIds = [], mailId, ...given },
) =>
  db.inSpace(actor.orgId, async (space) => {
    const wanted = { ...given, id, authorId: actor.userId };
    refuseIfEmpty(wanted.text, attachmentIds, mailId);
    const channel = await lockChannel(space, actor, wanted.channelId);
    if (wanted.parentId) await requireParent(space, channel.id, wanted.parentId);
    // The uploads or the mail may be gone since the first try, so here a repeat is spotted early.
    const repeated = (attachmentIds.length > 0 || mailId) && (await repeatOf(space, actor, wanted));
    if (repeated) return repeated;

    const files = await claimUploads(space, actor.userId, attachmentIds);
    const mail = mailId && (await requireMailCard(space, actor, mailId));
    const lexemes = lexemesFor(wanted.text, files, mail);
    const stored = await insertChatMessage(space, { ...wanted, lexemes, mail });
    if (!stored) return repeatOf(space, actor, wanted);
    if (mail) await insertSharedMail(space, id, mailId);
    if (files.length > 0) await insertChatFiles(space, id, files);
    const message = files.length > 0 ? await findChatMessage(space, id) : stored.message;

    const thread = message.parentId && (await recountThread(space, message));
    const messages = thread ? [message, thread.parent] : [message];
    announceChange(space, message, { messages, memberIds: stored.memberIds });
    await drawAttention(space, channel, message, thread?.writerIds);
    return message;
  });

export const editChatMessage = ({ db }, actor, messageId, { text }) =>
  db.inSpace(actor.orgId, async (space) => {
    const { channel, message } = await lockOwnMessage(space, actor, messageId);
    if (message.deleted) throw noSuchMessage();
    refuseIfEmpty(text, message.attachments, message.mail);
    if (text === message.text) return message;
    const lexemes = lexemesFor(text, message.attachments, message.mail);
    const edited = await setText(space, message, text, lexemes);
    announceChange(space, edited);
    await redrawAttention(space, channel, message, edited);
    return edited;
  });

export const deleteChatMessage = ({ db }, actor, messageId) =>
  db.inSpace(actor.orgId, async (space) => {
    const { channel, message } = await lockOwnMessage(space, actor, messageId);
    if (message.deleted) return message;
    const files = await deleteChatFiles(space, messageId);
    await releaseFiles(
      space,
      files.map(({ storageKey }) => storageKey),
    );
    if (message.mail) await releaseFiles(space, await deleteSharedMail(space, messageId));
    await deleteChatNotifications(space, messageId);
    const deleted = await setDeleted(space, message);
    if (message.parentId) await recountThread(space, message);
    announceChange(space, deleted);
    await redrawAttention(space, channel, message, deleted);
    return deleted;
  });

/** With `on`, a repeat changes nothing. Without it, the reaction flips. */
export const toggleReaction = ({ db }, actor, { messageId, ...toggle }) =>
  db.inSpace(actor.orgId, async (space) => {
    const { userId } = actor;
    const emoji = standardEmoji(toggle.emoji);
    if (!emoji) throw invalid('emoji', 'Tepki tek bir emoji olmalı');
    const { message } = await lockMessage(space, actor, messageId);
    if (message.deleted) throw noSuchMessage();

    const on = toggle.on ?? !message.reactions[emoji]?.includes(userId);
    const reactions = withReaction(message.reactions, { emoji, userId, on });
    if (reactions === message.reactions) return message;
    if (Object.keys(reactions).length > chatLimits.emojiPerMessage)
      throw invalid(
        'emoji',
        `Bir mesaja en fazla ${chatLimits.emojiPerMessage} farklı tepki verilebilir`,
      );
    const changed = await setReactions(space, message, reactions);
    announceChange(space, changed);
    return changed;
  });
