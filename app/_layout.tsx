import { CrashScreen } from '@/components/shell/DeadEnds';

export { RootLayout as default } from '@/components/shell/RootLayout';

export const ErrorBoundary = CrashScreen;
// Each screen gets a boundary of its own, so that a crash leaves the navigation working.
export const unstable_settings = { screenErrorBoundary: CrashScreen };
