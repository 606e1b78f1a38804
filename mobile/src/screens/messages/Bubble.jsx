import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Inline, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { colors, radii, spacing } from '../../theme';
import { givenName } from '../../utils/givenName';
import { messageText } from '../../utils/messageText';
import { passing } from './passing';
import { QueuedPhoto, SentPhoto } from './SentPhoto';
import { UnsentActions, useUnsentStatus } from './Unsent';

const TICKS = {
  sent: { icon: 'check', color: 'muted' },
  delivered: { icon: 'check-all', color: 'muted' },
  read: { icon: 'check-all', color: 'green' },
};

function Bubble({ isOurs, isRequest, photo, message, children }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs" style={[styles.place, isOurs ? styles.right : styles.left]}>
      <View style={[styles.bubble, isOurs ? styles.ours : styles.theirs]}>
        {isRequest && (
          <Text variant="eyebrow" color={isOurs ? 'gold' : 'orangeText'}>
            {t('requests.kinds.special')}
          </Text>
        )}
        {photo}
        <Text selectable color={isOurs ? 'onNavy' : 'ink'}>
          {messageText(t, message)}
        </Text>
      </View>
      {children}
    </Stack>
  );
}

function Mark({ icon, label, color = 'muted' }) {
  return (
    <Inline gap="xxs">
      <Icon name={icon} size={15} color={color} />
      <Text variant="small" color={color}>
        {label}
      </Text>
    </Inline>
  );
}

export function SentBubble({ message, badge, isOurs }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { photoId, requestId, staffName, sentAt, deliveredAt, readAt } = message;
  const tick = (readAt && 'read') || (deliveredAt && 'delivered') || 'sent';
  const passed = passing(t, message);
  const byline = [staffName && givenName(staffName), format.time(sentAt)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Bubble
      isOurs={isOurs}
      isRequest={Boolean(requestId)}
      message={message}
      photo={photoId && <SentPhoto photoId={photoId} />}
    >
      <Inline wrap style={[styles.footnote, isOurs && styles.ourFootnote]}>
        {badge}
        {passed && <Mark icon="share-outline" label={passed} color="navy" />}
        <Text variant="small">{byline}</Text>
        {isOurs && !message.passedTo && (
          <Mark {...TICKS[tick]} label={t(`messages.ticks.${tick}`)} />
        )}
      </Inline>
    </Bubble>
  );
}

export function UnsentBubble({ entry }) {
  const { icon, label } = useUnsentStatus(entry);
  return (
    <Bubble
      isOurs
      isRequest={entry.kind === 'request'}
      message={entry.payload}
      photo={entry.payload.hasPhoto && <QueuedPhoto entryId={entry.id} />}
    >
      <Inline wrap style={[styles.footnote, styles.ourFootnote]}>
        <Mark icon={icon} label={label} color={entry.state === 'refused' ? 'red' : 'amber'} />
        {entry.state !== 'refused' && <UnsentActions entry={entry} />}
      </Inline>
      {entry.state === 'refused' && <UnsentActions entry={entry} />}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  place: { maxWidth: '86%', marginTop: spacing.md },
  left: { alignSelf: 'flex-start', alignItems: 'flex-start' },
  right: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  ours: { borderBottomRightRadius: 6, borderColor: colors.navy, backgroundColor: colors.navy },
  theirs: { borderBottomLeftRadius: 6, borderColor: colors.line, backgroundColor: colors.surface },
  footnote: { paddingHorizontal: spacing.xs, rowGap: spacing.xxs },
  ourFootnote: { justifyContent: 'flex-end' },
});
