export const draftKey = (id) => ['mail', 'draft', id];

export const draftQuery = (http, id) => ({
  queryKey: draftKey(id),
  queryFn: () => http.get(`/drafts/${encodeURIComponent(id)}`),
  staleTime: 0,
});

/** Fetches these rows' drafts ahead, so that they can be edited offline. */
export async function keepDrafts({ http, queryClient }, rows) {
  for (const { id, changeNo } of rows) {
    if (queryClient.getQueryData(draftKey(id))?.changeNo !== changeNo)
      await queryClient.prefetchQuery(draftQuery(http, id));
  }
}
