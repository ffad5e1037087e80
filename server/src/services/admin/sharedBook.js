import { randomUUID } from 'node:crypto';
import { wholeList } from '../../core/paging.js';
import { asOrganisation } from '../contacts/book.js';
import { removeContact, saveContact } from '../contacts/editing.js';
import { exportContacts, importContacts } from '../contacts/files.js';
import { readContact, readContactChanges } from '../contacts/reading.js';
import { audit } from './audit.js';

const record = ({ db }, actor, action, detail) =>
  db.inSpace(actor.orgId, (space) => audit(space, actor, action, { detail }));

export const readSharedBook = async (context, actor) =>
  wholeList((await readContactChanges(context, asOrganisation(actor), { since: 0 })).items);

export async function saveSharedContact(context, actor, details, id = randomUUID()) {
  const contact = await saveContact(context, asOrganisation(actor), id, details);
  await record(context, actor, 'contactSaved', contact.name);
  return contact;
}

export async function removeSharedContact(context, actor, id) {
  const { name } = await readContact(context, asOrganisation(actor), id);
  await removeContact(context, asOrganisation(actor), id);
  await record(context, actor, 'contactDeleted', name);
}

export async function importSharedBook(context, actor, bytes) {
  const result = await importContacts(context, asOrganisation(actor), { bytes });
  await record(
    context,
    actor,
    'contactsImported',
    `${result.added} yeni, ${result.updated} güncellenen`,
  );
  return result;
}

export const exportSharedBook = (context, actor) => exportContacts(context, asOrganisation(actor));
