import { randomInt } from 'node:crypto';
import { signInLimits } from '@turna/common/limits';
import { Refusal } from '../../core/errors.js';
import { noteOutcome } from '../../repositories/admin/status.js';

const { codeDigits, codeMinutes } = signInLimits;

export const newCode = () => String(randomInt(10 ** codeDigits)).padStart(codeDigits, '0');

/** How the account's second step works, with enough of the destination to recognise it. */
export function secondStepOf({ gateways }, account) {
  if (account.authenticatorSecret) return { method: 'authenticator', sentTo: null };
  if (account.phone && gateways.sms)
    return { method: 'sms', sentTo: `••• ${account.phone.slice(-4)}` };
  return { method: 'email', sentTo: account.recoveryEmail.replace(/(?<=.).*(?=@)/, '•••') };
}

const senders = {
  // ASCII only: every SMS gateway passes it on unchanged.
  sms: ({ gateways }, account, code) =>
    gateways.sms.send(account.phone, `Turna kodunuz: ${code}. Bu kodu kimseye vermeyin.`),

  email: ({ gateways, settings }, account, code) =>
    gateways.relay.send({
      from: settings.MAIL_FROM,
      to: { name: account.displayName, address: account.recoveryEmail },
      subject: 'Turna doğrulama kodunuz',
      headers: { 'Auto-Submitted': 'auto-generated' },
      text: [
        `Doğrulama kodunuz: ${code}`,
        `Kod ${codeMinutes} dakika geçerlidir ve bir kez kullanılabilir. Kimseyle paylaşmayın.`,
        'Giriş yapmaya çalışan siz değilseniz şifrenizi başkası biliyor demektir; hemen yöneticinize haber verin.',
      ].join('\n\n'),
    }),
};

export async function deliverCode(context, { orgId, account, method, code }) {
  const note = (failure) =>
    method === 'sms' && context.db.inSpace(orgId, (space) => noteOutcome(space, 'sms', failure));
  try {
    await senders[method](context, account, code);
  } catch (err) {
    context.log.error({ err, method }, 'a sign-in code could not be sent');
    await note(String(err.code ?? err.name));
    throw new Refusal(
      503,
      'codeNotSent',
      'Doğrulama kodu gönderilemedi. Biraz sonra tekrar deneyin.',
    );
  }
  await note(null);
}
