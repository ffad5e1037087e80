import { conflict, notFound, Refusal } from '../../core/errors.js';
import { wholeList } from '../../core/paging.js';
import { findMailForAssistant } from '../../repositories/today/assessments.js';
import { insertReplyDrafts, listReplyDrafts } from '../../repositories/today/replyDrafts.js';

async function askForDrafts({ assistant, log }, mail) {
  try {
    return await assistant.drafts(mail, { waiting: true });
  } catch (err) {
    log.warn({ err, messageId: mail.id }, 'the assistant could not draft replies');
    throw new Refusal(503, 'assistantFailed', 'Taslak hazırlanamadı. Biraz sonra tekrar deneyin.');
  }
}

/** "Taslak öner". A mail's drafts are written once and kept. Nothing here sends them. */
export async function suggestReplies(context, { orgId, userId }, messageId) {
  const { mail, kept } = await context.db.inSpace(orgId, async (space) => ({
    mail: await findMailForAssistant(space, messageId),
    kept: await listReplyDrafts(space, messageId),
  }));
  if (mail?.userId !== userId) throw notFound('İleti bulunamadı');
  if (mail.state !== 'received') throw conflict('Yalnızca gelen iletiler için taslak önerilir');
  if (kept.length > 0) return wholeList(kept);

  const drafts = await askForDrafts(context, mail);
  return context.db.inSpace(orgId, async (space) => {
    await insertReplyDrafts(space, messageId, drafts);
    return wholeList(await listReplyDrafts(space, messageId));
  });
}
