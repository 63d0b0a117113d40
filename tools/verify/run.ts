// `npm run verify`: compares the app's content with the reference data.
import { checkAdhkar } from './adhkar';
import { checkPrayer } from './prayer';
import { checkQuran } from './quran';
import type { Verdict } from './reference';

const checks: readonly (() => Verdict)[] = [checkQuran, checkAdhkar, checkPrayer];

try {
  for (const check of checks) {
    const { report, faults } = check();
    for (const line of report) console.log(line);
    for (const fault of faults) console.error(`FAULT ${fault}`);
    if (faults.length > 0) process.exitCode = 1;
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
