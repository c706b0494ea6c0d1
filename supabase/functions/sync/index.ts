import { requireUser } from '../_shared/server/callers.ts';
import { createServiceClient } from '../_shared/server/database.ts';
import { readBody, serveJson } from '../_shared/server/http.ts';
import { syncRequestSchema } from '../_shared/study/sync-messages.ts';
import { syncBatch } from './sync-batch.ts';

const MAX_BYTES = 512 * 1024;
const database = createServiceClient();

serveJson(async (request) => {
  const account = await requireUser(request, database);
  return syncBatch(database, account, await readBody(request, syncRequestSchema, MAX_BYTES));
});
