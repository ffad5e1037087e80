import { labelOf } from '@turna/common/people';
import { addJob } from '../../repositories/jobs.js';
import {
  findMailForAssistant,
  markAssessmentPending,
  saveAssessment,
} from '../../repositories/today/assessments.js';
import { insertTodos } from '../../repositories/today/todos.js';
import { hint } from '../hints.js';
import { beginMailboxChange } from '../mail/changes.js';
import { notify } from '../notifications.js';

const FAILED = { status: 'failed', priority: 'other', summary: null, todos: [] };

export const queueAssessment = (space, messageId) => addJob(space, 'assessMessage', { messageId });

export async function assessAgain(space, { id, userId }) {
  await markAssessmentPending(space, id, await beginMailboxChange(space, userId));
  await queueAssessment(space, id);
}

async function askAssistant({ assistant, log }, mail) {
  try {
    const sender = { colleague: mail.origin === 'colleague' };
    return { status: 'done', ...(await assistant.assess({ ...mail, sender })) };
  } catch (err) {
    log.warn({ err, messageId: mail.id }, 'the assistant could not assess a mail');
    return FAILED;
  }
}

/** Gives a waiting mail its priority, summary and to-dos. Running it twice changes nothing. */
export async function assessMessage(context, { orgId, messageId }) {
  const mail = await context.db.inSpace(orgId, (space) => findMailForAssistant(space, messageId));
  if (mail?.aiStatus !== 'pending') return;
  const { userId } = mail;
  const { todos, ...assessment } = await askAssistant(context, mail);

  await context.db.inSpace(orgId, async (space) => {
    const changeNo = await beginMailboxChange(space, userId);
    const saved = await saveAssessment(space, messageId, { ...assessment, changeNo });
    if (!saved) return;
    if (todos.length > 0) await insertTodos(space, { userId, messageId, todos });
    hint(space, 'today', [userId]);
    if (saved.priority === 'important' && !saved.read) {
      await notify(space, [userId], {
        module: 'mail',
        title: labelOf(mail.from),
        body: assessment.summary ?? mail.subject,
        target: { type: 'message', id: messageId },
      });
    }
  });
}
