import {StyleSheet, View} from 'react-native';
import {getWeekDates} from '../../utilities/PlainDate';
import {CalendarDay} from './CalendarDay';

/** The week, from Monday, that contains `visibleDate`. See CalendarDay for the other props. */
export function WeekStrip({visibleDate, ...selection}) {
  return (
    <View role="radiogroup" aria-label="Day" style={styles.week}>
      {getWeekDates(visibleDate ?? selection.value).map((date) => (
        <View key={date} style={styles.cell}>
          <CalendarDay date={date} selection={selection} showWeekday />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({week: {flexDirection: 'row'}, cell: {flex: 1}});
