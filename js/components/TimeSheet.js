import {useState} from 'react';
import {convertClockTimeToMinutes, convertMinutesToClockTime, formatClockTime} from '../utilities/DateTime';
import {localeFormats} from '../utilities/Locale';
import {Button} from './Button';
import {Field} from './fields/Field';
import {Sheet} from './Sheet';
import {Tile, TileGrid} from './Tile';

const DEFAULT_TIME = '09:00';
const MINUTE_STEP = 5;

const createRange = (length, step = 1) => Array.from({length}, (_, index) => index * step);
const padNumber = (number) => String(number).padStart(2, '0');

function NumberTiles({label, numbers, value, formatNumber, onChange, columns = 6}) {
  return (
    <Field label={label}>
      <TileGrid role="radiogroup" aria-label={label ?? 'AM or PM'} columns={columns}>
        {numbers.map((number) => (
          <Tile
            key={number}
            label={formatNumber(number)}
            selected={number === value}
            onPress={() => onChange(number)}
          />
        ))}
      </TileGrid>
    </Field>
  );
}

function OpenTimeSheet({title, value, onChange, onClose}) {
  const initialMinutes = convertClockTimeToMinutes(value || DEFAULT_TIME);
  const [hour, setHour] = useState(Math.floor(initialMinutes / 60) % 24);
  const [minute, setMinute] = useState(initialMinutes % 60);
  const clockTime = convertMinutesToClockTime(hour * 60 + minute);
  const meridiemOffset = hour < 12 ? 0 : 12;

  function confirmTime() {
    onChange(clockTime);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={`Set ${formatClockTime(clockTime)}`} onPress={confirmTime} />}
    >
      {localeFormats.is24Hour ? (
        <NumberTiles label="Hour" numbers={createRange(24)} value={hour} formatNumber={padNumber} onChange={setHour} />
      ) : (
        <>
          <NumberTiles
            columns={2}
            numbers={[0, 12]}
            value={meridiemOffset}
            formatNumber={(offset) => (offset ? 'PM' : 'AM')}
            onChange={(offset) => setHour((hour % 12) + offset)}
          />
          <NumberTiles
            label="Hour"
            numbers={createRange(12)}
            value={hour % 12}
            formatNumber={(number) => String(number || 12)}
            onChange={(number) => setHour(number + meridiemOffset)}
          />
        </>
      )}
      <NumberTiles
        label="Minute"
        numbers={createRange(60 / MINUTE_STEP, MINUTE_STEP)}
        value={minute}
        formatNumber={(number) => `:${padNumber(number)}`}
        onChange={setMinute}
      />
    </Sheet>
  );
}

/** Picks an 'HH:MM' clock time in five-minute steps. */
export function TimeSheet({visible = true, ...props}) {
  return visible ? <OpenTimeSheet {...props} /> : null;
}
