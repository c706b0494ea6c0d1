import type { Feed } from './feeds.ts';

const PIB = {
  source: 'pib',
  issuer: 'Press Information Bureau',
  page: {
    // The three n's are the site's own.
    body: '.innner-page-main-about-us-content-right-part',
    omit: `.MinistryNameSubhead, h2#Titleh2, .ReleaseDateSubHeaddateTime, .twitter-tweet,
      #ReleaseId, #lblViews, .ReleaseLang, .RelTag, .RelLink, .BackgroundRelease`,
    date: '.ReleaseDateSubHeaddateTime',
    issuer: '.MinistryNameSubhead',
  },
};

const RBI = { source: 'rbi', issuer: 'Reserve Bank of India' };

/** None of these has been read live. docs/pipeline.md says which were tried on recorded pages. */
export const OFFICIAL_FEEDS: Feed[] = [
  // Without `reg=3` PIB answers in Hindi.
  { ...PIB, url: 'https://www.pib.gov.in/RssMain.aspx?ModId=6&Lang=1&Regid=3&reg=3' },
  // The feed holds 20 items, so the day's list catches what a busy half hour pushes out.
  {
    ...PIB,
    url: 'https://www.pib.gov.in/allRel.aspx?reg=3&lang=1',
    listing: { row: '.content-area a[href*="PRID="]', mayBeEmpty: true },
  },
  { ...RBI, url: 'https://rbi.org.in/pressreleases_rss.xml' },
  { ...RBI, url: 'https://rbi.org.in/notifications_rss.xml' },
  {
    source: 'sebi',
    issuer: 'Securities and Exchange Board of India',
    url: 'https://www.sebi.gov.in/sebirss.xml',
  },
  {
    source: 'nabard',
    issuer: 'National Bank for Agriculture and Rural Development',
    url: 'https://www.nabard.org/circulars.aspx?cid=504&id=24',
    listing: { row: '.circulars_row', date: '.circulars_date' },
  },
  {
    source: 'sci',
    issuer: 'Supreme Court of India',
    url: 'https://www.sci.gov.in/landmark-judgment-summaries/',
    listing: {
      row: 'tr:has(a[href*="view-pdf"])',
      link: 'a[href*="view-pdf"]',
      date: 'td:nth-child(2)',
      title: 'td:nth-child(3)',
      body: 'td:nth-child(n+4)',
    },
  },
];
