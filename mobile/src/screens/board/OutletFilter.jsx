import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChoiceRow, Sheet, Stack, Text } from '../../components';
import { chooseOutlets } from '../../stores/boardFilter';

export function OutletFilter({ outlets, chosen }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const toggle = (outlet) =>
    chooseOutlets(
      chosen.includes(outlet) ? chosen.filter((each) => each !== outlet) : [...chosen, outlet],
    );
  const labels = [t('kitchen.filter.all'), chosen[0]?.name];

  return (
    <>
      <Chip
        icon={chosen.length > 0 ? 'filter' : 'chevron-down'}
        label={labels[chosen.length] ?? t('kitchen.filter.several', { outlets: chosen.length })}
        aria-pressed={undefined}
        aria-haspopup="dialog"
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        onClose={close}
        title={t('kitchen.filter.title')}
        footer={<Button variant="navy" label={t('kitchen.done')} onPress={close} />}
      >
        <Text variant="small">{t('kitchen.filter.hint')}</Text>
        <Stack gap="none">
          <ChoiceRow
            kind="checkbox"
            label={t('kitchen.filter.all')}
            checked={chosen.length === 0}
            onPress={() => chooseOutlets([])}
          />
          {outlets.map((outlet) => (
            <ChoiceRow
              key={outlet.id}
              kind="checkbox"
              label={outlet.name}
              checked={chosen.includes(outlet)}
              onPress={() => toggle(outlet)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
