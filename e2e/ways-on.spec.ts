import {
  button,
  expect,
  expectAccessible,
  headline,
  newUser,
  openToday,
  screen,
  signIn,
  test,
  topicLinks,
} from './fixtures';

test('an unknown route and links to missing topics and tests each lead back to Today', async ({
  page,
}) => {
  await openToday(page, await newUser());
  for (const [path, words, wayOn] of [
    ['/no/such/page', 'Page not found', 'Go to Today'],
    ['/topic/not-an-id', 'the link is wrong', 'Go to Today'],
    [`/topic/${crypto.randomUUID()}`, 'the link is wrong', 'Back'],
    ['/paper/not-an-id', 'This test is not available.', 'Back'],
    ['/session', 'Nothing is waiting', 'Done'],
  ]) {
    await page.goto(path);
    await expect(screen(page)).toContainText(words);
    await expectAccessible(page);
    await button(page, wayOn).click();
    await expect(button(page, 'Start session')).toBeVisible();
  }
});

test('a crash in a screen leaves a way on', async ({ page }) => {
  await openToday(page, await newUser());
  const matchAll = await page.evaluateHandle(() => ''.matchAll);
  const setMatchAll = (value) =>
    page.evaluate((given) => Reflect.set(String.prototype, 'matchAll', given), value);
  await setMatchAll(undefined);
  await topicLinks(page).first().click();
  await expect(headline(page)).toHaveText('This screen stopped working');
  await setMatchAll(matchAll);
  await expectAccessible(page);
  await button(page, 'Go to Today').click();
  await expect(button(page, 'Start session')).toBeVisible();
});

test.describe(() => {
  test.use({ serviceWorkers: 'block' });

  test('the app works when its fonts fail to load', async ({ page }) => {
    await page.route('**/*.ttf', (route) => route.abort());
    await signIn(page, await newUser());
    await topicLinks(page).first().click();
    await button(page, 'Back').click();
    await expect(button(page, 'Start session')).toBeVisible();
  });
});
