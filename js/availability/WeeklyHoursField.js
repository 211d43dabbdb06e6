import {Fragment, useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {useWindowDimensions, View} from 'react-native';
import {Card, Column, Divider, FieldError, Icon, Row, SectionHeader, Switch, Text, Touchable} from '../components';
import {createStyles} from '../theme';
import {WEEKDAY_NAMES} from '../utilities/PlainDate';
import {DayHoursSheet} from './DayHoursSheet';
import {DEFAULT_RANGE, formatHoursRange, getDayRanges, getRangeError, replaceDayRanges} from './weeklyHours';

const DAY_NAME_WIDTH = 38;
// Every day reserves this width, so that all of them move their hours under the name together.
const HOURS_WIDTH = 150;
// Above this scale a range wraps, and a gap separates it from the next.
const MAX_SINGLE_LINE_FONT_SCALE = 1.5;

/** Returns the first message for `weekday`: that of the local check, or the server's in the field's `error`. */
function getDayError(weeklyHours, weekday, error) {
  return weeklyHours
    .map((range, index) => {
      const serverError = error?.[index]?.start ?? error?.[index]?.end ?? error?.[index];
      return range.weekday === weekday ? (getRangeError(weeklyHours, index) ?? serverError?.message) : undefined;
    })
    .find(Boolean);
}

function DayRow({dayName, ranges, error, onToggle, onEdit}) {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const rangeTexts = ranges.map(formatHoursRange);
  const hoursStyle = [styles.ranges, {flexBasis: HOURS_WIDTH * fontScale}];
  const shortName = (
    <Text variant="bodyStrong" style={{minWidth: DAY_NAME_WIDTH * fontScale}}>
      {dayName.slice(0, 3)}
    </Text>
  );
  return (
    <View style={error && styles.invalidDay}>
      <Row gap="md">
        <Switch label={dayName} value={ranges.length > 0} onValueChange={onToggle} />
        {ranges.length > 0 ? (
          <Touchable aria-label={`Edit ${dayName}, ${rangeTexts.join(', ')}`} onPress={onEdit} style={styles.hours}>
            <Row flex={1} gap="none" wrap style={styles.summary}>
              {shortName}
              <Column gap={fontScale > MAX_SINGLE_LINE_FONT_SCALE ? 'md' : 'none'} style={hoursStyle}>
                {rangeTexts.map((text, index) => (
                  <Text key={index}>{text}</Text>
                ))}
              </Column>
            </Row>
            <Icon name="pencil-outline" size={20} />
          </Touchable>
        ) : (
          <View style={styles.hours}>
            <Row flex={1} gap="none" wrap style={styles.summary}>
              {shortName}
              <Text color="textSecondary" style={hoursStyle}>
                Not working
              </Text>
            </Row>
          </View>
        )}
      </Row>
      <FieldError message={error} />
    </View>
  );
}

/** A card that edits `[{weekday, start, end}]`. Validate it with `weeklyHoursSchema`. */
export function WeeklyHoursField({control, name, label = 'Weekly hours', hint}) {
  const {field, fieldState} = useController({control, name});
  const [editedWeekday, setEditedWeekday] = useState(null);
  // Switching a day off and on again restores its hours.
  const removedRangesByWeekday = useRef({});
  const weeklyHours = field.value;
  const setDayRanges = (weekdays, ranges) => field.onChange(replaceDayRanges(weeklyHours, weekdays, ranges));

  function toggleDay(weekday, isWorking) {
    if (isWorking) {
      setDayRanges([weekday], removedRangesByWeekday.current[weekday] ?? [DEFAULT_RANGE]);
    } else {
      removedRangesByWeekday.current[weekday] = getDayRanges(weeklyHours, weekday);
      setDayRanges([weekday], []);
    }
  }

  return (
    <Card>
      <Column gap="none">
        <SectionHeader title={label} />
        {hint ? <Text variant="secondary">{hint}</Text> : null}
        {WEEKDAY_NAMES.map((dayName, weekday) => (
          <Fragment key={dayName}>
            {weekday > 0 && <Divider bold />}
            <DayRow
              dayName={dayName}
              ranges={getDayRanges(weeklyHours, weekday)}
              error={getDayError(weeklyHours, weekday, fieldState.error)}
              onToggle={(isWorking) => toggleDay(weekday, isWorking)}
              onEdit={() => setEditedWeekday(weekday)}
            />
          </Fragment>
        ))}
        <FieldError message={fieldState.error?.message} />
      </Column>
      {editedWeekday !== null && (
        <DayHoursSheet
          weekday={editedWeekday}
          ranges={getDayRanges(weeklyHours, editedWeekday)}
          onChange={setDayRanges}
          onClose={() => setEditedWeekday(null)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({sizes, spacing}) => ({
  hours: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  summary: {columnGap: spacing.sm},
  ranges: {flexGrow: 1, flexShrink: 1},
  invalidDay: {paddingBottom: spacing.sm},
}));
