import { ALLERGENS, DIETS, sortNeeds } from '@concierge/rules/dietary/needs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { ChoiceRow } from '../ChoiceRow';
import { useField } from '../form/useField';
import { Stack } from '../Layout';
import { SectionHeading } from '../SectionHeading';
import { foodName, needName } from './words';

// The allergens that guests most often have come first.
const COMMON = [
  'peanuts',
  'tree_nuts',
  'crustaceans',
  'molluscs',
  'fish',
  'eggs',
  'milk',
  'gluten',
];
const ALLERGEN_ORDER = [...new Set([...COMMON, ...ALLERGENS])];

/** The checklist of allergies and diets, for a form's list of dietary keys. Children go between. */
export function NeedsField({ control, name, children }) {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  const field = useField(control, name);
  const needs = field.value ?? [];
  const toggle = (need) =>
    field.onChange(
      sortNeeds(needs.includes(need) ? needs.filter((each) => each !== need) : [...needs, need]),
    );

  const checklist = (title, choices) => (
    <>
      <SectionHeading title={title} />
      <Card role="group" aria-label={title} style={styles.grid}>
        {choices.map(({ need, ...words }) => (
          <ChoiceRow
            key={need}
            checked={needs.includes(need)}
            onPress={() => toggle(need)}
            style={isCramped ? styles.wholeRow : styles.halfRow}
            {...words}
          />
        ))}
      </Card>
    </>
  );

  return (
    <Stack>
      {checklist(
        t('dietary.allergies'),
        ALLERGEN_ORDER.map((allergen) => ({
          need: `allergy_${allergen}`,
          label: foodName(t, allergen),
          hint: t(`dietary.examples.${allergen}`, { defaultValue: '' }),
        })),
      )}
      {children}
      {checklist(
        t('dietary.diets'),
        DIETS.map((need) => ({ need, label: needName(t, need) })),
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, paddingVertical: spacing.sm },
  wholeRow: { flexBasis: '100%' },
  // A word too long for half the row takes all of it.
  halfRow: { flexGrow: 1, flexBasis: '50%', minWidth: 'auto', paddingRight: spacing.xs },
});
