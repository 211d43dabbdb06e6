import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView, KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, spacing} from '../theme';
import {BarFontScale} from './FontScale';
import {OfflineBanner} from './OfflineBanner';
import {BackHeader, LargeHeader} from './ScreenHeader';
import {useRefreshControl} from './useRefreshControl';

// Room under the focused input for its hint or error.
const KEYBOARD_CLEARANCE = 48;

/**
 * The scaffold of every screen. `large` selects the header of a tab; the default header has a back button.
 * `header` stays fixed under the title and `footer` above the keyboard. With `scroll={false}` the children fill
 * the remaining space without padding.
 */
export function Screen({
  title,
  large = false,
  eyebrow,
  subtitle,
  action,
  header,
  footer,
  scroll = true,
  onRefresh,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const isAboveTabBar = tabBarHeight !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <View style={[styles.screen, {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right}]}>
      <OfflineBanner />
      {large ? (
        <LargeHeader title={title} eyebrow={eyebrow} subtitle={subtitle} action={action} />
      ) : (
        <BackHeader title={title} action={action} />
      )}
      {header ? (
        <View style={styles.header}>
          <BarFontScale>{header}</BarFontScale>
        </View>
      ) : null}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight - bottomInset : 0) + KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.body}
          contentContainerStyle={[styles.content, {paddingBottom: spacing.lg + contentInset}, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, {paddingBottom: contentInset}, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{opened: tabBarHeight ?? insets.bottom}}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, !isAboveTabBar && styles.raisedFooter, {paddingBottom: spacing.md + bottomInset}]}
          >
            <BarFontScale>{footer}</BarFontScale>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  header: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  body: {flex: 1},
  content: {flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
  footer: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md, backgroundColor: colors.background},
  raisedFooter: {backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider},
}));
