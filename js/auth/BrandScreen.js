import {StatusBar, useWindowDimensions, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EyeMark, OfflineBanner, Rings, Text} from '../components';
import {createStyles, spacing, useTheme} from '../theme';

// Keeps the submit button under the focused field above the keyboard too.
const KEYBOARD_CLEARANCE = 112;
const HEADER_HEIGHT_RATIO = 0.38;
const MIN_FORM_HEIGHT = 460;
const RINGS_TOP = 72;
const RINGS_RIGHT = 60;

/** A form under the brand header. `isFocused` is false while another screen covers it and needs its own status bar. */
export function BrandScreen({title, titleVariant = 'title', message, footer, isFocused = true, children}) {
  const styles = useStyles();
  const {isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const headerHeight = Math.min(height * HEADER_HEIGHT_RATIO, height - MIN_FORM_HEIGHT);
  const color = isDark ? 'text' : 'onPrimary';

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={[styles.brand, {height: insets.top}]}>
        <Rings top={RINGS_TOP + insets.top} right={RINGS_RIGHT} color={color} />
      </View>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + spacing.sm}]}
      >
        <View style={[styles.brand, styles.header, {minHeight: headerHeight - insets.top}]}>
          <Rings top={RINGS_TOP} right={RINGS_RIGHT} color={color} />
          <EyeMark color={color} />
          <Text variant={titleVariant} color={color} role="heading" aria-level={1} style={styles.title}>
            {title}
          </Text>
          <Text color={color}>{message}</Text>
        </View>
        <OfflineBanner />
        <View style={styles.form}>{children}</View>
        <View style={styles.footer}>{footer}</View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles(({colors, isDark}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1},
  brand: {backgroundColor: isDark ? colors.primaryTint : colors.primary, overflow: 'hidden'},
  header: {justifyContent: 'flex-end', gap: spacing.xs, padding: spacing.xl},
  title: {marginTop: spacing.md},
  form: {flexGrow: 1, gap: spacing.lg, padding: spacing.xl, paddingBottom: spacing.sm},
  footer: {paddingHorizontal: spacing.xl},
}));
