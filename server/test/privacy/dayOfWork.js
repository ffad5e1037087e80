import { randomUUID } from 'node:crypto';
import { chatter } from '@turna/dev/harness/chat';
import { endOfImport, importMbox, mboxOf, oldMail } from '@turna/dev/harness/imports';
import { calendarText, utcStamp } from '@turna/dev/harness/invitations';
import { stripedPng } from '@turna/dev/harness/png';
import { finishSending } from '@turna/dev/harness/sending';
import { loadersOf } from '@turna/dev/harness/trackingMail';
import MailComposer from 'nodemailer/lib/mail-composer';
import { expect } from 'vitest';
import { routes } from '../../src/api/routes/index.js';
import { readContactFile } from '../../src/formats/contacts/contactFile.js';
import { readPackedCalendar } from '../../src/formats/icalendar/read.js';
import { parseMail } from '../../src/formats/mime.js';
import { readUserFile } from '../../src/formats/users/readUserFile.js';
import { schedule, tasks } from '../../src/jobs/tasks.js';
import { receive } from '../support.js';

export const OUTSIDER = 'hans@kunde.example';

const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

function formWith(text, fileName) {
  const form = new FormData();
  form.set('file', new File([text], fileName));
  return form;
}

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

  const photo = { id: randomUUID(), fileName: `${secret}.png`, mimeType: 'image/png' };
  await deniz.upload({ ...photo, content: stripedPng(80, 60) });
  const { attachments } = await talker.say(channel, '', { attachmentIds: [photo.id] });
  await company.admin.get(`/chat/files/${attachments[0].id}/thumbnail`);

  const [tracking] = await deniz.mailIn('inbox');
  const card = await talker.say(channel, '', { mailId: tracking.id });
  const shared = await company.admin.get(`/chat/messages/${card.id}/mail`);
  expect(shared.remoteImageCount).toBeGreaterThan(0);
  talker.socket.close();
}

async function calendar({ deniz, company: { admin }, secret, siteUrl }) {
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
  await readContactFile(Buffer.from(card));
  await deniz.post('/contacts/import', formWith(card, 'kisiler.vcf'));
}

async function movingIn({ deniz, company: { admin }, secret, siteUrl, oldHost }) {
  const imports = `/admin/mailboxes/${deniz.id}/imports`;
  const tracking = { 'Content-Type': 'text/html', body: loadersOf(siteUrl).join('') };
  const tookOne = { state: 'done', imported: 1 };

  oldHost.mail = oldMail(`${secret} 1`, tracking);
  const account = { ...oldHost.address, username: OUTSIDER, password: secret };
  const job = await admin.post(`${imports}/imap`, account);
  expect(await endOfImport(admin, job)).toMatchObject(tookOne);

  const mbox = mboxOf(oldMail(`${secret} 2`, tracking));
  expect(await importMbox(admin, deniz, `${secret}.mbox`, mbox)).toMatchObject(tookOne);

  const event = { UID: secret, SUMMARY: secret, DTSTART: utcStamp(inHours(3)) };
  const events = calendarText('PUBLISH', [{ ...event, URL: siteUrl, ATTACH: siteUrl }]);
  readPackedCalendar({ bytes: Buffer.from(events), homeZone: 'UTC' });
  await admin.post(`${imports}/calendar`, formWith(events, 'takvim.ics'));
}

async function panel({ deniz, company, secret }) {
  const { admin } = company;
  const { id } = await company.addUser('Elif Şahin', { title: secret });
  await admin.patch(`/admin/mailboxes/${id}`, { quotaBytes: 2 ** 30 });
  await admin.post(`/admin/users/${id}/reset-password`, { mailLink: true });
  await admin.patch(`/admin/users/${id}`, { disabled: true });
  await admin.post('/admin/holidays/fill', { year: 2030 });

  const sheet = await admin.get('/admin/users/export?format=xlsx');
  await readUserFile(sheet);
  await admin.post('/admin/users/import', formWith(sheet, 'kullanicilar.xlsx'));
  await deniz.post('/me/password', {
    currentPassword: deniz.password,
    password: `${secret} çay 7`,
  });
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

/**
 * Uses every area once. `secret` goes wherever users' words do, and `siteUrl` wherever an address can.
 * Files are also parsed here, since the recorder cannot see the threads on which the server does that.
 */
export async function workForADay(turna, given) {
  const company = await turna.createCompany();
  const deniz = await company.addUser('Deniz Aksoy', { phone: '+905320000001' });
  for (const work of [
    mail,
    today,
    chat,
    calendar,
    contacts,
    movingIn,
    panel,
    everyListAndSearch,
    jobs,
  ])
    await work({ ...given, turna, company, deniz });
  return deniz;
}
