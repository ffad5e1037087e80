import { promisify } from 'node:util';
import { formatSize } from '@turna/common/format';
import multer from 'multer';
import { invalid, Refusal } from '../core/errors.js';

/** The bytes of a multipart request's `file`. */
export async function readFormFile(request, mostBytes) {
  const parse = multer({ limits: { fileSize: mostBytes, files: 1, fields: 10 } }).single('file');
  const failure = await promisify(parse)(request, request.res).catch((error) => error);
  if (failure?.code === 'LIMIT_FILE_SIZE')
    throw new Refusal(413, 'tooLarge', `Dosya en fazla ${formatSize(mostBytes)} olabilir`);
  if (failure || !request.file) throw invalid('file', 'Bir dosya seçin');
  return request.file.buffer;
}
