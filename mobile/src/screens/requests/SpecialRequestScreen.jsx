import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, Input, QueryState, Screen, SectionHeading } from '../../components';
import { router } from '../../navigation';
import { AttachedPhoto, PhotoPicker } from '../messages/PhotoPicker';
import { useDraft } from '../messages/useDraft';
import { GuestRequestCard, UnsentRequestCard } from './GuestRequestCard';
import { useRequestsOfKind } from './useRequestsOfKind';

export function SpecialRequestScreen() {
  const { t } = useTranslation();
  const { query, requests, unsent } = useRequestsOfKind('special');
  const draft = useDraft('request', { kind: 'special' });

  function send() {
    // The request appears below the field, where the keyboard would hide it.
    Keyboard.dismiss();
    draft.send();
  }

  return (
    <Screen
      title={t('requests.kinds.special')}
      subtitle={t('messages.replyHint')}
      onRefresh={query.refetch}
      footer={
        <Button
          label={t('requests.special.send')}
          disabled={draft.isEmpty || Boolean(draft.error)}
          onPress={send}
        />
      }
    >
      <Input
        multiline
        label={t('requests.special.label')}
        placeholder={t('requests.special.placeholder')}
        hint={t('requests.special.hint')}
        value={draft.text}
        onChangeText={draft.setText}
        error={draft.error}
      />
      <PhotoPicker onPick={draft.attach}>
        {(open) =>
          draft.photo ? (
            <AttachedPhoto photo={draft.photo} onRemove={() => draft.setPhoto(null)} />
          ) : (
            <Button
              variant="secondary"
              icon="camera-outline"
              label={t('messages.photo.add')}
              loading={draft.isPreparing}
              onPress={open}
            />
          )
        }
      </PhotoPicker>

      {(query.isLoadingError || unsent.length + requests.length > 0) && (
        <SectionHeading title={t('requests.special.yours')} />
      )}
      {unsent.map((entry) => (
        <UnsentRequestCard key={entry.id} entry={entry} />
      ))}
      <QueryState query={query}>
        {() =>
          requests.map((request) => (
            <GuestRequestCard
              key={request.id}
              request={request}
              onPress={() => router.push(`/thread/${request.department}`)}
            />
          ))
        }
      </QueryState>
    </Screen>
  );
}
