import { EXAM_IDS, type ExamId, EXAMS } from '@study/exams';
import { Column } from '@/components/ui/Layout';
import { Option } from '@/components/ui/Option';

export const ExamPicker = ({
  examId,
  onChange,
}: {
  examId: ExamId | null;
  onChange: (examId: ExamId) => void;
}) => (
  <Column gap={8} role="radiogroup" aria-label="Exam">
    {EXAM_IDS.map((id) => (
      <Option
        key={id}
        label={EXAMS[id].name}
        detail={EXAMS[id].focus}
        isChosen={id === examId}
        onPress={() => onChange(id)}
      />
    ))}
  </Column>
);
