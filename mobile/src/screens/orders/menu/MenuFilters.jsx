import { otherAllergiesIn } from '@concierge/rules/dietary/verdict';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow, SearchInput, Stack } from '../../../components';
import { OtherAllergyNotice } from '../../../components/dietary/OtherAllergyNotice';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../theme';
import { ALL_OUTLETS, setFilters, useFilters } from './filters';

function SearchField() {
  const { t } = useTranslation();
  return (
    <SearchInput
      autoFocus
      label={t('menu.search')}
      value={useFilters(({ search }) => search)}
      onChangeText={(search) => setFilters({ search })}
      autoCapitalize="none"
      maxLength={100}
    />
  );
}

function OutletChip({ id, name }) {
  const selected = useFilters(({ outletId }) => outletId === id);
  return <Chip label={name} selected={selected} onPress={() => setFilters({ outletId: id })} />;
}

export function HideConflictsChip() {
  const { t } = useTranslation();
  const selected = useFilters(({ hideConflicts }) => hideConflicts);
  return (
    <Chip
      label={t('menu.hideConflicts')}
      selected={selected}
      onPress={() => setFilters({ hideConflicts: !selected })}
    />
  );
}

/** What the diet filter leaves must not pass for safe. */
function FilterCaution({ party }) {
  const isFiltered = useFilters(({ hideConflicts }) => hideConflicts);
  return isFiltered && <OtherAllergyNotice needs={otherAllergiesIn(party)} />;
}

export function MenuFilters({ outlets, party, searching, firstChip }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  return (
    <Stack style={styles.filters}>
      {searching && <SearchField />}
      <ChipRow wrap={isWide}>
        {firstChip}
        <OutletChip id={ALL_OUTLETS} name={t('menu.allOutlets')} />
        {outlets.map(({ id, name }) => (
          <OutletChip key={id} id={id} name={name} />
        ))}
      </ChipRow>
      <FilterCaution party={party} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
});
