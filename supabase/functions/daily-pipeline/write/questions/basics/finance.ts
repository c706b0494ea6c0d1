import type { Subject } from './subject.ts';

export const FINANCE: Subject[] = [
  [
    'monetary policy, MPC, repo rate',
    'The repo rate is the rate at which [the RBI lends to banks against securities|the RBI borrows from banks against securities|banks lend to one another overnight|banks lend to their best customers].',
    'India’s inflation target is set by the [Central Government|Monetary Policy Committee|Finance Commission|Chief Economic Adviser].',
  ],
  [
    'cash reserve ratio, statutory liquidity ratio, CRR, SLR',
    'The Cash Reserve Ratio is worked out on a bank’s [net demand and time liabilities|risk-weighted assets|adjusted net bank credit|paid-up capital and reserves].',
    'A bank may meet the Statutory Liquidity Ratio by holding [government securities|listed equity shares|top-rated corporate bonds|commercial paper].',
  ],
  [
    'non-banking financial compan\\w+, NBFC',
    'Unlike a bank, a non-banking financial company cannot [accept demand deposits|lend against gold jewellery|issue secured debentures|borrow from commercial banks].',
    'Under the RBI’s scale-based regulation, the smallest non-deposit-taking NBFCs fall in the [Base Layer|Middle Layer|Upper Layer|Top Layer].',
  ],
  [
    'urban co-?operative bank, UCB',
    'Urban co-operative banks get their banking licence from [the RBI|NABARD|the Registrar of Co-operative Societies|the Ministry of Cooperation].',
    'The RBI sorts urban co-operative banks into tiers mainly by the size of their [deposits|profits|membership|bad loans].',
  ],
  [
    'small finance bank',
    'A small finance bank must direct most of its lending to [the priority sector|infrastructure projects|State Governments|exporters].',
  ],
  [
    'payments bank',
    'A payments bank is not allowed to [issue credit cards|offer mobile banking|accept savings deposits|offer money transfers].',
  ],
  [
    'regional rural bank, RRB',
    'The largest shareholder in a Regional Rural Bank is [the Central Government|the sponsor bank|the State Government|the Reserve Bank of India].',
  ],
  [
    'non-performing, NPA, asset classification, stressed asset, provisioning',
    'A loan that has just turned non-performing is normally classed as a [sub-standard asset|doubtful asset|loss asset|special mention account].',
    'Lenders flag early stress in a loan, before it turns non-performing, by classing it as a [special mention account|sub-standard asset|doubtful asset|written-off account].',
  ],
  [
    'capital adequacy, Basel, CRAR',
    'A bank’s capital adequacy ratio sets its capital against its [risk-weighted assets|demand and time liabilities|non-performing assets|high-quality liquid assets].',
    'The Basel Committee on Banking Supervision is housed at the [Bank for International Settlements|International Monetary Fund|World Bank|European Central Bank].',
  ],
  [
    'know your customer, KYC',
    'The RBI’s Know Your Customer rules give effect to the [Prevention of Money Laundering Act|Negotiable Instruments Act|Right to Information Act|Consumer Protection Act].',
  ],
  [
    'foreign exchange management, FEMA, authori[sz]ed dealer, external commercial borrowing, cross-border',
    'Contraventions of the Foreign Exchange Management Act are investigated by the [Enforcement Directorate|Financial Intelligence Unit|Serious Fraud Investigation Office|Central Vigilance Commission].',
    'In the balance of payments, external commercial borrowings are counted under [the capital account|trade in services|merchandise trade|private transfers].',
  ],
  [
    'FCNR, NRE',
    'An FCNR(B) account is a [term deposit in foreign currency|savings account in foreign currency|term deposit in rupees|current account in rupees].',
  ],
  [
    'unified payments interface, UPI, payment system, digital payment',
    'The Unified Payments Interface is run by [NPCI|SEBI|UIDAI|CCIL].',
    'Payment systems in India are authorised by [the RBI|NPCI|SEBI|the Ministry of Finance].',
  ],
  [
    'digital currency, CBDC, digital rupee',
    'The digital rupee is a liability of [the RBI|NPCI|the holder’s bank|the Ministry of Finance].',
  ],
  [
    'government securit\\w+, treasury bill, primary dealer',
    'Treasury Bills in India are issued on behalf of [the Centre alone|the States alone|both the Centre and the States|public sector banks].',
    'Auctions of government securities are underwritten by [primary dealers|merchant bankers|depositories|debenture trustees].',
  ],
  [
    'credit information',
    'Credit information companies are regulated by [the RBI|SEBI|IBBI|the Ministry of Corporate Affairs].',
  ],
  [
    'housing finance compan\\w+',
    'Housing finance companies are regulated by [the RBI|SEBI|HUDCO|the National Housing Bank].',
  ],
  [
    'lead bank',
    'Under the Lead Bank Scheme, a lead bank is assigned to each [district|development block|revenue village|gram panchayat].',
  ],
  [
    'responsible business conduct, key facts? statement',
    'A lender must show a retail borrower the all-in cost of a loan in the [Key Facts Statement|credit information report|no-objection certificate|annual statement of account].',
    'Under the RBI’s rules, a penalty for breaking a loan’s terms must be levied as [a penal charge|penal interest|a higher spread|a processing fee].',
  ],
  [
    'financial statements',
    'The form of a bank’s balance sheet is laid down in the [Banking Regulation Act|Companies Act|Income-tax Act|SEBI Act].',
  ],
  [
    'asset liability, liquidity coverage',
    'The Liquidity Coverage Ratio requires a bank to hold enough [high-quality liquid assets|common equity capital|provisions for bad loans|priority sector loans].',
  ],
  [
    'investment advi\\w+',
    'A SEBI-registered investment adviser is paid by [the client|the fund house|the stock exchange|the broker].',
  ],
  [
    'priority sector',
    'Banks that fall short of their priority sector targets contribute to the [Rural Infrastructure Development Fund|Depositor Education and Awareness Fund|Deposit Insurance Fund|Consolidated Fund of India].',
  ],
  [
    'concentration risk, large exposure',
    'Concentration risk arises when a lender has [too much exposure to one borrower or sector|too little cash to repay depositors|weak internal systems and controls|fixed-rate assets while rates are rising].',
  ],
  [
    'investment portfolio',
    'Bonds that a bank means to keep until they are repaid are classed as [held to maturity|available for sale|held for trading|loans and advances].',
  ],
  [
    'concurrent audit',
    'A concurrent audit examines transactions [at or near the time they occur|only after the year’s accounts close|only when fraud is suspected|only on a court’s order].',
  ],
  [
    'credit derivative, credit default swap',
    'A credit default swap protects its buyer against [a borrower’s failure to repay|a rise in market interest rates|a fall in the rupee|a fall in share prices].',
  ],
  [
    'deposit insurance, DICGC',
    'The Deposit Insurance and Credit Guarantee Corporation is wholly owned by [the RBI|LIC|the Central Government|the insured banks].',
  ],
  [
    'SARFAESI, asset reconstruction',
    'The SARFAESI Act cannot be used to enforce a security over [agricultural land|factory buildings|residential flats|plant and machinery].',
  ],
  [
    'mutual fund',
    'A mutual fund in India is set up as a [trust|company|partnership|co-operative society].',
    'The money in a mutual fund’s schemes is invested by its [asset management company|custodian|transfer agent|distributor].',
  ],
  [
    'foreign portfolio invest\\w+, FPI',
    'A foreign portfolio investor obtains its registration through a [designated depository participant|recognised stock exchange|registered credit rating agency|registrar and share transfer agent].',
  ],
  [
    'investment trust, REIT, InvIT',
    'The assets of a REIT or an InvIT are held for its unit holders by the [trustee|sponsor|valuer|stock exchange].',
  ],
  [
    'alternative investment fund, AIF',
    'Under SEBI’s rules, a hedge fund is registered as [a Category III AIF|a Category I AIF|a Category II AIF|an infrastructure trust].',
  ],
  [
    'depository participant, demat\\w*, depositories',
    'An investor opens a demat account through a [depository participant|clearing corporation|debenture trustee|registrar and transfer agent].',
  ],
  [
    'stock broker, stock exchange, clearing corporation',
    'The settlement of trades on a stock exchange is guaranteed by the [clearing corporation|depository participant|registrar and transfer agent|investor protection fund].',
  ],
  [
    'credit rating agenc\\w+',
    'Credit rating agencies in India are registered with [SEBI|the RBI|IRDAI|NFRA].',
  ],
  [
    'derivative',
    'The buyer of a call option has [the right to buy the asset|the right to sell the asset|a duty to buy the asset|a duty to sell the asset].',
  ],
  [
    'competition commission, CCI approves',
    'Appeals against orders of the Competition Commission of India go to the [NCLAT|NCLT|TDSAT|CESTAT].',
    'Under the Competition Act, a merger or acquisition above the set thresholds is called a [combination|cartel|dominant position|vertical agreement].',
    'The Competition Commission of India comes under the Ministry of [Corporate Affairs|Finance|Commerce and Industry|Law and Justice].',
  ],
  [
    'insolvency, IBC, NCLT, company law tribunal',
    'The insolvency of a company is adjudicated by the [NCLT|DRT|IBBI|SAT].',
    'In a corporate insolvency, the committee of creditors is normally made up of the [financial creditors|operational creditors|largest shareholders|workmen].',
  ],
  [
    'investor education and protection, IEPFA?',
    'Dividends go to the Investor Education and Protection Fund after lying unclaimed for [seven years|three years|five years|ten years].',
  ],
  [
    'international financial services, IFSCA?, GIFT City',
    'Financial services in GIFT City’s International Financial Services Centre are regulated by [IFSCA|SEBI|IRDAI|PFRDA].',
  ],
  [
    'national pension system, NPS, atal pension',
    'The National Pension System is regulated by [PFRDA|EPFO|IRDAI|SEBI].',
  ],
];
