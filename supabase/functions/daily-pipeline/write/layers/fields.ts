import { countMatches, wordsLike } from '../text/patterns.ts';

/** Standing background on a field of public affairs. The sentences are model-written and hold no figures. */
export interface Field {
  cues: string;
  what: string;
  why: string;
}

export const FIELDS: Field[] = [
  {
    cues: 'investment (?:agreement|treaty), BI[AT]',
    what: 'An investment treaty promises each country’s investors fair treatment in the other, and a way to settle disputes with its government.',
    why: 'Such promises draw foreign capital, but they can also expose a government’s taxes and rules to costly claims before foreign arbitrators.',
  },
  {
    cues: 'tariffs?, customs dut\\w+, reciprocal',
    what: 'A tariff is a tax that a country levies on imports, so it raises the price of foreign goods in its market.',
    why: 'Exporters gain or lose by how the tariff on their goods compares with that on rival suppliers, which makes tariffs the core of most trade talks.',
  },
  {
    cues: 'trade (?:agreement|deal|pact)s?, interim (?:trade )?agreement, FTAs?, negotiations, market access',
    what: 'A trade agreement lowers tariffs and other barriers between its parties, and an interim one settles the easier items while talks on the rest go on.',
    why: 'In India the Union executive makes such treaties, and Parliament’s approval is needed only where a law has to change.',
  },
  {
    cues: 'exports?, imports?, trade (?:deficit|balance)',
    what: 'The trade balance is exports less imports, and India usually runs a deficit in goods that its surplus in services partly offsets.',
    why: 'The trade balance is the largest part of the current account, so it bears on the rupee and on the need for foreign capital.',
  },
  {
    cues: 'bilateral, official visit, state visit, (?:Prime Minister|President) of (?!India)\\w+, joint statement, diplomatic, strategic partnership',
    what: 'A joint statement or memorandum of understanding records what two governments intend, and unlike a treaty it does not usually bind them in law.',
    why: 'Foreign affairs and treaties are Union subjects, and leaders’ visits set the agenda that officials then follow up in trade, defence and technology.',
  },
  {
    cues: '(?:joint|military|naval|bilateral) exercise, special forces, army, navy, INS, air force',
    what: 'Defence is a Union subject, and the supreme command of the armed forces is vested in the President.',
    why: 'Joint exercises, port calls and equipment made at home all serve readiness, and show which countries India treats as its security partners.',
  },
  {
    cues: 'missiles?, DRDO, defence, indigeni[sz]ation',
    what: 'India has long been among the world’s largest importers of arms, and its procurement rules now favour equipment designed and made at home.',
    why: 'Home-grown weapons save foreign exchange and keep supply secure in a crisis, when sellers may withhold spares or technology.',
  },
  {
    cues: 'sine die, (?:monsoon|winter|budget) session, sittings, ordinances?',
    what: 'Parliament usually meets in three sessions a year: Budget, Monsoon and Winter.',
    why: 'The presiding officer adjourns a House sine die, while the President summons and prorogues it, and a Bill becomes law only after both Houses pass it and the President assents.',
  },
  {
    cues: 'standing committee, parliamentary committee',
    what: 'Department-related standing committees draw members from both Houses of Parliament to examine ministries’ budgets, Bills and policies.',
    why: 'Their recommendations do not bind the government, but it must report the action taken on them, which makes them a main tool of legislative oversight.',
  },
  {
    cues: 'courts?, judicia\\w+, justice, legal aid, judges',
    what: 'India has a single integrated judiciary, with the Supreme Court above the High Courts, which control the district courts.',
    why: 'The Supreme Court has read speedy trial and legal aid into the right to life and personal liberty, so delay and cost are constitutional concerns.',
  },
  {
    cues: 'terror\\w*, police, extremism, insurgen\\w+, crimes?, criminal, prisons?',
    what: 'Police and public order are State subjects, while criminal law and procedure are in the Concurrent List.',
    why: 'The Centre therefore acts on internal security through national laws, central forces and agencies, and funds, and depends on the States for most policing.',
  },
  {
    cues: 'territorial authority, autonom(?:y|ous council), North ?east\\w*, Nagaland, Manipur, Mizoram, Arunachal',
    what: 'The Constitution protects the North-East’s distinct communities through special provisions for several States and the autonomous councils of the Sixth Schedule.',
    why: 'Almost all of the region’s boundary is international, so its peace, self-rule and connectivity are also matters of national security.',
  },
  {
    cues: 'census, enumerat\\w+',
    what: 'The census is a Union subject, conducted by the Registrar General and Census Commissioner under the Ministry of Home Affairs.',
    why: 'Its counts are the basis for drawing constituencies, reserving seats, sharing central funds and choosing the samples of official surveys.',
  },
  {
    cues: 'panchayats?, gram sabhas?, local bodies',
    what: 'Panchayats are the elected bodies of rural self-government, and State legislatures decide which powers and taxes to devolve to them.',
    why: 'Most panchayats raise little revenue of their own, so they depend on grants from the Central and State Finance Commissions.',
  },
  {
    cues: 'co-?operatives?, sahakar',
    what: 'A cooperative is a business owned by its members, each of whom has one vote whatever their share of its capital.',
    why: 'Cooperative societies are a State subject, while those that work across States are registered and regulated under a central law.',
  },
  {
    cues: 'farm(?:ers?|ing|s)?, agricultur\\w+, crops?, seeds?, wheat, rice, pulses, horticultur\\w+, beekeeping',
    what: 'Agriculture is a State subject, so the Centre acts mainly by funding schemes, setting support prices and backing research.',
    why: 'Farming employs a far larger share of India’s workers than it contributes to output, so its yields and prices shape rural incomes and food inflation.',
  },
  {
    cues: 'fertili[sz]ers?, urea',
    what: 'The Centre fixes the retail price of urea, and pays a subsidy by nutrient content on phosphatic and potassic fertilisers.',
    why: 'India imports nearly all its potash and much of its phosphate, so world prices feed straight into one of the Budget’s largest subsidies.',
  },
  {
    cues: 'fish\\w*, aquaculture, seafood',
    what: 'Fisheries in inland and territorial waters are a State subject, while fishing beyond territorial waters falls to the Union.',
    why: 'India is among the largest producers of fish, and the sector gives income to many households with little or no land.',
  },
  {
    cues: 'dairy, livestock, milk, cattle, poultry',
    what: 'India is the world’s largest producer of milk, most of it from households that keep only a few animals.',
    why: 'Livestock gives small farmers and landless families a steady income through the year, and cushions them when a crop fails or its price falls.',
  },
  {
    cues: 'food processing, cold chain, (?:cold|grain) storage, godowns?, post-harvest',
    what: 'Storage, cold chains and processing link the farm to the consumer, and cut the produce lost after harvest.',
    why: 'Good storage and processing let farmers wait for a better price instead of selling in a glut, and create rural jobs outside farming.',
  },
  {
    cues: 'wildlife, forests?, biodiversity, species, lions?, tigers?, elephants?, habitats?, wetlands?',
    what: 'Forests and the protection of wild animals are in the Concurrent List, so both Parliament and the States legislate on them.',
    why: 'The Constitution makes the protection of forests and wildlife a directive principle for the State and a fundamental duty of every citizen.',
  },
  {
    cues: 'emissions?, carbon, climate',
    what: 'Under the Paris Agreement each country sets its own climate pledges, called nationally determined contributions.',
    why: 'India frames its pledges around emissions per unit of GDP, non-fossil power and forest sinks, which leaves room for its economy and energy use to grow.',
  },
  {
    cues: 'non-fossil, renewable, solar, wind, electricity, power (?:demand|generation|capacity|plants?)',
    what: 'Installed capacity is the most that power plants can produce, and non-fossil capacity covers solar, wind, hydro, bio-energy and nuclear plants.',
    why: 'Solar and wind plants run only part of the time, so their share of generation is well below their share of capacity.',
  },
  {
    cues: 'nuclear, reactors?, atomic',
    what: 'Atomic energy is a Union subject, and India’s three-stage nuclear programme is designed to make use of its large reserves of thorium.',
    why: 'Nuclear plants give steady power with little carbon, which complements solar and wind power that varies with the weather.',
  },
  {
    cues: 'crude, petroleum, natural gas, LPG, ethanol, biofuels?, biogas',
    what: 'India imports most of its crude oil and about half of its natural gas.',
    why: 'World fuel prices therefore pass into the trade deficit, inflation and subsidies, which is why policy favours domestic output, biofuels, reserves and a spread of suppliers.',
  },
  {
    cues: 'minerals?, mining, coal, rare.earths?',
    what: 'The Centre frames the rules for major minerals, while States grant most leases and receive the royalty.',
    why: 'Industry and clean energy depend on minerals whose mining or refining is concentrated in a few countries, so secure supply is a strategic goal.',
  },
  {
    cues: 'rivers?, groundwater, irrigation, drinking water, dams?',
    what: 'Water is a State subject, but Parliament may regulate inter-State rivers and provide for settling disputes over them.',
    why: 'Farming takes most of India’s fresh water, and most of the rain falls in the few months of the monsoon, so storage and sharing are lasting concerns.',
  },
  {
    cues: 'monsoon, weather, forecast\\w*, cyclones?, disasters?, oceans?, earthquakes?',
    what: 'The Ministry of Earth Sciences runs India’s weather, ocean and earthquake services, and the India Meteorological Department is its forecasting agency.',
    why: 'Earlier and more local warnings save lives in cyclones and floods, and guide sowing on farms that depend on rain.',
  },
  {
    cues: 'satellites?, space, ISRO, orbit\\w*',
    what: 'India’s space programme is run by the Department of Space, with ISRO building missions and IN-SPACe authorising private ones.',
    why: 'Satellites carry communication, navigation, weather forecasting and crop surveys, so the ability to build and launch them has both economic and strategic value.',
  },
  {
    cues: 'AI, artificial intelligence, quantum, language models?',
    what: 'Artificial intelligence and other frontier technologies rest on computing power, data and skilled people, most of which a few countries and firms control.',
    why: 'Public funding aims to give Indian researchers and firms their own capacity, suited to Indian languages and needs.',
  },
  {
    cues: 'telecom\\w*, spectrum, broadband, cyber\\w*',
    what: 'Telecommunication is a Union subject, licensed by the Department of Telecommunications and regulated by the Telecom Regulatory Authority of India.',
    why: 'Payments, welfare and identity checks now run on mobile networks, so their reach and safety decide who can use public services.',
  },
  {
    cues: 'health\\w*, diseases?, vaccines?, hospitals?, an?emia, antenatal, maternal, pregnan\\w+, medicines?, drugs?',
    what: 'Public health and hospitals are State subjects, while drugs and the spread of disease between States are in the Concurrent List.',
    why: 'The Centre works through national programmes and shared funding, and medical bills remain a common reason why households fall into poverty.',
  },
  {
    cues: 'skill\\w*, vocational, ITIs?, schools?, education, students',
    what: 'Education, including vocational and technical training, is in the Concurrent List, so the Centre and the States share it.',
    why: 'India’s large young population is an economic gain only if it is schooled and trained for the jobs that employers have on offer.',
  },
  {
    cues: 'labour, workers, wages, employment, social security',
    what: 'Labour welfare and social security are in the Concurrent List, so both the Centre and the States make rules on them.',
    why: 'Most Indian workers are informal, with no written contract or pension, which limits how far any labour law or benefit reaches.',
  },
  {
    cues: 'tribal, tribes, forest rights, FRA, PVTGs?',
    what: 'Scheduled Tribes are notified for each State by the President, and only Parliament can alter the list.',
    why: 'The Fifth and Sixth Schedules give tribal areas special forms of government, since land and forests are the basis of most tribal livelihoods.',
  },
  {
    cues: 'women, girls?, child(?:ren)?, gender, sexual',
    what: 'The Constitution forbids discrimination on the ground of sex, and lets the State make special provision for women and children.',
    why: 'Protective laws and schemes rest on that power, but States carry out most of them, so results differ widely across the country.',
  },
  {
    cues: 'scheduled castes?, senior citizens, disabilit\\w+, transgender, sanitation work\\w*, social justice',
    what: 'The directive principles ask the State to promote the interests of weaker sections, and to give public assistance in old age and disability.',
    why: 'Courts cannot enforce those principles directly, so they take effect through laws and welfare schemes that the Centre and the States fund.',
  },
  {
    cues: '(?<!international )ports?(?! call), shipping, ships?, railways?, highways?, logistics, waterways, containers?',
    what: 'Railways, national highways, national waterways and major ports are Union subjects, built largely with public capital spending.',
    why: 'The cost and speed of moving goods decide whether Indian products can compete abroad, and most foreign trade by volume travels by sea.',
  },
  {
    cues: 'manufactur\\w+, industr(?:y|ial), textiles?, steel, electronics',
    what: 'Manufacturing’s share of India’s output has stayed nearly flat for decades, while that of services has grown.',
    why: 'Factories can absorb workers who leave farming and can replace imports, which is why policy backs them with incentives, industrial parks and easier rules.',
  },
  {
    cues: 'banks?, credit, loans?, insurance, pensions?',
    what: 'Banking and insurance are Union subjects, and each has a regulator of its own that was set up by law.',
    why: 'Formal savings, credit and insurance protect households from moneylenders and sudden shocks, and turn the country’s savings into the investment on which growth depends.',
  },
  {
    cues: 'tax(?:es|ation|payers?)?, fiscal',
    what: 'No tax may be levied except by authority of law, and no money may leave the Consolidated Fund without Parliament’s appropriation.',
    why: 'Tax and spending proposals therefore take effect only when enacted, and the gap between the two sets how much the government must borrow.',
  },
  {
    cues: 'compan(?:y|ies), corporate, investors?, insolvency',
    what: 'Companies are governed by a central law that the Ministry of Corporate Affairs administers, and listed ones answer to SEBI as well.',
    why: 'Those who own a company rarely run it, so disclosure, audit and quick remedies are what protect its investors and creditors.',
  },
  {
    cues: 'heritage, temples?, monuments?, languages?, manuscripts?, relics, cultur\\w+',
    what: 'The Constitution directs the State to protect monuments of national importance, and gives any section of citizens the right to conserve its language and culture.',
    why: 'The Eighth Schedule lists the languages that the Constitution recognises, and the Archaeological Survey of India looks after centrally protected monuments.',
  },
  {
    cues: 'researchers, scientists, study',
    what: 'Most research in India is paid for by the government, through national laboratories, autonomous institutes and grants to universities.',
    why: 'A single study is evidence rather than settled fact, and its use in policy or industry depends on further work that confirms it.',
  },
  {
    cues: 'Bill, legislation',
    what: 'A Bill becomes an Act only after both Houses of Parliament pass it in the same form and the President assents.',
    why: 'Even then most Acts take effect on a date that the government notifies, and rely on rules that it makes under them.',
  },
  {
    cues: 'lawyers?, advocates?, bar council, legal education, LLB',
    what: 'The legal profession is regulated under the Advocates Act by the Bar Council of India and the State Bar Councils.',
    why: 'The councils enrol and discipline advocates, and the Bar Council of India also sets the standards for law degrees and for professional conduct.',
  },
  {
    cues: 'films?, cinema\\w*, broadcast\\w*, OTT',
    what: 'Films and broadcasts are protected as free speech, which the State may restrict only on grounds that the Constitution lists.',
    why: 'Approving films for exhibition is a Union subject, and a film needs a certificate before it can be shown in public.',
  },
  {
    cues: 'urban, cities, municipal\\w*, metro',
    what: 'Municipalities are the elected bodies of urban self-government, and State laws decide their powers and taxes.',
    why: 'Cities produce most of India’s output but raise little revenue themselves, so their housing, transport and water depend heavily on central and State schemes.',
  },
  {
    cues: 'minorit(?:y|ies)',
    what: 'The Constitution protects the right of religious and linguistic minorities to keep their culture and to run their own educational institutions.',
    why: 'The Centre notifies which religious communities count as minorities at the national level, and its welfare schemes follow that list.',
  },
  {
    cues: 'astronom\\w+, stars?, galax\\w+, telescopes?',
    what: 'Astronomers learn what distant objects are made of, and how they move, by measuring the light that they give out at different wavelengths.',
    why: 'India’s observatories, from Hanle in Ladakh to the AstroSat satellite, are publicly funded and shared among its research institutes.',
  },
  {
    cues: 'small (?:firms|businesses|enterprises), M?SMEs?, entrepreneurs?',
    what: 'Small firms make up almost all of India’s enterprises, and are its largest source of jobs after farming.',
    why: 'Most stay small for want of credit, equity and assured buyers, so policy offers them guarantees, funds and a share of public purchases.',
  },
  {
    cues: 'sports?, athletes?, khelo',
    what: 'Sport is a State subject, and national federations, which are not government bodies, run each game.',
    why: 'The Centre adds money for grounds, coaching and the search for young talent, since few children otherwise have a path from school sport to the national team.',
  },
  {
    cues: 'elections?, electoral, voters?, electors?',
    what: 'The Election Commission is the constitutional body that prepares the rolls and runs the elections for Parliament and the State legislatures.',
    why: 'Every adult citizen who is not disqualified has the right to be enrolled, so the accuracy of the rolls decides who can vote.',
  },
  {
    cues: 'pollut\\w+, effluents?, waste, plastics?',
    what: 'The Centre sets pollution standards under the environment, water and air laws, and State Pollution Control Boards enforce them.',
    why: 'The Supreme Court treats a clean environment as part of the right to life, and holds that the polluter must pay for the damage.',
  },
];

const CUES = FIELDS.map((field) => ({ field, cue: wordsLike(field.cues, 'gi') }));
const EVIDENCE = { ofTheTitle: 5, mostOfTheText: 6, least: 2, sure: 5 };

export interface FoundField extends Field {
  /** False when the topic only mentions it, so that it serves as a last resort. */
  isSure: boolean;
}

/** The field that a title and a text speak of most, if any. */
export function fieldOf(title: string, text: string): FoundField | undefined {
  const [nearest] = CUES.map(({ field, cue }) => ({
    field,
    evidence:
      (countMatches(title, cue) > 0 ? EVIDENCE.ofTheTitle : 0) +
      Math.min(EVIDENCE.mostOfTheText, countMatches(text, cue)),
  })).sort((a, b) => b.evidence - a.evidence);
  return nearest && nearest.evidence >= EVIDENCE.least
    ? { ...nearest.field, isSure: nearest.evidence >= EVIDENCE.sure }
    : undefined;
}
