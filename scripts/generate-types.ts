import { writeFileSync } from 'node:fs';
import { DATABASE_TYPES_FILE, generateDatabaseTypes } from './lib/database-types';
import { main } from './lib/main';
import { startTestStack } from './lib/test-stack';

main(async () => {
  const { dbUrl } = await startTestStack();
  writeFileSync(DATABASE_TYPES_FILE, generateDatabaseTypes(dbUrl));
});
