import type { GlossaryEntry } from '../entry.ts';

export const PARTNERS: GlossaryEntry[] = [
  {
    names: ['United States', 'USA', 'India-US', 'Trump'],
    sector: true,
    what: 'The United States is India’s largest export market and a main partner in technology, defence and education, with a large Indian diaspora.',
    why: 'India and the United States work together in the Indo-Pacific without being allies, and differ at times over tariffs, visas and India’s ties with Russia.',
    pointer:
      'India is a Major Defence Partner of the United States, not a treaty ally, and Yudh Abhyas is their army exercise.',
  },
  {
    names: ['Japan', 'Japanese'],
    sector: true,
    what: 'India and Japan have a Special Strategic and Global Partnership, with yearly summits, a trade agreement and common membership of the Quad.',
    why: 'Japan is India’s largest bilateral lender for development and a main investor, and both want secure supply chains and a stable Indo-Pacific.',
    pointer: 'Dharma Guardian is the army exercise of India and Japan, and JIMEX the naval one.',
  },
  {
    names: ['Australia', 'Australian'],
    sector: true,
    what: 'India and Australia have a Comprehensive Strategic Partnership and a trade agreement, and both are members of the Quad.',
    why: 'Australia has the coal, gas, uranium and critical minerals that India needs, hosts many Indian students and migrants, and shares its interest in a secure Indian Ocean.',
    pointer: 'AUSINDEX is the naval exercise of India and Australia, and AUSTRAHIND the army one.',
  },
  {
    names: ['New Zealand'],
    sector: true,
    what: 'India and New Zealand are Commonwealth democracies linked by trade, education and a large Indian community, and have negotiated a free trade agreement.',
    why: 'New Zealand offers farm technology and a link to the Pacific, while its dairy exports are the most sensitive matter for Indian farmers.',
    pointer:
      'New Zealand is not a member of the Quad, and its capital is Wellington, not Auckland.',
  },
  {
    names: ['Russia', 'Russian'],
    sector: true,
    what: 'India and Russia have a Special and Privileged Strategic Partnership, built on arms, nuclear power and, more recently, crude oil.',
    why: 'India buys far more from Russia than it sells, and keeps the tie despite Western sanctions as a mark of its strategic autonomy.',
    pointer:
      'Kudankulam is built with Russian reactors, BrahMos is a joint venture, and INDRA is the two countries’ exercise.',
  },
  {
    names: ['France', 'French'],
    sector: true,
    what: 'France is among India’s oldest strategic partners, and works with it on defence, space, nuclear energy and the Indian Ocean, where it has territory.',
    why: 'India and France both value independence in foreign policy, and France is a main source of advanced weapons and a voice for India in Europe.',
    pointer: 'Varuna, Garuda and Shakti are the naval, air and army exercises of India and France.',
  },
  {
    names: ['Germany', 'German'],
    sector: true,
    what: 'Germany is India’s largest trading partner in the European Union, and the two governments meet regularly in Inter-Governmental Consultations.',
    why: 'Germany supplies machinery, technology and finance for clean energy, and seeks skilled Indian workers and a market that reduces its reliance on China.',
    pointer:
      'India, Germany, Japan and Brazil form the group of four that seeks permanent seats on the Security Council.',
  },
  {
    names: ['United Kingdom', 'UK', 'Britain'],
    sector: true,
    what: 'India and the United Kingdom have a Comprehensive Strategic Partnership and a trade agreement, and are linked by a large Indian diaspora.',
    why: 'Britain is a main market for Indian services and labour-intensive goods, and a partner in finance, education and technology.',
    pointer:
      'The United Kingdom has left the European Union, so India’s trade agreements with the two are separate.',
  },
  {
    names: ['Canada', 'Canadian'],
    sector: true,
    what: 'India and Canada are Commonwealth democracies linked by a large Indian diaspora, many students and investment from Canadian pension funds.',
    why: 'Canada supplies potash, pulses and uranium, while disputes over separatist activity on its soil have at times strained the relationship.',
    pointer: 'Canada belongs to the Group of Seven, whose summits India attends only as a guest.',
  },
  {
    names: ['Israel'],
    sector: true,
    what: 'India and Israel are strategic partners that work together on defence, farming, water and technology, and Israel is a main supplier of arms.',
    why: 'India keeps its ties with Israel alongside its support for a Palestinian state and its close relations with the Gulf countries and Iran.',
    pointer: 'India recognised Israel decades before the two opened full diplomatic relations.',
  },
  {
    names: [
      'United Arab Emirates',
      'UAE',
      'Saudi Arabia',
      'Qatar',
      'Oman',
      'Kuwait',
      'Bahrain',
      'West Asia',
    ],
    sector: true,
    what: 'The Gulf countries of West Asia supply much of India’s oil and gas, are among its largest trading partners and host millions of Indian workers.',
    why: 'Trouble in the Gulf, or in the Strait of Hormuz, quickly affects India’s fuel prices, shipping and remittances.',
    pointer:
      'The Strait of Hormuz joins the Persian Gulf to the Gulf of Oman, whereas Bab-el-Mandeb leads into the Red Sea.',
  },
  {
    names: ['Indonesia', 'Indonesian'],
    sector: true,
    what: 'Indonesia is the largest country of Southeast Asia and India’s maritime neighbour, with which it has a Comprehensive Strategic Partnership and old cultural ties.',
    why: 'Indonesia lies along the straits that join the Indian and Pacific Oceans, and is a main source of India’s coal and palm oil.',
    pointer:
      'Garuda Shakti is India’s exercise with Indonesia, whereas Garuda is its air exercise with France.',
  },
  {
    names: ['Malaysia', 'Malaysian'],
    sector: true,
    what: 'Malaysia is a member of ASEAN with which India has a Comprehensive Strategic Partnership, and is home to one of the largest communities of Indian origin.',
    why: 'Malaysia lies on the Strait of Malacca, supplies palm oil and electronics, and is central to India’s Act East policy.',
    pointer: 'Harimau Shakti is the army exercise of India and Malaysia.',
  },
  {
    names: ['Singapore', 'Vietnam', 'Viet Nam', 'Thailand', 'Philippines', 'Act East'],
    sector: true,
    what: 'India’s Act East policy builds trade, transport and security ties with Southeast Asia, both through ASEAN and with each of its members.',
    why: 'Southeast Asia lies on the sea lanes that carry much of India’s trade, and is a source of investment and a partner in balancing China.',
    pointer:
      'SIMBEX is India’s exercise with Singapore, Maitree with Thailand and VINBAX with Vietnam.',
  },
  {
    names: ['South Korea', 'Republic of Korea', 'Korea'],
    sector: true,
    what: 'India and South Korea have a Special Strategic Partnership and a trade agreement, and Korean firms are large makers of cars and electronics in India.',
    why: 'India seeks Korean skill in ships, chips and batteries, and wants to narrow a wide trade deficit.',
    pointer:
      'India’s pact with South Korea is a Comprehensive Economic Partnership Agreement, which covers services and investment as well as goods.',
  },
  {
    names: ['Sri Lanka'],
    sector: true,
    what: 'Sri Lanka is India’s close maritime neighbour, tied to it by Buddhism, a Tamil population, trade and Indian help in its debt crisis.',
    why: 'Sri Lanka lies beside the main sea lanes of the Indian Ocean, so links in energy and transport also serve India’s security.',
    pointer:
      'The Palk Strait separates India from Sri Lanka, and Mitra Shakti and SLINEX are their exercises.',
  },
  {
    names: ['Nepal'],
    sector: true,
    what: 'India and Nepal share an open border and a treaty of peace and friendship, and India is Nepal’s largest trading partner and main route to the sea.',
    why: 'Rivers, hydropower and family ties bind India and Nepal, while boundary disputes and China’s influence test the relationship.',
    pointer: 'Five Indian States border Nepal, and Surya Kiran is the two armies’ exercise.',
  },
  {
    names: ['Bhutan'],
    sector: true,
    what: 'Bhutan is India’s closest partner in the Himalaya, bound to it by a friendship treaty, free trade and Indian support for its development plans.',
    why: 'Hydropower built with Indian help is a main source of Bhutan’s revenue and gives India clean electricity.',
    pointer: 'Sikkim, West Bengal, Assam and Arunachal Pradesh border Bhutan.',
  },
  {
    names: ['Bangladesh'],
    sector: true,
    what: 'Bangladesh shares India’s longest land border and dozens of rivers, and is its largest trading partner in South Asia.',
    why: 'Good relations with Bangladesh give the North-East shorter routes to the sea and help to secure the border, while water sharing and migration are lasting disputes.',
    pointer:
      'India and Bangladesh have signed a treaty on sharing the Ganga, but none on the Teesta.',
  },
  {
    names: ['Myanmar'],
    sector: true,
    what: 'Myanmar is the only member of ASEAN that has a land border with India, and is its bridge by road to Southeast Asia.',
    why: 'Conflict in Myanmar spills into the North-East as refugees, drugs and insurgents, and delays India’s transport projects through the country.',
    pointer:
      'Arunachal Pradesh, Nagaland, Manipur and Mizoram border Myanmar, and the Kaladan project uses its port of Sittwe.',
  },
  {
    names: ['Maldives', 'Mauritius', 'Seychelles', 'MAHASAGAR'],
    sector: true,
    what: 'The island states of the Indian Ocean, such as the Maldives, Mauritius and Seychelles, are partners to which India gives credit, training and help in emergencies.',
    why: 'The island states of the Indian Ocean command vast sea areas along India’s trade routes, where China also competes for influence.',
    pointer:
      'Ekuverin is India’s exercise with the Maldives, and Lamitiye its exercise with Seychelles.',
  },
  {
    names: [
      'Afghanistan',
      'Central Asia',
      'Kazakhstan',
      'Uzbekistan',
      'Kyrgyzstan',
      'Tajikistan',
      'Turkmenistan',
    ],
    sector: true,
    what: 'Afghanistan and the Central Asian republics are landlocked countries in India’s extended neighbourhood, with which it has old ties of trade and culture.',
    why: 'Central Asia matters for energy, minerals and the fight against terrorism, but Pakistan blocks the land route, so trade goes by air or through Iran.',
    pointer:
      'Afghanistan and Turkmenistan are not members of the Shanghai Cooperation Organisation.',
  },
  {
    names: [
      'Africa',
      'African',
      'Namibia',
      'Kenya',
      'Nigeria',
      'Ethiopia',
      'Tanzania',
      'Ghana',
      'Mali',
      'Rwanda',
      'Uganda',
      'Mozambique',
      'Angola',
      'Morocco',
      'Egypt',
    ],
    sector: true,
    what: 'India works with African countries through trade, concessional credit, training and low-cost medicines and digital systems, as fellow members of the Global South.',
    why: 'Africa offers energy, minerals and growing markets, and its many votes matter to India’s aim of reforming global institutions.',
    pointer:
      'The African Union became a permanent member of the Group of Twenty under India’s presidency.',
  },
  {
    names: ['Brazil', 'Argentina', 'Chile', 'Peru', 'MERCOSUR', 'Latin America'],
    sector: true,
    what: 'India’s ties with Latin America rest on trade in oil, minerals, cooking oil and medicines, and on working with Brazil in groups such as BRICS.',
    why: 'Latin America holds much of the world’s lithium and copper, which India needs for clean energy.',
    pointer:
      'Argentina, Bolivia and Chile form the lithium triangle, and India’s pact with MERCOSUR is a preferential one.',
  },
  {
    names: ['China', 'Chinese'],
    sector: true,
    what: 'China is India’s largest neighbour and its largest source of imports, and the two dispute a long boundary along the Line of Actual Control.',
    why: 'India depends on China for electronics, drug ingredients and minerals, while holding that normal relations require peace on the border.',
    pointer:
      'The Line of Actual Control is with China, whereas the Line of Control is with Pakistan.',
  },
  {
    names: [
      'Italy',
      'Netherlands',
      'Spain',
      'Sweden',
      'Denmark',
      'Finland',
      'Norway',
      'Nordic',
      'Greece',
      'Cyprus',
      'Poland',
      'Austria',
      'Belgium',
      'Switzerland',
    ],
    sector: true,
    what: 'India builds ties with individual European countries in trade, clean energy, technology, defence and the movement of skilled workers and students.',
    why: 'Europe is a main source of investment and know-how, and both sides want supply chains that depend less on any single country.',
    pointer:
      'Members of the European Union cannot sign trade agreements of their own, and Norway and Switzerland are not members.',
  },
];
