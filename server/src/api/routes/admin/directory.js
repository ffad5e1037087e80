import { contactLimits } from '@turna/common/limits';
import {
  contact,
  contactDetails,
  contactGroup,
  contactImport,
  groupDetails,
} from '@turna/common/schemas/contacts';
import { byId, listOf } from '@turna/common/schemas/fields';
import {
  exportSharedBook,
  importSharedBook,
  readSharedBook,
  removeSharedContact,
  saveSharedContact,
} from '../../../services/admin/sharedBook.js';
import { removeGroup, saveGroup } from '../../../services/contacts/groups.js';
import { formFile } from '../../uploads.js';

export const adminDirectoryRoutes = [
  {
    method: 'get',
    path: '/admin/contacts',
    summary: 'The shared address book, without any private contact',
    gives: listOf(contact),
    handle: (context, { actor }) => readSharedBook(context, actor),
  },
  {
    method: 'post',
    path: '/admin/contacts',
    summary: 'Add a shared contact',
    body: contactDetails,
    gives: contact,
    status: 201,
    refuses: { 409: 'The address book is full' },
    handle: (context, { actor, body }) => saveSharedContact(context, actor, body),
  },
  {
    method: 'post',
    path: '/admin/contacts/import',
    summary: 'Take a vCard or CSV file into the shared address book',
    upload: formFile(contactLimits.importBytes),
    gives: contactImport,
    refuses: { 409: 'The address book is full' },
    handle: (context, { actor, file }) => importSharedBook(context, actor, file),
  },
  {
    method: 'get',
    path: '/admin/contacts/export',
    summary: 'The shared address book as one vCard file',
    gives: 'download',
    handle: (context, { actor }) => exportSharedBook(context, actor),
  },
  {
    method: 'put',
    path: '/admin/contacts/:id',
    summary: 'Change a shared contact',
    params: byId,
    body: contactDetails,
    gives: contact,
    refuses: { 403: 'It is a colleague', 409: 'The address book is full' },
    handle: (context, { actor, params, body }) =>
      saveSharedContact(context, actor, body, params.id),
  },
  {
    method: 'delete',
    path: '/admin/contacts/:id',
    summary: 'Delete a shared contact',
    params: byId,
    refuses: { 403: 'It is a colleague' },
    handle: (context, { actor, params }) => removeSharedContact(context, actor, params.id),
  },
  {
    method: 'post',
    path: '/admin/groups',
    summary: 'Add a group',
    body: groupDetails,
    gives: contactGroup,
    status: 201,
    refuses: { 409: 'The name is taken' },
    handle: (context, { actor, body }) => saveGroup(context, actor, body),
  },
  {
    method: 'put',
    path: '/admin/groups/:id',
    summary: "Change a group's name and colleagues",
    params: byId,
    body: groupDetails,
    gives: contactGroup,
    refuses: { 409: 'The name is taken' },
    handle: (context, { actor, params, body }) => saveGroup(context, actor, { ...body, ...params }),
  },
  {
    method: 'delete',
    path: '/admin/groups/:id',
    summary: 'Delete a group; its people stay',
    params: byId,
    handle: (context, { actor, params }) => removeGroup(context, actor, params.id),
  },
];
