import { notFound, Refusal } from '../core/errors.js';
import { asDownload } from '../formats/downloads.js';
import { describeFile } from '../formats/fileNames.js';
import { rasterTypeOf } from '../formats/rasterImages.js';
import { findSharedRemoteImage } from '../repositories/chat/sharedMails.js';
import { countTrackers, findRemoteImage } from '../repositories/mail/bodies.js';

const IMAGE_FETCHES = { name: 'remoteImages', points: 2000, seconds: 600 };
const MOST_TRACKERS_NAMED = 5;

/** Fetches one of the images that a mail names. No address ever comes from the caller. */
const imageReader =
  (findUrl) =>
  async ({ db, gateways, rateLimits }, actor, { id, number }) => {
    const url = await db.readSpace(actor.orgId, (space) =>
      findUrl(space, actor.userId, id, number),
    );
    if (!url) throw notFound('Görsel bulunamadı');
    await rateLimits.spend(IMAGE_FETCHES, `${actor.orgId}:${actor.userId}`);

    // One answer for every failure, so that it tells nothing of the network around the server.
    const bytes = await gateways.remoteImages.fetch(url).catch(() => null);
    const mimeType = bytes && (await rasterTypeOf(bytes));
    if (!mimeType) throw new Refusal(422, 'imageUnavailable', 'Görsel yüklenemedi');
    return asDownload(bytes, describeFile(null, mimeType));
  };

export const readRemoteImage = imageReader(findRemoteImage);
export const readSharedRemoteImage = imageReader(findSharedRemoteImage);

export async function readPrivacyReport({ db, settings }, actor) {
  const trackers = await db.readSpace(actor.orgId, (space) => countTrackers(space, actor.userId));
  return {
    assistant: settings.AI_URL ? 'languageModel' : 'builtIn',
    trackerCount: trackers.reduce((sum, { count }) => sum + count, 0),
    trackers: trackers.slice(0, MOST_TRACKERS_NAMED),
  };
}
