import { randomUUID } from 'node:crypto';
import { mailboxLimits } from '@turna/common/limits';
import { oneLine, storable } from '@turna/common/text';
import { compareTurkish, fold } from '@turna/common/turkish';
import { insertCustomFolder, listFoldersWithCounts } from '../../repositories/mail/folders.js';
import { beginMailboxChange } from '../mail/changes.js';

const NAMES_OF_KIND = {
  trash: /^(trash|bin|deleted (items|messages)|cop( kutusu)?|silinmis( ogeler)?|silinenler)$/,
  junk: /^(junk( e-?mail)?|spam|(gereksiz|istenmeyen|onemsiz)( e-?posta)?)$/,
  drafts: /^(drafts?|taslak(lar)?)$/,
  inbox: /^(inbox|gelen( kutusu)?)$/,
  sent: /^(sent( items| mail| messages)?|gonderildi|gonderilen(ler)?|gonderilmis( ogeler| postalar)?)$/,
  archive: /^(archives?|arsiv(ler)?)$/,
};

const kindOf = (name) =>
  Object.keys(NAMES_OF_KIND).find((kind) => NAMES_OF_KIND[kind].test(fold(name))) ?? 'custom';

/** Where the old folder with this path belongs, as `{ kind, name }`. Turna's folders do not nest. */
export function placeOf(path) {
  const [top, ...below] = path;
  const name = oneLine((below.length > 0 && kindOf(top) === 'inbox' ? below : path).join(' / '));
  const { folderNameLength } = mailboxLimits;
  return {
    kind: name ? kindOf(name) : 'inbox',
    name: name.length > folderNameLength ? `…${storable(name.slice(1 - folderNameLength))}` : name,
  };
}

/** The one place for a Gmail mail with these labels. */
export function placeOfLabels(labels) {
  const places = labels.map((label) => placeOf(label.split('/')));
  const [standard] = Object.keys(NAMES_OF_KIND).flatMap((kind) =>
    places.filter((place) => place.kind === kind),
  );
  return standard ?? places[0] ?? placeOf(['Arşiv']);
}

async function findPlace(space, userId, { kind, name }) {
  const folders = await listFoldersWithCounts(space, userId);
  const ofKind = (wanted) => folders.filter((folder) => folder.kind === wanted);
  if (kind !== 'custom') return ofKind(kind)[0];
  const hasRoom = ofKind('custom').length < mailboxLimits.customFolders;
  const named = folders.find((folder) => compareTurkish(folder.name, name) === 0);
  return named ?? (hasRoom ? undefined : ofKind('archive')[0]);
}

/** The user's folder for a place, made if need be. Past the limit of folders it is the archive. */
export async function folderFor(space, userId, place) {
  const folder = await findPlace(space, userId, place);
  if (folder) return folder;
  await beginMailboxChange(space, userId);
  // Another import may have made it while this one waited for the mailbox.
  return (
    (await findPlace(space, userId, place)) ??
    insertCustomFolder(space, userId, { id: randomUUID(), name: place.name })
  );
}
