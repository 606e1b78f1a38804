import { isAllergy } from '@concierge/rules/dietary/needs';
import { flagsFor, serving } from '@concierge/rules/dietary/verdict';
import { isMatterOfTime, isSoldOut, whyUnavailable } from '@concierge/rules/menu/availability';
import {
  chosenOptions,
  defaultOptionIds,
  groupsOutOfLimits,
  unitPriceOf,
} from '@concierge/rules/menu/pricing';
import { LONGEST_LINE_NOTE, MOST_QTY } from '@concierge/rules/orders/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Inline,
  Input,
  Notice,
  Picture,
  Sheet,
  Stack,
  Stepper,
  Text,
} from '../../../components';
import { DishWarning, ForWhom } from '../../../components/dietary';
import { useFormat } from '../../../hooks/useFormat';
import { useLayout } from '../../../hooks/useLayout';
import { useGuest } from '../../../stores/guest';
import { spacing } from '../../../theme';
import { AskAboutDish } from '../../messages/Phrases';
import { useLaterTimes, useOrderMoment, useOrderTime } from '../later/useOrderTime';
import { hoursLabel, problemLabel } from '../wording';
import { limitsLabel, OptionGroup } from './OptionGroup';

function NotOnOffer({ problem, outlet, time }) {
  const { t } = useTranslation();
  const isClosed = problem.reason === 'outlet_closed';
  return (
    <Notice
      icon={isClosed ? 'clock-outline' : 'information-outline'}
      title={
        isClosed ? `${outlet.name} · ${hoursLabel(t, outlet, time)}` : problemLabel(t, problem)
      }
    />
  );
}

/** Adds `item` to the cart, or with `line` changes that line of it. */
export function DishSheet({ item, outlet, line, visible, onClose, onDone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { party, cart, isSelf } = useGuest();
  const { columnWidth } = useLayout();
  const time = useOrderTime();
  const [draft, setDraft] = useState(line ?? { optionIds: defaultOptionIds(item), qty: 1 });
  const [hasTried, setHasTried] = useState(false);
  const change = (field) => (value) => setDraft({ ...draft, [field]: value });

  // An option can sell out while the sheet is open.
  const optionIds = chosenOptions(item, draft.optionIds)
    .filter(({ available }) => available)
    .map(({ id }) => id);
  const { qty, forGuestId } = draft;
  const dish = { optionIds, forGuestId, party };
  const [unmet] = groupsOutOfLimits(item, optionIds);
  const isInDoubt = flagsFor(party, serving(item, optionIds), forGuestId).some(
    ({ need, status }) => status === 'unknown' && isAllergy(need),
  );
  const problem = whyUnavailable({ item, outlet }, time, useOrderMoment());
  const laterTimes = useLaterTimes([outlet]);
  const isForLater = isMatterOfTime(problem) && !isSoldOut(item) && laterTimes.length > 0;
  const canAdd = !problem || isForLater;
  const price = unitPriceOf(item, optionIds);
  const addLabel = isForLater ? 'orders.later.add' : 'menu.sheet.add';

  function save() {
    setHasTried(true);
    const note = draft.note?.trim();
    const saved = { itemId: item.id, name: item.name, optionIds, note, forGuestId, qty };
    if (!unmet && cart.put({ ...saved, seenPriceIdr: price }, line?.key)) onDone();
  }

  const footer = (
    <>
      {problem && <NotOnOffer problem={problem} outlet={outlet} time={time} />}
      {hasTried && unmet && (
        <Text variant="smallStrong" color="red" role="alert">
          {unmet.name} · {limitsLabel(t, unmet)}
        </Text>
      )}
      {canAdd && (
        <Inline>
          <Stepper label={item.name} value={qty} max={MOST_QTY} onChange={change('qty')} />
          <Button
            label={t(line ? 'menu.sheet.update' : addLabel, {
              price: format.money(qty * price),
            })}
            onPress={save}
            style={styles.save}
          />
        </Inline>
      )}
    </>
  );

  return (
    <Sheet visible={visible} label={item.name} footer={footer} onClose={onClose}>
      {item.photoId ? (
        <Picture
          photoId={item.photoId}
          width={columnWidth}
          icon="silverware-variant"
          style={styles.picture}
        />
      ) : null}
      <Stack gap="xxs">
        <Text variant="section" role="heading" aria-level={2}>
          {item.name}
        </Text>
        {item.description ? <Text color="muted">{item.description}</Text> : null}
      </Stack>
      <DishWarning item={item} {...dish} />
      {isSelf && isInDoubt && <AskAboutDish key={item.id} item={item} />}
      {item.modifiers.map((group) => (
        <OptionGroup key={group.id} group={group} onChange={change('optionIds')} {...dish} />
      ))}
      {canAdd && (
        <>
          <ForWhom party={party} value={forGuestId} onChange={change('forGuestId')} />
          <Input
            hideLabel
            label={t('menu.sheet.note')}
            placeholder={t('menu.sheet.note')}
            value={draft.note ?? ''}
            onChangeText={change('note')}
            maxLength={LONGEST_LINE_NOTE}
            enterKeyHint="done"
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 2 },
  save: { flex: 1, paddingHorizontal: spacing.xs },
});
