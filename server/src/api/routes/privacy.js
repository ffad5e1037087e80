import { privacyReport, remoteImageParams } from '@turna/common/schemas/privacy';
import {
  readPrivacyReport,
  readRemoteImage,
  readSharedRemoteImage,
} from '../../services/privacy.js';

export const privacyRoutes = [
  {
    method: 'get',
    path: '/messages/:id/images/:number',
    summary: "One of a message's remote images, fetched by the server",
    params: remoteImageParams,
    gives: 'download',
    refuses: { 422: '`imageUnavailable`', 429: 'Too many images' },
    handle: (context, { actor, params }) => readRemoteImage(context, actor, params),
  },
  {
    method: 'get',
    path: '/chat/messages/:id/mail/images/:number',
    summary: "One of a shared mail's remote images, fetched by the server",
    params: remoteImageParams,
    gives: 'download',
    refuses: { 422: '`imageUnavailable`', 429: 'Too many images' },
    handle: (context, { actor, params }) => readSharedRemoteImage(context, actor, params),
  },
  {
    method: 'get',
    path: '/privacy',
    summary: 'Where the assistant runs, and the trackers blocked in my mailbox',
    gives: privacyReport,
    handle: (context, { actor }) => readPrivacyReport(context, actor),
  },
];
