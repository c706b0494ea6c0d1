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
    names: ['Fasal Bima Yojana', 'PMFBY', 'crop insurance'],
    what: 'The Pradhan Mantri Fasal Bima Yojana (PMFBY) insures crops against natural risks, with farmers paying a small capped premium and governments paying the rest.',
    why: 'Crop insurance steadies farm incomes and loan repayment after a bad season, provided that losses are assessed and claims are paid on time.',
    pointer:
      'Under PMFBY the farmer’s premium differs for kharif, rabi and commercial crops, and joining is voluntary even for borrowers.',
  },
  {
    names: ['Kisan Credit Card', 'Modified Interest Subvention Scheme'],
    ambiguousNames: ['KCC'],
    what: 'The Kisan Credit Card (KCC) gives farmers a revolving line of bank credit for cultivation and for allied activities such as dairy and fisheries.',
    why: 'With interest subvention and a rebate for prompt repayment, the card offers a cheap alternative to borrowing from moneylenders.',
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
    names: ['Paramparagat Krishi Vikas Yojana', 'PKVY', 'organic farming'],
    what: 'The Paramparagat Krishi Vikas Yojana (PKVY) supports clusters of farmers in moving to organic farming, from production to certification and marketing.',
    why: 'Group certification under PKVY lowers the cost of proving that produce is organic, which helps small farmers to earn a premium.',
    pointer:
      'PKVY promotes organic farming in clusters, and is easily confused with the separate mission on natural farming.',
  },
  {
    names: ['Soil Health Card', 'soil health'],
    what: 'A Soil Health Card reports the nutrient status of a farmer’s soil and recommends the fertilisers and amendments that it needs.',
    why: 'Soil testing encourages balanced use of nutrients, which matters because cheap urea has led to overuse of nitrogen on Indian farms.',
    pointer:
      'A Soil Health Card gives advice on nutrients and fertiliser doses; it carries no credit, unlike the Kisan Credit Card.',
  },
  {
    names: ['Nutrient Based Subsidy', 'fertiliser subsidy'],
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
    names: ['Farmer Producer Organisation', 'Farmer Producer Company'],
    ambiguousNames: ['FPO'],
    context: /farmer/i,
    what: 'A Farmer Producer Organisation (FPO) is a business owned by farmers, registered as a producer company or a co-operative, that buys and sells on their behalf.',
    why: 'Most Indian farms are small, so pooling through an FPO gives farmers cheaper inputs, easier credit and more bargaining power.',
    pointer: 'An FPO may register as a producer company or as a cooperative.',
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
    names: ['Krishi Vigyan Kendra'],
    ambiguousNames: ['KVK'],
    what: 'Krishi Vigyan Kendras (KVKs) are district-level farm science centres, funded by the Indian Council of Agricultural Research, that test technologies and train farmers.',
    why: 'The centres carry research from the laboratory to the field and adapt it to local soils and climate.',
    pointer:
      'Krishi Vigyan Kendras are financed by ICAR, even when a university or a voluntary body hosts them.',
  },
  {
    names: [
      'Sub-Mission on Agricultural Mechanisation',
      'SMAM',
      'Custom Hiring Centre',
      'farm mechanisation',
    ],
    what: 'The Sub-Mission on Agricultural Mechanisation subsidises farm machinery and supports custom hiring centres, from which farmers can rent equipment.',
    why: 'Renting puts machines within reach of small farmers who cannot afford to own them, which saves labour and allows timely sowing and harvesting.',
    pointer:
      'Custom Hiring Centres, which rent machines to small farmers, belong to the mechanisation sub-mission.',
  },
  {
    names: ['Dhan-Dhaanya', 'DDKY', 'PMDDKY'],
    what: 'The PM Dhan-Dhaanya Krishi Yojana brings existing schemes together in districts that have low farm productivity, low cropping intensity and little farm credit.',
    why: 'Like the Aspirational Districts Programme, it directs effort to the places that lag most and tracks them against common indicators.',
    pointer:
      'The Dhan-Dhaanya scheme works by converging other schemes in chosen districts, and is not a cash transfer.',
  },
  {
    names: ['Namo Drone Didi', 'Drone Didi'],
    what: 'Namo Drone Didi is a central scheme that gives women’s self-help groups subsidised drones and training, so that they can spray fertiliser and pesticide for farmers.',
    why: 'Spraying by drone saves labour and chemicals, and renting out the service gives rural women a skilled source of income.',
    pointer: 'Drones under the scheme go to self-help groups, not to individual farmers.',
  },
  {
    names: ['Kisan Maandhan', 'Kisan Maan Dhan', 'PM-KMY', 'PMKMY'],
    what: 'The Pradhan Mantri Kisan Maandhan Yojana is a voluntary pension scheme for small and marginal farmers, in which the Centre matches what the farmer pays in.',
    why: 'Small farmers have little saved when they can no longer work, so an assured pension gives them some security in old age.',
    pointer:
      'Kisan Maandhan is a contributory pension, whereas PM-KISAN is income support that needs no contribution.',
  },
  {
    names: ['Market Intervention Scheme'],
    what: 'The Market Intervention Scheme supports the price of perishable farm produce, such as fruit and vegetables, when a glut pushes it well below normal.',
    why: 'Perishable crops have no minimum support price and cannot be held back, so growers would otherwise be forced into distress sales.',
    pointer:
      'The Market Intervention Scheme starts only at a State’s request, and the State shares the loss.',
  },
  {
    names: ['Per Drop More Crop', 'micro irrigation', 'drip irrigation'],
    what: 'Micro irrigation delivers water to crops through drips and sprinklers, and the Centre subsidises it under Per Drop More Crop.',
    why: 'Farming takes most of India’s fresh water, and watering the roots instead of flooding the field saves water, power and fertiliser.',
    pointer:
      'Per Drop More Crop now runs under the Rashtriya Krishi Vikas Yojana, and the Micro Irrigation Fund is with NABARD.',
  },
  {
    names: [
      'climate resilient agriculture',
      'NICRA',
      'sustainable agriculture',
      'sustainable agricultural',
    ],
    what: 'Climate-resilient and sustainable farming uses hardy varieties, careful use of water and soil, and a mix of crops and animals to keep yields steady.',
    why: 'About half of India’s farmland depends on rain, so heat, drought and floods fall directly on small farmers’ incomes.',
    pointer:
      'NICRA is a research project of ICAR, whereas the sustainable agriculture mission is part of the national climate plan.',
  },
  {
    names: [
      'Crop Estimation Survey',
      'crop cutting experiment',
      'crop monitoring',
      'DGCES',
      'foodgrain production',
    ],
    what: 'India estimates each harvest by multiplying the area sown by the yield found in sample crop cutting experiments, now aided by satellites and mobile apps.',
    why: 'Decisions on procurement, exports and insurance claims rest on these estimates, so errors and delays are costly to farmers and consumers.',
    pointer:
      'Advance estimates of crop output come from the agriculture ministry, and are revised several times before the final figure.',
  },
  {
    names: ['Bharat-VISTAAR', 'Kisan e-Mitra', 'agricultural extension'],
    what: 'Agricultural extension carries advice on crops, weather, pests and schemes to farmers, increasingly through digital tools such as Bharat-VISTAAR that answer in their own languages.',
    why: 'Field officers are too few to reach most farms, and timely advice can save a crop or cut the cost of inputs.',
    pointer:
      'Extension is mainly the States’ task, which the Centre supports with funds, Krishi Vigyan Kendras and digital tools.',
  },
  {
    names: ['Agriculture Census', 'Agricultural Census'],
    what: 'The Agriculture Census is the agriculture ministry’s count, made every five years with the States, of the number, size, tenancy and use of farm holdings.',
    why: 'The results show that holdings keep shrinking as land is divided, which shapes policy on credit, machinery and farm incomes.',
    pointer:
      'The Agriculture Census counts operational holdings, which are defined by who farms the land and not by who owns it.',
  },
  {
    names: [
      'agricultural credit',
      'farm credit',
      'crop loan',
      'agriculture credit',
      'rural credit',
    ],
    sector: true,
    what: 'Formal farm credit comes from commercial banks, Regional Rural Banks and co-operatives, backed by priority sector targets, interest subvention and NABARD’s refinance.',
    why: 'Farmers spend months before they earn, so those whom banks miss, such as tenants, must turn to costly moneylenders.',
    pointer:
      'Crop loans meet a season’s costs, whereas term loans pay for assets such as pumps and tractors.',
  },
  {
    names: ['fertiliser', 'urea', 'DAP', 'P and K'],
    sector: true,
    what: 'The Centre fixes the retail price of urea, and pays a subsidy by nutrient content on phosphatic and potassic fertilisers.',
    why: 'India imports nearly all its potash and much of its phosphate, so world prices feed straight into one of the Budget’s largest subsidies.',
    pointer:
      'The fertiliser subsidy is paid to companies after each sale, not into farmers’ accounts.',
  },
  {
    names: [
      'precision agriculture',
      'precision farming',
      'agriculture technology',
      'agricultural technology',
      'agritech',
      'smart farming',
    ],
    sector: true,
    what: 'Precision farming uses sensors, satellites, drones and data to give each part of a field only the water, fertiliser and pesticide that it needs.',
    why: 'Precision farming raises yields and cuts waste, but India’s small farms can afford the tools mainly as shared or rented services.',
    pointer:
      'Precision farming aims at the efficient use of inputs, and unlike organic farming it does not rule out chemicals.',
  },
  {
    names: ['agriculture', 'agricultural', 'agri', 'farmer', 'farming', 'farm', 'crop'],
    sector: true,
    generic: true,
    what: 'Agriculture is a State subject, so the Centre acts mainly by funding schemes, setting support prices and backing research.',
    why: 'Farming employs a far larger share of India’s workers than it contributes to output, so its yields and prices shape rural incomes and food inflation.',
    pointer:
      'A marginal farmer holds under one hectare and a small farmer between one and two, and together they work most holdings.',
  },
];
