import {ScrollView, View} from 'react-native';
import {createStyles, MAX_BAR_FONT_SCALE} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** In-screen tabs for `options` of `{value, label}`. They scroll sideways when the labels do not fit. */
export function Tabs({options, value, onChange}) {
  const styles = useStyles();
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.content}>
        <View role="tablist" style={styles.list}>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                style={[styles.tab, isSelected && styles.selected]}
              >
                <Text
                  variant="bodyStrong"
                  color={isSelected ? 'primary' : 'textSecondary'}
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {option.label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({colors, sizes}) => ({
  content: {flexGrow: 1},
  list: {flexGrow: 1, flexDirection: 'row'},
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 6,
    paddingBottom: 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  selected: {paddingBottom: 0, borderBottomWidth: 2, borderBottomColor: colors.primary},
}));
