import {
  type AllowList,
  compose,
  isPredictive,
  type Language,
  loadWords,
  localDay,
  ownSentencesOf,
} from '@notice/core';
import { understand } from '@notice/core/understand';
import type { Reader, ReadOptions } from '../reading';

export interface ExplainOptions extends ReadOptions {
  allowList?: AllowList;
}

/** From the files of one letter to its explanation. Nothing of the letter outlives the call. */
export async function explain(
  reader: Reader,
  files: Uint8Array[],
  language: Language,
  { allowList, ...watcher }: ExplainOptions = {},
) {
  const today = localDay(new Date());
  const [{ pages, lens }, words] = await Promise.all([reader.read(files, watcher), loadWords(language)]);
  const facts = await understand(pages, today, lens);
  const explanation = compose(facts, words, { language, today, allowList });
  // These sentences come from the catalogue, so composing again would give the same: a prediction is a fault in it.
  if (ownSentencesOf(explanation).some((sentence) => isPredictive(sentence, words)))
    throw new Error('The catalogue holds a prediction.');
  return { ...explanation, facts };
}
