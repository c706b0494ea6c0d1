import type { Subject } from './subject.ts';

export const SOCIETY: Subject[] = [
  [
    'jan arogya, PM-?JAY, vay vandana',
    'Ayushman Bharat PM-JAY is implemented at the national level by the [National Health Authority|National Medical Commission|Life Insurance Corporation|Quality Council of India].',
  ],
  [
    'CDSCO, drugs rules, clinical trial',
    'New drugs and clinical trials in India are approved by the [CDSCO|ICMR|NPPA|FSSAI].',
  ],
  [
    'poshan, anganwadi',
    'Anganwadi services come under the Ministry of [Women and Child Development|Health and Family Welfare|Panchayati Raj|Rural Development].',
  ],
  [
    'mission shakti',
    'The arm of Mission Shakti that deals with women’s safety is called [Sambal|Samarthya|Vatsalya|Saksham].',
  ],
  [
    'ana?emia',
    'Anaemia Mukt Bharat gives supplements of [iron and folic acid|calcium and vitamin D|iodine and zinc|vitamin A].',
  ],
  [
    'kaushal vikas, PMKVY, skill india',
    'Under Skill India, Recognition of Prior Learning [certifies skills that workers already have|gives school credit for online courses|places graduates with foreign employers|funds study in foreign universities].',
  ],
  [
    'ITI, industrial training, apprentice\\w*',
    'The national regulator of vocational education and training is the [NCVET|AICTE|NCERT|NSDC].',
  ],
  [
    'EPFO, provident fund',
    'The Employees’ Provident Fund Organisation comes under the Ministry of [Labour and Employment|Finance|Corporate Affairs|Commerce and Industry].',
  ],
  [
    'e-?shram',
    'The e-Shram portal is a national database of [unorganised workers|government pensioners|registered factories|recognised trade unions].',
  ],
  [
    'particularly vulnerable, PVTG, janman',
    'The State with the most Particularly Vulnerable Tribal Groups is [Odisha|Jharkhand|Kerala|Chhattisgarh].',
  ],
  [
    'van dhan, VDVK, TRIFED',
    'Van Dhan Vikas Kendras help tribal groups to process and sell [minor forest produce|timber from reserved forests|sand and other minor minerals|milk and dairy products].',
  ],
  [
    'forest rights',
    'Under the Forest Rights Act, the process of deciding claims is begun by the [Gram Sabha|District Collector|forest department|Governor].',
  ],
  [
    'scheduled tribe, tribal',
    'The Scheduled Tribes of a State are first specified by the [President|Governor|State Legislature|Registrar General].',
  ],
  [
    'manual scaveng\\w+, NAMASTE',
    'The NAMASTE scheme is meant for [sanitation workers|urban street vendors|traditional artisans|licensed tourist guides].',
  ],
  [
    'svanidhi',
    'PM SVANidhi gives working capital loans to [street vendors|tenant farmers|fishers|handloom weavers].',
  ],
  [
    'swachh bharat',
    'The rural arm of the Swachh Bharat Mission is run by the Ministry of [Jal Shakti|Rural Development|Panchayati Raj|Health and Family Welfare].',
  ],
  [
    'AMRUT',
    'AMRUT mainly funds urban [water supply and sewerage|metro rail and bus services|housing for the poor|power distribution].',
  ],
  [
    'vibrant village',
    'The Vibrant Villages Programme is run by the Ministry of [Home Affairs|Panchayati Raj|Rural Development|Tribal Affairs].',
  ],
  ['aadhaar', 'An Aadhaar number is proof of [identity|citizenship|State domicile|family income].'],
  [
    '(?<!ulture |ultural )Census',
    'The Census of India is conducted under the Ministry of [Home Affairs|Statistics and Programme Implementation|Health and Family Welfare|Rural Development].',
  ],
  [
    'archaeolog\\w+, ASI, monument',
    'Monuments of national importance are in the care of [the ASI|INTACH|UNESCO|the IGNCA].',
  ],
  ['UNESCO, world heritage', 'UNESCO has its headquarters in [Paris|Geneva|Rome|Vienna].'],
];
