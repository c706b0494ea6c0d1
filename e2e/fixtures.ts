import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { BLAME } from '../tests/support/blame';
import { button, rate, screen, tab } from '../tests/support/screens';
import { sql } from '../tests/support/stack';

export * from '../tests/support/screens';
export * from '../tests/support/stack';
export * from '../tests/support/topics';
export * from '../tests/support/users';
export { expect };

/** Every test also fails on an uncaught error, or on a request that leaves this computer. */
export const test = base.extend({
  async page({ page }, run) {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on(
      'request',
      (request) =>
        /^(http:\/\/127\.0\.0\.1|data:)/.test(request.url()) || faults.push(request.url()),
    );
    await run(page);
    expect(faults).toEqual([]);
  },
});

export const topicLinks = (page) => screen(page).getByRole('link');
export const layer = (page) => page.getByRole('tabpanel');
export const progress = (page) => page.getByRole('progressbar', { name: /^Card/ });
export const headline = (page) => page.getByRole('heading', { level: 1 });
export const reviewItems = (user) =>
  sql('select * from review_items where user_id = $1 order by due_on', user.id);
export const ratingCount = async (user) =>
  (await sql("select from review_events where user_id = $1 and kind = 'rate'", user.id)).length;

/** Rates the session's current card, whichever kind it is. */
export async function finishCard(page, rating = 'Good') {
  await button(page, 'Show answer').or(tab(page, 'Why it matters')).click();
  await rate(page, rating);
  await expect(button(page, /^Shaky/)).toBeHidden();
}

export async function finishSession(page) {
  const total = Number(await progress(page).getAttribute('aria-valuemax'));
  const step = Number(await progress(page).getAttribute('aria-valuenow'));
  for (let card = step; card <= total; card++) await finishCard(page);
  await expect(headline(page)).toHaveText('That’s all for this session');
  return total;
}

/** Headlines are the news's words and not ours, so the links that hold them are left out. */
export async function expectNoneInCopy(page, words) {
  const lines = (await page.locator('body').ariaSnapshot()).split('\n');
  expect(lines.filter((line) => words.test(line) && !/- '?link /.test(line))).toEqual([]);
}

export const expectNoBlame = (page) => expectNoneInCopy(page, BLAME);

/** No axe violation, in light and in dark. */
export async function expectAccessible(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('[role=main]').last()).toHaveCSS(
      'background-color',
      colorScheme === 'dark' ? 'rgb(18, 18, 20)' : 'rgb(250, 249, 245)',
    );
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    expect(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ).toEqual([]);
  }
}
