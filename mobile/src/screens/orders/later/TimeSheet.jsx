import { resortDate, toInstant } from '@concierge/rules/resortTime';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useResort } from '../../../api/resort';
import { ChipRow, Divider, Notice, Sheet, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useCart, useGuest } from '../../../stores/guest';
import { useLaterTimes } from './useOrderTime';

/** Sets the cart's time, from those at which all of its `lines` are served. */
export function TimeSheet({ lines, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { utcOffset } = useResort();
  const { cart } = useGuest();
  const chosen = Date.parse(useCart((state) => state.deliverAt));
  const times = useLaterTimes([...new Set(lines.flatMap(({ outlet }) => outlet ?? []))]);

  const dayOf = (time) => resortDate(time, utcOffset);
  const days = [...new Set(times.map(dayOf))];
  const [wantedDay, setDay] = useState(chosen && dayOf(chosen));
  const day = days.includes(wantedDay) ? wantedDay : days[0];

  function choose(time) {
    cart.deliverAt(toInstant(time));
    onClose();
  }

  return (
    <Sheet visible title={t('orders.later.choose')} onClose={onClose}>
      {day ? (
        <>
          <Text variant="small">{t('orders.later.onlyServed')}</Text>
          <ChipRow
            wrap
            options={days.map((value) => ({ value, label: format.relativeDay(value) }))}
            value={day}
            onChange={setDay}
          />
          <Divider />
          <ChipRow
            wrap
            options={times
              .filter((time) => dayOf(time) === day)
              .map((value) => ({ value, label: format.time(value), style: styles.time }))}
            value={chosen}
            onChange={choose}
          />
        </>
      ) : (
        <Notice icon="clock-outline" message={t('orders.later.noTimes')} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ time: { minWidth: 80 } });
