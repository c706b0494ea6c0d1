import type { GlossaryEntry } from '../entry.ts';

export const ECONOMY: GlossaryEntry[] = [
  {
    names: ['Union Budget'],
    generic: true,
    what: 'The Union Budget, which the Constitution calls the annual financial statement, sets out the Centre’s estimated receipts and spending for a financial year.',
    why: 'Budget proposals need Parliament’s approval, through the Appropriation Bill for spending and the Finance Bill for taxes.',
    pointer:
      'The Constitution calls the Budget the annual financial statement, and only the Lok Sabha votes on demands for grants.',
  },
  {
    names: ['Gross Domestic Product', 'GDP', 'Gross Value Added', 'GVA'],
    generic: true,
    what: 'Gross domestic product (GDP) is the value of all final goods and services produced in a country, and equals gross value added plus net taxes on products.',
    why: 'Real GDP growth is the main gauge of the economy’s pace, and deficits and debt are judged as shares of nominal GDP.',
    pointer:
      'GDP is gross value added plus product taxes less product subsidies, and real growth, unlike nominal growth, leaves out inflation.',
  },
  {
    names: ['Consumer Price Index', 'retail inflation'],
    ambiguousNames: ['CPI'],
    context: /inflation/i,
    what: 'The Consumer Price Index (CPI) tracks the retail prices of a fixed basket of goods and services that households buy.',
    why: 'India’s inflation target is set in terms of the all-India combined CPI, so its movement guides the RBI’s decisions on interest rates.',
    pointer:
      'The RBI targets headline CPI inflation, which the statistics ministry compiles, and not core or wholesale inflation.',
  },
  {
    names: ['Wholesale Price Index', 'Index Numbers of Wholesale Price', 'WPI'],
    what: 'The Wholesale Price Index (WPI) tracks the prices of goods traded in bulk, covering primary articles, fuel and manufactured products but not services.',
    why: 'Wholesale prices show cost pressures on producers, which can reach retail prices later, though the RBI’s target is consumer inflation.',
    pointer:
      'The WPI leaves out services and comes from the commerce ministry, whereas the headline CPI comes from the statistics ministry.',
  },
  {
    names: ['Index of Industrial Production', 'Core Industries'],
    ambiguousNames: ['IIP'],
    what: 'The Index of Industrial Production (IIP) is the monthly measure of the volume of output in sectors such as mining, manufacturing and electricity.',
    why: 'The IIP and the index of core industries come out well before GDP estimates, so they give an early reading of industrial activity.',
    pointer:
      'The IIP comes from the statistics ministry and the core industries index from the commerce ministry; manufacturing has the largest weight in the IIP.',
  },
  {
    names: ['Periodic Labour Force Survey', 'PLFS'],
    what: 'The Periodic Labour Force Survey (PLFS) is the National Statistics Office’s regular household survey of employment and unemployment.',
    why: 'The PLFS is the official source for the labour force participation rate, the worker population ratio and the unemployment rate, by which job creation is judged.',
    pointer:
      'The unemployment rate is a share of the labour force, whereas the participation rate and the worker ratio are shares of the population.',
  },
  {
    names: [
      'fiscal deficit',
      'Fiscal Responsibility and Budget Management',
      'FRBM',
      'fiscal consolidation',
    ],
    what: 'The fiscal deficit is the gap between the government’s total spending and its receipts other than borrowing, and so shows how much it must borrow.',
    why: 'A persistently high fiscal deficit adds to public debt and interest costs, and can crowd out private investment.',
    pointer:
      'The fiscal deficit is the year’s total borrowing need, and taking interest payments out of it gives the primary deficit.',
  },
  {
    names: ['capital expenditure', 'capex'],
    generic: true,
    what: 'Capital expenditure is spending that creates lasting assets, such as roads, railways and equipment, as opposed to running costs like salaries and interest.',
    why: 'Public capital expenditure tends to lift growth more than routine spending does, because it adds capacity and draws in private investment.',
    pointer:
      'Loans to States count as the Centre’s capital expenditure, while interest, subsidies and grants are revenue expenditure.',
  },
  {
    names: ['Finance Commission'],
    what: 'The Finance Commission is the constitutional body, appointed periodically by the President, that recommends how central taxes are shared with and among the States.',
    why: 'The Finance Commission’s formula and grants, including those for panchayats and municipalities, are the backbone of fiscal federalism in India.',
    pointer:
      'The Finance Commission is a constitutional body whose advice is not binding, and cesses and surcharges lie outside the pool that it divides.',
  },
  {
    names: ['Goods and Services Tax', 'GST'],
    what: 'The Goods and Services Tax (GST) is a destination-based tax on the supply of goods and services that replaced many central and State indirect taxes.',
    why: 'GST rates are recommended by the GST Council, a constitutional body of the Centre and the States, which makes the tax a test of co-operative federalism.',
    pointer:
      'The GST Council is a constitutional body chaired by the Union Finance Minister, and liquor for human consumption lies outside GST.',
  },
  {
    names: ['Income Tax Act', 'Central Board of Direct Taxes', 'CBDT'],
    what: 'Income tax is a direct tax on the earnings of individuals and companies, administered by the Central Board of Direct Taxes under the Income-tax Act.',
    why: 'Income tax is among the Centre’s largest sources of revenue, and changes to it affect saving, investment and the volume of tax disputes.',
    pointer:
      'Income tax is a direct tax that the Centre shares with the States, but only States may tax agricultural income.',
  },
  {
    names: ['customs duty', 'customs duties', 'Customs Tariff'],
    what: 'Customs duty is an indirect tax that the Centre levies on imports and on a few exports, administered by the Central Board of Indirect Taxes and Customs.',
    why: 'Customs duties raise revenue and shield domestic producers, but duties on inputs also raise costs for Indian manufacturers and exporters.',
    pointer:
      'Basic customs duty was not merged into GST, and imports bear integrated GST on top of it.',
  },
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
    names: ['Foreign Direct Investment', 'FDI'],
    what: 'Foreign direct investment (FDI) is a lasting stake that a foreign investor takes in an Indian business, through the automatic route or with government approval.',
    why: 'FDI is steadier than portfolio money and often brings technology, management skills and access to export markets along with capital.',
    pointer:
      'FDI creates no debt and implies a lasting stake, unlike portfolio investment, and its policy is framed by the commerce ministry.',
  },
  {
    names: ['current account deficit', 'balance of payments', 'trade deficit'],
    what: 'The balance of payments records a country’s transactions with the world, and its current account covers trade in goods and services, income and remittances.',
    why: 'A deficit on the current account must be financed by capital inflows or reserves, so a wide one puts pressure on the rupee.',
    pointer:
      'Remittances and trade in services are in the current account, while foreign investment and loans are not.',
  },
  {
    names: ['Production Linked Incentive'],
    ambiguousNames: ['PLI'],
    context: /manufactur/i,
    what: 'Production Linked Incentive (PLI) schemes pay manufacturers in chosen sectors a reward that is tied to their sales of goods made in India.',
    why: 'PLI schemes pay for results after production, with the aim of building scale, raising exports and cutting dependence on imports.',
    pointer:
      'PLI schemes pay for output or sales achieved, not for investment alone, and each sector’s scheme is run by its own ministry.',
  },
  {
    names: ['Micro, Small and Medium Enterprises', 'MSME', 'Micro and Small Enterprises', 'MSMED'],
    generic: true,
    what: 'Micro, small and medium enterprises (MSMEs) are businesses that fall within official limits on investment and turnover.',
    why: 'MSMEs are among India’s largest employers and supply much of its exports, but often struggle with costly credit and late payment by buyers.',
    pointer:
      'MSMEs are classified by both investment and turnover, with the same limits for manufacturing and services.',
  },
  {
    names: ['Trade Receivables Discounting System', 'TReDS'],
    what: 'The Trade Receivables Discounting System (TReDS) is an RBI-regulated electronic platform on which small firms sell their unpaid invoices to financiers through bidding.',
    why: 'TReDS eases the problem of delayed payments by giving small suppliers early cash, without collateral, on the strength of the buyer’s credit.',
    pointer:
      'TReDS platforms are authorised by the RBI, not SEBI, and only MSMEs can be sellers on them.',
  },
  {
    names: [
      'Credit Guarantee Scheme',
      'Credit Guarantee Fund',
      'CGTMSE',
      'Credit Line Guarantee Scheme',
      'ECLGS',
    ],
    what: 'A credit guarantee scheme promises to cover part or all of a lender’s loss if an eligible borrower fails to repay.',
    why: 'Credit guarantees help borrowers who lack collateral to get loans, and let a small amount of public money support a much larger flow of credit.',
    pointer:
      'A credit guarantee covers the lender’s loss on default; it is neither a loan nor a subsidy to the borrower.',
  },
  {
    names: ['Mudra Yojana', 'PMMY', 'Mudra loan'],
    what: 'The Pradhan Mantri Mudra Yojana is a central scheme that offers collateral-free loans to micro enterprises through banks, non-bank lenders and microfinance institutions.',
    why: 'Mudra loans, graded by size in categories such as Shishu, Kishore and Tarun, bring first-time and informal entrepreneurs into formal credit.',
    pointer:
      'MUDRA refinances lenders and does not lend directly, and its loans rise from Shishu through Kishore to Tarun.',
  },
  {
    names: ['Government e-Marketplace', 'Government eMarketplace', 'GeM'],
    what: 'The Government e-Marketplace (GeM) is the online platform, under the commerce ministry, through which public bodies buy goods and services.',
    why: 'Open bidding on GeM is meant to make public procurement cheaper and more transparent, and to let small sellers compete for government orders.',
    pointer:
      'GeM is for public procurement and comes under the commerce ministry, not the finance ministry.',
  },
  {
    names: ['NITI Aayog'],
    generic: true,
    what: 'NITI Aayog is the Centre’s policy think tank, chaired by the Prime Minister and created by a Cabinet resolution to replace the Planning Commission.',
    why: 'NITI Aayog is neither a constitutional nor a statutory body, and it influences policy through advice, reports and rankings of States.',
    pointer:
      'NITI Aayog was set up by a Cabinet resolution, so it is neither constitutional nor statutory.',
  },
  {
    names: ['Direct Benefit Transfer'],
    ambiguousNames: ['DBT'],
    generic: true,
    what: 'Direct Benefit Transfer (DBT) is the system of sending subsidies and welfare benefits straight to beneficiaries, usually into Aadhaar-linked bank accounts.',
    why: 'Direct transfers cut out middlemen and duplicate claims, though errors in records or authentication can exclude people who are eligible.',
    pointer:
      'Direct transfers rest on the JAM trinity of Jan Dhan accounts, Aadhaar and mobile phones.',
  },
  {
    names: ['Startup India', 'Start-up India'],
    what: 'Startup India is the Centre’s programme for young, innovative firms, run by the Department for Promotion of Industry and Internal Trade.',
    why: 'Recognition under Startup India opens the way to tax relief, easier compliance and publicly backed funding, which matter most before a firm earns profits.',
    pointer:
      'Startups are recognised by DPIIT, and the Fund of Funds invests through other funds, not directly in startups.',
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
    why: 'The Export Promotion Mission focuses on small firms and labour-intensive sectors, for which costly credit and compliance are the main barriers to selling abroad.',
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
    names: ['PM Gati Shakti', 'PM GatiShakti', 'National Logistics Policy'],
    what: 'PM Gati Shakti is a national master plan that puts the infrastructure projects of different ministries on one digital map for joint planning.',
    why: 'PM Gati Shakti and the National Logistics Policy aim to link road, rail, port and air networks and so lower the cost of moving goods.',
    pointer:
      'PM Gati Shakti is a platform for planning infrastructure, and is distinct from the National Logistics Policy.',
  },
  {
    names: ['National Waterway', 'Inland Waterways Authority of India', 'IWAI'],
    what: 'National waterways are rivers and canals that Parliament has declared as such, and the Inland Waterways Authority of India develops them for shipping.',
    why: 'Moving bulk cargo by water uses less fuel than road or rail, but needs reliable depth, terminals and care for river ecology.',
    pointer:
      'National waterways are declared by Parliament, and developed by the statutory Inland Waterways Authority of India.',
  },
  {
    names: ['UDAN', 'Regional Connectivity Scheme'],
    what: 'UDAN is the regional air connectivity scheme, which supports airlines with viability gap funding to fly to unserved and underserved airports.',
    why: 'UDAN links small towns and remote regions at capped fares, and its test is whether routes survive once the subsidy ends.',
    pointer:
      'UDAN supports regional flights through viability gap funding, and is easily confused with UDAY, the scheme for power distributors.',
  },
  {
    names: ['Economic Survey'],
    generic: true,
    what: 'The Economic Survey is the finance ministry’s yearly review of the economy, prepared under the Chief Economic Adviser and usually tabled just before the Union Budget.',
    why: 'The Economic Survey gives the government’s reading of growth and its ideas for reform, but its advice does not bind the Budget.',
    pointer:
      'The Economic Survey is prepared under the Chief Economic Adviser, and the Constitution does not require it as it does the Budget.',
  },
  {
    names: ['Employment Generation Programme', 'PMEGP'],
    what: 'The Prime Minister’s Employment Generation Programme (PMEGP) subsidises bank loans for new micro enterprises outside farming, through the Khadi and Village Industries Commission.',
    why: 'PMEGP promotes self-employment close to home, with a higher subsidy for rural areas, women and disadvantaged groups.',
    pointer:
      'PMEGP is a credit-linked subsidy of the MSME ministry, with the Khadi and Village Industries Commission as its national nodal agency.',
  },
];
