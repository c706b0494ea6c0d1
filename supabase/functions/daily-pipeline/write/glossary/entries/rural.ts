import type { GlossaryEntry } from '../entry.ts';

export const RURAL: GlossaryEntry[] = [
  {
    names: ['National Rural Livelihoods Mission', 'NRLM', 'Lakhpati Didi', 'LokOS', 'eSaras'],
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
    what: 'The Mahatma Gandhi National Rural Employment Guarantee Act (MGNREGA) gave rural households a legal right to paid manual work on demand, until the VB-G RAM G Act was passed to replace it.',
    why: 'MGNREGA made wage work a safety net in lean seasons, and is the benchmark against which its successor law is compared.',
    pointer:
      'Under MGNREGA the Centre paid the whole of unskilled wages, whereas its successor shares that cost with the States.',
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
    why: 'The programme links development with security, since it gives people reasons to stay and work in remote border areas.',
    pointer:
      'The Vibrant Villages Programme belongs to the home ministry; its first phase is centrally sponsored and its second is fully funded by the Centre.',
  },
  {
    names: ['State Finance Commission'],
    what: 'A State Finance Commission is the constitutional body, appointed periodically by the Governor, that recommends how a State shares its revenue with panchayats and municipalities.',
    why: 'Local bodies raise little revenue of their own, so delay in forming or heeding a commission weakens local government.',
    pointer:
      'A State Finance Commission is a constitutional body appointed by the Governor, not the President.',
  },
  {
    names: [
      'Grameen Kaushalya Yojana',
      'DDU-GKY',
      'Rural Self Employment Training Institute',
      'RSETI',
    ],
    what: 'The rural development ministry trains poor rural youth for wage jobs under the Deen Dayal Upadhyaya Grameen Kaushalya Yojana (DDU-GKY), and for self-employment at bank-run institutes.',
    why: 'Farming cannot employ all of the rural young, so training is judged by how many find and keep other work.',
    pointer:
      'DDU-GKY is tied to placement and belongs to the rural development ministry, whereas PMKVY belongs to the skills ministry.',
  },
  {
    names: ['National Social Assistance Programme', 'NSAP'],
    what: 'The National Social Assistance Programme pays pensions to poor people who are old, widowed or disabled, and a lump sum to a poor family that loses its breadwinner.',
    why: 'The programme carries out the directive principle on public assistance, and most States add to its small payments.',
    pointer:
      'The social assistance pensions need no contribution, and belong to the rural development ministry.',
  },
  {
    names: ['Rashtriya Gram Swaraj Abhiyan', 'RGSA'],
    what: 'The Rashtriya Gram Swaraj Abhiyan is the centrally sponsored scheme that trains elected members and staff of panchayats and supports their offices and computers.',
    why: 'Panchayats now handle large grants and prepare their own plans, so the skills of their members decide how well that money is used.',
    pointer:
      'The Gram Swaraj Abhiyan builds panchayats’ capacity, whereas money for their works comes mainly from Finance Commission grants.',
  },
  {
    names: ['eGramSwaraj', 'e-Gram Swaraj', 'e-GramSwaraj', 'AuditOnline', 'SabhaSaar'],
    what: 'The panchayati raj ministry’s digital tools include eGramSwaraj for plans and accounts, AuditOnline for audits, and SabhaSaar for the minutes of village meetings.',
    why: 'Online records let villagers and higher governments see what a panchayat decided and spent, which makes misuse of grants harder.',
    pointer:
      'Panchayats are a State subject, so the Centre promotes its digital tools mainly through conditions on grants.',
  },
  {
    names: ['Gram Sabha'],
    generic: true,
    what: 'The gram sabha is the assembly of all the voters of a village panchayat, which approves its plans, selects beneficiaries and examines its accounts.',
    why: 'The assembly is the Constitution’s one organ of direct democracy, and it holds the panchayat to account only if people attend.',
    pointer:
      'The gram sabha consists of registered voters and is not elected, and State law decides its powers.',
  },
  {
    names: ['Rural Local Body', 'XV FC', 'untied grant'],
    ambiguousNames: ['RLB'],
    what: 'Finance Commission grants to rural local bodies are paid through the States, partly untied for local needs and partly tied to services such as water and sanitation.',
    why: 'Panchayats raise little revenue of their own, so these grants are their main funds, and conditions on elections and audits encourage better governance.',
    pointer:
      'Untied grants may be spent on local needs in the Eleventh Schedule’s subjects, but not on salaries.',
  },
  {
    names: ['Aspirational District', 'Aspirational Block'],
    what: 'The Aspirational Districts and Blocks programmes are NITI Aayog’s effort to speed up progress in the least developed areas, in health, education, farming and basic services.',
    why: 'National averages hide pockets of deprivation, so the programmes converge existing schemes there and rank areas by how fast they improve.',
    pointer:
      'Aspirational districts are ranked by their improvement, not by their level of development.',
  },
  {
    names: ['Atmanirbhar Panchayat', 'Own Source Revenue', 'Own Sources of Revenue'],
    ambiguousNames: ['OSR'],
    what: 'A panchayat’s own source revenue is what it raises itself from taxes, fees and its assets, under powers that the State legislature gives it.',
    why: 'Most panchayats depend almost wholly on grants, so raising their own money lets them set their own priorities and makes them more answerable to residents.',
    pointer:
      'The Constitution gives panchayats no tax directly, and leaves it to State law to assign them any.',
  },
  {
    names: ['land records', 'DILRMP', 'ULPIN', 'Bhu-Aadhaar', 'NAKSHA', 'Land Resources'],
    sector: true,
    what: 'Land records are kept by the States, and the Centre funds their digitisation, with maps, registration and a unique number for each plot.',
    why: 'Unclear records cause a large share of India’s civil disputes, and keep owners from borrowing against land or claiming benefits.',
    pointer:
      'Land titles in India are presumptive, so registering a sale deed does not guarantee ownership.',
  },
  {
    names: [
      'panchayat',
      'Panchayati Raj',
      'local self government',
      'Gram Panchayat Development Plan',
    ],
    sector: true,
    what: 'Panchayats are the elected rural local governments, at village, block and district level, that the Constitution provides for.',
    why: 'Local government brings planning close to the people, but its real power depends on the funds, functions and staff that each State chooses to devolve.',
    pointer:
      'The Eleventh Schedule lists panchayats’ subjects, but each State decides how many to devolve.',
  },
  {
    names: ['rural', 'village', 'Rural Development'],
    sector: true,
    generic: true,
    what: 'Most Indians live in villages, and the Centre’s rural programmes cover wage work, housing, roads, livelihoods and pensions, with the States sharing the cost.',
    why: 'Better services and work outside farming raise rural incomes, reduce distress migration and support demand in the whole economy.',
    pointer:
      'States share the cost of a centrally sponsored scheme, whereas the Centre alone pays for a central sector scheme.',
  },
];
