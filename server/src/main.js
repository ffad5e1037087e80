import { builtPages } from './api/builtPages.js';
import { runProgram, stopSignal } from './core/program.js';
import { readSettings } from './core/settings.js';
import { createGateways } from './gateways/createGateways.js';
import { createServer } from './server.js';

await runProgram(async () => {
  const settings = readSettings(process.env);
  const server = createServer({
    settings,
    gateways: createGateways(settings),
    pages: builtPages(),
  });
  const stopped = stopSignal();
  await server.start();
  await stopped;
  await server.stop();
});
