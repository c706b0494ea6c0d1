/** A pattern's source that matches any item of a comma-separated list. */
export const anyOf = (list: string): string => `(?:${list.trim().split(/,\s+/).join('|')})`;

/** Matches any item of a comma-separated list as whole words. */
export const wordsLike = (list: string, flags = 'i'): RegExp =>
  new RegExp(`\\b${anyOf(list)}(?!\\w)`, flags);

/** Builds a pattern from named parts: pattern('i')`^${OPENER} ${NAME}`. */
export const pattern =
  (flags = '') =>
  (template: TemplateStringsArray, ...parts: (string | RegExp)[]): RegExp =>
    new RegExp(
      String.raw(
        template,
        ...parts.map((part) => (part instanceof RegExp ? `(?:${part.source})` : part)),
      ),
      flags,
    );

export type Rewrite = readonly [RegExp, string];

export const rewrite = (text: string, rules: readonly Rewrite[]): string =>
  rules.reduce((result, [from, to]) => result.replace(from, to), text);

export const countMatches = (text: string, target: RegExp): number =>
  text.match(target.global ? target : new RegExp(target, `${target.flags}g`))?.length ?? 0;

/** Whether a text holds a phrase, and not just as part of a longer word or number. */
export function mentions(text: string, phrase: string): boolean {
  const spaced = (value: string) =>
    ` ${value
      .toLowerCase()
      .match(/\d+(?:[.,]\d+)*|\p{L}+/gu)
      ?.join(' ')} `;
  return spaced(text).includes(spaced(phrase));
}
