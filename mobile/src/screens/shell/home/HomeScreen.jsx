import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '../../../api/describeError';
import { useMe } from '../../../api/guests';
import { refetch } from '../../../api/queryClient';
import { useResort } from '../../../api/resort';
import { CoverScreen, Notice, ResortLogo, Stack } from '../../../components';
import { UnsentNeeds } from '../../../components/dietary';
import { useStayEnded } from '../../../stores/session';
import { sizes } from '../../../theme';
import { UpcomingStrip } from '../../bookings/UpcomingStrip';
import { DietaryPrompt } from '../../dietary/DietaryPrompt';
import { GuideButton } from '../../guide/GuideButton';
import { Announcement } from '../../notices/Announcement';
import { UnseenNotices } from '../../notices/UnseenNotices';
import { OpenOrders } from '../../orders/OpenOrders';
import { HomeTiles } from './HomeTiles';
import { Welcome } from './Welcome';

// Two usual cards. Under more, full tiles would run off a 390 × 844 phone.
const ROOM_FOR_CARDS = 220;

function StayNotLoaded() {
  const { t } = useTranslation();
  const { isLoadingError, error } = useMe();
  const stayEnded = useStayEnded();
  // After the stay the banner says why, and no second try could succeed.
  if (stayEnded || !isLoadingError) return null;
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

function CardsAndTiles({ children }) {
  const [isCrowded, setCrowded] = useState(false);
  const measure = ({ nativeEvent }) => setCrowded(nativeEvent.layout.height > ROOM_FOR_CARDS);
  return (
    <Stack gap="none">
      <View onLayout={measure}>
        <Stack>
          {children}
          {/* Leaves a gap under the last card, and none when there is no card. */}
          <View />
        </Stack>
      </View>
      <HomeTiles isShort={isCrowded} />
    </Stack>
  );
}

export function HomeScreen() {
  const { coverPhotoId, logoPhotoId } = useResort();

  return (
    <CoverScreen
      photoId={coverPhotoId}
      top={
        <>
          <ResortLogo logoPhotoId={logoPhotoId} size={sizes.touch} />
          <GuideButton />
        </>
      }
      words={<Welcome />}
      onRefresh={() => refetch([])}
    >
      <CardsAndTiles>
        <StayNotLoaded />
        <Announcement />
        <UnseenNotices />
        <OpenOrders />
        <UnsentNeeds />
        <UpcomingStrip />
      </CardsAndTiles>
      <DietaryPrompt />
    </CoverScreen>
  );
}
