import type { GlossaryEntry } from '../entry.ts';

export const CRIMINAL_LAW: GlossaryEntry[] = [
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
      'bail',
    ],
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
    names: ['Prevention of Corruption Act'],
    what: 'The Prevention of Corruption Act punishes public servants who take bribes or hold unexplained wealth, and also those who give bribes.',
    why: 'The Act requires prior sanction to prosecute a public servant, in an attempt to balance accountability against protection for honest decisions.',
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
    names: ['Fast Track Special Court', 'FTSC', 'Fast Track Court'],
    what: 'Fast track courts are set up by the States for serious and long-pending cases, and Fast Track Special Courts, under a centrally sponsored scheme, try rape and sexual offences against children.',
    why: 'Long trials add to victims’ suffering and weaken evidence, so dedicated courts aim to make justice both quicker and more certain.',
    pointer:
      'Fast Track Special Courts hear rape and POCSO cases, and are distinct from the States’ ordinary fast track courts.',
  },
  {
    names: ['remission of sentence', 'premature release'],
    ambiguousNames: ['remission'],
    context: /convict|sentence/i,
    what: 'Remission is the government’s power to shorten the time that a convict serves, without changing the conviction or the nature of the sentence.',
    why: 'The power serves reform, but courts can set aside an order that is arbitrary or made by the wrong government.',
    pointer:
      'Remission is ordinarily decided by the government of the State where the offender was sentenced, not where the crime took place.',
  },
  {
    names: [
      'death penalty',
      'death sentence',
      'life imprisonment',
      'sentencing',
      'term of imprisonment',
    ],
    what: 'Indian law leaves judges wide discretion in sentencing, and for murder it offers life imprisonment or, in the rarest of rare cases, death.',
    why: 'Courts weigh the crime against the offender’s circumstances and chance of reform, and may fix a long term without remission as a middle path.',
    pointer:
      'Life imprisonment means the rest of the convict’s life unless it is remitted, and Bachan Singh laid down the rarest of rare test.',
  },
  {
    names: ['chargesheet', 'charge sheet'],
    what: 'A chargesheet is the final report in which the police set out, after investigating, the offence, the accused and the evidence for a magistrate.',
    why: 'The court decides from it whether to proceed, and failure to file it in time entitles an accused in custody to bail.',
    pointer:
      'The police file a chargesheet, whereas it is the court that takes cognisance and frames the charge.',
  },
  {
    names: [
      'grounds of arrest',
      'validity of the arrest',
      'power of arrest',
      'preventive detention',
    ],
    what: 'The Constitution requires that an arrested person be told the grounds and be produced promptly before a magistrate, and sets separate safeguards for preventive detention.',
    why: 'Having the power to arrest does not by itself justify using it, and a breach of these safeguards can make the custody unlawful.',
    pointer:
      'Arrest follows a suspected offence, whereas preventive detention is meant to forestall one and involves no trial.',
  },
  {
    names: ['quashing of criminal proceedings', 'quashing of FIR', 'inherent power'],
    what: 'A High Court has an inherent power to quash a criminal case where the allegations, even if true, make out no offence or the process is being abused.',
    why: 'A baseless prosecution is a punishment in itself, but the power is used sparingly so that real cases reach trial.',
    pointer:
      'A court deciding whether to quash takes the allegations at face value, and does not weigh the evidence.',
  },
  {
    names: [
      'circumstantial evidence',
      'Evidence Act',
      'dying declaration',
      'electronic evidence',
      'Bankers Books Evidence',
    ],
    what: 'The law of evidence decides which facts and records a court may consider, who must prove them and how much weight they carry.',
    why: 'Strict rules guard against wrong verdicts, and have had to adapt as most records have moved from paper to electronic form.',
    pointer:
      'A confession made to a police officer is not admissible, but a fact discovered because of it may be proved.',
  },
  {
    names: ['prison', 'prisoner', 'undertrial', 'jail'],
    sector: true,
    what: 'Prisons are a State subject, run under each State’s law and manual, and most of their inmates are awaiting trial and not convicted.',
    why: 'A prisoner loses liberty but keeps the rights to dignity and equality, so courts examine crowding, discrimination and long detention.',
    pointer:
      'Prisons are in the State List, so the Centre’s model manual and model Act are only guides.',
  },
  {
    names: ['criminal', 'accused', 'offence', 'conviction', 'prosecution', 'rape'],
    sector: true,
    generic: true,
    what: 'In a criminal case the State must prove guilt beyond reasonable doubt, by a procedure that is fair to the accused and respects the victim.',
    why: 'Prosecution itself can cost a person liberty and reputation, so the higher courts watch how the police and trial courts use their powers.',
    pointer:
      'A criminal charge must be proved beyond reasonable doubt, whereas a civil claim is decided on the balance of probabilities.',
  },
];
