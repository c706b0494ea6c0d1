import { requireUser } from '../_shared/server/callers.ts';
import { createServiceClient, unwrap } from '../_shared/server/database.ts';
import { readBody, serveJson } from '../_shared/server/http.ts';
import { flagSchema } from '../_shared/study/entries.ts';

const MAX_BYTES = 8 * 1024;
const database = createServiceClient();

serveJson(async (request) => {
  const account = await requireUser(request, database);
  const { id, topicId, reason } = await readBody(request, flagSchema, MAX_BYTES);
  unwrap(await database.rpc('file_flag', { account, flag_id: id, topic: topicId, reason }));
  return { id };
});
