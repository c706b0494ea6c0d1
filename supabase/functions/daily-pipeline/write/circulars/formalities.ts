import { wordsLike } from '../text/patterns.ts';
import { isProse } from '../rulings/points.ts';

/** Legal form, office routine, and words that mean nothing without another text. */
const FORMALITY =
  wordsLike(`please refer, (?:attention|reference) (?:.* )?is (?:\\w+ )?(?:invited|drawn), exercise of (?:the )?powers, be (?:called|termed as the), without (?:prejudice|derogation), notwithstanding (?:anything|such),
  bring .* to the notice, bye-?laws, disseminate, (?:necessary|appropriate) (?:steps|systems|amendments?), remains? unchanged(?! at), status of (?:the )?implementation,
  issued under sections?, (?:sub-)?(?:para(?:graph)?|clause)s? ?(?:\\(\\w+|\\d[\\w.]*), (?:this|preceding) (?:para\\w*|chapter|section), chapter[ -][\\dIVX]+, regulations? \\d+, table \\d+, the words, Directions,? \\d{4}, Master (?:Circular|Directions?), circulars? dated,
  (?:be|been|is|are) (?:inserted|substituted|deleted|omitted|renumbered), mutatis, official gazette, unless the context, as hitherto, provisions (?:of|contained in) the (?:circular|directions), details thereof, (?:comply|compliance) with (?:the )?directions(?!.*\\d),
  issue (?:\\w+ ){1,2}guidelines, ^To operationali[sz]e, guidelines must be (?:specified|issued), (?:be|are) (?:intimated|conveyed|uploaded|communicated separately), captioned, (?:all )?other (?:provisions|instructions|terms), therein, here ?under, illustrat\\w+, (?:for|an) (?:example|instance), at \\d+\\.\\d+\\.\\d+, section [A-Z](?= of), suppose, assume,
  repeal\\w*, be final, continue to be governed, be read, (?:be|is) as defined, rounded off, being (?:updated|amended|modified), competent authority, (?:same|the) meanings?, in this regard, on the subject, for this purpose, subject to the above, (?<!and|or) above(?! \\S*\\d)`);
/** A footnote or a worked sum can't be told from the rule that it is set in. */
export const isFit = (rule: string): boolean =>
  !/\^\d| = |^‘.*’ [–-] |\b(?:be|must|may|will|for|of|to|that|the)\.$/.test(rule) &&
  !FORMALITY.test(rule) &&
  isProse(rule);
