import { readFile } from 'node:fs/promises';
import type { LocalSupabase } from './local-supabase';

interface MailpitList {
  messages: { To: { Address: string }[]; Snippet: string }[];
}

/** The sign-in codes that the emulator has sent, oldest first. */
export async function sentCodes({ mailpitUrl, mailLog }: LocalSupabase) {
  if (mailpitUrl) {
    const { messages } = (await (
      await fetch(`${mailpitUrl}/api/v1/messages`)
    ).json()) as MailpitList;
    return messages
      .reverse()
      .map(({ To, Snippet }) => ({ email: To[0]?.Address, code: /\d{6,}/.exec(Snippet)?.[0] }));
  }
  if (!mailLog) throw new Error('The emulator did not say where its mail goes.');
  const mails = (await readFile(mailLog, 'utf8')).matchAll(/^To: (\S+)\n.*\n+.*code is: (\d+)/gm);
  return [...mails].map(([, email, code]) => ({ email, code }));
}
