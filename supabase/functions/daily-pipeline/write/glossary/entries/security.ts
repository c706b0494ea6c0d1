import type { GlossaryEntry } from '../entry.ts';

export const SECURITY: GlossaryEntry[] = [
  {
    names: ['Defence Research and Development Organisation', 'DRDO'],
    generic: true,
    what: 'The Defence Research and Development Organisation (DRDO) is the defence ministry’s research arm, which develops missiles, radars and other military systems.',
    why: 'India is among the largest importers of arms, so DRDO designs that reach production reduce its dependence on foreign suppliers.',
    pointer: 'A cruise missile is powered throughout its flight and a ballistic missile is not.',
  },
  {
    names: [
      'Defence Acquisition Council',
      'Defence Acquisition Procedure',
      'Acceptance of Necessity',
    ],
    ambiguousNames: ['DAC'],
    what: 'The Defence Acquisition Council, chaired by the Defence Minister, is the defence ministry’s top body for deciding on major purchases for the armed forces.',
    why: 'The Council’s acceptance of necessity begins a purchase and is not a contract, and the rules favour equipment designed and made in India.',
    pointer:
      'The Defence Acquisition Council is chaired by the Defence Minister, and its Acceptance of Necessity starts a purchase but is not a contract.',
  },
  {
    names: [
      'joint military exercise',
      'Special Forces Exercise',
      'maritime exercise',
      'naval exercise',
      'bilateral exercise',
      'military exercise',
      'joint exercise',
    ],
    ambiguousNames: ['exercise'],
    context: /interoperability/i,
    what: 'A joint exercise is planned training in which armed forces practise operations together and learn one another’s procedures.',
    why: 'Exercises with other countries build the ability to act together in conflict or disaster relief, and signal strategic trust without a formal alliance.',
    pointer:
      'Exercises are asked as pairs, so learn each name with its partner country and its service.',
  },
  {
    names: ['Unlawful Activities Prevention Act', 'UAPA'],
    what: 'The Unlawful Activities (Prevention) Act (UAPA) is India’s main anti-terror law, under which organisations and individuals can be designated as terrorists.',
    why: 'The UAPA is the basis for freezing the funds of those on United Nations terror lists, and it allows longer detention and stricter bail than ordinary law.',
    pointer:
      'The UAPA allows individuals, and not only organisations, to be designated as terrorists.',
  },
  {
    names: [
      'Narcotic Drugs and Psychotropic Substances',
      'NDPS',
      'Narcotics Control Bureau',
      'narcotics',
      'Narco',
      'drug trafficking',
    ],
    ambiguousNames: ['NCB'],
    what: 'The Narcotic Drugs and Psychotropic Substances (NDPS) Act bans such drugs except for medical and scientific use, and the Narcotics Control Bureau coordinates its enforcement.',
    why: 'Penalties under the NDPS Act rise with the quantity involved, and bail is hard to obtain where the quantity is commercial.',
    pointer:
      'Punishment under the narcotics law turns on quantity, and its strict bail conditions apply to commercial quantities.',
  },
  {
    names: ['Left Wing Extremism', 'Naxal', 'Naxalism', 'Maoist'],
    ambiguousNames: ['LWE'],
    what: 'Left-wing extremism is the armed Maoist movement that took root in the forested tribal districts of central and eastern India.',
    why: 'The movement fed on neglect and disputes over land and forests, so the government has paired security operations with roads, services and rehabilitation for those who surrender.',
    pointer:
      'Police and public order are State subjects, so central forces act in support of the States.',
  },
  {
    names: ['PRAHAAR', 'counter terrorism', 'National Investigation Agency', 'terrorism'],
    generic: true,
    what: 'India counters terrorism through a central anti-terror law, the National Investigation Agency and shared intelligence, under a national policy called PRAHAAR.',
    why: 'Terror networks cross State and national borders while policing is a State subject, so prevention depends on agencies acting together and cutting off funds.',
    pointer:
      'The National Investigation Agency can take up a scheduled offence without a State’s consent, unlike the CBI.',
  },
  {
    names: [
      'Financial Action Task Force',
      'FATF',
      'Financial Intelligence Unit',
      'FIU-IND',
      'Egmont Group',
    ],
    what: 'The Financial Action Task Force sets the world’s standards against money laundering, under which India’s Financial Intelligence Unit gathers and analyses reports of suspicious transactions.',
    why: 'Illicit money moves through many accounts and countries, so tracing it depends on sharing such intelligence.',
    pointer:
      'The Financial Intelligence Unit comes under the finance ministry and only analyses, whereas the Enforcement Directorate investigates.',
  },
  {
    names: ['Foreign Contribution Regulation', 'FCRA'],
    what: 'The Foreign Contribution (Regulation) Act requires associations to have registration or prior permission before they accept donations from abroad, and controls how the money is used.',
    why: 'The law aims to keep foreign money from swaying public life, while charities say that it restricts their freedom of association.',
    pointer:
      'Foreign donations are regulated by the home ministry under the FCRA, not by the RBI under FEMA.',
  },
  {
    names: ['Enemy Property'],
    what: 'Enemy property is what was left in India by people who took the nationality of Pakistan or China after the wars with them, and it vests in a Custodian.',
    why: 'The law bars heirs from claiming such property and lets the Centre sell it.',
    pointer: 'The Custodian of Enemy Property works under the home ministry.',
  },
  {
    names: ['Immigration and Foreigners Act', 'e-Visa', 'immigration', 'Overseas Citizen of India'],
    what: 'The entry and stay of foreigners is a Union subject, managed by the home ministry through visas and notified immigration posts at airports, seaports and land borders.',
    why: 'Easier entry helps tourism and business, and has to be balanced against checks for security.',
    pointer:
      'An Overseas Citizen of India holds a lifelong visa, but is a foreign national and cannot vote.',
  },
  {
    names: ['Agnipath', 'Agniveer'],
    what: 'Agnipath is the scheme under which young people join the armed forces as Agniveers for a short term, after which some are kept on in regular service.',
    why: 'The scheme aims at younger forces and a smaller pension bill, and is debated for its effect on experience and on those who leave.',
    pointer:
      'Agnipath covers ranks below officer, and those who leave get a lump sum but no pension.',
  },
  {
    names: [
      'iDEX',
      'Innovations for Defence Excellence',
      'defence production',
      'defence export',
      'Positive Indigenisation List',
    ],
    what: 'India promotes its own defence industry by reserving items for domestic makers, setting aside purchase funds for them and giving startups grants through the iDEX programme.',
    why: 'Home-made equipment keeps supply secure in a crisis, and exports give firms the scale that Indian orders alone cannot.',
    pointer: 'A positive indigenisation list names items that may not be imported after set dates.',
  },
  {
    names: ['Operation Sindoor'],
    what: 'Operation Sindoor was India’s military strike on terrorist camps in Pakistan and Pakistan-occupied Kashmir after the attack on tourists at Pahalgam.',
    why: 'The fighting that followed showed the importance of drones, air defence and joint action by the services, and has shaped defence purchases since.',
    pointer:
      'Operation Sindoor was a military strike, whereas Operation Sindhu evacuated Indians from Iran and Israel.',
  },
  {
    names: ['extradition', 'fugitive', 'INTERPOL', 'Interpol'],
    what: 'Extradition is one country’s surrender of an accused or convicted person to another, usually under a treaty, after police channels such as Interpol have traced them.',
    why: 'Offenders who flee abroad can stall a trial for years, since the courts of the host country must first agree to return them.',
    pointer:
      'An Interpol Red Notice asks police to locate and provisionally arrest a person, and is not itself an arrest warrant.',
  },
  {
    names: [
      'missile',
      'rocket system',
      'guided rocket',
      'BrahMos',
      'Agni',
      'Pinaka',
      'ramjet',
      'air defence',
    ],
    sector: true,
    what: 'India develops its own missiles and guided rockets, mainly through the Defence Research and Development Organisation, and proves them in repeated trials before and after they enter service.',
    why: 'Supplier countries restrict the sale of missile technology, so home-grown systems are the basis of a credible deterrent.',
    pointer:
      'A cruise missile is powered throughout its flight, whereas a ballistic missile is powered only at the start.',
  },
  {
    names: [
      'navy',
      'naval',
      'INS',
      'frigate',
      'submarine',
      'warship',
      'Coast Guard',
      'patrol vessel',
    ],
    sector: true,
    what: 'The Indian Navy and the Coast Guard protect a long coast, island territories and the sea lanes of the Indian Ocean, with ships now mostly built in Indian yards.',
    why: 'Most of India’s trade and oil moves by sea, and building warships at home secures their supply and upkeep.',
    pointer:
      'A ship is launched when it first floats, and commissioned only when it enters service.',
  },
  {
    names: [
      'Central Armed Police Forces',
      'CAPF',
      'BSF',
      'CRPF',
      'CISF',
      'ITBP',
      'border management',
      'Border Roads Organisation',
    ],
    sector: true,
    what: 'India’s land borders are guarded, and the States are helped with internal security, by central armed police forces under the home ministry.',
    why: 'Long borders through mountains, deserts and rivers cannot be sealed by guards alone, so roads, technology and settled border villages matter too.',
    pointer:
      'The BSF guards the Pakistan and Bangladesh borders, the ITBP the China border, and the SSB those with Nepal and Bhutan.',
  },
  {
    names: ['defence', 'army', 'air force', 'armed forces', 'military'],
    sector: true,
    generic: true,
    what: 'India is among the world’s largest military spenders and importers of arms, and its procurement rules now favour equipment designed and made at home.',
    why: 'Salaries and pensions take much of the defence budget, so the share left for new equipment sets the pace of modernisation.',
    pointer:
      'The supreme command of the armed forces is vested in the President, and the Chief of Defence Staff heads the Department of Military Affairs.',
  },
  {
    names: ['police', 'policing', 'crime', 'forensic', 'internal security', 'Home Affairs'],
    sector: true,
    generic: true,
    what: 'Police and public order are State subjects, while criminal law and criminal procedure are in the Concurrent List.',
    why: 'The Centre acts on internal security through national laws, central forces and agencies, and funds, and depends on the States for most policing.',
    pointer:
      'The National Crime Records Bureau compiles only the crimes that the police have registered.',
  },
];
