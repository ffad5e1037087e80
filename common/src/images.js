const RASTER_TYPES = /^image\/(a?png|p?jpe?g|gif|webp|bmp|avif)$/;

/** Only these are drawn in the app: an SVG is a document that can hold scripts and addresses. */
export const isRasterImage = ({ mimeType }) => RASTER_TYPES.test(mimeType);
