import { type ErrorBoundaryProps, SplashScreen } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { Button } from '@/components/ui/Button';
import { Body, Footer, Header, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { goToToday } from '@/lib/navigation';
import { Themed } from './Themed';

export const DeadEnd = ({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children?: ReactNode;
}) => (
  <Screen>
    <Body>
      <Header title={title} />
      <Text tone="secondary">{message}</Text>
    </Body>
    {children && <Footer>{children}</Footer>}
  </Screen>
);

export const NotFoundScreen = () => (
  <DeadEnd title="Page not found" message="This link does not lead anywhere in the app.">
    <Button label="Go to Today" onPress={goToToday} />
  </DeadEnd>
);

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);

  return (
    <Themed>
      <DeadEnd
        title="This screen stopped working"
        message={`Your ratings are safe on this device. The cause: ${error.message}`}
      >
        <Button label="Try again" onPress={retry} />
        <Button kind="secondary" label="Go to Today" onPress={goToToday} />
      </DeadEnd>
    </Themed>
  );
}
