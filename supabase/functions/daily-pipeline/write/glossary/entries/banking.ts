import type { GlossaryEntry } from '../entry.ts';

export const BANKING: GlossaryEntry[] = [
  {
    names: ['Reserve Bank of India', 'RBI'],
    generic: true,
    what: 'The Reserve Bank of India (RBI) is the central bank, which issues currency, conducts monetary policy and regulates banks, non-bank lenders and payment systems.',
    why: 'The RBI’s directions bind the lenders it regulates, so they shape the cost of credit and the safety of deposits.',
  },
  {
    names: ['Monetary Policy Committee'],
    ambiguousNames: ['MPC'],
    context: /repo\s+rate|monetary\s+policy/i,
    what: 'The Monetary Policy Committee (MPC) is the statutory body, chaired by the RBI Governor, that sets the policy repo rate to meet the inflation target.',
    why: 'The MPC’s decisions pass through to loan and deposit rates, and show how it weighs price stability against growth.',
  },
  {
    names: ['repo rate'],
    what: 'The repo rate is the interest rate at which the RBI lends short-term funds to banks against government securities.',
    why: 'A higher repo rate makes borrowing dearer and cools inflation, while a lower one encourages credit, spending and investment in the economy.',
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
  },
  {
    names: ['Cash Reserve Ratio'],
    ambiguousNames: ['CRR'],
    context: /\bRBI\b|Reserve\s+Bank/,
    what: 'The Cash Reserve Ratio (CRR) is the share of its net demand and time liabilities that a bank must keep as a cash reserve with the RBI.',
    why: 'CRR balances earn no interest and cannot be lent, so a cut or an exemption frees funds and lowers banks’ costs.',
  },
  {
    names: ['Statutory Liquidity Ratio'],
    ambiguousNames: ['SLR'],
    context: /\bRBI\b|Reserve\s+Bank/,
    what: 'The Statutory Liquidity Ratio (SLR) is the share of its net demand and time liabilities that a bank must hold in cash, gold or approved securities.',
    why: 'The SLR keeps a cushion of liquid assets in banks and creates steady demand for government bonds.',
  },
  {
    names: ['Banking Regulation Act', 'BR Act'],
    generic: true,
    what: 'The Banking Regulation Act is the main law under which the RBI licenses, inspects and issues binding directions to banks.',
    why: 'The Banking Regulation Act lets the RBI act in depositors’ interest, including by imposing penalties, restricting business or cancelling a licence.',
  },
  {
    names: ['Non-Banking Financial Company', 'Non-Banking Financial Companies', 'NBFC'],
    what: 'A non-banking financial company (NBFC) lends or invests as its main business, but cannot accept demand deposits or issue cheques drawn on itself.',
    why: 'NBFCs reach borrowers whom banks often miss, and because they borrow heavily from banks and markets, their stress can spread.',
  },
  {
    names: ['Urban Cooperative Bank', 'UCB'],
    what: 'Urban co-operative banks (UCBs) are member-owned banks in towns and cities, registered under co-operative law and licensed and supervised by the RBI.',
    why: 'Urban co-operative banks serve small traders and households, and past failures have made their governance and capital a regulatory concern.',
  },
  {
    names: ['Regional Rural Bank'],
    ambiguousNames: ['RRB'],
    context: /NABARD|\bRBI\b|sponsor\s+bank/,
    what: 'Regional Rural Banks (RRBs) are banks for rural areas, each owned jointly by the Centre, a sponsor bank and a State government.',
    why: 'Regulated by the RBI and supervised by NABARD, Regional Rural Banks are a main source of formal credit for small farmers and artisans.',
  },
  {
    names: ['Small Finance Bank', 'SFB'],
    what: 'Small finance banks are licensed by the RBI to take deposits and lend mainly to small businesses, small farmers and the unorganised sector.',
    why: 'Small finance banks advance financial inclusion, since they must keep much of their lending in small loans and priority sectors.',
  },
  {
    names: ['Payments Bank'],
    what: 'A payments bank is a restricted kind of bank that accepts small deposits and offers payments and remittances, but cannot lend or issue credit cards.',
    why: 'Payments banks bring low-cost accounts and money transfers to migrant workers, low-income households and small businesses.',
  },
  {
    names: ['Local Area Bank'],
    what: 'Local area banks are small private banks that the RBI has licensed to work in a few neighbouring districts.',
    why: 'Local area banks were an early attempt to turn rural and semi-urban savings into local credit, and came before small finance banks.',
  },
  {
    names: ['All India Financial Institution', 'AIFI'],
    what: 'All India Financial Institutions (AIFIs) are RBI-regulated development lenders such as NABARD, SIDBI, EXIM Bank, the National Housing Bank and NaBFID.',
    why: 'All India Financial Institutions supply long-term funds and refinance to agriculture, small industry, foreign trade, housing and infrastructure.',
  },
  {
    names: [
      'non-performing asset',
      'NPA',
      'GNPA',
      'Income Recognition, Asset Classification and Provisioning',
    ],
    what: 'A non-performing asset (NPA) is a loan whose interest or principal has stayed overdue beyond the period that the RBI allows.',
    why: 'Lenders must set aside provisions against non-performing assets, which cuts their profit and capital and limits fresh lending.',
  },
  {
    names: ['capital adequacy', 'CRAR', 'Basel III', 'Capital to Risk Weighted Assets Ratio'],
    what: 'Capital adequacy measures a lender’s own capital against its risk-weighted assets, under RBI rules that draw on the international Basel standards.',
    why: 'Capital absorbs losses before depositors and other creditors bear them, so capital rules decide both how safe a lender is and how much it can lend.',
  },
  {
    names: ['Priority Sector Lending'],
    ambiguousNames: ['PSL'],
    context: /priority\s+sector/i,
    what: 'Priority sector lending is the RBI’s requirement that banks give a set share of their credit to sectors such as agriculture, small enterprises, education and housing.',
    why: 'Priority sector targets steer credit to underserved borrowers, and banks that fall short must place money in funds kept with NABARD and similar institutions.',
  },
  {
    names: ['Know Your Customer', 'Know Your Client'],
    ambiguousNames: ['KYC'],
    context: /\b(?:RBI|SEBI)\b/,
    what: 'Know Your Customer (KYC) is the process by which a financial institution verifies who its customer is, as anti-money-laundering law requires.',
    why: 'KYC rules must balance keeping fraud and illicit money out of the financial system against making accounts easy to open and use.',
  },
  {
    names: ['Foreign Exchange Management Act', 'Foreign Exchange Management', 'FEMA'],
    what: 'The Foreign Exchange Management Act (FEMA) governs cross-border payments, borrowing and investment, and is administered by the RBI and enforced by the Enforcement Directorate.',
    why: 'Under FEMA, current account transactions are generally free while capital account transactions are regulated, and breaches are mainly civil wrongs.',
  },
  {
    names: ['Unified Payments Interface', 'UPI'],
    what: 'The Unified Payments Interface (UPI) is an instant, round-the-clock system for payments between bank accounts, run by the National Payments Corporation of India.',
    why: 'UPI carries most of India’s retail digital payments by number and is the leading example of its digital public infrastructure.',
  },
  {
    names: ['Central Bank Digital Currency', 'CBDC', 'digital rupee'],
    what: 'A central bank digital currency (CBDC) is legal tender in electronic form, and India’s version, the digital rupee, is issued by the RBI.',
    why: 'Unlike a bank deposit, the digital rupee is a direct claim on the central bank, and it can be programmed for a set use.',
  },
  {
    names: ['Deposit Insurance and Credit Guarantee Corporation', 'DICGC', 'deposit insurance'],
    what: 'The Deposit Insurance and Credit Guarantee Corporation (DICGC) is the RBI subsidiary that insures bank deposits up to a limit per depositor in each bank.',
    why: 'Deposit insurance protects small savers when a bank fails and makes panic withdrawals less likely, with the premium paid by banks.',
  },
  {
    names: ['SARFAESI Act', 'SARFAESI', 'Securitisation and Reconstruction of Financial Assets'],
    what: 'The SARFAESI Act lets secured lenders take over and sell a defaulter’s charged assets without first going to court, though agricultural land is exempt.',
    why: 'The SARFAESI Act is a main route for recovering bad loans and the legal basis of asset reconstruction companies.',
  },
  {
    names: ['Asset Reconstruction Company', 'Asset Reconstruction Companies'],
    ambiguousNames: ['ARC'],
    what: 'An asset reconstruction company (ARC) is an RBI-registered firm that buys bad loans from lenders, for cash or security receipts, and tries to recover them.',
    why: 'Selling to asset reconstruction companies clears lenders’ balance sheets and leaves recovery to firms that specialise in it.',
  },
  {
    names: ['Integrated Ombudsman Scheme', 'RBI Ombudsman', 'Banking Ombudsman', 'RB-IOS'],
    what: 'The RBI’s Integrated Ombudsman Scheme is a free forum for customers whose complaint of poor service a bank or other covered entity has not resolved.',
    why: 'The RBI Ombudsman can award compensation, which gives small customers a remedy without the cost and delay of a court case.',
  },
  {
    names: ['government securities', 'government security', 'G-Sec', 'Treasury Bill'],
    what: 'Government securities are tradable debt of the Centre or the States, ranging from the Centre’s short-term Treasury Bills to long-term dated bonds.',
    why: 'Government securities finance most of the fiscal deficit, and their yields are the benchmark for pricing other rupee debt.',
  },
  {
    names: ['Foreign Currency Non-Resident', 'FCNR'],
    what: 'An FCNR(B) account is a term deposit that a non-resident Indian holds with a bank in India in a foreign currency.',
    why: 'FCNR(B) deposits spare the depositor the risk of a falling rupee, so easing their terms is a way to draw in foreign exchange.',
  },
  {
    names: ['External Commercial Borrowing'],
    ambiguousNames: ['ECB'],
    context: /\bFEMA\b|Foreign\s+Exchange\s+Management/,
    what: 'External commercial borrowings (ECBs) are commercial loans and bonds that eligible Indian entities raise from lenders abroad under foreign exchange rules.',
    why: 'External commercial borrowings widen access to funds, but add to external debt and can expose borrowers to a fall in the rupee.',
  },
  {
    names: [
      'Credit Information Company',
      'Credit Information Companies',
      'credit information reporting',
    ],
    ambiguousNames: ['CIC'],
    what: 'Credit information companies are RBI-regulated bureaus that collect borrowers’ repayment records from lenders and turn them into credit reports and scores.',
    why: 'Lenders rely on credit reports to approve and price loans, so late or wrong data can deny credit to a sound borrower.',
  },
  {
    names: ['Housing Finance Company', 'Housing Finance Companies', 'National Housing Bank'],
    ambiguousNames: ['HFC'],
    what: 'Housing finance companies are non-bank lenders that specialise in home loans, regulated by the RBI and supervised and refinanced by the National Housing Bank.',
    why: 'Housing finance companies widen access to home ownership, but lending for long periods from shorter-term funds exposes them to liquidity risk.',
  },
  {
    names: ['Jan Dhan Yojana', 'PMJDY', 'Jan Dhan'],
    what: 'The Pradhan Mantri Jan Dhan Yojana is the national financial inclusion mission, offering unbanked adults an account with no minimum balance and a RuPay card.',
    why: 'Jan Dhan accounts, with Aadhaar and mobile phones, form the base on which welfare payments reach people directly.',
  },
  {
    names: ['Lead Bank Scheme', 'State Level Bankers Committee', 'SLBC'],
    what: 'The RBI’s Lead Bank Scheme makes one bank in each district responsible for coordinating credit planning among banks and government agencies.',
    why: 'The Lead Bank Scheme’s district and State-level committees are where targets for priority sector credit and financial inclusion are set and reviewed.',
  },
];
