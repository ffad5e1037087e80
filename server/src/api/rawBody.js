import { invalid } from '../core/errors.js';

/** A request whose whole body is a file, as `{ sizeBytes, content }`. */
export function bytesOf(request) {
  const sizeBytes = Number(request.get('Content-Length'));
  if (request.get('Content-Type') !== 'application/octet-stream' || Number.isNaN(sizeBytes))
    throw invalid('file', 'Dosya, boyutuyla birlikte application/octet-stream olarak gönderilmeli');
  return { sizeBytes, content: request };
}
