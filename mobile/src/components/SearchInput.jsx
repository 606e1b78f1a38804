import { Input } from './Input';

export function SearchInput({ label, ...props }) {
  return (
    <Input
      hideLabel
      icon="magnify"
      label={label}
      placeholder={label}
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
