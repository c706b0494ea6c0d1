import type { GlossaryEntry } from '../entry.ts';

export const WORK: GlossaryEntry[] = [
  {
    names: ['Periodic Labour Force Survey', 'PLFS'],
    what: 'The Periodic Labour Force Survey (PLFS) is the National Statistics Office’s regular household survey of employment and unemployment.',
    why: 'The PLFS is the official source for the labour force participation rate, the worker population ratio and the unemployment rate, by which job creation is judged.',
    pointer:
      'The unemployment rate is a share of the labour force, whereas the participation rate and the worker ratio are shares of the population.',
  },
  {
    names: [
      'Labour Code',
      'Code on Wages',
      'Code on Social Security',
      'Industrial Relations Code',
      'Working Conditions Code',
    ],
    what: 'The labour codes merge many older central laws into codes on wages, industrial relations, social security, and occupational safety and working conditions.',
    why: 'The labour codes aim to simplify compliance while extending minimum wages to all employees and social security to gig and unorganised workers.',
    pointer:
      'The four labour codes cover wages, industrial relations, social security and occupational safety, and labour is a concurrent subject.',
  },
  {
    names: ['Employees Provident Fund', 'EPFO', 'EPF'],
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
    names: ['Kaushal Vikas Yojana', 'PMKVY', 'Skill India Mission', 'Skill India Programme'],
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
    names: ['PM-SETU', 'Upgraded ITIs', 'Industrial Training Institute'],
    what: 'Industrial Training Institutes (ITIs) teach trades to school leavers, and the PM-SETU scheme upgrades government ones in hub-and-spoke clusters managed with industry.',
    why: 'Many institutes have old equipment and courses, so giving employers a hand in running them is meant to turn training into jobs.',
    pointer:
      'PM-SETU is centrally sponsored, with its cost shared among the Centre, the States and industry.',
  },
  {
    names: [
      'Viksit Bharat Rozgar Yojana',
      'Viksit Bharat Rojgar Yojana',
      'PM-VBRY',
      'PMVBRY',
      'Employment Linked Incentive',
    ],
    what: 'The Pradhan Mantri Viksit Bharat Rozgar Yojana pays incentives to first-time employees and to employers who add jobs, using provident fund records.',
    why: 'Lowering the cost of hiring is meant to create formal jobs with social security, especially in manufacturing, where the support lasts longer.',
    pointer:
      'The Rozgar Yojana rewards formal hiring through the EPFO, and is not a guarantee of work like the rural jobs law.',
  },
  {
    names: ['Employees State Insurance', 'ESIC'],
    what: 'The Employees’ State Insurance Corporation is the statutory body that gives lower-paid workers medical care and cash benefits in sickness, maternity and injury.',
    why: 'Contributions from employers and workers pay for the cover, which protects a family’s income when its earner cannot work.',
    pointer: 'The ESIC covers health and injury, whereas the EPFO covers retirement savings.',
  },
  {
    names: ['National Career Service'],
    ambiguousNames: ['NCS'],
    what: 'The National Career Service is the labour ministry’s free online platform that links job seekers with employers, counselling, training and job fairs.',
    why: 'Many people find work only through personal contacts, so an open exchange helps those who lack them and shows where skills are in demand.',
    pointer: 'The National Career Service lists vacancies, which are not the same as jobs filled.',
  },
  {
    names: ['PM Internship Scheme', 'Prime Minister Internship Scheme'],
    what: 'The Prime Minister’s Internship Scheme places young people in large companies for a period of work experience, with a monthly allowance paid mostly by the Centre.',
    why: 'Employers often find graduates unready for work, so time in a real workplace is meant to bridge that gap.',
    pointer:
      'The internship scheme belongs to the corporate affairs ministry, and does not promise a job.',
  },
  {
    names: ['gig worker', 'platform worker'],
    what: 'Gig and platform workers earn by the task, often through apps, outside the usual relationship of employer and employee.',
    why: 'The Code on Social Security recognises them for the first time, and provides for welfare schemes to which the platforms must contribute.',
    pointer: 'The labour codes give gig workers social security, but do not make them employees.',
  },
  {
    names: ['migration', 'migrant'],
    sector: true,
    what: 'Most migration in India is within the country, with women moving mainly on marriage and men mainly for work, often for a season at a time.',
    why: 'Migrants raise their families’ incomes but can lose access to welfare and services, and planning for them needs up-to-date data.',
    pointer:
      'Citizens have a fundamental right to move and settle anywhere in India, and inter-State migration is a Union subject.',
  },
  {
    names: ['skill', 'skilling', 'vocational', 'Skill Development'],
    sector: true,
    what: 'India’s skilling system runs from short courses and apprenticeships to longer trade training in Industrial Training Institutes, under a common framework of qualifications.',
    why: 'Few workers have formal training, and a young population is an economic gain only if it has the skills that employers want.',
    pointer:
      'A person who is trained or certified is not necessarily placed, so check which of these a figure counts.',
  },
  {
    names: ['labour', 'worker', 'wage', 'employment', 'unemployment', 'jobs', 'social security'],
    sector: true,
    generic: true,
    what: 'Labour is in the Concurrent List, so both the Centre and the States make rules on wages, working conditions and social security.',
    why: 'Most Indian workers are self-employed or informal, with no written contract or pension, so the quality of jobs matters as much as their number.',
    pointer: 'The labour force includes those who are seeking work as well as those who have it.',
  },
];
