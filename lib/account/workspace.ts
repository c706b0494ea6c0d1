import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { Billing } from '@/lib/billing/billing';
import type { Network } from '@/lib/server/client';
import type { Connection } from '@/lib/server/connection';
import type { DeviceStore, Disk } from '@/lib/storage/device-store';
import type { AccountState } from '@/store/account-state';

/** All that an account needs of the device that it runs on. */
export interface Host extends Network {
  disk: Disk;
  /** True in a browser, where other tabs write to the same disk. */
  sharesDisk: boolean;
  now(): number;
  newId(): string;
  openBilling(device: DeviceStore): Billing | null;
}

/** One account's state, records and line to the server. */
export interface Workspace {
  host: Host;
  store: StoreApi<AccountState>;
  device: DeviceStore;
  server: Connection;
  queries: QueryClient;
  /** Null in a build with no store. */
  billing: Billing | null;
}
