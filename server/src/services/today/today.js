import { assistantLimits } from '@turna/common/limits';
import { listTodos } from '../../repositories/today/todos.js';
import { listAlerts } from '../../repositories/today/warnings.js';
import { eventsOfDay } from '../calendar/reading.js';
import { currentSummary, regenerateSummary } from './dailySummary.js';
import { listFollowUps } from './followUps.js';
import { presentDay } from './userDay.js';

const { doneTodoDays, listedTodos, alertDays, listedMails } = assistantLimits;

export const readToday = ({ db }, actor) =>
  db.inSpace(actor.orgId, async (space) => {
    const day = presentDay(actor);
    const [summary, todos, alerts, followUps, events] = await Promise.all([
      currentSummary(space, day),
      listTodos(space, actor.userId, { doneDays: doneTodoDays, limit: listedTodos }),
      listAlerts(space, actor.userId, { days: alertDays, limit: listedMails }),
      listFollowUps(space, day),
      eventsOfDay(space, actor, day.date),
    ]);
    return { summary, todos, alerts, ...followUps, events };
  });

export async function regenerateToday(context, actor) {
  await regenerateSummary(context, presentDay(actor));
  return readToday(context, actor);
}
