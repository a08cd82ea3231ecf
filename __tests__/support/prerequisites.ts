// Runs first in `npm test`, so that a missing database or browser fails it at once.
import { createTestDatabase } from './testDatabase';
import { chromiumOptions } from '../../e2e/support/chromium';

async function check() {
  chromiumOptions();
  await (await createTestDatabase()).drop();
}

check().catch(({ message }) => {
  console.error(message);
  process.exitCode = 1;
});
