import { parseArgs } from 'node:util';
import { createContext } from '../context.js';
import { SetupError } from '../core/errors.js';
import { createLog } from '../core/log.js';
import { migrateRegistry } from '../core/migrations.js';
import { runProgram } from '../core/program.js';
import { readSettings } from '../core/settings.js';
import { createGateways } from '../gateways/createGateways.js';
import { create } from './org/create.js';
import { deleteAll } from './org/delete.js';
import { exportAll } from './org/export.js';
import { list } from './org/list.js';
import { recover } from './org/recover.js';

// A command is `{ options: { flag: 'PLACEHOLDER' }, optional, run(context, values) }`.
const commands = { create, list, recover, export: exportAll, delete: deleteAll };

const usageOf = (name) =>
  [
    `Usage: npm run -s org -- ${name}`,
    ...Object.entries(commands[name].options).map(([flag, value]) => `--${flag} ${value}`),
    ...Object.entries(commands[name].optional ?? {}).map(([flag, value]) => `[--${flag} ${value}]`),
  ].join(' ');

function readOptions(name, args) {
  const { options, optional } = commands[name];
  const flags = Object.keys({ ...options, ...optional });
  try {
    const { values } = parseArgs({
      args,
      options: Object.fromEntries(flags.map((flag) => [flag, { type: 'string' }])),
    });
    const missing = Object.keys(options).find((flag) => !values[flag]);
    if (missing) throw new Error(`--${missing} is missing`);
    return values;
  } catch (error) {
    throw new SetupError(`${error.message}\n${usageOf(name)}`);
  }
}

await runProgram(async () => {
  const [name, ...args] = process.argv.slice(2);
  if (!Object.hasOwn(commands, name))
    throw new SetupError(Object.keys(commands).map(usageOf).join('\n'));
  const values = readOptions(name, args);

  const settings = readSettings(process.env);
  const context = createContext({
    settings,
    gateways: createGateways(settings),
    log: createLog('error', process.stderr),
  });
  try {
    await context.gateways.files.verify();
    await migrateRegistry(context);
    await commands[name].run(context, values);
  } finally {
    await context.close();
  }
});
