// `npm test`: runs each suite with its own runner, and adds up their results.
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runProgram } from '@turna/server/core/program';
import { execa } from 'execa';
import { checkDatabaseServer } from './database.js';
import { chromiumOptions } from './harness/chromium.js';

const run = execa({ stdio: 'inherit', preferLocal: true, reject: false });

const jestCounts = (report) => [report.numPassedTests, report.numFailedTests];

const suites = [
  {
    title: 'Server and shared code',
    start: (report) =>
      run`vitest run --reporter=default --reporter=json --outputFile.json=${report}`,
    counts: jestCounts,
  },
  {
    title: 'The app, as on iOS and on Android',
    start: (report) => run({ cwd: 'mobile' })`jest --json --outputFile=${report}`,
    counts: jestCounts,
  },
  {
    title: 'Journeys in Chromium',
    async start(report) {
      const build = await run`npm run -s build`;
      const env = { PLAYWRIGHT_JSON_OUTPUT_FILE: report };
      return build.failed
        ? build
        : run({ cwd: 'test', env })`playwright test --project=journeys --reporter=list,json`;
    },
    counts: ({ stats }) => [stats.expected, stats.unexpected],
  },
];

await runProgram(async () => {
  await checkDatabaseServer();
  chromiumOptions();
  const reports = await mkdtemp(join(tmpdir(), 'turna-reports-'));
  const total = { passed: 0, failed: 0 };

  for (const [index, { title, start, counts }] of suites.entries()) {
    console.log(`\n== ${title}\n`);
    const report = join(reports, `${index}.json`);
    const outcome = await start(report);
    const [passed, failed] = await readFile(report, 'utf8').then(
      (text) => counts(JSON.parse(text)),
      () => [0, 0],
    );
    total.passed += passed;
    // A runner that fails outside any test still counts as a failure.
    total.failed += failed || Number(outcome.failed);
  }

  await rm(reports, { recursive: true });
  console.log(`\n${total.passed} passed, ${total.failed} failed`);
  if (total.failed > 0) process.exitCode = 1;
});
