import { isUnfinished } from '@concierge/rules/requests';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/guests';
import { Button, EmptyState, Input, Loading, Screen, SectionHeading } from '../../components';
import { router } from '../../navigation';
import { useOnline } from '../../stores/connection';
import { useDraft } from '../messages/useDraft';
import { GuestRequestCard, UnsentRequestCard } from './GuestRequestCard';
import { useRequestsOfKind } from './useRequestsOfKind';

function Note({ draft, label }) {
  const { t } = useTranslation();
  return (
    <Input
      multiline
      label={label}
      placeholder={t('requests.restock.notePlaceholder')}
      value={draft.text}
      onChangeText={draft.setText}
      error={draft.error}
    />
  );
}

export function RestockScreen() {
  const { t } = useTranslation();
  const stay = useMe().data?.stay;
  const { query, requests, unsent } = useRequestsOfKind('minibar');
  const draft = useDraft('request', { kind: 'minibar' });
  const online = useOnline();
  const open = requests.find(isUnfinished);
  const frame = {
    title: t('requests.kinds.minibar'),
    subtitle: stay && t('common.villa', { number: stay.villaNumber }),
    onRefresh: query.refetch,
  };

  if (open || unsent.length > 0) {
    const isSending = online && unsent[0]?.state === 'waiting';
    const stage = open?.status ?? (isSending ? 'sending' : 'unsent');
    return (
      <Screen
        {...frame}
        footer={
          !draft.isEmpty && (
            <Button
              label={t('requests.restock.addNote')}
              disabled={Boolean(draft.error)}
              onPress={draft.send}
            />
          )
        }
      >
        <EmptyState
          icon="fridge-outline"
          title={t(`requests.restock.${stage}.title`)}
          message={t(`requests.restock.${stage}.message`)}
        />
        {open && <GuestRequestCard request={open} />}
        {unsent.map((entry) => (
          <UnsentRequestCard key={entry.id} entry={entry} />
        ))}
        {open && <Note draft={draft} label={t('requests.restock.anythingElse')} />}
      </Screen>
    );
  }

  if (query.isLoading)
    return (
      <Screen {...frame}>
        <Loading />
      </Screen>
    );

  if (stay && !stay.roomStatus) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="fridge-outline"
          title={t('requests.restock.unavailable')}
          message={t('errors.villa_not_held')}
          action={{
            label: t('requests.restock.askDesk'),
            onPress: () => router.push('/thread/front'),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...frame}
      footer={
        <Button
          label={t('requests.restock.confirm')}
          disabled={Boolean(draft.error)}
          onPress={draft.send}
        />
      }
    >
      <EmptyState
        icon="fridge-outline"
        title={t('requests.restock.title')}
        message={t('requests.restock.message')}
      />
      <Note draft={draft} label={t('requests.restock.note')} />
      {requests.length > 0 && (
        <>
          <SectionHeading title={t('requests.restock.last')} />
          <GuestRequestCard request={requests[0]} />
        </>
      )}
    </Screen>
  );
}
