import { compareTurkish } from './turkish.js';

const KIND_ORDER = ['inbox', 'sent', 'drafts', 'archive', 'junk', 'trash', 'custom'];

export const inShownOrder = (left, right) =>
  KIND_ORDER.indexOf(left.kind) - KIND_ORDER.indexOf(right.kind) ||
  compareTurkish(left.name, right.name);

/** Only mail in these folders can be deleted for good. */
export const isBin = (folder) => ['trash', 'junk'].includes(folder.kind);

export const isUnsent = (message) => ['draft', 'failed'].includes(message.state);

/** The kind of folder that a message starts in, and is moved back to. */
export function homeKindOf(message) {
  if (message.state === 'received') return 'inbox';
  return isUnsent(message) ? 'drafts' : 'sent';
}

/** Drafts holds unsent mail alone, and that leaves it only for Trash. */
export const canHold = (folder, message) =>
  folder.kind === 'trash' || (folder.kind === 'drafts') === isUnsent(message);

/** Why a folder cannot have this name beside the others, if it cannot. */
export function folderNameFault(folders, { id, name }) {
  const isTaken = folders.some(
    (other) => other.id !== id && compareTurkish(other.name, name) === 0,
  );
  return isTaken ? 'Bu adda bir klasör zaten var' : undefined;
}
