import { previewRatings, type Rating, type RatingPreview } from '@study/schedule';
import { selectionAsync } from 'expo-haptics';
import { StyleSheet } from 'react-native';
import { ErrorText } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import { chunksOf } from '@/lib/chunks';
import { rateTopic } from '@/lib/reviews/actions';
import { historyOf } from '@/lib/reviews/topic-log';
import { CONTROL_HEIGHT, RADIUS, textScaled, usePalette } from '@/lib/theme/theme';
import { type Heading, shownPlacement } from '@/lib/topics/topic';
import { useKeys } from '@/lib/use-keys';
import { useTask } from '@/lib/use-task';
import { counted } from '@/lib/wording';
import { selectSettings, selectToday } from '@/store/account-state';

const NAMES = { again: 'Again', shaky: 'Shaky', good: 'Good', easy: 'Easy' };

function describeReturn({ intervalDays, isCapped }: RatingPreview): string {
  if (isCapped) return 'Before exam';
  return intervalDays === 0 ? 'Today' : counted(intervalDays, 'day');
}

interface Props {
  heading: Heading;
  /** Before its day, Good or Easy would stretch the interval for a recall that proves little. */
  isEarly?: boolean;
}

export function RatingBar({ heading, isEarly }: Props) {
  const account = useAccount();
  const { accentTint } = usePalette();
  const { examId, examDate } = useAccountState(selectSettings);
  const today = useAccountState(selectToday);
  const log = useAccountState(({ logs }) => logs.get(heading.id));
  const history = historyOf(log, today);
  const { run, failure } = useTask();
  const { importance } = history ?? shownPlacement(heading, examId);
  const previews = previewRatings({
    importance,
    ratings: history?.ratings ?? [],
    examDate,
    today,
  }).slice(0, isEarly ? 2 : undefined);

  const rate = (rating: Rating) =>
    run(async () => {
      selectionAsync().catch((error: unknown) => console.warn('No haptic feedback.', error));
      await rateTopic(account, heading, rating);
    });
  useKeys(Object.fromEntries(previews.map(({ rating }, index) => [index + 1, () => rate(rating)])));

  return (
    <Column gap={8}>
      <Text variant="small" tone="secondary" isCentred>
        Rate your recall
      </Text>
      <ErrorText message={failure} />
      {/* In pairs, so that large text gives two even rows. */}
      <Row wraps gap={6} style={styles.even}>
        {chunksOf(previews, 2).map((pair, index) => (
          <Row key={index} gap={6} style={[styles.even, styles.pair]}>
            {pair.map((preview) => (
              <Touchable
                key={preview.rating}
                onPress={() => rate(preview.rating)}
                style={[styles.rating, { backgroundColor: accentTint }]}
              >
                <Text tone="accent" isStrong isCentred>
                  {NAMES[preview.rating]}
                </Text>
                <Text variant="tiny" tone="secondary" isCentred>
                  {describeReturn(preview)}
                </Text>
              </Touchable>
            ))}
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  even: { alignItems: 'stretch' },
  pair: { flexGrow: 1, flexBasis: textScaled(120) },
  rating: { flex: 1, minHeight: CONTROL_HEIGHT, padding: 3, borderRadius: RADIUS.control },
});
