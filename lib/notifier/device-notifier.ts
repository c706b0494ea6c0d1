import { createPhoneNotifier } from './phone-notifier';

export const notifier = createPhoneNotifier();
