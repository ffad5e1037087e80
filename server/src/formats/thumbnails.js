import sharp from 'sharp';

// Three times the size at which a chat bubble draws it.
const SIZE = { width: 720, height: 528 };
const MOST_PIXELS = 70_000_000;

// Left alone, sharp would also draw an SVG document, whatever the file is called.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Nsgif', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
});

/** A small, upright JPEG of a picture, or nothing if the bytes are not one. */
export const thumbnailOf = (bytes) =>
  sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: MOST_PIXELS })
    .resize({ ...SIZE, withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(() => undefined);
