import {useEffect, useMemo, useRef, useState} from 'react';
import {
  Animated,
  Easing,
  FlatList,
  Keyboard,
  PanResponder,
  ScrollView,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, MAX_BAR_FONT_SCALE, spacing} from '../theme';
import {useConnection} from '../utilities/ConnectionContext';
import {IconButton} from './Button';
import {BarFontScale} from './FontScale';
import {Divider, Row} from './Layout';
import {ModalLayer} from './ModalLayer';
import {Text} from './Text';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 64;
const OFFLINE_BANNER_HEIGHT = 52;
const FIELD_LABEL_HEIGHT = 56;

function animateToRest(offset) {
  const animation = Animated.timing(offset, {
    toValue: 0,
    duration: 200,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  });
  animation.start();
  return () => animation.stop();
}

function SheetScrollView({children}) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  // The keyboard shrinks the sheet, which can leave the focused input outside the viewport.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_, top) =>
        scrollRef.current?.scrollTo({y: Math.max(0, top - FIELD_LABEL_HEIGHT)}),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" style={styles.scroll}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

function RowSeparator() {
  return <Divider bold />;
}

function SheetBody({list, scroll, children}) {
  const styles = useStyles();
  if (list) {
    return (
      <FlatList
        initialNumToRender={15}
        ItemSeparatorComponent={RowSeparator}
        style={styles.scroll}
        contentContainerStyle={styles.list}
        {...list}
      />
    );
  }
  return scroll ? <SheetScrollView>{children}</SheetScrollView> : <View style={styles.fill}>{children}</View>;
}

function SheetPanel({onClose, title, label = title, footer, list, scroll = true, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isOffline} = useConnection();
  const bannerHeight = OFFLINE_BANNER_HEIGHT * Math.min(useWindowDimensions().fontScale, MAX_BAR_FONT_SCALE);
  const [offset] = useState(() => new Animated.Value(ENTRY_OFFSET));
  const {panHandlers} = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, {dy}) => offset.setValue(Math.max(0, dy)),
        onPanResponderEnd: (_, {dy}) => {
          animateToRest(offset);
          if (dy > DISMISS_DISTANCE) {
            onClose();
          }
        },
      }),
    [offset, onClose],
  );

  useEffect(() => animateToRest(offset), [offset]);

  const placement = {
    // The banner explains the sheet's disabled buttons, so it stays uncovered.
    marginTop: insets.top + (isOffline ? bannerHeight : spacing.xl),
    paddingBottom: insets.bottom,
    transform: [{translateY: offset}],
  };
  return (
    <Animated.View role="dialog" aria-label={label} style={[styles.panel, !scroll && styles.fill, placement]}>
      <View style={styles.handleArea} {...panHandlers}>
        <View style={styles.handle} />
      </View>
      {title ? (
        <Row style={styles.header}>
          <Text
            variant="section"
            role="heading"
            aria-level={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.fill}
          >
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
      ) : null}
      <SheetBody {...{list, scroll}}>{children}</SheetBody>
      {footer ? (
        <View style={styles.footer}>
          <BarFontScale>{footer}</BarFontScale>
        </View>
      ) : null}
    </Animated.View>
  );
}

/**
 * A bottom sheet. Without a `title`, pass `label` for screen readers.
 * `list` holds the props of a FlatList that takes the place of `children`; the sheet is as high as its rows need.
 * With `scroll={false}` it takes the full height and has no padding, for a list under a search field.
 */
export function Sheet({visible = true, dimmed, ...props}) {
  const styles = useStyles();
  if (!visible) {
    return null;
  }
  return (
    <ModalLayer onDismiss={props.onClose} dimmed={dimmed} style={styles.layer}>
      <SheetPanel {...props} />
    </ModalLayer>
  );
}

const useStyles = createStyles(({colors, isDark, radius}) => ({
  layer: {justifyContent: 'flex-end'},
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    // A shadow does not show on a dark surface, so a line marks the edge there.
    boxShadow: isDark ? `0 -1px 0 ${colors.outline}` : `0 0 24px -8px ${colors.scrim}`,
  },
  fill: {flex: 1},
  handleArea: {height: spacing.xl, alignItems: 'center', justifyContent: 'center'},
  handle: {width: 36, height: 4, borderRadius: radius.pill, backgroundColor: colors.divider},
  header: {paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingBottom: spacing.xs},
  scroll: {flexGrow: 0},
  content: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  footer: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md},
}));
