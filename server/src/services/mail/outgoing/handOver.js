import { deliverMail, findRecipient } from '../delivery.js';

const delivered = (email) => ({ email, state: 'delivered' });
const postponed = (email, reason) => ({ email, state: 'waiting', reason });

function refusalOf(email, { responseCode }) {
  if (!responseCode) return postponed(email, 'posta sunucusuna ulaşılamadı');
  if (responseCode < 500)
    return postponed(email, `posta sunucusu kabul etmedi, kod ${responseCode}`);
  return { email, state: 'refused', reason: `posta sunucusu reddetti, kod ${responseCode}` };
}

/** Delivers to those of `emails` whose mailbox is in the organisation, and gives their outcomes. */
export async function handToColleagues(context, orgId, { raw, emails, returnPath }) {
  const outcomes = [];
  const recipients = [];
  for (const email of emails) {
    const recipient = await findRecipient(context, email);
    if (recipient?.organisation.id !== orgId) continue;
    outcomes.push(recipient.full ? postponed(email, 'posta kutusu dolu') : delivered(email));
    if (!recipient.full) recipients.push(recipient);
  }
  if (recipients.length > 0)
    await deliverMail(context, { raw, recipients, returnPath, origin: 'colleague' });
  return outcomes;
}

/** Offers the mail to the relay, and gives each recipient's outcome. */
export async function handToRelay({ gateways, log }, { raw, emails, returnPath }) {
  const answer = await gateways.relay
    .send({ raw, envelope: { from: returnPath, to: emails } })
    .catch((failure) => {
      // The error's own text can name recipients.
      log.warn(
        { code: failure.code, reply: failure.responseCode },
        'the relay did not take a mail',
      );
      return { failure, rejectedErrors: failure.rejectedErrors };
    });
  return emails.map((email) => {
    const refusal = answer.rejectedErrors?.find(({ recipient }) => recipient === email);
    return refusal || answer.failure
      ? refusalOf(email, refusal ?? answer.failure)
      : delivered(email);
  });
}
