import { promisify } from 'node:util';
import { formatSize } from '@turna/common/format';
import multer from 'multer';
import { invalid, tooLarge } from '../core/errors.js';

const BYTES = 'application/octet-stream';

const noFile = () =>
  invalid('file', 'Dosya, multipart/form-data içinde “file” adıyla gönderilmeli');

/** A multipart request's one `file`. The handler gets its bytes. */
export const formFile = (mostBytes) => ({
  mediaType: 'multipart/form-data',
  mostBytes,
  async read(request) {
    const form = multer({ limits: { fileSize: mostBytes, files: 1, fields: 10 } });
    await promisify(form.single('file'))(request, request.res).catch(({ code }) => {
      if (code !== 'LIMIT_FILE_SIZE') throw noFile();
      throw tooLarge(`Dosya en fazla ${formatSize(mostBytes)} olabilir`);
    });
    if (!request.file) throw noFile();
    return request.file.buffer;
  },
});

/** A request whose whole body is a file. The handler gets `{ sizeBytes, content }`, a stream. */
export const rawFile = (mostBytes) => ({
  mediaType: BYTES,
  mostBytes,
  read(request) {
    const sizeBytes = Number(request.get('Content-Length'));
    if (request.get('Content-Type') !== BYTES || Number.isNaN(sizeBytes))
      throw invalid('file', `Dosya, boyutuyla birlikte ${BYTES} olarak gönderilmeli`);
    if (sizeBytes > mostBytes)
      throw tooLarge(`Bir dosya en fazla ${formatSize(mostBytes)} olabilir`);
    return { sizeBytes, content: request };
  },
});
