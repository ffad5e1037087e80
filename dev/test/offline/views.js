// The same summary of a user's data, taken from the server's answers or from the device's cache.
import { QueryObserver } from '@tanstack/react-query';
import { chatKeys } from '@turna/mobile/src/api/chat/keys';
import { syncHistory } from '@turna/mobile/src/api/chat/syncHistory';
import { listFiltersOf, listQuery } from '@turna/mobile/src/api/mail/queries';
import { inHours } from './actions.js';

/** A doubled row shows as a list. */
const byId = (items, valueOf) =>
  Object.fromEntries(
    items.map((item) => {
      const copies = items.filter(({ id }) => id === item.id).map(valueOf);
      return [item.id, copies.length > 1 ? copies : copies[0]];
    }),
  );

function summarise(world, { me, folders, rows, todos, contacts, events, channels, chat }) {
  const inState = (state) => rows.filter((row) => row.state === state);
  const except = (items, id) => items.filter((item) => item.id !== id);
  const unreadIn = ({ id }) => rows.filter((row) => row.folderId === id && !row.read).length;
  const ownFolders = folders.filter(({ kind }) => kind === 'custom');
  return {
    signature: me.signature,
    folders: byId(ownFolders, ({ name }) => name),
    miscounted: folders.filter((folder) => folder.unreadCount !== unreadIn(folder)),
    mail: byId(inState('received'), ({ folderId, read, flagged, priority }) => ({
      folderId,
      read,
      flagged,
      priority,
    })),
    drafts: byId(inState('draft'), ({ subject }) => subject),
    sent: byId(inState('sent'), (row) => ({ subject: row.subject, files: row.attachments.length })),
    todos: byId(todos, ({ text, done }) => ({ text, done })),
    contacts: byId(contacts, ({ name }) => name),
    events: byId(except(events, world.invitationId), ({ title }) => title),
    response: events.find(({ id }) => id === world.invitationId).response,
    channels: byId(except(channels, world.channelId), ({ lastMessage }) => lastMessage?.text),
    chat: chat
      .filter(({ deleted }) => !deleted)
      .map(({ id, text, reactions, attachments }) => ({
        id,
        text,
        liked: '👍' in reactions,
        files: attachments.length,
      })),
  };
}

export async function onServer(world) {
  const { user, channelId } = world;
  const list = async (path) => (await user.get(path)).items;
  const folders = await list('/folders');
  const lists = await Promise.all(folders.map(({ id }) => list(`/messages?folderId=${id}`)));
  return summarise(world, {
    me: await user.get('/me'),
    folders,
    rows: lists.flat(),
    todos: (await user.get('/today')).todos,
    contacts: await list('/contacts?kind=external'),
    events: await list(`/events?from=${inHours(0)}&to=${inHours(100)}`),
    channels: await list('/channels'),
    chat: (await list(`/channels/${channelId}/messages`)).reverse(),
  });
}

const historyKey = (channelId) => chatKeys.history({ channelId, parentId: null });

/** Follows the channel's history, as its open screen would. */
export function openConversation({ device, channelId }) {
  const { http, queryClient } = device.session();
  const queryKey = historyKey(channelId);
  const queryFn = () => syncHistory(http, { channelId }, () => queryClient.getQueryData(queryKey));
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});
}

export async function onDevice(world) {
  const { device, channelId } = world;
  const session = device.session();
  const folders = device.cached('mail', 'folders');
  const lists = await Promise.all(
    folders
      .flatMap(listFiltersOf)
      .map((filter) => session.queryClient.ensureQueryData(listQuery(session, filter))),
  );
  return summarise(world, {
    me: device.state().account.user,
    folders,
    rows: lists.flatMap(({ items }) => items),
    todos: device.cached('today').todos,
    contacts: device.cached('contacts', 'book').items,
    events: device.cached('events', 'near').items,
    channels: device.cached('chat', 'channels'),
    chat: device.cached(...historyKey(channelId)).items,
  });
}
