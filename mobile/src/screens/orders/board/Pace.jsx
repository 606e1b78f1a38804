import { isPausedAt } from '@concierge/rules/menu/pace';
import { useTranslation } from 'react-i18next';
import { useSetPace } from '../../../api/orders/pace';
import {
  Button,
  ChipRow,
  Inline,
  Notice,
  SectionHeading,
  Sheet,
  Stack,
  Text,
  toastError,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { ToolChip } from './ToolChip';

const WAITS = [10, 15, 25, 40, 60];
const PAUSES = [15, 30, 60];
const CLOCK_TICK_MS = 5000;

export function PaceChip({ outlets, onPress }) {
  const { t } = useTranslation();
  const { duration } = useFormat();
  const now = useNow(CLOCK_TICK_MS);
  const isPaused = outlets.some((outlet) => isPausedAt(outlet, now));
  const longest = Math.max(...outlets.map(({ waitMin }) => waitMin ?? 0));
  const wait = longest
    ? t('orders.board.pace.waitOf', { wait: duration(longest) })
    : t('orders.board.pace.set');

  return (
    <ToolChip
      icon={isPaused ? 'pause-circle' : undefined}
      label={isPaused ? t('orders.board.pace.paused') : wait}
      onPress={onPress}
    />
  );
}

function OutletPace({ outlet }) {
  const { t } = useTranslation();
  const { duration, time } = useFormat();
  const now = useNow(CLOCK_TICK_MS);
  const pace = useSetPace(outlet.id);
  const set = (change) => pace.mutate(change, { onError: toastError });
  const waits = [null, ...WAITS].map((value) => ({
    value,
    label: value ? duration(value) : t('orders.board.pace.unsaid'),
    disabled: pace.isPending,
  }));

  return (
    <Stack gap="sm" role="group" aria-label={outlet.name}>
      <SectionHeading title={outlet.name} />
      <ChipRow
        wrap
        options={waits}
        value={outlet.waitMin}
        onChange={(waitMin) => set({ waitMin })}
      />
      {isPausedAt(outlet, now) ? (
        <Notice
          tone="warning"
          icon="pause-circle"
          title={t('orders.board.pace.pausedUntil', { time: time(outlet.pausedUntil) })}
          action={{ label: t('orders.board.pace.resume'), onPress: () => set({ pauseMin: 0 }) }}
        />
      ) : (
        <Inline wrap>
          {PAUSES.map((pauseMin) => (
            <Button
              key={pauseMin}
              compact
              variant="danger"
              label={t('orders.board.pace.pause', { length: duration(pauseMin) })}
              disabled={pace.isPending}
              onPress={() => set({ pauseMin })}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
}

export function PaceSheet({ outlets, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('orders.board.pace.title')}
      footer={<Button variant="navy" label={t('orders.board.done')} onPress={onClose} />}
    >
      <Text variant="small">{t('orders.board.pace.hint')}</Text>
      {outlets.map((outlet) => (
        <OutletPace key={outlet.id} outlet={outlet} />
      ))}
    </Sheet>
  );
}
