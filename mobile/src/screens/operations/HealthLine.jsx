import { useTranslation } from 'react-i18next';
import { useAnswerProblem, useHealth } from '../../api/operations/health';
import { Notice, toastError } from '../../components';
import { useFormat } from '../../hooks/useFormat';

const ANSWERS = {
  restored: { path: 'restore-seen', label: 'operations.health.restoreSeen' },
  clock_doubted: { path: 'clock', label: 'operations.health.clockIsRight' },
};

function Problem({ problem }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { code, ...details } = problem;
  const instant = problem.missingSince ?? problem.time;
  const dates = instant && { when: format.dateTime(instant), year: instant.slice(0, 4) };
  const answer = ANSWERS[code];
  const answering = useAnswerProblem(answer?.path, problem);

  return (
    <Notice
      role="alert"
      tone="warning"
      icon="alert-outline"
      message={t(`operations.health.${code}`, { ...details, ...dates })}
      action={
        answer && {
          label: t(answer.label),
          loading: answering.isPending,
          onPress: () => answering.mutateAsync().catch(toastError),
        }
      }
    />
  );
}

/** For admins: a line for whatever on the server needs a person, and otherwise nothing. */
export function HealthLine() {
  const { data: problems = [] } = useHealth();
  return problems.map((problem) => (
    <Problem key={problem.folder ?? problem.code} problem={problem} />
  ));
}
