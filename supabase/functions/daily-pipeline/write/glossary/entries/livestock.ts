import type { GlossaryEntry } from '../entry.ts';

export const LIVESTOCK: GlossaryEntry[] = [
  {
    names: ['Matsya Sampada Yojana', 'PMMSY'],
    what: 'The Pradhan Mantri Matsya Sampada Yojana (PMMSY) is the Centre’s main fisheries scheme, covering production, post-harvest infrastructure and the welfare of fishers.',
    why: 'Fisheries and aquaculture are among the fastest-growing parts of the farm economy, supporting coastal and inland livelihoods and earning export income.',
    pointer:
      'PMMSY has both central sector and centrally sponsored parts, and belongs to the Department of Fisheries, not the agriculture ministry.',
  },
  {
    names: ['Fisheries and Aquaculture Infrastructure Development Fund', 'FIDF'],
    what: 'The Fisheries and Aquaculture Infrastructure Development Fund (FIDF) offers concessional loans for fishing harbours, landing centres, cold chains and similar facilities.',
    why: 'Fish spoils quickly, so better landing and storage facilities cut losses after the catch and raise the prices that fishers receive.',
    pointer: 'FIDF works through concessional loans, whereas PMMSY gives subsidies.',
  },
  {
    names: ['Rashtriya Gokul Mission'],
    what: 'The Rashtriya Gokul Mission works to conserve indigenous breeds of cattle and buffalo and to improve their genetics through modern breeding.',
    why: 'India is the largest producer of milk but its yield per animal is low, so better breeds directly raise small dairy farmers’ incomes.',
    pointer:
      'The Rashtriya Gokul Mission is for cattle and buffaloes, while sheep, goats, pigs and poultry come under the National Livestock Mission.',
  },
  {
    names: ['National Livestock Mission'],
    what: 'The National Livestock Mission supports enterprise and breed improvement in poultry, sheep, goats and pigs, along with feed and fodder development.',
    why: 'Livestock gives landless and small farmers a regular income and a cushion against crop failure, while shortage of fodder limits its growth.',
    pointer:
      'The National Livestock Mission covers poultry, sheep, goats, pigs and fodder, while cattle breeding comes under the Rashtriya Gokul Mission.',
  },
  {
    names: [
      'National Dairy Development Board',
      'NDDB',
      'National Programme for Dairy Development',
      'dairy cooperative',
    ],
    what: 'Dairy co-operatives collect, process and market their members’ milk, with support from the National Dairy Development Board, the statutory body that led Operation Flood.',
    why: 'Dairy co-operatives give small producers, many of them women, an assured buyer and a large share of what the consumer pays.',
    pointer: 'NDDB is a statutory body based at Anand, and is the one that ran Operation Flood.',
  },
  {
    names: ['Matsya Kisan Samridhi Sah-Yojana', 'PM-MKSSY', 'PMMKSSY'],
    what: 'The Pradhan Mantri Matsya Kisan Samridhi Sah-Yojana (PM-MKSSY) is a fisheries sub-scheme that registers fish workers and small enterprises and rewards insurance and better value chains.',
    why: 'Most of the sector is informal, so a digital identity is the first step to bank credit and insurance.',
    pointer:
      'PM-MKSSY is a Central Sector sub-scheme of PMMSY, and is partly financed by the World Bank.',
  },
  {
    names: [
      'deep-sea fishing',
      'Fisheries in the High Seas',
      'Access Pass',
      'Sustainable Harnessing of Fisheries',
    ],
    what: 'Deep-sea fishing takes place beyond territorial waters, in India’s exclusive economic zone and on the high seas, where the Centre authorises the vessels.',
    why: 'Waters near the shore are heavily fished, so moving outward to stocks such as tuna can raise incomes and exports if catches are monitored.',
    pointer:
      'States regulate fishing within territorial waters, and the Union regulates it beyond them.',
  },
  {
    names: ['Animal Husbandry Infrastructure Development Fund', 'AHIDF'],
    what: 'The Animal Husbandry Infrastructure Development Fund subsidises the interest on loans for dairy and meat processing, animal feed plants and breeding farms.',
    why: 'Much of India’s milk and meat is sold unprocessed, so more plants mean steadier buyers for farmers and safer food.',
    pointer:
      'The animal husbandry fund gives interest subvention on bank loans, and is open to private firms as well as cooperatives.',
  },
  {
    names: ['Marine Products Export Development Authority', 'MPEDA'],
    generic: true,
    what: 'The Marine Products Export Development Authority (MPEDA) is the statutory body under the commerce ministry that promotes and regulates India’s seafood exports.',
    why: 'Exports depend heavily on frozen shrimp and on a few markets, so quality standards, traceability and more processing decide their growth.',
    pointer:
      'MPEDA, based in Kochi, comes under the commerce ministry, not the Department of Fisheries.',
  },
  {
    names: ['Livestock Census'],
    what: 'The Livestock Census is the count of India’s domestic animals and poultry, by species and breed, which the animal husbandry department makes with the States about every five years.',
    why: 'Plans for vaccination, fodder and the conservation of native breeds all rest on its figures.',
    pointer: 'Cattle are the most numerous of India’s livestock, followed by goats and buffaloes.',
  },
  {
    names: [
      'veterinary',
      'animal disease',
      'Foot and Mouth Disease',
      'Livestock Health',
      'animal health',
    ],
    sector: true,
    what: 'Animal health is a State subject, which the Centre supports by funding mass vaccination, disease surveillance and mobile veterinary units.',
    why: 'Disease cuts milk and meat output, shuts export markets and can spread to people, and the loss of one animal can ruin a poor household.',
    pointer:
      'Foot and mouth disease is viral, whereas brucellosis is bacterial and can infect people.',
  },
  {
    names: [
      'fishery',
      'fish',
      'fishing',
      'fisher',
      'fishermen',
      'aquaculture',
      'aqua',
      'seafood',
      'shrimp',
      'seaweed',
    ],
    sector: true,
    what: 'India is the second largest producer of fish, most of it from inland waters and farms, and frozen shrimp leads its seafood exports.',
    why: 'Fishing supports millions of households with little or no land, whose incomes depend on healthy stocks, cold chains and safety at sea.',
    pointer:
      'Fisheries in inland and territorial waters are a State subject, while fishing beyond them falls to the Union.',
  },
  {
    names: ['dairy', 'livestock', 'milk', 'cattle', 'poultry', 'fodder', 'Animal Husbandry'],
    sector: true,
    what: 'India is the world’s largest producer of milk, most of it from households that keep only a few animals.',
    why: 'Livestock gives small farmers and landless families a steady income through the year, and cushions them when a crop fails or its price falls.',
    pointer:
      'India leads in total milk output but not in yield per animal, and milk has no minimum support price.',
  },
];
