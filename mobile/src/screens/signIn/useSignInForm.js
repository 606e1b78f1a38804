import { signInFault } from '@concierge/rules/signInForms';
import { useForm } from 'react-hook-form';
import { describeError } from '../../api/describeError';

function resolver(values) {
  const errors = {};
  for (const [field, text] of Object.entries(values)) {
    const fault = signInFault(field, text);
    if (fault) errors[field] = { type: fault.code, message: describeError(fault) };
  }
  return { values, errors };
}

export const useSignInForm = (defaultValues) => useForm({ resolver, defaultValues });
