// Each is checked by the schema that the real server's answers are checked by.
import { randomUUID } from 'node:crypto';
import { challenge, session } from '@turna/common/schemas/auth';
import { channel, chatMessage } from '@turna/common/schemas/chat';
import { folder, message, messagePage } from '@turna/common/schemas/mail';
import { today } from '@turna/common/schemas/today';
import { colleague } from '@turna/common/schemas/users';

const [orgId, userId] = [randomUUID(), randomUUID()];

export const aChallenge = challenge.parse({
  pendingToken: 'pending',
  method: 'sms',
  sentTo: '••• 0101',
});

export const aSession = session.parse({
  token: 'token',
  expiresAt: '2027-02-06T06:41:00.000Z',
  user: {
    id: userId,
    orgId,
    organisation: {
      id: orgId,
      name: 'Kuzey Yapı',
      mailDomain: 'kuzey.example',
      storageSpaceId: 'space_1',
    },
    email: 'deniz@kuzey.example',
    displayName: 'Deniz Aksoy',
    title: null,
    phone: null,
    disabled: false,
    role: 'member',
    mfaEnabled: true,
    otherAddresses: [],
    locale: 'tr',
    timeZone: 'Europe/Istanbul',
    signature: 'Deniz Aksoy',
    notifications: { today: true, mail: true, chat: true, calendar: true },
  },
});

export const folders = Object.entries({
  inbox: 'Gelen Kutusu',
  sent: 'Gönderilenler',
  drafts: 'Taslaklar',
  archive: 'Arşiv',
  junk: 'Gereksiz',
  trash: 'Çöp Kutusu',
}).map(([kind, name]) =>
  folder.parse({
    id: randomUUID(),
    userId,
    name,
    kind,
    totalCount: 0,
    unreadCount: 0,
    unreadByPriority: { important: 0, other: 0, canWait: 0 },
  }),
);

export const aMessage = message.parse({
  id: randomUUID(),
  userId,
  folderId: folders[0].id,
  changeNo: 1,
  threadKey: '<1@mavikil.example>',
  from: { name: 'Selin Koç', email: 'selin@mavikil.example' },
  to: [{ name: null, email: aSession.user.email }],
  cc: [],
  bcc: [],
  replyTo: [],
  subject: 'Taşıma sözleşmesi',
  receivedAt: '2027-01-07T06:12:00.000Z',
  read: true,
  flagged: false,
  priority: 'important',
  priorityManual: false,
  aiSummary: 'İmza yarın bekleniyor.',
  aiStatus: 'done',
  attachments: [],
  state: 'received',
  bodyHtml: '<p>Sözleşmeyi yarın imzalar mısınız?</p>',
  bodyText: 'Sözleşmeyi yarın imzalar mısınız?',
  remoteImageCount: 0,
  trackers: [],
  inlineImages: [],
});

export const anInbox = messagePage.parse({ items: [aMessage], nextCursor: null, changeNo: 1 });

export const aToday = today.parse({
  summary: {
    id: randomUUID(),
    userId,
    date: '2027-01-07',
    status: 'ready',
    bullets: ['Selin Koç: İmza yarın bekleniyor.'],
    bulletLeads: ['Selin Koç'],
    bulletSources: [[aMessage.id]],
    sources: [aMessage],
    arrivedCount: 1,
    newCount: 0,
    sourceMessageIds: [aMessage.id],
    regenCount: 0,
    builtAt: '2027-01-07T06:30:00.000Z',
  },
  todos: [
    {
      id: randomUUID(),
      userId,
      messageId: aMessage.id,
      text: 'Sözleşmeyi imzala',
      people: ['Selin Koç'],
      dueDate: '2027-01-08',
      done: false,
    },
  ],
  alerts: [],
  toAnswer: [],
  awaited: [],
  events: [],
});

export const me = aSession.user;

export const ayse = colleague.parse({
  ...me,
  id: randomUUID(),
  displayName: 'Ayşe Demir',
  email: 'ayse@kuzey.example',
});
const createdAt = '2027-01-07T06:00:00.000Z';

export const aChannel = channel.parse({
  id: randomUUID(),
  orgId: me.orgId,
  type: 'channel',
  name: 'operasyon',
  description: null,
  memberIds: [me.id, ayse.id],
  createdBy: me.id,
  createdAt,
  changeNo: 0,
  lastMessage: null,
  muted: false,
  readPosition: 0,
  unreadCount: 0,
  unreadMentions: [],
  unreadReplies: [],
});

export const messageAt = (position, given) =>
  chatMessage.parse({
    id: randomUUID(),
    channelId: aChannel.id,
    authorId: me.id,
    parentId: null,
    position,
    changeNo: position,
    attachments: [],
    reactions: {},
    replyCount: 0,
    replierIds: [],
    lastReplyAt: null,
    createdAt,
    editedAt: null,
    deleted: false,
    ...given,
  });

export const MEETING_LINK = 'https://us02web.zoom.us/j/123';

export const anEvent = {
  id: randomUUID(),
  orgId,
  organiserId: userId,
  organiser: { userId, email: me.email, name: 'Deniz Aksoy' },
  title: 'Bütçe',
  location: null,
  notes: `Gündem: https://belge.example/1\nKatılın <${MEETING_LINK}>`,
  conferenceUrl: null,
  busy: null,
  allDay: false,
  start: '2027-01-07T11:00:00.000Z',
  end: '2027-01-07T12:00:00.000Z',
  attendees: [],
  response: null,
  reminderMinutes: 15,
  timeZone: me.timeZone,
  repeat: null,
  occurrence: null,
  series: null,
};
