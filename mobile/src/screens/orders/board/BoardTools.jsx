import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipRow, Inline } from '../../../components';
import { useLayout } from '../../../hooks/useLayout';
import { router } from '../../../navigation';
import { spacing } from '../../../theme';
import { OutletChip } from './OutletFilter';
import { PaceChip } from './Pace';
import { SoldOutChip } from './SoldOut';
import { ToolChip } from './ToolChip';

// What the header's back button, title and Live badge need.
const REST_OF_HEADER = 340;

/** In the header on a tablet, and in a row that scrolls on a phone. `onOpen` is told which sheet. */
export function BoardTools({ outlets, chosen, ownOutlets, ownItems, later, onOpen }) {
  const { t } = useTranslation();
  const { width, isWide } = useLayout();

  const chips = (
    <>
      <ToolChip
        aria-haspopup={undefined}
        label={t('orders.board.newOrder')}
        onPress={() => router.push('/staff/order')}
      />
      {later.length > 0 && (
        <ToolChip
          label={t('orders.board.later', { tickets: later.length })}
          onPress={() => onOpen('later')}
        />
      )}
      <ToolChip label={t('orders.board.doneToday.title')} onPress={() => onOpen('done')} />
      {ownOutlets.length > 0 && (
        <>
          <PaceChip outlets={ownOutlets} onPress={() => onOpen('pace')} />
          <SoldOutChip items={ownItems} onPress={() => onOpen('soldOut')} />
        </>
      )}
      {outlets.length > 1 && <OutletChip chosen={chosen} onPress={() => onOpen('outlets')} />}
    </>
  );

  return isWide ? (
    <Inline wrap gap="xs" style={[styles.inHeader, { maxWidth: width - REST_OF_HEADER }]}>
      {chips}
    </Inline>
  ) : (
    <View style={styles.row}>
      <ChipRow>{chips}</ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  inHeader: { justifyContent: 'flex-end' },
  row: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
