import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { freePorts, untilListening } from '../interop/programs.js';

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

async function launch(turna, [port, inboundPort], settings) {
  const ports = { PORT: String(port), INBOUND_PORT: String(inboundPort) };
  const child = runProgramOf(turna, 'main', { settings: { ...ports, ...settings } });
  await untilListening(port, child);
  return {
    pid: child.pid,
    url: `http://127.0.0.1:${port}`,
    inboundPort,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await child;
    },
  };
}

/** The production server as a process of its own, in place of the test's first server and on its ports. */
export async function startServerProcess(turna, settings) {
  await turna.stopServers();
  return launch(turna, [Number(new URL(turna.url).port), turna.inboundPort], settings);
}

/** The same beside the servers that run, on ports of its own. */
export const addServerProcess = async (turna, settings) =>
  launch(turna, await freePorts(2), settings);
