import { signInLimits } from '@turna/common/limits';
import { findManagedUser } from '../../repositories/admin/users.js';
import { audit } from '../admin/audit.js';
import { issueActivation } from './activation.js';

async function sendLink({ db, gateways, settings }, { orgId, userId, activationUrl }) {
  const [user, organisation] = await db.inSpace(orgId, async (space) => [
    await findManagedUser(space, userId),
    space.organisation,
  ]);
  await gateways.relay.send({
    from: settings.MAIL_FROM,
    to: { name: user.displayName, address: user.recoveryEmail },
    subject: `${organisation.name}: Turna şifrenizi belirleyin`,
    headers: { 'Auto-Submitted': 'auto-generated' },
    text: [
      `Merhaba ${user.displayName},`,
      `${user.email} hesabınızın şifresini şu bağlantıdan belirleyebilirsiniz:`,
      activationUrl,
      `Bağlantı ${signInLimits.activationDays} gün geçerlidir ve bir kez kullanılabilir. Kimseyle paylaşmayın.`,
    ].join('\n\n'),
  });
}

/** Mails the link if asked to. The administrator gets it either way, to pass on if the mail failed. */
export async function handOverLink(context, link, mailLink) {
  const { activationUrl } = link;
  if (!mailLink || !activationUrl) return { activationUrl, mailed: false };
  try {
    await sendLink(context, link);
    return { activationUrl, mailed: true };
  } catch ({ code }) {
    context.log.warn({ code }, 'an activation link could not be mailed');
    return { activationUrl, mailed: false };
  }
}

/** A job. The queue may hold only ids, so the link is made here. */
export async function mailActivation(context, { orgId, userId }) {
  const activationUrl = await context.db.inSpace(orgId, async (space) => {
    const { activated, disabled } = await findManagedUser(space, userId);
    return !activated && !disabled && issueActivation(context, space, userId);
  });
  if (!activationUrl) return;
  await sendLink(context, { orgId, userId, activationUrl }).catch((error) => {
    const refusedForGood = error.responseCode >= 500;
    if (!refusedForGood) throw error;
    return context.db.inSpace(orgId, (space) =>
      audit(space, {}, 'linkRefused', { subjectId: userId }),
    );
  });
}
