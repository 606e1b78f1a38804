import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../theme';
import { BackButton } from './BackButton';
import { Inline } from './Layout';
import { Picture } from './Picture';
import { Poster } from './Poster';
import { Screen } from './Screen';
import { ScreenFrame } from './ScreenFrame';
import { Text } from './Text';

const TALLEST_COVER = 520;
const PICTURE_SHARE_OF_HEIGHT = 0.3;

/** The photograph runs under the status bar, which this keeps readable. */
function Frame({ floating, ...props }) {
  const { top } = useSafeAreaInsets();
  return (
    <ScreenFrame
      statusBar="light"
      maxWidth={sizes.column}
      header={
        <View style={styles.overlay}>
          <View style={[styles.behindStatusBar, { height: top }]} />
          {floating ? <View style={[styles.column, styles.floating]}>{floating}</View> : null}
        </View>
      }
      {...props}
    />
  );
}

/** `words` on a photograph, under its `top` row. It takes the height that the content leaves. */
export function CoverScreen({ photoId, top, words, ...props }) {
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const growth = photoId && { flexGrow: 100, maxHeight: TALLEST_COVER * fontScale + insets.top };

  return (
    <Frame
      hero={
        <Poster
          photoId={photoId}
          // On a phone it is about square, and is cut from a wider picture.
          width={width * 1.5}
          fade={88}
          style={[styles.cover, growth, { paddingTop: insets.top }]}
          wordsStyle={[styles.column, styles.words]}
          top={
            <Inline spread style={[styles.column, styles.top]}>
              {top}
            </Inline>
          }
        >
          {words}
        </Poster>
      }
      {...props}
    />
  );
}

/** A screen about one thing, which opens on its photograph if it has one. */
export function PictureScreen({ photoId, title, subtitle, back, ...props }) {
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  if (!photoId) return <Screen {...{ title, subtitle, back }} {...props} />;

  return (
    <Frame
      floating={<BackButton onPress={back} />}
      hero={
        <View style={styles.pictureColumn}>
          <Picture
            photoId={photoId}
            width={Math.min(width, sizes.column)}
            style={[styles.picture, { height: top + Math.round(height * PICTURE_SHARE_OF_HEIGHT) }]}
          />
          <View style={[styles.column, styles.heading]}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            {subtitle ? (
              <Text color="muted" style={styles.subtitle}>
                {subtitle}
              </Text>
            ) : null}
          </View>
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', zIndex: 1, width: '100%', pointerEvents: 'box-none' },
  behindStatusBar: { backgroundColor: colors.scrim },
  floating: { marginTop: spacing.lg, pointerEvents: 'box-none' },
  column: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  },
  cover: {
    marginBottom: spacing.lg,
    borderRadius: 0,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  top: { paddingTop: spacing.lg },
  words: { gap: spacing.xxs, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  pictureColumn: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  picture: { borderRadius: 0 },
  subtitle: { marginBottom: spacing.md },
  heading: {
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.ground,
  },
});
