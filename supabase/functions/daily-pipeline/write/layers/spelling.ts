import { countWords } from '../../../_shared/study/layers.ts';
import { isSameName, namesIn } from '../story/names.ts';
import type { Story } from '../story/story.ts';
import { abbreviate, introduce, isFamiliar } from '../text/abbreviations.ts';
import { withShortForms } from './second-mention.ts';

const USES_OF_A_KNOWN_SHORT_FORM = 4;

/**
 * A fact gives each name with its short form if it has room. If not, it keeps the short forms that
 * the topic teaches and the full form of the rest, and shortens those too only to get within `max`.
 */
export function spelled(
  fact: string,
  { abbreviations, release, law, title }: Story,
  taught: string,
  room: { comfortable: number; max: number },
): string {
  let text = introduce(fact, abbreviations);
  if (countWords(text) <= room.comfortable) return text;
  const longName =
    law &&
    namesIn(text, abbreviations).find(
      (name) => law.full.includes(name.kind) && isSameName(name, { ...name, text: law.full }),
    );
  if (longName)
    text = text.replace(longName.text.slice('the '.length), law.short.slice('the '.length));

  const byUse = [...abbreviations]
    .filter(([, name]) => text.includes(name))
    .map(([short, name]) => ({ short, name, uses: release.text.split(short).length - 1 }))
    .sort((a, b) => b.uses - a.uses);
  const known = byUse.filter(
    ({ short, uses }) =>
      isFamiliar(short) ||
      title.includes(short) ||
      (uses >= USES_OF_A_KNOWN_SHORT_FORM && taught.includes(`(${short})`)),
  );
  for (const [at, { short, name }] of [...known, ...byUse].entries()) {
    const one = new Map([[short, name]]);
    if (countWords(text) > (at < known.length ? room.comfortable : room.max))
      text = withShortForms(abbreviate(text, one), one, `(${short})`);
  }
  return text.replace(/[“‘"]([A-Z][A-Z-]+s?)[”’"]/g, '$1');
}
