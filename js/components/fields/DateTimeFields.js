import {useState} from 'react';
import {useController} from 'react-hook-form';
import {formatClockTime, getDeviceTimeZone, getToday} from '../../utilities/DateTime';
import {formatDate} from '../../utilities/PlainDate';
import {DateSheet} from '../calendar/DateSheet';
import {TimeSheet} from '../TimeSheet';
import {PickerButton} from './PickerButton';

/** Holds a 'YYYY-MM-DD' date. An `optional` one can be removed, which gives null. */
export function DateField({control, name, today = getToday(getDeviceTimeZone()), minDate, maxDate, ...props}) {
  const {field, fieldState} = useController({control, name});
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        icon="calendar-blank-outline"
        text={field.value && formatDate(field.value)}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <DateSheet
        visible={isOpen}
        title={props.label}
        value={field.value}
        today={today}
        minDate={minDate}
        maxDate={maxDate}
        onChange={field.onChange}
        onClear={props.optional && field.value ? () => field.onChange(null) : undefined}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** Holds an 'HH:MM' clock time. */
export function TimeField({control, name, ...props}) {
  const {field, fieldState} = useController({control, name});
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        icon="clock-outline"
        text={field.value && formatClockTime(field.value)}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <TimeSheet
        visible={isOpen}
        title={props.label}
        value={field.value}
        onChange={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
