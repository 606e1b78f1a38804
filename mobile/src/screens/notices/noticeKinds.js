import { needList } from '../../components/dietary/words';

/**
 * Each kind of notice, from its `details` and `{ t, format }` to `{ title, message?, tone?, path? }`.
 * `details.byName` or `details.byDepartment` says who made the change.
 */
export const noticeKinds = {
  allergy_removed: ({ guestId, name, needs }, { t }) => ({
    tone: 'warning',
    title: t('notices.allergy_removed.title', { name }),
    message: t('notices.allergy_removed.message', { what: needList(t, needs) }),
    path: `/dietary/${guestId}`,
  }),

  companion_removed: ({ name }, { t }) => ({
    title: t('notices.companion_removed.title', { name }),
    message: t('notices.companion_removed.message'),
    path: '/dietary',
  }),
};
