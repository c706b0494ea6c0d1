import type { GlossaryEntry } from '../entry.ts';

export const WORLD: GlossaryEntry[] = [
  {
    names: ['BRICS'],
    what: 'BRICS is a grouping of large emerging economies, named after Brazil, Russia, India, China and South Africa, that has since taken in more members.',
    why: 'India uses BRICS to press for reform of global institutions and a greater voice for developing countries.',
    pointer:
      'BRICS has no founding treaty, and its New Development Bank in Shanghai is distinct from the Asian Infrastructure Investment Bank in Beijing.',
  },
  {
    names: ['Association of Southeast Asian Nations', 'ASEAN', 'AITIGA'],
    what: 'The Association of Southeast Asian Nations (ASEAN) is the regional bloc of Southeast Asia, with which India has a strategic partnership and a trade agreement.',
    why: 'ASEAN is at the centre of India’s Act East policy and of its approach to the Indo-Pacific.',
    pointer: 'India is a partner of ASEAN, not a member, and stayed out of the RCEP trade pact.',
  },
  {
    names: ['European Union', 'EU'],
    generic: true,
    what: 'The European Union (EU) is a political and economic union of European countries with a single market and a common trade policy.',
    why: 'The European Union is among India’s largest partners in trade and investment, and its product and climate standards affect Indian exporters.',
    pointer:
      'The European Union negotiates trade as one customs union, and is distinct from EFTA, which includes Switzerland and Norway.',
  },
  {
    names: ['Shanghai Cooperation Organisation'],
    ambiguousNames: ['SCO'],
    what: 'The Shanghai Cooperation Organisation (SCO) is a Eurasian political and security grouping whose members include India, China, Russia, Pakistan, Iran and Central Asian states.',
    why: 'The SCO gives India a forum on terrorism and connectivity, and a channel to Central Asia.',
    pointer:
      'India is a full but not a founding member of the SCO, whose secretariat is in Beijing, not Shanghai.',
  },
  {
    names: ['G20'],
    what: 'The G20 is the forum in which the largest advanced and emerging economies, with the European Union and the African Union, coordinate economic policy.',
    why: 'G20 decisions are not binding, but they set the agenda on debt, tax, financial regulation and climate finance.',
  },
  {
    names: ['World Trade Organisation', 'WTO'],
    what: 'The World Trade Organization (WTO) is the Geneva-based body that sets the rules of trade between its members and hears their disputes.',
    why: 'WTO rules limit tariffs and subsidies, so they bear on India’s farm support, food stockholding and industrial policy.',
    pointer:
      'Among the WTO’s farm subsidies, the amber box is limited because it distorts trade, while the green box is not.',
  },
  {
    names: ['International Monetary Fund'],
    ambiguousNames: ['IMF'],
    what: 'The International Monetary Fund (IMF) monitors the world economy and lends to member countries that face balance of payments difficulties.',
    why: 'The IMF’s forecasts and yearly reviews shape how investors see an economy, and India seeks a greater voting share in it for developing countries.',
    pointer:
      'The IMF lends for balance of payments needs and publishes the World Economic Outlook, whereas the World Bank funds development.',
  },
  {
    names: [
      'World Bank',
      'Asian Development Bank',
      'New Development Bank',
      'Asian Infrastructure Investment Bank',
    ],
    ambiguousNames: ['ADB'],
    generic: true,
    what: 'Multilateral development banks, such as the World Bank and the Asian Development Bank, are owned by governments and lend for development projects.',
    why: 'Multilateral loans are long-term and come with technical advice, which suits infrastructure and reforms that commercial lenders seldom fund.',
    pointer:
      'The World Bank publishes Global Economic Prospects, whereas the World Economic Outlook is the IMF’s.',
  },
  {
    names: ['World Health Organisation'],
    ambiguousNames: ['WHO'],
    generic: true,
    what: 'The World Health Organization (WHO) is the United Nations agency for public health, which sets standards and coordinates the response to outbreaks.',
    why: 'WHO guidelines and certifications are the benchmarks against which countries judge their medicines, health systems and progress against disease.',
  },
  {
    names: ['UNESCO'],
    what: 'UNESCO is the United Nations agency for education, science and culture, which keeps the lists of World Heritage Sites and of intangible cultural heritage.',
    why: 'A UNESCO listing brings recognition and visitors, along with a duty on the country to protect the site or tradition.',
    pointer:
      'UNESCO keeps separate lists for World Heritage Sites, intangible heritage and the Memory of the World.',
  },
  {
    names: ['Exclusive Economic Zone', 'EEZ', 'UNCLOS', 'Convention on the Law of the Sea'],
    what: 'An exclusive economic zone is the belt of sea beyond territorial waters in which, under the law of the sea, a coastal state has sovereign rights over resources.',
    why: 'India’s exclusive economic zone holds fisheries, oil, gas and minerals, while other states keep their freedom of navigation in it.',
    pointer:
      'A coastal State has sovereignty over its territorial sea, but only sovereign rights over resources in its exclusive economic zone.',
  },
  {
    names: ['Sustainable Development Goal', 'SDG'],
    generic: true,
    what: 'The Sustainable Development Goals (SDGs) are the targets that United Nations members have agreed on poverty, health, education, equality and the environment.',
    why: 'India’s size makes its progress decisive for the Sustainable Development Goals worldwide, and NITI Aayog ranks the States on them.',
    pointer:
      'The Sustainable Development Goals are not legally binding, and NITI Aayog publishes India’s index on them.',
  },
  {
    names: ['Defence Research and Development Organisation', 'DRDO'],
    what: 'The Defence Research and Development Organisation (DRDO) is the defence ministry’s research arm, which develops missiles, radars and other military systems.',
    why: 'India is among the largest importers of arms, so DRDO designs that reach production reduce its dependence on foreign suppliers.',
    pointer:
      'A cruise missile is powered throughout its flight and a ballistic missile is not, so learn each DRDO system by its type and role.',
  },
  {
    names: [
      'Defence Acquisition Council',
      'Defence Acquisition Procedure',
      'Acceptance of Necessity',
    ],
    what: 'The Defence Acquisition Council, chaired by the Defence Minister, is the defence ministry’s top body for deciding on major purchases for the armed forces.',
    why: 'The Defence Acquisition Council’s acceptance of necessity begins a purchase and is not a contract, and the rules favour equipment designed and made in India.',
    pointer:
      'The Defence Acquisition Council is chaired by the Defence Minister, and its Acceptance of Necessity starts a purchase but is not a contract.',
  },
  {
    names: [
      'joint military exercise',
      'Special Forces Exercise',
      'maritime exercise',
      'naval exercise',
      'bilateral exercise',
    ],
    what: 'A joint exercise is planned training in which armed forces practise operations together and learn one another’s procedures.',
    why: 'Exercises with other countries build the ability to act together in conflict or disaster relief, and signal strategic trust without a formal alliance.',
    pointer:
      'Exercises are asked as pairs, so learn each name with its partner country and its service.',
  },
];
