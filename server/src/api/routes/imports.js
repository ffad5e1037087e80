import { calendarLimits } from '@turna/common/limits';
import { calendarImport } from '@turna/common/schemas/calendar';
import { byId } from '@turna/common/schemas/fields';
import * as schemas from '@turna/common/schemas/imports';
import {
  importCalendarFor,
  listImports,
  listLatest,
  startImapImport,
  startMboxImport,
  stopImport,
} from '../../services/imports/imports.js';
import { receivePart } from '../../services/imports/parts.js';
import { readFormFile } from '../formFile.js';
import { bytesOf } from '../rawBody.js';

export const importRoutes = [
  {
    method: 'get',
    path: '/admin/imports',
    summary: "Each mailbox's running or latest import",
    gives: schemas.mailImports,
    handle: (context, { actor }) => listLatest(context, actor),
  },
  {
    method: 'get',
    path: '/admin/mailboxes/:id/imports',
    summary: "The imports into a user's mailbox, newest first",
    params: byId,
    gives: schemas.mailImports,
    handle: (context, { actor, params }) => listImports(context, actor, params.id),
  },
  {
    method: 'post',
    path: '/admin/mailboxes/:id/imports/imap',
    summary: 'Start bringing mail over from an IMAP account',
    params: byId,
    body: schemas.imapAccount,
    gives: schemas.mailImport,
    status: 201,
    handle: (context, { actor, params, body }) => startImapImport(context, actor, params.id, body),
  },
  {
    method: 'post',
    path: '/admin/mailboxes/:id/imports/mbox',
    summary: 'Announce an mbox file, whose parts follow',
    params: byId,
    body: schemas.mboxFile,
    gives: schemas.mailImport,
    status: 201,
    handle: (context, { actor, params, body }) => startMboxImport(context, actor, params.id, body),
  },
  {
    method: 'post',
    path: '/admin/mailboxes/:id/imports/calendar',
    summary: "Add the events of a multipart `file` in iCalendar to a user's calendar",
    params: byId,
    gives: calendarImport,
    async handle(context, { actor, params, request }) {
      const bytes = await readFormFile(request, calendarLimits.importBytes);
      return importCalendarFor(context, actor, params.id, bytes);
    },
  },
  {
    method: 'put',
    path: '/admin/imports/:id/parts/:number',
    summary: 'Send 8 MB of an mbox file, as application/octet-stream. Parts count from 0',
    params: schemas.byPart,
    gives: schemas.mailImport,
    handle: (context, { actor, params, request }) =>
      receivePart(context, actor, { ...params, ...bytesOf(request) }),
  },
  {
    method: 'post',
    path: '/admin/imports/:id/stop',
    summary: 'Stop an import, keeping what has come over',
    params: byId,
    gives: schemas.mailImport,
    handle: (context, { actor, params }) => stopImport(context, actor, params.id),
  },
].map((route) => ({ ...route, access: 'admin' }));
