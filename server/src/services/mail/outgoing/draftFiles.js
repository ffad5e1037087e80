import { randomUUID } from 'node:crypto';
import { sendingLimits } from '@turna/common/limits';
import { FILES_TOO_LARGE } from '@turna/common/schemas/sending';
import { invalid } from '../../../core/errors.js';
import { listOwnAttachments } from '../../../repositories/mail/drafts.js';
import { claimUploads } from '../../uploads.js';

/**
 * The attachments that a draft names: its own, new uploads, and copies from the user's other mail.
 * A device may go on naming a copy by its source's id, so `copiedIds` remembers which is which.
 */
export async function gatherFiles(space, userId, { id, attachmentIds, inlineImages, copiedIds }) {
  const ids = [...new Set(attachmentIds.map((given) => copiedIds?.[given] ?? given))];
  const own = await listOwnAttachments(space, userId, ids);
  const uploadIds = ids.filter((wanted) => !own.some((file) => file.id === wanted));
  const found = [...own, ...(await claimUploads(space, userId, uploadIds))];
  const files = [...ids.map((wanted) => found.find((file) => file.id === wanted)), ...inlineImages];
  if (files.reduce((sum, file) => sum + file.sizeBytes, 0) > sendingLimits.attachmentBytes)
    throw invalid('attachmentIds', FILES_TOO_LARGE);

  const borrowed = files.filter(({ messageId }) => messageId && messageId !== id);
  const newCopies = Object.fromEntries(borrowed.map((file) => [file.id, randomUUID()]));
  const keptCopies = Object.entries(copiedIds ?? {}).filter(([, copyId]) => ids.includes(copyId));
  return {
    attachments: files.map((file) => ({ ...file, id: newCopies[file.id] ?? file.id })),
    copiedIds: { ...Object.fromEntries(keptCopies), ...newCopies },
  };
}
