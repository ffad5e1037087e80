import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import net from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { layCable } from '@turna/dev/harness/cable';
import { startSeaweed } from '@turna/dev/interop/seaweed';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { isOutage } from '../src/core/errors.js';
import { listen } from '../src/core/listen.js';
import { createBucketStore } from '../src/gateways/bucketStore.js';
import { createFolderStore } from '../src/gateways/folderStore.js';

const MEGABYTE = randomBytes(1024 * 1024);

const seaweed = await startSeaweed();
const root = await mkdtemp(join(tmpdir(), 'turna-store-'));
afterAll(() => Promise.all([seaweed.stop(), rm(root, { recursive: true })]));

const bucketWith = (settings, options) =>
  createBucketStore({ S3_REGION: 'us-east-1', ...seaweed.settings, ...settings }, options);

const newSpace = () => `space_${randomBytes(8).toString('hex')}`;
const newKey = () => `${newSpace()}/day/folder/${randomUUID()}`;
const sized = (chunks, byteLength) => Object.assign(chunks, { byteLength });
const keysIn = async (store, folder) =>
  (await Readable.from(store.list(folder)).toArray()).flat().sort();

async function* megabytes(count) {
  for (let sent = 0; sent < count; sent += 1) yield Buffer.from(MEGABYTE);
}

async function digestOf(chunks) {
  const hash = createHash('sha1');
  for await (const chunk of chunks) hash.update(chunk);
  return hash.digest('hex');
}

describe.each([
  ['a folder', createFolderStore(root)],
  ['a bucket', bucketWith()],
])('%s', (_, store) => {
  test('gives back what it was given, also when that is nothing or part of a larger array', async () => {
    await store.verify();
    for (const bytes of [
      randomBytes(5000),
      Buffer.alloc(0),
      new Uint8Array(MEGABYTE).subarray(7, 99),
    ])
      for (const content of [bytes, sized(Readable.from([bytes]).iterator(), bytes.length)]) {
        const key = newKey();
        await store.put(key, content);
        const chunks = await (await store.read(key)).toArray();
        expect(chunks.every(Buffer.isBuffer)).toBe(true);
        expect(Buffer.concat(chunks)).toEqual(Buffer.from(bytes));
      }
  });

  test('streams a large file both ways without holding it', async () => {
    const size = 400 * MEGABYTE.length;
    let mostHeld = 0;
    async function* watched(chunks) {
      for await (const chunk of chunks) {
        mostHeld = Math.max(mostHeld, process.memoryUsage().arrayBuffers);
        yield chunk;
      }
    }
    const key = newKey();
    await store.put(key, sized(watched(megabytes(400)), size));
    expect(await digestOf(watched(await store.read(key)))).toBe(await digestOf(megabytes(400)));
    expect(mostHeld).toBeLessThan(size / 2);
  });

  test('fails with a stream that breaks off', async () => {
    async function* cutShort() {
      yield* megabytes(1);
      throw new Error('The sender left');
    }
    const key = newKey();
    await expect(store.put(key, sized(cutShort(), 2 * MEGABYTE.length))).rejects.toThrow();
    await store.remove(key);
    await expect(store.read(key)).rejects.toMatchObject({ code: 'ENOENT' });
  });

  test('removes a file, as often as it is asked', async () => {
    const key = newKey();
    await store.put(key, Buffer.from('rapor'));
    await store.remove(key);
    await store.remove(key);
    await expect(store.read(key)).rejects.toMatchObject({ code: 'ENOENT' });
  });

  test('lists and removes more than a page, and leaves a space with a longer name alone', async () => {
    const space = newSpace();
    const folder = `${space}/day/a`;
    const keys = Array.from({ length: 2100 }, () => `${folder}/${randomUUID()}`).sort();
    const waiting = [...keys, `${folder}b/near`, `${space}0/day/a/far`];
    const putAll = async () => {
      while (waiting.length > 0) await store.put(waiting.pop(), Buffer.from('x'));
    };
    await Promise.all(Array.from({ length: 8 }, putAll));
    expect(await keysIn(store, folder)).toEqual(keys);

    await store.removeSpace(space);
    await store.removeSpace(space);
    expect(await keysIn(store, folder)).toEqual([]);
    expect(await keysIn(store, `${folder}b`)).toEqual([]);
    expect(await keysIn(store, `${space}0/day/a`)).toHaveLength(1);
  });
});

describe('a bucket in trouble', () => {
  test.each([
    ['SignatureDoesNotMatch', { S3_SECRET_KEY: 'yanlis' }],
    ['InvalidAccessKeyId', { S3_ACCESS_KEY: 'yanlis' }],
    ['AccessDenied', { S3_URL: `${seaweed.settings.S3_URL}-baska` }],
  ])('says %s at start', async (cause, settings) => {
    await expect(bucketWith(settings).verify()).rejects.toMatchObject({
      name: 'SetupError',
      message: expect.stringContaining(`S3_URL: ${cause}.`),
    });
  });

  test('is an outage when it is cut off, also in the middle of a file that nobody reads yet', async () => {
    const cable = await layCable(seaweed.settings.S3_URL);
    const store = bucketWith({ S3_URL: cable.url });
    const key = newKey();
    await store.put(key, sized(megabytes(30), 30 * MEGABYTE.length));
    const unread = await store.read(key);

    await cable.cut();
    await expect(store.put(newKey(), MEGABYTE)).rejects.toSatisfy(isOutage);
    await expect(store.read(key)).rejects.toSatisfy(isOutage);
    await expect(store.remove(key)).rejects.toSatisfy(isOutage);
    await expect(store.removeSpace(newSpace())).rejects.toSatisfy(isOutage);
    await expect(store.verify()).rejects.toThrow('S3_URL: ECONNREFUSED.');
    await expect(buffer(unread)).rejects.toSatisfy(isOutage);
  });

  test('is given up on when it falls silent, but a slow sender or reader is not', async () => {
    const silenceMs = 3000;
    const store = bucketWith({}, { silenceMs });
    async function* dawdling(chunks) {
      let pause = silenceMs + 1500;
      for await (const chunk of chunks) {
        yield chunk;
        await sleep(pause);
        pause = 0;
      }
    }
    const key = newKey();
    await store.put(key, sized(dawdling(megabytes(20)), 20 * MEGABYTE.length));
    expect(await digestOf(dawdling(await store.read(key)))).toBe(await digestOf(megabytes(20)));

    seaweed.freeze();
    onTestFinished(seaweed.thaw);
    const tries = [store.read(key), store.put(newKey(), Buffer.alloc(30 * MEGABYTE.length))];
    await Promise.all(tries.map((stuck) => expect(stuck).rejects.toSatisfy(isOutage)));
  });

  test('is the only thing that is connected to, even when it redirects', async () => {
    const redirecting = createServer((request, response) =>
      response
        .writeHead(307, { Location: new URL(request.url, seaweed.settings.S3_URL).href })
        .end(),
    );
    const port = await listen(redirecting, { host: '127.0.0.1', port: 0 });
    onTestFinished(() => redirecting.close());
    const connects = vi.spyOn(net.Socket.prototype, 'connect').mock.calls;

    const store = bucketWith({ S3_URL: `http://127.0.0.1:${port}/turna` });
    await expect(store.verify()).rejects.toThrow('S3_URL: unexpected redirect.');
    await expect(store.put(newKey(), Buffer.from('rapor'))).rejects.toSatisfy(isOutage);
    await expect(store.read(newKey())).rejects.toSatisfy(isOutage);
    const addresses = connects.map((call) => call.flat()[0]).map((to) => `${to.host}:${to.port}`);
    expect(new Set(addresses)).toEqual(new Set([`127.0.0.1:${port}`]));
  });
});
