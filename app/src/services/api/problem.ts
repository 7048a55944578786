import { z } from 'zod';

const TEMPORARY = {
  /** No connection, or it broke. */
  offline: true,
  timeout: true,
  /** 429 or 503: try again after `retryAfterMs`. */
  busy: true,
  /** Any other 5xx, or a reply that makes no sense. */
  server: true,
  /** 401: the session is over. */
  unauthorized: false,
  /** Any other 4xx; `code` says why. */
  refused: false,
  cancelled: false,
  /** The backend's address is missing or is not one that the app may talk to. */
  misconfigured: false,
};

const refusalSchema = z.object({
  code: z.string().optional(),
  /** The file at fault, counting from 1. */
  file: z.number().optional(),
});

export interface Problem extends z.infer<typeof refusalSchema> {
  kind: keyof typeof TEMPORARY;
  /** Sending the same request later can work. */
  temporary: boolean;
  status?: number;
  retryAfterMs?: number;
}

export type Result<Value> = { ok: true; value: Value } | { ok: false; problem: Problem };

export class ApiFailure extends Error {
  readonly problem: Problem;

  constructor(kind: Problem['kind'], details: Omit<Problem, 'kind' | 'temporary'> = {}) {
    super(kind);
    this.problem = { kind, temporary: TEMPORARY[kind], ...details };
  }
}

function kindOf(status: number): Problem['kind'] {
  if (status === 401) return 'unauthorized';
  if (status === 408) return 'timeout';
  if (status === 429 || status === 503) return 'busy';
  return status >= 400 && status < 500 ? 'refused' : 'server';
}

/** Retry-After is a number of seconds or a date. */
function waitOf(retryAfter?: string | null): number | undefined {
  if (!retryAfter) return undefined;
  const wait = /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - Date.now();
  return wait >= 0 ? wait : undefined;
}

export const failureOf = (status: number, body: unknown, retryAfter?: string | null) =>
  new ApiFailure(kindOf(status), { ...refusalSchema.safeParse(body).data, status, retryAfterMs: waitOf(retryAfter) });
