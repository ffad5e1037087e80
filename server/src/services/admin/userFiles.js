import { randomUUID } from 'node:crypto';
import { groupDetails } from '@turna/common/schemas/contacts';
import { newUser } from '@turna/common/schemas/users';
import { fold } from '@turna/common/turkish';
import { invalid, Refusal, validated } from '../../core/errors.js';
import { wholeList } from '../../core/paging.js';
import { writeUserFile } from '../../formats/users/writeUserFile.js';
import { lockAdministration } from '../../repositories/accounts/users.js';
import { listAddresses } from '../../repositories/admin/addresses.js';
import { listManagedUsers } from '../../repositories/admin/users.js';
import { findGroupNamed, listGroups, upsertGroup } from '../../repositories/contacts/groups.js';
import { addJob } from '../../repositories/jobs.js';
import { addUser, checkAddresses, hintPeople } from '../accounts/users.js';

const GROUPS_IN_A_ROW = 20;
const HEADINGS = {
  displayName: 'Ad Soyad',
  email: 'E-posta',
  recoveryEmail: 'Kurtarma adresi',
  title: 'Unvan',
  groups: 'Grup',
};

const importedUser = newUser.extend({
  groups: groupDetails.shape.name.array().max(GROUPS_IN_A_ROW),
});

function checked(person, organisation) {
  try {
    const details = validated(importedUser, person);
    checkAddresses(details, organisation);
    return { ...person, ...details };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const wrong = Object.entries(error.details.fields).map(
      ([path, message]) => `${HEADINGS[path.split('.')[0]]}: ${message}`,
    );
    return { ...person, problems: [...wrong, ...person.problems] };
  }
}

/** Gives each row its `status`, and the `problems` that keep it out. */
async function planRows(space, people) {
  const kinds = new Map((await listAddresses(space)).map(({ email, kind }) => [email, kind]));
  const firstRows = new Map();
  return people.map((person) => {
    const row = checked(person, space.organisation);
    const refused = (problems) => ({ ...row, status: 'invalid', problems });
    if (kinds.get(row.email) === 'own') return { ...row, status: 'exists', problems: [] };
    if (row.problems.length > 0) return refused(row.problems);
    if (kinds.has(row.email))
      return refused(['E-posta: Takma adres ya da grup adresi olarak kullanılıyor']);
    if (firstRows.has(row.email))
      return refused([`E-posta: ${firstRows.get(row.email)}. satırda da var`]);
    firstRows.set(row.email, row.number);
    return { ...row, status: 'new' };
  });
}

async function groupIdFor(space, name) {
  const group = { id: randomUUID(), name, foldedName: fold(name) };
  const namesake = await findGroupNamed(space, group.foldedName);
  if (!namesake) await upsertGroup(space, group);
  return (namesake ?? group).id;
}

/** Adds a file's new, sound rows in one transaction. Users who exist are left as they are. */
export async function importUsers(context, actor, bytes, { preview, mailLinks }) {
  const { people, unreadable } = await context.parsers.readUserFile(bytes);
  if (unreadable) throw invalid('file', unreadable);

  return context.db.inSpace(actor.orgId, async (space) => {
    await lockAdministration(space);
    const rows = await planRows(space, people);
    if (preview) return wholeList(rows);
    for (const row of rows.filter(({ status }) => status === 'new')) {
      const groupIds = [];
      for (const name of row.groups) groupIds.push(await groupIdFor(space, name));
      const user = await addUser(context, space, {
        ...row,
        groupIds,
        role: 'member',
        createdBy: actor.userId,
      });
      if (mailLinks) await addJob(space, 'mailActivation', { userId: user.id }, { key: user.id });
      else row.activationUrl = user.activationUrl;
    }
    hintPeople(space);
    return wholeList(rows);
  });
}

export async function exportUsers({ db }, actor, { format }) {
  const users = await db.readSpace(actor.orgId, async (space) => {
    const names = new Map((await listGroups(space)).map(({ id, name }) => [id, name]));
    return (await listManagedUsers(space)).map((user) => ({
      ...user,
      groups: user.groupIds.map((id) => names.get(id)),
    }));
  });
  return writeUserFile(users, format);
}
