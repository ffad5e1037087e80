import { contactsText } from '../../strings/contacts';

/** The list's rows: each group's heading and its people, who keep their order, then those in no group. */
export function groupedRows(contacts, groups) {
  const sections = new Map(groups.map(({ id, name }) => [id, { id, name, members: [] }]));
  const ungrouped = [];
  for (const contact of contacts) {
    const own = contact.groupIds.filter((id) => sections.has(id));
    for (const id of own) sections.get(id).members.push(contact);
    if (own.length === 0) ungrouped.push(contact);
  }
  const restName =
    ungrouped.length < contacts.length ? contactsText.ungrouped : contactsText.everyone;
  sections.set('rest', { id: 'rest', name: restName, members: ungrouped });

  const rows = [];
  for (const { id: groupId, name, members } of sections.values()) {
    if (members.length > 0) rows.push({ groupId, heading: name, count: members.length });
    members.forEach((contact, index) =>
      rows.push({ groupId, contact, first: index === 0, last: index === members.length - 1 }),
    );
  }
  return rows;
}
