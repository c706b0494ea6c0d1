import type { GlossaryEntry } from '../entry.ts';

export const PUBLIC_FINANCE: GlossaryEntry[] = [
  {
    names: ['Union Budget', 'Budget'],
    generic: true,
    issuer: true,
    what: 'The Union Budget, which the Constitution calls the annual financial statement, sets out the Centre’s estimated receipts and spending for a financial year.',
    why: 'Budget proposals need Parliament’s approval, through the Appropriation Bill for spending and the Finance Bill for taxes.',
    pointer:
      'The Constitution calls the Budget the annual financial statement, and only the Lok Sabha votes on demands for grants.',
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
    why: 'The Commission’s formula and grants, including those for panchayats and municipalities, are the backbone of fiscal federalism in India.',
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
    names: ['Income Tax Act', 'Central Board of Direct Taxes', 'CBDT', 'income tax', 'direct tax'],
    what: 'Income tax is a direct tax on the earnings of individuals and companies, administered by the Central Board of Direct Taxes under the Income-tax Act.',
    why: 'Income tax is among the Centre’s largest sources of revenue, and changes to it affect saving, investment and the volume of tax disputes.',
    pointer:
      'Income tax is a direct tax that the Centre shares with the States, but only States may tax agricultural income.',
  },
  {
    names: ['customs duty', 'Customs Tariff', 'customs', 'tariff rate', 'Baggage Rules', 'CBIC'],
    generic: true,
    what: 'Customs duty is an indirect tax that the Centre levies on imports and on a few exports, administered by the Central Board of Indirect Taxes and Customs.',
    why: 'Customs duties raise revenue and shield domestic producers, but high rates and slow clearance add to costs for travellers, manufacturers and exporters.',
    pointer:
      'Basic customs duty was not merged into GST, and imports bear integrated GST on top of it.',
  },
  {
    names: ['Government e-Marketplace', 'Government eMarketplace', 'GeM'],
    what: 'The Government e-Marketplace (GeM) is the online platform, under the commerce ministry, through which public bodies buy goods and services.',
    why: 'Open bidding on GeM is meant to make public procurement cheaper and more transparent, and to let small sellers compete for government orders.',
    pointer:
      'GeM is for public procurement and comes under the commerce ministry, not the finance ministry.',
  },
  {
    names: ['Comptroller and Auditor General'],
    ambiguousNames: ['CAG'],
    generic: true,
    what: 'The Comptroller and Auditor General (CAG) is the independent constitutional authority that audits the accounts of the Union and the States.',
    why: 'The CAG’s reports go to the legislature and its Public Accounts Committee, and are a main means of holding governments to account for spending.',
    pointer:
      'The CAG is a constitutional authority who audits both the Union and the States, and is removed like a Supreme Court judge.',
  },
  {
    names: ['tax devolution', 'divisible pool'],
    what: 'Tax devolution is the States’ share of the Centre’s tax revenue, which is paid in instalments through the year by the Finance Commission’s formula.',
    why: 'Devolved money carries no conditions, so it is the largest transfer that States can spend on their own priorities.',
    pointer:
      'Cesses and surcharges are not shared with the States, and devolution is separate from grants-in-aid.',
  },
  {
    names: ['debt-to-GDP', 'public debt'],
    what: 'The debt-to-GDP ratio compares all that a government owes with the size of the economy, and the Centre now uses it as the anchor of its fiscal policy.',
    why: 'Lower debt means that less revenue goes on interest, leaving more for investment and more room to borrow in a crisis.',
    pointer:
      'Debt is a stock built up over the years, whereas the fiscal deficit is one year’s addition to it.',
  },
  {
    names: ['Minimum Alternate Tax'],
    ambiguousNames: ['MAT'],
    what: 'Minimum Alternate Tax is a floor tax on a company’s book profit, payable when exemptions and deductions bring its normal income tax below that floor.',
    why: 'The tax was brought in so that profitable companies could not use concessions to pay almost nothing.',
    pointer: 'Minimum Alternate Tax is worked out on book profit, not on taxable income.',
  },
  {
    names: ['transfer pricing', 'Advance Pricing Agreement'],
    ambiguousNames: ['safe harbour'],
    context: /\btax/i,
    what: 'Transfer pricing rules require related companies in different countries to deal at market prices, and a safe harbour is a margin that the tax office accepts without inquiry.',
    why: 'The rules stop profit from being shifted abroad, while agreed margins spare firms years of disputes.',
    pointer:
      'A safe harbour is a standard margin open to all who qualify, whereas an advance pricing agreement is negotiated with one taxpayer.',
  },
  {
    names: ['Double Taxation Avoidance', 'DTAA', 'tax treaty'],
    what: 'A double taxation avoidance agreement divides between two countries the right to tax income that a resident of one earns in the other.',
    why: 'Relief from being taxed twice encourages investment, but treaties need safeguards against firms that route money through a country only for its benefits.',
    pointer:
      'A tax treaty allots taxing rights and gives relief, and does not itself impose a tax.',
  },
  {
    names: ['Securities Transaction Tax', 'capital gains tax'],
    ambiguousNames: ['STT'],
    what: 'Securities transaction tax is charged on the value of trades made on a stock exchange, while capital gains tax falls on the profit from selling an asset.',
    why: 'Both taxes change what investors keep, so governments use them to discourage speculation as well as to raise revenue.',
    pointer:
      'Securities transaction tax is a direct tax, and is due whether or not the trade makes a profit.',
  },
  {
    names: ['Special Assistance to States for Capital Investment', 'SASCI'],
    what: 'Special Assistance to States for Capital Investment (SASCI) is the finance ministry’s scheme of long-term, interest-free loans to States for building assets.',
    why: 'States carry out much of India’s public investment, and part of the money is tied to reforms or to chosen fields such as tourism.',
    pointer: 'SASCI gives loans, not grants, and they count as the Centre’s capital expenditure.',
  },
  {
    names: ['Pay Commission', 'Dearness Allowance'],
    what: 'A Central Pay Commission reviews the pay and pensions of the Centre’s employees about once a decade, and dearness allowance offsets inflation between its awards.',
    why: 'Each revision raises the government’s committed spending and household demand, and States usually follow it.',
    pointer:
      'A Pay Commission is set up by executive order, and dearness allowance follows the price index for industrial workers.',
  },
  {
    names: ['gender budgeting', 'gender budget'],
    what: 'Gender budgeting examines how public spending affects women and men differently, and reports the money meant for women in a statement with the Budget.',
    why: 'Spending that looks neutral can bypass women, so the exercise pushes every ministry to plan for their needs.',
    pointer:
      'The gender budget is a statement within the Union Budget, not a separate budget or fund.',
  },
  {
    names: [
      'Public-Private Partnership',
      'viability gap funding',
      'National Investment and Infrastructure Fund',
      'NIIF',
    ],
    generic: true,
    what: 'In a public-private partnership, a private firm builds or runs a public asset under a long contract, and is paid by its users or by the government.',
    why: 'Partnerships add private money and skill to public investment, but work only when each risk lies with the side best able to manage it.',
    pointer:
      'Viability gap funding is a grant that makes a useful but unprofitable project worth bidding for, and is not a loan.',
  },
  {
    names: [
      'Finance Bill',
      'Appropriation Bill',
      'Demands for Grants',
      'Highlights of Union Budget',
      'Summary of Union Budget',
    ],
    what: 'The Budget’s proposals take effect only when Parliament votes the demands for grants and passes the Appropriation Bill for spending and the Finance Bill for taxes.',
    why: 'The split between running costs and investment, and the borrowing needed to pay for both, show the government’s priorities for the year.',
    pointer:
      'Expenditure charged on the Consolidated Fund, such as interest, can be discussed in Parliament but is not voted on.',
  },
  {
    names: ['tax', 'taxation', 'taxpayer', 'cess', 'excise'],
    sector: true,
    generic: true,
    what: 'No tax may be levied except by authority of law, and the Constitution divides the power to tax between the Centre and the States.',
    why: 'Tax rules decide both how much the government can spend without borrowing and how people and firms choose to work, save and invest.',
    pointer:
      'A cess is raised for a stated purpose and a surcharge is not, and neither is shared with the States.',
  },
];
