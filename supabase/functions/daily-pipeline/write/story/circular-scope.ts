import { isHeading, type Paragraph } from '../text/paragraphs.ts';
import { wordsLike } from '../text/patterns.ts';
import { decapitalise, keywords, shareIn } from '../text/words.ts';
import { lowered } from './circular-wording.ts';

const CHAPTER = /^Chapter\b[ –:-]*(?:[IVX]+\w?\b)?[ –:-]*/;
const CLASS =
  /^(?:(?:\w+ )?(?:applicable (?:only )?to|[Ff]or) )?((?:(?!(?:of|by|to|with|in|on|for) )\S+ ){1,4}(?:[Bb]anks|Companies|NBFCs|Layer|[Bb]orrowers|[Ii]nvestors|[Aa]ccounts|[Ll]oans|[Dd]eposits)(?: \([a-z ]+\))?)(?: \(\w+\))?:?$/;
const NARROWS = wordsLike('not, other than, only, same, having, excluding');
const NAMES_NO_MATTER = wordsLike(
  'preliminary, general, other, miscellaneous, role, governance, repeal, guidelines, instructions, conduct, framework, scope, requirements, approval, norms, and, of',
);

/** The words that put a rule under its heading, if that heading limits whom or what it is for. */
function scopeOf(heading: string): string | undefined {
  const name = heading.replace(CHAPTER, '').replace(/^\(\w\)[ –:-]*| \(\w+\)$|:$/g, '');
  const [, kind] = CLASS.exec(name) ?? [];
  if (kind) return `For ${lowered(kind)}`;
  if (heading.endsWith(':') && NARROWS.test(name)) return `In case of ${decapitalise(name)}`;
  return CHAPTER.test(heading) && name.includes(' ') && !NAMES_NO_MATTER.test(name)
    ? `On ${lowered(name)}`
    : undefined;
}

/** Marks each paragraph with the limit that its chapter or section sets. */
export function withScopes(paragraphs: Paragraph[]): (Paragraph & { scope?: string })[] {
  let ofChapter: string | undefined;
  let ofSection: string | undefined;
  return paragraphs.map((paragraph) => {
    const { text } = paragraph;
    const isTitle =
      /^[A-Z]/.test(text) &&
      !/\b(?:shall|will|may|is|are|has|have|follow\w+|as under)\b/.test(text);
    if (isTitle && CHAPTER.test(text)) [ofChapter, ofSection] = [scopeOf(text), undefined];
    else if (isTitle && (isHeading(text) || text.endsWith(':'))) ofSection = scopeOf(text);
    return {
      ...paragraph,
      scope: ofChapter?.startsWith('For') ? ofChapter : (ofSection ?? ofChapter),
    };
  });
}

export function inScope(rule: string, scope = ''): string {
  const named = shareIn(keywords(scope), keywords(rule));
  const initials = scope
    .split(' ')
    .slice(1)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();
  const isPlain =
    !scope || rule.includes(initials) || (scope.startsWith('On') ? named > 0 : named === 1);
  return isPlain ? rule : `${scope}, ${decapitalise(rule)}`;
}
