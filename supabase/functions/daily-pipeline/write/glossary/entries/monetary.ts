import type { GlossaryEntry } from '../entry.ts';

export const MONETARY: GlossaryEntry[] = [
  {
    names: ['Reserve Bank of India', 'RBI'],
    generic: true,
    issuer: true,
    what: 'The Reserve Bank of India (RBI) is the central bank, which issues currency, conducts monetary policy and regulates banks, non-bank lenders and payment systems.',
    why: 'The RBI’s directions bind the lenders it regulates, so they shape the cost of credit and the safety of deposits.',
    pointer:
      'The RBI is a statutory body, not a constitutional one, and is wholly owned by the Government.',
  },
  {
    names: ['Monetary Policy Committee'],
    ambiguousNames: ['MPC'],
    context: /repo\s+rate|monetary\s+policy/i,
    what: 'The Monetary Policy Committee (MPC) is the statutory body, chaired by the RBI Governor, that sets the policy repo rate to meet the inflation target.',
    why: 'The MPC’s decisions pass through to loan and deposit rates, and show how it weighs price stability against growth.',
    pointer:
      'The MPC has six members and the Governor holds a casting vote, but the inflation target is set by the Government in consultation with the RBI.',
  },
  {
    names: ['repo rate'],
    what: 'The repo rate is the interest rate at which the RBI lends short-term funds to banks against government securities.',
    why: 'A higher repo rate makes borrowing dearer and cools inflation, while a lower one encourages credit, spending and investment in the economy.',
    pointer:
      'The repo rate sits inside a corridor, with the Standing Deposit Facility as its floor and the Marginal Standing Facility as its ceiling.',
  },
  {
    names: [
      'Liquidity Adjustment Facility',
      'LAF',
      'Standing Deposit Facility',
      'Marginal Standing Facility',
      'variable rate repo',
      'variable rate reverse repo',
    ],
    what: 'The Liquidity Adjustment Facility (LAF) is the set of operations through which the RBI lends short-term funds to banks or absorbs their surplus cash.',
    why: 'The Standing Deposit Facility rate is the floor and the Marginal Standing Facility rate the ceiling of the corridor that guides overnight interest rates.',
    pointer:
      'A repo adds liquidity and a reverse repo absorbs it, while the Standing Deposit Facility absorbs it without collateral.',
  },
  {
    names: ['Cash Reserve Ratio'],
    ambiguousNames: ['CRR'],
    context: /\bRBI\b|Reserve\s+Bank/,
    what: 'The Cash Reserve Ratio (CRR) is the share of its net demand and time liabilities that a bank must keep as a cash reserve with the RBI.',
    why: 'CRR balances earn no interest and cannot be lent, so a cut or an exemption frees funds and lowers banks’ costs.',
    pointer:
      'The CRR is held with the RBI and earns no interest, whereas banks hold SLR assets themselves.',
  },
  {
    names: ['Statutory Liquidity Ratio'],
    ambiguousNames: ['SLR'],
    context: /\bRBI\b|Reserve\s+Bank/,
    what: 'The Statutory Liquidity Ratio (SLR) is the share of its net demand and time liabilities that a bank must hold in cash, gold or approved securities.',
    why: 'The SLR keeps a cushion of liquid assets in banks and creates steady demand for government bonds.',
    pointer:
      'The SLR comes from the Banking Regulation Act, while the CRR of scheduled banks comes from the RBI Act.',
  },
  {
    names: ['government securities', 'G-Sec', 'Treasury Bill'],
    what: 'Government securities are tradable debt of the Centre or the States, ranging from the Centre’s short-term Treasury Bills to long-term dated bonds.',
    why: 'Government securities finance most of the fiscal deficit, and their yields are the benchmark for pricing other rupee debt.',
    pointer:
      'Only the Centre issues Treasury Bills, while States borrow through dated securities called State Development Loans.',
  },
  {
    names: ['Primary Dealer'],
    what: 'Primary dealers are banks and standalone firms that the RBI authorises to underwrite auctions of government securities and make a market in them.',
    why: 'Primary dealers help the government’s borrowing programme to go through and keep its bonds easy to buy and sell.',
    pointer:
      'Primary dealers underwrite auctions of government securities, and are authorised by the RBI, not SEBI.',
  },
  {
    names: ['credit derivative', 'Credit Default Swap'],
    what: 'A credit derivative is a contract that moves the risk of a borrower’s default from one party to another without a sale of the bond or loan itself.',
    why: 'Credit derivatives let investors hedge corporate bonds, which helps lower-rated firms to raise money.',
    pointer:
      'In a credit default swap the protection buyer pays the premium, and the seller pays only after a credit event.',
  },
  {
    names: ['Open Market Operation'],
    ambiguousNames: ['OMO'],
    what: 'Open market operations are the RBI’s outright purchases and sales of government securities, by which it adds lasting liquidity to the banking system or drains it.',
    why: 'A purchase puts rupees into banks and tends to lower bond yields, while a sale does the opposite.',
    pointer:
      'An open market operation changes liquidity for good, whereas a repo is reversed when its term ends.',
  },
  {
    names: ['inflation targeting', 'inflation target'],
    what: 'Under flexible inflation targeting, the Government sets a target for consumer price inflation, with a band around it, and the RBI uses interest rates to meet it.',
    why: 'A public target anchors what people expect prices to do, and makes the central bank answerable when it misses.',
    pointer:
      'The RBI is held to have failed only when average inflation stays outside the band for three quarters in a row.',
  },
  {
    names: ['Ways and Means Advances'],
    ambiguousNames: ['WMA'],
    what: 'Ways and Means Advances are short-term loans that the RBI gives the Centre and the States to bridge temporary gaps between their receipts and payments.',
    why: 'The advances keep salaries and other payments on time, and their limits stop governments from treating the central bank as a lasting source of funds.',
    pointer:
      'Ways and Means Advances must be repaid within three months, and are not a way of financing the fiscal deficit.',
  },
  {
    names: ['Financial Stability Report', 'Financial Stability and Development Council', 'FSDC'],
    what: 'Financial stability means that banks, markets and payment systems can keep working through a shock, and India’s regulators watch it together in the Financial Stability and Development Council.',
    why: 'Trouble spreads quickly between lenders and markets, so the RBI publishes stress tests in a half-yearly report.',
    pointer:
      'The Financial Stability and Development Council is not statutory, and is chaired by the Finance Minister, not the RBI Governor.',
  },
  {
    names: [
      'call money',
      'commercial paper',
      'certificate of deposit',
      'certificates of deposit',
      'money market',
    ],
    what: 'The money market is where banks, companies and governments borrow for up to a year, through call money, repos, Treasury Bills, commercial paper and certificates of deposit.',
    why: 'A change in the policy rate shows here first, before it reaches bond yields and loan rates.',
    pointer:
      'Companies issue commercial paper and banks issue certificates of deposit, and both are unsecured.',
  },
  {
    names: ['NDS-OM', 'Retail Direct'],
    what: 'NDS-OM is the RBI’s electronic system on which buyers and sellers of government securities are matched without knowing each other, and individuals can reach it through the Retail Direct scheme.',
    why: 'Wider access makes government bonds easier to trade and their prices more transparent.',
    pointer:
      'NDS-OM is for trading securities already issued, whereas new ones are auctioned on the RBI’s e-Kuber system.',
  },
  {
    names: ['Floating Rate Savings Bond', 'FRSB'],
    what: 'Floating Rate Savings Bonds are Government of India bonds for resident savers, whose interest is reset every half-year at a margin over the National Savings Certificate rate.',
    why: 'The bonds give households a return free of default risk that moves with other interest rates.',
    pointer: 'Floating Rate Savings Bonds cannot be traded, and their interest is taxable.',
  },
  {
    names: ['Sovereign Gold Bond', 'Gold Monetisation Scheme', 'gold metal loan'],
    what: 'India’s gold schemes try to reduce the need for fresh metal, by offering savers bonds linked to its price and by lending deposited gold to jewellers.',
    why: 'Nearly all the gold that India buys is imported, so demand for it widens the current account deficit.',
    pointer:
      'Sovereign Gold Bonds are government securities that the RBI issued on the Centre’s behalf, and they pay interest as physical gold does not.',
  },
  {
    names: [
      'Legal Entity Identifier',
      'Unique Transaction Identifier',
      'Unique Identifiers in Financial Markets',
    ],
    what: 'A Legal Entity Identifier is a global code for a party to a financial deal, and a Unique Transaction Identifier is a code for the deal itself.',
    why: 'Common codes let regulators match reports from both sides and add up exposures across markets and countries.',
    pointer:
      'The Legal Entity Identifier names who is trading, whereas the Unique Transaction Identifier names the trade.',
  },
  {
    names: [
      'small savings',
      'Public Provident Fund',
      'Sukanya Samriddhi',
      'National Savings Certificate',
    ],
    what: 'Small savings schemes are government-backed deposits and certificates sold through post offices and banks, whose collections go into the National Small Savings Fund.',
    why: 'The schemes help to finance the fiscal deficit, and their rates limit how far banks can cut their own deposit rates.',
    pointer:
      'The finance ministry, not the RBI, sets small savings rates each quarter, and the fund lies in the Public Account.',
  },
];
