import { availableParallelism } from 'node:os';
import type { Spot } from '@notice/core';
import pLimit from 'p-limit';
import { blackOut } from './black-out';
import { MAX_PAGES, ReadingError } from './errors';
import { lensFor } from './lens';
import { loadWeights } from './model/weights';
import { readPage } from './page/read-page';
import { createPool } from './pool';

export { MAX_PAGES, type ReadingCode, ReadingError } from './errors';

export interface ReaderOptions {
  modelsDir?: string;
  workers?: number;
  /** How many letters may wait their turn. */
  maxQueued?: number;
}

export interface ReadOptions {
  onProgress?(progress: { done: number; total: number }): void;
  signal?: AbortSignal;
}

export type Reader = Awaited<ReturnType<typeof createReader>>;

/** More workers than this do not make one page quicker, and each holds its own models. */
const MOST_WORKERS = 8;
/** One page keeps all workers busy except while it is decoded; a second fills that gap. */
const AT_ONCE = 2;

/** Resolves once the workers have loaded their models. Pages are held in memory only. */
export async function createReader({ modelsDir, workers, maxQueued = 32 }: ReaderOptions = {}) {
  const pool = createPool(workers ?? Math.min(MOST_WORKERS, availableParallelism()), await loadWeights(modelsDir));
  const nothing = { data: new Uint8Array(), width: 0, height: 0 };
  await Promise.all(Array.from({ length: pool.size }, () => pool.run('shapes', nothing)));
  const letters = pLimit(AT_ONCE);
  const pages = pLimit(AT_ONCE);

  const inFile = <Result>(file: number, work: Promise<Result>) =>
    work.catch((error: unknown) => {
      throw error instanceof ReadingError ? new ReadingError(error.code, file + 1) : error;
    });

  /** Every file is checked before any is read, so that a refusal comes at once. */
  async function listPages(files: Uint8Array[]) {
    const sources = [];
    for (const [file, bytes] of files.entries()) {
      const { format, pages: count } = await inFile(file, pool.run('inspect', bytes));
      if (sources.length + count > MAX_PAGES) throw new ReadingError('too-many-pages', file + 1);
      sources.push(...Array.from({ length: count }, (_, index) => ({ file, bytes, format, index })));
    }
    return sources;
  }

  async function readLetter(files: Uint8Array[], { onProgress, signal }: ReadOptions) {
    signal?.throwIfAborted();
    const sources = await listPages(files);
    let done = 0;
    onProgress?.({ done, total: sources.length });
    const read = await pages.map(sources, async ({ file, bytes, format, index }) => {
      signal?.throwIfAborted();
      const page = await readPage(pool, await inFile(file, pool.run('open', bytes, format, index)));
      onProgress?.({ done: ++done, total: sources.length });
      return page;
    });
    return {
      pages: read.map(({ reading }) => reading),
      lens: lensFor(pool, read),
      blackOut: (spots: Spot[], options?: { asPdf?: boolean }) => blackOut(read, spots, options),
    };
  }

  return {
    async read(files: Uint8Array[], options: ReadOptions = {}) {
      if (letters.pendingCount >= maxQueued) throw new ReadingError('busy');
      return letters(readLetter, files, options);
    },
    threads: pool.threads,
    close: () => pool.threads.destroy(),
  };
}
