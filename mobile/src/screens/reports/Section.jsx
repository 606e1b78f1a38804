import { useTranslation } from 'react-i18next';
import { Card, SectionHeading, Stack, Text } from '../../components';

/** A part of the report, which says so when the day had nothing for it. */
export function Section({ name, isEmpty, children }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <SectionHeading title={t(`reports.${name}.title`)} />
      {isEmpty ? (
        <Card>
          <Text variant="small">{t(`reports.${name}.none`)}</Text>
        </Card>
      ) : (
        children
      )}
    </Stack>
  );
}
