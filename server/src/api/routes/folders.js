import { byId, listOf } from '@turna/common/schemas/fields';
import {
  folder,
  folderChange,
  folderSweep,
  mailboxWritten,
  newFolder,
} from '@turna/common/schemas/mail';
import { createFolder, deleteFolder, renameFolder } from '../../services/mail/customFolders.js';
import { listFolders } from '../../services/mail/folders.js';
import { emptyFolder, markFolderRead } from '../../services/mail/organising.js';

export const folderRoutes = [
  {
    method: 'get',
    path: '/folders',
    summary: 'My folders, with their counts',
    gives: listOf(folder),
    handle: (context, { actor }) => listFolders(context, actor),
  },
  {
    method: 'post',
    path: '/folders',
    summary: 'Create a folder',
    body: newFolder,
    gives: folder,
    status: 201,
    refuses: { 409: 'The name or the id is taken, or there are too many folders' },
    handle: (context, { actor, body }) => createFolder(context, actor, body),
  },
  {
    method: 'patch',
    path: '/folders/:id',
    summary: 'Rename a folder that I created',
    params: byId,
    body: folderChange,
    gives: folder,
    refuses: { 409: 'The name is taken' },
    handle: (context, { actor, params, body }) => renameFolder(context, actor, params.id, body),
  },
  {
    method: 'delete',
    path: '/folders/:id',
    summary: 'Delete a folder that I created, moving its messages to Trash',
    params: byId,
    gives: mailboxWritten,
    handle: (context, { actor, params }) => deleteFolder(context, actor, params.id),
  },
  {
    method: 'post',
    path: '/folders/:id/read',
    summary: "Mark all of a folder's messages read",
    params: byId,
    body: folderSweep,
    gives: mailboxWritten,
    handle: (context, { actor, params, body }) => markFolderRead(context, actor, params.id, body),
  },
  {
    method: 'post',
    path: '/folders/:id/empty',
    summary: 'Delete for good all that is in Trash or Junk',
    params: byId,
    body: folderSweep,
    gives: mailboxWritten,
    handle: (context, { actor, params, body }) => emptyFolder(context, actor, params.id, body),
  },
];
