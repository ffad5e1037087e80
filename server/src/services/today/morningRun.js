import { addJob } from '../../repositories/jobs.js';
import {
  claimMorningSummaries,
  listTimeZones,
  saveSummary,
} from '../../repositories/today/dailySummaries.js';
import { inEverySpace } from '../accounts/organisations.js';
import { notify } from '../notifications.js';
import { unwrittenDay } from './dailySummary.js';
import { writeSummary } from './summaryWriter.js';
import { presentDay } from './userDay.js';

/**
 * Queues the summary of everyone whose 07:00 has passed and who has had none since. It looks at
 * what is missing, not at the minute, so a run after downtime catches up and a second run adds nothing.
 */
export const startMorningSummaries = (context) =>
  inEverySpace(context, async (space) => {
    for (const { timeZone } of await listTimeZones(space)) {
      const day = presentDay({ timeZone });
      if (day.morning > Date.now()) continue;
      for (const { userId } of await claimMorningSummaries(space, day)) {
        await addJob(space, 'buildMorningSummary', { userId }, { key: userId });
      }
    }
  });

export async function buildMorningSummary(context, ids) {
  const day = await unwrittenDay(context, ids);
  if (!day) return;

  async function keep(space, draft, stored) {
    if (stored.status === 'ready') return;
    await saveSummary(space, day, { ...draft, cost: 0 });
    if (draft.lines.length === 0) return;
    await notify(space, [day.userId], {
      module: 'today',
      title: 'Günün özeti hazır',
      body: draft.lines[0].text,
      target: { type: 'today' },
    });
  }

  // Throwing has the queue try again, after ever longer waits.
  if (!(await writeSummary(context, day, { waiting: false, keep }))) {
    throw new Error('The morning summary could not be written');
  }
}
