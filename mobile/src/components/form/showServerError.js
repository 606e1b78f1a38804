import { describeError } from '../../api/describeError';

/** Puts the server's refusal beside the field that it names, or else in <FormError>. */
export function showServerError(form, error) {
  const isOnForm = error.field && form.getValues(error.field) !== undefined;
  form.setError(isOnForm ? error.field : 'root.server', {
    type: error.error,
    message: describeError(error),
  });
}
