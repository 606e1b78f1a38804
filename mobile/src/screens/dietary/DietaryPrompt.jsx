import { isAllergy } from '@concierge/rules/dietary/needs';
import { possibleNeedsOf } from '@concierge/rules/dietary/verdict';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useParty } from '../../api/dietary/guest';
import { Card, Row } from '../../components';
import { Answers, needsPath } from '../../components/dietary';
import { router } from '../../navigation';
import { createPersonalStore } from '../../stores/personalStore';
import { usePerson, useStayEnded } from '../../stores/session';
import { spacing } from '../../theme';

const usePrompt = createPersonalStore('dietaryPrompt', () => ({ answered: false }));

const markAnswered = () => usePrompt.setState({ answered: true });

const hasAllergy = (person) => possibleNeedsOf(person).some(isAllergy);

/** Asks once, and not at all if the guest has answered or the party has an allergy on record. */
export function DietaryPrompt() {
  const { t } = useTranslation();
  const { id } = usePerson();
  const party = useParty();
  const { answered } = usePrompt();
  const stayEnded = useStayEnded();
  const guest = party.find((person) => person.id === id);
  if (!guest || guest.dietaryUpdatedAt || party.some(hasAllergy) || answered || stayEnded)
    return null;

  const open = () => {
    markAnswered();
    router.push(needsPath(party));
  };
  return (
    <Card style={styles.card}>
      <Row
        icon="chef-hat"
        title={t('dietary.prompt.title')}
        subtitle={t('dietary.prompt.message')}
      />
      <Answers
        yes={{ label: t('dietary.prompt.yes'), onPress: open }}
        no={{ label: t('dietary.prompt.no'), onPress: markAnswered }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
