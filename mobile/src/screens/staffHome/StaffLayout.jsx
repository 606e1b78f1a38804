import { SignedInLayout } from '../root/SignedInLayout';
import { useKeptFocus } from './useKeptFocus';

export function StaffLayout() {
  useKeptFocus();
  return <SignedInLayout />;
}
