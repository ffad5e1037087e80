import { uploadLimits } from '@turna/common/limits';
import { idTaken, invalid, tooLarge } from '../core/errors.js';
import { describeFile } from '../formats/fileNames.js';
import {
  deleteOldUploads,
  findUpload,
  insertUpload,
  sumUploadedBytes,
  takeUploads,
} from '../repositories/uploads.js';
import { releaseFiles, withNewFiles } from './storedFiles.js';

const requireRoom = ({ db }, actor, sizeBytes) =>
  db.inSpace(actor.orgId, async (space) => {
    if ((await sumUploadedBytes(space, actor.userId)) + sizeBytes > uploadLimits.unclaimedBytes)
      throw tooLarge('Gönderilmeyi bekleyen çok fazla dosyanız var. Daha sonra tekrar deneyin.');
    return space.organisation;
  });

/** Streams `content` to the file store. Sending an id again keeps the first file. */
export async function receiveUpload(
  context,
  actor,
  { id, fileName, mimeType, sizeBytes, content },
) {
  const organisation = await requireRoom(context, actor, sizeBytes);
  const stream = Object.assign(content.iterator(), { byteLength: sizeBytes });
  try {
    return await withNewFiles(context, organisation, [stream], async (space, [file]) => {
      const given = { id, ...describeFile(fileName, mimeType), ...file };
      if (!(await insertUpload(space, actor.userId, given)))
        await releaseFiles(space, [file.storageKey]);
      const upload = await findUpload(space, actor.userId, id);
      if (!upload) throw idTaken();
      return upload;
    });
  } catch (error) {
    throw content.errored ? invalid('file', 'Dosyanın tamamı ulaşmadı') : error;
  }
}

/**
 * Takes over the user's uploads, in the order given, as `{ id, fileName, mimeType, sizeBytes,
 * storageKey }`. The caller must refer to each key from a row of its own, with a foreign key.
 */
export async function claimUploads(space, userId, uploadIds) {
  if (uploadIds.length === 0) return [];
  const taken = await takeUploads(space, userId, uploadIds);
  const files = [...new Set(uploadIds)].map((id) => taken.find((file) => file.id === id));
  if (files.includes(undefined))
    throw invalid('attachmentIds', 'Eklerden biri bulunamadı. Kaldırıp yeniden ekleyin.');
  return files;
}

export async function sweepUploads(space) {
  const swept = await deleteOldUploads(space, uploadLimits.unclaimedHours);
  await releaseFiles(
    space,
    swept.map((file) => file.storageKey),
  );
}
