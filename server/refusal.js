import { faultOf, inEnglish, ownFault } from '@concierge/rules/faults';

/**
 * A "no" that the caller is meant to see. Thrown in a transaction, it also undoes the write.
 * `error` is its kind and `code` names its sentence, whose blanks `details` fill.
 */
export class Refusal extends Error {
  constructor(status, error, code = error, { message, ...details } = {}) {
    super(message ?? inEnglish(code, details));
    Object.assign(this, { status, error, code, details });
  }

  toJSON() {
    return { error: this.error, message: this.message, code: this.code, ...this.details };
  }
}

export const invalid = (field, code, details) =>
  new Refusal(400, 'invalid_request', code, { field, ...details });

export const forbidden = () => new Refusal(403, 'forbidden');

export const notFound = () => new Refusal(404, 'not_found');

/** The call was sound, but what it applies to is not as the caller saw it. */
export const conflict = (code, details) => new Refusal(409, code, code, details);

export const wrongStatus = (code, details) => new Refusal(409, 'wrong_status', code, details);

export const tooLarge = (code, details) => new Refusal(413, 'too_large', code, details);

export const tooManyAttempts = (waitMs) =>
  new Refusal(429, 'too_many_attempts', 'too_many_attempts', {
    retryAfter: Math.max(1, Math.ceil(waitMs / 1000)),
  });

/** Passes a record through, or answers 404 for a missing one. */
export function found(record) {
  if (!record) throw notFound();
  return record;
}

// Undefined leaves zod to word its own checks.
function ownSentence(issue) {
  const { code, ...details } = ownFault(issue) ?? {};
  return code && inEnglish(code, details);
}

export const namingField = ({ path, message }) =>
  path.length ? `${path.join('.')}: ${message}` : message;

/** What `schema` makes of `input`, or a 400 for the first field at fault. */
export function parse(schema, input, describe = namingField) {
  const result = schema.safeParse(input, { error: ownSentence, reportInput: true });
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const { code, ...details } = faultOf(issue);
  const field = issue.path.join('.') || 'body';
  throw invalid(field, code, { most: issue.maximum, ...details, message: describe(issue) });
}
