import { StyleSheet } from 'react-native';
import { Input, Segmented, Stack } from '../../components';
import { spacing } from '../../theme';

/** The two views of a staff list, and its search field. */
export function ListFilter({ label, views, view, onView, searchLabel, search, onSearch }) {
  return (
    <Stack gap="sm" style={styles.filter}>
      <Segmented label={label} options={views} value={view} onChange={onView} />
      <Input
        hideLabel
        icon="magnify"
        label={searchLabel}
        placeholder={searchLabel}
        autoCorrect={false}
        value={search}
        onChangeText={onSearch}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
