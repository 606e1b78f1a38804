import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useParty } from '../../api/dietary';
import { Card, IconButton, Inline, Row } from '../../components';
import { OpenQuestions } from '../../components/dietary';
import { needsPath } from '../../components/dietary/KitchenWillSee';
import { createPersonalStore } from '../../stores/personalStore';
import { usePerson, useStayEnded } from '../../stores/session';

const usePrompt = createPersonalStore('dietaryPrompt', () => ({ answered: false }));

const markAnswered = () => usePrompt.setState({ answered: true });

/** Asks once, and not at all if the guest's needs have been recorded since they arrived. */
function FirstQuestion() {
  const { t } = useTranslation();
  const { id } = usePerson();
  const party = useParty();
  const { answered } = usePrompt();
  const stayEnded = useStayEnded();
  const guest = party.find((person) => person.id === id);
  if (!guest || guest.dietaryUpdatedAt || answered || stayEnded) return null;

  const open = () => {
    markAnswered();
    router.push(needsPath(party));
  };
  return (
    <Card>
      <Inline gap="xs">
        <Row
          title={t('dietary.prompt.title')}
          subtitle={t('dietary.prompt.message')}
          onPress={open}
          style={styles.question}
        />
        <IconButton
          variant="tint"
          icon="close"
          label={t('dietary.prompt.no')}
          onPress={markAnswered}
        />
      </Inline>
    </Card>
  );
}

export function DietaryPrompt() {
  return (
    <>
      <OpenQuestions />
      <FirstQuestion />
    </>
  );
}

const styles = StyleSheet.create({
  question: { flex: 1 },
});
