import { i18n } from '../../locales';
import { resortText } from '../../stores/glossary';
import { createFormat } from '../../utils/format';
import { messageText } from '../../utils/messageText';
import { currentResort } from '../resort';
import { orderBanner } from './orderBanner';

const threadPath = (department) => `/thread/${department}`;

const dateTime = (instant) =>
  createFormat({ ...currentResort(), language: i18n.language, t: i18n.t }).dateTime(instant);

/**
 * What each event is worth telling a guest, if anything. `path` opens on a tap, and `alsoShownOn`
 * matches the other paths whose screens show the change by themselves. A record is told
 * again only once its status, its start or the given `gist` has changed.
 */
export const bannerFor = {
  'message.new': ({ senderType, threadId, department, ...message }) =>
    senderType === 'staff' && {
      id: threadId,
      title: i18n.t(`common.departments.${department}`),
      body: messageText(i18n.t, message),
      path: threadPath(department),
      alsoShownOn: /^\/messages$/,
    },

  'request.update': ({ id, kind, status, department }) =>
    status !== 'open' && {
      id,
      title: i18n.t(`requests.kinds.${kind}`),
      body: i18n.t(`shell.banners.request.${status}`),
      path: kind === 'minibar' ? '/restock' : threadPath(department),
      alsoShownOn: kind === 'special' ? /^\/special-request$/ : null,
    },

  'order.status': orderBanner,

  'booking.update': ({ id, resourceName, status, start }) =>
    status !== 'completed' && {
      id,
      title: resortText(resourceName),
      body: i18n.t(`shell.banners.booking.${status}`, { when: dateTime(start) }),
      path: '/bookings',
      alsoShownOn: /^\/book\//,
    },
};
