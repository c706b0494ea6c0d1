import { RECORDS } from './records';

/** What the key of a stored text says about it, so that starting the app reads no text. */
export interface StoredText {
  topicId: string;
  revision: number;
  /** The exam whose angle it was fetched with, or `free` without the Pro layers. */
  variant: string;
  bytes: number;
}

export const textId = ({ topicId, revision, variant, bytes }: StoredText) =>
  [topicId, revision, variant, bytes].join('/');

export const textKey = (stored: StoredText) => RECORDS.text.keyOf(textId(stored));

export function parseTextKey(key: string): StoredText {
  const [, topicId = '', revision, variant = '', bytes] = key.split('/');
  return { topicId, revision: Number(revision), variant, bytes: Number(bytes) };
}
