import type { GlossaryEntry } from '../entry.ts';

export const TRIBES: GlossaryEntry[] = [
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
    names: ['Dharti Aaba', 'DAJGUA', 'DA-JGUA', 'PMJUGA', 'Janjatiya Unnat Gram Abhiyan'],
    what: 'The Dharti Aaba Janjatiya Gram Utkarsh Abhiyan pools the schemes of many ministries to fill gaps in infrastructure, health, education and livelihoods in tribal villages.',
    why: 'The mission follows a saturation approach, which seeks to cover every eligible household in a chosen village.',
    pointer:
      'Dharti Aaba covers tribal villages in general, whereas PM-JANMAN is for particularly vulnerable tribal groups.',
  },
  {
    names: [
      'Van Dhan',
      'VDVK',
      'TRIFED',
      'Janjatiya Vikas Mission',
      'PMJVM',
      'Minor Forest Produce',
    ],
    what: 'Van Dhan Vikas Kendras are clusters of tribal self-help groups that process and sell forest produce, supported by the tribal marketing federation TRIFED.',
    why: 'Minor forest produce is a main source of cash for forest dwellers, so adding value locally keeps more of its price with the gatherers.',
    pointer:
      'Van Dhan is implemented through TRIFED, and concerns minor forest produce, not timber.',
  },
  {
    names: [
      'Forest Rights Act',
      'Recognition of Forest Rights',
      'forest rights',
      'Community Forest Resource',
    ],
    ambiguousNames: ['FRA'],
    what: 'The Forest Rights Act recognises the individual and community rights of Scheduled Tribes and other traditional forest dwellers over forest land and produce.',
    why: 'Claims under the Act begin with the gram sabha, which gives forest communities a say in conservation and in the diversion of land.',
    pointer:
      'Forest rights claims start in the gram sabha, and the nodal ministry is tribal affairs, not environment.',
  },
  {
    names: ['PESA', 'Extension to Scheduled Areas', 'Fifth Schedule'],
    what: 'The Fifth Schedule provides for governing tribal-majority Scheduled Areas, and the PESA Act extends panchayats to them with wide powers for the gram sabha.',
    why: 'Tribal communities thereby get a say over land, minor forest produce and local customs, though much depends on the rules that each State makes.',
    pointer:
      'The President declares Scheduled Areas, and PESA does not apply to Sixth Schedule areas.',
  },
  {
    names: ['Sixth Schedule', 'autonomous district council', 'autonomous council'],
    what: 'The Sixth Schedule gives tribal areas in Assam, Meghalaya, Tripura and Mizoram elected councils that can make laws on land, forests and custom.',
    why: 'Self-rule within a State protects distinct communities, and has often been the basis of peace accords in the North-East.',
    pointer: 'Nagaland, Manipur and Arunachal Pradesh have no Sixth Schedule areas.',
  },
  {
    names: ['Tribal Freedom Fighter', 'Janjatiya Gaurav', 'Birsa Munda'],
    what: 'Tribal communities rose many times against colonial rule and the loss of their land and forests, as in the Santhal rebellion and Birsa Munda’s movement.',
    why: 'General histories gave these struggles little space, so the Centre funds museums and commemorations to record them.',
    pointer:
      'Janjatiya Gaurav Divas marks the birth of Birsa Munda, whose revolt is known as the Ulgulan.',
  },
  {
    names: ['Adi Karmayogi'],
    what: 'The Adi Karmayogi Abhiyan is the tribal affairs ministry’s campaign to train officials and community volunteers, who help tribal villages to draw up their own plans.',
    why: 'Many schemes fail to reach remote villages, so the campaign works on the people who deliver them instead of adding new benefits.',
    pointer:
      'Adi Karmayogi is about governance in tribal areas, whereas Mission Karmayogi trains civil servants in general.',
  },
  {
    names: ['tribal', 'tribe', 'Scheduled Tribe', 'Adivasi'],
    sector: true,
    what: 'Scheduled Tribes are the communities notified for each State by the President, for whom the Constitution provides reservation and special protection of land and culture.',
    why: 'Many tribal people live in remote forest areas and lag in health, schooling and income, so ministries must set aside funds for their development.',
    pointer:
      'Only Parliament can change a list of Scheduled Tribes, and a community listed in one State may not be listed in another.',
  },
  {
    names: [
      'North East',
      'Northeast',
      'North Eastern',
      'NER',
      'PM-DevINE',
      'Eastern Nagaland',
      'ENPO',
      'territorial authority',
    ],
    sector: true,
    generic: true,
    what: 'The North-East’s eight States are joined to the rest of India by a narrow corridor, and the Constitution gives several of them special provisions for self-rule.',
    why: 'Almost all of the North-East’s boundary is international, so its peace, development and connectivity are also matters of national security.',
    pointer: 'The North Eastern Council is a statutory body, chaired by the Union Home Minister.',
  },
];
