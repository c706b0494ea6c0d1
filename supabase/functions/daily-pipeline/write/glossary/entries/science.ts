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
    names: ['India Semiconductor Mission', 'Semicon India', 'Design Linked Incentive'],
    ambiguousNames: ['ISM'],
    what: 'The India Semiconductor Mission, under the electronics ministry, gives financial support to chip fabrication, packaging and design in the country.',
    why: 'Chips are vital to everything from phones to weapons and are made in only a few countries, so domestic capacity is a matter of economic security.',
    pointer:
      'A fab makes wafers, whereas an assembly and testing unit packages chips; the electronics ministry supports both.',
  },
  {
    names: ['IndiaAI', 'India AI Mission'],
    what: 'The IndiaAI Mission is the electronics ministry’s programme for artificial intelligence, covering shared computing power, datasets, home-grown models, skills and safety.',
    why: 'Computing power and data are costly, so public support lets Indian start-ups and researchers build tools suited to the country’s languages and needs.',
    pointer:
      'The IndiaAI Mission belongs to the electronics and IT ministry, not NITI Aayog or the science ministry.',
  },
  {
    names: ['National Quantum Mission', 'NQM'],
    what: 'The National Quantum Mission, under the Department of Science and Technology, funds research hubs for quantum computing, communication, sensing and materials.',
    why: 'Quantum technology could both break widely used encryption and make communication more secure, which gives it strategic as well as commercial value.',
    pointer:
      'The quantum mission is run by the Department of Science and Technology, with hubs for computing, communication, sensing and materials.',
  },
  {
    names: [
      'Anusandhan National Research Foundation',
      'ANRF',
      'Research, Development and Innovation Fund',
      'RDI Fund',
      'RDI Scheme',
    ],
    what: 'The Anusandhan National Research Foundation (ANRF) is the statutory body that funds and steers research, and it houses the Research, Development and Innovation Fund.',
    why: 'India spends a small share of its GDP on research, so the ANRF seeks to draw in private money and strengthen research in universities.',
    pointer:
      'The ANRF is statutory, is presided over by the Prime Minister and absorbed the Science and Engineering Research Board.',
  },
  {
    names: [
      'Small Modular Reactor',
      'Nuclear Energy Mission',
      'SHANTI Act',
      'Fast Breeder Reactor',
    ],
    ambiguousNames: ['nuclear power', 'SMR'],
    context: /reactor/i,
    what: 'India’s nuclear power programme is planned in stages, moving from heavy water reactors to fast breeder reactors and finally to its plentiful thorium.',
    why: 'Nuclear plants supply steady, low-carbon electricity that complements solar and wind power, while cost, safety and liability are the main policy questions.',
    pointer:
      'Small modular reactors work by fission, not fusion, and nuclear power counts as non-fossil but not as renewable.',
  },
  {
    names: ['Deep Ocean Mission', 'Samudrayaan'],
    what: 'The Deep Ocean Mission is the Ministry of Earth Sciences’ programme to explore the deep sea, and includes the Samudrayaan project for a crewed submersible.',
    why: 'The seabed holds minerals such as nickel and cobalt and little-known forms of life, so exploring it matters to India’s blue economy.',
    pointer:
      'The Deep Ocean Mission belongs to the earth sciences ministry; Samudrayaan is its crewed project and Matsya the submersible.',
  },
  {
    names: ['Indian Computer Emergency Response Team', 'CERT-In'],
    what: 'The Indian Computer Emergency Response Team (CERT-In) is the national agency, under the Information Technology Act, for responding to cyber security incidents.',
    why: 'Organisations must report cyber incidents to CERT-In, whose alerts and directions help to protect banking, government and other essential services.',
    pointer:
      'CERT-In works under the Information Technology Act and the electronics ministry, not the home ministry.',
  },
  {
    names: ['BHASHINI', 'Bhashini'],
    what: 'Bhashini is the electronics ministry’s platform that uses artificial intelligence to translate speech and text between Indian languages.',
    why: 'Most Indians do not use English, so voice and translation tools decide whether digital public services really reach the people they are meant for.',
    pointer:
      'BHASHINI is a language technology platform of the electronics ministry, not the education ministry.',
  },
  {
    names: ['Digital Public Infrastructure'],
    ambiguousNames: ['DPI'],
    generic: true,
    what: 'Digital public infrastructure means shared, open systems for identity, payments and data exchange, such as Aadhaar, UPI and DigiLocker.',
    why: 'Governments and businesses can both build on digital public infrastructure, which lowers the cost of reaching people, and India offers the model to other countries.',
    pointer:
      'India’s digital public infrastructure has layers for identity, payments and data sharing, each run by different bodies.',
  },
  {
    names: ['Indian Cyber Crime Coordination Centre', 'I4C'],
    what: 'The Indian Cyber Crime Coordination Centre is the home ministry’s hub against cybercrime, which runs the national portal for reporting it.',
    why: 'Policing is a State subject but online fraud crosses borders, so quick coordination among police, banks and telecom firms is needed to stop stolen money moving.',
    pointer:
      'The cyber crime centre comes under the home ministry, whereas CERT-In comes under the electronics ministry.',
  },
  {
    names: [
      'Cybersecurity and Cyber Resilience Framework',
      'CSCRF',
      'Cybersecurity, Technology',
      'cyber resilience',
    ],
    what: 'Cyber resilience is an institution’s ability to prevent, withstand and recover from attacks on its computer systems and data.',
    why: 'Financial firms are closely connected, so an attack on one can disrupt others, and regulators make their boards answerable for cyber risk.',
    pointer: 'SEBI’s cyber framework is graded, so an entity’s duties depend on its category.',
  },
];
