import { useController } from 'react-hook-form';

/** A field's value and handlers, and its error in words. */
export function useField(control, name) {
  const { field, fieldState } = useController({ control, name });
  return { ...field, error: fieldState.error?.message };
}
