import { mailLimits } from '@turna/common/limits';
import axios from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';

const MOST_REDIRECTS = 3;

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

  return {
    fetch: async (url) => (await client.get(url, { signal: AbortSignal.timeout(timeoutMs) })).data,
  };
}
