import { listLimits } from '@turna/common/limits';
import { changeNo as counter, id, instant } from '@turna/common/schemas/fields';
import { tsqueryOf } from '@turna/common/search/query';
import { z } from 'zod';
import { notFound } from '../../core/errors.js';
import { readCursor, toPage, wholeList } from '../../core/paging.js';
import { findChatFile } from '../../repositories/chat/files.js';
import {
  listChatChanges,
  listMessagesAfter,
  listMessagesBefore,
  listUnreadMentions,
  searchChatMessages,
} from '../../repositories/chat/messages.js';
import { findSharedMail } from '../../repositories/chat/sharedMails.js';
import { requireChannel, requireMessageIn } from './access.js';

const MOST_CHANGES = 500;

const searchPosition = z.tuple([instant, id]);

async function pageBefore(space, scope, position, limit) {
  const rows = await listMessagesBefore(space, scope, position, limit + 1);
  return toPage(rows, limit, (row) => row.position);
}

async function pageAfter(space, scope, position, limit) {
  const rows = await listMessagesAfter(space, scope, position, limit + 1);
  return { items: rows.slice(0, limit).reverse(), hasNewer: rows.length > limit };
}

async function pageAround(space, scope, place, limit) {
  const position =
    typeof place === 'number'
      ? place
      : (await requireMessageIn(space, scope.channelId, place)).position;
  const newer = await pageAfter(space, scope, position, Math.floor(limit / 2));
  const older = await pageBefore(space, scope, position + 1, limit - newer.items.length);
  return { ...newer, ...older, items: [...newer.items, ...older.items] };
}

function pageOf(space, scope, { limit, cursor, before, after, around }) {
  if (around) return pageAround(space, scope, around, limit);
  if (after !== undefined) return pageAfter(space, scope, after, limit);
  const start = readCursor(cursor, counter) ?? before ?? Number.MAX_SAFE_INTEGER;
  return pageBefore(space, scope, start, limit);
}

// The counter is read before the rows: a change in between is then listed again later, never missed.
export const readHistory = ({ db }, actor, channelId, { parentId, ...query }) =>
  db.readSpace(actor.orgId, async (space) => {
    const { changeNo } = await requireChannel(space, actor, channelId);
    const parent = parentId ? await requireMessageIn(space, channelId, parentId) : null;
    const page = await pageOf(space, { channelId, parentId }, query);
    return { nextCursor: null, hasNewer: false, ...page, parent, changeNo };
  });

export const readChatChanges = ({ db }, actor, channelId, { since }) =>
  db.readSpace(actor.orgId, async (space) => {
    const { changeNo } = await requireChannel(space, actor, channelId);
    const rows = await listChatChanges(space, channelId, { since, limit: MOST_CHANGES + 1 });
    const reload = rows.length > MOST_CHANGES || since > changeNo;
    const items = reload ? [] : rows.map(({ reactedNo, ...message }) => message);
    return { items, changeNo, reload };
  });

export async function searchChat({ db }, actor, { q, limit, cursor }) {
  const tsquery = tsqueryOf(q);
  if (!tsquery) return wholeList([]);
  const before = readCursor(cursor, searchPosition);
  const rows = await db.readSpace(actor.orgId, (space) =>
    searchChatMessages(space, actor.userId, { tsquery, before, limit: limit + 1 }),
  );
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export async function readChatFile({ db, gateways }, actor, fileId) {
  const file = await db.readSpace(actor.orgId, (space) =>
    findChatFile(space, actor.userId, fileId),
  );
  if (!file) throw notFound('Dosya bulunamadı');
  return { ...file, content: await gateways.files.read(file.storageKey) };
}

export async function readSharedMail({ db }, actor, messageId) {
  const mail = await db.readSpace(actor.orgId, (space) =>
    findSharedMail(space, actor.userId, messageId),
  );
  if (!mail) throw notFound('Paylaşılan e-posta bulunamadı');
  return mail;
}

export const readMentions = ({ db }, actor) =>
  db.readSpace(actor.orgId, async (space) =>
    wholeList(await listUnreadMentions(space, actor.userId, listLimits.usualPage)),
  );
