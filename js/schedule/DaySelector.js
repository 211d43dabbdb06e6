import {useMemo, useState} from 'react';
import {PanResponder, View} from 'react-native';
import {Button, DatePicker, IconButton, Sheet, WeekStrip} from '../components';
import {addDays} from '../utilities/PlainDate';

const SWIPE_START_DISTANCE = 16;
const SWIPE_DISTANCE = 48;

/** The week of `date`. A sideways swipe selects the same weekday in the next or previous week. */
export function SwipeableWeek({date, today, datesWithVisits, onChange}) {
  const {panHandlers} = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, {dx}) => Math.abs(dx) > SWIPE_START_DISTANCE,
        onPanResponderRelease: (_, {dx}) => Math.abs(dx) > SWIPE_DISTANCE && onChange(addDays(date, dx < 0 ? 7 : -7)),
      }),
    [date, onChange],
  );
  return (
    <View {...panHandlers}>
      <WeekStrip
        value={date}
        today={today}
        markedDates={datesWithVisits}
        markedLabel="has visits"
        onChange={onChange}
      />
    </View>
  );
}

export function CalendarButton({date, today, onChange}) {
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(newDate) {
    setIsOpen(false);
    onChange(newDate);
  }

  return (
    <>
      <IconButton icon="calendar-blank-outline" label="Go to a date" onPress={() => setIsOpen(true)} />
      <Sheet
        visible={isOpen}
        title="Go to a date"
        onClose={() => setIsOpen(false)}
        footer={<Button variant="tonal" label="Today" onPress={() => selectDate(today)} />}
      >
        <DatePicker monthOnly value={date} today={today} onChange={selectDate} />
      </Sheet>
    </>
  );
}
