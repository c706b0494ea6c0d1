import type { GlossaryEntry } from '../entry.ts';

export const BANKING: GlossaryEntry[] = [
  {
    names: ['Reserve Bank of India', 'RBI'],
    generic: true,
    issuer: true,
    what: 'The Reserve Bank of India (RBI) is the central bank, which issues currency, conducts monetary policy and regulates banks, non-bank lenders and payment systems.',
    why: 'The RBI’s directions bind the lenders it regulates, so they shape the cost of credit and the safety of deposits.',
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
    names: ['Banking Regulation Act', 'BR Act'],
    generic: true,
    what: 'The Banking Regulation Act is the main law under which the RBI licenses, inspects and issues binding directions to banks.',
    why: 'The Banking Regulation Act lets the RBI act in depositors’ interest, including by imposing penalties, restricting business or cancelling a licence.',
    pointer:
      'Banks are licensed under the Banking Regulation Act, but get scheduled status under the RBI Act.',
  },
  {
    names: ['Non-Banking Financial Company', 'Non-Banking Financial Companies', 'NBFC'],
    generic: true,
    what: 'A non-banking financial company (NBFC) lends or invests as its main business, but cannot accept demand deposits or issue cheques drawn on itself.',
    why: 'NBFCs reach borrowers whom banks often miss, and because they borrow heavily from banks and markets, their stress can spread.',
    pointer:
      'NBFCs cannot accept demand deposits, and deposits with them have no deposit insurance.',
  },
  {
    names: ['Urban Cooperative Bank', 'UCB'],
    generic: true,
    what: 'Urban co-operative banks (UCBs) are member-owned banks in towns and cities, registered under co-operative law and licensed and supervised by the RBI.',
    why: 'Urban co-operative banks serve small traders and households, and past failures have made their governance and capital a regulatory concern.',
    pointer:
      'Urban cooperative banks are supervised by the RBI, whereas rural cooperative banks are inspected by NABARD.',
  },
  {
    names: ['Regional Rural Bank'],
    ambiguousNames: ['RRB'],
    context: /NABARD|\bRBI\b|sponsor\s+bank/,
    generic: true,
    what: 'Regional Rural Banks (RRBs) are banks for rural areas, each owned jointly by the Centre, a sponsor bank and a State government.',
    why: 'Regulated by the RBI and supervised by NABARD, Regional Rural Banks are a main source of formal credit for small farmers and artisans.',
    pointer:
      'Regional Rural Banks are regulated by the RBI but supervised by NABARD, and the Centre, not the sponsor bank, holds the largest share.',
  },
  {
    names: ['Small Finance Bank', 'SFB'],
    generic: true,
    what: 'Small finance banks are licensed by the RBI to take deposits and lend mainly to small businesses, small farmers and the unorganised sector.',
    why: 'Small finance banks advance financial inclusion, since they must keep much of their lending in small loans and priority sectors.',
    pointer:
      'Small finance banks can lend and have priority sector targets, whereas payments banks cannot lend.',
  },
  {
    names: ['Payments Bank'],
    generic: true,
    what: 'A payments bank is a restricted kind of bank that accepts small deposits and offers payments and remittances, but cannot lend or issue credit cards.',
    why: 'Payments banks bring low-cost accounts and money transfers to migrant workers, low-income households and small businesses.',
    pointer: 'Payments banks may issue debit cards, but may not issue credit cards or give loans.',
  },
  {
    names: ['Local Area Bank'],
    generic: true,
    what: 'Local area banks are small private banks that the RBI has licensed to work in a few neighbouring districts.',
    why: 'Local area banks were an early attempt to turn rural and semi-urban savings into local credit, and came before small finance banks.',
  },
  {
    names: ['All India Financial Institution', 'AIFI'],
    generic: true,
    what: 'All India Financial Institutions (AIFIs) are RBI-regulated development lenders such as NABARD, SIDBI, EXIM Bank, the National Housing Bank and NaBFID.',
    why: 'All India Financial Institutions fill gaps left by banks, supplying long-term funds and refinance to agriculture, small industry, foreign trade, housing and infrastructure.',
    pointer:
      'The all-India financial institutions are NABARD, SIDBI, EXIM Bank, the National Housing Bank and NaBFID.',
  },
  {
    names: [
      'non-performing asset',
      'GNPA',
      'Income Recognition, Asset Classification and Provisioning',
    ],
    ambiguousNames: ['NPA'],
    context: /\b(?:bank|loan)/i,
    what: 'A non-performing asset (NPA) is a loan whose interest or principal has stayed overdue beyond the period that the RBI allows.',
    why: 'Lenders must set aside provisions against non-performing assets, which cuts their profit and capital and leaves less room for fresh lending.',
    pointer:
      'A term loan turns non-performing when overdue for more than ninety days; before that it is a special mention account.',
  },
  {
    names: [
      'capital adequacy',
      'CRAR',
      'capital charge',
      'Basel III',
      'Capital to Risk Weighted Assets Ratio',
    ],
    what: 'Capital adequacy measures a lender’s own capital against its risk-weighted assets, under RBI rules that draw on the international Basel standards.',
    why: 'Capital absorbs losses before depositors and other creditors bear them, so capital rules decide both how safe a lender is and how much it can lend.',
    pointer:
      'Capital adequacy is measured against risk-weighted assets, not deposits, so a lower risk weight frees capital for lending.',
  },
  {
    names: ['Priority Sector Lending'],
    ambiguousNames: ['PSL'],
    context: /priority\s+sector/i,
    what: 'Priority sector lending is the RBI’s requirement that banks give a set share of their credit to sectors such as agriculture, small enterprises, education and housing.',
    why: 'Priority sector targets steer credit to underserved borrowers, and banks that fall short must place money in funds kept with NABARD and similar institutions.',
    pointer:
      'Priority sector targets differ by type of bank, and trading a priority sector certificate transfers neither the loan nor its risk.',
  },
  {
    names: ['Know Your Customer', 'Know Your Client'],
    ambiguousNames: ['KYC'],
    context: /\b(?:RBI|SEBI)\b/,
    what: 'Know Your Customer (KYC) is the process by which a financial institution verifies who its customer is, as anti-money-laundering law requires.',
    why: 'KYC rules must balance keeping fraud and illicit money out of the financial system against making accounts easy to open and use.',
    pointer:
      'KYC duties flow from the Prevention of Money Laundering Act, and suspicious transactions are reported to the Financial Intelligence Unit, not the RBI.',
  },
  {
    names: ['Foreign Exchange Management Act', 'Foreign Exchange Management', 'FEMA'],
    what: 'The Foreign Exchange Management Act (FEMA) governs cross-border payments, borrowing and investment, and is administered by the RBI and enforced by the Enforcement Directorate.',
    why: 'Under FEMA, current account transactions are generally free while capital account transactions are regulated, and breaches are mainly civil wrongs.',
    pointer:
      'Under FEMA, current account transactions are free unless restricted, while capital account transactions are allowed only as permitted.',
  },
  {
    names: ['Unified Payments Interface', 'UPI'],
    what: 'The Unified Payments Interface (UPI) is an instant, round-the-clock system for payments between bank accounts, run by the National Payments Corporation of India.',
    why: 'UPI carries most of India’s retail digital payments by number and is the leading example of its digital public infrastructure.',
    pointer:
      'UPI is run by the National Payments Corporation of India, whereas the RBI itself runs NEFT and RTGS.',
  },
  {
    names: ['Central Bank Digital Currency', 'CBDC', 'digital rupee'],
    what: 'A central bank digital currency (CBDC) is legal tender in electronic form, and India’s version, the digital rupee, is issued by the RBI.',
    why: 'Unlike a bank deposit, the digital rupee is a direct claim on the central bank, and it can be programmed for a set use.',
    pointer:
      'The digital rupee is legal tender and a liability of the RBI, whereas UPI is only a way of moving money.',
  },
  {
    names: ['Deposit Insurance and Credit Guarantee Corporation', 'DICGC', 'deposit insurance'],
    what: 'The Deposit Insurance and Credit Guarantee Corporation (DICGC) is the RBI subsidiary that insures bank deposits up to a limit per depositor in each bank.',
    why: 'Deposit insurance protects small savers when a bank fails and makes panic withdrawals less likely, with the premium paid by banks.',
    pointer:
      'Deposit insurance applies per depositor per bank, not per account, and the bank pays the premium.',
  },
  {
    names: ['SARFAESI Act', 'SARFAESI', 'Securitisation and Reconstruction of Financial Assets'],
    what: 'The SARFAESI Act lets secured lenders take over and sell a defaulter’s charged assets without first going to court, though agricultural land is exempt.',
    why: 'The SARFAESI Act is a main route for recovering bad loans and the legal basis of asset reconstruction companies.',
    pointer:
      'The SARFAESI Act lets secured lenders enforce security without a court, but it does not apply to agricultural land.',
  },
  {
    names: ['Asset Reconstruction Company', 'Asset Reconstruction Companies'],
    ambiguousNames: ['ARC'],
    generic: true,
    what: 'An asset reconstruction company (ARC) is an RBI-registered firm that buys bad loans from lenders, for cash or security receipts, and tries to recover them.',
    why: 'Selling to asset reconstruction companies clears lenders’ balance sheets and leaves recovery to firms that specialise in it.',
    pointer:
      'Asset reconstruction companies register with the RBI under the SARFAESI Act, not under the insolvency code.',
  },
  {
    names: ['Integrated Ombudsman Scheme', 'RBI Ombudsman', 'Banking Ombudsman', 'RB-IOS'],
    what: 'The RBI’s Integrated Ombudsman Scheme is a free forum for customers whose complaint of poor service a bank or other covered entity has not resolved.',
    why: 'The RBI Ombudsman can award compensation, which gives small customers a remedy without the cost and delay of a court case.',
    pointer:
      'A customer must complain to the lender before going to the RBI Ombudsman, who charges no fee.',
  },
  {
    names: ['government securities', 'government security', 'G-Sec', 'Treasury Bill'],
    what: 'Government securities are tradable debt of the Centre or the States, ranging from the Centre’s short-term Treasury Bills to long-term dated bonds.',
    why: 'Government securities finance most of the fiscal deficit, and their yields are the benchmark for pricing other rupee debt.',
    pointer:
      'Only the Centre issues Treasury Bills, while States borrow through dated securities called State Development Loans.',
  },
  {
    names: ['Foreign Currency Non-Resident', 'FCNR'],
    what: 'An FCNR(B) account is a term deposit that a non-resident Indian holds with a bank in India in a foreign currency.',
    why: 'FCNR(B) deposits spare the depositor the risk of a falling rupee, so easing their terms is a way to draw in foreign exchange.',
    pointer:
      'FCNR deposits are held in foreign currency, whereas NRE and NRO accounts are in rupees and leave the exchange risk with the depositor.',
  },
  {
    names: ['External Commercial Borrowing'],
    ambiguousNames: ['ECB'],
    context: /\bFEMA\b|Foreign\s+Exchange\s+Management/,
    what: 'External commercial borrowings (ECBs) are commercial loans and bonds that eligible Indian entities raise from lenders abroad under foreign exchange rules.',
    why: 'External commercial borrowings widen access to funds, but add to external debt and can expose borrowers to a fall in the rupee.',
    pointer:
      'External commercial borrowings are debt in the capital account, and are governed by the RBI under FEMA, not by SEBI.',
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
    pointer:
      'Credit information companies are regulated by the RBI, whereas credit rating agencies register with SEBI.',
  },
  {
    names: ['Housing Finance Company', 'Housing Finance Companies', 'National Housing Bank'],
    ambiguousNames: ['HFC'],
    generic: true,
    what: 'Housing finance companies are non-bank lenders that specialise in home loans, regulated by the RBI and supervised and refinanced by the National Housing Bank.',
    why: 'Housing finance companies widen access to home ownership, but lending for long periods from shorter-term funds exposes them to liquidity risk.',
    pointer:
      'Housing finance companies are regulated by the RBI but supervised by the National Housing Bank.',
  },
  {
    names: ['Jan Dhan Yojana', 'PMJDY', 'Jan Dhan'],
    what: 'The Pradhan Mantri Jan Dhan Yojana is the national financial inclusion mission, offering unbanked adults an account with no minimum balance and a RuPay card.',
    why: 'Jan Dhan accounts, with Aadhaar and mobile phones, form the base on which welfare payments reach people directly.',
    pointer:
      'Jan Dhan accounts need no minimum balance, and their accident cover comes with the RuPay card.',
  },
  {
    names: ['Lead Bank Scheme', 'State Level Bankers Committee', 'SLBC'],
    what: 'The RBI’s Lead Bank Scheme makes one bank in each district responsible for coordinating credit planning among banks and government agencies.',
    why: 'The Lead Bank Scheme’s district and State-level committees are where targets for priority sector credit and financial inclusion are set and reviewed.',
    pointer:
      'A lead bank is assigned to a district, while the State Level Bankers’ Committee coordinates a whole State.',
  },
  {
    names: ['Responsible Business Conduct', 'Fair Practices Code'],
    what: 'The RBI’s rules on responsible business conduct govern how lenders treat their customers, from disclosing loan terms and charges to selling products and recovering dues.',
    why: 'Conduct rules protect customers, who usually know less than their lender, while prudential rules protect the soundness of the lender itself.',
    pointer:
      'Conduct rules govern how a lender treats its customers, whereas prudential rules protect its own soundness.',
  },
  {
    names: ['Basic Savings Bank Deposit', 'BSBD', 'BSBDA'],
    what: 'A Basic Savings Bank Deposit account is a savings account that needs no minimum balance and offers a set of basic services free of charge.',
    why: 'Basic savings accounts remove the cost of staying banked for low-income customers, which makes them a main tool of financial inclusion.',
    pointer:
      'A basic savings account needs no minimum balance and is open to anyone, not only to the poor.',
  },
  {
    names: ['Resolution of Stressed Assets', 'stressed asset'],
    what: 'Resolution of stressed assets is the process by which lenders spot a borrower’s difficulty early and restructure, settle, sell or recover the loan.',
    why: 'Prompt resolution preserves a loan’s value, while the RBI’s conditions are meant to stop lenders from using restructuring to hide bad loans.',
    pointer:
      'Resolution under the RBI’s rules is led by lenders outside court, whereas a company’s insolvency goes before the National Company Law Tribunal.',
  },
  {
    names: ['Credit Risk Management'],
    what: 'Credit risk is the chance that a borrower or counterparty will not pay, and managing it covers how loans are appraised, approved and monitored.',
    why: 'Credit risk is the largest risk that most lenders carry, so the RBI requires board-approved policies and restricts lending to connected parties.',
    pointer:
      'Credit risk is the risk of default, as against market risk from prices and operational risk from failed processes.',
  },
  {
    names: ['Concentration Risk', 'Large Exposures Framework', 'capital market exposure'],
    what: 'Concentration risk is the danger that arises when too much of a lender’s exposure is to one borrower, business group or sector.',
    why: 'The RBI caps large exposures in relation to a lender’s capital, so that a single default or market fall cannot bring it down.',
    pointer:
      'Large exposure limits are set against a lender’s capital, not its deposits, and differ for a single borrower and a group.',
  },
  {
    names: ['Fraud Risk Management', 'Red Flagged Account'],
    what: 'The RBI’s rules on fraud risk management tell lenders how to prevent, detect and report fraud, including through early warning signals.',
    why: 'A fraud label cuts a borrower off from credit, so the Supreme Court requires notice and a chance to respond before an account is so classified.',
    pointer:
      'A lender must give a borrower notice and a chance to reply before it classifies an account as fraud.',
  },
  {
    names: ['Presentation and Disclosures'],
    what: 'The RBI’s directions on financial statements prescribe how a lender lays out its accounts and what it must disclose in the notes to them.',
    why: 'Uniform disclosure lets depositors, investors and supervisors compare lenders’ capital, bad loans and risks, which supports market discipline.',
  },
  {
    names: ['Operation of Investment Portfolio', 'Investment Fluctuation Reserve'],
    what: 'The RBI’s investment portfolio rules decide how a lender classifies and values the bonds and other securities that it holds.',
    why: 'Bond prices fall when interest rates rise, so valuation rules determine how quickly market losses show in a lender’s profit and capital.',
    pointer:
      'Securities held to maturity are not marked to market, unlike those available for sale or held for trading.',
  },
  {
    names: ['Internal Ombudsman'],
    what: 'An Internal Ombudsman is an independent senior official within a bank or other regulated entity who reviews complaints that it proposes to reject.',
    why: 'Review by the Internal Ombudsman is meant to settle grievances fairly in-house, before a customer has to approach the RBI Ombudsman.',
    pointer:
      'An Internal Ombudsman reviews complaints that the firm means to reject, and customers do not approach that office directly as they do the RBI Ombudsman.',
  },
  {
    names: ['statutory audit', 'statutory central auditor'],
    what: 'A statutory audit is the yearly examination of an entity’s accounts that the law requires from an independent outside auditor.',
    why: 'Depositors, investors and regulators rely on audited accounts, so rules on auditors’ eligibility, tenure and rotation aim to keep them independent.',
    pointer:
      'A statutory audit is done by an outside auditor because the law requires it, whereas internal and concurrent audits are a lender’s own controls.',
  },
  {
    names: ['Internal Audit Function', 'concurrent audit', 'risk-based internal audit'],
    what: 'Internal audit is a lender’s own independent check on its controls, and concurrent audit examines transactions at or near the time they occur.',
    why: 'Internal audit is the last line of defence inside a lender, after its business units and its risk and compliance teams.',
    pointer:
      'Internal audit is the third line of defence, after the business itself and its risk and compliance functions.',
  },
  {
    names: [
      'Payment and Settlement Systems Act',
      'Prepaid Payment Instrument',
      'payment aggregator',
      'payment system operator',
    ],
    ambiguousNames: ['payment system'],
    generic: true,
    what: 'The Payment and Settlement Systems Act empowers the RBI to authorise and oversee payment systems, such as card networks, wallets and fund transfers.',
    why: 'Everyday commerce depends on payments being safe and final, so the RBI sets standards for operators on security, settlement and customer protection.',
    pointer: 'Payment systems are authorised by the RBI; NPCI is an operator, not a regulator.',
  },
  {
    names: ['Liberalised Remittance Scheme'],
    ambiguousNames: ['LRS'],
    context: /\bFEMA\b/,
    what: 'The Liberalised Remittance Scheme (LRS) lets resident individuals send money abroad, up to a yearly limit, for purposes such as study, travel and investment.',
    why: 'The Liberalised Remittance Scheme is a measured opening of the capital account, and is not available to companies, partnership firms or trusts.',
    pointer:
      'The Liberalised Remittance Scheme is for resident individuals, minors included, and not for companies, firms or trusts.',
  },
  {
    names: ['Primary Dealer'],
    what: 'Primary dealers are banks and standalone firms that the RBI authorises to underwrite auctions of government securities and make a market in them.',
    why: 'Primary dealers help the government’s borrowing programme to go through and keep its bonds easy to buy and sell.',
    pointer:
      'Primary dealers underwrite auctions of government securities, and are authorised by the RBI, not SEBI.',
  },
  {
    names: ['Interest Rate on Deposits'],
    what: 'The RBI’s directions on deposit rates leave banks largely free to set their own rates, provided that these are transparent and the same for similar depositors.',
    why: 'Deposit rates decide savers’ returns and banks’ cost of funds, and the RBI adjusts its ceilings on non-resident deposits to influence foreign inflows.',
    pointer:
      'Banks set their own deposit rates within the RBI’s rules, whereas the Government sets small savings rates.',
  },
  {
    names: ['Prudential Norms on Declaration of Dividend'],
    what: 'The RBI’s dividend norms set the conditions that a lender must meet before paying a dividend, and limit the share of profit that it may pay out.',
    why: 'Profit that a lender retains adds to its capital, so limits on dividends stop weak lenders from rewarding owners at the cost of safety.',
  },
  {
    names: ['Vostro account'],
    what: 'A Vostro account is one that a bank in India keeps in rupees for a bank abroad, and a special form of it is used to settle foreign trade.',
    why: 'Settling trade through Vostro accounts reduces the need for dollars and widens the international use of the rupee.',
    pointer:
      'A Vostro account is a foreign bank’s account with an Indian bank, whereas a Nostro account is an Indian bank’s account abroad.',
  },
  {
    names: ['credit derivative', 'Credit Default Swap'],
    what: 'A credit derivative is a contract that moves the risk of a borrower’s default from one party to another without a sale of the bond or loan itself.',
    why: 'Credit derivatives let investors hedge corporate bonds, which helps lower-rated firms to raise money.',
    pointer:
      'In a credit default swap the protection buyer pays the premium, and the seller pays only after a credit event.',
  },
];
