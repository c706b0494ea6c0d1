import {
  button,
  daysFromToday,
  expect,
  expectAccessible,
  headline,
  mailedCode,
  newEmail,
  screen,
  signIn,
  sql,
  test,
} from './fixtures';

test('an address and a code work as people type them, after a wrong code and a resend', async ({
  page,
}) => {
  const email = newEmail();
  await page.goto('/');
  await page.getByLabel('Email').fill('not an address');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');
  await page.getByLabel('Email').fill(newEmail());
  await button(page, 'Send code').click();
  await button(page, 'Change address').click();

  await page.getByLabel('Email').fill(` ${email.toUpperCase()} `);
  const first = await mailedCode(email, () => page.keyboard.press('Enter'));
  await page.getByLabel('Sign-in code').fill(first === '000000' ? '111111' : '000000');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
  await expectAccessible(page);

  const code = await mailedCode(email, () => button(page, 'Resend code').click());
  await expect(screen(page)).toContainText('We sent a new code');
  await page.getByLabel('Sign-in code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await page.keyboard.press('Enter');
  await expect(headline(page)).toHaveText('Which exam are you preparing for?');
});

test('a rate limit, an unreachable service and a silent one each leave a plain message', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/');
  await page.getByLabel('Email').fill(newEmail());
  const headers = { 'access-control-allow-origin': '*' };
  for (const [answer, message] of [
    [(route) => route.abort(), 'Could not reach'],
    [
      (route) =>
        route.fulfill({ status: 429, headers, json: { error_code: 'over_email_send_rate_limit' } }),
      'Too many tries',
    ],
    [() => page.clock.fastForward(15_000), 'Could not reach'],
  ]) {
    await page.route('**/auth/v1/otp', answer);
    await button(page, 'Send code').click();
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await expect(button(page, 'Send code')).toHaveAttribute('aria-busy', 'false');
});

test('onboarding checks each answer, takes four windows, and notes a denied permission', async ({
  page,
}) => {
  const email = newEmail();
  await page.addInitScript(() => (Notification.requestPermission = async () => 'denied'));
  await signIn(page, { email });
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('Choose an exam to continue.');
  await page.getByRole('radio', { name: 'NABARD' }).click();
  await button(page, 'Continue').click();

  const date = page.getByLabel('Exam date');
  for (const [enter, message] of [
    [() => date.pressSequentially('12'), 'Enter the whole date'],
    [() => date.fill(daysFromToday(0)), 'in the future'],
  ]) {
    await enter();
    await button(page, 'Continue').click();
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await date.fill(daysFromToday(45));
  await button(page, 'Continue').click();

  for (const label of [' Lunch ', '<b>Metro</b>', 'Night']) {
    await button(page, 'Add a window').click();
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Give this window a name.');
    await page.getByLabel('Label').fill(label);
    await button(page, 'Save').click();
  }
  await expect(button(page, 'Add a window')).toBeHidden();
  await button(page, 'Allow notifications').click();
  await expect(screen(page)).toContainText('Your windows still appear on Today.');
  await button(page, 'Continue').click();

  await expect(screen(page)).toContainText('NABARD Grade A/B · Exam in 45 days');
  await expect(button(page, /^<b>Metro<\/b>/)).toBeVisible();
  const saved = () =>
    sql(
      'select array_agg(label order by position) as labels from study_windows join auth.users on users.id = user_id where email = $1',
      email,
    );
  await expect.poll(saved).toEqual([{ labels: ['Commute', 'Lunch', '<b>Metro</b>', 'Night'] }]);
});
