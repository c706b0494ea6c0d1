import { button, daysFromToday, expect, newUser, openToday, screen, sql, test } from './fixtures';

test('Settings changes the exam and its date, and asks for deletion and takes it back', async ({
  page,
}) => {
  const user = await newUser();
  const saved = async () => (await sql('select * from users where id = $1', user.id))[0];
  await openToday(page, user);
  await button(page, 'Settings').click();
  await button(page, 'Exam UPSC CSE').click();
  await page.getByRole('radio', { name: 'RBI Grade B' }).click();
  await button(page, 'Save').click();
  await button(page, 'Exam date Not set').click();
  await page.getByLabel('Exam date').fill(daysFromToday(1));
  await button(page, 'Save').click();
  await expect.poll(saved).toMatchObject({ exam_id: 'RBI_B', exam_date: daysFromToday(1) });

  await button(page, 'Delete my account').click();
  await button(page, 'Request deletion').click();
  await expect(screen(page)).toContainText(/will be erased on \d+ \w+ 20\d\d/);
  await button(page, 'Keep my account').click();
  await expect(button(page, 'Delete my account')).toBeVisible();
  expect((await saved()).deletion_requested_at).toBeNull();
  await button(page, 'Back').click();
  await expect(screen(page)).toContainText('RBI Grade B · Exam tomorrow');
});

test('signing out reaches the browser’s other tabs', async ({ page, context }) => {
  await openToday(page, await newUser());
  const other = await context.newPage();
  await other.goto('/settings');
  await button(other, 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
});
