import type { GlossaryEntry } from '../entry.ts';

export const ECONOMY: GlossaryEntry[] = [
  {
    names: ['Union Budget'],
    generic: true,
    what: 'The Union Budget, which the Constitution calls the annual financial statement, sets out the Centre’s estimated receipts and spending for a financial year.',
    why: 'Budget proposals need Parliament’s approval, through the Appropriation Bill for spending and the Finance Bill for taxes.',
  },
  {
    names: ['Gross Domestic Product', 'GDP', 'Gross Value Added', 'GVA'],
    generic: true,
    what: 'Gross domestic product (GDP) is the value of all final goods and services produced in a country, and equals gross value added plus net taxes on products.',
    why: 'Real GDP growth is the main gauge of the economy’s pace, and deficits and debt are judged as shares of nominal GDP.',
  },
  {
    names: ['Consumer Price Index', 'retail inflation'],
    ambiguousNames: ['CPI'],
    context: /inflation/i,
    what: 'The Consumer Price Index (CPI) tracks the retail prices of a fixed basket of goods and services that households buy.',
    why: 'India’s inflation target is set in terms of the all-India combined CPI, so its movement guides the RBI’s decisions on interest rates.',
  },
  {
    names: ['Wholesale Price Index', 'Index Numbers of Wholesale Price', 'WPI'],
    what: 'The Wholesale Price Index (WPI) tracks the prices of goods traded in bulk, covering primary articles, fuel and manufactured products but not services.',
    why: 'Wholesale prices show cost pressures on producers, which can reach retail prices later, though the RBI’s target is consumer inflation.',
  },
  {
    names: ['Index of Industrial Production', 'Core Industries'],
    ambiguousNames: ['IIP'],
    what: 'The Index of Industrial Production (IIP) is the monthly measure of the volume of output in sectors such as mining, manufacturing and electricity.',
    why: 'The IIP and the index of core industries come out well before GDP estimates, so they give an early reading of industrial activity.',
  },
  {
    names: ['Periodic Labour Force Survey', 'PLFS'],
    what: 'The Periodic Labour Force Survey (PLFS) is the National Statistics Office’s regular household survey of employment and unemployment.',
    why: 'The PLFS is the official source for the labour force participation rate, the worker population ratio and the unemployment rate, by which job creation is judged.',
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
  },
  {
    names: ['capital expenditure', 'capex'],
    generic: true,
    what: 'Capital expenditure is spending that creates lasting assets, such as roads, railways and equipment, as opposed to running costs like salaries and interest.',
    why: 'Public capital expenditure tends to lift growth more than routine spending does, because it adds capacity and draws in private investment.',
  },
  {
    names: ['Finance Commission'],
    what: 'The Finance Commission is the constitutional body, appointed periodically by the President, that recommends how central taxes are shared with and among the States.',
    why: 'The Finance Commission’s formula and grants, including those for panchayats and municipalities, are the backbone of fiscal federalism in India.',
  },
  {
    names: ['Goods and Services Tax', 'GST'],
    what: 'The Goods and Services Tax (GST) is a destination-based tax on the supply of goods and services that replaced many central and State indirect taxes.',
    why: 'GST rates are recommended by the GST Council, a constitutional body of the Centre and the States, which makes the tax a test of co-operative federalism.',
  },
  {
    names: ['Income Tax Act', 'Central Board of Direct Taxes', 'CBDT'],
    what: 'Income tax is a direct tax on the earnings of individuals and companies, administered by the Central Board of Direct Taxes under the Income-tax Act.',
    why: 'Income tax is among the Centre’s largest sources of revenue, and changes to it affect saving, investment and the volume of tax disputes.',
  },
  {
    names: ['customs duty', 'customs duties', 'Customs Tariff'],
    what: 'Customs duty is an indirect tax that the Centre levies on imports and on a few exports, administered by the Central Board of Indirect Taxes and Customs.',
    why: 'Customs duties raise revenue and shield domestic producers, but duties on inputs also raise costs for Indian manufacturers and exporters.',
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
  },
  {
    names: ['Foreign Direct Investment', 'FDI'],
    what: 'Foreign direct investment (FDI) is a lasting stake that a foreign investor takes in an Indian business, through the automatic route or with government approval.',
    why: 'FDI is steadier than portfolio money and often brings technology, management skills and access to export markets along with capital.',
  },
  {
    names: ['current account deficit', 'balance of payments', 'trade deficit'],
    what: 'The balance of payments records a country’s transactions with the world, and its current account covers trade in goods and services, income and remittances.',
    why: 'A deficit on the current account must be financed by capital inflows or reserves, so a wide one puts pressure on the rupee.',
  },
  {
    names: ['Production Linked Incentive'],
    ambiguousNames: ['PLI'],
    context: /manufactur/i,
    what: 'Production Linked Incentive (PLI) schemes pay manufacturers in chosen sectors a reward that is tied to their sales of goods made in India.',
    why: 'PLI schemes pay for results after production, with the aim of building scale, raising exports and cutting dependence on imports.',
  },
  {
    names: ['Micro, Small and Medium Enterprises', 'MSME', 'Micro and Small Enterprises', 'MSMED'],
    generic: true,
    what: 'Micro, small and medium enterprises (MSMEs) are businesses that fall within official limits on investment and turnover.',
    why: 'MSMEs are among India’s largest employers and supply much of its exports, but often struggle with costly credit and late payment by buyers.',
  },
  {
    names: ['Trade Receivables Discounting System', 'TReDS'],
    what: 'The Trade Receivables Discounting System (TReDS) is an RBI-regulated electronic platform on which small firms sell their unpaid invoices to financiers through bidding.',
    why: 'TReDS eases the problem of delayed payments by giving small suppliers early cash, without collateral, on the strength of the buyer’s credit.',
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
  },
  {
    names: ['Mudra Yojana', 'PMMY', 'Mudra loan'],
    what: 'The Pradhan Mantri Mudra Yojana is a central scheme that offers collateral-free loans to micro enterprises through banks, non-bank lenders and microfinance institutions.',
    why: 'Mudra loans, graded by size in categories such as Shishu, Kishore and Tarun, bring first-time and informal entrepreneurs into formal credit.',
  },
  {
    names: ['Government e-Marketplace', 'Government eMarketplace', 'GeM'],
    what: 'The Government e-Marketplace (GeM) is the online platform, under the commerce ministry, through which public bodies buy goods and services.',
    why: 'Open bidding on GeM is meant to make public procurement cheaper and more transparent, and to let small sellers compete for government orders.',
  },
  {
    names: ['NITI Aayog'],
    generic: true,
    what: 'NITI Aayog is the Centre’s policy think tank, chaired by the Prime Minister and created by a Cabinet resolution to replace the Planning Commission.',
    why: 'NITI Aayog is neither a constitutional nor a statutory body, and it influences policy through advice, reports and rankings of States.',
  },
  {
    names: ['Direct Benefit Transfer'],
    ambiguousNames: ['DBT'],
    generic: true,
    what: 'Direct Benefit Transfer (DBT) is the system of sending subsidies and welfare benefits straight to beneficiaries, usually into Aadhaar-linked bank accounts.',
    why: 'Direct transfers cut out middlemen and duplicate claims, though errors in records or authentication can exclude people who are eligible.',
  },
  {
    names: ['Startup India', 'Start-up India'],
    what: 'Startup India is the Centre’s programme for young, innovative firms, run by the Department for Promotion of Industry and Internal Trade.',
    why: 'Recognition under Startup India opens the way to tax relief, easier compliance and publicly backed funding, which matter most before a firm earns profits.',
  },
  {
    names: ['Special Economic Zone', 'SEZ'],
    what: 'A Special Economic Zone (SEZ) is a marked-off area that is treated as outside India’s customs territory for its authorised operations.',
    why: 'Special Economic Zones offer duty-free inputs and simpler procedures to promote exports, while their sales in the rest of India are generally treated as imports.',
  },
  {
    names: ['Export Promotion Mission'],
    what: 'The Export Promotion Mission is the Centre’s umbrella programme of support for exporters, covering trade finance as well as help with standards, branding and logistics.',
    why: 'The Export Promotion Mission focuses on small firms and labour-intensive sectors, for which costly credit and compliance are the main barriers to selling abroad.',
  },
  {
    names: ['Geographical Indication', 'GI tag', 'GI tagged'],
    ambiguousNames: ['GI'],
    what: 'A geographical indication (GI) is an intellectual property right for goods whose quality or reputation comes from their place of origin.',
    why: 'A GI tag belongs to a region’s producers collectively, protecting farmers and artisans from imitation and helping them to earn a better price.',
  },
  {
    names: ['PM Gati Shakti', 'PM GatiShakti', 'National Logistics Policy'],
    what: 'PM Gati Shakti is a national master plan that puts the infrastructure projects of different ministries on one digital map for joint planning.',
    why: 'PM Gati Shakti and the National Logistics Policy aim to link road, rail, port and air networks and so lower the cost of moving goods.',
  },
  {
    names: ['National Waterway', 'Inland Waterways Authority of India', 'IWAI'],
    what: 'National waterways are rivers and canals that Parliament has declared as such, and the Inland Waterways Authority of India develops them for shipping.',
    why: 'Moving bulk cargo by water uses less fuel than road or rail, but needs reliable depth, terminals and care for river ecology.',
  },
  {
    names: ['UDAN', 'Regional Connectivity Scheme'],
    what: 'UDAN is the regional air connectivity scheme, which supports airlines with viability gap funding to fly to unserved and underserved airports.',
    why: 'UDAN links small towns and remote regions at capped fares, and its test is whether routes survive once the subsidy ends.',
  },
  {
    names: ['Economic Survey'],
    generic: true,
    what: 'The Economic Survey is the finance ministry’s yearly review of the economy, prepared under the Chief Economic Adviser and usually tabled just before the Union Budget.',
    why: 'The Economic Survey gives the government’s reading of growth and its ideas for reform, but its advice does not bind the Budget.',
  },
  {
    names: ['Employment Generation Programme', 'PMEGP'],
    what: 'The Prime Minister’s Employment Generation Programme (PMEGP) subsidises bank loans for new micro enterprises outside farming, through the Khadi and Village Industries Commission.',
    why: 'PMEGP promotes self-employment close to home, with a higher subsidy for rural areas, women and disadvantaged groups.',
  },
];
