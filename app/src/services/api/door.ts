import { fetch } from 'expo/fetch';
import { backendOrigin } from './origin';
import { ApiFailure, failureOf, type Result } from './problem';

// The only place where the app opens a connection.

const DEFAULT_TIMEOUT_MS = 10_000;

export interface Limits {
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface Outgoing {
  method: string;
  /** From the root of our backend: `/health`. */
  path: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

interface Door {
  origin: string;
  /** Resolves only to a successful response. */
  send(request: Outgoing): Promise<Response>;
  /** Starts the timeout again, for a reply that is still arriving. */
  keepAlive(): void;
}

type TokenSupplier = () => string | null | undefined | Promise<string | null | undefined>;
let supplyToken: TokenSupplier = () => undefined;

/** The session token, if there is one, goes with every request. */
export function setTokenSupplier(supplier: TokenSupplier) {
  supplyToken = supplier;
}

async function send(origin: string, { method, path, headers, body }: Outgoing, signal: AbortSignal): Promise<Response> {
  if (!path.startsWith('/')) throw new ApiFailure('misconfigured');
  const token = await supplyToken();
  const response = await fetch(origin + path, {
    method,
    body,
    signal,
    headers: { ...(token ? { authorization: `Bearer ${token}` } : {}), ...headers },
    redirect: 'error',
    credentials: 'same-origin',
  });
  if (response.ok) return response;
  const refusal: unknown = await response.json().catch(() => undefined);
  throw failureOf(response.status, refusal, response.headers.get('retry-after'));
}

/** Runs one exchange with the backend under a timeout. It never throws: every failure becomes a Problem. */
export async function throughDoor<Value>(
  exchange: (door: Door) => Promise<Value>,
  { timeoutMs = DEFAULT_TIMEOUT_MS, signal }: Limits = {},
): Promise<Result<Value>> {
  const origin = backendOrigin();
  if (!origin) return { ok: false, problem: new ApiFailure('misconfigured').problem };

  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, timeoutMs);
  function keepAlive() {
    clearTimeout(timer);
    timer = setTimeout(abort, timeoutMs);
  }
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);

  try {
    return {
      ok: true,
      value: await exchange({ origin, send: (request) => send(origin, request, controller.signal), keepAlive }),
    };
  } catch (error) {
    if (error instanceof ApiFailure) return { ok: false, problem: error.problem };
    const interruption = signal?.aborted ? 'cancelled' : controller.signal.aborted ? 'timeout' : 'offline';
    return { ok: false, problem: new ApiFailure(interruption).problem };
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
