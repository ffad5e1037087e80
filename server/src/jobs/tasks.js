import { mailActivation } from '../services/accounts/activationMail.js';
import { removeRemains } from '../services/accounts/organisations.js';
import { applyCalendarMails } from '../services/calendar/incomingMail.js';
import { sendReminders } from '../services/calendar/reminders.js';
import { clearOutExpired } from '../services/housekeeping.js';
import { continueImport } from '../services/imports/turns.js';
import { sendOutgoing } from '../services/mail/outgoing/attempts.js';
import { removeUnusedFiles } from '../services/storedFiles.js';
import { sweepStrayFiles } from '../services/strayFiles.js';
import { assessMessages, retryAssessment } from '../services/today/assessment.js';
import { buildSummary } from '../services/today/dailySummary.js';
import { noteQuestion } from '../services/today/followUps.js';
import { buildMorningSummary, startMorningSummaries } from '../services/today/morningRun.js';
import { screenArrivals } from '../services/today/screening.js';

/** Jobs by name. Each is called as `task(context, { orgId, ...ids })`, and may run more than once. */
export const tasks = {
  applyCalendarMails,
  clearOutExpired,
  noteQuestion,
  removeRemains,
  removeUnusedFiles,
  screenArrivals,
  startMorningSummaries,
  sendReminders,
  sweepStrayFiles,
};

/** Jobs that may wait long for a language model. They have workers of their own, and so hold up no others. */
export const assistantTasks = {
  assessMessages,
  buildMorningSummary,
  buildSummary,
  retryAssessment,
};

/** The same for jobs that may wait long for the relay. */
export const relayTasks = { mailActivation, sendOutgoing };

/** Imports have workers of their own too, and break off once the `stopping` signal is aborted. */
export const importTasks = (stopping) => ({
  continueImport: (context, ids) => continueImport(context, ids, stopping),
});

/** Jobs that also run when a server starts, to make up for downtime. */
export const atStart = ['startMorningSummaries'];

/** Cron times (UTC) of the jobs that run by the clock, once across all server processes. */
export const schedule = {
  clearOutExpired: '17 * * * *',
  // Every zone's 07:00 falls on a quarter of an hour.
  startMorningSummaries: '*/15 * * * *',
  sendReminders: '* * * * *',
};
