import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { describeError } from '../../api/describeError';
import { i18n } from '../../locales';

const isBlank = (input) => input === undefined || input === null || input === '';

function wordsFor({ code, origin, format, expected, input, minimum, maximum }) {
  if (isBlank(input)) return ['required'];
  if (code === 'too_small' && origin === 'array') return ['chooseOne'];
  if (code === 'too_small') return [origin === 'string' ? 'tooShort' : 'tooSmall', minimum];
  if (code === 'too_big') return [origin === 'string' ? 'tooLong' : 'tooBig', maximum];
  if (code === 'invalid_value') return ['chooseOne'];
  if (['number', 'int'].includes(expected)) return ['number'];
  return [['email', 'date'].includes(format) ? format : 'invalid'];
}

function describeIssue(issue) {
  const [key, limit] = wordsFor(issue);
  return i18n.t(`common.form.${key}`, { limit });
}

export const useZodForm = (schema, defaultValues, options) =>
  useForm({ resolver: zodResolver(schema, { error: describeIssue }), defaultValues, ...options });

/** Puts the server's refusal beside the field that it names, or else in <FormError>. */
export function showServerError(form, error) {
  const isOnForm = error.field && form.getValues(error.field) !== undefined;
  form.setError(isOnForm ? error.field : 'root.server', { message: describeError(error) });
}
