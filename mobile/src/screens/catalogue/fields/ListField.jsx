import { useContext, useState } from 'react';
import { get, useFieldArray, useFormState } from 'react-hook-form';
import {
  Button,
  Card,
  Divider,
  FieldFrame,
  IconButton,
  Inline,
  Row,
  Stack,
  Text,
} from '../../../components';
import { Fields, RecordContext } from './Fields';

function Entry({ title, summary, error, onRemove, nested, ...fieldsProps }) {
  const { t } = useContext(RecordContext);
  const [isOpen, setOpen] = useState(!summary?.title);
  if (error && !isOpen) setOpen(true);
  const Frame = nested ? Stack : Card;

  return (
    <Frame role="group" aria-label={title}>
      {nested && <Divider />}
      {isOpen ? (
        <>
          <Inline spread>
            <Text variant="eyebrow">{title}</Text>
            {onRemove && (
              <IconButton
                variant="plain"
                icon="trash-can-outline"
                label={t('catalogue.remove', { name: title })}
                onPress={onRemove}
              />
            )}
          </Inline>
          <FieldFrame error={error?.message}>
            <Fields {...fieldsProps} />
          </FieldFrame>
        </>
      ) : (
        <Row {...summary} aria-expanded={false} onPress={() => setOpen(true)} />
      )}
    </Frame>
  );
}

/**
 * Entries that can be added and removed, each with the same `fields`. With `summarise`, a filled
 * entry is one row until it is opened.
 */
export function ListField({
  control,
  name,
  label,
  hint,
  blank,
  least = 0,
  summarise,
  nested,
  fields,
}) {
  const context = useContext(RecordContext);
  const { t } = context;
  const list = useFieldArray({ control, name, keyName: 'key' });
  const error = get(useFormState({ control, name }).errors, name);
  const words = `catalogue.lists.${name.split('.').at(-1)}`;

  return (
    <FieldFrame label={nested ? null : label} error={error?.root?.message ?? error?.message}>
      {hint ? <Text variant="small">{hint}</Text> : null}
      <Stack>
        {list.fields.map((entry, index) => (
          <Entry
            key={entry.key}
            title={t(`${words}.entry`, { number: index + 1 })}
            summary={summarise?.(entry, context)}
            error={error?.[index]}
            onRemove={list.fields.length > least ? () => list.remove(index) : undefined}
            nested={nested}
            control={control}
            fields={fields}
            prefix={`${name}.${index}.`}
          />
        ))}
        <Button
          compact
          variant="secondary"
          icon="plus"
          label={t(`${words}.add`)}
          onPress={() => list.append(blank)}
        />
      </Stack>
    </FieldFrame>
  );
}
