import { DefaultAbbrMarkerOptions, split } from 'sentence-splitter';

const { language } = DefaultAbbrMarkerOptions;
const OFFICIAL_ABBREVIATIONS =
  'Rs. Re. No. Nos. Smt. Sh. Md. Sec. Art. Pvt. Ltd. Govt. Retd. viz. approx. w.e.f. v. vs. sq. Anr. Ors. M/s. H.E.'.split(
    ' ',
  );
const OPTIONS = {
  AbbrMarker: {
    language: {
      ...language,
      ABBREVIATIONS: [...language.ABBREVIATIONS, ...OFFICIAL_ABBREVIATIONS],
    },
  },
};

export const splitSentences = (paragraph: string): string[] =>
  split(paragraph, OPTIONS).flatMap((node) => (node.type === 'Sentence' ? [node.raw.trim()] : []));
