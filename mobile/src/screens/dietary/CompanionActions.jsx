import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveCompanion } from '../../api/dietary/guest';
import { Button, confirm, Inline, toastError } from '../../components';
import { recordLine } from '../../components/dietary/words';
import { CompanionSheet } from './CompanionSheet';

/** Renames or removes someone whom the guest added. */
export function CompanionActions({ person, onRemoved }) {
  const { t } = useTranslation();
  const remove = useRemoveCompanion(person.id);
  const [renaming, setRenaming] = useState(false);

  async function askToRemove() {
    const what = recordLine(t, person);
    const agreed = await confirm({
      title: t('dietary.companion.removeTitle', { name: person.name }),
      message: [
        what && t('dietary.companion.removeNeeds', { what }),
        t('dietary.companion.removeOrders'),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('dietary.companion.removeYes'),
      destructive: true,
    });
    if (agreed) await remove.mutateAsync().then(onRemoved, toastError);
  }

  return (
    <>
      <Inline wrap spread>
        <Button
          compact
          variant="link"
          label={t('dietary.companion.rename')}
          onPress={() => setRenaming(true)}
        />
        <Button
          compact
          variant="link"
          label={t('dietary.companion.remove')}
          loading={remove.isPending}
          onPress={askToRemove}
        />
      </Inline>
      {renaming && <CompanionSheet companion={person} onClose={() => setRenaming(false)} />}
    </>
  );
}
