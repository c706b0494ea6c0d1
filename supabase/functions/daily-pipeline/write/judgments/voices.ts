import { BASE_VERB } from '../text/grammar.ts';
import { inHouseStyle } from '../text/house-style.ts';
import { pattern, rewrite, type Rewrite } from '../text/patterns.ts';
import { withoutDignitaries } from '../text/plain-voice.ts';
import { splitSentences } from '../text/split.ts';
import { capitalise } from '../text/words.ts';

/** A sentence or a heading that speaks for the Court. */
export interface Statement {
  text: string;
  isHeading: boolean;
  /** It draws the conclusion of the sentences before it. */
  concludes: boolean;
  /** The "however" that follows it. */
  exception?: string;
}

/** The page has lost its line breaks, which show only as a missing space. */
const PARAGRAPH_END = /(?<=[a-z)\d”]{2}[.:]|[A-Z]{2}\.)(?=[A-Z](?!\.))/g;
const HEADING_END =
  /(?<=[a-z)’”?\d]|[A-Z]{3})(?=(?:The|In|(?<![\dA-Z])A|It|While|Where|When|During|Once|Although|Under|Justice|Chief Justice) [A-Za-z])/g;

export const withLineBreaks = (section: string): string =>
  section
    .replace(/\.(?=” ?\(¶)| (?=\.)/g, '')
    .replace(/ ?\(¶(?:[^()]|\([^()]*\))*\)\.?/g, '.')
    .replace(/\.\.+|\.(?=,| [a-z]{3})(?<!\b(?:v|i\.e|etc|[A-Z]\w{0,2})\.)/g, (stop) =>
      stop.slice(1, 2),
    )
    .replace(PARAGRAPH_END, '\n')
    .replace(HEADING_END, '\n');

const CONNECTIVE =
  /^(?:Further(?:more)?|Moreover|Additionally|Lastly|Finally|In other words|Similarly|However|Thus|Therefore|Hence|Consequently|Accordingly),? /;
const PLAIN_COURT: Rewrite[] = [
  [CONNECTIVE, ''],
  [
    /^(?:The|A|This) (?:Division|Constitution|\w+[ -]Judges?(?: Constitution)?) Bench ?(?:\([\w -]+\) ?|of \w+ judges ?)?(?:of the Supreme Court ?)?(?! ?of)/i,
    'The Court ',
  ],
  [/\b([Tt])he Supreme Court(?: of India)?(?! of| [A-Z])/g, '$1he Court'],
  [/^(?:A|The) majority(?: of the Court| opinion| judge?ment)?/i, 'The majority'],
  [/^Both [Jj]udges agreed/, 'The Court held'],
  [/ ,/g, ','],
  [
    / the (?:principle|fact|view)(?= that )(?<=^The \w+ \w+ the \w+)| the following [\w ]{3,40}:(?= [A-Z]\w+ \d)|(?<=was|is|are|have) also\b/g,
    '',
  ],
  [/(?<=Sections? \d[\w()-]*) (?:of )?(?=IPC|CrPC|PMLA|UAPA|[A-Z]{3,} Act)/g, ' of the '],
  [/(?<=Court )set-(?=up|aside)/, 'set '],
  [/(?<=^The Court),? by an? (?:\d[:–-]\d majority|majority of \d[:–-]\d),?/i, ''],
  [/(?<=Court|majority|^[Ii]t) (?:accordingly|further|also|therefore|thus|then)\b/g, ''],
  [/ ?\(\d{4} INSC \d+ ?\)| of India(?<=Constitution of India)/g, ''],
  [pattern()`(?<=directed the (?:[A-Z]\w+ )+)(?=(?:${BASE_VERB}|frame) (?:an?|the) )`, 'to '],
  [/\bcan not\b(?! only)/g, 'cannot'],
  [/(?<=\b[Tt]he )Appellant/g, 'appellant'],
  [/(?<=\b[Tt]he )Petitioner/g, 'petitioner'],
  [/(?<=\b[Tt]he )Respondent/g, 'respondent'],
];

export const inPlainCourtWords = (sentence: string): string =>
  capitalise(rewrite(withoutDignitaries(inHouseStyle(sentence)), PLAIN_COURT));

const ONE_JUDGE = /\bJustices? ?[A-Z]|^(?:He|She) /;
const SEPARATE_OPINION =
  /\b(?:dissent(?:ing|ed)|(?:his|her|the|in) dissent|^dissent|minority (?:opinion|view|judge?ment))|Opinion (?:of|by) Justice/i;
const THE_COURT = /^(?:[^,]*, )?[Tt]he (?:Court|majority)\b(?! in [A-Z])/;

/**
 * What a section puts down to the Court. Once it turns to a named judge, only a sentence that
 * names the Court turns it back. After a dissent, only one that names the majority does.
 */
export function statementsIn(section: string): Statement[] {
  const statements: Statement[] = [];
  let [isTheCourts, hasDissent] = [true, false];
  let heading: Statement | undefined;
  for (const paragraph of section
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)) {
    let previous: Statement | undefined;
    let courtHasSpoken = false;
    for (const sentence of splitSentences(paragraph)) {
      const plain = inPlainCourtWords(sentence);
      const text: string = courtHasSpoken
        ? plain.replace(/^It(?: was)?(?= (?:held|found|struck|upheld|\w+(?<!ne)ed) )/, 'The Court')
        : plain;
      const statement = {
        text,
        isHeading: !/\.[”’]?$|\. |\bCourt.*:$|following.*:$/.test(paragraph),
        concludes: /^(?:Thus|Therefore|Hence|Consequently)/.test(sentence),
      };
      hasDissent ||= SEPARATE_OPINION.test(text);
      courtHasSpoken ||= THE_COURT.test(text);
      if (ONE_JUDGE.test(text) || SEPARATE_OPINION.test(text)) isTheCourts = false;
      else if (THE_COURT.test(text))
        isTheCourts ||=
          !hasDissent || /\b[Tt]he majority (?:\w+ )?(?:held|found|\w+ed)\b/.test(text);

      if (previous && sentence.startsWith('However') && isTheCourts) previous.exception = text;
      if (isTheCourts && !statement.isHeading)
        statements.push(...(heading ? [heading] : []), statement);
      heading =
        statement.isHeading && !ONE_JUDGE.test(text) && !SEPARATE_OPINION.test(text)
          ? statement
          : undefined;
      previous = statement;
    }
  }
  return statements;
}
