import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSettleHeldCharges } from '../../api/charges/staff';
import { Button, Card, confirm, Inline, Notice, Stack, Text, toastError } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { AmountLine, stayTitle } from './chargeParts';

function HeldStay({ stay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const settling = useSettleHeldCharges(stay.id);

  async function askThenSettle(answer) {
    const question = {
      title: stayTitle(t, stay),
      message: t(`operations.held.${answer}Effect`, { amount: format.money(stay.unpostedIdr) }),
      confirmLabel: t(`operations.held.${answer}`),
    };
    if (await confirm(question)) await settling.mutateAsync(answer === 'posted').catch(toastError);
  }

  return (
    <Card>
      <Stack gap="sm">
        <AmountLine label={stayTitle(t, stay)} value={stay.unpostedIdr} />
        <Text variant="small">{t('charges.staff.count', { count: stay.unpostedCount })}</Text>
        <Inline wrap>
          {['posted', 'notPosted'].map((answer) => (
            <Button
              key={answer}
              compact
              variant="secondary"
              style={styles.answer}
              label={t(`operations.held.${answer}`)}
              disabled={settling.isPending}
              onPress={() => askThenSettle(answer)}
            />
          ))}
        </Inline>
      </Stack>
    </Card>
  );
}

/** The charges that a restore has left in doubt. */
export function HeldCharges({ stays }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="warning"
        icon="alert-outline"
        title={t('operations.held.title')}
        message={t('operations.held.why')}
      />
      {stays.map((stay) => (
        <HeldStay key={stay.id} stay={stay} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1 } });
