import type { Release, WritingBrief } from '../types.ts';

// Made up for the tests. No such scheme exists.
const SEED_BANKS = `The Union Cabinet, chaired by the Prime Minister, today approved the Village Seed Bank Scheme (VSBS) with an outlay of Rs. 4,280 crore.

The scheme will open 12,000 seed banks in 310 districts by 2031. Each seed bank under the scheme will get a grant of Rs 18 lakh for cold rooms and drying yards. The scheme reserves 40 per cent of its seed banks for groups that women run.

Farmers who borrow seed under the scheme must return it within 9 months of sowing. A trial of village seed banks was started in 2019 and ran in 14 districts.

The scheme aims to keep local crop varieties in use, because many of them survive drought better than bought seed does. A village seed bank is a store from which farmers borrow seed and to which they repay it after the harvest. Such stores help small farmers to sow on time when traders run short of seed.

This information was given by the Minister in a written reply.

****`;

export const releaseWith = (fields: Partial<Release> = {}): Release => ({
  url: 'https://news.example/1',
  title: 'CABINET APPROVES VILLAGE SEED BANK SCHEME',
  publishedAt: '2026-03-11T15:00:00+05:30',
  source: 'pib',
  issuer: 'Cabinet',
  text: SEED_BANKS,
  ...fields,
});

export const briefFor = (
  release: Release,
  attempt: WritingBrief['attempt'] = 'first',
): WritingBrief => ({
  event: { releases: [release] },
  attempt,
  placements: [
    { examId: 'NABARD_AB', subject: 'Agriculture', importance: 2 },
    { examId: 'UPSC_CSE', subject: 'Economy', importance: 1 },
  ],
});

export const sampleReleases = (): Release[] =>
  Deno.readTextFileSync(new URL('../../../../samples/releases.jsonl', import.meta.url))
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
