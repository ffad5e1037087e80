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
