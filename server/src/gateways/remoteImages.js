import { mailLimits } from '@turna/common/limits';
import axios from 'axios';
import PQueue from 'p-queue';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';

const MOST_REDIRECTS = 3;
// Each image is held in memory while it comes.
const MOST_AT_ONCE = 24;

/**
 * Fetches images from the public internet, saying nothing of who asked. The agents check the address
 * that each connection really goes to, after name look-up and after every redirect.
 */
export function createImageFetcher({ allowIPAddressList = [], timeoutMs = 10_000 } = {}) {
  const client = axios.create({
    httpAgent: new RequestFilteringHttpAgent({ allowIPAddressList }),
    httpsAgent: new RequestFilteringHttpsAgent({ allowIPAddressList }),
    // Through a proxy from the environment, the agents would see only that proxy's address.
    proxy: false,
    maxRedirects: MOST_REDIRECTS,
    maxContentLength: mailLimits.remoteImageBytes,
    responseType: 'arraybuffer',
    headers: { Accept: 'image/*', 'User-Agent': 'Mozilla/5.0' },
  });

  const turns = new PQueue({ concurrency: MOST_AT_ONCE });
  const download = (url) => client.get(url, { signal: AbortSignal.timeout(timeoutMs) });

  return { fetch: async (url) => (await turns.add(() => download(url))).data };
}
