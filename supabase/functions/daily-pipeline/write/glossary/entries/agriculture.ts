import type { GlossaryEntry } from '../entry.ts';

export const AGRICULTURE: GlossaryEntry[] = [
  {
    names: ['Minimum Support Price'],
    ambiguousNames: ['MSP'],
    context: /farmer|crop/i,
    what: 'The minimum support price (MSP) is a floor price that the Centre announces for selected crops on the advice of the Commission for Agricultural Costs and Prices.',
    why: 'MSP shields farmers from price crashes where agencies actually buy at it, and so influences which crops they choose to grow.',
  },
  {
    names: ['Kisan Samman Nidhi'],
    ambiguousNames: ['PM-Kisan'],
    context: /install?ment/i,
    what: 'PM-KISAN is an income support scheme, fully funded by the Centre, that pays landholding farmer families a fixed yearly sum in instalments.',
    why: 'PM-KISAN helps with input costs without distorting crop prices, but leaves out tenant farmers and landless labourers because it rests on land records.',
  },
  {
    names: ['Fasal Bima Yojana', 'PMFBY'],
    what: 'The Pradhan Mantri Fasal Bima Yojana (PMFBY) insures crops against natural risks, with farmers paying a small capped premium and governments paying the rest.',
    why: 'Crop insurance steadies farm incomes and loan repayment after a bad season, provided that losses are assessed and claims are paid on time.',
  },
  {
    names: ['Kisan Credit Card', 'Modified Interest Subvention Scheme'],
    ambiguousNames: ['KCC'],
    what: 'The Kisan Credit Card (KCC) gives farmers a revolving line of bank credit for cultivation and for allied activities such as dairy and fisheries.',
    why: 'With interest subvention and a rebate for prompt repayment, the Kisan Credit Card offers a cheap alternative to borrowing from moneylenders.',
  },
  {
    names: ['Krishi Sinchayee Yojana', 'Krishi Sinchai Yojana'],
    what: 'The Pradhan Mantri Krishi Sinchayee Yojana is the umbrella scheme for extending irrigation to more farmland and using water more efficiently.',
    why: 'Much of India’s farmland depends on rain, so assured irrigation raises yields, allows more crops in a year and lowers the risk from drought.',
  },
  {
    names: ['Agriculture Infrastructure Fund'],
    what: 'The Agriculture Infrastructure Fund supports loans for post-harvest facilities and community farm assets through interest subvention and credit guarantees.',
    why: 'Warehouses, cold stores and processing units near farms reduce wastage and let farmers wait for a better price instead of selling at harvest.',
  },
  {
    names: ['Annadata Aay Sanrakshan Abhiyan', 'PM-AASHA', 'Price Support Scheme'],
    what: 'PM-AASHA is the umbrella scheme that supports farm prices, chiefly of pulses, oilseeds and copra, through procurement and payments for price shortfalls.',
    why: 'PM-AASHA extends price assurance beyond rice and wheat, which encourages farmers to grow crops that India would otherwise import.',
  },
  {
    names: ['Rashtriya Krishi Vikas Yojana', 'RKVY'],
    what: 'The Rashtriya Krishi Vikas Yojana (RKVY) is a centrally sponsored umbrella scheme that funds States’ own plans for agriculture and allied sectors.',
    why: 'Agriculture is a State subject, and RKVY lets each State direct central money to its own crops, climate and needs.',
  },
  {
    names: ['natural farming', 'NMNF'],
    what: 'Natural farming is a chemical-free way of growing crops that relies on inputs made on the farm, local livestock and diverse cropping.',
    why: 'Natural farming is promoted to cut input costs, restore soil health and reduce fertiliser use, though its effect on yields is still debated.',
  },
  {
    names: ['Paramparagat Krishi Vikas Yojana', 'PKVY'],
    what: 'The Paramparagat Krishi Vikas Yojana (PKVY) supports clusters of farmers in moving to organic farming, from production to certification and marketing.',
    why: 'Group certification under PKVY lowers the cost of proving that produce is organic, which helps small farmers to earn a premium.',
  },
  {
    names: ['Soil Health Card'],
    what: 'A Soil Health Card reports the nutrient status of a farmer’s soil and recommends the fertilisers and amendments that it needs.',
    why: 'Soil testing encourages balanced use of nutrients, which matters because cheap urea has led to overuse of nitrogen on Indian farms.',
  },
  {
    names: ['Nutrient Based Subsidy', 'fertiliser subsidy', 'fertilizer subsidy'],
    what: 'India subsidises fertilisers through a controlled price for urea and a Nutrient Based Subsidy for phosphatic and potassic fertilisers.',
    why: 'The fertiliser subsidy shields farmers from swings in world prices, but is a large charge on the Budget and tilts use towards nitrogen.',
  },
  {
    names: ['National Agriculture Market', 'e-NAM', 'eNAM'],
    what: 'The National Agriculture Market (e-NAM) is an online trading platform that links regulated wholesale farm markets, or mandis, across the country.',
    why: 'By letting more buyers bid for each lot, e-NAM aims to improve price discovery and reduce farmers’ dependence on local traders.',
  },
  {
    names: [
      'Digital Agriculture Mission',
      'AgriStack',
      'Agri Stack',
      'Agristack',
      'Digital Crop Survey',
    ],
    what: 'The Digital Agriculture Mission builds public digital systems for farming, including AgriStack, a set of registries of farmers, village maps and crops sown.',
    why: 'Verified digital records can speed up farm credit, insurance and procurement, but depend on accurate land records and protection of farmers’ data.',
  },
  {
    names: ['Farmer Producer Organisation', 'Farmer Producer Company', 'Farmer Producer Companies'],
    ambiguousNames: ['FPO'],
    context: /farmer/i,
    what: 'A Farmer Producer Organisation (FPO) is a business owned by farmers, registered as a producer company or a co-operative, that buys and sells on their behalf.',
    why: 'Most Indian farms are small, so pooling through an FPO gives farmers cheaper inputs, easier credit and more bargaining power.',
  },
  {
    names: ['Indian Council of Agricultural Research', 'ICAR'],
    generic: true,
    what: 'The Indian Council of Agricultural Research (ICAR) is the autonomous body under the agriculture ministry that coordinates farm research and education.',
    why: 'ICAR’s institutes develop the crop varieties, animal breeds and farming practices on which higher yields and resilience to climate change depend.',
  },
  {
    names: ['Krishi Vigyan Kendra', 'KVK'],
    what: 'Krishi Vigyan Kendras (KVKs) are district-level farm science centres, funded by the Indian Council of Agricultural Research, that test technologies and train farmers.',
    why: 'Krishi Vigyan Kendras carry research from the laboratory to the field and adapt it to local soils and climate.',
  },
  {
    names: ['Mission for Integrated Development of Horticulture', 'MIDH'],
    what: 'The Mission for Integrated Development of Horticulture (MIDH) is a centrally sponsored scheme for fruits, vegetables, spices, flowers and plantation crops.',
    why: 'Horticulture usually earns more from the same land than cereals do, but its produce is perishable and needs good planting material and cold chains.',
  },
  {
    names: ['Mission on Edible Oils', 'NMEO'],
    what: 'The National Mission on Edible Oils promotes the cultivation and processing of oilseeds and oil palm within the country.',
    why: 'India imports much of its cooking oil, so higher output at home would reduce the import bill and exposure to swings in world prices.',
  },
  {
    names: ['Mission for Aatmanirbharta in Pulses', 'Pulses Mission'],
    what: 'The Mission for Aatmanirbharta in Pulses seeks self-sufficiency in pulses, especially tur, urad and masoor, through better seed, more area and assured procurement.',
    why: 'Pulses are a main source of protein and fix nitrogen in the soil, yet India imports them despite being the largest producer.',
  },
  {
    names: ['Sub-Mission on Agricultural Mechanisation', 'SMAM', 'Custom Hiring Centre'],
    what: 'The Sub-Mission on Agricultural Mechanisation subsidises farm machinery and supports custom hiring centres, from which farmers can rent equipment.',
    why: 'Renting puts machines within reach of small farmers who cannot afford to own them, which saves labour and allows timely sowing and harvesting.',
  },
  {
    names: ['Matsya Sampada Yojana', 'PMMSY', 'Matsya Kisan Samridhi Sah-Yojana', 'PM-MKSSY'],
    what: 'The Pradhan Mantri Matsya Sampada Yojana (PMMSY) is the Centre’s main fisheries scheme, covering production, post-harvest infrastructure and the welfare of fishers.',
    why: 'Fisheries and aquaculture are among the fastest-growing parts of the farm economy, supporting coastal and inland livelihoods and earning export income.',
  },
  {
    names: ['Fisheries and Aquaculture Infrastructure Development Fund', 'FIDF'],
    what: 'The Fisheries and Aquaculture Infrastructure Development Fund (FIDF) offers concessional loans for fishing harbours, landing centres, cold chains and similar facilities.',
    why: 'Fish spoils quickly, so better landing and storage facilities cut losses after the catch and raise the prices that fishers receive.',
  },
  {
    names: ['Rashtriya Gokul Mission'],
    what: 'The Rashtriya Gokul Mission works to conserve indigenous breeds of cattle and buffalo and to improve their genetics through modern breeding.',
    why: 'India is the largest producer of milk but its yield per animal is low, so better breeds directly raise small dairy farmers’ incomes.',
  },
  {
    names: ['National Livestock Mission'],
    what: 'The National Livestock Mission supports enterprise and breed improvement in poultry, sheep, goats and pigs, along with feed and fodder development.',
    why: 'Livestock gives landless and small farmers a regular income and a cushion against crop failure, while shortage of fodder limits its growth.',
  },
  {
    names: [
      'National Dairy Development Board',
      'NDDB',
      'National Programme for Dairy Development',
      'dairy cooperative',
    ],
    what: 'Dairy co-operatives collect, process and market their members’ milk, with support from the National Dairy Development Board, the statutory body that led Operation Flood.',
    why: 'Dairy co-operatives give small producers, many of them women, an assured buyer and a large share of what the consumer pays.',
  },
  {
    names: ['Agricultural and Processed Food Products Export Development Authority', 'APEDA'],
    what: 'APEDA is the statutory authority under the commerce ministry that promotes exports of farm and processed food products, such as rice, fruit and meat.',
    why: 'APEDA helps producers to meet importing countries’ quality standards, which opens higher-paying markets to Indian farmers.',
  },
  {
    names: ['Kisan Sampada Yojana', 'PM Kisan Sampada'],
    what: 'The Pradhan Mantri Kisan Sampada Yojana is the Centre’s umbrella scheme for food processing infrastructure, such as cold chains and agro-processing clusters.',
    why: 'Processing more of the harvest reduces wastage, adds value to farm produce and creates rural jobs outside farming.',
  },
  {
    names: ['Formalisation of Micro Food Processing Enterprises', 'PMFME'],
    what: 'The PM Formalisation of Micro Food Processing Enterprises (PMFME) scheme gives very small food businesses credit-linked subsidies, training and help with branding.',
    why: 'Most food processing units are tiny and informal, so formalising them improves their access to credit, food safety standards and wider markets.',
  },
  {
    names: [
      'National Food Security Act',
      'NFSA',
      'Public Distribution System',
      'Garib Kalyan Anna Yojana',
      'PMGKAY',
    ],
    ambiguousNames: ['PDS'],
    what: 'The National Food Security Act gives eligible households a legal right to foodgrains through the fair price shops of the public distribution system.',
    why: 'The National Food Security Act turned food support from welfare into an entitlement, and it drives both grain procurement and the food subsidy bill.',
  },
  {
    names: ['kharif', 'rabi crop', 'rabi season'],
    generic: true,
    what: 'Kharif crops, such as rice and cotton, are sown with the monsoon, while rabi crops, such as wheat and gram, are sown as winter begins.',
    why: 'The area sown in each season is an early sign of the harvest, and so of rural incomes and food prices.',
  },
];
