import { AGRICULTURE } from './entries/agriculture.ts';
import { BANKING } from './entries/banking.ts';
import { COMPANIES } from './entries/companies.ts';
import { CONSTITUTION } from './entries/constitution.ts';
import { CONSUMERS } from './entries/consumers.ts';
import { COOPERATIVES } from './entries/cooperatives.ts';
import { CRIMINAL_LAW } from './entries/criminal-law.ts';
import { CROPS } from './entries/crops.ts';
import { CULTURE } from './entries/culture.ts';
import { DIGITAL } from './entries/digital.ts';
import { EARTH } from './entries/earth.ts';
import { ECONOMY } from './entries/economy.ts';
import { EDUCATION } from './entries/education.ts';
import { ENERGY } from './entries/energy.ts';
import { ENVIRONMENT } from './entries/environment.ts';
import { FOREIGN_EXCHANGE } from './entries/foreign-exchange.ts';
import { HEALTH } from './entries/health.ts';
import { INCLUSION } from './entries/inclusion.ts';
import { INDUSTRY } from './entries/industry.ts';
import { INTERMEDIARIES } from './entries/intermediaries.ts';
import { JUSTICE } from './entries/justice.ts';
import { LIVESTOCK } from './entries/livestock.ts';
import { MARKETS } from './entries/markets.ts';
import { MONETARY } from './entries/monetary.ts';
import { PARTNERS } from './entries/partners.ts';
import { PAYMENTS } from './entries/payments.ts';
import { POLITY } from './entries/polity.ts';
import { PRUDENCE } from './entries/prudence.ts';
import { PUBLIC_FINANCE } from './entries/public-finance.ts';
import { RURAL } from './entries/rural.ts';
import { SCIENCE } from './entries/science.ts';
import { SECURITY } from './entries/security.ts';
import { TRADE } from './entries/trade.ts';
import { TRANSPORT } from './entries/transport.ts';
import { TRIBES } from './entries/tribes.ts';
import { WATER } from './entries/water.ts';
import { WELFARE } from './entries/welfare.ts';
import { WILDLIFE } from './entries/wildlife.ts';
import { WOMEN_AND_CHILDREN } from './entries/women-and-children.ts';
import { WORK } from './entries/work.ts';
import { WORLD } from './entries/world.ts';
import type { GlossaryEntry } from './entry.ts';

/** Every entry, by area of public affairs. */
export const AREAS: readonly GlossaryEntry[][] = [
  MONETARY,
  BANKING,
  PRUDENCE,
  PAYMENTS,
  FOREIGN_EXCHANGE,
  INCLUSION,
  MARKETS,
  INTERMEDIARIES,
  COMPANIES,
  ECONOMY,
  PUBLIC_FINANCE,
  TRADE,
  INDUSTRY,
  CONSUMERS,
  AGRICULTURE,
  CROPS,
  LIVESTOCK,
  COOPERATIVES,
  RURAL,
  WATER,
  ENVIRONMENT,
  WILDLIFE,
  EARTH,
  ENERGY,
  TRANSPORT,
  HEALTH,
  EDUCATION,
  WORK,
  WOMEN_AND_CHILDREN,
  TRIBES,
  WELFARE,
  CULTURE,
  SCIENCE,
  DIGITAL,
  SECURITY,
  WORLD,
  PARTNERS,
  CONSTITUTION,
  POLITY,
  CRIMINAL_LAW,
  JUSTICE,
];
