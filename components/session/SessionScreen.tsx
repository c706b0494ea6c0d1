import type { SessionCard } from '@study/session';
import { Layers } from '@/components/reader/Layers';
import { RatingBar } from '@/components/reader/RatingBar';
import { UndoButton } from '@/components/reader/UndoButton';
import { WithTopic } from '@/components/reader/WithTopic';
import { Button } from '@/components/ui/Button';
import { Progress } from '@/components/ui/Progress';
import { Screen, TopBar } from '@/components/ui/Screen';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import type { CardView } from '@/lib/storage/records';
import { useTopic } from '@/lib/topics/use-topic';
import {
  cardKey,
  selectCardView,
  selectProgress,
  setCardView,
  skipCard,
} from '@/store/study-session';
import { RecallCard } from './RecallCard';
import { SessionEnd } from './SessionEnd';

function CurrentCard({ card }: { card: SessionCard }) {
  const account = useAccount();
  const view = useAccountState((state) => selectCardView(state, card));
  const show = (changes: Partial<CardView>) => setCardView(account, card, { ...view, ...changes });
  return (
    <WithTopic
      topicId={card.topicId}
      wayOn={<Button label="Skip this card" onPress={() => skipCard(account, card)} />}
    >
      {(topic) =>
        view.stage === 'layers' ? (
          <Layers
            topic={topic}
            layer={view.layer}
            onChange={(layer) => show({ layer })}
            ending={<RatingBar heading={topic.heading} />}
            alwaysShowsEnding={card.kind !== 'new'}
          />
        ) : (
          <RecallCard
            topic={topic}
            isRevealed={view.stage === 'answer'}
            onReveal={() => show({ stage: 'answer' })}
            onOpenLayers={() => show({ stage: 'layers' })}
          />
        )
      }
    </WithTopic>
  );
}

/** Holds a topic in memory, so that its card is drawn the moment it comes up. */
function Preload({ topicId }: { topicId: string }) {
  useTopic(topicId);
  return null;
}

export function SessionScreen() {
  const { current, next, undoable, done, total } = useAccountState(selectProgress);
  return (
    <Screen>
      <TopBar label="Close">
        {total > 0 && (
          <Progress noun="Card" step={Math.min(total, done.length + 1)} total={total} />
        )}
        {undoable && <UndoButton kind="quiet" topicId={undoable.topicId} />}
      </TopBar>
      {current ? <CurrentCard key={cardKey(current)} card={current} /> : <SessionEnd done={done} />}
      {next && <Preload topicId={next.topicId} />}
    </Screen>
  );
}
