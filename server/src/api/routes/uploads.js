import { byId } from '@turna/common/schemas/fields';
import { upload, uploadQuery } from '@turna/common/schemas/uploads';
import { receiveUpload } from '../../services/uploads.js';
import { bytesOf } from '../rawBody.js';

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
