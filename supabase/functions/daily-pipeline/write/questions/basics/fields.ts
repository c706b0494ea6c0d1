import type { Subject } from './subject.ts';

/** Whole fields, for a topic that has nothing nearer to ask about. */
export const FIELDS: Subject[] = [
  [
    'RBI, banking',
    'The RBI issues directions to banks mainly under the [Banking Regulation Act|Government Securities Act|Negotiable Instruments Act|Insolvency and Bankruptcy Code].',
    'A scheduled bank is one that is listed in a Schedule to the [Reserve Bank of India Act|Banking Regulation Act|Companies Act|Constitution].',
    'The RBI curbs a bank whose capital or asset quality has weakened through [Prompt Corrective Action|open market operations|Ways and Means Advances|variable rate repos].',
    'A customer whose complaint a bank has rejected can take it to the [RBI Ombudsman|Debts Recovery Tribunal|Indian Banks’ Association|Securities Appellate Tribunal].',
    'The RBI gathers its standing instructions on a subject in a [Master Direction|Monetary Policy Report|Financial Stability Report|Weekly Statistical Supplement].',
  ],
  [
    'SEBI',
    'Appeals against SEBI’s orders go first to the [Securities Appellate Tribunal|National Company Law Tribunal|High Court|Ministry of Finance].',
    'Investors lodge complaints with SEBI through [SCORES|ASBA|CPGRAMS|PRAVAAH].',
    'SEBI is a [statutory body|constitutional body|government company|self-regulatory organisation].',
  ],
  [
    'court, judicial',
    'The part of a judgment that binds later courts is its [ratio decidendi|obiter dicta|headnote|dissent].',
    'The smallest bench that may decide a substantial question on the meaning of the Constitution has [five judges|three judges|seven judges|nine judges].',
    'A decision given in ignorance of a binding law or precedent is said to be [per incuriam|res judicata|sub judice|ex parte].',
  ],
  [
    'Bill, parliament',
    'Whether a Bill is a Money Bill is decided by the [Speaker of the Lok Sabha|Prime Minister|President|Finance Minister].',
    'A joint sitting of Parliament can be called to settle a deadlock over [an ordinary Bill|a Money Bill|a constitutional amendment|an impeachment].',
  ],
  [
    'Rules, Regulations',
    'Rules that the Government makes under an Act are a form of [delegated legislation|constitutional amendment|ordinance|judicial precedent].',
  ],
  [
    'export, trade',
    'India’s Foreign Trade Policy is administered by the [DGFT|CBIC|DPIIT|RBI].',
    'Anti-dumping duties in India are recommended by the [DGTR|DGFT|CBDT|CCI].',
  ],
  [
    'statistic, sample survey',
    'The National Sample Survey is conducted by the [National Statistics Office|Labour Bureau|Reserve Bank of India|NITI Aayog].',
  ],
  [
    'farmer, agricultur\\w+',
    'India’s apex body for farm research and education is [ICAR|CSIR|NABARD|APEDA].',
    'The largest number of India’s farm holdings are classed as [marginal|small|semi-medium|medium].',
    'Under the Constitution, agriculture falls under the [State List|Union List|Concurrent List|residuary powers].',
  ],
  [
    'health, healthcare, disease',
    'India’s apex body for biomedical research is [ICMR|CSIR|AIIMS|CDSCO].',
    'Under the Constitution, public health falls under the [State List|Union List|Concurrent List|residuary powers].',
  ],
  [
    'education, school, academic',
    'The right to free and compulsory education covers children aged [six to fourteen|three to six|three to eighteen|six to eighteen].',
    'Under the Constitution, education in general falls under the [Concurrent List|State List|Union List|residuary powers].',
  ],
  [
    'children',
    'The National Commission for Protection of Child Rights is a [statutory body|constitutional body|registered society|court of record].',
  ],
  [
    'forest',
    'The India State of Forest Report is published by the [Forest Survey of India|Botanical Survey of India|Wildlife Institute of India|Survey of India].',
    'The State with the largest area under forest is [Madhya Pradesh|Maharashtra|Chhattisgarh|Mizoram].',
  ],
  [
    'wildlife, species',
    'The Red List of Threatened Species is kept by [IUCN|UNEP|WWF|CITES].',
    'The National Board for Wild Life is chaired by the [Prime Minister|Environment Minister|Cabinet Secretary|President].',
  ],
  [
    'environmental',
    'Eco-sensitive zones are notified under the [Environment (Protection) Act|Wild Life (Protection) Act|National Green Tribunal Act|Biological Diversity Act].',
  ],
  [
    'shipping, maritime, port',
    'The International Maritime Organization has its headquarters in [London|Geneva|Hamburg|Rome].',
    'Under the Constitution, major ports fall under the [Union List|State List|Concurrent List|residuary powers].',
  ],
  [
    'defence, air force, navy, army',
    'The Department of Military Affairs is headed by the [Chief of Defence Staff|Defence Secretary|Army Chief|Cabinet Secretary].',
    'The supreme command of India’s armed forces is vested in the [President|Prime Minister|Defence Minister|Cabinet].',
  ],
  [
    'electricity, power sector',
    'Under the Constitution, electricity falls under the [Concurrent List|State List|Union List|residuary powers].',
  ],
  [
    'food processing',
    'The Centre’s scheme for micro food processing enterprises follows the approach of [One District One Product|One Nation One Ration Card|Per Drop More Crop|Lab to Land].',
    'Standards for food in India are laid down by [FSSAI|APEDA|FCI|ICAR].',
  ],
  ['cotton', 'Cotton grows best in India’s [black soil|laterite soil|desert soil|peaty soil].'],
  [
    'textile',
    'PM MITRA parks are meant for the [textile|leather|electronics|toy] industry.',
    'Technical textiles are those made mainly for their [function|appearance|export value|heritage value].',
  ],
  [
    'urban(?! co), cities, municipal\\w*',
    'The functions that States may give to municipalities are listed in the [Twelfth Schedule|Eleventh Schedule|Seventh Schedule|Ninth Schedule].',
  ],
  [
    'research, biotechnology, scientist',
    'India’s statutory body for funding research across disciplines is [ANRF|CSIR|ICMR|DRDO].',
  ],
  [
    'women',
    'The National Commission for Women is a [statutory body|constitutional body|registered society|court of record].',
  ],
  [
    'senior citizen, pensioner',
    'The Constitution asks the State to give public assistance in old age through the [Directive Principles|Fundamental Rights|Fundamental Duties|Preamble].',
  ],
  [
    'legislature, legislative assembly',
    'A State’s Legislative Council is created or abolished by [Parliament|the Governor|the President|the Election Commission].',
  ],
  [
    'water, river',
    'Tribunals for disputes over inter-State rivers are set up by the [Central Government|Supreme Court|Inter-State Council|Central Water Commission].',
  ],
  [
    'coal',
    'Most of India’s coal lies in rocks of the [Gondwana|Dharwar|Cuddapah|Vindhyan] system.',
    'Most of the coal used in India goes to [power plants|steel plants|cement plants|brick kilns].',
  ],
  [
    'mining, mineral',
    'A District Mineral Foundation is funded by [holders of mining leases|the Finance Commission|the District Collector’s own grants|a cess on exports].',
  ],
  [
    'highway, motor vehicle, road transport',
    'Under the Constitution, national highways fall under the [Union List|State List|Concurrent List|residuary powers].',
  ],
  [
    'railway',
    'Kavach is a system of Indian Railways for [preventing collisions|booking freight|tracking lost luggage|cleaning coaches].',
  ],
  [
    'aviation, airport',
    'The safety of civil aviation in India is regulated by the [DGCA|AERA|AAI|CISF].',
  ],
  [
    'telecom\\w*, broadband',
    'Disputes between telecom operators are decided by [TDSAT|TRAI|NCLAT|APTEL].',
    'BharatNet was set up to bring broadband to [gram panchayats|railway stations|smart cities|border posts].',
  ],
  [
    'treaty, joint statement, bilateral',
    'The power to make laws that give effect to a treaty rests with [Parliament|the State Legislatures|the Supreme Court|the Inter-State Council].',
  ],
  [
    'scheme, yojana',
    'The cost of a Central Sector Scheme is borne by [the Centre alone|the States alone|the Centre and the States|local bodies].',
  ],
];
