import { EXAMS } from '@study/exams';
import type { Question } from '@study/layers';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Correction } from '@/lib/review-desk/flagged';

type Angle = Correction['angles'][number];

const nameOption = (index: number) => `Option ${index + 1}`;

export function AngleFields({
  angle,
  onChange,
}: {
  angle: Angle;
  onChange: (angle: Angle) => void;
}) {
  const { examId, whyAngle, sampleQuestion } = angle;
  const { stem, options, correctIndex, explanation } = sampleQuestion;
  const title = `Why it matters for ${EXAMS[examId].name}`;
  const changeQuestion = (changes: Partial<Question>) =>
    onChange({ ...angle, sampleQuestion: { ...sampleQuestion, ...changes } });
  return (
    <Column role="group" aria-label={title}>
      <Text variant="headline" level={3}>
        {title}
      </Text>
      <Field
        label="Examiner’s angle"
        lines={3}
        value={whyAngle}
        onChangeText={(typed) => onChange({ ...angle, whyAngle: typed })}
      />
      <Field
        label="Sample question"
        lines={4}
        value={stem}
        onChangeText={(typed) => changeQuestion({ stem: typed })}
      />
      {options.map((option, index) => (
        <Field
          key={index}
          label={nameOption(index)}
          value={option}
          onChangeText={(typed) => changeQuestion({ options: options.with(index, typed) })}
        />
      ))}
      <Chips
        label="Right answer"
        options={[...options.keys()]}
        nameOf={nameOption}
        chosen={correctIndex}
        onPress={(index) => changeQuestion({ correctIndex: index })}
      />
      <Field
        label="Explanation"
        lines={3}
        value={explanation}
        onChangeText={(typed) => changeQuestion({ explanation: typed })}
      />
    </Column>
  );
}
