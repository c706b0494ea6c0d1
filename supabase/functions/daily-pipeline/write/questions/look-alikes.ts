import { LARGER_STATES, NORTH_EASTERN_STATES } from '../text/places.ts';

const list = (items: string): string[] => items.split(/;\s+/);

/** Names of one kind, any of which makes a believable wrong option for another. */
export const LOOK_ALIKES: Record<string, string[][]> = {
  State: [LARGER_STATES, NORTH_EASTERN_STATES],
  ministry: [
    'Finance; Corporate Affairs; Commerce and Industry; Heavy Industries; Textiles; Steel; Mines',
    'Rural Development; Cooperation; Panchayati Raj; Jal Shakti; Food Processing Industries; Agriculture and Farmers Welfare',
    'Education; Labour and Employment; Tribal Affairs; Minority Affairs; Social Justice and Empowerment; Women and Child Development; Health and Family Welfare',
    'Home Affairs; Law and Justice; External Affairs; Defence; Parliamentary Affairs; Information and Broadcasting',
    'Power; New and Renewable Energy; Earth Sciences; Science and Technology; Petroleum and Natural Gas; Electronics and Information Technology',
  ].map((names) => list(names).map((name) => `Ministry of ${name}`)),
  committee: [
    list(`Finance; Commerce; Home Affairs; Industry; Health and Family Welfare; Transport, Tourism and Culture;
      Personnel, Public Grievances, Law and Justice; Education, Women, Children, Youth and Sports;
      Science and Technology, Environment, Forests and Climate Change`).map(
      (name) => `Parliamentary Standing Committee on ${name}`,
    ),
  ],
  city: [
    list(`Ahmedabad; Bengaluru; Bhopal; Bhubaneswar; Chennai; Gandhinagar; Guwahati; Hyderabad; Jaipur; Kochi;
      Kolkata; Lucknow; Mumbai; Pune; Varanasi; Visakhapatnam`),
  ],
  country: [
    list('Bangladesh; Bhutan; Maldives; Mauritius; Myanmar; Nepal; Seychelles; Sri Lanka'),
    list('Australia; Indonesia; Japan; Malaysia; New Zealand; Singapore; Thailand; Vietnam'),
    list('Brazil; Canada; France; Germany; Israel; Italy; Norway; Russia; South Africa'),
    list('Kazakhstan; Kyrgyzstan; Mongolia; Tajikistan; Uzbekistan'),
    list('European Union; United Arab Emirates; United Kingdom; United States; Russian Federation'),
    list('Bahrain; Egypt; Kuwait; Oman; Qatar; Saudi Arabia'),
  ],
  frequency: [list('weekly; fortnightly; monthly; quarterly; half-yearly')],
  body: [
    list('NABARD; SIDBI; NCDC; EXIM Bank; NaBFID; IRDAI; PFRDA; IFSCA; NPCI'),
    list('AMFI; NISM; NSDL; ICAI; FIMMDA; CCIL'),
    list(`Indian Council of Agricultural Research; Indian Council of Medical Research; Council of Scientific and Industrial Research;
      Indian Institute of Science; Bhabha Atomic Research Centre; National Productivity Council`),
    list(`Central Electricity Regulatory Commission; Central Electricity Authority; Bureau of Energy Efficiency; Central Pollution Control Board;
      Solar Energy Corporation of India; Grid Controller of India`),
    list(`National Cooperative Development Corporation; National Dairy Development Board; National Fisheries Development Board;
      Food Corporation of India; National Horticulture Board; Central Warehousing Corporation`),
    list(`National Commission for Women; National Commission for Scheduled Tribes; National Commission for Scheduled Castes;
      National Commission for Protection of Child Rights; National Human Rights Commission; National Legal Services Authority`),
    list(`Competition Commission of India; National Company Law Tribunal; Insolvency and Bankruptcy Board of India;
      National Financial Reporting Authority; Serious Fraud Investigation Office`),
    list('ISRO; DRDO; CSIR; ICAR; ICMR; BARC'),
  ],
  law: [
    list(`Banking Regulation Act, 1949; Reserve Bank of India Act, 1934; Foreign Exchange Management Act, 1999;
      Payment and Settlement Systems Act, 2007; Government Securities Act, 2006; Regional Rural Banks Act, 1976;
      Credit Information Companies (Regulation) Act, 2005; Companies Act, 2013; Competition Act, 2002; Depositories Act, 1996`),
    list(`Environment (Protection) Act, 1986; Wild Life (Protection) Act, 1972; Biological Diversity Act, 2002;
      Indian Forest Act, 1927; National Green Tribunal Act, 2010; Disaster Management Act, 2005`),
    list(`Essential Commodities Act, 1955; National Food Security Act, 2013; Consumer Protection Act, 2019;
      Legal Metrology Act, 2009; Food Safety and Standards Act, 2006`),
  ],
};

/** Judgments of the last years. */
export const CASES =
  list(`Anuradha Bhasin; Joseph Shine; Shilpa Sailesh; Kaushal Kishor; Janhit Abhiyan; Anoop Baranwal;
  Vineeta Sharma; Swiss Ribbons; Indore Development Authority; Indian Young Lawyers Association`);

/** Well-known Articles in order, the plain ones apart from those cited with a clause. */
export const ARTICLES = [
  '5 11 12 13 14 15 16 19 20 21 22 25 30 32 44 72 105 110 123 131 136 141 142 143 161 200 226 227 246 254 265 275 280 311 324 341 356 368 370 371 372',
  '13(2) 15(3) 15(4) 16(1) 16(4) 19(2) 20(1) 20(3) 22(1) 22(2) 22(5) 25(1) 29(2) 30(1) 75(3) 102(1) 105(2) 124(4) 164(4) 194(2) 217(1) 233(2) 275(1) 311(2) 324(1) 368(2)',
  '13(3)(a) 15(2)(a) 15(2)(b) 19(1)(a) 19(1)(c) 19(1)(d) 19(1)(g) 22(3)(b) 25(2)(a) 25(2)(b)',
].map((articles) => articles.split(' '));
