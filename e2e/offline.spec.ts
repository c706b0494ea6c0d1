import { DAY_MS } from '@study/days';
import formatOne from '../tests/phone/stored-v1.json';
import {
  addDueTopics,
  button,
  expect,
  finishCard,
  finishSession,
  heading,
  layer,
  newUser,
  openToday,
  ratingCount,
  screen,
  stack,
  tab,
  test,
  topicLinks,
} from './fixtures';

async function returnAfter(page, days) {
  await page.goto('about:blank');
  await page.clock.install({ time: Date.now() + days * DAY_MS });
  await page.goto('/');
}

async function storedKeys(context) {
  const [{ localStorage = [], indexedDB = [] } = {}] = (
    await context.storageState({ indexedDB: true })
  ).origins;
  const records = indexedDB.flatMap(({ stores }) => stores).flatMap((store) => store.records);
  return [...localStorage.map(({ name }) => name), ...records.map(({ key }) => key)];
}

const OUTAGES = {
  offline: (context, isOn) => context.setOffline(isOn),
  'on a connection that hangs': (context, isOn) =>
    isOn
      ? context.route(`${stack.apiUrl}/**`, () => undefined)
      : context.unrouteAll({ behavior: 'ignoreErrors' }),
};

for (const [name, setOutage] of Object.entries(OUTAGES)) {
  test(`3 days ${name} with an expired token: a cold start and a session work, and sync later`, async ({
    page,
    context,
  }) => {
    const user = await newUser();
    await addDueTopics(user, 4);
    await openToday(page, user);
    await setOutage(context, true);
    await returnAfter(page, 3);
    await button(page, 'Start session').click();
    expect(await finishSession(page)).toBe(6);
    expect(await ratingCount(user)).toBe(4);

    await setOutage(context, false);
    await expect.poll(() => page.clock.fastForward(5_000).then(() => ratingCount(user))).toBe(10);
  });
}

for (const days of [13, 40]) {
  test(`after ${days} days without opening the app, the cache is still there`, async ({
    page,
    context,
  }) => {
    const user = await newUser();
    await addDueTopics(user, 3);
    await openToday(page, user);
    await page.waitForFunction(() =>
      Object.keys(localStorage).some((key) => key.endsWith('/lists')),
    );
    await context.setOffline(true);
    await returnAfter(page, days);

    await expect(heading(page, /^Topics of/)).toBeVisible();
    await topicLinks(page).first().click();
    await tab(page, 'Remember').click();
    // The trial has ended offline by day 40, and the cached layer is locked.
    await expect(
      days > 30 ? button(page, 'Unlock Pro') : layer(page).getByRole('list'),
    ).toBeVisible();
    await button(page, 'Back').click();
    await tab(page, 'Test').click();
    await expect(button(page, /^Sectional test/)).toBeVisible();
    await tab(page, 'Revise').click();
    await button(page, 'Start revision').click();
    expect(await finishSession(page)).toBe(3);
  });
}

test('a browser that holds format 1 opens its topics and its queue', async ({ page, context }) => {
  await context.route(`${stack.apiUrl}/**`, (route) => route.abort());
  await page.clock.install({ time: '2027-03-10T12:30Z' });
  await page.addInitScript(
    (records) => {
      for (const [key, value] of records) localStorage.setItem(key, JSON.stringify(value));
    },
    Object.entries(formatOne).filter(([key]) => !key.includes('/text/')),
  );
  await page.goto('/');
  await expect(heading(page, '1 new, 1 to revise')).toBeVisible();
  await expect(topicLinks(page)).toContainText(['Newer drill']);
});

for (const [choice, kept] of [
  ['Keep it', 1],
  ['Discard it', 0],
]) {
  test(`signing out offline with unsent work: "${choice}", and the next account sees nothing`, async ({
    page,
    context,
  }) => {
    const [first, second] = [await newUser(), await newUser()];
    await addDueTopics(first, 1);
    await openToday(page, first);
    await context.setOffline(true);
    await button(page, 'Start session').click();
    await finishCard(page);
    await button(page, 'Close').click();
    await button(page, 'Settings').click();
    await button(page, 'Sign out').click();
    await button(page, `${choice} and sign out`).click();
    await expect(button(page, 'Send code')).toBeVisible();
    expect(await storedKeys(context)).toEqual(
      Array(kept).fill(expect.stringContaining('/outbox/')),
    );

    await context.setOffline(false);
    await openToday(page, second);
    await tab(page, 'Revise').click();
    await expect(screen(page)).toContainText('Read a topic to start your revision queue.');
    expect([await ratingCount(first), await ratingCount(second)]).toEqual([1, 0]);
  });
}

test('a rating that cannot be saved stays on its card and says why', async ({ page }) => {
  const user = await newUser();
  await addDueTopics(user, 2);
  await openToday(page, user);
  await button(page, 'Start session').click();
  await button(page, 'Show answer').click();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await button(page, /^Good/).click();
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await expect(button(page, 'Undo')).toBeHidden();
});
