import { clearOutExpired } from '../services/housekeeping.js';
import { sendOutgoing } from '../services/mail/outgoing/attempts.js';
import { removeUnusedFiles } from '../services/storedFiles.js';
import { assessMessage } from '../services/today/assessment.js';
import { buildSummary } from '../services/today/dailySummary.js';

/** Jobs by name. Each is called as `task(context, { orgId, ...ids })`, and may run more than once. */
export const tasks = {
  assessMessage,
  buildSummary,
  clearOutExpired,
  removeUnusedFiles,
  sendOutgoing,
};

/** Cron times (UTC) of the jobs that run by the clock, once across all server processes. */
export const schedule = {
  clearOutExpired: '17 * * * *',
};
