import type { GlossaryEntry } from '../entry.ts';

export const ENVIRONMENT: GlossaryEntry[] = [
  {
    names: [
      'Paris Agreement',
      'Nationally Determined Contribution',
      'UNFCCC',
      'Framework Convention on Climate Change',
      'emissions intensity of GDP',
      'emissions intensity of its GDP',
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
    names: ['Commission for Air Quality Management', 'CAQM', 'Graded Response Action Plan'],
    what: 'The Commission for Air Quality Management (CAQM) is the statutory body that directs action on air pollution in the National Capital Region and adjoining areas.',
    why: 'Polluted air crosses State borders, so the CAQM’s directions bind all the States concerned and prevail over those of their pollution boards.',
    pointer:
      'The air quality commission is statutory, and covers only the National Capital Region and adjoining areas.',
  },
  {
    names: ['National Green Tribunal', 'NGT'],
    what: 'The National Green Tribunal (NGT) is a statutory tribunal of judges and experts that decides civil cases about the environment and awards compensation.',
    why: 'The Tribunal must apply the principles of sustainable development, precaution and polluter pays, and appeals from it go to the Supreme Court.',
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
    why: 'Rules under the Act decide how the harm that a project may do is weighed against its benefits.',
    pointer:
      'Impact assessment, coastal zones and eco-sensitive zones all rest on notifications under the Environment Protection Act.',
  },
  {
    names: ['National Clean Air Programme', 'NCAP'],
    what: 'The National Clean Air Programme funds and monitors action plans to cut particulate pollution in cities that have failed to meet the national air quality standards.',
    why: 'Polluted air is among India’s largest health risks, and much of it comes from outside a city’s own limits.',
    pointer:
      'The clean air programme sets targets for cities, but is not a law and carries no penalty.',
  },
  {
    names: ['stubble burning', 'crop residue', 'paddy straw'],
    what: 'Stubble burning is the firing of paddy straw after the harvest, mainly in Punjab and Haryana, to clear fields quickly for wheat.',
    why: 'The smoke adds to north India’s winter smog and the fire harms the soil, so policy subsidises machines and other uses for the straw.',
    pointer:
      'In-situ management mixes straw into the field, whereas ex-situ management takes it away for fuel or industry.',
  },
  {
    names: [
      'Extended Producer Responsibility',
      'circular economy',
      'e-waste',
      'plastic waste',
      'Waste Management Rules',
    ],
    ambiguousNames: ['EPR'],
    generic: true,
    what: 'A circular economy keeps materials in use through repair and recycling, and extended producer responsibility makes sellers answer for their products once these become waste.',
    why: 'Recycling cuts pollution and the import of raw materials, but much of it in India is done informally and unsafely.',
    pointer:
      'Extended producer responsibility falls on producers, importers and brand owners, not on consumers.',
  },
  {
    names: ['Montreal Protocol', 'Kigali Amendment', 'ozone'],
    what: 'Ozone high in the stratosphere shields life from ultraviolet rays and is protected by the Montreal Protocol, while ozone near the ground is a pollutant and a greenhouse gas.',
    why: 'Where the gas lies, and how it moves, therefore matters to health, crops and climate.',
    pointer:
      'The Kigali Amendment phases down hydrofluorocarbons, which warm the climate but do not deplete ozone.',
  },
  {
    names: ['Carbon Capture', 'CCUS'],
    what: 'Carbon capture, utilisation and storage traps carbon dioxide from factories and power plants, and then uses it in products or buries it underground.',
    why: 'The technology is costly, but is one of few ways to cut emissions from industries such as cement and steel.',
    pointer:
      'Carbon capture at a plant avoids new emissions, whereas forests and direct air capture remove what is already in the air.',
  },
  {
    names: ['land degradation', 'desertification', 'UNCCD', 'soil erosion'],
    what: 'Land degradation is the loss of soil’s productive capacity through erosion, salinity, waterlogging or loss of plant cover, and in dry regions it is called desertification.',
    why: 'Degraded land yields less and stores less water and carbon, so India has pledged under a United Nations convention to restore it.',
    pointer:
      'Desertification means the degradation of drylands, not the spread of existing deserts.',
  },
  {
    names: [
      'climate change',
      'emission',
      'greenhouse gas',
      'net zero',
      'climate action',
      'decarbonisation',
      'climate',
    ],
    sector: true,
    generic: true,
    what: 'Greenhouse gases from fuel, industry and farming are warming the planet, and under the Paris Agreement each country sets its own pledges to curb them.',
    why: 'India is highly exposed to heat and erratic rain but emits little per person, so it frames its pledges to leave room for growth.',
    pointer:
      'Emissions intensity is emissions per unit of GDP, so it can fall while total emissions rise.',
  },
  {
    names: [
      'pollution',
      'effluent',
      'waste',
      'air quality',
      'CPCB',
      'environmental protection',
      'Ministry of Environment',
    ],
    sector: true,
    generic: true,
    what: 'The Centre sets pollution standards under the environment, water and air laws, and State Pollution Control Boards enforce them.',
    why: 'The Supreme Court treats a clean environment as part of the right to life, and holds that the polluter must pay for the damage.',
    pointer:
      'The Central Pollution Control Board was set up under the Water Act, not the Environment Protection Act.',
  },
];
