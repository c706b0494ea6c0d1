import type { Question } from '@study/layers';
import { Column } from '@/components/ui/Layout';
import { Option } from '@/components/ui/Option';
import { Text } from '@/components/ui/Text';

interface Props {
  question: Question;
  chosen: number | undefined;
  /** Without it, the answer and its explanation are shown. */
  onChoose?: (option: number) => void;
}

export function QuestionCard({
  question: { stem, options, correctIndex, explanation },
  chosen,
  onChoose,
}: Props) {
  function resultOf(option: number) {
    if (option === correctIndex) {
      return {
        verdict: 'right',
        detail: option === chosen ? 'Your answer is correct' : 'Correct answer',
      } as const;
    }
    return option === chosen ? ({ verdict: 'wrong', detail: 'Your answer' } as const) : {};
  }
  return (
    <Column>
      <Text variant="reading">{stem}</Text>
      <Column gap={8} role="radiogroup" aria-label="Options">
        {options.map((label, option) => (
          <Option
            key={option}
            label={label}
            isChosen={option === chosen}
            {...(onChoose ? { onPress: () => onChoose(option) } : resultOf(option))}
          />
        ))}
      </Column>
      <Column aria-live="polite">{!onChoose && <Text tone="secondary">{explanation}</Text>}</Column>
    </Column>
  );
}
