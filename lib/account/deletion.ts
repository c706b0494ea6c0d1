import * as z from 'zod/mini';
import type { Account } from './account';

// Neither goes through the outbox: the user must know for certain that the server has it.

export async function requestDeletion({ server, refresh }: Account): Promise<void> {
  await server.invoke('request-deletion', {}, z.object({ isRequested: z.literal(true) }));
  await refresh();
}

export async function keepAccount({ server, refresh }: Account): Promise<void> {
  await server.rpc('keep_account', undefined, z.unknown());
  await refresh();
}
