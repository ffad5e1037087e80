import { calendarLimits, importLimits } from '@turna/common/limits';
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
} from '../../../services/imports/imports.js';
import { receivePart } from '../../../services/imports/parts.js';
import { formFile, rawFile } from '../../uploads.js';

export const adminImportRoutes = [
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
    summary: "The imports into a mailbox, which has its user's id, newest first",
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
    refuses: {
      400: 'Signing in there failed. The code, such as `wrongPassword`, says why',
      409: 'An import over IMAP is running already',
    },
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
    summary: "Add the events of an iCalendar file to a user's calendar",
    params: byId,
    upload: formFile(calendarLimits.importBytes),
    gives: calendarImport,
    handle: (context, { actor, params, file }) =>
      importCalendarFor(context, actor, params.id, file),
  },
  {
    method: 'put',
    path: '/admin/imports/:id/parts/:number',
    summary: 'Send 8 MB of an mbox file. Parts count from 0, and the last starts the import',
    params: schemas.byPart,
    upload: rawFile(importLimits.partBytes),
    gives: schemas.mailImport,
    refuses: { 409: 'The import was stopped' },
    handle: (context, { actor, params, file }) =>
      receivePart(context, actor, { ...params, ...file }),
  },
  {
    method: 'post',
    path: '/admin/imports/:id/stop',
    summary: 'Stop an import, keeping what has come over',
    params: byId,
    gives: schemas.mailImport,
    handle: (context, { actor, params }) => stopImport(context, actor, params.id),
  },
];
