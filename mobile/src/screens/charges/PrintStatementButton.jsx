import { chooseLanguage } from '@concierge/rules/languages';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { translateCharges } from '../../api/charges/guest';
import { fetchStatement } from '../../api/charges/staff';
import { useResort } from '../../api/resort';
import { fetchGlossary } from '../../api/translations';
import { Button, toastError } from '../../components';
import { now } from '../../services/clock';
import { printHtml } from '../../services/print';
import { translatorOf } from '../../stores/glossary';
import { statementHtml } from './statementHtml';

export function PrintStatementButton({ stayId, style }) {
  const { t } = useTranslation();
  const resort = useResort();
  const printing = useMutation({
    async mutationFn() {
      const statement = await fetchStatement(stayId);
      const language = chooseLanguage([statement.stay.language]);
      const bill = translateCharges(statement, translatorOf(await fetchGlossary(language)));
      await printHtml(await statementHtml(bill, { resort, language, now: now() }));
    },
    onError: toastError,
  });

  return (
    <Button
      compact
      variant="secondary"
      icon="printer-outline"
      label={t('charges.staff.print')}
      loading={printing.isPending}
      onPress={() => printing.mutate()}
      style={style}
    />
  );
}
