import type { GlossaryEntry } from '../entry.ts';

export const WOMEN_AND_CHILDREN: GlossaryEntry[] = [
  {
    names: [
      'Poshan Abhiyaan',
      'Mission Poshan',
      'Saksham Anganwadi',
      'Poshan Tracker',
      'anganwadi',
      'Suposhit Gram Panchayat',
      'malnutrition',
    ],
    what: 'Mission Saksham Anganwadi and Poshan is the Centre’s nutrition programme for young children, adolescent girls, and pregnant and nursing women, delivered through anganwadi centres.',
    why: 'Poor nutrition in early life causes stunting and anaemia, with lasting harm to health, learning and earnings.',
    pointer:
      'Stunting is low height for age and wasting is low weight for height; the nutrition mission belongs to the women and child development ministry.',
  },
  {
    names: ['Sexual Harassment of Women at Workplace', 'POSH Act', 'SHe-Box'],
    what: 'The law on sexual harassment of women at the workplace requires employers to prevent it, and provides internal and local committees to hear complaints.',
    why: 'The workplace harassment law grew out of the Supreme Court’s Vishaka guidelines, which treated harassment as a violation of equality and dignity.',
    pointer:
      'The workplace harassment law grew out of Vishaka, and has Internal Committees for employers and Local Committees for districts.',
  },
  {
    names: ['Protection of Children from Sexual Offences', 'POCSO'],
    what: 'The Protection of Children from Sexual Offences (POCSO) Act is a gender-neutral law that punishes the sexual abuse of minors and provides for special courts.',
    why: 'The POCSO Act makes reporting compulsory, requires child-friendly procedure and does not recognise a minor’s consent as a defence.',
    pointer:
      'The POCSO Act is gender-neutral, treats a child’s consent as irrelevant and makes reporting mandatory.',
  },
  {
    names: ['Mission Shakti', 'One Stop Centre', 'Women Helpline', 'Shakti Sadan', 'Sakhi Niwas'],
    what: 'Mission Shakti is the Centre’s umbrella scheme for women, whose safety arm runs One Stop Centres and a helpline, and whose empowerment arm funds hostels, crèches and maternity benefits.',
    why: 'A woman facing violence needs police, medical, legal and shelter services together, and few can seek out each one separately.',
    pointer: 'Sambal is Mission Shakti’s arm for safety, and Samarthya its arm for empowerment.',
  },
  {
    names: ['Beti Bachao Beti Padhao', 'BBBP'],
    what: 'Beti Bachao Beti Padhao is the Centre’s campaign against sex-selective abortion and for the survival and education of girls, run as part of Mission Shakti.',
    why: 'A preference for sons has skewed India’s sex ratio at birth, which laws alone cannot mend without a change in attitudes.',
    pointer:
      'Beti Bachao Beti Padhao gives no cash to individuals, and is distinct from the Sukanya Samriddhi savings scheme.',
  },
  {
    names: ['Matru Vandana Yojana', 'PMMVY'],
    what: 'The Pradhan Mantri Matru Vandana Yojana pays a cash maternity benefit to disadvantaged women for their first child, and for a second if it is a girl.',
    why: 'Most working women have no paid leave, so the money makes up part of their lost wages and encourages health check-ups.',
    pointer:
      'Matru Vandana belongs to the women and child development ministry, whereas Janani Suraksha belongs to the health ministry.',
  },
  {
    names: ['Palna', 'creche'],
    what: 'Palna is the part of Mission Shakti that funds day care for young children, mainly in crèches attached to anganwadi centres.',
    why: 'Care of children falls mostly on mothers, so safe and affordable crèches decide whether many women can take up paid work.',
    pointer: 'Palna is open to all mothers, whether or not they are employed.',
  },
  {
    names: [
      'Juvenile Justice',
      'JJ Act',
      'Mission Vatsalya',
      'Central Adoption Resource Authority',
    ],
    what: 'The Juvenile Justice Act covers children who are accused of offences and those who need care, and Mission Vatsalya funds the homes and services that it requires.',
    why: 'The law puts the child’s best interest and rehabilitation first, and treats life in an institution as the last resort.',
    pointer:
      'Juvenile Justice Boards deal with children in conflict with the law, and Child Welfare Committees with those in need of care.',
  },
  {
    names: ['child marriage'],
    what: 'The Prohibition of Child Marriage Act punishes those who arrange or conduct the marriage of a child, and lets the child have it annulled.',
    why: 'Early marriage cuts short a girl’s schooling and endangers her health, and the Supreme Court has stressed prevention over prosecution.',
    pointer:
      'Under the central law a child marriage is generally voidable at the child’s option, and not void from the start.',
  },
  {
    names: ['National Commission for Women'],
    ambiguousNames: ['NCW'],
    what: 'The National Commission for Women is the statutory body that reviews the legal safeguards for women, takes up their complaints and advises the government.',
    why: 'Many women hesitate to go to the police or the courts, so the Commission offers an easier first step and follows up with the authorities.',
    pointer:
      'The National Commission for Women is statutory, not constitutional, and its recommendations do not bind.',
  },
  {
    names: ['Nari Shakti Vandan', 'women reservation'],
    what: 'The Nari Shakti Vandan Adhiniyam is the constitutional amendment that reserves a third of the seats in the Lok Sabha and the State Assemblies for women.',
    why: 'Women hold few seats in legislatures, though reservation has long brought them into panchayats and municipalities in large numbers.',
    pointer:
      'The reservation for women does not extend to the Rajya Sabha or the Legislative Councils.',
  },
  {
    names: ['Domestic Violence', 'dowry'],
    what: 'The law protects women at home through criminal provisions on cruelty and dowry, and through civil orders for protection, residence and maintenance under the Domestic Violence Act.',
    why: 'Abuse within the family is hard to report and prove, so courts must protect victims while guarding against sweeping accusations.',
    pointer:
      'The Domestic Violence Act gives mainly civil remedies, and also covers relationships in the nature of marriage.',
  },
  {
    names: ['human trafficking', 'trafficking in persons'],
    what: 'Human trafficking is the recruiting or moving of people by force or deceit in order to exploit them, and the Constitution expressly forbids it.',
    why: 'Victims are taken across State and national borders while policing is a State subject, so rescue and prosecution depend on coordination.',
    pointer:
      'The right against trafficking and forced labour can be enforced against private persons as well as the State.',
  },
  {
    names: ['women', 'girl', 'gender'],
    sector: true,
    generic: true,
    what: 'The Constitution forbids discrimination on the ground of sex, and lets the State make special provision for women, on which protective laws and schemes rest.',
    why: 'Women’s safety, health and paid work reinforce one another, but policing and delivery lie with the States, so results differ widely across the country.',
    pointer:
      'Equal pay for equal work is a Directive Principle, whereas the bar on sex discrimination is a fundamental right.',
  },
  {
    names: ['child', 'children', 'Child Development'],
    sector: true,
    generic: true,
    what: 'The Constitution lets the State make special provision for children, and separate laws protect them from abuse, labour, early marriage and neglect.',
    why: 'Harm in childhood lasts for life and children can rarely seek help themselves, so the laws place duties on adults and institutions.',
    pointer:
      'The national commission for child rights is a statutory body, and India has ratified the United Nations convention on the subject.',
  },
];
