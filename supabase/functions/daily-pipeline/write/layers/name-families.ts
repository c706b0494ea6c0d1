import { anyOf, pattern } from '../text/patterns.ts';
import { LARGER_STATES } from '../text/places.ts';

/** `member` finds a name of the family in a sentence. By default it is one of those listed. */
const family = (
  kind: string,
  list: string,
  member = pattern('g')`(?<![\w–-])${anyOf(list)}(?![\w–-]| of [A-Z])`,
) => ({
  kind,
  names: list.split(', '),
  member,
});

/** Names that an examiner would offer in place of one another. */
export const FAMILIES = [
  family(
    'body',
    'Supreme Court Collegium, National Judicial Academy, National Legal Services Authority, Law Commission of India, Bar Council of India, National Human Rights Commission, National Commission for Women',
  ),
  family(
    'body',
    'National Productivity Council, Quality Council of India, Bureau of Indian Standards, NITI Aayog, National Statistics Office, Bureau of Energy Efficiency, Competition Commission of India',
  ),
  family(
    'tribunal',
    'National Company Law Tribunal, National Green Tribunal, Securities Appellate Tribunal, Income Tax Appellate Tribunal, Central Administrative Tribunal, Railway Claims Tribunal',
  ),
  family(
    'department',
    'Department of Legal Affairs, Department of Justice, Legislative Department, Department of Revenue, Department of Expenditure, Department of Economic Affairs',
  ),
  family(
    'office',
    'Chief Justice of India, President of India, Attorney General for India, Vice-President of India, Union Law Minister',
  ),
  family('tribunal', 'NCLAT, TDSAT, APTEL, CESTAT, ITAT'),
  family(
    'phrase',
    'directive principles, fundamental rights, fundamental duties, emergency provisions',
  ),
  family(
    'number',
    'three, four, five, six, seven, eight, nine',
    /\b(?:three|four|five|six|seven|eight|nine)(?= (?:\w+ )?(?:pillars|components|verticals|chapters|phases|themes|sectors|categories)\b)/g,
  ),
  family('agency', 'UNIDO, UNCTAD, UNDP, UNEP, UNESCO, UNICEF, FAO, ILO'),
  family('grouping', 'BRICS, ASEAN, BIMSTEC, SAARC, SCO, IORA'),
  family(
    'pact',
    'Bilateral Trade Agreement, Bilateral Investment Treaty, Comprehensive Economic Partnership Agreement, Double Taxation Avoidance Agreement, Social Security Agreement',
  ),
  family(
    'country',
    'United States of America, United Kingdom, United Arab Emirates, Republic of Korea, Russian Federation',
  ),
  family(
    'country',
    'United States, United Kingdom, United Arab Emirates, Netherlands, Philippines, Maldives',
  ),
  family(
    'country',
    'Australia, Brazil, Canada, France, Germany, Israel, Italy, Japan, New Zealand, Russia, South Africa',
  ),
  family(
    'country',
    'Bangladesh, Bhutan, Indonesia, Malaysia, Myanmar, Nepal, Singapore, Sri Lanka, Thailand, Vietnam',
  ),
  family('country', 'Kazakhstan, Kyrgyzstan, Mongolia, Tajikistan, Uzbekistan'),
  family(
    'country',
    'Egypt, Kenya, Mauritius, Namibia, Nigeria, Oman, Qatar, Saudi Arabia, Seychelles, Tanzania',
  ),
  family(
    'city',
    'Bengaluru, Bhopal, Bhubaneswar, Chennai, Dehradun, Gandhinagar, Guwahati, Hyderabad, Indore, Jaipur, Kochi, Kolkata, Lucknow, Mumbai, New Delhi, Pune, Varanasi',
  ),
  family('sea', 'Bay of Bengal, Arabian Sea, Andaman Sea, Laccadive Sea, Gulf of Mannar'),
  family('phrase', 'a State subject, a Union subject, a concurrent subject, a residuary subject'),
  family('phrase', 'State subjects, Union subjects, concurrent subjects, residuary subjects'),
  family('phrase', 'Concurrent List, Union List, State List, Ninth Schedule'),
  family(
    'phrase',
    'Fifth Schedule, Sixth Schedule, Eighth Schedule, Ninth Schedule, Tenth Schedule',
  ),
  family(
    'right',
    'right to life and personal liberty, right against exploitation, right to freedom of religion, right to freedom of speech and expression',
  ),
  family('State', LARGER_STATES.join(', ')),
  family(
    'name',
    'Common Cause, Association for Democratic Reforms, Lily Thomas, Shreya Singhal, Vineet Narain, Centre for Public Interest Litigation',
    /(?<=\b[Ii]n )(?:[A-Z][\w.]* ){0,4}[A-Z]\w+(?= vs?\.? Union of India)/g,
  ),
  family(
    'name',
    'Finance, Home Affairs, Industry, Social Justice and Empowerment, Communications and Information Technology, Rural Development and Panchayati Raj',
    /(?<=Standing Committee on )[A-Z][\w, ]{3,70}?(?= (?:presented|headed|chaired))/g,
  ),
];
