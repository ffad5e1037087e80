import { createHash } from 'node:crypto';
import { dayOf, DEFAULT_TIME_ZONE } from '@turna/common/days';
import { deliverMail, findRecipient } from '@turna/server/services/mail/delivery';
import MailComposer from 'nodemailer/lib/mail-composer';
import { earlierMail } from './earlierMail.js';
import { todaysMail } from './todaysMail.js';

const MINUTE_MS = 60_000;

const isDelivered = (context, { orgId }, messageId) =>
  context.db.inSpace(orgId, (space) =>
    space.row('SELECT FROM messages WHERE internet_id = $1', [messageId]),
  );

/** `from` is a colleague's key in `people` or an outside address; `to` and `cc` are keys. */
export async function deliverOnce(
  context,
  people,
  { from, to = ['deniz'], cc = [], minutesAgo, ...content },
  edition,
) {
  const addressOf = (key) =>
    key in people ? { name: people[key].displayName, address: people[key].email } : key;
  const messageId = `<${createHash('sha256')
    .update(edition + content.subject)
    .digest('hex')
    .slice(0, 20)}@demo.example>`;
  if (await isDelivered(context, people[to[0]], messageId)) return;

  const receivedAt = new Date(Date.now() - minutesAgo * MINUTE_MS);
  const addresses = { from: addressOf(from), to: to.map(addressOf), cc: cc.map(addressOf) };
  const raw = await new MailComposer({ ...content, ...addresses, messageId, date: receivedAt })
    .compile()
    .build();
  const recipients = await Promise.all(
    [...to, ...cc].map((key) => findRecipient(context, people[key].email)),
  );
  await deliverMail(context, {
    raw,
    recipients,
    receivedAt,
    origin: from in people ? 'colleague' : 'smtp',
  });
}

/** The earlier mail arrives once; today's arrives once a day. */
export async function seedMail(context, people) {
  const today = dayOf(Date.now(), DEFAULT_TIME_ZONE);
  for (const mail of earlierMail) await deliverOnce(context, people, mail, 'earlier');
  for (const mail of todaysMail(today)) await deliverOnce(context, people, mail, today);
}
