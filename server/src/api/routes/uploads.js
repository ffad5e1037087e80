import { byId } from '@turna/common/schemas/fields';
import { upload, uploadQuery } from '@turna/common/schemas/uploads';
import { invalid } from '../../core/errors.js';
import { receiveUpload } from '../../services/uploads.js';

function bytesOf(request) {
  const sizeBytes = Number(request.get('Content-Length'));
  if (request.get('Content-Type') !== 'application/octet-stream' || Number.isNaN(sizeBytes))
    throw invalid('file', 'Dosya, boyutuyla birlikte application/octet-stream olarak gönderilmeli');
  return { sizeBytes, content: request };
}

export const uploadRoutes = [
  {
    method: 'put',
    path: '/uploads/:id',
    summary: 'Send a file, as application/octet-stream, ahead of the message that will carry it',
    params: byId,
    query: uploadQuery,
    gives: upload,
    handle: (context, { actor, params, query, request }) =>
      receiveUpload(context, actor, { ...params, ...query, ...bytesOf(request) }),
  },
];
