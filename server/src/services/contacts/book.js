import { searchKeyOf } from '@turna/common/contacts';
import { contactLimits } from '@turna/common/limits';
import { conflict } from '../../core/errors.js';
import { countContactsOf, upsertContacts } from '../../repositories/contacts/contacts.js';
import { hint } from '../hints.js';

/**
 * The actor to hand the contact services for an administrator's work on the shared address book.
 * It sees and changes every shared contact and no private one, and what it adds belongs to nobody.
 */
export const asOrganisation = ({ orgId }) => ({ orgId, userId: null });

export const mayChange = ({ userId }, { ownerId, shared }) =>
  userId === null ? shared : ownerId === userId;

/** Nobody else learns that a private contact changed. */
export const hintContacts = (space, { userId }, shared) =>
  hint(space, 'contacts', shared ? undefined : [userId]);

/** Adds or replaces contacts, which the caller has checked that the actor may change. */
export async function storeContacts(space, actor, contacts, changeNo) {
  const rows = contacts.map((contact) => ({
    ...contact,
    shared: contact.shared || actor.userId === null,
    searchKey: searchKeyOf(contact),
  }));
  await upsertContacts(space, rows, { ownerId: actor.userId, changeNo });
  if ((await countContactsOf(space, actor.userId)) > contactLimits.perOwner)
    throw conflict(
      `En fazla ${contactLimits.perOwner.toLocaleString('tr')} kişi kaydedebilirsiniz`,
    );
  hintContacts(
    space,
    actor,
    rows.some(({ shared }) => shared),
  );
}
