import type { Locator, Page } from '@playwright/test';
import { mailedCode } from './users';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
};

type Scope = Page | Locator;
type Name = string | RegExp;

export const button = (scope: Scope, name: Name) =>
  scope.getByRole('button', { name, exact: true });
export const tab = (scope: Scope, name: string) => scope.getByRole('tab', { name, exact: true });
export const heading = (scope: Scope, name: Name) =>
  scope.getByRole('heading', { name, exact: true });

/** The screen in front. Those behind it stay mounted, but hidden from assistive technology. */
export const screen = (page: Page) => page.getByRole('main');

export const rate = (page: Page, rating: string) => button(page, new RegExp(`^${rating}`)).click();

export async function signIn(page: Page, { email }: { email: string }): Promise<void> {
  await page.goto('/');
  await page.getByLabel('Email').fill(email);
  const code = await mailedCode(email, () => page.keyboard.press('Enter'));
  await page.getByLabel('Sign-in code').fill(code);
  await page.keyboard.press('Enter');
}

/** Signs in, and waits until the app could be reloaded and used with no connection. */
export async function openToday(page: Page, user: { email: string }): Promise<void> {
  await signIn(page, user);
  await page.getByText('Ready for offline use').waitFor({ timeout: 90_000 });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}
