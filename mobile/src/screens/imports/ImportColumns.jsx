import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, ChoiceRow, Row, RowGroup, SectionHeading, Sheet } from '../../components';
import { languageName } from '../../utils/languageName';

/** How each column was read. Tapping one reads it as something else. */
export function ImportColumns({ report: { columns, fields, headerRow }, disabled, onChange }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(null);
  const titleOf = ({ heading, letter }) => heading || t('imports.column', { letter });
  const labelOf = (field) =>
    languageName(t, field) ?? t(field ? `imports.fields.${field}` : 'imports.notRead');
  const shown = columns.filter(({ heading, sample }) => heading || sample);
  if (shown.length === 0) return null;

  function readAs(field) {
    onChange(columns.map((column) => (column === chosen ? field : column.field)));
    setChosen(null);
  }

  return (
    <>
      <SectionHeading
        title={t('imports.columns')}
        detail={t('imports.headerRow', { row: headerRow })}
      />
      <RowGroup>
        {shown.map((column) => (
          <Row
            key={column.letter}
            title={titleOf(column)}
            subtitle={column.sample}
            lines={1}
            trailing={
              <Badge tone={column.field ? 'info' : 'neutral'} label={labelOf(column.field)} />
            }
            disabled={disabled}
            onPress={() => setChosen(column)}
          />
        ))}
      </RowGroup>
      {chosen && (
        <Sheet
          visible
          title={t('imports.readAs', { column: titleOf(chosen) })}
          onClose={() => setChosen(null)}
        >
          <View role="radiogroup" aria-label={titleOf(chosen)} dataSet={{ closesOnChoice: true }}>
            {[...fields, null].map((field) => (
              <ChoiceRow
                key={field}
                kind="radio"
                label={labelOf(field)}
                checked={field === chosen.field}
                onPress={() => readAs(field)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
