import { withChanges } from './effects';

export const bookKey = ['contacts', 'book'];

/** Every external contact. Once they are cached, it asks only what changed. */
export const bookQuery = ({ http, queryClient }) => ({
  queryKey: bookKey,
  // Comparing thousands of contacts field by field would cost more than drawing the few in view.
  structuralSharing: false,
  async queryFn() {
    const cached = queryClient.getQueryData(bookKey);
    const changes = await http.get('/contacts/changes', { params: { since: cached?.changeNo } });
    const items = changes.whole ? changes.items : withChanges(cached.items, changes);
    return { items, changeNo: changes.changeNo };
  },
});

export const groupsQuery = ({ http }) => ({
  queryKey: ['contacts', 'groups'],
  queryFn: async () => (await http.get('/contact-groups')).items,
});
