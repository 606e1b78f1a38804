import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import mark from '../../../assets/images/mark-small.png';
import { useResort } from '../../api/resort';
import { Button, Screen, Stack, Text } from '../../components';
import { router } from '../../navigation';
import { spacing } from '../../theme';

// On anything shorter the picture would push the form's button off the screen.
const TALL_SCREEN = 700;

const toFirstScreen = () => router.dismissTo('/sign-in');

/** The navy welcome above a sign-in form. At its foot is a way back, or else other `links`. */
export function SignInFrame({
  title,
  subtitle,
  backLabel,
  onBack = toFirstScreen,
  links,
  children,
}) {
  const { name } = useResort();
  const { height } = useWindowDimensions();

  return (
    <Screen
      hero={
        <>
          {height >= TALL_SCREEN && (
            <Image source={mark} aria-hidden resizeMode="contain" style={styles.mark} />
          )}
          <Text variant="eyebrow" color="gold" style={styles.resort}>
            {name}
          </Text>
          <Text variant="title" color="onNavy" role="heading">
            {title}
          </Text>
          <Text color="onNavyMuted">{subtitle}</Text>
        </>
      }
    >
      <Stack gap="lg" style={styles.form}>
        {children}
      </Stack>
      <View style={styles.links}>
        {links ?? <Button variant="link" label={backLabel} onPress={onBack} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: { width: 84, height: 88, marginTop: spacing.xxl, marginBottom: spacing.lg },
  resort: { minHeight: spacing.lg },
  form: { marginTop: spacing.xs },
  links: { marginTop: 'auto', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
