import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import FontAwesome from '@expo/vector-icons/FontAwesome';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { settingsProblem } from '@/lib/account/host';
import { SERIF } from '@/lib/theme/theme';
import { useSignedIn } from '@/store/signed-in';
import { DeadEnd } from './DeadEnds';
import { Themed } from './Themed';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const [hasFonts, fontError] = useFonts({ [SERIF]: Fraunces_600SemiBold, ...FontAwesome.font });
  const { isRestored, account } = useSignedIn();
  // A browser swaps a font in when it arrives. A phone must wait, or go on with the system's.
  const canDraw = Platform.OS === 'web' || hasFonts || !!fontError;
  const isReady = canDraw && (isRestored || !!settingsProblem);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
    if (fontError) console.warn('A font did not load.', fontError);
  }, [isReady, fontError]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <Themed>
        {settingsProblem ? (
          <DeadEnd title="This build cannot start" message={settingsProblem} />
        ) : (
          <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
            <Stack.Protected guard={!!account}>
              <Stack.Screen name="(account)" />
            </Stack.Protected>
            <Stack.Protected guard={!account}>
              <Stack.Screen name="(auth)/welcome" />
            </Stack.Protected>
          </Stack>
        )}
      </Themed>
    </GestureHandlerRootView>
  );
}
