import { shiftDay, weekdayOf } from '@study/days';
import { EXAMS } from '@study/exams';
import { countWords } from '@study/layers';
import { buildWeeklySets } from '../scripts/lib/jobs';
import {
  addDueTopics,
  addTopics,
  button,
  daysFromToday,
  expect,
  expectAccessible,
  expectNoBlame,
  expectNoneInCopy,
  finishSession,
  heading,
  headline,
  layer,
  newEmail,
  newUser,
  openToday,
  PHONE,
  progress,
  rate,
  rating,
  reviewItems,
  screen,
  signIn,
  sql,
  stack,
  tab,
  test,
  topicLinks,
} from './fixtures';

async function rateFromLink(page, topicId) {
  await page.goto(`/topic/${topicId}`);
  await tab(page, 'Why it matters').click();
  await rate(page, 'Good');
  await button(page, 'Done').click();
}

async function openLockedLayer(page) {
  const user = await newUser();
  await user.age(31);
  await openToday(page, user);
  await topicLinks(page).first().click();
  await tab(page, 'Why it matters').click();
  return user;
}

test('1. Empty install', async ({ page }) => {
  await signIn(page, { email: newEmail() });
  await page.getByRole('radio', { name: 'UPSC CSE' }).click();
  for (let step = 0; step < 3; step++) await button(page, 'Continue').click();

  const edition = await sql(
    "select title from topics join topic_exams on topic_id = id where exam_id = 'UPSC_CSE' and is_sample",
  );
  expect(edition.length).toBeGreaterThanOrEqual(8);
  await expect(heading(page, '5 new topics')).toBeVisible();
  await expect(topicLinks(page)).toHaveText(edition.map(() => /Sample/));
  for (const { title } of edition) await expect(screen(page)).toContainText(title);
  await tab(page, 'Revise').click();
  await expect(screen(page)).toContainText('Read a topic to start your revision queue.');
  await tab(page, 'Test').click();
  await expect(screen(page)).toContainText(
    'Your first weekly set arrives after your first week of reading.',
  );
});

test('2. Layer limits', async ({ page }) => {
  await openToday(page, await newUser());
  await topicLinks(page).first().click();
  const words = countWords(await layer(page).innerText());
  expect(words).toBeGreaterThanOrEqual(60);
  expect(words).toBeLessThanOrEqual(90);
  await tab(page, 'Remember').click();
  await expect(layer(page)).toHaveAccessibleName('Remember');
  const facts = await layer(page).getByRole('listitem').allInnerTexts();
  expect(facts.map((fact) => fact[0]).join('')).toMatch(/^1234(56?)?$/);
  await tab(page, 'Why it matters').click();
  await expect(heading(page, 'Sample question')).toBeVisible();
  await expect(layer(page).getByRole('radio')).toHaveCount(4);
});

test('3. First rating', async ({ page, browser, baseURL }) => {
  const user = await newUser();
  await openToday(page, user);
  await topicLinks(page).first().click();
  for (let step = 0; step < 3; step++) await button(page, 'Next').click();
  const title = await headline(page).innerText();
  await rate(page, 'Good');
  await button(page, 'Done').click();
  await expect(topicLinks(page).first()).toHaveAccessibleName(/Done$/);

  const [{ importance }] = await sql(
    "select importance from topics join topic_exams on topic_id = id where title = $1 and exam_id = 'UPSC_CSE'",
    title,
  );
  const days = importance === 3 ? 2 : 3;
  await expect
    .poll(() => reviewItems(user))
    .toMatchObject([{ interval_days: days, due_on: daysFromToday(days) }]);

  const second = await browser.newPage({ ...PHONE, baseURL });
  await openToday(second, user);
  for (const device of [page, second]) {
    await tab(device, 'Revise').click();
    await expect(heading(device, 'Upcoming')).toBeVisible();
    await expect(topicLinks(device)).toContainText([title]);
  }
  await second.close();
});

test('4. Importance effect', async ({ page }) => {
  const user = await newUser();
  const [minor] = await addTopics(1, { title: 'Minor drill', importance: 1 });
  const [major] = await addTopics(1, { title: 'Major drill', importance: 3 });
  await openToday(page, user);
  for (const topic of [minor, major]) await rateFromLink(page, topic);
  await tab(page, 'Revise').click();
  await expect(topicLinks(page)).toContainText(['Major drill', 'Minor drill']);
  await expect
    .poll(() => reviewItems(user))
    .toMatchObject([
      { topic_id: major, due_on: daysFromToday(2) },
      { topic_id: minor, due_on: daysFromToday(3) },
    ]);
});

test('5. Trial access', async ({ page }) => {
  const user = await newUser();
  await user.age(10);
  const [topic] = await addDueTopics(user, 14);
  await openToday(page, user);
  const expectNoPrompt = () => expectNoneInCopy(page, /\bPro\b|Unlock|Upgrade|Subscribe/);
  await page.goto(`/topic/${topic}`);
  await tab(page, 'Remember').click();
  await expect(layer(page).getByRole('listitem').nth(3)).toBeVisible();
  await expectNoPrompt();
  await button(page, 'Back').click();
  for (const name of ['Revise', 'Test', 'Search', 'Today']) {
    await tab(page, name).click();
    await expectNoPrompt();
  }
  await button(page, 'Settings').click();
  await expect(screen(page)).toContainText('Free trial');
  await expectNoPrompt();
});

test('6. Post-trial lock', async ({ page }) => {
  await openLockedLayer(page);
  await expect(layer(page)).toContainText('Why it matters is part of Pro');
  await button(page, 'Unlock Pro').click();
  await expect(page.getByRole('radiogroup', { name: 'Plan' }).getByRole('radio')).toContainText([
    'Monthly',
    'Yearly',
  ]);
  await expect(screen(page)).toContainText('This is a test store');
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByText('₹199 a month').last()).toBeInViewport();
});

test('7. Purchase (on the test store)', async ({ page }) => {
  const user = await openLockedLayer(page);
  await button(page, 'Unlock Pro').click();
  for (const [outcome, message, status] of [
    ['Fails', 'The test store declined the payment.', 'free'],
    ['Is cancelled', 'Nothing has changed.', 'free'],
    ['Succeeds', 'Pro is on.', 'pro'],
  ]) {
    await page.getByRole('radio', { name: outcome }).click();
    await button(page, 'Buy the monthly plan').click();
    await expect(screen(page)).toContainText(message);
    expect(await sql('select status from entitlements where user_id = $1', user.id)).toEqual([
      { status },
    ]);
  }
  await button(page, 'Done').click();
  await expect(heading(page, 'Sample question')).toBeVisible({ timeout: 10_000 });
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await expect(screen(page)).toContainText('Pro, monthly');
  await button(page, 'Restore purchases').click();
  await expect(screen(page)).toContainText('Your subscription is restored.');
  await button(page, 'Manage').click();
  await button(page, 'Let the subscription lapse').click();
  await expect(screen(page)).toContainText('Pro has expired');
});

test('8. Study window notification', async ({ page, context }) => {
  await context.grantPermissions(['notifications']);
  await page.clock.install({ time: `${daysFromToday(1)}T18:00+05:30` });
  await openToday(page, await newUser());
  await button(page, 'Add a window').click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Label').fill('Metro');
  await dialog.getByLabel('Start time').fill('18:02');
  await button(dialog, 'Longer session').click();
  await button(dialog, 'Save').click();
  await expect(screen(page)).toContainText('Next window: Metro, today at 6:02 pm');
  await expect(screen(page)).not.toContainText('Notifications are off');

  await page.clock.fastForward('02:00');
  await button(page, 'Metro Your 20-minute session is ready.').click();
  await expect(progress(page)).toHaveAccessibleName('Card 1 of 6');
  await expect(page.getByRole('alert')).toBeHidden();
});

for (const idleDays of [7, 21, 60]) {
  test(`9. Missed days: ${idleDays} idle days`, async ({ page }) => {
    const user = await newUser({ examId: 'CLAT_PG' });
    await addDueTopics(user, 40, 0, { examIds: ['CLAT_PG'] });
    await user.age(idleDays);
    const portion = idleDays > 30 ? 10 : 15;
    await openToday(page, user);
    for (let step = 0; step < 4; step++) await button(page, 'Longer session').click();
    await expect(heading(page, new RegExp(`^\\d new, ${portion} to revise$`))).toBeVisible();
    await expectNoBlame(page);
    await button(page, 'Start session').click();
    await expect(progress(page)).toHaveAccessibleName(
      `Card 1 of ${portion + Math.floor((30 - portion) / 3)}`,
    );
    await expectNoBlame(page);
    await button(page, 'Close').click();

    await tab(page, 'Revise').click();
    await expect(heading(page, `${portion} to revise today`)).toBeVisible();
    await expectNoBlame(page);
    await button(page, 'Start revision').click();
    expect(await finishSession(page)).toBe(portion);
    await expectNoBlame(page);
    await button(page, 'Done').click();
    await expect(heading(page, 'Nothing more to revise today')).toBeVisible();
    await expect(button(page, idleDays > 30 ? 'Unlock Pro' : 'Revise a few more')).toBeVisible();
    await expectNoBlame(page);
  });
}

test('10. Offline', async ({ page, context }) => {
  const user = await newUser();
  await addDueTopics(user, 30, 3, { title: 'Tunnel drill' });
  await openToday(page, user);
  for (const name of ['Test', 'Revise']) await tab(page, name).click();
  const farDown = topicLinks(page).nth(8);
  await farDown.scrollIntoViewIfNeeded();
  await tab(page, 'Today').click();

  const place = await topicLinks(page).first().boundingBox();
  await context.setOffline(true);
  await expect(button(page, 'Retry')).toBeVisible();
  expect(await topicLinks(page).first().boundingBox()).toEqual(place);
  await tab(page, 'Revise').click();
  await expect(farDown).toBeInViewport();
  await expect(heading(page, '15 to revise today')).not.toBeInViewport();
  await tab(page, 'Test').click();
  await expect(button(page, /^Sectional test/)).toBeVisible();
  await expect(page.getByLabel('Loading')).toHaveCount(0);

  await tab(page, 'Search').click();
  await page.getByLabel('Search topics').fill('tunnel 17');
  await expect(screen(page)).toContainText(
    'You’re offline. Searching only the topics saved on this device.',
  );
  await expect(topicLinks(page)).toHaveText([/Tunnel drill 17/]);
  await context.setOffline(false);
  await expect(screen(page)).not.toContainText('offline');
  await topicLinks(page).first().click();
  await expect(layer(page)).toContainText('The Drill Board');
});

test('11. Sectional test', async ({ page }) => {
  const user = await newUser({ examId: 'SEBI_A' });
  await addTopics(5, { examIds: ['SEBI_A'], subject: EXAMS.SEBI_A.subjects[0] });
  await openToday(page, user);
  await tab(page, 'Test').click();
  await button(page, /^Sectional test/).click();
  await expect(page.getByRole('radio', { name: 'Too few questions' }).first()).toBeDisabled();
  await page
    .getByRole('radio', { name: /Ready$/ })
    .first()
    .click();
  await button(page, 'Start test').click();
  for (let number = 1; number <= 10; number++) {
    if (number === 6) await page.reload();
    await expect(headline(page)).toHaveText(`Question ${number} of 10`);
    await page.getByRole('radio').first().click();
    await button(page, number < 10 ? 'Next' : 'Submit').click();
  }
  const score = parseInt(await heading(page, /^\d+ out of 10$/).innerText());
  await expect
    .poll(() =>
      sql(
        'select score, answers from test_attempts where user_id = $1 and submitted_at is not null',
        user.id,
      ),
    )
    .toEqual([{ score, answers: Array(10).fill(0) }]);

  const links = button(page, /^Open the topic/);
  await expect(links).toHaveCount(10);
  const [, title] = (await links.last().innerText()).split('\n');
  await links.last().click();
  await expect(headline(page)).toHaveText(title);
});

test('12. Weekly set', async ({ page }) => {
  const user = await newUser({ examId: 'RBI_B' });
  const [topic] = await addTopics(10, { examIds: ['RBI_B'] });
  await user.sync([rating(topic, 'good', 14)]);
  const sunday = daysFromToday(-weekdayOf(daysFromToday(0)));
  await page.clock.install({ time: `${sunday}T07:58+05:30` });
  await openToday(page, user);
  expect(await buildWeeklySets(stack)).toMatchObject({
    weekStart: shiftDay(sunday, -6),
    sets: { RBI_B: 'built' },
  });
  await button(page, 'Settings').click();

  await page.clock.fastForward('02:00');
  await expect(page.getByRole('alert')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Your weekly set is ready/).click();
  await expect(tab(page, 'Test')).toHaveAttribute('aria-selected', 'true');
  await expect(heading(page, /^Week of/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Start test').click();
  await expect(headline(page)).toHaveText('Question 1 of 20');
});
