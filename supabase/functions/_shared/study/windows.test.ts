import { openingsFrom } from './windows.ts';

const windows = [
  { label: 'Night', startTime: '23:55', days: [6], minutes: 15, enabled: true },
  { label: 'Metro', startTime: '08:00', days: [1], minutes: 20, enabled: true },
  { label: 'Paused', startTime: '07:00', days: [0, 1, 2, 3, 4, 5, 6], minutes: 5, enabled: false },
];

test.each([
  [1, 479, 'Metro', 0, false],
  [1, 499, 'Metro', 0, true],
  [1, 500, 'Night', 5, false],
  [0, 9, 'Night', -1, true],
  [0, 10, 'Metro', 1, false],
])(
  'on weekday %i at minute %i, the next window is %s',
  (weekday, minuteOfDay, label, inDays, isOpen) => {
    expect(openingsFrom(windows, { weekday, minuteOfDay })[0]).toMatchObject({
      window: { label },
      inDays,
      isOpen,
    });
  },
);
