import { buffer } from 'node:stream/consumers';
import { writeMail } from '../../../formats/outgoingMime.js';
import { noteOutcome } from '../../../repositories/admin/status.js';
import { addJob } from '../../../repositories/jobs.js';
import {
  countTry,
  findOutgoing,
  listOutcomes,
  saveOutcomes,
} from '../../../repositories/mail/outgoing.js';
import { concludeSending } from './conclusion.js';
import { handToColleagues, handToRelay } from './handOver.js';

// Three tries in ten minutes.
const MINUTES_AFTER_TRY = [2, 8];

async function bytesOf({ gateways, parsers }, { id, from, createdAt, content }) {
  const { internetId, automatic, attachments = [], ...fields } = content;
  const contentIds = attachments.flatMap((file) => file.contentId ?? []);
  const html = fields.html && (await parsers.cleanOutgoingHtml({ html: fields.html, contentIds }));
  const files = [];
  for (const file of attachments)
    files.push({ ...file, content: await buffer(await gateways.files.read(file.storageKey)) });
  const identity = { from, messageId: internetId, date: createdAt, baseBoundary: id };
  return writeMail({ ...fields, ...identity, html, files });
}

async function tryEveryone(context, orgId, outgoing, raw) {
  const record = (outcomes) =>
    context.db.inSpace(orgId, (space) => saveOutcomes(space, outgoing.id, outcomes));
  const mail = { raw, returnPath: outgoing.content.automatic ? '' : outgoing.from.email };
  const atHome = await handToColleagues(context, orgId, { ...mail, emails: outgoing.waiting });
  if (atHome.length > 0) await record(atHome);
  const emails = outgoing.waiting.filter((email) => !atHome.some((one) => one.email === email));
  if (emails.length === 0) return;
  const relayed = await handToRelay(context, { ...mail, emails });
  await record(relayed);
  const failure = relayed.every(({ reason }) => reason) ? relayed[0].reason : null;
  await context.db.inSpace(orgId, (space) => noteOutcome(space, 'mailOut', failure));
}

/** One try at everyone who does not have the mail yet. */
export async function sendOutgoing(context, { orgId, outgoingId }) {
  const inSpace = (work) => context.db.inSpace(orgId, work);
  const [outgoing, organisation] = await inSpace(async (space) => [
    await findOutgoing(space, outgoingId),
    space.organisation,
  ]);
  if (!outgoing) return;

  const raw = await bytesOf(context, outgoing);
  // Deleting a mail that waits for another try stops it. The first try is never held back.
  const withdrawn = outgoing.inTrash && outgoing.tries > 0;
  if (!withdrawn) await tryEveryone(context, orgId, outgoing, raw);

  const outcomes = await inSpace((space) => listOutcomes(space, outgoingId));
  const minutes = !withdrawn && MINUTES_AFTER_TRY[outgoing.tries];
  if (minutes && outcomes.some(({ state }) => state === 'waiting')) {
    const runAt = new Date(Date.now() + minutes * 60_000);
    await inSpace(async (space) => {
      await countTry(space, outgoingId);
      await addJob(space, 'sendOutgoing', { outgoingId }, { key: outgoingId, runAt });
    });
  } else {
    await concludeSending(context, organisation, { ...outgoing, raw, outcomes, withdrawn });
  }
}
