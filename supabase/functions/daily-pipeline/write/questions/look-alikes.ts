import { LARGER_STATES, NORTH_EASTERN_STATES } from '../text/places.ts';
import { type Gap, gapAt, type Kind } from './blank.ts';

const families = (kind: Kind, lists: string[], prefix = '') =>
  lists.map((list) => ({ kind, names: list.split(/;\s+/).map((name) => prefix + name) }));

/** Names that an examiner would offer in place of one another. */
const FAMILIES = [
  ...families('State', [LARGER_STATES.join('; '), NORTH_EASTERN_STATES.join('; ')]),
  ...families(
    'ministry',
    [
      'Finance; Corporate Affairs; Commerce and Industry; Statistics and Programme Implementation; Micro, Small and Medium Enterprises; Labour and Employment',
      'Heavy Industries; Textiles; Steel; Mines; Coal; Chemicals and Fertilizers',
      'Rural Development; Cooperation; Panchayati Raj; Jal Shakti; Food Processing Industries; Agriculture and Farmers Welfare',
      'Education; Skill Development and Entrepreneurship; Tribal Affairs; Minority Affairs; Social Justice and Empowerment; Women and Child Development; Health and Family Welfare',
      'Home Affairs; Law and Justice; External Affairs; Defence; Parliamentary Affairs',
      'Culture; Tourism; Education; Information and Broadcasting; Youth Affairs and Sports; Ayush',
      'Railways; Civil Aviation; Road Transport and Highways; Ports, Shipping and Waterways; Housing and Urban Affairs',
      'Power; New and Renewable Energy; Earth Sciences; Science and Technology; Petroleum and Natural Gas; Electronics and Information Technology; Environment, Forest and Climate Change',
    ],
    'Ministry of ',
  ),
  ...families(
    'ministry',
    [
      'Revenue; Expenditure; Economic Affairs; Financial Services; Public Enterprises; Commerce',
      'Justice; Legal Affairs; Personnel and Training; Consumer Affairs; Official Language',
      'Fisheries; Animal Husbandry and Dairying; Land Resources; Food and Public Distribution; Drinking Water and Sanitation',
      'Space; Atomic Energy; Biotechnology; Science and Technology; Telecommunications',
    ],
    'Department of ',
  ),
  ...families('city', [
    `Ahmedabad; Bengaluru; Bhopal; Bhubaneswar; Chandigarh; Chennai; Dehradun; Gandhinagar; Guwahati; Hyderabad; Indore; Jaipur; Kochi;
    Kolkata; Lucknow; Mumbai; Pune; Varanasi; Visakhapatnam`,
  ]),
  ...families('country', [
    'Bangladesh; Bhutan; Maldives; Mauritius; Myanmar; Nepal; Seychelles; Sri Lanka',
    'Australia; Indonesia; Japan; Malaysia; New Zealand; Singapore; Thailand; Vietnam',
    'Brazil; Canada; France; Germany; Israel; Italy; Norway; Russia; South Africa; Switzerland',
    'Kazakhstan; Kyrgyzstan; Mongolia; Tajikistan; Uzbekistan',
    'European Union; United Arab Emirates; United Kingdom; United States; Russian Federation; Netherlands',
    'Bahrain; Egypt; Kuwait; Oman; Qatar; Saudi Arabia',
    'Ethiopia; Ghana; Kenya; Namibia; Mali; Nigeria; Rwanda; Tanzania; Uganda',
    'Argentina; Chile; Colombia; Mexico; Peru',
    'Austria; Belgium; Denmark; Finland; Greece; Poland; Spain; Sweden',
  ]),
  ...families('frequency', ['weekly; fortnightly; monthly; quarterly; half-yearly']),
  ...families('body', [
    'NABARD; SIDBI; NCDC; EXIM Bank; NaBFID; IRDAI; PFRDA; IFSCA; NPCI',
    'AMFI; NISM; NSDL; ICAI; FIMMDA; CCIL',
    'ISRO; DRDO; CSIR; ICAR; ICMR; BARC',
    'UNIDO; UNCTAD; UNDP; UNEP; UNESCO; UNICEF; FAO; ILO',
    'World Bank; Asian Development Bank; International Monetary Fund; New Development Bank; World Economic Forum',
    `Indian Council of Agricultural Research; Indian Council of Medical Research; Council of Scientific and Industrial Research;
    Indian Institute of Science; Bhabha Atomic Research Centre; Defence Research and Development Organisation`,
    'NITI Aayog; National Productivity Council; Quality Council of India; Bureau of Indian Standards; National Statistics Office; Labour Bureau',
    `Central Electricity Regulatory Commission; Central Electricity Authority; Bureau of Energy Efficiency; Solar Energy Corporation of India;
    Grid Controller of India`,
    'Central Pollution Control Board; Central Ground Water Board; Central Water Commission; Geological Survey of India; India Meteorological Department; National Biodiversity Authority',
    `National Cooperative Development Corporation; National Dairy Development Board; National Fisheries Development Board;
    Food Corporation of India; National Horticulture Board; Central Warehousing Corporation`,
    `National Commission for Women; National Commission for Scheduled Tribes; National Commission for Scheduled Castes;
    National Commission for Protection of Child Rights; National Human Rights Commission`,
    'National Legal Services Authority; National Judicial Academy; Law Commission of India; Bar Council of India; Indian Law Institute',
    `Competition Commission of India; National Company Law Tribunal; Insolvency and Bankruptcy Board of India;
    National Financial Reporting Authority; Serious Fraud Investigation Office`,
  ]),
  ...families('law', [
    `Banking Regulation Act, 1949; Reserve Bank of India Act, 1934; Foreign Exchange Management Act, 1999;
    Payment and Settlement Systems Act, 2007; Government Securities Act, 2006; State Bank of India Act, 1955`,
    'Companies Act, 2013; Competition Act, 2002; Depositories Act, 1996; Insolvency and Bankruptcy Code, 2016; Indian Contract Act, 1872',
    `Environment (Protection) Act, 1986; Wild Life (Protection) Act, 1972; Biological Diversity Act, 2002;
    Indian Forest Act, 1927; National Green Tribunal Act, 2010; Disaster Management Act, 2005`,
    `Essential Commodities Act, 1955; National Food Security Act, 2013; Consumer Protection Act, 2019;
    Legal Metrology Act, 2009; Food Safety and Standards Act, 2006`,
  ]),
  ...families('status', [
    'Concurrent List; Union List; State List; Ninth Schedule',
    'State subject; Union subject; concurrent subject; residuary subject',
    'Fifth Schedule; Sixth Schedule; Seventh Schedule; Eighth Schedule; Ninth Schedule; Tenth Schedule; Eleventh Schedule',
  ]),
];

const ENDS_A_NAME = /(?:\b(?!The |In |Under )[A-Z]\w*,? |\(| v (?:State of )?|(?<!India)[–-]|\w)$/;
const STARTS_A_NAME = /^(?:[\w–/-]| v\b| of [A-Z]|(?:,| and| &)? (?!India\b|Joint|Free)[A-Z])/;
const ONE_OF_SEVERAL = /\b(?:including|such as|like|(?<!India )and(?: the)? $)/;

/** Each name that is the only one of its kind in a sentence. Its short form would give it away, and goes. */
export function nameGapsIn(sentence: string): Gap[] {
  const found = FAMILIES.flatMap(({ kind, names }) =>
    names
      .filter((name) => sentence.includes(name))
      .map((name) => gapAt(sentence, sentence.indexOf(name), name, kind)),
  );
  const state = found.find(({ kind }) => kind === 'State')?.answer;
  return found
    .filter((gap) => found.find(({ kind }) => kind === gap.kind) === gap)
    .filter((gap) => found.every(({ kind, answer }) => kind !== gap.kind || answer === gap.answer))
    .map((gap) => ({
      ...gap,
      after: gap.after.replace(
        gap.kind === 'city' ? new RegExp(`^, (?:${state}|India\\b),?`) : /^ \([\w&]+\)/,
        '',
      ),
    }))
    .filter(
      ({ before, after }) =>
        !ENDS_A_NAME.test(before) && !ONE_OF_SEVERAL.test(before) && !STARTS_A_NAME.test(after),
    );
}

export const lookAlikesOf = ({ answer }: Gap): string[] =>
  FAMILIES.find(({ names }) => names.includes(answer))?.names.filter((name) => name !== answer) ??
  [];
