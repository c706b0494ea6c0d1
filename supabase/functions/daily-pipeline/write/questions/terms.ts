const lists = (text: string) => text.split(/;\s+/).map((list) => list.split(/,\s+/));

const COUNTABLE =
  lists(`frigate, destroyer, corvette, submarine, minesweeper; survey vessel, patrol vessel, fleet tanker, landing ship;
  helicopter, fighter jet, transport plane, drone; rocket, torpedo, glide bomb, artillery shell;
  cruise missile, ballistic missile, anti-tank missile, surface-to-air missile, air-to-air missile, anti-ship missile;
  particle accelerator, fusion reactor, radio telescope, neutrino detector; black hole, neutron star, white dwarf, exoplanet, quasar;
  communication satellite, navigation satellite, earth observation satellite, weather satellite; anode, cathode, electrolyte, separator;
  tiger, elephant, lion, leopard, cheetah, rhino; dolphin, turtle, dugong, gharial, crocodile; vulture, bustard, hornbill, flamingo;
  lichen, fern, orchid, liverwort; moth, beetle, spider, wasp, frog, snake; wetland, grassland, mangrove, coral reef, glacier;
  Tiger Reserve, Biosphere Reserve, Elephant Reserve, Conservation Reserve; National Park, Wildlife Sanctuary, Community Reserve, Biosphere Reserve;
  airport, seaport, railway station, bus terminal; street vendor, gig worker, domestic worker, construction worker, sanitation worker;
  weaver, potter, carpenter, blacksmith; Gram Sabha, Gram Panchayat, Zilla Parishad, Panchayat Samiti;
  self-help group, farmer producer organisation, joint liability group, credit society; SHG, FPO, JLG, MFI;
  revolving fund, term loan, equity grant, credit guarantee; mutual fund, pension fund, hedge fund, venture capital fund;
  stock exchange, clearing corporation, custodian, merchant banker; debenture trustee, credit rating agency, portfolio manager, investment adviser;
  statutory auditor, internal auditor, cost auditor, secretarial auditor; equity share, preference share, debenture, warrant;
  corporate bond, municipal bond, treasury bill, commercial paper; savings account, current account, escrow account, demat account;
  Audit Committee, Risk Management Committee, Nomination and Remuneration Committee, Customer Service Committee;
  housing loan, gold loan, education loan, vehicle loan, crop loan; High Court, District Court, Sessions Court, Lok Adalat;
  manuscript, inscription, sculpture, painting; patent, trademark, copyright, industrial design; vaccine, antibiotic, diagnostic kit, antiviral`);

const OTHERS =
  lists(`wheat, maize, paddy, barley, millet; rice, sugar, tea, coffee, spices, honey; mustard, soybean, groundnut, sunflower, sesame;
  pulses, oilseeds, millets, spices; tur, urad, moong, masur; cotton, jute, silk, wool; sugarcane, tobacco, coconut, cashew, rubber;
  onion, potato, tomato, garlic; mangoes, bananas, grapes, litchis, pineapples, apples; shrimp, tuna, tilapia, trout, seaweed;
  milk, egg, meat, wool; urea, potash, gypsum, rock phosphate; Kharif, Rabi, Zaid; kharif, rabi, zaid;
  natural farming, contract farming, precision farming, vertical farming; organic farming, contract farming, precision farming, vertical farming;
  uranium, thorium, plutonium, heavy water; lithium, cobalt, nickel, graphite, titanium; iron ore, bauxite, limestone, lignite, manganese;
  steel, aluminium, copper, cement; gold, silver, platinum, diamond; crude oil, natural gas, coking coal, LPG; petrol, diesel, kerosene, jet fuel;
  ethanol, methanol, biodiesel, biogas; green hydrogen, blue hydrogen, grey hydrogen, coal-bed methane;
  solar power, wind power, nuclear power, hydropower; solar energy, wind energy, nuclear energy, geothermal energy;
  polymetallic nodules, gas hydrates, placer deposits, phosphorite beds; methane, carbon dioxide, ozone, nitrous oxide, sulphur dioxide;
  stratosphere, troposphere, mesosphere, ionosphere; Moon, Mars, Venus, Jupiter; cryogenic, solid-fuel, scramjet, hybrid-fuel;
  electric propulsion, nuclear propulsion, chemical propulsion, solar-sail propulsion;
  artificial intelligence, blockchain, quantum computing, augmented reality; AI-based, blockchain-based, drone-based, satellite-based;
  Arabian Sea, Bay of Bengal, Andaman Sea, Red Sea; Indian Ocean, Pacific Ocean, Atlantic Ocean, Arctic Ocean;
  Western Ghats, Eastern Ghats, Himalayas, Aravallis; Ganga, Yamuna, Godavari, Narmada, Brahmaputra, Cauvery, Mahanadi;
  Indian Navy, Indian Army, Indian Air Force, Indian Coast Guard; Eastern Fleet, Western Fleet;
  tuberculosis, malaria, dengue, leprosy, measles; anaemia, diabetes, hypertension, obesity;
  food subsidy, fertiliser subsidy, fuel subsidy, power subsidy; interest subvention, capital subsidy, viability gap funding, tax relief;
  health insurance, life insurance, accident insurance, crop insurance; customs duty, excise duty, stamp duty, income tax;
  anti-dumping duty, countervailing duty, safeguard duty, export duty; fiscal deficit, revenue deficit, primary deficit, current account deficit;
  credit risk, market risk, operational risk, liquidity risk; net worth, turnover, net profit, paid-up capital;
  book value, market value, face value, realisable value; CRR, SLR, LCR, NSFR; FDI, FPI, ECB, ODI; UPI, NEFT, RTGS, IMPS; CPI, WPI, IIP, PPI;
  REITs, InvITs, AIFs, ETFs; NRE, NRO, FCNR(B), EEFC; Aadhaar, PAN, voter ID, passport;
  Governor, Chief Minister, Speaker, Advocate General; Chief Justice of India, Attorney General, Law Minister, Vice-President;
  Cabinet Secretary, Home Secretary, Finance Secretary, Chief Secretary; District Magistrate, Superintendent of Police, District Judge, Divisional Commissioner;
  Lok Sabha, Rajya Sabha; anticipatory bail, default bail, interim bail, regular bail;
  right to privacy, right to property, right to equality, right to information, right to education;
  speedy trial, public trial, jury trial, summary trial; mediation, arbitration, conciliation, adjudication;
  Scheduled Tribes, Scheduled Castes, Other Backward Classes, religious minorities; Sanskrit, Pali, Prakrit, Persian;
  BRICS, ASEAN, SCO, G20, BIMSTEC; automatic route, approval route; constant prices, current prices;
  exports, imports; export, import; rural, urban; offshore, onshore; greenfield, brownfield; bilateral, trilateral; uncrewed, crewed;
  voluntary, mandatory; public sector, private sector; collateral-free, collateral-backed; duty-free, dutiable;
  capital expenditure, revenue expenditure; indigenous, imported; multilingual, English-only; tied, untied;
  retrospectively, prospectively; split verdict, unanimous verdict; cooperative-based, State-owned`);

/** Model-written: things of one sort, of which a sentence means one and not the others. */
export const TERMS = [
  ...OTHERS,
  ...COUNTABLE,
  ...COUNTABLE.map((terms) =>
    terms.map((term) => `${term.replace(/y$/, 'ie').replace(/do$/, 'doe')}s`),
  ),
];

/** Model-written: bodies that work in one field, by their short forms. */
export const BODIES =
  lists(`NABARD, SIDBI, NCDC, NHB, NaBFID; IRDAI, PFRDA, IFSCA, IBBI, NFRA; NPCI, CCIL, IDRBT, UIDAI, GSTN;
  AMFI, NISM, NSDL, ICAI, FIMMDA; CCI, NCLT, SFIO, IEPFA, NFRA; CBDT, CBIC, DRI, DGGI; DGFT, DGTR, DPIIT, ECGC, ITPO;
  APEDA, MPEDA, NAFED, NCCF, FCI; TRIFED, NSTFDC, KVIC, NAFED, NSIC; NDDB, NFDB, NCDC, NCEL, SFAC, IFFCO;
  ISRO, DRDO, CSIR, BARC, HAL; IN-SPACe, NSIL, NRSC, VSSC; ICAR, CSIR, ICRISAT, ICFRE, NABARD; ICMR, CDSCO, NPPA, FSSAI, NHA;
  ANRF, BIRAC, TDB, TIFAC; NIOT, INCOIS, NCPOR, NCCR, NCESS; IMD, IITM, NCMRWF, INCOIS, NRSC; NWDA, CWC, CGWB, NMCG, CPCB;
  CAQM, CPCB, NGT, NEERI; NTCA, WII, NBA, FSI, ZSI, BSI; CEA, CERC, BEE, SECI, IREDA; NTPC, NHPC, NPCIL, BHEL; ONGC, GAIL, IOCL, BPCL;
  GSI, MECL, NMDC, KABIL, CMPDI; NHAI, NHIDCL, BRO, IWAI, RVNL; DGCA, AAI, BCAS, AERA; BIS, QCI, NABL, CCPA, FSSAI;
  CERT-In, NIC, C-DAC, NeGD, UIDAI; TRAI, C-DOT, BSNL, TDSAT; NCRB, NIA, CBI, NCB, I4C; NDMA, NDRF, NIDM, CDRI;
  EPFO, ESIC, PFRDA, LIC; NSDC, NCVET, DGT, AICTE; UGC, NCERT, CBSE, NTA, AICTE; NCPCR, NCW, NHRC, CARA, NALSA; NSO, RGI, DGCI&S, NCAER;
  UNIDO, UNCTAD, UNDP, UNEP, ILO; UNESCO, UNICEF, FAO, WHO, WFP; IAEA, IEA, IRENA, OPCW; WTO, IMF, OECD, WIPO; ADB, AIIB, NDB, JICA, IFAD`);
