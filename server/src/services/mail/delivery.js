import { randomUUID } from 'node:crypto';
import { withoutTag } from '@turna/common/addresses';
import { createLanes } from '../../core/lanes.js';
import { gatewayVerdict } from '../../formats/authenticationResults.js';
import { listMailboxesBehind } from '../../repositories/mail/mailboxes.js';
import { findOutOfOffice } from '../../repositories/mail/outOfOffice.js';
import { organisationOf } from '../accounts/organisations.js';
import { queueCalendarMail } from '../calendar/incomingMail.js';
import { withNewFiles } from '../storedFiles.js';
import { answerIfAway } from './outgoing/outOfOffice.js';
import { placementOf } from './senderRules.js';
import { storeMessage } from './store.js';

class AlreadyDelivered extends Error {}

// A delivery holds a connection while it waits for its mailbox, and emptying a large folder takes seconds.
const inMailboxLane = createLanes(4);

/** `{ organisation, userIds, full }` for an address that takes mail on this server. */
export async function findRecipient(context, address) {
  const email = withoutTag(address.toLowerCase());
  const organisation = await organisationOf(context, email);
  if (!organisation) return undefined;
  const mailboxes = await context.db.readSpace(organisation.id, (space) =>
    listMailboxesBehind(space, email),
  );
  if (mailboxes.length === 0) return undefined;
  const userIds = mailboxes.map(({ userId }) => userId);
  // One member's full mailbox must not hold up a group's mail.
  return { organisation, userIds, full: mailboxes.every(({ full }) => full) };
}

/** Resolves to false when the mailbox already has this mail. */
async function fileInMailbox(space, userId, mail) {
  // Read before the mailbox is locked, since every other delivery to it waits from then on.
  const [placement, outOfOffice] = await Promise.all([
    placementOf(space, userId, mail),
    findOutOfOffice(space, userId),
  ]);
  const message = { ...mail, ...placement, id: randomUUID(), userId, state: 'received' };
  if (!(await storeMessage(space, message))) return false;
  // Junk sets nothing off: no to-do, alert, event or automatic reply.
  if (message.folderKind === 'junk') return true;
  await queueCalendarMail(space, message);
  await answerIfAway(space, userId, mail, outOfOffice);
  return true;
}

/** Keeps a parsed mail's bytes and attachments, and runs `work(space, mail)` with the stored files in their place. */
export function withMailFiles(context, organisation, { raw, ...mail }, work) {
  const contents = [raw, ...mail.attachments.map((attachment) => attachment.content)];
  return withNewFiles(context, organisation, contents, (space, [rawFile, ...attachedFiles]) => {
    const attachments = mail.attachments.map(({ content: _, ...described }, index) => ({
      ...described,
      ...attachedFiles[index],
    }));
    return work(space, { ...mail, attachments, raw: rawFile });
  });
}

// An organisation's recipients share one copy of the files, in that organisation's own space.
const storeForOrganisation = (context, organisation, userIds, parsed) =>
  withMailFiles(context, organisation, parsed, async (space, mail) => {
    let filed = false;
    for (const userId of userIds) if (await fileInMailbox(space, userId, mail)) filed = true;
    if (!filed) throw new AlreadyDelivered();
  });

/**
 * The one path by which mail enters mailboxes: parse, sanitise, keep the bytes, commit.
 * `recipients` come from `findRecipient`. Delivering the same mail again stores nothing.
 */
export async function deliverMail(
  context,
  { raw, recipients, returnPath, origin, receivedAt = new Date() },
) {
  const parsed = await context.parsers.readMail(raw);
  const authentication =
    origin === 'smtp'
      ? gatewayVerdict(parsed.authenticationResults, context.settings.MAIL_GATEWAY_ID)
      : 'unknown';
  const mail = { ...parsed, raw, returnPath, origin, receivedAt, authentication };

  const organisations = new Map(
    recipients.map(({ organisation }) => [organisation.id, organisation]),
  );
  for (const organisation of organisations.values()) {
    const inOrganisation = recipients.filter(
      (recipient) => recipient.organisation.id === organisation.id,
    );
    // Mailboxes are always locked in the same order.
    const userIds = [...new Set(inOrganisation.flatMap((recipient) => recipient.userIds))].sort();
    const store = () => storeForOrganisation(context, organisation, userIds, mail);
    await inMailboxLane(userIds[0], store).catch((error) => {
      if (!(error instanceof AlreadyDelivered)) throw error;
    });
  }
}
