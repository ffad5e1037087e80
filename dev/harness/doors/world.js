import { randomBytes, randomUUID } from 'node:crypto';
import { ImapFailure } from '@turna/server/gateways/imap';
import { chatter } from '../chat.js';
import { calendarMail } from '../invitations.js';
import { stripedPng } from '../png.js';

/** In all that only the owner and their partner may see. */
export const PRIVATE = 'gizlisir';
/** In all that only the company may see. */
export const INTERNAL = 'kurumici';
export const HOUR = { start: '2031-03-12T07:00:00Z', end: '2031-03-12T08:00:00Z' };
export const MBOX = `From x@y Mon Mar  4 07:05:00 2019\nSubject: Eski\n\nMerhaba\n`;

const PICTURE = stripedPng(64, 64);

/** Whatever host a call names, nothing is looked up or connected to. */
export const closedGateways = {
  remoteImages: { fetch: async () => PICTURE },
  imap: {
    connect: async () => ({
      listFolders: () => Promise.reject(new ImapFailure('wrongPassword')),
      close() {},
    }),
  },
};

export const unique = (word = 'ad') => `${word}-${randomBytes(4).toString('hex')}`;

function ownersThings(turna, { admin }, owner, partner) {
  const everyoneElse = async () =>
    (await admin.get('/admin/users')).items.filter(
      (user) => user.activated && !user.disabled && user.id !== owner.id,
    );

  const things = {
    async mail(folderKind) {
      const ticket = { UID: randomUUID(), SUMMARY: PRIVATE, DTSTART: '20310312T090000Z' };
      const subject = unique(PRIVATE);
      await turna.deliver({
        ...calendarMail(owner.email, 'PUBLISH', [ticket]),
        subject,
        html: `<p>${PRIVATE} raporunu yarın gönderir misiniz?</p><img src="https://mavikil.example/a.png">`,
        attachments: [{ filename: `${PRIVATE}.pdf`, content: PRIVATE }],
      });
      const mail = (await owner.mailIn('inbox')).find((one) => one.subject === subject);
      if (!folderKind) return mail;
      return owner.patch(`/messages/${mail.id}`, { folderId: (await owner.folder(folderKind)).id });
    },
    async upload() {
      const file = { fileName: `${PRIVATE}.png`, mimeType: 'image/png', content: PICTURE };
      return (await owner.upload(file)).body;
    },
    folder: () => owner.post('/folders', { name: unique(PRIVATE) }),
    draft: () => owner.put(`/drafts/${randomUUID()}`, { subject: PRIVATE, bodyText: PRIVATE }),
    todo: () => owner.post('/todos', { text: PRIVATE }),
    contact: () => owner.post('/contacts', { name: unique(PRIVATE) }),
    contactForAll: () => owner.post('/contacts', { name: unique(INTERNAL), shared: true }),
    event: () => owner.post('/events', { title: PRIVATE, ...HOUR, repeat: { rule: 'FREQ=DAILY' } }),
    invitation: () =>
      partner.post('/events', { title: PRIVATE, ...HOUR, attendees: [{ email: owner.email }] }),
    allHands: async () =>
      owner.post('/events', { title: INTERNAL, ...HOUR, attendees: await everyoneElse() }),
    hall: async () => owner.openChannel(unique(INTERNAL), ...(await everyoneElse())),
    channel: () => owner.openChannel(unique(PRIVATE), partner),
    chatMessage: async (more) => owner.say(await things.channel(), PRIVATE, more),
    sharedMail: async () => things.chatMessage({ mailId: (await things.mail()).id }),
    chatFile: async () =>
      (await things.chatMessage({ attachmentIds: [(await things.upload()).id] })).attachments[0],
  };
  return things;
}

function companysThings({ admin, detailsOf, domain }, partner) {
  let year = 2200;
  const things = {
    user: () => admin.post('/admin/users', detailsOf(unique(INTERNAL))),
    sharedContact: () => admin.post('/admin/contacts', { name: unique(INTERNAL) }),
    group: () => admin.post('/admin/groups', { name: unique(INTERNAL) }),
    holiday: () => admin.post('/admin/holidays', { date: `${(year += 1)}-01-01`, name: INTERNAL }),
    groupAddress: () =>
      admin.post('/admin/group-addresses', {
        email: `${unique()}@${domain}`,
        name: INTERNAL,
        memberIds: [partner.id],
      }),
    mboxImport: async () =>
      admin.post(`/admin/mailboxes/${(await things.user()).id}/imports/mbox`, {
        fileName: INTERNAL,
        sizeBytes: MBOX.length,
      }),
  };
  return things;
}

/** A company in which `make.todo()` and the like give a new thing, and `idOf.todo()` a new thing's id. */
export async function createWorld(turna) {
  const company = await turna.createCompany();
  const owner = await chatter(await company.addUser('Ayşe Demir'));
  const partner = await company.addUser('Can Yıldız');
  const make = {
    ...ownersThings(turna, company, owner, partner),
    ...companysThings(company, partner),
  };
  const idOf = Object.fromEntries(
    Object.keys(make).map((kind) => [kind, async (how) => (await make[kind](how)).id]),
  );
  return { turna, company, owner, partner, make, idOf };
}
