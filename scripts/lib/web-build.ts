import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import sirv from 'sirv';
import { generateSW } from 'workbox-build';
import type { LocalSupabase } from './local-supabase';
import { type Environment, run } from './run';

const REGISTER_WORKER = `<script>addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'))</script>`;

export const appSettings = ({ apiUrl, publishableKey }: LocalSupabase) => ({
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_SUPABASE_URL: apiUrl,
  EXPO_PUBLIC_SUPABASE_KEY: publishableKey,
  EXPO_PUBLIC_BILLING: 'test-store',
});

export const expo = (args: string[], settings: Environment) =>
  run(['node', 'node_modules/expo/bin/cli', ...args], {
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    ...settings,
  });

/** The production web app, with a service worker so that it reloads with no connection. */
export async function buildWeb(output: string, settings: Environment, project = '.') {
  const folder = resolve(project, output);
  await expo(['export', '--platform', 'web', '--output-dir', folder, resolve(project)], {
    CI: '1',
    ...settings,
  });
  const page = `${folder}/index.html`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('</body>', `${REGISTER_WORKER}</body>`));
  await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
    globIgnores: [],
    swDest: `${folder}/sw.js`,
    navigateFallback: '/index.html',
    maximumFileSizeToCacheInBytes: 10_000_000,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
}

/** Port 0 takes any free one. */
export async function serveWeb(folder: string, port = 0) {
  const server = createServer(sirv(folder, { single: true, dev: true, etag: true })).listen(
    port,
    '127.0.0.1',
  );
  await once(server, 'listening').catch((cause: unknown) => {
    throw new Error(`Port ${port} cannot be used. Choose another with --port.`, { cause });
  });
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => void server.close().closeAllConnections(),
  };
}
