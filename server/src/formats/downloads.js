/** Bytes or text made in memory, in the shape that a route which `gives: 'download'` sends. */
export function asDownload(made, { fileName, mimeType }) {
  const bytes = Buffer.isBuffer(made) ? made : Buffer.from(made);
  return { fileName, mimeType, sizeBytes: bytes.length, content: [bytes] };
}
