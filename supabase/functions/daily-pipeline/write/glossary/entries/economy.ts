import type { GlossaryEntry } from '../entry.ts';

export const ECONOMY: GlossaryEntry[] = [
  {
    names: ['Gross Domestic Product', 'GDP', 'Gross Value Added', 'GVA'],
    generic: true,
    what: 'Gross domestic product (GDP) is the value of all final goods and services produced in a country, and equals gross value added plus net taxes on products.',
    why: 'Real GDP growth is the main gauge of the economy’s pace, and deficits and debt are judged as shares of nominal GDP.',
    pointer:
      'GDP is gross value added plus product taxes less product subsidies, and real growth, unlike nominal growth, leaves out inflation.',
  },
  {
    names: ['Consumer Price Index', 'retail inflation'],
    ambiguousNames: ['CPI'],
    context: /inflation/i,
    what: 'The Consumer Price Index (CPI) tracks the retail prices of a fixed basket of goods and services that households buy.',
    why: 'India’s inflation target is set in terms of the all-India combined CPI, so its movement guides the RBI’s decisions on interest rates.',
    pointer:
      'The RBI targets headline CPI inflation, which the statistics ministry compiles, and not core or wholesale inflation.',
  },
  {
    names: ['Wholesale Price Index', 'Index Numbers of Wholesale Price', 'WPI'],
    what: 'The Wholesale Price Index (WPI) tracks the prices of goods traded in bulk, covering primary articles, fuel and manufactured products but not services.',
    why: 'Wholesale prices show cost pressures on producers, which can reach retail prices later, though the RBI’s target is consumer inflation.',
    pointer:
      'The WPI leaves out services and comes from the commerce ministry, whereas the headline CPI comes from the statistics ministry.',
  },
  {
    names: ['Index of Industrial Production'],
    ambiguousNames: ['IIP'],
    what: 'The Index of Industrial Production (IIP) is the monthly measure of the volume of output in sectors such as mining, manufacturing and electricity.',
    why: 'The IIP comes out well before the estimates of GDP, so it gives an early reading of industrial activity and of demand.',
    pointer:
      'The IIP comes from the statistics ministry and the core industries index from the commerce ministry; manufacturing has the largest weight in the IIP.',
  },
  {
    names: ['NITI Aayog'],
    generic: true,
    issuer: true,
    what: 'NITI Aayog is the Centre’s policy think tank, chaired by the Prime Minister and created by a Cabinet resolution to replace the Planning Commission.',
    why: 'NITI Aayog is neither a constitutional nor a statutory body, and it influences policy through advice, reports and rankings of States.',
    pointer:
      'NITI Aayog was set up by a Cabinet resolution, so it is neither constitutional nor statutory.',
  },
  {
    names: ['Economic Survey'],
    generic: true,
    what: 'The Economic Survey is the finance ministry’s yearly review of the economy, prepared under the Chief Economic Adviser and usually tabled just before the Union Budget.',
    why: 'The Survey gives the government’s reading of growth and its ideas for reform, but its advice does not bind the Budget.',
    pointer:
      'The Economic Survey is prepared under the Chief Economic Adviser, and the Constitution does not require it as it does the Budget.',
  },
  {
    names: ['Index of Core Industries', 'Core Industries', 'core sector'],
    what: 'The Index of Core Industries is the monthly measure of output in basic industries such as coal, crude oil, refinery products, steel, cement and electricity.',
    why: 'Core industries supply the rest of the economy, and their index comes out early, so it signals where industrial production is heading.',
    pointer:
      'The core industries index comes from the commerce ministry’s Office of the Economic Adviser, not the statistics ministry.',
  },
  {
    names: ['Producer Price Index'],
    what: 'A producer price index tracks the prices that producers receive for their output, or pay for their inputs, leaving out the taxes and margins added later.',
    why: 'Producer prices show inflation at its source, and are the better tool for turning nominal output into real output.',
    pointer:
      'A producer price index can cover services, which the Wholesale Price Index leaves out.',
  },
  {
    names: ['Index of Services Production'],
    what: 'The Index of Services Production is the statistics ministry’s measure of short-term changes in the volume of output of India’s formal services sector.',
    why: 'Services make up over half of the economy but long lacked a frequent official gauge like the one that industry has.',
    pointer:
      'The services index measures the volume of output, not prices, and covers only the formal sector.',
  },
  {
    names: ['Household Consumption Expenditure Survey', 'HCES', 'Multidimensional Poverty'],
    what: 'Poverty in India is measured either by what households spend, as found by the official consumption survey, or by their deprivations in health, education and living standards.',
    why: 'The results shape who is targeted by welfare schemes, and the survey also supplies the weights of the Consumer Price Index.',
    pointer:
      'NITI Aayog’s multidimensional poverty index uses the family health survey, and does not measure income.',
  },
  {
    names: ['Annual Survey of Industries', 'Unincorporated Sector Enterprises', 'ASUSE'],
    what: 'The statistics ministry surveys registered factories through the Annual Survey of Industries, and small informal businesses outside farming through a separate survey of unincorporated enterprises.',
    why: 'Together the surveys show output, jobs and wages on both sides of the economy, and feed into the estimates of GDP.',
    pointer:
      'The Annual Survey of Industries gives yearly values for factories, whereas the IIP is a monthly index of volume.',
  },
  {
    names: ['PAIMANA'],
    what: 'PAIMANA is the statistics ministry’s online platform for tracking the cost and progress of large central infrastructure projects, and the performance of infrastructure sectors.',
    why: 'Delays raise costs and lock up public money, so a common and current record helps ministries to find stalled projects early.',
    pointer:
      'PAIMANA monitors projects under the statistics ministry, whereas PM Gati Shakti plans them under the commerce ministry.',
  },
  {
    names: ['statistics', 'statistical', 'National Sample Survey', 'NSO', 'MoSPI', 'base year'],
    sector: true,
    generic: true,
    what: 'India’s official statistics come mainly from the National Statistics Office, which compiles the national accounts and price indices and runs sample surveys of households and enterprises.',
    why: 'Interest rates, budgets and welfare schemes all rest on official statistics, so their timeliness and methods matter.',
    pointer:
      'A sample survey estimates from selected households, whereas the census counts everyone and belongs to the home ministry.',
  },
  {
    names: ['economy', 'economic growth', 'inflation', 'macroeconomic'],
    sector: true,
    generic: true,
    what: 'India’s economy is led by services in output, while farming still employs the most people, and household consumption is the largest part of demand.',
    why: 'Lasting growth depends on investment and productivity, and on keeping inflation, public debt and the external deficit in check.',
    pointer:
      'Fiscal policy on taxes and spending belongs to the government, whereas monetary policy belongs to the RBI.',
  },
];
