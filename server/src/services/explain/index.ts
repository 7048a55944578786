import { compose, loadWords, localDay, type Language } from '@notice/core';
import { understand } from '@notice/core/understand';
import type { Reader } from '../reading';

export interface ExplainOptions {
  allowList?: readonly string[];
  onProgress?(progress: { done: number; total: number }): void;
  signal?: AbortSignal;
}

/** From the files of one letter to its explanation. Nothing of the letter outlives the call. */
export async function explain(
  reader: Reader,
  files: Buffer[],
  language: Language,
  { allowList, ...watcher }: ExplainOptions = {},
) {
  const today = localDay(new Date());
  const reading = await reader.read(files, watcher);
  try {
    const facts = await understand(reading.pages, today, reading.lens);
    return { ...compose(facts, await loadWords(language), { language, today, allowList }), facts };
  } finally {
    await reading.release();
  }
}
