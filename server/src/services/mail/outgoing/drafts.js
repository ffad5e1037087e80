import { randomUUID } from 'node:crypto';
import { sendingLimits } from '@turna/common/limits';
import { shorten } from '@turna/common/text';
import { notFound } from '../../../core/errors.js';
import { findDraft, findSentId, insertSentId } from '../../../repositories/mail/drafts.js';
import { beginMailboxChange } from '../changes.js';
import { removeMessages } from '../store.js';
import { storeOwnMail } from './ownMail.js';
import { newInternetId, queueMail } from './queue.js';

const noSuchDraft = () => notFound('Taslak bulunamadı');

function glimpseOf({ mode, messageId, quoted, from, receivedAt, bodyText }) {
  const excerpt = shorten(bodyText, sendingLimits.excerptLength);
  return { mode, messageId, quoted, from, receivedAt, excerpt };
}

async function shownDraft(space, userId, id) {
  const found = await findDraft(space, userId, id);
  if (!found) return null;
  const { original, copiedIds, ...draft } = found;
  return { ...draft, original: original && glimpseOf(original) };
}

/** Runs `write(space, earlier)` unless the mail has been `sent`, and gives the `mail` as it then is. */
const unlessSent = ({ db }, { orgId, userId }, id, write) =>
  db.inSpace(orgId, async (space) => {
    await beginMailboxChange(space, userId);
    const sent = await findSentId(space, userId, id);
    if (!sent) await write(space, await findDraft(space, userId, id));
    return { sent, mail: await shownDraft(space, userId, id) };
  });

export async function readDraft({ db }, { orgId, userId }, id) {
  const draft = await db.readSpace(orgId, (space) => shownDraft(space, userId, id));
  if (!draft) throw noSuchDraft();
  return draft;
}

export async function saveDraft(context, actor, id, content) {
  const { mail } = await unlessSent(context, actor, id, (space, earlier) =>
    storeOwnMail(space, actor.userId, { ...content, id, state: 'draft' }, earlier),
  );
  return mail;
}

export const discardDraft = (context, actor, id) =>
  unlessSent(context, actor, id, (space, earlier) => {
    if (!['draft', 'failed'].includes(earlier?.state)) throw noSuchDraft();
    return removeMessages(space, actor.userId, [id]);
  });

export async function sendMail(context, actor, { id = randomUUID(), ...content }) {
  const digest = context.secrets.digest(JSON.stringify(content)).toString('base64url');
  const { sent, mail } = await unlessSent(context, actor, id, async (space, earlier) => {
    const written = { ...content, id, state: 'queued', internetId: newInternetId(space) };
    const outgoing = await storeOwnMail(space, actor.userId, written, earlier);
    await insertSentId(space, actor.userId, id, digest);
    await queueMail(space, actor.userId, outgoing, { messageId: id });
  });
  return mail && { ...mail, sentOtherwise: Boolean(sent) && sent.digest !== digest };
}
