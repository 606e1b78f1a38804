import { useTranslation } from 'react-i18next';
import { useTranslationProgress } from '../../api/translations';
import { QueryState, Row, RowGroup } from '../../components';
import { languageName } from '../../utils/languageName';

function describe(t, counts) {
  return ['translated', 'outdated', 'missing']
    .filter((state) => counts[state] > 0)
    .map((state) => t(`translations.progress.${state}`, { number: counts[state] }))
    .join(' · ');
}

export function TranslationProgress() {
  const { t } = useTranslation();
  const query = useTranslationProgress();
  const begun = query.data?.filter(({ translated, outdated }) => translated + outdated > 0);
  if (begun?.length === 0) return null;

  return (
    <QueryState query={query}>
      {() => (
        <RowGroup>
          {begun.map(({ language, ...counts }) => (
            <Row key={language} title={languageName(t, language)} subtitle={describe(t, counts)} />
          ))}
        </RowGroup>
      )}
    </QueryState>
  );
}
