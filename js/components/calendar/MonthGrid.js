import {createContext, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {spacing, useTheme} from '../../theme';
import {WEEKDAY_NAMES} from '../../utilities/PlainDate';
import {Text} from '../Text';
import {CalendarDay, MAX_FONT_SCALE} from './CalendarDay';

const MONDAY = 1;

// The library memoises its days and passes them none of the caller's props.
const SelectionContext = createContext(null);

function MonthDay({date}) {
  return <CalendarDay date={date.dateString} selection={useContext(SelectionContext)} />;
}

function WeekdayHeader() {
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_NAMES.map((name) => (
        <Text
          key={name}
          variant="secondary"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.weekday}
        >
          {name.slice(0, 3)}
        </Text>
      ))}
    </View>
  );
}

/** The month that contains `visibleDate`. See CalendarDay for the other props. */
export function MonthGrid({visibleDate, ...selection}) {
  const theme = useTheme();
  return (
    <SelectionContext.Provider value={selection}>
      <View role="radiogroup" aria-label="Day">
        <Calendar
          initialDate={visibleDate}
          firstDay={MONDAY}
          hideExtraDays
          customHeader={WeekdayHeader}
          dayComponent={MonthDay}
          theme={theme.calendar}
          style={styles.calendar}
        />
      </View>
    </SelectionContext.Provider>
  );
}

const styles = StyleSheet.create({
  calendar: {paddingLeft: 0, paddingRight: 0},
  weekdays: {flexDirection: 'row', paddingTop: spacing.sm, paddingBottom: spacing.xs},
  weekday: {flex: 1},
});
