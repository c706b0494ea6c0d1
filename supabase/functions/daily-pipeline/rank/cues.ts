import type { Release } from '../types.ts';
import { wordsLike } from '../write/text/patterns.ts';

/** Kinds of news, told from a title or an opening. The model learns what each is worth to an exam. */
export const CUES = {
  cabinet: wordsLike(
    `cabinet (?:has )?(?:approve[sd]|clears), union cabinet, cabinet committee, ccea`,
  ),
  legislation: wordsLike(`bill, ordinance, assent, parliament passes, (?:lok|rajya) sabha passes`),
  law: wordsLike(`act, acts, codes?, sanhita, adhiniyam, laws?, legal, statutory`),
  rules:
    wordsLike(`notifie[sd], notification, rules, regulations?, amendments?, amends, guidelines, norms,
    framework, policy, revise[sd], comes? into (?:force|effect)`),
  decision: wordsLike(
    `approve[sd], approval, extends, withdraws, bans?, exempts?, constitute[sd], introduces`,
  ),
  launch: wordsLike(`launch(?:es|ed)?, unveil(?:s|ed), roll(?:s|ed) out`),
  scheme: wordsLike(
    `schemes?, yojana, mission, abhiyaa?n, programme, pradhan mantri, pm-\\w+, fund`,
  ),
  treaty:
    wordsLike(`joint statement, list of outcomes, agreement, treaty, accord, pact, declaration, fta,
    trade deal, cepa, ceta`),
  statistics: wordsLike(
    `index, indices, estimates?, survey, inflation, gdp, census, ranking, ranks?, report`,
  ),
  trend: wordsLike(`grows?, growth, rises?, record, crosses, surges?, declines?, highest, reaches`),
  amount: wordsLike(`crore, lakh, billion, million, per ?cent, outlay`),
  first: wordsLike(`(?:india|world|country).s (?:first|largest), first-ever, maiden, indigenous`),
  generalAwareness:
    wordsLike(`test-?fired, flight.tests?, successful(?:ly)?, exercise, commissioned, world cup,
    (?:mini|nav|maha)ratna, appointed, sworn in, ramsar, world heritage, nobel, highest (?:civilian )?honour`),
  discovery: wordsLike(`researchers?, scientists?, study, discover(?:s|ed|y), new species`),
  parliamentReply: wordsLike(`parliament question, steps taken, measures, initiatives, status of,
    implementation of, progress of, promotion of`),
  courtesy:
    wordsLike(`congratulat\\w+, greet\\w+, wishes, condol\\w+, tributes?, homage, anniversary, jayanti,
    hails, lauds, thanks`),
  speech:
    wordsLike(`address(?:es|ed)?, speech, remarks, says, urges, calls (?:for|upon), highlights(?! of),
    emphasi[sz]es, interacts?, exhorts`),
  // A saying with its speaker's name after it.
  quotation:
    /[:–-] (?:shri|smt|dr|union minister|raksha mantri|(?:lok sabha )?speaker|vice.president)\b[^:]{0,50}$/i,
  visit:
    wordsLike(`visits?, visited, calls? on, meets, reviews?, chairs, graces, attends, participates,
    inaugurates, flags off, foundation stone`),
  gathering:
    wordsLike(`workshop, seminar, webinar, conference, conclave, meeting, exhibition, expo, convocation,
    training, organi[sz]e[sd], hosts, holds, conducts, celebrat\\w+, observes, campaign, drive, festival,
    mahotsav, shivir, hackathon, showcases, roadshow, awareness, outreach`),
  preview:
    wordsLike(`to (?:visit|inaugurate|host|hold|organi[sz]e|address|attend|chair|lead|be held|launch|celebrate),
    to (?:lay|commission|induct|present|release|sign|commence|participate), curtain.raiser, tomorrow`),
  memorandum: wordsLike(`mous?, memorandum of understanding`),
};

/** Applause for an event that another release reports. */
export const isReaction = (title: string): boolean =>
  /^(?:PM|Prime Minister)\b.{0,25}\b(?:welcomes|hails|lauds|congratulates|expresses)\b/i.test(
    title,
  );

const REPLY = wordsLike(`^parliament questions?, written reply, in (?:a )?reply to, annexure,
  (?:informed|was given|was stated)\b[^\n]{0,200}(?:lok|rajya) sabha, (?:lok|rajya) sabha today`);

/** An answer to a question in Parliament, which describes how things stand and reports no event. */
export const isReply = ({ title, text }: Pick<Release, 'title' | 'text'>): boolean =>
  REPLY.test(`${title}\n${text}`) && !CUES.legislation.test(title);

const DECIDED = [CUES.cabinet, CUES.decision, CUES.memorandum, wordsLike(`signs?, notifies`)];

/** Notice of an event to come. A regulator's "leave to hold" or a "decision to launch" is not one. */
export const isPreview = ({ title, source }: Pick<Release, 'title' | 'source'>): boolean =>
  source === 'pib' && CUES.preview.test(title) && !DECIDED.some((cue) => cue.test(title));
