import { addTopics, button, expect, newUser, openToday, tab, test, topicLinks } from './fixtures';

test('a slow earlier search never replaces a later one, and filters narrow it', async ({
  page,
}) => {
  await addTopics(1, { title: 'Aardvark drill' });
  await addTopics(25, {
    title: 'Zebra drill',
    subject: 'Security',
    publishedOn: '2020-01-25',
    perDay: 1,
  });
  await openToday(page, await newUser());
  await tab(page, 'Search').click();
  const slow = new Promise((resolve) =>
    page.route('**/search_topics', (route) =>
      route.request().postData()?.includes('aardvark') ? resolve(route) : route.continue(),
    ),
  );
  await page.getByLabel('Search topics').fill('aardvark');
  const held = await slow;
  await page.getByLabel('Search topics').fill('ZEB');
  await expect(topicLinks(page).first()).toContainText('Zebra drill 1');
  await held.continue();
  await held.request().response();
  await expect(async () => {
    await topicLinks(page).last().scrollIntoViewIfNeeded({ timeout: 500 });
    await expect(topicLinks(page).last()).toContainText('Zebra drill 25', { timeout: 500 });
  }).toPass();

  await button(page, /^Filters/).click();
  await page.getByRole('radio', { name: 'Security' }).click();
  await page.getByLabel('From date').fill('2020-01-03');
  await page.getByLabel('To date').fill('2020-01-02');
  await button(page, 'Apply').click();
  await expect(page.getByRole('alert')).toHaveText('The first date is after the second.');
  await page.getByLabel('To date').fill('2020-01-04');
  await button(page, 'Apply').click();
  await expect(topicLinks(page)).toHaveText([/Zebra drill 22/, /Zebra drill 23/]);
});
