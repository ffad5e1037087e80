import { directoryQuery } from '../directory/hooks';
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

/** Keeps the device's copy whole, so that a number is there offline even if Kişiler was never opened. */
export function followContacts(session) {
  const fetching =
    (...queries) =>
    () =>
      queries.forEach((query) =>
        session.queryClient.prefetchQuery({ ...query(session), staleTime: 0 }),
      );
  session.socket.on('connect', fetching(bookQuery, groupsQuery, directoryQuery));
  session.socket.on('contacts:changed', fetching(bookQuery, groupsQuery));
  session.socket.on('directory:changed', fetching(directoryQuery));
}

const settleWith = ({ queryClient }, changes) =>
  queryClient.setQueryData(
    bookKey,
    (book) => book && { ...book, items: withChanges(book.items, changes) },
  );

const lane = ({ id }) => `contact ${id}`;

export const contactWrites = {
  saveContact: {
    topic: 'contacts',
    authored: true,
    lane,
    send: ({ http }, { id, ...details }) => http.put(`/contacts/${id}`, details),
    settle: (session, contact) => settleWith(session, { items: [contact] }),
  },
  removeContact: {
    topic: 'contacts',
    lane,
    // A contact that never reached the server is just as gone.
    send: ({ http }, { id }) =>
      http.delete(`/contacts/${id}`, { validateStatus: (status) => [204, 404].includes(status) }),
    settle: (session, _, { id }) => settleWith(session, { removedIds: [id] }),
  },
};
