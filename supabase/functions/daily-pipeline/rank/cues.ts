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
    wordsLike(`address(?:es|ed)?, speech, remarks, says, urges, calls (?:for|upon), highlights,
    emphasi[sz]es, interacts?, exhorts`),
  visit:
    wordsLike(`visits?, visited, calls? on, meets, reviews?, chairs, graces, attends, participates,
    inaugurates, flags off, foundation stone`),
  gathering:
    wordsLike(`workshop, seminar, webinar, conference, conclave, meeting, exhibition, expo, convocation,
    training, organi[sz]e[sd], hosts, holds, conducts, celebrat\\w+, observes, campaign, drive, festival,
    mahotsav, hackathon, roadshow, awareness, outreach`),
  preview:
    wordsLike(`to (?:visit|inaugurate|host|hold|organi[sz]e|address|attend|chair|lead|be held|launch|celebrate),
    curtain.raiser, tomorrow, ahead of`),
  memorandum: wordsLike(`mous?, memorandum of understanding`),
  oneState:
    wordsLike(`(?:in|of|for) (?:(?:andhra|arunachal|himachal|madhya|uttar) pradesh|assam|bihar|chhattisgarh|goa),
    (?:in|of|for) (?:gujarat|haryana|jharkhand|karnataka|keralam?|maharashtra|manipur|meghalaya|mizoram),
    (?:in|of|for) (?:nagaland|odisha|punjab|rajasthan|sikkim|tamil nadu|telangana|tripura|uttarakhand),
    (?:in|of|for) (?:west bengal|jammu|ladakh), districts?, constituency`),
};

/** Applause for an event that another release reports. */
export const isReaction = (title: string): boolean =>
  /^(?:PM|Prime Minister)\b.{0,25}\b(?:welcomes|hails|lauds)\b/i.test(title);
