import { uploadLimits } from '@turna/common/limits';
import { byId } from '@turna/common/schemas/fields';
import { upload, uploadQuery } from '@turna/common/schemas/uploads';
import { receiveUpload } from '../../services/uploads.js';
import { rawFile } from '../uploads.js';

export const uploadRoutes = [
  {
    method: 'put',
    path: '/uploads/:id',
    summary: 'Send a file ahead of the message that will carry it',
    params: byId,
    query: uploadQuery,
    upload: rawFile(uploadLimits.fileBytes),
    gives: upload,
    refuses: { 409: 'The id is taken' },
    handle: (context, { actor, params, query, file }) =>
      receiveUpload(context, actor, { ...params, ...query, ...file }),
  },
];
