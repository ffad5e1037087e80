import { fold } from '@turna/common/turkish';
import { invalid } from '../../core/errors.js';
import { mapInTurns } from '../../core/turns.js';
import { writeVcard } from '../../formats/contacts/vcard.js';
import { asDownload } from '../../formats/downloads.js';
import { listContactsSince, raiseBookChangeNo } from '../../repositories/contacts/contacts.js';
import { listGroups } from '../../repositories/contacts/groups.js';
import { mayChange, storeContacts } from './book.js';
import { planImport } from './importPlan.js';
import { internalContacts, requireContact } from './reading.js';

/** Takes in the bytes of a vCard or CSV file. */
export async function importContacts({ db, parsers }, actor, { bytes, shared }) {
  const { unreadable, contacts, ...leftOut } = await parsers.readContactFile(bytes);
  if (unreadable) throw invalid('file', unreadable);

  // A private import must not add its numbers and notes to a contact that colleagues see.
  const sharing = shared || actor.userId === null;
  const isMine = (contact) =>
    contact.kind === 'external' && mayChange(actor, contact) && contact.shared === sharing;

  return db.inSpace(actor.orgId, async (space) => {
    const changeNo = await raiseBookChangeNo(space);
    const groupIds = new Map((await listGroups(space)).map(({ id, name }) => [fold(name), id]));
    const cards = contacts.map(({ groups, ...details }) => ({
      ...details,
      shared: sharing,
      groupIds: groups.flatMap((name) => groupIds.get(fold(name)) ?? []),
    }));
    const visible = [
      ...(await internalContacts(space)),
      ...(await listContactsSince(space, actor.userId)),
    ];
    const known = visible.filter((contact) => contact.shared || !sharing);
    const { toStore, ...counts } = await planImport(cards, known, isMine);
    await storeContacts(space, actor, toStore, changeNo);
    return { ...counts, ...leftOut };
  });
}

/** One contact as a vCard download or, without an id, every external contact that the actor sees. */
export const exportContacts = ({ db }, actor, contactId) =>
  db.readSpace(actor.orgId, async (space) => {
    const names = new Map((await listGroups(space)).map(({ id, name }) => [id, name]));
    const contacts = contactId
      ? [await requireContact(space, actor, contactId)]
      : await listContactsSince(space, actor.userId);
    const cards = await mapInTurns(contacts, (contact) =>
      writeVcard({ ...contact, groups: contact.groupIds.flatMap((id) => names.get(id) ?? []) }),
    );
    return asDownload(cards.join(''), {
      fileName: 'kisiler.vcf',
      mimeType: 'text/vcard; charset=utf-8',
    });
  });
