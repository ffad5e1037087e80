import { createApi } from './api/createApi.js';
import { createContext } from './context.js';
import { listen } from './core/listen.js';
import { createLog } from './core/log.js';
import { startInbound } from './inbound/smtpListener.js';
import { startJobs } from './jobs/runner.js';
import { startRealtime } from './realtime/socketServer.js';
import { migrateEverything } from './services/accounts/organisations.js';

/**
 * Turna's server. `gateways` reach the outside world, and `pages` is the Express
 * middleware that serves the browser app and the panel.
 */
export function createServer({ settings, gateways, pages, log = createLog(settings.LOG_LEVEL) }) {
  const context = createContext({ settings, gateways, log });
  const http = createApi(context, pages);
  const doors = [];

  async function stop() {
    gateways.modelServer?.stop();
    const opened = doors.splice(0);
    await Promise.all(opened.map((door) => door.stop()));
    await Promise.all(opened.map((door) => door.leave?.()));
    await context.close();
  }

  async function open() {
    await gateways.files.verify();
    await migrateEverything(context);
    doors.push(startRealtime(context, http));
    doors.push(await startJobs(context));
    const inbound = await startInbound(context);
    doors.push(inbound);
    // Last, so that /health answers only when everything else is ready.
    const port = await listen(http, { host: settings.HOST, port: settings.PORT, setting: 'PORT' });
    log.info({ port, inboundPort: inbound.port }, 'ready');
    return { port, inboundPort: inbound.port };
  }

  async function start() {
    try {
      return await open();
    } catch (error) {
      await stop();
      throw error;
    }
  }

  return { context, http, start, stop };
}
