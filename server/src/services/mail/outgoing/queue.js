import { randomUUID } from 'node:crypto';
import { addJob } from '../../../repositories/jobs.js';
import { insertOutgoing } from '../../../repositories/mail/outgoing.js';

export const newInternetId = (space) => `<${randomUUID()}@${space.organisation.mailDomain}>`;

/**
 * Sends a mail as the user once the caller's transaction commits: straight to colleagues, through
 * the relay to everyone else, in up to three tries. The user is told of anyone it did not reach.
 *
 * `mail` is `{ to, cc?, bcc?, subject, text }` with Address lists, and any of nodemailer's `html`,
 * `icalEvent`, `headers`, `inReplyTo` and `references`, as plain JSON. `attachments` are stored
 * files. An `automatic` mail has no return path, and fails silently.
 * `messageId` names the sender's own copy, if there is one.
 */
export async function queueMail(space, userId, mail, { messageId } = {}) {
  const id = randomUUID();
  const content = { internetId: newInternetId(space), ...mail };
  const { to, cc = [], bcc = [] } = mail;
  const emails = [...to, ...cc, ...bcc].map(({ email }) => email.toLowerCase());
  await insertOutgoing(space, { id, userId, messageId, emails, content });
  await addJob(space, 'sendOutgoing', { outgoingId: id }, { key: id, turn: 'first' });
}
