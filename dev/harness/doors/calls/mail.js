import { randomUUID } from 'node:crypto';
import { PRIVATE, unique } from '../world.js';
import { bytes, CROSSED, on, own, TAKEN_ID } from './shapes.js';

const LETTER = { to: [{ email: 'hans@kunde.example' }], subject: 'Teklif' };

/** Each way in which a mail that is being written can name something else. */
const borrowings = [
  async ({ idOf }) => ({ original: { mode: 'forward', messageId: await idOf.mail() } }),
  async ({ idOf }) => ({ attachmentIds: [await idOf.upload()] }),
  async ({ make }) => ({ attachmentIds: [(await make.mail()).attachments[0].id] }),
].map((borrow) => async (world) => ({
  params: { id: randomUUID() },
  body: { ...LETTER, ...(await borrow(world)) },
  others: [400, 404],
}));

async function onTrash({ owner, make }) {
  await make.mail('trash');
  return { params: { id: (await owner.folder('trash')).id }, body: {} };
}

export const mailCalls = {
  'GET /messages': async ({ make }) => ({ query: { folderId: (await make.mail()).folderId } }),
  'GET /messages/changes': own({ query: { since: 0 } }),
  'GET /messages/search': [
    own({ query: { q: PRIVATE } }),
    async ({ make }) => ({ query: { q: PRIVATE, folderId: (await make.mail()).folderId } }),
  ],
  'GET /messages/bodies': async ({ idOf }) => ({
    query: { ids: await idOf.mail() },
    others: [200],
  }),
  'PATCH /messages': async ({ idOf }) => ({ body: { ids: [await idOf.mail()], flagged: true } }),
  'POST /messages/delete': async ({ idOf }) => ({
    body: { ids: [await idOf.mail('trash')] },
    others: [200],
  }),
  'GET /messages/:id': on('mail'),
  'GET /messages/:id/row': on('mail'),
  'GET /messages/:id/conversation': on('mail'),
  'GET /messages/:id/images/:number': on('mail', { params: { number: 0 } }),
  'PATCH /messages/:id': [
    on('mail', { body: { flagged: true } }),
    async ({ idOf, partner }) => ({
      params: { id: await idOf.mail() },
      body: { folderId: (await partner.folder('inbox')).id },
      ...CROSSED,
    }),
  ],
  'POST /messages/:id/priority': on('mail', { body: { priority: 'canWait' } }),
  'POST /messages/:id/reply-drafts': on('mail'),
  'POST /messages/:id/verify': on('mail'),
  'GET /attachments/:id': async ({ make }) => ({
    params: { id: (await make.mail()).attachments[0].id },
  }),
  'PUT /sender-rules': own({ body: { email: 'hans@kunde.example', rule: 'blocked' } }),

  'POST /folders': async ({ idOf }) => ({
    body: { id: await idOf.folder(), name: 'Gümrük' },
    ...TAKEN_ID,
  }),
  'PATCH /folders/:id': (world) => on('folder', { body: { name: unique() } })(world),
  'DELETE /folders/:id': on('folder'),
  'POST /folders/:id/read': onTrash,
  'POST /folders/:id/empty': onTrash,

  'PUT /uploads/:id': on('upload', {
    query: { fileName: 'not.txt' },
    body: bytes('not'),
    ...TAKEN_ID,
  }),
  'POST /messages/send': [
    ...borrowings,
    async ({ idOf }) => ({ body: { ...LETTER, id: await idOf.draft() }, ...TAKEN_ID }),
    ({ owner }) => ({ body: { ...LETTER, fromEmail: owner.email }, others: [400] }),
  ],
  'GET /drafts/:id': on('draft'),
  'PUT /drafts/:id': [on('draft', { body: LETTER, ...TAKEN_ID }), ...borrowings],
  'DELETE /drafts/:id': on('draft'),
  'PUT /me/out-of-office': own({ body: { enabled: false, text: 'İzindeyim' } }),
};
