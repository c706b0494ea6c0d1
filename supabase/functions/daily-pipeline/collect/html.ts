// @ts-types="npm:@types/html-to-text@9.0.4"
import { compile } from 'html-to-text';
import { DOMParser } from 'linkedom';
import { oneLine } from './release.ts';

/** Parsing costs CPU and memory by the tag, and only the start of a long text is kept anyway. */
const MAX_TAGS = 15_000;
const MAX_PAGE_CHARACTERS = 1_000_000;

const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** The little of the DOM that collecting needs. Deno has no DOM types of its own. */
export interface PageElement {
  innerHTML: string;
  getAttribute(name: string): string | null;
  querySelector(selector: string): PageElement | null;
  querySelectorAll(selector: string): PageElement[];
  remove(): void;
}

export function parsePage(html: string): PageElement {
  const start = html.slice(0, MAX_PAGE_CHARACTERS).split('<', MAX_TAGS).join('<');
  // Unlike a browser, linkedom adds no body to a fragment.
  const page = /<body\b/i.test(start) ? start : `<html><body>${start}</body></html>`;
  return new DOMParser().parseFromString(page, 'text/html') as unknown as PageElement;
}

const formatAs = (format: string, selectors: string) =>
  selectors.split(' ').map((selector) => ({ selector, format }));

const toText = compile({
  wordwrap: false,
  selectors: [
    ...formatAs('skip', 'img hr script style noscript iframe del s strike sup>a a>sup'),
    ...formatAs('block', 'h1 h2 h3 h4 h5 h6 blockquote ul ol li dt dd table tr th td'),
    ...formatAs('inline', 'a'),
  ],
});

/** The words of some HTML, with a line for each paragraph or table cell. */
export function textOf(html: string): string {
  // Set level with the text, a footnote mark would turn "6.5" into "6.51".
  const raised = html.replace(/<sup\b[^<>]*>(?:<[^<>]*>|[\d\s,]){1,40}?<\/sup>/gi, (mark) =>
    mark.replace(/\d/g, (digit) => SUPERSCRIPTS.charAt(Number(digit))),
  );
  const lines = toText(raised).split('\n');
  return lines
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
}

/** Feeds put entities and emphasis in titles. Anything else in angle brackets is the title's text. */
export const titleOf = (title: string): string =>
  oneLine(textOf(title.replace(/<(?!\/?(?:b|i|em|strong|span|sup|sub|br|p)\b)/gi, '&lt;')));

/** The text of the first match, on one line. Empty with no selector or no match. */
export const textAt = (element: PageElement, selector: string | undefined): string =>
  selector ? oneLine(textOf(element.querySelector(selector)?.innerHTML ?? '')) : '';

export const htmlAt = (element: PageElement, selector: string): string =>
  element
    .querySelectorAll(selector)
    .map(({ innerHTML }) => `<div>${innerHTML}</div>`)
    .join('');
