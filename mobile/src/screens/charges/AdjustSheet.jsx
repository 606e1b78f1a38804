import { sumOf } from '@concierge/rules/charges';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addCharge } from '../../api/charges/staff';
import { ChipRow, Notice, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { newId } from '../../services/ids';
import { AmountSheet, useAmountForm } from './AmountSheet';
import { staffLineTitle } from './chargeParts';

const WHOLE_LINE = 'whole';

/** A charge or a credit on a stay. A credit may start from a `line` of its statement. */
export function AdjustSheet({ stayId, isCredit, line, openOrders, onClose }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const [clientId] = useState(newId);
  const [chosen, setChosen] = useState(WHOLE_LINE);
  const parts = line?.creditable ?? [];
  const leftAt = (choice) =>
    sumOf(parts.filter(({ outletId }) => [WHOLE_LINE, outletId].includes(choice)));
  const form = useAmountForm(line && leftAt(WHOLE_LINE));
  const isOrderOpen = openOrders.some(({ number }) => number === line?.orderNumber);
  const outletId = chosen === WHOLE_LINE ? undefined : chosen;
  const title = line
    ? t('charges.staff.creditLine', { line: staffLineTitle(t, line) })
    : t(isCredit ? 'charges.staff.addCredit' : 'charges.staff.addCharge');

  function choose(choice) {
    setChosen(choice);
    form.setValue('amountIdr', leftAt(choice));
  }

  return (
    <AmountSheet
      form={form}
      isCredit={isCredit}
      title={title}
      amountHint={line && t('charges.staff.leftToCredit', { amount: money(leftAt(chosen)) })}
      send={(typed) => addCharge(stayId, { ...typed, clientId, reversesId: line?.id, outletId })}
      onClose={onClose}
    >
      {line && <Text>{line.description}</Text>}
      {isOrderOpen && <Notice message={t('charges.staff.countsTowardsVoid')} />}
      {parts.length > 1 && (
        <ChipRow
          wrap
          options={[
            { value: WHOLE_LINE, label: t('charges.staff.wholeOrder') },
            ...parts.map((part) => ({ value: part.outletId, label: part.outletName })),
          ]}
          value={chosen}
          onChange={choose}
        />
      )}
    </AmountSheet>
  );
}
