import { useTranslation } from 'react-i18next';
import { Card, ChipRow, SectionHeading, Stack, Text } from '../../components';
import { useImportWords } from './useImportWords';

function Question({ question, answer, onAnswer }) {
  const { t } = useTranslation();
  const words = useImportWords();
  const { id, row, code, changes = [] } = question;
  const sentence = words.sentence(question);
  const options = ['yes', 'no'].map((value) => ({
    value,
    label: t(`imports.answers.${code}.${value}`),
  }));

  return (
    <Card>
      <Stack gap="sm" role="group" aria-label={sentence}>
        <Text variant="eyebrow">{t('imports.row', { row })}</Text>
        <Text variant="strong">{sentence}</Text>
        {changes.length > 0 && <Text variant="small">{words.changeLines(changes).join('\n')}</Text>}
        <ChipRow wrap options={options} value={answer} onChange={(value) => onAnswer(id, value)} />
      </Stack>
    </Card>
  );
}

/** An answered question keeps its place, so that the answer can be changed. */
export function ImportQuestions({ questions, answers = {}, onAnswer }) {
  const { t } = useTranslation();
  if (questions.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('imports.questions')} detail={String(questions.length)} />
      <Text variant="small">{t('imports.questionsHint')}</Text>
      {questions.map((question) => (
        <Question
          key={question.id}
          question={question}
          answer={answers[question.id]}
          onAnswer={onAnswer}
        />
      ))}
    </>
  );
}
