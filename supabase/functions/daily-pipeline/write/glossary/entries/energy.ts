import type { GlossaryEntry } from '../entry.ts';

export const ENERGY: GlossaryEntry[] = [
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
    names: ['Ethanol Blended Petrol', 'ethanol blending', 'ethanol'],
    what: 'The Ethanol Blended Petrol programme mixes ethanol, made mainly from sugarcane and grain, into the petrol that oil companies sell.',
    why: 'Ethanol blending reduces crude oil imports and adds to farm incomes, but raises concerns about using food crops and water for fuel.',
    pointer:
      'First-generation ethanol comes from sugar and grain, and second-generation ethanol from crop residue.',
  },
  {
    names: ['Compressed Biogas', 'Compressed Bio-Gas', 'GOBARdhan', 'biogas'],
    ambiguousNames: ['CBG'],
    context: /biogas/i,
    what: 'Biogas, which the GOBARdhan scheme promotes, is a fuel made from cattle dung, crop residue and other organic waste, and once purified and compressed it can replace natural gas.',
    why: 'Biogas plants turn waste into rural income and organic manure, while reducing gas imports and the burning of stubble.',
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
    names: ['critical mineral', 'rare earth', 'critical and strategic mineral'],
    what: 'Critical minerals, such as lithium, cobalt and rare earths, are those that are essential to modern industry and whose supply is at risk.',
    why: 'Batteries, electronics, clean energy and defence all need critical minerals, and India depends on imports from the few countries that mine and process them.',
    pointer:
      'The Centre auctions blocks of the critical minerals listed in the mining law, but the revenue goes to the States.',
  },
  {
    names: ['Mines and Minerals Development and Regulation', 'MMDR', 'mineral rights'],
    what: 'The Mines and Minerals (Development and Regulation) Act is the central law on granting mineral concessions, chiefly by auction, and on the royalty payable.',
    why: 'The Centre frames the rules for major minerals while States grant leases and receive royalty, which makes mining a recurring federal question.',
    pointer:
      'The Centre fixes royalty on major minerals but the States collect it, and States make the rules for minor minerals.',
  },
  {
    names: ['Small Modular Reactor'],
    ambiguousNames: ['SMR'],
    what: 'A small modular reactor is a nuclear reactor with a fraction of the usual capacity, whose parts can be built in a factory and assembled on site.',
    why: 'Smaller units need less land and money at the start, and could supply steady low-carbon power to industry or replace old coal plants.',
    pointer:
      'Small modular reactors work by fission, not fusion, and nuclear power counts as non-fossil but not as renewable.',
  },
  {
    names: ['SHANTI Act', 'SHANTI Bill'],
    what: 'The SHANTI Act is India’s consolidated law on nuclear energy, which lets private companies build and run nuclear plants under licence and sets the liability for accidents.',
    why: 'Nuclear power was long a state monopoly, and the planned growth in capacity needs more capital than the government alone can supply.',
    pointer:
      'The SHANTI Act gives the Atomic Energy Regulatory Board statutory status, and keeps sensitive fuel activities with the Centre.',
  },
  {
    names: ['Revamped Distribution Sector Scheme', 'RDSS', 'smart meter'],
    what: 'The Revamped Distribution Sector Scheme funds smart meters and stronger networks for power distribution companies, on condition that they improve their performance.',
    why: 'Distributors lose money through theft, poor billing and tariffs below cost, which weakens the whole chain from generator to consumer.',
    pointer:
      'Aggregate technical and commercial losses include unbilled and unpaid power as well as what is lost in the wires.',
  },
  {
    names: ['Sahaj Bijli Har Ghar Yojana', 'Saubhagya', 'SAUBHAGYA'],
    what: 'The Pradhan Mantri Sahaj Bijli Har Ghar Yojana, or Saubhagya, was the scheme that gave electricity connections to rural and poor urban homes that had none.',
    why: 'A village could count as electrified while most of its homes stayed dark, so the scheme moved the goal to each household.',
    pointer:
      'Saubhagya connected households, whereas the Deen Dayal Upadhyaya Gram Jyoti Yojana built village networks.',
  },
  {
    names: ['Advanced Chemistry Cell', 'advance chemistry cell', 'ACC battery'],
    what: 'Advanced chemistry cells are modern rechargeable batteries, such as lithium-ion cells, whose manufacture the heavy industries ministry supports with a production linked incentive.',
    why: 'Cells are the costliest part of an electric vehicle or a storage plant, and India imports nearly all that it uses.',
    pointer:
      'The battery incentive is neutral between technologies, and is tied to the value added in India.',
  },
  {
    names: ['energy storage', 'pumped storage', 'BESS'],
    what: 'Energy storage holds electricity for later use, mainly in batteries or by pumping water uphill to run turbines when it is needed.',
    why: 'Solar and wind power vary with the hour and the weather, so storage is what lets them meet the evening peak in demand.',
    pointer:
      'Storage shifts power in time and loses some on the way, so it adds no energy of its own.',
  },
  {
    names: ['International Solar Alliance'],
    what: 'The International Solar Alliance is a treaty-based organisation, launched by India and France, that helps countries to finance and deploy solar power.',
    why: 'Pooling demand and expertise lowers costs for poorer countries, and gives India a leading role in climate diplomacy among them.',
    pointer:
      'The solar alliance has its headquarters in Gurugram, and is open to all members of the United Nations.',
  },
  {
    names: ['Bureau of Energy Efficiency', 'Energy Conservation Act', 'energy efficiency'],
    generic: true,
    what: 'The Bureau of Energy Efficiency is the statutory body under the power ministry that sets efficiency standards for appliances, buildings, vehicles and industry.',
    why: 'Saving a unit of energy usually costs less than producing one, and cuts fuel imports and emissions at the same time.',
    pointer:
      'Star labels come from the Bureau of Energy Efficiency, not the Bureau of Indian Standards.',
  },
  {
    names: ['coal gasification', 'lignite gasification'],
    what: 'Coal gasification turns coal into a mixture of gases, called syngas, from which fertiliser, methanol and other chemicals and fuels can be made.',
    why: 'India has ample coal but imports natural gas and many such chemicals, though the process is costly and still emits carbon dioxide.',
    pointer:
      'Syngas is mainly carbon monoxide and hydrogen, whereas natural gas is mainly methane.',
  },
  {
    names: [
      'Samudra Manthan',
      'offshore exploration',
      'Open Acreage Licensing',
      'OALP',
      'Hydrocarbon Exploration',
    ],
    what: 'Oil and gas exploration uses seismic surveys and test wells to find new fields, and much of India’s unexplored area lies under deep water.',
    why: 'Deep wells are costly and often dry, so the government shares data and risk to draw investment and reduce dependence on imported crude.',
    pointer:
      'Under open acreage licensing, firms choose the blocks that they want, and share revenue instead of profit with the government.',
  },
  {
    names: ['Ujjwala', 'PMUY'],
    what: 'The Pradhan Mantri Ujjwala Yojana gives women in poor households a cooking gas connection without a deposit, and a subsidy on refills.',
    why: 'Smoke from wood and dung harms women and children most, but the gain in health comes only if families can afford to keep refilling.',
    pointer:
      'Ujjwala belongs to the petroleum ministry, and is easily confused with UJALA, the scheme for LED bulbs.',
  },
  {
    names: ['District Mineral Foundation', 'Khanij Kshetra Kalyan', 'PMKKKY'],
    what: 'A District Mineral Foundation is a statutory trust, funded by a levy on mining leases, that works for the people and areas that mining affects.',
    why: 'Mining districts are often among the poorest, so the trust returns part of the mineral wealth as water, health care and schools.',
    pointer:
      'District Mineral Foundations are set up by the States, and miners pay into them on top of royalty.',
  },
  {
    names: [
      'radioisotope',
      'radiation technology',
      'food irradiation',
      'nuclear medicine',
      'radiopharmaceutical',
    ],
    what: 'Radiation and radioisotopes from the atomic energy programme are used to diagnose and treat cancer, breed new crop varieties and make food keep longer.',
    why: 'Many isotopes decay within days and need special facilities, so capacity at home decides how widely and cheaply these uses spread.',
    pointer: 'Irradiation kills pests and microbes, and does not make food radioactive.',
  },
  {
    names: ['Surya Sarovar', 'floating solar'],
    what: 'Floating solar plants are panels mounted on reservoirs and other water bodies, which the Centre supports under the Pradhan Mantri Surya Sarovar Yojana.',
    why: 'Panels on water need no scarce land and reduce evaporation, though they cost more to build than those on the ground.',
    pointer:
      'Surya Sarovar is for floating solar plants, whereas Surya Ghar is for household rooftops.',
  },
  {
    names: ['Strategic Petroleum Reserve'],
    what: 'India’s strategic petroleum reserves are stocks of crude oil that the government keeps in underground caverns, apart from what refiners hold for daily use.',
    why: 'The country imports most of its oil, much of it through a few narrow straits, so reserves buy time when supply is cut.',
    pointer: 'The first reserves are at Visakhapatnam, Mangaluru and Padur.',
  },
  {
    names: ['Corporate Average Fuel Economy', 'Corporate Average Fuel Efficiency', 'CAFE'],
    what: 'Corporate average fuel economy norms cap the average fuel use and carbon dioxide emissions of all the cars that a maker sells in a year.',
    why: 'A fleet-wide limit pushes makers towards lighter, hybrid and electric models, which cuts oil imports as well as emissions.',
    pointer:
      'Fuel economy norms apply to a maker’s fleet average, whereas Bharat Stage norms limit each vehicle’s pollutants.',
  },
  {
    names: ['fuel cell', 'hydrogen-powered', 'hydrogen train'],
    what: 'A hydrogen fuel cell makes electricity by combining hydrogen with oxygen from the air, and gives off only water and heat.',
    why: 'Fuel cells suit heavy vehicles and routes that are hard to electrify, but help the climate only if the hydrogen is made cleanly.',
    pointer: 'A fuel cell generates power as long as it is fed, whereas a battery only stores it.',
  },
  {
    names: [
      'nuclear',
      'reactor',
      'atomic energy',
      'thorium',
      'Fast Breeder Reactor',
      'Nuclear Energy Mission',
      'DAE',
    ],
    sector: true,
    what: 'India’s nuclear power programme is planned in three stages, moving from heavy water reactors to fast breeder reactors and finally to its plentiful thorium.',
    why: 'Nuclear plants supply steady, low-carbon electricity that complements solar and wind power, while cost, safety and fuel supply are the main policy questions.',
    pointer:
      'Thorium is not itself fissile, and must first be turned into a form of uranium in a reactor.',
  },
  {
    names: [
      'non-fossil',
      'renewable',
      'solar',
      'wind energy',
      'wind power',
      'offshore wind',
      'clean energy',
      'energy transition',
      'geothermal',
    ],
    sector: true,
    what: 'Non-fossil power comes from solar, wind, hydro, bio-energy and nuclear plants, and raising its share of capacity is one of India’s climate pledges.',
    why: 'Solar and wind plants run only part of the time, so their share of generation is well below their share of capacity.',
    pointer:
      'Nuclear power is non-fossil but not renewable, and installed capacity is not the same as electricity generated.',
  },
  {
    names: ['hydropower', 'hydroelectric', 'hydro electric', 'hydro power', 'small hydro'],
    sector: true,
    what: 'Hydroelectric plants make power from falling water, and most of India’s untapped potential lies in the Himalaya and the North-East.',
    why: 'Hydropower can be raised or lowered within minutes to balance solar and wind, but dams take long to build and affect rivers and people.',
    pointer:
      'Small hydro projects come under the renewable energy ministry, and large ones under the power ministry.',
  },
  {
    names: [
      'electricity',
      'power sector',
      'power demand',
      'power generation',
      'thermal power',
      'discom',
      'transmission line',
      'Ministry of Power',
    ],
    sector: true,
    what: 'Electricity is a concurrent subject, in which central, State and private firms generate and transmit power while mostly State-owned companies distribute it.',
    why: 'Coal still supplies most of India’s power, and the weak finances of distributors are the main obstacle to reliable and cleaner supply.',
    pointer: 'Retail tariffs are set by State regulatory commissions, not by the Centre.',
  },
  {
    names: ['electric vehicle', 'EV', 'electric bus', 'e-bus', 'charging station'],
    sector: true,
    what: 'Electric vehicles run on batteries instead of fuel, and India promotes them through purchase incentives, lower tax and support for factories and charging stations.',
    why: 'A shift to electric vehicles cuts oil imports and city air pollution, though the climate gain depends on how the electricity is made.',
    pointer:
      'Incentives for electric vehicles come mainly from the heavy industries ministry, not the road transport ministry.',
  },
  {
    names: [
      'crude oil',
      'petroleum',
      'natural gas',
      'LPG',
      'LNG',
      'refinery',
      'energy security',
      'energy',
    ],
    sector: true,
    generic: true,
    what: 'India imports most of its crude oil and about half of its natural gas, while coal mined at home is its largest source of energy.',
    why: 'World fuel prices pass into India’s trade deficit and inflation, which is why policy favours domestic output, cleaner sources and a spread of suppliers.',
    pointer:
      'India imports crude oil but is a large exporter of refined products, and petrol and diesel lie outside GST.',
  },
  {
    names: ['coal', 'lignite'],
    sector: true,
    what: 'Coal fuels most of India’s electricity, and is mined mainly by the state-owned Coal India, though private firms may now win mines at auction and sell freely.',
    why: 'Higher coal output at home saves foreign exchange and secures power supply, but sits uneasily with the goal of cutting emissions.',
    pointer:
      'India has large reserves of thermal coal, but imports most of the coking coal that steel plants need.',
  },
  {
    names: ['mineral', 'mining', 'mines'],
    sector: true,
    generic: true,
    what: 'The Centre frames the rules for major minerals, while the States auction most leases and receive the royalty.',
    why: 'Industry and clean energy depend on minerals whose mining or refining is concentrated in a few countries, so secure supply is a strategic goal.',
    pointer:
      'States make the rules for minor minerals such as sand, while offshore minerals belong to the Union.',
  },
];
