import type { ExamId } from '../../../_shared/study/exams.ts';
import type { News } from './news.ts';

/** Model-written: how each exam uses each kind of news. "_" is the topic's subject. */
const HABITS: Record<ExamId, Partial<Record<News, string>> & { other: string }> = {
  RBI_B: {
    rule: 'RBI Grade B asks rules to the letter, so expect a statement from _ with one condition changed.',
    law: 'RBI Grade B asks a law by its main provisions, so know those of _ and whom they cover.',
    scheme:
      'Phase II often describes a scheme in a passage without naming it, so learn to recognise _ from its details.',
    data: 'RBI Grade B asks official figures exactly, so learn those on _ with their periods.',
    abroad:
      'Phase I asks who met and what was agreed, so keep the named outcomes in this news on _.',
    other:
      'Phase I can take a direct question from _, and Phase II can use it as a recent example.',
  },
  SEBI_A: {
    rule: 'SEBI Grade A asks who must do what, so read _ for each duty and whom it binds.',
    law: 'SEBI Grade A asks a law by its main provisions, so know those of _ and whom they cover.',
    merger:
      'SEBI Grade A asks a deal like this by its parties, so know who is buying and who is being bought.',
    data: 'General Awareness asks for headline figures, so learn those on _ with their periods.',
    other: 'SEBI Grade A is likely to take one direct, factual question from _.',
  },
  NABARD_AB: {
    rule: 'NABARD asks who is covered by a rule and on what terms, so read _ for both.',
    law: 'NABARD asks a law by its main provisions, so know those of _ and whom they cover.',
    scheme:
      'NABARD’s Phase II often describes a scheme without naming it, so learn to recognise _ from its details.',
    data: 'NABARD asks the latest official figures directly, and those on _ also give weight to a written answer.',
    other: 'NABARD can take a direct question from _, and a Phase II answer can cite it.',
  },
  UPSC_CSE: {
    judgment: 'Prelims tests the principle of _, and a Mains answer gains from citing it by name.',
    rule: 'Prelims would take _ as a cue to ask what is regulated, and by whom.',
    law: 'Prelims tests a law by changing one feature in a statement, so know the exact scope of _.',
    scheme:
      'Prelims sets statements on what _ does and whom it serves, and Mains asks how well it has worked.',
    data: 'Prelims asks for the broad picture on _, and one exact figure is good evidence in a Mains answer.',
    abroad:
      'Mains asks you to assess _, and the points named here are recent evidence for that answer.',
    other:
      'Prelims would turn _ into statements with one detail changed, and Mains can use it as a recent example.',
  },
  CLAT_PG: {
    judgment: 'CLAT PG would print an extract from _, then ask what was held and on what ground.',
    rule: 'For CLAT PG, read _ as delegated legislation: who made it, and whom it binds.',
    law: 'CLAT PG would set a passage on _, then ask what it provides and to whom it applies.',
    other: 'CLAT PG would use _ as a passage, and ask about its facts and the law around them.',
  },
};

/** What stands for a subject that has no sure name. */
const UNNAMED: Partial<Record<News, string>> = {
  judgment: 'this judgment',
  abroad: 'these ties',
  data: 'this subject',
  scheme: 'this scheme',
  law: 'this law',
};

export function habitOf(examId: ExamId, news: News, name?: string): string {
  const habit = news === 'other' ? undefined : HABITS[examId][news];
  if (!habit)
    return HABITS[examId].other.replace('_', () =>
      name?.startsWith('the ') ? `this news on ${name}` : 'this news',
    );
  return habit.replace('_', () => name ?? UNNAMED[news] ?? 'this news');
}
