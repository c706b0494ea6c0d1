import { Pool, type QueryResultRow, types } from 'pg';
import { runningTestStack } from '../../scripts/lib/test-stack';

export const stack = runningTestStack();

types.setTypeParser(types.builtins.DATE, String);
export const database = new Pool({ connectionString: stack.dbUrl, allowExitOnIdle: true });

export const sql = async <Row extends QueryResultRow>(text: string, ...values: unknown[]) =>
  (await database.query<Row>(text, values)).rows;

interface RequestOptions {
  token?: string;
  method?: string;
  headers?: Record<string, string>;
}

/** A plain call to the API, as any client could make it. A string body is sent as it is. */
export async function request(
  path: string,
  body?: unknown,
  { token, method = 'POST', headers }: RequestOptions = {},
) {
  const response = await fetch(`${stack.apiUrl}/${path}`, {
    method,
    headers: {
      apikey: stack.publishableKey,
      authorization: `Bearer ${token ?? stack.publishableKey}`,
      'content-type': 'application/json',
      ...headers,
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, body: JSON.parse((await response.text()) || 'null') };
}
