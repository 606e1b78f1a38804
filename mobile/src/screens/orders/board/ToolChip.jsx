import { Chip } from '../../../components';

/** A chip that opens a sheet, and so is neither on nor off. */
export function ToolChip(props) {
  return <Chip aria-pressed={undefined} aria-haspopup="dialog" {...props} />;
}
