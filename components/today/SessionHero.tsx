import { fillSession, type SessionCard } from '@study/session';
import { SESSION_MINUTES } from '@study/settings';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { MinutesStepper } from '@/components/ui/MinutesStepper';
import { Text } from '@/components/ui/Text';
import { useAccount, useAccountState, useShownState } from '@/lib/account/use-account';
import { openSession } from '@/lib/navigation';
import type { StudyDay } from '@/lib/reviews/study-day';
import { counted } from '@/lib/wording';
import { selectOpening, selectOpeningLine } from '@/store/account-state';
import { selectResumePoint } from '@/store/study-session';

function describeCards(cards: SessionCard[]): string {
  const fresh = cards.filter(({ kind }) => kind === 'new').length;
  const reviews = cards.length - fresh;
  if (fresh > 0 && reviews === 0) return counted(fresh, 'new topic');
  return [fresh && `${fresh} new`, reviews && `${reviews} to revise`].filter(Boolean).join(', ');
}

export function SessionHero({ day }: { day: StudyDay }) {
  const account = useAccount();
  const windowMinutes = useAccountState((state) => selectOpening(state)?.window.minutes);
  const label = useAccountState(selectOpeningLine) ?? 'Whenever you like';
  const resumePoint = useShownState(selectResumePoint);
  // A length chosen for one window does not outlast it.
  const occasion = day.today + label;
  const [choice, setChoice] = useState<{ occasion: string; minutes: number }>();
  const chosenMinutes = choice?.occasion === occasion ? choice.minutes : undefined;
  const minutes = chosenMinutes ?? windowMinutes ?? SESSION_MINUTES.withoutWindow;
  const contents = describeCards(fillSession(day.plan, day.unread, minutes));

  if (!contents) {
    return (
      <HeroCard label={label} title="Nothing more for today">
        <Text tone="onAccent">New topics arrive each morning.</Text>
      </HeroCard>
    );
  }
  return (
    <HeroCard label={label} title={contents}>
      <MinutesStepper
        tone="onAccent"
        minutes={minutes}
        onChange={(chosen) => setChoice({ occasion, minutes: chosen })}
      />
      {resumePoint && (
        <Button
          kind="onHero"
          icon="play"
          label={`Resume at ${resumePoint}`}
          onPress={() => router.navigate('/session')}
        />
      )}
      <Button
        kind={resumePoint ? 'quietOnHero' : 'onHero'}
        icon={resumePoint ? undefined : 'play'}
        label="Start session"
        onPress={() => openSession(account, minutes)}
      />
    </HeroCard>
  );
}
