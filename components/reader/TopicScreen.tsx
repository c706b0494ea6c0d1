import type { Day } from '@study/days';
import { EXAMS } from '@study/exams';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FreeCapNote } from '@/components/paywall/Locks';
import { Button, ButtonPair } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Screen, TopBar } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAccountState, useShownState } from '@/lib/account/use-account';
import { goBack, goToToday } from '@/lib/navigation';
import {
  placeInQueue,
  type QueuePlace,
  selectHistory,
  selectStudyDay,
} from '@/lib/reviews/study-day';
import { LAST_FREE_LAYER, type Layer, placementIn, type Topic } from '@/lib/topics/topic';
import { describeDay } from '@/lib/wording';
import { selectExamId } from '@/store/account-state';
import { Layers } from './Layers';
import { RatingBar } from './RatingBar';
import { UndoButton } from './UndoButton';
import { WithTopic } from './WithTopic';

function describePlace(place: QueuePlace, today: Day): string | undefined {
  if (place.state === 'upcoming') return `Next revision: ${describeDay(place.day, today)}`;
  return {
    unread: undefined,
    due: 'Next revision: Today',
    'if time allows': 'Next revision: before your exam, if time allows',
    resting: 'Not being revised. Rate it to bring it back.',
  }[place.state];
}

function TopicReader({ topic }: { topic: Topic }) {
  const { heading } = topic;
  const day = useShownState(selectStudyDay);
  const examId = useAccountState(selectExamId);
  const lastEventId = useAccountState((state) => selectHistory(state, heading.id)?.lastEventId);
  const [openedAtEventId] = useState(lastEventId);
  const [layer, setLayer] = useState<Layer>(0);
  const [wantsToRate, setWantsToRate] = useState(false);

  const place = placeInQueue(day, heading.id);
  const isOwnExam = !!placementIn(heading, examId);
  const hasChanged = lastEventId !== openedAtEventId;
  const note = isOwnExam
    ? describePlace(place, day.today)
    : `This topic is outside ${EXAMS[examId].name}, so it does not join your queue.`;
  const done = <Button label="Done" onPress={goBack} />;

  function ending() {
    if (hasChanged) {
      return (
        <Column gap={8}>
          <Text variant="small" tone="done" isStrong isCentred>
            Saved. {note}
          </Text>
          <ButtonPair first={<UndoButton kind="secondary" topicId={heading.id} />} second={done} />
        </Column>
      );
    }
    if (!isOwnExam) return done;
    if (day.plan.locked.has(heading.id)) return layer > LAST_FREE_LAYER ? done : <FreeCapNote />;
    if (place.state === 'upcoming' && !wantsToRate) {
      return (
        <ButtonPair
          first={
            <Button kind="secondary" label="Rate it now" onPress={() => setWantsToRate(true)} />
          }
          second={done}
        />
      );
    }
    return <RatingBar heading={heading} isEarly={place.state === 'upcoming' && place.isEarly} />;
  }

  return (
    <Layers
      topic={topic}
      layer={layer}
      onChange={setLayer}
      note={hasChanged ? undefined : note}
      ending={ending()}
      alwaysShowsEnding={hasChanged}
    />
  );
}

export function TopicScreen() {
  const topicId = useLocalSearchParams<{ id: string }>().id.toLowerCase();
  return (
    <Screen>
      <TopBar />
      <WithTopic
        key={topicId}
        topicId={topicId}
        wayOn={<Button label="Go to Today" onPress={goToToday} />}
      >
        {(topic) => <TopicReader topic={topic} />}
      </WithTopic>
    </Screen>
  );
}
