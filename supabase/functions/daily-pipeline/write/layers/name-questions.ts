import type { Question } from '../../../_shared/study/layers.ts';
import type { Blank } from '../questions/blanks.ts';
import { type Chance, chanceFrom } from '../questions/chance.ts';
import { headlineTells, type Item, termQuestion } from '../questions/formats.ts';
import type { Story } from '../story/story.ts';
import { anyOf, pattern } from '../text/patterns.ts';
import { LARGER_STATES } from '../text/places.ts';

/** Names that an examiner would offer in place of one another. */
const FAMILIES = [
  [
    'body',
    'National Judicial Academy, National Legal Services Authority, Law Commission of India, Bar Council of India, National Human Rights Commission, National Commission for Women',
  ],
  [
    'body',
    'National Productivity Council, Quality Council of India, Bureau of Indian Standards, NITI Aayog, National Statistics Office, Bureau of Energy Efficiency, Competition Commission of India',
  ],
  [
    'tribunal',
    'National Company Law Tribunal, National Green Tribunal, Securities Appellate Tribunal, Income Tax Appellate Tribunal, Central Administrative Tribunal, Railway Claims Tribunal',
  ],
  [
    'department',
    'Department of Legal Affairs, Department of Justice, Legislative Department, Department of Revenue, Department of Expenditure, Department of Economic Affairs',
  ],
  ['agency', 'UNIDO, UNCTAD, UNDP, UNEP, UNESCO, UNICEF, FAO, ILO'],
  ['grouping', 'BRICS, ASEAN, BIMSTEC, SAARC, SCO, IORA'],
  [
    'pact',
    'Bilateral Trade Agreement, Bilateral Investment Treaty, Comprehensive Economic Partnership Agreement, Double Taxation Avoidance Agreement, Social Security Agreement',
  ],
  [
    'country',
    'United States of America, United Kingdom, United Arab Emirates, Republic of Korea, Russian Federation',
  ],
  [
    'country',
    'United States, United Kingdom, United Arab Emirates, Netherlands, Philippines, Maldives',
  ],
  [
    'country',
    'Australia, Brazil, Canada, France, Germany, Israel, Italy, Japan, New Zealand, Russia, South Africa',
  ],
  [
    'country',
    'Bangladesh, Bhutan, Indonesia, Malaysia, Myanmar, Nepal, Singapore, Sri Lanka, Thailand, Vietnam',
  ],
  ['country', 'Kazakhstan, Kyrgyzstan, Mongolia, Tajikistan, Uzbekistan'],
  [
    'country',
    'Egypt, Kenya, Mauritius, Namibia, Nigeria, Oman, Qatar, Saudi Arabia, Seychelles, Tanzania',
  ],
  [
    'city',
    'Bengaluru, Bhopal, Bhubaneswar, Chennai, Dehradun, Gandhinagar, Guwahati, Hyderabad, Indore, Jaipur, Kochi, Kolkata, Lucknow, Mumbai, Pune, Varanasi',
  ],
  ['sea', 'Bay of Bengal, Arabian Sea, Andaman Sea, Laccadive Sea, Gulf of Mannar'],
  [
    'committee',
    'Committee on Finance, Committee on Commerce, Committee on Home Affairs, Committee on Industry, Committee on External Affairs',
  ],
  ['State', LARGER_STATES.join(', ')],
].map(([kind = '', list = '']) => ({
  kind,
  names: list.split(', '),
  pattern: pattern('g')`(?<![\w–-])${anyOf(list)}(?![\w–-]| of [A-Z])`,
}));
const DATELINE = /^[^:]{0,40} \d{4}: /;
const SHORT_FORM = /^ \([A-Z]+\)/;
const STATE_OF_A_CITY = pattern()`(?<=\b(?:at|in) [A-Z]\w+), ${anyOf(LARGER_STATES.join(', '))},?`;
const PETITIONER = /(?<=\b[Ii]n )(?:[A-Z][\w.]* ){0,4}[A-Z]\w+(?= vs?\.? Union of India)/g;
const KNOWN_PETITIONERS = [
  'Common Cause',
  'Association for Democratic Reforms',
  'Lily Thomas',
  'Shreya Singhal',
  'Vineet Narain',
  'Centre for Public Interest Litigation',
];
const YEAR_OF_A_LAW = /(?<=\b(?:Act|Rules|Code),? )(?:19|20)\d\d\b/g;

function familyBlanks(sentence: string, { release }: Story, chance: Chance): Blank[] {
  return FAMILIES.flatMap(({ kind, names, pattern: member }) => {
    const [match, ...others] = sentence.matchAll(member);
    if (!match || others.length > 0) return [];
    const { 0: answer, index } = match;
    const end = index + answer.length;
    const fact = sentence.slice(0, end) + sentence.slice(end).replace(SHORT_FORM, '');
    const wrongOptions = chance
      .shuffled(names.filter((name) => name !== answer && !release.text.includes(name)))
      .slice(0, 3);
    return wrongOptions.length === 3 ? [{ fact, index, answer, kind, wrongOptions }] : [];
  });
}

function caseBlanks(fact: string, chance: Chance): Blank[] {
  return [...fact.matchAll(PETITIONER)].map(({ 0: answer, index }) => ({
    fact,
    index,
    answer,
    kind: 'name',
    wrongOptions: chance
      .shuffled(KNOWN_PETITIONERS.filter((name) => !answer.includes(name)))
      .slice(0, 3),
  }));
}

function lawYearBlanks(fact: string, { date }: Story, chance: Chance): Blank[] {
  const thisYear = Number(date.slice(-4));
  return [...fact.matchAll(YEAR_OF_A_LAW)].flatMap(({ 0: answer, index }) => {
    const latest = Math.min(thisYear - 1, Number(answer) + chance.below(4));
    const wrongOptions = [0, 1, 2, 3]
      .map((back) => String(latest - back))
      .filter((year) => year !== answer);
    const isFair = wrongOptions.length === 3 && fact.split(answer).length === 2;
    return isFair ? [{ fact, index, answer, kind: 'year', wrongOptions }] : [];
  });
}

/** Asks who, where or under which law, for news that has too few figures to ask about. */
export function nameQuestions(sentences: string[], asked: Question[], story: Story): Item[] {
  const chance = chanceFrom(story.release.url);
  const blanks = sentences
    .map((sentence) => sentence.replace(DATELINE, '').replace(STATE_OF_A_CITY, ''))
    .flatMap((sentence) => [
      ...familyBlanks(sentence, story, chance),
      ...caseBlanks(sentence, chance),
      ...lawYearBlanks(sentence, story, chance),
    ])
    .filter(({ answer }) =>
      asked.every(({ options, correctIndex }) => options[correctIndex] !== answer),
    )
    .filter(
      ({ answer }, at, all) =>
        all.findIndex(
          (other) => other.answer.startsWith(answer) || answer.startsWith(other.answer),
        ) === at,
    )
    .sort((a, b) => Number(headlineTells(story.title, a)) - Number(headlineTells(story.title, b)));
  return blanks.map((blank) => {
    const { fact, index, answer, kind } = blank;
    const gapped = `${fact.slice(0, index)}_____${fact.slice(index + answer.length)}`;
    const stem = `In the news in ${story.month}: which ${kind} fills the gap?\n${gapped.replace(/ \((?:reported|as of) \w+ \d{4}\)/, '')}`;
    return termQuestion({ ...blank, stem }, chance);
  });
}
