// Runs before `npm test`, so that a missing prerequisite is reported at once and by name.
import { createDatabase, dropDatabase, getDatabaseUrl, replaceDatabaseName } from '../dev/scripts/database';
import { describeError } from '../server/src/describeError';
import { findChromium } from './journeys/support/findChromium';

async function checkPostgres(): Promise<void> {
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), `songbough_check_${process.pid}`);
  await createDatabase(databaseUrl);
  await dropDatabase(databaseUrl);
}

for (const checkPrerequisite of [checkPostgres, findChromium]) {
  try {
    await checkPrerequisite();
  } catch (error) {
    console.error(`The tests cannot run. ${describeError(error)}\n`);
    process.exitCode = 1;
  }
}
