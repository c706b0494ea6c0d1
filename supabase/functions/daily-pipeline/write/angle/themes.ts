import { wordsLike } from '../text/patterns.ts';

const cue = (words: string) => wordsLike(words, 'gi');

/** What news can be about, as finely as the syllabi divide it. */
export const THEMES = {
  monetaryPolicy: cue('monetary policy, repo rate, MPC, CRR, SLR, cash reserve ratio'),
  inflation: cue('inflation, CPI, WPI, price index'),
  nationalIncome: cue('GDP, GVA, national income'),
  budget: cue('Budget, fiscal deficit, capex, Finance Commission'),
  tax: cue('tax\\w*, GST, customs, excise'),
  trade: cue('exports?, imports?, trade (?:agreement|deficit|deal), FTA, tariffs?, WTO'),
  forex: cue('foreign exchange, forex, FEMA, FCNR, FDI, external commercial'),
  payments: cue('UPI, payment systems?, digital payments?, CBDC'),
  nonBanks: cue('NBFCs?, non-banking, housing finance'),
  bankRisk: cue(
    'capital adequacy, Basel, (?:credit|concentration|market) risk, stressed assets?, asset classification, provisioning',
  ),
  inclusion: cue(
    'financial inclusion, Jan Dhan, Mudra, priority sector, microfinance, Kisan Credit, KCC',
  ),
  derivatives: cue('derivatives?, futures, swaps?'),
  competition: cue('CCI, Competition Commission'),
  insolvency: cue('insolvency, IBC, NCLT'),
  industry: cue(
    'MSMEs?, manufacturing, PLI, steel, textiles?, start-?ups?, industrial (?:production|corridors?|parks?)',
  ),
  infrastructure: cue('highways?, railways?, ports?, airports?, waterways?, logistics, shipping'),
  energy: cue(
    'solar, renewable, coal, electricity, hydrogen, ethanol, biogas, clean energy, non-fossil, nuclear (?:power|energy)',
  ),
  jobs: cue('(?:un)?employment, skill\\w*, PLFS, apprentice\\w*, jobseekers'),
  labour: cue('labour codes?, wages, social security, workers, EPFO'),
  health: cue(
    '(?<!soil )health\\w*, hospitals?, Ayushman, diseases?, vaccines?, nutrition, Poshan',
  ),
  education: cue('education, schools?, students, scholarships?'),
  women: cue('women, girls?, gender, sexual harassment'),
  tribes: cue('tribal, Scheduled (?:Tribe|Caste)s?, PVTGs?, Janjatiya, disabilit\\w+'),
  crops: cue('crops?, seeds?, kharif, rabi, pulses, oilseeds?, (?:organic|natural) farming'),
  farmPrices: cue('MSP, support prices?, e-NAM, mandis?, PM-AASHA'),
  soil: cue('soils?, fertili[sz]ers?, watershed'),
  irrigation: cue('irrigation, ground ?water, water resources, interlinking'),
  horticulture: cue('horticultur\\w+, plantation crops?, spices, coconut, fruits'),
  foodProcessing: cue('food processing, cold chains?'),
  livestock: cue('livestock, dairy, milk, cattle, poultry, animal husbandry'),
  fisheries: cue('fish\\w*, aquaculture, seafood, PMMSY'),
  cooperatives: cue('co-?operatives?(?! banks?), PACS'),
  panchayats: cue('panchayat\\w*, Gram Sabhas?'),
  livelihoods: cue('self[ -]help groups?, SHGs?, NRLM, MGNREGA, G RAM G'),
  climate: cue('climate, carbon, emissions?'),
  wildlife: cue('wildlife, species, tigers?, biodiversity, wetlands?, forests?, National Park'),
  pollution: cue('pollution, air quality, waste'),
  disasters: cue('disasters?, floods?, cyclones?, earthquakes?'),
  space: cue(
    'ISRO, Gaganyaan, spaceflight, satellites?, space (?:sector|technology|missions?|debris|policy)',
  ),
  computing: cue('AI, artificial intelligence, quantum, semiconductors?'),
  cyber: cue('cyber\\w*'),
  groupings: cue('BRICS, ASEAN, SCO, G20, BIMSTEC, Quad'),
  parliament: cue('Session of Parliament, Standing Committee, sine die, legislators?'),
  courts: cue('judiciary, tribunals?, e-?Courts, judges, fast track'),
  legalAid: cue('legal (?:aid|services), Lok Adalats?, NALSA'),
  disputes: cue('arbitra\\w+, mediation, dispute resolution'),
  elections: cue('elections?, electoral, voters'),
  arrest: cue('bail, arrest\\w*, remand, detention'),
  speech: cue('freedom of speech, free speech, Article 19'),
  equality: cue('reservations?, Article 1[456], equality'),
  federalism: cue('Seventh Schedule, List II, Governor, legislative competence'),
  heritage: cue('heritage, monuments?, manuscripts?, archaeolog\\w+, museums?'),
};

export type Theme = keyof typeof THEMES;
