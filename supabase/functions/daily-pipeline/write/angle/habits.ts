import type { ExamId } from '../../../_shared/study/exams.ts';
import { isJudgmentSummary } from '../judgments/judgment.ts';
import { namesIn } from '../story/names.ts';
import type { Story } from '../story/story.ts';
import { wordsLike } from '../text/patterns.ts';

type News =
  'judgment' | 'rule' | 'law' | 'budget' | 'merger' | 'abroad' | 'scheme' | 'data' | 'other';

const IN_THE_TITLE: [News, RegExp][] = [
  ['merger', /\b(?:CCI|Competition Commission)\b.* approves/],
  ['budget', /\bUnion Budget|\bBudget 20|^Budget/],
  ['law', wordsLike('Bills?, Act, Rules, Regulations, Codes?, Sanhita, laws?', '')],
  [
    'abroad',
    wordsLike(
      'BRICS, ASEAN, SCO, G20, BIMSTEC, FTA, bilateral, joint statement, treaty, trade (?:agreement|deal), state visit',
    ),
  ],
  ['scheme', wordsLike('scheme, mission, yojana, abhiyan')],
  [
    'data',
    wordsLike(
      'index, inflation, survey, estimates?, estimated, GDP, GVA, CPI, WPI, IIP, PLFS, collections?',
    ),
  ],
];

export function newsKindOf(story: Story, facts: string[]): News {
  const { citation, release, title, abbreviations } = story;
  if (citation) return isJudgmentSummary(release) ? 'judgment' : 'rule';
  const [kind] = IN_THE_TITLE.find(([, cue]) => cue.test(title)) ?? [];
  if (kind) return kind;
  const most = (isSo: (fact: string) => boolean) => facts.filter(isSo).length >= facts.length / 2;
  const namesAScheme = (text: string) =>
    namesIn(text, abbreviations).some(({ kind }) => kind === 'Scheme');
  if (namesAScheme(title) || most((fact) => namesAScheme(fact) && /\d/.test(fact))) return 'scheme';
  return most((fact) => /%|\b(?:increased|rose|grew|fell|declined)\b.*\d/.test(fact))
    ? 'data'
    : 'other';
}

/** Model-written: how each exam uses each kind of news. */
const HABITS: Record<ExamId, Partial<Record<News, string[]>> & { other: string[] }> = {
  RBI_B: {
    rule: [
      'Circulars are asked to the letter: whom the rule binds, what it requires and from when.',
      'Recent circulars turn up in both phases, often as statements with one condition changed.',
      'Know the exact rule for the objective questions, and the reason for it for the interview.',
    ],
    law: [
      'With a new law, expect to be asked what it changes and which authority gets the power.',
      'Laws are asked by their main change and their limits, seldom clause by clause.',
    ],
    budget: [
      'Budget figures are asked exactly in both phases, and they strengthen a written answer too.',
      'The Budget is named in the syllabus, so its new schemes and sums are asked directly.',
      'Expect to match a Budget proposal with its sum or its sector.',
    ],
    abroad: [
      'Phase I asks who met, where and what was agreed; a written answer needs what India gains.',
      'Summits and pacts come as short questions on the partner, host or outcome.',
    ],
    scheme: [
      'Phase II often describes a scheme in a passage without naming it, then asks for its details.',
      'Schemes are asked by their exact terms: who qualifies, for how much and under which ministry.',
      'A scheme’s design is asked more than its running totals, which serve best as evidence in a written answer.',
    ],
    data: [
      'Official figures are asked exactly, so learn each with its period and keep only the latest.',
      'The headline figure suits Phase I, and the trend makes a good opening for a written answer.',
    ],
    other: [
      'News like this usually comes as one direct question on a name or a figure.',
      'It is likelier in Phase I than in Phase II, where it can still serve as an example in an answer.',
    ],
  },
  SEBI_A: {
    rule: [
      'Questions on a circular turn on who must comply, above what threshold and by when.',
      'Learn the rule as it now stands, and be ready to tell the interview panel what risk it meets.',
    ],
    law: [
      'Law is asked through its thresholds, time limits and the authority in charge.',
      'Expect a question on what has changed and who enforces it.',
    ],
    budget: [
      'From the Budget, give most time to taxes, borrowing and whatever touches the markets.',
      'Budget news comes as direct questions on a rate, a limit or a sum.',
    ],
    merger: [
      'Merger approvals come as short questions on who is buying whom, and which regulator cleared it.',
      'For a deal, the buyer, the target and the approving regulator are all that you need.',
    ],
    abroad: ['Summits and pacts come as short questions on the partner, the host or the outcome.'],
    scheme: ['Schemes are asked briefly here: who runs one, whom it serves and its main limit.'],
    data: [
      'General Awareness asks for the headline figure, and the subject paper for the concept that it measures.',
      'Know who publishes the figure and what it measures, as well as its latest value.',
    ],
    other: [
      'Expect one direct question at most, on who acted or on the main figure.',
      'Read it for who regulates or runs what, which is how this exam tends to ask.',
    ],
  },
  NABARD_AB: {
    rule: [
      'Banking rules are asked as they touch rural lenders and borrowers: who is covered, and on what terms.',
      'Read it for what changes for rural banks and their customers.',
    ],
    law: ['A law is asked by its year, its main provision and the body that it empowers.'],
    budget: [
      'The Budget’s farm and rural proposals are asked by name and by sum.',
      'Budget proposals feed both the objective questions and the written answers of Phase II.',
    ],
    abroad: ['Meetings and pacts come as short questions on the host, the partner or the outcome.'],
    scheme: [
      'Schemes carry much of this paper, and are asked by ministry, year, funding and target.',
      'Phase II often describes a scheme in a passage without naming it, then asks for its details.',
      'Learn the scheme’s design for the objective questions, and keep one progress figure for a written answer.',
      'Expect questions on who benefits, by how much, and who pays.',
    ],
    data: [
      'The latest official figures are asked directly, and they give weight to a written answer.',
      'Learn each figure with its year, and note which way the trend runs.',
    ],
    other: [
      'It can give one factual question, and a recent example for a written answer in Phase II.',
      'Questions on such news stay factual: which body acted, for whom and on what scale.',
    ],
  },
  UPSC_CSE: {
    judgment: [
      'Prelims tests the provision involved, and a Mains answer gains from citing the case by name.',
      'Learn the principle and not the facts: one line on the holding is enough for a Mains answer.',
    ],
    rule: [
      'Prelims seldom asks a circular’s detail; it asks what the instrument is and who regulates it.',
    ],
    law: [
      'Prelims tests a law by changing one feature: who is covered, who appoints or who decides.',
      'Know what the law changes for Prelims, and one argument for and one against it for Mains.',
    ],
    budget: [
      'Prelims asks for Budget concepts and trends more than sums, and Mains for the reasoning.',
      'Use the proposals in Mains as evidence of where policy is heading.',
    ],
    abroad: [
      'Prelims asks about members and institutions, and Mains about what India gains.',
      'Keep one or two named outcomes for Mains; the ceremony is never asked.',
    ],
    scheme: [
      'Prelims statements on a scheme usually go wrong on its ministry, its funding or who is eligible.',
      'Know the aim and design for Prelims; Mains asks how well it works, so keep one figure as evidence.',
      'Running totals are seldom asked in Prelims, but what a scheme does and does not cover often is.',
    ],
    data: [
      'Prelims asks who publishes a figure and which way it has moved, more than its exact value.',
      'Learn the trend for Prelims, and be wary of a statement that says it has risen “steadily”.',
    ],
    other: [
      'Prelims tends to take such news as a cue and ask about the concept or body under it.',
      'Learn the idea for Prelims, and keep the news as a recent example for Mains.',
      'In Mains it serves as an example, so be able to say in a line what was done and why.',
    ],
  },
  CLAT_PG: {
    judgment: [
      'The paper prints an extract from a judgment, then asks for the holding, the provision and the earlier cases.',
      'Expect a passage from the judgment, with questions that go beyond it to the law that it applies.',
      'Be able to state the ratio in one sentence, since the options will differ from it by a word or two.',
    ],
    rule: ['Read it as delegated legislation: who made it, under which Act, and whom it binds.'],
    law: [
      'A passage from a statute is followed by questions on its definitions, its authorities and what it changed.',
      'Read it for the legal change, and for the source of the power to make it.',
    ],
    abroad: [
      'Such news is a way into treaty law: how an agreement binds India and takes effect at home.',
    ],
    other: [
      'The paper asks for law and not statistics, so read it for the statute or principle at work.',
      'A passage on this would lead to questions on the governing law and the leading cases.',
    ],
  },
};

export const habitsOf = (examId: ExamId, news: News): string[] =>
  HABITS[examId][news] ?? HABITS[examId].other;
