import { useTranslation } from 'react-i18next';
import { Button, ChoiceRow, Sheet, Stack, Text } from '../../../components';
import { chooseOutlets } from '../../../stores/boardFilter';
import { ToolChip } from './ToolChip';

export function OutletChip({ chosen, onPress }) {
  const { t } = useTranslation();
  const labels = [t('orders.board.filter.all'), chosen[0]?.name];
  return (
    <ToolChip
      icon={chosen.length > 0 ? 'filter' : 'chevron-down'}
      label={labels[chosen.length] ?? t('orders.board.filter.several', { outlets: chosen.length })}
      onPress={onPress}
    />
  );
}

export function OutletSheet({ outlets, chosen, onClose }) {
  const { t } = useTranslation();
  const toggle = (outlet) =>
    chooseOutlets(
      chosen.includes(outlet) ? chosen.filter((each) => each !== outlet) : [...chosen, outlet],
    );

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('orders.board.filter.title')}
      footer={<Button variant="navy" label={t('orders.board.done')} onPress={onClose} />}
    >
      <Text variant="small">{t('orders.board.filter.hint')}</Text>
      <Stack gap="none">
        <ChoiceRow
          kind="checkbox"
          label={t('orders.board.filter.all')}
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
  );
}
