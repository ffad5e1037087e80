import { storageUse } from '@turna/common/schemas/organisation';
import { readStorageUse } from '../../services/admin/usage.js';

export const adminOrganisationRoutes = [
  {
    method: 'get',
    path: '/admin/storage',
    summary: "The size of the organisation's storage space",
    gives: storageUse,
    handle: (context, { actor }) => readStorageUse(context, actor),
  },
];
