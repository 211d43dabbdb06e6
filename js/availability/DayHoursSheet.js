import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  Button,
  Column,
  Field,
  FieldError,
  IconButton,
  PickerButton,
  Row,
  Sheet,
  Tile,
  TileGrid,
  TimeSheet,
} from '../components';
import {formatClockTime} from '../utilities/DateTime';
import {WEEKDAY_NAMES} from '../utilities/PlainDate';
import {appendRange, END_OF_DAY, formatHoursRange, getRangeError, insertBreak} from './weeklyHours';

const TIME_PICKER_WIDTH = 112;

function TimePicker({label, value, isInvalid, onChange}) {
  const {fontScale} = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  const layout = {flexGrow: 1, flexBasis: TIME_PICKER_WIDTH * fontScale};
  return (
    <>
      <PickerButton
        label={label}
        text={formatClockTime(value)}
        icon={null}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
        style={layout}
      />
      <TimeSheet visible={isOpen} title={label} value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
    </>
  );
}

function RangeEditor({range, error, onChange, onRemove}) {
  return (
    <Column gap="xs">
      <Row gap="xs" align="flex-end">
        <Row flex={1} wrap>
          <TimePicker
            label="From"
            value={range.start}
            isInvalid={Boolean(error)}
            onChange={(start) => onChange({...range, start})}
          />
          <TimePicker
            label="To"
            value={range.end}
            isInvalid={Boolean(error)}
            onChange={(end) => onChange({...range, end: end === '00:00' ? END_OF_DAY : end})}
          />
        </Row>
        {onRemove && (
          <IconButton icon="trash-can-outline" label={`Remove ${formatHoursRange(range)}`} onPress={onRemove} />
        )}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

/** Edits the `ranges` of `weekday`. `onChange(weekdays, ranges)` fires on each edit, and when they are copied. */
export function DayHoursSheet({weekday, ranges, onChange, onClose}) {
  const [targetWeekdays, setTargetWeekdays] = useState([]);
  const setRanges = (newRanges) => onChange([weekday], newRanges);
  const errors = ranges.map((_, index) => getRangeError(ranges, index));
  const rangesWithBreak = insertBreak(ranges);
  const extendedRanges = appendRange(ranges);

  function toggleTarget(target) {
    setTargetWeekdays(
      targetWeekdays.includes(target)
        ? targetWeekdays.filter((other) => other !== target)
        : [...targetWeekdays, target],
    );
  }

  function copyAndClose() {
    onChange(targetWeekdays, ranges);
    onClose();
  }

  return (
    <Sheet
      title={`${WEEKDAY_NAMES[weekday]} hours`}
      onClose={onClose}
      footer={<Button label="Done" disabled={errors.some(Boolean)} onPress={copyAndClose} />}
    >
      {ranges.map((range, index) => (
        <RangeEditor
          key={index}
          range={range}
          error={errors[index]}
          onChange={(newRange) => setRanges(ranges.map((other) => (other === range ? newRange : other)))}
          onRemove={ranges.length > 1 ? () => setRanges(ranges.filter((other) => other !== range)) : undefined}
        />
      ))}
      <Row gap="lg" wrap>
        {rangesWithBreak && (
          <Button
            variant="text"
            compact
            icon="coffee-outline"
            label="Add a break"
            onPress={() => setRanges(rangesWithBreak)}
          />
        )}
        {extendedRanges && (
          <Button variant="text" compact icon="plus" label="Add hours" onPress={() => setRanges(extendedRanges)} />
        )}
      </Row>
      <Field label="Copy to other days">
        <TileGrid role="group" aria-label="Copy to other days" columns={3}>
          {WEEKDAY_NAMES.map(
            (dayName, target) =>
              target !== weekday && (
                <Tile
                  key={dayName}
                  role="checkbox"
                  aria-label={dayName}
                  label={dayName.slice(0, 3)}
                  selected={targetWeekdays.includes(target)}
                  onPress={() => toggleTarget(target)}
                />
              ),
          )}
        </TileGrid>
      </Field>
    </Sheet>
  );
}
