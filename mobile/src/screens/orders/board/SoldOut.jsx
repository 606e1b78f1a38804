import { isSoldOut } from '@concierge/rules/menu/availability';
import { distinctName } from '@concierge/rules/menu/dishNames';
import { optionsOf } from '@concierge/rules/menu/pricing';
import { matcherFor, searchTextOf } from '@concierge/rules/menu/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SearchInput, Sheet, Text } from '../../../components';
import { SoldOutDish } from './SoldOutDish';
import { ToolChip } from './ToolChip';

const MOST_LISTED = 30;

const lacksSomething = (item) =>
  isSoldOut(item) || optionsOf(item).some(({ available }) => !available);

const searchTextWithOptions = (item) => [item, ...optionsOf(item)].map(searchTextOf).join(' ');

export function SoldOutSheet({ outlets, items, tickets, onClose }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  // Fixed when the sheet opens, so that a row stays where it is after its switch is flipped.
  const [soldOutIds] = useState(() => items.filter(lacksSomething).map(({ id }) => id));
  const [orderedIds] = useState(() =>
    tickets.flatMap(({ lines }) => lines.map(({ itemId }) => itemId)),
  );

  const matches = matcherFor(typed);
  const prominence = ({ id }) => 2 * soldOutIds.includes(id) + orderedIds.includes(id);
  const found = items
    .filter((item) => !typed || matches(searchTextWithOptions(item)))
    .sort((a, b) => prominence(b) - prominence(a));

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('orders.board.soldOut.title')}
      footer={<Button variant="navy" label={t('orders.board.done')} onPress={onClose} />}
    >
      <SearchInput
        label={t('orders.board.soldOut.search')}
        hint={t('orders.board.soldOut.hint')}
        value={typed}
        onChangeText={setTyped}
      />
      {found.slice(0, MOST_LISTED).map((item) => (
        <SoldOutDish
          key={item.id}
          item={item}
          name={distinctName(item, items)}
          outlet={outlets.find(({ id }) => id === item.outletId)}
        />
      ))}
      {found.length === 0 && <Text color="muted">{t('orders.board.soldOut.nothingFound')}</Text>}
      {found.length > MOST_LISTED && (
        <Text variant="small">
          {t('orders.board.soldOut.more', { dishes: found.length - MOST_LISTED })}
        </Text>
      )}
    </Sheet>
  );
}

export function SoldOutChip({ items, onPress }) {
  const { t } = useTranslation();
  const lacking = items.filter(lacksSomething).length;
  return (
    <ToolChip
      label={[t('orders.board.soldOut.label'), lacking].filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
