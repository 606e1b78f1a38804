import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Inline } from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { router } from '../../navigation';
import { spacing } from '../../theme';
import { KINDS } from './kinds';

/** The buttons above a list: its own tool, its form for many records at once, and its import. */
export function ListTools({ kind, group, isEmpty, onOpen }) {
  const { t } = useTranslation();
  const style = useLayout().isWide ? styles.roomy : styles.filling;
  const { ListTool, bulkKind, importKind } = kind;
  if (!ListTool && !bulkKind && !importKind) return null;
  const look = { compact: true, variant: 'secondary', style };

  return (
    <Inline wrap>
      {ListTool && !isEmpty && <ListTool group={group} style={style} />}
      {bulkKind && (
        <Button
          {...look}
          icon={KINDS[bulkKind].icon}
          label={t(`catalogue.kinds.${bulkKind}.add`)}
          onPress={() => onOpen('new', bulkKind)}
        />
      )}
      {importKind && (
        <Button
          {...look}
          icon="file-upload-outline"
          label={t('catalogue.import')}
          onPress={() => router.push(`/staff/import?kind=${importKind}`)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  roomy: { paddingHorizontal: spacing.xxl },
  filling: { flexGrow: 1 },
});
