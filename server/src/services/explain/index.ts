import * as core from '@notice/core';
import { loadWords, localDay, type Language } from '@notice/core';
import { understand } from '@notice/core/understand';
import type { Reader } from '../reading';

export interface Watcher {
  onProgress?(progress: { done: number; total: number }): void;
  signal?: AbortSignal;
}

/** From the files of one letter to its explanation. Nothing of the letter outlives the call. */
export async function explain(reader: Reader, files: Buffer[], language: Language, watcher: Watcher = {}) {
  const today = localDay(new Date());
  const reading = await reader.read(files, watcher);
  try {
    const facts = await understand(reading.pages, today, reading.lens);
    return { ...core.compose(facts, await loadWords(language), { language, today }), facts };
  } finally {
    await reading.release();
  }
}
