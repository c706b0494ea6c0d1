import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { openTestStore } from '@/lib/billing/test-store';
import type { Host } from './workspace';

export const host: Host = {
  project: {
    url: process.env.EXPO_PUBLIC_SUPABASE_URL?.trim() ?? '',
    key: process.env.EXPO_PUBLIC_SUPABASE_KEY?.trim() ?? '',
  },
  fetch: (input, init) => fetch(input, init),
  storage: AsyncStorage,
  // Browsers allow about 5 MB and Android 6 MB. The margin is for the outbox.
  capacityBytes: Platform.OS === 'web' ? 4_800_000 : 5_600_000,
  now: () => Date.now(),
  newId: randomUUID,
  // A real store's Billing goes in place of this null.
  openBilling: (device) =>
    process.env.EXPO_PUBLIC_BILLING === 'test-store' ? openTestStore(device, host.now) : null,
};
