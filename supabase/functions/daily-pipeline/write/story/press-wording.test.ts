import assert from 'node:assert/strict';
import { releaseWith } from '../test-releases.ts';
import { storyOf } from './story.ts';

// Every text here is made up. A case is "text => its sentences", or just the text if it must not change.
function assertReads(cases: string[], title = 'News of the ferries') {
  for (const [text = '', expected = text] of cases.map((each) => each.split(/ => ?/)))
    assert.deepEqual(
      storyOf(releaseWith({ title, text })).sentences.map(({ inContext }) => inContext),
      expected.split(' + ').filter(Boolean),
    );
}

const CASES = {
  'a sentence is whole whatever its verb': `
    Ferry fares dropped from ₹90 in 2014 to ₹40 in 2025.
    River boats accounted for 12% of all freight in 2025.
    Production of rope increased from 400 tonnes to 900 tonnes.
    Women constitute more than 60% of all ticket clerks.
    FerryPay powers 70% of ticket sales on the rivers.
    Dredging of the northern channel is complete in 11 districts.
    Strong El Niño conditions dried the channel in June 2025.
    Phase I continued until March 2019 on the northern rivers.`,
  'a note without a verb is no sentence': `
    Night patrols stationed at all the busy crossings in Assam. =>
    Free carriage of bicycles incorporated into the Ferry Rules, 2025. =>
    Collaborate on the design of safer boats and landing stages. =>`,
  'a spokesman goes, but a State that reports its own figure stays': `
    A senior official of the Ministry said that 40 jetties are open in all. => 40 jetties are open in all.
    40 jetties are open in all, the reply further said. => 40 jetties are open in all.
    It was informed in the meeting that 40 jetties are open in all. => 40 jetties are open in all.
    The Minister said that 40 jetties are open in all and stressed that rivers matter. => 40 jetties are open in all.
    The Ministry of Ports has informed that under the plan, it has built 40 jetties.
    The Government of Assam has informed that 40 jetties are open.`,
  'connectives and homage go': `
    To address this gap, the Board has built 40 jetties. => The Board has built 40 jetties.
    In addition to above, the Board has built 40 jetties. => The Board has built 40 jetties.
    In line with the Prime Minister’s vision of busy rivers, the Board has built 40 jetties. => The Board has built 40 jetties.
    The Board has built 40 jetties, which is a great achievement. => The Board has built 40 jetties.
    The new boats carry forward the Prime Minister’s vision of busy rivers. =>`,
  "the questioner's State goes, unless the text goes on to speak of it": `
    Jetties are being built across the country, including Bihar and Assam. => Jetties are being built across the country.
    All States/UTs, including Odisha, have been asked to count their boats. => All States/UTs have been asked to count their boats.
    Jetties are open across the country including Bihar, and 9 lie in the State.`,
  'an event with a date is told in the past tense, and a running total is not': `
    The Cabinet has approved the ferry plan on 5 May 2025. => The Cabinet approved the ferry plan on 5 May 2025.
    The ferry plan has been launched in May 2025. => The ferry plan was launched in May 2025.
    The Board had launched a night ferry for students. => The Board launched a night ferry for students.
    90 licences have been issued as on 5 May 2025.
    The Board has issued many licences since its launch on 5 May 2025.`,
  'the slips of official prose are mended': `
    The ferry pass, is valid on 40 routes. => The ferry pass is valid on 40 routes.
    The ferry pass, a paper card, is valid on 40 routes.
    Government agencies have built 40 jetties in Assam.
    The night ferry was opened in 4 May 2025. => The night ferry was opened on 4 May 2025.
    Seven (07) boat yards have been given licences. => 7 boat yards have been given licences.
    The fleet comprises of 40 boats and 9 barges. => The fleet comprises 40 boats and 9 barges.
    Inland Ferries Board (IFB) has built 40 jetties during last five years. => The Inland Ferries Board (IFB) has built 40 jetties during the last five years.
    The night ferry was opened on September 2024. => The night ferry was opened in September 2024.`,
  '"today" is no date where it means nowadays': `
    The ferry network today covers over 900 registered villages. => The ferry network covers over 900 registered villages.
    Today was a great day for the 900 boatmen of Assam. =>
    Valued at ₹900 crore today, the trade is projected to double. => Valued at ₹900 crore, the trade is projected to double.`,
  'headings come off, and names keep their colons and dashes': `
    River Day River Day is observed every year in Assam. => River Day is observed every year in Assam.
    Safer crossings – More than 400 boats have life jackets. => More than 400 boats have life jackets.
    Automatic Boat Tracking (ABT) ABT devices are fitted on 400 boats. => ABT devices are fitted on 400 boats.
    Nadi Yojana – Gramin is open to 400 river villages.
    The study ‘Slow Boats: A Survey’ was released in Patna.`,
  'sentences that were run together are parted': `
    The plan for the northern rivers has an outlay of ₹900 crore Under the plan, boats are lent to women. => The plan for the northern rivers has an outlay of ₹900 crore. + Under the plan, boats are lent to women.`,
  'a sentence outlives the paper that it cites and the annexure that it points to': `
    The ferry rules were notified vide G.S.R. 77(E) dated 5 May 2025. => The ferry rules were notified on 5 May 2025.
    Work on 40 jetties has begun and its progress is as under: =>
    170 boat yards have been given licences, State-wise details are at Annexure-II. => 170 boat yards have been given licences.`,
  'a sum without its unit or a number split in two is left out': `
    The ferry plan has an outlay of ₹37,500 for five years. =>
    The Board has trained over 10, 200 boatmen in Assam. =>`,
  'notes get their subject, verb or stop, and a headline does not': `
    Jetty Mission: Covers 40 districts along the northern rivers. => Jetty Mission covers 40 districts along the northern rivers.
    Jetty Mission\nLaunched in May 2025 with an outlay of ₹900 crore. => Jetty Mission was launched in May 2025 with an outlay of ₹900 crore.
    4,100 boat sheds sanctioned across the northern rivers. => 4,100 boat sheds have been sanctioned across the northern rivers.
    Highest daily count of passengers recorded at 55,000. => Highest daily count of passengers stood at 55,000.
    Component II – Renovation of 400 jetties in Assam. => Component II covers the renovation of 400 jetties in Assam.
    Total cargo capacity: Around 550 tonnes in July 2025. => Total cargo capacity stood at around 550 tonnes in July 2025.
    The Board has taken these steps:\nCreation of a ₹90 crore fund for boat repairs. => The steps taken include the creation of a ₹90 crore fund for boat repairs.
    Ferries are the pride of the northern rivers\n\nThe Board has counted its boats again.\n\nIn all, 400 boats have life jackets\n\nOutlook => The Board has counted its boats again. + In all, 400 boats have life jackets.`,
  'a list without bullets is joined only if it has as many items as announced': `
    The plan has the following three pillars:\nSafe boats\nDeep channels\nFair fares => The plan has three pillars, namely safe boats, deep channels and fair fares.
    The plan has the following four pillars:\nSafe boats\nDeep channels\nFair fares =>`,
  'no exception or breakdown is made up': `
    The Board does not keep a count of boats. However, the States may keep one of their own. => The Board does not keep a count of boats. + The States may keep one of their own.
    The average discount on the fare is 24%. Of these, 120 routes have gone to women. => The average discount on the fare is 24%. + Of these, 120 routes have gone to women.`,
  'a table of an old law beside a new one is left out': `
    Subject The Ferries Act, 1978 The Ferries Bill, 2026 Fines Overloading attracts a fine of ₹100. Overloading attracts a fine of ₹900. =>`,
};

for (const [name, cases] of Object.entries(CASES))
  Deno.test(name, () => assertReads(cases.trim().split(/\n +/)));

Deno.test('the table of outcomes of a visit becomes sentences', () =>
  assertReads(
    [
      `No. | Title | Description
1 | MoU on River Ports | Establishes a yearly dialogue on dredging
2. | Supply of 20 boats to Ruritania => The outcomes of the Prime Minister’s visit to Ruritania were announced on 11 March 2026. + The MoU on River Ports establishes a yearly dialogue on dredging. + The outcomes include the supply of 20 boats to Ruritania.`,
    ],
    'List of Outcomes: Prime Minister’s visit to Ruritania',
  ),
);
