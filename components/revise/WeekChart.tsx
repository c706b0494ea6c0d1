import { shiftDay } from '@study/days';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { StudyDay } from '@/lib/reviews/study-day';
import { RADIUS, usePalette } from '@/lib/theme/theme';
import { describeDay, formatDay } from '@/lib/wording';

const BAR_HEIGHT = { least: 4, most: 52 };

export function WeekChart({ day: { plan, today } }: { day: StudyDay }) {
  const { accent, hairline } = usePalette();
  const days = [1, 2, 3, 4, 5, 6, 7]
    .map((ahead) => shiftDay(today, ahead))
    .map((day) => ({
      day,
      count: plan.upcoming.find((listed) => listed.day === day)?.topicIds.length ?? 0,
    }));
  const most = Math.max(5, ...days.map(({ count }) => count));
  const spoken = days.map(({ day, count }) => `${describeDay(day, today)}: ${count}`).join('; ');
  return (
    <Card accessible role="img" aria-label={`Reviews by day. ${spoken}`} style={styles.chart}>
      {days.map(({ day, count }) => (
        <Column key={day} fills gap={4} style={styles.day}>
          <Text variant="tiny" tone="secondary">
            {count || ' '}
          </Text>
          <View
            style={[
              styles.bar,
              {
                height: Math.max(BAR_HEIGHT.least, (BAR_HEIGHT.most * count) / most),
                backgroundColor: count ? accent : hairline,
              },
            ]}
          />
          <Text variant="tiny" tone="muted">
            {formatDay(day, 'EEEEEE')}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 0, paddingHorizontal: 8 },
  day: { alignItems: 'center' },
  bar: { width: 22, borderRadius: RADIUS.pill },
});
