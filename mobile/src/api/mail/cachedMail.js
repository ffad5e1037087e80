import { askOrElse } from '../askOrElse';
import { newestFirst } from './listRules';
import { foldersQuery, listFiltersOf, listQuery } from './queries';

export const latestFirst = (left, right) => right.changeNo - left.changeNo;

async function cachedRows(session) {
  const { queryClient } = session;
  const folders = await queryClient.ensureQueryData(foldersQuery(session));
  const lists = await Promise.allSettled(
    folders
      .flatMap(listFiltersOf)
      .map((filter) => queryClient.ensureQueryData(listQuery(session, filter))),
  );
  // Two lists may each hold a copy of a message that has moved.
  const copies = lists
    .flatMap(({ value }) => value?.items ?? [])
    .sort(latestFirst)
    .reverse();
  return [...new Map(copies.map((row) => [row.id, row])).values()].sort(newestFirst);
}

/** The server's answer or, without a server, what `fromRows` makes of all the rows on the device. */
export const askOrRecall = (session, ask, fromRows) =>
  askOrElse(session, ask, () => cachedRows(session).then(fromRows));
