import { isLive, lastDay } from '@concierge/rules/guests/stay';
import { DAY } from '@concierge/rules/resortTime';
import { useTranslation } from 'react-i18next';
import { useResort } from '../../api/resort';
import { Card, Inline, Notice, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { router } from '../../navigation';
import { confirmCheckOut } from '../charges/confirmCheckOut';
import { ActionButton } from './ActionButton';
import { StandingBadge } from './StandingBadge';
import { datesOf, standingOf } from './stayViews';
import { useStayChanges } from './useStayChanges';

/** The one thing that the desk does next with a stay in this status. */
function NextStep({ stay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = format.today();
  const { update } = useStayChanges(stay);
  const setStatus = (status) => update({ status });

  const isEarly = today < stay.checkIn;
  const leavesEarly = !isEarly && today < stay.checkOut;

  const steps = {
    booked: {
      label: t('stays.stay.checkIn'),
      question: isEarly && {
        title: t('stays.stay.early.title'),
        message: t('stays.stay.early.message', { day: format.day(stay.checkIn) }),
        confirmLabel: t('stays.stay.checkIn'),
      },
      action: () => setStatus('in_house'),
    },
    in_house: {
      label: t('stays.stay.checkOut'),
      variant: today < stay.checkOut ? 'secondary' : 'primary',
      question: leavesEarly && {
        title: t('stays.stay.leavesEarly.title'),
        message: t('stays.stay.leavesEarly.message', { day: format.day(stay.checkOut) }),
        confirmLabel: t('stays.stay.checkOut'),
      },
      // The dates stay as they are, so that undoing a slip gives the whole stay back.
      action: async () => (await confirmCheckOut(stay, format)) && setStatus('checked_out'),
    },
    checked_out: {
      label: t('stays.stay.reopen'),
      variant: 'secondary',
      question: today < stay.checkOut && {
        title: t('stays.stay.undoEarly.title'),
        message: t('stays.stay.undoEarly.message', { day: format.day(stay.checkOut) }),
        confirmLabel: t('stays.stay.reopen'),
      },
      action: () => setStatus('in_house'),
    },
    cancelled: {
      label: t('stays.stay.restore'),
      variant: 'secondary',
      action: () => setStatus('booked'),
    },
  };
  // Putting a stay of the past in house would take the villa from whoever has it now.
  const isHistory = stay.status !== 'in_house' && stay.checkOut < today;
  const step = standingOf(stay, today) === 'leaving' ? steps.in_house : steps[stay.status];
  return isHistory ? null : <ActionButton {...step} />;
}

function StillOccupied({ occupant }) {
  const { t } = useTranslation();
  const name = occupant.lastName;
  return (
    <Notice
      tone="warning"
      icon="door-closed"
      message={t('stays.stay.occupied', { name })}
      action={{
        label: t('stays.stay.openOccupant', { name }),
        onPress: () => router.push(`/staff/desk/${occupant.id}`),
      }}
    />
  );
}

export function StaySummary({ stay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = format.today();
  const count = (Date.parse(stay.checkOut) - Date.parse(stay.checkIn)) / DAY;
  const leftOn = lastDay(stay, useResort().utcOffset);
  const isDue = isLive(stay) && stay.checkIn <= today && today < stay.checkOut;

  return (
    <Card>
      <Stack gap="md">
        <Stack gap="xxs">
          <Inline spread wrap>
            <Text variant="title">{t('common.villa', { number: stay.villaNumber })}</Text>
            <StandingBadge stay={stay} />
          </Inline>
          <Text color="muted">
            {datesOf(stay, format)} · {t('stays.desk.nights', { count })}
          </Text>
          {leftOn < stay.checkOut && (
            <Text variant="strong">{t('stays.stay.leftEarly', { day: format.day(leftOn) })}</Text>
          )}
        </Stack>
        {isDue && stay.stillInVilla && <StillOccupied occupant={stay.stillInVilla} />}
        <NextStep stay={stay} />
      </Stack>
    </Card>
  );
}
