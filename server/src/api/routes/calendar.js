import { calendarLimits } from '@turna/common/limits';
import * as schemas from '@turna/common/schemas/calendar';
import { byId } from '@turna/common/schemas/fields';
import { answerEvent, setReminder } from '../../services/calendar/attending.js';
import { readAvailability } from '../../services/calendar/availability.js';
import { exportCalendar, importCalendar } from '../../services/calendar/files.js';
import { addOfferedEvents, readInvitation } from '../../services/calendar/incomingMail.js';
import { changeEvent, createEvent, deleteEvent } from '../../services/calendar/organising.js';
import { listEvents, readEvent, readHolidays } from '../../services/calendar/reading.js';
import { findInvitations, searchEvents } from '../../services/calendar/search.js';
import { formFile } from '../uploads.js';

export const calendarRoutes = [
  {
    method: 'get',
    path: '/events',
    summary: 'The events between two times, one item for each occurrence',
    query: schemas.eventsQuery,
    gives: schemas.eventPage,
    handle: (context, { actor, query }) => listEvents(context, actor, query),
  },
  {
    method: 'post',
    path: '/events',
    summary: 'Create an event and invite its attendees',
    body: schemas.newEvent,
    gives: schemas.event,
    status: 201,
    refuses: { 409: 'The id is taken' },
    handle: (context, { actor, body }) => createEvent(context, actor, body),
  },
  {
    method: 'post',
    path: '/events/availability',
    summary: 'When colleagues are busy on a day, and the first times that suit all',
    body: schemas.availabilityQuestion,
    gives: schemas.availability,
    handle: (context, { actor, body }) => readAvailability(context, actor, body),
  },
  {
    method: 'post',
    path: '/events/import',
    summary: 'Add the events of an iCalendar file, telling nobody',
    upload: formFile(calendarLimits.importBytes),
    gives: schemas.calendarImport,
    handle: (context, { actor, file }) => importCalendar(context, actor, file),
  },
  {
    method: 'get',
    path: '/events/search',
    summary: 'Search my calendar: coming events first, then past ones',
    query: schemas.eventSearch,
    costly: true,
    gives: schemas.eventPage,
    handle: (context, { actor, query }) => searchEvents(context, actor, query),
  },
  {
    method: 'get',
    path: '/events/invitations',
    summary: 'The invitations of the coming year that I have not answered',
    gives: schemas.eventPage,
    handle: (context, { actor }) => findInvitations(context, actor),
  },
  {
    method: 'get',
    path: '/events/export',
    summary: "The user's calendar as an iCalendar file",
    costly: true,
    gives: 'download',
    handle: (context, { actor }) => exportCalendar(context, actor),
  },
  {
    method: 'get',
    path: '/events/:id',
    summary: 'An event, or one occurrence of it',
    params: byId,
    query: schemas.whichOccurrence,
    gives: schemas.event,
    handle: (context, { actor, params, query }) => readEvent(context, actor, params.id, query),
  },
  {
    method: 'patch',
    path: '/events/:id',
    summary: 'Change an event, or one occurrence of it, as its organiser',
    params: byId,
    body: schemas.eventChange,
    gives: schemas.event,
    refuses: { 403: 'The caller is only invited' },
    handle: (context, { actor, params, body }) => changeEvent(context, actor, params.id, body),
  },
  {
    method: 'delete',
    path: '/events/:id',
    summary: 'Cancel an event, or one occurrence of it, as its organiser',
    params: byId,
    query: schemas.whichOccurrence,
    refuses: { 403: 'The caller is only invited' },
    handle: (context, { actor, params, query }) => deleteEvent(context, actor, params.id, query),
  },
  {
    method: 'post',
    path: '/events/:id/rsvp',
    summary: 'Answer an invitation, and mail the answer to its organiser',
    params: byId,
    body: schemas.rsvp,
    gives: schemas.event,
    handle: (context, { actor, params, body }) => answerEvent(context, actor, params.id, body),
  },
  {
    method: 'put',
    path: '/events/:id/reminder',
    summary: 'Set how long before an event the user is reminded',
    params: byId,
    body: schemas.reminderChange,
    handle: (context, { actor, params, body }) => setReminder(context, actor, params.id, body),
  },
  {
    method: 'get',
    path: '/messages/:id/invitation',
    summary: "What came of a mail's calendar part, and its event",
    params: byId,
    gives: schemas.mailInvitation,
    handle: (context, { actor, params }) => readInvitation(context, actor, params.id),
  },
  {
    method: 'post',
    path: '/messages/:id/events',
    summary: "Add the events of a mail's calendar files that invite nobody, such as a ticket's",
    params: byId,
    gives: schemas.calendarImport,
    handle: (context, { actor, params }) => addOfferedEvents(context, actor, params.id),
  },
  {
    method: 'get',
    path: '/holidays',
    summary: "The organisation's holidays",
    query: schemas.holidaysQuery,
    gives: schemas.holidayList,
    handle: (context, { actor, query }) => readHolidays(context, actor, query),
  },
];
