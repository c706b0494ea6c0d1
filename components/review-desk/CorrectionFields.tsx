import { countWords } from '@study/layers';
import { ErrorText, Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import {
  type Correction,
  correctionProblems,
  tidyCorrection,
  TITLE_LIMIT,
} from '@/lib/review-desk/flagged';
import { counted } from '@/lib/wording';
import { AngleFields } from './AngleFields';

export function CorrectionFields({
  draft,
  onChange,
}: {
  draft: Correction;
  onChange: (draft: Correction) => void;
}) {
  const problems = correctionProblems(tidyCorrection(draft));
  const change = (changes: Partial<Correction>) => onChange({ ...draft, ...changes });
  return (
    <Column>
      <Field
        label="Headline"
        maxLength={TITLE_LIMIT}
        value={draft.title}
        onChangeText={(title) => change({ title })}
        error={problems.title}
      />
      <Field
        label="Read"
        lines={7}
        hint={counted(countWords(draft.readText), 'word')}
        value={draft.readText}
        onChangeText={(readText) => change({ readText })}
        error={problems.readText}
      />
      <Field
        label="Understand"
        lines={7}
        value={draft.understandText}
        onChangeText={(understandText) => change({ understandText })}
        error={problems.understandText}
      />
      <Field
        label="Remember"
        lines={9}
        hint="One fact on each line."
        value={draft.rememberFacts.join('\n')}
        onChangeText={(typed) => change({ rememberFacts: typed.split('\n') })}
        error={problems.rememberFacts}
      />
      {draft.angles.map((angle, index) => (
        <AngleFields
          key={angle.examId}
          angle={angle}
          onChange={(changed) => change({ angles: draft.angles.with(index, changed) })}
        />
      ))}
      <ErrorText message={problems.angles} />
    </Column>
  );
}
