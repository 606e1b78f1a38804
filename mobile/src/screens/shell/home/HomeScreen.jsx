import { useTranslation } from 'react-i18next';
import { describeError } from '../../../api/describeError';
import { useMe } from '../../../api/guests';
import { refetch } from '../../../api/queryClient';
import { Notice, Screen, Tile, TileGrid } from '../../../components';
import { router } from '../../../navigation';
import { UpcomingStrip } from '../../bookings/UpcomingStrip';
import { DietaryPrompt } from '../../dietary/DietaryPrompt';
import { useUnreadCount } from '../../messages/useUnreadCount';
import { Announcement } from '../../notices/Announcement';
import { UnseenNotices } from '../../notices/UnseenNotices';
import { OpenOrders } from '../../orders/OpenOrders';
import { Welcome } from './Welcome';

const TILES = [
  { name: 'messages', icon: 'message-outline', path: '/messages' },
  { name: 'order', icon: 'silverware-fork-knife', path: '/order' },
  { name: 'experiences', icon: 'diving-snorkel', path: '/experiences' },
  { name: 'spa', icon: 'spa-outline', path: '/spa' },
  { name: 'restock', icon: 'fridge-outline', path: '/restock' },
  { name: 'request', icon: 'bell-outline', path: '/special-request' },
];

function StayNotLoaded() {
  const { t } = useTranslation();
  const { isLoadingError, error } = useMe();
  if (!isLoadingError) return null;
  return (
    <Notice
      role="alert"
      tone="danger"
      icon="cloud-alert-outline"
      title={t('common.home.notLoaded')}
      message={describeError(error)}
      action={{ label: t('common.retry'), onPress: () => refetch([]) }}
    />
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const counts = { messages: useUnreadCount() };

  return (
    <Screen hero={<Welcome />} onRefresh={() => refetch([])}>
      <StayNotLoaded />
      <Announcement />
      <UnseenNotices />
      <OpenOrders />
      <DietaryPrompt />
      <TileGrid>
        {TILES.map(({ name, icon, path }) => (
          <Tile
            key={name}
            icon={icon}
            label={t(`common.home.tiles.${name}`)}
            count={counts[name]}
            onPress={() => router.navigate(path)}
          />
        ))}
      </TileGrid>
      <UpcomingStrip />
    </Screen>
  );
}
