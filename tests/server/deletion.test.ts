import { DAY_MS } from '@study/days';
import { sql } from '../support/stack';
import { addTopics } from '../support/topics';
import { fillAccount } from '../support/full-account';
import { newUser } from '../support/users';

/** Every table in the database that mentions the user, with how many rows. */
async function traces({ id, email }) {
  const found = {};
  const tables = await sql(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname !~ '^(pg_|information_schema)'`,
  );
  for (const { name } of tables) {
    const rows = await sql(`select from ${name} as entry where entry::text like any ($1)`, [
      `%${id}%`,
      `%${email}%`,
    ]);
    if (rows.length > 0) found[name] = rows.length;
  }
  return found;
}

async function eraseAfter(days) {
  await sql(
    'update users set deletion_requested_at = deletion_requested_at - make_interval(days => $1)',
    days,
  );
  await sql('select private.erase_accounts()');
}

test('the erasing job leaves nothing of the user, and all of one who chose to stay', async () => {
  const [leaving, staying] = [await newUser(), await newUser()];
  const [topic] = await addTopics(5);
  for (const user of [leaving, staying]) {
    await fillAccount(user, topic);
    await user.invoke('request-deletion');
  }
  const { erasesAt } = (await leaving.sync()).profile;
  expect(erasesAt).toBeLessThan(Date.now() + 30 * DAY_MS);
  await leaving.invoke('request-deletion');
  expect((await leaving.sync()).profile.erasesAt).toBe(erasesAt);
  await staying.rpc('keep_account');

  const kept = await traces(staying);
  await eraseAfter(28);
  expect(Object.keys(await traces(leaving))).toEqual(
    expect.arrayContaining(['auth.users', 'public.flags', 'public.test_attempts']),
  );
  await eraseAfter(1);
  expect(await traces(leaving)).toEqual({});
  expect(await traces(staying)).toEqual(kept);

  expect((await leaving.invoke('sync', { entries: [] })).status).toBe(401);
  expect((await leaving.rpc('topic_texts', { ids: [topic], exam: 'UPSC_CSE' })).status).toBe(401);
  expect(await traces(leaving)).toEqual({});
});
