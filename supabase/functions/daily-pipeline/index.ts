import * as z from 'zod/mini';
import { requireScheduler } from '../_shared/server/callers.ts';
import { createServiceClient } from '../_shared/server/database.ts';
import { readBody, serveJson } from '../_shared/server/http.ts';
import { tick } from './tick.ts';

const MAX_BYTES = 1024;
const database = createServiceClient();

serveJson(async (request) => {
  requireScheduler(request);
  await readBody(request, z.strictObject({}), MAX_BYTES);
  return tick(database, Deno.env.toObject(), Date.now());
});
