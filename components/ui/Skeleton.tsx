import { useEffect } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, usePalette } from '@/lib/theme/theme';
import { Card } from './Card';

function Bar({ width, height = 14 }: { width: DimensionValue; height?: number }) {
  const borderRadius = height > 40 ? RADIUS.hero : RADIUS.pill;
  return <View style={{ width, height, borderRadius, backgroundColor: usePalette().hairline }} />;
}

const ROWS = [0, 1, 2, 3].map((key) => (
  <Card key={key}>
    <Bar width="35%" />
    <Bar width="95%" />
    <Bar width="60%" />
  </Card>
));

const SHAPES = {
  rows: ROWS,
  heroAndRows: [<Bar key="hero" width="100%" height={170} />, ROWS],
  article: [30, 90, 55, 0, 100, 95, 100, 90, 100, 45].map((width, key) => (
    <Bar key={key} width={`${width}%`} height={18} />
  )),
};

/** Stands in for content that has never been loaded, in the shape of that content. */
export function Skeleton({ shape }: { shape: keyof typeof SHAPES }) {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const shimmer = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: 10 }, shimmer]}
    >
      {SHAPES[shape]}
    </Animated.View>
  );
}
