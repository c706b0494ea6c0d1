import type { GlossaryEntry } from '../entry.ts';

export const COMPANIES: GlossaryEntry[] = [
  {
    names: ['Companies Act'],
    generic: true,
    what: 'The Companies Act governs how companies are formed, managed, audited and wound up, and is administered by the Ministry of Corporate Affairs.',
    why: 'The Act sets directors’ duties and shareholders’ rights, the base on which SEBI’s stricter rules for listed companies rest.',
    pointer:
      'The Companies Act applies to listed and unlisted companies alike, whereas SEBI’s listing rules bind only listed ones.',
  },
  {
    names: [
      'Insolvency and Bankruptcy Code',
      'Insolvency and Bankruptcy Board of India',
      'IBBI',
      'insolvency resolution',
    ],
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
    why: 'Mergers and acquisitions above set thresholds, called combinations, need the Commission’s approval so that they do not appreciably harm competition.',
    pointer:
      'The competition law bars abuse of dominance, not dominance itself, and appeals from the CCI go to the NCLAT.',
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
    why: 'Rightful owners can still claim their money and shares from the authority that runs the fund, which also promotes investor awareness.',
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
    names: ['Jan Vishwas'],
    what: 'The Jan Vishwas legislation amends many central laws at once to replace criminal punishment for minor and technical lapses with civil penalties.',
    why: 'Removing the threat of jail for small lapses is meant to ease doing business and reduce the load on criminal courts.',
    pointer:
      'Under the Jan Vishwas approach, a penalty is imposed by an adjudicating officer, whereas a fine follows conviction by a court.',
  },
  {
    names: ['Serious Fraud Investigation Office', 'SFIO'],
    what: 'The Serious Fraud Investigation Office is the corporate affairs ministry’s agency of accountants, lawyers and other experts for investigating complex company frauds.',
    why: 'Large frauds cross many firms and laws, so once a case is assigned to it under the Companies Act, other agencies must hand over that inquiry.',
    pointer:
      'The Serious Fraud Investigation Office is statutory and can arrest, but takes up a case only when the Centre assigns it.',
  },
  {
    names: ['Limited Liability Partnership'],
    generic: true,
    what: 'A limited liability partnership is a business that is a legal person separate from its partners, who run it by agreement and risk only what they put in.',
    why: 'The form gives professionals and small firms the protection of a company with fewer formalities.',
    pointer:
      'A limited liability partnership has its own Act, and the Indian Partnership Act does not apply to it.',
  },
  {
    names: ['Miniratna', 'Navratna', 'Maharatna'],
    what: 'Maharatna, Navratna and Miniratna are the grades that the Centre gives its profitable public sector enterprises according to their size and performance.',
    why: 'Each grade lets a company’s board invest and form joint ventures up to a higher limit without seeking the government’s approval.',
    pointer:
      'The Department of Public Enterprises, under the finance ministry, sets the criteria, and Maharatna is the highest grade.',
  },
  {
    names: ['disinvestment', 'asset monetisation', 'Monetisation Pipeline', 'DIPAM'],
    what: 'Disinvestment is the sale of the government’s shares in an enterprise, while asset monetisation leases out a working public asset for a period and keeps its ownership.',
    why: 'Both raise money for new investment without borrowing, and can bring in private management.',
    pointer:
      'Disinvestment proceeds are capital receipts that create no debt, and a strategic sale also transfers control.',
  },
  {
    names: [
      'doing business',
      'business-ready',
      'compliance burden',
      'deregulation',
      'Business Reforms Action Plan',
      'EoDB',
    ],
    sector: true,
    generic: true,
    what: 'Ease of doing business is about the time, cost and uncertainty that firms face in getting approvals, paying taxes, enforcing contracts and closing down.',
    why: 'Heavy compliance falls hardest on small firms and deters investment, and much of it lies with the States, which control land, power and local permits.',
    pointer:
      'The World Bank has replaced its Doing Business ranking with Business Ready, while DPIIT assesses the States.',
  },
  {
    names: [
      'corporate governance',
      'Corporate Affairs',
      'Company Affairs',
      'company law',
      'independent director',
    ],
    sector: true,
    generic: true,
    what: 'Companies are governed by a central law that the Ministry of Corporate Affairs administers, and listed ones answer to SEBI as well.',
    why: 'The people who own a company rarely run it, so disclosure, audit and quick remedies are what protect its investors and creditors.',
    pointer:
      'A company is a legal person separate from its shareholders, whose liability is normally limited to their shares.',
  },
];
