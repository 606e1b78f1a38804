import { isAllergy, needsOf } from '@concierge/rules/dietary/needs';
import { hasNeeds } from '@concierge/rules/dietary/sync';
import { otherAllergiesIn, possibleNeedsOf } from '@concierge/rules/dietary/verdict';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tones } from '../../theme';
import { Icon } from '../Icon';
import { Inline, Stack } from '../Layout';
import { Text } from '../Text';
import { allergenList } from './badges';
import { markedReports, namesOf, needList, quoted, shortName } from './words';

/** The box on a kitchen card. */
export function CardBox({ tone, style, ...props }) {
  const ground = { backgroundColor: colors[tones[tone].ground] };
  return <Stack gap="xs" style={[styles.box, ground, style]} {...props} />;
}

function Line({ icon, color, strong, children }) {
  return (
    <Inline gap="xs" style={styles.line}>
      {icon ? <Icon name={icon} size={15} color={color} style={styles.icon} /> : null}
      <Text variant={strong ? 'smallStrong' : 'small'} color={color} style={styles.words}>
        {children}
      </Text>
    </Inline>
  );
}

const allergiesOf = (person) => needsOf(person).filter(isAllergy);

function toneFor(party) {
  if (party.flatMap(possibleNeedsOf).some(isAllergy)) return 'danger';
  // Any note may name an allergy.
  const hasNote = ({ dietaryNote, unconfirmed }) => dietaryNote || unconfirmed.notes.length > 0;
  return party.some(hasNote) ? 'warning' : 'info';
}

/** A party's needs on a kitchen card: everyone's allergies, then reports, notes and diets. */
export function PartyNeeds({ party, style }) {
  const { t } = useTranslation();
  if (!party.some(hasNeeds)) return null;

  const tone = toneFor(party);
  const neverReviewed = allergenList(t, otherAllergiesIn(party));
  const others = party.filter((person) => !hasNeeds(person));
  const lines = (wordsFor, look) =>
    party.map((person) => {
      const words = wordsFor(person);
      return words ? (
        <Line key={person.id} color={tones[tone].text} {...look}>
          {`${shortName(person.name, party)}: ${words}`}
        </Line>
      ) : null;
    });

  return (
    <CardBox tone={tone} style={style}>
      {lines((person) => needList(t, allergiesOf(person)), { icon: 'alert-outline', strong: true })}
      {lines(({ unconfirmed }) => markedReports(t, unconfirmed), {
        icon: 'help-circle-outline',
        strong: true,
      })}
      {lines(({ dietaryNote }) => dietaryNote && quoted(dietaryNote), {
        icon: 'alert-outline',
        strong: true,
      })}
      {lines(({ dietary }) =>
        needList(
          t,
          dietary.filter((need) => !isAllergy(need)),
        ),
      )}
      {neverReviewed ? (
        <Line color={tones[tone].text}>
          {t('orders.board.notReviewedFor', { foods: neverReviewed })}
        </Line>
      ) : null}
      {others.length > 0 && (
        <Line color="muted">{t('dietary.card.others', { names: namesOf(others, party) })}</Line>
      )}
    </CardBox>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: spacing.md, paddingVertical: 10, borderRadius: radii.md },
  line: { alignItems: 'flex-start' },
  // Without this, a browser lets a run of text with no spaces overflow its row.
  words: { minWidth: 0 },
  icon: { marginTop: 1 },
});
