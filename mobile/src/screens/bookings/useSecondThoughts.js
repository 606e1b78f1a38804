import { useTranslation } from 'react-i18next';
import { confirm } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useResortText } from '../../stores/glossary';
import { joined, preferenceOf, whoIsGoing } from './words';

/**
 * For the refusals that a yes can answer. Gives `ask(refusal, sent)`, which resolves with what to
 * change before sending again, or null for a no, and throws any other refusal.
 */
export function useSecondThoughts() {
  const { t } = useTranslation();
  const format = useFormat();
  const resortText = useResortText();

  const describeClash = (clash) =>
    joined(resortText(clash.resourceName), format.dateTime(clash.start), whoIsGoing(t, clash));

  const questions = {
    price_changed: ({ totalIdr }, sent) => ({
      message: t('bookings.ask.price', {
        was: format.money(sent.expectedTotalIdr),
        now: format.money(totalIdr),
      }),
      answer: { expectedTotalIdr: totalIdr },
    }),
    cutoff_changed: ({ cancelCutoffHours }, sent) => ({
      message: t('bookings.ask.cutoff', { was: sent.expectedCutoffHours, now: cancelCutoffHours }),
      answer: { expectedCutoffHours: cancelCutoffHours },
    }),
    booking_clash: ({ clashes }) => ({
      message: clashes.map(describeClash).join('\n'),
      answer: { acceptedClashes: clashes.map(({ id }) => id) },
    }),
    against_preference: (refusal) => ({
      message: preferenceOf(t, refusal),
      answer: { acceptsTherapist: true },
    }),
  };

  return async function ask(refusal, sent) {
    if (!questions[refusal.error]) throw refusal;
    const { message, answer } = questions[refusal.error](refusal, sent);
    const isAgreed = await confirm({
      title: t(`errors.${refusal.code}`),
      message,
      confirmLabel: t('bookings.ask.yes'),
      cancelLabel: t('bookings.ask.no'),
    });
    return isAgreed ? answer : null;
  };
}
