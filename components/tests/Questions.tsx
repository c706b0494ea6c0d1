import { type Attempt, SKIPPED_ANSWER } from '@study/entries';
import { useState } from 'react';
import { QuestionCard } from '@/components/reader/QuestionCard';
import { Button, ButtonPair } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorText } from '@/components/ui/Field';
import { Progress } from '@/components/ui/Progress';
import { Body, Footer, Header, TopBar } from '@/components/ui/Screen';
import { useAccount } from '@/lib/account/use-account';
import { nameTestSet, type Paper } from '@/lib/tests/test-queries';
import { useTask } from '@/lib/use-task';
import { counted } from '@/lib/wording';

export function Questions({ paper, attempt }: { paper: Paper; attempt: Attempt | undefined }) {
  const { save, host } = useAccount();
  const { run, failure } = useTask();
  const [isConfirming, setConfirming] = useState(false);
  const { questions } = paper;
  const answers = attempt?.answers ?? paper.answerKey.map(() => SKIPPED_ANSWER);
  const [wanted, setWanted] = useState(
    () => questions.findLastIndex(({ place }) => answers[place] !== SKIPPED_ANSWER) + 1,
  );
  const index = Math.min(wanted, questions.length - 1);
  const question = questions[index];
  if (!question) return null;

  const keep = (given: number[], isSubmitted: boolean) =>
    save({
      kind: 'attempt',
      testSetId: paper.id,
      answers: given,
      startedAt: attempt?.startedAt ?? host.now(),
      isSubmitted,
    });
  const choose = (option: number) =>
    run(() =>
      keep(
        answers.map((answer, place) => (place === question.place ? option : answer)),
        false,
      ),
    );
  const submit = () => keep(answers, true);
  const skipped = questions.filter(({ place }) => answers[place] === SKIPPED_ANSWER).length;
  const chosen = answers[question.place];

  return (
    <>
      <TopBar label="Close">
        <Progress noun="Question" step={index + 1} total={questions.length} />
      </TopBar>
      <Body key={question.place}>
        <Header above={nameTestSet(paper)} title={`Question ${index + 1} of ${questions.length}`} />
        <QuestionCard question={question} chosen={chosen} onChoose={choose} />
      </Body>
      <Footer>
        <ErrorText message={failure} />
        <ButtonPair
          first={
            <Button
              kind="secondary"
              label="Previous"
              disabled={index === 0}
              onPress={() => setWanted(index - 1)}
            />
          }
          second={
            index === questions.length - 1 ? (
              <Button
                label="Submit"
                onPress={() => (skipped > 0 ? setConfirming(true) : run(submit))}
              />
            ) : (
              <Button
                label={chosen === SKIPPED_ANSWER ? 'Skip' : 'Next'}
                onPress={() => setWanted(index + 1)}
              />
            )
          }
        />
      </Footer>
      {isConfirming && (
        <Dialog
          title="Submit this test?"
          message={`You have skipped ${counted(skipped, 'question')}.`}
          actions={[{ label: 'Submit anyway', run: submit }]}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
