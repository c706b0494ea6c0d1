import type { GlossaryEntry } from '../entry.ts';

export const CONSUMERS: GlossaryEntry[] = [
  {
    names: [
      'Consumer Protection Act',
      'Central Consumer Protection Authority',
      'National Consumer Helpline',
    ],
    ambiguousNames: ['CCPA'],
    what: 'The Consumer Protection Act gives buyers remedies for defective goods, deficient services and unfair trade practices through district, State and national commissions.',
    why: 'The Act also created a central authority that can act for consumers as a class, including against misleading advertisements.',
    pointer:
      'Consumer commissions decide disputes, while the Central Consumer Protection Authority acts for consumers as a class.',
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
    why: 'The Act turned food support from welfare into an entitlement, and it drives both grain procurement and the food subsidy bill.',
    pointer:
      'Under the food security law, priority households get grain per person, while Antyodaya households get it per family.',
  },
  {
    names: ['Food Safety and Standards Authority of India', 'FSSAI'],
    what: 'The Food Safety and Standards Authority of India (FSSAI) is the statutory body under the health ministry that sets food standards and licenses food businesses.',
    why: 'FSSAI’s rules on adulteration, labelling and claims protect public health, and are enforced largely by State food safety officers.',
    pointer:
      'The FSSAI is a statutory body under the health ministry, not the food processing or consumer affairs ministry.',
  },
  {
    names: ['Bureau of Indian Standards', 'Quality Control Order', 'hallmarking'],
    ambiguousNames: ['QCO'],
    what: 'The Bureau of Indian Standards is the national standards body, and a Quality Control Order makes its standard compulsory for a product, whether made here or imported.',
    why: 'Compulsory standards keep out unsafe goods, but testing and certification raise costs for small firms and for those that import inputs.',
    pointer:
      'Indian Standards are voluntary until the ministry concerned issues a Quality Control Order.',
  },
  {
    names: [
      'National Accreditation Board for Testing and Calibration Laboratories',
      'NABL',
      'Quality Council of India',
    ],
    what: 'Accreditation is an independent check that a laboratory or certifier is competent, and in India it is given by the boards of the Quality Council of India.',
    why: 'Regulators and foreign buyers accept test reports from accredited laboratories, which spares producers the cost of testing again.',
    pointer:
      'Accreditation vouches for the laboratory, whereas certification vouches for a product or system.',
  },
  {
    names: ['Legal Metrology'],
    what: 'Legal metrology is the regulation of weights, measures and the declarations on packaged goods, under a central Act that the States largely enforce.',
    why: 'Buyers cannot check a scale or a sealed pack for themselves, so verified instruments and labels are the basis of fair trade.',
    pointer:
      'Legal metrology belongs to the Department of Consumer Affairs, and is separate from the Bureau of Indian Standards.',
  },
  {
    names: ['Essential Commodities Act', 'stock limit'],
    what: 'The Essential Commodities Act lets the government control the production, supply and trade of listed goods, including by limiting the stocks that traders may hold.',
    why: 'Stock limits discourage hoarding when prices rise, but frequent use of them deters private investment in storage.',
    pointer: 'The Centre issues stock limit orders, while the States enforce them.',
  },
  {
    names: ['Price Stabilisation Fund', 'buffer stock', 'onion', 'Open Market Sale Scheme'],
    what: 'A buffer stock is produce that public agencies buy when it is plentiful and release when prices rise, as the Centre does with grain, pulses and onions.',
    why: 'Buying supports farmers at harvest and selling protects consumers in the lean season, which steadies food inflation.',
    pointer:
      'The Price Stabilisation Fund is meant to protect consumers, and onions have no minimum support price.',
  },
  {
    names: ['Food Corporation of India', 'FCI', 'central pool'],
    what: 'The Food Corporation of India is the statutory body that, with State agencies, buys wheat and rice at support prices, stores them and supplies the ration system.',
    why: 'The gap between its costs and the price at which grain is issued makes up most of the food subsidy.',
    pointer:
      'The Food Corporation of India comes under the food and public distribution department, not the agriculture ministry.',
  },
  {
    names: ['consumer', 'Consumer Affairs', 'e-commerce', 'dark pattern'],
    sector: true,
    generic: true,
    what: 'Consumer law gives buyers the rights to safety, information, choice and redress, and applies to online sellers as well as to shops.',
    why: 'A single buyer knows less than the seller and can rarely afford a lawsuit, so cheap forums and a regulator that acts for all are needed.',
    pointer:
      'A person who buys for resale or for a commercial purpose is not a consumer, unless it is to earn a living by self-employment.',
  },
];
