import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1254'];

/** A file that cannot be read at all. Its message, in Turkish, says what to do. */
export class UnreadableFile extends Error {
  name = 'UnreadableFile';
}

/** The text of a file, in any of the encodings that programs in Turkey save. */
export function decodeText(bytes) {
  if (bytes.length === 0) throw new UnreadableFile('Dosya boş');
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  if (!encoding) {
    throw new UnreadableFile(
      'Bu dosya türü okunamıyor. Excel dosyasıysa “Farklı Kaydet” ile CSV olarak kaydedin.',
    );
  }
  return iconv.decode(Buffer.from(bytes), encoding.replace(/-sig$/i, ''));
}
