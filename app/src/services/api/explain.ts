import { factsSchema, type Facts, type Language } from '@notice/core';
import { z } from 'zod';
import { streamEvents } from './events';
import type { FileBytes, Parts } from './multipart';
import { ApiFailure, failureOf, type Result } from './problem';

/** Silence that is still normal: a slow upload, then a wait for the server's next page. */
const BASE_TIMEOUT_MS = 60_000;
const SLOW_UPLOAD_BYTES_PER_MS = 15;

const progressSchema = z.object({ done: z.number(), total: z.number() });
/** Pages read so far. */
export type Progress = z.infer<typeof progressSchema>;

const replySchema = z.object({ facts: factsSchema });
const errorSchema = z.object({ status: z.number().optional() });

interface Request {
  id: string;
  language: Language;
  pages: FileBytes[];
  onProgress?(progress: Progress): void;
  signal?: AbortSignal;
}

export async function explainNotice({
  id,
  language,
  pages,
  onProgress,
  signal,
}: Request): Promise<Result<{ facts: Facts }>> {
  const parts: Parts = [['language', language], ...pages.map((page): Parts[number] => ['pages', page])];
  const size = pages.reduce((total, page) => total + page.bytes.length, 0);
  let reply: { facts: Facts } | undefined;

  const result = await streamEvents({
    path: `/notices/${encodeURIComponent(id)}/explain`,
    body: { parts },
    events: ['progress', 'result', 'error'],
    timeoutMs: BASE_TIMEOUT_MS + size / SLOW_UPLOAD_BYTES_PER_MS,
    signal,
    onEvent(data, name) {
      if (name === 'progress') onProgress?.(progressSchema.parse(data));
      if (name === 'result') reply = replySchema.safeParse(data).data;
      if (name === 'error') throw failureOf(errorSchema.parse(data).status ?? 500, data);
    },
  });
  if (reply) return { ok: true, value: reply };
  return result.ok ? { ok: false, problem: new ApiFailure('server').problem } : result;
}
