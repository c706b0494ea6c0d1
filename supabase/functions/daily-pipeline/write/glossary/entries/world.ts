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
    pointer:
      'The Group of Twenty has no charter or permanent secretariat, and its presidency rotates each year.',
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
    names: ['World Bank', 'Asian Development Bank', 'Asian Infrastructure Investment Bank'],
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
    pointer:
      'The WHO is based in Geneva, and its guidelines advise governments without binding them.',
  },
  {
    names: ['Sustainable Development Goal', 'SDG'],
    generic: true,
    what: 'The Sustainable Development Goals (SDGs) are the targets that United Nations members have agreed on poverty, health, education, equality and the environment.',
    why: 'India’s size makes its progress decisive for the goals worldwide, and NITI Aayog ranks the States on them.',
    pointer:
      'The Sustainable Development Goals are not legally binding, and NITI Aayog publishes India’s index on them.',
  },
  {
    names: ['New Development Bank'],
    ambiguousNames: ['NDB'],
    what: 'The New Development Bank is the lender that the BRICS countries set up to finance infrastructure and sustainable development in emerging economies.',
    why: 'The bank gives its members a source of long-term funds, partly in their own currencies, in which they have more say than at the World Bank.',
    pointer:
      'The founders hold equal shares in the New Development Bank, which is based in Shanghai, and none has a veto.',
  },
  {
    names: ['Quad', 'QUAD'],
    what: 'The Quad is the informal grouping of India, Australia, Japan and the United States, which works for a free and open Indo-Pacific.',
    why: 'The four cooperate on maritime security, technology and supply chains, which lets India balance China without joining a military alliance.',
    pointer:
      'The Quad has no treaty or secretariat, and is distinct from AUKUS, of which India is not a member.',
  },
  {
    names: ['BIMSTEC'],
    what: 'BIMSTEC is the grouping of South and Southeast Asian countries around the Bay of Bengal, which cooperate on trade, connectivity and security.',
    why: 'With SAARC stalled, the grouping is India’s main regional forum, and links its North-East with Myanmar and Thailand.',
    pointer:
      'Landlocked Nepal and Bhutan belong to BIMSTEC while Pakistan and the Maldives do not, and its secretariat is in Dhaka.',
  },
  {
    names: ['Gulf Cooperation Council'],
    ambiguousNames: ['GCC'],
    what: 'The Gulf Cooperation Council is the bloc of Saudi Arabia, the United Arab Emirates, Qatar, Kuwait, Oman and Bahrain.',
    why: 'The Gulf supplies much of India’s oil and gas, is among its largest trading partners, and hosts millions of Indian workers who send money home.',
    pointer: 'Iran and Iraq lie on the Gulf but are not members of the Gulf Cooperation Council.',
  },
  {
    names: ['European Free Trade Association', 'EFTA', 'TEPA'],
    what: 'The European Free Trade Association is the bloc of Switzerland, Norway, Iceland and Liechtenstein, with which India has a Trade and Economic Partnership Agreement.',
    why: 'The agreement is unusual in tying India’s tariff cuts to goals for investment and jobs from the bloc.',
    pointer: 'No member of the European Free Trade Association belongs to the European Union.',
  },
  {
    names: ['UNCTAD'],
    generic: true,
    what: 'UN Trade and Development, known as UNCTAD, is the United Nations body that studies trade, investment and related policy from the side of developing countries.',
    why: 'The body makes no binding rules, but its reports and guidelines shape national laws, including those on competition and consumer protection.',
    pointer:
      'UNCTAD publishes the World Investment Report, whereas binding trade rules are made at the WTO.',
  },
  {
    names: ['International Labour Organisation', 'ILO'],
    generic: true,
    what: 'The International Labour Organization is the United Nations agency that sets standards on work and social protection, through conventions that countries may ratify.',
    why: 'Governments, employers and workers all vote in it, and its standards are the yardstick for India’s labour laws.',
    pointer:
      'India has ratified the core conventions on child labour, but not those on freedom of association and collective bargaining.',
  },
  {
    names: [
      'India-Middle East-Europe Economic Corridor',
      'IMEC',
      'Chabahar',
      'North-South Transport Corridor',
    ],
    what: 'India backs trade corridors to its west, one through the Gulf to Europe and another through Iran to Russia and Central Asia.',
    why: 'Pakistan blocks India’s land route and the Suez passage is easily disrupted, so other routes have strategic as well as commercial value.',
    pointer: 'Chabahar is in Iran on the Gulf of Oman, whereas Gwadar is in Pakistan.',
  },
  {
    names: ['Human Development Index', 'Human Development Report'],
    what: 'The Human Development Index, published by the United Nations Development Programme, ranks countries by life expectancy, years of schooling and income per person.',
    why: 'The index shows whether growth is turning into longer and better lives, which income alone cannot tell.',
    pointer: 'The Human Development Index uses gross national income per person, not GDP.',
  },
  {
    names: ['Coalition for Disaster Resilient Infrastructure', 'CDRI'],
    what: 'The Coalition for Disaster Resilient Infrastructure is a partnership of countries and agencies, launched by India, that promotes infrastructure able to withstand climate and disaster risks.',
    why: 'Building well at the start costs far less than rebuilding, which matters most to small island and poorer states.',
    pointer:
      'The coalition’s secretariat is in New Delhi, and it is not an agency of the United Nations.',
  },
  {
    names: ['United Nations', 'Security Council', 'peacekeeping'],
    sector: true,
    generic: true,
    what: 'The United Nations is the world body for peace and cooperation, whose Security Council can bind all members and has five permanent members with a veto.',
    why: 'India is a founding member of the United Nations and a leading provider of peacekeepers, and seeks a permanent seat on a reformed Security Council.',
    pointer:
      'General Assembly resolutions are recommendations, whereas Security Council decisions can bind.',
  },
  {
    names: [
      'bilateral',
      'official visit',
      'state visit',
      'joint statement',
      'diplomatic',
      'strategic partnership',
      'External Affairs',
    ],
    sector: true,
    generic: true,
    what: 'A joint statement or memorandum of understanding records what two governments intend, and unlike a treaty it does not usually bind them in law.',
    why: 'Foreign affairs and treaties are Union subjects, and meetings of leaders set the agenda that officials then follow up in trade, defence and technology.',
    pointer:
      'The Union executive makes treaties, and Parliament is needed only where a law has to change.',
  },
];
