import { PNG } from 'pngjs';

const STRIPES = [
  [18, 53, 91, 255],
  [42, 110, 160, 255],
];

export function stripedPng(width, height) {
  const png = new PNG({ width, height });
  for (let pixel = 0; pixel < width * height; pixel += 1) {
    const diagonal = (pixel % width) + Math.floor(pixel / width);
    png.data.set(STRIPES[Math.floor(diagonal / 24) % 2], pixel * 4);
  }
  return PNG.sync.write(png);
}
