// Each is checked by the schema that the real server's answers are checked by.
import { randomUUID } from 'node:crypto';
import { challenge, session } from '@turna/common/schemas/auth';
import { folder, message, messagePage } from '@turna/common/schemas/mail';
import { today } from '@turna/common/schemas/today';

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
