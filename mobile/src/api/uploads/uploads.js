import { uploadAdvanced, uploadEnded } from '../../store/uploads';
import { isUnreachable, unreachable } from '../ApiError';

const STALL_MS = 120_000;

/** For a call that may take any time while it advances. On a dead link it would never end. */
async function unlessStalled(call) {
  const stop = new AbortController();
  let timer;
  function advanced() {
    clearTimeout(timer);
    timer = setTimeout(() => stop.abort(), STALL_MS);
  }
  advanced();
  try {
    return await call(stop.signal, advanced);
  } catch (error) {
    throw stop.signal.aborted ? unreachable() : error;
  } finally {
    clearTimeout(timer);
  }
}

async function upload({ http, services, store }, { id, fileName, mimeType, sizeBytes }) {
  const body = await services.keptFiles.bodyOf(id);
  if (!body || store.getState().uploads[id] === 1) return;
  const report = (share) => store.dispatch(uploadAdvanced({ id, share }));
  report(0);
  try {
    await unlessStalled((signal, advanced) =>
      http.put(`/uploads/${id}`, body, {
        params: { fileName, mimeType },
        headers: { 'Content-Type': 'application/octet-stream' },
        transformRequest: [],
        timeout: 0,
        signal,
        onUploadProgress({ loaded }) {
          advanced();
          // Only the server's answer makes it whole.
          if (loaded < sizeBytes) report(loaded / sizeBytes);
        },
      }),
    );
    report(1);
  } catch (error) {
    store.dispatch(uploadEnded(id));
    throw error;
  }
}

/** Drops the device's copies of files that have been sent, or never will be. */
export async function forgetFiles({ services, store }, files) {
  await Promise.all(files.map(({ id }) => services.keptFiles.remove(id)));
  files.forEach(({ id }) => store.dispatch(uploadEnded(id)));
}

/**
 * For a write's `send`: uploads those of `files` whose bytes are on this device, then makes the
 * `call` that claims them by id. The bytes stay until that has succeeded.
 */
export async function withUploads(session, files, call) {
  try {
    for (const file of files) await upload(session, file);
    const answer = await call();
    await forgetFiles(session, files);
    return answer;
  } catch (error) {
    // The server may have swept them, so a try after a refusal starts afresh.
    if (!isUnreachable(error)) files.forEach(({ id }) => session.store.dispatch(uploadEnded(id)));
    throw error;
  }
}

/** Drops every kept file that none of these outbox entries names. */
export async function keepOnlyFilesOf({ keptFiles }, entries) {
  const named = JSON.stringify(entries);
  const unneeded = (await keptFiles.ids()).filter((id) => !named.includes(id));
  await Promise.all(unneeded.map((id) => keptFiles.remove(id)));
}
