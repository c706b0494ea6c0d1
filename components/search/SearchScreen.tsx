import { type ExamId, EXAMS } from '@study/exams';
import debounce from 'lodash.debounce';
import { useMemo, useState } from 'react';
import { type ListRow, TopicList } from '@/components/topics/TopicList';
import { Button } from '@/components/ui/Button';
import { LinkRow } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { EmptyState, Notice } from '@/components/ui/Notice';
import { Header, Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAccountState } from '@/lib/account/use-account';
import { SEARCH_TEXT_LIMIT } from '@/lib/topics/search';
import { type Heading, shownPlacement } from '@/lib/topics/topic';
import { useSearch } from '@/lib/topics/use-search';
import { formatDay } from '@/lib/wording';
import { selectExamId } from '@/store/account-state';
import { type Filters, FiltersDialog } from './FiltersDialog';

const TYPING_PAUSE_MS = 250;

const describeFilters = ({ examId, subject, from, to }: Filters) =>
  [
    examId ? EXAMS[examId].name : 'All exams',
    subject ?? 'All subjects',
    from && `From ${formatDay(from)}`,
    to && `To ${formatDay(to)}`,
  ]
    .filter(Boolean)
    .join(' · ');

function byEdition(results: Heading[], examId: ExamId | null): ListRow[] {
  const days = results.map((heading) => shownPlacement(heading, examId).publishedOn);
  return results.flatMap((heading, index) => {
    const day = days[index];
    return day && day !== days[index - 1]
      ? [formatDay(day, 'EEE, d MMM yyyy'), heading]
      : [heading];
  });
}

function Search({ ownExamId }: { ownExamId: ExamId }) {
  const [text, setText] = useState('');
  const [onType] = useState(() =>
    debounce((typed: string) => setText(typed.trim()), TYPING_PAUSE_MS),
  );
  const [chosen, setChosen] = useState<Filters>();
  const [isFiltering, setFiltering] = useState(false);
  const filters = useMemo(
    () => ({ examId: ownExamId, subject: null, from: null, to: null, ...chosen, text }),
    [ownExamId, chosen, text],
  );
  const { results, isFromDevice, isOffline, error, hasMore, isFetching, loadMore, retry } =
    useSearch(filters);
  const rows = useMemo(() => byEdition(results ?? [], filters.examId), [results, filters.examId]);
  const trouble = isOffline ? 'You’re offline.' : error?.message;

  return (
    <Screen isTab>
      <TopicList
        rows={rows}
        examId={filters.examId}
        onEndReached={hasMore && !error ? loadMore : undefined}
        footer={
          hasMore ? (
            <Button kind="quiet" label="Show more" isBusy={isFetching} onPress={loadMore} />
          ) : null
        }
      >
        <Header above="Every edition" title="Search" />
        <Field
          label="Search topics"
          placeholder="Repo rate, Article 21, 6.5%"
          maxLength={SEARCH_TEXT_LIMIT}
          inputMode="search"
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={onType}
          onSubmitEditing={onType.flush}
        />
        <LinkRow
          title="Filters"
          detail={describeFilters(filters)}
          onPress={() => setFiltering(true)}
        />
        {trouble && (
          <Notice
            message={
              isFromDevice ? `${trouble} Searching only the topics saved on this device.` : trouble
            }
            onRetry={retry}
          />
        )}
        {!results && <Skeleton shape="rows" />}
        {results?.length === 0 && (
          <EmptyState
            icon="search"
            title="No topics found"
            detail="Try fewer words, or wider filters."
          />
        )}
      </TopicList>
      {isFiltering && (
        <FiltersDialog filters={filters} onApply={setChosen} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  );
}

/** A change of exam starts the search afresh. */
export function SearchScreen() {
  const examId = useAccountState(selectExamId);
  return <Search key={examId} ownExamId={examId} />;
}
