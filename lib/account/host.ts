import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { openTestStore } from '@/lib/billing/test-store';
import { projectProblem } from '@/lib/server/project';
import { disk } from '@/lib/storage/disk';
import type { Host } from './workspace';

export const host: Host = {
  project: {
    url: process.env.EXPO_PUBLIC_SUPABASE_URL?.trim() ?? '',
    key: process.env.EXPO_PUBLIC_SUPABASE_KEY?.trim() ?? '',
  },
  fetch: (input, init) => fetch(input, init),
  disk,
  sharesDisk: Platform.OS === 'web',
  now: () => Date.now(),
  newId: randomUUID,
  // A real store's Billing goes in place of this null.
  openBilling: (device) =>
    process.env.EXPO_PUBLIC_BILLING === 'test-store' ? openTestStore(device, host.now) : null,
};

export const settingsProblem = projectProblem(host.project);
