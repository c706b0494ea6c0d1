export const READ_WORDS = { min: 60, max: 90 };
export const REMEMBER_FACTS = { min: 4, max: 6 };

export interface Question {
  /** May hold line breaks, as a list of statements does. */
  stem: string;
  /** Always four. */
  options: string[];
  correctIndex: number;
  explanation: string;
}

/** The three layers that every exam shares. */
export interface SharedLayers {
  readText: string;
  understandText: string;
  rememberFacts: string[];
}

export const countWords = (text: string): number => text.match(/\S+/g)?.length ?? 0;

/** The length checks that the pipeline and the editors both work under. Empty when all hold. */
export function lengthProblems(layers: SharedLayers): Partial<Record<keyof SharedLayers, string>> {
  const words = countWords(layers.readText);
  const facts = layers.rememberFacts.length;
  return {
    ...((words < READ_WORDS.min || words > READ_WORDS.max) && {
      readText: `Read needs ${READ_WORDS.min} to ${READ_WORDS.max} words, and has ${words}.`,
    }),
    ...(countWords(layers.understandText) === 0 && { understandText: 'Understand is empty.' }),
    ...((facts < REMEMBER_FACTS.min || facts > REMEMBER_FACTS.max) && {
      rememberFacts: `Remember needs ${REMEMBER_FACTS.min} to ${REMEMBER_FACTS.max} facts, and has ${facts}.`,
    }),
  };
}
