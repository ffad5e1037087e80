import { randomUUID } from 'node:crypto';
import { doors } from '@turna/dev/harness/doors/doors';
import { expect } from 'vitest';

export const several = (count, item) => Array.from({ length: count }, (_, n) => item(n));

const number = (value) => value;
const text = (length) => ''.padEnd(length, 'şğüçöıabkz');
const ids = (count) => several(count, () => randomUUID());
const emails = (count) => several(count, (n) => `k${n}@b.example`);
const people = (count) => emails(count).map((email) => ({ email }));
const joined = (list) => (count) => list(count).join();

/** A limit of one field: a value at the limit draws no complaint about it, and one `step` further does. */
const field =
  (doorName, key, valueOf, step = 1) =>
  async (limit, { admin }) => {
    const door = doors.find(({ name }) => name === doorName);
    async function complaintAt(size) {
      const input = { [door.inputs.body ? 'body' : 'query']: { [key]: valueOf(size) } };
      const { status, body } = await door.knock(admin, { params: { id: randomUUID() }, ...input });
      expect(status).toBeLessThan(500);
      return body.error?.fields?.[key];
    }
    expect(await complaintAt(limit)).toBeUndefined();
    expect(await complaintAt(limit + step)).toMatch(/en (az|fazla)/i);
  };

export const fieldLimits = {
  'signInLimits.shortestPassword': field('POST /me/password', 'password', text, -1),
  'signInLimits.longestPassword': field('POST /me/password', 'password', text),
  'mailLimits.signatureLength': field('PATCH /me', 'signature', text),
  'mailboxLimits.folderNameLength': field('PATCH /folders/:id', 'name', text),
  'mailboxLimits.changedAtOnce': field('PATCH /messages', 'ids', ids),
  'mailboxLimits.alsoSwept': field('POST /folders/:id/read', 'alsoIds', ids),
  'mailboxLimits.bodiesAtOnce': field('GET /messages/bodies', 'ids', joined(ids)),
  'searchLimits.queryLength': field('GET /messages/search', 'q', text),
  'searchLimits.people': field('GET /messages/search', 'people', joined(emails)),
  'searchLimits.peopleLength': field('GET /messages/search', 'people', (n) => 'a'.repeat(n)),
  'sendingLimits.attachments': field('POST /messages/send', 'attachmentIds', ids),
  'sendingLimits.recipients': field('PUT /drafts/:id', 'to', people),
  'sendingLimits.subjectLength': field('POST /messages/send', 'subject', text),
  'sendingLimits.bodyLength': field('POST /messages/send', 'bodyText', text),
  'sendingLimits.outOfOfficeLength': field('PUT /me/out-of-office', 'text', text),
  'assistantLimits.todoLength': field('POST /todos', 'text', text),
  'assistantLimits.todoPeople': field('POST /todos', 'people', emails),
  'chatLimits.messageLength': field('message:send', 'text', text),
  'chatLimits.files': field('message:send', 'attachmentIds', ids),
  'chatLimits.shortestName': field('PATCH /channels/:id', 'name', text, -1),
  'chatLimits.longestName': field('PATCH /channels/:id', 'name', text),
  'chatLimits.descriptionLength': field('PATCH /channels/:id', 'description', text),
  'chatLimits.members': field('POST /channels/:id/members', 'memberIds', ids),
  'chatLimits.searchLength': field('GET /chat/search', 'q', text),
  'contactLimits.nameLength': field('PUT /contacts/:id', 'name', text),
  'contactLimits.notesLength': field('POST /contacts', 'notes', text),
  'contactLimits.valuesOfAKind': field('POST /contacts', 'emails', emails),
  'contactLimits.groups': field('POST /contacts', 'groupIds', ids),
  'importLimits.fileBytes': field('POST /admin/mailboxes/:id/imports/mbox', 'sizeBytes', number),
  'adminLimits.aliases': field('PATCH /admin/mailboxes/:id', 'aliases', emails),
  'adminLimits.smallestQuotaBytes': field('PATCH /admin/mailboxes/:id', 'quotaBytes', number, -1),
  'adminLimits.largestQuotaBytes': field('PATCH /admin/mailboxes/:id', 'quotaBytes', number),
  'adminLimits.groupAddressMembers': field('POST /admin/group-addresses', 'memberIds', ids),
  'adminLimits.groupNameLength': field('PUT /admin/groups/:id', 'name', text),
  'adminLimits.groupColleagues': field('POST /admin/groups', 'colleagueIds', ids),
  'listLimits.largestPage': field('GET /contacts', 'limit', number),
  'calendarLimits.titleLength': field('POST /events', 'title', text),
  'calendarLimits.locationLength': field('POST /events', 'location', text),
  'calendarLimits.notesLength': field('POST /events', 'notes', text),
  'calendarLimits.mostAttendees': field('POST /events', 'attendees', people),
  'calendarLimits.earliestReminderMinutes': field(
    'PUT /events/:id/reminder',
    'reminderMinutes',
    number,
  ),
};
