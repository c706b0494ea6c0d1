import * as z from 'zod/mini';

const CORS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': 'authorization, *',
  'access-control-allow-methods': 'POST, OPTIONS',
  'access-control-max-age': '86400',
};

/** A refusal whose message is meant for the caller. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

const reply = (status: number, body: unknown) => Response.json(body, { status, headers: CORS });

/** Serves one POST endpoint that answers in JSON, with failures as `{ error }`. */
export function serveJson(handle: (request: Request) => Promise<unknown>): void {
  Deno.serve(async (request) => {
    if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers: CORS });
    if (request.method !== 'POST') return reply(405, { error: 'Use POST.' });
    try {
      return reply(200, await handle(request));
    } catch (error) {
      if (error instanceof HttpError) return reply(error.status, { error: error.message });
      console.error(error);
      return reply(500, { error: 'The server could not finish this request.' });
    }
  });
}

/** Names the first field that is wrong. */
export function describeIssue({ issues: [issue] }: z.core.$ZodError): string {
  return `${issue?.path.join('.') || 'body'}: ${issue?.message}`;
}

z.config(z.locales.en());

export async function readBody<T>(
  request: Request,
  schema: z.ZodMiniType<T>,
  maxBytes: number,
): Promise<T> {
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  let bytes = 0;
  for await (const chunk of request.body ?? []) {
    bytes += chunk.length;
    if (bytes > maxBytes) throw new HttpError(413, `The request is over ${maxBytes} bytes.`);
    chunks.push(chunk);
  }
  const json: unknown =
    bytes === 0
      ? {}
      : await new Response(new Blob(chunks)).json().catch(() => {
          throw new HttpError(400, 'The request is not valid JSON.');
        });
  const parsed = schema.safeParse(json);
  if (!parsed.success) throw new HttpError(400, describeIssue(parsed.error));
  return parsed.data;
}
