import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useParty } from '../../api/dietary/guest';
import { useMe } from '../../api/guests';
import { Button, QueryState, RowGroup } from '../../components';
import { NeedsSummary, OpenQuestions } from '../../components/dietary';
import { router } from '../../navigation';
import { usePerson, useStayEnded } from '../../stores/session';
import { BadgedRow } from './BadgedRow';
import { CompanionSheet } from './CompanionSheet';

export function NeedsOfParty() {
  const { t } = useTranslation();
  const { id } = usePerson();
  const party = useParty();
  const stayEnded = useStayEnded();
  const [adding, setAdding] = useState(false);

  return (
    <QueryState query={useMe()}>
      {() => (
        <>
          <OpenQuestions />
          <RowGroup>
            {party.map((person) => (
              <BadgedRow
                key={person.id}
                title={person.id === id ? t('dietary.you', { name: person.name }) : person.name}
                onPress={() => router.push(`/dietary/${person.id}`)}
              >
                <NeedsSummary person={person} />
              </BadgedRow>
            ))}
            {!stayEnded && (
              <Button
                variant="link"
                icon="plus"
                label={t('dietary.companion.add')}
                onPress={() => setAdding(true)}
              />
            )}
          </RowGroup>
          {adding && <CompanionSheet onClose={() => setAdding(false)} />}
        </>
      )}
    </QueryState>
  );
}
