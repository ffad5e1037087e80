import { randomUUID } from 'node:crypto';
import { storeMessage } from './store.js';

/** Puts a mail from Turna itself into the user's inbox, and gives its id. */
export async function postNotice(space, userId, { to, subject, bodyText }) {
  const id = randomUUID();
  await storeMessage(space, {
    id,
    userId,
    state: 'received',
    folderKind: 'inbox',
    priority: 'important',
    aiStatus: 'done',
    from: { name: 'Turna', email: `postmaster@${space.organisation.mailDomain}` },
    to,
    subject,
    bodyText,
  });
  return id;
}
