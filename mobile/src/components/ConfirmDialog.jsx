import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { answerQuestion, useQuestion } from '../stores/feedback';
import { colors, spacing } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

/** Draws the question that `confirm()` asked. Alert.alert does nothing on the web. */
export function ConfirmDialog() {
  const { t } = useTranslation();
  const question = useQuestion();
  const declineButton = useRef(null);
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel, destructive } = question;
  const decline = () => answerQuestion(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={decline}
      // So that a second press of Enter agrees to nothing.
      onShow={() => declineButton.current?.focus()}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centred}>
        <Card style={styles.dialog}>
          <Text variant="section" role="heading" aria-level={2}>
            {title}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
          <Button
            variant={destructive ? 'danger' : 'navy'}
            label={confirmLabel ?? t('common.confirm')}
            onPress={() => answerQuestion(true)}
            style={styles.first}
          />
          <Button
            ref={declineButton}
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={decline}
          />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: { width: '100%', maxWidth: 380, padding: spacing.xl },
  first: { marginTop: spacing.sm },
});
