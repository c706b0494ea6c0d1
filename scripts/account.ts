import { parseArgs } from 'node:util';
import { Pool } from 'pg';
import { ageAccount } from './lib/age-account';
import { buildWeeklySets } from './lib/jobs';
import { describeLocalSupabase, DEVELOPMENT_PORT } from './lib/local-supabase';
import { main } from './lib/main';

const USAGE =
  'Usage, while `npm start` runs: npm run account -- <email> [--editor] [--age <days, 1 to 999>]';

main(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { editor: { type: 'boolean' }, age: { type: 'string' } },
  });
  const email = positionals[0]?.trim().toLowerCase();
  const { editor, age } = values;
  if (!email || !(age ? /^[1-9]\d{0,2}$/.test(age.trim()) : editor)) throw new Error(USAGE);

  const stack = describeLocalSupabase(DEVELOPMENT_PORT);
  const database = new Pool({ connectionString: stack.dbUrl, allowExitOnIdle: true });
  const {
    rows: [user],
  } = await database.query<{ id: string }>(
    'select id from public.users join auth.users as login using (id) where login.email = $1',
    [email],
  );
  if (!user) throw new Error(`${email} has not signed in to the local emulator.`);

  if (editor)
    await database.query("update public.users set role = 'editor' where id = $1", [user.id]);
  if (age) {
    await ageAccount(database, user.id, Number(age));
    await buildWeeklySets(stack);
  }
  const changes = [editor && 'an editor', age && `${age} days older`].filter(Boolean).join(' and ');
  console.log(`${email} is now ${changes}. Reload the app to see it.`);
});
