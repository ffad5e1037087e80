import { setTimeout as pause } from 'node:timers/promises';
import { assistantLimits } from '@turna/common/limits';
import { Refusal } from '../../core/errors.js';
import { addJob, hurryJob } from '../../repositories/jobs.js';
import {
  countMailSince,
  findSummary,
  findTimeZone,
  listMailForSummary,
  listMailHeadings,
  lockSummary,
  markSummaryRequested,
  saveSummary,
} from '../../repositories/today/dailySummaries.js';
import { writeSummary } from './summaryWriter.js';
import { morningCameSince, presentDay } from './userDay.js';

const { regenerationsPerDay } = assistantLimits;
// After this long, the server that was writing a summary is taken to have died.
const STALLED_MS = 10 * 60_000;
// Less than the app waits for an answer.
const PATIENCE_MS = 20_000;

function needsWriting(summary, day) {
  if (!summary || morningCameSince(summary.requestedAt, day)) return true;
  if (summary.status === 'pending') return Date.now() - summary.requestedAt > STALLED_MS;
  return summary.status === 'ready' && summary.bullets.length === 0;
}

async function storedOrStarted(space, day) {
  const summary = await findSummary(space, day);
  // With a language model, a whole company's morning summaries take a while.
  if (summary?.status === 'pending') await hurryJob(space, 'buildMorningSummary', day.userId);
  if (!needsWriting(summary, day)) return summary;
  const isBlank = !summary || (summary.status === 'ready' && summary.bullets.length === 0);
  if (isBlank && (await listMailForSummary(space, day.userId, 1)).length === 0) {
    return summary ?? markSummaryRequested(space, day, 'ready');
  }
  await addJob(space, 'buildSummary', { userId: day.userId }, { key: day.userId, turn: 'first' });
  return markSummaryRequested(space, day, 'pending');
}

/**
 * The summary of a `presentDay`. The day's first one, one in place of an empty one and one in
 * place of the night's are started here, and cost none of the user's tries.
 */
export async function currentSummary(space, day) {
  const { requestedAt, ...summary } = await storedOrStarted(space, day);
  const [sources, newCount] = await Promise.all([
    listMailHeadings(space, day.userId, summary.bulletSources.flat()),
    countMailSince(space, summary),
  ]);
  return { ...summary, sources, newCount };
}

/** For a job: the user's present day, if its summary is still to be written. */
export const unwrittenDay = ({ db }, { orgId, userId }) =>
  db.inSpace(orgId, async (space) => {
    const day = presentDay({ orgId, userId, timeZone: await findTimeZone(space, userId) });
    const summary = await findSummary(space, day);
    return summary && summary.status !== 'ready' ? day : undefined;
  });

export async function buildSummary(context, ids) {
  const day = await unwrittenDay(context, ids);
  if (!day) return;
  await writeSummary(context, day, {
    waiting: true,
    keep: (space, draft) => saveSummary(space, day, { ...draft, cost: 0 }),
  });
}

function costOfReplacing(summary, day) {
  if (!summary?.bullets.length || morningCameSince(summary.builtAt, day)) return 0;
  if (summary.regenCount < regenerationsPerDay) return 1;
  throw new Refusal(
    429,
    'regenerationLimit',
    `Özet günde en fazla ${regenerationsPerDay} kez yenilenebilir`,
  );
}

/**
 * "Yenile". It counts only when it succeeds and replaces a summary that said something.
 * With a slow model it returns while the summary is still pending.
 */
export async function regenerateSummary(context, day) {
  const isFree = await context.db.inSpace(day.orgId, async (space) => {
    const cost = costOfReplacing(await lockSummary(space, day), day);
    await markSummaryRequested(space, day, 'pending');
    return cost === 0;
  });
  const writing = writeSummary(context, day, {
    waiting: true,
    // Asked again, since parallel requests may have used the last try.
    keep: (space, draft, stored) =>
      saveSummary(space, day, { ...draft, cost: isFree ? 0 : costOfReplacing(stored, day) }),
  });
  await Promise.race([writing, pause(PATIENCE_MS, undefined, { ref: false })]);
}
