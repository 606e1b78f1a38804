import { useTranslation } from 'react-i18next';
import { Badge, Inline, RowGroup, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { Bars } from './Bars';
import { Section } from './Section';

const UNKNOWN = '–';

function useWords() {
  const { t } = useTranslation();
  const format = useFormat();
  function timeTaken(seconds = null) {
    if (seconds === null) return UNKNOWN;
    if (seconds < 60) return t('reports.seconds', { seconds });
    return format.duration(Math.round(seconds / 60));
  }
  const share = (percent = null) => (percent === null ? UNKNOWN : `${percent}%`);
  return { t, format, timeTaken, share };
}

export function Replies({ report: { departments, weekBefore } }) {
  const { t, timeTaken, share } = useWords();
  const bars = departments.map((figures) => {
    const { department, askedCount, unansweredCount } = figures;
    const before = weekBefore.departments.find((each) => each.department === department);
    return {
      key: department,
      label: t(`common.departments.${department}`),
      value: figures.withinFiveMinutesPercent ?? 0,
      text: t('reports.replies.inTime', { share: share(figures.withinFiveMinutesPercent) }),
      detail: [
        t('reports.replies.day', {
          time: timeTaken(figures.replySeconds),
          askedCount,
          unansweredCount,
        }),
        before &&
          t('reports.replies.before', {
            time: timeTaken(before.replySeconds),
            share: share(before.withinFiveMinutesPercent),
          }),
      ]
        .filter(Boolean)
        .join('\n'),
    };
  });
  return (
    <Section name="replies" isEmpty={bars.length === 0}>
      <Bars bars={bars} full={100} />
    </Section>
  );
}

export function Outlets({ report: { outlets, weekBefore } }) {
  const { t, timeTaken } = useWords();
  const timesOf = ({ acceptSeconds, deliverSeconds }) => ({
    accept: timeTaken(acceptSeconds),
    deliver: timeTaken(deliverSeconds),
  });
  return (
    <Section name="outlets" isEmpty={outlets.length === 0}>
      <RowGroup>
        {outlets.map((outlet) => {
          const before = weekBefore.outlets.find(({ outletId }) => outletId === outlet.outletId);
          return (
            <Stack key={outlet.outletId} gap="xxs">
              <Inline wrap spread gap="xs">
                <Text variant="strong">{outlet.outletName}</Text>
                <Text variant="small">{t('reports.orders', { count: outlet.ticketCount })}</Text>
              </Inline>
              <Text>{t('reports.outlets.day', timesOf(outlet))}</Text>
              {before && (
                <Text variant="small">{t('reports.outlets.before', timesOf(before))}</Text>
              )}
            </Stack>
          );
        })}
      </RowGroup>
    </Section>
  );
}

export function LongestWaits({ report: { longestWaits } }) {
  const { t, format, timeTaken } = useWords();
  return (
    <Section name="waits" isEmpty={longestWaits.length === 0}>
      <RowGroup>
        {longestWaits.map(({ department, villaNumber, startedAt, seconds, isAnswered }, rank) => (
          <Stack key={rank} gap="xxs">
            <Inline wrap spread gap="xs">
              <Text variant="strong">{t(`common.departments.${department}`)}</Text>
              <Text variant="strong">{timeTaken(seconds)}</Text>
            </Inline>
            <Inline wrap spread gap="xs">
              <Text variant="small">{`${format.time(startedAt)} · ${t('common.villa', { number: villaNumber })}`}</Text>
              {!isAnswered && <Badge tone="danger" label={t('reports.waits.unanswered')} />}
            </Inline>
          </Stack>
        ))}
      </RowGroup>
    </Section>
  );
}
