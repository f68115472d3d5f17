import { existsSync } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { findChromium, requireJava } from '../../dev/launcher/executables.js';
import { runMain } from '../../dev/launcher/lifecycle.js';
import { captureProcess } from '../../dev/launcher/processes.js';
import { ROOT_DIRECTORY } from '../../dev/paths.js';
import { ensureApp, ensureBackend } from './stack.js';

const REPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'test/.output/reports');

const totals = { passed: 0, failed: 0 };

function getReportPath(stageName) {
  return path.join(REPORT_DIRECTORY, `${stageName}.json`);
}

/** Prints the stage's output only if it fails. A stage without a report counts as one test. */
async function runStage(name, commandLine, { env, countTests } = {}) {
  const startTime = Date.now();
  const { exitCode, output } = await captureProcess(commandLine, { env });
  const counts = existsSync(getReportPath(name))
    ? countTests(JSON.parse(await readFile(getReportPath(name), 'utf8')))
    : { passed: exitCode === 0 ? 1 : 0, failed: 0 };
  if (exitCode !== 0) {
    counts.failed ||= 1;
    console.log(output);
  }

  totals.passed += counts.passed;
  totals.failed += counts.failed;
  const seconds = Math.round((Date.now() - startTime) / 1000);
  const outcome = exitCode === 0 ? 'ok  ' : 'FAIL';
  console.log(
    `${outcome} ${name}: ${counts.passed} of ${counts.passed + counts.failed} in ${seconds} s`
  );
}

function runJest(name, args) {
  return runStage(name, ['jest', ...args, '--json', `--outputFile=${getReportPath(name)}`], {
    countTests: (report) => ({
      passed: report.numPassedTests,
      failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
    }),
  });
}

function runPlaywright(name, env) {
  const args = [`--project=${name}`, `--output=test/.output/${name}`];
  return runStage(name, ['playwright', 'test', ...args, '--reporter=list,json'], {
    env: { ...env, PLAYWRIGHT_JSON_OUTPUT_FILE: getReportPath(name) },
    countTests: ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected }),
  });
}

// The server tests run sweep jobs, which would process the documents of a browser test.
async function runEmulatorStages(appBuild) {
  await runJest('server', ['--config=jest.server.config.js']);
  await runPlaywright('app', await appBuild);
}

async function runOtherStages(appBuild) {
  await appBuild;
  await runJest('unit', ['--maxWorkers=50%', '--workerIdleMemoryLimit=1500MB']);
  await runStage('lint', ['npm', 'run', 'lint']);
  await runPlaywright('release');
}

runMain(async () => {
  requireJava();
  findChromium();
  await rm(REPORT_DIRECTORY, { recursive: true, force: true });
  await mkdir(REPORT_DIRECTORY, { recursive: true });

  console.log('Running every check. Each stage reports when it ends.');
  await ensureBackend();
  const appBuild = ensureApp();
  await Promise.all([runEmulatorStages(appBuild), runOtherStages(appBuild)]);

  console.log(`${totals.passed} passed, ${totals.failed} failed`);
  return totals.failed === 0 ? 0 : 1;
});
