interface Details {
  retryAfterSeconds?: number;
  /** The uploaded file at fault, counting from 1. */
  file?: number;
}

/** A refusal that the client is meant to see. Its message never holds anything that a user sent. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}

/** How long a busy server asks a client to wait. */
export const BUSY_SECONDS = 10;
