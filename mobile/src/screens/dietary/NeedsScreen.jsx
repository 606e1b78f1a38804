import { isEmptyEdit } from '@concierge/rules/dietary/edits';
import { keepsCompanion } from '@concierge/rules/guests/stay';
import { useTranslation } from 'react-i18next';
import { queueEdit, useParty } from '../../api/dietary/guest';
import { useMe } from '../../api/guests';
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
import { useParams } from '../../navigation';
import { isOnline } from '../../stores/connection';
import { usePerson } from '../../stores/session';
import { CompanionActions } from './CompanionActions';
import { NeedsFields, useNeedsForm } from './NeedsForm';

function Editor({ person }) {
  const { t } = useTranslation();
  const { form, onEdit, markSaved } = useNeedsForm(person);
  const guest = usePerson();

  const leave = () => {
    markSaved();
    goBack('/profile');
  };
  const save = onEdit(async (edit) => {
    try {
      if (!isEmptyEdit(edit)) {
        await queueEdit(person, edit);
        if (!isOnline()) toast(t('dietary.keptOffline'), 'info');
      }
      leave();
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
      {keepsCompanion(guest, person) && <CompanionActions person={person} onRemoved={leave} />}
    </Screen>
  );
}

export function NeedsScreen() {
  const { t } = useTranslation();
  const { guestId } = useParams();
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
