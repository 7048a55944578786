import type { FastifyBaseLogger, FastifyError, FastifyInstance } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { type ReadingCode, ReadingError } from '../services/reading/errors';
import { ApiError, BUSY_SECONDS } from '../utils/errors';

const READING_STATUS: Record<ReadingCode, number> = {
  'empty-file': 400,
  'damaged-file': 400,
  'password-protected': 400,
  'unsupported-file': 415,
  'too-many-pages': 413,
  'image-too-large': 413,
  busy: 503,
};

/** Where an error came from, without its message, which can quote a letter or a query's values. */
export function traceOf(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length).match(/^ +at .*/gm);
  const { code } = (error.cause ?? error) as { code?: unknown };
  return { type: error.constructor.name, code, frames: frames?.map((frame) => frame.trim()) };
}

/** What the client is told of any error. One that is our own fault is logged. */
export function refusalFor(error: unknown, log: FastifyBaseLogger): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ReadingError) {
    const retryAfterSeconds = error.code === 'busy' ? BUSY_SECONDS : undefined;
    return new ApiError(READING_STATUS[error.code], error.code, error.message, { file: error.file, retryAfterSeconds });
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const faults = error.validation.map(
      ({ instancePath, message }) => `${instancePath.slice(1) || 'request'}: ${message}`,
    );
    return new ApiError(400, 'invalid-request', faults.slice(0, 5).join('; '));
  }
  const status = (error as Partial<FastifyError> | undefined)?.statusCode ?? 500;
  if (status === 413) return new ApiError(413, 'too-large', 'The request is too large.');
  if (status < 500)
    return new ApiError(status, 'invalid-request', 'The request is not in the form that this route takes.');
  log.error(traceOf(error), 'request failed');
  return new ApiError(500, 'server-error', 'Something went wrong on the server.');
}

export const bodyOf = ({ code, message, details }: ApiError) => ({ code, message, file: details.file });

export function answerErrors(app: FastifyInstance) {
  app.setErrorHandler((error, request, reply) => {
    const refusal = refusalFor(error, request.log);
    if (refusal.details.retryAfterSeconds) reply.header('retry-after', refusal.details.retryAfterSeconds);
    return reply.code(refusal.status).type('application/json').send(bodyOf(refusal));
  });
}
