import {View} from 'react-native';
import {createStyles} from '../../theme';
import {formatDateAs, formatLongDate} from '../../utilities/PlainDate';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

// Seven columns cannot reflow.
export const MAX_FONT_SCALE = 1.3;

/**
 * One day of a week strip or a month. `selection` holds the props that every calendar takes: `value`, `onChange`,
 * `today`, `minDate`, `maxDate`, `markedDates`, `markedLabel` (for screen readers) and `disableUnmarked`.
 */
export function CalendarDay({date, showWeekday = false, selection}) {
  const styles = useStyles();
  const {value, onChange, today, minDate = date, maxDate = date, markedDates, markedLabel, disableUnmarked} = selection;
  const isSelected = date === value;
  const isMarked = Boolean(markedDates?.includes(date));
  const isDisabled = date < minDate || date > maxDate || Boolean(disableUnmarked && !isMarked);
  const isMuted = isDisabled || (Boolean(markedDates) && !isMarked);
  const restingColor = isDisabled ? 'textDisabled' : isMuted ? 'textSecondary' : 'text';
  const color = isSelected ? 'onPrimary' : restingColor;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatLongDate(date), date === today && 'today', isMarked && markedLabel].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onChange(date)}
      style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
    >
      {showWeekday && (
        <Text variant="secondary" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatDateAs(date, 'ddd')}
        </Text>
      )}
      <Text
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.number, (isSelected || !isMuted) && styles.strongNumber]}
      >
        {formatDateAs(date, 'D')}
      </Text>
      <View style={[styles.dot, isMarked && (isSelected ? styles.selectedDot : styles.markedDot)]} />
    </Touchable>
  );
}

const useStyles = createStyles(({colors, fonts, radius, sizes, spacing}) => ({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radius.day,
  },
  today: {backgroundColor: colors.primaryTint},
  selected: {backgroundColor: colors.primary},
  number: {fontSize: 18, lineHeight: 24},
  strongNumber: {fontFamily: fonts.bold},
  dot: {width: 5, height: 5, marginTop: 2, borderRadius: radius.pill},
  markedDot: {backgroundColor: colors.primary},
  selectedDot: {backgroundColor: colors.onPrimary},
}));
