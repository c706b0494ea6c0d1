import type { GlossaryEntry } from '../entry.ts';

export const MARKETS: GlossaryEntry[] = [
  {
    names: ['Securities and Exchange Board of India', 'SEBI'],
    generic: true,
    issuer: true,
    what: 'The Securities and Exchange Board of India (SEBI) is the statutory body charged with protecting investors and with developing and regulating the securities market.',
    why: 'SEBI makes regulations, investigates breaches and passes orders, and its circulars bind exchanges, intermediaries and listed companies.',
    pointer:
      'SEBI is a statutory body, and appeals from its orders go to the Securities Appellate Tribunal.',
  },
  {
    names: ['mutual fund', 'Asset Management Company', 'AMFI'],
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
    names: [
      'equity derivative',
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
    names: [
      'margin trading facility',
      'upfront margin',
      'margin obligation',
      'margin pledge',
      'collection of margins',
    ],
    what: 'Margin is the cash or securities that an investor must put up as collateral when taking a position in the market.',
    why: 'Margins protect brokers and clearing corporations when a client defaults, and limit how much leverage can build up in the market.',
    pointer:
      'In margin trading the broker funds part of a purchase, which differs from the margin collected as security on a trade.',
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
  {
    names: ['International Financial Services Centre', 'IFSCA', 'GIFT City', 'GIFT-IFSC'],
    ambiguousNames: ['IFSC'],
    what: 'The International Financial Services Centre at GIFT City in Gujarat hosts financial business in foreign currencies under a single regulator, the IFSCA.',
    why: 'GIFT City is meant to bring home India-related banking, fund, insurance and leasing business that would otherwise be done in offshore centres.',
    pointer:
      'Inside an IFSC, one statutory authority, the IFSCA, uses the powers of the RBI, SEBI, IRDAI and PFRDA.',
  },
  {
    names: ['Specialised Investment Fund'],
    ambiguousNames: ['SIF'],
    what: 'A Specialised Investment Fund is a product that a mutual fund may offer to larger investors, with freer strategies such as limited short positions through derivatives.',
    why: 'The product fills the gap between ordinary mutual funds and portfolio management, and its minimum investment keeps small savers out of the added risk.',
    pointer:
      'A Specialised Investment Fund comes under the mutual fund rules, and is not an Alternative Investment Fund.',
  },
  {
    names: ['algorithmic trading', 'algo trading', 'algo'],
    what: 'Algorithmic trading is the placing of orders by a computer program that follows set rules, without a person deciding each trade.',
    why: 'Programs add speed and liquidity, but a faulty or mis-sold one can cause large losses, so SEBI makes brokers answerable for those that their clients use.',
    pointer:
      'Providers of trading algorithms are empanelled with the exchanges and act as the broker’s agents, so complaints go to the broker.',
  },
  {
    names: ['commodity derivative'],
    what: 'A commodity derivative is a future or option whose value follows the price of a good such as gold, crude oil or a crop.',
    why: 'Producers and users can lock in a price through such contracts, and trading in them signals what the market expects supply and demand to be.',
    pointer:
      'SEBI has regulated commodity derivatives since it absorbed the Forward Markets Commission, but it does not regulate spot markets.',
  },
  {
    names: ['Exchange Traded Fund', 'ETF', 'index fund', 'passive fund'],
    what: 'An exchange traded fund or index fund is a mutual fund scheme that simply tracks an index or a commodity, instead of choosing investments.',
    why: 'Passive funds give investors a spread of holdings at low cost, and are judged by how closely they follow what they track.',
    pointer:
      'Units of an exchange traded fund trade all day at market prices, whereas an index fund deals at the day’s net asset value.',
  },
  {
    names: [
      'corporate bond',
      'non-convertible securities',
      'non-convertible debenture',
      'Online Bond Platform',
      'municipal bond',
      'municipal debt',
    ],
    what: 'A bond is a tradable loan on which a company or public body pays interest, and SEBI regulates how such debt is issued and listed.',
    why: 'A deep bond market gives long-term projects a source of funds besides banks, but India’s is dominated by top-rated issuers and private placements.',
    pointer:
      'Bond prices fall when yields rise, and bondholders are creditors who are paid before shareholders.',
  },
  {
    names: [
      'green bond',
      'ESG',
      'Business Responsibility and Sustainability',
      'BRSR',
      'green deposit',
      'climate finance taxonomy',
    ],
    what: 'Sustainable finance steers money to activities with environmental or social benefits, through labelled bonds and deposits, ratings and company disclosures.',
    why: 'A label is worth only as much as the checks behind it, so regulators define eligible uses and require reporting to prevent greenwashing.',
    pointer:
      'A green bond is defined by how its proceeds are used, whereas a sustainability-linked bond is tied to the issuer’s targets.',
  },
  {
    names: ['Substantial Acquisition of Shares', 'Takeover Regulations', 'open offer'],
    what: 'SEBI’s takeover rules require anyone who gains a large stake in a listed company, or control of it, to offer to buy shares from the other shareholders.',
    why: 'The open offer gives small investors a fair exit when the company passes into new hands.',
    pointer:
      'Gaining control triggers an open offer even when the shareholding threshold is not crossed.',
  },
  {
    names: ['buyback', 'buy-back', 'delisting'],
    what: 'In a buyback a company purchases its own shares, and in a delisting its shares are taken off the stock exchange altogether.',
    why: 'Insiders know more than the public about what the shares are worth, so SEBI’s rules on price and procedure protect those who are bought out.',
    pointer: 'Shares that a company buys back must be cancelled, which raises earnings per share.',
  },
  {
    names: ['minimum public shareholding'],
    what: 'Minimum public shareholding is the share of a listed company’s equity that must be held by investors other than its promoters.',
    why: 'A wide public holding makes the shares easier to trade and harder to manipulate, and gives outsiders a real voice in the company.',
    pointer:
      'Minimum public shareholding is laid down in the Securities Contracts Regulation Rules, which the Centre makes and SEBI enforces.',
  },
  {
    names: ['Social Stock Exchange'],
    what: 'The Social Stock Exchange is a segment of the stock exchanges on which non-profit bodies and other social enterprises can register and raise funds.',
    why: 'Listing brings audited reports of social impact, which lets donors compare organisations and see what their money achieves.',
    pointer:
      'Zero coupon zero principal instruments are in effect donations, since they pay no interest and are never repaid.',
  },
  {
    names: [
      'Securities Markets Code',
      'Securities Contracts Regulation Act',
      'Securities Appellate Tribunal',
    ],
    generic: true,
    what: 'India’s securities laws give SEBI the power to make regulations, recognise exchanges, investigate breaches and impose penalties, subject to appeal before the Securities Appellate Tribunal.',
    why: 'One body thus writes, enforces and judges the rules, so limits on its powers and a right of appeal matter.',
    pointer:
      'An appeal from the Securities Appellate Tribunal goes to the Supreme Court, and only on a question of law.',
  },
  {
    names: ['short selling', 'securities lending'],
    what: 'Short selling is the sale of a share that the seller does not own, usually with borrowed stock, in the hope of buying it back for less.',
    why: 'The practice helps prices to reflect bad news, but can be abused, so SEBI requires disclosure and actual delivery.',
    pointer:
      'Short selling is allowed in India, whereas naked short selling, with no means of delivery, is not.',
  },
  {
    names: ['Investor Protection Fund', 'Settlement Guarantee Fund'],
    what: 'Stock exchanges keep an Investor Protection Fund to compensate the clients of a broker that defaults, and clearing corporations keep a Settlement Guarantee Fund to complete its trades.',
    why: 'The two funds stop one firm’s failure from spreading to other members or ruining small investors.',
    pointer:
      'The protection fund covers a broker’s default, and never a loss caused by a fall in prices.',
  },
  {
    names: [
      'securities market',
      'capital market',
      'stock market',
      'stock exchange',
      'listed company',
      'listed entity',
      'securities',
    ],
    sector: true,
    generic: true,
    what: 'The securities market is where companies and governments raise money by issuing shares and bonds, and where investors then trade them, under SEBI’s regulation.',
    why: 'Households will put their savings into shares and bonds only if prices are fair, disclosure is honest and their holdings are safe.',
    pointer:
      'New securities are sold in the primary market, whereas trades in the secondary market bring the issuer no money.',
  },
];
