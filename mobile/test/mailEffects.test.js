import fc from 'fast-check';
import { foldersAfter, listAfter, messageAfter } from '../src/api/mail/effects';

const FOLDERS = ['inbox', 'archive', 'trash'];
const PRIORITIES = ['important', 'other', 'canWait'];

const folderId = fc.constantFrom(...FOLDERS);
const priority = fc.constantFrom(...PRIORITIES);
const mailbox = fc
  .array(fc.record({ folderId, priority, read: fc.boolean() }))
  .map((rows) =>
    rows.map((row, index) => ({ ...row, id: `${index}`, receivedAt: '', changeNo: 1 })),
  );
const step = fc.record({
  kind: fc.constantFrom(
    'changeMessages',
    'changeMessages',
    'deleteMessages',
    'emptyFolder',
    'markFolderRead',
  ),
  folderId,
  count: fc.nat(3),
  changes: fc.record({ folderId, priority, read: fc.boolean() }, { requiredKeys: [] }),
});

function counted(id, messages) {
  const held = messages.filter((message) => message.folderId === id);
  const unread = held.filter(({ read }) => !read);
  const ofPriority = (name) => [name, unread.filter((message) => message.priority === name).length];
  return {
    id,
    totalCount: held.length,
    unreadCount: unread.length,
    unreadByPriority: Object.fromEntries(PRIORITIES.map(ofPriority)),
  };
}

test('however many writes wait, the counts, the lists and each message agree', () => {
  fc.assert(
    fc.property(mailbox, fc.array(step), (messages, steps) => {
      const writes = [];
      const shownIn = (id) =>
        listAfter(
          writes,
          { items: messages.filter((row) => row.folderId === id) },
          { folderId: id },
        ).items;

      for (const { kind, count, ...payload } of steps) {
        const chosen = kind.endsWith('Messages')
          ? shownIn(payload.folderId).slice(0, count)
          : undefined;
        writes.push({ kind, payload: { ...payload, messages: chosen, upTo: 1, alsoIds: [] } });
      }

      const countsOf = (rows) => FOLDERS.map((id) => counted(id, rows));
      const shown = foldersAfter(writes, countsOf(messages));
      expect(shown).toEqual(countsOf(FOLDERS.flatMap(shownIn)));
      expect(shown).toEqual(countsOf(messages.map((row) => messageAfter(writes, row))));
    }),
    { seed: 1923 },
  );
});
