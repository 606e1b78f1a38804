import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { PushService } from '../../../api/shell/pushService';
import { router, usePathname } from '../../../navigation';
import { useNotificationsEnabled } from '../../../stores/notifications';
import { usePerson } from '../../../stores/session';
import { useDeliveryReceipts } from '../../messages/useReceipts';
import { StaffAlerts } from '../staffAlerts/StaffAlerts';
import { NoticeBanner } from './NoticeBanner';

const isShownAt = (pathname, { path, alsoShownOn }) =>
  focusManager.isFocused() && (pathname === path || alsoShownOn?.test(pathname));

function GuestNotifications() {
  const enabled = useNotificationsEnabled();
  const pathname = usePathname();
  const [banner, setBanner] = useState(null);
  const closeBanner = useCallback(() => setBanner(null), []);

  const currentPath = useRef(pathname);
  useEffect(() => {
    currentPath.current = pathname;
  }, [pathname]);

  useEffect(() => {
    if (!enabled) return void PushService.unregister();
    PushService.register({ isOnScreen: (notice) => isShownAt(currentPath.current, notice) });
    return PushService.onReceive((notice) => {
      if (notice.tapped) router.navigate(notice.path);
      else if (!notice.shown) setBanner(notice);
    });
  }, [enabled]);

  function open() {
    closeBanner();
    router.navigate(banner.path);
  }

  if (!banner || banner.path === pathname) return null;
  return <NoticeBanner notice={banner} onOpen={open} onClose={closeBanner} />;
}

/** Mounted once, for whoever is signed in. */
export function Notifications() {
  useDeliveryReceipts();
  return usePerson().role === 'guest' ? <GuestNotifications /> : <StaffAlerts />;
}
