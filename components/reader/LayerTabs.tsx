import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/lib/theme/theme';
import { EVERY_LAYER, type Layer, LAYERS } from '@/lib/topics/topic';

export interface LayerControl {
  layer: Layer;
  /** Where the pages stand: 1.5 is halfway from Understand to Remember. */
  position: SharedValue<number>;
  onChange: (layer: Layer) => void;
}

/** Each tab shows its own share of the indicator, so nothing is measured and the tabs may wrap. */
function Indicator({ of, position }: { of: Layer; position: SharedValue<number> }) {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(position.get() - of) * 100}%` }],
  }));
  return (
    <Animated.View style={[styles.indicator, { backgroundColor: usePalette().accent }, slide]} />
  );
}

export function LayerTabs({ layer, position, onChange }: LayerControl) {
  const { screen, hairline } = usePalette();
  return (
    <View
      role="tablist"
      aria-label="Layers"
      style={[styles.tabs, { backgroundColor: screen, borderColor: hairline }]}
    >
      {EVERY_LAYER.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === layer}
          onPress={() => onChange(tab)}
          style={styles.tab}
        >
          <Text variant="small" tone={tab === layer ? 'accent' : 'muted'} isStrong isCentred>
            {LAYERS[tab]}
          </Text>
          <Indicator of={tab} position={position} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1, marginHorizontal: -16 },
  tab: { flexGrow: 1, paddingHorizontal: 3, overflow: 'hidden' },
  indicator: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3 },
});
