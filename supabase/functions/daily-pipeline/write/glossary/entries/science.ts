import type { GlossaryEntry } from '../entry.ts';

export const SCIENCE: GlossaryEntry[] = [
  {
    names: ['Indian Space Research Organisation', 'ISRO'],
    generic: true,
    what: 'The Indian Space Research Organisation (ISRO) is the national space agency, under the Department of Space, which builds launch vehicles and satellites.',
    why: 'ISRO’s missions give India its own means of communication, navigation and earth observation, which serve farming, disaster response and security.',
    pointer:
      'ISRO develops missions, IN-SPACe authorises private activity, and NewSpace India is the commercial arm.',
  },
  {
    names: ['Gaganyaan'],
    what: 'Gaganyaan is India’s human spaceflight programme, designed to carry astronauts to low earth orbit on an Indian rocket and bring them back safely.',
    why: 'Very few countries can launch people into space on their own, and Gaganyaan’s technologies are the base for an Indian space station.',
    pointer: 'Gaganyaan is a crewed mission to low Earth orbit, not to the Moon.',
  },
  {
    names: ['IN-SPACe', 'Indian National Space Promotion and Authorisation Centre'],
    what: 'IN-SPACe is the autonomous agency in the Department of Space that authorises and promotes space activities by private companies.',
    why: 'IN-SPACe opens up a field that was long left to the government, letting private firms build rockets and satellites and use ISRO’s facilities.',
    pointer:
      'IN-SPACe authorises and promotes private space activity, whereas NewSpace India is the commercial arm of the space department.',
  },
  {
    names: ['National Quantum Mission', 'NQM', 'quantum computing', 'quantum technology'],
    what: 'The National Quantum Mission, under the Department of Science and Technology, funds research hubs for quantum computing, communication, sensing and materials.',
    why: 'Quantum technology could both break widely used encryption and make communication more secure, which gives it strategic as well as commercial value.',
    pointer:
      'The quantum mission is run by the Department of Science and Technology, with hubs for computing, communication, sensing and materials.',
  },
  {
    names: ['Anusandhan National Research Foundation', 'ANRF'],
    what: 'The Anusandhan National Research Foundation (ANRF) is the statutory body that funds and steers research, and it houses the Research, Development and Innovation Fund.',
    why: 'India spends a small share of its GDP on research, so the ANRF seeks to draw in private money and strengthen research in universities.',
    pointer:
      'The ANRF is statutory, is presided over by the Prime Minister and absorbed the Science and Engineering Research Board.',
  },
  {
    names: [
      'Research, Development and Innovation Fund',
      'Research, Development and Innovation Scheme',
      'RDI',
    ],
    what: 'The Research, Development and Innovation (RDI) Fund gives private firms long-term, low-cost finance for developing advanced technologies, through professional fund managers.',
    why: 'Indian business spends little on research because it is risky and slow to pay back, so patient public money is meant to draw private money in.',
    pointer:
      'The RDI Fund gives loans and equity, not grants, and is housed in the Anusandhan National Research Foundation.',
  },
  {
    names: ['Cyber-Physical Systems', 'NM-ICPS'],
    what: 'Cyber-physical systems join sensors and software to machines, as in robots and drones, and a national mission funds innovation hubs for them at academic institutions.',
    why: 'The hubs are meant to turn laboratory research into products, startups and skilled people for industry.',
    pointer:
      'The cyber-physical systems mission belongs to the Department of Science and Technology, not the electronics ministry.',
  },
  {
    names: ['National Supercomputing Mission', 'supercomputer'],
    what: 'The National Supercomputing Mission installs high-performance computers in Indian research institutions and develops their parts and software within the country.',
    why: 'Weather forecasts, drug design and artificial intelligence all need such machines, whose export other countries can restrict at any time.',
    pointer:
      'The supercomputing mission is steered jointly by the science department and the electronics ministry.',
  },
  {
    names: ['Chandrayaan'],
    what: 'Chandrayaan is India’s series of missions to the Moon, which found signs of water there and made the first landing near the lunar south pole.',
    why: 'Each mission proves technology for the next, leading towards bringing back samples and, later, a landing by Indian astronauts.',
    pointer:
      'India was the fourth country to land softly on the Moon, but the first to do so near its south pole.',
  },
  {
    names: ['space debris', 'Space Situational Awareness'],
    what: 'Space debris is the dead satellites, spent rocket stages and fragments that circle the Earth, mostly in the low orbits that large constellations now use.',
    why: 'Even a small piece can destroy a satellite and create more debris, so agencies track objects and remove their own after use.',
    pointer:
      'International guidelines on debris are voluntary, though a launching State is liable by treaty for damage that its objects cause.',
  },
  {
    names: ['Council of Scientific and Industrial Research', 'CSIR'],
    generic: true,
    issuer: true,
    what: 'The Council of Scientific and Industrial Research (CSIR) is an autonomous society that runs a national network of laboratories in fields from drugs to roads.',
    why: 'The laboratories develop technology for Indian needs and license it to industry, linking public research with production.',
    pointer:
      'The Prime Minister is the president of CSIR, which is a society and not a statutory body.',
  },
  {
    names: ['space weather', 'coronal mass ejection', 'solar flare', 'solar storm'],
    ambiguousNames: ['CME'],
    what: 'Space weather is the effect of the Sun’s flares and of the clouds of magnetised gas, called coronal mass ejections, that it throws into space.',
    why: 'A strong storm can damage satellites and disrupt navigation, radio and power grids, so earlier forecasts give operators time to protect them.',
    pointer:
      'A flare’s radiation reaches the Earth in minutes, whereas a coronal mass ejection usually takes days.',
  },
  {
    names: ['Survey of India', 'geospatial'],
    generic: true,
    what: 'The Survey of India, under the Department of Science and Technology, is the national mapping agency, whose maps are the official record of boundaries and place names.',
    why: 'Accurate location data underlies land records, planning and defence, and policy now lets private firms collect and use most of it freely.',
    pointer:
      'The Survey of India makes maps, whereas the Geological Survey of India, under the mines ministry, explores for minerals.',
  },
  {
    names: ['Geological Survey of India'],
    generic: true,
    what: 'The Geological Survey of India, under the Ministry of Mines, maps the country’s rocks, carries out the early exploration for minerals and studies hazards such as landslides.',
    why: 'Mineral blocks can be auctioned only once deposits are known, so its surveys set the pace of new mining.',
    pointer:
      'A resource is a mineral that is known to exist, whereas a reserve is the part that can be mined at a profit.',
  },
  {
    names: ['Zoological Survey of India', 'Botanical Survey of India'],
    generic: true,
    what: 'The Botanical and Zoological Surveys of India, under the environment ministry, explore the country’s plants and animals, describe new species and keep reference collections.',
    why: 'A species cannot be protected until it has been identified, and many in India are found nowhere else.',
    pointer:
      'An endemic species lives in only one region, which does not by itself mean that it is endangered.',
  },
  {
    names: [
      'biotechnology',
      'biomanufacturing',
      'bioeconomy',
      'BioE3',
      'synthetic biology',
      'BIRAC',
    ],
    sector: true,
    what: 'Biotechnology uses living cells and their genes to make medicines, crops, fuels and materials, and India promotes it through a national policy on biomanufacturing.',
    why: 'Making goods by biological means can replace petroleum and cut waste, but needs costly facilities and careful rules on safety.',
    pointer:
      'The Department of Biotechnology funds research, whereas the release of modified organisms is approved under the environment ministry.',
  },
  {
    names: [
      'gene therapy',
      'stem cell',
      'regenerative medicine',
      'personalised medicine',
      'precision medicine',
      'genome',
      'genomic',
    ],
    sector: true,
    what: 'Precision and regenerative medicine use a patient’s genes and cells to choose a treatment or to repair the body, as in gene and stem cell therapies.',
    why: 'Gene and cell therapies promise cures for cancers and inherited diseases, but are costly and often unproven, so they need trials and close regulation.',
    pointer:
      'A change to body cells affects only the patient, whereas a change to germ cells would be inherited.',
  },
  {
    names: [
      'space sector',
      'space technology',
      'space startup',
      'Department of Space',
      'satellite',
      'orbit',
      'launch vehicle',
      'launch pad',
      'space',
    ],
    sector: true,
    what: 'India’s space programme is run by the Department of Space, with ISRO building missions and IN-SPACe authorising private ones.',
    why: 'Satellites carry communication, navigation, weather forecasting and crop surveys, so the ability to build and launch them has both economic and strategic value.',
    pointer:
      'Earth observation satellites mostly use low polar orbits, whereas communication satellites mostly use the geostationary orbit.',
  },
  {
    names: [
      'astronomer',
      'astronomy',
      'galaxy',
      'telescope',
      'black hole',
      'stellar',
      'astrophysics',
    ],
    sector: true,
    what: 'Astronomers learn what the Sun, stars and galaxies are made of, and how they change, by measuring their radiation at different wavelengths and testing models against it.',
    why: 'Astronomy tests the laws of physics in conditions that no laboratory can create.',
    pointer:
      'Optical and radio telescopes work from the ground, whereas X-ray telescopes must be placed above the atmosphere.',
  },
  {
    names: ['researcher', 'scientist', 'research', 'innovation', 'Science and Technology'],
    sector: true,
    generic: true,
    what: 'Much of India’s research is paid for by the government, through national laboratories, autonomous institutes and grants to universities.',
    why: 'The country spends a small share of its GDP on research, and a finding becomes useful only after it is confirmed, scaled up and taken up by industry.',
    pointer:
      'The Global Innovation Index is published by the World Intellectual Property Organization.',
  },
  {
    names: [
      'nanomaterial',
      'nanoparticle',
      'electrocatalyst',
      'supercapacitor',
      'photodetector',
      'electrolyte',
      'perovskite',
      'electrode',
    ],
    sector: true,
    what: 'Materials science studies how a substance’s structure, often at the scale of atoms, decides how it conducts, stores energy, senses light or speeds up reactions.',
    why: 'Better materials can make devices cheaper, safer and less reliant on scarce elements, but a laboratory result must still prove durable and affordable at scale.',
    pointer:
      'A material can behave quite differently at the nanoscale, where far more of its atoms lie on the surface.',
  },
];
