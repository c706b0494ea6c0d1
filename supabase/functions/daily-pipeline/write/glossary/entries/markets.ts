import type { GlossaryEntry } from '../entry.ts';

export const MARKETS: GlossaryEntry[] = [
  {
    names: ['Securities and Exchange Board of India', 'SEBI'],
    generic: true,
    issuer: true,
    what: 'The Securities and Exchange Board of India (SEBI) is the statutory body charged with protecting investors and with developing and regulating the securities market.',
    why: 'SEBI makes regulations, investigates breaches and passes orders, and its circulars bind exchanges, intermediaries and listed companies.',
  },
  {
    names: ['mutual fund', 'Asset Management Company', 'Asset Management Companies', 'AMFI'],
    ambiguousNames: ['AMC'],
    what: 'A mutual fund is a SEBI-registered trust that pools investors’ money and has an asset management company invest it in securities.',
    why: 'Mutual funds are a main route for household savings into the markets, so rules on their costs, risks and disclosures affect small investors directly.',
    pointer:
      'A mutual fund is a trust whose money an asset management company manages; AMFI is an industry body, not the regulator.',
  },
  {
    names: ['Alternative Investment Fund'],
    ambiguousNames: ['AIF'],
    context: /\bSEBI\b/,
    what: 'An Alternative Investment Fund (AIF) is a privately pooled, SEBI-registered fund for sophisticated investors, such as a venture capital, private equity or hedge fund.',
    why: 'Alternative Investment Funds supply risk capital to start-ups, infrastructure and unlisted firms that banks and public markets seldom finance.',
    pointer:
      'Venture capital and angel funds are Category I AIFs, private equity and debt funds Category II, and hedge funds Category III.',
  },
  {
    names: ['Foreign Portfolio Investor', 'Foreign Portfolio Investment'],
    ambiguousNames: ['FPI'],
    context: /\b(?:RBI|SEBI)\b/,
    what: 'Foreign portfolio investors (FPIs) are overseas investors registered under SEBI’s rules to buy Indian shares and bonds without seeking control of the issuer.',
    why: 'Foreign portfolio flows deepen Indian markets but can reverse quickly, moving share prices, bond yields and the rupee.',
    pointer:
      'Foreign portfolio investors register under SEBI’s rules, while the RBI sets their limits in government debt.',
  },
  {
    names: ['Listing Obligations and Disclosure Requirements', 'LODR'],
    what: 'SEBI’s Listing Obligations and Disclosure Requirements (LODR) Regulations set the continuing duties of listed entities on disclosure, boards and shareholders’ rights.',
    why: 'The LODR Regulations are SEBI’s main tool for corporate governance, meant to give all investors material information at the same time.',
    pointer:
      'The LODR Regulations govern a company after listing, whereas the ICDR Regulations govern its issue of shares.',
  },
  {
    names: [
      'Issue of Capital and Disclosure Requirements',
      'ICDR',
      'initial public offer',
      'initial public offering',
    ],
    ambiguousNames: ['IPO'],
    context: /\bSEBI\b/,
    what: 'SEBI’s Issue of Capital and Disclosure Requirements (ICDR) Regulations govern how companies raise equity through public offers, rights issues and preferential allotments.',
    why: 'The ICDR Regulations decide which companies may seek the public’s money and what they must tell investors before doing so.',
    pointer:
      'A fresh issue raises money for the company, whereas an offer for sale pays its existing shareholders.',
  },
  {
    names: ['related party transaction'],
    ambiguousNames: ['RPT'],
    what: 'A related party transaction is a deal between a company and someone connected with it, such as a promoter, director or group firm.',
    why: 'Related party transactions can divert value from minority shareholders, so listed companies need audit committee approval for them, and shareholders’ approval for material ones.',
    pointer:
      'Related party transactions go to the audit committee, and material ones also to shareholders, where related parties cannot vote in favour.',
  },
  {
    names: ['insider trading', 'unpublished price sensitive information', 'UPSI'],
    what: 'Insider trading is dealing in a listed company’s securities while holding price-sensitive information that has not been made public.',
    why: 'SEBI prohibits insider trading because it lets the well-connected profit at other investors’ cost and weakens trust in the fairness of the market.',
    pointer:
      'Insider trading uses unpublished price sensitive information, whereas front running uses knowledge of a coming order.',
  },
  {
    names: ['Real Estate Investment Trust', 'REIT'],
    what: 'A Real Estate Investment Trust (REIT) is a SEBI-regulated trust that owns rent-earning property and pays out most of its cash flow to unit holders.',
    why: 'REITs let small investors own a share of commercial property and let developers release capital for new projects.',
    pointer:
      'REITs hold rent-earning property and InvITs hold infrastructure; both are trusts regulated by SEBI, not by the real estate regulators.',
  },
  {
    names: ['Infrastructure Investment Trust', 'InvIT'],
    what: 'An Infrastructure Investment Trust (InvIT) is a SEBI-regulated trust that holds assets such as highways and power lines and passes their income to unit holders.',
    why: 'InvITs let builders and public agencies recover capital from finished projects and put it into new ones.',
    pointer:
      'An InvIT has a sponsor, a trustee, an investment manager and a project manager, whose roles are easily swapped.',
  },
  {
    names: ['Market Infrastructure Institution', 'clearing corporation'],
    ambiguousNames: ['MII'],
    context: /\bSEBI\b/,
    generic: true,
    what: 'Market infrastructure institutions are the stock exchanges, clearing corporations and depositories through which securities are traded, settled and held.',
    why: 'Market infrastructure institutions act as first-line regulators, and a failure at any of them can halt the market, so SEBI closely oversees their governance.',
    pointer:
      'Stock exchanges, clearing corporations and depositories are market infrastructure institutions, while brokers are only intermediaries.',
  },
  {
    names: ['Depositories Act', 'depository participant', 'demat', 'dematerialisation', 'CDSL'],
    generic: true,
    what: 'A depository holds investors’ securities in electronic, or dematerialised, form and serves investors through agents called depository participants.',
    why: 'Holding securities in demat accounts removes the risks of forged, lost or stolen paper certificates and makes quick settlement of trades possible.',
    pointer:
      'A depository is the registered owner of demat securities, while the investor remains their beneficial owner.',
  },
  {
    names: ['stock broker', 'trading member'],
    generic: true,
    what: 'A stock broker is a SEBI-registered member of a stock exchange who buys and sells securities on behalf of clients.',
    why: 'Stock brokers handle their clients’ money and securities, so the rules for them centre on preventing misuse and keeping trading systems reliable.',
    pointer:
      'A trading member executes trades and a clearing member settles them, and one broker may be both.',
  },
  {
    names: ['Investment Adviser', 'Investment Advisor', 'IAASB'],
    what: 'An investment adviser is a person or firm registered with SEBI to give clients personal advice on investments for a fee.',
    why: 'Investment advisers must act in the client’s interest and match advice to the client’s risk profile, which sets them apart from commission-earning distributors.',
    pointer:
      'An investment adviser is paid a fee by the client, whereas a distributor earns commission from the product’s maker.',
  },
  {
    names: ['Research Analyst', 'RAASB'],
    what: 'A research analyst is a person or firm registered with SEBI to issue research reports and recommendations on securities.',
    why: 'The rules for research analysts require disclosure of conflicts of interest and help investors to tell accountable research from unregistered stock tips.',
    pointer:
      'A research analyst makes general recommendations, whereas an investment adviser gives advice suited to one client.',
  },
  {
    names: ['Credit Rating Agency', 'Credit Rating Agencies'],
    ambiguousNames: ['CRA'],
    what: 'A credit rating agency gives an opinion on how likely a borrower is to repay its debt on time, and in India must register with SEBI.',
    why: 'Credit ratings guide bond prices and banks’ capital needs, but carry a conflict of interest because the issuer usually pays for them.',
    pointer:
      'Credit rating agencies register with SEBI, whereas credit information companies are regulated by the RBI.',
  },
  {
    names: ['Debenture Trustee'],
    what: 'A debenture trustee is a SEBI-registered entity that watches over a bond issuer’s promises and security on behalf of the bondholders.',
    why: 'Scattered bondholders cannot easily act together, so they depend on the debenture trustee to enforce their rights after a default.',
    pointer: 'A debenture trustee is appointed by the issuer, but acts for the debenture holders.',
  },
  {
    names: ['Insolvency and Bankruptcy Code', 'Insolvency and Bankruptcy Board of India', 'IBBI'],
    ambiguousNames: ['IBC'],
    context: /insolvency/i,
    what: 'The Insolvency and Bankruptcy Code (IBC) provides a time-bound process in which creditors decide whether a defaulting company is rescued or liquidated.',
    why: 'The IBC moves control of a defaulting company from its promoters to its creditors, which strengthens repayment discipline and frees stuck capital.',
    pointer:
      'In a company’s insolvency the committee of creditors chooses the plan and the NCLT approves it, while the IBBI is only the regulator.',
  },
  {
    names: ['Competition Commission of India', 'Competition Act'],
    ambiguousNames: ['CCI'],
    context: /proposed\s+combination|anti-?\s?competitive/i,
    what: 'The Competition Commission of India (CCI) is the statutory body that acts against cartels and abuse of dominance under the Competition Act.',
    why: 'Mergers and acquisitions above set thresholds, called combinations, need the Competition Commission’s approval so that they do not appreciably harm competition.',
    pointer:
      'The competition law bars abuse of dominance, not dominance itself, and appeals from the CCI go to the NCLAT.',
  },
  {
    names: ['Companies Act'],
    generic: true,
    what: 'The Companies Act governs how companies are formed, managed, audited and wound up, and is administered by the Ministry of Corporate Affairs.',
    why: 'The Companies Act sets directors’ duties and shareholders’ rights, the base on which SEBI’s stricter rules for listed companies rest.',
  },
  {
    names: [
      'equity derivative',
      'commodity derivative',
      'interest rate derivative',
      'OTC derivative',
      'derivatives contract',
      'futures and options',
    ],
    ambiguousNames: ['derivative'],
    what: 'A derivative is a contract, such as a future, option or swap, whose value depends on an underlying asset, index or rate.',
    why: 'Derivatives let users hedge risk, but their leverage magnifies losses, so regulators rely on margins, position limits and reporting.',
    pointer:
      'A futures contract binds both sides, whereas an option gives its buyer a right without an obligation.',
  },
  {
    names: ['margin trading facility', 'upfront margin', 'margin obligation', 'margin pledge'],
    what: 'Margin is the cash or securities that an investor must put up as collateral when taking a position in the market.',
    why: 'Margins protect brokers and clearing corporations when a client defaults, and limit how much leverage can build up in the market.',
    pointer:
      'In margin trading the broker funds part of a purchase, which differs from the margin collected as security on a trade.',
  },
  {
    names: ['Portfolio Manager', 'Portfolio Management Services'],
    what: 'A portfolio manager is a SEBI-registered firm that manages or advises on each client’s own portfolio of securities under a contract.',
    why: 'Portfolio management is tailored and can be riskier than a pooled mutual fund, so SEBI sets a high minimum investment for it.',
    pointer:
      'A portfolio manager’s client owns the securities directly, whereas a mutual fund investor owns units of a pool.',
  },
  {
    names: ['Investor Charter', 'SEBI Complaints Redress System'],
    what: 'An investor charter is a statement, required by SEBI, of the services, timelines, rights and complaint channels that investors can expect from a market entity.',
    why: 'Investors whose complaints stay unresolved can take them to SEBI’s SCORES platform and then to online dispute resolution.',
    pointer:
      'SCORES is SEBI’s platform for complaints, while the online dispute resolution portal is for conciliation and arbitration.',
  },
  {
    names: ['Registrar and Transfer Agent', 'Share Transfer Agent'],
    ambiguousNames: ['RTA'],
    what: 'A registrar and transfer agent (RTA) is a SEBI-registered firm that keeps an issuer’s records of investors and handles their service requests.',
    why: 'Investors depend on registrars for duplicate certificates, changes of details and the passing of securities to heirs, where delay and fraud are the main risks.',
    pointer:
      'A registrar keeps investors’ records for the issuer, whereas a depository participant keeps the investor’s demat account.',
  },
  {
    names: ['International Financial Services Centre', 'IFSCA', 'GIFT City', 'GIFT-IFSC'],
    ambiguousNames: ['IFSC'],
    what: 'The International Financial Services Centre at GIFT City in Gujarat hosts financial business in foreign currencies under a single regulator, the IFSCA.',
    why: 'GIFT City is meant to bring home India-related banking, fund, insurance and leasing business that would otherwise be done in offshore centres.',
    pointer:
      'Inside an IFSC, one statutory authority, the IFSCA, uses the powers of the RBI, SEBI, IRDAI and PFRDA.',
  },
  {
    names: ['Corporate Social Responsibility'],
    ambiguousNames: ['CSR'],
    what: 'Corporate social responsibility (CSR) is the duty, under the Companies Act, of larger companies to spend a share of their profits on listed social causes.',
    why: 'CSR spending is compulsory in India, so company boards answer for how the money is used and for any amount left unspent.',
    pointer:
      'CSR applies if any one test of net worth, turnover or profit is met, and the sum is a share of average net profit, not turnover.',
  },
  {
    names: [
      'National Company Law Tribunal',
      'National Company Law Appellate Tribunal',
      'NCLT',
      'NCLAT',
    ],
    what: 'The National Company Law Tribunal (NCLT) decides company law disputes and corporate insolvency cases, with appeals going to its appellate tribunal, the NCLAT.',
    why: 'The NCLT’s speed affects how much creditors recover, because a distressed company loses value while its case is pending.',
    pointer:
      'The NCLT is set up under the Companies Act, not the insolvency code, and appeals go to the NCLAT.',
  },
  {
    names: ['Investor Education and Protection Fund', 'IEPFA', 'IEPF'],
    what: 'The Investor Education and Protection Fund, set up under the Companies Act, holds dividends, shares and deposits that have long gone unclaimed.',
    why: 'Rightful owners can still claim their money and shares from the authority that runs the Investor Education and Protection Fund, which also promotes investor awareness.',
    pointer:
      'The IEPF Authority comes under the corporate affairs ministry, not SEBI, and owners can still reclaim what is transferred to the fund.',
  },
  {
    names: ['National Financial Reporting Authority', 'NFRA'],
    what: 'The National Financial Reporting Authority (NFRA) is the statutory body that oversees accounting and auditing standards and the auditors of listed and large companies.',
    why: 'NFRA can investigate, fine and debar auditors, which replaced the profession’s self-regulation with independent oversight for the companies that matter most to the public.',
    pointer:
      'NFRA is a statutory audit regulator under the Companies Act, separate from the profession’s own institute, the ICAI.',
  },
  {
    names: ['Insurance Regulatory and Development Authority', 'IRDAI'],
    generic: true,
    what: 'The Insurance Regulatory and Development Authority of India (IRDAI) is the statutory body that licenses and supervises insurers and protects policyholders.',
    why: 'IRDAI’s rules on solvency, products and selling affect both how many people are insured and whether their claims are paid.',
    pointer:
      'IRDAI is a statutory body based in Hyderabad, and the National Pension System has a separate regulator, the PFRDA.',
  },
  {
    names: [
      'National Pension System',
      'Pension Fund Regulatory and Development Authority',
      'PFRDA',
    ],
    ambiguousNames: ['NPS'],
    what: 'The National Pension System (NPS) is a contributory, market-linked retirement scheme regulated by the Pension Fund Regulatory and Development Authority.',
    why: 'Under the NPS, a pension depends on contributions and returns, which limits the burden on public budgets but leaves market risk with the subscriber.',
    pointer:
      'The NPS is a defined contribution scheme, whereas the Atal Pension Yojana guarantees a minimum pension; the PFRDA oversees both.',
  },
  {
    names: ['block deal'],
    what: 'A block deal is a single large trade in a share, done in a separate window of the stock exchange within a narrow band around the market price.',
    why: 'The separate window for block deals lets big investors trade without jolting prices for everyone else.',
    pointer:
      'A block deal uses a separate window and has a minimum order value, whereas a bulk deal is defined by the share of a company’s equity traded in a day.',
  },
  {
    names: ['settlement cycle'],
    what: 'The settlement cycle is the time between a trade and the exchange of its money and securities, during which margins cover the risk of default.',
    why: 'A shorter settlement cycle frees investors’ money sooner and leaves less time for either side to fail.',
    pointer:
      'The clearing corporation, not the exchange or the broker, guarantees settlement as the central counterparty to every trade.',
  },
];
