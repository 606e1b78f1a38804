import { needList } from '../../components/dietary/words';
import { dishList } from '../../utils/dishList';
import { bookingNotices } from './bookingNotices';

/**
 * Each kind of notice, from its `details` and `{ t, format }` to `{ title, message?, tone?, path? }`.
 * `details.byName` or `details.byDepartment` says who made the change.
 */
export const noticeKinds = {
  ...bookingNotices,

  allergy_removed: ({ guestId, name, needs }, { t }) => ({
    tone: 'warning',
    title: t('notices.allergy_removed.title', { name }),
    message: t('notices.allergy_removed.message', { what: needList(t, needs) }),
    path: `/dietary/${guestId}`,
  }),

  dishes_voided: ({ orderId, number, dishes, reason }, { t }) => ({
    tone: 'warning',
    title: t('notices.dishes_voided.title', { dishes: dishList(dishes) }),
    message: t('notices.dishes_voided.message', {
      number,
      reason: reason.text ?? t(`orders.voidReasons.${reason.code}`),
    }),
    path: `/orders/${orderId}`,
  }),

  order_cancelled: ({ orderId, deliverAt }, { t, format }) => ({
    tone: 'warning',
    title: t('notices.order_cancelled.title', { when: format.dateTime(deliverAt) }),
    message: t('orders.later.stayEnded'),
    path: `/orders/${orderId}`,
  }),

  records_restored: ({ missingSince }, { t, format }) => ({
    tone: 'warning',
    title: t('notices.records_restored.title'),
    message: t('notices.records_restored.message', { when: format.dateTime(missingSince) }),
    path: '/dietary',
  }),

  staff_message: ({ department }, { t }) => ({
    title: t('notices.staff_message.title'),
    path: `/thread/${department}`,
  }),

  villa_moved: ({ villaNumber }, { t }) => ({
    title: t('notices.villa_moved.title', { number: villaNumber }),
  }),

  companion_removed: ({ name }, { t }) => ({
    title: t('notices.companion_removed.title', { name }),
    message: t('notices.companion_removed.message'),
    path: '/dietary',
  }),
};
