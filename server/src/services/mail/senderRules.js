import { mailboxLimits } from '@turna/common/limits';
import { conflict } from '../../core/errors.js';
import { wholeList } from '../../core/paging.js';
import {
  countRules,
  deleteRule,
  findSenderRule,
  listRules,
  upsertRule,
} from '../../repositories/mail/senderRules.js';
import { hint } from '../hints.js';

// As SpamAssassin, Amavis and Rspamd write them.
const SPAM_HEADERS = ['x-spam-flag', 'x-spam-status', 'x-spam'];

const isMarkedAsSpam = ({ origin, headers }) =>
  origin === 'smtp' && SPAM_HEADERS.some((name) => /^(yes|true)\b/i.test(headers[name] ?? ''));

/** Where a new mail goes, by the gateway's verdict and the user's rule for its sender. */
export async function placementOf(space, userId, mail) {
  const rule = await findSenderRule(space, userId, mail.from.email);
  // A fixed priority does not overrule the gateway: forgers borrow the addresses that people trust.
  if (rule === 'blocked' || isMarkedAsSpam(mail)) return { folderKind: 'junk', aiStatus: 'done' };
  return { folderKind: 'inbox', ...(rule && { priority: rule, priorityManual: true }) };
}

export const listSenderRules = async ({ db }, actor) =>
  wholeList(await db.readSpace(actor.orgId, (space) => listRules(space, actor.userId)));

/** A null `rule` takes the sender's rule away. Mail that has already come stays as it is. */
export const setSenderRule = ({ db }, actor, { email, rule }) =>
  db.inSpace(actor.orgId, async (space) => {
    hint(space, 'senderRules', [actor.userId]);
    if (rule) await upsertRule(space, actor.userId, { email, rule });
    else await deleteRule(space, actor.userId, email);
    if (rule && (await countRules(space, actor.userId)) > mailboxLimits.senderRules)
      throw conflict(`En fazla ${mailboxLimits.senderRules} gönderen için kural koyabilirsiniz`);
  });
