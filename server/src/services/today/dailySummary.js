import { assistantLimits } from '@turna/common/limits';
import { Refusal } from '../../core/errors.js';
import { addJob } from '../../repositories/jobs.js';
import {
  findSummary,
  listMailForSummary,
  saveSummary,
  setSummaryStatus,
} from '../../repositories/today/dailySummaries.js';
import { hint } from '../hints.js';
import { assessMessage } from './assessment.js';

const { digestMails, regenerationsPerDay } = assistantLimits;

const noTriesLeft = () =>
  new Refusal(
    429,
    'regenerationLimit',
    `Özet günde en fazla ${regenerationsPerDay} kez yenilenebilir`,
  );

async function assessedMail(context, { orgId, userId }) {
  const read = () =>
    context.db.inSpace(orgId, (space) => listMailForSummary(space, userId, digestMails));
  const mails = await read();
  const waiting = mails.filter((mail) => mail.aiStatus === 'pending');
  for (const { id } of waiting) await assessMessage(context, { orgId, messageId: id });
  return waiting.length > 0 ? read() : mails;
}

async function writeSummary(context, day, cost) {
  const mails = await assessedMail(context, day);
  const lines = await context.assistant.digest(mails, { today: day.date });
  await context.db.inSpace(day.orgId, async (space) => {
    const sourceIds = mails.map((mail) => mail.id);
    const saved = await saveSummary(space, day, {
      lines,
      sourceIds,
      cost,
      allowed: regenerationsPerDay,
    });
    if (!saved) throw noTriesLeft();
    hint(space, 'today', [day.userId]);
  });
}

/**
 * The summary of `day`, which is `{ orgId, userId, date }`. The day's first one, and one in
 * place of an empty one, are started here and cost none of the user's tries.
 */
export async function currentSummary(space, day) {
  const summary = await findSummary(space, day);
  if (summary && (summary.status !== 'ready' || summary.bullets.length > 0)) return summary;
  const [anyMail] = await listMailForSummary(space, day.userId, 1);
  if (!anyMail) return summary ?? setSummaryStatus(space, day, 'ready');
  await addJob(space, 'buildSummary', { userId: day.userId, date: day.date }, { key: day.userId });
  return setSummaryStatus(space, day, 'pending');
}

export async function buildSummary(context, day) {
  try {
    await writeSummary(context, day, 0);
  } catch (err) {
    context.log.warn({ err }, 'a daily summary could not be built');
    await context.db.inSpace(day.orgId, async (space) => {
      await setSummaryStatus(space, day, 'failed');
      hint(space, 'today', [day.userId]);
    });
  }
}

/** "Yenile". It counts only when it succeeds and replaces a summary that said something. */
export async function regenerateSummary(context, day) {
  const summary = await context.db.inSpace(day.orgId, (space) => findSummary(space, day));
  const cost = summary?.bullets.length > 0 ? 1 : 0;
  if (cost && summary.regenCount >= regenerationsPerDay) throw noTriesLeft();
  await writeSummary(context, day, cost);
}
