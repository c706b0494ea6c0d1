import type { GlossaryEntry } from '../entry.ts';

export const LAW: GlossaryEntry[] = [
  {
    names: ['Bharatiya Nyaya Sanhita', 'Indian Penal Code'],
    ambiguousNames: ['BNS', 'IPC'],
    context: /offence/i,
    generic: true,
    what: 'The Bharatiya Nyaya Sanhita is India’s general law of crimes and punishments, enacted to replace the Indian Penal Code.',
    why: 'Criminal law does not apply backwards, so the Indian Penal Code still governs offences committed before the Bharatiya Nyaya Sanhita came into force.',
    pointer:
      'The Nyaya Sanhita replaced the Indian Penal Code, while the Nagarik Suraksha Sanhita replaced the Code of Criminal Procedure.',
  },
  {
    names: [
      'Bharatiya Nagarik Suraksha Sanhita',
      'BNSS',
      'Code of Criminal Procedure',
      'Criminal Procedure Code',
      'CrPC',
    ],
    generic: true,
    what: 'The Bharatiya Nagarik Suraksha Sanhita, which replaced the Code of Criminal Procedure, governs investigation, arrest, bail and trial in criminal cases.',
    why: 'Criminal procedure sets the limits of police power and the rights of the accused and the victim, giving practical effect to personal liberty.',
    pointer:
      'The Nagarik Suraksha Sanhita renumbered the Code of Criminal Procedure, so check which code a section belongs to.',
  },
  {
    names: ['new criminal laws', 'Bharatiya Sakshya Adhiniyam'],
    what: 'The Bharatiya Nyaya Sanhita, Nagarik Suraksha Sanhita and Sakshya Adhiniyam replaced the Indian Penal Code, the Code of Criminal Procedure and the Evidence Act.',
    why: 'The new criminal laws set timelines for investigation and trial, and give a larger place to forensic and electronic evidence.',
    pointer:
      'The Nyaya Sanhita defines offences, the Nagarik Suraksha Sanhita lays down procedure, and the Sakshya Adhiniyam governs evidence.',
  },
  {
    names: [
      'anticipatory bail',
      'interim bail',
      'regular bail',
      'grant of bail',
      'bail application',
    ],
    ambiguousNames: ['bail'],
    context: /accused/i,
    what: 'Bail is the release of an accused person from custody while a case is pending, on conditions meant to secure their presence at trial.',
    why: 'Because an accused is presumed innocent, courts treat bail as the rule and jail as the exception, though some special laws set stricter tests.',
    pointer:
      'Anticipatory bail is sought before arrest, from a Sessions Court or High Court and not from a magistrate.',
  },
  {
    names: ['First Information Report'],
    ambiguousNames: ['FIR'],
    context: /police/i,
    generic: true,
    what: 'A First Information Report (FIR) is the police record of the first information received about a cognisable offence.',
    why: 'An FIR sets a criminal investigation in motion, and a High Court can quash one that discloses no offence or abuses the legal process.',
    pointer:
      'Lalita Kumari made an FIR mandatory where the information discloses a cognisable offence.',
  },
  {
    names: ['Prevention of Money Laundering Act', 'PMLA', 'PML Act'],
    what: 'The Prevention of Money Laundering Act (PMLA) punishes dealing in the proceeds of listed crimes and requires financial firms to verify customers and report suspicious transactions.',
    why: 'The PMLA gives the Enforcement Directorate wide powers of arrest and attachment and sets strict bail conditions, which courts weigh against personal liberty.',
    pointer:
      'Money laundering needs proceeds from a scheduled offence, and bail is subject to the Act’s twin conditions.',
  },
  {
    names: ['Unlawful Activities Prevention Act', 'UAPA'],
    what: 'The Unlawful Activities (Prevention) Act (UAPA) is India’s main anti-terror law, under which organisations and individuals can be designated as terrorists.',
    why: 'The UAPA is the basis for freezing the funds of those on United Nations terror lists, and it allows longer detention and stricter bail than ordinary law.',
    pointer:
      'The UAPA allows individuals, and not only organisations, to be designated as terrorists.',
  },
  {
    names: ['Prevention of Corruption Act'],
    what: 'The Prevention of Corruption Act punishes public servants who take bribes or hold unexplained wealth, and also those who give bribes.',
    why: 'The Prevention of Corruption Act requires prior sanction to prosecute a public servant, in an attempt to balance accountability against protection for honest decisions.',
    pointer:
      'The corruption law punishes giving a bribe as well as taking one, and prosecuting a public servant generally needs prior sanction.',
  },
  {
    names: ['Central Bureau of Investigation'],
    ambiguousNames: ['CBI'],
    context: /accused|investigat/i,
    generic: true,
    what: 'The Central Bureau of Investigation (CBI) is the Centre’s main agency for corruption and serious crime, and draws its powers from the Delhi Special Police Establishment Act.',
    why: 'The CBI needs a State’s consent to investigate there, unless the Supreme Court or a High Court orders the inquiry.',
    pointer:
      'The CBI was created by a resolution and draws its powers from the Delhi Special Police Establishment Act; constitutional courts can order its probes without a State’s consent.',
  },
  {
    names: ['Narcotic Drugs and Psychotropic Substances', 'NDPS', 'Narcotics Control Bureau'],
    ambiguousNames: ['NCB'],
    what: 'The Narcotic Drugs and Psychotropic Substances (NDPS) Act bans such drugs except for medical and scientific use, and the Narcotics Control Bureau coordinates its enforcement.',
    why: 'Penalties under the NDPS Act rise with the quantity involved, and bail is hard to obtain where the quantity is commercial.',
    pointer:
      'Punishment under the narcotics law turns on quantity, and its strict bail conditions apply to commercial quantities.',
  },
  {
    names: ['Protection of Children from Sexual Offences', 'POCSO'],
    what: 'The Protection of Children from Sexual Offences (POCSO) Act is a gender-neutral law that punishes the sexual abuse of minors and provides for special courts.',
    why: 'The POCSO Act makes reporting compulsory, requires child-friendly procedure and does not recognise a minor’s consent as a defence.',
    pointer:
      'The POCSO Act is gender-neutral, treats a child’s consent as irrelevant and makes reporting mandatory.',
  },
  {
    names: ['Prevention of Atrocities'],
    what: 'The Scheduled Castes and Scheduled Tribes (Prevention of Atrocities) Act punishes violence and humiliation directed at these communities, and provides special courts and relief for victims.',
    why: 'The Prevention of Atrocities Act gives force to the Constitution’s abolition of untouchability and its promise of equal dignity.',
    pointer:
      'The atrocities law bars anticipatory bail, but not where the complaint makes out no prima facie case.',
  },
  {
    names: ['Rights of Persons with Disabilities', 'RPwD', 'RPWD'],
    what: 'The Rights of Persons with Disabilities Act bars discrimination and requires accessibility, reasonable accommodation and reservation in government jobs and higher education.',
    why: 'The disability law treats access as a right instead of charity, and gives effect to India’s obligations under the United Nations convention on the subject.',
    pointer:
      'Reservation needs a benchmark disability, whereas reasonable accommodation is owed to every person with a disability.',
  },
  {
    names: [
      'Arbitration and Conciliation Act',
      'Arbitration Act',
      'arbitral award',
      'arbitral tribunal',
    ],
    ambiguousNames: ['arbitration'],
    what: 'Arbitration is the settling of a dispute by a private tribunal that the parties agree on, whose award binds them under the Arbitration and Conciliation Act.',
    why: 'Courts may interfere with an arbitral award only on narrow grounds, since speed and finality are the reasons businesses choose arbitration.',
    pointer:
      'A court hearing a challenge to an arbitral award does not sit in appeal on its merits.',
  },
  {
    names: ['Mediation Act', 'Alternative Dispute Resolution', 'Alternate Dispute Resolution'],
    what: 'Alternative dispute resolution means settling disputes outside a court trial, by methods such as arbitration, conciliation, mediation and Lok Adalats.',
    why: 'Settling disputes outside court is usually quicker and cheaper for the parties, and eases the heavy backlog of cases before judges.',
    pointer:
      'A mediator only helps the parties to settle, whereas an arbitrator decides the dispute.',
  },
  {
    names: [
      'National Legal Services Authority',
      'NALSA',
      'Legal Services Authorities Act',
      'Lok Adalat',
    ],
    what: 'The National Legal Services Authority (NALSA) is the statutory body that arranges free legal aid for weaker sections and organises Lok Adalats to settle disputes.',
    why: 'Free legal aid carries out the Constitution’s direction that no citizen be denied justice because of poverty or other disability.',
    pointer:
      'NALSA is statutory, free legal aid is a Directive Principle, and no appeal lies from a Lok Adalat’s award.',
  },
  {
    names: ['eCourts', 'e-Courts', 'National Judicial Data Grid'],
    what: 'The eCourts project computerises India’s courts, bringing electronic filing, virtual hearings and online case records, under the Supreme Court’s e-Committee and the Department of Justice.',
    why: 'Digital courts cut the cost of litigation and make delays visible through public data on pending cases.',
    pointer:
      'The eCourts project is run jointly by the Department of Justice and the Supreme Court’s eCommittee.',
  },
  {
    names: ['Fast Track Special Court', 'FTSC'],
    what: 'Fast Track Special Courts are courts set up under a centrally sponsored scheme to try cases of rape and of sexual offences against children.',
    why: 'Long trials add to victims’ suffering and weaken evidence, so dedicated courts aim to make justice both quicker and more certain.',
    pointer:
      'Fast Track Special Courts hear rape and POCSO cases, and are distinct from the States’ ordinary fast track courts.',
  },
  {
    names: ['National Human Rights Commission', 'NHRC'],
    what: 'The National Human Rights Commission (NHRC) is a statutory body, under the Protection of Human Rights Act, that inquires into violations on complaint or on its own motion.',
    why: 'The NHRC has a civil court’s powers of inquiry, but its findings are recommendations and do not bind governments.',
    pointer: 'The NHRC is statutory, not constitutional, and can only recommend action.',
  },
  {
    names: ['Right to Information Act', 'RTI Act', 'Central Information Commission'],
    what: 'The Right to Information (RTI) Act lets citizens obtain records from public authorities within set time limits, subject to listed exemptions.',
    why: 'The right to information flows from the freedom of speech, and is a main tool for holding governments to account.',
    pointer:
      'Information Commissions are statutory bodies, though the right to know flows from the freedom of speech.',
  },
  {
    names: ['Digital Personal Data Protection', 'DPDP'],
    what: 'The Digital Personal Data Protection Act sets the duties of those who process people’s digital data and the rights of the people concerned.',
    why: 'The data protection law builds on the fundamental right to privacy, resting on consent and on penalties imposed by a Data Protection Board.',
    pointer:
      'The data principal is the individual and the data fiduciary decides how the data is used; the law covers only digital personal data.',
  },
  {
    names: ['Information Technology Act', 'Intermediary Guidelines'],
    ambiguousNames: ['IT Act', 'IT Rules'],
    what: 'The Information Technology Act is India’s basic law on electronic records, cyber offences and the liability of online intermediaries.',
    why: 'Online platforms are shielded from liability for users’ content only if they observe due diligence, so rules under the Information Technology Act shape both safety and free speech.',
    pointer:
      'An intermediary’s safe harbour is conditional on due diligence, and Shreya Singhal is the leading case on online speech.',
  },
  {
    names: [
      'Consumer Protection Act',
      'Central Consumer Protection Authority',
      'National Consumer Helpline',
    ],
    ambiguousNames: ['CCPA'],
    what: 'The Consumer Protection Act gives buyers remedies for defective goods, deficient services and unfair trade practices through district, State and national commissions.',
    why: 'The Consumer Protection Act also created a central authority that can act for consumers as a class, including against misleading advertisements.',
    pointer:
      'Consumer commissions decide disputes, while the Central Consumer Protection Authority acts for consumers as a class.',
  },
  {
    names: [
      'Labour Code',
      'Code on Wages',
      'Code on Social Security',
      'Industrial Relations Code',
      'Working Conditions Code',
    ],
    what: 'The labour codes merge many older central laws into codes on wages, industrial relations, social security, and occupational safety and working conditions.',
    why: 'The labour codes aim to simplify compliance while extending minimum wages to all employees and social security to gig and unorganised workers.',
    pointer:
      'The four labour codes cover wages, industrial relations, social security and occupational safety, and labour is a concurrent subject.',
  },
  {
    names: ['Jan Vishwas'],
    what: 'The Jan Vishwas legislation amends many central laws at once to replace criminal punishment for minor and technical lapses with civil penalties.',
    why: 'Removing the threat of jail for small lapses is meant to ease doing business and reduce the load on criminal courts.',
    pointer:
      'Under the Jan Vishwas approach, a penalty is imposed by an adjudicating officer, whereas a fine follows conviction by a court.',
  },
  {
    names: ['Mines and Minerals Development and Regulation', 'MMDR'],
    what: 'The Mines and Minerals (Development and Regulation) Act is the central law on granting mineral concessions, chiefly by auction, and on the royalty payable.',
    why: 'The Centre frames the rules for major minerals while States grant leases and receive royalty, which makes mining a recurring federal question.',
    pointer:
      'The Centre fixes royalty on major minerals but the States collect it, and States make the rules for minor minerals.',
  },
  {
    names: ['Citizenship Act', 'Foreigners Tribunal', 'Citizenship Amendment Act'],
    what: 'The Citizenship Act lays down how Indian citizenship is gained, by birth, descent, registration, naturalisation or incorporation of territory, and how it is lost.',
    why: 'Citizenship decides who may vote and claim certain fundamental rights, and Parliament alone has the power to make law on it.',
    pointer:
      'Citizenship is a Union subject, and an Overseas Citizen of India card does not confer dual citizenship.',
  },
  {
    names: [
      'Tribunals Reforms',
      'National Tribunals Commission',
      'tribunal system',
      'Central Administrative Tribunal',
    ],
    what: 'Tribunals are bodies created by law to decide disputes in special fields, such as tax, companies and public service, usually with judicial and expert members.',
    why: 'Tribunals take over work from the courts, so the Supreme Court insists that their members’ appointment and tenure be shielded from executive control.',
    pointer:
      'Tribunals got their own Part of the Constitution by amendment, and Chandra Kumar keeps them under the High Courts’ review.',
  },
  {
    names: ['Sexual Harassment of Women at Workplace', 'POSH Act', 'SHe-Box'],
    what: 'The law on sexual harassment of women at the workplace requires employers to prevent it, and provides internal and local committees to hear complaints.',
    why: 'The workplace harassment law grew out of the Supreme Court’s Vishaka guidelines, which treated harassment as a violation of equality and dignity.',
    pointer:
      'The workplace harassment law grew out of Vishaka, and has Internal Committees for employers and Local Committees for districts.',
  },
  {
    names: ['Motor Vehicles Act'],
    what: 'The Motor Vehicles Act is the central law on driving licences, vehicle registration, permits, traffic offences and compensation for road accidents.',
    why: 'The Motor Vehicles Act makes third-party insurance compulsory, so its reading decides whether accident victims are paid by an insurer.',
    pointer:
      'Third-party motor insurance is compulsory, whereas cover for damage to one’s own vehicle is optional.',
  },
];
