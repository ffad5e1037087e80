import { createUser } from '@turna/server/services/accounts/users';
import { saveGroupAddress } from '@turna/server/services/admin/groupAddresses';
import { fillHolidays } from '@turna/server/services/admin/holidays';
import { changeMailbox } from '@turna/server/services/admin/mailboxes';
import { changeUser, readUsers } from '@turna/server/services/admin/users';

const LEAVER = {
  displayName: 'Serkan Bulut',
  title: 'Satış Temsilcisi',
  email: 'serkan.bulut@poyraz.example',
  recoveryEmail: 'serkan.bulut@eposta.example',
};

const GROUP_ADDRESSES = [
  ['info@poyraz.example', 'Poyraz Lojistik', ['deniz', 'elif', 'emre']],
  ['muhasebe@poyraz.example', 'Poyraz Lojistik Muhasebe', ['ayse', 'onur']],
];

export async function seedAdministration(context, people) {
  const { burak, deniz, elif } = people;
  const { items: users } = await readUsers(context, burak);
  if (users.some(({ email }) => email === LEAVER.email)) return;

  for (const offset of [-1, 0, 1])
    await fillHolidays(context, burak, { year: new Date().getFullYear() + offset });
  await changeMailbox(context, burak, deniz.userId, { aliases: ['deniz@poyraz.example'] });
  for (const [email, name, members] of GROUP_ADDRESSES) {
    const memberIds = members.map((member) => people[member].userId);
    await saveGroupAddress(context, burak, { email, name, memberIds });
  }
  const { id } = await createUser(context, burak, LEAVER);
  await changeUser(context, burak, id, { disabled: true });
  await changeMailbox(context, burak, id, { leaverMail: 'redirected', redirectTo: elif.userId });
}
