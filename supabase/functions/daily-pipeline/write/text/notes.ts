import { countWords } from '../../../_shared/study/layers.ts';
import { isInPastTense, isWholeSentence, opensWithPresentVerb } from './grammar.ts';
import { isHeading, type Paragraph } from './paragraphs.ts';
import { anyOf, pattern, rewrite, type Rewrite } from './patterns.ts';
import { splitSentences } from './split.ts';
import { capitalise, isFunctionWord, isTitleCased } from './words.ts';

const FEATURES_OF =
  /\b(?:features|provisions|highlights|objectives|benefits) of ((?:the )?[^.:,]{3,70}?) (?:are|include)\b[^.]*:$/;
const STEPS_TAKEN =
  /\b(?:under)?taken (?:\S+ ){0,4}(?:steps|measures|initiatives)\b|\b(?:steps|measures|initiatives) (?:\S+ ){0,2}(?:under)?taken\b/i;
const NAME_OF_ONE_THING =
  /^(?!\w+ing |Key |About )[^.]*\b(?:Act|Bill|Scheme|Yojana|Mission|Programme|Abhiyaa?n|Policy|Portal|Fund)(?:,? [\d.]+)?(?: \([^()]+\))?$|^[A-Z][A-Z-]{3,}$/;
const LABEL = /^([A-Z][^:]{2,90}?)(?::| [–—]) (?=[A-Z\d₹])/;
const FOUNDED =
  /^(?:Launched|Approved|Announced|Introduced|Notified|Established) (?:in|on|with|by|under) /;
const A_STEP =
  /^(?:Establishment|Launch|Introduction|Enactment|Enhancement|Creation|Operationali[sz]ation|Removal|Reduction|Inclusion|Extension|Setting up) of /;

const ROUGHLY = /(?:(?:[Oo]ver|[Mm]ore than|[Aa]round|[Aa]bout|[Nn]early) )?/;
const COUNTED_AS = anyOf(
  `approved, completed, constructed, covered, created, distributed, enrolled, established, formed, issued, onboarded, opened, operationali[sz]ed,
  recorded, registered, sanctioned, trained`,
);
const MISSING_VERBS: Rewrite[] = [
  [
    pattern()`^(${ROUGHLY}\d[\d,.]+ (?:(?!of |in |for |with |to )[\w-]+ ){0,6}(?:[\w-]+s|people)(?: \(\w+\))?) (?=${COUNTED_AS}(?:[.,]| (?:by|under|in|across|through|so far|as of|since|till) ))(?!.*(?:;| and [\d₹]))`,
    '$1 have been ',
  ],
  [
    pattern()`^((?:[\w-]+ ){1,4}(?:capacity|production|exports|imports|enrolment))(?<!(?:[Tt]arget|[Pp]lanned|[Pp]rojected|[Ee]xpected).*): (?=${ROUGHLY}₹?\d[\d,.]* (?:\w+ ){0,3}(?:in|as o[nf]|during) (?:\S+ ){0,2}20\d\d)`,
    '$1 stood at ',
  ],
  [/(?<=^[A-Z][^,]{15,120}) (?:recorded|observed) (?:at|as) (?=\d)/, ' stood at '],
  [/(?<=^[^,]{0,40}\b(?:Rate|Ratio|[A-Z]{3,})\b[^,]{0,80}) (?=estimated at \d)/, ' was '],
  [/^((?:Component|Pillar)[ -][IVX\d]+) ?[–:-] (?=[A-Z][a-z]+(?:tion|ment) of )/, '$1 covers the '],
];

const lowerFirst = (text: string): string => text.charAt(0).toLowerCase() + text.slice(1);
const nameIn = (label = ''): string | undefined =>
  NAME_OF_ONE_THING.test(label) &&
  isTitleCased(label) &&
  !/ (?:under|through|of the) |: \w+ing /i.test(label)
    ? label.replace(':', '')
    : undefined;

/** "Covers 40 districts." and "Launched in 2020." with the subject that they leave out. */
export function withSubject(note: string, subject: string): string {
  if (opensWithPresentVerb(note)) return `${capitalise(subject)} ${lowerFirst(note)}`;
  return FOUNDED.test(note) && !isWholeSentence(note)
    ? `${capitalise(subject)} was ${lowerFirst(note)}`
    : note;
}

interface Setting {
  /** What the notes under a heading or an announcement describe. */
  subject?: string;
  listsStepsTaken?: boolean;
}

function asSentence(note: string, { subject, listsStepsTaken }: Setting): string {
  const [labelled = '', label] = LABEL.exec(note) ?? [];
  const value = note.slice(labelled.length);
  const owner = label ? nameIn(label) : subject;
  const owned = owner ? withSubject(value, owner) : value;
  if (owned !== value) return owned;
  const mended =
    listsStepsTaken && A_STEP.test(note)
      ? `The steps taken include the ${lowerFirst(note)}`
      : rewrite(note, MISSING_VERBS).replace(
          /(?<= stood at | covers the )[A-Z](?=[a-z])/,
          lowerFirst,
        );
  return mended === note || isWholeSentence(value.replace(/ wherein .*/, '.')) ? note : mended;
}

/** A headline has no stop either, but tells its news in the present tense or in capitals. */
const lacksOnlyItsStop = (text: string): boolean =>
  /[\w%)](?:[;,] ?(?:and)?)?$/.test(text) &&
  !isFunctionWord(/(?<!; )\b\w+$/.exec(text)?.[0] ?? '') &&
  !/^[a-z]|\?|\b(?:ha(?:s|ve) \w+ed|worth|around|nearly)$/.test(text) &&
  countWords(text) > 5 &&
  (/;(?: and)?$/.test(text) || !isTitleCased(text)) &&
  (/ (?:has|have|is|are|include) /.test(text) || isInPastTense(text));

/** Turns a press release's bullet points into sentences, with the subject, verb or stop that they leave out. */
export function withNotesAsProse(paragraphs: Paragraph[]): Paragraph[] {
  // Above the first sentence stand the summary lines, which are headlines.
  const bodyStart = paragraphs.findIndex(
    ({ text, isListItem }) => isListItem || /[.:]$/.test(text),
  );
  let setting: Setting = {};
  return paragraphs.map((paragraph, at) => {
    const { text, isListItem } = paragraph;
    // The last paragraph may have been cut short.
    const mayLackStop = at >= bodyStart && (isListItem || at < paragraphs.length - 1);
    const lastSentence = text
      .slice(text.lastIndexOf('. ') + 1)
      .slice(-400)
      .trim();
    const stopped =
      mayLackStop &&
      (lacksOnlyItsStop(lastSentence) || (setting.subject && opensWithPresentVerb(text)))
        ? text.replace(/(?:[;,] ?(?:and)?|(?<![.:]))$/, '.')
        : text;
    const notes = splitSentences(stopped);
    const sentences = notes.map((note) => {
      const sentence = asSentence(note, setting);
      if (LABEL.test(note)) setting = { ...setting, subject: undefined };
      return sentence;
    });
    const ending = text.slice(-400);
    if (isHeading(stopped) || !stopped.endsWith('.'))
      setting = {
        subject: FEATURES_OF.exec(ending)?.[1] ?? nameIn(ending.replace(/:$/, '')),
        listsStepsTaken: STEPS_TAKEN.test(ending),
      };
    else if (STEPS_TAKEN.test(ending)) setting = { listsStepsTaken: true };
    return sentences.every((sentence, place) => sentence === notes[place])
      ? { text: stopped, isListItem: isListItem || stopped !== text }
      : { text: sentences.join(' '), isListItem: true };
  });
}
