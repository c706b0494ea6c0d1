import type { GlossaryEntry } from '../entry.ts';

export const CULTURE: GlossaryEntry[] = [
  {
    names: ['Archaeological Survey of India', 'protected monument'],
    ambiguousNames: ['ASI'],
    context: /monument/i,
    what: 'The Archaeological Survey of India (ASI), under the Ministry of Culture, carries out excavations and conserves monuments and sites of national importance.',
    why: 'The Constitution directs the State to protect monuments of national importance, and the law restricts construction around those in the ASI’s care.',
    pointer:
      'The ASI comes under the culture ministry and protects monuments of national importance, while States protect others.',
  },
  {
    names: ['UNESCO', 'World Heritage', 'Intangible Cultural Heritage'],
    what: 'UNESCO is the United Nations agency for education, science and culture, which keeps the lists of World Heritage Sites and of intangible cultural heritage.',
    why: 'A UNESCO listing brings recognition and visitors, along with a duty on the country to protect the site or tradition.',
    pointer:
      'UNESCO keeps separate lists for World Heritage Sites, intangible heritage and the Memory of the World.',
  },
  {
    names: ['Gyan Bharatam', 'manuscript'],
    what: 'Gyan Bharatam is the culture ministry’s mission to survey, conserve and digitise India’s manuscripts and to open them to readers through a national repository.',
    why: 'Manuscripts on palm leaf, bark and paper lie scattered in temples, libraries and homes, where they decay and few can read their scripts.',
    pointer:
      'Gyan Bharatam builds on the earlier National Mission for Manuscripts, and belongs to the culture ministry, not the education ministry.',
  },
  {
    names: ['Classical Language'],
    what: 'A classical language is one that the Centre has recognised for its great antiquity and its body of ancient literature, beginning with Tamil and Sanskrit.',
    why: 'The status brings centres of study and awards for scholars, which help to preserve and translate old texts.',
    pointer:
      'Classical status is an executive decision and is separate from the Eighth Schedule, which does not list Pali or Prakrit.',
  },
  {
    names: ['Sangeet Natak Akademi', 'Sahitya Akademi', 'Lalit Kala Akademi'],
    what: 'India’s national academies are the Sangeet Natak Akademi for music, dance and drama, the Sahitya Akademi for literature and the Lalit Kala Akademi for visual art.',
    why: 'The academies’ awards and fellowships are the chief national honours in their fields, and bring notice to folk and regional traditions.',
    pointer:
      'The academies are autonomous bodies under the culture ministry, and a fellowship ranks above an award.',
  },
  {
    names: ['antiquity', 'Antiquities and Art Treasures'],
    what: 'Indian law bans the private export of antiquities, and the Archaeological Survey of India works with other countries to bring back those that were smuggled out.',
    why: 'A claim succeeds only with proof of origin, so documenting objects in temples and at sites is the main protection.',
    pointer:
      'The UNESCO convention against trafficking in cultural property does not apply to objects taken before it came into force.',
  },
  {
    names: ['Buddha', 'Buddhist', 'relics'],
    what: 'Buddhism arose in India, and relics linked to the Buddha, found in stupas at sites such as Piprahwa and Devnimori, are revered across Asia.',
    why: 'Lending relics and developing pilgrim sites strengthen India’s ties with countries that have large Buddhist populations.',
    pointer:
      'The Buddha was born at Lumbini in Nepal, while Bodh Gaya, Sarnath and Kushinagar are in India.',
  },
  {
    names: ['cultural mapping', 'Mera Gaon Meri Dharohar', 'MGMD'],
    what: 'The National Mission on Cultural Mapping records the traditions, crafts, festivals and artists of India’s villages on a portal called Mera Gaon Meri Dharohar.',
    why: 'Much local heritage is passed on only by word of mouth, so a record helps to preserve it and to build livelihoods on it.',
    pointer:
      'Cultural mapping is carried out by the Indira Gandhi National Centre for the Arts, under the culture ministry.',
  },
  {
    names: ['Khelo India'],
    what: 'Khelo India is the Centre’s programme for sport, which funds grounds and training centres, holds national games for the young and supports talented athletes.',
    why: 'Few children otherwise have a path from school sport to the national team, so a wide base is meant to bring international success.',
    pointer:
      'Sport is a State subject, and Khelo India builds the base while the Target Olympic Podium Scheme backs elite athletes.',
  },
  {
    names: ['MY Bharat', 'Mera Yuva Bharat', 'National Service Scheme'],
    what: 'Mera Yuva Bharat, or MY Bharat, is an autonomous body under the youth affairs ministry whose online platform links young people with volunteering and learning opportunities.',
    why: 'India has the world’s largest young population, and such service builds skills and a habit of taking part in public life.',
    pointer:
      'MY Bharat belongs to the youth affairs ministry, whereas MyGov belongs to the electronics ministry.',
  },
  {
    names: ['Padma Award', 'Bharat Ratna', 'Gallantry Award'],
    what: 'The President confers India’s national honours, which include the Bharat Ratna and the Padma awards for civilians and separate awards for gallantry.',
    why: 'The Constitution abolishes titles, and the Supreme Court has upheld these honours on the footing that they recognise merit and may not be used with a name.',
    pointer:
      'The Param Vir Chakra is for gallantry in the face of the enemy, whereas the Ashoka Chakra is its peacetime counterpart.',
  },
  {
    names: ['Vande Mataram', 'National Anthem', 'Flag Code', 'Insults to National Honour'],
    what: 'The national flag, anthem and song all come from the freedom movement, and a central Act punishes deliberate insults to the national symbols that it lists.',
    why: 'Respect for the flag and the anthem is a fundamental duty, which courts balance against the freedoms of speech and conscience.',
    pointer:
      'Vande Mataram, by Bankim Chandra Chatterjee, is the national song, whereas Tagore’s Jana Gana Mana is the anthem.',
  },
  {
    names: ['official language', 'Eighth Schedule', 'Rajbhasha', 'scheduled language'],
    generic: true,
    what: 'Hindi is the official language of the Union, with English continuing alongside it, and the Eighth Schedule lists the languages that the Constitution recognises.',
    why: 'Language decides access to schooling, jobs and government, so each State may choose its own official languages.',
    pointer: 'India has no national language, and English is not in the Eighth Schedule.',
  },
  {
    names: ['anti-doping'],
    ambiguousNames: ['NADA'],
    what: 'Doping is the use of banned substances or methods to improve sporting performance, which the National Anti-Doping Agency tests for under a central Act.',
    why: 'Cheating harms athletes’ health and fair competition, and a country must follow the world anti-doping code to host major events.',
    pointer:
      'An athlete is strictly liable for a banned substance in the body, whether or not it was taken knowingly.',
  },
  {
    names: ['National Film Award', 'Dadasaheb Phalke'],
    what: 'The National Film Awards are the Centre’s yearly honours for Indian cinema in all languages, chosen by juries and usually presented by the President.',
    why: 'The awards bring notice to regional and non-commercial films that the box office would otherwise pass over.',
    pointer:
      'The Dadasaheb Phalke Award is for a lifetime’s contribution, and the awards belong to the information and broadcasting ministry.',
  },
  {
    names: ['tourism', 'tourist', 'Swadesh Darshan', 'PRASHAD'],
    sector: true,
    what: 'Tourist sites are developed mainly by the States, with central funds from schemes such as Swadesh Darshan for destinations and PRASHAD for pilgrim centres.',
    why: 'Tourism creates many jobs for little capital and earns foreign exchange, but crowds can damage the places that draw them.',
    pointer:
      'Swadesh Darshan and PRASHAD are Central Sector Schemes of the tourism ministry, not the culture ministry.',
  },
  {
    names: ['sport', 'athlete', 'Olympic', 'Commonwealth Games', 'cricket'],
    sector: true,
    what: 'Sport is a State subject, and national federations, which are not government bodies, run each game under a central law on their governance.',
    why: 'The Centre adds money for sports grounds, coaching and the search for young talent, since few children otherwise have a path to the national team.',
    pointer:
      'The Khel Ratna and Arjuna awards are for athletes, whereas the Dronacharya award is for coaches.',
  },
  {
    names: ['film', 'cinema', 'CBFC', 'Cinematograph'],
    sector: true,
    what: 'A film needs a certificate from the Central Board of Film Certification, a statutory body, before it can be shown in public.',
    why: 'Films are protected as free speech, so cuts and refusals must rest on grounds that the Constitution lists, such as public order and decency.',
    pointer:
      'Streaming services need no film certificate, and classify their own content under the information technology rules.',
  },
  {
    names: [
      'broadcasting',
      'radio station',
      'community radio',
      'television',
      'OTT',
      'Prasar Bharati',
      'newspaper',
    ],
    sector: true,
    what: 'Broadcasting is a Union subject, under which the Centre licenses television and radio stations and sets codes for their content and for online publishers.',
    why: 'The media are protected as free speech, and local stations also carry warnings and advice to people whom other channels miss.',
    pointer:
      'Freedom of the press is not named in the Constitution, and is read into the freedom of speech.',
  },
  {
    names: [
      'heritage',
      'temple',
      'monument',
      'museum',
      'culture',
      'cultural',
      'archaeological',
      'excavation',
    ],
    sector: true,
    generic: true,
    what: 'The Constitution directs the State to protect monuments of national importance, and makes it every citizen’s duty to value the country’s composite culture.',
    why: 'Heritage supports identity, tourism and India’s standing abroad, and once a site, object or tradition is lost it cannot be replaced.',
    pointer:
      'Monuments and objects are tangible heritage, whereas festivals, crafts and performing arts are intangible heritage.',
  },
];
