import { unlessGone } from '../ApiError';
import { withChanges } from './book';

const bookKey = ['contacts', 'book'];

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

const settleWith = ({ queryClient }, changes) =>
  queryClient.setQueryData(
    bookKey,
    (book) => book && { ...book, items: withChanges(book.items, changes) },
  );

// Each write states the whole contact.
const ofContact = {
  topic: 'contacts',
  lane: ({ id }) => `contact ${id}`,
  replacesFailed: () => true,
};

export const contactWrites = {
  saveContact: {
    ...ofContact,
    authored: true,
    send: ({ http }, { id, ...details }) => http.put(`/contacts/${id}`, details),
    settle: (session, contact) => settleWith(session, { items: [contact] }),
  },
  removeContact: {
    ...ofContact,
    send: ({ http }, { id }) => unlessGone(http.delete(`/contacts/${id}`)),
    settle: (session, _, { id }) => settleWith(session, { removedIds: [id] }),
  },
};
