import {useState} from 'react';
import {SlotPicker} from '../booking/SlotPicker';
import {SlotTakenNotice} from '../booking/SlotSummary';
import {Column, DateSheet, Field, PickerButton, Text, Tile, TileGrid, TimeSheet} from '../components';
import {
  createInstant,
  formatDateTime,
  formatTime,
  getClockTimeInZone,
  getDateInZone,
  getToday,
} from '../utilities/DateTime';
import {formatDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';

const MODES = [
  {value: 'slot', label: 'Openings'},
  {value: 'exact', label: 'Set time'},
  {value: 'now', label: 'Now'},
];

function ExactTimeFields({startAt, onChange}) {
  const {timeZone} = useSession();
  const [openSheet, setOpenSheet] = useState(null);
  const date = getDateInZone(startAt, timeZone);
  const clockTime = getClockTimeInZone(startAt, timeZone);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <TileGrid columns={2} minTileWidth={150}>
        <PickerButton
          label="Date"
          icon="calendar-blank-outline"
          text={formatDate(date)}
          onPress={() => setOpenSheet('date')}
        />
        <PickerButton
          label="Time"
          icon="clock-outline"
          text={formatTime(startAt, timeZone)}
          onPress={() => setOpenSheet('time')}
        />
      </TileGrid>
      <DateSheet
        visible={openSheet === 'date'}
        title="Date"
        value={date}
        today={getToday(timeZone)}
        onChange={(newDate) => onChange(createInstant(newDate, clockTime, timeZone))}
        onClose={closeSheet}
      />
      <TimeSheet
        visible={openSheet === 'time'}
        title="Time"
        value={clockTime}
        onChange={(newClockTime) => onChange(createInstant(date, newClockTime, timeZone))}
        onClose={closeSheet}
      />
    </>
  );
}

/** Edits `visitTime`, a `useVisitTime` result. Put a VisitTimeSummary in the screen's footer. */
export function VisitTimePicker({visitTime}) {
  const {mode, selectMode, picker, startAt, setExactStartAt} = visitTime;
  return (
    <Column>
      <Field label="When">
        <TileGrid role="radiogroup" aria-label="When" columns={3}>
          {MODES.map(({value, label}) => (
            <Tile key={value} label={label} selected={value === mode} onPress={() => selectMode(value)} />
          ))}
        </TileGrid>
      </Field>
      {mode === 'exact' && <ExactTimeFields startAt={startAt} onChange={setExactStartAt} />}
      {mode === 'slot' &&
        (picker.visit.serviceId ? (
          <SlotPicker picker={picker} />
        ) : (
          <Text variant="secondary">Choose a service to see its open times.</Text>
        ))}
    </Column>
  );
}

export function VisitTimeSummary({visitTime: {isSlotTaken, startAt}}) {
  const {timeZone} = useSession();
  if (isSlotTaken) {
    return <SlotTakenNotice />;
  }
  return (
    <Text variant="label" align="center" color={startAt ? 'text' : 'textSecondary'} aria-live="polite">
      {startAt ? formatDateTime(startAt, timeZone) : 'Choose a time'}
    </Text>
  );
}
