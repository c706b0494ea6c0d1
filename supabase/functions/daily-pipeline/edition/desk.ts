import { checkTopic } from '../check/check-topic.ts';
import type { Settings } from '../types.ts';
import { builtInWriter } from '../write/built-in-writer.ts';
import { modelWriterFromSettings } from '../write/model-writer.ts';
import type { Desk } from './drafting.ts';

/** The operator's own model, if one is set, writes first. The built-in writer always takes the retry. */
export function deskFromSettings(settings: Settings): Desk {
  return {
    writers: { first: modelWriterFromSettings(settings) ?? builtInWriter, retry: builtInWriter },
    check: checkTopic,
  };
}
