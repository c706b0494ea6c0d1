import type { GlossaryEntry } from '../entry.ts';

export const EARTH: GlossaryEntry[] = [
  {
    names: ['National Disaster Management Authority', 'NDMA', 'Disaster Management Act'],
    what: 'The Disaster Management Act sets up national, State and district authorities and response funds, led by the National Disaster Management Authority under the Prime Minister.',
    why: 'States bear the first responsibility for disaster relief, and the national framework adds funds and a focus on prevention and preparedness.',
    pointer: 'The NDMA is statutory and is chaired by the Prime Minister, not the Home Minister.',
  },
  {
    names: ['India Meteorological Department'],
    ambiguousNames: ['IMD'],
    context: /rainfall|weather/i,
    generic: true,
    what: 'The India Meteorological Department (IMD), under the Ministry of Earth Sciences, is the national agency for weather forecasts and warnings.',
    why: 'Forecasts of the monsoon, cyclones and heat waves guide sowing and disaster response, and so affect lives, farm output and food prices.',
    pointer: 'The IMD comes under the Ministry of Earth Sciences, not the environment ministry.',
  },
  {
    names: ['Deep Ocean Mission', 'Samudrayaan'],
    what: 'The Deep Ocean Mission is the Ministry of Earth Sciences’ programme to explore the deep sea, and includes the Samudrayaan project for a crewed submersible.',
    why: 'The seabed holds minerals such as nickel and cobalt and little-known forms of life, so exploring it matters to India’s blue economy.',
    pointer:
      'The Deep Ocean Mission belongs to the earth sciences ministry; Samudrayaan is its crewed project and Matsya the submersible.',
  },
  {
    names: ['Exclusive Economic Zone', 'EEZ', 'UNCLOS', 'Convention on the Law of the Sea'],
    what: 'An exclusive economic zone is the belt of sea beyond territorial waters in which, under the law of the sea, a coastal state has sovereign rights over resources.',
    why: 'India’s exclusive economic zone holds fisheries, oil, gas and minerals, while other states keep their freedom of navigation in it.',
    pointer:
      'A coastal State has sovereignty over its territorial sea, but only sovereign rights over resources in its exclusive economic zone.',
  },
  {
    names: ['Mission Mausam'],
    what: 'Mission Mausam is the Ministry of Earth Sciences’ programme to improve weather forecasts with more radars and other instruments, faster computers and better models.',
    why: 'Storms and cloudbursts are local and sudden, so denser observation is what allows warnings for a particular place in time to act.',
    pointer:
      'Mission Mausam is about weather, whereas Project Mausam is the culture ministry’s study of Indian Ocean routes.',
  },
  {
    names: ['State Disaster Response Fund', 'National Disaster Response Fund', 'SDRF'],
    what: 'The State Disaster Response Fund is each State’s main fund for immediate relief after a notified disaster, and a national fund adds to it when the disaster is severe.',
    why: 'The Centre pays most of each State’s fund, on the Finance Commission’s advice, so that relief need not wait for money.',
    pointer: 'The response funds pay for immediate relief, not for compensation of losses.',
  },
  {
    names: ['El Nino', 'La Nina', 'ENSO'],
    what: 'El Niño is an unusual warming of the central and eastern Pacific Ocean that shifts weather worldwide, and La Niña is its cool opposite.',
    why: 'El Niño years often bring India a weak monsoon, which can lower harvests and reservoirs and push up food prices.',
    pointer:
      'El Niño does not always cause drought, since a positive Indian Ocean Dipole can offset it.',
  },
  {
    names: ['Blue Economy'],
    what: 'The blue economy is the use of the ocean for growth and jobs, through fishing, shipping, energy, minerals and tourism, in ways that keep it healthy.',
    why: 'India has a long coast and a large exclusive economic zone, most of whose resources are still little explored.',
    pointer:
      'The blue economy covers all ocean activity, whereas the Blue Revolution refers to fisheries alone.',
  },
  {
    names: ['PRITHVI Vigyan', 'PRITHVI scheme'],
    what: 'PRITHVI is the Ministry of Earth Sciences’ umbrella scheme for research and services on the atmosphere, the oceans, the polar regions and earthquakes.',
    why: 'Air, sea, ice and land affect one another, so studying them as one system improves forecasts and warnings of natural hazards.',
    pointer:
      'The PRITHVI scheme is about earth sciences, and has nothing to do with the Prithvi missile.',
  },
  {
    names: ['Antarctic', 'Antarctica', 'Arctic', 'polar', 'NCPOR', 'glacier'],
    sector: true,
    what: 'India studies the polar regions and the Himalayan ice through research stations run by the National Centre for Polar and Ocean Research in Goa.',
    why: 'Melting ice raises sea levels, feeds or floods rivers and may alter the monsoon, so distant changes bear directly on India.',
    pointer:
      'Maitri and Bharati are in Antarctica, Himadri is in the Arctic, and Himansh is in the Himalaya.',
  },
  {
    names: ['disaster', 'flood', 'landslide', 'cloudburst', 'earthquake', 'seismic', 'NDRF'],
    sector: true,
    what: 'States lead the response to disasters such as floods, landslides and earthquakes, while the Centre adds warnings, rescue forces and funds under the Disaster Management Act.',
    why: 'A hazard becomes a disaster where people and buildings are exposed, so policy has moved from relief towards reducing risk beforehand.',
    pointer:
      'Response funds pay for relief after a disaster, whereas mitigation funds pay for reducing the risk before one.',
  },
  {
    names: ['monsoon', 'rainfall'],
    sector: true,
    what: 'The south-west monsoon, from June to September, brings most of India’s yearly rain, and the India Meteorological Department forecasts it against a long period average.',
    why: 'The monsoon’s timing and spread decide sowing, reservoir levels and food prices, since about half of the farmland has no irrigation.',
    pointer:
      'Tamil Nadu gets much of its rain from the north-east monsoon, after the south-west monsoon withdraws.',
  },
  {
    names: [
      'weather forecast',
      'weather forecasting',
      'extreme weather',
      'weather pattern',
      'forecast',
      'forecasting',
      'cyclone',
      'early warning',
      'warning system',
      'heat wave',
      'heatwave',
      'Earth Sciences',
    ],
    sector: true,
    what: 'The Ministry of Earth Sciences runs India’s weather, ocean and earthquake services, and the India Meteorological Department is its forecasting agency.',
    why: 'Quicker and more local weather warnings save lives in cyclones, floods and heat waves, and guide sowing on farms that depend on rain.',
    pointer:
      'The IMD issues weather and cyclone warnings, whereas river flood forecasts come from the Central Water Commission.',
  },
  {
    names: ['ocean', 'marine', 'sea level', 'INCOIS'],
    sector: true,
    generic: true,
    what: 'India studies the seas around it through the institutes of the Ministry of Earth Sciences, which survey marine life and minerals and issue ocean warnings.',
    why: 'The Indian Ocean drives the monsoon and supports coastal livelihoods, and it is warming faster than most other oceans.',
    pointer:
      'Tsunami warnings and fishing advisories come from INCOIS in Hyderabad, not from the IMD.',
  },
];
