import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useResources } from '../../../api/bookings';
import { menuQuery } from '../../../api/menu';
import { Card, Icon, Poster, Text, TileGrid, Touchable } from '../../../components';
import { Count } from '../../../components/Count';
import { useLayout } from '../../../hooks/useLayout';
import { router } from '../../../navigation';
import { radii, spacing } from '../../../theme';
import { useUnreadCount } from '../../messages/useUnreadCount';

const PLEASURES = [
  { name: 'order', icon: 'silverware-fork-knife', path: '/order' },
  { name: 'experiences', icon: 'diving-snorkel', path: '/experiences' },
  { name: 'spa', icon: 'spa-outline', path: '/spa' },
];

const SERVICES = [
  { name: 'messages', icon: 'message-outline', path: '/messages' },
  { name: 'restock', icon: 'fridge-outline', path: '/restock' },
  { name: 'request', icon: 'bell-outline', path: '/special-request' },
];

const PICTURE_HEIGHT = 136;
const SHORT_PICTURE_HEIGHT = 88;

const firstPhotoOf = (records) => records?.find(({ photoId }) => photoId)?.photoId;
const firstOutletPhoto = ({ outlets }) => firstPhotoOf(outlets) ?? null;

function Label({ name, color }) {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  return (
    <Text variant="smallStrong" color={color} maxFontSizeMultiplier={isCramped ? 1.4 : 1.05}>
      {t(`common.home.tiles.${name}`)}
    </Text>
  );
}

function PictureTile({ name, icon, path, photoId, isShort }) {
  return (
    <Touchable onPress={() => router.navigate(path)} style={styles.tile}>
      <Poster
        photoId={photoId}
        width={PICTURE_HEIGHT * 1.5}
        fade={36}
        top={photoId ? null : <Icon name={icon} size={28} color="gold" style={styles.icon} />}
        style={[styles.picture, isShort && styles.short]}
        wordsStyle={styles.words}
      >
        <Label name={name} color="onNavy" />
      </Poster>
    </Touchable>
  );
}

function ServiceTile({ name, icon, path, count, isShort }) {
  return (
    <Card
      onPress={() => router.navigate(path)}
      style={[styles.service, isShort && styles.shortService]}
    >
      {!isShort && <Icon name={icon} />}
      <Label name={name} color="navy" />
      <Count value={count} style={[styles.count, isShort && styles.cornerCount]} />
    </Card>
  );
}

/** Each of the first three shows the first photograph of what it leads to. */
export function HomeTiles({ isShort }) {
  const counts = { messages: useUnreadCount() };
  const photoIds = {
    order: useQuery({ ...menuQuery, select: firstOutletPhoto }).data,
    experiences: firstPhotoOf(useResources('experience').data),
    spa: firstPhotoOf(useResources('treatment').data),
  };

  return (
    <TileGrid>
      {PLEASURES.map((tile) => (
        <PictureTile key={tile.name} photoId={photoIds[tile.name]} isShort={isShort} {...tile} />
      ))}
      {SERVICES.map((tile) => (
        <ServiceTile key={tile.name} count={counts[tile.name]} isShort={isShort} {...tile} />
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radii.card },
  picture: { flexGrow: 1, minHeight: PICTURE_HEIGHT },
  short: { minHeight: SHORT_PICTURE_HEIGHT },
  icon: { margin: spacing.md },
  words: { paddingHorizontal: 0, paddingLeft: spacing.md, paddingRight: spacing.xs },
  service: {
    flexGrow: 1,
    minHeight: 92,
    justifyContent: 'space-between',
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  shortService: { minHeight: 54, justifyContent: 'center', paddingVertical: spacing.sm },
  cornerCount: { top: -spacing.xs, right: -spacing.xs },
  count: { top: spacing.md, left: 'auto', right: spacing.md },
});
