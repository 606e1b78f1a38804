import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '../../api/describeError';
import { fetchTemplate, useImport, usePreviewImport } from '../../api/imports';
import {
  Button,
  ChipRow,
  EmptyState,
  goBack,
  Loading,
  Notice,
  Row,
  RowGroup,
  StaffScreen,
  Text,
  toast,
  toastError,
} from '../../components';
import { useParams } from '../../navigation';
import { saveFile } from '../../services/download';
import { pickSpreadsheet } from '../../services/spreadsheets';
import { ImportNotes, ImportPreview } from './ImportPreview';
import { TranslationProgress } from './TranslationProgress';
import { useImportWords } from './useImportWords';

const KINDS = ['menu', 'reservations', 'spots', 'translations'];

async function saveTemplate(kind) {
  await saveFile({ name: `${kind}.csv`, mimeType: 'text/csv', text: await fetchTemplate(kind) });
}

function Failure({ error }) {
  if (!error) return null;
  return (
    <Notice role="alert" tone="danger" icon="alert-circle-outline" message={describeError(error)} />
  );
}

function Introduction({ kind }) {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="file-table-outline"
        title={t(`imports.titles.${kind}`)}
        message={t(`imports.about.${kind}`)}
        action={{
          icon: 'download-outline',
          label: t(kind === 'translations' ? 'translations.download' : 'imports.template'),
          onPress: () => saveTemplate(kind).catch(toastError),
        }}
      />
      <Text variant="small" center>
        {t('imports.formats')}
      </Text>
      {kind === 'translations' && <TranslationProgress />}
    </>
  );
}

function Outcome({ report, onChooseFile }) {
  const { t } = useTranslation();
  const words = useImportWords();
  return (
    <>
      <View role="status">
        <EmptyState
          icon="check-all"
          title={t('imports.imported')}
          message={words.result(report.counts)}
          action={{ label: t('imports.chooseAnother'), onPress: onChooseFile }}
        />
      </View>
      <ImportNotes report={report} />
    </>
  );
}

function ImportOfKind({ kind, kindChooser }) {
  const { t } = useTranslation();
  const preview = usePreviewImport();
  const saving = useImport();
  const request = preview.variables;

  // The last report stays on screen while a corrected one is on its way.
  const [report, setReport] = useState(null);
  function showPreview(changes) {
    saving.reset();
    preview.mutate(
      { ...request, ...changes },
      { onSuccess: setReport, onError: () => setReport(null) },
    );
  }

  async function chooseFile() {
    const file = await pickSpreadsheet().catch(toastError);
    if (!file?.part) return;
    setReport(null);
    // Answers stay: each holds only for its own question, which a mended file asks again.
    showPreview({ kind, file, columns: undefined, dates: undefined });
  }

  const save = () =>
    saving.mutate(
      { ...request, accepted: report.consequencesId },
      {
        onError({ report: refused }) {
          if (!refused) return;
          const isOvertaken = refused.problems.some(({ code }) => code === 'more_consequences');
          setReport(refused);
          if (!isOvertaken) return;
          toast(t('errors.import_more_consequences'));
          showPreview();
        },
      },
    );

  function nextStep() {
    if (saving.data) return { label: t('imports.done'), onPress: () => goBack('/staff') };
    if (!report)
      return { label: t('imports.choose'), loading: preview.isPending, onPress: chooseFile };
    const disabled = report.problemCount > 0 || preview.isPending;
    const total = report.consequences.length;
    const label = t(total > 0 ? 'imports.importAndCancel' : 'imports.import', { total });
    return { label, disabled, loading: saving.isPending, onPress: save };
  }

  return (
    <StaffScreen
      title={t('common.staff.tools.import')}
      footer={
        <>
          <Failure error={saving.error ?? preview.error} />
          <Button {...nextStep()} />
        </>
      }
    >
      {!saving.isPending && kindChooser}
      {!report && !saving.data && <Introduction kind={kind} />}
      {saving.isPending && <Loading />}
      {report && !saving.data && !saving.isPending && (
        <>
          <RowGroup>
            <Row
              icon="file-table-outline"
              title={request.file.name}
              subtitle={t('imports.chooseAnother')}
              onPress={chooseFile}
            />
          </RowGroup>
          <ImportPreview
            report={report}
            chosenDates={request.dates}
            answers={request.answers}
            isBusy={preview.isPending}
            onCorrect={showPreview}
          />
        </>
      )}
      {saving.data && <Outcome report={saving.data} onChooseFile={chooseFile} />}
    </StaffScreen>
  );
}

export function ImportScreen() {
  const { t } = useTranslation();
  const asked = useParams().kind;
  const [kind, setKind] = useState(KINDS.includes(asked) ? asked : KINDS[0]);
  const options = KINDS.map((value) => ({ value, label: t(`imports.kinds.${value}`) }));

  return (
    <ImportOfKind
      key={kind}
      kind={kind}
      kindChooser={<ChipRow wrap options={options} value={kind} onChange={setKind} />}
    />
  );
}
