import { fold, matcherFor } from '@concierge/rules/menu/search';
import { unvoided } from '@concierge/rules/orders/status';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDoneToday } from '../../../api/orders/tickets';
import {
  Badge,
  Button,
  Divider,
  Inline,
  QueryState,
  SearchInput,
  Sheet,
  Stack,
  Text,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { dishList } from '../wording';
import { outcomeLabel, placeAndNumber, takenOutLabel, titleOf } from './ticketWords';

const PAGE = 30;

function DoneTicket({ ticket }) {
  const { t } = useTranslation();
  const { time } = useFormat();
  const isDelivered = ticket.status === 'delivered';

  return (
    <Stack gap="xxs" role="group" aria-label={titleOf(ticket)}>
      <Inline spread wrap gap="xs">
        <Text variant="strong">{placeAndNumber(t, ticket)}</Text>
        <Badge
          tone={isDelivered ? 'success' : 'danger'}
          label={`${outcomeLabel(t, ticket)} · ${time(ticket.finishedAt)}`}
        />
      </Inline>
      <Text>{dishList(isDelivered ? unvoided(ticket.lines) : ticket.lines)}</Text>
      <Text variant="small">
        {[ticket.guest.name, ticket.outletName, takenOutLabel(t, ticket)]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </Stack>
  );
}

function DoneTickets({ tickets }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [most, setMost] = useState(PAGE);
  if (tickets.length === 0) return <Text color="muted">{t('orders.board.doneToday.empty')}</Text>;

  const matches = matcherFor(typed);
  const wordsOf = (ticket) =>
    fold(`${placeAndNumber(t, ticket)} ${ticket.guest.name} ${dishList(ticket.lines)}`);
  const found = tickets.filter((ticket) => !typed || matches(wordsOf(ticket)));

  return (
    <>
      <SearchInput
        label={t('orders.board.doneToday.search')}
        value={typed}
        onChangeText={setTyped}
      />
      {found.slice(0, most).map((ticket, index) => (
        <Stack key={ticket.id}>
          {index > 0 && <Divider />}
          <DoneTicket ticket={ticket} />
        </Stack>
      ))}
      {found.length === 0 && <Text color="muted">{t('orders.board.doneToday.nothingFound')}</Text>}
      {found.length > most && (
        <Button
          variant="link"
          label={t('orders.list.earlier')}
          onPress={() => setMost(most + PAGE)}
        />
      )}
    </>
  );
}

export function DoneTodaySheet({ isShown, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet visible onClose={onClose} title={t('orders.board.doneToday.title')}>
      <QueryState query={useDoneToday()}>
        {(tickets) => <DoneTickets tickets={tickets.filter(isShown)} />}
      </QueryState>
    </Sheet>
  );
}
