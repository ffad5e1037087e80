import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { withLiveMessage } from '../src/api/chat/historyRules';
import { chatKeys } from '../src/api/chat/keys';
import { followChat } from '../src/api/chat/live';
import { syncHistory } from '../src/api/chat/syncHistory';

const PAGE = 3;

/** One channel as the server keeps it, behind the two calls that a history makes. */
function createChannel() {
  const channel = { messages: [], changeNo: 0 };
  channel.change = (index = channel.messages.length) => {
    const changeNo = (channel.changeNo += 1);
    const message = { id: index, parentId: null, position: changeNo, ...channel.messages[index] };
    return (channel.messages[index] = { ...message, changeNo });
  };
  channel.get = async (path, { params: { since, before = Infinity } }) => {
    const { messages, changeNo } = channel;
    if (path.endsWith('/changes'))
      return { items: messages.filter((message) => message.changeNo > since), changeNo };
    const older = messages.filter(({ position }) => position < before);
    const nextCursor = older.length > PAGE ? 'more' : null;
    return {
      items: older.slice(-PAGE).reverse(),
      nextCursor,
      hasNewer: false,
      parent: null,
      changeNo,
    };
  };
  return channel;
}

const step = fc.tuple(
  fc.constantFrom('send', 'send', 'edit', 'hear', 'hear', 'page', 'sync'),
  fc.nat(),
);

test('whichever events are lost, repeated or late, a history ends up as the server has it', async () => {
  async function play(earlier, steps) {
    const channel = createChannel();
    const events = Array.from({ length: earlier + 1 }, () => channel.change());
    const sync = (held) => syncHistory(channel, { channelId: 'c' }, () => held);
    let history = await sync();
    const expectCurrent = () =>
      expect(history.items).toEqual(
        channel.messages.slice(history.hasOlder ? -history.items.length : 0),
      );

    for (const [kind, pick] of steps) {
      if (kind === 'send') events.push(channel.change());
      if (kind === 'edit') events.push(channel.change(pick % channel.messages.length));
      if (kind === 'hear')
        history = withLiveMessage(history, events.at(-1 - (pick % 3)) ?? events[0]);
      if (kind === 'page') history = await sync({ ...history, wanted: 'older' });
      if (kind === 'sync') history = await sync(history);
      if (history.changeNo === channel.changeNo) expectCurrent();
    }
    history = await sync(history);
    expectCurrent();
  }

  await fc.assert(fc.asyncProperty(fc.nat(9), fc.array(step, { size: 'medium' }), play), {
    seed: 1923,
  });
});

test('a read mark from the socket clears the count, and keeps the rest of its channel', () => {
  const queryClient = new QueryClient();
  const listeners = {};
  const channel = {
    id: 'c',
    lastMessage: { position: 2 },
    readPosition: 0,
    unreadCount: 2,
    unreadMentions: [],
    unreadReplies: [],
  };
  queryClient.setQueryData(chatKeys.channels, [channel]);
  followChat({ queryClient, socket: { on: (event, listener) => (listeners[event] = listener) } });
  listeners['chat:read']({ channelId: 'c', parentId: null, position: 2 });
  expect(queryClient.getQueryData(chatKeys.channels)).toEqual([
    { ...channel, readPosition: 2, unreadCount: 0 },
  ]);
});
