import { countWords } from '../../../_shared/study/layers.ts';
import { pressLanguageIn } from '../../check/press-language.ts';
import { hasClosedBrackets, isWholeSentence } from './grammar.ts';
import { wordsLike } from './patterns.ts';

const SENTENCE_WORDS = { min: 6, max: 95 };

const NOT_FOR_STUDY = {
  unfinished:
    /[^.”"’]$|^[^A-Z\d₹‘“"'a-z]|…|, \w+ing\.$|\.\.\.|\b(?:Rs|No|namely|i\.e|the|of|and|including)\.$|^\w\.,/,
  quotation: /[,:] ['‘]The [^'’]*$|^[“"”][^”"]{60}|(?:“|\B"\b)[^”"]{160}|\bthat “[^”]{60}/,
  firstPerson:
    /\b(?:[Ww]e|[Oo]ur|[Mm]y(?! [A-Z])|us|me|[Yy]ou|[Yy]our|Sir(?=,))\b|(?:^|\b[a-z]+ |, )I (?:am|shall|have|would|will|[a-z]+ed)\b/,
  speech:
    /^S?[Hh]e (?!shall)|\b(?:[Hh]e|[Ss]he|Minister) (?:\w+ )?(?:said|asked|added|noted|stated|told|informed|called|described|expressed|assured)\b/,
  rollCall:
    /(?:\b(?:Chair(?:man|person)|Director|Secretary|CEO|CMD|Commissioner|Ambassador)\b(?<=, (?:\w+ ){0,2}\w+).*){2}/,
  formField: /^\S+(?: \S+)?: [a-z]|[—–] \w+:/,
  politics: /\bModi [Gg]ov|\b(?:previous|earlier|past) governments?\b|\b[Oo]pposition\b|\bBJP\b/,
  homage:
    /^(?!.*(?:[₹%]|\d (?:lakh|crore|\w+ 20\d\d))).*(?:(?:Minister|Modi)['’]s (?:\w+ )?(?:vision|leadership)|(?:vision|leadership) of (?:the )?Prime Minister)/,
  vague: /\b(?:makes?|proposes?) (?:certain|some|various) (?:changes|amendments)(?: \w+){0,4}\.$/,
  supposition: /^If .* had .* would (?:not )?have\b/,
  signOff: /^This (?:\w+ )?was (?:given|stated|informed|submitted)/,
  // A scanned ₹ is often read as a 7.
  misreadRupee: /\b(?:outlay|cost|allocation|budget) of 7[\d,.]+ (?:lakh|crore)/,
  // A digit or letter cut off from the rest, or an area that has lost its superscript.
  damagedFigure:
    /(?<![\w.,-])\d \d(?!\d{3})|\d, 0\d\d|(?:₹|\b(?:[Oo]ver|about|than|nearly) )\d\d?, \d{3}\b|\d[lO]\d|(?: [b-z]|^[B-HJ-Z]) [a-z]{3,}\b(?<!\d [mg] \w+| [vx] \w+)|\d[.,] \d\d? (?:lakh|crore)|\b(?:area of|covering|spread over) [\d,.]+ km(?! of)\b/,
  lostUnit:
    /₹\d[\d,]{4,}\.\d\d (?!lakh|crore|[mb]illion|per|to|and|in)[a-z]|\b(?:outlay|allocation|budget|investment|expenditure) of ₹[\d,]{1,6}(?:\.\d+)?(?:[.,](?!\d)| (?:for|has|was|is|during|under|over)\b)/,
  otherScript: /[\u0900-\u0dff]|\p{Extended_Pictographic}/u,
  tableRow:
    /\||(?:(?<!\S)-?\d[\d.,]*%?(?<!,) ){3}|\bS[lr]?\. ?No\b|^(?:Table|Fig(?:ure)?|Note|Source)\b/,
  runOn:
    /^[^:]{0,45}\b[a-z]+: [A-Z]|[a-z\d)%] (?:The|This|These|It|In|Under|As|To|A(?! of)|An) [a-z]|\), The Gov|[a-z]{3}\. [A-Z][a-z]+ [a-z].{25}/,
  brokenList:
    /: ?\(?(?:i|a|1)[.)] (?!.*\(?(?:ii|b|2)[.)] )|\s(?:[ivx]+|\d)\.$(?<=[:;.] \w+\.)|^[^([“]*:(?!\d)[^([“]*:(?!\d)/,
  pointsElsewhere:
    wordsLike(`annex\\w*, appendix, enclosed, attached (?:as|at|herewith), as (?:under|follows|below), the following(?! (?:\\w+ )?(?:years?|months?|day)),
    (?:given|enumerated|listed|shown|mentioned|detailed|table|graph|stated|specified|indicated|provided|referred)(?: \\S+){0,5} (?:below|above)(?! \\S*\\d|[ -](?:the )?(?:poverty|normal)), the above(?! \\S*\\d), above[- ]mentioned,
    (?:the )?details (?:of(?! \\d)|are|regarding)\\b.*\\b(?:are|is) (?:given|available|provided|placed|at|maintained), (?:may|can) be (?:seen|accessed|viewed|downloaded),
    ^details are, available (?:at|on) .*(?:website|link), ibid, have the (?:same )?meaning, herein\\w*, supra, vide`),
  ceremony:
    wordsLike(`graced, dignitaries, congratulat\\w+\\b(?!.* (?:on|for) (?:winning|becoming)), thanking, thanked(?!.*(?:\\d%|₹)), gratitude, felicitat\\w+, (?:were|was) present, attended by, adopted the (?:draft )?report, (?:signed|exchanged|held|took place) in the presence(?<=^The \\w+ (?:\\w+ ){1,3}in the presence), lauded, hailed, commended,
    applauded, praised, paid (?:\\w+ )?tributes?, best wishes, greetings, vote of thanks, (?:welcome|keynote|inaugural) (?:address|remarks), expressed (?:\\w+ )?(?:confidence|happiness|hope|satisfaction(?!.*\\d)(?<!%.*)|appreciation), complimented, (?:was|were) accorded,
    ceremonial welcome, luncheon, testament, proud`),
  reference:
    /\b[A-Z]+[./][A-Z]+[./][\w.]*\d|\b(?:G\.?S\.?R|S\.O)\.? ?\d|\b(?:[Cc]ircular|[Nn]otification|[Nn]otice|[Ll]etter|F\.) [Nn]o\b|\w\.(?:gov|nic|org)\.in/,
};

/** Whether a sentence is whole, is prose, and says something that could be studied. */
export function isUsable(sentence: string): boolean {
  const words = countWords(sentence);
  return (
    words >= SENTENCE_WORDS.min &&
    words <= SENTENCE_WORDS.max &&
    !Object.values(NOT_FOR_STUDY).some((fault) => fault.test(sentence)) &&
    pressLanguageIn(sentence).length === 0 &&
    hasClosedBrackets(sentence) &&
    isWholeSentence(sentence)
  );
}
