import { randomUUID } from 'node:crypto';
import { forbidden, idTaken } from '../../core/errors.js';
import { findProfile } from '../../repositories/accounts/users.js';
import {
  findContactStanding,
  markContactDeleted,
  raiseBookChangeNo,
} from '../../repositories/contacts/contacts.js';
import { hintContacts, mayChange, storeContacts } from './book.js';
import { contactNotFound, requireContact } from './reading.js';

/** How a contact stands, or nothing if the id is free. Refuses unless the actor may change it. */
async function standingForChange(space, actor, id) {
  if (await findProfile(space, id)) throw forbidden('Kurum içi kişileri yöneticiniz düzenler');
  const standing = await findContactStanding(space, id);
  if (!standing || mayChange(actor, standing)) return standing;
  if (standing.deleted || !standing.shared) throw contactNotFound();
  throw forbidden('Bu kişiyi yalnızca ekleyen ya da yöneticiniz değiştirebilir');
}

/** A repeat of the same id gives the contact back as it now is. */
export const createContact = ({ db }, actor, { id = randomUUID(), ...details }) =>
  db.inSpace(actor.orgId, async (space) => {
    const changeNo = await raiseBookChangeNo(space);
    const standing = await findContactStanding(space, id);
    const taken = standing ? standing.ownerId !== actor.userId : await findProfile(space, id);
    if (taken) throw idTaken();
    if (!standing) await storeContacts(space, actor, [{ ...details, id }], changeNo);
    return requireContact(space, actor, id);
  });

/** Gives the contact these details, and adds it if the id is new. */
export const saveContact = ({ db }, actor, id, details) =>
  db.inSpace(actor.orgId, async (space) => {
    const changeNo = await raiseBookChangeNo(space);
    const standing = await standingForChange(space, actor, id);
    if (standing?.deleted) throw contactNotFound();
    await storeContacts(space, actor, [{ ...details, id }], changeNo);
    if (standing?.shared && !details.shared) hintContacts(space, actor, true);
    return requireContact(space, actor, id);
  });

export const removeContact = ({ db }, actor, id) =>
  db.inSpace(actor.orgId, async (space) => {
    const changeNo = await raiseBookChangeNo(space);
    const standing = await standingForChange(space, actor, id);
    if (!standing) throw contactNotFound();
    await markContactDeleted(space, id, changeNo);
    hintContacts(space, actor, standing.shared);
  });
