import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCharges } from '../../api/charges/guest';
import {
  Card,
  EmptyState,
  QueryState,
  Row,
  RowGroup,
  Screen,
  SectionHeading,
  Stack,
  Text,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { router } from '../../navigation';
import { usePerson } from '../../stores/session';
import { spacing } from '../../theme';
import { withQuantitiesUnbroken } from '../../utils/format';
import { guestLineTitle } from './lineTitles';

function ChargeRow({ charge }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { orderId, amountIdr, description } = charge;
  const isOwnOrder = charge.guestId === usePerson().id && Boolean(orderId);
  // A companion's line shares the bill, but what was in it is theirs alone.
  const about = description ? withQuantitiesUnbroken(description) : charge.guestName;

  return (
    <Row
      title={guestLineTitle(t, charge)}
      subtitle={`${format.time(charge.createdAt)} · ${about}`}
      lines={isOwnOrder ? 2 : undefined}
      style={!isOwnOrder && styles.noChevron}
      trailing={
        <Text variant="smallStrong" color={amountIdr < 0 ? 'green' : 'ink'} style={styles.amount}>
          {format.money(amountIdr)}
        </Text>
      }
      onPress={isOwnOrder ? () => router.navigate(`/orders/${orderId}`) : undefined}
    />
  );
}

function Statement({ charges, totalIdr }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dayOf = (charge) => format.relativeDay(charge.createdAt);

  return (
    <>
      <Card style={styles.total}>
        <Text variant="eyebrow">{t('charges.guest.soFar')}</Text>
        <Text variant="title">{format.money(totalIdr)}</Text>
        <Text variant="small">{t('charges.guest.covers')}</Text>
      </Card>
      {[...new Set(charges.map(dayOf))].map((day) => (
        <Stack key={day} gap="sm">
          <SectionHeading title={day} />
          <RowGroup>
            {charges
              .filter((charge) => dayOf(charge) === day)
              .map((charge) => (
                <ChargeRow key={charge.id} charge={charge} />
              ))}
          </RowGroup>
        </Stack>
      ))}
    </>
  );
}

export function ChargesScreen() {
  const { t } = useTranslation();
  const query = useCharges();

  return (
    <Screen title={t('common.profile.charges')} onRefresh={query.refetch}>
      <QueryState
        query={query}
        isEmpty={({ charges }) => charges.length === 0}
        empty={
          <EmptyState
            icon="receipt-text-outline"
            title={t('charges.guest.empty')}
            message={t('charges.guest.emptyHint')}
          />
        }
      >
        {(statement) => <Statement {...statement} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  total: { gap: spacing.xs, padding: spacing.xl },
  amount: { flexShrink: 0 },
  noChevron: { paddingRight: spacing.xxxl },
});
