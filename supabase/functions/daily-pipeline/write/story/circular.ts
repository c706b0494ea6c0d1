import { countWords } from '../../../_shared/study/layers.ts';
import { spellDay } from '../../check/dates.ts';
import type { Release } from '../../types.ts';
import { abbreviationsIn } from '../text/abbreviations.ts';
import { type Paragraph, proseOf } from '../text/paragraphs.ts';
import { wordsLike } from '../text/patterns.ts';
import { splitSentences } from '../text/split.ts';
import { capitalise, decapitalise } from '../text/words.ts';
import type { Account } from './account.ts';
import { provisionsOf } from './circular-body.ts';
import { addresseesOf, legalBasisOf, startOf } from './circular-force.ts';
import { openingOf } from './circular-opening.ts';
import { inScope, withScopes } from './circular-scope.ts';
import { asFormerRule, plainRules, withNamedItems } from './circular-wording.ts';
import { leansOnPrevious } from './references.ts';

export const isCircular = ({ text }: Release): boolean =>
  /^(?:(?:MASTER )?CIRCULAR$|(?:RBI|SEBI|HO|NB)\/\S+\/|(?:Madam|Dear Sir)\b)/m.test(
    text.slice(0, 1500),
  );

const WORDS = { ruleWithProviso: 31, withFigureInProviso: 52, keyRule: 62 };

const DECISION =
  /\b(?:has(?: now)? been|is) (?:\w+ )?decided\b|\b(?:it|following) is (?:being |hereby )?(?:specified|stipulated|clarified)\b|\bexercise of (?:the )?powers\b.*\bissues\b|\b(?:is|are|stands?) (?:being |hereby )?(?:modified|revised|amended)\b/i;
const OLD_RULE = wordsLike(
  '\\d+(?<!(?:19|20)\\d\\d)(?! [A-Z]), one, two, three, six, required?, requires, can, may, shall, must, currently, existing, mandates, specifies, provides, allowed, Currently, Existing, directed',
  '',
);
/** A circular recites the old rule in the present or past tense, and gives the new one as an order. */
const ORDERS = wordsLike(
  `shall, will, must, may, should, decided, stands?, now, henceforth, has (?:issued|notified|approved),
  (?:is|are) (?:also |hereby )?(?:being|advised|permitted|directed|mandated|exempt(?:ed)?|revised|modified|extended|withdrawn|raised|reduced)`,
  '',
);
const SIDE_CLAUSE = /\bas may\b|(?<!ed )\b(?:that|which|whether) (?:\S+ ){0,3}?(?:will|may)\b/g;
const THRESHOLD =
  /₹\d|\d%|\bper ?cent\b|\b(?:\d+|one|two|three|four|five|six|seven|ten|twelve|\w+teen|\w+ty) (?:working |calendar |trading )?(?:hour|day|week|month|year|hectare|basis point)s?\b|\b(?:once|twice) (?:a|in|every)\b/;
/** Says that something changes, but not what. */
const HOLLOW =
  /\bdecided to (?:\w+ )?(?:modify|amend|revise|review|issue|make|specify the)\b\D*$|\b(?:on the subject|issued herewith|in this regard)\.$/;
/** Good practice that every rulebook asks for, and no examiner does. */
const HOUSEKEEPING = wordsLike(
  'appropriate(?:ly)?, suitabl[ey], adequate(?:ly)?, all (?:relevant|applicable), be guided by, put in place .*polic(?:y|ies), the spirit, shall include, be read, wherever applicable, as (?:may be )?(?:specified|prescribed) by',
);
/** A rulebook for a kind of lender may bind only those above some size. */
const LIMITED_REACH =
  /[Dd]irections shall (?:be applicable|apply) (?:only )?to [^.]*(?:₹|\b(?:having|or more|more than|following|Layers?|only)\b)/;
const PROVISO = /^(?:However,?|Provided(?: further| also)?(?:,? that)?,?) /;
const DEFINITION =
  /^(?:For the purpose of [\w ]+, )?(?:[Tt]he )?[“‘"]([^”’"]{3,50})[”’"] (?:shall mean|means) /;

/** Legal form, and edits that mean nothing without the text that they edit. */
const FORMALITY =
  wordsLike(`please refer, has reference to, (?:attention|reference) (?:.* )?is (?:\\w+ )?(?:invited|drawn), exercise of (?:the )?powers, shall be (?:called|termed as the), without prejudice,
  bring .* to the notice, bye-laws, disseminate the (?:same|contents), (?:necessary|appropriate) (?:steps|systems|amendments?), need to (?:further )?amend, remains? unchanged,
  issued under sections?, para(?:graph)?s? ?\\(?\\d[\\w.]*, (?:sub-)?(?:para(?:graph)?|clause)s? (?:\\(\\w+|\\d[\\w.]*), chapter[ -][\\dIVX]+, the words,
  (?:be|stands?|is|are) (?:inserted|substituted|deleted|omitted|renumbered), published in the gazette, mutatis, unless the context, directions shall apply to(?!.*\\d), as per the (?:extant|existing), as hitherto,
  issue (?:\\w+ ){1,2}guidelines, (?:be|are) (?:intimated|conveyed|uploaded|communicated separately), captioned, (?:all )?other (?:provisions|instructions|terms), therein, ongoing basis, here ?under, explanation, illustration,
  (?:shall )?means?, (?:shall|will) refer to, (?<=^‘.{3,60}’ - )\\w+, above referred, remain repealed, final and binding, (?:be|is) as defined, such repeal, rounded off, being updated, have been reviewed, however decide to implement, Nos?\\. \\d+, existing directions, available (?:on|at) .*website, (?:has|have) (?:received|requested|represented|submitted a), in receipt of, representations?,
  (?:public|for) comments, consultation paper, competent authority, same meanings?, (?:circular|directions|provisions|amendments?|instructions) (?:(?:shall|will|would) )?(?:come in ?to|be (?:effective|applicable (?:from|with)))`);

/** Short forms that regulators use without spelling them out. */
const JARGON =
  `AD: Authorised Dealer; AIF: Alternative Investment Fund; AIFI: All India Financial Institution; AMC: Asset Management Company;
  ANBC: Adjusted Net Bank Credit; PSL: priority sector lending; PSLC: Priority Sector Lending Certificate; ARC: Asset Reconstruction Company; CI: credit institution; CIC: credit information company; CRAR: capital to risk-weighted assets ratio;
  CRR: Cash Reserve Ratio; DCCB: District Central Co-operative Bank; FPI: Foreign Portfolio Investor; LAB: Local Area Bank;
  NPA: non-performing asset; RE: regulated entity; RRB: Regional Rural Bank; SFB: Small Finance Bank; SLR: Statutory Liquidity Ratio;
  MII: Market Infrastructure Institution; MSE: micro and small enterprise; NDTL: net demand and time liabilities; PPM: private placement memorandum;
  CRA: credit rating agency; PSB: public sector bank; RTA: Registrar and Transfer Agent; ELM: extreme loss margin; StCB: State Co-operative Bank; UCB: Urban Co-operative Bank`
    .split(/;\s+/)
    .map((entry) => entry.split(': '))
    .flatMap(([short = '', name = '']): [string, string][] => [
      [short, name],
      [`${short}s`, `${name.replace(/y$/, 'ie')}s`],
    ]);

/** A rule with its proviso if both fit in a sentence, or else with a sign that it has one. */
function qualified(rule: string, proviso: string): string {
  const joined = `${rule.replace(/[.:;]$/, '')}, ${proviso.startsWith('However') ? 'but' : 'provided that'} ${decapitalise(proviso.replace(PROVISO, ''))}`;
  const room = THRESHOLD.test(proviso) ? WORDS.withFigureInProviso : WORDS.ruleWithProviso;
  if (countWords(joined) <= room && !FORMALITY.test(joined)) return joined;
  return / may (?!be)/.test(rule)
    ? rule.replace(
        /[.:;]$/,
        rule.includes('subject to') ? ', among other conditions.' : ', subject to conditions.',
      )
    : `As a general rule, ${decapitalise(rule)
        .replace(/^as a principle, /, '')
        .replace(/[:;]$/, '.')}`;
}

/** Each sentence in plain words, marked as the decision, another rule or background. */
function rulesIn(paragraphs: Paragraph[], inPlainWords: (sentence: string) => string[]) {
  const sentences = withScopes(paragraphs).flatMap(({ text, isListItem, scope }) =>
    splitSentences(withNamedItems(text)).map((sentence, at) => ({
      text: THRESHOLD.test(sentence)
        ? sentence.replace(DEFINITION, 'The term “$1” shall denote ')
        : sentence,
      isListItem: isListItem || at > 0,
      scope,
    })),
  );
  const decidedAt = sentences.findIndex(({ text }) => DECISION.test(text));
  // A late "it has been decided" is one more rule, and does not make those before it old.
  const newFrom = decidedAt < Math.max(15, sentences.length / 3) ? decidedAt : -1;

  return sentences.flatMap(({ text, isListItem, scope }, at): Account['paragraphs'] => {
    const isOld = at < newFrom || !ORDERS.test(text.replace(SIDE_CLAUSE, ''));
    const [next = ''] = inPlainWords(sentences[at + 1]?.text.match(PROVISO)?.input ?? '');
    // What is left out holds its place, so that nothing seems to follow from the wrong sentence.
    // A footnote or a worked sum can't be told from the rule that it is set in.
    if (/\^\d| = /.test(text) || (isOld && (OLD_RULE.test(text) || asFormerRule(text))))
      return [{ text: (!next && asFormerRule(text)) || '…', isListItem, isBackground: true }];
    return inPlainWords(text).map((rule) => {
      const hasThreshold =
        THRESHOLD.test(next ? qualified(rule, next) : rule) || LIMITED_REACH.test(rule);
      const decides =
        /\bdecided\b/.test(text) ||
        at === newFrom ||
        (at === newFrom + 1 && sentences[newFrom]?.text.endsWith(':'));
      return {
        text:
          HOLLOW.test(rule) && !hasThreshold
            ? '…'
            : PROVISO.test(rule) || leansOnPrevious(rule)
              ? rule
              : inScope(next ? qualified(rule, next) : rule, scope),
        isListItem,
        isBackground: isOld || (HOUSEKEEPING.test(rule) && !hasThreshold && !decides),
        isKey: !isOld && (decides || hasThreshold) && countWords(rule) <= WORDS.keyRule,
      };
    });
  });
}

/** A regulator's circular: what it decides, for whom, from when, and under which law. */
export function circularAccount(release: Release): Account {
  const regulator = release.source === 'rbi' ? 'the RBI' : release.source.toUpperCase();
  const date = spellDay(release.publishedAt.slice(0, 10));
  const paragraphs = provisionsOf(release.text);
  const whole = paragraphs.map(({ text }) => text).join('\n');
  const { rule, ...opening } = openingOf(
    release,
    regulator,
    proseOf(paragraphs),
    LIMITED_REACH.test(whole),
  );
  // A regulator also passes on what the Government has decided.
  const decider = /Government of India has (?:approved|decided)/.test(whole)
    ? 'the Government'
    : regulator;

  const [start, basis, addressees] = [
    startOf(whole, date),
    legalBasisOf(whole),
    addresseesOf(release.text),
  ];
  const commencement = start && `${rule} ${start}.`;
  const authority = basis && `${capitalise(regulator)} used its powers under ${basis}.`;
  const reach = addressees && `${rule} is addressed to ${addressees}.`;
  const isImmediate = start?.endsWith(date);
  const closing = [
    {
      text: isImmediate ? `${rule} took effect at once.` : commencement,
      isBackground: isImmediate,
    },
    { text: reach, isBackground: true },
    { text: authority, isBackground: true },
  ].flatMap(({ text, isBackground }) => (text ? [{ text, isListItem: false, isBackground }] : []));

  return {
    ...opening,
    spareFacts: [
      ...[isImmediate && commencement, authority, reach].flatMap((fact) =>
        fact ? [`${capitalise(opening.label)}: ${fact}`] : [],
      ),
      opening.lead,
    ],
    paragraphs: [...rulesIn(paragraphs, plainRules(decider, date)), ...closing],
    skip: FORMALITY,
    jargon: [
      ...JARGON.filter(
        ([short]) => !short.startsWith('CI') || /credit information/i.test(release.title),
      ),
      // A short form is often defined in the old rule, which is left out.
      ...abbreviationsIn(whole),
    ],
  };
}
