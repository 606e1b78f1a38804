import { FieldFrame } from '../Input';
import { Toggle } from '../Toggle';
import { useField } from './useField';

export function ToggleField({ control, name, ...props }) {
  const { value, onChange, error } = useField(control, name);
  return (
    <FieldFrame error={error}>
      <Toggle value={value} onChange={onChange} {...props} />
    </FieldFrame>
  );
}
