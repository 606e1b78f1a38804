import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  ChipRow,
  Inline,
  Notice,
  Row,
  RowGroup,
  SectionHeading,
  Stack,
  Text,
} from '../../components';
import { ImportColumns } from './ImportColumns';
import { ImportQuestions } from './ImportQuestions';
import { namesCounted, useImportWords } from './useImportWords';

const SHOWN_AT_FIRST = 8;
const COUNT_TONES = { added: 'success', changed: 'warning', unchanged: 'info' };

/** `total` is how many there are, of which the server lists only the first. */
function ReportList({ title, entries, total, describe }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  if (total === 0) return null;
  const shown = showsAll ? entries : entries.slice(0, SHOWN_AT_FIRST);

  return (
    <>
      <SectionHeading title={title} detail={String(total)} />
      <RowGroup>
        {shown.map((entry, index) => (
          <Row key={index} {...describe(entry)} />
        ))}
      </RowGroup>
      {shown.length < entries.length ? (
        <Button variant="link" label={t('imports.showMore')} onPress={() => setShowsAll(true)} />
      ) : (
        total > shown.length && (
          <Text variant="small" center>
            {t('imports.unlisted', { more: total - shown.length })}
          </Text>
        )
      )}
    </>
  );
}

export function ImportNotes({ report }) {
  const { imported, consequences, leftOut, leftOutCount, notes, unreviewed } = report;
  const { t } = useTranslation();
  const words = useImportWords();
  return (
    <>
      {consequences.length > 0 && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title={t(imported ? 'imports.cancelled' : 'imports.beforeImport', {
            total: consequences.length,
          })}
          message={!imported && consequences.map(words.consequence).join('\n')}
        />
      )}
      {notes.map((note) => (
        <Notice key={note.message} icon="information-outline" message={words.sentence(note)} />
      ))}
      <ReportList
        title={t('imports.leftOut')}
        entries={leftOut}
        total={leftOutCount}
        describe={words.leftOut}
      />
      <ReportList
        title={t('imports.leftUnreviewed')}
        entries={unreviewed}
        total={notes.find(({ code }) => code === 'unreviewed')?.count ?? 0}
        describe={words.unreviewed}
      />
    </>
  );
}

function DateOrder({ value, doubt, onChange }) {
  const { t } = useTranslation();
  const words = useImportWords();
  const options = ['dmy', 'mdy'].map((order) => ({
    value: order,
    label: t(`imports.dates.${order}`),
  }));
  const chips = <ChipRow wrap options={options} value={value} onChange={onChange} />;

  return doubt ? (
    <Notice
      role="alert"
      tone="warning"
      title={t('imports.dates.question')}
      message={words.sentence(doubt)}
    >
      {chips}
    </Notice>
  ) : (
    <>
      <SectionHeading title={t('imports.dates.title')} />
      {chips}
    </>
  );
}

export function ImportPreview({ report, chosenDates, answers, isBusy, onCorrect }) {
  const { t } = useTranslation();
  const words = useImportWords();
  const { counts, problemCount, questions, removals } = report;
  const problems = report.problems.filter(({ questionId }) => !questionId);
  const doubt = problems.find(({ code }) => code === 'ambiguous_dates');
  const isSound = problemCount === 0;

  return (
    <>
      <ImportQuestions
        questions={questions}
        answers={answers}
        onAnswer={(id, answer) => onCorrect({ answers: { ...answers, [id]: answer } })}
      />
      {isSound && (
        <Inline wrap role="status">
          {namesCounted(counts).map((name) => (
            <Badge
              key={name}
              tone={COUNT_TONES[name]}
              label={t(`imports.counts.${name}`, counts)}
            />
          ))}
        </Inline>
      )}
      {problems.length > 0 && !doubt && (
        <>
          <Notice
            role="alert"
            tone="danger"
            icon="alert-circle-outline"
            title={t('imports.blocked')}
            message={t('imports.howToMend')}
          />
          <ReportList
            title={t('imports.problemsTitle')}
            entries={problems}
            total={problemCount - (report.problems.length - problems.length)}
            describe={words.problem}
          />
        </>
      )}
      {isSound && removals.length > 0 && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title={t('imports.removals')}
          message={removals.map(words.removal).join('\n')}
        />
      )}
      {isSound && <ImportNotes report={report} />}
      {(doubt || chosenDates) && (
        <DateOrder value={chosenDates} doubt={doubt} onChange={(dates) => onCorrect({ dates })} />
      )}
      <Inline wrap gap="xl" style={styles.panes}>
        <Stack style={styles.pane}>
          <ImportColumns
            report={report}
            disabled={isBusy}
            onChange={(columns) => onCorrect({ columns })}
          />
        </Stack>
        {isSound && counts.added + counts.changed > 0 && (
          <Stack style={styles.pane}>
            <ReportList
              title={t('imports.toChange')}
              entries={report.changed}
              total={counts.changed}
              describe={words.change}
            />
            <ReportList
              title={t('imports.toAdd')}
              entries={report.added}
              total={counts.added}
              describe={words.addition}
            />
          </Stack>
        )}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  panes: { alignItems: 'flex-start' },
  pane: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
