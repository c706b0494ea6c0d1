import type { Day } from '@study/days';
import type { ExamId } from '@study/exams';
import { infiniteQueryOptions, keepPreviousData, queryOptions } from '@tanstack/react-query';
import * as z from 'zod/mini';
import type { Workspace } from '@/lib/account/workspace';
import { QUERY_KEYS } from '@/lib/queries';
import { readTexts } from './stored-texts';
import { type Heading, headingSchema, shownPlacement } from './topic';

export const SEARCH_TEXT_LIMIT = 200;
const PAGE_SIZE = 20;

export interface SearchFilters {
  text: string;
  /** Null for every exam. */
  examId: ExamId | null;
  subject: string | null;
  from: Day | null;
  to: Day | null;
}

/** Each set of filters is its own query, so a slow earlier reply can never replace a later one. */
export const searchQuery = ({ server }: Workspace, filters: SearchFilters) =>
  infiniteQueryOptions({
    queryKey: QUERY_KEYS.search(filters),
    queryFn: ({ pageParam }) =>
      server.rpc(
        'search_topics',
        {
          query: filters.text,
          exam: filters.examId ?? undefined,
          subject: filters.subject ?? undefined,
          from_day: filters.from ?? undefined,
          to_day: filters.to ?? undefined,
          ...pageParam,
        },
        z.array(headingSchema),
      ),
    initialPageParam: {},
    getNextPageParam(page) {
      const last = page[PAGE_SIZE - 1];
      return (
        last && { to_day: shownPlacement(last, filters.examId).publishedOn, before_id: last.id }
      );
    },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

/** Splits text as the server's `search_words` does. */
const wordsOf = (text: string): string[] =>
  text
    .toLowerCase()
    .replace(/['’]s\b|(?<=\d),(?=\d)/g, '')
    .match(/\d+(?:\.\d+)?|\p{L}+/gu) ?? [];

const SMALL_WORDS = new Set(['a', 'an', 'and', 'for', 'in', 'is', 'of', 'on', 'the', 'to', 'what']);

export interface IndexedTopic {
  heading: Heading;
  /** Each word follows a space. */
  words: string;
}

const indexTopic = (heading: Heading, ...layers: string[]): IndexedTopic => ({
  heading,
  words: ` ${wordsOf([heading.title, ...layers].join(' ')).join(' ')}`,
});

/** Like the server's, this index holds only the free layers. */
export const offlineIndexQuery = (workspace: Workspace, textCount: number) =>
  queryOptions({
    queryKey: QUERY_KEYS.offlineIndex(textCount),
    async queryFn() {
      const { texts, headings } = workspace.store.getState();
      return (await readTexts(workspace, [...texts.keys()])).flatMap(
        ({ id, readText, understandText }) => {
          const heading = headings.get(id);
          return heading ? indexTopic(heading, readText, understandText) : [];
        },
      );
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });

export function searchOffline(
  index: IndexedTopic[],
  { text, examId, subject, from, to }: SearchFilters,
): Heading[] {
  const wanted = wordsOf(text)
    .filter((word, place, all) => !SMALL_WORDS.has(word) || place === all.length - 1)
    .map((word) => ` ${word.replace(/(?<=\p{L}{3})s$/u, '')}`);
  return index
    .filter(({ words }) => wanted.every((word) => words.includes(word)))
    .map(({ heading }) => ({ heading, placement: shownPlacement(heading, examId) }))
    .filter(
      ({ placement }) =>
        (!examId || placement.examId === examId) &&
        (!subject || placement.subject === subject) &&
        (!from || placement.publishedOn >= from) &&
        (!to || placement.publishedOn <= to),
    )
    .sort((a, b) =>
      a.placement.publishedOn + a.heading.id < b.placement.publishedOn + b.heading.id ? 1 : -1,
    )
    .map(({ heading }) => heading);
}
