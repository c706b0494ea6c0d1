import type { Subject } from './subject.ts';

export const RURAL: Subject[] = [
  [
    'minimum support price, MSP',
    'Minimum support prices are recommended by [the CACP|the FCI|NAFED|NITI Aayog].',
    'The Centre fixes a Fair and Remunerative Price, in place of a minimum support price, for [sugarcane|cotton|groundnut|copra].',
  ],
  [
    'kisan credit card, KCC',
    'The Kisan Credit Card gives a farmer [a revolving line of credit|a fixed yearly income transfer|insurance against crop loss|an assured price for the crop].',
  ],
  [
    'kisan samman, pm-kisan',
    'The cost of PM-KISAN is borne by [the Centre alone|the States alone|the Centre and the States|NABARD].',
  ],
  [
    'fasal bima, PMFBY',
    'Under the Pradhan Mantri Fasal Bima Yojana, the cap on a farmer’s premium is lowest for [rabi food crops|kharif food crops|cash crops|horticultural crops].',
    'Enrolment in the Pradhan Mantri Fasal Bima Yojana is [voluntary for all farmers|compulsory for all farmers|compulsory for borrowers|closed to tenant farmers].',
  ],
  [
    'soil health',
    'A Soil Health Card advises a farmer on [the fertilisers that a field needs|the market value of a field|the price that a crop will fetch|the loan that a field can secure].',
  ],
  [
    'farmer producer, FPO',
    'A farmers’ producer company is registered under the [Companies Act|Indian Trusts Act|Societies Registration Act|APMC Act].',
  ],
  [
    'ICAR, council of agricultural research, krishi vigyan',
    'Krishi Vigyan Kendras are funded by [ICAR|NABARD|CSIR|APEDA].',
  ],
  [
    'edible oil, oilseed, oil palm',
    'The edible oil that India has long imported the most is [palm oil|mustard oil|groundnut oil|olive oil].',
  ],
  ['pulses', 'The pulse that India produces the most is [gram|tur|urad|moong].'],
  [
    'organic farming, paramparagat, PKVY',
    'The Paramparagat Krishi Vikas Yojana promotes [organic farming|micro-irrigation|farm mechanisation|crop insurance].',
  ],
  [
    'natural farming',
    'In natural farming, Beejamrit is used to [treat seed|kill weeds|ripen fruit|feed cattle].',
  ],
  [
    'fertili[sz]er',
    'The Nutrient Based Subsidy does not cover [urea|DAP|muriate of potash|single superphosphate].',
  ],
  [
    'national agriculture market, e-?NAM',
    'The lead agency for the National Agriculture Market (e-NAM) is [SFAC|NAFED|FCI|APEDA].',
  ],
  ['kharif, rabi', 'India’s main rabi oilseed is [mustard|soybean|groundnut|castor].'],
  [
    'matsya sampada, PMMSY, fisheries, aquaculture, seafood',
    'Most of India’s fish production comes from [inland waters|coastal waters|deep-sea waters|international waters].',
    'India’s largest seafood export by value is frozen [shrimp|yellowfin tuna|lobster|cuttlefish].',
    'The State that produces the most fish is [Andhra Pradesh|West Bengal|Gujarat|Tamil Nadu].',
  ],
  [
    'gokul mission',
    'The Rashtriya Gokul Mission works on indigenous breeds of [cattle and buffalo|sheep and goats|camels and horses|poultry and ducks].',
  ],
  [
    'dairy, milk',
    'The National Dairy Development Board has its headquarters at [Anand|Karnal|Pune|Bareilly].',
  ],
  [
    'livestock, animal husbandry',
    'Foot-and-mouth disease in livestock is caused by a [virus|bacterium|fungus|worm].',
  ],
  [
    'APEDA',
    'APEDA works under the Ministry of [Commerce and Industry|Agriculture and Farmers Welfare|Food Processing Industries|Cooperation].',
  ],
  [
    'food security act, public distribution, NFSA',
    'Under the Antyodaya Anna Yojana, foodgrain is allotted per [household|family member|adult member|earning member].',
  ],
  [
    'primary agricultural credit, PACS',
    'The lowest tier of the short-term co-operative credit structure is made up of [primary agricultural credit societies|district central co-operative banks|regional rural banks|primary land development banks].',
  ],
  [
    'rural co-?operative bank, central co-?operative bank, DCCB',
    'State and district central co-operative banks are inspected by [NABARD|SIDBI|NCDC|NAFSCOB].',
  ],
  [
    'multi[ -]state co-?operative, MSCS',
    'A multi-State co-operative society is registered by the [Central Registrar|Registrar of Companies|Registrar of its home State|Reserve Bank of India].',
  ],
  [
    'co-?operative societ\\w+, co-?operatives, co-?operative sector, co-?operative institution',
    'Co-operative societies that work within one State fall under the [State List|Union List|Concurrent List|residuary powers].',
    'The right to form co-operative societies is a [fundamental right|purely statutory right|right held only by farmers|right that each State grants].',
  ],
  [
    'rural livelihood, NRLM, self[ -]help group, SHG',
    'The programme that links self-help groups with banks was pioneered by [NABARD|SIDBI|NITI Aayog|NCDC].',
    'The National Rural Livelihoods Mission replaced the [Swarnajayanti Gram Swarozgar Yojana|Sampoorna Grameen Rozgar Yojana|National Social Assistance Programme|Indira Awaas Yojana].',
  ],
  [
    'VB-G RAM G, MGNREGA, employment guarantee',
    'India’s rural employment guarantee is a promise of [unskilled manual work|skilled work in a factory|a salaried government post|a loan to start a business].',
  ],
  [
    'awaa?s yojana, PMAY',
    'The rural arm of the Pradhan Mantri Awas Yojana is run by the Ministry of [Rural Development|Housing and Urban Affairs|Social Justice and Empowerment|Agriculture and Farmers Welfare].',
  ],
  [
    'gram sadak, PMGSY',
    'The unit that the Pradhan Mantri Gram Sadak Yojana connects by road is the [habitation|revenue village|gram panchayat|block].',
  ],
  [
    'jal jeevan, JJM',
    'The Jal Jeevan Mission aims to bring [tap water to rural homes|tap water to urban homes|canal water to every farm|sewers to small towns].',
  ],
  [
    'ground ?water',
    'Most of the groundwater drawn in India goes to [irrigation|manufacturing|household use|power plants].',
  ],
  [
    'interlinking of rivers, ken[–-]betwa',
    'The Ken-Betwa link will submerge part of the tiger reserve at [Panna|Kanha|Pench|Bandhavgarh].',
  ],
  [
    'svamitva',
    'SVAMITVA uses drones to map [inhabited village land|standing crops|reserved forest land|urban slums].',
  ],
  [
    'gram sabha',
    'A Gram Sabha is made up of a village’s [registered voters|elected ward members|heads of households|resident landowners].',
  ],
  [
    'panchayat\\w*',
    'The subjects that States may devolve to panchayats are listed in the [Eleventh Schedule|Twelfth Schedule|Seventh Schedule|Ninth Schedule].',
    'Elections to panchayats are conducted by the [State Election Commission|Election Commission of India|State Delimitation Commission|District Planning Committee].',
  ],
];
