import { wordsLike } from '../write/text/patterns.ts';

/** The schemes, missions and indicators that papers come back to year after year. */
export const FLAGSHIPS = wordsLike(
  `jan.dhan, pmjdy, mudra, stand.up india, startup india, atal pension, jeevan jyoti, suraksha bima,
  svanidhi, vishwakarma, pmegp, upi, digital (?:rupee|currency|public infrastructure),
  financial inclusion, ondc, e.marketplace, production.linked, gati.?shakti, make in india,
  ease of doing business, udan, sagarmala, bharatmala, finance commission, gst, gdp, gva, inflation,
  fdi, fiscal deficit,

  pm.kisan, kisan (?:samman|credit), fasal bima, pmfby, sinchayee, pmksy, soil health, e-nam, pm.aasha,
  msps?, support prices?, natural farming, agriculture infrastructure fund, digital agriculture,
  agristack, dhan.dhaanya, edible oils, pulses, fpos?, producer organi[sz]ations?, matsya sampada,
  gokul, pm.kusum, white revolution, grain storage,

  mgnrega, g.ram.g, guarantee for rozgar, nrlm, lakhpati didis?, pmay, awaa?s yojana, pmgsy, gram sadak,
  svamitva, jal jeevan, swachh bharat, gobardhan, vibrant villages?, aspirational districts?,

  ayushman, pm.?jay, poshan, ujjwala, garib kalyan, matru vandana, beti bachao, e.shram, rojgar yojana,
  skill india, pm.(?:setu|internship), vidyalaxmi, national education policy, janman, dharti aaba,
  namaste,

  surya ghar, green (?:hydrogen|credits?), non.fossil, net.zero, carbon (?:credits?|markets?),
  ethanol blending, namami gange, clean air programme, project (?:tiger|cheetah), ramsar, interlinking,
  solar alliance,

  semicon(?:ductors?)?, quantum mission, indiaai, deep ocean, mission mausam, gaganyaan, chandrayaan,
  space station, modular reactors?, nuclear energy, critical minerals?, rare.earths?, bioe3, rdi fund,

  census, labour codes?, criminal laws, data protection, left.wing extremism, classical languages?,
  simultaneous elections`,
);
