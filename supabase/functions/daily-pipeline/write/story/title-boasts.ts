import { anyOf, pattern, rewrite, type Rewrite, wordsLike } from '../text/patterns.ts';
import { withoutPraise } from '../text/plain-voice.ts';

/** Words that sell the news instead of telling it. */
export const BOAST =
  wordsLike(`commitment, vision(?! \\d), milestones?, transform(?:s|ed|ing)?, revolution, Viksit Bharat(?!’|[ –-]*(?:G|Ro[zj]gar|Shiksha)),
  Amrit (?:Kaal|Peedhi), Aa?tmanirbhar Bharat, historic, unprecedented, journey, global (?:\\w+ ){0,2}leadership, new (?:era|chapter|heights), catalyst, game.changer,
  (?:significant|major|big) (?:step|boost|push|relief|success), superpower, powerhouse, global (?:\\w+ )?(?:hub|leader|power), strong foundation,
  centre stage, time for India, not just, where every, essential player, remains committed, holds promise, horizon, hails, gratitude, reflects, empowering, future begins`);

const GOVERNMENT =
  /(?:The )?(?:(?:Central |Union )?Government|Centre|India|Ministry(?: of (?:[A-Z]\w+,? |and )*[A-Z]\w+)?|Department of [A-Z]\w+)/;
const STEPS =
  /(?:(?:various|several|multiple|comprehensive|multi-pronged|a series of) (?:\w+ ){0,3}?)?(steps|measures|initiatives)/;
/** These say only that their subject exists and is a good thing. */
const GOES_ON =
  anyOf(`is being implemented, is an?, has provisioned, enacted, aims to, focuses on, serves as, represents,
  has transformed, enters a new era, continues to, is historic, historic and, emerges as, reflects, instrumental in`);
/** These may bring news, but seldom enough to be worth a long title. */
const HELPS = anyOf(
  'provides, enables, strengthens, promotes, empowers, transforms, drives, boosts, plays',
);
const NAME = pattern()`^(?!${GOVERNMENT} [a-z]|Department )(?:Under [^,]*, )?([^;:]+?)(?<!, ${GOVERNMENT})(?:, an? [^,]*)?`;
const NAME_THAT_GOES_ON = pattern()`${NAME},? ${GOES_ON}\b[^\d;]*$`;
const NAME_THAT_HELPS = pattern()`^(?=.{91})(?!\S+ ${HELPS})${NAME},? ${HELPS} [^\d;]*$`;

/** After a subject and a colon, these words open a slogan. */
const SLOGAN = /(?<=^(?!.*Budget)[^‘“:]*[a-z ][^‘“:]*): (?:\w+ing|[Ff]rom|[Tt]owards|better) \D*$/;

const BOASTS: Rewrite[] = [
  [
    / (?:successful(?:ly)?|massive|first-of-its-kind|(?:the )?entire spectrum of|high.level(?! committee)|an all-time high of|(?<=an? )dedicated)(?= |$)/gi,
    '',
  ],
  [
    /^(?:An? )?(?:historic|landmark|massive|holistic|first-of-its-kind|significant success in) /i,
    '',
  ],
  [/ (?:achieves|marks|crosses) (?:an? )?(?:\w+ )?milestone (?:with|of) (?=\d)/, ' reaches '],
  [/^India (?:achieves|takes|marks) (?:an? )?(?:\w+ )?(?:milestone|step|leap)\b.*? with /, ''],
  [
    /(?:(?<=^|[:,] |announces )|delivers |gives )(?:an? )?(?:major|big|unprecedented) (?:push|boost) (?:to|for)\b/i,
    'support for',
  ],
  [/(?<=Budget \S+\d) (?=support for)/, ': '],
  [/(?<=^|: )(?:The|A) new era (?:of|for|in) /i, ''],
  [/ milestone(?=:)/i, ''],
  // A government's word for its own efforts leaves only the theme.
  [pattern()`(?<=^${GOVERNMENT} strengthens .{20,}?) (?:through|with) .*`, ''],
  [/ and (?:has|is) (?:taken|undertaken|taking) (?:various|several|all) .*/, ''],
  [
    pattern()`^(?:${GOVERNMENT} (?:has |is )?(?:under)?tak(?:en|es|ing) ${STEPS}|Various (steps|measures) taken(?: by .*?)?)(?= (?:to|for) )`,
    '$1$2',
  ],
  [
    pattern()`^${GOVERNMENT} (?:(?:gives|attaches|accords) \w+ (?:priority|importance) (?:to|for)(?: the matter of| ensuring)?|reaffirms(?: commitment to(?= \w+(?:ing\b| \w+(?:tion|ment)))|(?= \S+ (?:safeguards|to)))|(?:is )?(?:strengthening|promoting|implementing)|strengthens|promotes|provides) (?=\D{20})`,
    '',
  ],
  [/ reaffirms? (?:\w+ )?commitment (?=to (?:strengthen|deepen|expand)\b)/, ' '],
  [/^Modi Gov(?:ernmen)?t\b/, 'Government'],
  [
    /^Transforming India into an? global (.+) hub$|^India['’]s ((?:\S+ )?\S+) (?:journey|future|story)(?::\D*)?$/,
    'India’s $1$2 sector',
  ],
  [/(?<=^(?:Union )?Budget \S+) as .*/, ''],
  [SLOGAN, ''],
  [/(?<=: )continued commitment to /, ''],
  [/ graces /, ' attends '],
  [NAME_THAT_GOES_ON, '$1'],
  [NAME_THAT_HELPS, '$1'],
];

/** A headline in sentence case, without its praise. */
export const withoutBoasts = (headline: string): string => rewrite(withoutPraise(headline), BOASTS);
