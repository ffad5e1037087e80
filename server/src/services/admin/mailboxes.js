import { domainOf } from '@turna/common/addresses';
import { formatSize } from '@turna/common/format';
import { invalid } from '../../core/errors.js';
import { wholeList } from '../../core/paging.js';
import { replaceAliases } from '../../repositories/admin/addresses.js';
import {
  findMailbox,
  listMailboxes,
  setLeaverMail,
  setQuota,
} from '../../repositories/admin/mailboxes.js';
import { requireFreeAddress } from '../accounts/users.js';
import { hint } from '../hints.js';
import { audit, auditAndTell } from './audit.js';
import { withUser } from './users.js';

const LEAVER_ACTIONS = { kept: 'mailKept', redirected: 'mailRedirected', refused: 'mailRefused' };

export const readMailboxes = async ({ db }, actor) =>
  wholeList(await db.readSpace(actor.orgId, listMailboxes));

/** Refuses an address that is taken or outside the organisation's domain. */
export async function claimAddress(space, email, { field, ...holder }) {
  const { mailDomain } = space.organisation;
  if (domainOf(email) !== mailDomain) throw invalid(field, `Adres @${mailDomain} ile bitmeli`);
  await requireFreeAddress(space, email, holder);
}

async function changeAliases(space, actor, mailbox, aliases) {
  const record = (action, detail) => audit(space, actor, action, { subjectId: mailbox.id, detail });
  for (const email of aliases.filter((alias) => !mailbox.aliases.includes(alias))) {
    await claimAddress(space, email, { field: 'aliases', kind: 'alias', ownerId: mailbox.id });
    await record('aliasAdded', email);
  }
  for (const email of mailbox.aliases.filter((alias) => !aliases.includes(alias)))
    await record('aliasRemoved', email);
  await replaceAliases(space, mailbox.id, aliases);
  hint(space, 'profile', [mailbox.id]);
}

async function changeLeaverMail(context, space, actor, { mailbox, leaverMail, redirectTo }) {
  if (leaverMail === mailbox.leaverMail && redirectTo === mailbox.redirectTo) return;
  // Otherwise an administrator could read a working colleague's mail.
  if (!mailbox.disabled)
    throw invalid('leaverMail', 'Bu ayar yalnızca devre dışı hesaplar için değiştirilebilir');
  const heir = redirectTo && (await findMailbox(space, redirectTo));
  if (redirectTo && (!heir || heir.disabled))
    throw invalid('redirectTo', 'Etkin bir kullanıcı seçin');
  await setLeaverMail(space, mailbox.id, { leaverMail, redirectTo });
  await auditAndTell(context, space, actor, {
    action: LEAVER_ACTIONS[leaverMail],
    user: mailbox,
    detail: heir?.email,
  });
}

export const changeMailbox = (context, actor, userId, changes) =>
  withUser(context, actor, userId, async (space) => {
    const { quotaBytes, aliases, leaverMail, redirectTo = null } = changes;
    const mailbox = await findMailbox(space, userId);
    if (quotaBytes && quotaBytes !== mailbox.quotaBytes) {
      await setQuota(space, userId, quotaBytes);
      await audit(space, actor, 'quotaChanged', {
        subjectId: userId,
        detail: formatSize(quotaBytes),
      });
    }
    if (aliases) await changeAliases(space, actor, mailbox, [...new Set(aliases)]);
    if (leaverMail)
      await changeLeaverMail(context, space, actor, { mailbox, leaverMail, redirectTo });
    return findMailbox(space, userId);
  });
