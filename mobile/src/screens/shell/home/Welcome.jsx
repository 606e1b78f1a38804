import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../../api/guests';
import { useResort } from '../../../api/resort';
import { Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { usePerson } from '../../../stores/session';
import { spacing, type } from '../../../theme';
import { givenName } from '../../../utils/givenName';
import { RoomStatusControl } from '../../villas/RoomStatusControl';

// Indonesian greets the early and the late afternoon differently.
function partOfDay(clockTime) {
  if (clockTime < '04:00' || clockTime >= '18:00') return 'evening';
  if (clockTime >= '15:00') return 'lateAfternoon';
  return clockTime < '12:00' ? 'morning' : 'afternoon';
}

export function Welcome() {
  const { t } = useTranslation();
  const format = useFormat();
  const resort = useResort();
  const person = usePerson();
  const { guest = person, stay } = useMe().data ?? {};
  const greeting = `common.home.${partOfDay(format.time(useNow()))}`;

  return (
    <>
      <Text variant="eyebrow" color="onNavy">
        {resort.name}
      </Text>
      <Text variant="title" color="onNavy" role="heading">
        {t(greeting, { name: guest && givenName(guest.name) })}
      </Text>
      <Text color="onNavy" style={styles.stay}>
        {stay && t('common.home.stay', { villa: stay.villaNumber, day: format.day(stay.checkOut) })}
      </Text>
      <View style={styles.roomStatus}>
        <RoomStatusControl />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stay: { minHeight: type.body.lineHeight },
  roomStatus: { marginTop: spacing.sm },
});
