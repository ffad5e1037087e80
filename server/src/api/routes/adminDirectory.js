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
} from '../../services/admin/sharedBook.js';
import { removeGroup, saveGroup } from '../../services/contacts/groups.js';
import { readFormFile } from '../formFile.js';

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
    handle: (context, { actor, body }) => saveSharedContact(context, actor, body),
  },
  {
    method: 'post',
    path: '/admin/contacts/import',
    summary: 'Take a vCard or CSV file into the shared address book',
    gives: contactImport,
    handle: async (context, { actor, request }) =>
      importSharedBook(context, actor, await readFormFile(request, contactLimits.importBytes)),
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
    handle: (context, { actor, params, body }) =>
      saveSharedContact(context, actor, body, params.id),
  },
  {
    method: 'delete',
    path: '/admin/contacts/:id',
    summary: 'Delete a shared contact',
    params: byId,
    handle: (context, { actor, params }) => removeSharedContact(context, actor, params.id),
  },
  {
    method: 'post',
    path: '/admin/groups',
    summary: 'Add a group',
    body: groupDetails,
    gives: contactGroup,
    status: 201,
    handle: (context, { actor, body }) => saveGroup(context, actor, body),
  },
  {
    method: 'put',
    path: '/admin/groups/:id',
    summary: "Change a group's name and colleagues",
    params: byId,
    body: groupDetails,
    gives: contactGroup,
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
