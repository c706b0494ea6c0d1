import type { GlossaryEntry } from '../entry.ts';

export const COOPERATIVES: GlossaryEntry[] = [
  {
    names: ['National Bank for Agriculture and Rural Development', 'NABARD'],
    generic: true,
    what: 'The National Bank for Agriculture and Rural Development (NABARD) is the government-owned apex development bank for farming and the rural economy.',
    why: 'NABARD shapes the flow of rural credit, since it refinances lenders, funds States’ rural infrastructure, and supervises Regional Rural Banks and rural co-operative banks.',
    pointer:
      'NABARD is owned by the Government, not the RBI, and supervises rural banks that the RBI regulates.',
  },
  {
    names: ['Primary Agricultural Credit Society', 'PACS'],
    what: 'Primary Agricultural Credit Societies (PACS) are village-level co-operatives that form the lowest tier of the short-term co-operative credit structure.',
    why: 'PACS deal directly with farmers, so their financial health decides how well crop loans, inputs and other services reach the village.',
    pointer:
      'PACS form the village tier of cooperative credit, and lie outside the Banking Regulation Act.',
  },
  {
    names: [
      'Rural Cooperative Bank',
      'State Cooperative Bank',
      'District Central Cooperative Bank',
      'DCCB',
      'StCB',
    ],
    generic: true,
    what: 'State and district central co-operative banks are the upper tiers of the rural co-operative credit system, regulated by the RBI and supervised by NABARD.',
    why: 'Rural co-operative banks channel funds to village credit societies, so weakness in them cuts the flow of crop loans to small farmers.',
    pointer:
      'State and district cooperative banks are licensed by the RBI but inspected by NABARD.',
  },
  {
    names: ['National Cooperative Development Corporation'],
    ambiguousNames: ['NCDC'],
    context: /co-?operatives?\b/i,
    what: 'The National Cooperative Development Corporation (NCDC) is a statutory body under the Ministry of Cooperation that finances co-operative societies.',
    why: 'Co-operatives cannot easily raise capital from markets, so NCDC loans are a main source of funds for their processing, storage and marketing projects.',
    pointer:
      'The NCDC is a statutory corporation under the Ministry of Cooperation, not an arm of NABARD.',
  },
  {
    names: ['Multi-State Cooperative Society', 'MSCS', 'Cooperative Ombudsman'],
    what: 'A multi-State co-operative society serves members in more than one State and is registered with the Central Registrar under a central law.',
    why: 'Co-operatives within one State are a State subject, so multi-State societies are where the Centre directly regulates elections, audit and governance.',
    pointer:
      'Multi-State cooperatives come under the Central Registrar, while other cooperatives are a State subject.',
  },
  {
    names: ['Rural Infrastructure Development Fund', 'RIDF'],
    what: 'The Rural Infrastructure Development Fund is kept with NABARD and lends, mainly to State governments, for rural roads, bridges, irrigation and social projects.',
    why: 'The fund turns banks’ shortfalls in priority sector lending into cheap finance for the assets that villages need.',
    pointer:
      'The rural infrastructure fund is filled by banks that miss priority sector targets, not by the Budget.',
  },
  {
    names: ['Grain Storage Plan', 'storage capacity in PACS'],
    what: 'The grain storage plan for the co-operative sector builds godowns and related facilities at village credit societies by pooling existing central schemes.',
    why: 'Storage close to the farm cuts waste and transport costs, and lets farmers hold their crop instead of selling it at harvest.',
    pointer:
      'The grain storage plan has no separate outlay, since it draws on schemes such as the Agriculture Infrastructure Fund.',
  },
  {
    names: ['Bharat Taxi', 'Sahakar Taxi'],
    what: 'Bharat Taxi is a ride-hailing service run by a multi-State co-operative society, whose drivers can become its members and owners.',
    why: 'Private platforms keep a commission on each ride, so the service tests whether co-operative ownership can give gig workers better earnings and a say.',
    pointer: 'Bharat Taxi is run by a cooperative society, and is not a government company.',
  },
  {
    names: ['Tribhuvan Sahkari University', 'Tribhuvan', 'cooperative university'],
    what: 'Tribhuvan Sahkari University is the national university for co-operative education, created by an Act of Parliament out of the Institute of Rural Management Anand.',
    why: 'Many co-operatives fail for want of trained managers, so the university sets common courses and affiliates institutes across the country.',
    pointer:
      'The university is named after Tribhuvandas Patel, the founder of the Kaira milk union behind Amul.',
  },
  {
    names: ['Beej Sahakari Samiti', 'BBSSL'],
    what: 'Bharatiya Beej Sahakari Samiti Limited (BBSSL) is a national multi-State co-operative that produces and sells quality seed through co-operative societies, under the Bharat Beej brand.',
    why: 'Many farmers sow saved seed of falling quality, so certified seed raises yields, and growing it gives members extra income.',
    pointer:
      'Of the three new national cooperatives, BBSSL is for seeds, NCOL for organic produce and NCEL for exports.',
  },
  {
    names: ['National Cooperative Organics', 'NCOL', 'National Cooperative Exports', 'NCEL'],
    what: 'National Cooperative Organics Limited (NCOL) and National Cooperative Exports Limited (NCEL) are multi-State co-operatives that gather, brand and sell the produce of member societies.',
    why: 'A village society cannot afford certification or reach distant buyers alone, so a national body can win its farmers a better price.',
    pointer:
      'NCOL sells under the Bharat Organics brand, and both bodies are cooperatives, not government companies.',
  },
  {
    names: ['Sahara Refund'],
    what: 'The Sahara refund portal repays genuine depositors of the Sahara group’s multi-State co-operative societies, from money that the Supreme Court released to the Central Registrar.',
    why: 'Deposits in co-operative societies that are not banks have no insurance, so the case shows what weak oversight can cost small savers.',
    pointer: 'Multi-State credit societies answer to the Central Registrar, not to the RBI.',
  },
  {
    names: [
      'cooperative',
      'Ministry of Cooperation',
      'National Cooperation Policy',
      'Sahakar',
      'Sahkar',
    ],
    sector: true,
    what: 'A co-operative society is an enterprise that its members own and control democratically to meet shared needs, such as credit, inputs or marketing.',
    why: 'Co-operatives give small producers the benefits of scale, and are governed by State law unless they work in more than one State.',
    pointer:
      'Cooperatives are a State subject, forming one is a fundamental right, and promoting them is a Directive Principle.',
  },
];
