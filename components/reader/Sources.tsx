import { openURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';
import { ErrorText } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Source } from '@/lib/topics/topic';
import { useTask } from '@/lib/use-task';

// On the web, expo-linking would leave the app instead of opening a tab.
const open = (url: string) => (Platform.OS === 'web' ? Linking.openURL(url) : openURL(url));

export function Sources({ sources }: { sources: Source[] }) {
  const { run, failure } = useTask();
  const onTheWeb = sources.filter(({ url }) => /^https?:\/\//i.test(url));
  return (
    <Column gap={0}>
      {onTheWeb.map(({ url, name }, index) => (
        <Touchable key={url} role="link" onPress={() => run(() => open(url))}>
          <Row>
            <Icon name="external-link" tone="info" size={13} />
            <Text variant="small" tone="info">
              Source{onTheWeb.length > 1 && ` ${index + 1}`}: {name}
            </Text>
          </Row>
        </Touchable>
      ))}
      <ErrorText message={failure} />
    </Column>
  );
}
