import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Body, Footer } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import { markRead } from '@/lib/reviews/actions';
import {
  EVERY_LAYER,
  LAST_FREE_LAYER,
  LAST_LAYER,
  type Layer,
  type Topic,
} from '@/lib/topics/topic';
import { TOUCH_TARGET } from '@/lib/theme/theme';
import { useKeys } from '@/lib/use-keys';
import { selectHasFullAccess } from '@/store/account-state';
import { LayerPage } from './LayerPage';
import { LayerPager } from './LayerPager';
import { LayerTabs } from './LayerTabs';
import { TopicFoot } from './TopicFoot';
import { TopicHeader } from './TopicHeader';

interface Props {
  topic: Topic;
  layer: Layer;
  onChange: (layer: Layer) => void;
  /** A line under the headline. */
  note?: string;
  /** Takes the place of Next at the last layer that the user can read. */
  ending: ReactNode;
  /** For a review, which can be rated from any layer. */
  alwaysShowsEnding?: boolean;
}

/** The four-layer reader. */
export function Layers({ topic, layer, onChange, note, ending, alwaysShowsEnding }: Props) {
  const account = useAccount();
  const scroller = useRef<ScrollView>(null);
  // With large text the tabs take several rows, and pinning them would leave no room to read.
  const [areTabsWrapped, setTabsWrapped] = useState(false);
  const control = { layer, onChange, position: useSharedValue<number>(layer) };
  const isAtEnd = layer >= (useAccountState(selectHasFullAccess) ? LAST_LAYER : LAST_FREE_LAYER);
  const move = (step: number) => onChange(EVERY_LAYER[layer + step] ?? layer);

  useKeys({ ArrowLeft: () => move(-1), ArrowRight: () => move(1) });
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [layer]);
  useEffect(() => {
    if (isAtEnd) markRead(account, topic).catch(account.report);
  }, [account, topic, isAtEnd]);

  return (
    <>
      <Body
        ref={scroller}
        stickyHeaderIndices={areTabsWrapped ? [] : [1]}
        contentContainerStyle={styles.body}
      >
        <Column gap={0}>
          <TopicHeader topic={topic} />
          {note && (
            <Text variant="small" tone="secondary" role="status">
              {note}
            </Text>
          )}
        </Column>
        <View
          onLayout={({ nativeEvent }) =>
            setTabsWrapped(nativeEvent.layout.height >= 2 * TOUCH_TARGET)
          }
        >
          <LayerTabs {...control} />
        </View>
        <LayerPager
          {...control}
          renderPage={(page) => <LayerPage layer={page} text={topic.text} />}
        />
        <TopicFoot text={topic.text} />
      </Body>
      <Footer key={alwaysShowsEnding ? 'ending' : String(isAtEnd)}>
        {isAtEnd || alwaysShowsEnding ? ending : <Button label="Next" onPress={() => move(1)} />}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ body: { gap: 0, paddingBottom: 4 } });
