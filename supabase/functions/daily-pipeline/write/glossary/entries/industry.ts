import type { GlossaryEntry } from '../entry.ts';

export const INDUSTRY: GlossaryEntry[] = [
  {
    names: ['Production Linked Incentive'],
    ambiguousNames: ['PLI'],
    context: /manufactur/i,
    what: 'Production Linked Incentive (PLI) schemes pay manufacturers in chosen sectors a reward that is tied to their sales of goods made in India.',
    why: 'PLI schemes pay for results after production, with the aim of building scale, raising exports and cutting dependence on imports.',
    pointer:
      'PLI schemes pay for output or sales achieved, not for investment alone, and each sector’s scheme is run by its own ministry.',
  },
  {
    names: [
      'Micro, Small and Medium Enterprises',
      'MSME',
      'Micro and Small Enterprises',
      'SME',
      'Udyam',
    ],
    generic: true,
    what: 'Micro, small and medium enterprises (MSMEs) are businesses that fall within official limits on investment and turnover.',
    why: 'MSMEs are among India’s largest employers and supply much of its exports, but often struggle with costly credit and late payment by buyers.',
    pointer:
      'MSMEs are classified by both investment and turnover, with the same limits for manufacturing and services.',
  },
  {
    names: ['Trade Receivables Discounting System', 'TReDS'],
    what: 'The Trade Receivables Discounting System (TReDS) is an RBI-regulated electronic platform on which small firms sell their unpaid invoices to financiers through bidding.',
    why: 'TReDS eases the problem of delayed payments by giving small suppliers early cash, without collateral, on the strength of the buyer’s credit.',
    pointer:
      'TReDS platforms are authorised by the RBI, not SEBI, and only MSMEs can be sellers on them.',
  },
  {
    names: [
      'Credit Guarantee Scheme',
      'Credit Guarantee Fund',
      'CGTMSE',
      'Credit Line Guarantee Scheme',
      'ECLGS',
    ],
    what: 'A credit guarantee scheme promises to cover part or all of a lender’s loss if an eligible borrower fails to repay.',
    why: 'Credit guarantees help borrowers who lack collateral to get loans, and let a small amount of public money support a much larger flow of credit.',
    pointer:
      'A credit guarantee covers the lender’s loss on default; it is neither a loan nor a subsidy to the borrower.',
  },
  {
    names: ['Employment Generation Programme', 'PMEGP'],
    what: 'The Prime Minister’s Employment Generation Programme (PMEGP) subsidises bank loans for new micro enterprises outside farming, through the Khadi and Village Industries Commission.',
    why: 'PMEGP promotes self-employment close to home, with a higher subsidy for rural areas, women and disadvantaged groups.',
    pointer:
      'PMEGP is a credit-linked subsidy of the MSME ministry, with the Khadi and Village Industries Commission as its national nodal agency.',
  },
  {
    names: ['PM Vishwakarma'],
    what: 'PM Vishwakarma is a central scheme that gives artisans in traditional trades training, toolkits, collateral-free loans and help with marketing.',
    why: 'Most artisans work informally with their hands and simple tools, and PM Vishwakarma aims to link them to formal credit and wider markets.',
    pointer:
      'PM Vishwakarma is a Central Sector Scheme for traditional artisans, whereas PM SVANidhi is for street vendors.',
  },
  {
    names: ['Startup India', 'Start-up India', 'startup recognition'],
    what: 'Startup India is the Centre’s programme for young, innovative firms, run by the Department for Promotion of Industry and Internal Trade.',
    why: 'Recognition under Startup India opens the way to tax relief, easier compliance and publicly backed funding, which matter most before a firm earns profits.',
    pointer:
      'Startups are recognised by DPIIT, and the Fund of Funds invests through other funds, not directly in startups.',
  },
  {
    names: ['India Semiconductor Mission', 'Semicon India', 'Design Linked Incentive'],
    ambiguousNames: ['ISM'],
    what: 'The India Semiconductor Mission, under the electronics ministry, gives financial support to chip fabrication, packaging and design in the country.',
    why: 'Chips are vital to everything from phones to weapons and are made in only a few countries, so domestic capacity is a matter of economic security.',
    pointer:
      'A fab makes wafers, whereas an assembly and testing unit packages chips; the electronics ministry supports both.',
  },
  {
    names: ['Electronics Components Manufacturing Scheme', 'ECMS'],
    what: 'The Electronics Components Manufacturing Scheme is the electronics ministry’s programme of incentives for making parts such as circuit boards, camera modules and displays in India.',
    why: 'India assembles many phones but imports most of what goes into them, so making components keeps more of the value at home.',
    pointer:
      'The components scheme links incentives to turnover, investment or both, and is separate from the semiconductor mission.',
  },
  {
    names: [
      'Bharat Audyogik Vikas Yojana',
      'BHAVYA',
      'industrial corridor',
      'industrial park',
      'NICDC',
    ],
    what: 'Industrial parks and corridors, which the Centre funds with the States through programmes such as BHAVYA, offer firms ready land with power, water, transport links and approvals.',
    why: 'Finding land and clearances is a main cause of delay in setting up a factory, so ready sites bring investment and jobs sooner.',
    pointer:
      'Industrial park programmes belong to DPIIT, and unlike special economic zones the parks are not meant only for exports.',
  },
  {
    names: ['PM MITRA'],
    what: 'PM MITRA is the textile ministry’s scheme for large parks that bring spinning, weaving, processing and garment making together on one site.',
    why: 'India’s textile chain is scattered among small units in different States, so putting it in one place cuts transport costs and builds the scale that exports need.',
    pointer:
      'Each PM MITRA park is developed by a company that the Centre and the State own together.',
  },
  {
    names: ['technical textiles'],
    what: 'Technical textiles are fabrics made for performance instead of looks, such as those used in roads, farms, hospitals, vehicles and protective clothing.',
    why: 'Demand for them is growing faster than for ordinary cloth, and a national mission funds research, training and markets to reduce imports of specialised fibres.',
    pointer:
      'Technical textiles are classed by their use, such as geotextiles and agrotextiles, and may be of natural or man-made fibre.',
  },
  {
    names: ['Khadi and Village Industries Commission', 'KVIC', 'khadi'],
    what: 'The Khadi and Village Industries Commission (KVIC) is the statutory body under the MSME ministry that finances, trains and finds markets for khadi and village industries.',
    why: 'Village industries need little capital, so they give rural artisans, many of them women, work close to home.',
    pointer: 'Khadi is both hand-spun and hand-woven, whereas handloom cloth may use mill yarn.',
  },
  {
    names: ['National SC-ST Hub', 'NSSH'],
    what: 'The National SC-ST Hub is the MSME ministry’s scheme that helps Scheduled Caste and Scheduled Tribe entrepreneurs with training, finance and access to government tenders.',
    why: 'The public procurement policy sets aside a share of purchases for their enterprises, which can be met only if enough of them are ready to bid.',
    pointer:
      'The National SC-ST Hub belongs to the MSME ministry, not the social justice ministry.',
  },
  {
    names: ['One District One Product', 'ODOP'],
    what: 'One District One Product picks a distinctive craft, food or manufactured good from each district and supports its branding, marketing and export.',
    why: 'Concentrating on one product lets small producers share facilities and a reputation, and spreads growth beyond the large industrial centres.',
    pointer:
      'Being chosen as a district’s product is a promotional label, and gives no legal right as a GI tag does.',
  },
  {
    names: ['Rare Earth Permanent Magnet', 'REPM'],
    what: 'Rare earth permanent magnets are very strong magnets, made from elements such as neodymium, that drive electric vehicle motors, wind turbines and defence equipment.',
    why: 'India has rare earth deposits but imports most finished magnets, chiefly from China, so export curbs abroad can halt its factories.',
    pointer:
      'Rare earths are not scarce in the ground; the difficulty lies in separating and refining them.',
  },
  {
    names: ['Micro, Small and Medium Enterprises Development', 'MSMED', 'Facilitation Council'],
    what: 'The Micro, Small and Medium Enterprises Development Act defines these enterprises, and gives micro and small suppliers a right to timely payment and a forum to enforce it.',
    why: 'Small firms are among India’s largest employers, and late payment by big buyers starves them of working capital.',
    pointer:
      'The remedy for delayed payment is for micro and small enterprises, and does not extend to medium ones.',
  },
  {
    names: ['Atal Innovation Mission', 'Atal Tinkering Lab'],
    what: 'The Atal Innovation Mission is NITI Aayog’s programme that sets up tinkering laboratories in schools and incubation centres for startups.',
    why: 'Making things at school and getting early support for a business idea widen the pool of inventors beyond a few large cities and institutes.',
    pointer:
      'The Atal Innovation Mission belongs to NITI Aayog, not the education or science ministry.',
  },
  {
    names: ['semiconductor', 'chip', 'OSAT'],
    sector: true,
    what: 'Semiconductor chips are designed, made on wafers in plants called fabs, and then assembled and tested, with each stage concentrated in a few countries.',
    why: 'Phones, cars and weapons all depend on chips, most of which India imports, so it subsidises plants and design firms at home.',
    pointer:
      'A fab makes wafers, whereas an assembly and testing unit packages them into finished chips.',
  },
  {
    names: [
      'electronics manufacturing',
      'mobile phone',
      'smartphone',
      'electronics sector',
      'electronic goods',
    ],
    sector: true,
    what: 'Electronics has become one of India’s largest exports, led by mobile phones that are assembled here with the help of production incentives.',
    why: 'Most electronic components are still imported, so the gain in jobs and foreign exchange depends on how much of each product’s value is added at home.',
    pointer:
      'A rise in electronics exports is not the same as a rise in value added, since imported parts count in the export figure.',
  },
  {
    names: ['textile', 'garment', 'apparel', 'silk', 'jute'],
    sector: true,
    what: 'India’s textile industry runs from fibre and yarn to cloth and garments, and is among the country’s largest employers after farming.',
    why: 'Garment making creates many jobs for little capital, especially for women, but competes with Bangladesh and Vietnam on cost, scale and tariffs.',
    pointer:
      'India’s textile industry leans on cotton, whereas world demand is mostly for man-made fibre.',
  },
  {
    names: ['handloom', 'handicraft', 'weaver', 'artisan', 'craft'],
    sector: true,
    what: 'Handlooms and handicrafts are made by hand, mostly in rural homes and largely by women, and come under the Ministry of Textiles.',
    why: 'Artisans keep regional traditions alive but earn little against machine-made copies, so support centres on raw material, credit, branding and direct access to buyers.',
    pointer:
      'National Handloom Day marks the launch of the Swadeshi movement, and khadi belongs to the MSME ministry, not the textile ministry.',
  },
  {
    names: ['steel', 'iron ore'],
    sector: true,
    what: 'India is the second largest producer of crude steel, a deregulated industry in which the government sets policy and firms decide output and prices.',
    why: 'Steel demand follows construction and manufacturing, and the industry relies on imported coking coal and is a large source of carbon emissions.',
    pointer: 'India has ample iron ore but imports most of its coking coal.',
  },
  {
    names: [
      'chemical park',
      'chemical industry',
      'chemical sector',
      'petrochemical',
      'plastic park',
    ],
    sector: true,
    what: 'The chemical industry supplies the inputs for farming, medicines, textiles and plastics, and India imports many of its basic and intermediate chemicals.',
    why: 'Chemical plants need costly shared facilities for feedstock, safety and effluent treatment, which is why policy gathers them in dedicated parks.',
    pointer:
      'Chemicals, fertilisers and pharmaceuticals have separate departments within one ministry.',
  },
  {
    names: ['capital goods', 'heavy industry', 'automobile', 'auto component'],
    sector: true,
    generic: true,
    what: 'Capital goods are the machines and equipment with which other goods are made, and along with vehicles they come under the Ministry of Heavy Industries.',
    why: 'A country that builds its own machinery keeps more of its investment spending at home, and the sector’s output is an early sign of new investment.',
    pointer:
      'Capital goods are used in production again and again, whereas intermediate goods are used up in it.',
  },
  {
    names: ['startup', 'start-up', 'incubator', 'venture capital', 'entrepreneurship'],
    sector: true,
    generic: true,
    what: 'A startup is a young firm built on a new product or business model, which the government recognises for tax relief and other support.',
    why: 'Young firms bring new technology and jobs, but have no profits or collateral to borrow against, so they depend on grants, incubators and risk capital.',
    pointer:
      'Startups are recognised by DPIIT, and recognition does not by itself give the income tax exemption.',
  },
  {
    names: [
      'manufacturing',
      'industrial sector',
      'industrial development',
      'Make in India',
      'factory',
    ],
    sector: true,
    generic: true,
    what: 'Manufacturing’s share of India’s output has stayed nearly flat for decades, while that of services has grown to more than half.',
    why: 'Factories can absorb workers who leave farming and can replace imports, which is why policy backs them with incentives, industrial parks and easier rules.',
    pointer:
      'Industry is wider than manufacturing, since it also covers mining, utilities and construction.',
  },
  {
    names: ['drone', 'unmanned aerial'],
    sector: true,
    what: 'Drones are aircraft without a pilot on board, used for surveys, spraying, deliveries and defence, and their civil use is regulated by the aviation ministry.',
    why: 'Many of the chips, motors and controllers in drones are imported, so designing and making them in India matters for security as well as for jobs.',
    pointer:
      'India’s drone airspace is divided into green, yellow and red zones, and only green zones need no prior permission.',
  },
  {
    names: ['toy', 'footwear', 'leather', 'sports goods', 'gems and jewellery'],
    sector: true,
    what: 'Light industries such as toys, footwear, sports goods and jewellery are made up mostly of small firms, clustered in particular towns.',
    why: 'Light industry creates many jobs for little capital, so policy backs it with quality standards, shared facilities and better access to export markets.',
    pointer:
      'A labour-intensive industry is one that employs many workers for each unit of capital, whatever the size of its firms.',
  },
];
