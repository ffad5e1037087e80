import { setTimeout as sleep } from 'node:timers/promises';
import { addJob } from '../../repositories/jobs.js';
import { lockMailbox } from '../../repositories/mail/mailboxes.js';
import { mergeNewWords } from '../../repositories/mail/search.js';
import { deleteArrivals, listArrivals } from '../../repositories/today/arrivals.js';
import { warnOfFraud } from './fraud.js';
import { bookScreening } from './intake.js';

const AT_ONCE = { mails: 200, textLength: 1_000_000 };
const GATHERING_MS = 100;

async function queueAssessments({ assistant }, space, mails) {
  const waiting = mails.filter((mail) => mail.aiStatus === 'pending').map((mail) => mail.id);
  while (waiting.length > 0)
    await addJob(space, 'assessMessages', { messageIds: waiting.splice(0, assistant.mailsAtOnce) });
}

/**
 * Checks a mailbox's new mail from outside for fraud, and passes it on to be assessed. It is a job
 * apart from the assessment, so that a warning never waits for a language model.
 */
export async function screenArrivals(context, { orgId, userId }) {
  const { db } = context;
  const listWaiting = (space) => listArrivals(space, userId, AT_ONCE);
  const messageIds = await db.readSpace(orgId, listWaiting);
  const mails = await warnOfFraud(context, { orgId, messageIds });

  const moreWait = await db.inSpace(orgId, async (space) => {
    const taken = new Set(await deleteArrivals(space, messageIds));
    // After a hold-up a mailbox can have several jobs. The one that was first carries on alone.
    if (taken.size === 0) return false;
    await queueAssessments(
      context,
      space,
      mails.filter(({ id }) => taken.has(id)),
    );
    // Under the lock, a new mail is either seen here, or finds none waiting and books its own job.
    const [, left] = await Promise.all([lockMailbox(space, userId), listWaiting(space)]);
    return left.length > 0;
  });
  if (!moreWait) return;

  // Mail is pouring in, and costs less in large batches.
  await Promise.all([sleep(GATHERING_MS), db.inSpace(orgId, mergeNewWords)]);
  await db.inSpace(orgId, (space) => bookScreening(space, userId));
}
