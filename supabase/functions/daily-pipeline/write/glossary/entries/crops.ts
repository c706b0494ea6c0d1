import type { GlossaryEntry } from '../entry.ts';

export const CROPS: GlossaryEntry[] = [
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
    names: ['kharif', 'rabi crop', 'rabi season'],
    generic: true,
    what: 'Kharif crops, such as rice and cotton, are sown with the monsoon, while rabi crops, such as wheat and gram, are sown as winter begins.',
    why: 'The area sown in each season is an early sign of the harvest, and so of rural incomes and food prices.',
    pointer:
      'Paddy, cotton and soybean are mainly kharif crops, while wheat, gram and mustard are rabi crops.',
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
    names: ['National Beekeeping and Honey Mission', 'NBHM', 'beekeeping'],
    what: 'The National Beekeeping and Honey Mission is the central scheme, run through the National Bee Board, that promotes scientific beekeeping and the testing and marketing of honey.',
    why: 'Bees raise crop yields by pollination, and hives give an income to families with little or no land.',
    pointer:
      'The beekeeping mission belongs to the agriculture ministry, whereas the Honey Mission is run by the khadi commission.',
  },
  {
    names: ['Fair and Remunerative Price', 'sugarcane', 'sugar mill', 'sugar sector'],
    what: 'Sugar mills must pay growers at least the Fair and Remunerative Price that the Centre fixes for cane, and some States set a higher price.',
    why: 'Cane prices are fixed while sugar prices move, so mills fall into arrears in a glut, which sales of ethanol help to prevent.',
    pointer:
      'The price of sugarcane is legally binding and is paid by mills, unlike a minimum support price.',
  },
  {
    names: [
      'genetically modified',
      'transgenic',
      'GM crop',
      'Genetic Engineering Appraisal Committee',
      'GEAC',
      'genome-edited',
    ],
    what: 'A genetically modified crop carries genes added in the laboratory, and needs the approval of the Genetic Engineering Appraisal Committee before it is released.',
    why: 'Modified crops can raise yields or resist pests, but a release is hard to undo, so courts and regulators weigh it against the precautionary principle.',
    pointer:
      'The Genetic Engineering Appraisal Committee is a statutory body under the environment ministry, not the agriculture ministry.',
  },
  {
    names: ['Protection of Plant Varieties', 'PPVFRA'],
    what: 'The Protection of Plant Varieties and Farmers’ Rights Act gives breeders exclusive rights over new varieties, while recognising farmers as breeders and conservers.',
    why: 'The law rewards the development of better seed without taking away the farmer’s freedom to save and share it.',
    pointer:
      'Farmers may save, exchange and sell seed of a protected variety, but not under its brand name.',
  },
  {
    names: [
      'National Food Security and Nutrition Mission',
      'National Food Security Mission',
      'NFSNM',
      'NFSM',
    ],
    what: 'The National Food Security and Nutrition Mission is a centrally sponsored scheme to raise the output of foodgrains through better seed, demonstrations and training.',
    why: 'Farmland can hardly be expanded, so feeding a growing population depends on closing the gap between actual and possible yields.',
    pointer:
      'The food security mission is about growing grain, whereas the food security Act is about distributing it.',
  },
  {
    names: ['seeds', 'seed sector', 'Seeds Act', 'Seeds Bill', 'pesticide', 'insecticide'],
    sector: true,
    what: 'The quality of seeds and pesticides is regulated by central laws, under which State inspectors license dealers, test samples and prosecute sellers of spurious goods.',
    why: 'A farmer cannot judge seeds or pesticides until the crop has grown, so a bad batch can cost a whole season’s income.',
    pointer:
      'Seed is multiplied from breeder to foundation to certified seed, and the last is what farmers buy.',
  },
  {
    names: ['oilseed', 'edible oil', 'oil palm'],
    sector: true,
    what: 'Oilseeds such as mustard, soybean and groundnut are grown mostly on rain-fed land, and India imports over half of the cooking oil that it uses.',
    why: 'Higher oilseed output at home would cut a large import bill and shield households from swings in world prices.',
    pointer:
      'Palm oil is the largest of India’s edible oil imports, and oil palm yields far more oil per hectare than oilseeds do.',
  },
  {
    names: ['pulses'],
    sector: true,
    what: 'Pulses such as gram, tur and urad are a main source of protein in India, which is their largest producer and consumer and still imports them.',
    why: 'Pulse crops need little water and fix nitrogen in the soil, but low yields and uncertain prices keep farmers with rice and wheat.',
    pointer: 'Gram and lentil are rabi crops, whereas tur is mainly a kharif crop.',
  },
  {
    names: ['millet', 'Shree Anna'],
    sector: true,
    what: 'Millets, such as jowar, bajra and ragi, are hardy cereals that grow on poor soil with little water, and India is their largest producer.',
    why: 'Millets are rich in fibre and minerals and withstand drought, so they serve both nutrition and the incomes of dryland farmers.',
    pointer:
      'Jowar, bajra and ragi have minimum support prices of their own, and millets are free of gluten.',
  },
  {
    names: ['cotton'],
    sector: true,
    what: 'Cotton is a kharif crop, grown mostly on rain-fed black soils, and India has the largest area under it but low yields.',
    why: 'Cotton supports millions of farmers and feeds the textile industry, so its price sets growers’ interests against those of mills.',
    pointer:
      'The Cotton Corporation of India, under the textile ministry, buys cotton at the support price.',
  },
  {
    names: ['rice', 'paddy', 'wheat'],
    sector: true,
    generic: true,
    what: 'Rice and wheat are India’s staple cereals, and the crops that the government buys most at support prices for the ration system.',
    why: 'Assured buying has made the country secure in grain and the largest exporter of rice, but has strained soil and groundwater.',
    pointer:
      'Rice is mainly a kharif crop and wheat a rabi crop, and flooded paddy fields give off methane.',
  },
  {
    names: ['horticulture', 'fruit', 'vegetable', 'mango', 'makhana', 'coconut', 'cashew'],
    sector: true,
    generic: true,
    what: 'Horticulture covers fruit, vegetables, spices, flowers and plantation crops, and its output in India now rivals that of foodgrains.',
    why: 'Growers of fruit and vegetables earn more from their land than with cereals, but the produce spoils quickly, so they depend on storage, processing and ready markets.',
    pointer:
      'Fruit and vegetables have no minimum support price, and are helped through the Market Intervention Scheme.',
  },
  {
    names: ['tea', 'coffee', 'rubber', 'spices', 'turmeric', 'Tobacco Board'],
    sector: true,
    what: 'Tea, coffee, rubber, spices and tobacco are commercial crops, each promoted by a statutory board under the commerce ministry.',
    why: 'Plantation crops earn export income and employ many small growers and estate workers, whose earnings swing with world prices and with buyers’ quality standards.',
    pointer:
      'The plantation boards come under the commerce ministry, whereas the Coconut Development Board is under the agriculture ministry.',
  },
  {
    names: ['food processing', 'processed food', 'nutraceutical', 'MoFPI'],
    sector: true,
    what: 'Food processing turns farm produce into goods that keep longer and sell for more, and India processes only a small share of its harvest.',
    why: 'More processing cuts waste, gives farmers steadier buyers and creates rural jobs outside farming, so the Centre subsidises plants and cold chains.',
    pointer:
      'Food processing has a ministry of its own, while food safety is regulated by the FSSAI under the health ministry.',
  },
  {
    names: ['cold chain', 'cold storage', 'godown', 'warehouse', 'warehousing', 'post-harvest'],
    sector: true,
    generic: true,
    what: 'Warehouses and cold chains link the farm to the consumer, and cut the produce that is lost after the harvest.',
    why: 'Good storage lets farmers wait for a better price instead of selling in a glut, and borrow against the stored crop in the meantime.',
    pointer:
      'Negotiable warehouse receipts are regulated by the warehousing authority, under the food and public distribution department.',
  },
];
