// What a user does in each area. An action queues its write as the screens would, and notes in
// `wanted` what must come of it. `n` makes its choices, and `word` is new each time.
import { randomUUID } from 'node:crypto';

export const BUYER = 'hans@kunde.example';
export const GUEST = 'misafir@kunde.example';
const HOUR_MS = 3_600_000;

const pick = (items, n) => items[n % items.length];
const oneOf = (record, n) => pick(Object.keys(record), n);
/** An existing id two times in three, else a new one. */
const oldOrNew = (record, n) => (n % 3 > 0 && oneOf(record, n)) || randomUUID();

export const inHours = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();

export const aTodo = (id, text) => ({ id, text, people: [], dueDate: null, done: false });

export const aDraft = (id, subject, more) => ({
  draft: {
    id,
    subject,
    to: [{ name: null, email: BUYER }],
    bodyText: subject,
    attachments: [],
    ...more,
  },
  writtenAt: inHours(0),
});

function filesFor(device, n, word) {
  if (n % 2) return [];
  const id = randomUUID();
  device.files.set(id, Buffer.from(word));
  return [{ id, fileName: `${word}.txt`, mimeType: 'text/plain', sizeBytes: word.length }];
}

function changeMail({ device, wanted, rows }, n, changes) {
  const row = pick(rows, n);
  const messages = [{ ...row, ...wanted.mail[row.id] }];
  Object.assign(wanted.mail[row.id], changes);
  return device.write('changeMessages', { messages, changes });
}

const mail = {
  markMail: (world, n) => changeMail(world, n, { read: n % 2 === 0, flagged: n % 5 < 2 }),
  prioritise: (world, n) =>
    changeMail(world, n, { priority: pick(['important', 'other', 'canWait'], n >> 2) }),

  async file(world, n, name) {
    const { device, wanted } = world;
    const id = oldOrNew(wanted.folders, n);
    await device.write(wanted.folders[id] ? 'renameFolder' : 'createFolder', { id, name });
    wanted.folders[id] = name;
    await changeMail(world, n >> 2, { folderId: id });
  },

  async deleteFolder({ device, wanted, trashId }, n) {
    const id = oneOf(wanted.folders, n);
    if (!id) return;
    delete wanted.folders[id];
    for (const row of Object.values(wanted.mail)) if (row.folderId === id) row.folderId = trashId;
    await device.write('deleteFolder', { id, trashId });
  },

  saveDraft({ device, wanted }, n, subject) {
    const id = oldOrNew(wanted.drafts, n);
    wanted.drafts[id] = subject;
    return device.write('saveDraft', aDraft(id, subject));
  },

  discardDraft({ device, wanted }, n) {
    const id = oldOrNew(wanted.drafts, n);
    delete wanted.drafts[id];
    return device.write('discardDraft', aDraft(id, ''));
  },

  sendMail({ device, wanted }, n, subject) {
    const id = oldOrNew(wanted.drafts, n);
    const attachments = filesFor(device, n, subject);
    delete wanted.drafts[id];
    wanted.sent[id] = { subject, files: attachments.length };
    return device.write('sendMail', aDraft(id, subject, { attachments }));
  },
};

const aChatMessage = (channelId, text, attachments = []) => ({
  id: randomUUID(),
  channelId,
  parentId: null,
  text,
  attachments,
});

const onChatMessage = (kind, change) => async (world, n, word) => {
  const { device, wanted, channelId } = world;
  const message = pick(wanted.chat, n);
  if (message)
    await device.write(kind, {
      channelId,
      messageId: message.id,
      ...change(message, word, wanted),
    });
};

const chat = {
  say({ device, wanted, channelId }, n, text) {
    const message = aChatMessage(channelId, text, filesFor(device, n, text));
    wanted.chat.push({ id: message.id, text, liked: false, files: message.attachments.length });
    return device.write('sendChatMessage', message);
  },
  reword: onChatMessage('editChatMessage', (message, text) => ({ text: (message.text = text) })),
  like: onChatMessage('reactToChatMessage', (message) => {
    message.liked = !message.liked;
    return { emoji: '👍', on: message.liked };
  }),
  unsay: onChatMessage('deleteChatMessage', (message, _word, wanted) => {
    wanted.chat = wanted.chat.filter((other) => other !== message);
  }),

  async openChannel({ device, wanted, user }, _n, name) {
    const channelId = randomUUID();
    wanted.channels[channelId] = name;
    await device.write('createChannel', { channelId, type: 'channel', name, memberIds: [user.id] });
    await device.write('sendChatMessage', aChatMessage(channelId, name));
  },
};

const removing = (kind, area) => async (world, n) => {
  const id = oneOf(world.wanted[area], n);
  delete world.wanted[area][id];
  if (id) await world.device.write(kind, { id });
};

const calendar = {
  saveEvent({ device, wanted }, n, title) {
    const id = oldOrNew(wanted.events, n);
    const isNew = !wanted.events[id];
    const whole = {
      title,
      start: inHours(48),
      end: inHours(49),
      allDay: false,
      attendees: [{ email: GUEST }],
    };
    const event = { ...whole, id, repeat: null, occurrence: null, timeZone: 'Europe/Istanbul' };
    wanted.events[id] = title;
    return device.write('saveEvent', { id, isNew, event, changes: isNew ? whole : { title } });
  },
  deleteEvent: removing('deleteEvent', 'events'),
  answer({ device, wanted, user, answers, invitationId: id }, n) {
    const others = ['accepted', 'tentative', 'declined'].filter((one) => one !== wanted.response);
    wanted.response = pick(others, n);
    answers.push(wanted.response);
    return device.write('answerEvent', { id, userId: user.id, response: wanted.response });
  },
};

export const actions = {
  ...mail,
  ...chat,
  ...calendar,

  saveTodo({ device, wanted }, n, text) {
    const id = oldOrNew(wanted.todos, n);
    const before = wanted.todos[id];
    const changes = n % 2 ? { text } : { done: !before?.done };
    const todo = { ...aTodo(id, text), ...before };
    wanted.todos[id] = before ? { ...before, ...changes } : { text, done: false };
    if (!before) return device.write('addTodo', { todo });
    return device.write(changes.text ? 'editTodo' : 'markTodo', { todo, changes });
  },

  saveContact({ device, wanted }, n, name) {
    const id = oldOrNew(wanted.contacts, n);
    wanted.contacts[id] = name;
    return device.write('saveContact', { id, name });
  },
  removeContact: removing('removeContact', 'contacts'),

  sign({ device, wanted }, _n, signature) {
    wanted.signature = signature;
    return device.write('setSignature', { signature });
  },
};
