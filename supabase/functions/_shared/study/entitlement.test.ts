import { statusAt } from './entitlement.ts';

test.each([
  ['a trial ends offline', { status: 'trial', expiresAt: null }, 100, 'free'],
  ['Pro runs to its expiry', { status: 'pro', expiresAt: 200 }, 199, 'pro'],
  ['Pro lapses offline', { status: 'pro', expiresAt: 200 }, 200, 'expired'],
  ['a lapse leaves the trial', { status: 'pro', expiresAt: 50 }, 99, 'trial'],
  ['a clock put back brings no trial back', { status: 'free', expiresAt: null }, 1, 'free'],
])('%s', (_, entitlement, nowMs, status) => {
  expect(statusAt({ trialEndsAt: 100, ...entitlement }, nowMs)).toBe(status);
});
