import type { ExamId, EXAMS } from '../../../_shared/study/exams.ts';
import { countMatches } from '../text/patterns.ts';
import { type Theme, THEMES } from './themes.ts';

type Heads<Exam extends ExamId> = Partial<
  Record<Theme | (typeof EXAMS)[Exam]['subjects'][number], string>
>;

/** Model-written. For each exam and paper: the head of the syllabus that takes a theme, or else a whole subject. */
const SYLLABI: { [Exam in ExamId]: Record<string, Heads<Exam>> } = {
  RBI_B: {
    'the Finance and Management paper': {
      'Banking and Regulation': 'the banking system and its regulation',
      'Financial Markets': 'financial markets',
      payments: 'digital payments',
      nonBanks: 'the non-banking system',
      bankRisk: 'financial risk management',
      inclusion: 'financial inclusion',
      derivatives: 'derivatives',
    },
    'the ESI paper': {
      'Monetary Policy': 'monetary policy',
      'Growth and Fiscal Policy': 'growth and development',
      'External Sector': 'globalisation and the external sector',
      'Social Issues and Schemes': 'poverty alleviation and social justice',
      monetaryPolicy: 'monetary policy',
      inflation: 'inflation and monetary policy',
      nationalIncome: 'the measurement of growth',
      budget: 'fiscal policy and the Union Budget',
      tax: 'public finance',
      trade: 'export-import policy',
      forex: 'the balance of payments',
      groupings: 'regional economic cooperation',
      industry: 'industrial policy',
      jobs: 'employment generation',
      labour: 'labour policy',
      health: 'human development',
      education: 'human development',
      women: 'gender issues',
      tribes: 'social justice',
      livelihoods: 'poverty alleviation',
      crops: 'Indian agriculture',
      farmPrices: 'Indian agriculture',
      fisheries: 'agriculture and allied sectors',
      livestock: 'agriculture and allied sectors',
      climate: 'sustainable development',
      energy: 'sustainable development',
    },
    'Phase I': { 'General Awareness': 'General Awareness' },
  },
  SEBI_A: {
    'the Finance section': {
      'Securities Markets': 'financial markets and their regulation',
      Finance: 'recent developments in the financial sector',
      derivatives: 'derivatives',
      inclusion: 'financial inclusion',
      payments: 'the use of technology in finance',
      tax: 'direct and indirect taxes',
      budget: 'fiscal policy',
      competition: 'the role of regulatory bodies',
    },
    'the Economics section': {
      Economics: 'the wider economy',
      inflation: 'inflation',
      nationalIncome: 'national income',
      monetaryPolicy: 'monetary policy',
      trade: 'the balance of payments',
      forex: 'foreign exchange markets',
      nonBanks: 'non-banking financial institutions',
    },
    'the second paper of both phases': {
      'Companies Act and Governance': 'company law',
      'Commerce and Accountancy': 'commerce and accountancy',
    },
    'Phase I': { 'General Awareness': 'General Awareness' },
  },
  NABARD_AB: {
    'the ARD paper': {
      Agriculture: 'Indian agriculture',
      'Allied Sectors': 'allied activities',
      'Rural Development': 'rural programmes',
      crops: 'agronomy and field crops',
      farmPrices: 'farm prices and marketing',
      soil: 'soil and its conservation',
      irrigation: 'water resources and irrigation',
      horticulture: 'plantation and horticulture',
      foodProcessing: 'post-harvest management',
      livestock: 'animal husbandry',
      fisheries: 'fisheries',
      panchayats: 'Panchayati Raj',
      livelihoods: 'rural livelihood programmes',
      climate: 'ecology and climate change',
      wildlife: 'forestry and ecology',
    },
    'the ESI paper': {
      'Rural Finance and Cooperatives': 'rural banking and financial institutions',
      'Economic and Social Issues': 'growth and social development',
      cooperatives: 'co-operatives and rural institutions',
      inclusion: 'rural credit',
      inflation: 'inflation',
      trade: 'globalisation',
      industry: 'industry',
      jobs: 'employment generation',
      education: 'education',
      women: 'gender issues',
      tribes: 'social justice',
    },
    'Phase I': { 'General Awareness': 'General Awareness' },
  },
  UPSC_CSE: {
    'GS Paper I': {
      'History, Culture and Geography': 'heritage, history and geography',
      heritage: 'art and culture',
    },
    'GS Paper II': {
      'Polity and Governance': 'polity and governance',
      'International Relations': 'India’s foreign relations',
      'Society and Schemes': 'welfare schemes',
      parliament: 'the working of Parliament',
      courts: 'the judiciary and tribunals',
      legalAid: 'access to justice',
      disputes: 'dispute redressal',
      elections: 'elections',
      federalism: 'Centre-State relations',
      panchayats: 'devolution to local bodies',
      health: 'health and nutrition',
      education: 'education',
      women: 'schemes and laws for vulnerable sections',
      tribes: 'schemes and laws for vulnerable sections',
      livelihoods: 'poverty and rural livelihoods',
      groupings: 'regional and global groupings',
    },
    'GS Paper III': {
      Economy: 'the Indian economy',
      Environment: 'the environment',
      'Science and Technology': 'science and technology',
      Security: 'security',
      budget: 'government budgeting',
      tax: 'the mobilisation of resources',
      inclusion: 'inclusive growth',
      industry: 'industrial policy',
      infrastructure: 'transport infrastructure',
      energy: 'energy',
      jobs: 'growth and employment',
      crops: 'crops and cropping patterns',
      farmPrices: 'support prices and farm marketing',
      irrigation: 'water and irrigation',
      foodProcessing: 'food processing',
      livestock: 'the economics of animal-rearing',
      fisheries: 'the economics of animal-rearing',
      climate: 'climate change',
      wildlife: 'conservation',
      pollution: 'pollution',
      disasters: 'disaster management',
      space: 'space technology',
      computing: 'IT and computing',
      cyber: 'cyber security',
    },
  },
  CLAT_PG: {
    'constitutional law': {
      'Constitutional Law': 'rights and the powers of the State',
      speech: 'freedom of speech',
      equality: 'equality',
      federalism: 'the federal scheme',
      parliament: 'the legislature',
      elections: 'elections',
      panchayats: 'local government',
      legalAid: 'access to justice',
      tribes: 'safeguards for weaker sections',
      courts: 'courts and tribunals',
    },
    'criminal law': { 'Criminal Law': 'offences and procedure', arrest: 'arrest and bail' },
    'administrative law': { 'Administrative Law': 'the control of executive power' },
    '': {
      'Commercial and Tax Law': 'commercial and tax law',
      'Family and Property Law': 'family and property law',
      'Labour and Environmental Law': 'labour and environmental law',
      'Judiciary and Jurisprudence': 'the administration of justice',
      tax: 'tax law',
      insolvency: 'company and insolvency law',
      labour: 'labour and industrial law',
      wildlife: 'environmental law',
      pollution: 'environmental law',
    },
    'public international law': { 'International Law': 'treaties and institutions' },
  },
};

const MENTIONS_OF_A_THEME = 4;
const isTheme = (key: string): key is Theme => key in THEMES;

/** Where a topic sits for an exam, as in "fisheries in the ARD paper". */
export function placeOf(examId: ExamId, subject: string, title: string, text: string): string {
  const fitOf = (key: string) =>
    isTheme(key)
      ? 3 * countMatches(title, THEMES[key]) + countMatches(text, THEMES[key])
      : (MENTIONS_OF_A_THEME - 0.5) * Number(key === subject);
  const [best] = Object.entries(SYLLABI[examId])
    .flatMap(([paper, heads]) =>
      Object.entries<string>(heads).map(([key, head]) => ({
        place: paper ? `${head} in ${paper}` : head,
        fit: fitOf(key),
      })),
    )
    .filter(({ fit }) => fit > MENTIONS_OF_A_THEME - 1)
    .sort((a, b) => b.fit - a.fit);
  return best?.place ?? subject;
}
