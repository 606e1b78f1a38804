import { useTranslation } from 'react-i18next';
import { SectionHeading, Sheet, Stack, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useCloseOnLeave } from '../../../navigation/useCloseOnLeave';

/** The tickets that have yet to join the board. `renderTicket` draws each as the board would. */
export function LaterSheet({ tickets, renderTicket, onClose }) {
  useCloseOnLeave(onClose);
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Sheet visible title={t('orders.later.listTitle')} onClose={onClose}>
      <Text variant="small">{t(`orders.later.${tickets.length > 0 ? 'listHint' : 'none'}`)}</Text>
      {tickets.map((ticket) => (
        <Stack key={ticket.id} gap="xs">
          <SectionHeading
            title={format.relativeTime(ticket.deliverAt)}
            detail={t('orders.later.joinsAt', { time: format.time(ticket.dueAt) })}
          />
          {renderTicket(ticket)}
        </Stack>
      ))}
    </Sheet>
  );
}
