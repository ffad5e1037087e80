import { Readable } from 'node:stream';
import { SetupError } from '../core/errors.js';

const CONNECT_TIMEOUT_MS = 10_000;
const SILENCE_TIMEOUT_MS = 20_000;
const KEYS_PER_PAGE = 1000;

const failure = (code, cause) =>
  Object.assign(new Error(`The bucket failed (${code})`, { cause }), { code });

/** The code is the store's own (S3_AccessDenied) or the network's (S3_ECONNREFUSED). */
function fail(error) {
  throw failure(
    `S3_${error.code ?? error.cause?.code ?? error.cause?.message ?? error.name}`,
    error,
  );
}

// s3mini has no default host and reads no credentials but those it is given.
async function openClient(settings, silenceMs) {
  const [{ S3mini }, { Agent, fetch }] = await Promise.all([import('s3mini'), import('undici')]);
  // These count only the store's own silence, so a slow phone may take as long as it needs.
  const dispatcher = new Agent({
    connectTimeout: CONNECT_TIMEOUT_MS,
    headersTimeout: silenceMs,
    bodyTimeout: silenceMs,
  });
  // Without the last two, fetch would keep a whole stream in memory in case it has to send it again.
  const options = { dispatcher, duplex: 'half', redirect: 'error', window: null };
  return new S3mini({
    endpoint: settings.S3_URL,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY,
    secretAccessKey: settings.S3_SECRET_KEY,
    fetch: (url, request) => fetch(url, { ...request, ...options }),
  });
}

async function* chunksOf(response) {
  try {
    yield* response.body;
  } catch (error) {
    fail(error);
  }
}

/** The folder store's twin, on a bucket of any S3-compatible store. */
export function createBucketStore(settings, { silenceMs = SILENCE_TIMEOUT_MS } = {}) {
  const client = openClient(settings, silenceMs);
  const ask = (request) => client.then(request).catch(fail);

  async function* pagesIn(folder) {
    let token;
    do {
      const page = await ask((s3) => s3.listObjectsPaged('/', `${folder}/`, KEYS_PER_PAGE, token));
      if (!page) throw failure('S3_NoSuchBucket');
      yield page.objects.map((object) => object.Key);
      token = page.nextContinuationToken;
    } while (token);
  }

  return {
    async verify() {
      if (await client.then((s3) => s3.bucketExists()).catch(() => false)) return;
      // That answer has no body, so a listing has to say what is wrong.
      const { code = 'S3_NoSuchBucket' } = await pagesIn('turna')
        .next()
        .catch((error) => error);
      throw new SetupError(
        `Turna cannot use the bucket at S3_URL: ${code.replace('S3_', '')}. It must exist, and S3_ACCESS_KEY, S3_SECRET_KEY and S3_REGION must fit it.`,
      );
    },

    async put(key, content) {
      await ask(async (s3) => {
        const response = await s3.putObject(key, content, undefined, {}, {}, content.byteLength);
        await response.arrayBuffer();
      });
    },

    async read(key) {
      const response = await ask((s3) => s3.getObjectResponse(key));
      if (!response) throw failure('ENOENT');
      return Readable.from(chunksOf(response), { objectMode: false });
    },

    list: pagesIn,

    remove: async (key) => void (await ask((s3) => s3.deleteObject(key))),

    async removeSpace(storageSpaceId) {
      for await (const keys of pagesIn(storageSpaceId)) {
        const removed = await ask((s3) => s3.deleteObjects(keys));
        if (removed.includes(false)) throw failure('S3_NotDeleted');
      }
    },
  };
}
