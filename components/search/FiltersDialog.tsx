import { EXAM_IDS, EXAMS } from '@study/exams';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Dialog } from '@/components/ui/Dialog';
import { MomentField } from '@/components/ui/MomentField';
import type { SearchFilters } from '@/lib/topics/search';

export type Filters = Omit<SearchFilters, 'text'>;

export function FiltersDialog({
  filters,
  onApply,
  onClose,
}: {
  filters: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}) {
  const [draft, setDraft] = useState(filters);
  const { examId, subject, from, to } = draft;
  const change = (changes: Partial<Filters>) => setDraft({ ...draft, ...changes });

  async function run() {
    if (from === '' || to === '') throw new Error('Enter each date in full, or leave it empty.');
    if (from && to && from > to) throw new Error('The first date is after the second.');
    onApply(draft);
  }
  return (
    <Dialog title="Narrow the search" actions={[{ label: 'Apply', run }]} onClose={onClose}>
      <Chips
        label="Exam"
        options={[...EXAM_IDS, null]}
        nameOf={(id) => (id ? EXAMS[id].name : 'All exams')}
        chosen={examId}
        onPress={(id) => change({ examId: id, subject: null })}
      />
      {examId && (
        <Chips
          label="Subject"
          options={[null, ...EXAMS[examId].subjects]}
          nameOf={(name) => name ?? 'All subjects'}
          chosen={subject}
          onPress={(name) => change({ subject: name })}
        />
      )}
      <MomentField
        mode="date"
        label="From date"
        value={from}
        onChange={(day) => change({ from: day })}
      />
      <MomentField mode="date" label="To date" value={to} onChange={(day) => change({ to: day })} />
      {(from ?? to) !== null && (
        <Button
          kind="quiet"
          label="Clear the dates"
          onPress={() => change({ from: null, to: null })}
        />
      )}
    </Dialog>
  );
}
