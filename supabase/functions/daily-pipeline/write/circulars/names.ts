import { countWords } from '../../../_shared/study/layers.ts';
import { abbreviate, type Abbreviations, abbreviationsIn } from '../text/abbreviations.ts';
import { isEnglishWord } from '../text/dictionary.ts';
import { pattern } from '../text/patterns.ts';

const NAME =
  /[A-Z][a-z]+ (?:[A-Z][a-z]+ |\([^()]+\) )*(?:(?:Act|Card|Scheme|Regulations)\b|Rules,)|(?:Institute|Bank|Government) of (?:[A-Z]\w+ |of )*India|Bank Rate|Reserve Bank|(?<=\d )[A-Z][a-z]+(?= \d)|(?:US )?Dollar(?:-Rupee)?/;
const ORDINARY_WORD =
  /^(?:Co|Non|Re|Pre|Micro|Rupee|Standalone|Cyber|Cybersecurity|Sandbox|Forex|Demat)$|(?:tion|ial|[eo]r|or(?:y|ie)|it(?:y|ie)|ing|ment|line|ure|ive|[sz]ed|nce|able|man|mic|ful)s?$/;
const CAPITALISED = pattern(
  'g',
)`(${NAME})|\b(?!India|(?:Tier|Phase|Type|Category)[ -][\dIV]+\b)[A-Z][a-z]+\b`;

/** Regulators capitalise ordinary words. Names keep their capitals. */
export const lowered = (words: string): string =>
  words.replace(CAPITALISED, (word, name?: string) =>
    !name && (isEnglishWord(word) || ORDINARY_WORD.test(word)) ? word.toLowerCase() : word,
  );

export const NAMES_A_BODY = /Banks?\b|India|Compan|Dealer|Office|’/;

export const withoutShortForms = (words: string): string =>
  words.replace(/ \([A-Z][\w-]*[A-Z]s?\)/g, '');

const PHRASE_START =
  /(?= (?:[–-]|to|for|under|in|by|at|from|through|while|other than|and (?:to|\w+ing)|prior to|with respect to|(?:held|\w+ed) (?:by|under|to)) |: |, (?:\w+ing|\w+ed|for|namely) )/;
const HANGS =
  /(?: to(?: be)? \w+|ed|held|given|taken|ing| [–-] \w+| and| prior| respect| only|\([^)]*)$/;

function cutTo(limit: number, words: string): string {
  const phrases = withoutShortForms(words).split(PHRASE_START);
  const starts = phrases
    .map((_, at) => phrases.slice(0, at + 1).join(''))
    .filter(
      (start, at) => at === phrases.length - 1 || (start.includes(' ') && !HANGS.test(start)),
    );
  // A few words too many are better than a stump.
  const fits = starts.findLastIndex((start) => countWords(start) <= limit);
  const isStump =
    countWords(starts[fits] ?? '') < limit / 3 && countWords(starts[fits + 1] ?? '') <= 1.4 * limit;
  return starts[fits + Number(isStump)] ?? starts[Math.max(0, fits)] ?? words;
}

/** As much of a long subject as fits, ending where a phrase ends. Short forms are used if they save a cut. */
export function within(limit: number, subject: string): string {
  const [spelled = '', short = ''] = [subject, abbreviate(subject, abbreviationsIn(subject))].map(
    withoutShortForms,
  );
  return (
    [spelled, short, spelled.replace(/ \([^()]*\)$/, '')].find(
      (words) => countWords(words) <= limit,
    ) ?? cutTo(limit, subject)
  );
}

const NEEDS_ARTICLE =
  /^(?!the |an? |certain |Phase|doing|section)(?:(?!(?:of|for|to|in|on|by|under) )\S+ )*?(?:\S+(?<!s|ing \w+) of |(?:charter|window|facility|framework|day|committee|scheme|identifier|timeline|threshold|mechanism|function|portfolio|system)(?= \(| (?:for|to|in|on|under) |,|$))/i;

/** A title leaves out the article that a sentence needs. */
export const withArticle = (subject: string): string =>
  NEEDS_ARTICLE.test(subject) ? `the ${subject}` : subject;

/** Short forms that regulators use without spelling them out. */
const JARGON =
  `AD: Authorised Dealer; AIF: Alternative Investment Fund; AIFI: All India Financial Institution; AMC: Asset Management Company;
  ANBC: Adjusted Net Bank Credit; PSL: priority sector lending; PSLC: Priority Sector Lending Certificate; ARC: Asset Reconstruction Company; CRAR: capital to risk-weighted assets ratio;
  CRR: Cash Reserve Ratio; DCCB: District Central Co-operative Bank; FPI: Foreign Portfolio Investor; CCR: counterparty credit risk; QCCP: qualifying central counterparty; HTM: Held to Maturity; AFS: Available for Sale;
  OTC: over-the-counter; INR: Indian rupee; NRE: Non-Resident External; SFT: securities financing transaction; KYC: Know Your Customer; SPD: Standalone Primary Dealer;
  NOFHC: Non-Operative Financial Holding Company; KVIC: Khadi and Village Industries Commission; IFSC: International Financial Services Centre; NISM: National Institute of Securities Markets;
  ECB: external commercial borrowing; PSU: public sector undertaking; NRI: non-resident Indian; HUF: Hindu Undivided Family; CRE: commercial real estate; SHG: self-help group;
  ACB: Audit Committee of the Board; CCF: credit conversion factor; IBT: internet-based trading; STWT: securities trading using wireless technology;
  NPA: non-performing asset; RE: regulated entity; RRB: Regional Rural Bank; SFB: Small Finance Bank; SLR: Statutory Liquidity Ratio; SPV: special purpose vehicle;
  MII: Market Infrastructure Institution; MSE: micro and small enterprise; NDTL: net demand and time liabilities; PPM: private placement memorandum;
  CRA: credit rating agency; PSB: public sector bank; RTA: Registrar and Transfer Agent; ELM: extreme loss margin; StCB: State Co-operative Bank; UCB: Urban Co-operative Bank`
    .split(/;\s+/)
    .map((entry) => entry.split(': '));

const singular = (name: string): string => name.replace(/ies$/, 'y').replace(/(?<!s)s$/, '');

/** A circular's short forms. It defines each once, and then uses it for one and for many. */
export function shortFormsIn(text: string): Abbreviations {
  const defined = abbreviationsIn(text.replaceAll(')/', ') ').replace(/\(“(\w+)”\)/g, '($1)'));
  const variants = [...JARGON, ...defined].flatMap(([short = '', name = '']): [string, string][] =>
    short.endsWith('s')
      ? [[short.slice(0, -1), singular(name)]]
      : [
          [short, name],
          [`${short}s`, name.replace(/y$/, 'ie').replace(/s?$/, 's')],
        ],
  );
  const singly = ([short, name]: [string, string]): [string, string] => [
    short,
    pattern()`\b[Aa]n? ${short}[,.]`.test(text) ? singular(name) : name,
  ];
  return new Map([...variants, ...[...defined].map(singly)]);
}
