import { get, useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Divider,
  FieldFrame,
  IconButton,
  Inline,
  Stack,
  Text,
} from '../../../components';
import { Fields } from './Fields';

/** Entries that can be added and removed, each with the same `fields`. */
export function ListField({ control, name, label, hint, fields, blank, least = 0, nested }) {
  const { t } = useTranslation();
  const list = useFieldArray({ control, name, keyName: 'key' });
  const error = get(useFormState({ control, name }).errors, name);
  const words = `admin.lists.${name.split('.').at(-1)}`;
  const Entry = nested ? Stack : Card;

  return (
    <FieldFrame label={nested ? null : label} error={error?.root?.message ?? error?.message}>
      {hint ? <Text variant="small">{hint}</Text> : null}
      <Stack>
        {list.fields.map((entry, index) => {
          const title = t(`${words}.entry`, { number: index + 1 });
          return (
            <Entry key={entry.key} role="group" aria-label={title}>
              {nested && <Divider />}
              <Inline spread>
                <Text variant="eyebrow">{title}</Text>
                {list.fields.length > least && (
                  <IconButton
                    variant="plain"
                    icon="trash-can-outline"
                    label={t('admin.remove', { name: title })}
                    onPress={() => list.remove(index)}
                  />
                )}
              </Inline>
              <FieldFrame error={error?.[index]?.message}>
                <Fields control={control} fields={fields} prefix={`${name}.${index}.`} />
              </FieldFrame>
            </Entry>
          );
        })}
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
