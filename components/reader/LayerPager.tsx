import { type ReactNode, useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { GUTTER } from '@/lib/theme/theme';
import { EVERY_LAYER, LAST_LAYER, type Layer, LAYERS } from '@/lib/topics/topic';
import type { LayerControl } from './LayerTabs';

const SETTLE = { duration: 200, easing: Easing.out(Easing.cubic) };
/** The share of the width that a swipe must cover, counting where its speed would carry it. */
const TURNING_POINT = 0.25;
const CARRY_SECONDS = 0.15;

function Page({
  of,
  layer,
  position,
  children,
}: Omit<LayerControl, 'onChange'> & { of: Layer; children: ReactNode }) {
  const isCurrent = of === layer;
  const slide = useAnimatedStyle(() => ({
    display: isCurrent || Math.abs(of - position.get()) < 1 ? 'flex' : 'none',
    transform: [{ translateX: `${(of - position.get()) * 100}%` }],
  }));
  return (
    <Animated.View
      role="tabpanel"
      aria-label={LAYERS[of]}
      aria-hidden={!isCurrent}
      style={[styles.page, !isCurrent && styles.beside, slide]}
    >
      {children}
    </Animated.View>
  );
}

/** Pages that follow the finger. The current one sets the height; a vertical move is left to scroll. */
export function LayerPager({
  layer,
  position,
  onChange,
  renderPage,
}: LayerControl & { renderPage: (layer: Layer) => ReactNode }) {
  const width = useSharedValue(1);
  useEffect(() => position.set(withTiming(layer, SETTLE)), [layer, position]);

  const isSwiping = useSharedValue(false);

  // A browser ends a drag of the mouse with a click, which must not press what the swipe began on.
  const ignoreClickAfterSwipe = (view: View | null) => {
    if (Platform.OS !== 'web' || !(view instanceof HTMLElement)) return undefined;
    const listener = (click: MouseEvent) =>
      isSwiping.get() && click.detail > 0 && click.stopPropagation();
    view.addEventListener('click', listener, true);
    return () => view.removeEventListener('click', listener, true);
  };

  const swipe = Gesture.Pan()
    .activeOffsetX([-14, 14])
    .failOffsetY([-12, 12])
    .onBegin(() => isSwiping.set(false))
    .onStart(() => isSwiping.set(true))
    .onUpdate(({ translationX }) =>
      position.set(clamp(layer - translationX / width.get(), 0, LAST_LAYER)),
    )
    .onEnd(({ translationX, velocityX }, isFinished) => {
      const reach = -(translationX + velocityX * CARRY_SECONDS) / width.get();
      const step = isFinished && Math.abs(reach) > TURNING_POINT ? Math.sign(reach) : 0;
      const target = EVERY_LAYER[layer + step] ?? layer;
      position.set(withTiming(target, SETTLE));
      if (target !== layer) scheduleOnRN(onChange, target);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
        style={styles.pager}
      >
        <View ref={ignoreClickAfterSwipe}>
          {EVERY_LAYER.map((page) => (
            <Page key={page} of={page} layer={layer} position={position}>
              {renderPage(page)}
            </Page>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flexGrow: 1, overflow: 'hidden', marginHorizontal: -GUTTER },
  page: { paddingHorizontal: GUTTER, paddingVertical: 14 },
  beside: { position: 'absolute', top: 0, left: 0, right: 0 },
});
