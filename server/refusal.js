/** A "no" that the caller is meant to see. Thrown in a transaction, it also undoes the write. */
export class Refusal extends Error {
  constructor(status, error, message, details = {}) {
    super(message);
    this.status = status;
    this.error = error;
    this.details = details;
  }

  toJSON() {
    return { error: this.error, message: this.message, ...this.details };
  }
}

export const invalid = (field, message, details) =>
  new Refusal(400, 'invalid_request', message, { field, ...details });

export const forbidden = () => new Refusal(403, 'forbidden', 'You don’t have access to this');

export const notFound = () => new Refusal(404, 'not_found', 'We couldn’t find that');

export const wrongStatus = (message) => new Refusal(409, 'wrong_status', message);

export const tooLarge = (message) => new Refusal(413, 'too_large', message);

export const tooManyAttempts = (waitMs) =>
  new Refusal(429, 'too_many_attempts', 'Too many tries. Please wait a little and try again', {
    retryAfter: Math.max(1, Math.ceil(waitMs / 1000)),
  });

/** Passes a record through, or answers 404 for a missing one. */
export function found(record) {
  if (!record) throw notFound();
  return record;
}

export const namingField = ({ path, message }) =>
  path.length ? `${path.join('.')}: ${message}` : message;

/** What `schema` makes of `input`, or a 400 for the first field at fault. */
export function parse(schema, input, describe = namingField) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  throw invalid(issue.path.join('.') || 'body', describe(issue), { most: issue.maximum });
}
