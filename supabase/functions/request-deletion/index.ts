import * as z from 'zod/mini';
import { requireUser } from '../_shared/server/callers.ts';
import { createServiceClient, unwrap } from '../_shared/server/database.ts';
import { readBody, serveJson } from '../_shared/server/http.ts';

const MAX_BYTES = 1024;
const database = createServiceClient();

serveJson(async (request) => {
  const account = await requireUser(request, database);
  await readBody(request, z.strictObject({}), MAX_BYTES);
  unwrap(await database.rpc('request_deletion', { account }));
  return { isRequested: true };
});
