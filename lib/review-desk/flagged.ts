import { lengthProblems } from '@study/layers';
import { queryOptions } from '@tanstack/react-query';
import * as z from 'zod/mini';
import type { Workspace } from '@/lib/account/workspace';
import { QUERY_KEYS } from '@/lib/queries';
import { angleSchema, sourceSchema } from '@/lib/topics/topic';

export const TITLE_LIMIT = 160;

const correctionSchema = z.object({
  title: z.string(),
  readText: z.string(),
  understandText: z.string(),
  rememberFacts: z.array(z.string()),
  angles: z.array(angleSchema),
});

const flaggedTopicSchema = z.extend(correctionSchema, {
  id: z.string(),
  revision: z.number(),
  eventDate: z.string(),
  flagCount: z.number(),
  reasons: z.array(z.string()),
  sources: z.array(sourceSchema),
});

export type Correction = z.infer<typeof correctionSchema>;
export type FlaggedTopic = z.infer<typeof flaggedTopicSchema>;
export type Verdict = 'dismiss_flags' | 'unpublish_topic' | Correction;

export const flaggedQuery = ({ server }: Workspace) =>
  queryOptions({
    queryKey: QUERY_KEYS.flagged,
    queryFn: () => server.rpc('flagged_topics', undefined, z.array(flaggedTopicSchema)),
  });

const squeeze = (text: string) => text.replace(/\s+/g, ' ').trim();

/** Drops the stray spaces, blank lines and list numbers that typing and pasting leave. */
export const tidyCorrection = (typed: Correction): Correction => ({
  title: squeeze(typed.title),
  readText: squeeze(typed.readText),
  understandText: typed.understandText.trim(),
  rememberFacts: typed.rememberFacts
    .map((fact) => squeeze(fact).replace(/^(\d[.)]|[-•*]) /, ''))
    .filter(Boolean),
  angles: typed.angles,
});

export function correctionProblems(
  correction: Correction,
): Partial<Record<keyof Correction, string>> {
  const angleTexts = correction.angles.flatMap(
    ({ whyAngle, sampleQuestion: { stem, options } }) => [whyAngle, stem, ...options],
  );
  return {
    ...lengthProblems(correction),
    ...(!correction.title && { title: 'The headline is empty.' }),
    ...(!angleTexts.every(squeeze) && {
      angles: 'Each exam needs an angle, a question and four options.',
    }),
  };
}

export async function giveVerdict(
  { server, queries }: Workspace,
  { id, revision, flagCount }: FlaggedTopic,
  verdict: Verdict,
) {
  const seen = { topic: id, seen_revision: revision, seen_flags: flagCount };
  if (typeof verdict === 'string') await server.rpc(verdict, seen, z.unknown());
  else await server.rpc('correct_topic', { ...seen, correction: verdict }, z.unknown());
  await queries.invalidateQueries({ queryKey: QUERY_KEYS.flagged });
}
