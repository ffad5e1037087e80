import { isRasterImage } from '@turna/common/images';
import { fileTypeFromBuffer } from 'file-type';

/** The type of an image that the app can draw, judged by its bytes; undefined for anything else. */
export async function rasterTypeOf(bytes) {
  const mimeType = (await fileTypeFromBuffer(bytes))?.mime;
  return isRasterImage({ mimeType }) ? mimeType : undefined;
}
