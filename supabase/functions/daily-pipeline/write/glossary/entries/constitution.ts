import type { GlossaryEntry } from '../entry.ts';

export const CONSTITUTION: GlossaryEntry[] = [
  {
    names: ['Article 14 of the Constitution'],
    ambiguousNames: ['Article 14'],
    context: /constitution/i,
    what: 'Article 14 of the Constitution guarantees every person equality before the law and the equal protection of the laws.',
    why: 'Article 14 permits reasonable classification but forbids arbitrariness, which makes it a common ground for challenging both laws and executive action.',
    pointer:
      'The right to equality protects every person, not only citizens, and permits reasonable classification but not arbitrariness.',
  },
  {
    names: ['Article 15 of the Constitution'],
    ambiguousNames: ['Article 15'],
    context: /constitution/i,
    what: 'Article 15 of the Constitution bars the State from discriminating against citizens on grounds only of religion, race, caste, sex or place of birth.',
    why: 'Article 15 also allows special provisions for women, children and disadvantaged groups, and so is the basis of reservation in education.',
    pointer:
      'The bar on discrimination protects only citizens, and names religion, race, caste, sex and place of birth, but not residence.',
  },
  {
    names: ['Article 16 of the Constitution'],
    ambiguousNames: ['Article 16'],
    context: /constitution/i,
    what: 'Article 16 of the Constitution guarantees citizens equality of opportunity in matters of employment and appointment under the State.',
    why: 'Article 16 requires fair recruitment to public posts, while allowing reservation for backward classes that are not adequately represented in them.',
    pointer:
      'Reservation in public jobs rests on an enabling provision, which is separate from the one for admissions.',
  },
  {
    names: ['Article 19 of the Constitution'],
    ambiguousNames: ['Article 19'],
    context: /constitution/i,
    what: 'Article 19 of the Constitution guarantees citizens the freedoms of speech, assembly, association, movement, residence and occupation.',
    why: 'The freedoms in Article 19 can be limited only by a law that imposes reasonable restrictions on grounds listed in the Constitution itself.',
    pointer:
      'The six freedoms belong only to citizens, and can be restricted only by law on the grounds that the Constitution lists.',
  },
  {
    names: ['Article 21 of the Constitution'],
    ambiguousNames: ['Article 21'],
    context: /constitution/i,
    what: 'Article 21 of the Constitution protects every person’s life and personal liberty, which can be taken away only by a fair procedure established by law.',
    why: 'The Supreme Court has read dignity, privacy, livelihood, a speedy trial and a clean environment into Article 21.',
    pointer:
      'Life and personal liberty are guaranteed to non-citizens too, and since Maneka Gandhi any procedure that limits them must be fair and reasonable.',
  },
  {
    names: ['Article 22 of the Constitution'],
    ambiguousNames: ['Article 22'],
    context: /constitution/i,
    what: 'Article 22 of the Constitution entitles an arrested person to be told the grounds of arrest, to consult a lawyer and to be produced promptly before a magistrate.',
    why: 'Article 22 guards against arbitrary arrest, and a breach of its safeguards can make the arrest and the custody that follows unlawful.',
    pointer:
      'The right to be produced before a magistrate after arrest does not extend to enemy aliens or to preventive detention.',
  },
  {
    names: ['Article 32 of the Constitution'],
    ambiguousNames: ['Article 32'],
    context: /constitution/i,
    generic: true,
    what: 'Article 32 of the Constitution lets a person go directly to the Supreme Court for a writ to enforce a fundamental right.',
    why: 'The remedy under Article 32 is itself a fundamental right, and is the route for much public interest litigation.',
    pointer:
      'The Supreme Court’s writ remedy is for fundamental rights, whereas High Courts can issue writs for other legal rights too.',
  },
  {
    names: ['Article 142 of the Constitution'],
    ambiguousNames: ['Article 142'],
    context: /constitution/i,
    what: 'Article 142 of the Constitution empowers the Supreme Court to pass any order needed to do complete justice in a case before it.',
    why: 'Article 142 lets the Court fill gaps in the law, and its limits are central to the debate on the separation of powers.',
    pointer:
      'The constitutional power to do complete justice belongs to the Supreme Court alone, not to the High Courts.',
  },
  {
    names: ['Article 226 of the Constitution'],
    ambiguousNames: ['Article 226'],
    context: /constitution/i,
    generic: true,
    what: 'Article 226 of the Constitution empowers High Courts to issue writs to enforce fundamental rights and for any other purpose.',
    why: 'Article 226 reaches ordinary legal rights as well as fundamental ones, which makes it the main route for judicial review of administrative action.',
    pointer:
      'A High Court’s writ power is wider than the Supreme Court’s, but is not itself a fundamental right.',
  },
  {
    names: ['basic structure doctrine', 'basic structure of the Constitution'],
    ambiguousNames: ['basic structure'],
    context: /constitutional\s+amendment|Kesavananda/i,
    what: 'The basic structure doctrine, laid down in the Kesavananda Bharati case, holds that Parliament cannot amend away the Constitution’s essential features.',
    why: 'The basic structure doctrine lets courts strike down constitutional amendments that damage features such as democracy, secularism, federalism and judicial review.',
    pointer:
      'The basic structure doctrine comes from Kesavananda Bharati, and the phrase appears nowhere in the Constitution.',
  },
  {
    names: ['Directive Principles', 'Article 39'],
    what: 'The Directive Principles of State Policy are the Constitution’s social and economic goals for governments, which no court can enforce directly.',
    why: 'The Directive Principles guide law-making, and courts read them in harmony with fundamental rights when they judge whether a law is reasonable.',
    pointer:
      'Directive Principles cannot be enforced in court, and Minerva Mills made their balance with fundamental rights part of the basic structure.',
  },
  {
    names: [
      'Seventh Schedule of the Constitution',
      'Seventh Schedule to the Constitution',
      'Union List',
      'Concurrent List',
      'legislative competence',
      'List II',
      'List III',
    ],
    ambiguousNames: ['Seventh Schedule'],
    generic: true,
    what: 'The Seventh Schedule of the Constitution divides subjects of law-making between Parliament and the States through the Union, State and Concurrent Lists.',
    why: 'A law outside a legislature’s subjects is invalid, and in a conflict on a concurrent subject the central law generally prevails.',
    pointer:
      'Residuary powers lie with Parliament, and a law that strays into another list is tested by its pith and substance.',
  },
  {
    names: ['Constitution Bench'],
    generic: true,
    what: 'A Constitution Bench is a Supreme Court bench of at least five judges, formed to decide a substantial question about the meaning of the Constitution.',
    why: 'A Constitution Bench’s ruling binds all smaller benches and every other court, and only a larger bench can overrule it.',
    pointer:
      'A Constitution Bench needs at least five judges, and its ruling binds every smaller bench.',
  },
  {
    names: ['natural justice'],
    generic: true,
    what: 'The principles of natural justice require that a person be heard before a decision goes against them, and that the decision-maker be free of bias.',
    why: 'Natural justice binds administrators and regulators as well as courts, and an order made in breach of it can be set aside.',
    pointer:
      'Natural justice has two classic rules, against bias and for a fair hearing, and binds administrative bodies as well as courts.',
  },
  {
    names: [
      'doctrine of proportionality',
      'proportionality test',
      'test of proportionality',
      'principle of proportionality',
    ],
    ambiguousNames: ['proportionality'],
    context: /fundamental\s+right/i,
    what: 'Proportionality is the test of whether a measure pursues a legitimate aim by suitable and necessary means, without harm that outweighs its benefit.',
    why: 'Courts use proportionality to review limits on fundamental rights, and to set aside penalties that are too harsh for the wrong done.',
    pointer:
      'Proportionality asks whether a milder measure would have served, which is a closer review than Wednesbury unreasonableness.',
  },
  {
    names: ['Preamble to the Constitution', 'Preamble of the Constitution'],
    ambiguousNames: ['Preamble'],
    context: /\bsecular/i,
    what: 'The Preamble to the Constitution declares India a sovereign, socialist, secular, democratic republic, committed to justice, liberty, equality and fraternity.',
    why: 'The Preamble is part of the Constitution and guides its interpretation, though it cannot by itself be enforced in a court.',
    pointer:
      'The Preamble is part of the Constitution, and the words socialist, secular and integrity were added by amendment.',
  },
  {
    names: ['minority educational institution', 'minority institution'],
    what: 'The Constitution gives religious and linguistic minorities the fundamental right to establish and administer educational institutions of their choice.',
    why: 'The State may regulate minority institutions to maintain standards of education, but not in a way that destroys their minority character.',
    pointer:
      'The right to run minority institutions belongs to linguistic as well as religious minorities, and the Constitution does not define a minority.',
  },
  {
    names: ['habeas corpus'],
    what: 'Habeas corpus is the writ by which a court orders that a detained person be brought before it, and freed if the detention is unlawful.',
    why: 'Habeas corpus lies against private persons as well as the State, which makes it the most direct remedy for a loss of personal liberty.',
    pointer: 'Habeas corpus lies against private persons as well as the State.',
  },
  {
    names: ['legitimate expectation'],
    what: 'Legitimate expectation is the principle that a public authority should honour its promises and settled practice unless an overriding public interest requires a change.',
    why: 'Courts use legitimate expectation to test sudden changes of policy for fairness, as part of the rule against arbitrariness.',
    pointer:
      'A legitimate expectation is a ground for judicial review, and not an enforceable right in itself.',
  },
  {
    names: [
      'Citizenship Act',
      'Foreigners Tribunal',
      'Citizenship Amendment Act',
      'Foreigners Act',
    ],
    what: 'The Citizenship Act lays down how Indian citizenship is gained, by birth, descent, registration, naturalisation or incorporation of territory, and how it is lost.',
    why: 'Citizenship decides who may vote and claim certain fundamental rights, and Parliament alone has the power to make law on it.',
    pointer:
      'Citizenship is a Union subject, and an Overseas Citizen of India card does not confer dual citizenship.',
  },
  {
    names: [
      'freedom of speech',
      'free speech',
      'freedom of expression',
      'sedition',
      'hate speech',
      'right to dissent',
    ],
    what: 'The Constitution guarantees citizens the freedom of speech and expression, which includes criticism of the government and may be restricted only by law on listed grounds.',
    why: 'Democracy depends on open dissent, so courts judge words by their effect on a reasonable person and not on the most sensitive.',
    pointer:
      'Public order is a listed ground for restricting speech, whereas public interest is not.',
  },
  {
    names: ['right to privacy'],
    what: 'Privacy is a fundamental right, which the Supreme Court in the Puttaswamy case found in the guarantee of life and personal liberty.',
    why: 'The State may intrude on it only under a law, for a legitimate aim and by means that are proportionate to that aim.',
    pointer:
      'Privacy is not named in the Constitution, and like other fundamental rights it is not absolute.',
  },
  {
    names: ['freedom of religion', 'essential religious practice', 'secularism', 'Madarsa'],
    what: 'The Constitution lets every person profess, practise and propagate a religion, subject to public order, morality and health, and requires the State to treat all faiths equally.',
    why: 'The State may still regulate the secular side of religious bodies, such as their property and standards of education.',
    pointer:
      'Secularism is part of the basic structure, and the right to propagate a religion does not include a right to convert another person.',
  },
  {
    names: [
      'sub-classification',
      'sub-classify',
      'creamy layer',
      'reservation in promotion',
      'Economically Weaker Sections',
    ],
    ambiguousNames: ['reservation'],
    context: /backward\s+class|Scheduled\s+Castes/i,
    what: 'Reservation sets aside seats and public posts for disadvantaged groups, under provisions that the Supreme Court treats as a part of equality and not an exception to it.',
    why: 'The lasting disputes are over who within a group should benefit, and what evidence the State needs.',
    pointer:
      'Indra Sawhney excluded the creamy layer of backward classes, and Davinder Singh allowed States to sub-classify Scheduled Castes.',
  },
  {
    names: [
      'right to property',
      'land acquisition',
      'Article 300A',
      'material resources of the community',
    ],
    what: 'The right to property is no longer a fundamental right, but the Constitution still forbids taking a person’s property except by authority of law.',
    why: 'Courts therefore require a public purpose, a fair procedure and, as a rule, compensation when the State takes private land.',
    pointer:
      'Property is a constitutional right but not a fundamental one, so its remedy lies in the High Court.',
  },
  {
    names: ['Lieutenant Governor', 'National Capital Territory'],
    what: 'Delhi is a Union Territory with an elected Assembly, whose Lieutenant Governor acts on ministers’ advice except where the Constitution or a law gives the office its own discretion.',
    why: 'Power is thus divided between an elected government and the Centre’s appointee, which has led to repeated litigation.',
    pointer: 'Public order, police and land lie outside the powers of the Delhi Assembly.',
  },
  {
    names: ['assent to Bills', 'Governor assent', 'President Rule', 'Article 356', 'Article 200'],
    what: 'A Governor is appointed by the President and acts on the advice of the State’s ministers, except in the few matters that the Constitution leaves to discretion.',
    why: 'Decisions on assent to Bills and on central rule can override an elected legislature, so they are central to disputes over federalism.',
    pointer: 'Bommai held that a proclamation of President’s Rule is open to judicial review.',
  },
  {
    names: ['Uniform Civil Code'],
    what: 'A uniform civil code would apply one law of marriage, divorce, inheritance and adoption to all citizens, in place of the personal laws of each religion.',
    why: 'The idea sets equality, especially for women, against religious freedom and the diversity of custom.',
    pointer:
      'A uniform civil code is a Directive Principle, and States can legislate on it because family law is a concurrent subject.',
  },
  {
    names: ['delegated legislation', 'subordinate legislation', 'ultra vires'],
    what: 'Delegated legislation is the body of rules and regulations that governments and regulators make under powers that an Act gives them.',
    why: 'Courts defer to expert bodies on policy, but strike down a rule that goes beyond its parent Act, violates the Constitution or is manifestly arbitrary.',
    pointer:
      'A legislature may delegate details, but not its essential function of laying down policy.',
  },
  {
    names: [
      'constitutional validity',
      'unconstitutional',
      'fundamental right',
      'judicial review',
      'Constitution',
    ],
    sector: true,
    generic: true,
    what: 'The Constitution is India’s supreme law, and the Supreme Court and the High Courts may strike down any law or official act that conflicts with it.',
    why: 'Judicial review protects rights and the federal balance, but courts test only legality and leave the wisdom of a policy to the government.',
    pointer:
      'A law is presumed to be constitutional, so the burden lies first on the person who challenges it.',
  },
];
