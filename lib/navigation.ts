import { router } from 'expo-router';
import { startSession } from '@/store/study-session';
import type { Account } from './account/account';

export const goToToday = () => router.dismissTo('/');

/** A screen that was opened by a link has nothing behind it, and leads to Today. */
export const goBack = () => (router.canGoBack() ? router.back() : goToToday());

export const openTopic = (id: string) => router.push({ pathname: '/topic/[id]', params: { id } });

export function openSession(account: Account, minutes: number | null): void {
  startSession(account, minutes);
  router.navigate('/session');
}
