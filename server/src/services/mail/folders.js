import { inShownOrder } from '@turna/common/folders';
import { notFound } from '../../core/errors.js';
import { wholeList } from '../../core/paging.js';
import {
  findFolder,
  insertFolders,
  listFoldersWithCounts,
} from '../../repositories/mail/folders.js';
import { insertMailbox } from '../../repositories/mail/mailboxes.js';

const STANDARD_FOLDERS = {
  inbox: 'Gelen Kutusu',
  sent: 'Gönderilenler',
  drafts: 'Taslaklar',
  archive: 'Arşiv',
  junk: 'Gereksiz',
  trash: 'Çöp Kutusu',
};

export async function openMailbox(space, userId) {
  await insertMailbox(space, userId);
  await insertFolders(space, userId, STANDARD_FOLDERS);
}

export const noSuchFolder = () => notFound('Klasör bulunamadı');

export async function requireFolder(space, userId, folderId) {
  const folder = await findFolder(space, userId, folderId);
  if (!folder) throw noSuchFolder();
  return folder;
}

export async function listFolders({ db }, actor) {
  const folders = await db.readSpace(actor.orgId, (space) =>
    listFoldersWithCounts(space, actor.userId),
  );
  return wholeList(folders.sort(inShownOrder));
}
