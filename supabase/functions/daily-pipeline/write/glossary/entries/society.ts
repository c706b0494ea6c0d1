import type { GlossaryEntry } from '../entry.ts';

export const SOCIETY: GlossaryEntry[] = [
  {
    names: ['Jan Arogya Yojana', 'PM-JAY', 'PMJAY'],
    what: 'Ayushman Bharat Pradhan Mantri Jan Arogya Yojana (PM-JAY) gives eligible families publicly funded, cashless cover for hospital treatment at empanelled hospitals.',
    why: 'Hospital bills push many households into debt, so PM-JAY is a main part of India’s effort towards universal health coverage.',
    pointer:
      'PM-JAY covers hospital care per family, not per person, and sets no cap on family size.',
  },
  {
    names: ['Ayushman Bharat Digital Mission', 'ABDM', 'ABHA'],
    what: 'The Ayushman Bharat Digital Mission gives people a digital health account and links their medical records across hospitals, laboratories and doctors.',
    why: 'Portable records can improve continuity of care, and because health data is sensitive, sharing them rests on the patient’s consent.',
    pointer:
      'An ABHA number is a digital health identity and gives no insurance, unlike PM-JAY; the National Health Authority runs both.',
  },
  {
    names: ['National Health Mission'],
    ambiguousNames: ['NHM'],
    context: /health/i,
    what: 'The National Health Mission is the centrally sponsored programme that supports States in strengthening rural and urban public health services.',
    why: 'Public health is a State subject, so the National Health Mission is the Centre’s main lever on primary care, maternal health and disease control.',
    pointer:
      'The National Health Mission is centrally sponsored, and public health is a State subject.',
  },
  {
    names: ['Central Drugs Standard Control Organisation', 'CDSCO', 'Drugs and Cosmetics Act'],
    what: 'The Central Drugs Standard Control Organisation (CDSCO) is the national regulator that approves new drugs, clinical trials and imports of medicines.',
    why: 'The CDSCO shares enforcement with State regulators, who license most manufacture and sale, so the quality of medicines depends on both.',
    pointer:
      'The CDSCO approves new drugs under the health ministry, whereas the NPPA controls their prices.',
  },
  {
    names: ['National Pharmaceutical Pricing Authority', 'NPPA', 'DPCO'],
    what: 'The National Pharmaceutical Pricing Authority (NPPA) fixes ceiling prices for essential medicines and monitors other drug prices under the Drugs (Prices Control) Order.',
    why: 'Medicines are a large part of what households spend on health, so price control must balance affordability against steady supply.',
    pointer:
      'The NPPA comes under the Department of Pharmaceuticals, not the health ministry, and price control rests on the Essential Commodities Act.',
  },
  {
    names: ['Janaushadhi', 'Jan Aushadhi', 'PMBJP'],
    what: 'The Pradhan Mantri Bhartiya Janaushadhi Pariyojana sells quality-tested generic medicines at low prices through dedicated outlets called Jan Aushadhi Kendras.',
    why: 'Generic medicines have the same active ingredients as costlier brands, so wider use of them cuts households’ out-of-pocket spending on health.',
    pointer:
      'The Janaushadhi scheme belongs to the Department of Pharmaceuticals, not the health ministry.',
  },
  {
    names: ['Food Safety and Standards Authority of India', 'FSSAI'],
    what: 'The Food Safety and Standards Authority of India (FSSAI) is the statutory body under the health ministry that sets food standards and licenses food businesses.',
    why: 'FSSAI’s rules on adulteration, labelling and claims protect public health, and are enforced largely by State food safety officers.',
    pointer:
      'The FSSAI is a statutory body under the health ministry, not the food processing or consumer affairs ministry.',
  },
  {
    names: ['Poshan Abhiyaan', 'Mission Poshan', 'Saksham Anganwadi', 'Poshan Tracker'],
    what: 'Mission Saksham Anganwadi and Poshan is the Centre’s nutrition programme for young children, adolescent girls, and pregnant and nursing women, delivered through anganwadi centres.',
    why: 'Poor nutrition in early life causes stunting and anaemia, with lasting harm to health, learning and earnings.',
    pointer:
      'Stunting is low height for age and wasting is low weight for height; the nutrition mission belongs to the women and child development ministry.',
  },
  {
    names: ['Beti Bachao Beti Padhao', 'Matru Vandana Yojana', 'PMMVY'],
    ambiguousNames: ['Mission Shakti'],
    context: /women/i,
    what: 'Mission Shakti is the umbrella scheme for women, with a Sambal arm for safety and a Samarthya arm for empowerment.',
    why: 'Mission Shakti brings together One Stop Centres, Beti Bachao Beti Padhao and maternity benefits, so that support follows women through each stage of life.',
    pointer:
      'Beti Bachao Beti Padhao gives no cash to individuals, and is distinct from the Sukanya Samriddhi savings scheme.',
  },
  {
    names: ['National Education Policy'],
    ambiguousNames: ['NEP'],
    context: /education/i,
    generic: true,
    what: 'The National Education Policy (NEP) is the framework for reforming education, stressing foundational literacy, teaching in the mother tongue and flexible, multidisciplinary degrees.',
    why: 'Education is on the Concurrent List, so the National Education Policy takes effect only as far as both the Centre and the States act on it.',
    pointer:
      'The National Education Policy is not a statute, and education is on the Concurrent List.',
  },
  {
    names: ['Samagra Shiksha'],
    what: 'Samagra Shiksha is the centrally sponsored scheme that supports school education as a whole, from pre-school to the senior secondary stage.',
    why: 'Samagra Shiksha is the main channel of central funds to States for carrying out the Right to Education Act and improving government schools.',
    pointer:
      'Samagra Shiksha is centrally sponsored and runs from pre-school to senior secondary, but not to higher education.',
  },
  {
    names: ['Kaushal Vikas Yojana', 'PMKVY', 'Skill India Mission'],
    what: 'The Pradhan Mantri Kaushal Vikas Yojana (PMKVY), part of the Skill India Mission, funds short-term training and certifies skills that workers already have.',
    why: 'Few Indian workers have formal vocational training, so skilling that leads to jobs is central to gaining from a young population.',
    pointer:
      'PMKVY belongs to the skill development ministry, and certifies prior learning as well as fresh training.',
  },
  {
    names: ['Apprenticeship Promotion Scheme', 'Apprenticeship Training Scheme'],
    ambiguousNames: ['NAPS'],
    what: 'The Centre’s apprenticeship schemes pay part of the stipend of young people who train on the job with an employer under the Apprentices Act.',
    why: 'Apprenticeships teach the skills that employers really use, which narrows the gap between formal education and employability.',
    pointer:
      'The apprenticeship promotion scheme belongs to the skills ministry, whereas the apprenticeship training scheme belongs to the education ministry.',
  },
  {
    names: ['PM Vishwakarma'],
    what: 'PM Vishwakarma is a central scheme that gives artisans in traditional trades training, toolkits, collateral-free loans and help with marketing.',
    why: 'Most artisans work informally with their hands and simple tools, and PM Vishwakarma aims to link them to formal credit and wider markets.',
    pointer:
      'PM Vishwakarma is a Central Sector Scheme for traditional artisans, whereas PM SVANidhi is for street vendors.',
  },
  {
    names: ['SVANidhi'],
    what: 'PM SVANidhi is a micro-credit scheme that gives street vendors collateral-free working capital loans, with larger loans after timely repayment.',
    why: 'PM SVANidhi helps vendors to build a credit history and adopt digital payments, reducing their reliance on costly informal lenders.',
    pointer:
      'PM SVANidhi gives street vendors loans without collateral, not grants, and comes from the housing and urban affairs ministry.',
  },
  {
    names: [
      'Jeevan Jyoti Bima Yojana',
      'PMJJBY',
      'Suraksha Bima Yojana',
      'PMSBY',
      'Atal Pension Yojana',
      'Jan Suraksha',
    ],
    what: 'The Jan Suraksha schemes are the Jeevan Jyoti Bima Yojana for life cover, the Suraksha Bima Yojana for accident cover and the Atal Pension Yojana.',
    why: 'The Jan Suraksha schemes use bank accounts and small contributions to extend social security to people who work in the unorganised sector.',
    pointer:
      'Jeevan Jyoti covers death from any cause, whereas Suraksha Bima covers only accidents.',
  },
  {
    names: ['Employees Provident Fund', 'EPFO'],
    what: 'The Employees’ Provident Fund Organisation (EPFO) is the statutory body under the labour ministry that runs provident fund, pension and insurance schemes for organised-sector workers.',
    why: 'The EPFO holds the main retirement savings of salaried workers, and its enrolment is read as a sign of formal job creation.',
    pointer:
      'The EPFO is a statutory body under the labour ministry, while workers’ medical cover comes from the separate ESIC.',
  },
  {
    names: ['e-Shram', 'eShram'],
    what: 'The e-Shram portal is the labour ministry’s national database of unorganised workers, including migrant, gig and platform workers.',
    why: 'Most Indian workers have no employer-based social security, and registering them on e-Shram is a first step to linking them with welfare schemes.',
    pointer:
      'The e-Shram portal is the labour ministry’s register of unorganised workers, including gig workers.',
  },
  {
    names: [
      'Particularly Vulnerable Tribal Group',
      'PVTG',
      'JANMAN',
      'Janjati Adivasi Nyaya Maha Abhiyan',
    ],
    what: 'Particularly Vulnerable Tribal Groups (PVTGs) are tribal communities identified by low literacy, a stagnant or falling population, pre-agricultural technology and a subsistence economy.',
    why: 'General schemes often miss the remote settlements of PVTGs, so the PM-JANMAN mission was designed to bring them housing, water, roads and health care.',
    pointer:
      'Particularly vulnerable tribal groups are an administrative category, not a constitutional one, and Odisha has the most of any State.',
  },
  {
    names: ['Eklavya Model Residential School', 'EMRS'],
    what: 'Eklavya Model Residential Schools are free boarding schools for Scheduled Tribe children in tribal-majority areas, funded by the Ministry of Tribal Affairs.',
    why: 'Eklavya schools aim to close the gap in access to good education that distance and poverty create for tribal children.',
    pointer: 'Eklavya schools belong to the tribal affairs ministry, not the education ministry.',
  },
  {
    names: ['Dharti Aaba', 'DAJGUA', 'DA-JGUA'],
    what: 'The Dharti Aaba Janjatiya Gram Utkarsh Abhiyan pools the schemes of many ministries to fill gaps in infrastructure, health, education and livelihoods in tribal villages.',
    why: 'The Dharti Aaba mission follows a saturation approach, which seeks to cover every eligible household in a chosen village.',
    pointer:
      'Dharti Aaba covers tribal villages in general, whereas PM-JANMAN is for particularly vulnerable tribal groups.',
  },
  {
    names: ['Van Dhan', 'VDVK', 'TRIFED', 'Janjatiya Vikas Mission', 'PMJVM'],
    what: 'Van Dhan Vikas Kendras are clusters of tribal self-help groups that process and sell forest produce, supported by the tribal marketing federation TRIFED.',
    why: 'Minor forest produce is a main source of cash for forest dwellers, so adding value locally keeps more of its price with the gatherers.',
    pointer:
      'Van Dhan is implemented through TRIFED, and concerns minor forest produce, not timber.',
  },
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
    names: ['Swachh Bharat Mission'],
    ambiguousNames: ['SBM'],
    what: 'The Swachh Bharat Mission is the national sanitation programme, with rural and urban arms, for ending open defecation and managing solid and liquid waste.',
    why: 'Better sanitation reduces disease and improves women’s safety, but depends on lasting changes in behaviour as much as on building toilets.',
    pointer:
      'Swachh Bharat’s rural arm belongs to the Jal Shakti ministry, and its urban arm to the housing and urban affairs ministry.',
  },
  {
    names: ['Atal Mission for Rejuvenation and Urban Transformation', 'AMRUT'],
    what: 'The Atal Mission for Rejuvenation and Urban Transformation (AMRUT) funds water supply, sewerage and the revival of water bodies in towns and cities.',
    why: 'Cities are growing faster than their basic services, and most municipal bodies lack the revenue to build such networks on their own.',
    pointer:
      'AMRUT covers urban water and sewerage, whereas the Jal Jeevan Mission covers rural homes.',
  },
  {
    names: ['Population Census', 'Census of India', 'Census Act'],
    ambiguousNames: ['Census'],
    context: /Registrar\s+General|houselisting|population\s+enumeration/i,
    generic: true,
    what: 'The Census is the complete count of India’s population, a Union subject, conducted by the Registrar General and Census Commissioner under the home ministry.',
    why: 'Census data underpins the drawing of constituencies, the reservation of seats, the sharing of funds and the targeting of welfare schemes.',
    pointer:
      'The census is a Union subject, conducted by the Registrar General under the home ministry, not the statistics ministry.',
  },
  {
    names: ['Unique Identification Authority of India', 'UIDAI', 'Aadhaar'],
    generic: true,
    what: 'Aadhaar is a biometric-based identity number for residents, issued by the statutory Unique Identification Authority of India, and is not proof of citizenship.',
    why: 'Aadhaar underpins the delivery of subsidies and customer verification, and its use raises questions of privacy and exclusion.',
    pointer: 'The UIDAI is statutory, and Aadhaar proves identity but not citizenship.',
  },
  {
    names: ['Archaeological Survey of India'],
    ambiguousNames: ['ASI'],
    context: /monument/i,
    what: 'The Archaeological Survey of India (ASI), under the Ministry of Culture, carries out excavations and conserves monuments and sites of national importance.',
    why: 'The Constitution directs the State to protect monuments of national importance, and the law restricts construction around those in the ASI’s care.',
    pointer:
      'The ASI comes under the culture ministry and protects monuments of national importance, while States protect others.',
  },
  {
    names: [
      'Right to Education Act',
      'Right of Children to Free and Compulsory Education',
      'RTE Act',
      'Article 21A',
      'Article 21-A',
    ],
    what: 'The Right to Education Act gives effect to children’s fundamental right to free and compulsory elementary education.',
    why: 'The Right to Education Act sets standards for schools and teachers, and requires most private schools to keep a share of seats for disadvantaged children.',
    pointer:
      'The fundamental right to education covers ages six to fourteen, while early childhood care is a Directive Principle.',
  },
  {
    names: ['Centralised Public Grievance Redress and Monitoring System', 'CPGRAMS'],
    what: 'The Centralised Public Grievance Redress and Monitoring System (CPGRAMS) is the online portal on which citizens lodge and track complaints about government services.',
    why: 'Time limits and appeals on CPGRAMS make departments answerable for service delivery, though closing a complaint does not always mean resolving it.',
    pointer:
      'CPGRAMS is run by the administrative reforms department, and does not take up RTI or court matters.',
  },
];
