import { startSeaweed } from '@turna/dev/interop/seaweed';
import { startOldMailHost } from '@turna/dev/standIns/oldMailHost';
import { startSenderSite } from '@turna/dev/standIns/senderSite';
import { afterAll, test } from 'vitest';
import { workForADay } from '../test/privacy/dayOfWork.js';
import { recordConnections } from '../test/privacy/recorder.js';
import { serverForThisFile } from '../test/support.js';

const others = await Promise.all([startSeaweed(), startSenderSite(), startOldMailHost()]);
const [seaweed, site, oldHost] = others;
const connections = recordConnections();
afterAll(() => Promise.all([connections, ...others].map((part) => part.stop())));
const turna = await serverForThisFile({
  settings: { ...seaweed.settings, IMPORT_NETWORKS: '127.0.0.1/32' },
});

test("through a day's work, a bucket adds its own address to the server's connections and no other", async () => {
  await workForADay(turna, { secret: 'zencefilli', siteUrl: site.url, oldHost });
  connections.expectOnlyThoseOf(turna, oldHost);
});
