import type { GlossaryEntry } from '../entry.ts';

export const WILDLIFE: GlossaryEntry[] = [
  {
    names: [
      'Wildlife Protection Act',
      'Wild Life Protection Act',
      'National Board for Wildlife',
      'wildlife sanctuary',
    ],
    what: 'The Wild Life (Protection) Act lists protected species, restricts hunting and wildlife trade, and provides for the creation of national parks and sanctuaries.',
    why: 'A species’ schedule and an area’s status under the Act decide how strictly each is protected, and how heavily a breach is punished.',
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
      'Access and Benefit Sharing',
    ],
    ambiguousNames: ['NBA'],
    what: 'The Biological Diversity Act gives effect to the Convention on Biological Diversity, and regulates the use of India’s biological resources through the National Biodiversity Authority and State boards.',
    why: 'Under access and benefit sharing, those who profit from biological resources must share the gains with the communities that conserve them.',
    pointer:
      'The biodiversity law works through national, State and local bodies, and benefit sharing belongs to the Nagoya Protocol, not the Cartagena Protocol.',
  },
  {
    names: ['Ramsar', 'wetland'],
    what: 'The Ramsar Convention is the international treaty for the conservation and wise use of wetlands, under which countries list sites of international importance.',
    why: 'Wetlands store floodwater, recharge groundwater and shelter migratory birds, and a Ramsar listing commits a country to maintain a site’s ecological character.',
    pointer:
      'Ramsar sites may be man-made, and the Montreux Record lists only those whose ecological character has changed or is at risk.',
  },
  {
    names: ['Project Elephant', 'elephant'],
    what: 'India holds most of the world’s wild Asian elephants, and Project Elephant funds the States to protect them, their habitats and the corridors between these.',
    why: 'Herds range far outside protected forests, so farms, roads and railways across their paths cause deaths of both people and animals.',
    pointer:
      'The Asian elephant is listed as endangered, and elephant reserves, unlike tiger reserves, have no statutory status.',
  },
  {
    names: ['Asiatic Lion', 'Project Lion'],
    what: 'The Asiatic lion survives in the wild only in and around the Gir forest of Gujarat, where protection has let its numbers recover.',
    why: 'A single population can be wiped out by one epidemic or disaster, and many lions now live among people outside the protected area.',
    pointer:
      'India is the only country with wild lions and tigers both, and Barda is being developed as the lion’s second home.',
  },
  {
    names: ['Project Cheetah', 'cheetah', 'International Big Cat Alliance'],
    what: 'India has brought African cheetahs to Kuno in Madhya Pradesh, decades after its own died out, and hosts the International Big Cat Alliance.',
    why: 'Big cats need large and healthy habitats, so protecting them also conserves grasslands and forests and the other species in them.',
    pointer:
      'The big cat alliance covers seven species, of which the jaguar and the puma are not found in India.',
  },
  {
    names: ['Great Indian Bustard'],
    what: 'The Great Indian Bustard is a critically endangered bird of dry grasslands, which now survives mainly in the Thar desert of Rajasthan.',
    why: 'The birds die by flying into power lines, so saving them has to be balanced against the solar and wind projects in the same region.',
    pointer:
      'In the bustard case, Ranjitsinh, the Supreme Court recognised a right against the adverse effects of climate change.',
  },
  {
    names: [
      'CAMPA',
      'Compensatory Afforestation',
      'Forest Conservation Act',
      'Van Sanrakshan Evam Samvardhan',
    ],
    what: 'Forest land can be put to other uses only with the Centre’s approval, and the user must pay for new planting into funds managed by authorities known as CAMPA.',
    why: 'The money is meant to make up for lost forest, though a plantation takes decades to do what a natural forest did.',
    pointer:
      'Most compensatory afforestation money goes to the States, and the funds lie in the Public Account.',
  },
  {
    names: ['invasive species', 'invasive alien species', 'invasive foreign species'],
    what: 'An invasive species is a plant or animal from elsewhere that spreads unchecked in a new habitat and crowds out native life.',
    why: 'Invaders such as lantana reduce the fodder of wild animals and feed forest fires, and are among the main causes of the loss of biodiversity.',
    pointer:
      'Not every alien species is invasive; the term applies only to those that spread and cause harm.',
  },
  {
    names: ['mangrove', 'MISHTI', 'Coastal Regulation Zone', 'coral reef'],
    what: 'Mangroves and coral reefs are coastal ecosystems that India protects through the Coastal Regulation Zone rules and through restoration programmes.',
    why: 'Both break the force of storms and are nurseries for fish, and mangroves also store large amounts of carbon in their soil.',
    pointer: 'West Bengal has India’s largest mangrove cover, followed by Gujarat.',
  },
  {
    names: ['Central Zoo Authority', 'zoo'],
    what: 'The Central Zoo Authority is the statutory body under the Wild Life (Protection) Act that recognises zoos, sets their standards and coordinates the breeding of threatened species.',
    why: 'Animals bred in captivity are an insurance against extinction, and can be used to restock the wild.',
    pointer:
      'Zoos and seed banks are ex-situ conservation, whereas national parks and sanctuaries are in-situ.',
  },
  {
    names: ['human-wildlife conflict', 'human-animal conflict'],
    what: 'Human-wildlife conflict arises where animals such as elephants, tigers and leopards share shrinking or broken habitats with farms and villages.',
    why: 'Deaths and crop losses turn local people against conservation, so quick compensation, early warnings and safe corridors protect both sides.',
    pointer:
      'A State’s Chief Wildlife Warden may permit the hunting of a dangerous animal, whereas only the Centre can declare a species vermin.',
  },
  {
    names: [
      'forest',
      'afforestation',
      'forest fire',
      'Green India Mission',
      'agroforestry',
      'agro-forestry',
      'bamboo',
      'tree',
    ],
    sector: true,
    generic: true,
    what: 'Forests are in the Concurrent List, so the States manage them while the Centre controls their diversion and funds their protection and restoration.',
    why: 'Forests store carbon, feed rivers and support tribal livelihoods, and national policy aims to have a third of the land under forest or tree cover.',
    pointer:
      'Forest cover counts any land with enough tree canopy, plantations included, whereas recorded forest area is a legal status.',
  },
  {
    names: [
      'wildlife',
      'biodiversity',
      'species',
      'habitat',
      'national park',
      'rhino',
      'dolphin',
      'conservation of wildlife',
    ],
    sector: true,
    generic: true,
    what: 'India is one of the world’s most biodiverse countries, and protects its wildlife through national parks, sanctuaries and programmes for threatened species.',
    why: 'Loss of habitat is the main threat, and the Constitution makes protecting wildlife both a directive principle and a fundamental duty.',
    pointer:
      'A species’ place on the IUCN Red List is a scientific assessment, whereas its schedule in Indian law decides its protection.',
  },
];
