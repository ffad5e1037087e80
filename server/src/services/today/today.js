import { assistantLimits } from '@turna/common/limits';
import { listTodos } from '../../repositories/today/todos.js';
import { listAlerts } from '../../repositories/today/warnings.js';
import { eventsOfDay } from '../calendar/reading.js';
import { currentSummary, regenerateSummary } from './dailySummary.js';
import { listFollowUps } from './followUps.js';
import { presentDay } from './userDay.js';

const { doneTodoDays, listedTodos, alertDays, listedMails } = assistantLimits;

export const readToday = ({ db }, actor) =>
  db.inSpace(actor.orgId, async (space) => ({
    summary: await currentSummary(space, presentDay(actor)),
    todos: await listTodos(space, actor.userId, { doneDays: doneTodoDays, limit: listedTodos }),
    alerts: await listAlerts(space, actor.userId, { days: alertDays, limit: listedMails }),
    ...(await listFollowUps(space, presentDay(actor))),
    events: await eventsOfDay(space, actor, presentDay(actor).date),
  }));

export async function regenerateToday(context, actor) {
  await regenerateSummary(context, presentDay(actor));
  return readToday(context, actor);
}
