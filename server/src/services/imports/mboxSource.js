import { importLimits, mailLimits } from '@turna/common/limits';
import { readMarks } from '../../formats/mbox/marks.js';
import { readMbox } from '../../formats/mbox/read.js';
import { listPartKeys } from '../../repositories/imports/parts.js';
import { placeOf, placeOfLabels } from './folders.js';

async function* bytesFrom(files, partKeys, offset) {
  let toSkip = offset % importLimits.partBytes;
  for (const key of partKeys.slice(Math.floor(offset / importLimits.partBytes))) {
    for await (const chunk of await files.read(key)) {
      yield chunk.subarray(toSkip);
      toSkip = Math.max(0, toSkip - chunk.length);
    }
  }
}

/** The mail in the rest of an uploaded file, as `takeIn` wants it. */
export async function* mailsFromMbox({ gateways }, { job, inTurn }) {
  const partKeys = await inTurn((space) => listPartKeys(space, job.id));
  const bytes = bytesFrom(gateways.files, partKeys, job.passed);
  const placeOfFile = placeOf([job.source.fileName.normalize().replace(/(^|\.)mbo?x$/i, '')]);
  for await (const entry of readMbox(bytes, mailLimits.incomingBytes)) {
    const { labels, ...mail } = readMarks(entry);
    yield {
      ...mail,
      tooLarge: entry.tooLarge,
      place: labels ? placeOfLabels(labels) : placeOfFile,
      passed: job.passed + entry.end,
    };
  }
}
