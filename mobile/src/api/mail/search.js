import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { dayOf } from '@turna/common/days';
import { isBin } from '@turna/common/folders';
import { listLimits } from '@turna/common/limits';
import { searchFilter } from '@turna/common/search/hits';
import { lexemesOf } from '@turna/common/search/lexemes';
import { glimpsesOf, searchableText } from '@turna/common/search/mail';
import { useCallback } from 'react';
import { useMe } from '../profile/hooks';
import { useSession } from '../session/context';
import { askOrRecall } from './cachedMail';
import { messageAfter } from './effects';
import { NOT_SAVED, useFolders, useWaitingChanges } from './hooks';
import { readKeptBody } from './keptBodies';
import { mailKeys } from './keys';

// Saves reading every body again for each letter typed.
const lexemesByRow = new WeakMap();

const partiesTo = ({ state, from, to, cc, bcc }) =>
  ['sent', 'queued'].includes(state) ? [from, ...to, ...cc, ...bcc] : [from];

function passesFilters(row, filters, { timeZone, folders }) {
  const { folderId, from, to, hasAttachment, flagged, people } = filters;
  const day = (from || to) && dayOf(row.receivedAt, timeZone);
  const isInBin = folders.some((folder) => folder.id === row.folderId && isBin(folder));
  return (
    (!folderId || row.folderId === folderId) &&
    (!from || day >= from) &&
    (!to || day <= to) &&
    (!hasAttachment || row.attachments.length > 0) &&
    (!flagged || (row.flagged && (folderId || !isInBin))) &&
    (!people || partiesTo(row).some(({ email }) => people.split(',').includes(email.toLowerCase())))
  );
}

async function searchDevice(session, rows, typed) {
  const matches = searchFilter(typed);
  const withText = async (row) => ({
    ...row,
    bodyText: (await readKeptBody(session, row))?.bodyText,
  });
  const items = [];
  for (const row of rows) {
    if (!lexemesByRow.has(row))
      lexemesByRow.set(row, lexemesOf(searchableText(await withText(row))));
    if (matches(lexemesByRow.get(row))) items.push(await withText(row));
    if (items.length === listLimits.largestPage) break;
  }
  return { items: glimpsesOf(items, typed), nextCursor: null, onDevice: true };
}

/** A query of `{ items, onDevice }` for `{ q, folderId?, from?, to?, hasAttachment?, flagged?, people? }`. */
export function useMailSearch(params) {
  const session = useSession();
  const { timeZone } = useMe();
  const { data: folders = [] } = useFolders();
  const waiting = useWaitingChanges();

  const queryFn = ({ pageParam: cursor, signal }) => {
    const ask = () =>
      session.http.get('/messages/search', { params: { ...params, cursor }, signal });
    const recall = (rows) =>
      searchDevice(
        session,
        rows.filter((row) => passesFilters(row, params, { timeZone, folders })),
        params.q,
      );
    return cursor ? ask() : askOrRecall(session, ask, recall);
  };

  return useInfiniteQuery({
    ...NOT_SAVED,
    queryKey: mailKeys.search(params),
    queryFn,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    select: useCallback(
      ({ pages }) => ({
        onDevice: pages[0].onDevice,
        items: pages
          .flatMap((page) => page.items.map((row) => messageAfter(waiting, row)))
          .filter((row) => row.folderId),
      }),
      [waiting],
    ),
  });
}
