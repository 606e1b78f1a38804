import { HOUR, MINUTE, resortMoment } from '@concierge/rules/resortTime';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useResort } from '../../../api/resort';
import { Text, Touchable } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { colors, radii, sizes, spacing, type, typeScaleLimits } from '../../../theme';
import { borders, grounds } from '../../../theme/paint';
import { joined } from '../words';
import { rowsOf } from './lanes';
import { useBlockWords } from './useBlockWords';

const USUAL_HOUR = 68;
const SHORTEST_ROW = 15 * MINUTE;
const NARROWEST_LANE = 170;

const LOOKS = {
  booked: { ground: 'navy', border: 'navy', text: 'onNavy' },
  free: { ground: 'surface', border: 'outline', text: 'navy' },
  warning: { ground: 'amberTint', border: 'amber', text: 'amber' },
  danger: { ground: 'redTint', border: 'red', text: 'red' },
  over: { ground: 'tint', border: 'line', text: 'muted' },
};

/** The hours to draw, 09:00 to 18:00 at least, each tall enough that the shortest row can be tapped. */
function useScale(date, rows) {
  const { utcOffset } = useResort();
  const textScale = Math.min(useWindowDimensions().fontScale, typeScaleLimits.usual);
  const midnight = resortMoment(date, '00:00', utcOffset);
  const hourOf = (time) => (time - midnight) / HOUR;
  const first = Math.floor(Math.min(9, ...rows.map(({ from }) => hourOf(from))));
  const last = Math.ceil(Math.max(18, ...rows.map(({ until }) => hourOf(until))));
  const shortest = Math.min(...rows.map(({ from, until }) => Math.max(until - from, SHORTEST_ROW)));
  const hourHeight =
    textScale * Math.max(USUAL_HOUR, ((sizes.touch + spacing.xs) * HOUR) / shortest);
  const topOf = (time) => (Math.min(Math.max(hourOf(time), first), last) - first) * hourHeight;

  return {
    hours: Array.from({ length: last - first }, (_, at) => midnight + (first + at) * HOUR),
    hourHeight,
    lineHeight: textScale * type.small.lineHeight,
    place: (from, until) => ({ top: topOf(from), height: topOf(until) - topOf(from) }),
  };
}

function Block({ words: { look, lines }, room, label, onPress }) {
  const { ground, border, text } = LOOKS[look];
  return (
    <Touchable
      aria-label={joined(label, ...lines)}
      meaning={look}
      onPress={onPress}
      style={[styles.block, look === 'free' && styles.dashed, grounds[ground], borders[border]]}
    >
      {lines.slice(0, Math.max(1, room)).map((line, at) => (
        <Text key={at} variant={at === 0 ? 'smallStrong' : 'small'} color={text} numberOfLines={1}>
          {line}
        </Text>
      ))}
    </Touchable>
  );
}

function Lane({ lane, scale, describe, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View role="group" aria-label={lane.name} style={styles.lane}>
      {scale.hours.map((hour) => (
        <View key={hour} style={[styles.hour, { height: scale.hourHeight }]} />
      ))}
      {lane.timeOff.map(({ id, from, until, note }) => (
        <View key={id} style={[styles.off, scale.place(Date.parse(from), Date.parse(until))]}>
          <Text variant="smallStrong" color="ink" numberOfLines={1} style={styles.offWords}>
            {joined(t('bookings.timeOff.off'), note)}
          </Text>
        </View>
      ))}
      {rowsOf(lane.blocks).map(({ from, until, blocks }) => {
        const place = scale.place(from, until);
        return (
          <View key={from} style={[styles.row, place]}>
            {blocks.map((block) => (
              <Block
                key={block.id}
                words={describe(block)}
                label={block.kind === 'appointment' && format.time(from)}
                room={Math.floor((place.height - spacing.md) / scale.lineHeight)}
                onPress={() => onPress(block)}
              />
            ))}
          </View>
        );
      })}
    </View>
  );
}

export function TimeGrid({ date, day, lanes, onPress }) {
  const format = useFormat();
  const describe = useBlockWords(day);
  const scale = useScale(
    date,
    lanes.flatMap(({ blocks }) => rowsOf(blocks)),
  );

  return (
    <View style={styles.across}>
      <View aria-hidden style={styles.clock}>
        {scale.hours.map((hour) => (
          <Text key={hour} variant="small" style={{ height: scale.hourHeight }}>
            {format.time(hour)}
          </Text>
        ))}
      </View>
      <ScrollView
        horizontal
        contentContainerStyle={[styles.lanes, { minWidth: lanes.length * NARROWEST_LANE }]}
      >
        <View style={styles.across}>
          {lanes.map(({ id, name }) => (
            <Text
              key={id}
              variant="strong"
              role="heading"
              aria-level={2}
              numberOfLines={2}
              style={styles.name}
            >
              {name}
            </Text>
          ))}
        </View>
        <View style={styles.across}>
          {lanes.map((lane) => (
            <Lane key={lane.id} lane={lane} scale={scale} describe={describe} onPress={onPress} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row' },
  // Each label sits astride its hour's line.
  clock: { alignSelf: 'flex-end', marginBottom: spacing.sm, paddingRight: spacing.sm },
  lanes: { flexGrow: 1, flexBasis: 0, flexDirection: 'column' },
  name: { flex: 1, alignSelf: 'flex-end', padding: spacing.sm },
  lane: { flex: 1 },
  hour: { borderTopWidth: 1, borderColor: colors.line },
  off: {
    position: 'absolute',
    left: spacing.xxs,
    right: spacing.xxs,
    borderRadius: radii.sm,
    backgroundColor: colors.line,
    overflow: 'hidden',
  },
  offWords: { padding: spacing.sm },
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.xxs,
  },
  block: {
    flex: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
    overflow: 'hidden',
  },
  dashed: { borderStyle: 'dashed' },
});
