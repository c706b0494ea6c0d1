import type { Subject } from './subject.ts';

export const ECONOMY: Subject[] = [
  [
    'Union Budget, Budget \\d+, Budget proposal',
    'The Constitution calls the Union Budget the [annual financial statement|demand for grants|fiscal policy statement|appropriation account].',
    'Demands for grants in the Union Budget are voted by [the Lok Sabha alone|the Rajya Sabha alone|both Houses separately|a joint sitting].',
    'The tax proposals of the Union Budget become law through the [Finance Bill|Appropriation Bill|vote on account|demands for grants].',
    'The Union Budget is prepared by the Department of [Economic Affairs|Revenue|Financial Services|Public Enterprises].',
  ],
  [
    'fiscal deficit',
    'The primary deficit is the fiscal deficit less [interest payments|capital expenditure|food and fuel subsidies|grants-in-aid to States].',
  ],
  [
    'capital expenditure, capex',
    'In the Centre’s accounts, capital expenditure includes [loans to States|interest payments|fertiliser subsidies|defence pensions].',
  ],
  [
    'economic survey',
    'The Economic Survey is prepared under the guidance of the [Chief Economic Adviser|Comptroller and Auditor General|RBI Governor|Cabinet Secretary].',
  ],
  [
    'gross domestic product, GDP, GVA',
    'Gross domestic product equals gross value added plus [net taxes on products|net factor income from abroad|consumption of fixed capital|net exports of services].',
  ],
  [
    'consumer price index, CPI, retail inflation',
    'The all-India Consumer Price Index (Combined) is compiled by the [National Statistics Office|Labour Bureau|Reserve Bank of India|NITI Aayog].',
  ],
  [
    'wholesale price, WPI',
    'The Wholesale Price Index leaves out [services|fuel|food articles|manufactured products].',
  ],
  [
    'industrial production, IIP, core industr\\w+',
    'The largest weight in the Index of Industrial Production goes to [manufacturing|mining|electricity|construction].',
  ],
  [
    'labour force, PLFS',
    'The labour force is made up of people who are [working or seeking work|working for a regular wage|of working age|registered as jobseekers].',
  ],
  [
    'finance commission',
    'The recommendations of the Finance Commission are [advisory in nature|binding on the Centre|binding on the States|enforceable in court].',
  ],
  [
    'goods and services tax, GST',
    'The GST Council is chaired by the [Union Finance Minister|Prime Minister|Revenue Secretary|RBI Governor].',
  ],
  [
    'customs dut\\w+, excise',
    'Customs and central excise are administered by the [CBIC|CBDT|DGFT|DPIIT].',
  ],
  [
    'income[ -]tax, direct tax',
    'The Constitution leaves it to the States to tax [agricultural income|the profits of companies|capital gains on shares|interest on bank deposits].',
  ],
  [
    'trade agreement, FTA, CEPA, CETA, customs union',
    'A customs union differs from a free trade area in having [a common external tariff|a common currency|free movement of workers|a single central bank].',
    'In a trade agreement, rules of origin decide [which goods get the lower tariff|which court hears a dispute|which currency is used to pay|when the agreement ends].',
  ],
  [
    'foreign direct investment, FDI',
    'India’s policy on foreign direct investment is framed by [DPIIT|SEBI|DGFT|NITI Aayog].',
  ],
  [
    'production[ -]linked, PLI',
    'Production Linked Incentive schemes mostly reward a firm for its [incremental sales|earnings from exports|spending on research|number of new workers].',
  ],
  [
    'MSME, small and medium enterprise',
    'Enterprises are classed as micro, small or medium by their [investment and turnover|turnover and workforce|investment and workforce|profit and exports].',
    'An enterprise registers as an MSME on the [Udyam portal|GeM portal|e-Shram portal|SAMADHAAN portal].',
  ],
  [
    'TReDS, trade receivables',
    'TReDS platforms help small firms to [get early payment on invoices|sell goods to government buyers|list their shares|file tax returns].',
  ],
  [
    'mudra, PMMY',
    'The smallest loans under the Pradhan Mantri Mudra Yojana are called [Shishu|Kishore|Tarun|Tarun Plus].',
  ],
  [
    'government e-?marketplace, GeM',
    'The Government e-Marketplace works under the Ministry of [Commerce and Industry|Finance|Corporate Affairs|Electronics and Information Technology].',
  ],
  ['start-?up', 'Startups are recognised under Startup India by [DPIIT|SIDBI|SEBI|NITI Aayog].'],
  [
    'niti aayog',
    'NITI Aayog was created by [a Cabinet resolution|an Act of Parliament|a constitutional amendment|an ordinance].',
  ],
  [
    'quality control order, indian standards, BIS',
    'A Quality Control Order makes it compulsory for a product to be certified by [BIS|QCI|DGFT|CCI].',
  ],
  [
    'geographical indication, GI',
    'India’s Geographical Indications Registry is at [Chennai|Mumbai|Kolkata|New Delhi].',
  ],
  [
    'critical mineral, rare earth',
    'India’s main source of rare earth elements is [monazite|bauxite|haematite|chromite].',
  ],
  [
    'mines and minerals, MMDR',
    'Rules for granting leases of minor minerals are made by the [State Governments|Central Government|Indian Bureau of Mines|Gram Sabhas].',
  ],
  [
    'steel',
    'Among the raw materials for steel, India depends most on imports for [coking coal|iron ore|sponge iron|chromite].',
  ],
  [
    'ship recycling',
    'The safe recycling of ships is the subject of the [Hong Kong Convention|Minamata Convention|Rotterdam Convention|Vienna Convention].',
  ],
  [
    'BRICS',
    'The New Development Bank, set up by the BRICS countries, has its headquarters in [Shanghai|Beijing|Moscow|Johannesburg].',
    'The first country to join the original four members of what is now BRICS was [South Africa|Egypt|Indonesia|Ethiopia].',
    'The BRICS facility for balance of payments support is the [Contingent Reserve Arrangement|Chiang Mai Initiative|Rapid Financing Instrument|Extended Fund Facility].',
  ],
  ['ASEAN', 'The ASEAN Secretariat is in [Jakarta|Bangkok|Singapore|Manila].'],
  [
    'european union, EU',
    'Trade agreements are negotiated for the European Union by the [European Commission|European Parliament|European Central Bank|Council of Europe].',
  ],
  [
    'world trade organi[sz]ation, WTO',
    'The highest decision-making body of the WTO is the [Ministerial Conference|General Council|Dispute Settlement Body|Appellate Body].',
  ],
  [
    'shanghai cooperation, SCO',
    'The Regional Anti-Terrorist Structure of the SCO is based in [Tashkent|Beijing|Astana|Islamabad].',
  ],
  [
    'international monetary fund, IMF',
    'The IMF publishes the [World Economic Outlook|World Development Report|Global Economic Prospects|Global Risks Report].',
  ],
  [
    'Japan',
    'The armies of India and Japan hold the joint exercise [Dharma Guardian|Nomadic Elephant|Yudh Abhyas|Mitra Shakti].',
  ],
  [
    'united states',
    'The armies of India and the United States hold the joint exercise [Yudh Abhyas|Ajeya Warrior|Garuda Shakti|Sampriti].',
  ],
  [
    'Quad, India[–-]Australia',
    'The Quad is made up of India, Australia, the United States and [Japan|France|Fiji|Indonesia].',
  ],
  [
    'codex',
    'The Codex Alimentarius Commission was set up jointly by the [FAO and WHO|FAO and WTO|WHO and UNICEF|WTO and UNCTAD].',
  ],
];
