import { useTranslation } from 'react-i18next';
import { Card, RowGroup, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { AmountLine, reasonOf, staffLineTitle } from '../charges/chargeParts';
import { Bars } from './Bars';
import { Section } from './Section';

/** Words a total of the week before as a daily average. A resort that has just opened has none. */
function useAverageBefore({ daysBefore, weekBefore }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (total) =>
    weekBefore.revenueIdr
      ? t('reports.averageBefore', { average: money(Math.round(total / daysBefore.length)) })
      : undefined;
}

export function Takings({ report }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const average = useAverageBefore(report)(report.weekBefore.revenueIdr);
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="eyebrow">{t('reports.total')}</Text>
        <Text variant="title">{money(report.revenueIdr)}</Text>
        <Text variant="small">{t('reports.orders', { count: report.orderCount })}</Text>
        {average ? <Text variant="small">{average}</Text> : null}
      </Stack>
    </Card>
  );
}

export function RevenueBySource({ report }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const averageOf = useAverageBefore(report);
  const amountIn = ({ revenue }, source) =>
    revenue.find((each) => each.source === source)?.amountIdr ?? 0;
  // What sold nothing on the day is listed too, if it did in the week before.
  const names = new Map(
    [...report.revenue, ...report.weekBefore.revenue].map((each) => [each.source, each.outletName]),
  );
  const bars = [...names].map(([source, outletName]) => ({
    key: source,
    label: outletName ?? t(`reports.sources.${source}`),
    value: amountIn(report, source),
    text: money(amountIn(report, source)),
    detail: averageOf(amountIn(report.weekBefore, source)),
  }));
  return (
    <Section name="revenue" isEmpty={bars.length === 0}>
      <Bars bars={bars} />
    </Section>
  );
}

export function RevenueByDay({ report }) {
  const format = useFormat();
  const bars = [...report.daysBefore, report].reverse().map(({ date, revenueIdr }) => ({
    key: date,
    label: format.day(date),
    value: revenueIdr,
    text: format.money(revenueIdr),
    isMuted: date !== report.date,
  }));
  return (
    <Section name="days">
      <Bars bars={bars} />
    </Section>
  );
}

export function Reversals({ report: { reversals } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const factsOf = ({ createdAt, villaNumber, staffName }) =>
    [format.time(createdAt), t('common.villa', { number: villaNumber }), staffName]
      .filter(Boolean)
      .join(' · ');
  return (
    <Section name="reversals" isEmpty={reversals.length === 0}>
      <RowGroup>
        {reversals.map((reversal) => (
          <Stack key={reversal.id} gap="xxs">
            <AmountLine label={staffLineTitle(t, reversal)} value={reversal.amountIdr} />
            <Text>{[reversal.description, reasonOf(t, reversal)].filter(Boolean).join(' · ')}</Text>
            <Text variant="small">{factsOf(reversal)}</Text>
          </Stack>
        ))}
      </RowGroup>
    </Section>
  );
}
