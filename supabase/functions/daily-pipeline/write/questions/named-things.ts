import { countWords } from '../../../_shared/study/layers.ts';
import type { GlossaryEntry } from '../glossary/entry.ts';
import { presenceIn } from '../glossary/presence.ts';
import type { Story } from '../story/story.ts';
import { abbreviate } from '../text/abbreviations.ts';
import { mentions } from '../text/patterns.ts';
import { keywords, shareIn } from '../text/words.ts';
import { type Blank, filled, gapAt, WRONG_OPTIONS } from './blank.ts';
import type { Chance } from './chance.ts';
import { isWholeName, nameGapsIn } from './look-alikes.ts';
import { rivalsOf, sortOf } from './subjects.ts';
import { wrongOptionsFor } from './wrong-options.ts';

/** A shorter sentence could be true of another scheme or portal too. */
const FEWEST_WORDS = 13;

/** Coined names, each with others that were coined for the same sort of thing. */
const BRANDS: [RegExp, string][] = [
  [/(?<=\bINS )[A-Z]\w+/, 'Arnala Tamal Surat Vagsheer Nistar Tushil Sandhayak'],
  [
    /(?<=\bExercise [‘“']?)[A-Z][\w-]+(?: [A-Z][\w-]+)?/,
    'Garuda Varuna Shakti Ekuverin Sampriti Dustlik',
  ],
  [/(?<=\bOperation )[A-Z]\w+(?: [A-Z]\w+)?/, 'Kaveri Dost Brahma Sadbhav Karuna'],
  [
    /(?<=[a-z] Mission )(?!Mode|Director|Steering)[A-Z]\w+\b(?! [A-Z])/,
    'Sagar Raftaar Prarambh Divyastra',
  ],
  [
    /\b(?:e-?[A-Z]|[A-Z][a-z]+-?[A-Z]|[A-Z]{4})[\w-]+(?=[’”']? (?:[Pp]ortal|[Pp]latform|[Aa]pp|[Aa]pplication)\b)|(?<=\b(?:operationalised|chatbot,?) [‘“"]?)[A-Z]{5,}\b/,
    'Samarth Pravaah Daksh Sachet Parivesh Sampann Sugam',
  ],
];

function brandsIn(sentence: string, { release, title }: Story): Blank[] {
  return BRANDS.flatMap(([shape, others]) => {
    const found = shape.exec(sentence);
    if (!found || /^e-?(?:commerce|governance|learning)$/i.test(found[0])) return [];
    if (mentions(title.replaceAll('-', ''), found[0].replaceAll('-', ''))) return [];
    // Its own spelling would mark out the right name.
    const gap = gapAt(sentence, found.index, found[0].toUpperCase(), 'name');
    return {
      ...gap,
      wrongOptions: others
        .toUpperCase()
        .split(' ')
        .filter((name) => !mentions(release.text, name)),
    };
  });
}

/** Schemes go by their short forms, which do not spell out what they do. */
function schemesIn(text: string, story: Story, background: GlossaryEntry[]): Blank[] {
  const { abbreviations, release, sentences } = story;
  const names = (words: string, forms: string[]) => forms.some((form) => words.includes(form));
  return [...abbreviations].flatMap(([short, full]) => {
    const written = text.includes(full) ? full : short;
    const gap = gapAt(text, text.indexOf(written), written, 'name');
    if (
      !text.includes(written) ||
      sortOf(full) !== 'scheme' ||
      !isWholeName(gap) ||
      /^ \d/.test(gap.after)
    )
      return [];
    if (shareIn(keywords(full), story.subjectWords) > 0.5) return [];

    // Whatever is named in one breath with it may be its parent or its partner.
    const company = sentences.map((other) => other.text).filter((it) => names(it, [short, full]));
    const inTheRelease = [...abbreviations]
      .filter((forms) => sortOf(forms[1]) === 'scheme')
      .filter((forms) => !names([release.title, ...company].join(' '), forms))
      .map(([other]) => other);
    const [field] = [...presenceIn({ full, short }).keys(), ...background];
    const inItsField = (field ? rivalsOf(field, release.text) : [])
      .filter((rival) => rival.sort === 'scheme')
      .flatMap((rival) => rival.short ?? []);
    const wrongOptions = [...new Set([...inTheRelease, ...inItsField])].filter(
      (other) => other.endsWith('s') === short.endsWith('s'),
    );
    return { ...gap, answer: short, wrongOptions };
  });
}

/** The schemes, bodies, portals, ships and exercises that a sentence describes. */
export function namedThingsIn(
  sentence: string,
  story: Story,
  background: GlossaryEntry[],
  chance: Chance,
): Blank[] {
  const text = abbreviate(sentence, story.abbreviations);
  const bodies = nameGapsIn(text)
    .filter(({ kind, answer }) => kind === 'body' && sentence.includes(`(${answer})`))
    .map((gap) => ({ ...gap, wrongOptions: wrongOptionsFor(gap, story.release, chance) ?? [] }));
  const others = [...brandsIn(sentence, story), ...schemesIn(text, story, background)]
    .filter((blank) => countWords(filled(blank)) >= FEWEST_WORDS)
    .map((blank) => ({
      ...blank,
      wrongOptions: chance.shuffled(blank.wrongOptions).slice(0, WRONG_OPTIONS),
    }));
  return [...bodies, ...others];
}
