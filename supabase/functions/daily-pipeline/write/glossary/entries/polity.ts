import type { GlossaryEntry } from '../entry.ts';

export const POLITY: GlossaryEntry[] = [
  {
    names: [
      'Election Commission of India',
      'Representation of the People Act',
      'Representation of People Act',
    ],
    ambiguousNames: ['ECI'],
    context: /election/i,
    generic: true,
    what: 'The Election Commission of India is the constitutional body that conducts elections to Parliament and State legislatures, under the Representation of the People Acts.',
    why: 'Free and fair elections are part of the Constitution’s basic structure, so courts closely examine anything that affects voters’ choice or information.',
    pointer:
      'The Election Commission does not conduct panchayat or municipal polls, which belong to State Election Commissions.',
  },
  {
    names: [
      'parliamentary privilege',
      'legislative privilege',
      'breach of privilege',
      'constitutional immunity',
      'Article 105',
      'Article 194',
    ],
    what: 'Parliamentary privileges are the rights and immunities, such as freedom of speech in the House, that legislatures and their members hold under the Constitution.',
    why: 'Privileges exist so that a House can work without fear or obstruction, and courts can examine whether a claimed privilege serves that purpose.',
    pointer:
      'Legislators’ immunity covers what they say and how they vote in the House, but Sita Soren held that it does not cover bribery.',
  },
  {
    names: ['Parliamentary Standing Committee', 'Standing Committee report'],
    generic: true,
    issuer: true,
    what: 'Department-related standing committees are panels of members from both Houses of Parliament that examine ministries’ budgets, Bills and policies.',
    why: 'Standing committees allow closer and less partisan scrutiny than debate in the House, though their recommendations do not bind the government.',
    pointer:
      'A standing committee’s recommendations are advisory, and referring a Bill to one is not compulsory.',
  },
  {
    names: ['Right to Information Act', 'RTI Act', 'Central Information Commission'],
    what: 'The Right to Information (RTI) Act lets citizens obtain records from public authorities within set time limits, subject to listed exemptions.',
    why: 'The right to information flows from the freedom of speech, and is a main tool for holding governments to account.',
    pointer:
      'Information Commissions are statutory bodies, though the right to know flows from the freedom of speech.',
  },
  {
    names: ['National Human Rights Commission', 'NHRC'],
    what: 'The National Human Rights Commission (NHRC) is a statutory body, under the Protection of Human Rights Act, that inquires into violations on complaint or on its own motion.',
    why: 'The NHRC has a civil court’s powers of inquiry, but its findings are recommendations and do not bind governments.',
    pointer: 'The NHRC is statutory, not constitutional, and can only recommend action.',
  },
  {
    names: ['Population Census', 'Census of India', 'Census Act'],
    ambiguousNames: ['Census'],
    context: /Registrar\s+General|house\s?listing|population|\bcastes?\b|self.enumeration/i,
    generic: true,
    what: 'The Census is the complete count of India’s population, a Union subject, conducted by the Registrar General and Census Commissioner under the home ministry.',
    why: 'Census data underpins the drawing of constituencies, the reservation of seats, the sharing of funds and the targeting of welfare schemes.',
    pointer:
      'The census is a Union subject, conducted by the Registrar General under the home ministry, not the statistics ministry.',
  },
  {
    names: [
      'Centralised Public Grievance Redress and Monitoring System',
      'CPGRAMS',
      'public grievance redressal',
    ],
    what: 'The Centralised Public Grievance Redress and Monitoring System (CPGRAMS) is the online portal on which citizens lodge and track complaints about government services.',
    why: 'Time limits and appeals on CPGRAMS make departments answerable for service delivery, though closing a complaint does not always mean resolving it.',
    pointer:
      'CPGRAMS is run by the administrative reforms department, and does not take up RTI or court matters.',
  },
  {
    names: ['Electoral Bond', 'political funding'],
    what: 'Electoral bonds were bank instruments through which people and companies could give money to political parties without the public knowing who gave it.',
    why: 'Secret and unlimited donations can buy influence over policy, so the funding of parties bears on the voter’s right to know.',
    pointer:
      'The electoral bond scheme was struck down for violating the voter’s right to information, a part of free speech.',
  },
  {
    names: ['Electronic Voting Machine', 'EVM', 'VVPAT'],
    what: 'Electronic voting machines record votes without any network connection, and an attached printer shows each voter a paper slip that is kept for checking.',
    why: 'Elections must be seen to be fair as well as be fair, so the slips of a sample of machines are counted against their totals.',
    pointer:
      'The voter sees the paper slip but does not receive it, and only a sample of slips is counted.',
  },
  {
    names: ['Special Intensive Revision', 'electoral roll'],
    what: 'The electoral roll is the list of those entitled to vote in a constituency, which the Election Commission prepares and revises under the Constitution and the election law.',
    why: 'A revision must remove dead, shifted and duplicate names without dropping eligible citizens, since only those on the roll can vote.',
    pointer:
      'An intensive revision lists electors afresh from house to house, whereas a summary revision only invites claims and objections.',
  },
  {
    names: ['delimitation', 'simultaneous elections', 'One Nation One Election'],
    what: 'The Constitution fixes the terms of legislatures and provides for redrawing their constituencies by population, so changing either arrangement needs an amendment or a law of Parliament.',
    why: 'Changes in the timing of elections or the sharing of seats alter the balance between the Centre and the States.',
    pointer:
      'Constituencies are redrawn by a Delimitation Commission set up under a law, not by the Election Commission.',
  },
  {
    names: ['anti-defection', 'Tenth Schedule'],
    what: 'The anti-defection law, in the Tenth Schedule, disqualifies legislators who give up their party or vote against its direction, unless enough of them join a merger.',
    why: 'The law steadies governments but limits members’ freedom, and leaves the decision to a Speaker who may not be neutral.',
    pointer:
      'The presiding officer decides on defection, and Kihoto Hollohan made that decision open to judicial review.',
  },
  {
    names: ['Consultative Committee'],
    what: 'Consultative committees are groups of members of both Houses, attached to each ministry and chaired by its minister, for informal discussion of its policies.',
    why: 'The meetings give members direct access to ministers and officials, but produce no reports to Parliament as standing committees do.',
    pointer:
      'Consultative committees are formed by the parliamentary affairs ministry, and are not parliamentary committees.',
  },
  {
    names: ['Lokpal', 'Central Vigilance Commission', 'Lokayukta'],
    what: 'The Lokpal inquires into complaints of corruption against central public servants, including ministers, while the Central Vigilance Commission oversees vigilance in central bodies.',
    why: 'Agencies that answer to the government find it hard to investigate it, so both were given independence by law.',
    pointer:
      'The Lokpal and the Central Vigilance Commission are statutory bodies, not constitutional ones.',
  },
  {
    names: ['Law Commission'],
    what: 'The Law Commission of India is an advisory body, set up by the government for a fixed term, that studies laws and recommends their reform or repeal.',
    why: 'Many statutes and judgments draw on its reports, though the government is free to leave them unused.',
    pointer: 'The Law Commission is neither a constitutional nor a statutory body.',
  },
  {
    names: ['Zonal Council', 'Inter-State Council'],
    what: 'The Zonal Councils and the Inter-State Council are forums in which the Centre and the States discuss shared problems, such as boundaries, water and security.',
    why: 'The councils only advise, but they let disputes be settled by talks before they reach the courts.',
    pointer:
      'The Inter-State Council rests on the Constitution, whereas the Zonal Councils are statutory and are chaired by the Union Home Minister.',
  },
  {
    names: ['Registration of Births and Deaths', 'Civil Registration System'],
    what: 'The registration of every birth and death is compulsory under a central Act, which the States carry out and the Registrar General of India coordinates.',
    why: 'A birth certificate is the basic proof of age and identity, so the register must be both complete and protected from false entries.',
    pointer:
      'Civil registration records every event continuously, whereas the Sample Registration System estimates rates from a sample.',
  },
  {
    names: [
      'civil services',
      'civil servant',
      'Mission Karmayogi',
      'Union Public Service Commission',
      'UPSC',
      'Ministry of Personnel',
    ],
    sector: true,
    what: 'India’s civil servants are chosen through independent Public Service Commissions, and have constitutional protection against arbitrary dismissal.',
    why: 'A permanent and neutral service carries out the policy of every government, so its selection, training and accountability decide how well the State works.',
    pointer:
      'The Union Public Service Commission is a constitutional body, and a new all-India service needs a Rajya Sabha resolution.',
  },
  {
    names: ['election', 'electoral', 'voter', 'elector'],
    sector: true,
    what: 'Elections to Parliament and the State legislatures are run by the Election Commission of India, and those to local bodies by State Election Commissions.',
    why: 'Free and fair elections are part of the Constitution’s basic structure, so officials must be neutral and every valid vote must count.',
    pointer: 'The Election Commission of India does not conduct panchayat or municipal polls.',
  },
  {
    names: [
      'sine die',
      'Monsoon Session',
      'Winter Session',
      'Budget Session',
      'Parliamentary Affairs',
      'Youth Parliament',
    ],
    sector: true,
    what: 'Parliament usually meets in three sessions a year, called the Budget, Monsoon and Winter sessions, and no more than six months may pass between two.',
    why: 'The days that Parliament sits and the time lost to disruption decide how closely Bills are examined and ministers are questioned.',
    pointer:
      'The presiding officer adjourns a House sine die, whereas the President summons and prorogues it.',
  },
  {
    names: ['Bill', 'legislation', 'legislative', 'ordinance'],
    sector: true,
    generic: true,
    what: 'A Bill becomes an Act only after both Houses of Parliament pass it in the same form and the President assents.',
    why: 'Most Acts take effect on a date that the government notifies, and rely on rules that it makes under them.',
    pointer:
      'The Rajya Sabha can only recommend changes to a Money Bill, and there is no joint sitting on a constitutional amendment.',
  },
];
