import { wordsLike } from '../text/patterns.ts';
import { keywords } from '../text/words.ts';
import { DATED_LAW, figuresIn, substanceIn } from './signs.ts';

export const PUFFERY =
  wordsLike(`commitment, committed to, vision, milestones?, transform\\w*, Viksit Bharat(?![ –-]*G), Amrit Kaal, reaffirm\\w*, reiterat\\w*,
  underscor\\w*, emphasi[sz]\\w*, highlight\\w*, stressed, urged, called upon, appreciat\\w*, welcomed, holistic, robust, seamless\\w*,
  vibrant(?! vill), unprecedented, tremendous, decisive, journey, spirit, leadership, dream, (?:the|its|\\w+[’']s) resolve, new (?:era|chapter|heights|dimensions?), cornerstone, backbone,
  game.changer, paradigm, marks an?, (?:significant|major|important) (?:step|boost|push), (?:several|various|multiple|\\w+ of) (?:\\w+ )?(?:steps|measures|initiatives|schemes|programmes|interventions),
  (?<!Narendra )Modi, from time to time, deep(?:ly |-)rooted, textbook, deliberations, friendship, well.positioned, poised, not (?:just|only|merely), forward-looking, future-ready,
  strides, strives?, is a step towards, key pillar, new energy, hails, continues to (?:strengthen|work), (?:continuing|ongoing) (?:endeavou?r|effort)s?, celebrates, cordial, (?:productive|fruitful) \\w+, powerful idea, (?:take|taking) (?:\\w+ )?steps, historic, cusp, landscape is, (?:is|has) evolv\\w+, (?:focused|certain(?: specific)?) (?:amendments|provisions|changes), story, (?:utmost|highest) priority, (?:steady|significant|considerable|rapid) (?:progress|achievements), powerhouse, global (?:hub|leader), (?:key|vital|crucial|pivotal|critical|important) role`);

/** The business of meetings, tenders and data collection. */
export const TRIVIA = wordsLike(
  `pre-bid, request for proposals?, RFP, technical bids?, last date, was floated, response rate, will be released on, data (?:are|is) collected, (?:was|were) surveyed,
  heard the views, reference period for, delegation was led, (?:was|were) (?:handed over|called by), agreed minutes, accompanied by, consolation, formal signing, prices are as on, was (?:monitored|witnessed) by, para nos, brought together, through video conferencing(?=\\.), was flagged off by, closing date, No proposals? (?:for|from), (?:considered|adopted) (?:the draft|and adopted), mobile number, sittings? held, not (?:centrally )?maintained, (?:meetings?|workshops?|webinars?) (?:was|were|ha(?:s|ve) been) (?:held|conducted|organi[sz]ed) (?:on|with), \\w+ (?:was|were) (?:also )?(?:shared|discussed)`,
);

/** Words that fit any release on any subject. */
const STOCK_WORDS =
  keywords(`accelerate access accountability achieve achievement across activities address adequate advance advancing aim
  align alignment appropriate approach areas aspirations augment awareness balanced benefit better boost broad broader build capabilities capacity careful certain challenges
  collaboration collaborative collective competitive comprehensive concerned conducive confidence consistent consolidate continue continuous contribute convergence coordinated coordination
  create critical crucial deepen deeper deliver demonstrate development dignity diverse drive dynamic ecosystem effective efficiency efficient effort emerge emerging
  empowerment enable encourage endeavour enduring engagement enhance ensure environment equitable essential evolving excellence expand expansion expertise facilitate
  focus foster foundation framework fundamental further future global globally goal governance greater growing growth hub impact impetus importance important improve improvement inclusive
  initiative innovation innovative institutional integrated intervention key landscape leading leverage long major meaningful measures mechanism modern momentum mutual
  nation necessary need objective opportunities opportunity outcome overall participation partnership pathway pillar pivotal position potential practices priorities priority progress
  promising promote promotion prosperity provide quality range recognise reflect reinforce relevant reliance reliant remain reshape resilience resilient responsive revolution role sector self shape shared
  significant significantly specific stability steady step strategic streamline strength strengthen strong stronger substantial success suitable support sustainable sustained synergy
  targeted term timely transparency transparent trust undertake undertaken unlock various vital wide wider horizon
  accordance applicable assistance close coordinate financial implement implementation manner monitoring phased prescribed provision related respective`);

/** The words of a text that say something particular. A name does, whatever it is made of. */
export const tellingWordsIn = (text: string): Set<string> =>
  keywords(text)
    .difference(STOCK_WORDS)
    .union(keywords(text.match(/(?<!^)\b[A-Z]\w+/g)?.join(' ') ?? ''));

export const stockShareOf = (text: string): number =>
  1 - tellingWordsIn(text).size / Math.max(1, keywords(text).size);

const FEWEST_TELLING_WORDS = 4;

/** Take away its subject's name and the stock words, and nothing is left to learn. */
export const saysNothing = (text: string, subjectWords: Set<string>): boolean =>
  figuresIn(text.replace(DATED_LAW, '')) === 0 &&
  tellingWordsIn(text).difference(subjectWords).size + 2 * substanceIn(text) < FEWEST_TELLING_WORDS;
