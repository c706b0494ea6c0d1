import type { Release } from '../types.ts';
import { wordsLike } from '../write/text/patterns.ts';
import { CUES } from './cues.ts';
import type { Scores } from './model.ts';
import type { ThemeName } from './syllabus.ts';

interface Kind {
  title: RegExp;
  /** Tells the kind from the opening, when a title such as "PM speaks to…" hides it. */
  lead?: RegExp;
  unless?: RegExp[];
}

const TALK = [CUES.preview, CUES.speech, CUES.quotation, CUES.gathering];

const HIGH_OFFICE =
  'chief justice of (?:india|the supreme)|chief election commissioner|comptroller|attorney general|(?:vice.)?president of india';

/** The kinds of event that papers always draw on, the most telling first. */
const LANDMARKS = {
  localWorks: {
    title:
      wordsLike(`(?:cabinet|railways?) approve[sd] .*(?:lan(?:e|ing)|highway|nh|rail\\w*|metro|section),
      (?:cabinet|railways?) approve[sd] .*(?:multi-?tracking|doubling|bypass|ropeway|enclave|division)`),
  },
  cabinetDecision: {
    title: wordsLike(`(?:cabinet|ccea|gst council) .{0,40}(?:approve[sd]|clears|extends|recommends),
      recommendations of .*gst council`),
  },
  legislation: {
    title:
      wordsLike(`bill.? 20\\d\\d, amendment\\)? bill, bills? .*passed, (?:passes|passage of|introduces) .*bills?,
      ordinance, assent, (?:act|codes?|sanhita) .*(?:into (?:force|effect)|made effective), sine die`),
    unless: TALK,
  },
  constitutionalEvent: {
    title: wordsLike(`president.s rule, schedule (?:for|of) .*(?:general|presidential) elections?,
      (?:appoint(?:s|ed)|elected|sworn in|oath|charge)\\b.* as (?:the )?(?:\\w+ )?(?:${HIGH_OFFICE}),
      law commission\\b.* report, delimitation commission`),
    unless: [CUES.speech, CUES.quotation, CUES.gathering],
  },
  headlineStatistics: {
    title: wordsLike(`(?:consumer|wholesale|producer) price, retail inflation, labour force survey,
      index of (?:eight )?(?:industrial|services|core), (?:estimates?|growth) of .*(?:gdp|gross domestic),
      (?:real|nominal) gdp, exports .merchandise, gst (?:revenue|collections?),
      (?:highlights|summary) of .*(?:union budget|economic survey), (?:advance|final) estimates,
      consumption expenditure survey, multidimensional poverty, repo rate, monetary policy`),
    unless: TALK,
  },
  budgetMeasure: {
    title: wordsLike(`budget\\b.* (?:proposes|announces|allocates), proposed in .*budget,
      economic survey 20\\d\\d, finance commission\\b.* (?:report|recommendations?)`),
    lead: wordsLike(`while presenting the union budget`),
    unless: [...TALK, CUES.courtesy],
  },
  fiscalFigures: {
    title: wordsLike(`borrowing (?:plan|calendar), small savings, tax collections?, tax devolution,
      accounts of (?:the )?(?:union )?government, fiscal deficit, (?:external|public) debt, fdi inflows?,
      interest (?:rate )?on epf, (?:adb|world bank|aiib)\\b.* loan`),
    unless: TALK,
  },
  farmFigures: {
    title:
      wordsLike(`(?:fixes|raises|hikes|announces) .*(?:msps?|(?:support|remunerative|procurement) prices?),
      stock limits?, husbandry statistics, (?:livestock|agricultur\\w+|fisheries) census, area coverage under`),
    unless: TALK,
  },
  tradeAgreement: {
    title:
      wordsLike(`trade (?:agreement|deal|pact), fta, cepa, ceta, comprehensive economic (?:partnership|cooperation),
      investment (?:agreement|treaty), wto agreement, double taxation, tax (?:treaty|convention), tepa`),
    lead: wordsLike(`(?:reduced|reciprocal|additional) tariffs?, interim (?:trade )?agreement`),
    unless: TALK,
  },
  summitOutcome: {
    title: wordsLike(
      `joint (?:statement|declaration|vision), list of outcomes, leaders.? (?:declaration|statement),
      declaration\\b.* summit, summit\\b.* declaration`,
    ),
    unless: [wordsLike(`meeting, ministry`)],
  },
  accord: {
    title:
      wordsLike(`(?:historic|peace|tripartite) (?:agreement|accord), memorandum of settlement, ratifies,
      becomes (?:a )?(?:party|member), india joins, india (?:re-?)?elected to,
      (?:submits|updates) .*nationally determined`),
  },
  designation: {
    title:
      wordsLike(`ramsar, (?:heritage|unesco.*) list, inscribed, (?:new|\\d+\\w\\w) (?:tiger|biosphere) reserve,
      (?:notified|declared|designated) .*(?:reserve|national park|sanctuary), classical language status,
      who (?:declares|certifies|validates)`),
    unless: TALK,
  },
  defenceOrSpaceFeat: {
    title:
      wordsLike(`test-?fire[ds], flight.(?:tests?|tested|trials?), (?:drdo|isro) .*successful(?:ly)?,
      successful(?:ly)? launch\\w* .*(?:satellite|pslv|gslv|lvm3|rocket), navy commissions, ins .*commissioned,
      (?:dac|defence acquisition council) (?:approves|clears), (?:joint|bilateral|military|naval) .*exercise,
      successful launch of, (?:pslv|gslv|lvm3|sslv)\\b.* (?:launch\\w*|orbit), docking of .*satellites,
      criticality, (?:contingent|edition of)\\b.* exercise, defence\\b.* (?:signs|inks) .*contracts?`),
    unless: [CUES.preview, wordsLike(`conclave, seminar, conference`)],
  },
  nationalHonour: {
    title:
      wordsLike(`world cup, world champions?, (?:mini|nav|maha)ratna, bharat ratna, khel ratna, jnanpith, nobel,
      padma awards .*announced, dadasaheb phalke, national film awards, highest (?:civilian )?(?:honour|award),
      conferred .*order of`),
    unless: [CUES.preview],
  },
  moneyAndMarkets: {
    title: wordsLike(`upi, cbdc, digital (?:rupee|currency), rbi, reserve bank, sebi`),
    unless: [CUES.speech, CUES.gathering, CUES.visit],
  },
  newRule: {
    title:
      wordsLike(`notifies, amends, revises, mandates, exempts, withdraws, bans, prohibits, (?:draft|proposed) .*(?:rules|norms),
      (?:issues|approves|releases) .*(?:rules|regulations|guidelines|policy), comes? into (?:force|effect),
      (?:rules|regulations)\\b.* notified, (?:raises|lowers|eases|relaxes) .*(?:thresholds?|limits?|norms)`),
    unless: TALK,
  },
  schemeLaunch: {
    title: wordsLike(
      `(?:launch(?:es|ed)?|unveils|rolls out) .*(?:first|scheme|yojana|mission|fund|policy|programme)`,
    ),
    unless: [CUES.gathering],
  },
  officialReport: {
    title: wordsLike(
      `niti aayog.* (?:report|index), release[sd] .*(?:reports?|index) (?:on|of), india ranks,
      india (?:climbs|rises|jumps|ranked)\\b.* index, state of \\w+ report, family health survey,
      (?:results|findings) of .*survey`,
    ),
    unless: TALK,
  },
} satisfies Record<string, Kind>;

const LEAD_CHARACTERS = 800;

export type Landmark = keyof typeof LANDMARKS;

/** What the syllabi make sure of, for kinds too rare for the model to have learned them well. */
export const LEAST_SCORES: { [Name in Landmark]?: Partial<Scores> } = {
  cabinetDecision: { UPSC_CSE: 2.1, RBI_B: 1 },
  legislation: { UPSC_CSE: 1.6, CLAT_PG: 2.1 },
  headlineStatistics: { RBI_B: 2.1, SEBI_A: 1, NABARD_AB: 1.4, UPSC_CSE: 1.6 },
  constitutionalEvent: { RBI_B: 1, SEBI_A: 0.6, UPSC_CSE: 1.8, CLAT_PG: 1.8 },
  fiscalFigures: { RBI_B: 1.4 },
  farmFigures: { NABARD_AB: 1.8 },
  tradeAgreement: { RBI_B: 1.5, SEBI_A: 0.6, UPSC_CSE: 1.5 },
  summitOutcome: { UPSC_CSE: 2.1 },
  accord: { UPSC_CSE: 2.1, CLAT_PG: 0.6 },
  designation: { UPSC_CSE: 2.1 },
  defenceOrSpaceFeat: { UPSC_CSE: 1.5 },
};

/** What a kind of event is about, however few of the theme's terms its text has. */
export const IMPLIED_THEMES: { [Name in Landmark]?: ThemeName } = {
  budgetMeasure: 'publicFinance',
  tradeAgreement: 'trade',
  summitOutcome: 'diplomacy',
};

export function landmarkOf({ title, text }: Pick<Release, 'title' | 'text'>): Landmark | undefined {
  const lead = text.slice(0, LEAD_CHARACTERS).replace(/\s+/g, ' ');
  const heading = title.replace(/\s+/g, ' ');
  const fits = (kind: Kind) =>
    (kind.title.test(heading) || kind.lead?.test(lead)) &&
    !kind.unless?.some((cue) => cue.test(heading));
  return (Object.keys(LANDMARKS) as Landmark[]).find((name) => fits(LANDMARKS[name]));
}
