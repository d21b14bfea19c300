/** A refusal whose message is fit to show as it is. Thrown inside a write, it rolls the write back. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export function malformed(message: string, field?: string): ApiError {
  return new ApiError(400, 'malformed', message, { field });
}

export function notSignedIn(): ApiError {
  return new ApiError(401, 'not_signed_in', 'Sign in to continue.');
}

export function forbidden(message: string): ApiError {
  return new ApiError(403, 'forbidden', message);
}

/** Also for someone else's thing, so that its existence stays private. */
export function missing(thing: string): ApiError {
  return new ApiError(404, 'not_found', `That ${thing} was not found.`);
}

export function conflict(code: string, message: string, details?: Record<string, unknown>): ApiError {
  return new ApiError(409, code, message, details);
}

export function refused(code: string, message: string, field?: string): ApiError {
  return new ApiError(422, code, message, { field });
}
