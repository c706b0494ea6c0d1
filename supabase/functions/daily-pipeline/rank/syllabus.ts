import type { EXAMS, ExamId } from '../../_shared/study/exams.ts';

export interface Theme {
  /** The subject that the theme falls under, in each exam whose syllabus has it. */
  subjects: { [Exam in ExamId]?: (typeof EXAMS)[Exam]['subjects'][number] };
  /** The exams for which the theme is a main subject, and not background. */
  coreOf: ExamId[];
  /** Separated by commas. Case, hyphens and plurals don't matter. */
  terms: string;
}

const ECONOMY = {
  SEBI_A: 'Economics',
  NABARD_AB: 'Economic and Social Issues',
  UPSC_CSE: 'Economy',
} as const;
const WELFARE = {
  RBI_B: 'Social Issues and Schemes',
  NABARD_AB: 'Economic and Social Issues',
  UPSC_CSE: 'Society and Schemes',
} as const;
const RURAL = { RBI_B: 'Social Issues and Schemes', UPSC_CSE: 'Economy' } as const;
const POLITY = { UPSC_CSE: 'Polity and Governance' } as const;
const COMMERCIAL_LAW = { CLAT_PG: 'Commercial and Tax Law' } as const;

/** What the five syllabi cover. Themes choose a topic's subject and are inputs of the ranker. */
export const THEMES = {
  monetaryPolicy: {
    coreOf: ['RBI_B'],
    subjects: { ...ECONOMY, RBI_B: 'Monetary Policy' },
    terms: `monetary policy, mpc, repo rate, bank rate, standing deposit facility, marginal standing
      facility, liquidity adjustment, liquidity facility, cash reserve ratio, statutory liquidity, crr,
      slr, open market operation, inflation, consumer price, wholesale price, cpi, wpi, money supply`,
  },
  banking: {
    coreOf: ['RBI_B'],
    subjects: { ...ECONOMY, ...COMMERCIAL_LAW, RBI_B: 'Banking and Regulation', SEBI_A: 'Finance' },
    terms: `rbi, bank, banking, nbfc, non-performing, npa, capital adequacy, basel, kyc, depositor,
      lending, lender, borrower, upi, digital payment, payment system, npci, digital rupee, financial
      inclusion, jan dhan, mudra, credit guarantee, sidbi, fintech, irdai, insurer, insurance sector,
      pfrda, national pension system, financial services, microfinance, treds, sarfaesi`,
  },
  securities: {
    coreOf: ['SEBI_A'],
    subjects: {
      ...COMMERCIAL_LAW,
      RBI_B: 'Financial Markets',
      SEBI_A: 'Securities Markets',
      UPSC_CSE: 'Economy',
    },
    terms: `sebi, securities market, government securities, capital market, money market, stock exchange,
      stock broker, mutual fund, derivative, ipo, demat, depository, debenture, corporate bond, bond
      market, green bond, municipal bond, portfolio investor, fpi, alternative investment, aif, invit,
      reit, insider trading, listed entity, investor protection, investment adviser, ifsca, gift city,
      credit rating, treasury bill, commercial paper`,
  },
  companies: {
    coreOf: ['SEBI_A'],
    subjects: {
      ...COMMERCIAL_LAW,
      RBI_B: 'Financial Markets',
      SEBI_A: 'Companies Act and Governance',
      UPSC_CSE: 'Economy',
    },
    terms: `companies act, corporate affairs, corporate governance, corporate law, corporate social
      responsibility, insolvency, bankruptcy, ibc, ibbi, nclt, nclat, competition commission, competition
      act, competition law, cci, merger, shareholding, related party, independent director, limited
      liability partnership, iepfa, sfio, unclaimed dividend`,
  },
  tax: {
    coreOf: ['SEBI_A'],
    subjects: {
      ...ECONOMY,
      ...COMMERCIAL_LAW,
      RBI_B: 'Growth and Fiscal Policy',
      SEBI_A: 'Commerce and Accountancy',
    },
    terms: `tax, taxes, taxation, taxpayer, gst, cbdt, cbic, customs, excise, cess, royalty, accounting standard, auditor,
      safe harbour, transfer pricing, auditing, nfra, chartered accountant, cost accountant`,
  },
  publicFinance: {
    coreOf: ['RBI_B'],
    subjects: { ...ECONOMY, RBI_B: 'Growth and Fiscal Policy', SEBI_A: 'Finance' },
    terms: `union budget, fiscal, finance commission, finance bill, capital expenditure, capex, public debt,
      disinvestment, asset monetisation, devolution, revenue receipt, market borrowing, niif`,
  },
  growth: {
    coreOf: ['RBI_B'],
    subjects: { ...ECONOMY, RBI_B: 'Growth and Fiscal Policy' },
    terms: `gdp, gva, gross domestic product, economic survey, industrial production, iip, core
      industries, base year, national accounts, national statistics, mospi, nso, labour force survey,
      plfs, unemployment rate, niti aayog, growth rate`,
  },
  industry: {
    coreOf: [],
    subjects: { ...ECONOMY, RBI_B: 'Growth and Fiscal Policy' },
    terms: `msme, medium enterprises, startup, manufacturing, production linked, pli, ease of doing
      business, dpiit, logistics, industrial corridor, industrial park, critical mineral, rare earth,
      gati shakti, shipbuilding, port, coal, steel, textile, mining, petroleum, electricity, highway,
      railway, airport, electronics manufacturing, oil and gas`,
  },
  trade: {
    coreOf: ['RBI_B'],
    subjects: { ...ECONOMY, RBI_B: 'External Sector', CLAT_PG: 'International Law' },
    terms: `export, import, trade agreement, trade deal, bilateral trade, foreign trade, trade deficit,
      fta, cepa, ceta, tariff, wto, fdi, foreign direct investment, investment treaty, foreign
      exchange, forex, fema, authorised dealer, overseas investment, vostro,
      fcnr, voluntary retention route, non-resident, external commercial borrowing, current account deficit, balance of
      payments, remittance, imf, world bank, asian development bank, dgft`,
  },
  farming: {
    coreOf: ['NABARD_AB'],
    subjects: { ...RURAL, NABARD_AB: 'Agriculture' },
    terms: `agriculture, agricultural, agri, farmer, farming, crop, kharif, rabi, msp, support price,
      foodgrain, wheat, paddy, rice, pulses, oilseed, millet, sugarcane, cotton, seed, fertiliser, urea,
      irrigation, soil, horticulture, kisan, krishi, pmfby, icar, e-nam, pesticide, edible oil, apeda`,
  },
  alliedSectors: {
    coreOf: ['NABARD_AB'],
    subjects: { ...RURAL, NABARD_AB: 'Allied Sectors' },
    terms: `fisheries, fish, fishing, fishermen, aquaculture, seafood, matsya, pmmsy, dairy, milk,
      livestock, animal husbandry, poultry, cattle, bovine, fodder, gokul, beekeeping, sericulture, food
      processing, cold chain, agroforestry, forest produce, biogas, ethanol`,
  },
  ruralDevelopment: {
    coreOf: ['NABARD_AB'],
    subjects: { ...WELFARE, NABARD_AB: 'Rural Development' },
    terms: `rural, village, gramin, panchayat, panchayati, gram sabha, mgnrega, nrega, employment
      guarantee, nrlm, self-help group, shg, lakhpati didi, pmgsy, svamitva, land records, watershed,
      jal jeevan, khadi`,
  },
  ruralFinance: {
    coreOf: ['NABARD_AB'],
    subjects: {
      RBI_B: 'Banking and Regulation',
      NABARD_AB: 'Rural Finance and Cooperatives',
      UPSC_CSE: 'Economy',
    },
    terms: `nabard, cooperative, sahakar, pacs, credit societies, ncdc, regional rural bank, rrb, kisan
      credit card, kcc, priority sector, agricultural credit, farm loan, crop loan, interest subvention,
      producer organisation, fpo, agriculture infrastructure fund, ridf, lead bank, business correspondent`,
  },
  welfare: {
    coreOf: [],
    subjects: WELFARE,
    terms: `yojana, poverty, social security, pension, scheduled caste, scheduled tribe, tribal, pvtg,
      backward classes, minority, disability, transgender, senior citizen, women, gender, nutrition,
      poshan, anganwadi, food security, health, ayushman, disease, education, literacy, scholarship, skill,
      employment, housing, sanitation, street vendor`,
  },
  labourLaw: {
    coreOf: ['CLAT_PG'],
    subjects: { ...WELFARE, CLAT_PG: 'Labour and Environmental Law' },
    terms: `labour code, labour law, code on wages, code on social security, industrial relations,
      industrial dispute, minimum wage, gig, platform worker, unorganised, provident fund, epfo, esic,
      trade union, maternity benefit, child labour, bonded labour, occupational safety, workplace`,
  },
  environment: {
    coreOf: ['UPSC_CSE'],
    subjects: { UPSC_CSE: 'Environment', CLAT_PG: 'Labour and Environmental Law' },
    terms: `environment, environmental, climate, emission, carbon, net zero, biodiversity, wildlife,
      species, tiger, elephant, cheetah, lion, dolphin, wetland, ramsar, mangrove, forest, national park,
      sanctuary, biosphere, pollution, air quality, waste, green tribunal, renewable, solar, non-fossil,
      green hydrogen, biofuel, biogas, groundwater, conservation, unfccc`,
  },
  science: {
    coreOf: ['UPSC_CSE'],
    subjects: { UPSC_CSE: 'Science and Technology' },
    terms: `isro, space, satellite, launch vehicle, gaganyaan, chandrayaan, nuclear, reactor, quantum,
      semiconductor, artificial intelligence, ai, supercomputer, biotechnology, genome, vaccine,
      researcher, scientist, telescope, galaxy, deep ocean, 5g, 6g, anrf, csir, battery, nano, telecom`,
  },
  diplomacy: {
    coreOf: ['UPSC_CSE'],
    subjects: { UPSC_CSE: 'International Relations', CLAT_PG: 'International Law' },
    terms: `joint statement, list of outcomes, strategic partnership, bilateral, multilateral, state visit,
      official visit, treaty, united nations, security council, brics, g20, g7, asean, quad, sco, bimstec,
      european union, indo-pacific, global south, extradition, unclos, international law, ratification`,
  },
  security: {
    coreOf: ['UPSC_CSE'],
    subjects: { UPSC_CSE: 'Security' },
    terms: `defence, drdo, missile, military, army, navy, naval, air force, coast guard, submarine,
      frigate, special forces, terrorism, extremism, naxal, insurgency, border, cyber security,
      cybersecurity, cyber crime, national security, disaster management`,
  },
  heritage: {
    coreOf: ['UPSC_CSE'],
    subjects: { UPSC_CSE: 'History, Culture and Geography' },
    terms: `heritage, unesco, archaeological, excavation, monument, manuscript, inscription, relic,
      antiquity, buddha, buddhist, temple, classical language, dynasty, civilisation, freedom struggle,
      museum, akademi, geographical indication, gi tag, handloom, southwest monsoon, monsoon rainfall,
      monsoon season, el nino, glacier, earthquake,
      cyclone, geological, river`,
  },
  constitution: {
    coreOf: ['UPSC_CSE', 'CLAT_PG'],
    subjects: { ...POLITY, CLAT_PG: 'Constitutional Law' },
    terms: `the constitution, constitutional, constitution bench, article, fundamental right, basic
      structure, unconstitutional, writ, habeas corpus, foreigners act, nationality, official language,
      federalism, sixth schedule, seventh schedule, tenth schedule,
      citizenship, reservation, election, electoral, delimitation, representation of the people, census,
      free speech, privacy, legislature, legislator, parliamentary privilege, directive principle,
      assent, ordinance, statehood, autonomy, territorial authority,
      monsoon session, winter session, budget session, preamble, untouchability, strikes down`,
  },
  administration: {
    coreOf: ['CLAT_PG'],
    subjects: { ...POLITY, CLAT_PG: 'Administrative Law' },
    terms: `tribunal, natural justice, judicial review, delegated legislation, right to information, rti,
      lokpal, vigilance commission, ombudsman, civil services, public grievance, e-governance, statutory
      body, regulatory authority, data protection, it rules, jan vishwas, recruitment rules`,
  },
  criminalLaw: {
    coreOf: ['CLAT_PG'],
    subjects: { ...POLITY, CLAT_PG: 'Criminal Law' },
    terms: `criminal, crime, offence, nyaya sanhita, suraksha sanhita, sakshya, penal code, bail, arrest,
      accused, convict, prosecution, imprisonment, prison, undertrial, remission, pocso, juvenile justice,
      money laundering, pmla, uapa, ndps, forensic, trafficking, corruption, bribery`,
  },
  commercialLaw: {
    coreOf: ['CLAT_PG'],
    subjects: { ...POLITY, ...COMMERCIAL_LAW },
    terms: `arbitration, arbitral, arbitrator, contract act, commercial court, consumer protection, patent,
      copyright, trade mark, intellectual property, negotiable instruments, motor vehicles act,
      delayed payment`,
  },
  familyLaw: {
    coreOf: ['CLAT_PG'],
    subjects: { ...POLITY, CLAT_PG: 'Family and Property Law' },
    terms: `marriage, divorce, divorced, alimony, dowry, domestic violence, succession, inheritance,
      guardianship, surrogacy, personal law, civil code, waqf, family court, gift deed, maintenance and welfare,
      transfer of property, private
      property, enemy property, land acquisition, tenancy, rera`,
  },
  judiciary: {
    coreOf: ['CLAT_PG'],
    subjects: { ...POLITY, CLAT_PG: 'Judiciary and Jurisprudence' },
    terms: `court, judge, judiciary, judicial, chief justice, collegium, law commission, legal aid, legal
      services, nalsa, lok adalat, nyayalaya, ecourts, mediation, advocate, bar council, pendency, access
      to justice, litigation`,
  },
} satisfies Record<string, Theme>;

export type ThemeName = keyof typeof THEMES;
