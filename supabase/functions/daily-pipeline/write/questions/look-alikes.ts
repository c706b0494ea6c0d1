import { LARGER_STATES, NORTH_EASTERN_STATES } from '../text/places.ts';
import { filled, type Gap, gapAt, type Kind } from './blank.ts';
import { BODIES, TERMS } from './terms.ts';

const families = (kind: Kind, lists: string[], prefix = '') =>
  lists.map((list) => ({ kind, names: list.split(/;\s+/).map((name) => prefix + name) }));

/** Names that an examiner would offer in place of one another. A name takes the family in which it comes earliest. */
const FAMILIES = [
  ...families('State', [LARGER_STATES.join('; '), NORTH_EASTERN_STATES.join('; ')]),
  ...families(
    'ministry',
    [
      'Finance; Corporate Affairs; Commerce and Industry; Micro, Small and Medium Enterprises; Statistics and Programme Implementation',
      'Textiles; Food Processing Industries; Micro, Small and Medium Enterprises; Commerce and Industry; Agriculture and Farmers Welfare; Rural Development',
      'Mines; Steel; Coal; Heavy Industries; Commerce and Industry',
      'Rural Development; Panchayati Raj; Cooperation; Agriculture and Farmers Welfare; Tribal Affairs',
      'Jal Shakti; Environment, Forest and Climate Change; Earth Sciences; Rural Development; Agriculture and Farmers Welfare; Housing and Urban Affairs',
      'Social Justice and Empowerment; Tribal Affairs; Minority Affairs; Women and Child Development; Rural Development',
      'Women and Child Development; Health and Family Welfare; Social Justice and Empowerment; Education; Rural Development',
      'Skill Development and Entrepreneurship; Labour and Employment; Education; Micro, Small and Medium Enterprises; Rural Development',
      'Home Affairs; Law and Justice; External Affairs; Defence; Finance',
      'Culture; Tourism; Information and Broadcasting; Youth Affairs and Sports; Education',
      'Power; New and Renewable Energy; Heavy Industries; Petroleum and Natural Gas; Environment, Forest and Climate Change',
      'Earth Sciences; Science and Technology; Environment, Forest and Climate Change; Electronics and Information Technology; Jal Shakti',
      'Electronics and Information Technology; Communications; Science and Technology; Information and Broadcasting; Home Affairs',
    ],
    'Ministry of ',
  ),
  // As the glossary names them.
  ...families('ministry', [
    'finance ministry; commerce ministry; corporate affairs ministry; statistics ministry; MSME ministry',
    'agriculture ministry; rural development ministry; food processing ministry; commerce ministry; environment ministry',
    'home ministry; defence ministry; law ministry; external affairs ministry; finance ministry',
    'labour ministry; health ministry; education ministry; social justice ministry; tribal affairs ministry',
    'environment ministry; earth sciences ministry; science ministry; electronics ministry; power ministry',
  ]),
  ...families('city', [
    'Visakhapatnam; Kochi; Mumbai; Chennai; Kolkata; Karwar; Paradip',
    `Ahmedabad; Bengaluru; Bhopal; Bhubaneswar; Chandigarh; Dehradun; Gandhinagar; Guwahati; Hyderabad; Indore; Jaipur; Lucknow; Nagpur; Pune;
    Udaipur; Varanasi`,
    'Chandipur; Pokhran; Sriharikota; Chitradurga',
    'Kalpakkam; Tarapur; Kudankulam; Kakrapar; Kaiga',
    'Geneva; Vienna; Paris; Rome; Brussels; London; New York; Nairobi',
    'Dubai; Doha; Riyadh; Muscat; Abu Dhabi',
    'Jakarta; Bangkok; Tokyo; Manila; Kuala Lumpur; Melbourne',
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
  ...families('frequency', [
    'weekly; fortnightly; monthly; quarterly; half-yearly',
    'annually; monthly; fortnightly; weekly; quarterly',
  ]),
  ...families('body', [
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
    'Finance Commission; GST Council; Inter-State Council; Public Accounts Committee',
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
    'statutory body; constitutional body; registered society; government company',
    'statutory authority; constitutional authority; registered society; government company',
    'State subject; Union subject; concurrent subject; residuary subject',
    'Fifth Schedule; Sixth Schedule; Seventh Schedule; Eighth Schedule; Ninth Schedule; Tenth Schedule; Eleventh Schedule',
  ]),
  ...BODIES.map((names) => ({ kind: 'body' as const, names })),
  ...TERMS.map((names) => ({ kind: 'term' as const, names })),
];

const ENDS_A_NAME =
  /(?:\b(?!The |In |Under )[A-Z]\w*,? |[([/]| v (?:State of )?|(?<!India)[–-]|\w)$/;
const STARTS_A_NAME = /^(?:[\w–/-]| v\b| of [A-Z]|(?:,| and| &)? (?!India\b|Joint|Free)[A-Z])/;
const ONE_OF_SEVERAL =
  /\b(?:includ(?:es?|ing)|such as|like)\b(?: \S+){0,4} $|(?<!India )\band(?: the)? $/;

export const isWholeName = ({ before, after }: Gap): boolean =>
  !ENDS_A_NAME.test(before) && !ONE_OF_SEVERAL.test(before) && !STARTS_A_NAME.test(after);

const familyOf = (name: string) =>
  FAMILIES.filter(({ names }) => names.includes(name)).sort(
    (a, b) => a.names.indexOf(name) - b.names.indexOf(name),
  )[0];

export const lookAlikesOf = ({ answer }: Gap): string[] =>
  familyOf(answer)?.names.filter((name) => name !== answer) ?? [];

const KNOWN_NAME = new RegExp(
  `(?<!\\w)(?:${FAMILIES.flatMap(({ names }) => names)
    .sort((a, b) => b.length - a.length)
    .map((name) => name.replace(/[()]/g, '\\$&'))
    .join('|')})(?!\\w)`,
  'g',
);
const IN_A_LIST =
  /(?:[a-z], | or |\/)_|_(?: \w+)?(?:, (?:[\w-]+ ){0,2}[\w-]+(?:,| and| or)| and | or )/;

const OPEN_LIST = /\b(?:includ\w+|such as|like|etc|others?)\b/;
const FEWEST_LISTED = 3;

/** The second name of a full list, in which no name that the release leaves out can stand. */
function memberAmong(found: Gap[]): Gap[] {
  const listed = found.filter(
    ({ before, after }) => /(?:,| and) $/.test(before) || /^(?:,| and) /.test(after),
  );
  const [, member] =
    [...Map.groupBy(listed, ({ kind }) => kind).values()].find(
      (gaps) => gaps.length >= FEWEST_LISTED,
    ) ?? [];
  const isPlace = member?.kind === 'State' || member?.kind === 'country';
  return isPlace && !OPEN_LIST.test(filled(member)) ? [{ ...member, kind: 'member' }] : [];
}

/** Each name that is the only one of its kind in a sentence, or one of a full list. Its short form would give it away, and goes. */
export function nameGapsIn(sentence: string): Gap[] {
  const found = [...sentence.matchAll(KNOWN_NAME)].map(({ 0: name, index }) =>
    gapAt(sentence, index, name, familyOf(name)?.kind ?? 'term'),
  );
  const isAlone = (gap: Gap) =>
    gap.kind === 'term'
      ? !IN_A_LIST.test(filled(gap, '_'))
      : found.every((other) => other === gap || other.kind !== gap.kind);
  return found
    .filter(isAlone)
    .map((gap) => ({
      ...gap,
      after: gap.after.replace(
        gap.kind === 'city' ? /^, [A-Z][a-z]+(?: [A-Z][a-z]+)?,?/ : /^ \([\w&]+\)/,
        '',
      ),
    }))
    .filter(isWholeName)
    .concat(memberAmong(found));
}
