import { countWords } from '../../../_shared/study/layers.ts';
import { inMidSentence } from '../story/subject.ts';
import { pattern } from '../text/patterns.ts';
import { capitalise } from '../text/words.ts';
import { type Blank, filledWith, sidesOf } from './blanks.ts';

const GAP = '_____';
const MOST_WORDS_AFTER = { aLateGap: 7, anOpeningGap: 26 };

const ABOUT =
  /(?:(?:[Oo]ver|[Aa]bout|[Aa]round|[Nn]early|[Aa]pproximately|[Mm]ore than|[Aa] total of) )?$/;
const SIDE_CLAUSE =
  /\b(?:which|who|whose|where|when|if|unless|while|whether|provided|except|but)\b|\([^)]*$|[;:“‘]/i;
const SUBJECT =
  /(?<opening>(?:(?:As|In|Under|For|During|From)\b[^,]{3,70}, )*)(?<subject>(?:(?!\b(?:that|has|have|had|is|are|was|were|will|shall|may|and the)\b)(?:[^,]|, (?=\d{4})))+?)/;
const STATES_A_VALUE = pattern()`^${SUBJECT} (?:(?<verb>is|was|are|were)(?: (?<guess>estimated|projected) at| a provisional)?|shall be|will be|sta(?:nd|y)s at|(?<past>stood at)) $`;
const STATES_A_DATE = pattern()`^${SUBJECT},? (?<verb>was|were) (?<done>(?:\w+ed|set up)(?: by the \w+)?) (?<preposition>on|in) $`;
const ADDS_A_VALUE =
  /^(?<event>.* (?:approved|launched|notified|implemented) .*?),? with an? (?<what>(?:[a-z]+ ){0,2}(?:outlay|corpus|allocation)) of $/;
const HAS_A_VALUE = pattern()`^${SUBJECT} (?:has|(?:shall|will) have) an? (?<what>(?:[a-z-]+ ){0,2}[a-z-]+) of $`;
/** What may follow a value that is asked for plainly: its period, and a comparison that can go. */
const AFTER_A_VALUE =
  /^(?: \(Provisional\))?( (?:in|for|during|by|as o[nf]) [^,]{0,25}?\d{4}(?:[–-]\d+)?)?(?:,? (?:as )?(?:compared (?:to|with)|against|(?:up|down) from) .*)?\.$/;
const AFTER_PREPOSITION =
  /\b(?:on|in|by|from|till|until|to|at|under|with|within|for|of|since|after) (?:the )?$/;

/** The sentence up to and including its question word, for the gaps that can take one. */
function withQuestionWord(
  { kind, answer, wrongOptions }: Blank,
  before: string,
  after: string,
): string | undefined {
  const unit = answer.replace(/^\S+ |s$/g, '');
  const endsPhrase =
    /^(?:\.$| (?:in|on|for|from|to(?= [A-Z]| the)|by|under|across|during|as|at|till|with|before|after)\b)/.test(
      after,
    );
  if (kind === 'number')
    return /^ [A-Za-z]{3}/.test(after) &&
      !endsPhrase &&
      !/(?:\b(?:[Tt]he|an?|all|top|first|its)|’s) $/.test(before)
      ? `${before}how many`
      : undefined;
  if (kind === 'period' && /\b(?:within|for|least|exceed|every|than|up to) $/.test(before))
    return (
      before +
      (wrongOptions.every((option) => option.includes(unit)) ? `how many ${unit}s` : 'what period')
    );
  if (kind === 'amount' && before.endsWith(' worth ') && endsPhrase) return `${before}how much`;
  if (
    kind === 'amount' &&
    !/\b(?:of|worth|an?|additional|total|amounting to|is|was|be) $/.test(
      before.replace(ABOUT, ''),
    ) &&
    (endsPhrase || /^ (?:ha[sv]|was|will)/.test(after))
  )
    return `${before}what amount`;
  if (
    answer.endsWith('%') &&
    (/^ of /.test(after) || (endsPhrase && /\b(?:by|to|at) $/.test(before)))
  )
    return `${before}what percentage`;
  if (
    kind === 'provision' &&
    /\b(?:under|in|violates?|of) (?:Article|[Ss]ection) $/.test(before) &&
    /^(?:\.$| of )/.test(after)
  )
    return before.replace(/\w+ $/, 'which $&').trim();
  if (
    /^(?:date|year|State|city|country|ministry|body|law)$/.test(kind) &&
    endsPhrase &&
    AFTER_PREPOSITION.test(before)
  )
    return `${before.replace(/the $/, '')}which ${kind === 'date' && /^\D/.test(answer) ? 'month' : kind}`;
  return undefined;
}

/** "What is…?" and "On which date was…?", for the sentences that plainly state one thing. */
function turnedRound(blank: Blank): string | undefined {
  const { before, after } = sidesOf(blank);
  const rest = after.replace(/\.$/, '?');
  const [endsPlainly, period = ''] = AFTER_A_VALUE.exec(after) ?? [];
  const owned = endsPlainly && HAS_A_VALUE.exec(before)?.groups;
  if (owned)
    return `${owned.opening}what is the ${owned.what} of ${inMidSentence(owned.subject ?? '')}${period}?`;
  const value = endsPlainly && STATES_A_VALUE.exec(before)?.groups;
  if (value) {
    const { opening, subject = '', past, guess, verb = past ? 'was' : 'is' } = value;
    const thing = inMidSentence(subject).replace(/^(?!the |an? |each |every )(?=[a-z])/, 'the ');
    return `${opening}what ${verb} ${thing}${guess ? ` ${guess} to be` : ''}${period}?`;
  }
  const date = /date|year/.test(blank.kind) && STATES_A_DATE.exec(before)?.groups;
  if (date) {
    const { opening, preposition, verb, subject = '', done } = date;
    return `${opening}${preposition === 'on' ? 'on which date' : 'when'} ${verb} ${inMidSentence(subject)} ${done}${/^(?:,| to | with | and )/.test(rest) ? '?' : rest}`;
  }
  const added = /^(?:\.| (?:for|over) [^,]*)$/.test(after) && ADDS_A_VALUE.exec(before)?.groups;
  return added ? `${added.event}. What is its ${added.what}${rest}` : undefined;
}

/** A sentence as a direct question where its shape allows one, and with a gap where it does not. */
export function asked(blank: Blank): string {
  const { before, after } = sidesOf(blank);
  const direct = !SIDE_CLAUSE.test(before) && turnedRound(blank);
  if (direct) return capitalise(direct);

  const gapped = filledWith(blank, GAP).replace(/\b([Aa])n? (?=_)/, '$1(n) ');
  if (
    SIDE_CLAUSE.test(before) ||
    SIDE_CLAUSE.test(after) ||
    /, (?!\d{4})| and (?:\S+ ){0,2}[\d₹]/.test(after)
  )
    return gapped;

  // "With an outlay of what, the scheme…" is no question, but "How many houses…" is.
  const isSubject =
    /^(?:[^,]*, ){0,2}$/.test(before.replace(ABOUT, '')) &&
    / (?:ha(?:s|ve)|is|are|was|were|will) /.test(after);
  const start = isSubject
    ? before.replace(ABOUT, (hedge) => (/^(?:[Aa] total|$)/.test(hedge) ? '' : 'about '))
    : before;
  const question = withQuestionWord(blank, start, after);
  const room = isSubject ? MOST_WORDS_AFTER.anOpeningGap : MOST_WORDS_AFTER.aLateGap;
  const hasVerbToCome =
    !isSubject && / (?:ha(?:s|ve)|is|are|was|were|will|shall|must|may) /.test(after);
  return question && !hasVerbToCome && countWords(after) <= room
    ? capitalise(question + after.replace(/\.$/, '?'))
    : gapped;
}
