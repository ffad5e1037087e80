import { glimpsesOf } from '@turna/common/search/mail';
import { tsqueryOf } from '@turna/common/search/query';
import { readCursor, toPage, wholeList } from '../../core/paging.js';
import { findMatches } from '../../repositories/mail/search.js';
import { requireFolder } from './folders.js';
import { position } from './messages.js';

// How far into a body a snippet is looked for.
const SNIPPET_REACH = 20_000;

/** With nothing typed, the filters alone decide. */
export async function searchMessages({ db }, actor, { q, limit, cursor, ...filters }) {
  const typed = tsqueryOf(q);
  if (q && !typed) return wholeList([]);
  // Addresses are among a mail's words, so the index narrows that filter too.
  const anyPerson = filters.people?.map(tsqueryOf).filter(Boolean).join('|');
  const tsquery = [typed, anyPerson && `(${anyPerson})`].filter(Boolean).join('&');
  const search = {
    ...filters,
    tsquery,
    before: readCursor(cursor, position),
    limit: limit + 1,
    textLength: SNIPPET_REACH,
  };

  return db.readSpace(actor.orgId, async (space) => {
    if (filters.folderId) await requireFolder(space, actor.userId, filters.folderId);
    const matches = await findMatches(space, actor.userId, search);
    const { items, nextCursor } = toPage(matches, limit, (row) => [row.receivedAt, row.id]);
    return { items: glimpsesOf(items, q), nextCursor };
  });
}
