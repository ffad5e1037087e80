import { addJob } from '../../repositories/jobs.js';
import { insertArrival } from '../../repositories/today/arrivals.js';
import { insertCorrespondents } from '../../repositories/today/correspondents.js';

async function noteSender(space, { userId, from, origin, folderKind, authentication, receivedAt }) {
  // Junk and forgeries must not make their senders familiar.
  if (origin === 'colleague' || folderKind === 'junk' || authentication === 'fail') return;
  await insertCorrespondents(space, userId, [from], { writtenTo: false, seenAt: receivedAt });
}

export const bookScreening = (space, userId) => addJob(space, 'screenArrivals', { userId });

async function queueReading(space, message) {
  const { id, userId, origin, aiStatus } = message;
  if (origin === 'smtp') {
    if (await insertArrival(space, message)) await bookScreening(space, userId);
  } else if (aiStatus === 'pending') {
    const turn = origin === 'import' ? 'last' : 'usual';
    await addJob(space, 'assessMessages', { messageIds: [id] }, { turn });
  }
}

async function takeSent(space, { id: messageId, userId, origin, to, cc, bcc, receivedAt: seenAt }) {
  await insertCorrespondents(space, userId, [...to, ...cc, ...bcc], { writtenTo: true, seenAt });
  if (origin !== 'import') await addJob(space, 'noteQuestion', { messageId });
}

/** Notes whom a mail is from or to, and queues the assistant's work on it. Harmless for a repeated one. */
export async function handToAssistant(space, message) {
  if (message.state === 'received')
    await Promise.all([noteSender(space, message), queueReading(space, message)]);
  if (['queued', 'sent'].includes(message.state)) await takeSent(space, message);
}
