import type { GlossaryEntry } from '../entry.ts';

export const EDUCATION: GlossaryEntry[] = [
  {
    names: ['National Education Policy'],
    ambiguousNames: ['NEP'],
    context: /education/i,
    generic: true,
    what: 'The National Education Policy (NEP) is the framework for reforming education, stressing foundational literacy, teaching in the mother tongue and flexible, multidisciplinary degrees.',
    why: 'Education is on the Concurrent List, so the policy takes effect only as far as both the Centre and the States act on it.',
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
    names: [
      'Right to Education Act',
      'Right of Children to Free and Compulsory Education',
      'RTE Act',
      'Article 21A',
      'Article 21-A',
    ],
    what: 'The Right to Education Act gives effect to children’s fundamental right to free and compulsory elementary education.',
    why: 'The Act sets standards for schools and teachers, and requires most private schools to keep a share of their seats for disadvantaged children.',
    pointer:
      'The fundamental right to education covers ages six to fourteen, while early childhood care is a Directive Principle.',
  },
  {
    names: ['PM POSHAN', 'Poshan Shakti Nirman', 'mid-day meal'],
    what: 'PM POSHAN, earlier the mid-day meal scheme, gives a free cooked meal on school days to children up to the elementary stage in government and aided schools.',
    why: 'A meal at school improves both nutrition and attendance, and is a legal right under the food security law.',
    pointer:
      'PM POSHAN belongs to the education ministry, whereas Poshan Abhiyaan belongs to the women and child development ministry.',
  },
  {
    names: ['Teacher Eligibility Test'],
    ambiguousNames: ['TET'],
    what: 'The Teacher Eligibility Test is a minimum qualification for teaching the elementary classes, laid down under the Right to Education Act.',
    why: 'A common test protects the quality of teaching, and the Supreme Court’s ruling that it also binds serving teachers affects many who were hired before it existed.',
    pointer:
      'Passing the Teacher Eligibility Test makes a person eligible, and gives no right to a post.',
  },
  {
    names: ['UDISE', 'Unified District Information System', 'Performance Grading Index'],
    what: 'The education ministry collects data on every school’s pupils, teachers and facilities through the UDISE Plus system, and grades States and districts in its Performance Grading Index.',
    why: 'The figures show where children drop out or lack teachers, and guide how central funds for schools are shared.',
    pointer:
      'The gross enrolment ratio counts pupils of any age, so unlike the net ratio it can exceed a hundred per cent.',
  },
  {
    names: ['All India Survey on Higher Education', 'AISHE'],
    what: 'The All India Survey on Higher Education is the education ministry’s yearly count of students, teachers and facilities, as reported by universities and colleges.',
    why: 'The survey gives the gross enrolment ratio, by which progress towards the National Education Policy’s goal for higher education is judged.',
    pointer:
      'The gross enrolment ratio in higher education is measured against the population aged eighteen to twenty-three.',
  },
  {
    names: ['Academic Bank of Credits', 'APAAR', 'National Credit Framework'],
    what: 'The Academic Bank of Credits is a digital store of the credits that a student earns, linked to a lifelong student identity called APAAR.',
    why: 'Stored credits let a student change institutions, or leave a course and return later, without losing the study already done.',
    pointer:
      'The credit bank only stores credits, while degrees are still awarded by universities.',
  },
  {
    names: ['University Grants Commission', 'UGC', 'Shiksha Adhishthan'],
    what: 'The University Grants Commission (UGC) was set up by law to coordinate and maintain standards in universities, including the qualifications of their teachers.',
    why: 'Standards in higher education are a Union subject while most universities belong to the States, so central rules often raise federal disputes.',
    pointer:
      'Education is in the Concurrent List, but setting standards in higher education is in the Union List.',
  },
  {
    names: ['Prevention of Unfair Means', 'National Testing Agency', 'paper leak'],
    what: 'The Public Examinations (Prevention of Unfair Means) Act punishes paper leaks and organised cheating in the examinations of central bodies such as the National Testing Agency.',
    why: 'Millions compete for few seats and posts, so a single leak can cost honest candidates a year and destroy trust in selection by merit.',
    pointer:
      'The law on unfair means is aimed at organised gangs and service providers, not at ordinary candidates.',
  },
  {
    names: ['scholarship', 'Vidyalaxmi', 'education loan', 'fellowship scheme'],
    sector: true,
    what: 'The Centre supports poorer and disadvantaged students with scholarships and subsidised education loans, mostly paid straight into their bank accounts.',
    why: 'Cost is a main reason why students drop out after school, so support that arrives on time decides who can stay in education.',
    pointer:
      'Pre-matric scholarships cover school up to the tenth class, and post-matric ones the study that follows.',
  },
  {
    names: ['education', 'school', 'student', 'teacher', 'university', 'literacy'],
    sector: true,
    generic: true,
    what: 'Education is in the Concurrent List, so the Centre sets broad policy and shares the cost while the States run most schools and universities.',
    why: 'Nearly all children now enrol in school, so the challenge has moved to how much they learn and how many stay on.',
    pointer:
      'Education was moved from the State List to the Concurrent List by a constitutional amendment during the Emergency.',
  },
];
