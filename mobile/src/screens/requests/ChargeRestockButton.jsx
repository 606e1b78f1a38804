import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { finishRestock } from '../../api/requests';
import { Button } from '../../components';
import { newId } from '../../services/ids';
import { AmountSheet, useAmountForm } from '../charges/AmountSheet';

function RestockSheet({ request, onClose }) {
  const { t } = useTranslation();
  const [clientId] = useState(newId);

  async function send(charge) {
    await finishRestock(request.id, { clientId, charge });
    return charge;
  }

  return (
    <AmountSheet
      form={useAmountForm()}
      title={`${t('charges.staff.kinds.restock')} · ${t('common.villa', { number: request.villaNumber })}`}
      descriptionLabel={t('charges.staff.used')}
      send={send}
      onClose={onClose}
    />
  );
}

/** Finishes a restock, and charges the room for what was used. */
export function ChargeRestockButton({ request }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="receipt-text-outline"
        label={t('charges.staff.chargeRestock')}
        onPress={() => setAsking(true)}
      />
      {isAsking && <RestockSheet request={request} onClose={() => setAsking(false)} />}
    </>
  );
}
