import { countWords } from '../../../_shared/study/layers.ts';
import { listOf } from '../text/words.ts';
import { lowered } from './names.ts';

const TABLE = /(?:^.*\|.*(?:\n+|$))+/gm;
const SERIAL = /^S[lr]?\.? ?No\b/i;
const OLD_VALUE = /\b(?:existing|extant|old|earlier|current|present|previous)\b/i;
const FIGURE_WITH_UNIT =
  /^(?:₹ ?[\d,.]+(?: lakh| crore)?|[\d.]+ ?(?:%|per cent|days|months|years))$/;
const LONGEST_CELL_WORDS = 10;
const MOST_ROWS_IN_A_SENTENCE = 3;

/** Only a plain grid is read: one row of headings, a name for each row, and figures with their units. */
function sentencesOf(table: string): string[] {
  const grid = table
    .trim()
    .split(/\n+/)
    .map((row) => row.split('|').map((cell) => cell.trim()));
  if (grid.some((row) => row.length !== grid[0]?.length)) return [];
  const [[kind = '', ...headings] = [], ...rows] = grid.map((row) =>
    row.slice(Number(SERIAL.test(table))),
  );
  const isName = (cell: string) => /\w/.test(cell) && countWords(cell) <= LONGEST_CELL_WORDS;
  if (![kind, ...headings].every((cell) => isName(cell) && !/\d/.test(cell))) return [];
  return headings.flatMap((heading, at) => {
    const cells = rows.map(([name = '', ...figures]) => ({
      name: lowered(name),
      figure: figures[at] ?? '',
    }));
    const plain = cells.filter(({ name, figure }) => isName(name) && FIGURE_WITH_UNIT.test(figure));
    const rule = `the ${lowered(heading)} shall be`;
    if (OLD_VALUE.test(heading)) return [];
    if (
      plain.length === cells.length &&
      plain.length > 1 &&
      plain.length <= MOST_ROWS_IN_A_SENTENCE
    )
      return `By ${lowered(kind)}, ${rule} ${listOf(plain.map(({ name, figure }) => `${figure} for ${name}`))}.`;
    return plain.map(({ name, figure }) =>
      `Where the ${lowered(kind)} is ${name}, ${rule} ${figure}.`.replace(
        /^Where the ((?:financial )?year) is/,
        'For the $1',
      ),
    );
  });
}

export const withTablesAsSentences = (text: string): string =>
  text.replace(TABLE, (table, at: number) => {
    const isWorkedExample = /illustrat|example/i.test(text.slice(Math.max(0, at - 400), at));
    return `${isWorkedExample ? '' : sentencesOf(table).join('\n\n')}\n\n`;
  });
