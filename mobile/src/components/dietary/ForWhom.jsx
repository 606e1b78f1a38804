import { useTranslation } from 'react-i18next';
import { ChipRow } from '../Chip';
import { Stack } from '../Layout';
import { SectionHeading } from '../SectionHeading';
import { shortName } from './words';

const EVERYONE = 'everyone';

/** Chooses whose needs a line is checked against. `value` is a guest's id, or undefined for all. */
export function ForWhom({ party, value, onChange }) {
  const { t } = useTranslation();
  if (party.length < 2) return null;
  return (
    <Stack gap="sm">
      <SectionHeading title={t('dietary.forWhom.title')} />
      <ChipRow
        wrap
        options={[
          { value: EVERYONE, label: t('dietary.forWhom.everyone') },
          ...party.map(({ id, name }) => ({ value: id, label: shortName(name, party) })),
        ]}
        value={value ?? EVERYONE}
        onChange={(chosen) => onChange(chosen === EVERYONE ? undefined : chosen)}
      />
    </Stack>
  );
}
