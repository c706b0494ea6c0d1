import {
  addDueTopics,
  addTopics,
  button,
  daysFromToday,
  expect,
  finishCard,
  heading,
  headline,
  layer,
  newUser,
  openToday,
  progress,
  rate,
  rating,
  ratingCount,
  reviewItems,
  screen,
  tab,
  test,
  topicLinks,
} from './fixtures';

async function openDrill(page, user) {
  const [topic] = await addTopics(1);
  await openToday(page, user ?? (await newUser()));
  await page.goto(`/topic/${topic}`);
  await expect(layer(page)).toHaveAccessibleName('Read');
  return topic;
}

/** Moves a finger, and gives the way to lift it. */
async function drag(page, [x, y], [dx, dy]) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x, y }]);
  for (let step = 1; step <= 10; step++)
    await touch('touchMove', [{ x: x + (dx * step) / 10, y: y + (dy * step) / 10 }]);
  return () => touch('touchEnd', []);
}

test('layers follow the finger, and also change by tab, by Next and by keyboard', async ({
  page,
}) => {
  await openDrill(page);
  const lift = await drag(page, [330, 320], [-200, 0]);
  await expect.poll(async () => (await layer(page).boundingBox()).x).toBeLessThan(-120);
  await lift();
  await expect(layer(page)).toHaveAccessibleName('Understand');
  await button(page, 'Next').click();
  await expect(layer(page)).toHaveAccessibleName('Remember');
  await page.keyboard.press('ArrowRight');
  await expect(layer(page)).toHaveAccessibleName('Why it matters');

  // A swipe that starts on an option must not answer the question.
  await layer(page)
    .getByRole('radio')
    .first()
    .hover({ position: { x: 30, y: 20 } });
  await page.mouse.down();
  await page.mouse.move(350, (await layer(page).getByRole('radio').first().boundingBox()).y + 20, {
    steps: 10,
  });
  await page.mouse.up();
  await expect(layer(page)).toHaveAccessibleName('Remember');
  await tab(page, 'Why it matters').click();
  await expect(layer(page)).not.toContainText(/correct answer|Your answer/i);
  await page.getByRole('radio', { name: 'Both' }).click();
  await expect(page.getByRole('radio', { name: '1 only Correct answer' })).toBeVisible();
});

test('a vertical drag scrolls and leaves the layer alone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await openDrill(page);
  await (
    await drag(page, [200, 380], [-30, -220])
  )();
  await expect(headline(page)).not.toBeInViewport();
  await expect(tab(page, 'Read')).toBeInViewport();
  expect((await layer(page).boundingBox()).x).toBe(0);
  await expect(layer(page).locator('span')).toContainText([
    '6.25%',
    '5 March 2026',
    'Article 21',
    '₹1,00,000 crore',
    '2026-27',
  ]);
});

test('each rating says when the topic returns, and can be undone after it has synced', async ({
  page,
}) => {
  const user = await newUser({ examDate: daysFromToday(5) });
  await openDrill(page, user);
  await tab(page, 'Why it matters').click();
  await expect(button(page, /^(Again|Shaky|Good|Easy)/)).toHaveText([
    'AgainToday',
    'Shaky1 day',
    'Good3 days',
    'EasyBefore exam',
  ]);
  await rate(page, 'Shaky');
  await expect(screen(page)).toContainText('Next revision: Tomorrow');
  await expect.poll(() => reviewItems(user)).toHaveLength(1);
  await button(page, 'Undo').click();
  await expect(button(page, /^Good/)).toBeVisible();
  await expect.poll(() => reviewItems(user)).toEqual([]);
});

test('a topic that is not due is left as it was, and rests until it is rated again', async ({
  page,
}) => {
  const user = await newUser();
  await user.sync([rating((await addTopics(1))[0], 'good', 2)]);
  const [before] = await reviewItems(user);
  await openToday(page, user);
  await tab(page, 'Revise').click();
  await topicLinks(page).click();
  await expect(screen(page)).toContainText('Next revision: Tomorrow');
  await tab(page, 'Why it matters').click();
  await button(page, 'Rate it now').click();
  await expect(button(page, /^(Again|Shaky|Good|Easy)/)).toHaveText([/^Again/, /^Shaky/]);
  await button(page, 'Back').click();

  await topicLinks(page).click();
  await button(page, 'Stop revising').click();
  await button(page, 'Done').click();
  await expect(heading(page, 'Not being revised')).toBeVisible();
  await expect.poll(() => reviewItems(user)).toEqual([{ ...before, is_resting: true }]);

  await topicLinks(page).click();
  await tab(page, 'Why it matters').click();
  await rate(page, 'Again');
  await button(page, 'Done').click();
  await expect(heading(page, 'Tomorrow')).toBeVisible();
});

test('a source opens beside the app', async ({ page, context }) => {
  await context.route('**/drill/*', (route) => route.fulfill({ body: 'The notice' }));
  await openDrill(page);
  const [source] = await Promise.all([
    context.waitForEvent('page'),
    page.getByRole('link', { name: 'Source: Drill Board' }).click(),
  ]);
  await expect(source).toHaveURL(/\/drill\//);
  await expect(layer(page)).toBeVisible();
});

for (const [plan, age, shown] of [
  ['trial', 0, 'quillform'],
  ['free', 31, 'so that the app can be tested'],
]) {
  test(`a ${plan} user’s review hides the figures, from screen readers too, until Show answer`, async ({
    page,
  }) => {
    const user = await newUser();
    await user.age(age);
    await addDueTopics(user, 1, 0, { title: 'Practice rate set at 6.25% in drill' });
    await openToday(page, user);
    await button(page, 'Start session').click();
    await expect(screen(page)).toContainText('5 Mar 2026');
    await expect(screen(page)).toContainText(shown);
    expect((await screen(page).textContent()) + (await screen(page).ariaSnapshot())).not.toMatch(
      /6\.25|1,00,000|640|45/,
    );
    await expect(button(page, /^Good/)).toBeHidden();
    await button(page, 'Show answer').click();
    await expect(screen(page)).toContainText('₹1,00,000 crore');
    await expect(page.getByText('1,00,000', { exact: true })).toHaveCSS(
      'background-color',
      'rgb(213, 203, 243)',
    );
    await button(page, 'Open the four layers').click();
    await expect(layer(page)).toHaveAccessibleName('Read');
    await expect(button(page, /^Good/)).toBeVisible();
  });
}

test('a session holds what it said, resumes in place, and repeats a first Again at its end', async ({
  page,
}) => {
  const windows = [
    {
      id: crypto.randomUUID(),
      label: 'Metro',
      startTime: '08:30',
      days: [3],
      minutes: 7,
      enabled: true,
    },
  ];
  const user = await newUser({ windows });
  await addDueTopics(user, 1);
  await openToday(page, user);
  await expect(heading(page, '2 new, 1 to revise')).toBeVisible();
  await button(page, 'Start session').click();
  await finishCard(page, 'Easy');
  await button(page, 'Undo').click();
  await expect(progress(page)).toHaveAccessibleName('Card 1 of 3');
  await button(page, /^Good/).dblclick();
  await expect(progress(page)).toHaveAccessibleName('Card 2 of 3');

  await tab(page, 'Remember').click();
  const hard = await headline(page).innerText();
  await page.goto('/');
  await button(page, 'Resume at card 2 of 3').click();
  await expect(headline(page)).toHaveText(hard);
  await expect(layer(page)).toHaveAccessibleName('Remember');
  await finishCard(page, 'Again');
  await finishCard(page);
  await expect(progress(page)).toHaveAccessibleName('Card 4 of 4');
  await button(page, 'Show answer').click();
  await expect(headline(page)).toHaveText(hard);
  await rate(page, 'Again');

  await expect(page.getByRole('listitem')).toHaveCount(3);
  await expect(screen(page)).toContainText('Next window: Metro');
  await button(page, 'Done').click();
  await expect(button(page, /^Resume/)).toBeHidden();
  await expect.poll(() => ratingCount(user)).toBe(6);
});

test('a double tap does not press the control that appears under the finger', async ({ page }) => {
  const user = await newUser();
  await addDueTopics(user, 2);
  await page.clock.install();
  await openToday(page, user);
  await button(page, 'Start session').click();
  await button(page, 'Show answer').hover({ position: { x: 40, y: 20 } });
  await page.clock.pauseAt(Date.now() + 60_000);
  for (let tap = 0; tap < 2; tap++) {
    await page.mouse.down();
    await page.mouse.up();
    await expect(button(page, /^Again/)).toBeVisible();
    await page.clock.runFor(140);
  }
  await expect(progress(page)).toHaveAccessibleName(/^Card 1 /);
});

test('a reminder does not interrupt a session, and a chosen length does not outlast its window', async ({
  page,
}) => {
  const windows = [
    {
      id: crypto.randomUUID(),
      label: 'Metro',
      startTime: '18:02',
      days: [0, 1, 2, 3, 4, 5, 6],
      minutes: 10,
      enabled: true,
    },
  ];
  await page.clock.install({ time: `${daysFromToday(1)}T18:00+05:30` });
  await openToday(page, await newUser({ windows }));
  await button(page, 'Longer session').click();
  await button(page, 'Start session').click();
  await expect(progress(page)).toHaveAccessibleName('Card 1 of 5');
  await page.clock.fastForward('02:00');
  await button(page, 'Close').click();
  await expect(page.getByRole('alert')).toContainText('Metro');
  await expect(screen(page)).toContainText('10 minutes');
});

test('the day after the exam, Today asks once for a new date', async ({ page }) => {
  await openToday(page, await newUser({ examDate: daysFromToday(-1) }));
  await expect(button(page, 'Set a new date')).toBeVisible();
  await button(page, 'Not now').click();
  await page.reload();
  await expect(button(page, 'Start session')).toBeVisible();
  await expect(button(page, 'Set a new date')).toBeHidden();
});
