import { countWords } from '../../../_shared/study/layers.ts';
import { BASE_VERB, FINITE_VERB, hasClosedBrackets, isWholeSentence } from './grammar.ts';
import { anyOf, pattern, wordsLike } from './patterns.ts';
import { capitalise } from './words.ts';

const SHORTEST_WORDS = 9;
const LONG = { words: 30, keptCharacters: 100 };

const AFTERTHOUGHT =
  anyOf(`thereby, thus, while, whereas, with (?:a|an|the) (?:\\w+ )?(?:view|aim|objective|focus|emphasis), aimed at,
  including, covering, comprising, ensuring, enabling, providing, making, bringing, taking, benefit+ing, strengthening,
  promoting, supporting, creating, contributing, registering, indicating, representing, reducing, improving, enhancing,
  offering, helping, driven by, forming, permitting, crossing, held (?:in|at), becoming, placing, maintaining, (?:prepared|published) by, an? (?:apex|statutory|autonomous|flagship), spanning, facilitating, fostering, positioning, advancing, expanding, generating, stating, noting, terming, emphasi[sz]ing, formali[sz]ing, with (?:special|particular) \\w+, allowing, saving, rising, accounting for, leading to, resulting in, such as, particularly, especially,
  namely, (?:out )?of which, which, followed by, towards, along with, (?:as )?against, where(?:in|by), after considering, and (?:is|has|will|was)`);
const PURPOSE =
  anyOf(`ensure, promote, strengthen, facilitate, enhance, improve, boost, encourage, address, enable, foster,
  accelerate, advance, assess, review, discuss, end, prevent, protect, empower, harness, build, deepen, expand, increase, achieve, further \\w+, support, help, provide, create, reduce, supplement, bring, make, \\w{4,}i[sz]e`);
const SETTING =
  anyOf(`after (?:due|detailed), to act as, in the (?:august )?presence of, on the (?:sidelines|occasion) of, in order to, so as to, aimed at, including, and (?:has|is|will) (?=\\w+ed|be)\\w+,
  (?:at|during) an? (?:\\w+ )?(?:event|function|ceremony), in recognition of, under the chair\\w+ship of, to both (?:the )?Houses(?= of Parliament\\.), thereby, which (?:is|are|was|has|will|includes?), for (?:the )?(?:holistic|comprehensive|overall), 
  with (?:a|an|the) (?:\\w+ )?(?:view|aim|objective|focus|vision) (?:to|of|on), to ${PURPOSE}, by (?:enabling|creating|promoting|ensuring), paving the way, for (?:seeking|addressing|promoting|strengthening|ensuring|enhancing)`);
/** Once a sentence has said what was approved and when, its purpose and its list of States can go. */
const AFTER_THE_EVENT =
  /(?<=\b(?:approved|launched|notified|signed)\b.{0,200}(?:\d{4}|\d{4}-\d\d)),? for (?!(?:the |a )?(?:period|year|first))| in the States(?:\/UTs?)? of (?:[^,]+, ){3}/;
/** How or where a thing is done, which a long sentence can spare unless it is a rule. */
const MANNER = pattern(
  'g',
)`,? ${anyOf(`through (?:the|an?|its|\\w+-\\w+), under the (?:supervision|aegis|chairmanship), with the (?:\\w+ )?(?:assistance|support|help), located (?:at|in),
  in (?:line|collaboration|consultation|partnership) with, according to the, by providing, by \\w{4,}ing (?:the|an?|its|\\w+-\\w+), to enable it`)} |, (?:where|with an?) |, (?<=\b(?:expected|aims|seeks) to [^,]*\d[^,]*, )(?:\w+ly )?${BASE_VERB} |,? and (?:\w+ly )?(?=${FINITE_VERB} (?:the|an?|\w+ (?:of|for)|being|been) )`;
const ADDED_CLAUSE = pattern(
  'g',
)`, ${AFTERTHOUGHT} |;(?= (?:the|it|this|\w+ly,|however,) )(?!.*;)(?<!;.*;)| ${SETTING} | wherein | – (?=[a-z][^–]*$)|${AFTER_THE_EVENT}`;
/** An aside between a subject and its verb. */
const ASIDE = pattern()`,? (?:headed|chaired) by .{5,60}?,(?= [a-z]+ed\b)|,? in (?:the )?presence of \D{5,250}?,(?= [a-z]+ed the\b)|, (?:an?|one of|formerly|supported by|along with|which|while|(?:under|through) (?:the Ministry|the Department|its)|in (?:collaboration|consultation|coordination|partnership|association) with) [^,\d]{10,},(?= ${FINITE_VERB}(?! by| in| under))`;

const VENUE =
  /(?<=^On \d+ \w+ \d{4},) (?:in|at|during) (?:an?|the) .{10,160}?,(?= (?:the|India|“))/;

const BRACKETED =
  / \((?:all|an?|which is|formerly|earlier|particularly|including|i\.e\.|e\.g\.|also|such as|like|[A-Z][a-z]+(?: [A-Z][a-z]+)?,) [^()\d]*\)(?! (?:Act|Bill|Rules|Regulations|Amendment|Scheme))/g;

const OPENING_PHRASE = pattern()`^${anyOf(`In order to, To, Amid(?:st)?, (?:Enhanc|Strengthen|Acknowledg|Continu|Reinforc|Reaffirm|Advanc|Highlight|Emphasi[sz]|Underlin|Address|Speak)ing, As part of (?=[a-z]+ [a-z])\\w+, By \\w+ing, Following the (?:succe\\w+), Guided by, Desirous of, Over the years, With a view to, With (?:the|an) (?:aim|objective), Based on, Building on, Driven by,
  In (?:line|keeping|accordance) with, In (?:recognition|view|pursuance) of, In a move to, Considering, Recogni[sz]ing, Keeping in view,
  As part of (?:this|these|its), Pursuant to, On a review, After (?:a |due )?(?:detailed|careful), As (?:reported|[Ii]nformed) by, With the (?:implementation|launch) of, In alignment with, Despite, Furthering, As per (?:the |available )?(?:information|details|data)`)} [^,]{6}.*?, (?<!, with \w+, )(?=the |it |an? |[A-Z]{2,}\w* [a-z]|Ministry |(?:Central )?Government |Union |India |(?<=^To .*)(?!and |or |which |includ|such |especially|particularly)[a-z][^,]{3,50} (?:has|have) been )`;

export const CONDITION = wordsLike(
  'subject to, provided, unless, except, excluding, only, if, other than, but, respectively',
);
const PERIOD = /\b(?:19|20)\d\d\b/;
/** A verb straight after a comma belongs to the main clause, so what came before was an aside. */
const MAIN_CLAUSE_RESUMES =
  /, (?:is|are|was|were|has|have|shall|will|must|\w+s the|(?:found|\w+ed|\w+s) that|(?:found|recorded|reported|showed|(?:continue|remain|account|include)s?))\b/;
/** Words that promise more, so that a sentence can't stop at them. */
const LEFT_HANGING = pattern()`\b${anyOf(`is, are, was, were, and, which, that, who, or, the, of, be, been, \\w+ly, initiatives?, objectives, reforms, measures?, steps?, efforts?, aims?, seeks?, continues?, needs?,
  (?:design|intend|expect|decid|requir|agre|direct|advis|propos|commit+|mandat|ask|urg)ed, \\w+ing, resolve, commitment, ways, strategy, approach, framework, mechanism, potential, powers?, \\w+ility, capacity,
  rights?, opportunit\\w+, duty, obligation, decision, proposal, plans?, attempts?, permission, authority, time, option, ready, able, set, used, serves?, works?,
  (?:the|an?) \\w+ed, meant, intent, envis\\w+, leads?, organi[sz]ed, enacted, platform, targets?, roadmap`)}$|&$`;

const LISTS_EXAMPLES =
  /^,? (?:such as|including|namely|particularly|especially|along with|comprising|covering|aimed at|after)\b/;

/** Items after the verb with no "and" yet. */
const OPEN_LIST = pattern()` ${FINITE_VERB}.*(?<!\b(?:Act|Bill|Rules|Code)), (?!.* and |an? |with |which |including |up from )[^,]*$`;
/** A figure or a date, but not a law's year or a scheme's edition. */
const PARTICULAR =
  /(?<!(?:Act|Bill|Rules|Regulations|Code|Policy|Scheme),? \d*)\d(?!\.0\b)(?<!\d\.0)/;
const WORDS_THAT_MAKE_A_POINT = 24;

/** Each way in which a cut would leave a broken sentence, or one that says something else. */
const HARMS: Record<string, (kept: string, cut: string) => boolean> = {
  losesCondition: (kept, cut) => CONDITION.test(cut) || /\b(?:only|those)\b[^,]*$/.test(kept),
  losesPeriod: (kept, cut) =>
    /\d/.test(kept) &&
    !PERIOD.test(kept) &&
    /\b(?:during|in|as o[nf]|since|till|by|effect from) (?:\S+ ){0,4}(?:19|20)\d\d/.test(cut),
  losesScheme: (kept, cut) =>
    /\d/.test(kept) &&
    !/\bunder\b/i.test(kept) &&
    /\bunder (?!Make in)(?:the )?(?:[A-Z]|scheme)/.test(cut),
  losesWhatMoneyIsFor: (kept, cut) =>
    /^,? (?:to|for|in order)\b/.test(cut) && kept.includes('₹') && !kept.includes('outlay'),
  losesWhatRuleIsFor: (kept, cut) =>
    cut.startsWith(' ') &&
    /\b(?:shall|must|may|should|recommend\w+|held|ruled|observed|noted)\b/.test(kept),
  losesObject: (kept, cut) =>
    cut.startsWith(' to ') &&
    /ed$|\b(?:first|directed|urged|asked|advised|called|(?:requir|mandat|allow|enabl|empower|help|encourag)\w*)\b/.test(
      kept,
    ),
  losesVerb: (_, cut) =>
    MAIN_CLAUSE_RESUMES.test(cut) ||
    (LISTS_EXAMPLES.test(cut) &&
      /(?<!which|who|that) (?:is|are|was|were|has|have|can|may|shall|will|lies|into)\b|, (?:to|as) /.test(
        cut,
      )),
  losesWhichOne: (kept, cut) => cut.startsWith(' which') && !/\d[^,]{0,30}$/.test(kept),
  breaksAList: (kept, cut) =>
    cut.startsWith(' and ') &&
    /\w+ed [^,]*, the (?![^,]* (?:and|is|was|has|will) )[^,]*$/.test(kept),
  splitsAName: (kept) => /‘[^’]*$/.test(kept),
  losesWhatWasCounted: (kept, cut) =>
    /^,? (?:through|by)\b/.test(cut) && /\d(?<!20\d\d)\b(?![–-])|(?:ed|out)$/.test(kept),
  endsInsideAFullList: (kept, cut) =>
    cut.startsWith(',') &&
    /\bnamely\b/.test(kept) &&
    (cut.startsWith(', namely') || !/namely.* and /.test(kept)),
  losesTheRates: (kept, cut) => /rates$/.test(kept) && /^, namely.*%/.test(cut),
  endsInsideAList: (kept, cut) =>
    /[;:] /.test(kept) ||
    (/^, (?:thus )?\w+ing /.test(cut) &&
      /(?:\b(?:by|of|on|at|for|in|to|include)|,) \w+ing /.test(kept)) ||
    (/ and /.test(cut) && OPEN_LIST.test(kept)),
  losesItsUpdate: (_, cut) =>
    /^,? which .{0,20}(?:increased|revised|raised|extended|reduced|elevated)/.test(cut),
  losesALimit: (_, cut) => /^, with .*\bup to\b/.test(cut),
  losesTheName: (kept, cut) =>
    cut.startsWith(', namely') &&
    !/\b(?:\d+|three|four|five|six|seven|eight|nine|ten|eleven) (?:\S+ ){0,3}\S+s$/.test(kept),
  losesThePoint: (kept, cut) =>
    !PARTICULAR.test(kept) && (PARTICULAR.test(cut) || countWords(kept) < WORDS_THAT_MAKE_A_POINT),
  hangs: (kept) => LEFT_HANGING.test(kept),
};

export const canEndAt = (text: string, index: number): boolean =>
  !Object.values(HARMS).some((harms) => harms(text.slice(0, index), text.slice(index)));

export const stands = (text: string, fewestWords = SHORTEST_WORDS): boolean =>
  countWords(text) >= fewestWords &&
  hasClosedBrackets(text) &&
  isWholeSentence(
    text
      .replace(/^.*\b(?:\w+ed|held|found|\w+s) that /, 'X ')
      .replace(/^(?:While|Although|As|Since|If|When) [^,]*/, ''),
  );

const mannersIn = (text: string) =>
  countWords(text) > LONG.words && !/\b(?:shall|must|may)\b/.test(text)
    ? [...text.matchAll(MANNER)].filter(({ index }) => index >= LONG.keptCharacters)
    : [];

/** A sentence and its shorter forms, longest first. No condition, exception or period is cut. */
export function shorterForms(sentence: string): string[] {
  const [opening = ''] = OPENING_PHRASE.exec(sentence) ?? [];
  const limitsTheRest =
    CONDITION.test(opening) || /\b(?:as o[nf]|till|estimates?|20\d\d)\b/.test(opening);
  const direct = limitsTheRest ? sentence : capitalise(sentence.slice(opening.length));
  const starts = new Set([
    sentence,
    direct,
    ...[ASIDE, VENUE, BRACKETED].map((aside) =>
      direct.replace(aside, (words) =>
        CONDITION.test(words) ? words : words.startsWith(', while') ? ',' : '',
      ),
    ),
  ]);
  const forms = [...starts].flatMap((text) => [
    text,
    ...[...text.matchAll(ADDED_CLAUSE), ...mannersIn(text)]
      .filter(({ index }) => canEndAt(text, index))
      .map(({ index }) => `${text.slice(0, index).replace(/[.,;]$/, '')}.`),
  ]);
  return forms
    .filter((form) => form === sentence || stands(form))
    .sort((a, b) => b.length - a.length);
}
