import type { GlossaryEntry } from '../entry.ts';

export const BANKING: GlossaryEntry[] = [
  {
    names: ['Banking Regulation Act', 'BR Act'],
    generic: true,
    what: 'The Banking Regulation Act is the main law under which the RBI licenses, inspects and issues binding directions to banks.',
    why: 'The Act lets the RBI step in to protect depositors, including by imposing penalties, restricting business or cancelling a licence.',
    pointer:
      'Banks are licensed under the Banking Regulation Act, but get scheduled status under the RBI Act.',
  },
  {
    names: ['Non-Banking Financial Company', 'NBFC'],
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
    why: 'The banks serve small traders and households, and past failures have made their governance and capital a regulatory concern.',
    pointer:
      'Urban cooperative banks are supervised by the RBI, whereas rural cooperative banks are inspected by NABARD.',
  },
  {
    names: ['Regional Rural Bank'],
    ambiguousNames: ['RRB'],
    context: /NABARD|\bRBI\b|sponsor\s+bank/,
    generic: true,
    what: 'Regional Rural Banks (RRBs) are banks for rural areas, each owned jointly by the Centre, a sponsor bank and a State government.',
    why: 'Regulated by the RBI and supervised by NABARD, they are a main source of formal credit for small farmers and artisans.',
    pointer:
      'Regional Rural Banks are regulated by the RBI but supervised by NABARD, and the Centre, not the sponsor bank, holds the largest share.',
  },
  {
    names: ['Small Finance Bank', 'SFB'],
    generic: true,
    what: 'Small finance banks are licensed by the RBI to take deposits and lend mainly to small businesses, small farmers and the unorganised sector.',
    why: 'The banks advance financial inclusion, since they must keep much of their lending in small loans and priority sectors.',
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
    why: 'The banks were an early attempt to turn rural and semi-urban savings into local credit, and came before small finance banks.',
    pointer: 'Local area banks are privately owned, unlike Regional Rural Banks.',
  },
  {
    names: ['All India Financial Institution', 'AIFI'],
    generic: true,
    what: 'All India Financial Institutions (AIFIs) are RBI-regulated development lenders such as NABARD, SIDBI, EXIM Bank, the National Housing Bank and NaBFID.',
    why: 'The institutions fill gaps left by banks, supplying long-term funds and refinance to agriculture, small industry, foreign trade, housing and infrastructure.',
    pointer:
      'The all-India financial institutions are NABARD, SIDBI, EXIM Bank, the National Housing Bank and NaBFID.',
  },
  {
    names: ['Asset Reconstruction Company'],
    ambiguousNames: ['ARC'],
    generic: true,
    what: 'An asset reconstruction company (ARC) is an RBI-registered firm that buys bad loans from lenders, for cash or security receipts, and tries to recover them.',
    why: 'Selling bad loans clears lenders’ balance sheets and leaves recovery to firms that specialise in it.',
    pointer:
      'Asset reconstruction companies register with the RBI under the SARFAESI Act, not under the insolvency code.',
  },
  {
    names: ['Housing Finance Company', 'National Housing Bank'],
    ambiguousNames: ['HFC'],
    generic: true,
    what: 'Housing finance companies are non-bank lenders that specialise in home loans, regulated by the RBI and supervised and refinanced by the National Housing Bank.',
    why: 'The companies widen access to home ownership, but lending for long periods from shorter-term funds exposes them to liquidity risk.',
    pointer:
      'Housing finance companies are regulated by the RBI but supervised by the National Housing Bank.',
  },
  {
    names: ['Credit Information Company', 'credit information reporting'],
    ambiguousNames: ['CIC'],
    generic: true,
    what: 'Credit information companies are RBI-regulated bureaus that collect borrowers’ repayment records from lenders and turn them into credit reports and scores.',
    why: 'Lenders rely on credit reports to approve and price loans, so late or wrong data can deny credit to a sound borrower.',
    pointer:
      'Credit information companies are regulated by the RBI, whereas credit rating agencies register with SEBI.',
  },
  {
    names: ['Deposit Insurance and Credit Guarantee Corporation', 'DICGC', 'deposit insurance'],
    what: 'The Deposit Insurance and Credit Guarantee Corporation (DICGC) is the RBI subsidiary that insures bank deposits up to a limit per depositor in each bank.',
    why: 'Deposit insurance protects small savers when a bank fails and makes panic withdrawals less likely, with the premium paid by banks.',
    pointer:
      'Deposit insurance applies per depositor per bank, not per account, and the bank pays the premium.',
  },
  {
    names: [
      'Integrated Ombudsman Scheme',
      'RBI Ombudsman',
      'Banking Ombudsman',
      'RB-IOS',
      'Grievance Redress Mechanism in Banks',
    ],
    what: 'The RBI’s Integrated Ombudsman Scheme is a free forum for customers whose complaint of poor service a bank or other covered entity has not resolved.',
    why: 'The RBI Ombudsman can award compensation, which gives small customers a remedy without the cost and delay of a court case.',
    pointer:
      'A customer must complain to the lender before going to the RBI Ombudsman, who charges no fee.',
  },
  {
    names: ['Internal Ombudsman'],
    what: 'An Internal Ombudsman is an independent senior official within a bank or other regulated entity who reviews complaints that it proposes to reject.',
    why: 'Review by the Internal Ombudsman is meant to settle grievances fairly in-house, before a customer has to approach the RBI Ombudsman.',
    pointer:
      'An Internal Ombudsman reviews complaints that the firm means to reject, and customers do not approach that office directly as they do the RBI Ombudsman.',
  },
  {
    names: ['Responsible Business Conduct', 'Fair Practices Code'],
    what: 'The RBI’s rules on responsible business conduct govern how lenders treat their customers, from disclosing loan terms and charges to selling products and recovering dues.',
    why: 'Conduct rules protect customers, who usually know less than their lender, while prudential rules protect the soundness of the lender itself.',
    pointer:
      'Conduct rules govern how a lender treats its customers, whereas prudential rules protect its own soundness.',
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
    names: ['Interest Rate on Deposits', 'bulk deposit'],
    what: 'The RBI’s directions on deposit rates leave banks largely free to set their own rates, provided that these are transparent and the same for similar depositors.',
    why: 'Deposit rates decide savers’ returns and banks’ cost of funds, and the RBI adjusts its ceilings on non-resident deposits to influence foreign inflows.',
    pointer:
      'Banks set their own deposit rates within the RBI’s rules, whereas the Government sets small savings rates.',
  },
  {
    names: ['Core Investment Company'],
    generic: true,
    what: 'A core investment company is a non-bank financial company that holds nearly all its assets as shares in, and loans to, firms of its own group.',
    why: 'Borrowing through layers of holding companies can hide a group’s true debt, so the RBI regulates the large ones that use public funds.',
    pointer:
      'A core investment company holds its group’s shares for control, and may not trade in them.',
  },
  {
    names: ['Mortgage Guarantee Company'],
    generic: true,
    what: 'A mortgage guarantee company is an RBI-registered firm that, for a fee, promises to repay a lender if a home loan borrower defaults.',
    why: 'By taking on part of the risk, the guarantee lets lenders serve home buyers who have smaller down payments or informal incomes.',
    pointer:
      'A mortgage guarantee protects the lender, and does not release the borrower from the debt.',
  },
  {
    names: ['Scale Based Regulation', 'Upper Layer'],
    what: 'Scale based regulation is the RBI’s framework that sorts non-bank financial companies into base, middle, upper and top layers by their size, activity and risk.',
    why: 'Rules tighten with each layer, so that firms whose failure could shake the system face bank-like standards while small ones carry a lighter load.',
    pointer:
      'The top layer is meant to stay empty, and deposit-taking NBFCs are never in the base layer.',
  },
  {
    names: ['NUCFDC', 'National Urban Cooperative Finance and Development Corporation'],
    what: 'The National Urban Co-operative Finance and Development Corporation (NUCFDC) is the umbrella organisation that gives urban co-operative banks shared technology, funding and other services.',
    why: 'Most such banks are too small to afford modern systems alone, so pooling helps them to compete and to meet the RBI’s standards.',
    pointer:
      'NUCFDC is registered with the RBI as a non-bank financial company, and does not license cooperative banks.',
  },
  {
    names: ['Branch Authorisation', 'banking outlet'],
    what: 'The RBI’s branch authorisation rules say when a lender may open, shift or close branches and other outlets, and when it needs approval first.',
    why: 'Left alone, lenders would crowd into cities, so the rules tie the freedom to expand to financial soundness and to service in unbanked areas.',
    pointer:
      'A banking outlet need not be a branch, since a fixed point run by a business correspondent can also count.',
  },
  {
    names: ['Voluntary Amalgamation'],
    what: 'A voluntary amalgamation is a merger that two lenders agree on themselves, and that needs the approval of their boards, their shareholders and the RBI.',
    why: 'A merger can rescue a weak lender or build scale, so the RBI checks that depositors are protected and that the combined firm is sound.',
    pointer:
      'The RBI sanctions a voluntary merger of two banking companies, whereas a compulsory one needs a scheme that the Centre sanctions.',
  },
  {
    names: ['Holding of Shares or Voting Rights', 'major shareholding'],
    what: 'Anyone who wants a major shareholding in a bank needs the RBI’s prior approval, and must remain a fit and proper person afterwards.',
    why: 'Banks lend mostly depositors’ money, so spreading their ownership guards against an owner steering loans to its own businesses.',
    pointer:
      'The cap on a shareholder’s voting rights in a bank is separate from the cap on the shares that it may hold.',
  },
  {
    names: ['Wholly Owned Subsidiaries by Foreign Banks', 'foreign bank'],
    what: 'A foreign bank may work in India either through branches of its parent or through a wholly owned subsidiary that is incorporated here.',
    why: 'A subsidiary has its own capital and board, which shields Indian depositors from trouble abroad, so the RBI gives it more freedom to expand.',
    pointer:
      'A foreign bank’s branch is legally part of its parent, whereas its subsidiary is a separate Indian company.',
  },
  {
    names: ['Universal Bank', 'on tap licensing'],
    what: 'A universal bank is a full-service commercial bank, free to take deposits from and lend to all kinds of customers under a licence from the RBI.',
    why: 'Licensing decides who may hold the public’s savings, so the RBI tests promoters’ record, capital and other business interests.',
    pointer:
      'On-tap licensing means that applications may be made at any time, and not that a licence is automatic.',
  },
  {
    names: ['Undertaking of Financial Services'],
    what: 'The RBI’s rules on undertaking financial services say which businesses beyond lending, such as insurance, funds and broking, a lender may enter, and in what form.',
    why: 'Keeping riskier activities in separate entities, and capping investment in them, stops their losses from falling on depositors and creditors.',
    pointer:
      'A bank that sells insurance as an agent earns a fee and bears none of the insurance risk.',
  },
  {
    names: [
      'Digital Banking Channels',
      'internet banking',
      'mobile banking',
      'Digital Banking Unit',
    ],
    what: 'Digital banking channels are the websites, mobile apps and other electronic means through which customers view their accounts and make transactions.',
    why: 'Digital channels cut costs and widen reach but open new routes for fraud, so the RBI requires sound systems and the customer’s explicit consent.',
    pointer:
      'A view-only facility shows balances and statements, whereas a transactional one moves money and has stricter conditions.',
  },
  {
    names: ['digital lending', 'Default Loss Guarantee', 'loan app', 'lending app'],
    what: 'Digital lending is credit that is applied for, approved and repaid through apps and websites, often with a technology firm acting for a regulated lender.',
    why: 'Hidden charges, misuse of data and harsh recovery led the RBI to hold the lender answerable for whatever its partners do.',
    pointer:
      'A digital loan must move directly between the lender’s and the borrower’s accounts, and not through the app’s.',
  },
  {
    names: [
      'Depositor Education and Awareness',
      'unclaimed deposit',
      'inoperative account',
      'UDGAM',
    ],
    what: 'Bank deposits that stay unclaimed for ten years are moved to the RBI’s Depositor Education and Awareness Fund, and can be traced through its UDGAM portal.',
    why: 'Dormant accounts invite fraud and often belong to heirs who do not know of them, so banks must try to find the owners.',
    pointer:
      'A depositor can still claim the money from the bank after it has been moved to the RBI’s fund.',
  },
  {
    names: ['Agency Bank', 'agency commission'],
    what: 'Agency banks are the banks that the RBI appoints to collect taxes, pay pensions and do other government business on its behalf, in return for a commission.',
    why: 'The RBI is banker to governments but has few offices, so it relies on these banks’ branches to reach the public.',
    pointer: 'The RBI is the Centre’s banker by law, and a State’s banker by agreement.',
  },
  {
    names: ['Regulatory Sandbox'],
    what: 'A regulatory sandbox lets firms test a new financial product on a limited set of real customers, for a limited time, under the regulator’s watch.',
    why: 'The regulator learns the risks from evidence before it writes rules, and innovators learn whether a product works before a costly launch.',
    pointer:
      'A sandbox may relax some rules, but not those on customer data, security and money laundering.',
  },
  {
    names: ['Public Sector Bank'],
    ambiguousNames: ['PSB'],
    generic: true,
    what: 'Public sector banks are commercial banks in which the Central Government holds a majority of the shares, such as the State Bank of India and the nationalised banks.',
    why: 'State-owned banks hold over half of India’s deposits and carry most welfare schemes, so their health affects both credit and the Budget.',
    pointer:
      'Public sector banks are set up under their own Acts, not the Companies Act, though the RBI regulates them.',
  },
  {
    names: ['bank governance'],
    ambiguousNames: ['governance'],
    context: /Reserve Bank of India \(.{0,60}Governance\)/,
    what: 'The RBI’s governance rules set out who may sit on a lender’s board, how long directors and chief executives may serve, and what the board must oversee.',
    why: 'Lenders work mostly with other people’s money, and most failures begin with a weak board or one that insiders control.',
    pointer:
      'The chair leads a bank’s board while the managing director runs its business, and the RBI keeps the two roles apart.',
  },
  {
    names: [
      'direct selling agent',
      'mis-selling',
      'third-party product',
      'sale of financial products',
    ],
    what: 'Lenders sell their own products through outside agents, and also sell other firms’ insurance and investments to their customers for a commission.',
    why: 'Commissions tempt sellers to push products that do not suit the buyer, so the RBI holds the lender answerable for consent, suitability and its agents’ conduct.',
    pointer:
      'A lender remains responsible for an activity that it has outsourced, including what its agents say and do.',
  },
  {
    names: ['recovery agent', 'recovery agency', 'recovery of loans'],
    what: 'Recovery agents are outside firms and individuals whom a lender engages to collect overdue loans, under a code of conduct that the RBI lays down.',
    why: 'A lender may pursue its dues but may not harass or shame the borrower, and it answers for what its agents do.',
    pointer:
      'A default gives the lender legal remedies, but no right to use force or to invade the borrower’s privacy.',
  },
  {
    names: ['credit card', 'debit card'],
    what: 'A credit card lets its holder buy on short-term credit from the issuer, while a debit card draws directly on the holder’s own bank account.',
    why: 'Unpaid card balances carry very high interest, so the RBI’s rules stress consent, clear billing and limits on charges.',
    pointer:
      'Paying only the minimum due keeps a card account regular, but interest still runs on the rest.',
  },
  {
    names: ['share-linked instrument', 'variable pay', 'material risk taker'],
    what: 'The RBI’s rules on pay require that part of a senior banker’s reward vary with performance, be deferred and be given in shares or similar instruments.',
    why: 'Bonuses paid at once reward risks whose losses appear only later, so deferral and disclosure tie pay to the bank’s lasting health.',
    pointer: 'Malus cancels pay that has not yet vested, whereas clawback recovers pay that has.',
  },
  {
    names: [
      'outsourcing of financial services',
      'Managing Risks in Outsourcing',
      'operational resilience',
      'operational risk',
    ],
    what: 'Operational risk is the chance of loss from failed processes, people or systems, including those of the outside firms on which a lender relies.',
    why: 'A breakdown or fraud at one provider can stop services at many lenders, so the RBI requires oversight and plans for recovery.',
    pointer:
      'A lender may outsource an activity, but not its core management functions or its responsibility to customers.',
  },
  {
    names: ['bank', 'banking', 'lender', 'loan', 'credit', 'depositor', 'borrower'],
    sector: true,
    generic: true,
    what: 'Banks take deposits from the public and lend them on, under licence from the RBI, and are the main source of finance for Indian households and firms.',
    why: 'Sound lenders turn savings into investment, while weak ones choke credit and may need public money to rescue them.',
    pointer:
      'Banking is a Union subject, and a scheduled bank is one listed in the Second Schedule of the RBI Act.',
  },
];
