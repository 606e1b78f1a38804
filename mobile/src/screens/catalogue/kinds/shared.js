import { DEPARTMENTS } from '@concierge/rules/departments';
import { SelectField, TextField } from '../../../components/form';

export const isArchived = (record) => record.archived ?? !record.active;

export const inOrder = (a, b) => a.position - b.position;

export const nameOf = (records, id) => records.find((record) => record.id === id)?.name;

export const idOf = (records, name) => records.find((record) => record.name === name)?.id ?? null;

export const joined = (...parts) => parts.filter(Boolean).join(' · ');

/** What a form for many records did. */
export const describeOutcome = (t, action, { changed, skipped }) =>
  joined(
    t(`catalogue.outcomes.${action}.done`, { count: changed }),
    skipped > 0 && t(`catalogue.outcomes.${action}.skipped`, { count: skipped }),
  );

/** The records in use as a field's options, and the one now chosen even if it is archived. */
export const choicesFrom = (records, chosenId) =>
  records
    .filter((record) => !isArchived(record) || record.id === chosenId)
    .map((record) => ({ value: record.id, label: record.name }));

export const nameField = { name: 'name', Field: TextField };

export const descriptionField = { name: 'description', Field: TextField, multiline: true };

export const departmentField = {
  name: 'department',
  Field: SelectField,
  options: ({ t }) =>
    DEPARTMENTS.map((value) => ({ value, label: t(`common.departments.${value}`) })),
};
