// Bodies are kept beside the query cache, not in it: a thousand of them must not sit in memory.
import { isUnsent } from '@turna/common/folders';
import { BODY_PREFIX } from '../../store/cacheRules';
import { isUnanswered } from '../ApiError';

export const bodyMayChange = (message) => isUnsent(message) || message.state === 'queued';

/** The key of a body that may still change names its version. */
export const bodyKeyOf = (message) =>
  BODY_PREFIX + message.id + (bodyMayChange(message) ? `-${message.changeNo}` : '');

export const listBodyKeys = async ({ cacheStorage }) =>
  (await cacheStorage.keys()).filter((key) => key.startsWith(BODY_PREFIX));

/** Resolves to whether there was room for it. */
export const keepBody = ({ cacheStorage }, message) =>
  cacheStorage.setItem(bodyKeyOf(message), JSON.stringify(message));

const read = ({ cacheStorage }, key) =>
  cacheStorage
    .getItem(key)
    .then(JSON.parse)
    .catch(() => null);

export const readKeptBody = (session, row) => read(session, bodyKeyOf(row));

/** A whole message: from the device if it is there and final, else from the server. */
export async function loadBody(session, id) {
  const kept = await read(session, BODY_PREFIX + id);
  if (kept) return kept;
  try {
    const message = await session.http.get(`/messages/${encodeURIComponent(id)}`);
    keepBody(session, message);
    return message;
  } catch (error) {
    const draftKey =
      isUnanswered(error) &&
      (await listBodyKeys(session)).find((key) => key.startsWith(`${BODY_PREFIX}${id}-`));
    if (!draftKey) throw error;
    return read(session, draftKey);
  }
}
