import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import { selectionAsync } from 'expo-haptics';
import { getCalendars } from 'expo-localization';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { useReminderPermission } from '@/lib/notifier/use-reminders';
import { restoreSignIn, useSignedIn } from '@/store/signed-in';
import { system } from '../support/system-notifications';
// What version 1 of the stored formats holds. Every later version must still open it.
import stored from './stored-v1.json';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

async function launch(day = '2027-03-10') {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(
    Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  useSignedIn.setState(useSignedIn.getInitialState());
  renderRouter('./app');
  jest.setSystemTime(new Date(`${day}T12:30Z`));
  await act(restoreSignIn);
}

const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(() => jest.advanceTimersByTimeAsync(300));
  await act(async () => fireEvent.press(control));
};
const unsent = () =>
  useSignedIn
    .getState()
    .account.store.getState()
    .outbox.map(({ entry }) => entry);

beforeEach(() =>
  ['warn', 'error'].forEach((level) => jest.spyOn(console, level).mockReset().mockImplementation()),
);
afterEach(() => {
  useSignedIn.getState().account?.stopSyncing();
  // supabase-js logs each request that fails, and here they all do.
  expect(console.error.mock.calls.filter(([error]) => error?.status !== 408)).toEqual([]);
});

test('a whole session works with no signal, with haptic feedback on each rating', async () => {
  await launch();
  await screen.findByText('1 new, 1 to revise');
  await press('Start session');
  await screen.findByText('Recall what is hidden');
  expect(screen.queryByText(/6\.25/)).toBeNull();
  await press('Show answer');
  await press(/^Good/);
  for (let layer = 0; layer < 3; layer++) await press('Next');
  expect(screen.getAllByRole('link')).toHaveLength(1);
  await press(/^Easy/);

  await screen.findByText('That’s all for this session');
  expect(selectionAsync).toHaveBeenCalledTimes(2);
  expect(unsent().map(({ kind, rating }) => rating ?? kind)).toEqual([
    'again',
    'good',
    'read',
    'easy',
  ]);
  await press('Done');
  await press('Revise', 'tab');
  await screen.findByText('Nothing more to revise today');
});

test('the stored session, test and topics all open', async () => {
  await launch();
  await press('Resume at card 1 of 1');
  expect(await screen.findByRole('tab', { name: 'Understand' })).toBeSelected();
  await press('Close');
  await press('Test', 'tab');
  await press(/Scored 1 out of 1/);
  await screen.findByText('It was set at 6.25%.');
  await press('Done');
  await press('Search', 'tab');
  await screen.findByText(/Searching only the topics saved/);
  expect(await screen.findAllByRole('link')).toHaveLength(2);
});

test('a reminder that starts the app opens a session', async () => {
  system.tap({ identifier: 'window', content: { data: { screen: 'session', minutes: 5 } } });
  await launch();
  await screen.findByLabelText('Card 1 of 2');
  await press('Close');
  expect(screen).toHavePathname('/');
});

test('reminders follow an edited window and a new time zone, and go at sign-out', async () => {
  const triggers = () => [...system.requests.values()].map(({ trigger }) => trigger);
  await launch();
  await press(/^Metro/);
  await press(/^Start time/);
  act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2000, 0, 1, 19, 5)));
  await press('Save');
  const expected = [2, 4].map((weekday) => ({ weekday, hour: 19, minute: 5 }));
  await waitFor(() => expect(triggers()).toMatchObject(expected));

  system.requests.clear();
  getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
  await act(() => jest.advanceTimersByTimeAsync(75_000));
  await waitFor(() => expect(triggers()).toMatchObject(expected));
  expect(unsent().at(-1).changes).toEqual({ timezone: 'America/New_York' });

  await press('Settings');
  await press('Sign out');
  await press('Keep it and sign out');
  await screen.findByText('Send code');
  await waitFor(() => expect(triggers()).toEqual([]));
});

test('reminders start once notifications are allowed in the system’s settings', async () => {
  system.allows = false;
  useReminderPermission.setState({ isGranted: null });
  await launch();
  await screen.findByText(/Notifications are off/);
  expect(system.requests.size).toBe(0);

  system.allows = true;
  await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));
  await waitFor(() => expect(system.requests.size).toBe(2));
});

test('a release build has no test store, and says that purchases are unavailable', async () => {
  await launch('2027-04-01');
  await press(/Newer drill/, 'link');
  await press('Remember', 'tab');
  await press('Unlock Pro');
  await screen.findByText('Purchases are unavailable in this version of the app.');
  expect(screen.queryByText(/^Buy|test store/)).toBeNull();
});
