import { randomUUID } from 'node:crypto';
import { folderNameFault } from '@turna/common/folders';
import { mailboxLimits } from '@turna/common/limits';
import { conflict, idTaken, invalid } from '../../core/errors.js';
import {
  deleteFolderInto,
  insertCustomFolder,
  listFoldersWithCounts,
  updateFolderName,
} from '../../repositories/mail/folders.js';
import { beginMailboxChange } from './changes.js';
import { requireFolder } from './folders.js';

const changingFolders = ({ db }, { orgId, userId }, work) =>
  db.inSpace(orgId, async (space) => {
    const changeNo = await beginMailboxChange(space, userId);
    return work(space, await listFoldersWithCounts(space, userId), changeNo);
  });

function requireFreeName(folders, folder) {
  const fault = folderNameFault(folders, folder);
  if (fault) throw conflict(fault);
}

async function requireCustomFolder(space, userId, folderId) {
  const { kind, name } = await requireFolder(space, userId, folderId);
  if (kind !== 'custom') throw invalid('id', `${name} klasörü değiştirilemez ve silinemez`);
}

export const createFolder = (context, actor, { id = randomUUID(), name }) =>
  changingFolders(context, actor, async (space, folders) => {
    const repeated = folders.find((folder) => folder.id === id);
    if (repeated) return repeated;
    requireFreeName(folders, { id, name });
    if (folders.filter(({ kind }) => kind === 'custom').length >= mailboxLimits.customFolders)
      throw conflict(`En fazla ${mailboxLimits.customFolders} klasör oluşturabilirsiniz`);
    const folder = await insertCustomFolder(space, actor.userId, { id, name });
    if (!folder) throw idTaken();
    return folder;
  });

export const renameFolder = (context, actor, id, { name }) =>
  changingFolders(context, actor, async (space, folders) => {
    await requireCustomFolder(space, actor.userId, id);
    requireFreeName(folders, { id, name });
    return updateFolderName(space, id, name);
  });

/** Its messages go to Trash. */
export const deleteFolder = (context, actor, id) =>
  changingFolders(context, actor, async (space, folders, changeNo) => {
    await requireCustomFolder(space, actor.userId, id);
    const trash = folders.find(({ kind }) => kind === 'trash');
    await deleteFolderInto(space, id, { heirId: trash.id, changeNo });
    return { changeNo };
  });
