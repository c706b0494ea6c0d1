import type { GlossaryEntry } from '../entry.ts';

export const WATER: GlossaryEntry[] = [
  {
    names: ['Jal Jeevan Mission', 'JJM'],
    what: 'The Jal Jeevan Mission is the programme, run with the States, to give every rural household a working tap connection for safe drinking water.',
    why: 'Piped water reduces disease and the time that women spend fetching it, but lasts only if sources and village systems are maintained.',
    pointer:
      'The Jal Jeevan Mission is for rural homes and shares its cost with the States, while urban water supply comes under AMRUT.',
  },
  {
    names: ['Swachh Bharat Mission'],
    ambiguousNames: ['SBM'],
    what: 'The Swachh Bharat Mission is the national sanitation programme, with rural and urban arms, for ending open defecation and managing solid and liquid waste.',
    why: 'Better sanitation reduces disease and improves women’s safety, but depends on lasting changes in behaviour as much as on building toilets.',
    pointer:
      'Swachh Bharat’s rural arm belongs to the Jal Shakti ministry, and its urban arm to the housing and urban affairs ministry.',
  },
  {
    names: ['Namami Gange', 'National Mission for Clean Ganga', 'NMCG', 'Ganga rejuvenation'],
    what: 'Namami Gange is the Centre’s programme to reduce pollution in the Ganga and its tributaries and restore their ecology, run by the National Mission for Clean Ganga.',
    why: 'The Ganga basin supports a large share of India’s people and farming, and untreated sewage is the main source of the river’s pollution.',
    pointer:
      'The National Mission for Clean Ganga runs Namami Gange, while the Prime Minister chairs the National Ganga Council.',
  },
  {
    names: [
      'interlinking of rivers',
      'inter-linking of rivers',
      'Ken-Betwa',
      'river interlinking',
      'river linking',
    ],
    what: 'The interlinking of rivers is the plan to move water from basins judged to have a surplus to those in deficit, through dams and canals.',
    why: 'River links promise irrigation and relief from drought, but need agreement between States and can submerge forests and displace people.',
    pointer:
      'Water is a State subject, but Parliament may regulate inter-State rivers; the Ken-Betwa link affects the Panna Tiger Reserve.',
  },
  {
    names: [
      'Inter-State River Water Disputes',
      'Water Disputes Tribunal',
      'Narmada Award',
      'Narmada Control Authority',
    ],
    what: 'Disputes between States over a shared river go to a tribunal set up under a central law, whose award divides the water, the power and the costs.',
    why: 'An award binds the States, but carrying it out can take decades and often needs a negotiated settlement.',
    pointer:
      'The Constitution lets Parliament bar the courts, including the Supreme Court, from inter-State river disputes.',
  },
  {
    names: ['Indus Waters Treaty'],
    what: 'The Indus Waters Treaty, brokered by the World Bank, allotted the eastern rivers of the Indus system to India and most use of the western ones to Pakistan.',
    why: 'The treaty limited India’s storage and power projects on the western rivers, and India put it in abeyance over cross-border terrorism.',
    pointer:
      'The Ravi, Beas and Sutlej are the eastern rivers, and the Indus, Jhelum and Chenab the western ones.',
  },
  {
    names: ['Dam Safety', 'Dam Rehabilitation'],
    what: 'The Dam Safety Act sets up national and State bodies to inspect and maintain large dams, and makes their owners answerable for safety.',
    why: 'Many of India’s dams are decades old, and a failure would flood people downstream, often in a different State from the owner.',
    pointer: 'Most dams are owned by the States, though the safety law is a central one.',
  },
  {
    names: ['groundwater', 'ground water', 'aquifer', 'Atal Bhujal', 'CGWB'],
    sector: true,
    what: 'India draws more groundwater than any other country, mostly for irrigation, and the Central Ground Water Board assesses its level and quality with the States.',
    why: 'Pumping faster than rain can recharge lowers water tables, and contaminants such as arsenic, fluoride and nitrate threaten drinking water.',
    pointer:
      'An area is over-exploited when yearly extraction exceeds the groundwater that recharge makes available.',
  },
  {
    names: [
      'Jal Shakti Abhiyan',
      'JSA',
      'Jal Sanchay',
      'water conservation',
      'rainwater harvesting',
      'watershed',
      'water budgeting',
    ],
    sector: true,
    what: 'Water conservation catches rain where it falls, through ponds, check dams, recharge pits and the treatment of whole watersheds.',
    why: 'Most of India’s rain comes in a few monsoon months, so local storage and community upkeep decide whether wells last through the dry season.',
    pointer:
      'Watershed development belongs to the Department of Land Resources, whereas the Jal Shakti Abhiyan is the water ministry’s campaign.',
  },
  {
    names: ['water', 'river', 'irrigation', 'dam', 'reservoir', 'Jal Shakti'],
    sector: true,
    generic: true,
    what: 'Water is a State subject, but Parliament may regulate inter-State rivers and provide for settling disputes over them.',
    why: 'Farming takes most of India’s fresh water, and most of the rain falls in the few months of the monsoon, so storage and sharing are lasting concerns.',
    pointer: 'Wells and tube wells, not canals, water most of India’s irrigated land.',
  },
];
