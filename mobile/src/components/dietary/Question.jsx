import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { Inline } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { needName, quoted } from './words';

export function Answers({ yes, no }) {
  return (
    <Inline wrap>
      {yes && <Button compact variant="navy" style={styles.answer} {...yes} />}
      <Button compact variant="secondary" style={styles.answer} {...no} />
    </Inline>
  );
}

export function Question({ title, lines, message, yes, no }) {
  return (
    <Notice role="alert" tone="warning" icon="alert-circle-outline" title={title}>
      {lines.length > 0 && <Text variant="strong">{lines.join('\n')}</Text>}
      <Text variant="small" color="amber">
        {message}
      </Text>
      <Answers yes={yes} no={no} />
    </Notice>
  );
}

/** Asks a guest or staff to settle the reports on show, and no others. */
export function ReportQuestion({ person: { unconfirmed }, name, onAnswer }) {
  const { t } = useTranslation();
  const answer = (keep) => () => onAnswer({ ...unconfirmed, keep });
  return (
    <Question
      title={t('dietary.report.title', { name })}
      message={t('dietary.report.message')}
      lines={[
        ...unconfirmed.allergies.map((need) => needName(t, need)),
        ...unconfirmed.notes.map(quoted),
      ]}
      yes={{ label: t('dietary.report.keep'), onPress: answer(true) }}
      no={{ label: t('dietary.report.dismiss'), onPress: answer(false) }}
    />
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1 },
});
