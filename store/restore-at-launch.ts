import { settingsProblem } from '@/lib/account/host';
import { restoreSignIn } from './signed-in';

// This runs before the router loads, so that the device is being read all the while.
if (!settingsProblem) void restoreSignIn();
