import { faultOf } from '@concierge/rules/faults';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { describeError } from '../../api/describeError';

const describeIssue = (issue) => describeError(faultOf(issue));

export const useZodForm = (schema, defaultValues, options) =>
  useForm({ resolver: zodResolver(schema, { error: describeIssue }), defaultValues, ...options });

/** Puts the server's refusal beside the field that it names, or else in <FormError>. */
export function showServerError(form, error) {
  const isOnForm = error.field && form.getValues(error.field) !== undefined;
  form.setError(isOnForm ? error.field : 'root.server', {
    type: error.error,
    message: describeError(error),
  });
}
