import { z } from 'zod';
import type { Environment } from '../../utils/settings';
import type { ReaderOptions } from '../reading';

const count = (name: string) =>
  z.coerce
    .number({ error: `${name} must be a number.` })
    .int()
    .min(1)
    .optional();

export const readerOptions = (env: Environment): ReaderOptions => ({
  modelsDir: env.MODELS_DIR || undefined,
  workers: count('WORKERS').parse(env.WORKERS || undefined),
  maxQueued: count('MAX_QUEUED').parse(env.MAX_QUEUED || undefined),
});
