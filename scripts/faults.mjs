// Runs the scenarios in faults/ on SQLite and on PostgreSQL, then those in a browser. Build first.
//   node scripts/faults.mjs [--short]      --short runs fewer rounds, and leaves the browser to `npm test`
import { run } from './run.mjs';

const isShort = process.argv.includes('--short');
const env = { FAULTS: isShort ? 'short' : 'full', TEST_DATABASE_URL: undefined };

run('vitest run --root faults', { env });
run('node scripts/with-postgres.mjs vitest run --root faults --exclude "*.local.test.ts"', { env });
if (!isShort) run('playwright test e2e/faults.spec.ts', { env });
