import type { GlossaryEntry } from '../entry.ts';

export const TRANSPORT: GlossaryEntry[] = [
  {
    names: ['PM Gati Shakti', 'PM GatiShakti', 'National Logistics Policy'],
    what: 'PM Gati Shakti is a national master plan that puts the infrastructure projects of different ministries on one digital map for joint planning.',
    why: 'PM Gati Shakti and the National Logistics Policy aim to link road, rail, port and air networks and so lower the cost of moving goods.',
    pointer:
      'PM Gati Shakti is a platform for planning infrastructure, and is distinct from the National Logistics Policy.',
  },
  {
    names: ['National Waterway', 'Inland Waterways Authority of India', 'IWAI'],
    what: 'National waterways are rivers and canals that Parliament has declared as such, and the Inland Waterways Authority of India develops them for shipping.',
    why: 'Moving bulk cargo by water uses less fuel than road or rail, but needs reliable depth, terminals and care for river ecology.',
    pointer:
      'National waterways are declared by Parliament, and developed by the statutory Inland Waterways Authority of India.',
  },
  {
    names: ['UDAN', 'Regional Connectivity Scheme'],
    what: 'UDAN is the regional air connectivity scheme, which supports airlines with viability gap funding to fly to unserved and underserved airports.',
    why: 'UDAN links small towns and remote regions at capped fares, and its test is whether routes survive once the subsidy ends.',
    pointer:
      'UDAN supports regional flights through viability gap funding, and is easily confused with UDAY, the scheme for power distributors.',
  },
  {
    names: ['Motor Vehicles Act'],
    what: 'The Motor Vehicles Act is the central law on driving licences, vehicle registration, permits, traffic offences and compensation for road accidents.',
    why: 'The Act makes third-party insurance compulsory, so its reading decides whether the victims of accidents are paid by an insurer.',
    pointer:
      'Third-party motor insurance is compulsory, whereas cover for damage to one’s own vehicle is optional.',
  },
  {
    names: ['Atal Mission for Rejuvenation and Urban Transformation', 'AMRUT'],
    what: 'The Atal Mission for Rejuvenation and Urban Transformation (AMRUT) funds water supply, sewerage and the revival of water bodies in towns and cities.',
    why: 'Cities are growing faster than their basic services, and most municipal bodies lack the revenue to build such networks on their own.',
    pointer:
      'AMRUT covers urban water and sewerage, whereas the Jal Jeevan Mission covers rural homes.',
  },
  {
    names: ['Sagarmala'],
    what: 'Sagarmala is the ports ministry’s programme of port-led development, which modernises ports, links them to road and rail, and promotes coastal shipping and coastal communities.',
    why: 'Most of India’s foreign trade moves by sea, so quicker ports and cheaper links to them lower the cost of its exports.',
    pointer:
      'Sagarmala is about ports, Bharatmala about highways, and SAGAR is a foreign policy for the Indian Ocean.',
  },
  {
    names: ['ship recycling', 'Recycling of Ships', 'Hong Kong Convention'],
    what: 'Ship recycling is the breaking up of old vessels for steel and parts, an industry centred in India at Alang in Gujarat.',
    why: 'The work is hazardous to workers and the coast, so meeting the Hong Kong Convention’s standards decides which yards shipowners may use.',
    pointer:
      'The Hong Kong Convention is a treaty of the International Maritime Organization, and the European Union keeps its own list of approved yards.',
  },
  {
    names: ['Container Manufacturing', 'shipping container', 'Container Shipping Line', 'BCSL'],
    what: 'Containers are the standard steel boxes in which most manufactured goods are shipped, and nearly all of them are made in China and carried by foreign lines.',
    why: 'Shortages and high freight rates hit Indian exporters in every crisis, so India is backing its own container factories and shipping line.',
    pointer: 'Container traffic is counted in twenty-foot equivalent units, not in tonnes.',
  },
  {
    names: ['shipbuilding', 'Maritime Development Fund', 'shipyard'],
    generic: true,
    what: 'India builds only a small share of the world’s ships, and supports its yards with financial assistance, long-term funds and new clusters.',
    why: 'Most of the country’s trade travels on foreign vessels, so ships built and owned at home save freight payments and secure supplies in a crisis.',
    pointer:
      'China, South Korea and Japan lead in building ships, whereas India is a leader in recycling them.',
  },
  {
    names: ['Kavach'],
    what: 'Kavach is India’s own automatic train protection system, which applies the brakes when a driver passes a danger signal or runs too fast.',
    why: 'Many collisions come from human error, so the system’s benefit depends on how quickly it is fitted to tracks and locomotives.',
    pointer: 'Kavach guards against collisions and overspeeding, and does not detect broken rails.',
  },
  {
    names: ['Dedicated Freight Corridor', 'Gati Shakti Cargo Terminal'],
    ambiguousNames: ['DFC'],
    what: 'Dedicated freight corridors are railway lines built only for goods trains, which link the northern hinterland with western ports and eastern coalfields.',
    why: 'Separate tracks let heavier goods trains run faster and free the old lines for passengers, which helps rail to win freight back from roads.',
    pointer:
      'The western corridor carries mainly containers, and the eastern one mainly coal and other minerals.',
  },
  {
    names: ['PM RAHAT', 'cashless treatment of road accident victims'],
    what: 'PM RAHAT is the scheme under the Motor Vehicles Act that gives road accident victims cashless hospital treatment in the first days after a crash.',
    why: 'Many deaths can be prevented by care within the first hour, so hospitals must be able to treat without waiting for payment.',
    pointer:
      'PM RAHAT belongs to the road transport ministry, and covers victims whatever their income.',
  },
  {
    names: ['GAGAN', 'NavIC'],
    what: 'GAGAN is India’s satellite system for making GPS signals accurate enough for aircraft, while NavIC is its own regional system of navigation satellites.',
    why: 'Precise positioning allows safer landings at small airports, and a system under Indian control cannot be denied to it in a conflict.',
    pointer: 'GAGAN only corrects GPS signals, whereas NavIC works independently of them.',
  },
  {
    names: ['Real Estate Regulation and Development', 'RERA'],
    what: 'The Real Estate (Regulation and Development) Act requires builders to register projects with a State regulator and to keep most of the buyers’ money in a separate account.',
    why: 'Home buyers pay years before they get possession, so the law guards against delay and the diversion of their funds.',
    pointer:
      'Each State sets up its own real estate regulator, and home buyers also count as financial creditors in insolvency.',
  },
  {
    names: [
      'highway',
      'expressway',
      'NHAI',
      'NH',
      'Bharatmala',
      'toll',
      'FASTag',
      'Hybrid Annuity',
      'Road Transport',
    ],
    sector: true,
    what: 'National highways are a Union subject, built mainly through the National Highways Authority of India with public money or under contracts with private developers.',
    why: 'Highways are a small part of the road network but carry much of its traffic, so they largely set the time and cost of moving goods.',
    pointer:
      'The developer bears the traffic risk in a toll concession, whereas the government bears it under the hybrid annuity model.',
  },
  {
    names: ['road safety', 'road accident', 'vehicle safety', 'road ambulance', 'bus transport'],
    sector: true,
    what: 'Road transport is governed by the central Motor Vehicles Act, while the States issue licences and permits, run bus services and enforce traffic rules.',
    why: 'India has more road deaths than any other country, so the design of roads and vehicles and the quality of enforcement are matters of public health.',
    pointer:
      'Mechanically propelled vehicles are a concurrent subject, whereas national highways belong to the Union.',
  },
  {
    names: ['railway', 'rail', 'train', 'Vande Bharat', 'multitracking'],
    sector: true,
    what: 'Indian Railways is run by the Union government, and earns most of its revenue from freight, which subsidises passenger fares.',
    why: 'Rail moves goods more cheaply and cleanly than road, but crowded tracks have cost it traffic, so investment goes mainly to capacity and safety.',
    pointer:
      'The operating ratio is working expenses as a share of traffic earnings, so a lower figure is better.',
  },
  {
    names: ['port', 'shipping', 'maritime', 'seafarer', 'cargo', 'vessel'],
    sector: true,
    what: 'Most of India’s foreign trade by volume moves by sea, through major ports that the Centre controls and other ports that come under the States.',
    why: 'The speed of ports and the supply of ships and crews decide what trade costs, and how well it withstands a crisis abroad.',
    pointer:
      'A major port is one that the Centre has declared so, and some non-major ports handle more cargo.',
  },
  {
    names: ['aviation', 'airport', 'airline', 'aircraft', 'helicopter', 'DGCA'],
    sector: true,
    what: 'Civil aviation is a Union subject, in which the Directorate General of Civil Aviation regulates safety and the Airports Authority of India manages the airspace and many airports.',
    why: 'India is among the largest domestic air markets, and flights matter most to hill, island and remote regions.',
    pointer:
      'The DGCA regulates safety, whereas a separate authority sets the tariffs of major airports.',
  },
  {
    names: ['metro rail', 'metro', 'RRTS', 'Namo Bharat', 'urban transport'],
    sector: true,
    what: 'Metro and rapid rail systems are usually built by companies that the Centre and a State own together, with loans from development banks.',
    why: 'Mass transit cuts congestion and pollution, but is so costly that it pays off only where buses and dense housing bring enough riders.',
    pointer:
      'Metro rail belongs to the housing and urban affairs ministry, not the railway ministry.',
  },
  {
    names: [
      'urban',
      'city',
      'municipal',
      'municipality',
      'Urban Challenge Fund',
      'Smart Cities Mission',
    ],
    sector: true,
    generic: true,
    what: 'Municipalities are the elected bodies of urban self-government, and State laws decide their powers over planning, services and taxes.',
    why: 'Cities produce most of India’s output but raise little revenue themselves, so their housing, transport and water depend heavily on central and State schemes.',
    pointer:
      'The Twelfth Schedule lists municipal functions, including urban planning, but each State decides which to devolve.',
  },
  {
    names: ['infrastructure', 'logistics'],
    sector: true,
    generic: true,
    what: 'Infrastructure means the networks on which the rest of the economy runs, such as roads, railways, ports, power and telecom, and in India it is built largely with public money.',
    why: 'Good networks lower costs for every business and draw private investment, but need long-term finance and timely land and clearances.',
    pointer:
      'Spending on new infrastructure is capital expenditure, whereas its upkeep is revenue expenditure.',
  },
];
