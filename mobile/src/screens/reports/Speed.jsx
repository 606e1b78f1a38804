import { useTranslation } from 'react-i18next';
import { Badge, Inline, RowGroup, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { Bars } from './Bars';
import { Section } from './Section';

const joined = (parts, separator = ' · ') => parts.filter(Boolean).join(separator);

/** A figure that nothing was counted for is left unsaid. */
function useWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const timeTaken = (seconds) =>
    seconds < 60 ? t('reports.seconds', { seconds }) : format.duration(Math.round(seconds / 60));
  const timed = (key, seconds) => (seconds === null ? '' : t(key, { time: timeTaken(seconds) }));
  const weekBefore = (figures) => figures && t('reports.before', { figures });
  return { t, format, timeTaken, timed, weekBefore };
}

export function Replies({ report }) {
  const { t, timed, weekBefore } = useWords();
  const replied = ({ replySeconds }) => timed('reports.replies.replied', replySeconds);
  const inTime = ({ withinFiveMinutesPercent: percent }) =>
    percent === null ? '' : t('reports.replies.inTime', { share: `${percent}%` });

  const bars = report.departments.map((figures) => {
    const { department, askedCount, unansweredCount } = figures;
    const before = report.weekBefore.departments.find((each) => each.department === department);
    const onTheDay = joined([
      replied(figures),
      t('reports.replies.asked', { number: askedCount }),
      unansweredCount && t('reports.replies.unanswered', { number: unansweredCount }),
    ]);
    return {
      key: department,
      label: t(`common.departments.${department}`),
      value: figures.withinFiveMinutesPercent ?? 0,
      text: inTime(figures),
      detail: joined(
        [onTheDay, before && weekBefore(joined([replied(before), inTime(before)]))],
        '\n',
      ),
    };
  });
  return (
    <Section name="replies" isEmpty={bars.length === 0}>
      <Bars bars={bars} full={100} />
    </Section>
  );
}

function Outlet({ outlet, before }) {
  const { t, timed, weekBefore } = useWords();
  const timesOf = ({ acceptSeconds, deliverSeconds }) =>
    joined([
      timed('reports.outlets.accepted', acceptSeconds),
      timed('reports.outlets.delivered', deliverSeconds),
    ]);
  const [onTheDay, earlier] = [timesOf(outlet), before && weekBefore(timesOf(before))];
  return (
    <Stack gap="xxs">
      <Inline wrap spread gap="xs">
        <Text variant="strong">{outlet.outletName}</Text>
        <Text variant="small">{t('reports.orders', { count: outlet.ticketCount })}</Text>
      </Inline>
      {onTheDay ? <Text>{onTheDay}</Text> : null}
      {earlier ? <Text variant="small">{earlier}</Text> : null}
    </Stack>
  );
}

export function Outlets({ report: { outlets, weekBefore } }) {
  return (
    <Section name="outlets" isEmpty={outlets.length === 0}>
      <RowGroup>
        {outlets.map((outlet) => (
          <Outlet
            key={outlet.outletId}
            outlet={outlet}
            before={weekBefore.outlets.find(({ outletId }) => outletId === outlet.outletId)}
          />
        ))}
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
