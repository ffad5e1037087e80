import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { untilListening } from '../interop/programs.js';

/** Runs one of the server's programs away from the repository, so that no .env is read. */
export const runProgramOf = (turna, name, { args = [], settings } = {}) =>
  execa(
    process.execPath,
    [fileURLToPath(new URL(`../../server/src/${name}.js`, import.meta.url)), ...args],
    {
      cwd: tmpdir(),
      env: { ...turna.environment, LOG_LEVEL: 'error', ...settings },
      extendEnv: false,
      reject: false,
    },
  );

/** The production server as a process of its own, in place of the test's first server and on its ports. */
export async function startServerProcess(turna, settings) {
  await turna.stopServers();
  const ports = { PORT: new URL(turna.url).port, INBOUND_PORT: String(turna.inboundPort) };
  const child = runProgramOf(turna, 'main', { settings: { ...ports, ...settings } });
  await untilListening(Number(ports.PORT), child);
  return {
    pid: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await child;
    },
  };
}
