import type { Subject } from './subject.ts';

export const LAW: Subject[] = [
  [
    'Article 14',
    'Article 14 of the Constitution permits [reasonable classification|class legislation|arbitrary executive action|unguided discretion].',
  ],
  [
    'Article 19, freedom of speech',
    'The fundamental right to freedom of speech is guaranteed to [citizens only|all persons|all residents|registered voters only].',
  ],
  [
    'Article 21, personal liberty, speedy trial',
    'The Supreme Court held that a procedure which takes away personal liberty must be fair, just and reasonable in the [Maneka Gandhi|A.K. Gopalan|ADM Jabalpur|Sajjan Singh] case.',
  ],
  [
    'Article 22, grounds (?:of|for) arrest',
    'The right to be produced before a magistrate soon after arrest is not available to a person held under a law on [preventive detention|money laundering|narcotic drugs|corruption].',
  ],
  [
    'Article 32, Article 226, writ, habeas corpus',
    'The writ that tests whether a person is lawfully detained is [habeas corpus|mandamus|quo warranto|prohibition].',
  ],
  [
    'Article 142',
    'Article 142 of the Constitution lets the Supreme Court [pass orders to do complete justice|advise the President on questions of law|review its own judgments|grant special leave to appeal].',
  ],
  [
    'seventh schedule, state list, concurrent list, List II',
    'The power to make laws on matters outside the three legislative Lists rests with [Parliament|the State Legislatures|the Governors|the Inter-State Council].',
  ],
  [
    'privilege',
    'A legislator’s constitutional immunity from court proceedings covers [speeches and votes in the House|speeches at election rallies|crimes committed during a session|bribes taken for a vote].',
  ],
  [
    'election commission, electoral, voting machine',
    'Members of the Election Commission of India are appointed by the [President|Speaker|Chief Justice of India|Prime Minister].',
  ],
  [
    'reservation, creamy layer',
    'The Supreme Court required the creamy layer to be left out of reservation for backward classes in the [Indra Sawhney|Champakam Dorairajan|Minerva Mills|S.R. Bommai] case.',
  ],
  [
    'citizenship, foreigner',
    'The power to make laws on citizenship rests with [Parliament alone|the States alone|both Parliament and the States|the Election Commission].',
  ],
  [
    'collegium, appointment of judges',
    'The collegium system of appointing judges comes from [Supreme Court judgments|an Act of Parliament|a constitutional amendment|a Presidential order].',
  ],
  [
    'standing committee, Committee on',
    'The recommendations of a department-related Standing Committee are [advisory in nature|binding on the ministry|binding on both Houses|enforceable in court].',
    'A department-related Standing Committee of Parliament cannot include [Ministers|nominated members|Rajya Sabha members|whips].',
  ],
  [
    'sine die, (?:monsoon|winter|budget) session',
    'A session of Parliament is prorogued by the [President|Speaker|Prime Minister|Vice-President].',
  ],
  [
    'bail',
    'Anticipatory bail is granted by [a Sessions Court or a High Court|any Judicial Magistrate|a Superintendent of Police|the District Magistrate].',
    'An accused earns default bail when [the investigation overruns its time limit|the trial is adjourned more than three times|the complainant fails to appear|a co-accused is released].',
  ],
  [
    'bharatiya nyaya, BNS, IPC, criminal law',
    'The Bharatiya Nyaya Sanhita replaced the [Indian Penal Code|Code of Criminal Procedure|Indian Evidence Act|Police Act].',
  ],
  [
    'nagarik suraksha, BNSS, CrPC, FIR',
    'A Zero FIR is one that is registered [whatever the place of the offence|without the name of the informant|only after a preliminary inquiry|on a magistrate’s order].',
  ],
  [
    'money[ -]laundering, PMLA',
    'Offences under the Prevention of Money Laundering Act are investigated by the [Enforcement Directorate|Financial Intelligence Unit|Serious Fraud Investigation Office|Central Vigilance Commission].',
  ],
  [
    'unlawful activities, UAPA',
    'Under the Unlawful Activities (Prevention) Act, an individual is designated a terrorist by the [Central Government|State Government|Supreme Court|National Investigation Agency].',
  ],
  [
    'POCSO',
    'The POCSO Act protects [every child below eighteen|only girls below eighteen|only children below sixteen|only girls below fourteen].',
  ],
  [
    'sexual harassment, POSH',
    'The law on sexual harassment at the workplace grew out of the [Vishaka|Shah Bano|Sarla Mudgal|Mathura] case.',
    'An employer must set up an Internal Committee on sexual harassment once its workers number [ten|five|twenty|fifty].',
  ],
  [
    'lok adalat, dispute resolution, mediation, arbitration',
    'The award of a Lok Adalat is [final, with no appeal|open to appeal in the High Court|only a recommendation|valid for one year].',
  ],
  [
    'legal services, legal aid, NALSA',
    'The Constitution expressly provides for free legal aid in the [Directive Principles|Fundamental Duties|Preamble|emergency provisions].',
    'The Patron-in-Chief of the National Legal Services Authority is the [Chief Justice of India|Vice-President of India|Attorney General for India|Union Minister of Law and Justice].',
  ],
  [
    'e-?court, fast track',
    'Control over the district courts of a State rests with the [High Court|Supreme Court|Governor|Union Law Ministry].',
  ],
  [
    'tribunal',
    'The Supreme Court held that tribunals remain subject to the High Courts’ power of judicial review in the [L. Chandra Kumar|Minerva Mills|S.R. Bommai|Golaknath] case.',
  ],
  [
    'personal data, DPDP, privacy',
    'A nine-judge bench held privacy to be a fundamental right in the [K.S. Puttaswamy|Shreya Singhal|M.P. Sharma|Anuradha Bhasin] case.',
  ],
  [
    'information technology act, IT Act, IT Rules, social media intermediar\\w+',
    'Safe harbour under the Information Technology Act shields an intermediary from liability for [content posted by its users|content that it creates itself|leaks of its users’ personal data|unpaid taxes on its earnings].',
  ],
  [
    'labour code, code on wages',
    'Under the Code on Wages, the floor wage is fixed by the [Central Government|State Governments|Labour Bureau|industrial tribunals].',
  ],
  [
    'consumer protection, CCPA',
    'Under the Consumer Protection Act, the regulator that acts against misleading advertisements is the [CCPA|CCI|TRAI|NPPA].',
  ],
  [
    'companies act, corporate social responsibility',
    'The Companies Act is administered by the Ministry of [Corporate Affairs|Finance|Commerce and Industry|Law and Justice].',
  ],
  [
    'human rights commission, NHRC',
    'The National Human Rights Commission is a [statutory body|constitutional body|registered society|court of record].',
  ],
];
