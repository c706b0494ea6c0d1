import type { GlossaryEntry } from '../entry.ts';

export const INTERMEDIARIES: GlossaryEntry[] = [
  {
    names: ['Market Infrastructure Institution', 'clearing corporation'],
    ambiguousNames: ['MII'],
    context: /\bSEBI\b/,
    generic: true,
    what: 'Market infrastructure institutions are the stock exchanges, clearing corporations and depositories through which securities are traded, settled and held.',
    why: 'The institutions act as first-line regulators, and a failure at any of them can halt the market, so SEBI closely oversees their governance.',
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
    names: ['Investment Adviser', 'Investment Advisor', 'IAASB', 'investment advice'],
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
    names: ['Credit Rating Agency'],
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
    names: ['custodian of securities'],
    ambiguousNames: ['custodian'],
    context: /\bSEBI\b/,
    what: 'A custodian is a SEBI-registered firm that keeps the securities of large investors, such as mutual funds and foreign investors, and settles their trades.',
    why: 'Keeping assets with someone other than the fund manager protects them from misuse, so a custodian’s own soundness and controls matter to the whole market.',
    pointer:
      'A custodian safeguards a client’s assets, whereas a depository keeps the electronic record of who owns each security.',
  },
  {
    names: ['merchant banker'],
    what: 'A merchant banker is a SEBI-registered firm that manages public issues, takeovers and buybacks, and checks what the company tells investors.',
    why: 'Investors cannot verify an offer document for themselves, so they rely on the merchant banker’s diligence and its independence from the issuer.',
    pointer:
      'A merchant banker manages issues of securities, and does not take deposits as a commercial bank does.',
  },
  {
    names: ['physical shares', 'physical securities', 're-lodgement', 'Letter of Confirmation'],
    what: 'Physical shares are those still held as paper certificates, which their owners may keep but must convert to electronic form before a transfer.',
    why: 'Paper is open to loss, forgery and delay, so SEBI has shares credited to a demat account whenever an old holding is serviced.',
    pointer:
      'Transfer is a voluntary sale or gift of shares, whereas transmission passes them on by law, as after a death.',
  },
  {
    names: ['nomination facility', 'transmission of securities'],
    ambiguousNames: ['nomination'],
    context: /\bdemat\b|\bfolios?\b|deposit\s+accounts?/i,
    what: 'Nomination lets an investor or depositor name the people to whom the holdings are to be handed over after the holder’s death.',
    why: 'Without a nominee, heirs often need court papers to claim the assets, which is a main reason why so many lie unclaimed.',
    pointer:
      'A nominee receives the assets as a trustee for the legal heirs, and does not become their owner.',
  },
  {
    names: ['technical glitch'],
    what: 'A technical glitch is a failure in the electronic systems of a broker or an exchange that stops or slows trading for its users.',
    why: 'Investors who cannot close a position during an outage can lose heavily, so SEBI requires prompt reporting, spare capacity and recovery plans.',
    pointer:
      'Brokers report glitches to the stock exchanges, which supervise them as first-line regulators.',
  },
];
