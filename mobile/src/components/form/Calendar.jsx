import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { colors, radii, sizes } from '../../theme';
import { IconButton } from '../IconButton';
import { Inline } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const dateAt = (year, month, day) => new Date(Date.UTC(year, month, day)).toJSON().slice(0, 10);

/** Six weeks from the Monday on or before the 1st, so that the sheet keeps its height. */
function weeksAround(year, month) {
  const daysSinceMonday = (new Date(Date.UTC(year, month, 1)).getUTCDay() + 6) % 7;
  return Array.from({ length: 42 }, (_, index) => dateAt(year, month, 1 + index - daysSinceMonday));
}

export function Calendar({ value, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [monthsAway, setMonthsAway] = useState(0);
  const today = format.today();
  const start = new Date(value ?? today);
  const [year, month] = [start.getUTCFullYear(), start.getUTCMonth() + monthsAway];
  const first = dateAt(year, month, 1);
  const dates = weeksAround(year, month);

  return (
    <>
      <Inline spread>
        <IconButton
          icon="chevron-left"
          label={t('common.form.previousMonth')}
          onPress={() => setMonthsAway(monthsAway - 1)}
        />
        <Text variant="heading">{format.month(first)}</Text>
        <IconButton
          icon="chevron-right"
          label={t('common.form.nextMonth')}
          onPress={() => setMonthsAway(monthsAway + 1)}
        />
      </Inline>
      <View style={styles.grid}>
        {dates.slice(0, 7).map((date) => (
          <Text key={date} variant="small" center maxFontSizeMultiplier={1.3} style={styles.cell}>
            {format.weekday(date)}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        {dates.map((date) => {
          const usualInk = date.slice(0, 7) === first.slice(0, 7) ? 'ink' : 'muted';
          return (
            <Touchable
              key={date}
              aria-label={format.date(date)}
              aria-pressed={date === value}
              onPress={() => onChange(date)}
              style={[
                styles.cell,
                styles.day,
                date === today && styles.today,
                date === value && styles.chosen,
              ]}
            >
              <Text
                variant={usualInk === 'ink' ? 'strong' : 'body'}
                color={date === value ? 'onNavy' : usualInk}
                maxFontSizeMultiplier={1.5}
              >
                {Number(date.slice(8))}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%' },
  day: {
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  today: { backgroundColor: colors.tint },
  chosen: { backgroundColor: colors.navy },
});
