import { changesIn, changesNothing, hasReports, missingFrom } from '@concierge/rules/dietary/sync';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/describeError';
import {
  leaveOut,
  queueSettlement,
  sendAgain,
  useDietaryEntries,
  useParty,
} from '../../api/dietary/guest';
import { useMe } from '../../api/guests';
import { mayAddAllergy } from '../../services/dietaryOutbox';
import { toastError } from '../../stores/feedback';
import { outbox } from '../../stores/outbox';
import { Question, ReportQuestion } from './Question';
import { needList, shortName } from './words';

const describeChanges = (t, { added, removed, note }) =>
  [
    added.length > 0 && t('dietary.change.add', { what: needList(t, added) }),
    removed.length > 0 && t('dietary.change.remove', { what: needList(t, removed) }),
    note && t('dietary.change.note', { note }),
    note === null && t('dietary.change.clearNote'),
  ].filter(Boolean);

function LostEdit({ entry, party }) {
  const { t } = useTranslation();
  const { guestId, name, edit } = entry.payload;
  const person = party.find(({ id }) => id === guestId);
  const changes = edit && (person ? missingFrom(person, edit) : changesIn(edit));

  // Staff, or another phone, may have put it on the record since.
  const isMoot = Boolean(changes) && changesNothing(changes);
  useEffect(() => {
    if (isMoot) outbox.withdraw(entry.id);
  }, [isMoot, entry.id]);
  if (isMoot) return null;

  const refusal = entry.error ? describeError(entry.error) : t('dietary.lost.overtaken');
  const cause = person ? refusal : t('dietary.gone');
  return (
    <Question
      title={t('dietary.lost.title', { name: shortName(name, party) })}
      lines={changes ? describeChanges(t, changes) : []}
      message={
        mayAddAllergy(entry.payload)
          ? `${cause.replace(/\.?$/, '.')} ${t('dietary.lost.holding')}`
          : cause
      }
      yes={person && { label: t('dietary.lost.again'), onPress: () => sendAgain(entry, person) }}
      no={{
        label: t('dietary.lost.drop'),
        onPress: () => leaveOut(entry, person).catch(toastError),
      }}
    />
  );
}

/** Edits that weren't kept and reports that nobody has settled, each with its answer one tap away. */
export function OpenQuestions() {
  const onServer = useMe().data?.party;
  const party = useParty();
  const lost = useDietaryEntries().filter(({ state }) => state !== 'waiting');
  if (!onServer) return null;

  const isAsked = ({ id }) => lost.some(({ payload }) => payload.guestId === id);
  return (
    <>
      {lost.map((entry) => (
        <LostEdit key={entry.id} entry={entry} party={onServer} />
      ))}
      {party
        .filter((person) => hasReports(person) && !isAsked(person))
        .map((person) => (
          <ReportQuestion
            key={person.id}
            person={person}
            name={shortName(person.name, party)}
            onAnswer={(settlement) => queueSettlement(person, settlement).catch(toastError)}
          />
        ))}
    </>
  );
}
