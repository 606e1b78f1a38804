import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipRow, Input, Stack } from '../../components';
import { spacing } from '../../theme';

export const ALL_OUTLETS = '';

export function MenuFilters({ outlets, filters, searching, onChange }) {
  const { t } = useTranslation();
  const options = [
    { value: ALL_OUTLETS, label: t('menu.allOutlets') },
    ...outlets.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <Stack style={styles.filters}>
      {searching && (
        <Input
          autoFocus
          hideLabel
          icon="magnify"
          label={t('menu.search')}
          placeholder={t('menu.search')}
          value={filters.search}
          onChangeText={(search) => onChange({ search })}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={100}
        />
      )}
      <ChipRow
        options={options}
        value={filters.outletId}
        onChange={(outletId) => onChange({ outletId })}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
});
