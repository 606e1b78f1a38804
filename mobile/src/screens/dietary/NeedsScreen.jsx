import { changesIn, changesNothing } from '@concierge/rules/dietarySync';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { queueEdit, useParty } from '../../api/dietary';
import { useMe } from '../../api/me';
import {
  Button,
  EmptyState,
  goBack,
  QueryState,
  Screen,
  toast,
  toastError,
} from '../../components';
import { NotSentBadge, OpenQuestions } from '../../components/dietary';
import { haptics } from '../../services/haptics';
import { isOnline } from '../../stores/connection';
import { NeedsFields, useNeedsForm } from './NeedsForm';

function Editor({ person }) {
  const { t } = useTranslation();
  const { form, onEdit, markSaved } = useNeedsForm(person);

  const save = onEdit(async (edit) => {
    try {
      if (!changesNothing(changesIn(edit))) {
        await queueEdit(person, edit);
        if (isOnline()) toast(t('common.saved'));
        else toast(t('dietary.savedOffline'), 'info');
      }
      haptics.success();
      markSaved();
      goBack('/profile');
    } catch (error) {
      toastError(error);
    }
  });

  return (
    <Screen
      title={person.name}
      subtitle={t('dietary.everyOrder')}
      footer={
        <Button label={t('common.save')} loading={form.formState.isSubmitting} onPress={save} />
      }
    >
      <OpenQuestions />
      {person.unsent && <NotSentBadge />}
      <NeedsFields form={form} />
    </Screen>
  );
}

export function NeedsScreen() {
  const { t } = useTranslation();
  const { guestId } = useLocalSearchParams();
  const me = useMe();
  const person = useParty().find(({ id }) => id === guestId);
  if (person) return <Editor key={person.id} person={person} />;

  return (
    <Screen title={t('dietary.title')}>
      <QueryState query={me}>
        {() => <EmptyState icon="account-question-outline" title={t('dietary.gone')} />}
      </QueryState>
    </Screen>
  );
}
