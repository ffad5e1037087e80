import { chatter } from '@turna/dev/harness/chat';
import { finishSending } from '@turna/dev/harness/sending';
import { loadersOf } from '@turna/dev/harness/trackingMail';
import MailComposer from 'nodemailer/lib/mail-composer';
import { expect } from 'vitest';
import { routes } from '../../src/api/routes/index.js';
import { parseMail } from '../../src/formats/mime.js';
import { schedule, tasks } from '../../src/jobs/tasks.js';
import { receive } from '../support.js';

export const OUTSIDER = 'hans@kunde.example';

async function mail({ turna, deniz, secret, siteUrl }) {
  const raw = await new MailComposer({
    from: OUTSIDER,
    to: deniz.email,
    subject: secret,
    html: `<p>${secret} raporunu yarın gönderir misiniz?</p>${loadersOf(siteUrl).join('')}`,
    headers: {
      'Disposition-Notification-To': 'okundu@kunde.example',
      'Return-Receipt-To': 'okundu@kunde.example',
    },
    attachments: [{ filename: `${secret}.pdf`, content: secret }],
  })
    .compile()
    .build();
  // The server parses on other threads, whose connections the recorder cannot see.
  await parseMail(raw);

  const { id, attachments } = await receive(turna, deniz, { raw });
  await deniz.patch(`/messages/${id}`, { read: true });
  await deniz.get(`/attachments/${attachments[0].id}`);
  await deniz.post(`/messages/${id}/reply-drafts`);
  await deniz.post('/messages/send', {
    to: [{ email: OUTSIDER }],
    subject: `Ynt: ${secret}`,
    bodyText: siteUrl,
    original: { mode: 'reply', messageId: id },
  });
}

async function chat({ deniz, company, secret, siteUrl }) {
  const talker = await chatter(deniz);
  const channel = await talker.openChannel(secret, company.admin);
  const reacted = await talker.react(await talker.say(channel, `${secret} ${siteUrl}`), '👍');
  expect(reacted.error).toBeUndefined();
  talker.socket.close();
}

async function calendar({ deniz, company: { admin }, secret, siteUrl }) {
  const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
  const { id } = await deniz.post('/events', {
    title: secret,
    location: siteUrl,
    start: inHours(1),
    end: inHours(2),
    allDay: false,
    attendees: [{ email: admin.email }, { email: OUTSIDER }],
  });
  await admin.post(`/events/${id}/rsvp`, { response: 'accepted' });
}

async function contacts({ deniz, secret, siteUrl }) {
  const card = `BEGIN:VCARD\nVERSION:3.0\nFN:${secret}\nEMAIL:${OUTSIDER}\nPHOTO;VALUE=uri:${siteUrl}\nEND:VCARD`;
  const form = new FormData();
  form.set('file', new File([card], 'kisiler.vcf'));
  await deniz.post('/contacts/import', form);
}

const today = ({ deniz }) => deniz.post('/today/regenerate');

async function everyListAndSearch({ company, secret }) {
  for (const { path } of routes.filter(
    (route) => route.method === 'get' && !route.path.includes(':'),
  ))
    expect((await company.admin.call('GET', `${path}?q=${secret}`)).status).toBeLessThan(500);
}

async function jobs({ turna: { context }, company }) {
  for (const name of Object.keys(schedule)) await tasks[name](context, {});
  await finishSending(company);
  const due = () =>
    context.db.registry.rows(
      'SELECT task_identifier FROM graphile_worker.jobs WHERE run_at <= now()',
    );
  await expect.poll(due).toEqual([]);
}

/** Uses every area once. `secret` goes wherever users' words do, and `siteUrl` wherever an address can. */
export async function workForADay(turna, given) {
  const company = await turna.createCompany();
  const deniz = await company.addUser('Deniz Aksoy', { phone: '+905320000001' });
  for (const work of [mail, today, chat, calendar, contacts, everyListAndSearch, jobs])
    await work({ ...given, turna, company, deniz });
  return deniz;
}
