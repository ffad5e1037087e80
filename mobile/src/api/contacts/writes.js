import { unlessGone } from '../ApiError';
import { withChanges } from './effects';
import { bookKey } from './queries';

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
