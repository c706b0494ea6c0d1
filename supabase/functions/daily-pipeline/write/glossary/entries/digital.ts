import type { GlossaryEntry } from '../entry.ts';

export const DIGITAL: GlossaryEntry[] = [
  {
    names: ['IndiaAI', 'India AI Mission'],
    what: 'The IndiaAI Mission is the electronics ministry’s programme for artificial intelligence, covering shared computing power, datasets, home-grown models, skills and safety.',
    why: 'Computing power and data are costly, so public support lets Indian start-ups and researchers build tools suited to the country’s languages and needs.',
    pointer:
      'The IndiaAI Mission belongs to the electronics and IT ministry, not NITI Aayog or the science ministry.',
  },
  {
    names: ['Indian Computer Emergency Response Team', 'CERT-In'],
    what: 'The Indian Computer Emergency Response Team (CERT-In) is the national agency, under the Information Technology Act, for responding to cyber security incidents.',
    why: 'Organisations must report cyber incidents to CERT-In, whose alerts and directions help to protect banking, government and other essential services.',
    pointer:
      'CERT-In works under the Information Technology Act and the electronics ministry, not the home ministry.',
  },
  {
    names: ['BHASHINI', 'Bhashini'],
    what: 'Bhashini is the electronics ministry’s platform that uses artificial intelligence to translate speech and text between Indian languages.',
    why: 'Most Indians do not use English, so voice and translation tools decide whether digital public services really reach the people they are meant for.',
    pointer:
      'BHASHINI is a language technology platform of the electronics ministry, not the education ministry.',
  },
  {
    names: ['Digital Public Infrastructure'],
    ambiguousNames: ['DPI'],
    generic: true,
    what: 'Digital public infrastructure means shared, open systems for identity, payments and data exchange, such as Aadhaar, UPI and DigiLocker.',
    why: 'Governments and businesses can both build on digital public infrastructure, which lowers the cost of reaching people, and India offers the model to other countries.',
    pointer:
      'India’s digital public infrastructure has layers for identity, payments and data sharing, each run by different bodies.',
  },
  {
    names: ['Indian Cyber Crime Coordination Centre', 'I4C'],
    what: 'The Indian Cyber Crime Coordination Centre is the home ministry’s hub against cybercrime, which runs the national portal for reporting it.',
    why: 'Policing is a State subject but online fraud crosses borders, so quick coordination among police, banks and telecom firms is needed to stop stolen money moving.',
    pointer:
      'The cyber crime centre comes under the home ministry, whereas CERT-In comes under the electronics ministry.',
  },
  {
    names: ['BharatNet', 'Digital Bharat Nidhi'],
    what: 'BharatNet is the project to bring broadband to gram panchayats, paid for by Digital Bharat Nidhi, the fund for telecom services in underserved areas.',
    why: 'Rural broadband narrows the digital divide by bringing online government services, banking, education and telemedicine to villages.',
    pointer:
      'BharatNet is financed from Digital Bharat Nidhi, formerly the Universal Service Obligation Fund.',
  },
  {
    names: ['Unique Identification Authority of India', 'UIDAI', 'Aadhaar'],
    generic: true,
    what: 'Aadhaar is a biometric-based identity number for residents, issued by the statutory Unique Identification Authority of India, and is not proof of citizenship.',
    why: 'Aadhaar underpins the delivery of subsidies and customer verification, and its use raises questions of privacy and exclusion.',
    pointer: 'The UIDAI is statutory, and Aadhaar proves identity but not citizenship.',
  },
  {
    names: ['Digital Personal Data Protection', 'DPDP'],
    what: 'The Digital Personal Data Protection Act sets the duties of those who process people’s digital data and the rights of the people concerned.',
    why: 'The data protection law builds on the fundamental right to privacy, resting on consent and on penalties imposed by a Data Protection Board.',
    pointer:
      'The data principal is the individual and the data fiduciary decides how the data is used; the law covers only digital personal data.',
  },
  {
    names: ['Information Technology Act', 'Intermediary Guidelines', 'IT Rules'],
    ambiguousNames: ['IT Act'],
    what: 'The Information Technology Act is India’s basic law on electronic records, cyber offences and the liability of online intermediaries.',
    why: 'Online platforms are shielded from liability for users’ content only if they observe due diligence, so rules under the Act shape both safety and free speech.',
    pointer:
      'An intermediary’s safe harbour is conditional on due diligence, and Shreya Singhal is the leading case on online speech.',
  },
  {
    names: ['BharatGen', 'Bharat GenAI'],
    what: 'BharatGen is a publicly funded project, led by IIT Bombay, to build artificial intelligence models that handle text, speech and images in Indian languages.',
    why: 'Foreign models learn mostly from English, so home-grown ones serve more Indians and keep a key technology under national control.',
    pointer: 'BharatGen builds foundation models, whereas BHASHINI is a platform for translation.',
  },
  {
    names: ['Sanchar Saathi', 'Chakshu'],
    what: 'Sanchar Saathi is the telecom department’s portal and app on which people can report suspect calls, block lost phones and check the connections in their name.',
    why: 'Most online fraud begins with a call or message, so reports from the public help to cut off the numbers and handsets used.',
    pointer:
      'Chakshu is for reporting suspected fraud, whereas money already lost is reported on the home ministry’s cyber crime portal.',
  },
  {
    names: ['Open Network for Digital Commerce', 'ONDC'],
    what: 'The Open Network for Digital Commerce is a set of common standards through which a buyer on one app can order from a seller on another.',
    why: 'An open network lets small sellers be found without depending on one large platform and its fees.',
    pointer: 'ONDC is a network promoted by DPIIT, and is not itself a shopping app.',
  },
  {
    names: ['data centre'],
    what: 'Data centres are buildings full of computers that store data and run cloud services and artificial intelligence for others.',
    why: 'Having them in India keeps data within its laws and draws investment, but they use a great deal of electricity and water for cooling.',
    pointer:
      'The capacity of a data centre is stated in megawatts of power, not in the data that it holds.',
  },
  {
    names: ['online gaming', 'online money game'],
    what: 'India’s online gaming law promotes e-sports and social games, and bans online games that are played for money, along with advertisements and payments for them.',
    why: 'The ban answers concerns about addiction, debt and money laundering, and has raised questions about the freedom of trade and the powers of the States.',
    pointer: 'The ban on online money games applies whether they depend on skill or on chance.',
  },
  {
    names: ['AI', 'artificial intelligence', 'language model', 'deepfake'],
    sector: true,
    generic: true,
    what: 'Artificial intelligence is software that learns from data to predict, decide or create, and it rests on computing power, data and skills that a few countries and firms control.',
    why: 'India seeks its own capacity and wide use in public services, while guarding against bias, fakes and loss of privacy.',
    pointer:
      'Generative AI creates new content from patterns in its training data, and is only one kind of machine learning.',
  },
  {
    names: ['cyber', 'cybercrime', 'cybersecurity', 'online fraud', 'digital arrest'],
    sector: true,
    what: 'Cyber crime is investigated by State police, while the Centre runs the national reporting portal, forensic laboratories and the agencies that respond to attacks.',
    why: 'Stolen money and data cross borders within minutes, so speed and coordination among police, banks and telecom firms decide what can be recovered.',
    pointer:
      'The cyber crime centre comes under the home ministry, whereas CERT-In comes under the electronics ministry.',
  },
  {
    names: [
      'telecom',
      'telecommunication',
      'spectrum',
      'broadband',
      'TRAI',
      '5G',
      '6G',
      'Ministry of Communications',
    ],
    sector: true,
    what: 'Telecommunication is a Union subject, in which the Centre authorises operators and assigns spectrum while the Telecom Regulatory Authority of India regulates tariffs and quality.',
    why: 'Payments, welfare and identity checks now run on mobile networks, so their reach and safety decide who can use public services.',
    pointer: 'TRAI only recommends on licences and spectrum prices, and the government decides.',
  },
  {
    names: ['India Post', 'post office', 'postal', 'Department of Posts'],
    sector: true,
    what: 'India Post runs the world’s largest postal network, with most of its offices in villages, and offers savings, insurance and payments as well as mail.',
    why: 'The postal network reaches places that banks and couriers do not, so the government uses it to deliver services to the last mile.',
    pointer: 'India Post Payments Bank is regulated by the RBI and cannot lend.',
  },
  {
    names: [
      'Digital India',
      'e-governance',
      'DigiLocker',
      'digital governance',
      'digital infrastructure',
      'electronic signature',
      'Electronics and IT',
    ],
    sector: true,
    generic: true,
    what: 'Digital India is the Centre’s programme for internet access, online public services and digital skills, built on shared systems for identity, payments and documents.',
    why: 'Online services save time and reduce middlemen, but can exclude people who lack a connection, a device or the skill to use one.',
    pointer: 'Documents issued through DigiLocker are legally equal to the originals.',
  },
];
