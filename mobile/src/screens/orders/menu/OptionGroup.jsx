import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow, Divider, SectionHeading, Stack, Text } from '../../../components';
import { OptionFlag } from '../../../components/dietary';
import { useFormat } from '../../../hooks/useFormat';

export function limitsLabel(t, { min, max, options }) {
  if (min === max) return t('menu.choose.exactly', { min });
  if (min > 0) return t('menu.choose.between', { min, max });
  return max < options.length ? t('menu.choose.upTo', { max }) : t('menu.choose.optional');
}

/** `optionIds` and `onChange` cover the whole dish; the group changes only its own part. */
export function OptionGroup({ group, optionIds, onChange, party, forGuestId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const chosen = group.options.map(({ id }) => id).filter((id) => optionIds.includes(id));
  const isRadio = group.min === 1 && group.max === 1;
  const isFull = group.max > 1 && chosen.length >= group.max;
  const without = (ids) => optionIds.filter((id) => !ids.includes(id));

  function toggle(id) {
    if (chosen.includes(id) && !isRadio) onChange(without([id]));
    else onChange([...without(group.max === 1 ? chosen : []), id]);
  }

  return (
    <View role={isRadio ? 'radiogroup' : 'group'} aria-label={group.name}>
      <SectionHeading title={group.name} detail={limitsLabel(t, group)} />
      {group.options.map((option) => (
        <Fragment key={option.id}>
          <ChoiceRow
            kind={isRadio ? 'radio' : 'checkbox'}
            label={option.name}
            hint={option.available ? undefined : t('menu.problem.sold_out')}
            checked={chosen.includes(option.id)}
            disabled={!option.available || (isFull && !chosen.includes(option.id))}
            onPress={() => toggle(option.id)}
            trailing={
              <Stack gap="xxs" style={styles.trailing}>
                {option.priceIdr > 0 && (
                  <Text variant="small">+{format.money(option.priceIdr)}</Text>
                )}
                <OptionFlag option={option} party={party} forGuestId={forGuestId} />
              </Stack>
            }
          />
          <Divider />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  trailing: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end' },
});
