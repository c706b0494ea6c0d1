import type { GlossaryEntry } from '../entry.ts';

export const FOREIGN_EXCHANGE: GlossaryEntry[] = [
  {
    names: ['Foreign Exchange Management Act', 'Foreign Exchange Management', 'FEMA'],
    generic: true,
    what: 'The Foreign Exchange Management Act (FEMA) governs cross-border payments, borrowing and investment, and is administered by the RBI and enforced by the Enforcement Directorate.',
    why: 'Under FEMA, current account transactions are generally free while capital account transactions are regulated, and breaches are mainly civil wrongs.',
    pointer:
      'Under FEMA, current account transactions are free unless restricted, while capital account transactions are allowed only as permitted.',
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
    why: 'Borrowing abroad widens access to funds, but adds to external debt and can expose borrowers to a fall in the rupee.',
    pointer:
      'External commercial borrowings are debt in the capital account, and are governed by the RBI under FEMA, not by SEBI.',
  },
  {
    names: ['Liberalised Remittance Scheme'],
    ambiguousNames: ['LRS'],
    context: /\bFEMA\b/,
    what: 'The Liberalised Remittance Scheme (LRS) lets resident individuals send money abroad, up to a yearly limit, for purposes such as study, travel and investment.',
    why: 'The scheme is a measured opening of the capital account, and is not available to companies, partnership firms or trusts.',
    pointer:
      'The Liberalised Remittance Scheme is for resident individuals, minors included, and not for companies, firms or trusts.',
  },
  {
    names: ['Vostro account'],
    what: 'A Vostro account is one that a bank in India keeps in rupees for a bank abroad, and a special form of it is used to settle foreign trade.',
    why: 'Settling trade through Vostro accounts reduces the need for dollars and widens the international use of the rupee.',
    pointer:
      'A Vostro account is a foreign bank’s account with an Indian bank, whereas a Nostro account is an Indian bank’s account abroad.',
  },
  {
    names: ['current account deficit', 'balance of payments', 'trade deficit'],
    what: 'The balance of payments records a country’s transactions with the world, and its current account covers trade in goods and services, income and remittances.',
    why: 'A deficit on the current account must be financed by capital inflows or reserves, so a wide one puts pressure on the rupee.',
    pointer:
      'Remittances and trade in services are in the current account, while foreign investment and loans are not.',
  },
  {
    names: ['Foreign Direct Investment', 'FDI'],
    what: 'Foreign direct investment (FDI) is a lasting stake that a foreign investor takes in an Indian business, through the automatic route or with government approval.',
    why: 'FDI is steadier than portfolio money and often brings technology, management skills and access to export markets along with capital.',
    pointer:
      'FDI creates no debt and implies a lasting stake, unlike portfolio investment, and its policy is framed by the commerce ministry.',
  },
  {
    names: [
      'Authorised Dealer',
      'Authorised Persons',
      'money changing',
      'money changer',
      'forex counter',
    ],
    generic: true,
    what: 'Authorised persons are the banks, money changers and other firms that the RBI permits to deal in foreign exchange under the Foreign Exchange Management Act.',
    why: 'Residents must route foreign exchange dealings through them, which makes them the RBI’s first check on cross-border flows and its main source of data.',
    pointer:
      'Category I authorised dealers are banks that may handle all permitted transactions, whereas money changers deal mainly in currency for travel.',
  },
  {
    names: ['Net Open Position', 'NOP-INR', 'open position', 'foreign exchange risk'],
    what: 'A bank’s net open position is the gap between what it holds and what it owes in foreign currencies, on which it gains or loses when exchange rates move.',
    why: 'Limits on the position cap a bank’s currency risk, and also curb bets against the rupee when it is under pressure.',
    pointer:
      'A hedged exposure leaves no open position, since the gain on one side offsets the loss on the other.',
  },
  {
    names: ['Inter-Bank Dealings', 'non-deliverable', 'foreign exchange derivative'],
    what: 'Foreign exchange derivatives, such as forwards, swaps and options, let a business fix now the exchange rate for a payment that falls due later.',
    why: 'The same contracts can be used to bet on the rupee, so the RBI sets who may offer them and for what purpose.',
    pointer:
      'A non-deliverable contract is settled by paying only the difference in rates, with no exchange of the two currencies.',
  },
  {
    names: ['Voluntary Retention Route', 'Fully Accessible Route'],
    ambiguousNames: ['VRR'],
    what: 'Foreign investors buy Indian bonds through a general route with limits, a Voluntary Retention Route for those who commit to stay, and a Fully Accessible Route for specified government securities.',
    why: 'The routes try to draw in steady foreign money while limiting sudden outflows that would shake yields and the rupee.',
    pointer:
      'The Voluntary Retention Route has a minimum holding period, whereas the Fully Accessible Route has neither that nor an investment ceiling.',
  },
  {
    names: ['Overseas Investment', 'Overseas Direct Investment'],
    what: 'Overseas investment is money that Indian residents put into businesses and securities abroad, under rules made through the Foreign Exchange Management Act.',
    why: 'Investing abroad gives Indian firms markets, technology and resources, but sends capital out, so it is subject to limits and reporting.',
    pointer:
      'Any stake in an unlisted foreign company is direct investment, whereas a small stake without control in a listed one is portfolio investment.',
  },
  {
    names: ['foreign exchange reserves', 'forex reserves'],
    what: 'India’s foreign exchange reserves are the foreign currency assets, gold, Special Drawing Rights and reserve position in the IMF that the country holds.',
    why: 'Reserves let the RBI steady the rupee and assure lenders that India can pay for imports and repay debt in a crisis.',
    pointer: 'When the RBI sells dollars, both its reserves and the rupee liquidity of banks fall.',
  },
  {
    names: [
      'cross-border payment',
      'cross-border inward payment',
      'inward remittance',
      'outward remittance',
    ],
    what: 'A cross-border payment moves money between countries, usually through a chain of banks that hold accounts with one another and check it against foreign exchange rules.',
    why: 'India receives more remittances than any other country, so the speed and cost of such payments matter to many households and exporters.',
    pointer:
      'Remittances from Indians abroad are transfers in the current account, not capital inflows.',
  },
  {
    names: ['Bilateral Investment Treaty', 'Bilateral Investment Agreement', 'investment treaty'],
    what: 'An investment treaty promises each country’s investors fair treatment in the other, and a way to settle disputes with its government.',
    why: 'Promises of this kind draw foreign capital, but can also expose a government’s taxes and rules to costly claims before foreign arbitrators.',
    pointer:
      'India’s investment treaties generally require an investor to try local remedies before going to international arbitration.',
  },
  {
    names: ['Non-resident Investment in Debt Instruments', 'Debt Instruments Regulations'],
    what: 'Foreign investors and non-resident Indians may buy Indian government and corporate bonds within the routes and limits that the RBI sets under foreign exchange law.',
    why: 'Foreign demand lowers the cost of borrowing, but money that leaves suddenly can push up yields and weaken the rupee.',
    pointer:
      'The RBI regulates foreign investment in debt instruments, whereas the Centre makes the rules for equity and other non-debt instruments.',
  },
];
