import { samples } from '../samples.js';
import { HOUR, PRIVATE } from '../world.js';
import { formWith, on, own, SEEN_ONLY, TAKEN_ID } from './shapes.js';

/** A call that would create a thing under the id of an existing one. */
const inPlaceOf =
  (kind, body) =>
  async ({ idOf }) => ({ body: { ...body, id: await idOf[kind]() }, ...TAKEN_ID });

/** Today, the calendar and contacts. */
export const planningCalls = {
  'PATCH /today/messages/:id': on('mail', { body: { dismissed: true } }),
  'POST /todos': [
    async ({ idOf }) => ({ body: { text: 'Ara', chatMessageId: await idOf.chatMessage() } }),
    inPlaceOf('todo', { text: 'Ara' }),
  ],
  'PATCH /todos/:id': on('todo', { body: { done: true } }),

  'GET /events': own({ query: { from: '2031-03-01', to: '2031-04-01' } }),
  'GET /events/search': own({ query: { q: PRIVATE } }),
  'POST /events': [
    own({ body: { title: 'Sayım', ...HOUR } }),
    inPlaceOf('event', { title: 'Sayım', ...HOUR }),
  ],
  'POST /events/availability': async ({ owner, idOf }) => ({
    body: { userIds: [owner.id], day: '2031-03-12', minutes: 30, eventId: await idOf.event() },
    others: [200],
  }),
  'POST /events/import': own({ body: formWith(samples.iCalendar) }),
  'GET /events/:id': on('event'),
  'PATCH /events/:id': [
    on('event', { body: { title: 'Sayım' } }),
    on('allHands', { body: { title: 'Sayım' }, ...SEEN_ONLY }),
  ],
  'DELETE /events/:id': [on('event'), on('allHands', SEEN_ONLY)],
  'POST /events/:id/rsvp': on('invitation', { body: { response: 'accepted' } }),
  'PUT /events/:id/reminder': on('event', { body: { reminderMinutes: 5 } }),
  'GET /messages/:id/invitation': on('mail'),
  'POST /messages/:id/events': on('mail'),
  'GET /holidays': own(),

  'GET /contacts': own({ query: { q: PRIVATE } }),
  'GET /contacts/changes': own(),
  'POST /contacts': [
    own({ body: { name: 'Selin Koç' } }),
    inPlaceOf('contact', { name: 'Selin Koç' }),
  ],
  'POST /contacts/import': own({ body: formWith(samples.vCard) }),
  'GET /contacts/:id': on('contact'),
  'GET /contacts/:id/vcard': on('contact'),
  'PUT /contacts/:id': [
    on('contact', { body: { name: 'Selin Koç' }, rivals: 'own' }),
    on('contactForAll', { body: { name: 'Selin Koç' }, ...SEEN_ONLY, rivals: 'own' }),
  ],
  'DELETE /contacts/:id': [on('contact'), on('contactForAll', SEEN_ONLY)],
};
