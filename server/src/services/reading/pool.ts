import { Piscina } from 'piscina';
import { ReadingError } from './errors';
import { freePagesSoon } from './free-pages';
import type { Weights } from './model/weights';
import type { Tasks } from './tasks';

export interface Pool {
  size: number;
  run<Name extends keyof Tasks>(
    name: Name,
    ...args: Parameters<Tasks[Name]>
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
}

/** No task takes this long, waiting included. Its worker is stuck, and is replaced like one that crashed. */
const STUCK_AFTER_MS = 120_000;

export function createPool(size: number, weights: Weights) {
  // ONNX Runtime's native code would report to Microsoft. It sees only what the main thread sets before it loads.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const threads = new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    minThreads: size,
    maxThreads: size,
    workerData: weights,
    // Most of a worker's memory is outside its heap, and is given back only when the heap is swept.
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
    atomics: 'disabled',
  });
  // A worker that dies between tasks is replaced; there is nobody to tell.
  threads.on('error', () => undefined);
  const pool: Pool = {
    size,
    async run(name, ...args) {
      const { result, refusal } = await threads.run({ name, args }, { signal: AbortSignal.timeout(STUCK_AFTER_MS) });
      freePagesSoon();
      if (refusal) throw new ReadingError(refusal);
      return result;
    },
  };
  return { ...pool, threads };
}
