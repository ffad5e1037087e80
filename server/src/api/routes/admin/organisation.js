import { listOf } from '@turna/common/schemas/fields';
import {
  auditEntry,
  auditQuery,
  mailVolumeDay,
  serviceStatus,
  storageUse,
} from '@turna/common/schemas/organisation';
import { readAuditLog } from '../../../services/admin/audit.js';
import { readStatus } from '../../../services/admin/status.js';
import { readMailVolume, readStorageUse } from '../../../services/admin/usage.js';

export const adminOrganisationRoutes = [
  {
    method: 'get',
    path: '/admin/storage',
    summary: "The size of the organisation's storage space",
    gives: storageUse,
    handle: (context, { actor }) => readStorageUse(context, actor),
  },
  {
    method: 'get',
    path: '/admin/mail-volume',
    summary: 'How many mails came and went on each of the last 30 days',
    gives: listOf(mailVolumeDay),
    handle: (context, { actor }) => readMailVolume(context, actor),
  },
  {
    method: 'get',
    path: '/admin/status',
    summary: 'Whether mail, SMS, jobs and the assistant work, and if not, why',
    gives: listOf(serviceStatus),
    handle: (context, { actor }) => readStatus(context, actor),
  },
  {
    method: 'get',
    path: '/admin/audit',
    summary: "Administrators' actions and sign-ins, newest first",
    query: auditQuery,
    gives: listOf(auditEntry),
    handle: (context, { actor, query }) => readAuditLog(context, actor, query),
  },
];
