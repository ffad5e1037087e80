import { compareTurkish } from '@turna/common/turkish';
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
const KIND_ORDER = [...Object.keys(STANDARD_FOLDERS), 'custom'];

const inShownOrder = (left, right) =>
  KIND_ORDER.indexOf(left.kind) - KIND_ORDER.indexOf(right.kind) ||
  compareTurkish(left.name, right.name);

export async function openMailbox(space, userId) {
  await insertMailbox(space, userId);
  await insertFolders(space, userId, STANDARD_FOLDERS);
}

export async function requireFolder(space, userId, folderId) {
  const folder = await findFolder(space, userId, folderId);
  if (!folder) throw notFound('Klasör bulunamadı');
  return folder;
}

export async function listFolders({ db }, actor) {
  const folders = await db.inSpace(actor.orgId, (space) =>
    listFoldersWithCounts(space, actor.userId),
  );
  return wholeList(folders.sort(inShownOrder));
}
