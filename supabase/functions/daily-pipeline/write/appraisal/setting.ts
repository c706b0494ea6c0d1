import { tally } from '../../words.ts';
import { isSameName, type Name, namesIn, PROPER_NAME } from '../story/names.ts';
import { unnamedIn } from '../story/references.ts';
import type { PlainSentence } from '../story/sentences.ts';
import type { PlainStory } from '../story/story.ts';
import { unexplainedIn } from '../text/abbreviations.ts';
import { headlineHasVerb } from '../text/grammar.ts';
import { STATES } from '../text/places.ts';
import { keywords, shareIn } from '../text/words.ts';
import { flags, graded, share } from './measures.ts';
import { hasFigureOf } from './signs.ts';
import { tellingWordsIn } from './waffle.ts';
import { beforeItsVerb, namedWordsIn } from './wording.ts';

const YEAR = /\b(?:19|20)\d\d\b/g;
const NUMBER = /(?<![\w.,–-])(?!(?:19|20)\d\d\b)\d[\d,.]*\d/g;
const DEFINITE_NOUN = /(?<=\b[Tt]he (?:[a-z-]+ )?)[A-Za-z]+\b(?! of| [A-Z])/g;
const BARE_SUBJECT = /^(?:[^,]{0,60}, )?[Tt]h(?:e|is) (?:[a-z-]+ )?([A-Za-z]+)$/;

const statesIn = (text: string) => STATES.filter((state) => text.includes(state));

/** What holds for every sentence of a release. */
export function releaseSettingOf(story: PlainStory) {
  const { title, sentences, subjectWords, abbreviations, release } = story;
  const wordSets = sentences.map(({ text }) => keywords(text));
  const onSubject = wordSets.map((words) => !words.isDisjointFrom(subjectWords));
  const titleNames = namesIn(title, abbreviations);
  const names = sentences.flatMap(({ text }) => namesIn(text, abbreviations));
  const withFigures = sentences.filter(({ text }) => /\d/.test(text));
  return {
    story,
    wordSets,
    onSubject,
    titleWords: keywords(title),
    /** The lines that a release sets above its text say what its writer thought mattered. */
    headlineWords: keywords(
      [release.title, ...release.text.split('\n', 6).filter((line) => !/[.:]\s*$/.test(line))].join(
        ' ',
      ),
    ),
    wordUses: tally(wordSets.flatMap((words) => [...words])),
    numberUses: tally(release.text.match(NUMBER) ?? []),
    isOfTitle: (name: Name) =>
      titleNames.some((own) => isSameName(own, name)) ||
      shareIn(keywords(name.text), subjectWords) >= 0.6,
    features: [
      'always',
      ...graded('sentences', sentences.length, 6, 10, 16, 25, 40),
      ...graded('names', new Set(names.map(({ text }) => text)).size, 1, 2, 4, 8),
      ...graded('titleWords', keywords(title).size, 2, 4, 7),
      ...share('onSubject', onSubject.filter(Boolean).length / sentences.length),
      ...share('withFigures', withFigures.length / sentences.length),
      ...flags({
        reply: story.house,
        cabinet: title.startsWith('Cabinet'),
        backgrounder: release.issuer.includes('Backgrounder'),
        titleIsNews: headlineHasVerb(title),
        titleHasMatter: story.matter,
        titleHasName: titleNames.length,
        titleHasState: statesIn(title).length,
        onALaw: story.law,
      }),
    ],
  };
}

/** Where a sentence stands in its release, and what comes before it. */
export function placeOf(sentence: PlainSentence, release: ReturnType<typeof releaseSettingOf>) {
  const { sentences, subjectWords, abbreviations } = release.story;
  const { before, heading } = sentence;
  const index = sentences.indexOf(sentence);
  const where = sentence.opensParagraph ? 'opening' : 'within';
  const near = release.onSubject.slice(Math.max(0, index - 2), index + 3);
  return {
    ...release,
    sentence,
    where,
    earlierWords: new Set(release.wordSets.slice(0, index).flatMap((words) => [...words])),
    beforeWords: keywords(before),
    namesBefore: namesIn(before, abbreviations),
    features: [
      ...release.features,
      where,
      `role:${sentence.role}`,
      `scheme:${sentence.scheme && 'sure'}`,
      ...graded('index', index, 1, 2, 3, 5, 8, 13, 21, 34),
      ...graded('place', sentence.place, 2, 3, 5, 10),
      ...graded('depth', (index + 1) / sentences.length, 0.25, 0.5, 0.75, 1),
      ...share('nearOnSubject', near.filter(Boolean).length / near.length),
      ...share(`${where}:beforeOnSubject`, shareIn(release.titleWords, keywords(before))),
      ...flags({
        leans: sentence.leansOnPrevious,
        qualified: sentence.isQualified,
        listItem: sentence.isListItem,
        spoken: sentence.isSpoken,
        renamed: sentence.text !== sentence.inContext,
        underHeading: heading,
        afterHeading: heading && before.startsWith(heading),
        headingOnSubject: !keywords(heading).isDisjointFrom(subjectWords),
        afterOpening: sentences[0] && before.includes(sentences[0].text.slice(-30)),
        afterColon: before.endsWith(':'),
        afterAGap: sentences[index - 1]?.place !== sentence.place - 1,
        firstFigure: sentences.find(({ text }) => text.match(NUMBER)) === sentence,
      }),
    ],
  };
}

type Place = ReturnType<typeof placeOf>;

/** How near a text is to what its release is about. */
export function bearingOf(text: string, place: Place): string[] {
  const { story, titleWords, earlierWords, wordUses, numberUses, isOfTitle } = place;
  const { title, subjectWords, abbreviations, matter } = story;
  const [words, names] = [keywords(text), namesIn(text, abbreviations)];
  const numbers = text.match(NUMBER) ?? [];
  const yearsAhead = text.match(YEAR)?.map((year) => Number(year) - Number(story.date.slice(-4)));
  const usesOf = (some: Set<string>) => [...some].map((word) => wordUses.get(word) ?? 1);
  const echoes = usesOf(words).reduce((sum, uses) => sum + uses - 1, 0) / words.size;
  const rareOfTitle = usesOf(words.intersection(subjectWords)).reduce((sum, n) => sum + 1 / n, 0);
  const isOfOneState = statesIn(text).length === 1 && statesIn(title).length === 0;
  return [
    ...graded('numbers', numbers.length, 1, 2, 4, 7),
    ...graded('states', statesIn(text).length, 1, 2, 4),
    ...graded('telling', tellingWordsIn(text).difference(subjectWords).size, 2, 4, 6, 9, 14),
    ...graded('unexplained', unexplainedIn(text, abbreviations).length, 1, 2),
    ...graded('subjectWords', words.intersection(subjectWords).size, 1, 2, 3, 5),
    ...graded('rareOfTitle', rareOfTitle, 0.2, 0.5, 1, 2),
    ...graded('typical', echoes / story.sentences.length, 0.03, 0.06, 0.1, 0.15, 0.22),
    ...graded(
      'newNames',
      namedWordsIn(text).difference(earlierWords.union(subjectWords)).size,
      1,
      3,
      6,
    ),
    ...share('commonestWord', Math.max(...usesOf(words)) / Math.max(...wordUses.values())),
    ...share('ofTitle', shareIn(titleWords, words)),
    ...share('inHeadlines', shareIn(words, place.headlineWords)),
    ...graded(
      'headlineWords',
      words.intersection(place.headlineWords).difference(titleWords).size,
      1,
      3,
      6,
    ),
    ...share('inOpening', shareIn(words, story.openingWords)),
    ...share('saidEarlier', shareIn(words, earlierWords)),
    ...flags({
      subjectOnSubject: !keywords(beforeItsVerb(text)).isDisjointFrom(subjectWords),
      firstOnSubject: shareIn(titleWords, words) > shareIn(titleWords, earlierWords),
      namesMatter: matter && text.includes(matter),
      namesOwn: names.some(isOfTitle),
      namesOther: !names.every(isOfTitle),
      namesOnlyOthers: names.length && !names.some(isOfTitle),
      otherState: isOfOneState,
      membersState: isOfOneState && story.house,
      figureOfTitle: hasFigureOf(title, text),
      repeatedFigure: numbers.some((number) => (numberUses.get(number) ?? 0) > 1),
      ofTheDay: text.includes(story.date),
      thisYear: yearsAhead?.includes(0),
      laterYear: yearsAhead?.some((years) => years > 0),
      onlyOldYears: yearsAhead?.every((years) => years < -1),
    }),
  ];
}

/** What a text may silently take over from the sentences before it. */
export function borrowingsOf(text: string, place: Place): string[] {
  const { story, sentence, where, beforeWords, namesBefore, wordUses, isOfTitle } = place;
  const { subjectWords, openingWords } = story;
  const { before, heading, scheme } = sentence;
  const words = keywords(text);
  const isNameless = namesIn(text, story.abbreviations).length === 0;
  const definites = keywords(text.match(DEFINITE_NOUN)?.join(' ') ?? '');
  const bareNoun = BARE_SUBJECT.exec(beforeItsVerb(text))?.[1];
  const [head = ''] = keywords(bareNoun ?? '');
  const ofParagraph = [
    ...share('saidBefore', shareIn(words, beforeWords)),
    ...share('namesKept', shareIn(namedWordsIn(before), words)),
    ...flags({
      dropsOwnName: isNameless && namesBefore.some(isOfTitle),
      dropsOtherName: isNameless && !namesBefore.every(isOfTitle),
      dropsState: statesIn(text).length === 0 && statesIn(before).length,
      dropsYear: !text.match(YEAR) && before.match(YEAR),
      bareFigure:
        text.match(NUMBER) && !PROPER_NAME.test(text) && words.isDisjointFrom(subjectWords),
      namelessFigure: text.match(NUMBER) && isNameless && scheme === null,
    }),
  ];
  return [
    ...ofParagraph.map((feature) => `${where}:${feature}`),
    ...share('ofHeading', shareIn(keywords(heading), words)),
    ...graded(
      'pointsBack',
      definites.intersection(beforeWords).difference(subjectWords).size,
      1,
      2,
    ),
    ...graded('bare:uses', wordUses.get(head) ?? 0, 2, 4, 7),
    ...unnamedIn(text).flatMap((noun) => [
      'unnamed',
      `unnamed:${story.title.toLowerCase().includes(noun)}`,
    ]),
    ...flags({
      bare: bareNoun,
      'bare:ofTitle': subjectWords.has(head),
      'bare:ofOpening': openingWords.has(head),
      'bare:ofBefore': beforeWords.has(head) && !openingWords.has(head),
    }),
  ];
}
