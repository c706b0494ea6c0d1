import { SKIPPED_ANSWER } from '@study/entries';
import { scoreAnswers } from '@study/scoring';
import { QuestionCard } from '@/components/reader/QuestionCard';
import { Button } from '@/components/ui/Button';
import { HeroCard, LinkRow, Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Body, Footer, Header, TopBar } from '@/components/ui/Screen';
import { goBack, openTopic } from '@/lib/navigation';
import { nameTestSet, type Paper } from '@/lib/tests/test-queries';
import { counted } from '@/lib/wording';

export function Results({ paper, answers }: { paper: Paper; answers: number[] }) {
  const { score, outOf } = scoreAnswers(answers, paper.answerKey);
  const withdrawn = paper.answerKey.length - outOf;
  return (
    <>
      <TopBar />
      <Body>
        <Header above={nameTestSet(paper)} title="Results" />
        <HeroCard label="Your score" title={`${score} out of ${outOf}`} />
        {withdrawn > 0 && (
          <Notice
            message={`Not counted: ${counted(withdrawn, 'question')} that an editor has withdrawn.`}
          />
        )}
        {paper.questions.map((question, index) => (
          <Section
            key={question.place}
            label={`Question ${index + 1}${answers[question.place] === SKIPPED_ANSWER ? ' · Skipped' : ''}`}
          >
            <QuestionCard question={question} chosen={answers[question.place]} />
            <LinkRow
              title="Open the topic"
              detail={question.topicTitle}
              onPress={() => openTopic(question.topicId)}
            />
          </Section>
        ))}
      </Body>
      <Footer>
        <Button label="Done" onPress={goBack} />
      </Footer>
    </>
  );
}
