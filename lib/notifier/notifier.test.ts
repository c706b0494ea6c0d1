import { runInThisContext } from 'node:vm';
import { system } from '@/tests/support/system-notifications';
import { createLocalNotifier } from './local-notifier';
import { createPhoneNotifier } from './phone-notifier';
import { replaceReminders } from './replace-reminders';

jest.mock('expo-notifications', () => require('@/tests/support/system-notifications'));

// Jest gives tests a copy of the environment, and only the real one moves the clock's zone.
const environment = runInThisContext('process.env');

const VERSIONS = {
  phone() {
    return {
      notifier: createPhoneNotifier(),
      scheduled: system.requests,
      showing: () => system.dueNow()?.content.title,
      tap: () => system.tap(system.dueNow()),
    };
  },
  local() {
    const notifier = createLocalNotifier(async () => system.allows);
    return {
      notifier,
      scheduled: notifier.scheduled,
      showing: () => notifier.fired.getState()?.title,
      tap: notifier.tap,
    };
  },
};

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const metro = {
  id: 'a',
  label: 'Metro',
  startTime: '08:30',
  days: EVERY_DAY,
  minutes: 5,
  enabled: true,
};

describe.each(Object.keys(VERSIONS))('the %s notifier', (version) => {
  let notifier, scheduled, showing, tap;

  /** What shows a second after this time, which is local unless it names an offset. */
  function shownAt(time) {
    jest.setSystemTime(new Date(time));
    jest.advanceTimersByTime(1000);
    return showing();
  }

  beforeEach(() => {
    environment.TZ = 'Asia/Kolkata';
    system.allows = true;
    jest.useFakeTimers({ now: new Date('2027-03-10T12:00Z') });
    ({ notifier, scheduled, showing, tap } = VERSIONS[version]());
  });
  afterEach(() => notifier.cancelAll());

  // 14 March 2027 is a Sunday, and the day on which New York's clocks go forward.
  describe.each([
    ['Asia/Kolkata', -330],
    ['America/New_York', 300],
  ])('in %s', (zone, offset) => {
    test.each(
      EVERY_DAY.flatMap((weekday) => [
        [weekday, '00:00'],
        [weekday, '23:59'],
      ]),
    )(
      'a window on weekday %i at %s fires on that day alone, each week',
      async (weekday, startTime) => {
        environment.TZ = zone;
        expect(new Date().getTimezoneOffset()).toBe(offset);
        await notifier.scheduleWindow({ ...metro, days: [weekday], startTime });
        const dates = Array.from({ length: 14 }, (_, index) => 14 + index);
        expect(dates.filter((date) => shownAt(`2027-03-${date}T${startTime}`))).toEqual([
          14 + weekday,
          21 + weekday,
        ]);
      },
    );

    test('the weekly notice comes on Sundays at 08:00 IST, and not before the first set', async () => {
      environment.TZ = zone;
      await replaceReminders(notifier, [], '2027-03-21');
      expect([14, 20, 21, 23, 28].filter((date) => shownAt(`2027-03-${date}T08:00+05:30`))).toEqual(
        [21, 28],
      );
    });
  });

  test('reminders follow changes to windows and time zone, with no duplicates', async () => {
    const moved = { ...metro, startTime: '09:00', days: [4] };
    const changes = [
      [metro, { ...metro, id: 'b' }],
      [metro],
      [moved, { ...metro, id: 'c', enabled: false }],
    ];
    environment.TZ = 'America/New_York';
    await Promise.all(changes.map((windows) => replaceReminders(notifier, windows, null)));
    expect(scheduled.size).toBe(1);
    expect(
      ['09:00+05:30', '08:30-05:00', '09:00-05:00'].map((time) => shownAt(`2027-03-11T${time}`)),
    ).toEqual([undefined, undefined, 'Metro']);
  });

  test('the most that a user can set stays under the 64 that iOS keeps', async () => {
    await replaceReminders(
      notifier,
      [...'abcd'].map((id) => ({ ...metro, id })),
      '2026-01-04',
    );
    expect(scheduled.size).toBe(40);
  });

  test('nothing follows a window that went unused', async () => {
    await notifier.scheduleWindow(metro);
    expect(['08:30', '08:35', '20:30'].map((time) => shownAt(`2027-03-11T${time}`))).toEqual([
      'Metro',
      undefined,
      undefined,
    ]);
  });

  test.each(['while the app is open', 'from a cold start'])(
    'a tap %s opens one session of the window’s minutes',
    async (when) => {
      const handler = jest.fn();
      await notifier.scheduleWindow(metro);
      shownAt('2027-03-11T08:30');
      const stop = when.includes('open') ? notifier.onOpen(handler) : undefined;
      tap();
      tap();
      stop?.();
      notifier.onOpen(handler)();
      notifier.onOpen(handler)();
      expect(handler.mock.calls).toEqual([[{ screen: 'session', minutes: 5 }]]);
    },
  );

  test('a denied permission is an answer, not a failure', async () => {
    expect(await notifier.requestPermission()).toBe(true);
    system.allows = false;
    expect(await notifier.requestPermission()).toBe(false);
    await expect(notifier.scheduleWindow(metro)).resolves.toBeUndefined();
  });
});
