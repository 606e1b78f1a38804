import { useState } from 'react';
import { createRecord, editRecord } from '../../api/catalogue';
import { describeError } from '../../api/describeError';
import { goBack, toast } from '../../components';
import { useLeaveGuard, useZodForm } from '../../components/form';
import { newId } from '../../services/ids';

const asItIs = (value) => value;

const differences = (edited, original) =>
  Object.fromEntries(
    Object.entries(edited).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(original[key]),
    ),
  );

/** The form for one record, and the ways to save it. */
export function useRecordForm(kind, context, home) {
  const { t } = context;
  const { toValues = asItIs, toRecord = asItIs } = kind;
  // Only what was changed from `seen` is sent, so a colleague's edit made meanwhile stays.
  const [seen] = useState(context.record);
  const [initial] = useState(() => (seen ? toValues(seen, context) : kind.blank(context)));
  const [clientId, setClientId] = useState(newId);
  const form = useZodForm((seen && kind.editSchema) ?? kind.schema, initial);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  async function store(values) {
    if (kind.submit) return kind.submit(values, context);
    const fields = toRecord(values, context);
    if (!seen) {
      const record = await createRecord(kind.list, { ...fields, clientId });
      return t('catalogue.added', { name: kind.describe(record, context).title });
    }
    const changes = differences(fields, toRecord(initial, context));
    const answers = await kind.askBeforeEdit?.(fields, seen, context);
    await editRecord(kind.list, seen.id, { ...changes, ...answers, seen });
    return t('common.saved');
  }

  function showRefusal(error) {
    const sentence = describeError(error);
    const message = error.reason === 'taken' ? t('catalogue.faults.taken', { sentence }) : sentence;
    const isOnForm = error.field && kind.fields.some((field) => field.name === error.field);
    if (isOnForm) form.setError(error.field, { message }, { shouldFocus: true });
    else form.setError('root.server', { message });
  }

  function leave() {
    allowLeaving();
    goBack(home);
  }

  function startAnother(values) {
    setClientId(newId());
    const kept = Object.fromEntries((kind.keepForNext ?? []).map((name) => [name, values[name]]));
    form.reset({ ...initial, ...kept }, { keepFieldsRef: true });
    form.setFocus(kind.fields.find(({ name }) => !(name in kept)).name);
  }

  const saveThen = (next) =>
    form.handleSubmit((values) =>
      store(values).then((message) => {
        toast(message);
        next(values);
      }, showRefusal),
    );

  return { form, leave, showRefusal, save: saveThen(leave), saveAndAdd: saveThen(startAnother) };
}
