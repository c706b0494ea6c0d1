import type { Subject } from './subject.ts';

export const SCIENCE: Subject[] = [
  [
    'green hydrogen',
    'Green hydrogen is made mainly by [splitting water with renewable power|reforming natural gas with steam|gasifying coal and storing the carbon|cracking naphtha in refineries].',
  ],
  [
    'ethanol',
    'Second-generation ethanol is made from [crop residue|sugarcane juice|damaged foodgrain|cane molasses].',
  ],
  ['biogas, CBG', 'Compressed biogas is mostly [methane|propane|butane|hydrogen].'],
  [
    'carbon credit, carbon market',
    'The administrator of India’s Carbon Credit Trading Scheme is the [Bureau of Energy Efficiency|Central Pollution Control Board|Grid Controller of India|Central Electricity Authority].',
  ],
  [
    'solar (?:power|energy|capacity), renewable energy, non-fossil',
    'The largest part of India’s non-fossil power capacity is [solar|wind|hydro|nuclear].',
  ],
  [
    'climate change, paris agreement, climate resilien\\w+',
    'Nationally Determined Contributions are pledges made under the [Paris Agreement|Kyoto Protocol|Montreal Protocol|Ramsar Convention].',
  ],
  [
    'ozone',
    'Most of the atmosphere’s ozone lies in the [stratosphere|troposphere|mesosphere|thermosphere].',
    'Substances that deplete the ozone layer are phased out under the [Montreal Protocol|Kyoto Protocol|Nagoya Protocol|Cartagena Protocol].',
  ],
  [
    'tiger',
    'The National Tiger Conservation Authority was set up under the [Wild Life (Protection) Act|Environment (Protection) Act|Biological Diversity Act|Indian Forest Act].',
  ],
  [
    'biodiversity, biological diversity',
    'The sharing of benefits from genetic resources is the subject of the [Nagoya Protocol|Cartagena Protocol|Kyoto Protocol|Montreal Protocol].',
  ],
  [
    'ramsar, wetland',
    'The Montreux Record lists [Ramsar sites under ecological threat|wetlands that two or more countries share|endangered migratory birds|natural World Heritage Sites].',
    'The Ramsar Convention is named after a city in [Iran|Iraq|Oman|Egypt].',
  ],
  [
    'ganga, gange',
    'The National Ganga Council is chaired by the [Prime Minister|Jal Shakti Minister|Environment Minister|President].',
  ],
  [
    'pollution, air quality',
    'The Central Pollution Control Board was set up under the law on [water pollution|air pollution|forest conservation|public liability].',
  ],
  [
    'IMD, meteorolog\\w+, weather, mausam',
    'The India Meteorological Department comes under the Ministry of [Earth Sciences|Science and Technology|Environment, Forest and Climate Change|Agriculture and Farmers Welfare].',
  ],
  [
    'monsoon (?:rainfall|forecast|science), el ni[nñ]o',
    'El Niño is an unusual warming of the [central and eastern Pacific|western Indian Ocean|northern Atlantic|Bay of Bengal].',
  ],
  [
    'disaster, SDRF, NDMA',
    'The National Disaster Management Authority is chaired by the [Prime Minister|Home Minister|Cabinet Secretary|Defence Minister].',
  ],
  [
    'exclusive economic zone, EEZ, blue economy',
    'In its exclusive economic zone, a coastal state has [sovereign rights over resources|the same sovereignty as on its land|the right to bar all foreign ships|no more rights than other states].',
  ],
  [
    'deep ocean, samudrayaan',
    'The Samudrayaan project is building a [crewed submersible|polar research ship|nuclear-powered submarine|floating container port].',
  ],
  [
    'GAGAN, NavIC',
    'GAGAN was developed by ISRO with the [Airports Authority of India|Indian Air Force|Survey of India|India Meteorological Department].',
  ],
  [
    'ISRO, space sector, satellite, IN-SPACe',
    'Private space activities in India are authorised by [IN-SPACe|NSIL|Antrix Corporation|DRDO].',
  ],
  [
    'semiconductor',
    'The India Semiconductor Mission comes under the Ministry of [Electronics and Information Technology|Science and Technology|Heavy Industries|Commerce and Industry].',
  ],
  [
    'indiaai, artificial intelligence, AI',
    'Large artificial intelligence models are trained mostly on [graphics processing units|central processing units|quantum processing units|microcontrollers].',
  ],
  [
    'quantum',
    'The National Quantum Mission is run by the Department of [Science and Technology|Atomic Energy|Telecommunications|Scientific and Industrial Research].',
  ],
  [
    'anusandhan, ANRF',
    'The Governing Board of the Anusandhan National Research Foundation is headed by the [Prime Minister|Principal Scientific Adviser|Education Minister|President of India].',
  ],
  [
    'nuclear',
    'The third stage of India’s nuclear power programme is meant to draw on its reserves of [thorium|lithium|radium|zirconium].',
    'The safety of India’s nuclear power plants is regulated by the [AERB|NPCIL|CERC|CEA].',
  ],
  [
    'genetically modified, transgenic',
    'The environmental release of genetically modified crops is appraised by the [GEAC|ICAR|FSSAI|CACP].',
  ],
  [
    'traditional knowledge, TKDL',
    'The Traditional Knowledge Digital Library was built to prevent [wrongful patents|the sale of fake drugs|the smuggling of plants|online piracy].',
  ],
  [
    'CERT-In, cyber ?security',
    'CERT-In draws its powers from the [Information Technology Act|Official Secrets Act|Telecommunications Act|National Security Act].',
  ],
  [
    'cyber ?crime, I4C, cyber fraud',
    'The Indian Cyber Crime Coordination Centre comes under the Ministry of [Home Affairs|Electronics and Information Technology|Communications|Law and Justice].',
  ],
  [
    'defence acquisition',
    'The Defence Acquisition Council is chaired by the [Defence Minister|Prime Minister|Chief of Defence Staff|Defence Secretary].',
  ],
  [
    'DRDO, missile',
    'India developed the BrahMos missile jointly with [Russia|Israel|France|Japan].',
  ],
];
