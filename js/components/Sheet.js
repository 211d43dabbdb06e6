import {useEffect, useMemo, useState} from 'react';
import {Animated, Easing, PanResponder, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, spacing} from '../theme';
import {IconButton} from './Button';
import {Row} from './Layout';
import {ModalLayer} from './ModalLayer';
import {Text} from './Text';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 64;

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

function SheetPanel({onClose, title, label = title, footer, scroll = true, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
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
    marginTop: insets.top + spacing.xl,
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
          <Text variant="section" role="heading" aria-level={2} style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
      ) : null}
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroll} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

/**
 * A bottom sheet. Without a `title`, pass `label` for screen readers.
 * With `scroll={false}` it takes the full height and has no padding, for a virtualised list.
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

const useStyles = createStyles(({colors, radius}) => ({
  layer: {justifyContent: 'flex-end'},
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: `0 0 24px -8px ${colors.scrim}`,
  },
  fill: {flex: 1},
  handleArea: {height: spacing.xl, alignItems: 'center', justifyContent: 'center'},
  handle: {width: 36, height: 4, borderRadius: radius.pill, backgroundColor: colors.divider},
  header: {paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingBottom: spacing.xs},
  scroll: {flexGrow: 0},
  content: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  footer: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
}));
