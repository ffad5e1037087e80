import { createBucketStore } from './bucketStore.js';
import { createFolderStore } from './folderStore.js';
import { createImapReader } from './imap.js';
import { createModelServer } from './modelServer.js';
import { createImageFetcher } from './remoteImages.js';
import { createSmsGateway } from './sms.js';
import { createSmtpRelay } from './smtpRelay.js';

/** The real connections to the outside, as the settings name them. */
export function createGateways(settings) {
  return {
    files: settings.S3_URL ? createBucketStore(settings) : createFolderStore(settings.STORAGE_DIR),
    imap: createImapReader(settings.IMPORT_NETWORKS),
    modelServer: settings.AI_URL ? createModelServer(settings) : null,
    relay: createSmtpRelay(settings),
    remoteImages: createImageFetcher(),
    sms: settings.SMS_URL ? createSmsGateway(settings.SMS_URL) : null,
  };
}
