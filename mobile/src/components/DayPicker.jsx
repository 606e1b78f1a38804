import { shiftDate } from '@concierge/rules/resortTime';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { Button } from './Button';
import { Calendar } from './form/Calendar';
import { IconButton } from './IconButton';
import { Inline } from './Layout';
import { Sheet } from './Sheet';

/** Steps a day at a time, or jumps by a calendar. `date` is `YYYY-MM-DD`. */
export function DayPicker({ date, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState(false);

  return (
    <Inline>
      <IconButton
        icon="chevron-left"
        label={t('common.form.previousDay')}
        onPress={() => onChange(shiftDate(date, -1))}
      />
      <Button
        compact
        variant="secondary"
        icon="calendar-blank-outline"
        label={format.day(date)}
        onPress={() => setPicking(true)}
        style={styles.day}
      />
      <IconButton
        icon="chevron-right"
        label={t('common.form.nextDay')}
        onPress={() => onChange(shiftDate(date, 1))}
      />
      <Sheet visible={picking} title={t('common.form.chooseDay')} onClose={() => setPicking(false)}>
        <Calendar
          value={date}
          onChange={(picked) => {
            setPicking(false);
            onChange(picked);
          }}
        />
      </Sheet>
    </Inline>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1 },
});
