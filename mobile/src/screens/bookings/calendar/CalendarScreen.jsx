import { typesRunBy } from '@concierge/rules/bookings';
import { resortDate } from '@concierge/rules/resortTime';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCalendarDay } from '../../../api/bookings';
import { useResort } from '../../../api/resort';
import { Button, ChipRow, Inline, QueryState, StaffScreen } from '../../../components';
import { DayPicker } from '../../../components/DayPicker';
import { useNow } from '../../../hooks/useNow';
import { router, useParams } from '../../../navigation';
import { usePerson } from '../../../stores/session';
import { CalendarDay } from './CalendarDay';
import { isHostOf } from './lanes';
import { TimeOffSheet } from './TimeOff';

export function CalendarScreen() {
  const { t } = useTranslation();
  const { utcOffset } = useResort();
  const person = usePerson();
  const types = typesRunBy(person);
  const { department = person.department } = useParams();
  const [type, setType] = useState(department === 'activities' ? 'experience' : 'treatment');
  const [chosenDate, setDate] = useState(null);
  const [isGivingTimeOff, setGivingTimeOff] = useState(false);
  // A calendar that is left open overnight turns its own page.
  const today = resortDate(useNow(), utcOffset);
  const date = chosenDate ?? today;
  const query = useCalendarDay(date);
  const hosts = query.data?.hosts.filter((host) => isHostOf(type, host)) ?? [];

  return (
    <StaffScreen watched wide title={t('common.staff.tools.calendar')} onRefresh={query.refetch}>
      <Inline spread wrap gap="md">
        <View style={styles.day}>
          <DayPicker date={date} onChange={(picked) => setDate(picked === today ? null : picked)} />
        </View>
        {types.length > 1 && (
          <View style={styles.tools}>
            <ChipRow
              wrap
              options={types.map((value) => ({ value, label: t(`bookings.${value}.title`) }))}
              value={type}
              onChange={setType}
            />
          </View>
        )}
        <Inline wrap style={styles.tools}>
          <Button
            compact
            variant="secondary"
            label={t('common.today')}
            disabled={date === today}
            onPress={() => setDate(null)}
          />
          <Button
            compact
            variant="secondary"
            label={t('bookings.timeOff.title')}
            disabled={hosts.length === 0}
            onPress={() => setGivingTimeOff(true)}
          />
          <Button
            compact
            variant="navy"
            label={t('bookings.calendar.new')}
            onPress={() => router.push('/staff/book', { type })}
          />
        </Inline>
      </Inline>
      <QueryState query={query}>
        {(day) => <CalendarDay key={date} date={date} day={day} type={type} />}
      </QueryState>
      {isGivingTimeOff && (
        <TimeOffSheet date={date} hosts={hosts} onClose={() => setGivingTimeOff(false)} />
      )}
    </StaffScreen>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 1, flexBasis: 280, maxWidth: 390 },
  tools: { maxWidth: '100%' },
});
