import { contactLimits } from '@turna/common/limits';
import {
  contact,
  contactChanges,
  contactChangesQuery,
  contactDetails,
  contactGroup,
  contactImport,
  contactImportQuery,
  contactQuery,
  newContact,
} from '@turna/common/schemas/contacts';
import { byId, listOf } from '@turna/common/schemas/fields';
import { createContact, removeContact, saveContact } from '../../services/contacts/editing.js';
import { exportContacts, importContacts } from '../../services/contacts/files.js';
import { readGroups } from '../../services/contacts/groups.js';
import { listContacts, readContact, readContactChanges } from '../../services/contacts/reading.js';
import { formFile } from '../uploads.js';

export const contactRoutes = [
  {
    method: 'get',
    path: '/contacts',
    summary: 'Colleagues, and the external contacts that are mine or shared, in Turkish order',
    query: contactQuery,
    gives: listOf(contact),
    handle: (context, { actor, query }) => listContacts(context, actor, query),
  },
  {
    method: 'post',
    path: '/contacts',
    summary: 'Add an external contact',
    body: newContact,
    gives: contact,
    status: 201,
    refuses: {
      404: 'A contact with this id was deleted',
      409: 'The id is taken, or the address book is full',
    },
    handle: (context, { actor, body }) => createContact(context, actor, body),
  },
  {
    method: 'get',
    path: '/contacts/changes',
    summary: 'The external contacts that changed since a counter, or all of them',
    query: contactChangesQuery,
    gives: contactChanges,
    handle: (context, { actor, query }) => readContactChanges(context, actor, query),
  },
  {
    method: 'post',
    path: '/contacts/import',
    summary: 'Take in a vCard or CSV file',
    query: contactImportQuery,
    upload: formFile(contactLimits.importBytes),
    gives: contactImport,
    refuses: { 409: 'The address book is full' },
    handle: (context, { actor, query, file }) =>
      importContacts(context, actor, { ...query, bytes: file }),
  },
  {
    method: 'get',
    path: '/contacts/export',
    summary: 'All external contacts that I see, as one vCard file',
    costly: true,
    gives: 'download',
    handle: (context, { actor }) => exportContacts(context, actor),
  },
  {
    method: 'get',
    path: '/contacts/:id',
    summary: 'A colleague or an external contact',
    params: byId,
    gives: contact,
    handle: (context, { actor, params }) => readContact(context, actor, params.id),
  },
  {
    method: 'get',
    path: '/contacts/:id/vcard',
    summary: 'A colleague or an external contact as a vCard',
    params: byId,
    gives: 'download',
    handle: (context, { actor, params }) => exportContacts(context, actor, params.id),
  },
  {
    method: 'put',
    path: '/contacts/:id',
    summary: 'Replace the details of a contact of mine, or add it under this id',
    params: byId,
    body: contactDetails,
    gives: contact,
    refuses: {
      403: 'It is a colleague, or shared by someone else',
      409: 'The address book is full',
    },
    handle: (context, { actor, params, body }) => saveContact(context, actor, params.id, body),
  },
  {
    method: 'delete',
    path: '/contacts/:id',
    summary: 'Delete a contact of mine',
    params: byId,
    refuses: { 403: 'It is a colleague, or shared by someone else' },
    handle: (context, { actor, params }) => removeContact(context, actor, params.id),
  },
  {
    method: 'get',
    path: '/contact-groups',
    summary: "The organisation's groups, with the colleagues in each",
    gives: listOf(contactGroup),
    handle: (context, { actor }) => readGroups(context, actor),
  },
];
