import type { GlossaryEntry } from '../entry.ts';

export const TRADE: GlossaryEntry[] = [
  {
    names: [
      'Free Trade Agreement',
      'FTA',
      'Comprehensive Economic Partnership Agreement',
      'CEPA',
      'Comprehensive Economic and Trade Agreement',
      'CETA',
      'trade agreement',
      'trade deal',
    ],
    what: 'A trade agreement is a pact in which countries cut tariffs and other barriers on trade with each other, sometimes covering services and investment too.',
    why: 'Trade agreements open markets for exporters but expose home producers to competition, so India usually shields sensitive sectors such as dairy.',
    pointer:
      'Partners in a free trade agreement keep their own tariffs on other countries, whereas a customs union has a common external tariff.',
  },
  {
    names: ['World Trade Organisation', 'WTO'],
    what: 'The World Trade Organization (WTO) is the Geneva-based body that sets the rules of trade between its members and hears their disputes.',
    why: 'WTO rules limit tariffs and subsidies, so they bear on India’s farm support, food stockholding and industrial policy.',
    pointer:
      'Among the WTO’s farm subsidies, the amber box is limited because it distorts trade, while the green box is not.',
  },
  {
    names: ['Special Economic Zone', 'SEZ'],
    what: 'A Special Economic Zone (SEZ) is a marked-off area that is treated as outside India’s customs territory for its authorised operations.',
    why: 'Special Economic Zones offer duty-free inputs and simpler procedures to promote exports, while their sales in the rest of India are generally treated as imports.',
    pointer:
      'An SEZ is treated as outside India’s customs territory, so its sales to the home market count as imports.',
  },
  {
    names: ['Export Promotion Mission'],
    what: 'The Export Promotion Mission is the Centre’s umbrella programme of support for exporters, covering trade finance as well as help with standards, branding and logistics.',
    why: 'The mission focuses on small firms and labour-intensive sectors, for which costly credit and compliance are the main barriers to selling abroad.',
    pointer:
      'In the Export Promotion Mission, Niryat Protsahan is the financial support and Niryat Disha the non-financial support.',
  },
  {
    names: ['Geographical Indication', 'GI tag', 'GI tagged'],
    ambiguousNames: ['GI'],
    what: 'A geographical indication (GI) is an intellectual property right for goods whose quality or reputation comes from their place of origin.',
    why: 'A GI tag belongs to a region’s producers collectively, protecting farmers and artisans from imitation and helping them to earn a better price.',
    pointer:
      'A GI belongs to a region’s producers together and cannot be assigned, unlike a trade mark; its registry is in Chennai.',
  },
  {
    names: ['Agricultural and Processed Food Products Export Development Authority', 'APEDA'],
    what: 'APEDA is the statutory authority under the commerce ministry that promotes exports of farm and processed food products, such as rice, fruit and meat.',
    why: 'APEDA helps producers to meet importing countries’ quality standards, which opens higher-paying markets to Indian farmers.',
    pointer:
      'APEDA is a statutory body under the commerce ministry, not the agriculture ministry, and marine products have their own authority.',
  },
  {
    names: ['Preferential Trade Agreement'],
    what: 'A preferential trade agreement lowers tariffs on an agreed list of goods, and so is narrower than a free trade agreement, which covers most trade.',
    why: 'A short list is easier to negotiate and lets each side protect sensitive sectors, often as a first step to a wider pact.',
    pointer:
      'A preferential agreement lists the goods that get concessions, whereas a free trade agreement lists those that do not.',
  },
  {
    names: ['Directorate General of Foreign Trade', 'DGFT', 'Foreign Trade Policy'],
    generic: true,
    what: 'The Directorate General of Foreign Trade (DGFT) is the commerce ministry’s office that carries out the Foreign Trade Policy, licenses restricted trade and runs export schemes.',
    why: 'Paperwork and delay add to exporters’ costs, so simpler procedures matter most to small firms that are new to selling abroad.',
    pointer:
      'The DGFT sets import and export policy, whereas customs duties are collected under the finance ministry.',
  },
  {
    names: [
      'RoDTEP',
      'RoSCTL',
      'Advance Authorisation',
      'Export Promotion Capital Goods',
      'EPCG',
      'duty drawback',
    ],
    what: 'India’s duty remission schemes let exporters import inputs and machinery free of duty, or get back the taxes built into what they sell abroad.',
    why: 'The principle is that goods should be exported without their taxes, which trade rules allow while they forbid outright export subsidies.',
    pointer:
      'Advance Authorisation covers inputs and the EPCG scheme covers capital goods, and both carry an obligation to export.',
  },
  {
    names: [
      'anti-dumping',
      'countervailing duty',
      'safeguard duty',
      'Directorate General of Trade Remedies',
      'DGTR',
    ],
    what: 'Trade remedies are extra duties on imports that are dumped below their normal value, are subsidised, or surge so fast that they injure home producers.',
    why: 'The duties protect an industry from harm, but raise costs for the firms and consumers that use its product.',
    pointer:
      'The commerce ministry’s trade remedies directorate recommends a duty, and the finance ministry imposes it.',
  },
  {
    names: ['Carbon Border Adjustment Mechanism', 'CBAM'],
    what: 'The Carbon Border Adjustment Mechanism is the European Union’s charge on the emissions embedded in imports such as steel, aluminium and cement.',
    why: 'The charge raises the cost of Indian metal exports, and India argues that it shifts the burden of climate action to developing countries.',
    pointer:
      'The carbon border charge is the European Union’s own measure, and not part of the Paris Agreement.',
  },
  {
    names: ['Traditional Knowledge Digital Library', 'TKDL'],
    what: 'The Traditional Knowledge Digital Library is a database, built by CSIR and the Ayush ministry, that sets out India’s traditional medicine in a form that patent examiners can search.',
    why: 'Proof that a remedy is already known stops others from patenting it, as was once done with turmeric and neem.',
    pointer:
      'The library gives defensive protection by showing prior art, and grants no rights of its own.',
  },
  {
    names: ['patent', 'intellectual property', 'trade mark', 'trademark', 'copyright', 'IPR'],
    sector: true,
    what: 'Intellectual property rights, such as patents, trade marks and copyright, give creators control over the use of their inventions, brands and works.',
    why: 'Patent law must reward innovation without pricing people out of medicines and knowledge, within the standards that the WTO’s agreement on the subject sets.',
    pointer:
      'A patent needs a grant and runs for twenty years, whereas copyright arises without registration.',
  },
  {
    names: [
      'export',
      'exporter',
      'import',
      'merchandise',
      'trade balance',
      'foreign trade',
      'bilateral trade',
      'Joint Trade Committee',
      'Commerce',
    ],
    sector: true,
    generic: true,
    what: 'India usually imports more goods than it exports, led by crude oil, electronics and gold, and its surplus in services covers part of the gap.',
    why: 'Exports bring jobs and foreign exchange, so policy seeks new products and markets to reduce dependence on a few buyers.',
    pointer:
      'The merchandise trade deficit covers only goods, whereas the current account adds services, income and remittances.',
  },
];
