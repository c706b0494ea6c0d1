import type { GlossaryEntry } from '../entry.ts';

export const PAYMENTS: GlossaryEntry[] = [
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
    names: [
      'Payment and Settlement Systems Act',
      'payment system operator',
      'operate a Payment System',
    ],
    ambiguousNames: ['payment system'],
    generic: true,
    what: 'The Payment and Settlement Systems Act empowers the RBI to authorise and oversee payment systems, such as card networks, wallets and fund transfers.',
    why: 'Everyday commerce depends on payments being safe and final, so the RBI sets standards for operators on security, settlement and customer protection.',
    pointer: 'Payment systems are authorised by the RBI; NPCI is an operator, not a regulator.',
  },
  {
    names: ['Prepaid Payment Instrument'],
    what: 'A prepaid payment instrument is a wallet or card that is loaded with money in advance and then used for purchases or transfers.',
    why: 'Non-banks may issue them with the RBI’s authorisation, so limits and identity checks protect customers’ balances and guard against money laundering.',
    pointer:
      'Money in a prepaid wallet earns no interest, and a non-bank issuer must keep it in an escrow account.',
  },
  {
    names: ['payment aggregator'],
    what: 'A payment aggregator collects customers’ payments on behalf of merchants, through cards, UPI and other means, and later settles the money with them.',
    why: 'Aggregators hold other people’s money in transit, so the RBI requires authorisation, a minimum net worth and an escrow account.',
    pointer:
      'A payment aggregator handles funds, whereas a payment gateway supplies only the technology.',
  },
  {
    names: ['e-mandate', 'recurring payment', 'recurring transaction'],
    what: 'An e-mandate is a customer’s standing instruction that lets a merchant collect recurring payments, such as subscriptions and premiums, from a card, wallet or UPI account.',
    why: 'Automatic debits are convenient but easy to abuse, so the RBI requires authentication at the start, advance alerts and a way to cancel.',
    pointer:
      'An e-mandate always needs extra authentication for its registration and its first debit, while later debits need it only above set limits.',
  },
  {
    names: ['Digital Payment Security Controls', 'additional factor of authentication'],
    what: 'The RBI’s rules on digital payment security set the least that lenders must do to protect internet banking, mobile apps and cards, from authentication to fraud monitoring.',
    why: 'Digital payments move money instantly and are hard to reverse, so public trust depends on stopping fraud before it happens.',
    pointer:
      'Two factors of authentication should be of different kinds, such as something that the user knows and something that the user has.',
  },
  {
    names: ['NEFT', 'RTGS', 'Cheque Truncation System'],
    what: 'NEFT and RTGS are the RBI’s round-the-clock systems for moving money between banks, while cheques are cleared from their images under the Cheque Truncation System.',
    why: 'Faster settlement frees money sooner and shortens the time in which one bank’s failure could hurt another.',
    pointer:
      'RTGS settles each large payment at once, whereas NEFT settles in batches and has no minimum amount.',
  },
  {
    names: ['Currency Chest', 'Currency Distribution'],
    what: 'A currency chest is a storehouse, run by a bank on the RBI’s behalf, from which notes and coins are supplied to branches and to which soiled notes return.',
    why: 'The RBI has few offices of its own, so it depends on these chests to keep clean cash available everywhere.',
    pointer: 'The cash in a currency chest belongs to the RBI, not to the bank that runs it.',
  },
  {
    names: ['Counterfeit Note', 'Fake Indian Currency Note', 'FICN'],
    what: 'A counterfeit note is an imitation of a genuine banknote, which banks must detect, impound and report instead of returning it to the customer.',
    why: 'Fake notes weaken trust in cash and can finance crime and terrorism, so bank counters are the main check on their spread.',
    pointer:
      'A bank gives no credit for a counterfeit note, whereas a soiled or mutilated genuine note can be exchanged.',
  },
  {
    names: ['banknote', 'Exchange of Notes', 'soiled note', 'mutilated note', 'Clean Note Policy'],
    what: 'The RBI issues India’s banknotes and, under its clean note policy, takes worn notes and old series out of circulation through bank branches.',
    why: 'Notes that are in good condition and carry current security features are harder to forge, and free exchange protects those who hold the old ones.',
    pointer:
      'A note withdrawn from circulation stays legal tender unless it is demonetised, and coins are minted by the Government, not the RBI.',
  },
  {
    names: ['Account Aggregator', 'Unified Lending Interface'],
    what: 'Account aggregators and the Unified Lending Interface are channels, overseen by the RBI, through which a person’s financial and other records reach a lender with that person’s consent.',
    why: 'Verified data lets lenders judge small borrowers quickly by their cash flows instead of their collateral.',
    pointer: 'An account aggregator only carries data, and may neither store it nor move money.',
  },
  {
    names: ['electronic banking transaction', 'customer liability', 'limiting liability'],
    what: 'The RBI’s rules on fraudulent electronic transactions divide the loss between a bank and its customer, according to who was at fault and how soon it was reported.',
    why: 'Limiting the customer’s liability keeps trust in digital payments, and gives banks a reason to invest in stopping fraud.',
    pointer: 'The burden of proving that the customer is liable lies on the bank.',
  },
  {
    names: ['digital payment', 'fintech'],
    sector: true,
    what: 'Digital payments in India run on systems that the RBI authorises, most of the retail ones being operated by the National Payments Corporation of India.',
    why: 'Cheap and instant payments cut the cost of handling cash, and leave a record that helps small businesses to get credit.',
    pointer:
      'The National Payments Corporation of India is a not-for-profit company promoted by banks, not a regulator.',
  },
];
