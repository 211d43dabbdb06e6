import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import {createStyles} from '../../theme';
import {addDays, addMonths, formatDateAs, getMonthStart, getWeekStart} from '../../utilities/PlainDate';
import {IconButton} from '../Button';
import {Icon} from '../Icon';
import {Row} from '../Layout';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {MAX_FONT_SCALE} from './CalendarDay';
import {MonthGrid} from './MonthGrid';
import {WeekStrip} from './WeekStrip';

const PERIODS = {
  week: {getStart: getWeekStart, add: (date, count) => addDays(date, 7 * count)},
  month: {getStart: getMonthStart, add: addMonths},
  year: {getStart: getMonthStart, add: (date, count) => addMonths(date, 12 * count)},
};

function clampDate(date, minDate = date, maxDate = date) {
  return date < minDate ? minDate : date > maxDate ? maxDate : date;
}

/** Returns the whole weeks that cover the month of `date`, as inclusive `{from, to}`. */
export function getCalendarRange(date) {
  const monthStart = getMonthStart(date);
  const monthEnd = addDays(addMonths(monthStart, 1), -1);
  return {from: getWeekStart(monthStart), to: addDays(getWeekStart(monthEnd), 6)};
}

/**
 * A week strip that expands to a month or, with `monthOnly`, a month with year buttons.
 * Without a `value` it shows `initialDate`, or today.
 * `onRangeChange({from, to})` reports the dates that may be on screen. See CalendarDay for the other props.
 */
export function DatePicker({monthOnly = false, initialDate, onRangeChange, onChange, ...selection}) {
  const styles = useStyles();
  const {value, today, minDate, maxDate} = selection;
  const [isExpanded, setIsExpanded] = useState(monthOnly);
  // Paging holds only for the value that it started from, so that a new value scrolls into view.
  const [paging, setPaging] = useState(null);
  if (paging && paging.value !== value) {
    setPaging(null);
  }
  const visibleDate = paging?.date ?? (value || clampDate(initialDate ?? today, minDate, maxDate));
  const monthStart = getMonthStart(visibleDate);
  const periodName = isExpanded ? 'month' : 'week';

  const reportRange = useEffectEvent((date) => onRangeChange?.(getCalendarRange(date)));
  useEffect(() => {
    reportRange(monthStart);
  }, [monthStart]);

  function getPagingProps(name, direction) {
    const {getStart, add} = PERIODS[name];
    const date = clampDate(add(visibleDate, direction), minDate, maxDate);
    return {
      label: `${direction < 0 ? 'Previous' : 'Next'} ${name}`,
      disabled: getStart(date) === getStart(visibleDate),
      onPress: () => setPaging({value, date}),
    };
  }

  function selectDate(date) {
    setIsExpanded(monthOnly);
    setPaging(null);
    onChange(date);
  }

  const title = (
    <Text
      variant="rowTitle"
      align={monthOnly ? 'center' : undefined}
      aria-live="polite"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={monthOnly ? styles.fill : styles.title}
    >
      {formatDateAs(visibleDate, monthOnly ? 'MMM YYYY' : 'MMMM YYYY')}
    </Text>
  );
  const Days = isExpanded ? MonthGrid : WeekStrip;
  return (
    <View style={monthOnly && styles.sixWeeks}>
      {monthOnly ? (
        <Row gap="none">
          <IconButton icon="chevron-double-left" {...getPagingProps('year', -1)} />
          <IconButton icon="chevron-left" {...getPagingProps('month', -1)} />
          {title}
          <IconButton icon="chevron-right" {...getPagingProps('month', 1)} />
          <IconButton icon="chevron-double-right" {...getPagingProps('year', 1)} />
        </Row>
      ) : (
        <Row gap="none">
          <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
            {title}
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="text" />
          </Touchable>
          <IconButton icon="chevron-left" {...getPagingProps(periodName, -1)} />
          <IconButton icon="chevron-right" {...getPagingProps(periodName, 1)} />
        </Row>
      )}
      <Days visibleDate={visibleDate} onChange={selectDate} {...selection} />
    </View>
  );
}

const useStyles = createStyles(({sizes, spacing}) => ({
  // A constant height keeps the paging buttons of a bottom sheet in place from month to month.
  sixWeeks: {minHeight: 7 * sizes.touchTarget + spacing.xxl},
  fill: {flex: 1},
  title: {flexShrink: 1},
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
  },
}));
