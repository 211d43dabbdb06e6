import {BottomTabBarHeightCallbackContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {View} from 'react-native';
import {Badge} from 'react-native-paper';
import {createStyles, spacing} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const MAX_BADGE_COUNT = 99;
const BADGE_SIZE = 20;

function TabBarItem({label, icon, badgeCount, isSelected, onPress}) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount ? `${label}, ${badgeCount} unread` : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.indicator, isSelected && styles.selected]}>
        <Icon name={icon} color={color} />
        {badgeCount ? (
          <Badge size={BADGE_SIZE} maxFontSizeMultiplier={1} style={styles.badge}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Badge>
        ) : null}
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** The `tabBar` of a bottom tab navigator. It reads the screen options `title`, `tabBarIconName` and `tabBarBadge`. */
export function TabBar({state, descriptors, navigation, insets}) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectRoute(route, isSelected) {
    const event = navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, {paddingBottom: insets.bottom}]}
    >
      {state.routes.map((route, index) => {
        const {title, tabBarIconName, tabBarBadge} = descriptors[route.key].options;
        const isSelected = index === state.index;
        return (
          <TabBarItem
            key={route.key}
            label={title ?? route.name}
            icon={tabBarIconName}
            badgeCount={tabBarBadge}
            isSelected={isSelected}
            onPress={() => selectRoute(route, isSelected)}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors, radius, typography}) => ({
  bar: {flexDirection: 'row', backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider},
  item: {flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm},
  indicator: {
    width: 58,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.day,
    overflow: 'visible',
  },
  selected: {backgroundColor: colors.primaryTint},
  badge: {
    position: 'absolute',
    top: -4,
    left: 32,
    fontFamily: typography.label.fontFamily,
    fontSize: typography.caption.fontSize,
    // Paper divides the line height by the font scale, also when the text does not scale.
    lineHeight: BADGE_SIZE,
  },
}));
