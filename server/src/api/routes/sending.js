import { byId } from '@turna/common/schemas/fields';
import {
  draft,
  draftContent,
  outgoingMail,
  outOfOffice,
  sentMail,
} from '@turna/common/schemas/sending';
import {
  discardDraft,
  readDraft,
  saveDraft,
  sendMail,
} from '../../services/mail/outgoing/drafts.js';
import { readOutOfOffice, setOutOfOffice } from '../../services/mail/outgoing/outOfOffice.js';

// A send or a save gives null for a mail that was sent earlier and has since been deleted.
export const sendingRoutes = [
  {
    method: 'post',
    path: '/messages/send',
    summary: 'Send a mail. A repeat succeeds and sends nothing, unless the mail had failed',
    body: outgoingMail,
    gives: sentMail.nullable(),
    refuses: { 404: 'No such `original`', 409: 'The id is taken' },
    handle: (context, { actor, body }) => sendMail(context, actor, body),
  },
  {
    method: 'get',
    path: '/drafts/:id',
    summary: 'A draft or a failed mail, as it is edited',
    params: byId,
    gives: draft,
    handle: (context, { actor, params }) => readDraft(context, actor, params.id),
  },
  {
    method: 'put',
    path: '/drafts/:id',
    summary: 'Save a draft. A mail that has been sent stays as it is',
    params: byId,
    body: draftContent,
    gives: draft.nullable(),
    refuses: { 409: 'The id is taken' },
    handle: (context, { actor, params, body }) => saveDraft(context, actor, params.id, body),
  },
  {
    method: 'delete',
    path: '/drafts/:id',
    summary: 'Discard a draft or a failed mail for good',
    params: byId,
    handle: (context, { actor, params }) => discardDraft(context, actor, params.id),
  },
  {
    method: 'get',
    path: '/me/out-of-office',
    summary: 'My out-of-office reply',
    gives: outOfOffice,
    handle: (context, { actor }) => readOutOfOffice(context, actor),
  },
  {
    method: 'put',
    path: '/me/out-of-office',
    summary: 'Set my out-of-office reply',
    body: outOfOffice,
    gives: outOfOffice,
    handle: (context, { actor, body }) => setOutOfOffice(context, actor, body),
  },
];
