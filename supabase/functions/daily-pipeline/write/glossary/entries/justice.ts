import type { GlossaryEntry } from '../entry.ts';

export const JUSTICE: GlossaryEntry[] = [
  {
    names: [
      'Supreme Court Collegium',
      'appointment of judges',
      'collegium',
      'Additional Judge',
      'women judges',
    ],
    context: /judges/i,
    what: 'Judges of the Supreme Court and the High Courts are appointed by the President on the recommendation of a collegium of senior judges.',
    why: 'The collegium arose from Supreme Court rulings to protect judicial independence, and is debated for its record on transparency, diversity and vacancies.',
    pointer:
      'The collegium comes from the Judges Cases, and is mentioned neither in the Constitution nor in a statute.',
  },
  {
    names: [
      'Arbitration and Conciliation Act',
      'Arbitration Act',
      'arbitral award',
      'arbitral tribunal',
      'arbitration',
      'arbitrator',
    ],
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
    names: ['Advocates Act', 'Bar Council', 'legal profession', 'legal education'],
    what: 'The legal profession is regulated under the Advocates Act by the Bar Council of India and the State Bar Councils.',
    why: 'The councils enrol and discipline advocates and set standards for law degrees, so their rules and fees decide who can enter the profession.',
    pointer:
      'State Bar Councils enrol advocates, whereas the Bar Council of India sets standards and hears appeals.',
  },
  {
    names: ['interim order', 'stay order', 'interim relief'],
    what: 'An interim order, such as a stay, is a temporary direction that preserves the parties’ position until a court can decide the case.',
    why: 'A stay prevents harm that could not be undone later, but one that lasts for years can itself deny justice to the other side.',
    pointer:
      'Interim relief turns on a prima facie case, the balance of convenience and irreparable harm.',
  },
  {
    names: ['prospective overruling', 'prospective effect'],
    what: 'A court’s ruling on what the law means normally applies to past events too, but under prospective overruling the Supreme Court may confine it to the future.',
    why: 'The doctrine protects dealings that were settled in reliance on the old view, and is used only as an exception.',
    pointer: 'Prospective overruling was first applied in India in Golak Nath.',
  },
  {
    names: ['contempt of court'],
    what: 'Contempt of court is the wilful disobedience of a court’s order, or conduct that lowers its authority or obstructs justice.',
    why: 'The power to punish it makes judgments effective, but must be used sparingly so that fair criticism of judges stays free.',
    pointer:
      'Disobeying an order is civil contempt, whereas scandalising the court is criminal contempt.',
  },
  {
    names: ['Supreme Court'],
    generic: true,
    issuer: true,
    what: 'The Supreme Court is India’s final court of appeal and the guardian of the Constitution, which people may also approach directly to enforce their fundamental rights.',
    why: 'The law that it declares binds every other court, so one ruling settles the point for all similar cases.',
    pointer:
      'Only the reasoning that is necessary to a decision binds, whereas passing remarks are merely persuasive.',
  },
  {
    names: [
      'divorce',
      'alimony',
      'Hindu Marriage Act',
      'Hindu Succession Act',
      'personal law',
      'Family Court',
      'matrimonial',
    ],
    sector: true,
    what: 'Marriage, divorce and inheritance in India are governed mostly by the personal law of each religion, and disputes go to Family Courts that try conciliation first.',
    why: 'Courts read personal laws in the light of equality and dignity, particularly to protect dependent wives and children.',
    pointer:
      'The criminal procedure code’s remedy of maintenance is open to wives of every religion.',
  },
  {
    names: ['legal aid', 'legal services', 'access to justice', 'Tele-Law', 'Nyaya Bandhu'],
    sector: true,
    what: 'The Constitution directs the State to provide free legal aid, which legal services authorities deliver from the Supreme Court down to the taluk.',
    why: 'Rights mean little to those who cannot afford a lawyer, so the Supreme Court treats legal aid as part of a fair trial.',
    pointer:
      'Women, children and members of Scheduled Castes and Tribes get free legal aid whatever their income.',
  },
  {
    names: [
      'courts',
      'district court',
      'judiciary',
      'judicial',
      'judges',
      'pendency',
      'Law and Justice',
    ],
    sector: true,
    generic: true,
    what: 'India has a single integrated judiciary, with the Supreme Court above the High Courts, which control the district courts.',
    why: 'Crores of cases are pending, most of them in the district courts, so judges, buildings and procedure decide whether people get justice in time.',
    pointer:
      'The law declared by the Supreme Court binds all courts, but High Courts are not under its administrative control.',
  },
];
