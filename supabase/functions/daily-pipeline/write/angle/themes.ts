import { countMatches, wordsLike } from '../text/patterns.ts';

const theme = (words: string, groundwork: string) => ({ cue: wordsLike(words, 'gi'), groundwork });

/** What news can be about, as finely as the syllabi divide it, each with the model-written groundwork to revise beside it. */
const THEMES = {
  monetaryPolicy: theme(
    'monetary policy, repo rate, MPC, CRR, SLR, cash reserve ratio',
    'the policy rates, the reserve ratios and how the MPC is made up',
  ),
  inflation: theme(
    'inflation, CPI, WPI, price index',
    'how the CPI and the WPI differ in coverage, weights and publisher',
  ),
  nationalIncome: theme(
    'GDP, GVA, national income',
    'GDP against GVA, and real growth against nominal',
  ),
  budget: theme(
    'Budget, fiscal deficit, capex, Finance Commission',
    'the kinds of deficit, and revenue against capital items',
  ),
  tax: theme(
    'tax\\w*, GST, customs, excise',
    'direct against indirect taxes, and which of them the States share',
  ),
  trade: theme(
    'exports?, imports?, trade (?:agreement|deficit|deal), FTA, tariffs?, WTO',
    'India’s main exports and partners, and the kinds of trade agreement',
  ),
  forex: theme(
    'foreign exchange, forex, FEMA, FCNR, FDI, external commercial',
    'the current and capital accounts, and what the RBI controls under FEMA',
  ),
  payments: theme(
    'UPI, payment systems?, digital payments?, CBDC',
    'the main payment systems and who operates each',
  ),
  nonBanks: theme(
    'NBFCs?, non-banking, housing finance',
    'how an NBFC differs from a bank, and the layers of scale-based regulation',
  ),
  cooperativeBanks: theme(
    'co-?operative banks?, UCBs?',
    'how the RBI, NABARD and the Registrars share the oversight of co-operative banks',
  ),
  bankRisk: theme(
    'capital adequacy, Basel, (?:credit|concentration|market) risk, stressed assets?, asset classification, provisioning',
    'the Basel pillars and the way bad loans are classified',
  ),
  inclusion: theme(
    'financial inclusion, Jan Dhan, Mudra, priority sector, microfinance, Kisan Credit, KCC, rural credit',
    'priority sector lending, and the roles of NABARD and the rural banks',
  ),
  derivatives: theme(
    'derivatives?, futures, swaps?',
    'how forwards, futures, options and swaps differ',
  ),
  intermediaries: theme(
    'stock (?:broker|exchange)s?, depositor(?:y|ies), mutual funds?',
    'the market’s intermediaries and what each may do',
  ),
  competition: theme(
    'CCI, Competition Commission',
    'the three things that the Competition Act controls: agreements, dominance and combinations',
  ),
  insolvency: theme(
    'insolvency, IBC, NCLT',
    'the stages of corporate insolvency and who decides at each',
  ),
  industry: theme(
    'MSMEs?, manufacturing, PLI, steel, textiles?, start-?ups?, industrial (?:production|corridors?|parks?)',
    'the sector’s share in output and exports, and the schemes that support it',
  ),
  infrastructure: theme(
    'highways?, rail(?:ways?)?, ports?, airports?, waterways?, logistics, shipping, maritime, ships?',
    'India’s main programmes for roads, railways and ports',
  ),
  energy: theme(
    'solar, renewable, coal, electricity, hydrogen, ethanol, biogas, clean energy, non-fossil, nuclear (?:power|energy)',
    'India’s energy mix and its climate pledges',
  ),
  jobs: theme(
    '(?:un)?employment, skill\\w*, PLFS, apprentice\\w*, jobseekers',
    'how unemployment is measured, and the main skilling schemes',
  ),
  labour: theme(
    'labour codes?, wages, social security, workers, EPFO',
    'the four labour codes and the social security bodies',
  ),
  health: theme(
    '(?<!soil )health\\w*, hospitals?, Ayushman, diseases?, vaccin\\w+, immuni[sz]ation, nutrition, Poshan',
    'the parts of Ayushman Bharat and the National Health Mission',
  ),
  education: theme(
    'education, schools?, students, scholarships?',
    'the National Education Policy and the Right to Education Act',
  ),
  women: theme(
    'women, girls?, gender, sexual harassment, POSH',
    'Mission Shakti and the constitutional provisions for women',
  ),
  tribes: theme(
    'tribal, Scheduled (?:Tribe|Caste)s?, PVTGs?, Janjatiya',
    'the constitutional safeguards for Scheduled Castes and Scheduled Tribes',
  ),
  crops: theme(
    'crops?, seeds?, kharif, rabi, pulses, oilseeds?, (?:organic|natural) farming, cotton, wheat, rice',
    'the crop seasons and the leading State for each main crop',
  ),
  farmPrices: theme(
    'MSP, support prices?, e-NAM, mandis?, PM-AASHA',
    'who recommends and who approves support prices, and for which crops',
  ),
  soil: theme(
    'soils?, fertili[sz]ers?, watershed',
    'India’s soil types and the main plant nutrients',
  ),
  irrigation: theme(
    'irrigation, ground ?water, water resources, interlinking',
    'the methods of irrigation and the parts of PM Krishi Sinchayee Yojana',
  ),
  horticulture: theme(
    'horticultur\\w+, plantation crops?, spices, coconut, fruits',
    'the leading fruit and spice States, and the commodity boards',
  ),
  foodProcessing: theme(
    'food processing, cold chains?',
    'PM Kisan Sampada Yojana and the scheme for micro food enterprises',
  ),
  livestock: theme(
    'livestock, dairy, milk, cattle, poultry, animal husbandry',
    'the main breeds, the common animal diseases and the leading milk States',
  ),
  fisheries: theme(
    'fish\\w*, aquaculture, seafood, PMMSY',
    'the parts of PMMSY, and the shares of inland and marine fish',
  ),
  cooperatives: theme(
    'co-?operatives?(?! banks?), PACS',
    'the tiers of co-operative credit and the constitutional status of co-operatives',
  ),
  panchayats: theme(
    'panchayat\\w*, Gram Sabhas?',
    'the three tiers, the Gram Sabha and the Eleventh Schedule',
  ),
  livelihoods: theme(
    'self[ -]help groups?, SHGs?, NRLM, MGNREGA, G RAM G',
    'how self-help groups are linked to banks, and the rural job guarantee',
  ),
  climate: theme('climate, carbon, emissions?', 'India’s pledges under the Paris Agreement'),
  wildlife: theme(
    'wildlife, species, tigers?, biodiversity, wetlands?, forests?, National Park',
    'the kinds of protected area and the laws that create them',
  ),
  pollution: theme(
    'pollution, air quality, waste',
    'the pollution control boards and the Acts that they enforce',
  ),
  disasters: theme(
    'disasters?, floods?, cyclones?, earthquakes?',
    'the authorities and funds under the Disaster Management Act',
  ),
  space: theme(
    'ISRO, Gaganyaan, spaceflight, satellites?, space (?:sector|technology|missions?|debris|policy)',
    'India’s launch vehicles and the kinds of orbit',
  ),
  computing: theme(
    'AI, artificial intelligence, quantum, semiconductors?',
    'the basic science of the technology and India’s mission for it',
  ),
  research: theme(
    'research, biotechnology, scientists',
    'the bodies and missions that fund India’s research',
  ),
  telecom: theme(
    'telecom\\w*, broadband, BharatNet',
    'BharatNet and the roles of TRAI and the Department of Telecommunications',
  ),
  cyber: theme(
    'cyber\\w*',
    'the Information Technology Act and the agencies that fight cybercrime',
  ),
  groupings: theme(
    'BRICS, ASEAN, SCO, G20, BIMSTEC, Quad',
    'the grouping’s members, its institutions and its latest summit',
  ),
  parliament: theme(
    'Session of Parliament, Standing Committee, sine die, legislators?',
    'how a Bill becomes law, and the committee system',
  ),
  courts: theme(
    'judiciary, tribunals?, e-?Courts, judges, fast track',
    'how judges are appointed, and how a tribunal differs from a court',
  ),
  legalAid: theme(
    'legal (?:aid|services), Lok Adalats?, NALSA',
    'the Legal Services Authorities Act and the powers of Lok Adalats',
  ),
  disputes: theme(
    'arbitra\\w+, mediation, dispute resolution',
    'how arbitration, conciliation and mediation differ',
  ),
  elections: theme(
    'elections?, electoral, voters?, EVMs?',
    'the Election Commission’s powers and the Representation of the People Acts',
  ),
  arrest: theme(
    'bail, arrest\\w*, remand, detention',
    'the kinds of bail and the rights of an arrested person',
  ),
  speech: theme(
    'freedom of speech, free speech, Article 19',
    'the grounds on which free speech may be restricted',
  ),
  equality: theme(
    'reservations?, Article 1[456], equality',
    'the tests of reasonable classification and arbitrariness',
  ),
  federalism: theme(
    'Seventh Schedule, List II, State List, State Legislature\\S*, Governor, legislative competence',
    'the three legislative Lists and the doctrine of pith and substance',
  ),
  heritage: theme(
    'heritage, monuments?, manuscripts?, archaeolog\\w+',
    'the bodies that protect India’s heritage, and UNESCO’s lists',
  ),
  cities: theme(
    'urban(?! co-?operative), cities, AMRUT, municipal\\w*',
    'the powers of municipalities and the main urban missions',
  ),
  minerals: theme(
    'minerals?, mining, mines, rare earths?',
    'where India’s main minerals are found and who grants the leases',
  ),
  defence: theme(
    'defence, DRDO, missiles?, navy, army, air force',
    'India’s main weapon systems and joint exercises',
  ),
  welfare: theme(
    'senior citizens?, pension\\w*, disabilit\\w+, welfare, children',
    'the Directive Principles and the main social security schemes',
  ),
};

export type Theme = keyof typeof THEMES;

const MENTIONS = { ofATheme: 3, forTheTitle: 3 };

/** The themes that a topic dwells on, the main one first. */
export function themesOf(title: string, facts: string[]) {
  const text = facts.join(' ');
  return Object.entries(THEMES)
    .map(([name, { cue, groundwork }]) => ({
      name,
      groundwork,
      times: MENTIONS.forTheTitle * countMatches(title, cue) + countMatches(text, cue),
    }))
    .filter(({ times }) => times >= MENTIONS.ofATheme)
    .sort((a, b) => b.times - a.times);
}
