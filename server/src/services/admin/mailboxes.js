import { notFound } from '../../core/errors.js';
import { wholeList } from '../../core/paging.js';
import { findMailbox, listMailboxes, setQuota } from '../../repositories/admin/mailboxes.js';

export const readMailboxes = async ({ db }, actor) =>
  wholeList(await db.inSpace(actor.orgId, listMailboxes));

export const changeMailbox = ({ db }, actor, userId, { quotaBytes }) =>
  db.inSpace(actor.orgId, async (space) => {
    if (!(await setQuota(space, userId, quotaBytes))) throw notFound('Posta kutusu bulunamadı');
    return findMailbox(space, userId);
  });
