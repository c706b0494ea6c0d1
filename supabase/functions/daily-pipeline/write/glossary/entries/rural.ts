import type { GlossaryEntry } from '../entry.ts';

export const RURAL: GlossaryEntry[] = [
  {
    names: ['National Bank for Agriculture and Rural Development', 'NABARD'],
    generic: true,
    what: 'The National Bank for Agriculture and Rural Development (NABARD) is the government-owned apex development bank for farming and the rural economy.',
    why: 'NABARD shapes the flow of rural credit, since it refinances lenders, funds States’ rural infrastructure, and supervises Regional Rural Banks and rural co-operative banks.',
    pointer:
      'NABARD is owned by the Government, not the RBI, and supervises rural banks that the RBI regulates.',
  },
  {
    names: ['Primary Agricultural Credit Society', 'Primary Agricultural Credit Societies', 'PACS'],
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
    names: ['Multi-State Cooperative Society', 'Multi-State Cooperative Societies', 'MSCS'],
    what: 'A multi-State co-operative society serves members in more than one State and is registered with the Central Registrar under a central law.',
    why: 'Co-operatives within one State are a State subject, so multi-State societies are where the Centre directly regulates elections, audit and governance.',
    pointer:
      'Multi-State cooperatives come under the Central Registrar, while other cooperatives are a State subject.',
  },
  {
    names: ['National Rural Livelihoods Mission', 'NRLM', 'Lakhpati Didi'],
    what: 'The Deendayal Antyodaya Yojana-National Rural Livelihoods Mission (DAY-NRLM) organises poor rural women into self-help groups and links them to credit, skills and markets.',
    why: 'DAY-NRLM tackles poverty through women’s own institutions and enterprises, and is the base of the Lakhpati Didi drive to raise their incomes.',
    pointer:
      'The rural livelihoods mission works through women’s self-help groups, but belongs to the rural development ministry, not the women’s ministry.',
  },
  {
    names: ['Self-Help Group', 'SHG'],
    generic: true,
    what: 'A self-help group (SHG) is a small group of people, usually women, who save together and lend to one another from the pool.',
    why: 'Banks lend to self-help groups without collateral, a model pioneered by NABARD that brings formal credit to poor households.',
    pointer:
      'NABARD pioneered the linking of self-help groups to banks; such groups start with savings, whereas joint liability groups form mainly to borrow.',
  },
  {
    names: [
      'Mahatma Gandhi National Rural Employment Guarantee',
      'MGNREGA',
      'MGNREGS',
      'Mahatma Gandhi NREGA',
      'Mahatma Gandhi NREGS',
    ],
    generic: true,
    what: 'The Mahatma Gandhi National Rural Employment Guarantee Act (MGNREGA) was enacted to give rural households a legal right to paid manual work on demand.',
    why: 'MGNREGA made wage work a safety net in lean seasons, and is the benchmark against which its successor law is compared.',
  },
  {
    names: ['Guarantee for Rozgar and Ajeevika Mission', 'G RAM G', 'VB-GRAMG'],
    what: 'The Viksit Bharat Guarantee for Rozgar and Ajeevika Mission (Gramin), or VB-G RAM G, is the statutory rural wage employment guarantee enacted to replace MGNREGA.',
    why: 'A job guarantee supports rural incomes when farm work is scarce, and under VB-G RAM G the Centre and the States share its cost.',
    pointer:
      'The new rural job guarantee differs from MGNREGA in the days guaranteed and in how the Centre and States share the cost.',
  },
  {
    names: ['Pradhan Mantri Awas Yojana', 'Pradhan Mantri Awaas Yojana', 'PM Awas Yojana', 'PMAY'],
    what: 'The Pradhan Mantri Awas Yojana (PMAY) helps poorer households to build or buy a pucca house, through separate rural and urban schemes.',
    why: 'A permanent home with basic services improves health and security, and PMAY encourages ownership in the name of women.',
    pointer:
      'The rural and urban arms of PM Awas Yojana have different ministries, targets and assistance.',
  },
  {
    names: ['Gram Sadak Yojana', 'PMGSY'],
    what: 'The Pradhan Mantri Gram Sadak Yojana (PMGSY) builds and upgrades all-weather roads to rural habitations, and is overseen by the Ministry of Rural Development.',
    why: 'All-weather roads connect villages to markets, schools and hospitals, and open up work outside farming for rural households.',
    pointer: 'PMGSY belongs to the rural development ministry, not the road transport ministry.',
  },
  {
    names: ['Jal Jeevan Mission', 'JJM'],
    what: 'The Jal Jeevan Mission is the programme, run with the States, to give every rural household a working tap connection for safe drinking water.',
    why: 'Piped water reduces disease and the time that women spend fetching it, but lasts only if sources and village systems are maintained.',
    pointer:
      'The Jal Jeevan Mission is for rural homes and shares its cost with the States, while urban water supply comes under AMRUT.',
  },
  {
    names: [
      'Panchayati Raj Institution',
      'Gram Panchayat Development Plan',
      'Gram Swaraj Abhiyan',
      'RGSA',
      'Gram Sabha',
      'Rural Local Bodies',
    ],
    generic: true,
    what: 'Panchayati Raj Institutions are the elected rural local governments, at village, block and district level, that the Constitution provides for.',
    why: 'Panchayats bring planning close to the people, but their real power depends on the funds, functions and staff that each State devolves.',
    pointer:
      'The Eleventh Schedule lists panchayats’ subjects, but each State decides how many to devolve.',
  },
  {
    names: ['SVAMITVA'],
    what: 'SVAMITVA is a Ministry of Panchayati Raj scheme that maps the inhabited areas of villages by drone and gives owners property cards.',
    why: 'A clear record of ownership reduces disputes, lets villagers borrow against their homes and helps panchayats to assess property tax.',
    pointer:
      'SVAMITVA maps inhabited village land, not farmland, and belongs to the Ministry of Panchayati Raj.',
  },
  {
    names: ['Vibrant Villages Programme'],
    ambiguousNames: ['VVP'],
    what: 'The Vibrant Villages Programme is the home ministry’s scheme for roads, services and livelihoods in selected villages along India’s land borders.',
    why: 'The Vibrant Villages Programme links development with security, since it gives people reasons to stay in remote border areas.',
    pointer:
      'The Vibrant Villages Programme belongs to the home ministry; its first phase is centrally sponsored and its second is fully funded by the Centre.',
  },
  {
    names: ['BharatNet', 'Digital Bharat Nidhi'],
    what: 'BharatNet is the project to bring broadband to gram panchayats, paid for by Digital Bharat Nidhi, the fund for telecom services in underserved areas.',
    why: 'Rural broadband narrows the digital divide by bringing online government services, banking, education and telemedicine to villages.',
    pointer:
      'BharatNet is financed from Digital Bharat Nidhi, formerly the Universal Service Obligation Fund.',
  },
  {
    names: [
      'cooperative society',
      'cooperative societies',
      'cooperative sector',
      'National Cooperation Policy',
    ],
    generic: true,
    what: 'A co-operative society is an enterprise that its members own and control democratically to meet shared needs, such as credit, inputs or marketing.',
    why: 'Co-operatives give small producers the benefits of scale, and are governed by State law unless they work in more than one State.',
    pointer:
      'Cooperatives are a State subject, forming one is a fundamental right, and promoting them is a Directive Principle.',
  },
  {
    names: ['State Finance Commission'],
    what: 'A State Finance Commission is the constitutional body, appointed periodically by the Governor, that recommends how a State shares its revenue with panchayats and municipalities.',
    why: 'Local bodies raise little revenue of their own, so delay in forming or heeding a State Finance Commission weakens local government.',
    pointer:
      'A State Finance Commission is a constitutional body appointed by the Governor, not the President.',
  },
];
