import { importMbox, mboxOf, oldMail } from '@turna/dev/harness/imports';
import { calendarMail, utcStamp } from '@turna/dev/harness/invitations';
import { expect, test } from 'vitest';
import { nextEvent, serverForThisFile } from '../support.js';

const turna = await serverForThisFile();
const company = await turna.createCompany();
const { admin } = company;
const deniz = await company.addUser('Deniz Aksoy');
const elif = await company.addUser('Elif Şahin');

const at = (name) => `${name}@${company.domain}`;
const copiesOf = async (subject, user) =>
  (await user.mailIn('inbox')).filter((mail) => mail.subject === subject).length;
const setMailbox = ({ id }, changes) => admin.call('PATCH', `/admin/mailboxes/${id}`, changes);
const setDisabled = ({ id }, disabled) => admin.patch(`/admin/users/${id}`, { disabled });

test('an alias reaches its mailbox once, and no address has two owners', async () => {
  await setMailbox(deniz, { aliases: [at('deniz')] });
  await turna.deliver({ to: [at('Deniz+fuar'), at('deniz')], subject: 'Takma', text: 'Merhaba' });
  expect(await copiesOf('Takma', deniz)).toBe(1);

  const refusals = [
    await setMailbox(elif, { aliases: [at('deniz')] }),
    await setMailbox(elif, { aliases: [elif.email] }),
    await admin.call('POST', '/admin/users', {
      ...company.detailsOf('Ali Er'),
      email: at('deniz'),
    }),
    await admin.call('POST', '/admin/group-addresses', {
      email: deniz.email,
      name: 'Deniz',
      memberIds: [admin.id],
    }),
    await setMailbox(elif, { aliases: ['elif@baska.example'] }),
  ];
  expect(refusals.map(({ status }) => status)).toEqual([409, 409, 409, 409, 400]);
});

async function userWithAlias(displayName, name) {
  const user = await company.addUser(displayName);
  await setMailbox(user, { aliases: [at(name)] });
  return [user, at(name)];
}

test('mail to an alias gets the out-of-office reply, from that alias', async () => {
  const [can, alias] = await userWithAlias('Can Aydın', 'depo');
  await can.put('/me/out-of-office', { enabled: true, text: 'İzindeyim' });
  await turna.deliver({ from: 'oya@mavikil.example', to: alias, subject: 'Yük', text: 'Nerede?' });
  await expect
    .poll(() => turna.catcher.mailsTo('oya@mavikil.example'))
    .toMatchObject([{ subject: 'Otomatik yanıt: Yük', from: { address: alias } }]);
});

test('a colleague invited by an alias is that colleague, once', async () => {
  const [ece, alias] = await userWithAlias('Ece Kaya', 'ece');
  const [efe, ownAlias] = await userWithAlias('Efe Arslan', 'efe');
  for (const emails of [[alias], [alias, ece.email, ownAlias]]) {
    const { id } = await efe.post('/events', {
      title: 'Bütçe',
      start: '2031-03-04T09:00:00Z',
      end: '2031-03-04T10:00:00Z',
      attendees: emails.map((email) => ({ email })),
    });
    expect((await ece.get(`/events/${id}`)).attendees).toMatchObject([{ email: ece.email }]);
  }
});

test("an outsider's invitation to an alias lists its owner once, and is answered from it", async () => {
  const [nur, alias] = await userWithAlias('Nur Tan', 'nur');
  const meeting = {
    UID: 'takma-1',
    DTSTART: utcStamp(Date.now()),
    DURATION: 'PT1H',
    ORGANIZER: 'mailto:ali@mavikil.example',
    ATTENDEE: `mailto:${alias}`,
  };
  await turna.deliver({
    from: 'ali@mavikil.example',
    ...calendarMail(alias, 'REQUEST', [meeting]),
  });
  const [mail] = await nur.mailIn('inbox');
  const invitation = () => nur.get(`/messages/${mail.id}/invitation`);
  await expect.poll(invitation).toMatchObject({ event: { attendees: [{ userId: nur.id }] } });
  await nur.post(`/events/${(await invitation()).event.id}/rsvp`, { response: 'accepted' });
  await expect
    .poll(() => turna.catcher.mailsTo('ali@mavikil.example'))
    .toMatchObject([{ from: { address: alias } }]);
});

test('old mail written from an alias comes over as sent', async () => {
  const [ada, alias] = await userWithAlias('Ada Işık', 'ada');
  await importMbox(admin, ada, 'Arşiv', mboxOf(oldMail('Giden', { From: alias })));
  expect(await ada.mailIn('archive')).toMatchObject([{ state: 'sent' }]);
});

test('the members of a group address, and only they, get its mail and send from it', async () => {
  const info = { email: at('info'), name: 'Kuzey Yapı' };
  const hinted = nextEvent(await deniz.connect(), 'profile:changed');
  const { id } = await admin.post('/admin/group-addresses', {
    ...info,
    memberIds: [deniz.id, elif.id],
  });
  await hinted;
  expect((await elif.get('/me')).otherAddresses).toEqual([{ ...info, kind: 'group' }]);
  await turna.deliver({ to: info.email, subject: 'Teklif', text: 'Merhaba' });
  expect(await Promise.all([deniz, elif, admin].map((user) => copiesOf('Teklif', user)))).toEqual([
    1, 1, 0,
  ]);

  const mail = {
    fromEmail: info.email,
    to: [{ email: 'selin@mavikil.example' }],
    subject: 'Yanıt',
  };
  expect((await admin.call('POST', '/messages/send', mail)).status).toBe(400);
  expect((await elif.post('/messages/send', mail)).from).toEqual(info);
  await expect
    .poll(() => turna.catcher.mailsTo('selin@mavikil.example'))
    .toMatchObject([{ from: { name: info.name, address: info.email } }]);

  await admin.delete(`/admin/group-addresses/${id}`);
  await expect(turna.deliver({ to: info.email, text: 'Merhaba' })).rejects.toThrow('550');
});

test("a leaver's mail is redirected, along a chain too, or refused, until they come back", async () => {
  const emre = await company.addUser('Emre Polat');
  const onur = await company.addUser('Onur Güneş');
  const redirect = (from, to) => setMailbox(from, { leaverMail: 'redirected', redirectTo: to.id });
  const write = (subject) => turna.deliver({ to: emre.email, subject, text: 'Merhaba' });
  expect((await redirect(emre, admin)).status).toBe(400);

  await setDisabled(emre, true);
  await redirect(emre, onur);
  await setDisabled(onur, true);
  expect((await redirect(onur, emre)).status).toBe(400);
  await redirect(onur, elif);
  await write('Devir');
  expect(await copiesOf('Devir', elif)).toBe(1);

  await setMailbox(emre, { leaverMail: 'refused' });
  await expect(write('Ret')).rejects.toThrow('550');
  await setDisabled(emre, false);
  await write('Dönüş');
  expect(await company.sql(`SELECT user_id FROM messages WHERE subject = 'Dönüş'`)).toEqual([
    { userId: emre.id },
  ]);
});
