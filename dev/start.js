// `npm run dev`: the stand-ins, the demo data, the server, the app's bundler and the dev desk.
import { rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { parseArgs } from 'node:util';
import { listen } from '@turna/server/core/listen';
import { runProgram, stopSignal } from '@turna/server/core/program';
import { createDatabaseIfMissing, dropTurnaSchemas } from './database.js';
import { refuseRealData, seedDemo } from './demo/seed.js';
import { startDesk } from './desk/desk.js';
import { devEnvironment } from './environment.js';
import { startBundler, startServer } from './processes.js';
import { startMailCatcher } from './standIns/mailCatcher.js';
import { startSmsCatcher } from './standIns/smsCatcher.js';
import { printCaught, printWelcome } from './terminal.js';

async function checkPorts(environment) {
  for (const setting of ['PORT', 'INBOUND_PORT', 'DESK_PORT', 'METRO_PORT']) {
    const probe = createServer();
    await listen(probe, { host: '127.0.0.1', port: Number(environment[setting]), setting });
    await new Promise((resolve) => probe.close(resolve));
  }
}

async function prepareDatabase({ DATABASE_URL, STORAGE_DIR }, reset) {
  await createDatabaseIfMissing(DATABASE_URL);
  await refuseRealData(DATABASE_URL);
  if (!reset) return;
  await dropTurnaSchemas(DATABASE_URL);
  await rm(STORAGE_DIR, { recursive: true, force: true });
}

await runProgram(async () => {
  const { values: flags } = parseArgs({
    options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } },
  });
  const environment = devEnvironment(flags);
  await checkPorts(environment);
  await prepareDatabase(environment, flags.reset);

  const standIns = { mail: await startMailCatcher(), sms: await startSmsCatcher() };
  const running = Object.values(standIns);
  try {
    Object.assign(environment, { SMTP_URL: standIns.mail.url, SMS_URL: standIns.sms.url });
    console.log('Preparing the demo company…');
    await seedDemo(environment);
    running.push(await startDesk(environment, standIns));

    console.log('Starting the server and bundling the app (a minute or two the first time)…');
    const processes = [startServer(environment), startBundler(environment, flags)];
    running.push(...processes);
    const over = Promise.race([stopSignal(), ...processes.map(({ ended }) => ended)]);
    const ready = Promise.all(processes.map((each) => each.ready)).then(() => {
      printWelcome(environment, flags);
      printCaught(standIns);
      return over;
    });
    await Promise.race([ready, over]);
  } finally {
    await Promise.all(running.map((part) => part.stop()));
  }
});
