import type { GlossaryEntry } from '../entry.ts';

export const AGRICULTURE: GlossaryEntry[] = [
  {
    names: ['Minimum Support Price'],
    ambiguousNames: ['MSP'],
    context: /farmer|crop/i,
    what: 'The minimum support price (MSP) is a floor price that the Centre announces for selected crops on the advice of the Commission for Agricultural Costs and Prices.',
    why: 'MSP shields farmers from price crashes where agencies actually buy at it, and so influences which crops they choose to grow.',
    pointer:
      'The Commission for Agricultural Costs and Prices only recommends support prices; the Cabinet Committee on Economic Affairs approves them.',
  },
  {
    names: ['Kisan Samman Nidhi'],
    ambiguousNames: ['PM-Kisan'],
    context: /install?ment/i,
    what: 'PM-KISAN is an income support scheme, fully funded by the Centre, that pays landholding farmer families a fixed yearly sum in instalments.',
    why: 'PM-KISAN helps with input costs without distorting crop prices, but leaves out tenant farmers and landless labourers because it rests on land records.',
    pointer:
      'PM-KISAN is a Central Sector Scheme for landholding families, so options that add a State share or landless labourers are wrong.',
  },
  {
    names: ['Fasal Bima Yojana', 'PMFBY'],
    what: 'The Pradhan Mantri Fasal Bima Yojana (PMFBY) insures crops against natural risks, with farmers paying a small capped premium and governments paying the rest.',
    why: 'Crop insurance steadies farm incomes and loan repayment after a bad season, provided that losses are assessed and claims are paid on time.',
    pointer:
      'Under PMFBY the farmer’s premium differs for kharif, rabi and commercial crops, and joining is voluntary even for borrowers.',
  },
  {
    names: ['Kisan Credit Card', 'Modified Interest Subvention Scheme'],
    ambiguousNames: ['KCC'],
    what: 'The Kisan Credit Card (KCC) gives farmers a revolving line of bank credit for cultivation and for allied activities such as dairy and fisheries.',
    why: 'With interest subvention and a rebate for prompt repayment, the Kisan Credit Card offers a cheap alternative to borrowing from moneylenders.',
    pointer:
      'The Kisan Credit Card covers animal husbandry and fisheries as well as crops, and its interest subvention is separate from the incentive for prompt repayment.',
  },
  {
    names: ['Krishi Sinchayee Yojana', 'Krishi Sinchai Yojana'],
    what: 'The Pradhan Mantri Krishi Sinchayee Yojana is the umbrella scheme for extending irrigation to more farmland and using water more efficiently.',
    why: 'Much of India’s farmland depends on rain, so assured irrigation raises yields, allows more crops in a year and lowers the risk from drought.',
    pointer:
      'The short form PMKSY stands for both the irrigation scheme and the food processing scheme, Kisan Sampada Yojana, so check which is meant.',
  },
  {
    names: ['Agriculture Infrastructure Fund'],
    what: 'The Agriculture Infrastructure Fund supports loans for post-harvest facilities and community farm assets through interest subvention and credit guarantees.',
    why: 'Warehouses, cold stores and processing units near farms reduce wastage and let farmers wait for a better price instead of selling at harvest.',
    pointer:
      'The Agriculture Infrastructure Fund supports loans through interest subvention and a credit guarantee; it is not a grant scheme.',
  },
  {
    names: ['Annadata Aay Sanrakshan Abhiyan', 'PM-AASHA', 'Price Support Scheme'],
    what: 'PM-AASHA is the umbrella scheme that supports farm prices, chiefly of pulses, oilseeds and copra, through procurement and payments for price shortfalls.',
    why: 'PM-AASHA extends price assurance beyond rice and wheat, which encourages farmers to grow crops that India would otherwise import.',
    pointer:
      'Within PM-AASHA, price support means actually buying the crop, while price deficiency payment only pays the farmer the gap.',
  },
  {
    names: ['Rashtriya Krishi Vikas Yojana', 'RKVY'],
    what: 'The Rashtriya Krishi Vikas Yojana (RKVY) is a centrally sponsored umbrella scheme that funds States’ own plans for agriculture and allied sectors.',
    why: 'Agriculture is a State subject, and RKVY lets each State direct central money to its own crops, climate and needs.',
    pointer:
      'RKVY is centrally sponsored, so States share its cost and choose their projects, unlike the fully central PM-KISAN.',
  },
  {
    names: ['natural farming', 'NMNF'],
    what: 'Natural farming is a chemical-free way of growing crops that relies on inputs made on the farm, local livestock and diverse cropping.',
    why: 'Natural farming is promoted to cut input costs, restore soil health and reduce fertiliser use, though its effect on yields is still debated.',
    pointer:
      'Natural farming relies on inputs made on the farm, whereas organic farming allows bought organic inputs; each has its own scheme.',
  },
  {
    names: ['Paramparagat Krishi Vikas Yojana', 'PKVY'],
    what: 'The Paramparagat Krishi Vikas Yojana (PKVY) supports clusters of farmers in moving to organic farming, from production to certification and marketing.',
    why: 'Group certification under PKVY lowers the cost of proving that produce is organic, which helps small farmers to earn a premium.',
    pointer:
      'PKVY promotes organic farming in clusters, and is easily confused with the separate mission on natural farming.',
  },
  {
    names: ['Soil Health Card'],
    what: 'A Soil Health Card reports the nutrient status of a farmer’s soil and recommends the fertilisers and amendments that it needs.',
    why: 'Soil testing encourages balanced use of nutrients, which matters because cheap urea has led to overuse of nitrogen on Indian farms.',
    pointer:
      'A Soil Health Card gives advice on nutrients and fertiliser doses; it carries no credit, unlike the Kisan Credit Card.',
  },
  {
    names: ['Nutrient Based Subsidy', 'fertiliser subsidy', 'fertilizer subsidy'],
    what: 'India subsidises fertilisers through a controlled price for urea and a Nutrient Based Subsidy for phosphatic and potassic fertilisers.',
    why: 'The fertiliser subsidy shields farmers from swings in world prices, but is a large charge on the Budget and tilts use towards nitrogen.',
    pointer:
      'The Nutrient Based Subsidy covers phosphatic and potassic fertilisers, and the usual trap is to include urea.',
  },
  {
    names: ['National Agriculture Market', 'e-NAM', 'eNAM'],
    what: 'The National Agriculture Market (e-NAM) is an online trading platform that links regulated wholesale farm markets, or mandis, across the country.',
    why: 'By letting more buyers bid for each lot, e-NAM aims to improve price discovery and reduce farmers’ dependence on local traders.',
    pointer:
      'The Small Farmers’ Agribusiness Consortium runs e-NAM, which links existing mandis, while agricultural markets remain a State subject.',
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
    pointer:
      'AgriStack rests on registries of farmers, village maps and crops sown, which the States maintain.',
  },
  {
    names: ['Farmer Producer Organisation', 'Farmer Producer Company', 'Farmer Producer Companies'],
    ambiguousNames: ['FPO'],
    context: /farmer/i,
    what: 'A Farmer Producer Organisation (FPO) is a business owned by farmers, registered as a producer company or a co-operative, that buys and sells on their behalf.',
    why: 'Most Indian farms are small, so pooling through an FPO gives farmers cheaper inputs, easier credit and more bargaining power.',
    pointer:
      'An FPO may register as a producer company or as a cooperative, so a statement that allows only one form is wrong.',
  },
  {
    names: ['Indian Council of Agricultural Research', 'ICAR'],
    generic: true,
    what: 'The Indian Council of Agricultural Research (ICAR) is the autonomous body under the agriculture ministry that coordinates farm research and education.',
    why: 'ICAR’s institutes develop the crop varieties, animal breeds and farming practices on which higher yields and resilience to climate change depend.',
    pointer:
      'ICAR is an autonomous society under the Department of Agricultural Research and Education, not a statutory body.',
  },
  {
    names: ['Krishi Vigyan Kendra', 'KVK'],
    what: 'Krishi Vigyan Kendras (KVKs) are district-level farm science centres, funded by the Indian Council of Agricultural Research, that test technologies and train farmers.',
    why: 'Krishi Vigyan Kendras carry research from the laboratory to the field and adapt it to local soils and climate.',
    pointer:
      'Krishi Vigyan Kendras are financed by ICAR, even when a university or a voluntary body hosts them.',
  },
  {
    names: ['Mission for Integrated Development of Horticulture', 'MIDH'],
    what: 'The Mission for Integrated Development of Horticulture (MIDH) is a centrally sponsored scheme for fruits, vegetables, spices, flowers and plantation crops.',
    why: 'Horticulture usually earns more from the same land than cereals do, but its produce is perishable and needs good planting material and cold chains.',
    pointer:
      'The horticulture mission is centrally sponsored, and covers spices, flowers and coconut as well as fruit and vegetables.',
  },
  {
    names: ['Mission on Edible Oils', 'NMEO'],
    what: 'The National Mission on Edible Oils promotes the cultivation and processing of oilseeds and oil palm within the country.',
    why: 'India imports much of its cooking oil, so higher output at home would reduce the import bill and exposure to swings in world prices.',
    pointer:
      'Oil palm and oilseeds have separate edible oil missions, whose outlays and launch years are easily swapped.',
  },
  {
    names: ['Mission for Aatmanirbharta in Pulses', 'Pulses Mission'],
    what: 'The Mission for Aatmanirbharta in Pulses seeks self-sufficiency in pulses, especially tur, urad and masoor, through better seed, more area and assured procurement.',
    why: 'Pulses are a main source of protein and fix nitrogen in the soil, yet India imports them despite being the largest producer.',
    pointer:
      'The pulses mission centres on tur, urad and masoor, and India imports pulses despite being their largest producer.',
  },
  {
    names: ['Sub-Mission on Agricultural Mechanisation', 'SMAM', 'Custom Hiring Centre'],
    what: 'The Sub-Mission on Agricultural Mechanisation subsidises farm machinery and supports custom hiring centres, from which farmers can rent equipment.',
    why: 'Renting puts machines within reach of small farmers who cannot afford to own them, which saves labour and allows timely sowing and harvesting.',
    pointer:
      'Custom Hiring Centres, which rent machines to small farmers, belong to the mechanisation sub-mission.',
  },
  {
    names: ['Matsya Sampada Yojana', 'PMMSY', 'Matsya Kisan Samridhi Sah-Yojana', 'PM-MKSSY'],
    what: 'The Pradhan Mantri Matsya Sampada Yojana (PMMSY) is the Centre’s main fisheries scheme, covering production, post-harvest infrastructure and the welfare of fishers.',
    why: 'Fisheries and aquaculture are among the fastest-growing parts of the farm economy, supporting coastal and inland livelihoods and earning export income.',
    pointer:
      'PMMSY has both central sector and centrally sponsored parts, and belongs to the Department of Fisheries, not the agriculture ministry.',
  },
  {
    names: ['Fisheries and Aquaculture Infrastructure Development Fund', 'FIDF'],
    what: 'The Fisheries and Aquaculture Infrastructure Development Fund (FIDF) offers concessional loans for fishing harbours, landing centres, cold chains and similar facilities.',
    why: 'Fish spoils quickly, so better landing and storage facilities cut losses after the catch and raise the prices that fishers receive.',
    pointer: 'FIDF works through concessional loans, whereas PMMSY gives subsidies.',
  },
  {
    names: ['Rashtriya Gokul Mission'],
    what: 'The Rashtriya Gokul Mission works to conserve indigenous breeds of cattle and buffalo and to improve their genetics through modern breeding.',
    why: 'India is the largest producer of milk but its yield per animal is low, so better breeds directly raise small dairy farmers’ incomes.',
    pointer:
      'The Rashtriya Gokul Mission is for cattle and buffaloes, while sheep, goats, pigs and poultry come under the National Livestock Mission.',
  },
  {
    names: ['National Livestock Mission'],
    what: 'The National Livestock Mission supports enterprise and breed improvement in poultry, sheep, goats and pigs, along with feed and fodder development.',
    why: 'Livestock gives landless and small farmers a regular income and a cushion against crop failure, while shortage of fodder limits its growth.',
    pointer:
      'The National Livestock Mission covers poultry, sheep, goats, pigs and fodder, while cattle breeding comes under the Rashtriya Gokul Mission.',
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
    pointer: 'NDDB is a statutory body based at Anand, and is the one that ran Operation Flood.',
  },
  {
    names: ['Agricultural and Processed Food Products Export Development Authority', 'APEDA'],
    what: 'APEDA is the statutory authority under the commerce ministry that promotes exports of farm and processed food products, such as rice, fruit and meat.',
    why: 'APEDA helps producers to meet importing countries’ quality standards, which opens higher-paying markets to Indian farmers.',
    pointer:
      'APEDA is a statutory body under the commerce ministry, not the agriculture ministry, and marine products have their own authority.',
  },
  {
    names: ['Kisan Sampada Yojana', 'PM Kisan Sampada'],
    what: 'The Pradhan Mantri Kisan Sampada Yojana is the Centre’s umbrella scheme for food processing infrastructure, such as cold chains and agro-processing clusters.',
    why: 'Processing more of the harvest reduces wastage, adds value to farm produce and creates rural jobs outside farming.',
    pointer:
      'Kisan Sampada Yojana belongs to the food processing ministry, and shares the short form PMKSY with the irrigation scheme.',
  },
  {
    names: ['Formalisation of Micro Food Processing Enterprises', 'PMFME'],
    what: 'The PM Formalisation of Micro Food Processing Enterprises (PMFME) scheme gives very small food businesses credit-linked subsidies, training and help with branding.',
    why: 'Most food processing units are tiny and informal, so formalising them improves their access to credit, food safety standards and wider markets.',
    pointer:
      'PMFME is centrally sponsored, gives a credit-linked subsidy and follows the One District One Product approach.',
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
    pointer:
      'Under the food security law, priority households get grain per person, while Antyodaya households get it per family.',
  },
  {
    names: ['kharif', 'rabi crop', 'rabi season'],
    generic: true,
    what: 'Kharif crops, such as rice and cotton, are sown with the monsoon, while rabi crops, such as wheat and gram, are sown as winter begins.',
    why: 'The area sown in each season is an early sign of the harvest, and so of rural incomes and food prices.',
    pointer:
      'Paddy, cotton and soybean are mainly kharif crops, while wheat, gram and mustard are rabi crops.',
  },
];
