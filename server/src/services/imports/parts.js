import { buffer } from 'node:stream/consumers';
import { importLimits, uploadLimits } from '@turna/common/limits';
import { conflict, invalid } from '../../core/errors.js';
import { startsLikeMbox } from '../../formats/mbox/read.js';
import {
  addUploadedBytes,
  listStaleUploads,
  markImportRunning,
} from '../../repositories/imports/imports.js';
import { insertPart } from '../../repositories/imports/parts.js';
import { releaseFiles, withNewFiles } from '../storedFiles.js';
import { requireImport } from './imports.js';
import { endImport, queueTurn } from './turns.js';

const { partBytes } = importLimits;
const NOT_MBOX =
  'Bu bir mbox dosyası değil. Sıkıştırılmışsa önce açın; .pst dosyasını önce mbox’a dönüştürün.';
const CUT_SHORT = 'Dosyanın tamamı ulaşmadı';

async function addPart(space, importId, part) {
  const { state, source } = await requireImport(space, importId);
  if (['stopped', 'failed'].includes(state)) throw conflict('Bu aktarım durduruldu');
  if (state !== 'uploading' || !(await insertPart(space, importId, part))) {
    await releaseFiles(space, [part.storageKey]);
  } else if ((await addUploadedBytes(space, importId, part.sizeBytes)) === source.sizeBytes) {
    await markImportRunning(space, importId);
    await queueTurn(space, importId);
  }
  return requireImport(space, importId);
}

/** Takes one part of an mbox file. Parts may come in any order, and more than once. */
export async function receivePart(context, actor, { id, number, sizeBytes, content }) {
  const inSpace = (work) => context.db.inSpace(actor.orgId, work);
  const [{ source }, organisation] = await inSpace(async (space) => [
    await requireImport(space, id),
    space.organisation,
  ]);
  if (sizeBytes === 0 || sizeBytes !== Math.min(partBytes, source.sizeBytes - number * partBytes))
    throw invalid('file', 'Parçanın boyutu, bildirilen dosya boyutuna uymuyor');

  const bytes = await buffer(content).catch(() => {
    throw invalid('file', CUT_SHORT);
  });
  if (number === 0 && !startsLikeMbox(bytes)) {
    await inSpace((space) => endImport(space, id, { state: 'failed', failure: NOT_MBOX }));
    throw invalid('file', NOT_MBOX);
  }
  return withNewFiles(context, organisation, [bytes], (space, [file]) =>
    addPart(space, id, { number, ...file }),
  );
}

export async function sweepImportUploads(space) {
  for (const id of await listStaleUploads(space, uploadLimits.unclaimedHours))
    await endImport(space, id, { state: 'failed', failure: CUT_SHORT });
}
