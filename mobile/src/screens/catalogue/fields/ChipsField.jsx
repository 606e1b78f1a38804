import { Chip, FieldFrame, Inline } from '../../../components';
import { useField } from '../../../components/form';

/** Any number of a few options. */
export function ChipsField({ control, name, label, hint, options }) {
  const { value: chosen, onChange, error } = useField(control, name);
  const toggle = (value) =>
    onChange(chosen.includes(value) ? chosen.filter((each) => each !== value) : [...chosen, value]);
  if (options.length === 0) return null;

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Inline wrap role="group" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={chosen.includes(option.value) ? 'check' : undefined}
            selected={chosen.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </Inline>
    </FieldFrame>
  );
}
