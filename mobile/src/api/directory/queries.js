import { byDisplayName } from '@turna/common/people';

/** Once it is cached, it asks only who changed: a hint reaches every device in the organisation at once. */
export const directoryQuery = ({ http, queryClient }) => ({
  queryKey: ['directory'],
  async queryFn({ queryKey }) {
    const cached = queryClient.getQueryData(queryKey);
    const { items, changeNo, whole } = await http.get('/directory', {
      params: { since: cached?.changeNo },
    });
    if (whole) return { items, changeNo };
    const byId = new Map([...cached.items, ...items].map((colleague) => [colleague.id, colleague]));
    return { items: [...byId.values()].sort(byDisplayName), changeNo };
  },
});
