// DateField is imported from its own file, which keeps date-fns out of the sign-in download.
export { FormError } from './FormError';
export { SelectField } from './SelectField';
export { NumberField, TextField, TimeField } from './TextField';
export { ToggleField } from './ToggleField';
export { useField } from './useField';
export { useLeaveGuard } from './useLeaveGuard';
export { showServerError, useZodForm } from './useZodForm';
