/**
 * Checks what can be known about the phone builds without an SDK.
 * An argument runs only the checks whose claim contains it.
 */
import {androidChecks} from './androidChecks';
import {bundleChecks} from './bundleChecks';
import {importChecks} from './importChecks';
import {iosChecks} from './iosChecks';
import {linkingChecks} from './linkingChecks';

async function runChecks(filter = '') {
  const checks = [
    androidChecks,
    iosChecks,
    importChecks,
    linkingChecks,
    bundleChecks,
  ]
    .flatMap(group => Object.entries(group))
    .filter(([claim]) => claim.includes(filter));
  if (checks.length === 0) {
    console.error(`No check's claim contains "${filter}"`);
    process.exitCode = 1;
  }
  for (const [claim, check] of checks) {
    try {
      await check();
      console.log(`ok   ${claim}`);
    } catch (error) {
      console.error(`FAIL ${claim}\n${(error as Error).message}\n`);
      process.exitCode = 1;
    }
  }
}

void runChecks(process.argv[2]);
