import { useTranslation } from 'react-i18next';
import { useTranslationProgress } from '../../api/translations';
import { QueryState, Row, RowGroup } from '../../components';
import { languageName } from '../../utils/languageName';

function describe(t, counts) {
  if (counts.translated + counts.outdated === 0) return t('translations.progress.none');
  return ['translated', 'outdated', 'missing']
    .filter((state) => counts[state] > 0)
    .map((state) => t(`translations.progress.${state}`, { number: counts[state] }))
    .join(' · ');
}

export function TranslationProgress() {
  const { t } = useTranslation();
  const query = useTranslationProgress();
  return (
    <QueryState query={query}>
      {() => (
        <RowGroup>
          {query.data.map(({ language, ...counts }) => (
            <Row key={language} title={languageName(t, language)} subtitle={describe(t, counts)} />
          ))}
        </RowGroup>
      )}
    </QueryState>
  );
}
