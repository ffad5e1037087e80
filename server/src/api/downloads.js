import { pipeline } from 'node:stream/promises';

// The pages allow scripts and styles from our origin, so no user's file may pass for one.
const ACTIVE_TYPES = /script|html|css|[/+]xml|wasm/;

/** Users' files share an origin with the app, so they are only ever served as downloads. */
export async function sendDownload(response, { fileName, mimeType, sizeBytes, content }) {
  response.attachment(fileName);
  response.setHeader(
    'Content-Type',
    ACTIVE_TYPES.test(mimeType) ? 'application/octet-stream' : mimeType,
  );
  response.setHeader('Content-Length', sizeBytes);
  await pipeline(content, response).catch((error) => {
    const readerLeft = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!readerLeft) throw error;
  });
}
