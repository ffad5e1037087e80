// `npm test`: runs each suite with its own runner, side by side, and adds up their results.
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runProgram } from '@turna/server/core/program';
import { execa } from 'execa';
import { checkDatabaseServer } from './database.js';
import { chromiumOptions } from './harness/chromium.js';

const jestCounts = (report) => [report.numPassedTests, report.numFailedTests];

const server = {
  name: 'server',
  start: (run, report) =>
    run`vitest run --reporter=default --reporter=json --outputFile.json=${report}`,
  counts: jestCounts,
};

const phones = {
  name: 'phones',
  // Two workers would each compile React Native.
  start: (run, report) => run({ cwd: 'mobile' })`jest --runInBand --json --outputFile=${report}`,
  counts: jestCounts,
};

const journeys = {
  name: 'journeys',
  start: (run, report) =>
    run({
      cwd: 'test',
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
    })`playwright test --project=journeys --reporter=list,json`,
  counts: ({ stats }) => [stats.expected, stats.unexpected],
};

/** Runs commands whose lines are each headed by the name. */
function runnerFor(name) {
  function* headed(line) {
    yield `${name.padEnd(8)} | ${line}`;
  }
  const output = [headed, 'inherit'];
  return execa({
    stdin: 'ignore',
    stdout: output,
    stderr: output,
    buffer: false,
    preferLocal: true,
    reject: false,
  });
}

async function runSuite({ name, start, counts }) {
  const folder = await mkdtemp(join(tmpdir(), 'turna-report-'));
  const report = join(folder, 'report.json');
  const outcome = await start(runnerFor(name), report);
  const [passed, failed] = await readFile(report, 'utf8').then(
    (text) => counts(JSON.parse(text)),
    () => [0, 0],
  );
  await rm(folder, { recursive: true });
  // A runner that fails outside any test still counts as a failure.
  return { name, passed, failed: failed || Number(outcome.failed) };
}

/** Suites that use PostgreSQL take turns, for its connections' sake. What needs only a core runs beside them. */
function runAll() {
  const building = runnerFor('build')`npm run -s build`;
  const serverResult = runSuite(server);
  return Promise.all([
    serverResult,
    building.then(() => runSuite(phones)),
    Promise.all([building, serverResult]).then(([build]) =>
      build.failed ? { name: 'build', passed: 0, failed: 1 } : runSuite(journeys),
    ),
  ]);
}

await runProgram(async () => {
  await checkDatabaseServer();
  chromiumOptions();
  const results = await runAll();

  const total = (count) => results.reduce((sum, result) => sum + result[count], 0);
  console.log();
  for (const { name, passed, failed } of results)
    console.log(`${name}: ${passed} of ${passed + failed}`);
  console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
  if (total('failed') > 0) process.exitCode = 1;
});
