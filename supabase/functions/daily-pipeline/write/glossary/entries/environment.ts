import type { GlossaryEntry } from '../entry.ts';

export const ENVIRONMENT: GlossaryEntry[] = [
  {
    names: [
      'Paris Agreement',
      'Nationally Determined Contribution',
      'UNFCCC',
      'Framework Convention on Climate Change',
    ],
    what: 'The Paris Agreement is the treaty under the United Nations climate convention in which each country sets its own climate pledge, called a nationally determined contribution.',
    why: 'India’s pledges under the Paris Agreement drive its policy on clean energy, while it presses richer countries for finance and technology.',
    pointer:
      'Each country sets its own Paris targets, and India’s are framed in emissions intensity and installed capacity, not absolute emissions or power generated.',
  },
  {
    names: [
      'Carbon Credit Trading Scheme',
      'Indian Carbon Market',
      'carbon credit',
      'carbon market',
    ],
    what: 'A carbon market lets those who cut or remove greenhouse gas emissions earn credits that others can buy to meet their own targets.',
    why: 'Putting a price on carbon steers emission cuts to where they cost least, provided that the cuts are real and verified.',
    pointer:
      'India’s carbon market was created under the Energy Conservation Act, and sets targets for emission intensity, not absolute caps.',
  },
  {
    names: ['Green Hydrogen'],
    what: 'Green hydrogen is hydrogen made with renewable energy, mainly by splitting water, and India promotes it through the National Green Hydrogen Mission.',
    why: 'Green hydrogen can replace fossil fuels in sectors that are hard to electrify, such as steel, fertilisers, refining and shipping.',
    pointer:
      'Green hydrogen is made with renewable energy, grey hydrogen from natural gas, and blue hydrogen from fossil fuel with carbon capture.',
  },
  {
    names: ['Surya Ghar', 'PMSGMBY'],
    what: 'PM Surya Ghar: Muft Bijli Yojana subsidises rooftop solar systems for homes, so that households generate their own electricity and can sell the surplus.',
    why: 'Rooftop solar cuts household power bills and adds clean capacity without needing new land or long transmission lines.',
    pointer:
      'PM Surya Ghar is for household rooftops, whereas PM-KUSUM is for farmers’ pumps and land.',
  },
  {
    names: ['PM-KUSUM'],
    what: 'PM-KUSUM is the scheme that supports solar irrigation pumps, the solarisation of farm power feeders and small solar plants on farmers’ land.',
    why: 'Solar irrigation cuts diesel use and States’ power subsidies, and can give farmers extra income from selling electricity.',
    pointer:
      'PM-KUSUM serves farmers but belongs to the renewable energy ministry, not the agriculture ministry.',
  },
  {
    names: ['Ethanol Blended Petrol', 'ethanol blending'],
    what: 'The Ethanol Blended Petrol programme mixes ethanol, made mainly from sugarcane and grain, into the petrol that oil companies sell.',
    why: 'Ethanol blending reduces crude oil imports and adds to farm incomes, but raises concerns about using food crops and water for fuel.',
    pointer:
      'First-generation ethanol comes from sugar and grain, and second-generation ethanol from crop residue.',
  },
  {
    names: ['Compressed Biogas', 'Compressed Bio-Gas', 'GOBARdhan'],
    ambiguousNames: ['CBG'],
    context: /biogas/i,
    what: 'Compressed biogas is a purified fuel made from cattle dung, crop residue and other organic waste, which can be used in place of natural gas.',
    why: 'Compressed biogas turns waste into rural income and organic manure, while reducing gas imports and the burning of stubble.',
    pointer:
      'Compressed biogas is mostly methane, like CNG, but is made from organic waste by anaerobic digestion.',
  },
  {
    names: ['PM E-DRIVE', 'FAME India', 'FAME-II'],
    what: 'PM E-DRIVE, which followed the FAME schemes, is the Ministry of Heavy Industries’ programme of support for electric vehicles and charging stations.',
    why: 'Electric vehicles cut oil imports and urban air pollution, but high purchase prices and scarce charging points slow their adoption.',
    pointer:
      'PM E-DRIVE followed the FAME scheme and belongs to the heavy industries ministry, not the road transport ministry.',
  },
  {
    names: ['critical mineral', 'rare earth'],
    what: 'Critical minerals, such as lithium, cobalt and rare earths, are those that are essential to modern industry and whose supply is at risk.',
    why: 'Batteries, electronics, clean energy and defence all need critical minerals, and India depends on imports from the few countries that mine and process them.',
    pointer:
      'The Centre auctions blocks of the critical minerals listed in the mining law, but the revenue goes to the States.',
  },
  {
    names: ['Commission for Air Quality Management', 'CAQM', 'Graded Response Action Plan'],
    what: 'The Commission for Air Quality Management (CAQM) is the statutory body that directs action on air pollution in the National Capital Region and adjoining areas.',
    why: 'Polluted air crosses State borders, so the CAQM’s directions bind all the States concerned and prevail over those of their pollution boards.',
    pointer:
      'The air quality commission is statutory, and covers only the National Capital Region and adjoining areas.',
  },
  {
    names: ['National Green Tribunal', 'NGT'],
    what: 'The National Green Tribunal (NGT) is a statutory tribunal of judges and experts that decides civil cases about the environment and awards compensation.',
    why: 'The National Green Tribunal must apply the principles of sustainable development, precaution and polluter pays, and appeals from it go to the Supreme Court.',
    pointer:
      'The NGT is statutory and follows natural justice, and the Wildlife Protection Act lies outside its jurisdiction.',
  },
  {
    names: [
      'Environment Protection Act',
      'Environmental Impact Assessment',
      'Environment Impact Assessment',
      'environmental clearance',
      'Eco-Sensitive Zone',
    ],
    what: 'The Environment (Protection) Act is the umbrella law that lets the Centre set pollution standards, restrict activity in sensitive areas and require clearance for projects.',
    why: 'Rules under the Environment (Protection) Act decide how the harm that a project may do is weighed against its benefits.',
    pointer:
      'Impact assessment, coastal zones and eco-sensitive zones all rest on notifications under the Environment Protection Act.',
  },
  {
    names: [
      'Wildlife Protection Act',
      'Wild Life Protection Act',
      'National Board for Wildlife',
      'wildlife sanctuary',
      'wildlife sanctuaries',
    ],
    what: 'The Wild Life (Protection) Act lists protected species, restricts hunting and wildlife trade, and provides for the creation of national parks and sanctuaries.',
    why: 'A species’ schedule and an area’s status under the Wild Life (Protection) Act decide how strictly each is protected.',
    pointer:
      'A national park is more strictly protected than a sanctuary, where some rights, such as grazing, may continue.',
  },
  {
    names: ['Project Tiger', 'National Tiger Conservation Authority', 'NTCA', 'Tiger Reserve'],
    what: 'Project Tiger protects tigers through reserves with core and buffer zones, overseen by the statutory National Tiger Conservation Authority.',
    why: 'India holds most of the world’s wild tigers, and protecting a top predator also conserves the forests and rivers on which other species depend.',
    pointer:
      'Tiger reserves are notified by States on the advice of the National Tiger Conservation Authority, a statutory body.',
  },
  {
    names: [
      'Biological Diversity Act',
      'National Biodiversity Authority',
      'Convention on Biological Diversity',
      'Nagoya Protocol',
    ],
    what: 'The Biological Diversity Act gives effect to the Convention on Biological Diversity, and regulates the use of India’s biological resources through the National Biodiversity Authority and State boards.',
    why: 'Under access and benefit sharing, those who profit from biological resources must share the gains with the communities that conserve them.',
    pointer:
      'The biodiversity law works through national, State and local bodies, and benefit sharing belongs to the Nagoya Protocol, not the Cartagena Protocol.',
  },
  {
    names: ['Ramsar'],
    what: 'The Ramsar Convention is the international treaty for the conservation and wise use of wetlands, under which countries list sites of international importance.',
    why: 'Wetlands store floodwater, recharge groundwater and shelter migratory birds, and a Ramsar listing commits a country to maintain a site’s ecological character.',
    pointer:
      'Ramsar sites may be man-made, and the Montreux Record lists only those whose ecological character has changed or is at risk.',
  },
  {
    names: ['Forest Rights Act', 'Recognition of Forest Rights'],
    ambiguousNames: ['FRA'],
    what: 'The Forest Rights Act recognises the individual and community rights of Scheduled Tribes and other traditional forest dwellers over forest land and produce.',
    why: 'Claims under the Forest Rights Act begin with the gram sabha, which gives forest communities a say in conservation and in the diversion of land.',
    pointer:
      'Forest rights claims start in the gram sabha, and the nodal ministry is tribal affairs, not environment.',
  },
  {
    names: [
      'National Disaster Management Authority',
      'NDMA',
      'Disaster Management Act',
      'Disaster Response Fund',
    ],
    what: 'The Disaster Management Act sets up national, State and district authorities and response funds, led by the National Disaster Management Authority under the Prime Minister.',
    why: 'States bear the first responsibility for disaster relief, and the national framework adds funds and a focus on prevention and preparedness.',
    pointer: 'The NDMA is statutory and is chaired by the Prime Minister, not the Home Minister.',
  },
  {
    names: ['India Meteorological Department', 'Mission Mausam'],
    ambiguousNames: ['IMD'],
    context: /rainfall|weather/i,
    what: 'The India Meteorological Department (IMD), under the Ministry of Earth Sciences, is the national agency for weather forecasts and warnings.',
    why: 'Forecasts of the monsoon, cyclones and heat waves guide sowing and disaster response, and so affect lives, farm output and food prices.',
    pointer: 'The IMD comes under the Ministry of Earth Sciences, not the environment ministry.',
  },
  {
    names: ['Namami Gange', 'National Mission for Clean Ganga', 'NMCG'],
    what: 'Namami Gange is the Centre’s programme to reduce pollution in the Ganga and its tributaries and restore their ecology, run by the National Mission for Clean Ganga.',
    why: 'The Ganga basin supports a large share of India’s people and farming, and untreated sewage is the main source of the river’s pollution.',
    pointer:
      'The National Mission for Clean Ganga runs Namami Gange, while the Prime Minister chairs the National Ganga Council.',
  },
  {
    names: ['interlinking of rivers', 'inter-linking of rivers', 'Ken-Betwa'],
    what: 'The interlinking of rivers is the plan to move water from basins judged to have a surplus to those in deficit, through dams and canals.',
    why: 'River links promise irrigation and relief from drought, but need agreement between States and can submerge forests and displace people.',
    pointer:
      'Water is a State subject, but Parliament may regulate inter-State rivers; the Ken-Betwa link affects the Panna Tiger Reserve.',
  },
];
