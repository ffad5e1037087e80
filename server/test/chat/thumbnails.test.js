import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { statusOf } from '../support.js';
import { teamForThisFile } from './support.js';

const { deniz, ayse, can } = await teamForThisFile();
const channel = await deniz.openChannel('saha', ayse);

const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

async function post(content, mimeType = 'image/png') {
  const id = randomUUID();
  await deniz.upload({ id, fileName: 'hasar', mimeType, content });
  const message = await deniz.say(channel, '', { attachmentIds: [id] });
  return { message, path: `/chat/files/${message.attachments[0].id}/thumbnail` };
}

const sizeAt = async (path) => sharp(await ayse.get(path)).metadata();

test.each(['jpeg', 'png', 'gif', 'webp'])('a %s gets a small JPEG thumbnail', async (format) => {
  const { path } = await post(await picture(1000, 750)[format]().toBuffer(), `image/${format}`);
  expect(await sizeAt(path)).toMatchObject({ format: 'jpeg', width: 720, height: 528 });
});

test('a thumbnail is upright, is for members only, and goes with its message', async () => {
  const sideways = await picture(400, 300).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { message, path } = await post(sideways, 'image/jpeg');
  expect(await sizeAt(path)).toMatchObject({ width: 300, height: 400 });
  expect(await statusOf(can, 'GET', path)).toBe(404);
  await deniz.delete(`/chat/messages/${message.id}`);
  expect(await statusOf(ayse, 'GET', path)).toBe(404);
});

test.each([
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['text', 'resim değil'],
  ['an empty file', ''],
])('%s that calls itself a PNG gets none', async (_, content) => {
  expect(await statusOf(ayse, 'GET', (await post(content)).path)).toBe(404);
});
