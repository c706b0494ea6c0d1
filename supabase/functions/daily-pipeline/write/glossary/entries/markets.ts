import type { GlossaryEntry } from '../entry.ts';

export const MARKETS: GlossaryEntry[] = [
  {
    names: ['Securities and Exchange Board of India', 'SEBI'],
    generic: true,
    what: 'The Securities and Exchange Board of India (SEBI) is the statutory body charged with protecting investors and with developing and regulating the securities market.',
    why: 'SEBI makes regulations, investigates breaches and passes orders, and its circulars bind exchanges, intermediaries and listed companies.',
  },
  {
    names: ['mutual fund', 'Asset Management Company', 'Asset Management Companies', 'AMFI'],
    ambiguousNames: ['AMC'],
    what: 'A mutual fund is a SEBI-registered trust that pools investors’ money and has an asset management company invest it in securities.',
    why: 'Mutual funds are a main route for household savings into the markets, so rules on their costs, risks and disclosures affect small investors directly.',
  },
  {
    names: ['Alternative Investment Fund'],
    ambiguousNames: ['AIF'],
    context: /\bSEBI\b/,
    what: 'An Alternative Investment Fund (AIF) is a privately pooled, SEBI-registered fund for sophisticated investors, such as a venture capital, private equity or hedge fund.',
    why: 'Alternative Investment Funds supply risk capital to start-ups, infrastructure and unlisted firms that banks and public markets seldom finance.',
  },
  {
    names: ['Foreign Portfolio Investor', 'Foreign Portfolio Investment'],
    ambiguousNames: ['FPI'],
    context: /\b(?:RBI|SEBI)\b/,
    what: 'Foreign portfolio investors (FPIs) are overseas investors registered under SEBI’s rules to buy Indian shares and bonds without seeking control of the issuer.',
    why: 'Foreign portfolio flows deepen Indian markets but can reverse quickly, moving share prices, bond yields and the rupee.',
  },
  {
    names: ['Listing Obligations and Disclosure Requirements', 'LODR'],
    what: 'SEBI’s Listing Obligations and Disclosure Requirements (LODR) Regulations set the continuing duties of listed entities on disclosure, boards and shareholders’ rights.',
    why: 'The LODR Regulations are SEBI’s main tool for corporate governance, meant to give all investors material information at the same time.',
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
  },
  {
    names: ['related party transaction'],
    ambiguousNames: ['RPT'],
    what: 'A related party transaction is a deal between a company and someone connected with it, such as a promoter, director or group firm.',
    why: 'Related party transactions can divert value from minority shareholders, so listed companies need audit committee approval for them, and shareholders’ approval for material ones.',
  },
  {
    names: ['insider trading', 'unpublished price sensitive information', 'UPSI'],
    what: 'Insider trading is dealing in a listed company’s securities while holding price-sensitive information that has not been made public.',
    why: 'SEBI prohibits insider trading because it lets the well-connected profit at other investors’ cost and weakens trust in market prices.',
  },
  {
    names: ['Real Estate Investment Trust', 'REIT'],
    what: 'A Real Estate Investment Trust (REIT) is a SEBI-regulated trust that owns rent-earning property and pays out most of its cash flow to unit holders.',
    why: 'REITs let small investors own a share of commercial property and let developers release capital for new projects.',
  },
  {
    names: ['Infrastructure Investment Trust', 'InvIT'],
    what: 'An Infrastructure Investment Trust (InvIT) is a SEBI-regulated trust that holds assets such as highways and power lines and passes their income to unit holders.',
    why: 'InvITs let builders and public agencies recover capital from finished projects and put it into new ones.',
  },
  {
    names: ['Market Infrastructure Institution', 'clearing corporation'],
    ambiguousNames: ['MII'],
    context: /\bSEBI\b/,
    generic: true,
    what: 'Market infrastructure institutions are the stock exchanges, clearing corporations and depositories through which securities are traded, settled and held.',
    why: 'Market infrastructure institutions act as first-line regulators, and a failure at any of them can halt the market, so SEBI closely oversees their governance.',
  },
  {
    names: ['Depositories Act', 'depository participant', 'demat', 'dematerialisation', 'CDSL'],
    generic: true,
    what: 'A depository holds investors’ securities in electronic, or dematerialised, form and serves investors through agents called depository participants.',
    why: 'Holding securities in demat accounts removes the risks of forged, lost or stolen paper certificates and makes quick settlement of trades possible.',
  },
  {
    names: ['stock broker', 'trading member'],
    what: 'A stock broker is a SEBI-registered member of a stock exchange who buys and sells securities on behalf of clients.',
    why: 'Stock brokers handle their clients’ money and securities, so the rules for them centre on preventing misuse and keeping trading systems reliable.',
  },
  {
    names: ['Investment Adviser', 'Investment Advisor', 'IAASB'],
    what: 'An investment adviser is a person or firm registered with SEBI to give clients personal advice on investments for a fee.',
    why: 'Investment advisers must act in the client’s interest and match advice to the client’s risk profile, which sets them apart from commission-earning distributors.',
  },
  {
    names: ['Research Analyst', 'RAASB'],
    what: 'A research analyst is a person or firm registered with SEBI to issue research reports and recommendations on securities.',
    why: 'The rules for research analysts require disclosure of conflicts of interest and help investors to tell accountable research from unregistered stock tips.',
  },
  {
    names: ['Credit Rating Agency', 'Credit Rating Agencies'],
    ambiguousNames: ['CRA'],
    what: 'A credit rating agency gives an opinion on how likely a borrower is to repay its debt on time, and in India must register with SEBI.',
    why: 'Credit ratings guide bond prices and banks’ capital needs, but carry a conflict of interest because the issuer usually pays for them.',
  },
  {
    names: ['Debenture Trustee'],
    what: 'A debenture trustee is a SEBI-registered entity that watches over a bond issuer’s promises and security on behalf of the bondholders.',
    why: 'Scattered bondholders cannot easily act together, so they depend on the debenture trustee to enforce their rights after a default.',
  },
  {
    names: ['Insolvency and Bankruptcy Code', 'Insolvency and Bankruptcy Board of India', 'IBBI'],
    ambiguousNames: ['IBC'],
    context: /insolvency/i,
    what: 'The Insolvency and Bankruptcy Code (IBC) provides a time-bound process in which creditors decide whether a defaulting company is rescued or liquidated.',
    why: 'The IBC moves control of a defaulting company from its promoters to its creditors, which strengthens repayment discipline and frees stuck capital.',
  },
  {
    names: ['Competition Commission of India', 'Competition Act'],
    ambiguousNames: ['CCI'],
    context: /proposed\s+combination|anti-?\s?competitive/i,
    what: 'The Competition Commission of India (CCI) is the statutory body that acts against cartels and abuse of dominance under the Competition Act.',
    why: 'Mergers and acquisitions above set thresholds, called combinations, need the Competition Commission’s approval so that they do not appreciably harm competition.',
  },
  {
    names: ['Companies Act'],
    generic: true,
    what: 'The Companies Act governs how companies are formed, managed, audited and wound up, and is administered by the Ministry of Corporate Affairs.',
    why: 'The Companies Act sets directors’ duties and shareholders’ rights, the base on which SEBI’s stricter rules for listed companies rest.',
  },
];
