import { DefaultAbbrMarkerOptions, split } from 'sentence-splitter';

const { language } = DefaultAbbrMarkerOptions;
/** Short forms that always have a name or a number after them. */
const NEVER_LAST =
  'Rs. Re. No. Nos. Shri. Smt. Sh. Md. Sec. Art. Pvt. Pte. Pty. Govt. Retd. Misc. Addl. Dy. Jt. Asst. Spl. Exec. Supdt. Dist. Distt. Lt. Gen. PT. Pt. v. vs. sq. M/s.'.split(
    ' ',
  );
const OPTIONS = {
  AbbrMarker: {
    language: {
      ...language,
      ABBREVIATIONS: [...language.ABBREVIATIONS, 'Ltd.', 'approx.', 'Anr.', 'Ors.'],
      PREPOSITIVE_ABBREVIATIONS: [...language.PREPOSITIVE_ABBREVIATIONS, ...NEVER_LAST],
    },
  },
};

// The splitter never ends a sentence inside quotes or brackets, and releases often leave them open.
const PAIRED_MARK = /["“”‘’'()[\]]/g;
const STOP_INSIDE_QUOTE = /\.["”’](?= [A-Z])/g;
const LETTER_OF_A_PART =
  /(?<=(?:Table|Annexure|Annex|Part|Form|Category|Phase|Schedule)[ –-]{1,3})(?:[A-Z]|[IVX]+)(?=\. )/g;
const CLOSING_YEAR = /\b(?:19|20)\d\d(?=\. (?:\d|e-?[A-Z]))/g;
const INITIAL = /(?<=(?<![\w-])[A-Z]|\bi\.e|\be\.g)\.|\.(?= ?[a-z)])(?! e-?[A-Z])/g;

export function splitSentences(paragraph: string): string[] {
  const masked = paragraph
    .replace(STOP_INSIDE_QUOTE, '_.')
    .replace(LETTER_OF_A_PART, (letter) => '0'.repeat(letter.length))
    .replace(/\betc(?=\. [A-Z])/g, 'end')
    .replace(CLOSING_YEAR, 'year')
    .replace(INITIAL, '_')
    .replace(PAIRED_MARK, ' ');
  const ends = split(masked, OPTIONS).flatMap((node) =>
    node.type === 'Sentence' ? [node.range[1]] : [],
  );
  return ends.map((end, at) =>
    paragraph.slice(ends[at - 1] ?? 0, at === ends.length - 1 ? undefined : end).trim(),
  );
}
