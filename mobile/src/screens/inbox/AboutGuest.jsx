import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useThreadGuest } from '../../api/inbox';
import {
  IconButton,
  Inline,
  QueryState,
  SectionHeading,
  Sheet,
  Stack,
  Text,
} from '../../components';
import { NeedsSummary } from '../../components/dietary/NeedsSummary';
import { useFormat } from '../../hooks/useFormat';
import { dishList } from '../../utils/dishList';
import { BookingStatus } from '../bookings/BookingStatus';
import { StatusBadge } from '../orders/StatusBadge';

function Entry({ title, detail, children }) {
  return (
    <Inline spread wrap>
      <Stack gap="xxs">
        <Text variant="strong">{title}</Text>
        <Text variant="small">{detail}</Text>
      </Stack>
      {children}
    </Inline>
  );
}

function Details({ about: { villaNumber, checkIn, checkOut, party, tickets, bookings } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Entry
        title={t('common.villa', { number: villaNumber })}
        detail={t('inbox.about.dates', {
          from: format.date(checkIn),
          until: format.date(checkOut),
        })}
      />
      <SectionHeading title={t('inbox.about.party')} />
      {party.map((person) => (
        <Stack key={person.id} gap="xxs">
          <Text>
            {person.isChild ? t('inbox.about.child', { name: person.name }) : person.name}
          </Text>
          {person.dietary && <NeedsSummary person={person} />}
        </Stack>
      ))}
      {tickets.length > 0 && <SectionHeading title={t('inbox.about.orders')} />}
      {tickets.map(({ id, orderNumber, outletName, dishes, status }) => (
        <Entry
          key={id}
          title={t('inbox.about.order', { number: orderNumber, outlet: outletName })}
          detail={dishList(dishes)}
        >
          <StatusBadge status={status} />
        </Entry>
      ))}
      {bookings.length > 0 && <SectionHeading title={t('inbox.about.bookings')} />}
      {bookings.map(({ id, resourceName, start, status }) => (
        <Entry key={id} title={resourceName} detail={format.dateTime(start)}>
          <BookingStatus status={status} />
        </Entry>
      ))}
    </>
  );
}

function AboutSheet({ thread, onClose }) {
  const query = useThreadGuest(thread.id);
  return (
    <Sheet visible title={thread.guestName} onClose={onClose}>
      <QueryState query={query}>{(about) => <Details about={about} />}</QueryState>
    </Sheet>
  );
}

/** A header button that shows whom the thread is with. */
export function AboutGuest({ thread }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="onNavy"
        icon="account-outline"
        label={t('inbox.about.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <AboutSheet thread={thread} onClose={() => setOpen(false)} />}
    </>
  );
}
