// The sign-in screens import these from their own files, which keeps zod out of their download.
export { FormError } from './FormError';
export { SelectField } from './SelectField';
export { showServerError } from './showServerError';
export { NumberField, TextField, TimeField } from './TextField';
export { ToggleField } from './ToggleField';
export { useField } from './useField';
export { useLeaveGuard } from './useLeaveGuard';
export { useZodForm } from './useZodForm';
