import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/describeError';
import { fetchTemplate, useImport, usePreviewImport } from '../../api/imports';
import {
  Button,
  Card,
  ChipRow,
  Notice,
  Row,
  RowGroup,
  StaffScreen,
  Text,
  toastError,
} from '../../components';
import { saveFile } from '../../services/download';
import { pickSpreadsheet } from '../../services/spreadsheets';
import { ImportNotes, ImportPreview } from './ImportPreview';

const KINDS = ['menu', 'reservations', 'spots'];

async function saveTemplate(kind) {
  await saveFile({ name: `${kind}.csv`, mimeType: 'text/csv', text: await fetchTemplate(kind) });
}

function Failure({ error }) {
  const { t } = useTranslation();
  if (!error) return null;
  const refusal = error.reason && `imports.refusals.${error.reason}`;
  const words = error.report ? 'imports.blocked' : refusal;
  return (
    <Notice
      role="alert"
      tone="danger"
      icon="alert-circle-outline"
      message={words ? t(words) : describeError(error)}
    />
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
    showPreview({ kind, file, columns: undefined, dates: undefined });
  }

  const save = () =>
    saving.mutate(request, {
      onSuccess: () => setReport(null),
      onError: (failure) => failure.report && setReport(failure.report),
    });

  const footer = report && (
    <>
      <Failure error={saving.error} />
      <Button
        label={t('imports.import')}
        disabled={report.problemCount > 0 || preview.isPending}
        loading={saving.isPending}
        onPress={save}
      />
    </>
  );

  return (
    <StaffScreen title={t('common.staff.tools.import')} footer={footer}>
      {kindChooser}
      {saving.data && (
        <>
          <Notice
            role="status"
            tone="success"
            icon="check-circle-outline"
            title={t('imports.imported')}
            message={t('imports.result', saving.data.counts)}
          />
          <ImportNotes notes={saving.data.notes} />
        </>
      )}
      <Failure error={preview.error} />
      {report ? (
        <>
          <RowGroup>
            <Row
              icon="file-table-outline"
              title={request.file.name}
              subtitle={t('imports.chooseAnother')}
              onPress={chooseFile}
            />
          </RowGroup>
          <ImportPreview report={report} isBusy={preview.isPending} onCorrect={showPreview} />
        </>
      ) : (
        <Card>
          <Text>{t(`imports.about.${kind}`)}</Text>
          <Text variant="small">{t('imports.formats')}</Text>
          <Button
            icon="file-upload-outline"
            label={t('imports.choose')}
            loading={preview.isPending}
            onPress={chooseFile}
          />
          <Button
            variant="link"
            icon="download-outline"
            label={t('imports.template')}
            onPress={() => saveTemplate(kind).catch(toastError)}
          />
        </Card>
      )}
    </StaffScreen>
  );
}

export function ImportScreen() {
  const { t } = useTranslation();
  const asked = useLocalSearchParams().kind;
  const [kind, setKind] = useState(KINDS.includes(asked) ? asked : KINDS[0]);
  const options = KINDS.map((value) => ({ value, label: t(`imports.kinds.${value}`) }));

  return (
    <ImportOfKind
      key={kind}
      kind={kind}
      kindChooser={<ChipRow options={options} value={kind} onChange={setKind} />}
    />
  );
}
