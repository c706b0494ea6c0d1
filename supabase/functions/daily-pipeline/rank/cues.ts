/** Matches any of the comma-separated patterns as whole words, in any case. */
export const anyOf = (patterns: string) =>
  new RegExp(`\\b(?:${patterns.trim().replace(/\s+/g, ' ').split(', ').join('|')})\\b`, 'i');

/** Kinds of news, told from a title or an opening. The model learns what each is worth to an exam. */
export const CUES = {
  cabinet: anyOf(`cabinet (?:has )?(?:approve[sd]|clears), union cabinet, cabinet committee, ccea`),
  legislation: anyOf(`bill, ordinance, assent, parliament passes, (?:lok|rajya) sabha passes`),
  law: anyOf(`act, acts, codes?, sanhita, adhiniyam, laws?, legal, statutory`),
  rules:
    anyOf(`notifie[sd], notification, rules, regulations?, amendments?, amends, guidelines, norms,
    framework, policy, revise[sd], comes? into (?:force|effect)`),
  decision: anyOf(
    `approve[sd], approval, extends, withdraws, bans?, exempts?, constitute[sd], introduces`,
  ),
  launch: anyOf(`launch(?:es|ed)?, unveil(?:s|ed), roll(?:s|ed) out`),
  scheme: anyOf(`schemes?, yojana, mission, abhiyaa?n, programme, pradhan mantri, pm-\\w+, fund`),
  treaty:
    anyOf(`joint statement, list of outcomes, agreement, treaty, accord, pact, declaration, fta,
    trade deal, cepa, ceta`),
  statistics: anyOf(
    `index, indices, estimates?, survey, inflation, gdp, census, ranking, ranks?, report`,
  ),
  trend: anyOf(`grows?, growth, rises?, record, crosses, surges?, declines?, highest, reaches`),
  amount: anyOf(`crore, lakh, billion, million, per ?cent, outlay`),
  first: anyOf(`(?:india|world|country).s (?:first|largest), first-ever, maiden, indigenous`),
  generalAwareness:
    anyOf(`test-?fired, flight.tests?, successful(?:ly)?, exercise, commissioned, world cup,
    (?:mini|nav|maha)ratna, appointed, sworn in, ramsar, world heritage, nobel, highest (?:civilian )?honour`),
  discovery: anyOf(`researchers?, scientists?, study, discover(?:s|ed|y), new species`),
  parliamentReply: anyOf(`parliament question, steps taken, measures, initiatives, status of,
    implementation of, progress of, promotion of`),
  courtesy:
    anyOf(`congratulat\\w+, greet\\w+, wishes, condol\\w+, tributes?, homage, anniversary, jayanti,
    hails, lauds, thanks`),
  speech: anyOf(`address(?:es|ed)?, speech, remarks, says, urges, calls (?:for|upon), highlights,
    emphasi[sz]es, interacts?, exhorts`),
  visit: anyOf(`visits?, visited, calls? on, meets, reviews?, chairs, graces, attends, participates,
    inaugurates, flags off, foundation stone`),
  gathering:
    anyOf(`workshop, seminar, webinar, conference, conclave, meeting, exhibition, expo, convocation,
    training, organi[sz]e[sd], hosts, holds, conducts, celebrat\\w+, observes, campaign, drive, festival,
    mahotsav, hackathon, roadshow, awareness, outreach`),
  preview:
    anyOf(`to (?:visit|inaugurate|host|hold|organi[sz]e|address|attend|chair|lead|be held|launch|celebrate),
    curtain.raiser, tomorrow, ahead of`),
  memorandum: anyOf(`mous?, memorandum of understanding`),
  oneState:
    anyOf(`(?:in|of|for) (?:(?:andhra|arunachal|himachal|madhya|uttar) pradesh|assam|bihar|chhattisgarh|goa),
    (?:in|of|for) (?:gujarat|haryana|jharkhand|karnataka|keralam?|maharashtra|manipur|meghalaya|mizoram),
    (?:in|of|for) (?:nagaland|odisha|punjab|rajasthan|sikkim|tamil nadu|telangana|tripura|uttarakhand),
    (?:in|of|for) (?:west bengal|jammu|ladakh), districts?, constituency`),
};

/** Applause for an event that another release reports. */
export const isReaction = (title: string): boolean =>
  /^(?:PM|Prime Minister)\b.{0,25}\b(?:welcomes|hails|lauds)\b/i.test(title);
