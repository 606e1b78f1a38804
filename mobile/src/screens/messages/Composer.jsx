import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton, Inline, Input, Text } from '../../components';
import { useStayEnded } from '../../stores/session';
import { colors, sizes, type } from '../../theme';
import { AttachedPhoto, PhotoPicker } from './PhotoPicker';
import { useDraft } from './useDraft';
import { useMessageField } from './useMessageField';
import { useTellTyping } from './useTyping';

/** `address` is `{ department }` for a guest and `{ threadId }` or `{ guestId }` for staff. `renderTools(draft)` goes above the field. */
export function Composer({ address, threadId, renderTools }) {
  const { t } = useTranslation();
  const draft = useDraft('message', address);
  const tellTyping = useTellTyping(threadId);
  const canSend = !draft.isEmpty && !draft.error;
  const fieldProps = useMessageField(draft.text, () => canSend && draft.send());
  if (useStayEnded()) return null;

  return (
    <>
      {renderTools?.(draft)}
      {draft.photo && <AttachedPhoto photo={draft.photo} onRemove={() => draft.setPhoto(null)} />}
      {draft.error && (
        <Text variant="smallStrong" color="red" role="alert" center>
          {draft.error}
        </Text>
      )}
      <Inline style={styles.bar}>
        <View style={styles.beside}>
          <PhotoPicker onPick={draft.attach}>
            {(open) =>
              draft.isPreparing ? (
                <ActivityIndicator color={colors.navy} aria-label={t('common.loading')} />
              ) : (
                <IconButton icon="camera-outline" label={t('messages.photo.add')} onPress={open} />
              )
            }
          </PhotoPicker>
        </View>
        <Input
          hideLabel
          multiline
          label={t('messages.thread.message')}
          placeholder={t('messages.thread.message')}
          value={draft.text}
          aria-invalid={Boolean(draft.error)}
          onChangeText={(text) => {
            draft.setText(text);
            tellTyping();
          }}
          style={styles.field}
          inputStyle={styles.input}
          {...fieldProps}
        />
        <View style={styles.beside}>
          <IconButton
            variant="accent"
            icon="send"
            label={t('messages.thread.send')}
            disabled={!canSend}
            onPress={draft.send}
          />
        </View>
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'flex-end' },
  beside: { width: sizes.touch, height: sizes.button, justifyContent: 'center' },
  field: { flex: 1 },
  input: { minHeight: 52, maxHeight: 52 + 4 * type.input.lineHeight },
});
