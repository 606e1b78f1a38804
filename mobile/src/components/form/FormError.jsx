import { useFormState } from 'react-hook-form';
import { Notice } from '../Notice';

export function FormError({ form }) {
  const message = useFormState({ control: form.control }).errors.root?.server?.message;
  if (!message) return null;
  return <Notice role="alert" tone="danger" icon="alert-circle-outline" message={message} />;
}
