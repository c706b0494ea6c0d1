import type { Release } from '../types.ts';
import { wordsLike } from '../write/text/patterns.ts';

const ENFORCEMENT =
  wordsLike(`in the matter of, order (?:against|in respect of), appeal no, show.cause,
  (?:adjudication|settlement|interim|final|release|remittance) order, defaulter, debars?,
  recovery (?:certificate|proceedings), notices? of (?:demand|attachment), attachment (?:order|of),
  (?:imposes|levies) .*(?:penalty|penalties|fine), penalty (?:of .* )?imposed, penali[sz]es, fines,
  cancels .*(?:licen[cs]e|registration), surrender .*registration, issues .*notices? to, suo motu,
  directions? under section 35 ?a, supersession of, (?:initiates|takes) .*action against,
  (?<!digital )arrests, (?:officers|police) arrest, arrested,
  nabs, apprehends, busts?, seizes, raids?, charge.?sheets?,
  unearths, dismantles, thwarts, premature retirement of, (?:court|cbi) convicts,
  (?:dri|dggi|cbi|cbn|ncb|nia|ed) (?:uncovers|intensifies|intercepts|attaches|searches|books|registers),
  sentences .*(?:years?|imprisonment),
  sanctions list, (?:designation of|designates|declare[sd]) .*individuals`);

const TAX_ID = /\b[A-Z]{3}[PCHF][A-Z]\d{4}[A-Z]\b/;

const MARKET_ROUTINE = wordsLike(`auctions?, money market operations, weekly statistical supplement,
  reserve money, money supply for, statement of position, (?:premature|final) redemption, buyback,
  repayment of .?\\d+, conversion.switch, rate of interest on .*bonds?, citizen.s charter,
  lead bank responsibility, (?:inclusion|exclusion|alteration) .*second schedule`);

const CEREMONY =
  wordsLike(`condol\\w+, greets, greetings, pays? .*(?:tributes?|homage), expresses grief, mourns,
  subhashitam, shares (?:an? article|glimpses), (?:text|rendering) of .*(?:address|speech|remarks|statement),
  cleanliness drive, swachhata (?:pakhwada|hi seva), hindi pakhwada, convocation, calls? on the, to visit,
  (?:organi[sz]es|conducts|holds|hosts) .*(?:workshop|webinar|training program\\w*),
  (?:final|written|recruitment) results?,
  direct recruitment, examination.{1,2}20\\d\\d$`);

type Heading = Pick<Release, 'title' | 'source'>;

/** A judgment's title names its parties, but what it decides is law. */
const isEnforcement = ({ title, source }: Heading) =>
  source !== 'sci' && (ENFORCEMENT.test(title) || TAX_ID.test(title));

/** Why a release can never be a topic, whatever the model makes of it. */
export function noiseReason(release: Heading & Pick<Release, 'url'>): string | undefined {
  const { title, source, url } = release;
  if (isEnforcement(release) || url.includes('/enforcement/'))
    return 'enforcement against a named party';
  if (source === 'rbi' && MARKET_ROUTINE.test(title)) return 'routine market notice';
  if (source !== 'sci' && CEREMONY.test(title)) return 'ceremony or routine notice';
  return undefined;
}
