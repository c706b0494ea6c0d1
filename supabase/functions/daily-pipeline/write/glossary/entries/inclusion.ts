import type { GlossaryEntry } from '../entry.ts';

export const INCLUSION: GlossaryEntry[] = [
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
    names: ['Lead Bank Scheme', 'State Level Bankers Committee', 'SLBC'],
    what: 'The RBI’s Lead Bank Scheme makes one bank in each district responsible for coordinating credit planning among banks and government agencies.',
    why: 'The scheme’s district and State-level committees are where targets for priority sector credit and financial inclusion are set and reviewed.',
    pointer:
      'A lead bank is assigned to a district, while the State Level Bankers’ Committee coordinates a whole State.',
  },
  {
    names: ['Basic Savings Bank Deposit', 'BSBD', 'BSBDA'],
    what: 'A Basic Savings Bank Deposit account is a savings account that needs no minimum balance and offers a set of basic services free of charge.',
    why: 'Basic savings accounts remove the cost of staying banked for low-income customers, which makes them a main tool of financial inclusion.',
    pointer:
      'A basic savings account needs no minimum balance and is open to anyone, not only to the poor.',
  },
  {
    names: ['Jan Dhan Yojana', 'PMJDY', 'Jan Dhan'],
    what: 'The Pradhan Mantri Jan Dhan Yojana is the national financial inclusion mission, offering unbanked adults an account with no minimum balance and a RuPay card.',
    why: 'Jan Dhan accounts, with Aadhaar and mobile phones, form the base on which welfare payments reach people directly.',
    pointer:
      'Jan Dhan accounts need no minimum balance, and their accident cover comes with the RuPay card.',
  },
  {
    names: [
      'Jeevan Jyoti Bima Yojana',
      'PMJJBY',
      'Suraksha Bima Yojana',
      'PMSBY',
      'Atal Pension Yojana',
      'Jan Suraksha',
    ],
    what: 'The Jan Suraksha schemes are the Jeevan Jyoti Bima Yojana for life cover, the Suraksha Bima Yojana for accident cover and the Atal Pension Yojana.',
    why: 'The schemes use bank accounts and small contributions to extend social security to people who work in the unorganised sector.',
    pointer:
      'Jeevan Jyoti covers death from any cause, whereas Suraksha Bima covers only accidents.',
  },
  {
    names: ['Mudra Yojana', 'PMMY', 'Mudra loan'],
    what: 'The Pradhan Mantri Mudra Yojana is a central scheme that offers collateral-free loans to micro enterprises through banks, non-bank lenders and microfinance institutions.',
    why: 'Mudra loans, graded by size in categories such as Shishu, Kishore and Tarun, bring first-time and informal entrepreneurs into formal credit.',
    pointer:
      'MUDRA refinances lenders and does not lend directly, and its loans rise from Shishu through Kishore to Tarun.',
  },
  {
    names: ['SVANidhi'],
    what: 'PM SVANidhi is a micro-credit scheme that gives street vendors collateral-free working capital loans, with larger loans after timely repayment.',
    why: 'PM SVANidhi helps vendors to build a credit history and adopt digital payments, reducing their reliance on costly informal lenders.',
    pointer:
      'PM SVANidhi gives street vendors loans without collateral, not grants, and comes from the housing and urban affairs ministry.',
  },
  {
    names: ['Direct Benefit Transfer'],
    ambiguousNames: ['DBT'],
    generic: true,
    what: 'Direct Benefit Transfer (DBT) is the system of sending subsidies and welfare benefits straight to beneficiaries, usually into Aadhaar-linked bank accounts.',
    why: 'Direct transfers cut out middlemen and duplicate claims, though errors in records or authentication can exclude people who are eligible.',
    pointer:
      'Direct transfers rest on the JAM trinity of Jan Dhan accounts, Aadhaar and mobile phones.',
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
    names: ['financial inclusion', 'Business Correspondent'],
    generic: true,
    what: 'Financial inclusion means that every household can use a bank account, payments, credit, insurance and a pension at a cost that it can afford.',
    why: 'Formal finance protects poor families from moneylenders and sudden shocks, and with most adults now holding accounts, the test is whether they use them.',
    pointer:
      'The RBI’s Financial Inclusion Index covers access, usage and quality, and gives usage the largest weight.',
  },
  {
    names: ['microfinance'],
    what: 'Microfinance is the giving of small loans without collateral to low-income households, mostly to women and often through groups whose members vouch for one another.',
    why: 'Small loans reach people whom banks miss, but borrowing from several lenders at once can trap a family in debt.',
    pointer:
      'The RBI defines a microfinance loan by household income and caps repayments as a share of it, but sets no ceiling on interest.',
  },
  {
    names: ['Unified Pension Scheme'],
    what: 'The Unified Pension Scheme is an option within the National Pension System that assures central government employees a pension linked to their last pay and length of service.',
    why: 'The scheme moves market risk back to the government while keeping contributions from both employee and employer.',
    pointer:
      'The Unified Pension Scheme is contributory, unlike the old pension scheme, though both assure a payout.',
  },
  {
    names: ['Stand-Up India'],
    what: 'Stand-Up India was launched to get bank loans to women and to Scheduled Caste and Scheduled Tribe borrowers who are setting up their first enterprise.',
    why: 'Entrepreneurs from these groups often lack collateral and contacts, so the scheme placed the duty to lend on each bank branch.',
    pointer:
      'Stand-Up India is about bank loans for new enterprises, whereas Startup India recognises innovative firms.',
  },
  {
    names: ['insurance', 'insurer', 'policyholder'],
    sector: true,
    generic: true,
    what: 'Insurance pools the premiums of many people to pay for the losses of a few, and in India it is regulated by the statutory IRDAI.',
    why: 'Cover keeps a death, illness or disaster from ruining a household, and insurers’ funds are a main source of long-term investment.',
    pointer:
      'Insurance penetration is premium as a share of GDP, whereas insurance density is premium per person.',
  },
  {
    names: ['pension', 'pensioner'],
    sector: true,
    what: 'A pension is a regular income in old age, paid either from a fund built up by contributions or directly from the government’s budget.',
    why: 'Most Indian workers have no pension from an employer, so wider cover matters more as people live longer and families grow smaller.',
    pointer:
      'A defined benefit scheme fixes the pension, whereas a defined contribution scheme fixes only what is paid in.',
  },
];
