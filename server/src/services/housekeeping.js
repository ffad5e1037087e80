import { deleteExpiredChallenges } from '../repositories/accounts/challenges.js';
import { addJob, deleteSpentJobs } from '../repositories/jobs.js';
import { deleteOldNotifications } from '../repositories/notifications.js';
import { deleteOldSummaries } from '../repositories/today/dailySummaries.js';
import { inEverySpace } from './accounts/organisations.js';
import { sweepImportUploads } from './imports/parts.js';
import { sweepUploads } from './uploads.js';

const NOTIFICATION_DAYS = 30;
const SUMMARY_DAYS = 7;
const SPENT_JOB_DAYS = 14;

export async function clearOutExpired(context) {
  await deleteSpentJobs(context.db.registry, SPENT_JOB_DAYS);
  await inEverySpace(context, async (space) => {
    await deleteExpiredChallenges(space);
    await deleteOldNotifications(space, NOTIFICATION_DAYS);
    await deleteOldSummaries(space, SUMMARY_DAYS);
    await sweepUploads(space);
    await sweepImportUploads(space);
    await addJob(space, 'sweepStrayFiles', {}, { key: 'hourly', turn: 'last' });
  });
}
