import type { GlossaryEntry } from '../entry.ts';

export const WELFARE: GlossaryEntry[] = [
  {
    names: [
      'National Action for Mechanised Sanitation Ecosystem',
      'manual scavenging',
      'manual scavenger',
    ],
    ambiguousNames: ['NAMASTE'],
    context: /sewer/i,
    what: 'Manual scavenging is banned by law, and the NAMASTE scheme seeks to end hazardous cleaning of sewers and septic tanks through machines, training and safety gear.',
    why: 'Unsafe sanitation work falls mostly on historically oppressed castes, which makes ending it a question of dignity and equality as well as safety.',
    pointer: 'NAMASTE is a joint scheme of the social justice and urban affairs ministries.',
  },
  {
    names: ['Prevention of Atrocities', 'SC/ST Act', 'SC/ST offence'],
    what: 'The Scheduled Castes and Scheduled Tribes (Prevention of Atrocities) Act punishes violence and humiliation directed at these communities, and provides special courts and relief for victims.',
    why: 'The Act gives force to the Constitution’s abolition of untouchability and its promise of equal dignity.',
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
    names: ['Anusuchit Jaati Abhyuday', 'PM-AJAY'],
    what: 'PM-AJAY is the centrally sponsored scheme that funds model villages, livelihood projects and hostels for Scheduled Caste communities.',
    why: 'Villages with large Scheduled Caste populations often lack basic services, so the scheme fills the gaps that other programmes leave in them.',
    pointer:
      'The Adarsh Gram component of PM-AJAY is for Scheduled Caste villages, and is distinct from the model village scheme of MPs.',
  },
  {
    names: ['Support for Marginalised Individuals for Livelihood and Enterprise', 'SMILE'],
    what: 'SMILE is the social justice ministry’s scheme of shelter, health care, education and livelihoods for transgender persons and for people engaged in begging.',
    why: 'The scheme treats destitution as a matter for rehabilitation instead of punishment, and reaches people who often lack the documents that other welfare needs.',
    pointer:
      'SMILE is a Central Sector Scheme with two parts, one for transgender persons and one for people who beg.',
  },
  {
    names: ['Denotified', 'De-notified', 'SEED'],
    ambiguousNames: ['DNT'],
    what: 'Denotified tribes are communities that colonial law branded as criminal, and the SEED scheme offers them and nomadic groups coaching, health cover, livelihoods and housing.',
    why: 'Stigma and a life on the move leave many without documents, so ordinary welfare schemes often miss them.',
    pointer:
      'Denotified tribes are not a constitutional category, and are spread across the SC, ST and OBC lists.',
  },
  {
    names: ['PM-DAKSH'],
    what: 'PM-DAKSH was launched by the social justice ministry to give free skill training to Scheduled Castes, backward classes, denotified tribes and sanitation workers.',
    why: 'People in these groups are often confined to low-paid hereditary work, so training is meant to open other jobs and self-employment.',
    pointer:
      'PM-DAKSH began as a scheme for named disadvantaged groups, and has since been merged with PMKVY.',
  },
  {
    names: ['NSFDC', 'NBCFDC', 'NSKFDC', 'Scheduled Castes Finance and Development Corporation'],
    what: 'The social justice ministry’s finance corporations give low-interest loans for self-employment and education to Scheduled Castes, backward classes and sanitation workers.',
    why: 'Borrowers from these groups often lack the collateral that banks ask for, so concessional credit is a route to owning a business.',
    pointer:
      'The corporations lend through State agencies and banks, and are not-for-profit companies, not statutory bodies.',
  },
  {
    names: [
      'National Commission for Scheduled Castes',
      'NCSC',
      'National Commission for Scheduled Tribes',
      'NCST',
      'National Commission for Backward Classes',
    ],
    what: 'The national commissions for Scheduled Castes, Scheduled Tribes and Backward Classes are constitutional bodies that monitor each group’s safeguards and inquire into complaints.',
    why: 'Each reports to the President, and the government must tell Parliament what it has done about the recommendations.',
    pointer:
      'The commissions have a civil court’s powers of inquiry, but their recommendations do not bind.',
  },
  {
    names: ['Virasat Ka Samvardhan', 'PM VIKAS', 'Jan Vikas Karyakram', 'PMJVK'],
    what: 'The minority affairs ministry supports the notified minorities through PM VIKAS, for skills, enterprise and education, and the Jan Vikas Karyakram, for community infrastructure.',
    why: 'Many minority households depend on traditional crafts and informal work, so training and credit are meant to raise their earnings.',
    pointer:
      'PM VIKAS belongs to the minority affairs ministry, and is distinct from PM Vishwakarma.',
  },
  {
    names: ['Jiyo Parsi'],
    what: 'Jiyo Parsi is a central scheme that pays for fertility treatment, and helps with the care of children and the elderly, in Parsi families.',
    why: 'The Parsis are the smallest of India’s notified minorities, and late marriage and few births have made their numbers fall for decades.',
    pointer:
      'Jiyo Parsi is a Central Sector Scheme of the minority affairs ministry, not the health ministry.',
  },
  {
    names: ['Waqf'],
    what: 'A waqf is property permanently dedicated under Muslim law to a religious or charitable purpose, and supervised by a State board under a central Act.',
    why: 'Waqfs hold a great deal of land, so their regulation sets accountable management against a community’s right to run its religious affairs.',
    pointer: 'A mutawalli manages a waqf, and does not own its property.',
  },
  {
    names: [
      'drug abuse',
      'drug menace',
      'substance abuse',
      'Nasha Mukt',
      'de-addiction',
      'against drugs',
    ],
    what: 'India fights drug abuse by cutting supply under the narcotics law, and by reducing demand through awareness, counselling and treatment.',
    why: 'The country lies between two large opium-growing regions and also faces a rise in synthetic drugs, so enforcement alone cannot protect the young.',
    pointer:
      'The Narcotics Control Bureau comes under the home ministry, whereas reducing demand falls to the social justice ministry.',
  },
  {
    names: ['transgender', 'LGBTQ', 'LGBTQIA', 'LGBTQAI', 'queer', 'same-sex'],
    sector: true,
    what: 'The Supreme Court has recognised transgender persons’ identity and decriminalised same-sex relations, and a central Act forbids discrimination against transgender persons.',
    why: 'Same-sex unions still have no legal status, so access to rations, bank accounts and health care depends largely on administrative measures.',
    pointer:
      'NALSA recognised a third gender and Navtej Johar decriminalised same-sex relations, but Supriyo found no fundamental right to marry.',
  },
  {
    names: [
      'senior citizen',
      'elderly',
      'Vayo Abhyuday',
      'Vayoshri',
      'old age',
      'ageing',
      'geriatric',
    ],
    sector: true,
    what: 'India’s elderly population is growing fast, and the Centre supports it through care homes, assistive devices, pensions and a law that obliges children to maintain their parents.',
    why: 'Families are becoming smaller and most older people have no pension, so the need for public care is rising.',
    pointer:
      'The maintenance law treats anyone aged sixty or more as a senior citizen, and claims go to a tribunal.',
  },
  {
    names: ['disability', 'Divyangjan', 'Divyang', 'PwBD', 'disabled', 'accessibility'],
    sector: true,
    what: 'Indian law gives persons with disabilities rights to equality, accessibility and reasonable accommodation, with reservation in public jobs and higher education.',
    why: 'What excludes people with disabilities is often a barrier in buildings, websites or rules, so courts look at what a person can do with support.',
    pointer:
      'Reservation needs a benchmark disability, whereas reasonable accommodation is owed to every person with a disability.',
  },
  {
    names: ['minority community', 'Minority Affairs', 'minorities welfare', 'Haj'],
    sector: true,
    what: 'The Constitution protects the right of religious and linguistic minorities to keep their culture and to run their own educational institutions.',
    why: 'The Centre notifies which religious communities count as minorities at the national level, and its welfare schemes follow that list.',
    pointer:
      'The notified minorities are Muslims, Christians, Sikhs, Buddhists, Parsis and Jains, and their national commission is statutory.',
  },
  {
    names: ['Scheduled Caste', 'backward class', 'OBC', 'marginalised', 'Social Justice', 'caste'],
    sector: true,
    generic: true,
    what: 'The Constitution abolishes untouchability and directs the State to promote the education and economic interests of Scheduled Castes and other weaker sections.',
    why: 'Caste still shapes who owns land and gets good work, so reservation is backed by scholarships, credit and protective laws.',
    pointer:
      'The President first notifies the Scheduled Castes of each State, and only Parliament can change the list.',
  },
];
