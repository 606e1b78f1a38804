import { useTranslation } from 'react-i18next';
import { useParty } from '../../api/dietary/guest';
import { Notice } from '../Notice';
import { OpenQuestions } from './OpenQuestions';
import { namesOf } from './words';

/** Whatever this phone knows of the party's needs that isn't on the kitchen's record. */
export function UnsentNeeds() {
  const { t } = useTranslation();
  const party = useParty();
  const waiting = party.filter(({ unsent }) => unsent);
  return (
    <>
      <OpenQuestions />
      {waiting.length > 0 && (
        <Notice
          tone="warning"
          icon="clock-outline"
          title={t('dietary.notSent')}
          message={t('dietary.unsent', { names: namesOf(waiting, party) })}
        />
      )}
    </>
  );
}
