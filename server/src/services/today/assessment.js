import { assistantLimits } from '@turna/common/limits';
import { labelOf } from '@turna/common/people';
import { shorten } from '@turna/common/text';
import { ServerStopping } from '../../core/errors.js';
import { noteOutcome } from '../../repositories/admin/status.js';
import { addJob } from '../../repositories/jobs.js';
import {
  findMailForAssistant,
  markAssessmentPending,
  saveAssessment,
} from '../../repositories/today/assessments.js';
import { hint } from '../hints.js';
import { beginMailboxChange } from '../mail/changes.js';
import { notify } from '../notifications.js';
import { addFoundTodos } from './todos.js';

const FAILED = { status: 'failed', priority: 'other', expectsReply: false, todos: [] };
const BACKLOG_MS = 60_000;

/** For a mail that the user has open, so it goes ahead of the rest. */
export async function assessAgain(space, { id, userId }) {
  await markAssessmentPending(space, id, await beginMailboxChange(space, userId));
  await addJob(space, 'assessMessage', { messageId: id }, { turn: 'first' });
}

/** Opening a mail retries a failed assessment, and pulls one forward that is stuck in a backlog. */
export async function hurryAssessment(space, message) {
  const { id: messageId, aiStatus, receivedAt } = message;
  if (aiStatus === 'failed') await assessAgain(space, message);
  if (aiStatus === 'pending' && Date.now() - receivedAt > BACKLOG_MS) {
    await addJob(space, 'assessMessage', { messageId }, { key: messageId, turn: 'first' });
  }
}

/** A list's row shows the summary without the warning. */
const doubting = ({ summary }) => ({
  summary: summary && shorten(`Şüpheli: ${summary}`, assistantLimits.summaryLength),
});

async function askAssistant({ assistant, log }, mail, options) {
  try {
    const answer = await assistant.assess(mail, options);
    return { status: 'done', ...answer, ...(mail.sender.suspicious && doubting(answer)) };
  } catch (err) {
    if (err instanceof ServerStopping) throw err;
    log.warn({ err, messageId: mail.id }, 'the assistant could not assess a mail');
    return { ...FAILED, failure: err.code ?? err.name };
  }
}

const raisesNothing = ({ origin }, { folderKind }) =>
  origin === 'import' || ['junk', 'trash'].includes(folderKind);

const announce = (space, mail, summary) =>
  notify(space, [mail.userId], {
    module: 'mail',
    title: labelOf(mail.from),
    body: summary ?? mail.subject,
    target: { type: 'message', id: mail.id },
  });

/**
 * Gives a waiting mail its priority, summary and to-dos, and resolves to its new status.
 * Running it twice changes nothing.
 */
export async function assessMessage(context, { orgId, messageId }, options) {
  const mail = await context.db.readSpace(orgId, (space) => findMailForAssistant(space, messageId));
  if (mail?.aiStatus !== 'pending') return undefined;
  const { todos, failure, ...assessment } = await askAssistant(context, mail, options);

  await context.db.inSpace(orgId, async (space) => {
    const changeNo = await beginMailboxChange(space, mail.userId);
    const [saved] = await Promise.all([
      saveAssessment(space, messageId, { ...assessment, changeNo }),
      noteOutcome(space, 'assistant', failure),
    ]);
    if (!saved || raisesNothing(mail, saved)) return;
    if (todos.length > 0) await addFoundTodos(space, mail, todos);
    hint(space, 'today', [mail.userId]);
    if (saved.priority === 'important' && !saved.read && !mail.sender.suspicious) {
      await announce(space, mail, assessment.summary);
    }
  });
  return assessment.status;
}
