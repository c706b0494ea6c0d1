import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter, screen } from 'expo-router/testing-library';

test('an app built with a secret key says so and stops', async () => {
  process.env.EXPO_PUBLIC_SUPABASE_KEY = 'sb_secret_test';
  require('@/store/restore-at-launch');
  renderRouter('./app');
  await screen.findByText(/is a secret key/);
  expect(screen.queryByText('Send code')).toBeNull();
  expect(AsyncStorage.getItem).not.toHaveBeenCalled();
});
