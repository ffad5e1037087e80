import { existsSync } from 'node:fs';
import { Refusal, SetupError } from './errors.js';

/** Runs a command with .env loaded. A fault that the operator can mend is printed without a stack. */
export async function runProgram(main) {
  try {
    if (existsSync('.env')) process.loadEnvFile();
    await main();
  } catch (error) {
    console.error(error instanceof SetupError || error instanceof Refusal ? error.message : error);
    process.exitCode = 1;
  }
}

/** Resolves on Ctrl-C or SIGTERM. Repeats are ignored, since npm passes on a signal that we also get. */
export const stopSignal = () =>
  new Promise((resolve) => ['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, resolve)));
