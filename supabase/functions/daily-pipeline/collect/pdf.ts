import { getDocumentProxy } from 'unpdf';
import { MAX_TEXT_CHARACTERS } from './release.ts';

const MAX_PAGES = 5;

export const isPdf = async (content: Blob) => (await content.slice(0, 5).text()) === '%PDF-';

/** The text of a PDF's first pages. Empty for a scan. */
export async function pdfText(content: Blob): Promise<string> {
  const pdf = await getDocumentProxy(await content.bytes(), { verbosity: 0 });
  try {
    let text = '';
    const lastPage = Math.min(pdf.numPages, MAX_PAGES);
    for (let page = 1; page <= lastPage && text.length < MAX_TEXT_CHARACTERS; page++) {
      const { items } = await (await pdf.getPage(page)).getTextContent();
      for (const item of items) {
        if ('str' in item) text += item.hasEOL ? `${item.str}\n` : item.str;
      }
      text += '\n';
    }
    return text;
  } finally {
    await pdf.loadingTask.destroy();
  }
}
