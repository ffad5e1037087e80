import { promisify } from 'node:util';
import { formatSize } from '@turna/common/format';
import multer from 'multer';
import { invalid, Refusal } from '../core/errors.js';

const noFile = () =>
  invalid('file', 'Dosya, multipart/form-data içinde “file” adıyla gönderilmeli');

/** The bytes of a multipart request's one `file`. */
export async function readFormFile(request, mostBytes) {
  const receive = multer({ limits: { fileSize: mostBytes, files: 1, fields: 10 } }).single('file');
  await promisify(receive)(request, request.res).catch(({ code }) => {
    if (code !== 'LIMIT_FILE_SIZE') throw noFile();
    throw new Refusal(413, 'tooLarge', `Dosya en fazla ${formatSize(mostBytes)} olabilir`);
  });
  if (!request.file) throw noFile();
  return request.file.buffer;
}
