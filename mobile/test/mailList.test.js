import fc from 'fast-check';
import { newestRowsOf, syncList } from '../src/api/mail/syncList';

const PAGE = 3;
const sortKey = (message) => message.receivedAt + message.id;

/** A mailbox in memory that answers the two calls a list makes. */
function createMailbox() {
  const messages = new Map();
  let changeNo = 0;
  const inbox = () =>
    [...messages.values()]
      .filter(({ folderId }) => folderId === 'inbox')
      .sort((a, b) => sortKey(b).localeCompare(sortKey(a)));

  async function get(path, { params: { since, cursor } }) {
    const changed = [...messages.values()].filter((message) => message.changeNo > since);
    if (path === '/messages/changes')
      return {
        items: changed.filter(({ folderId }) => folderId),
        removedIds: changed.filter(({ folderId }) => !folderId).map(({ id }) => id),
        changeNo,
      };
    const rest = inbox().filter((message) => !cursor || sortKey(message) < cursor);
    return {
      items: rest.slice(0, PAGE),
      nextCursor: rest.length > PAGE ? sortKey(rest[PAGE - 1]) : null,
      changeNo,
    };
  }

  function put({ number, folderId }) {
    changeNo += 1;
    messages.set(number, { id: `${number}`, receivedAt: `${number % 5}`, folderId, changeNo });
  }

  return { get, put, inbox };
}

test("after any arrivals, moves, deletions and paging, a cached list is the start of the server's", async () => {
  const change = fc.record({
    number: fc.integer({ min: 10, max: 30 }),
    folderId: fc.constantFrom('inbox', 'inbox', 'inbox', 'archive', null),
  });
  const rounds = fc.array(fc.record({ changes: fc.array(change), scrolls: fc.boolean() }), {
    minLength: 1,
  });

  await fc.assert(
    fc.asyncProperty(rounds, async (steps) => {
      const mailbox = createMailbox();
      let list = { items: [], changeNo: 0, wanted: PAGE };
      for (const { changes, scrolls } of steps) {
        changes.forEach(mailbox.put);
        if (scrolls) list = { ...list, wanted: list.items.length + PAGE };
        list = await syncList(mailbox, { folderId: 'inbox' }, list);
        expect(list.items).toEqual(
          mailbox.inbox().slice(0, list.nextCursor ? list.items.length : undefined),
        );
        expect(list.items.length).toBeGreaterThanOrEqual(
          Math.min(list.wanted, mailbox.inbox().length),
        );
      }
    }),
    { seed: 1923 },
  );
});

test('of a long list only the top is saved, and paging on from that skips no mail', async () => {
  const mailbox = createMailbox();
  const filter = { folderId: 'inbox' };
  for (let number = 100; number < 530; number += 1) mailbox.put({ number, ...filter });
  const top = await syncList(mailbox, filter);
  const long = await syncList(mailbox, filter, { ...top, wanted: 420 });
  const saved = newestRowsOf(long);
  expect(saved.items).toHaveLength(400);
  expect((await syncList(mailbox, filter, saved)).items).toEqual(long.items);
});
