import { hasNeeds } from '@concierge/rules/dietary/sync';
import { useTranslation } from 'react-i18next';
import { router } from '../../navigation';
import { useGuest } from '../../stores/guest';
import { Card } from '../Card';
import { Row } from '../Row';
import { NotSentBadge } from './NeedsSummary';
import { OpenQuestions } from './OpenQuestions';
import { recordLine, shortName } from './words';

/** Someone staying alone goes straight to their checklist. */
export const needsPath = (party) => (party.length > 1 ? '/dietary' : `/dietary/${party[0].id}`);

/** The cart's last look at the party's needs. */
export function KitchenWillSee() {
  const { t } = useTranslation();
  const { party, isSelf } = useGuest();
  if (party.length === 0) return null;

  const lines = party
    .filter(hasNeeds)
    .map((person) => `${shortName(person.name, party)}: ${recordLine(t, person)}`);
  return (
    <>
      {isSelf && <OpenQuestions />}
      <Card>
        <Row
          icon="chef-hat"
          title={t('dietary.cart.title')}
          subtitle={lines.join('\n') || t('dietary.cart.none')}
          onPress={isSelf ? () => router.push(needsPath(party)) : undefined}
        />
        {party.some(({ unsent }) => unsent) && <NotSentBadge />}
      </Card>
    </>
  );
}
