import { resortDate } from '@concierge/rules/resortTime';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCalendarDay } from '../../api/bookings';
import { useResort } from '../../api/resort';
import { ChipRow, Inline, QueryState, StaffScreen } from '../../components';
import { DayPicker } from '../../components/DayPicker';
import { WaitingWork } from '../../components/staff/WaitingWork';
import { useNow } from '../../hooks/useNow';
import { usePerson } from '../../stores/session';
import { CalendarLanes } from './CalendarLanes';
import { MoveSheet } from './MoveSheet';

export function CalendarScreen() {
  const { t } = useTranslation();
  const { utcOffset } = useResort();
  const { department, isAdmin } = usePerson();
  const [chosenDate, setDate] = useState(null);
  const [by, setBy] = useState(department === 'spa' ? 'staff' : 'resource');
  const [moving, setMoving] = useState(null);
  // A calendar that is left open overnight turns its own page.
  const today = resortDate(useNow(), utcOffset);
  const date = chosenDate ?? today;
  const query = useCalendarDay(date);

  const keeper = !isAdmin && ['spa', 'activities'].includes(department) ? department : 'both';
  const groupings = ['resource', 'staff'].map((value) => ({
    value,
    label: t(`bookings.calendar.by.${keeper}.${value}`),
  }));

  return (
    <StaffScreen
      watched
      wide
      action={<WaitingWork />}
      title={t('common.staff.tools.calendar')}
      onRefresh={query.refetch}
    >
      <Inline spread wrap gap="md">
        <View style={styles.day}>
          <DayPicker date={date} onChange={(picked) => setDate(picked === today ? null : picked)} />
        </View>
        <View style={styles.groupings}>
          <ChipRow wrap options={groupings} value={by} onChange={setBy} />
        </View>
      </Inline>
      <QueryState query={query}>
        {(day) => <CalendarLanes day={day} by={by} onMove={setMoving} />}
      </QueryState>
      {moving && <MoveSheet booking={moving} onClose={() => setMoving(null)} />}
    </StaffScreen>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 1, flexBasis: 280, maxWidth: 390 },
  groupings: { maxWidth: '100%' },
});
