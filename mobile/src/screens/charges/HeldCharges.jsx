import { sumOf } from '@concierge/rules/charges';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSettleHeldCharges } from '../../api/charges/staff';
import {
  Button,
  Card,
  ChoiceRow,
  confirm,
  Inline,
  Notice,
  Stack,
  Text,
  toastError,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { staffLineTitle, stayTitle } from './chargeParts';

function HeldStay({ stay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const settling = useSettleHeldCharges(stay.id);
  const [leftOut, setLeftOut] = useState({});
  const ticked = stay.charges.filter(({ id }) => !leftOut[id]);

  async function askThenSettle(answer) {
    const question = {
      title: stayTitle(t, stay),
      message: t(`operations.held.${answer}Effect`, { amount: format.money(sumOf(ticked)) }),
      confirmLabel: t(`operations.held.${answer}`),
    };
    if (!(await confirm(question))) return;
    const chargeIds = ticked.map(({ id }) => id);
    await settling
      .mutateAsync({ chargeIds, isPosted: answer === 'posted' })
      .then(() => setLeftOut({}), toastError);
  }

  return (
    <Card>
      <Stack gap="sm">
        <Text variant="strong">{stayTitle(t, stay)}</Text>
        {stay.charges.map((charge) => (
          <ChoiceRow
            key={charge.id}
            label={staffLineTitle(t, charge)}
            hint={`${format.dateTime(charge.createdAt)} · ${charge.description}`}
            trailing={<Text variant="strong">{format.money(charge.amountIdr)}</Text>}
            checked={!leftOut[charge.id]}
            onPress={() => setLeftOut({ ...leftOut, [charge.id]: !leftOut[charge.id] })}
          />
        ))}
        <Inline wrap>
          {['posted', 'notPosted'].map((answer) => (
            <Button
              key={answer}
              compact
              variant="secondary"
              style={styles.answer}
              label={t(`operations.held.${answer}`)}
              disabled={settling.isPending || ticked.length === 0}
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
