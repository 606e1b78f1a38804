import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import mark from '../../../assets/images/mark-small.png';
import { useResort } from '../../api/resort';
import { Button, CoverScreen, ResortLogo, Stack, Text } from '../../components';
import { router } from '../../navigation';
import { sizes, spacing } from '../../theme';

// On anything shorter a large mark would push the form's button off the screen.
const TALL_SCREEN = 700;

const toFirstScreen = () => router.dismissTo('/sign-in');

/** A resort with no picture of its own gets the app's. */
function Mark() {
  const { logoPhotoId, coverPhotoId } = useResort();
  const isTall = useWindowDimensions().height >= TALL_SCREEN;
  if (logoPhotoId || coverPhotoId)
    return <ResortLogo logoPhotoId={logoPhotoId} size={isTall ? 64 : sizes.touch} />;
  return isTall && <Image source={mark} aria-hidden resizeMode="contain" style={styles.mark} />;
}

/** The welcome above a sign-in form. At its foot is a way back, or else other `links`. */
export function SignInFrame({
  title,
  subtitle,
  backLabel,
  onBack = toFirstScreen,
  links,
  children,
}) {
  const { name, coverPhotoId } = useResort();

  return (
    <CoverScreen
      photoId={coverPhotoId}
      top={<Mark />}
      words={
        <>
          <Text variant="eyebrow" color="onNavy" style={styles.resort}>
            {name}
          </Text>
          <Text variant="title" color="onNavy" role="heading">
            {title}
          </Text>
          <Text color="onNavy">{subtitle}</Text>
        </>
      }
    >
      <Stack gap="lg" style={styles.form}>
        {children}
      </Stack>
      <View style={styles.links}>
        {links ?? <Button variant="link" label={backLabel} onPress={onBack} />}
      </View>
    </CoverScreen>
  );
}

const styles = StyleSheet.create({
  mark: { width: 84, height: 88, marginTop: spacing.xxxl, marginBottom: spacing.lg },
  resort: { minHeight: spacing.lg },
  form: { marginTop: spacing.xs },
  links: { marginTop: 'auto', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
