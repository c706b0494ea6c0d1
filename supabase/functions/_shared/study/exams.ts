export const EXAM_IDS = ['RBI_B', 'SEBI_A', 'NABARD_AB', 'UPSC_CSE', 'CLAT_PG'] as const;
export type ExamId = (typeof EXAM_IDS)[number];

/** 3 is the highest. */
export type Importance = 1 | 2 | 3;

/** An exam's subjects label its topics and are the sections of its tests. */
export const EXAMS = {
  RBI_B: {
    name: 'RBI Grade B',
    focus: 'Monetary policy, banking and the economy',
    subjects: [
      'Monetary Policy',
      'Banking and Regulation',
      'Financial Markets',
      'Growth and Fiscal Policy',
      'External Sector',
      'Social Issues and Schemes',
      'General Awareness',
    ],
  },
  SEBI_A: {
    name: 'SEBI Grade A',
    focus: 'Securities markets, company law and finance',
    subjects: [
      'Securities Markets',
      'Companies Act and Governance',
      'Finance',
      'Economics',
      'Commerce and Accountancy',
      'General Awareness',
    ],
  },
  NABARD_AB: {
    name: 'NABARD Grade A/B',
    focus: 'Farming, rural development and credit',
    subjects: [
      'Agriculture',
      'Allied Sectors',
      'Rural Development',
      'Rural Finance and Cooperatives',
      'Economic and Social Issues',
      'General Awareness',
    ],
  },
  UPSC_CSE: {
    name: 'UPSC CSE',
    focus: 'Polity, economy, environment and the world',
    subjects: [
      'Polity and Governance',
      'Economy',
      'Environment',
      'Science and Technology',
      'International Relations',
      'Security',
      'Society and Schemes',
      'History, Culture and Geography',
    ],
  },
  CLAT_PG: {
    name: 'CLAT PG',
    focus: 'Judgments, Acts, Bills and treaties',
    subjects: [
      'Constitutional Law',
      'Criminal Law',
      'Administrative Law',
      'Commercial and Tax Law',
      'Family and Property Law',
      'Labour and Environmental Law',
      'International Law',
      'Judiciary and Jurisprudence',
    ],
  },
} as const satisfies Record<ExamId, { name: string; focus: string; subjects: readonly string[] }>;
