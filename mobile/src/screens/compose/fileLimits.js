import { sendingLimits } from '@turna/common/limits';
import { FILES_TOO_LARGE } from '@turna/common/schemas/sending';
import { composeText } from '../../strings/compose';

export const totalSize = (files) => files.reduce((sum, file) => sum + file.sizeBytes, 0);

/** Those that one mail can carry, earlier ones first. Only these are uploaded and saved. */
export function filesThatFit(files) {
  const fitting = [];
  for (const file of files) {
    if (totalSize([...fitting, file]) <= sendingLimits.attachmentBytes) fitting.push(file);
  }
  return fitting.slice(0, sendingLimits.attachments);
}

/** Why these files cannot be sent, if they cannot. */
export function filesError(files) {
  if (totalSize(files) > sendingLimits.attachmentBytes) return FILES_TOO_LARGE;
  const most = sendingLimits.attachments;
  return files.length > most ? composeText.tooManyFiles(most) : undefined;
}
