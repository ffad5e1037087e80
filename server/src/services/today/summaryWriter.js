import { assistantLimits } from '@turna/common/limits';
import {
  listMailForSummary,
  lockSummary,
  markSummaryFailed,
} from '../../repositories/today/dailySummaries.js';
import { hint } from '../hints.js';
import { assessMessages } from './assessment.js';
import { warnOfFraud } from './fraud.js';

async function assessedMail(context, { orgId, userId }, options) {
  const read = () =>
    context.db.inSpace(orgId, (space) =>
      listMailForSummary(space, userId, assistantLimits.digestMails),
    );
  const mails = await read();
  const waiting = mails.filter((mail) => mail.aiStatus === 'pending');
  if (waiting.length === 0) return mails;
  const oneByOne = waiting.map(({ id }) => ({ orgId, messageIds: [id] }));
  for (const one of oneByOne) await warnOfFraud(context, one);
  for (const one of oneByOne) if (!(await assessMessages(context, one, options))) break;
  // Mail that came meanwhile may not have been screened yet.
  const listed = new Set(mails.map((mail) => mail.id));
  return (await read()).filter((mail) => listed.has(mail.id) || mail.aiStatus !== 'pending');
}

async function draftSummary(context, day, options) {
  try {
    const builtAt = new Date();
    const mails = await assessedMail(context, day, options);
    const lines = await context.assistant.digest(
      mails,
      { today: day.date, timeZone: day.timeZone },
      options,
    );
    return { lines, mails, builtAt };
  } catch (err) {
    context.log.warn({ err }, 'a daily summary could not be built');
    return undefined;
  }
}

/**
 * Has the assistant write the day's summary, then calls `keep(space, draft, stored)` with the
 * stored summary locked. A failure marks that as failed instead. Resolves to whether it succeeded.
 */
export async function writeSummary(context, day, { waiting, keep }) {
  const draft = await draftSummary(context, day, { waiting });
  await context.db.inSpace(day.orgId, async (space) => {
    if (draft) await keep(space, draft, await lockSummary(space, day));
    else await markSummaryFailed(space, day);
    hint(space, 'today', [day.userId]);
  });
  return Boolean(draft);
}
