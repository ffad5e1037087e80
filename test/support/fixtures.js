import { test as base, expect } from '@playwright/test';
import { chatter } from '@turna/dev/harness/chat';
import { startTurna } from '@turna/dev/harness/startTurna';
import { startSenderSite } from '@turna/dev/standIns/senderSite';
import { createImageFetcher } from '@turna/server/gateways/remoteImages';
import { rememberSession } from './session.js';
import { openApp } from './steps.js';

// Senders' sites are listeners on loopback here, which the usual gateway would refuse.
const remoteImages = createImageFetcher({ allowIPAddressList: ['127.0.0.1'] });

/** Collects what must never happen in a browser: a request to anyone but us, or an uncaught error. */
function watch(context, ownUrl, faults) {
  const check = (url) =>
    /^(http|ws)/.test(url) &&
    new URL(url).host !== new URL(ownUrl).host &&
    faults.push(`request to ${url}`);
  context.on('request', (request) => check(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => check(socket.url())));
  context.on('weberror', (fault) => faults.push(fault.error().stack));
}

export const test = base.extend({
  // One real server per worker, serving the production build.
  turna: [
    async ({}, use) => {
      const turna = await startTurna({ gateways: { remoteImages } });
      await use(turna);
      await turna.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ turna }, use) => use(turna.url),

  // A new organisation for each test.
  company: async ({ turna }, use) => use(await turna.createCompany()),

  deniz: async ({ company }, use) => use(await company.addUser('Deniz Aksoy')),

  // A colleague with an open socket, and her channel with Deniz.
  async ayse({ company }, use) {
    const ayse = await chatter(await company.addUser('Ayşe Demir'));
    await use(ayse);
    ayse.socket.close();
  },
  team: async ({ ayse, deniz }, use) => use(await ayse.openChannel('operasyon', deniz)),

  // Where a sender keeps images and counts who asks for them.
  async site({}, use) {
    const site = await startSenderSite();
    await use(site);
    await site.stop();
  },

  async faults({}, use) {
    const faults = [];
    await use(faults);
    expect(faults).toEqual([]);
  },

  async context({ context, turna, faults }, use) {
    watch(context, turna.url, faults);
    await use(context);
  },

  // A blank page in a browser where Deniz is signed in, for journeys that start at an address.
  async unopened({ context, page, turna, deniz }, use) {
    await rememberSession(context, turna, deniz);
    await use(page);
  },

  // The same page, on Bugün.
  async app({ unopened }, use) {
    await openApp(unopened);
    await use(unopened);
  },

  // Gives a page in another browser, signed in as that user, on Bugün or `at` an address.
  async openAs({ browser, turna, faults }, use) {
    const contexts = [];
    await use(async (user, { at, ...options } = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watch(context, turna.url, faults);
      await rememberSession(context, turna, user);
      const page = await context.newPage();
      await (at ? page.goto(`/app/${at}`) : openApp(page));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
