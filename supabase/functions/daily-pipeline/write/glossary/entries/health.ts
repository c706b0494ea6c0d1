import type { GlossaryEntry } from '../entry.ts';

export const HEALTH: GlossaryEntry[] = [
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
    why: 'Public health is a State subject, so the mission is the Centre’s main lever on primary care, maternal health and disease control.',
    pointer:
      'The National Health Mission is centrally sponsored, and public health is a State subject.',
  },
  {
    names: ['Central Drugs Standard Control Organisation', 'CDSCO'],
    what: 'The Central Drugs Standard Control Organisation (CDSCO) is the national regulator that approves new drugs, clinical trials and imports of medicines.',
    why: 'The CDSCO shares enforcement with State regulators, who license most manufacture and sale, so the quality of medicines depends on both.',
    pointer:
      'The CDSCO approves new drugs under the health ministry, whereas the NPPA controls their prices.',
  },
  {
    names: [
      'National Pharmaceutical Pricing Authority',
      'NPPA',
      'DPCO',
      'prices of drugs',
      'prices of medicines',
      'drug prices',
    ],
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
    names: ['Ayushman Arogya Mandir', 'Health and Wellness Centre'],
    ambiguousNames: ['AAM'],
    what: 'Ayushman Arogya Mandirs are upgraded sub-centres and primary health centres that offer free basic care, medicines, tests and screening for chronic diseases.',
    why: 'Care close to home catches illness early and spares families the cost of travel and of crowded hospitals.',
    pointer:
      'Arogya Mandirs are the primary care arm of Ayushman Bharat, whereas PM-JAY pays for hospital treatment.',
  },
  {
    names: ['Ayushman Vay Vandana', 'Vay Vandana'],
    what: 'The Ayushman Vay Vandana card extends the free hospital cover of Ayushman Bharat PM-JAY to all citizens aged seventy and above, whatever their income.',
    why: 'Older people need hospital care most and find private insurance costly or closed to them, so their bills often fall on the family.',
    pointer:
      'The Vay Vandana card gives health cover, whereas the Vaya Vandana Yojana was a pension plan.',
  },
  {
    names: ['Health Infrastructure Mission', 'PM-ABHIM', 'Swasthya Suraksha Yojana', 'PMSSY'],
    what: 'The Centre builds public health facilities through the Ayushman Bharat Health Infrastructure Mission, for laboratories and critical care, and the Swasthya Suraksha Yojana, for new AIIMS.',
    why: 'Advanced care is concentrated in a few cities, so wider capacity cuts travel and prepares districts for epidemics.',
    pointer: 'The infrastructure mission builds facilities, whereas PM-JAY pays for treatment.',
  },
  {
    names: ['Drugs Rules', 'Drugs and Cosmetics Act', 'Clinical Trials Rules'],
    what: 'The Drugs and Cosmetics Act and its rules govern the import, manufacture and sale of medicines, with the Centre approving new drugs and imports and the States licensing most makers and sellers.',
    why: 'Patients cannot judge a medicine’s quality, so these controls are their main protection against unsafe or misused drugs.',
    pointer:
      'Drugs are a concurrent subject, and their quality is regulated under the health ministry while their prices are not.',
  },
  {
    names: ['Tele-MANAS', 'mental health', 'Mental Healthcare Act'],
    what: 'India’s mental health law gives every person a right to care, which the government provides through district programmes and the free Tele-MANAS helpline.',
    why: 'Most people with a mental illness get no treatment, because of stigma and a shortage of specialists, so remote counselling widens access.',
    pointer: 'Tele-MANAS is the mental health helpline, whereas MANAS is the narcotics helpline.',
  },
  {
    names: ['tuberculosis', 'TB', 'Ni-kshay'],
    what: 'Tuberculosis is a bacterial disease that spreads through the air, and India, which has the most cases of any country, offers free tests, treatment and nutrition support.',
    why: 'Poor nutrition raises the risk of the disease, and unfinished treatment breeds strains that resist drugs.',
    pointer:
      'Eliminating tuberculosis means cutting cases to a very low level, which is not the same as eradicating it.',
  },
  {
    names: ['Anemia Mukt Bharat', 'anaemia', 'anemia'],
    what: 'Anaemia is a shortage of haemoglobin in the blood, most often from lack of iron, which the Anemia Mukt Bharat programme fights with supplements, deworming, testing and treatment.',
    why: 'The condition is very common among Indian women and children, and harms learning, work and safety in childbirth.',
    pointer:
      'Anaemia also has causes other than diet, such as malaria and inherited blood disorders.',
  },
  {
    names: ['Sickle Cell'],
    what: 'Sickle cell disease is an inherited disorder of the red blood cells that causes pain, anaemia and organ damage, and in India it is commonest among tribal communities.',
    why: 'A child gets the disease only if both parents carry the gene, so a national mission relies on screening and counselling.',
    pointer:
      'Sickle cell disease is genetic, so it neither spreads by infection nor is cured by iron.',
  },
  {
    names: ['antimicrobial resistance', 'One Health'],
    ambiguousNames: ['AMR'],
    what: 'The One Health approach treats the health of people, animals and the environment as linked, since new infections and drug-resistant germs pass between them.',
    why: 'Overuse of antibiotics in hospitals and on farms makes common infections harder to cure, and no single ministry can stop it.',
    pointer: 'In antimicrobial resistance it is the germ, not the patient, that becomes resistant.',
  },
  {
    names: [
      'National Family Health Survey',
      'NFHS',
      'Sample Registration System',
      'fertility rate',
    ],
    what: 'India tracks births, deaths, nutrition and health through the National Family Health Survey and the Sample Registration System, both of which cover large samples of households.',
    why: 'The results show how far States differ, and guide where health and nutrition programmes put their money.',
    pointer:
      'The family health survey belongs to the health ministry, whereas the Sample Registration System is run by the Registrar General.',
  },
  {
    names: ['bulk drug', 'Active Pharmaceutical Ingredient', 'Key Starting Material'],
    ambiguousNames: ['API'],
    context: /pharmaceutical/i,
    what: 'Bulk drugs, or active pharmaceutical ingredients, are the chemicals that give a medicine its effect, and India imports many of them, chiefly from China.',
    why: 'A break in supply would halt the making of essential medicines, so the Centre supports their production through incentives and dedicated parks.',
    pointer:
      'India is a leading exporter of finished generic medicines, even though it imports many of their ingredients.',
  },
  {
    names: ['organ donation', 'organ transplant', 'NOTTO', 'Transplantation of Human Organs'],
    what: 'India’s transplant law allows organs to be taken from living donors and from people declared brain-stem dead, and bans any trade in them.',
    why: 'Far more patients need organs than receive them, and few come from deceased donors, so fair allocation and public trust matter.',
    pointer:
      'A living donor who is not a near relative needs the approval of an authorisation committee.',
  },
  {
    names: ['Indian Council of Medical Research', 'ICMR'],
    generic: true,
    issuer: true,
    what: 'The Indian Council of Medical Research (ICMR) is the country’s apex body for biomedical research, funded through the health ministry’s Department of Health Research.',
    why: 'The council’s institutes track diseases, develop tests and vaccines, and supply the evidence on which national health programmes rest.',
    pointer:
      'The ICMR conducts research and issues guidelines, whereas drugs and vaccines are approved by the CDSCO.',
  },
  {
    names: ['Codex Alimentarius', 'Codex'],
    what: 'The Codex Alimentarius Commission is the joint body of the Food and Agriculture Organization and the World Health Organization that sets international food standards.',
    why: 'Trade rules treat these standards as the benchmark, so a say in writing them helps India’s exports of spices and other foods.',
    pointer:
      'Codex standards are voluntary, though the WTO relies on them in disputes over food safety.',
  },
  {
    names: ['menstrual'],
    what: 'Menstrual health programmes give adolescent girls information, low-cost sanitary products and the means to use and dispose of them safely, including at school.',
    why: 'Stigma and a lack of facilities cause infections and keep girls out of class, so the matter bears on dignity and equal education.',
    pointer:
      'The menstrual hygiene scheme for adolescent girls belongs to the health ministry, under the National Health Mission.',
  },
  {
    names: ['pharmaceutical', 'pharma', 'biopharma', 'medical device', 'biosimilar'],
    sector: true,
    what: 'India is among the largest suppliers of generic medicines and vaccines, but imports many drug ingredients and most advanced medical devices.',
    why: 'Policy aims to move the drug industry into higher-value products, such as biological drugs, while keeping treatment affordable at home.',
    pointer:
      'A generic is an exact copy of a chemical drug, whereas a biosimilar is only a close match of a biological one.',
  },
  {
    names: [
      'Ayush',
      'AYUSH',
      'Ayurveda',
      'yoga',
      'traditional medicine',
      'Unani',
      'Siddha',
      'homoeopathy',
      'Sowa-Rigpa',
      'medicinal plant',
    ],
    sector: true,
    what: 'Ayush covers Ayurveda, yoga, naturopathy, Unani, Siddha, Sowa-Rigpa and homoeopathy, which have a ministry of their own and rely heavily on medicinal plants.',
    why: 'Wider use and export of Ayush systems depend on evidence that they work, and on the quality and traceable origin of their medicines.',
    pointer: 'The WHO’s Global Traditional Medicine Centre is at Jamnagar in Gujarat.',
  },
  {
    names: ['vaccine', 'vaccination', 'immunisation'],
    sector: true,
    what: 'Vaccines train the body to resist a disease, and India gives them free to children and pregnant women under its Universal Immunisation Programme.',
    why: 'Vaccination is among the cheapest ways to save lives, and developing vaccines at home matters most for diseases that foreign makers neglect.',
    pointer:
      'Mission Indradhanush is a drive to reach those whom routine immunisation has missed, not a separate set of vaccines.',
  },
  {
    names: ['maternal', 'pregnant', 'antenatal', 'infant mortality', 'newborn'],
    sector: true,
    what: 'India’s maternal and child health programmes offer free check-ups, delivery in a health facility and care of the newborn, with cash support for poorer mothers.',
    why: 'Most deaths of mothers and infants can be prevented by timely care, so their rates are a test of the whole health system.',
    pointer:
      'The maternal mortality ratio is counted per lakh live births, and the infant mortality rate per thousand.',
  },
  {
    names: [
      'vector-borne',
      'malaria',
      'dengue',
      'disease surveillance',
      'outbreak',
      'kala-azar',
      'filariasis',
    ],
    sector: true,
    what: 'India tracks infectious diseases through a national surveillance network, and runs programmes against those, such as malaria and dengue, that insects carry.',
    why: 'An outbreak is cheapest to stop when it is found early, which depends on local laboratories and prompt reporting by the States.',
    pointer:
      'Malaria is caused by a parasite and dengue by a virus, and different mosquitoes carry them.',
  },
  {
    names: ['cancer', 'diabetes', 'non-communicable', 'hypertension', 'obesity'],
    sector: true,
    what: 'Non-communicable diseases, such as heart disease, cancer and diabetes, now cause most deaths in India, and public programmes screen adults for the common ones.',
    why: 'Treating cancer and other chronic diseases is long and costly, so prevention, early detection and better therapies decide both survival and the burden on families.',
    pointer:
      'Screening looks for disease in people who have no symptoms, and a positive result still needs a diagnosis.',
  },
  {
    names: [
      'medical college',
      'medical education',
      'MBBS',
      'National Medical Commission',
      'doctor',
      'medical professional',
    ],
    sector: true,
    what: 'Medical education and the conduct of doctors are regulated by the National Medical Commission, while the States run most public hospitals.',
    why: 'India’s doctors are concentrated in cities, so the number of seats and the conditions of work decide whether public and rural hospitals are staffed.',
    pointer:
      'The National Medical Commission is a statutory body that replaced the Medical Council of India.',
  },
  {
    names: ['health', 'healthcare', 'hospital', 'disease', 'medicine', 'patient', 'out-of-pocket'],
    sector: true,
    generic: true,
    what: 'Public health and hospitals are State subjects, so the Centre works mainly through national programmes, insurance and shared funding.',
    why: 'Households still pay a large part of health costs from their own pockets, and medical bills remain a common reason why families fall into poverty.',
    pointer:
      'Public health is in the State List, whereas drugs and medical education are in the Concurrent List.',
  },
];
