import { mailKeys } from '../mail/keys';

export const draftQuery = ({ http }, id) => ({
  queryKey: mailKeys.draft(id),
  queryFn: () => http.get(`/drafts/${encodeURIComponent(id)}`),
  staleTime: 0,
});

/** Fetches these rows' drafts ahead, so that they can be edited offline. */
export async function keepDrafts(session, rows) {
  const { queryClient } = session;
  for (const { id, changeNo } of rows) {
    if (queryClient.getQueryData(mailKeys.draft(id))?.changeNo !== changeNo)
      await queryClient.prefetchQuery(draftQuery(session, id));
  }
}
